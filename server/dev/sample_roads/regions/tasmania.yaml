points:
  belvoir-turn-off: {lat: -41.5646, lng: 145.6823}
  ben-lomond-turn-off: {lat: -41.4782, lng: 147.535}
  ben-lomond-village: {lat: -41.5329, lng: 147.668}
  bicheno: {lat: -41.8749, lng: 148.3038}
  boat-harbour-beach: {lat: -40.9292, lng: 145.619}
  boat-harbour-turn-off: {lat: -40.9507, lng: 145.6238}
  boltons-green-campground: {lat: -43.5812, lng: 146.8974}
  bothwell: {lat: -42.3798, lng: 147.0033}
  breona: {lat: -41.7839, lng: 146.7042}
  bronte: {lat: -42.1679, lng: 146.4873}
  burnie: {lat: -41.0548, lng: 145.9043}
  campbell-town: {lat: -41.9226, lng: 147.4905}
  climies-north: {lat: -41.8221, lng: 145.0654}
  climies-south: {lat: -41.9151, lng: 145.182}
  coles-bay: {lat: -42.1205, lng: 148.2848}
  coles-bay-turn-off: {lat: -41.9406, lng: 148.2199}
  corinna: {lat: -41.651, lng: 145.078}
  cosy-corner-north: {lat: -41.2212, lng: 148.2817}
  couta-rocks: {lat: -41.1699, lng: 144.6932}
  cradle-turn-off: {lat: -41.5532, lng: 145.8788}
  deloraine: {lat: -41.5251, lng: 146.6599}
  derwent-bridge: {lat: -42.1339, lng: 146.2309}
  devonport: {lat: -41.1798, lng: 146.3613}
  discovery-parks-cradle-mountain: {lat: -41.5784, lng: 145.9349}
  donaldson-river: {lat: -41.4689, lng: 145.0935}
  dove-lake: {lat: -41.6603, lng: 145.9611}
  dover: {lat: -43.3138, lng: 147.0153}
  dunalley: {lat: -42.8908, lng: 147.8052}
  eaglehawk-neck: {lat: -43.019, lng: 147.9145}
  east-devonport: {lat: -41.1789, lng: 146.368}
  edge-of-the-world: {lat: -41.0574, lng: 144.6598}
  fern-tree: {lat: -42.9169, lng: 147.2613}
  fortescue-bay-campground: {lat: -43.1422, lng: 147.9674}
  fortescue-turn-off: {lat: -43.0927, lng: 147.8707}
  franklin-river: {lat: -42.2153, lng: 146.0199}
  friendly-beaches-campground: {lat: -41.9908, lng: 148.2875}
  friendly-beaches-turn-off: {lat: -42.0003, lng: 148.2488}
  frodshams-pass: {lat: -42.8106, lng: 146.3909}
  geeveston: {lat: -43.1638, lng: 146.9275}
  gordon-dam-lookout: {lat: -42.7316, lng: 145.9777}
  gowrie-park: {lat: -41.47, lng: 146.22}
  granite-creek: {lat: -41.879, lng: 145.1188}
  granton: {lat: -42.7483, lng: 147.2207}
  granville-turn-off: {lat: -41.8105, lng: 145.1079}
  hamilton: {lat: -42.5524, lng: 146.8417}
  hastings-thermal-springs: {lat: -43.4134, lng: 146.8736}
  hastings-turn-off: {lat: -43.4126, lng: 146.9545}
  heemskirk-turn-off: {lat: -41.733, lng: 145.0901}
  hobart: {lat: -42.8825, lng: 147.3281}
  huonville: {lat: -43.0299, lng: 147.049}
  ida-bay: {lat: -43.45, lng: 146.9}
  iron-blow-lookout: {lat: -42.0692, lng: 145.5896}
  jacobs-ladder: {lat: -41.5111, lng: 147.6593}
  lake-st-clair-campground: {lat: -42.1154, lng: 146.1772}
  land-of-the-giants-campground: {lat: -42.6848, lng: 146.7159}
  launceston: {lat: -41.4341, lng: 147.1373}
  macquarie-heads-campground: {lat: -42.217, lng: 145.2541}
  manuka-campground: {lat: -41.0439, lng: 144.666}
  marrawah: {lat: -40.933, lng: 144.6934}
  maydena: {lat: -42.756, lng: 146.624}
  melton-mowbray: {lat: -42.4707, lng: 147.1819}
  miena: {lat: -41.9916, lng: 146.7076}
  moina: {lat: -41.4945, lng: 146.0846}
  mount-wellington: {lat: -42.8955, lng: 147.2384}
  nelson-falls: {lat: -42.1038, lng: 145.735}
  new-norfolk: {lat: -42.7802, lng: 147.0615}
  oatlands: {lat: -42.2944, lng: 147.3716}
  orford: {lat: -42.559, lng: 147.8716}
  ouse: {lat: -42.485, lng: 146.7108}
  pieman-south-bank: {lat: -41.654, lng: 145.076}
  port-arthur-historic-site: {lat: -43.1472, lng: 147.849}
  port-melbourne: {lat: -37.8432, lng: 144.9381}
  port-phillip: {lat: -38.2703, lng: 144.9088}
  port-phillip-heads: {lat: -38.3012, lng: 144.6312}
  pyengana: {lat: -41.2803, lng: 148.0117}
  queenstown: {lat: -42.0801, lng: 145.5554}
  ridgley: {lat: -41.1482, lng: 145.8348}
  rosebery: {lat: -41.779, lng: 145.5405}
  scamander: {lat: -41.4668, lng: 148.2572}
  scottsdale: {lat: -41.1604, lng: 147.5148}
  sheffield: {lat: -41.3818, lng: 146.3272}
  smithton: {lat: -40.8415, lng: 145.1282}
  sorell: {lat: -42.7829, lng: 147.564}
  st-columba-falls: {lat: -41.3209, lng: 147.9212}
  st-helens: {lat: -41.3236, lng: 148.2494}
  stanley: {lat: -40.7606, lng: 145.2945}
  stanley-turn-off: {lat: -40.8117, lng: 145.2569}
  strahan: {lat: -42.1525, lng: 145.3282}
  swansea: {lat: -42.1249, lng: 148.0757}
  tarraleah: {lat: -42.2961, lng: 146.4513}
  teds-beach-campground: {lat: -42.7866, lng: 146.0609}
  triabunna: {lat: -42.5018, lng: 147.9137}
  trial-harbour: {lat: -41.93, lng: 145.176}
  tullah: {lat: -41.7379, lng: 145.6188}
  ulverstone: {lat: -41.1665, lng: 146.1694}
  weldborough: {lat: -41.1919, lng: 147.904}
  western-explorer-north: {lat: -41.1924, lng: 144.8621}
  westerway: {lat: -42.6741, lng: 146.7906}
  wineglass-bay-lookout: {lat: -42.1549, lng: 148.2936}
  wynyard: {lat: -40.9894, lng: 145.7391}
  zeehan: {lat: -41.8839, lng: 145.3357}

roads:
  - name: Bay Street
    road_class: secondary
    surface: paved
    odometer_km: {melbourne: 0, port-melbourne: 4.9}
  - name: Spirit of Tasmania
    road_class: ferry
    odometer_km: {port-melbourne: 0, port-phillip: 52.2, port-phillip-heads: 82.9,
      east-devonport: 470.6}
  - name: Bass Highway
    road_class: trunk
    surface: paved
    odometer_km: {launceston: 0, deloraine: 45.2, east-devonport: 95.3, devonport: 96,
      ulverstone: 116.2, burnie: 148.1, wynyard: 167.7, boat-harbour-turn-off: 181,
      stanley-turn-off: 219, smithton: 233.2}
  - name: Port Road
    road_class: unclassified
    surface: paved
    odometer_km: {boat-harbour-turn-off: 0, boat-harbour-beach: 3}
  - name: Stanley Highway
    road_class: secondary
    surface: paved
    odometer_km: {stanley-turn-off: 0, stanley: 8.1}
  - name: Bass Highway
    road_class: primary
    surface: paved
    odometer_km: {smithton: 0, marrawah: 41.8}
  - name: Arthur River Road
    road_class: secondary
    surface: paved
    odometer_km: {marrawah: 0, manuka-campground: 15.7, edge-of-the-world: 17.7}
  - name: Temma Road
    road_class: secondary
    surface: paved
    odometer_km: {edge-of-the-world: 0, couta-rocks: 16, western-explorer-north: 34}
  - name: Western Explorer
    road_class: secondary
    surface: unpaved
    odometer_km: {western-explorer-north: 0, donaldson-river: 39.9, corinna: 65.2}
  - name: Pieman River Barge
    road_class: ferry
    odometer_km: {corinna: 0, pieman-south-bank: 0.5}
  - name: Corinna Road
    road_class: secondary
    surface: unpaved
    odometer_km: {pieman-south-bank: 0, heemskirk-turn-off: 11.1}
  - name: Heemskirk Road
    road_class: secondary
    surface: paved
    odometer_km: {heemskirk-turn-off: 0, granville-turn-off: 10.9, zeehan: 36.7}
  - name: Granville Harbour Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {granville-turn-off: 0, climies-north: 4.7}
  - name: Climies Track
    road_class: track
    surface: unpaved
    odometer_km: {climies-north: 0, granite-creek: 9.7, climies-south: 18}
  - name: Trial Harbour Road
    road_class: secondary
    surface: unpaved
    odometer_km: {zeehan: 0, climies-south: 16.5, trial-harbour: 18.7}
  - name: Henty Road
    road_class: secondary
    surface: paved
    odometer_km: {zeehan: 0, strahan: 37.3}
  - name: Macquarie Heads Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {strahan: 0, macquarie-heads-campground: 11.8}
  - name: Zeehan Highway
    road_class: primary
    surface: paved
    odometer_km: {zeehan: 0, queenstown: 35.5}
  - name: Murchison Highway
    road_class: primary
    surface: paved
    odometer_km: {zeehan: 0, rosebery: 25.8, tullah: 35.7, belvoir-turn-off: 60.7}
  - name: Ridgley Highway
    road_class: primary
    surface: paved
    odometer_km: {belvoir-turn-off: 0, ridgley: 52.8, burnie: 67.7}
  - name: Belvoir Road
    road_class: secondary
    surface: paved
    odometer_km: {belvoir-turn-off: 0, cradle-turn-off: 20.6}
  - name: Cradle Mountain Road
    road_class: secondary
    surface: paved
    odometer_km: {sheffield: 0, gowrie-park: 16.6, moina: 31.1, cradle-turn-off: 54.1,
      discovery-parks-cradle-mountain: 60.9}
  - name: Dove Lake Road
    road_class: unclassified
    surface: paved
    odometer_km: {discovery-parks-cradle-mountain: 0, dove-lake: 11.7}
  - name: Sheffield Road
    road_class: secondary
    surface: paved
    odometer_km: {devonport: 0, sheffield: 28.3}
  - name: Railton Road
    road_class: secondary
    surface: paved
    odometer_km: {sheffield: 0, deloraine: 35.2}
  - name: Lyell Highway
    road_class: primary
    surface: paved
    odometer_km: {strahan: 0, queenstown: 25.5, iron-blow-lookout: 29.3, nelson-falls: 45.1,
      franklin-river: 78.4, derwent-bridge: 102.9, bronte: 129.8, tarraleah: 148, ouse: 185.4,
      hamilton: 201.8, new-norfolk: 236, granton: 252.9, hobart: 274.5}
  - name: Lake St Clair Road
    road_class: tertiary
    surface: paved
    odometer_km: {derwent-bridge: 0, lake-st-clair-campground: 6.1}
  - name: Marlborough Road
    road_class: secondary
    surface: unpaved
    odometer_km: {bronte: 0, miena: 33.4}
  - name: Highland Lakes Road
    road_class: primary
    surface: paved
    odometer_km: {deloraine: 0, breona: 36.2, miena: 65, bothwell: 119.5, melton-mowbray: 141.8}
  - name: Ellendale Road
    road_class: tertiary
    surface: paved
    odometer_km: {ouse: 0, westerway: 27.5}
  - name: Gordon River Road
    road_class: secondary
    surface: paved
    odometer_km: {new-norfolk: 0, westerway: 31.4, land-of-the-giants-campground: 39.2,
      maydena: 52.8, frodshams-pass: 77.8, teds-beach-campground: 111.7, gordon-dam-lookout: 123.1}
  - name: Midland Highway
    road_class: trunk
    surface: paved
    odometer_km: {granton: 0, melton-mowbray: 34.1, oatlands: 65.4, campbell-town: 112.1,
      launceston: 180}
  - name: Pinnacle Road
    road_class: tertiary
    surface: paved
    odometer_km: {hobart: 0, fern-tree: 8.3, mount-wellington: 12.1}
  - name: Huon Highway
    road_class: primary
    surface: paved
    odometer_km: {hobart: 0, huonville: 35.1, geeveston: 57.4, dover: 80.1, hastings-turn-off: 95.1}
  - name: Hastings Caves Road
    road_class: tertiary
    odometer_km: {hastings-turn-off: 0, hastings-thermal-springs: 8.2}
  - name: Cockle Creek Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {hastings-turn-off: 0, ida-bay: 7.6, boltons-green-campground: 25.8}
  - name: Tasman Highway
    road_class: primary
    surface: paved
    odometer_km: {hobart: 0, sorell: 27.8, orford: 66.8, triabunna: 75.8, swansea: 124.1,
      coles-bay-turn-off: 153.7, bicheno: 166.3, scamander: 216.3, st-helens: 236.2,
      pyengana: 261.8, weldborough: 278.5, scottsdale: 314.6, launceston: 362.8}
  - name: Arthur Highway
    road_class: primary
    surface: paved
    odometer_km: {sorell: 0, dunalley: 28.8, eaglehawk-neck: 49.8, fortescue-turn-off: 61,
      port-arthur-historic-site: 68.9}
  - name: Fortescue Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {fortescue-turn-off: 0, fortescue-bay-campground: 12}
  - name: Coles Bay Road
    road_class: secondary
    surface: paved
    odometer_km: {coles-bay-turn-off: 0, friendly-beaches-turn-off: 8.8, coles-bay: 25.9,
      wineglass-bay-lookout: 30.8}
  - name: Friendly Beaches Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {friendly-beaches-turn-off: 0, friendly-beaches-campground: 4.2}
  - name: Lake Leake Road
    road_class: secondary
    surface: paved
    odometer_km: {campbell-town: 0, swansea: 58.8}
  - name: Gardens Road
    road_class: tertiary
    surface: paved
    odometer_km: {st-helens: 0, cosy-corner-north: 14.6}
  - name: St Columba Falls Road
    road_class: tertiary
    surface: paved
    odometer_km: {pyengana: 0, st-columba-falls: 11}
  - name: Blessington Road
    road_class: secondary
    surface: paved
    odometer_km: {launceston: 0, ben-lomond-turn-off: 36.9}
  - name: Ben Lomond Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {ben-lomond-turn-off: 0, jacobs-ladder: 13.8, ben-lomond-village: 17}
