points:
  armidale: {lat: -30.5018, lng: 151.648}
  ballina: {lat: -28.8657, lng: 153.5659}
  bathurst: {lat: -33.4166, lng: 149.5804}
  binnaway: {lat: -31.5458, lng: 149.3798}
  blackheath: {lat: -33.6339, lng: 150.2847}
  bourke: {lat: -30.0914, lng: 145.943}
  brisbane: {lat: -27.469, lng: 153.0235}
  bylong: {lat: -32.4167, lng: 150.1144}
  camp-blackman: {lat: -31.2776, lng: 148.9991}
  cassilis: {lat: -32.0187, lng: 149.9743}
  charleville: {lat: -26.4063, lng: 146.242}
  coffs-harbour: {lat: -30.2962, lng: 153.1135}
  coolah: {lat: -31.823, lng: 149.7205}
  coonabarabran: {lat: -31.2728, lng: 149.2733}
  cunnamulla: {lat: -28.0707, lng: 145.6839}
  denman: {lat: -32.3887, lng: 150.6961}
  dubbo: {lat: -32.2479, lng: 148.6027}
  dunedoo: {lat: -32.016, lng: 149.3883}
  dunns-swamp-campground: {lat: -32.8354, lng: 150.2061}
  echo-point-lookout: {lat: -33.7327, lng: 150.312}
  gilgandra: {lat: -31.7128, lng: 148.6662}
  glen-innes: {lat: -29.7379, lng: 151.7356}
  glow-worm-tunnel: {lat: -33.248, lng: 150.2236}
  goondiwindi: {lat: -28.5472, lng: 150.3074}
  govetts-leap-lookout: {lat: -33.6279, lng: 150.3115}
  grafton: {lat: -29.6913, lng: 152.9333}
  gulgong: {lat: -32.372, lng: 149.5317}
  hargraves: {lat: -32.7843, lng: 149.4629}
  hill-end: {lat: -33.0317, lng: 149.4178}
  ilford: {lat: -32.9619, lng: 149.8579}
  jerrys-plains: {lat: -32.492, lng: 150.905}
  katoomba: {lat: -33.714, lng: 150.3116}
  kempsey: {lat: -31.0798, lng: 152.8423}
  lithgow: {lat: -33.4815, lng: 150.1565}
  marrangaroo: {lat: -33.4309, lng: 150.1094}
  merriwa: {lat: -32.1403, lng: 150.3471}
  moree: {lat: -29.4617, lng: 149.8407}
  mudgee: {lat: -32.5981, lng: 149.5886}
  narrabri: {lat: -30.3264, lng: 149.7824}
  newnes-plateau: {lat: -33.3629, lng: 150.2473}
  newnes-plateau-south: {lat: -33.448, lng: 150.1762}
  nyngan: {lat: -31.5629, lng: 147.1966}
  olinda: {lat: -32.8409, lng: 150.1396}
  orange: {lat: -33.2607, lng: 149.0764}
  pearsons-lookout: {lat: -33.1665, lng: 149.998}
  penrith: {lat: -33.7467, lng: 150.6829}
  rylstone: {lat: -32.7984, lng: 149.9719}
  sandy-hollow: {lat: -32.3465, lng: 150.5662}
  sofala: {lat: -33.0805, lng: 149.6915}
  tamworth: {lat: -31.0901, lng: 150.929}
  taree: {lat: -31.9394, lng: 152.4679}
  tenterfield: {lat: -29.0483, lng: 152.0178}
  the-barracks-campground: {lat: -31.731, lng: 150.0154}
  warwick: {lat: -28.2163, lng: 152.0327}
  wellington: {lat: -32.5441, lng: 148.942}
  whitegum-lookout: {lat: -31.2926, lng: 149.0388}

highways:
  - name: Great Western Highway
    points: [sydney, penrith, katoomba, blackheath, lithgow, marrangaroo, bathurst]
  - name: Mitchell Highway
    points: [bathurst, orange, wellington, dubbo, nyngan, bourke, cunnamulla, charleville]
  - name: Newell Highway
    points: [dubbo, gilgandra, coonabarabran, narrabri, moree, goondiwindi]
  - name: New England Highway
    points: [scone, tamworth, armidale, glen-innes, tenterfield, warwick]
  - name: Pacific Highway
    points: [lakes-way-turn-off, taree, kempsey, coffs-harbour, grafton, ballina, brisbane]

roads:
  - name: Cliff Drive
    road_class: tertiary
    surface: paved
    odometer_km: {katoomba: 0, echo-point-lookout: 2.6}
  - name: Govetts Leap Road
    road_class: tertiary
    surface: paved
    odometer_km: {blackheath: 0, govetts-leap-lookout: 3.2}
  - name: State Mine Gully Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {lithgow: 0, newnes-plateau-south: 5.2}
  - name: Glow Worm Tunnel Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {newnes-plateau-south: 0, newnes-plateau: 14.4, glow-worm-tunnel: 30.6}
  - name: Castlereagh Highway
    road_class: primary
    surface: paved
    odometer_km: {marrangaroo: 0, pearsons-lookout: 34.2, ilford: 66.9, mudgee: 119.2,
      gulgong: 151.2, dunedoo: 197.1}
  - name: Bylong Valley Way
    road_class: secondary
    surface: paved
    odometer_km: {ilford: 0, rylstone: 26.3, bylong: 75.1, sandy-hollow: 122.6}
  - name: Lue Road
    road_class: tertiary
    surface: paved
    odometer_km: {rylstone: 0, mudgee: 46.5}
  - name: Narrango Road
    road_class: tertiary
    surface: paved
    odometer_km: {rylstone: 0, olinda: 20.5}
  - name: Dunns Swamp Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {olinda: 0, dunns-swamp-campground: 7.8}
  - name: Denman Road
    road_class: secondary
    surface: paved
    odometer_km: {muswellbrook: 0, denman: 28.4}
  - name: Golden Highway
    road_class: primary
    surface: paved
    odometer_km: {singleton: 0, jerrys-plains: 33.2, denman: 61.6, sandy-hollow: 78, merriwa: 111.9,
      cassilis: 153.4, dunedoo: 214.3, dubbo: 300.6}
  - name: Vinegaroy Road
    road_class: secondary
    surface: paved
    odometer_km: {cassilis: 0, coolah: 35.6}
  - name: Black Stump Way
    road_class: secondary
    surface: paved
    odometer_km: {dunedoo: 0, coolah: 41.8}
  - name: Warrumbungles Way
    road_class: secondary
    surface: paved
    odometer_km: {coolah: 0, binnaway: 49, coonabarabran: 84.1}
  - name: Coolah Creek Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {coolah: 0, the-barracks-campground: 37.2}
  - name: Timor Road
    road_class: tertiary
    surface: paved
    odometer_km: {coonabarabran: 0, whitegum-lookout: 28, camp-blackman: 33.2}
  - name: Sofala Road
    road_class: secondary
    surface: paved
    odometer_km: {bathurst: 0, sofala: 42.6, ilford: 68.1}
  - name: Hill End Road
    road_class: tertiary
    surface: paved
    odometer_km: {sofala: 0, hill-end: 32.7, hargraves: 67.4, mudgee: 97.1}
