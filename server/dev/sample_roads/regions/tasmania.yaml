points:
  belvoir-turn-off: {lat: -41.5646, lng: 145.6823}
  ben-lomond-turn-off: {lat: -41.4782, lng: 147.535}
  ben-lomond-village: {lat: -41.5329, lng: 147.668}
  bicheno: {lat: -41.875, lng: 148.3036}
  boat-harbour-beach: {lat: -40.9295, lng: 145.6182}
  boat-harbour-turn-off: {lat: -40.9507, lng: 145.6238}
  boltons-green-campground: {lat: -43.5811, lng: 146.8973}
  bothwell: {lat: -42.3798, lng: 147.0033}
  breona: {lat: -41.7839, lng: 146.7042}
  bronte: {lat: -42.1679, lng: 146.4873}
  burnie: {lat: -41.0548, lng: 145.9043}
  campbell-town: {lat: -41.9226, lng: 147.4905}
  climies-heath: {lat: -41.8591, lng: 145.0865}
  climies-north: {lat: -41.8221, lng: 145.0654}
  climies-south: {lat: -41.9151, lng: 145.182}
  coles-bay: {lat: -42.1205, lng: 148.2848}
  coles-bay-turn-off: {lat: -41.9406, lng: 148.2199}
  corinna: {lat: -41.651, lng: 145.078}
  cosy-corner-north: {lat: -41.2212, lng: 148.2817}
  couta-rocks: {lat: -41.1699, lng: 144.6932}
  cradle-turn-off: {lat: -41.5567, lng: 145.9256}
  deloraine: {lat: -41.5245, lng: 146.6595}
  derwent-bridge: {lat: -42.1339, lng: 146.2309}
  devonport: {lat: -41.18, lng: 146.3612}
  discovery-parks-cradle-mountain: {lat: -41.5784, lng: 145.9349}
  donaldson-river: {lat: -41.4689, lng: 145.0935}
  dove-lake: {lat: -41.6513, lng: 145.9615}
  dover: {lat: -43.3138, lng: 147.0153}
  dunalley: {lat: -42.8908, lng: 147.8052}
  eaglehawk-neck: {lat: -43.019, lng: 147.9145}
  east-devonport: {lat: -41.1789, lng: 146.368}
  edge-of-the-world: {lat: -41.0576, lng: 144.6606}
  fern-tree: {lat: -42.9169, lng: 147.2613}
  fortescue-bay-campground: {lat: -43.1423, lng: 147.9673}
  fortescue-turn-off: {lat: -43.0927, lng: 147.8707}
  franklin-river: {lat: -42.2153, lng: 146.0199}
  friendly-beaches-campground: {lat: -41.9908, lng: 148.2872}
  friendly-beaches-turn-off: {lat: -42.0003, lng: 148.2488}
  frodshams-pass: {lat: -42.8106, lng: 146.3909}
  geeveston: {lat: -43.1637, lng: 146.9272}
  gordon-dam-lookout: {lat: -42.7322, lng: 145.9784}
  gowrie-park: {lat: -41.47, lng: 146.2204}
  granite-creek: {lat: -41.879, lng: 145.1188}
  granton: {lat: -42.7483, lng: 147.2207}
  granville-turn-off: {lat: -41.8105, lng: 145.1079}
  hamilton: {lat: -42.5524, lng: 146.8417}
  hastings-thermal-springs: {lat: -43.4132, lng: 146.8741}
  hastings-turn-off: {lat: -43.4126, lng: 146.9545}
  heemskirk-foothills: {lat: -41.8877, lng: 145.1514}
  heemskirk-turn-off: {lat: -41.733, lng: 145.0901}
  hobart: {lat: -42.8826, lng: 147.3283}
  huonville: {lat: -43.0299, lng: 147.049}
  ida-bay: {lat: -43.4491, lng: 146.8995}
  iron-blow-lookout: {lat: -42.0693, lng: 145.5894}
  jacobs-ladder: {lat: -41.5111, lng: 147.6593}
  lake-st-clair-campground: {lat: -42.1153, lng: 146.1769}
  land-of-the-giants-campground: {lat: -42.6847, lng: 146.7158}
  launceston: {lat: -41.4339, lng: 147.1376}
  macquarie-heads-campground: {lat: -42.2177, lng: 145.2553}
  manuka-campground: {lat: -41.0436, lng: 144.6659}
  marrawah: {lat: -40.933, lng: 144.6934}
  maydena: {lat: -42.756, lng: 146.624}
  melton-mowbray: {lat: -42.4707, lng: 147.1819}
  mersey-bridge: {lat: -41.1923, lng: 146.3649}
  miena: {lat: -41.9918, lng: 146.7079}
  moina: {lat: -41.4945, lng: 146.0846}
  mount-wellington: {lat: -42.8954, lng: 147.2378}
  nelson-falls: {lat: -42.1038, lng: 145.735}
  new-norfolk: {lat: -42.7802, lng: 147.0617}
  oatlands: {lat: -42.2944, lng: 147.3716}
  orford: {lat: -42.559, lng: 147.8716}
  ouse: {lat: -42.485, lng: 146.7108}
  pieman-south-bank: {lat: -41.654, lng: 145.076}
  port-arthur-historic-site: {lat: -43.1472, lng: 147.8491}
  port-melbourne: {lat: -37.8432, lng: 144.9381}
  port-phillip: {lat: -38.27, lng: 144.87}
  port-phillip-heads: {lat: -38.3, lng: 144.63}
  pyengana: {lat: -41.2803, lng: 148.0117}
  queenstown: {lat: -42.0802, lng: 145.5553}
  ridgley: {lat: -41.1482, lng: 145.8348}
  rosebery: {lat: -41.779, lng: 145.5405}
  scamander: {lat: -41.4668, lng: 148.2572}
  scottsdale: {lat: -41.1601, lng: 147.5153}
  sheffield: {lat: -41.3822, lng: 146.3279}
  smithton: {lat: -40.8421, lng: 145.1281}
  sorell: {lat: -42.7833, lng: 147.5639}
  st-columba-falls: {lat: -41.3231, lng: 147.9236}
  st-helens: {lat: -41.3236, lng: 148.2494}
  stanley: {lat: -40.7607, lng: 145.2943}
  stanley-turn-off: {lat: -40.8117, lng: 145.2569}
  strahan: {lat: -42.1526, lng: 145.3285}
  swansea: {lat: -42.1249, lng: 148.076}
  tarraleah: {lat: -42.2961, lng: 146.4513}
  teds-beach-campground: {lat: -42.7869, lng: 146.0611}
  triabunna: {lat: -42.5018, lng: 147.9137}
  trial-harbour: {lat: -41.9301, lng: 145.1755}
  tullah: {lat: -41.7379, lng: 145.6188}
  ulverstone: {lat: -41.1665, lng: 146.1694}
  weldborough: {lat: -41.1919, lng: 147.904}
  western-explorer-north: {lat: -41.1924, lng: 144.8621}
  westerway: {lat: -42.6741, lng: 146.7906}
  wineglass-bay-lookout: {lat: -42.1466, lng: 148.2883}
  wynyard: {lat: -40.9894, lng: 145.7391}
  zeehan: {lat: -41.8838, lng: 145.3359}

roads:
  - name: Bay Street
    road_class: secondary
    surface: paved
    odometer_km: {melbourne: 0, port-melbourne: 4.5}
  - name: Spirit of Tasmania
    road_class: ferry
    odometer_km: {port-melbourne: 0, port-phillip: 47.8, port-phillip-heads: 69.1,
      east-devonport: 421.8}
  - name: Bass Highway
    road_class: trunk
    surface: paved
    odometer_km: {launceston: 0, deloraine: 51, east-devonport: 102.8, mersey-bridge: 106.8,
      devonport: 111, ulverstone: 132.9, burnie: 166.8, wynyard: 184.2,
      boat-harbour-turn-off: 196.9, stanley-turn-off: 237.5, smithton: 252}
  - name: Port Road
    road_class: unclassified
    surface: paved
    odometer_km: {boat-harbour-turn-off: 0, boat-harbour-beach: 2.7}
  - name: Stanley Highway
    road_class: secondary
    surface: paved
    odometer_km: {stanley-turn-off: 0, stanley: 6.9}
  - name: Bass Highway
    road_class: primary
    surface: paved
    odometer_km: {smithton: 0, marrawah: 48}
  - name: Arthur River Road
    road_class: secondary
    surface: paved
    odometer_km: {marrawah: 0, manuka-campground: 14.6, edge-of-the-world: 17.1}
  - name: Temma Road
    road_class: secondary
    surface: paved
    odometer_km: {edge-of-the-world: 0, couta-rocks: 15.4, western-explorer-north: 31.1}
  - name: Western Explorer
    road_class: secondary
    surface: unpaved
    odometer_km: {western-explorer-north: 0, donaldson-river: 50.7, corinna: 77.4}
  - name: Pieman River Barge
    road_class: ferry
    odometer_km: {corinna: 0, pieman-south-bank: 0.4}
  - name: Corinna Road
    road_class: secondary
    surface: unpaved
    odometer_km: {pieman-south-bank: 0, heemskirk-turn-off: 11.6}
  - name: Heemskirk Road
    road_class: secondary
    surface: paved
    odometer_km: {heemskirk-turn-off: 0, granville-turn-off: 10.1, zeehan: 36.4}
  - name: Granville Harbour Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {granville-turn-off: 0, climies-north: 4.7}
  - name: Climies Track
    road_class: track
    surface: unpaved
    odometer_km: {climies-north: 0, climies-heath: 5.5, granite-creek: 10.1,
      heemskirk-foothills: 13.5, climies-south: 18.8}
  - name: Trial Harbour Road
    road_class: secondary
    surface: unpaved
    odometer_km: {zeehan: 0, climies-south: 16.9, trial-harbour: 19.6}
  - name: Henty Road
    road_class: secondary
    surface: paved
    odometer_km: {zeehan: 0, strahan: 44.3}
  - name: Macquarie Heads Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {strahan: 0, macquarie-heads-campground: 12.7}
  - name: Zeehan Highway
    road_class: primary
    surface: paved
    odometer_km: {zeehan: 0, queenstown: 38.1}
  - name: Murchison Highway
    road_class: primary
    surface: paved
    odometer_km: {zeehan: 0, rosebery: 29.2, tullah: 42.7, belvoir-turn-off: 67.2}
  - name: Ridgley Highway
    road_class: primary
    surface: paved
    odometer_km: {belvoir-turn-off: 0, ridgley: 57.8, burnie: 70.8}
  - name: Belvoir Road
    road_class: secondary
    surface: paved
    odometer_km: {belvoir-turn-off: 0, cradle-turn-off: 24}
  - name: Cradle Mountain Road
    road_class: secondary
    surface: paved
    odometer_km: {sheffield: 0, gowrie-park: 15.1, moina: 33.1, cradle-turn-off: 52.7,
      discovery-parks-cradle-mountain: 58.3}
  - name: Dove Lake Road
    road_class: unclassified
    surface: paved
    odometer_km: {discovery-parks-cradle-mountain: 0, dove-lake: 9.9}
  - name: Sheffield Road
    road_class: secondary
    surface: paved
    odometer_km: {devonport: 0, sheffield: 29.7}
  - name: Railton Road
    road_class: secondary
    surface: paved
    odometer_km: {sheffield: 0, deloraine: 39.1}
  - name: Lyell Highway
    road_class: primary
    surface: paved
    odometer_km: {strahan: 0, queenstown: 40.5, iron-blow-lookout: 46.4, nelson-falls: 69.5,
      franklin-river: 102.8, derwent-bridge: 128.2, bronte: 153.8, tarraleah: 174.2, ouse: 213.9,
      hamilton: 229.9, new-norfolk: 267.4, granton: 283.2, hobart: 302.4}
  - name: Lake St Clair Road
    road_class: tertiary
    surface: paved
    odometer_km: {derwent-bridge: 0, lake-st-clair-campground: 5.4}
  - name: Marlborough Road
    road_class: secondary
    surface: unpaved
    odometer_km: {bronte: 0, miena: 34.7}
  - name: Highland Lakes Road
    road_class: primary
    surface: paved
    odometer_km: {deloraine: 0, breona: 40.1, miena: 69.9, bothwell: 127.5, melton-mowbray: 148.4}
  - name: Ellendale Road
    road_class: tertiary
    surface: paved
    odometer_km: {ouse: 0, westerway: 29.8}
  - name: Gordon River Road
    road_class: secondary
    surface: paved
    odometer_km: {new-norfolk: 0, westerway: 32.7, land-of-the-giants-campground: 41.1,
      maydena: 54.3, frodshams-pass: 84, teds-beach-campground: 122.6, gordon-dam-lookout: 137.9}
  - name: Midland Highway
    road_class: trunk
    surface: paved
    odometer_km: {granton: 0, melton-mowbray: 37, oatlands: 65.7, campbell-town: 114.7,
      launceston: 181.3}
  - name: Pinnacle Road
    road_class: tertiary
    surface: paved
    odometer_km: {hobart: 0, fern-tree: 9.6, mount-wellington: 20}
  - name: Huon Highway
    road_class: primary
    surface: paved
    odometer_km: {hobart: 0, huonville: 37.8, geeveston: 59.9, dover: 81.4, hastings-turn-off: 96.9}
  - name: Hastings Caves Road
    road_class: tertiary
    odometer_km: {hastings-turn-off: 0, hastings-thermal-springs: 7.5}
  - name: Cockle Creek Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {hastings-turn-off: 0, ida-bay: 8.2, boltons-green-campground: 28.6}
  - name: Tasman Highway
    road_class: primary
    surface: paved
    odometer_km: {hobart: 0, sorell: 25.5, orford: 77.7, triabunna: 85.7, swansea: 134.9,
      coles-bay-turn-off: 166.8, bicheno: 178.1, scamander: 234.8, st-helens: 253.8,
      pyengana: 279.5, weldborough: 298.1, scottsdale: 352.2, launceston: 414.7}
  - name: Arthur Highway
    road_class: primary
    surface: paved
    odometer_km: {sorell: 0, dunalley: 31.6, eaglehawk-neck: 51.5, fortescue-turn-off: 63.3,
      port-arthur-historic-site: 70.1}
  - name: Fortescue Bay Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {fortescue-turn-off: 0, fortescue-bay-campground: 12.3}
  - name: Coles Bay Road
    road_class: secondary
    surface: paved
    odometer_km: {coles-bay-turn-off: 0, friendly-beaches-turn-off: 8.4, coles-bay: 25.9,
      wineglass-bay-lookout: 31}
  - name: Friendly Beaches Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {friendly-beaches-turn-off: 0, friendly-beaches-campground: 3.9}
  - name: Lake Leake Road
    road_class: secondary
    surface: paved
    odometer_km: {campbell-town: 0, swansea: 69.1}
  - name: Gardens Road
    road_class: tertiary
    surface: paved
    odometer_km: {st-helens: 0, cosy-corner-north: 14.2}
  - name: St Columba Falls Road
    road_class: tertiary
    surface: paved
    odometer_km: {pyengana: 0, st-columba-falls: 11.4}
  - name: Blessington Road
    road_class: secondary
    surface: paved
    odometer_km: {launceston: 0, ben-lomond-turn-off: 43}
  - name: Ben Lomond Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {ben-lomond-turn-off: 0, jacobs-ladder: 14.1, ben-lomond-village: 17.6}
