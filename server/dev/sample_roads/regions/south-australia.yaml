points:
  adelaide: {lat: -34.9286, lng: 138.6}
  alberrie-creek: {lat: -29.6447, lng: 137.6308}
  algebuckina-bridge: {lat: -27.902, lng: 135.8084}
  ali-lookout: {lat: -32.7465, lng: 138.0763}
  angkata-lookout: {lat: -28.8391, lng: 134.7047}
  angorichina: {lat: -31.1258, lng: 138.5604}
  arckaringa-homestead: {lat: -27.9363, lng: 134.739}
  arkaroola-village: {lat: -30.3119, lng: 139.3353}
  balcanoona: {lat: -30.5342, lng: 139.3005}
  big-red: {lat: -25.8798, lng: 139.0537}
  birdsville: {lat: -25.8976, lng: 139.352}
  black-gap: {lat: -31.606, lng: 138.5129}
  blinman: {lat: -31.1151, lng: 138.6881}
  borefield-turn-off: {lat: -29.5934, lng: 137.3807}
  brachina-east-campground: {lat: -31.3337, lng: 138.5794}
  brachina-east-turn-off: {lat: -31.3157, lng: 138.686}
  brachina-junction: {lat: -31.3341, lng: 138.5864}
  brachina-west: {lat: -31.3062, lng: 138.413}
  breakaways-turn-off: {lat: -28.8669, lng: 134.6137}
  bunyeroo-turn-off: {lat: -31.4869, lng: 138.65}
  cadney-homestead: {lat: -27.9053, lng: 134.0568}
  casterton: {lat: -37.5863, lng: 141.4018}
  ceduna: {lat: -32.1261, lng: 133.6742}
  clare: {lat: -33.8335, lng: 138.612}
  clayton: {lat: -29.2749, lng: 138.3742}
  clifton-hills: {lat: -27.0344, lng: 138.9057}
  colson-junction: {lat: -26.1583, lng: 136.7459}
  coober-pedy: {lat: -29.0138, lng: 134.7535}
  cooper-creek: {lat: -28.6004, lng: 138.7138}
  copley: {lat: -30.5566, lng: 138.4217}
  coward-springs-campground: {lat: -29.3998, lng: 136.8123}
  dalhousie-springs-campground: {lat: -26.4235, lng: 135.5028}
  edward-creek: {lat: -28.3307, lng: 135.8461}
  erabena-junction: {lat: -26.0658, lng: 137.2655}
  eringa: {lat: -26.2881, lng: 134.7302}
  eucla: {lat: -31.6763, lng: 128.8873}
  eyre-creek: {lat: -25.8982, lng: 138.8528}
  farina-station-campground: {lat: -30.0621, lng: 138.2739}
  farina-turn-off: {lat: -30.07, lng: 138.2906}
  french-line-dunes: {lat: -26.1959, lng: 136.5492}
  french-line-west: {lat: -26.2293, lng: 136.3831}
  gladstone: {lat: -33.2702, lng: 138.3517}
  glendambo: {lat: -30.9682, lng: 135.7501}
  hamilton-station: {lat: -26.715, lng: 135.082}
  hawker: {lat: -31.8875, lng: 138.4228}
  kanyaka-ruins: {lat: -32.0858, lng: 138.299}
  karoonda: {lat: -35.0935, lng: 139.8995}
  kimba: {lat: -33.1407, lng: 136.4173}
  knolls-junction: {lat: -26.036, lng: 137.5981}
  kulgera: {lat: -25.841, lng: 133.2987}
  lake-eyre-south-lookout: {lat: -29.4866, lng: 137.1798}
  leigh-creek: {lat: -30.5934, lng: 138.4034}
  loxton: {lat: -34.4598, lng: 140.5561}
  lyndhurst: {lat: -30.2881, lng: 138.3493}
  mambray-creek-campground: {lat: -32.8396, lng: 138.0371}
  mambray-turn-off: {lat: -32.8399, lng: 137.9813}
  marla: {lat: -27.3033, lng: 133.622}
  marree: {lat: -29.6474, lng: 138.0636}
  melrose: {lat: -32.8267, lng: 138.1877}
  moralana-east: {lat: -31.7189, lng: 138.5299}
  moralana-west: {lat: -31.5319, lng: 138.4258}
  morgan: {lat: -34.0254, lng: 139.6672}
  mound-springs-turn-off: {lat: -29.4344, lng: 136.8681}
  mount-barry: {lat: -28.2353, lng: 134.9848}
  mount-dare-hotel: {lat: -26.0698, lng: 135.2477}
  munga-thirri: {lat: -25.8891, lng: 138.3986}
  mungerannie-hotel: {lat: -28.0192, lng: 138.6633}
  naracoorte: {lat: -36.9447, lng: 140.7258}
  nepabunna: {lat: -30.582, lng: 138.9803}
  nullarbor-roadhouse: {lat: -31.4502, lng: 130.8962}
  oodnadatta: {lat: -27.5465, lng: 135.447}
  painted-desert-lookout: {lat: -27.909, lng: 134.8215}
  painted-desert-turn-off: {lat: -27.8578, lng: 135.1247}
  pandie-pandie: {lat: -26.123, lng: 139.4026}
  parachilna: {lat: -31.1322, lng: 138.3957}
  penola: {lat: -37.3607, lng: 140.8398}
  penong: {lat: -31.9286, lng: 133.0111}
  pimba: {lat: -31.2581, lng: 136.8024}
  poeppel-corner: {lat: -26.0041, lng: 138.002}
  port-augusta: {lat: -32.491, lng: 137.7637}
  port-wakefield: {lat: -34.1867, lng: 138.1545}
  purni-bore: {lat: -26.2843, lng: 136.0978}
  qaa-line-west: {lat: -25.8505, lng: 137.9392}
  quorn: {lat: -32.3465, lng: 138.0418}
  razorback-lookout: {lat: -31.4108, lng: 138.5832}
  roxby-downs: {lat: -30.5659, lng: 136.8943}
  skipton: {lat: -37.6864, lng: 143.3701}
  stokes-hill-lookout: {lat: -31.4583, lng: 138.7361}
  strangways: {lat: -29.1499, lng: 136.5706}
  the-bubbler: {lat: -29.4475, lng: 136.8581}
  tippipila-creek: {lat: -26.9959, lng: 139.0169}
  todmorden: {lat: -27.187, lng: 134.7243}
  warren-gorge: {lat: -32.1824, lng: 138.0074}
  weetootla-gorge-campground: {lat: -30.497, lng: 139.2586}
  william-creek: {lat: -28.9075, lng: 136.3392}
  wilmington: {lat: -32.6509, lng: 138.0987}
  wilpena-pound-campground: {lat: -31.5253, lng: 138.6039}
  wilpena-turn-off: {lat: -31.5266, lng: 138.6399}
  wirrealpa: {lat: -31.122, lng: 138.9573}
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
    odometer_km: {clare: 0, burra: 43.4}
  - name: Park Road
    road_class: unclassified
    surface: paved
    odometer_km: {mambray-turn-off: 0, mambray-creek-campground: 6.9}
  - name: Alligator Gorge Road
    road_class: unclassified
    surface: paved
    odometer_km: {wilmington: 0, ali-lookout: 14}
  - name: Flinders Ranges Way
    road_class: primary
    surface: paved
    odometer_km: {port-augusta: 0, quorn: 40.4, kanyaka-ruins: 79.7, hawker: 106.6}
  - name: Horrocks Highway
    road_class: secondary
    surface: paved
    odometer_km: {wilmington: 0, quorn: 39.4}
  - name: Goyder Highway
    road_class: primary
    surface: paved
    odometer_km: {burra: 0, morgan: 83.5, renmark: 196.2}
  - name: Karoonda Highway
    road_class: secondary
    surface: paved
    odometer_km: {tailem-bend: 0, karoonda: 49.3, loxton: 157.4, renmark: 198.7}
  - name: Riddoch Highway
    road_class: primary
    surface: paved
    odometer_km: {bordertown: 0, naracoorte: 78.9, penola: 128.6, mount-gambier: 182.4}
  - name: Glenelg Highway
    road_class: primary
    surface: paved
    odometer_km: {mount-gambier: 0, casterton: 68.3, dunkeld: 163.6, skipton: 259.5, ballarat: 311}
  - name: Arden Vale Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {quorn: 0, warren-gorge: 22}
  - name: Flinders Ranges Way
    road_class: secondary
    surface: paved
    odometer_km: {hawker: 0, moralana-east: 23.2, wilpena-turn-off: 50.6, bunyeroo-turn-off: 55.4,
      stokes-hill-lookout: 65.3, brachina-east-turn-off: 86.4, blinman: 110.7}
  - name: Wilpena Road
    road_class: tertiary
    surface: paved
    odometer_km: {wilpena-turn-off: 0, wilpena-pound-campground: 4.2}
  - name: Bunyeroo Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {bunyeroo-turn-off: 0, razorback-lookout: 15.7, brachina-junction: 29.5}
  - name: Brachina Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {brachina-east-turn-off: 0, brachina-east-campground: 11.7,
      brachina-junction: 12.6, brachina-west: 33.1}
  - name: The Outback Highway
    road_class: primary
    surface: paved
    odometer_km: {hawker: 0, moralana-west: 44.5, brachina-west: 69.8, parachilna: 89.3,
      leigh-creek: 155.7, copley: 160.7, lyndhurst: 194, farina-turn-off: 220.2, marree: 273.9}
  - name: Farina Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {farina-turn-off: 0, farina-station-campground: 3.8}
  - name: Moralana Scenic Drive
    road_class: unclassified
    surface: unpaved
    odometer_km: {moralana-east: 0, black-gap: 14.6, moralana-west: 28.8}
  - name: Parachilna Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {blinman: 0, angorichina: 16.4, parachilna: 33.9}
  - name: Gammon Ranges Road
    road_class: secondary
    surface: unpaved
    odometer_km: {copley: 0, nepabunna: 62.5, balcanoona: 99.1}
  - name: Blinman Balcanoona Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {blinman: 0, wirrealpa: 30.8, balcanoona: 122.1}
  - name: Arkaroola Road
    road_class: secondary
    surface: unpaved
    odometer_km: {balcanoona: 0, arkaroola-village: 29.7}
  - name: Weetootla Track
    road_class: track
    surface: unpaved
    odometer_km: {balcanoona: 0, weetootla-gorge-campground: 6.6}
  - name: Olympic Dam Highway
    road_class: primary
    surface: paved
    odometer_km: {pimba: 0, roxby-downs: 83.5}
  - name: Borefield Road
    road_class: secondary
    surface: unpaved
    odometer_km: {roxby-downs: 0, borefield-turn-off: 123.8}
  - name: Oodnadatta Track
    road_class: secondary
    surface: unpaved
    odometer_km: {marree: 0, alberrie-creek: 42.9, borefield-turn-off: 68.1,
      lake-eyre-south-lookout: 91.3, mound-springs-turn-off: 124.4,
      coward-springs-campground: 131.4, strangways: 169.2, william-creek: 205.4}
  - name: Oodnadatta Track
    road_class: tertiary
    surface: unpaved
    odometer_km: {william-creek: 0, edward-creek: 90.7, algebuckina-bridge: 143.8,
      oodnadatta: 202.1, todmorden: 288.9, marla: 410.9}
  - name: Mound Springs Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {mound-springs-turn-off: 0, the-bubbler: 5.1}
  - name: William Creek Road
    road_class: secondary
    surface: unpaved
    odometer_km: {william-creek: 0, coober-pedy: 166.6}
  - name: Kempe Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {oodnadatta: 0, painted-desert-turn-off: 51, mount-barry: 96.7, coober-pedy: 193.8}
  - name: Painted Desert Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {painted-desert-turn-off: 0, painted-desert-lookout: 32,
      arckaringa-homestead: 42.1, cadney-homestead: 125}
  - name: Breakaways Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {breakaways-turn-off: 0, angkata-lookout: 12.2}
  - name: Mount Dare Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {oodnadatta: 0, hamilton-station: 107.4, eringa: 175.9, mount-dare-hotel: 246.9}
  - name: Pedirka Track
    road_class: track
    surface: unpaved
    odometer_km: {hamilton-station: 0, dalhousie-springs-campground: 71}
  - name: Dalhousie Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {dalhousie-springs-campground: 0, mount-dare-hotel: 68.9}
  - name: Purni Bore Track
    road_class: track
    surface: unpaved
    odometer_km: {dalhousie-springs-campground: 0, purni-bore: 67.5, french-line-west: 96.7}
  - name: French Line
    road_class: track
    surface: unpaved
    odometer_km: {french-line-west: 0, french-line-dunes: 17.1, colson-junction: 37.3,
      erabena-junction: 91.8, knolls-junction: 125.3, poeppel-corner: 167.3}
  - name: QAA Line
    road_class: track
    surface: unpaved
    odometer_km: {poeppel-corner: 0, qaa-line-west: 19.3, munga-thirri: 65.6, eyre-creek: 111.3,
      big-red: 131.6}
  - name: Birdsville Track
    road_class: tertiary
    surface: unpaved
    odometer_km: {marree: 0, clayton: 53.3, cooper-creek: 137.9, mungerannie-hotel: 204.5,
      clifton-hills: 325.3, tippipila-creek: 337.3, pandie-pandie: 490.9, birdsville: 518.8}
