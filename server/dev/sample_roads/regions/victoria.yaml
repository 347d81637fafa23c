points:
  aireys-inlet: {lat: -38.4614, lng: 144.1059}
  anglers-rest: {lat: -36.9906, lng: 147.4896}
  anglesea: {lat: -38.4053, lng: 144.1889}
  apollo-bay: {lat: -38.7547, lng: 143.6692}
  ararat: {lat: -37.2826, lng: 142.932}
  arbuckle-junction: {lat: -37.42, lng: 146.7839}
  bairnsdale: {lat: -37.8254, lng: 147.6305}
  ballarat: {lat: -37.5623, lng: 143.8606}
  bendigo: {lat: -36.759, lng: 144.2827}
  billy-goat-bottom: {lat: -37.4044, lng: 147.0841}
  billy-goat-helipad: {lat: -37.417, lng: 147.0664}
  billy-goat-top: {lat: -37.4627, lng: 147.0406}
  bindaree-falls: {lat: -37.149, lng: 146.5563}
  bindaree-turn-off: {lat: -37.1302, lng: 146.5442}
  blanket-bay-campground: {lat: -38.8281, lng: 143.5828}
  blue-rag-ridge: {lat: -37.0901, lng: 147.0864}
  blue-rag-trig: {lat: -37.0941, lng: 147.0618}
  blue-rag-turn-off: {lat: -37.0842, lng: 147.122}
  bonnie-doon: {lat: -37.0264, lng: 145.8578}
  bordertown: {lat: -36.3108, lng: 140.7732}
  boroka-lookout: {lat: -37.1224, lng: 142.5035}
  boroka-turn-off: {lat: -37.146, lng: 142.4673}
  bright: {lat: -36.7285, lng: 146.9608}
  bruthen: {lat: -37.7081, lng: 147.8326}
  buchan: {lat: -37.4992, lng: 148.1721}
  cann-river: {lat: -37.5664, lng: 149.15}
  cape-otway-turn-off: {lat: -38.7826, lng: 143.5367}
  castlemaine: {lat: -37.0477, lng: 144.2209}
  charlton: {lat: -36.2683, lng: 143.3492}
  circuit-road-north: {lat: -37.0968, lng: 146.4975}
  colac: {lat: -38.3395, lng: 143.5924}
  craigs-hut: {lat: -37.1102, lng: 146.5335}
  craigs-hut-turn-off: {lat: -37.0991, lng: 146.5454}
  dannys-lookout: {lat: -36.9847, lng: 147.1134}
  dargo: {lat: -37.4607, lng: 147.2511}
  dargo-high-plains: {lat: -37.2139, lng: 147.1905}
  dargo-turn-off: {lat: -37.7434, lng: 147.3135}
  daylesford: {lat: -37.3404, lng: 144.1355}
  dinner-plain: {lat: -37.0211, lng: 147.2388}
  dunkeld: {lat: -37.6495, lng: 142.3442}
  eden: {lat: -37.0641, lng: 149.9035}
  frys-flat-campground: {lat: -37.1959, lng: 146.3305}
  geelong: {lat: -38.1493, lng: 144.3598}
  gelantipy: {lat: -37.2228, lng: 148.2636}
  grant-turn-off: {lat: -37.3736, lng: 147.1866}
  halls-gap: {lat: -37.1418, lng: 142.5202}
  harrietville: {lat: -36.8923, lng: 147.0639}
  heyfield: {lat: -37.9817, lng: 146.7848}
  horseyard-flat: {lat: -37.4828, lng: 146.9821}
  horsham: {lat: -36.7148, lng: 142.2018}
  howqua-gap: {lat: -37.1449, lng: 146.49}
  howqua-turn-off: {lat: -37.1119, lng: 146.279}
  jamieson: {lat: -37.3029, lng: 146.1375}
  johanna-beach-campground: {lat: -38.7614, lng: 143.3795}
  johanna-turn-off: {lat: -38.7382, lng: 143.4177}
  ladies-bath-falls: {lat: -36.7173, lng: 146.8377}
  lake-catani-campground: {lat: -36.7353, lng: 146.8127}
  lake-crosbie-campground: {lat: -35.0558, lng: 141.7301}
  lavers-hill: {lat: -38.6804, lng: 143.3913}
  licola: {lat: -37.6278, lng: 146.6237}
  lilydale: {lat: -37.757, lng: 145.355}
  linga: {lat: -35.1688, lng: 141.7039}
  little-river-gorge-lookout: {lat: -37.0792, lng: 148.3204}
  lorne: {lat: -38.554, lng: 143.9764}
  mackenzie-falls: {lat: -37.1104, lng: 142.4091}
  maffra: {lat: -37.9652, lng: 146.9764}
  mansfield: {lat: -37.0521, lng: 146.0882}
  mckillops-bridge: {lat: -37.0827, lng: 148.4122}
  merrijig: {lat: -37.1034, lng: 146.2631}
  mirimbah: {lat: -37.1104, lng: 146.3987}
  mitta-mitta: {lat: -36.5372, lng: 147.3771}
  mount-gambier: {lat: -37.8301, lng: 140.7843}
  mount-skene: {lat: -37.4207, lng: 146.3774}
  mount-st-bernard: {lat: -37.0089, lng: 147.0809}
  myrtleford: {lat: -36.5681, lng: 146.7305}
  nhill: {lat: -36.3366, lng: 141.6465}
  nowra: {lat: -34.8712, lng: 150.6053}
  nullawarre: {lat: -38.469, lng: 142.7499}
  omeo: {lat: -37.1004, lng: 147.5923}
  orbost: {lat: -37.7106, lng: 148.4593}
  ouyen: {lat: -35.0692, lng: 142.3164}
  oxley: {lat: -36.4501, lng: 146.3669}
  penshurst: {lat: -37.8754, lng: 142.2915}
  peterborough: {lat: -38.6048, lng: 142.8772}
  pinnacles-turn-off: {lat: -37.4719, lng: 147.0079}
  pinnaroo: {lat: -35.2617, lng: 140.9106}
  porepunkah: {lat: -36.7017, lng: 146.9115}
  port-campbell: {lat: -38.6191, lng: 142.996}
  powers-lookout: {lat: -36.8449, lng: 146.3719}
  powers-turn-off: {lat: -36.85, lng: 146.34}
  reeds-lookout: {lat: -37.1475, lng: 142.4466}
  sale: {lat: -38.1121, lng: 147.0573}
  sea-lake: {lat: -35.5133, lng: 142.8558}
  sheepyard-flat: {lat: -37.1949, lng: 146.3468}
  smiths-mill-campground: {lat: -37.1078, lng: 142.4232}
  stawell: {lat: -37.078, lng: 142.777}
  stratford: {lat: -37.9702, lng: 147.0791}
  suggan-buggan: {lat: -36.953, lng: 148.325}
  swifts-creek: {lat: -37.2644, lng: 147.7223}
  tailem-bend: {lat: -35.2529, lng: 139.4534}
  talbotville: {lat: -37.3345, lng: 147.0668}
  tallangatta: {lat: -36.2166, lng: 147.1779}
  telephone-box-junction: {lat: -37.1133, lng: 146.464}
  the-horn: {lat: -36.7764, lng: 146.7674}
  the-pinnacles-lookout: {lat: -37.4603, lng: 147.0553}
  the-twelve-apostles: {lat: -38.6643, lng: 143.1038}
  tolmie: {lat: -36.9361, lng: 146.2389}
  traralgon: {lat: -38.1936, lng: 146.5445}
  warragul: {lat: -38.1611, lng: 145.9247}
  warrnambool: {lat: -38.3826, lng: 142.4814}
  waterford: {lat: -37.5053, lng: 147.1997}
  wellington-river: {lat: -37.5174, lng: 146.6313}
  whitfield: {lat: -36.7655, lng: 146.4142}
  wulgulmerang: {lat: -37.101, lng: 148.252}
  wye-river: {lat: -38.6341, lng: 143.8912}
  yarck: {lat: -37.1014, lng: 145.617}
  yarra-glen: {lat: -37.6605, lng: 145.3743}
  yea: {lat: -37.2122, lng: 145.4233}

highways:
  - name: Western Highway
    points: [melbourne, ballarat, ararat, stawell, horsham, nhill, bordertown]
  - name: Dukes Highway
    points: [bordertown, tailem-bend]
  - name: Princes Highway
    points: [bairnsdale, orbost, cann-river, eden, batemans-bay, nowra, sydney]
  - name: Calder Highway
    points: [mildura, ouyen, sea-lake, charlton, bendigo, melbourne]
  - name: Mallee Highway
    points: [ouyen, linga, pinnaroo]
  - name: Princes Highway
    points: [mount-gambier, warrnambool, colac, geelong, melbourne, warragul, traralgon, sale,
      stratford, bairnsdale]

roads:
  - name: Great Alpine Road
    road_class: primary
    surface: paved
    odometer_km: {wangaratta: 0, myrtleford: 47.8, porepunkah: 75.2, bright: 81.8}
  - name: Great Alpine Road
    road_class: primary
    surface: paved
    odometer_km: {bright: 0, harrietville: 25.5}
  - name: Great Alpine Road
    road_class: tertiary
    surface: paved
    odometer_km: {harrietville: 0, mount-st-bernard: 16.3, dannys-lookout: 21.2, dinner-plain: 36}
  - name: Great Alpine Road
    road_class: primary
    surface: paved
    odometer_km: {dinner-plain: 0, omeo: 35.9, swifts-creek: 62.8, bruthen: 118, bairnsdale: 145.6}
  - name: Midland Highway
    road_class: primary
    surface: paved
    odometer_km: {geelong: 0, ballarat: 86.4, daylesford: 124.5, castlemaine: 161.2, bendigo: 197}
  - name: Melba Highway
    road_class: primary
    surface: paved
    odometer_km: {melbourne: 0, lilydale: 38.6, yarra-glen: 52.2, yea: 107.1}
  - name: Maroondah Highway
    road_class: primary
    surface: paved
    odometer_km: {yea: 0, yarck: 26.4, bonnie-doon: 55.1, mansfield: 81}
  - name: Midland Highway
    road_class: primary
    surface: paved
    odometer_km: {benalla: 0, mansfield: 59.2}
  - name: Mansfield-Whitfield Road
    road_class: secondary
    surface: paved
    odometer_km: {mansfield: 0, tolmie: 23.2, powers-turn-off: 39.6, whitfield: 53.9}
  - name: Powers Lookout Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {powers-turn-off: 0, powers-lookout: 3.6}
  - name: Wangaratta-Whitfield Road
    road_class: secondary
    surface: paved
    odometer_km: {whitfield: 0, oxley: 38.8, wangaratta: 52.7}
  - name: Snow Road
    road_class: secondary
    surface: paved
    odometer_km: {oxley: 0, myrtleford: 38.6}
  - name: Mount Buller Road
    road_class: secondary
    surface: paved
    odometer_km: {mansfield: 0, merrijig: 20.7, howqua-turn-off: 22.8, mirimbah: 36.1}
  - name: Howqua Track
    road_class: unclassified
    surface: unpaved
    odometer_km: {howqua-turn-off: 0, sheepyard-flat: 13.8}
  - name: Howqua Hills Track
    road_class: track
    surface: unpaved
    odometer_km: {sheepyard-flat: 0, frys-flat-campground: 1.8}
  - name: Stirling Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {mirimbah: 0, telephone-box-junction: 7.3}
  - name: Circuit Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {telephone-box-junction: 0, circuit-road-north: 4.4, craigs-hut-turn-off: 9.7,
      bindaree-turn-off: 14}
  - name: Circuit Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {bindaree-turn-off: 0, howqua-gap: 6.4, telephone-box-junction: 11.6}
  - name: Clear Hills Track
    road_class: track
    surface: unpaved
    odometer_km: {craigs-hut-turn-off: 0, craigs-hut: 2}
  - name: Bindaree Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {bindaree-turn-off: 0, bindaree-falls: 2.9}
  - name: Mansfield-Woods Point Road
    road_class: secondary
    surface: paved
    odometer_km: {mansfield: 0, jamieson: 35.2}
  - name: Jamieson-Licola Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {jamieson: 0, mount-skene: 31.2, licola: 66}
  - name: Licola Road
    road_class: secondary
    surface: paved
    odometer_km: {licola: 0, heyfield: 45.9}
  - name: Traralgon-Maffra Road
    road_class: secondary
    surface: paved
    odometer_km: {traralgon: 0, heyfield: 34.7, maffra: 55.9, stratford: 67.2}
  - name: Tamboritha Road
    road_class: tertiary
    surface: paved
    odometer_km: {licola: 0, wellington-river: 15.3}
  - name: Tamboritha Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {wellington-river: 0, arbuckle-junction: 21.6}
  - name: Moroka Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {arbuckle-junction: 0, horseyard-flat: 23.6, pinnacles-turn-off: 26.8}
  - name: Pinnacles Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {pinnacles-turn-off: 0, billy-goat-top: 3.8, the-pinnacles-lookout: 5.5}
  - name: Billy Goat Bluff Track
    road_class: track
    surface: unpaved
    odometer_km: {billy-goat-top: 0, billy-goat-helipad: 7, billy-goat-bottom: 9.6}
  - name: Wonnangatta Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {billy-goat-bottom: 0, waterford: 19}
  - name: Crooked River Track
    road_class: track
    surface: unpaved
    odometer_km: {billy-goat-bottom: 0, talbotville: 9.9}
  - name: McMillans Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {talbotville: 0, grant-turn-off: 14.3}
  - name: Dargo High Plains Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {mount-st-bernard: 0, blue-rag-turn-off: 11.4, dargo-high-plains: 30.9,
      grant-turn-off: 53.1}
  - name: Dargo High Plains Road
    road_class: tertiary
    surface: paved
    odometer_km: {grant-turn-off: 0, dargo: 14}
  - name: Blue Rag Range Track
    road_class: track
    surface: unpaved
    odometer_km: {blue-rag-turn-off: 0, blue-rag-ridge: 4, blue-rag-trig: 6.8}
  - name: Dargo Road
    road_class: secondary
    surface: paved
    odometer_km: {dargo: 0, waterford: 8.4, dargo-turn-off: 43.7, bairnsdale: 80.4}
  - name: Beverleys Road
    road_class: tertiary
    surface: paved
    odometer_km: {dargo-turn-off: 0, stratford: 35.8}
  - name: Mount Buffalo Road
    road_class: tertiary
    surface: paved
    odometer_km: {porepunkah: 0, ladies-bath-falls: 8.5, lake-catani-campground: 12.2}
  - name: Mount Buffalo Road
    road_class: unclassified
    odometer_km: {lake-catani-campground: 0, the-horn: 7.6}
  - name: Omeo Highway
    road_class: tertiary
    surface: paved
    odometer_km: {omeo: 0, anglers-rest: 19, mitta-mitta: 75.4, tallangatta: 119.2}
  - name: Murray Valley Highway
    road_class: primary
    surface: paved
    odometer_km: {tallangatta: 0, albury: 35}
  - name: Bruthen-Buchan Road
    road_class: secondary
    surface: paved
    odometer_km: {bruthen: 0, buchan: 41.7}
  - name: Gelantipy Road
    road_class: secondary
    surface: paved
    odometer_km: {buchan: 0, gelantipy: 34.9, wulgulmerang: 51.8}
  - name: Snowy River Road
    road_class: secondary
    surface: unpaved
    odometer_km: {wulgulmerang: 0, suggan-buggan: 22.1, willis: 36}
  - name: McKillops Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {wulgulmerang: 0, little-river-gorge-lookout: 8.2, mckillops-bridge: 18.4}
  - name: Pink Lakes Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {linga: 0, lake-crosbie-campground: 16}
  - name: Grampians Road
    road_class: secondary
    surface: paved
    odometer_km: {stawell: 0, halls-gap: 29.9, dunkeld: 94.2}
  - name: Ararat-Halls Gap Road
    road_class: secondary
    surface: paved
    odometer_km: {ararat: 0, halls-gap: 43.7}
  - name: Mount Victory Road
    road_class: secondary
    surface: paved
    odometer_km: {halls-gap: 0, boroka-turn-off: 5.9, reeds-lookout: 8.2, mackenzie-falls: 14.8}
  - name: Mount Difficult Road
    road_class: unclassified
    surface: paved
    odometer_km: {boroka-turn-off: 0, boroka-lookout: 5.2}
  - name: Old Mill Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {mackenzie-falls: 0, smiths-mill-campground: 1.6}
  - name: Northern Grampians Road
    road_class: secondary
    surface: paved
    odometer_km: {mackenzie-falls: 0, horsham: 52.4}
  - name: Penshurst-Warrnambool Road
    road_class: secondary
    surface: paved
    odometer_km: {dunkeld: 0, penshurst: 31.9, warrnambool: 96.5}
  - name: Great Ocean Road
    road_class: secondary
    surface: paved
    odometer_km: {warrnambool: 0, nullawarre: 31.7, peterborough: 55.1, port-campbell: 68.2,
      the-twelve-apostles: 81.5, lavers-hill: 112.9, johanna-turn-off: 121.4,
      cape-otway-turn-off: 135.7, apollo-bay: 150.6, wye-river: 180, lorne: 194.5,
      aireys-inlet: 213.6, anglesea: 225.5, geelong: 260.8}
  - name: Red Johanna Road
    road_class: unclassified
    surface: paved
    odometer_km: {johanna-turn-off: 0, johanna-beach-campground: 5.3}
  - name: Blanket Bay Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {cape-otway-turn-off: 0, blanket-bay-campground: 8.1}
