points:
  arumpo: {lat: -33.9647, lng: 142.7685}
  balranald: {lat: -34.6394, lng: 143.563}
  broken-hill: {lat: -31.965, lng: 141.4511}
  burra: {lat: -33.6714, lng: 138.9301}
  cobar: {lat: -31.4983, lng: 145.8344}
  darling-east-bank: {lat: -32.0257, lng: 142.9943}
  deniliquin: {lat: -35.5288, lng: 144.9628}
  dry-tank-campground: {lat: -30.5176, lng: 145.7143}
  echuca: {lat: -36.1281, lng: 144.7517}
  gawler: {lat: -34.5921, lng: 138.731}
  gundabooka-turn-off: {lat: -30.5258, lng: 145.9083}
  hay: {lat: -34.5088, lng: 144.8437}
  homestead-creek-campground: {lat: -31.2825, lng: 142.2954}
  ivanhoe: {lat: -32.8967, lng: 144.3007}
  louth: {lat: -30.534, lng: 145.117}
  menindee: {lat: -32.3922, lng: 142.4163}
  mildura: {lat: -34.1953, lng: 142.1503}
  mundi-mundi-lookout: {lat: -31.8474, lng: 141.2026}
  mungo-main-campground: {lat: -33.7369, lng: 143.0147}
  mutawintji-turn-off: {lat: -31.5392, lng: 141.6613}
  narrandera: {lat: -34.7483, lng: 146.5511}
  parkes: {lat: -33.1416, lng: 148.1704}
  pooncarie: {lat: -33.3817, lng: 142.5678}
  renmark: {lat: -34.1743, lng: 140.7469}
  silverton: {lat: -31.885, lng: 141.223}
  tilpa: {lat: -30.932, lng: 144.418}
  tocumwal: {lat: -35.8123, lng: 145.5589}
  top-hut-turn-off: {lat: -33.5899, lng: 142.4806}
  wagga-wagga: {lat: -35.1153, lng: 147.3395}
  waikerie: {lat: -34.1927, lng: 139.9878}
  walls-of-china: {lat: -33.7416, lng: 143.1278}
  wentworth: {lat: -34.1077, lng: 141.9193}
  west-tilpa-road: {lat: -31.2892, lng: 143.9212}
  west-wyalong: {lat: -33.9235, lng: 147.2053}
  white-cliffs: {lat: -30.8504, lng: 143.09}
  wilcannia: {lat: -31.5592, lng: 143.3746}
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
    odometer_km: {bourke: 0, gundabooka-turn-off: 53.1, cobar: 172}
  - name: Ben Lomond Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {gundabooka-turn-off: 0, dry-tank-campground: 23.3}
  - name: Bourke Wilcannia Road
    road_class: secondary
    surface: unpaved
    odometer_km: {bourke: 0, yanda: 48.3, louth: 103.5, tilpa: 191.7}
  - name: West Tilpa Road
    road_class: secondary
    surface: unpaved
    odometer_km: {tilpa: 0, west-tilpa-road: 67.9, wilcannia: 133.9}
  - name: Opal Miners Way
    road_class: secondary
    surface: paved
    odometer_km: {wilcannia: 0, white-cliffs: 91.4}
  - name: Henry Roberts Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {white-cliffs: 0, homestead-creek-campground: 98.7}
  - name: Mutawintji Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {homestead-creek-campground: 0, mutawintji-turn-off: 73.3}
  - name: Silver City Highway
    road_class: primary
    surface: paved
    odometer_km: {mutawintji-turn-off: 0, broken-hill: 56.4}
  - name: Silverton Road
    road_class: tertiary
    surface: paved
    odometer_km: {broken-hill: 0, silverton: 29.2, mundi-mundi-lookout: 34.9}
  - name: Menindee Road
    road_class: secondary
    surface: paved
    odometer_km: {broken-hill: 0, menindee: 112.9}
  - name: Wilcannia-Menindee Road
    road_class: secondary
    surface: unpaved
    odometer_km: {wilcannia: 0, darling-east-bank: 69.3, menindee: 144.1}
  - name: Pooncarie Road
    road_class: secondary
    odometer_km: {menindee: 0, pooncarie: 121.7}
  - name: Pooncarie Road
    road_class: secondary
    surface: paved
    odometer_km: {pooncarie: 0, top-hut-turn-off: 30.6, wentworth: 115.8}
  - name: Top Hut Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {top-hut-turn-off: 0, mungo-main-campground: 57.4}
  - name: Marma Box Creek Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {mungo-main-campground: 0, balranald: 123.4}
  - name: Walls Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {mungo-main-campground: 0, walls-of-china: 13.1}
  - name: Arumpo Road
    road_class: secondary
    surface: unpaved
    odometer_km: {mungo-main-campground: 0, arumpo: 37.4, mildura: 106.2}
