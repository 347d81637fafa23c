points:
  adelaide: {lat: -34.9282, lng: 138.5999}
  alberrie-creek: {lat: -29.6447, lng: 137.6308}
  algebuckina-bridge: {lat: -27.9022, lng: 135.8084}
  alligator-gorge: {lat: -32.7372, lng: 138.0755}
  angorichina: {lat: -31.1258, lng: 138.5604}
  arckaringa-homestead: {lat: -27.9367, lng: 134.7383}
  balcanoona: {lat: -30.5342, lng: 139.3005}
  birdsville: {lat: -25.8981, lng: 139.3523}
  black-gap: {lat: -31.606, lng: 138.5129}
  blinman: {lat: -31.115, lng: 138.689}
  borefield-turn-off: {lat: -29.5934, lng: 137.3807}
  brachina-east-turn-off: {lat: -31.3157, lng: 138.686}
  brachina-junction: {lat: -31.3341, lng: 138.5864}
  brachina-west: {lat: -31.3062, lng: 138.413}
  breakaways-turn-off: {lat: -28.8669, lng: 134.6137}
  bunyeroo-turn-off: {lat: -31.4869, lng: 138.65}
  ceduna: {lat: -32.1264, lng: 133.6742}
  clare: {lat: -33.8334, lng: 138.612}
  clayton: {lat: -29.2749, lng: 138.3742}
  clifton-hills: {lat: -27.0344, lng: 138.9057}
  coober-pedy: {lat: -29.0134, lng: 134.7536}
  cooper-creek: {lat: -28.6004, lng: 138.7138}
  copley: {lat: -30.5566, lng: 138.4217}
  coward-springs-campground: {lat: -29.4002, lng: 136.812}
  dalhousie-springs-campground: {lat: -26.4236, lng: 135.5029}
  edward-creek: {lat: -28.3307, lng: 135.8461}
  eringa: {lat: -26.2881, lng: 134.7302}
  eucla: {lat: -31.677, lng: 128.887}
  farina-turn-off: {lat: -30.07, lng: 138.2906}
  gawler: {lat: -34.593, lng: 138.7473}
  gladstone: {lat: -33.2702, lng: 138.3517}
  glendambo: {lat: -30.9684, lng: 135.7502}
  hamilton-station: {lat: -26.715, lng: 135.082}
  hawker: {lat: -31.8876, lng: 138.4227}
  kimba: {lat: -33.1403, lng: 136.4168}
  kulgera: {lat: -25.841, lng: 133.2987}
  lake-eyre-south-lookout: {lat: -29.4864, lng: 137.1799}
  leigh-creek: {lat: -30.5932, lng: 138.4031}
  lyndhurst: {lat: -30.2881, lng: 138.3493}
  mambray-creek-campground: {lat: -32.8396, lng: 138.0371}
  mambray-turn-off: {lat: -32.8399, lng: 137.9813}
  marla: {lat: -27.3031, lng: 133.6218}
  marree: {lat: -29.6475, lng: 138.0636}
  melrose: {lat: -32.8266, lng: 138.1876}
  moralana-east: {lat: -31.7189, lng: 138.5299}
  moralana-west: {lat: -31.5319, lng: 138.4258}
  mound-springs-turn-off: {lat: -29.4344, lng: 136.8681}
  mount-barry: {lat: -28.2353, lng: 134.9848}
  mount-dare: {lat: -26.07, lng: 135.2477}
  mungerannie-hotel: {lat: -28.0192, lng: 138.6633}
  nepabunna: {lat: -30.582, lng: 138.9803}
  nullarbor-roadhouse: {lat: -31.4502, lng: 130.8962}
  oodnadatta: {lat: -27.5465, lng: 135.4471}
  painted-desert-lookout: {lat: -27.9091, lng: 134.8214}
  painted-desert-turn-off: {lat: -27.8578, lng: 135.1247}
  pandie-pandie: {lat: -26.123, lng: 139.4026}
  parachilna: {lat: -31.132, lng: 138.396}
  penong: {lat: -31.9286, lng: 133.0111}
  pimba: {lat: -31.2581, lng: 136.8024}
  port-augusta: {lat: -32.4909, lng: 137.764}
  port-wakefield: {lat: -34.1867, lng: 138.1545}
  quorn: {lat: -32.3469, lng: 138.0421}
  razorback-lookout: {lat: -31.4109, lng: 138.5834}
  roxby-downs: {lat: -30.5653, lng: 136.8942}
  stokes-hill-lookout: {lat: -31.4585, lng: 138.7361}
  todmorden: {lat: -27.187, lng: 134.7243}
  warren-gorge: {lat: -32.1826, lng: 138.0075}
  william-creek: {lat: -28.908, lng: 136.34}
  wilmington: {lat: -32.6509, lng: 138.0987}
  wilpena-pound: {lat: -31.527, lng: 138.6067}
  wilpena-turn-off: {lat: -31.5266, lng: 138.6399}
  wudinna: {lat: -33.0488, lng: 135.4601}

highways:
  - name: Augusta Highway
    points: [adelaide, port-wakefield, mambray-turn-off, port-augusta]
  - name: Stuart Highway
    points: [port-augusta, pimba, glendambo, coober-pedy, breakaways-turn-off, marla, kulgera]
  - name: Eyre Highway
    points: [port-augusta, kimba, wudinna, ceduna, penong, nullarbor-roadhouse, eucla]
  - name: Horrocks Highway
    points: [gawler, clare, gladstone, melrose, wilmington, port-augusta]

roads:
  - name: Park Road
    road_class: unclassified
    surface: paved
    odometer_km: {mambray-turn-off: 0, mambray-creek-campground: 6.5}
  - name: Alligator Gorge Road
    road_class: unclassified
    surface: paved
    odometer_km: {wilmington: 0, alligator-gorge: 12.3}
  - name: Flinders Ranges Way
    road_class: primary
    surface: paved
    odometer_km: {port-augusta: 0, quorn: 38.3, hawker: 116.2}
  - name: Arden Vale Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {quorn: 0, warren-gorge: 23.1}
  - name: Flinders Ranges Way
    road_class: secondary
    surface: paved
    odometer_km: {hawker: 0, moralana-east: 26.6, wilpena-turn-off: 56.3, bunyeroo-turn-off: 61.9,
      stokes-hill-lookout: 72.9, brachina-east-turn-off: 93.6, blinman: 121.4}
  - name: Wilpena Road
    road_class: tertiary
    surface: paved
    odometer_km: {wilpena-turn-off: 0, wilpena-pound: 3.9}
  - name: Bunyeroo Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {bunyeroo-turn-off: 0, razorback-lookout: 13.2, brachina-junction: 23.9}
  - name: Brachina Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {brachina-east-turn-off: 0, brachina-junction: 12.1, brachina-west: 33.1}
  - name: The Outback Highway
    road_class: primary
    surface: paved
    odometer_km: {hawker: 0, moralana-west: 49.3, brachina-west: 80.6, parachilna: 104.8,
      leigh-creek: 179.5, copley: 185, lyndhurst: 223.2, farina-turn-off: 254.2, marree: 318.8}
  - name: Moralana Scenic Drive
    road_class: unclassified
    surface: unpaved
    odometer_km: {moralana-east: 0, black-gap: 15.8, moralana-west: 30.4}
  - name: Parachilna Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {blinman: 0, angorichina: 15.4, parachilna: 35}
  - name: Gammon Ranges Road
    road_class: secondary
    surface: unpaved
    odometer_km: {copley: 0, nepabunna: 67.1, balcanoona: 106.1}
  - name: Olympic Dam Highway
    road_class: primary
    surface: paved
    odometer_km: {pimba: 0, roxby-downs: 96.6}
  - name: Borefield Road
    road_class: secondary
    surface: unpaved
    odometer_km: {roxby-downs: 0, borefield-turn-off: 146.9}
  - name: Oodnadatta Track
    road_class: secondary
    surface: unpaved
    odometer_km: {marree: 0, alberrie-creek: 52.4, borefield-turn-off: 83.5,
      lake-eyre-south-lookout: 112, mound-springs-turn-off: 150.5, coward-springs-campground: 158.8,
      william-creek: 247.9}
  - name: Oodnadatta Track
    road_class: tertiary
    surface: unpaved
    odometer_km: {william-creek: 0, edward-creek: 100.2, algebuckina-bridge: 159.7,
      oodnadatta: 226.1, todmorden: 328.4, marla: 465.8}
  - name: William Creek Road
    road_class: secondary
    surface: unpaved
    odometer_km: {william-creek: 0, coober-pedy: 193.8}
  - name: Kempe Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {oodnadatta: 0, painted-desert-turn-off: 58.6, mount-barry: 113.6,
      coober-pedy: 225}
  - name: Painted Desert Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {painted-desert-turn-off: 0, painted-desert-lookout: 38,
      arckaringa-homestead: 48.9}
  - name: Mount Dare Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {oodnadatta: 0, hamilton-station: 123.7, eringa: 197.3, mount-dare: 268.7}
  - name: Pedirka Track
    road_class: unclassified
    surface: unpaved
    odometer_km: {hamilton-station: 0, dalhousie-springs-campground: 66.2}
  - name: Dalhousie Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {dalhousie-springs-campground: 0, mount-dare: 58.4}
  - name: Birdsville Track
    road_class: tertiary
    surface: unpaved
    odometer_km: {marree: 0, clayton: 63.9, cooper-creek: 166.1, mungerannie-hotel: 246.9,
      clifton-hills: 386.6, pandie-pandie: 527.2, birdsville: 559}
