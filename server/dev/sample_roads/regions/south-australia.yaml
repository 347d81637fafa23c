points:
  adelaide: {lat: -34.9282, lng: 138.5999}
  alberrie-creek: {lat: -29.6447, lng: 137.6308}
  algebuckina-bridge: {lat: -27.9022, lng: 135.8084}
  ali-lookout: {lat: -32.747, lng: 138.074}
  angkata-lookout: {lat: -28.8391, lng: 134.7047}
  angorichina: {lat: -31.1258, lng: 138.5604}
  arckaringa-homestead: {lat: -27.9367, lng: 134.7383}
  arkaroola-village: {lat: -30.3118, lng: 139.3354}
  balcanoona: {lat: -30.5342, lng: 139.3005}
  big-red: {lat: -25.8799, lng: 139.0537}
  birdsville: {lat: -25.8981, lng: 139.3523}
  black-gap: {lat: -31.606, lng: 138.5129}
  blinman: {lat: -31.115, lng: 138.689}
  borefield-turn-off: {lat: -29.5934, lng: 137.3807}
  brachina-east-campground: {lat: -31.3337, lng: 138.5794}
  brachina-east-turn-off: {lat: -31.3157, lng: 138.686}
  brachina-junction: {lat: -31.3341, lng: 138.5864}
  brachina-west: {lat: -31.3062, lng: 138.413}
  breakaways-turn-off: {lat: -28.8669, lng: 134.6137}
  bunyeroo-turn-off: {lat: -31.4869, lng: 138.65}
  cadney-homestead: {lat: -27.9053, lng: 134.0568}
  ceduna: {lat: -32.1264, lng: 133.6742}
  clare: {lat: -33.8334, lng: 138.612}
  clayton: {lat: -29.2749, lng: 138.3742}
  clifton-hills: {lat: -27.0344, lng: 138.9057}
  colson-junction: {lat: -26.1583, lng: 136.7459}
  coober-pedy: {lat: -29.0134, lng: 134.7536}
  cooper-creek: {lat: -28.6004, lng: 138.7138}
  copley: {lat: -30.5566, lng: 138.4217}
  coward-springs-campground: {lat: -29.4002, lng: 136.812}
  dalhousie-springs-campground: {lat: -26.4236, lng: 135.5029}
  edward-creek: {lat: -28.3307, lng: 135.8461}
  erabena-junction: {lat: -26.0658, lng: 137.2655}
  eringa: {lat: -26.2881, lng: 134.7302}
  eucla: {lat: -31.677, lng: 128.887}
  eyre-creek: {lat: -25.8982, lng: 138.8528}
  farina-station-campground: {lat: -30.0624, lng: 138.2737}
  farina-turn-off: {lat: -30.07, lng: 138.2906}
  french-line-dunes: {lat: -26.1959, lng: 136.5492}
  french-line-west: {lat: -26.229, lng: 136.383}
  gladstone: {lat: -33.2702, lng: 138.3517}
  glendambo: {lat: -30.9684, lng: 135.7502}
  hamilton-station: {lat: -26.715, lng: 135.082}
  hawker: {lat: -31.8876, lng: 138.4227}
  kanyaka-ruins: {lat: -32.0858, lng: 138.2989}
  kimba: {lat: -33.1403, lng: 136.4168}
  knolls-junction: {lat: -26.036, lng: 137.5981}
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
  mount-dare-hotel: {lat: -26.0698, lng: 135.2479}
  munga-thirri: {lat: -25.8891, lng: 138.3986}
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
  poeppel-corner: {lat: -26.0041, lng: 138.002}
  port-augusta: {lat: -32.4909, lng: 137.764}
  port-wakefield: {lat: -34.1867, lng: 138.1545}
  purni-bore: {lat: -26.285, lng: 136.098}
  qaa-line-west: {lat: -25.8505, lng: 137.9392}
  quorn: {lat: -32.3469, lng: 138.0421}
  razorback-lookout: {lat: -31.4109, lng: 138.5834}
  roxby-downs: {lat: -30.5653, lng: 136.8942}
  stokes-hill-lookout: {lat: -31.4585, lng: 138.7361}
  strangways: {lat: -29.1499, lng: 136.5706}
  the-bubbler: {lat: -29.4466, lng: 136.858}
  todmorden: {lat: -27.187, lng: 134.7243}
  warren-gorge: {lat: -32.1826, lng: 138.0075}
  weetootla-gorge-campground: {lat: -30.4969, lng: 139.2592}
  william-creek: {lat: -28.908, lng: 136.34}
  wilmington: {lat: -32.6509, lng: 138.0987}
  wilpena-pound-campground: {lat: -31.5256, lng: 138.604}
  wilpena-turn-off: {lat: -31.5266, lng: 138.6399}
  wudinna: {lat: -33.0488, lng: 135.4601}

highways:
  - name: Augusta Highway
    points: [adelaide, port-wakefield, mambray-turn-off, port-augusta]
  - name: Stuart Highway
    points: [port-augusta, pimba, glendambo, coober-pedy, breakaways-turn-off, cadney-homestead,
      marla, kulgera]
  - name: Eyre Highway
    points: [port-augusta, kimba, wudinna, ceduna, penong, nullarbor-roadhouse, eucla]
  - name: Horrocks Highway
    points: [gawler, clare, gladstone, melrose, wilmington, port-augusta]

roads:
  - name: Farrell Flat Road
    road_class: secondary
    surface: paved
    odometer_km: {clare: 0, burra: 38}
  - name: Park Road
    road_class: unclassified
    surface: paved
    odometer_km: {mambray-turn-off: 0, mambray-creek-campground: 6.5}
  - name: Alligator Gorge Road
    road_class: unclassified
    surface: paved
    odometer_km: {wilmington: 0, ali-lookout: 13.6}
  - name: Flinders Ranges Way
    road_class: primary
    surface: paved
    odometer_km: {port-augusta: 0, quorn: 33.7, kanyaka-ruins: 75.2, hawker: 106.3}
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
    odometer_km: {wilpena-turn-off: 0, wilpena-pound-campground: 4.3}
  - name: Bunyeroo Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {bunyeroo-turn-off: 0, razorback-lookout: 13.2, brachina-junction: 23.9}
  - name: Brachina Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {brachina-east-turn-off: 0, brachina-east-campground: 12.9,
      brachina-junction: 13.7, brachina-west: 34.7}
  - name: The Outback Highway
    road_class: primary
    surface: paved
    odometer_km: {hawker: 0, moralana-west: 43.4, brachina-west: 74.7, parachilna: 98.9,
      leigh-creek: 164.6, copley: 170.1, lyndhurst: 203.7, farina-turn-off: 234.7, marree: 291.6}
  - name: Farina Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {farina-turn-off: 0, farina-station-campground: 2.3}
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
    odometer_km: {copley: 0, nepabunna: 59, balcanoona: 93.3}
  - name: Arkaroola Road
    road_class: secondary
    surface: unpaved
    odometer_km: {balcanoona: 0, arkaroola-village: 31.1}
  - name: Weetootla Track
    road_class: unclassified
    surface: unpaved
    odometer_km: {balcanoona: 0, weetootla-gorge-campground: 7.2}
  - name: Olympic Dam Highway
    road_class: primary
    surface: paved
    odometer_km: {pimba: 0, roxby-downs: 85}
  - name: Borefield Road
    road_class: secondary
    surface: unpaved
    odometer_km: {roxby-downs: 0, borefield-turn-off: 129.3}
  - name: Oodnadatta Track
    road_class: secondary
    surface: unpaved
    odometer_km: {marree: 0, alberrie-creek: 46.1, borefield-turn-off: 77.2,
      lake-eyre-south-lookout: 105.7, mound-springs-turn-off: 139.6,
      coward-springs-campground: 147.9, strangways: 187.9, william-creek: 226.4}
  - name: Oodnadatta Track
    road_class: tertiary
    surface: unpaved
    odometer_km: {william-creek: 0, edward-creek: 88.2, algebuckina-bridge: 140.6, oodnadatta: 199,
      todmorden: 289, marla: 409.9}
  - name: Mound Springs Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {mound-springs-turn-off: 0, the-bubbler: 2.1}
  - name: William Creek Road
    road_class: secondary
    surface: unpaved
    odometer_km: {william-creek: 0, coober-pedy: 170.6}
  - name: Kempe Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {oodnadatta: 0, painted-desert-turn-off: 51.6, mount-barry: 100,
      coober-pedy: 198.1}
  - name: Painted Desert Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {painted-desert-turn-off: 0, painted-desert-lookout: 33.4,
      arckaringa-homestead: 44.3, cadney-homestead: 118.2}
  - name: Breakaways Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {breakaways-turn-off: 0, angkata-lookout: 11.7}
  - name: Mount Dare Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {oodnadatta: 0, hamilton-station: 108.9, eringa: 173.7, mount-dare-hotel: 236.5}
  - name: Pedirka Track
    road_class: unclassified
    surface: unpaved
    odometer_km: {hamilton-station: 0, dalhousie-springs-campground: 58.2}
  - name: Dalhousie Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {dalhousie-springs-campground: 0, mount-dare-hotel: 51.4}
  - name: Spring Creek Delta Track
    road_class: track
    surface: unpaved
    odometer_km: {dalhousie-springs-campground: 0, purni-bore: 67.5, french-line-west: 103.9}
  - name: French Line
    road_class: track
    surface: unpaved
    odometer_km: {french-line-west: 0, french-line-dunes: 21.3, colson-junction: 46.4,
      erabena-junction: 104.7, knolls-junction: 141.5, poeppel-corner: 186.1}
  - name: QAA Line
    road_class: track
    surface: unpaved
    odometer_km: {poeppel-corner: 0, qaa-line-west: 22.7, munga-thirri: 73.6, eyre-creek: 123.7,
      big-red: 149}
  - name: Birdsville Track
    road_class: tertiary
    surface: unpaved
    odometer_km: {marree: 0, clayton: 56.2, cooper-creek: 146.1, mungerannie-hotel: 217.2,
      clifton-hills: 340.1, pandie-pandie: 463.8, birdsville: 495.6}
