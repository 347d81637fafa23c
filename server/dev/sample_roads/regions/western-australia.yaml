points:
  ajana-turn-off: {lat: -28.027, lng: 114.6777}
  albany: {lat: -35.0248, lng: 117.8837}
  auski-roadhouse: {lat: -22.3773, lng: 118.6912}
  balladonia-roadhouse: {lat: -32.3523, lng: 123.6169}
  banjima-east: {lat: -22.5592, lng: 118.456}
  banjima-west: {lat: -22.5704, lng: 118.0967}
  bell-gorge: {lat: -17.0003, lng: 125.2076}
  broome: {lat: -17.9561, lng: 122.2236}
  bullara: {lat: -22.6684, lng: 114.0082}
  bunbury: {lat: -33.349, lng: 115.6683}
  burkett-turn-off: {lat: -22.9888, lng: 114.6034}
  busselton: {lat: -33.6521, lng: 115.3452}
  calico-springs: {lat: -17.388, lng: 128.1491}
  cape-le-grand-turn-off: {lat: -33.8139, lng: 122.207}
  carnarvon: {lat: -24.8839, lng: 113.6571}
  cathedral-gorge: {lat: -17.4893, lng: 128.3748}
  cockburn-ranges-lookout: {lat: -15.7462, lng: 127.8256}
  cocklebiddy-roadhouse: {lat: -32.0375, lng: 126.0973}
  conto-campground: {lat: -34.0812, lng: 115.0149}
  coolgardie: {lat: -30.9508, lng: 121.1621}
  coral-bay: {lat: -23.1433, lng: 113.7702}
  coral-bay-turn-off: {lat: -23.1077, lng: 113.8759}
  dales-campground: {lat: -22.4696, lng: 118.5511}
  dales-turn-off: {lat: -22.4903, lng: 118.4736}
  dalwallinu: {lat: -30.2763, lng: 116.6625}
  denmark: {lat: -34.9599, lng: 117.3549}
  derby: {lat: -17.3028, lng: 123.629}
  derby-turn-off: {lat: -17.6463, lng: 123.7277}
  dongara: {lat: -29.2508, lng: 114.9309}
  drysdale-river-station: {lat: -15.7029, lng: 126.3792}
  eighty-mile-beach-caravan-park: {lat: -19.7547, lng: 120.6733}
  eighty-mile-turn-off: {lat: -19.832, lng: 120.7005}
  el-questro-campground: {lat: -16.0099, lng: 127.9794}
  el-questro-turn-off: {lat: -15.9193, lng: 128.035}
  ellenbrae-turn-off: {lat: -16.0014, lng: 127.0562}
  emma-gorge: {lat: -15.9077, lng: 128.1289}
  emma-gorge-turn-off: {lat: -15.9222, lng: 128.1242}
  eneabba: {lat: -29.8154, lng: 115.2655}
  esperance: {lat: -33.858, lng: 121.8934}
  exmouth: {lat: -21.9324, lng: 114.1258}
  fitzroy-crossing: {lat: -18.1929, lng: 125.5671}
  five-rivers-lookout: {lat: -15.4507, lng: 128.1199}
  fortescue-falls: {lat: -22.4754, lng: 118.5511}
  galvans-gorge: {lat: -16.7986, lng: 125.8442}
  geraldton: {lat: -28.783, lng: 114.6252}
  gibb-east: {lat: -15.8341, lng: 128.3117}
  gibb-river-station: {lat: -16.4404, lng: 126.4333}
  gibb-west: {lat: -17.3441, lng: 123.6646}
  goomalling: {lat: -31.2996, lng: 116.8287}
  greens-pool: {lat: -35.0232, lng: 117.2353}
  halls-creek: {lat: -18.2252, lng: 127.6685}
  indee: {lat: -20.7797, lng: 118.523}
  inglis-gap: {lat: -17.1161, lng: 125.1702}
  james-price-point: {lat: -17.4837, lng: 122.1494}
  jerramungup: {lat: -33.9421, lng: 118.9221}
  joffre-lookout: {lat: -22.3909, lng: 118.2691}
  jurien-bay: {lat: -30.3038, lng: 115.0406}
  kalbarri: {lat: -27.7109, lng: 114.1638}
  kalgoorlie: {lat: -30.7439, lng: 121.4786}
  kalumburu-turn-off: {lat: -16.119, lng: 126.52}
  karijini-turn-off: {lat: -22.6679, lng: 118.7018}
  karratha: {lat: -20.7372, lng: 116.8479}
  karridale: {lat: -34.1943, lng: 115.0773}
  kojonup: {lat: -33.8343, lng: 117.1591}
  kumarina: {lat: -24.7095, lng: 119.6089}
  kurrajong-campground: {lat: -17.3862, lng: 128.3311}
  lake-argyle-resort: {lat: -16.1127, lng: 128.7407}
  lake-argyle-turn-off: {lat: -15.9621, lng: 128.961}
  lancelin-turn-off: {lat: -31.0302, lng: 115.3812}
  learmonth: {lat: -22.2385, lng: 114.0987}
  leeman: {lat: -29.9462, lng: 114.9825}
  leonora: {lat: -28.8845, lng: 121.3308}
  leopold-downs-turn-off: {lat: -17.91, lng: 125.334}
  lucky-bay-campground: {lat: -33.9925, lng: 122.2198}
  madura: {lat: -31.8981, lng: 127.0203}
  manari-turn-off: {lat: -17.756, lng: 122.2807}
  manjimup: {lat: -34.2383, lng: 116.1493}
  manning-gorge-campground: {lat: -16.6575, lng: 125.9273}
  margaret-river: {lat: -33.9536, lng: 115.0769}
  mary-river: {lat: -18.7245, lng: 126.8657}
  meda: {lat: -17.4176, lng: 124.1029}
  meekatharra: {lat: -26.5925, lng: 118.4956}
  merredin: {lat: -31.4833, lng: 118.2778}
  mesa-campground: {lat: -22.0065, lng: 113.9277}
  minilya: {lat: -23.7519, lng: 114.0152}
  mitchell-falls-campground: {lat: -14.8222, lng: 125.7172}
  mitchell-plateau-turn-off: {lat: -14.9289, lng: 126.2358}
  mount-barnett-roadhouse: {lat: -16.7167, lng: 125.9275}
  mount-house-turn-off: {lat: -17.0295, lng: 125.6362}
  mount-magnet: {lat: -28.0652, lng: 117.8483}
  mount-robinson: {lat: -23.0487, lng: 118.8473}
  muchea: {lat: -31.5682, lng: 115.9892}
  mullewa: {lat: -28.5396, lng: 115.5141}
  nanutarra-roadhouse: {lat: -22.5427, lng: 115.5007}
  natures-window: {lat: -27.5569, lng: 114.445}
  newman: {lat: -23.3573, lng: 119.7329}
  norseman: {lat: -32.1985, lng: 121.779}
  northam: {lat: -31.6535, lng: 116.6727}
  northampton: {lat: -28.3455, lng: 114.6307}
  northcliffe: {lat: -34.633, lng: 116.1154}
  overlander-roadhouse: {lat: -26.4119, lng: 114.464}
  paraburdoo: {lat: -23.2007, lng: 117.6715}
  parry-beach-campground: {lat: -35.0395, lng: 117.16}
  parry-creek-farm: {lat: -15.5976, lng: 128.2786}
  parry-turn-off: {lat: -34.9943, lng: 117.1437}
  paynes-find: {lat: -29.2658, lng: 117.6822}
  pemberton: {lat: -34.4442, lng: 116.0345}
  pentecost: {lat: -15.797, lng: 127.882}
  perth: {lat: -31.9559, lng: 115.8606}
  pinnacles-desert: {lat: -30.602, lng: 115.1574}
  pinnacles-desert-turn-off: {lat: -30.5907, lng: 115.1097}
  port-gregory: {lat: -28.1852, lng: 114.2841}
  port-hedland: {lat: -20.3108, lng: 118.5801}
  purnululu-turn-off: {lat: -17.43, lng: 127.993}
  purnululu-visitor-centre: {lat: -17.4194, lng: 128.2986}
  ravensthorpe: {lat: -33.5814, lng: 120.047}
  ravenswood: {lat: -32.58, lng: 115.8144}
  ringers-camp-ellenbrae: {lat: -15.9646, lng: 127.0597}
  roebuck-plains-roadhouse: {lat: -17.8483, lng: 122.5005}
  sandfire-roadhouse: {lat: -19.7687, lng: 121.0914}
  sandy-cape: {lat: -30.1844, lng: 114.998}
  sandy-cape-turn-off: {lat: -30.2195, lng: 115.0374}
  silent-grove-campground: {lat: -17.0666, lng: 125.2482}
  silent-grove-turn-off: {lat: -17.1502, lng: 125.3861}
  southern-cross: {lat: -31.2286, lng: 119.3273}
  tantabiddi: {lat: -21.9183, lng: 113.9762}
  the-gap-lookout: {lat: -35.118, lng: 117.8934}
  the-loop-turn-off: {lat: -27.69, lng: 114.2663}
  tom-price: {lat: -22.6931, lng: 117.7953}
  tunnel-creek: {lat: -17.6065, lng: 125.1459}
  vlamingh-head: {lat: -21.8059, lng: 114.1114}
  walardi-campground: {lat: -17.5222, lng: 128.3007}
  walpole: {lat: -34.9776, lng: 116.731}
  warmun: {lat: -17.0288, lng: 128.2112}
  willare-bridge-roadhouse: {lat: -17.727, lng: 123.6548}
  william-bay-turn-off: {lat: -34.9934, lng: 117.2251}
  windjana-gorge-campground: {lat: -17.4128, lng: 124.942}
  windjana-turn-off: {lat: -17.3954, lng: 124.7544}
  wongan-hills: {lat: -30.8918, lng: 116.7192}
  wyloo: {lat: -22.6644, lng: 116.2313}
  wyndham: {lat: -15.4864, lng: 128.1237}
  yalgoo: {lat: -28.3463, lng: 116.6837}
  yanchep: {lat: -31.5487, lng: 115.6369}
  yardie-creek: {lat: -22.3208, lng: 113.8132}
  yule-river: {lat: -21.7012, lng: 118.8268}

highways:
  - name: Eyre Highway
    points: [eucla, madura, cocklebiddy-roadhouse, balladonia-roadhouse, norseman]
  - name: Coolgardie-Esperance Highway
    points: [coolgardie, norseman, esperance]
  - name: Great Eastern Highway
    points: [coolgardie, southern-cross, merredin, northam, perth]
  - name: South Coast Highway
    points: [esperance, ravensthorpe, jerramungup, albany, denmark, william-bay-turn-off,
      parry-turn-off, walpole]
  - name: South Western Highway
    points: [walpole, manjimup, bunbury]
  - name: Albany Highway
    points: [perth, kojonup, albany]
  - name: Goldfields Highway
    points: [kalgoorlie, leonora]
  - name: Bussell Highway
    points: [bunbury, busselton, margaret-river]
  - name: Brand Highway
    points: [muchea, eneabba, dongara, geraldton]
  - name: North West Coastal Highway
    points: [geraldton, northampton, ajana-turn-off, overlander-roadhouse, carnarvon, minilya,
      burkett-turn-off, nanutarra-roadhouse, karratha, port-hedland]
  - name: Great Northern Highway
    points: [muchea, dalwallinu, paynes-find, mount-magnet, meekatharra, kumarina, newman]
  - name: Great Northern Highway
    points: [port-hedland, eighty-mile-turn-off, sandfire-roadhouse, roebuck-plains-roadhouse,
      willare-bridge-roadhouse, derby-turn-off, leopold-downs-turn-off, fitzroy-crossing,
      mary-river, halls-creek, purnululu-turn-off, warmun, gibb-east, wyndham]
  - name: Victoria Highway
    points: [gibb-east, kununurra, lake-argyle-turn-off]
  - name: Broome Road
    points: [roebuck-plains-roadhouse, broome]

roads:
  - name: Great Northern Highway
    road_class: trunk
    surface: paved
    odometer_km: {newman: 0, mount-robinson: 107.3, karijini-turn-off: 157.2,
      auski-roadhouse: 192.2, yule-river: 272.5, indee: 386.5, port-hedland: 454.7}
  - name: Broome-Cape Leveque Road
    road_class: secondary
    surface: paved
    odometer_km: {broome: 0, manari-turn-off: 26.3}
  - name: Manari Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {manari-turn-off: 0, james-price-point: 35.8}
  - name: Derby Highway
    road_class: primary
    surface: paved
    odometer_km: {derby-turn-off: 0, gibb-west: 37.8, derby: 44.3}
  - name: Gibb River Road
    road_class: secondary
    surface: paved
    odometer_km: {gibb-west: 0, meda: 47.4, windjana-turn-off: 119.3}
  - name: Gibb River Road
    road_class: secondary
    surface: unpaved
    odometer_km: {windjana-turn-off: 0, inglis-gap: 62.6, silent-grove-turn-off: 94.3,
      mount-house-turn-off: 126.7, galvans-gorge: 167.1, mount-barnett-roadhouse: 181.5,
      gibb-river-station: 247.7, kalumburu-turn-off: 288.8, ellenbrae-turn-off: 358.8,
      cockburn-ranges-lookout: 461.2, pentecost: 471.5}
  - name: Gibb River Road
    road_class: secondary
    surface: paved
    odometer_km: {pentecost: 0, el-questro-turn-off: 23.8, emma-gorge-turn-off: 33.7,
      gibb-east: 57.1}
  - name: Fairfield-Leopold Downs Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {windjana-turn-off: 0, windjana-gorge-campground: 21.8, tunnel-creek: 58.3,
      leopold-downs-turn-off: 112.3}
  - name: Silent Grove Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {silent-grove-turn-off: 0, silent-grove-campground: 19.3, bell-gorge: 29.1}
  - name: Manning Gorge Access Road
    road_class: track
    surface: unpaved
    odometer_km: {mount-barnett-roadhouse: 0, manning-gorge-campground: 7}
  - name: Gibb River-Kalumburu Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {kalumburu-turn-off: 0, drysdale-river-station: 59.5,
      mitchell-plateau-turn-off: 160.6}
  - name: Port Warrender Road
    road_class: track
    surface: unpaved
    odometer_km: {mitchell-plateau-turn-off: 0, mitchell-falls-campground: 86.2}
  - name: Ellenbrae Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {ellenbrae-turn-off: 0, ringers-camp-ellenbrae: 5.2}
  - name: El Questro Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {el-questro-turn-off: 0, el-questro-campground: 16.2}
  - name: Emma Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {emma-gorge-turn-off: 0, emma-gorge: 2.1}
  - name: Hugo Austla Drive
    road_class: unclassified
    surface: paved
    odometer_km: {wyndham: 0, five-rivers-lookout: 5.5}
  - name: Lake Argyle Road
    road_class: tertiary
    surface: paved
    odometer_km: {lake-argyle-turn-off: 0, lake-argyle-resort: 34.4}
  - name: Purnululu National Park Road
    road_class: track
    surface: unpaved
    odometer_km: {purnululu-turn-off: 0, calico-springs: 25.6, purnululu-visitor-centre: 49.7}
  - name: Gorge Road
    road_class: track
    surface: unpaved
    odometer_km: {purnululu-visitor-centre: 0, walardi-campground: 12.5, cathedral-gorge: 31.2}
  - name: Eighty Mile Beach Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {eighty-mile-turn-off: 0, eighty-mile-beach-caravan-park: 11.7}
  - name: Karijini Drive
    road_class: secondary
    surface: paved
    odometer_km: {karijini-turn-off: 0, banjima-east: 29.5, banjima-west: 68.2, tom-price: 119.7}
  - name: Banjima Drive
    road_class: tertiary
    surface: paved
    odometer_km: {banjima-east: 0, dales-turn-off: 8.4}
  - name: Dales Road
    road_class: tertiary
    surface: paved
    odometer_km: {dales-turn-off: 0, dales-campground: 9.7, fortescue-falls: 10.6}
  - name: Banjima Drive
    road_class: unclassified
    surface: unpaved
    odometer_km: {dales-turn-off: 0, joffre-lookout: 30.9}
  - name: Banjima Drive
    road_class: unclassified
    surface: paved
    odometer_km: {joffre-lookout: 0, banjima-west: 29.7}
  - name: Tom Price-Paraburdoo Road
    road_class: secondary
    surface: paved
    odometer_km: {tom-price: 0, paraburdoo: 81}
  - name: Nanutarra Road
    road_class: secondary
    surface: paved
    odometer_km: {paraburdoo: 0, wyloo: 179.7, nanutarra-roadhouse: 275.1}
  - name: Burkett Road
    road_class: secondary
    surface: paved
    odometer_km: {burkett-turn-off: 0, bullara: 78.5}
  - name: Minilya-Exmouth Road
    road_class: secondary
    surface: paved
    odometer_km: {minilya: 0, coral-bay-turn-off: 78.4, bullara: 129.7, learmonth: 181,
      exmouth: 216.8}
  - name: Mauds Landing Road
    road_class: tertiary
    surface: paved
    odometer_km: {coral-bay-turn-off: 0, coral-bay: 13.6}
  - name: Yardie Creek Road
    road_class: secondary
    surface: paved
    odometer_km: {exmouth: 0, vlamingh-head: 18.6, tantabiddi: 37.9, mesa-campground: 49.9,
      yardie-creek: 90.5}
  - name: Ajana-Kalbarri Road
    road_class: secondary
    surface: paved
    odometer_km: {ajana-turn-off: 0, the-loop-turn-off: 64.8, kalbarri: 77.4}
  - name: The Loop Road
    road_class: tertiary
    surface: paved
    odometer_km: {the-loop-turn-off: 0, natures-window: 27.4}
  - name: George Grey Drive
    road_class: secondary
    surface: paved
    odometer_km: {kalbarri: 0, port-gregory: 58.8, northampton: 104.9}
  - name: Indian Ocean Drive
    road_class: primary
    surface: paved
    odometer_km: {perth: 0, yanchep: 54, lancelin-turn-off: 129.9, pinnacles-desert-turn-off: 191.9,
      jurien-bay: 227.6, sandy-cape-turn-off: 238.6, leeman: 270.7, dongara: 358.6}
  - name: Geraldton-Mount Magnet Road
    road_class: primary
    surface: paved
    odometer_km: {geraldton: 0, mullewa: 97.2, yalgoo: 215.5, mount-magnet: 339.1}
  - name: Northam-Pithara Road
    road_class: secondary
    surface: paved
    odometer_km: {northam: 0, goomalling: 45.8, wongan-hills: 94.5, dalwallinu: 170.1}
  - name: Pinnacles Drive
    road_class: tertiary
    surface: paved
    odometer_km: {pinnacles-desert-turn-off: 0, pinnacles-desert: 6.1}
  - name: Sandy Cape Road
    road_class: unclassified
    odometer_km: {sandy-cape-turn-off: 0, sandy-cape: 6.7}
  - name: Forrest Highway
    road_class: trunk
    surface: paved
    odometer_km: {perth: 0, ravenswood: 77.2, bunbury: 175.9}
  - name: Caves Road
    road_class: tertiary
    surface: paved
    odometer_km: {margaret-river: 0, conto-campground: 22.6, karridale: 39.9}
  - name: Vasse Highway
    road_class: secondary
    surface: paved
    odometer_km: {karridale: 0, pemberton: 114.6, manjimup: 146.9}
  - name: Pemberton-Northcliffe Road
    road_class: secondary
    surface: paved
    odometer_km: {pemberton: 0, northcliffe: 29.9}
  - name: Middleton Road
    road_class: secondary
    surface: paved
    odometer_km: {northcliffe: 0, walpole: 98.1}
  - name: William Bay Road
    road_class: unclassified
    surface: paved
    odometer_km: {william-bay-turn-off: 0, greens-pool: 3.9}
  - name: Parry Road
    road_class: unclassified
    surface: paved
    odometer_km: {parry-turn-off: 0, parry-beach-campground: 7}
  - name: Frenchman Bay Road
    road_class: tertiary
    surface: paved
    odometer_km: {albany: 0, the-gap-lookout: 18.2}
  - name: Merivale Road
    road_class: tertiary
    surface: paved
    odometer_km: {esperance: 0, cape-le-grand-turn-off: 34.3}
  - name: Cape Le Grand Road
    road_class: tertiary
    surface: paved
    odometer_km: {cape-le-grand-turn-off: 0, lucky-bay-campground: 27.8}
  - name: Parry Creek Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {wyndham: 0, parry-creek-farm: 23.3}
  - name: Kurrajong Campground Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {purnululu-visitor-centre: 0, kurrajong-campground: 6.7}
