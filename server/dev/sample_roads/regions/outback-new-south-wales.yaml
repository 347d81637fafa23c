points:
  arumpo: {lat: -33.9647, lng: 142.7685}
  balranald: {lat: -34.6429, lng: 143.5675}
  broken-hill: {lat: -31.965, lng: 141.4511}
  burra: {lat: -33.6698, lng: 138.9272}
  cobar: {lat: -31.4983, lng: 145.8344}
  darling-east-bank: {lat: -32.0257, lng: 142.9943}
  dry-tank-campground: {lat: -30.5176, lng: 145.7143}
  gundabooka-turn-off: {lat: -30.5258, lng: 145.9083}
  hay: {lat: -34.5088, lng: 144.8437}
  homestead-creek-campground: {lat: -31.2825, lng: 142.2954}
  louth: {lat: -30.588, lng: 144.857}
  menindee: {lat: -32.3922, lng: 142.4163}
  mildura: {lat: -34.1953, lng: 142.1503}
  mundi-mundi-lookout: {lat: -31.8474, lng: 141.2026}
  mutawintji-turn-off: {lat: -31.5392, lng: 141.6613}
  narrandera: {lat: -34.7625, lng: 146.5434}
  pooncarie: {lat: -33.3817, lng: 142.5678}
  renmark: {lat: -34.1758, lng: 140.7459}
  silverton: {lat: -31.885, lng: 141.223}
  tilpa: {lat: -30.993, lng: 144.408}
  top-hut-turn-off: {lat: -33.5899, lng: 142.4806}
  wagga-wagga: {lat: -35.1153, lng: 147.3395}
  walls-of-china: {lat: -33.7416, lng: 143.1278}
  wentworth: {lat: -34.1077, lng: 141.9193}
  west-tilpa-road: {lat: -31.2892, lng: 143.9212}
  white-cliffs: {lat: -30.8504, lng: 143.09}
  wilcannia: {lat: -31.5592, lng: 143.3746}
  yanda: {lat: -30.3438, lng: 145.591}
  yunta: {lat: -32.58, lng: 139.5654}

highways:
  - name: Barrier Highway
    points: [nyngan, cobar, wilcannia, broken-hill, yunta, burra]
  - name: Sturt Highway
    points: [wagga-wagga, narrandera, hay, balranald, mildura, renmark]
  - name: Silver City Highway
    points: [broken-hill, wentworth, mildura]

roads:
  - name: Kidman Way
    road_class: primary
    surface: paved
    odometer_km: {bourke: 0, gundabooka-turn-off: 60.3, cobar: 195.4}
  - name: Ben Lomond Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {gundabooka-turn-off: 0, dry-tank-campground: 23.3}
  - name: Bourke Wilcannia Road
    road_class: secondary
    surface: unpaved
    odometer_km: {bourke: 0, yanda: 54.9, louth: 149.3, tilpa: 227}
  - name: West Tilpa Road
    road_class: secondary
    surface: unpaved
    odometer_km: {tilpa: 0, west-tilpa-road: 71.1, wilcannia: 146.1}
  - name: Opal Miners Way
    road_class: secondary
    surface: paved
    odometer_km: {wilcannia: 0, white-cliffs: 103.9}
  - name: Henry Roberts Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {white-cliffs: 0, homestead-creek-campground: 112.1}
  - name: Mutawintji Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {homestead-creek-campground: 0, mutawintji-turn-off: 83.3}
  - name: Silver City Highway
    road_class: primary
    surface: paved
    odometer_km: {mutawintji-turn-off: 0, broken-hill: 64.1}
  - name: Silverton Road
    road_class: tertiary
    surface: paved
    odometer_km: {broken-hill: 0, silverton: 29.2, mundi-mundi-lookout: 34.9}
  - name: Menindee Road
    road_class: secondary
    surface: paved
    odometer_km: {broken-hill: 0, menindee: 128.3}
  - name: Wilcannia-Menindee Road
    road_class: secondary
    surface: unpaved
    odometer_km: {wilcannia: 0, darling-east-bank: 78.8, menindee: 163.8}
  - name: Pooncarie Road
    road_class: secondary
    odometer_km: {menindee: 0, pooncarie: 138.3}
  - name: Pooncarie Road
    road_class: secondary
    surface: paved
    odometer_km: {pooncarie: 0, top-hut-turn-off: 30.6, wentworth: 127.4}
  - name: Arumpo Road
    road_class: secondary
    surface: unpaved
    odometer_km: {arumpo: 0, mildura: 78.2}
