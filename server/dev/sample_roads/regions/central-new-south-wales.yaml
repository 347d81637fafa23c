points:
  armidale: {lat: -30.5018, lng: 151.648}
  ballina: {lat: -28.8654, lng: 153.5661}
  bathurst: {lat: -33.4167, lng: 149.5803}
  binnaway: {lat: -31.5458, lng: 149.3798}
  blackheath: {lat: -33.6339, lng: 150.2847}
  bourke: {lat: -30.0913, lng: 145.943}
  brisbane: {lat: -27.4686, lng: 153.0232}
  bylong: {lat: -32.4167, lng: 150.1144}
  camp-blackman: {lat: -31.2779, lng: 148.9989}
  cassilis: {lat: -32.0187, lng: 149.9743}
  charleville: {lat: -26.4058, lng: 146.2417}
  coffs-harbour: {lat: -30.296, lng: 153.1137}
  coolah: {lat: -31.8229, lng: 149.7207}
  coonabarabran: {lat: -31.2729, lng: 149.2744}
  cunnamulla: {lat: -28.0707, lng: 145.6836}
  denman: {lat: -32.3887, lng: 150.6961}
  dubbo: {lat: -32.2479, lng: 148.6027}
  dunedoo: {lat: -32.016, lng: 149.3883}
  dunns-swamp-campground: {lat: -32.8353, lng: 150.2061}
  echo-point-lookout: {lat: -33.732, lng: 150.312}
  gilgandra: {lat: -31.7128, lng: 148.6662}
  glen-innes: {lat: -29.7379, lng: 151.7356}
  glow-worm-tunnel: {lat: -33.248, lng: 150.2236}
  goondiwindi: {lat: -28.5471, lng: 150.3074}
  govetts-leap-lookout: {lat: -33.6281, lng: 150.3112}
  grafton: {lat: -29.6912, lng: 152.9334}
  gulgong: {lat: -32.372, lng: 149.5317}
  hargraves: {lat: -32.7843, lng: 149.4629}
  hill-end: {lat: -33.0313, lng: 149.4178}
  ilford: {lat: -32.9619, lng: 149.8579}
  jerrys-plains: {lat: -32.492, lng: 150.905}
  katoomba: {lat: -33.714, lng: 150.3116}
  kempsey: {lat: -31.0797, lng: 152.842}
  krambach: {lat: -32.0516, lng: 152.2607}
  kurri-kurri: {lat: -32.8284, lng: 151.4938}
  lithgow: {lat: -33.4818, lng: 150.1567}
  marrangaroo: {lat: -33.4309, lng: 150.1094}
  merriwa: {lat: -32.1403, lng: 150.3471}
  moree: {lat: -29.4617, lng: 149.8407}
  mudgee: {lat: -32.5984, lng: 149.5886}
  narrabri: {lat: -30.3264, lng: 149.7824}
  newnes-plateau: {lat: -33.3629, lng: 150.2473}
  newnes-plateau-south: {lat: -33.448, lng: 150.1762}
  nyngan: {lat: -31.5629, lng: 147.1966}
  olinda: {lat: -32.8409, lng: 150.1396}
  orange: {lat: -33.2607, lng: 149.0764}
  pearsons-lookout: {lat: -33.1665, lng: 149.998}
  penrith: {lat: -33.7467, lng: 150.6829}
  rylstone: {lat: -32.7981, lng: 149.9721}
  sandy-hollow: {lat: -32.3465, lng: 150.5662}
  sofala: {lat: -33.0805, lng: 149.6915}
  tamworth: {lat: -31.0902, lng: 150.9291}
  taree: {lat: -31.9394, lng: 152.4679}
  tenterfield: {lat: -29.0485, lng: 152.0186}
  the-barracks-campground: {lat: -31.731, lng: 150.0153}
  warwick: {lat: -28.2163, lng: 152.0327}
  wellington: {lat: -32.5441, lng: 148.942}
  whitegum-lookout: {lat: -31.2924, lng: 149.0383}

highways:
  - name: Great Western Highway
    points: [sydney, penrith, katoomba, blackheath, lithgow, marrangaroo, bathurst]
  - name: Mitchell Highway
    points: [bathurst, orange, wellington, dubbo, nyngan, bourke, cunnamulla, charleville]
  - name: Newell Highway
    points: [dubbo, gilgandra, coonabarabran, narrabri, moree, goondiwindi]
  - name: New England Highway
    points: [scone, tamworth, armidale, glen-innes, tenterfield, stanthorpe, warwick]
  - name: Pacific Highway
    points: [lakes-way-turn-off, taree, kempsey, coffs-harbour, grafton, ballina, brisbane]

roads:
  - name: Echo Point Road
    road_class: tertiary
    surface: paved
    odometer_km: {katoomba: 0, echo-point-lookout: 2.2}
  - name: Govetts Leap Road
    road_class: tertiary
    surface: paved
    odometer_km: {blackheath: 0, govetts-leap-lookout: 3}
  - name: State Mine Gully Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {lithgow: 0, newnes-plateau-south: 4.8}
  - name: Glow Worm Tunnel Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {newnes-plateau-south: 0, newnes-plateau: 13.6, glow-worm-tunnel: 30.7}
  - name: Castlereagh Highway
    road_class: primary
    surface: paved
    odometer_km: {marrangaroo: 0, pearsons-lookout: 34, ilford: 63.3, mudgee: 117.6, gulgong: 146.3,
      dunedoo: 199.5}
  - name: Bylong Valley Way
    road_class: secondary
    surface: paved
    odometer_km: {ilford: 0, rylstone: 27, bylong: 78.4, sandy-hollow: 138.8}
  - name: Cudgegong Road
    road_class: tertiary
    surface: paved
    odometer_km: {rylstone: 0, mudgee: 56.5}
  - name: Narrango Road
    road_class: tertiary
    surface: paved
    odometer_km: {rylstone: 0, olinda: 18.1}
  - name: Coricudgy Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {olinda: 0, dunns-swamp-campground: 10.1}
  - name: Denman Road
    road_class: secondary
    surface: paved
    odometer_km: {muswellbrook: 0, denman: 24.4}
  - name: Golden Highway
    road_class: primary
    surface: paved
    odometer_km: {singleton: 0, jerrys-plains: 37.9, denman: 65.5, sandy-hollow: 82.3,
      merriwa: 120.7, cassilis: 161.5, dunedoo: 225.8, dubbo: 315.4}
  - name: Vinegaroy Road
    road_class: secondary
    surface: paved
    odometer_km: {cassilis: 0, coolah: 45.9}
  - name: Black Stump Way
    road_class: secondary
    surface: paved
    odometer_km: {dunedoo: 0, coolah: 46.7}
  - name: Warrumbungles Way
    road_class: secondary
    surface: paved
    odometer_km: {coolah: 0, binnaway: 51.8, coonabarabran: 86.6}
  - name: Coolah Creek Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {coolah: 0, the-barracks-campground: 35.4}
  - name: Timor Road
    road_class: tertiary
    surface: paved
    odometer_km: {coonabarabran: 0, whitegum-lookout: 26.3, camp-blackman: 35.3}
  - name: Goolma Road
    road_class: secondary
    surface: paved
    odometer_km: {gulgong: 0, wellington: 72.2}
  - name: The Bucketts Way
    road_class: secondary
    surface: paved
    odometer_km: {mograni-lookout: 0, krambach: 31.3, taree: 68.1}
  - name: John Renshaw Drive
    road_class: primary
    surface: paved
    odometer_km: {cessnock: 0, kurri-kurri: 16.1, hexham: 36}
  - name: Sofala Road
    road_class: secondary
    surface: paved
    odometer_km: {bathurst: 0, sofala: 44.6, ilford: 73.6}
  - name: Hill End Road
    road_class: tertiary
    surface: paved
    odometer_km: {sofala: 0, hill-end: 36.3, hargraves: 69.6, mudgee: 108.6}
