points:
  arumpo: {lat: -33.9647, lng: 142.7685}
  balranald: {lat: -34.6395, lng: 143.563}
  broken-hill: {lat: -31.9648, lng: 141.4509}
  burra: {lat: -33.6711, lng: 138.93}
  cobar: {lat: -31.4983, lng: 145.8341}
  cootamundra: {lat: -34.6388, lng: 148.024}
  darling-east-bank: {lat: -32.0257, lng: 142.9943}
  deniliquin: {lat: -35.5288, lng: 144.9628}
  dry-tank-campground: {lat: -30.5178, lng: 145.7148}
  echuca: {lat: -36.1281, lng: 144.7517}
  gawler: {lat: -34.5921, lng: 138.731}
  gundabooka-turn-off: {lat: -30.5258, lng: 145.9083}
  hay: {lat: -34.5088, lng: 144.8437}
  homestead-creek-campground: {lat: -31.2819, lng: 142.294}
  ivanhoe: {lat: -32.8966, lng: 144.3008}
  louth: {lat: -30.5338, lng: 145.1171}
  menindee: {lat: -32.3922, lng: 142.4163}
  mildura: {lat: -34.1954, lng: 142.1504}
  mundi-mundi-lookout: {lat: -31.8474, lng: 141.2026}
  mungo-main-campground: {lat: -33.7366, lng: 143.0142}
  mutawintji-turn-off: {lat: -31.5392, lng: 141.6613}
  narrandera: {lat: -34.7486, lng: 146.5511}
  parkes: {lat: -33.1416, lng: 148.1704}
  pooncarie: {lat: -33.3814, lng: 142.5687}
  renmark: {lat: -34.1742, lng: 140.7468}
  silverton: {lat: -31.885, lng: 141.223}
  temora: {lat: -34.439, lng: 147.5304}
  tilpa: {lat: -30.9319, lng: 144.4169}
  tocumwal: {lat: -35.8123, lng: 145.5589}
  top-hut-turn-off: {lat: -33.5899, lng: 142.4806}
  wagga-wagga: {lat: -35.1153, lng: 147.3395}
  waikerie: {lat: -34.1927, lng: 139.9878}
  walls-of-china: {lat: -33.7419, lng: 143.1264}
  wentworth: {lat: -34.1077, lng: 141.9195}
  west-tilpa-road: {lat: -31.2892, lng: 143.9212}
  west-wyalong: {lat: -33.9235, lng: 147.2053}
  white-cliffs: {lat: -30.8504, lng: 143.09}
  wilcannia: {lat: -31.559, lng: 143.3744}
  yanda: {lat: -30.3438, lng: 145.591}
  yunta: {lat: -32.58, lng: 139.5654}

highways:
  - name: Barrier Highway
    points: [nyngan, cobar, wilcannia, broken-hill, yunta, burra]
  - name: Sturt Highway
    points: [wagga-wagga, narrandera, hay, balranald, mildura, renmark, waikerie, gawler]
  - name: Newell Highway
    points: [dubbo, parkes, west-wyalong, narrandera, tocumwal]
  - name: Cobb Highway
    points: [wilcannia, ivanhoe, hay, deniliquin, echuca]
  - name: Silver City Highway
    points: [broken-hill, wentworth, mildura]

roads:
  - name: Kidman Way
    road_class: primary
    surface: paved
    odometer_km: {bourke: 0, gundabooka-turn-off: 49.9, cobar: 160.3}
  - name: Ben Lomond Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {gundabooka-turn-off: 0, dry-tank-campground: 22.3}
  - name: Bourke Wilcannia Road
    road_class: secondary
    surface: unpaved
    odometer_km: {bourke: 0, yanda: 46.2, louth: 99, tilpa: 192.3}
  - name: West Tilpa Road
    road_class: secondary
    surface: unpaved
    odometer_km: {tilpa: 0, west-tilpa-road: 65, wilcannia: 128.8}
  - name: Opal Miners Way
    road_class: secondary
    surface: paved
    odometer_km: {wilcannia: 0, white-cliffs: 93.9}
  - name: Mutawintji Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {white-cliffs: 0, homestead-creek-campground: 152.1}
  - name: Mutawintji Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {homestead-creek-campground: 0, mutawintji-turn-off: 76.1}
  - name: Silver City Highway
    road_class: primary
    surface: paved
    odometer_km: {mutawintji-turn-off: 0, broken-hill: 56.1}
  - name: Silverton Road
    road_class: tertiary
    surface: paved
    odometer_km: {broken-hill: 0, silverton: 24.2, mundi-mundi-lookout: 29.8}
  - name: Menindee Road
    road_class: secondary
    surface: paved
    odometer_km: {broken-hill: 0, menindee: 113.2}
  - name: Wilcannia-Menindee Road
    road_class: secondary
    surface: unpaved
    odometer_km: {wilcannia: 0, darling-east-bank: 72.7, menindee: 152}
  - name: Pooncarie Road
    road_class: secondary
    odometer_km: {menindee: 0, pooncarie: 122.6}
  - name: Pooncarie Road
    road_class: secondary
    surface: paved
    odometer_km: {pooncarie: 0, top-hut-turn-off: 28.8, wentworth: 117.3}
  - name: Top Hut Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {top-hut-turn-off: 0, mungo-main-campground: 58.9}
  - name: Marma Box Creek Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {mungo-main-campground: 0, balranald: 145.3}
  - name: Mulya Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {louth: 0, cobar: 132.2}
  - name: Ivanhoe Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {ivanhoe: 0, mungo-main-campground: 173.9}
  - name: Goldfields Way
    road_class: primary
    surface: paved
    odometer_km: {west-wyalong: 0, temora: 67.2, cootamundra: 124.9, gundagai: 184.4}
  - name: Walls Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {mungo-main-campground: 0, walls-of-china: 12.2}
  - name: Arumpo Road
    road_class: secondary
    surface: unpaved
    odometer_km: {mungo-main-campground: 0, arumpo: 38.8, mildura: 109.9}
