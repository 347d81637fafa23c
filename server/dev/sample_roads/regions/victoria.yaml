points:
  aireys-inlet: {lat: -38.4614, lng: 144.1059}
  anglers-rest: {lat: -36.9906, lng: 147.4896}
  anglesea: {lat: -38.4053, lng: 144.1889}
  apollo-bay: {lat: -38.7547, lng: 143.669}
  ararat: {lat: -37.2826, lng: 142.932}
  arbuckle-junction: {lat: -37.42, lng: 146.7839}
  bairnsdale: {lat: -37.8259, lng: 147.6306}
  ballarat: {lat: -37.5623, lng: 143.8607}
  bendigo: {lat: -36.7591, lng: 144.2827}
  billy-goat-bottom: {lat: -37.4044, lng: 147.0841}
  billy-goat-helipad: {lat: -37.417, lng: 147.0664}
  billy-goat-top: {lat: -37.4627, lng: 147.0406}
  bindaree-falls: {lat: -37.151, lng: 146.5532}
  bindaree-turn-off: {lat: -37.1302, lng: 146.5442}
  blanket-bay-campground: {lat: -38.8281, lng: 143.5827}
  blue-rag-ridge: {lat: -37.0901, lng: 147.0864}
  blue-rag-trig: {lat: -37.0941, lng: 147.0618}
  blue-rag-turn-off: {lat: -37.0842, lng: 147.122}
  bonnie-doon: {lat: -37.0264, lng: 145.8578}
  bordertown: {lat: -36.3109, lng: 140.7736}
  boroka-lookout: {lat: -37.1224, lng: 142.5034}
  boroka-turn-off: {lat: -37.146, lng: 142.4673}
  bright: {lat: -36.7284, lng: 146.9608}
  bruthen: {lat: -37.7081, lng: 147.8326}
  buchan: {lat: -37.4993, lng: 148.1722}
  cann-river: {lat: -37.5664, lng: 149.15}
  cape-otway-turn-off: {lat: -38.7826, lng: 143.5367}
  castlemaine: {lat: -37.0477, lng: 144.2209}
  charlton: {lat: -36.2683, lng: 143.3492}
  circuit-road-north: {lat: -37.0968, lng: 146.4975}
  colac: {lat: -38.3395, lng: 143.5924}
  craigs-hut: {lat: -37.1101, lng: 146.5335}
  craigs-hut-turn-off: {lat: -37.0991, lng: 146.5454}
  crooked-river: {lat: -37.3803, lng: 147.1082}
  culcairn: {lat: -35.6707, lng: 147.0367}
  dannys-lookout: {lat: -36.985, lng: 147.1136}
  dargo: {lat: -37.4607, lng: 147.2509}
  dargo-high-plains: {lat: -37.2139, lng: 147.1905}
  dargo-turn-off: {lat: -37.7434, lng: 147.3135}
  daylesford: {lat: -37.3404, lng: 144.1355}
  dinner-plain: {lat: -37.0211, lng: 147.2388}
  dunkeld: {lat: -37.6497, lng: 142.3441}
  eden: {lat: -37.0638, lng: 149.904}
  frys-flat-campground: {lat: -37.1959, lng: 146.33}
  geelong: {lat: -38.1493, lng: 144.3598}
  gelantipy: {lat: -37.2228, lng: 148.2636}
  grant-turn-off: {lat: -37.3736, lng: 147.1866}
  halls-gap: {lat: -37.1415, lng: 142.5202}
  harrietville: {lat: -36.8923, lng: 147.0639}
  heyfield: {lat: -37.9817, lng: 146.7852}
  horseyard-flat: {lat: -37.483, lng: 146.9817}
  horsham: {lat: -36.7148, lng: 142.2023}
  howqua-gap: {lat: -37.1449, lng: 146.49}
  howqua-turn-off: {lat: -37.1119, lng: 146.279}
  jamieson: {lat: -37.3032, lng: 146.138}
  johanna-beach-campground: {lat: -38.7616, lng: 143.379}
  johanna-turn-off: {lat: -38.7382, lng: 143.4177}
  ladies-bath-falls: {lat: -36.7157, lng: 146.8397}
  lake-catani-campground: {lat: -36.7354, lng: 146.8125}
  lake-crosbie-campground: {lat: -35.0559, lng: 141.7302}
  lavers-hill: {lat: -38.6804, lng: 143.3913}
  licola: {lat: -37.6276, lng: 146.6237}
  lilydale: {lat: -37.757, lng: 145.355}
  linga: {lat: -35.1688, lng: 141.7039}
  little-river-gorge-lookout: {lat: -37.0793, lng: 148.324}
  lorne: {lat: -38.554, lng: 143.9764}
  mackenzie-falls: {lat: -37.112, lng: 142.4091}
  maffra: {lat: -37.9653, lng: 146.9763}
  manangatang: {lat: -35.0548, lng: 142.8831}
  mansfield: {lat: -37.0523, lng: 146.0881}
  mckillops-bridge: {lat: -37.0826, lng: 148.4133}
  merrijig: {lat: -37.1034, lng: 146.2631}
  mirimbah: {lat: -37.1104, lng: 146.3987}
  mitta-mitta: {lat: -36.5372, lng: 147.3771}
  mount-gambier: {lat: -37.83, lng: 140.7838}
  mount-skene: {lat: -37.4207, lng: 146.3774}
  mount-st-bernard: {lat: -37.0089, lng: 147.0809}
  myrtleford: {lat: -36.5681, lng: 146.7305}
  nhill: {lat: -36.3366, lng: 141.6465}
  nowra: {lat: -34.8712, lng: 150.6053}
  nullawarre: {lat: -38.469, lng: 142.7499}
  omeo: {lat: -37.1005, lng: 147.5923}
  orbost: {lat: -37.7106, lng: 148.4593}
  ouyen: {lat: -35.0692, lng: 142.3159}
  oxley: {lat: -36.4501, lng: 146.3669}
  penshurst: {lat: -37.8752, lng: 142.2915}
  peterborough: {lat: -38.6048, lng: 142.8772}
  pinnacles-turn-off: {lat: -37.4719, lng: 147.0079}
  pinnaroo: {lat: -35.2617, lng: 140.9106}
  porepunkah: {lat: -36.7017, lng: 146.9115}
  port-campbell: {lat: -38.6191, lng: 142.996}
  powers-lookout: {lat: -36.8444, lng: 146.3718}
  powers-turn-off: {lat: -36.8483, lng: 146.3354}
  reeds-lookout: {lat: -37.1474, lng: 142.4467}
  sale: {lat: -38.1121, lng: 147.0573}
  sea-lake: {lat: -35.5133, lng: 142.8558}
  sheepyard-flat: {lat: -37.1952, lng: 146.3465}
  shepparton: {lat: -36.3809, lng: 145.3978}
  smiths-mill-campground: {lat: -37.1077, lng: 142.4233}
  stawell: {lat: -37.078, lng: 142.777}
  stratford: {lat: -37.9702, lng: 147.0791}
  suggan-buggan: {lat: -36.953, lng: 148.325}
  swifts-creek: {lat: -37.2644, lng: 147.7223}
  tailem-bend: {lat: -35.2529, lng: 139.4534}
  talbotville: {lat: -37.3344, lng: 147.0671}
  tallangatta: {lat: -36.2167, lng: 147.178}
  telephone-box-junction: {lat: -37.1133, lng: 146.464}
  the-horn: {lat: -36.7747, lng: 146.7664}
  the-pinnacles-lookout: {lat: -37.4605, lng: 147.0554}
  the-twelve-apostles: {lat: -38.6632, lng: 143.1052}
  tolmie: {lat: -36.9361, lng: 146.2387}
  tooleybuc: {lat: -35.052, lng: 143.3274}
  traralgon: {lat: -38.1936, lng: 146.5445}
  warragul: {lat: -38.1611, lng: 145.9247}
  warrnambool: {lat: -38.3826, lng: 142.4815}
  waterford: {lat: -37.5053, lng: 147.1997}
  wellington-river: {lat: -37.5174, lng: 146.6313}
  whitfield: {lat: -36.7656, lng: 146.4145}
  wulgulmerang: {lat: -37.101, lng: 148.252}
  wye-river: {lat: -38.6341, lng: 143.8912}
  yackandandah: {lat: -36.3142, lng: 146.8391}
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
    odometer_km: {wangaratta: 0, myrtleford: 47.7, porepunkah: 71.3, bright: 77.4}
  - name: Great Alpine Road
    road_class: primary
    surface: paved
    odometer_km: {bright: 0, harrietville: 24.5}
  - name: Great Alpine Road
    road_class: tertiary
    surface: paved
    odometer_km: {harrietville: 0, mount-st-bernard: 20.4, dannys-lookout: 25.5, dinner-plain: 41.4}
  - name: Great Alpine Road
    road_class: primary
    surface: paved
    odometer_km: {dinner-plain: 0, omeo: 42.8, swifts-creek: 69.8, bruthen: 139, bairnsdale: 163.4}
  - name: Midland Highway
    road_class: primary
    surface: paved
    odometer_km: {geelong: 0, ballarat: 88.9, daylesford: 133.5, castlemaine: 172.7, bendigo: 208.8}
  - name: Melba Highway
    road_class: primary
    surface: paved
    odometer_km: {melbourne: 0, lilydale: 41.3, yarra-glen: 54.1, yea: 111.5}
  - name: Maroondah Highway
    road_class: primary
    surface: paved
    odometer_km: {yea: 0, yarck: 23.9, bonnie-doon: 56.1, mansfield: 77.4}
  - name: Midland Highway
    road_class: primary
    surface: paved
    odometer_km: {benalla: 0, mansfield: 79.5}
  - name: Mansfield-Whitfield Road
    road_class: secondary
    surface: paved
    odometer_km: {mansfield: 0, tolmie: 25.2, powers-turn-off: 43.8, whitfield: 64}
  - name: Powers Lookout Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {powers-turn-off: 0, powers-lookout: 6.9}
  - name: Wangaratta-Whitfield Road
    road_class: secondary
    surface: paved
    odometer_km: {whitfield: 0, oxley: 37.4, wangaratta: 49.4}
  - name: Snow Road
    road_class: secondary
    surface: paved
    odometer_km: {oxley: 0, myrtleford: 41.8}
  - name: Mount Buller Road
    road_class: secondary
    surface: paved
    odometer_km: {mansfield: 0, merrijig: 18.5, howqua-turn-off: 20.5, mirimbah: 31.8}
  - name: Howqua Track
    road_class: unclassified
    surface: unpaved
    odometer_km: {howqua-turn-off: 0, sheepyard-flat: 16.6}
  - name: Howqua Hills Track
    road_class: track
    surface: unpaved
    odometer_km: {sheepyard-flat: 0, frys-flat-campground: 2.4}
  - name: Stirling Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {mirimbah: 0, telephone-box-junction: 9.2}
  - name: Circuit Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {telephone-box-junction: 0, circuit-road-north: 7.8, craigs-hut-turn-off: 18.9,
      bindaree-turn-off: 28.3}
  - name: Circuit Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {bindaree-turn-off: 0, howqua-gap: 11.3, telephone-box-junction: 18.2}
  - name: Clear Hills Track
    road_class: track
    surface: unpaved
    odometer_km: {craigs-hut-turn-off: 0, craigs-hut: 2.3}
  - name: Bindaree Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {bindaree-turn-off: 0, bindaree-falls: 5.1}
  - name: Mansfield-Woods Point Road
    road_class: secondary
    surface: paved
    odometer_km: {mansfield: 0, jamieson: 37.2}
  - name: Jamieson-Licola Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {jamieson: 0, mount-skene: 45, licola: 91.2}
  - name: Licola Road
    road_class: secondary
    surface: paved
    odometer_km: {licola: 0, heyfield: 53.3}
  - name: Traralgon-Maffra Road
    road_class: secondary
    surface: paved
    odometer_km: {traralgon: 0, heyfield: 42.9, maffra: 63.5, stratford: 73.9}
  - name: Tamboritha Road
    road_class: tertiary
    surface: paved
    odometer_km: {licola: 0, wellington-river: 20.5}
  - name: Tamboritha Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {wellington-river: 0, arbuckle-junction: 26.3}
  - name: Moroka Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {arbuckle-junction: 0, horseyard-flat: 31.3, pinnacles-turn-off: 35.7}
  - name: Pinnacles Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {pinnacles-turn-off: 0, billy-goat-top: 3.8, the-pinnacles-lookout: 5.6}
  - name: Billy Goat Bluff Track
    road_class: track
    surface: unpaved
    odometer_km: {billy-goat-top: 0, billy-goat-helipad: 7.1, billy-goat-bottom: 9.4}
  - name: Wonnangatta Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {billy-goat-bottom: 0, waterford: 28.4}
  - name: Talbotville Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {billy-goat-bottom: 0, crooked-river: 11.7}
  - name: Crooked River Track
    road_class: track
    surface: unpaved
    odometer_km: {crooked-river: 0, talbotville: 8.7}
  - name: McMillans Road
    road_class: track
    surface: unpaved
    odometer_km: {talbotville: 0, grant-turn-off: 15.8}
  - name: Dargo High Plains Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {mount-st-bernard: 0, blue-rag-turn-off: 11.5, dargo-high-plains: 30.4,
      grant-turn-off: 52.8}
  - name: Dargo High Plains Road
    road_class: tertiary
    surface: paved
    odometer_km: {grant-turn-off: 0, dargo: 16.5}
  - name: Blue Rag Range Track
    road_class: track
    surface: unpaved
    odometer_km: {blue-rag-turn-off: 0, blue-rag-ridge: 3.5, blue-rag-trig: 6.1}
  - name: Dargo Road
    road_class: secondary
    surface: paved
    odometer_km: {dargo: 0, waterford: 8.7, dargo-turn-off: 53.3, bairnsdale: 89}
  - name: Fernbank-Glenaladale Road
    road_class: tertiary
    surface: paved
    odometer_km: {dargo-turn-off: 0, stratford: 42.7}
  - name: Mount Buffalo Road
    road_class: tertiary
    surface: paved
    odometer_km: {porepunkah: 0, ladies-bath-falls: 8.9, lake-catani-campground: 27.8}
  - name: Mount Buffalo Road
    road_class: unclassified
    odometer_km: {lake-catani-campground: 0, the-horn: 9.2}
  - name: Omeo Highway
    road_class: tertiary
    surface: paved
    odometer_km: {omeo: 0, anglers-rest: 29.3, mitta-mitta: 106.8, tallangatta: 164.5}
  - name: Murray Valley Highway
    road_class: primary
    surface: paved
    odometer_km: {tallangatta: 0, albury: 46.3}
  - name: Bruthen-Buchan Road
    road_class: secondary
    surface: paved
    odometer_km: {bruthen: 0, buchan: 48.8}
  - name: Gelantipy Road
    road_class: secondary
    surface: paved
    odometer_km: {buchan: 0, gelantipy: 38.5, wulgulmerang: 55.1}
  - name: Snowy River Road
    road_class: secondary
    surface: unpaved
    odometer_km: {wulgulmerang: 0, suggan-buggan: 23.3, willis: 42.4}
  - name: McKillops Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {wulgulmerang: 0, little-river-gorge-lookout: 12, mckillops-bridge: 28.6}
  - name: Mallee Highway
    road_class: primary
    surface: paved
    odometer_km: {balranald: 0, tooleybuc: 56.2, manangatang: 97.3, ouyen: 152.8}
  - name: Olympic Highway
    road_class: primary
    surface: paved
    odometer_km: {wagga-wagga: 0, culcairn: 75.1, albury: 127.4}
  - name: Myrtleford-Yackandandah Road
    road_class: secondary
    surface: paved
    odometer_km: {myrtleford: 0, yackandandah: 38.9, albury: 72.2}
  - name: Midland Highway
    road_class: primary
    surface: paved
    odometer_km: {echuca: 0, shepparton: 71, benalla: 139.7}
  - name: Pink Lakes Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {linga: 0, lake-crosbie-campground: 13.8}
  - name: Grampians Road
    road_class: secondary
    surface: paved
    odometer_km: {stawell: 0, halls-gap: 28, dunkeld: 92.4}
  - name: Ararat-Halls Gap Road
    road_class: secondary
    surface: paved
    odometer_km: {ararat: 0, halls-gap: 48}
  - name: Mount Victory Road
    road_class: secondary
    surface: paved
    odometer_km: {halls-gap: 0, boroka-turn-off: 10, reeds-lookout: 12.7, mackenzie-falls: 19.4}
  - name: Mount Difficult Road
    road_class: unclassified
    surface: paved
    odometer_km: {boroka-turn-off: 0, boroka-lookout: 5.5}
  - name: Old Mill Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {mackenzie-falls: 0, smiths-mill-campground: 2}
  - name: Northern Grampians Road
    road_class: secondary
    surface: paved
    odometer_km: {mackenzie-falls: 0, horsham: 55.9}
  - name: Penshurst-Warrnambool Road
    road_class: secondary
    surface: paved
    odometer_km: {dunkeld: 0, penshurst: 28.5, warrnambool: 98.7}
  - name: Great Ocean Road
    road_class: secondary
    surface: paved
    odometer_km: {warrnambool: 0, nullawarre: 30.3, peterborough: 54, port-campbell: 66.6,
      the-twelve-apostles: 77.9, lavers-hill: 115.3, johanna-turn-off: 124.6,
      cape-otway-turn-off: 142.4, apollo-bay: 162.9, wye-river: 190.6, lorne: 204.5,
      aireys-inlet: 225.7, anglesea: 236.5, geelong: 275.1}
  - name: Red Johanna Road
    road_class: unclassified
    surface: paved
    odometer_km: {johanna-turn-off: 0, johanna-beach-campground: 5.3}
  - name: Blanket Bay Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {cape-otway-turn-off: 0, blanket-bay-campground: 15.1}
