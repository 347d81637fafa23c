points:
  ajana-turn-off: {lat: -28.027, lng: 114.6777}
  albany: {lat: -35.0248, lng: 117.8836}
  auski-roadhouse: {lat: -22.3772, lng: 118.691}
  balladonia-roadhouse: {lat: -32.3523, lng: 123.6169}
  banjima-east: {lat: -22.5592, lng: 118.456}
  banjima-west: {lat: -22.5704, lng: 118.0967}
  bell-gorge: {lat: -17.0001, lng: 125.207}
  broome: {lat: -17.9567, lng: 122.224}
  bullara: {lat: -22.6684, lng: 114.0082}
  bunbury: {lat: -33.349, lng: 115.6683}
  burkett-turn-off: {lat: -22.9888, lng: 114.6034}
  busselton: {lat: -33.6521, lng: 115.3452}
  calico-springs: {lat: -17.388, lng: 128.1491}
  cape-le-grand-turn-off: {lat: -33.8139, lng: 122.207}
  carnarvon: {lat: -24.8838, lng: 113.6571}
  cathedral-gorge: {lat: -17.4805, lng: 128.3733}
  cockburn-ranges-lookout: {lat: -15.7462, lng: 127.8257}
  cocklebiddy-roadhouse: {lat: -32.0377, lng: 126.0973}
  conto-campground: {lat: -34.081, lng: 115.0148}
  coolgardie: {lat: -30.9512, lng: 121.1621}
  coral-bay: {lat: -23.1437, lng: 113.7702}
  coral-bay-turn-off: {lat: -23.1077, lng: 113.8759}
  dales-campground: {lat: -22.47, lng: 118.5511}
  dales-turn-off: {lat: -22.4903, lng: 118.4736}
  dalwallinu: {lat: -30.2763, lng: 116.6628}
  denmark: {lat: -34.9599, lng: 117.3549}
  derby: {lat: -17.3032, lng: 123.6287}
  derby-turn-off: {lat: -17.6463, lng: 123.7277}
  dongara: {lat: -29.2514, lng: 114.9397}
  drysdale-river-station: {lat: -15.7028, lng: 126.3791}
  eighty-mile-beach-caravan-park: {lat: -19.7547, lng: 120.6733}
  eighty-mile-turn-off: {lat: -19.832, lng: 120.7005}
  el-questro-campground: {lat: -16.01, lng: 127.98}
  el-questro-turn-off: {lat: -15.9193, lng: 128.035}
  ellenbrae-turn-off: {lat: -16.0014, lng: 127.0562}
  emma-gorge: {lat: -15.9013, lng: 128.1302}
  emma-gorge-turn-off: {lat: -15.9222, lng: 128.1242}
  eneabba: {lat: -29.8154, lng: 115.2655}
  esperance: {lat: -33.8582, lng: 121.8932}
  exmouth: {lat: -21.9324, lng: 114.1258}
  fitzroy-crossing: {lat: -18.193, lng: 125.5668}
  five-rivers-lookout: {lat: -15.4509, lng: 128.1197}
  fortescue-falls: {lat: -22.4778, lng: 118.5503}
  galvans-gorge: {lat: -16.7997, lng: 125.8439}
  geraldton: {lat: -28.783, lng: 114.6239}
  gibb-east: {lat: -15.8341, lng: 128.3117}
  gibb-river-station: {lat: -16.4404, lng: 126.4333}
  gibb-west: {lat: -17.3441, lng: 123.6646}
  greens-pool: {lat: -35.0241, lng: 117.2341}
  halls-creek: {lat: -18.2249, lng: 127.6683}
  indee: {lat: -20.7797, lng: 118.523}
  inglis-gap: {lat: -17.1161, lng: 125.1702}
  james-price-point: {lat: -17.4836, lng: 122.1492}
  jerramungup: {lat: -33.9421, lng: 118.9221}
  joffre-lookout: {lat: -22.3902, lng: 118.2689}
  jurien-bay: {lat: -30.3041, lng: 115.0406}
  kalbarri: {lat: -27.711, lng: 114.1638}
  kalumburu-turn-off: {lat: -16.119, lng: 126.52}
  karijini-turn-off: {lat: -22.6679, lng: 118.7018}
  karratha: {lat: -20.737, lng: 116.8479}
  karridale: {lat: -34.1943, lng: 115.0773}
  kumarina: {lat: -24.7095, lng: 119.6089}
  lake-argyle-resort: {lat: -16.1127, lng: 128.7407}
  lake-argyle-turn-off: {lat: -15.9621, lng: 128.961}
  lancelin-turn-off: {lat: -31.0302, lng: 115.3812}
  learmonth: {lat: -22.2385, lng: 114.0987}
  leeman: {lat: -29.9462, lng: 114.9825}
  leopold-downs-turn-off: {lat: -17.91, lng: 125.334}
  lucky-bay-campground: {lat: -33.9928, lng: 122.2202}
  madura: {lat: -31.8981, lng: 127.0203}
  manari-turn-off: {lat: -17.756, lng: 122.2807}
  manjimup: {lat: -34.2383, lng: 116.1493}
  manning-gorge-campground: {lat: -16.6576, lng: 125.9284}
  margaret-river: {lat: -33.9532, lng: 115.0769}
  mary-river: {lat: -18.7245, lng: 126.8657}
  meda: {lat: -17.4176, lng: 124.1029}
  meekatharra: {lat: -26.5926, lng: 118.4957}
  merredin: {lat: -31.4833, lng: 118.2778}
  mesa-campground: {lat: -22.0065, lng: 113.9275}
  minilya: {lat: -23.7519, lng: 114.0152}
  mitchell-falls-campground: {lat: -14.8224, lng: 125.7171}
  mitchell-plateau-turn-off: {lat: -14.9289, lng: 126.2358}
  mount-barnett-roadhouse: {lat: -16.7167, lng: 125.9275}
  mount-magnet: {lat: -28.0655, lng: 117.8482}
  mount-robinson: {lat: -23.0487, lng: 118.8473}
  muchea: {lat: -31.5682, lng: 115.9892}
  nanutarra-roadhouse: {lat: -22.5429, lng: 115.5008}
  natures-window: {lat: -27.553, lng: 114.4461}
  newman: {lat: -23.3574, lng: 119.7332}
  norseman: {lat: -32.1985, lng: 121.7792}
  northam: {lat: -31.6535, lng: 116.6727}
  northampton: {lat: -28.3455, lng: 114.6307}
  northcliffe: {lat: -34.633, lng: 116.1154}
  overlander-roadhouse: {lat: -26.4118, lng: 114.4642}
  paraburdoo: {lat: -23.2005, lng: 117.6715}
  parry-beach-campground: {lat: -35.0396, lng: 117.1602}
  parry-turn-off: {lat: -34.9943, lng: 117.1437}
  paynes-find: {lat: -29.2658, lng: 117.6822}
  pemberton: {lat: -34.4441, lng: 116.0347}
  pentecost: {lat: -15.797, lng: 127.882}
  perth: {lat: -31.9559, lng: 115.8606}
  pinnacles-desert: {lat: -30.602, lng: 115.1574}
  pinnacles-desert-turn-off: {lat: -30.5907, lng: 115.1097}
  port-gregory: {lat: -28.1852, lng: 114.2841}
  port-hedland: {lat: -20.3112, lng: 118.5801}
  purnululu-turn-off: {lat: -17.43, lng: 127.993}
  purnululu-visitor-centre: {lat: -17.4194, lng: 128.2986}
  ravensthorpe: {lat: -33.5813, lng: 120.0473}
  ravenswood: {lat: -32.58, lng: 115.8144}
  ringers-camp-ellenbrae: {lat: -15.9645, lng: 127.0597}
  roebuck-plains-roadhouse: {lat: -17.8483, lng: 122.5004}
  sandfire-roadhouse: {lat: -19.7687, lng: 121.0914}
  sandy-cape: {lat: -30.1844, lng: 114.9979}
  sandy-cape-turn-off: {lat: -30.2195, lng: 115.0374}
  silent-grove-campground: {lat: -17.0668, lng: 125.2483}
  silent-grove-turn-off: {lat: -17.1502, lng: 125.3861}
  southern-cross: {lat: -31.2283, lng: 119.3278}
  tantabiddi: {lat: -21.9182, lng: 113.9762}
  the-gap-lookout: {lat: -35.1185, lng: 117.8923}
  the-loop-turn-off: {lat: -27.69, lng: 114.27}
  tom-price: {lat: -22.6932, lng: 117.7953}
  tunnel-creek: {lat: -17.6076, lng: 125.1457}
  vlamingh-head: {lat: -21.8059, lng: 114.1114}
  walardi-campground: {lat: -17.5223, lng: 128.3006}
  walpole: {lat: -34.9777, lng: 116.731}
  warmun: {lat: -17.029, lng: 128.212}
  willare-bridge-roadhouse: {lat: -17.727, lng: 123.6547}
  william-bay-turn-off: {lat: -34.9934, lng: 117.2251}
  windjana-gorge-campground: {lat: -17.4127, lng: 124.9419}
  windjana-turn-off: {lat: -17.3954, lng: 124.7544}
  wyloo: {lat: -22.6644, lng: 116.2313}
  wyndham: {lat: -15.4868, lng: 128.1236}
  yanchep: {lat: -31.5485, lng: 115.6373}
  yardie-creek: {lat: -22.3209, lng: 113.8132}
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
    odometer_km: {newman: 0, mount-robinson: 106.6, karijini-turn-off: 155.8,
      auski-roadhouse: 191.2, yule-river: 275, indee: 392.5, port-hedland: 449.9}
  - name: Broome-Cape Leveque Road
    road_class: secondary
    surface: paved
    odometer_km: {broome: 0, manari-turn-off: 28.8}
  - name: Manari Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {manari-turn-off: 0, james-price-point: 36.5}
  - name: Derby Highway
    road_class: primary
    surface: paved
    odometer_km: {derby-turn-off: 0, gibb-west: 37.5, derby: 44.9}
  - name: Gibb River Road
    road_class: secondary
    surface: paved
    odometer_km: {gibb-west: 0, meda: 52, windjana-turn-off: 128.2}
  - name: Gibb River Road
    road_class: secondary
    surface: unpaved
    odometer_km: {windjana-turn-off: 0, inglis-gap: 59.3, silent-grove-turn-off: 88.4,
      galvans-gorge: 156.9, mount-barnett-roadhouse: 172.9, gibb-river-station: 241.1,
      kalumburu-turn-off: 281.5, ellenbrae-turn-off: 346.2, cockburn-ranges-lookout: 442,
      pentecost: 452.3, el-questro-turn-off: 478.9}
  - name: Gibb River Road
    road_class: secondary
    surface: paved
    odometer_km: {el-questro-turn-off: 0, emma-gorge-turn-off: 11.9, gibb-east: 39.8}
  - name: Fairfield-Leopold Downs Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {windjana-turn-off: 0, windjana-gorge-campground: 25, tunnel-creek: 58.6,
      leopold-downs-turn-off: 101.5}
  - name: Silent Grove Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {silent-grove-turn-off: 0, silent-grove-campground: 21.7, bell-gorge: 32.4}
  - name: Manning Gorge Access Road
    road_class: track
    surface: unpaved
    odometer_km: {mount-barnett-roadhouse: 0, manning-gorge-campground: 8.2}
  - name: Gibb River-Kalumburu Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {kalumburu-turn-off: 0, drysdale-river-station: 53.3,
      mitchell-plateau-turn-off: 149}
  - name: Port Warrender Road
    road_class: track
    surface: unpaved
    odometer_km: {mitchell-plateau-turn-off: 0, mitchell-falls-campground: 62.8}
  - name: Ellenbrae Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {ellenbrae-turn-off: 0, ringers-camp-ellenbrae: 5.1}
  - name: El Questro Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {el-questro-turn-off: 0, el-questro-campground: 14.5}
  - name: Emma Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {emma-gorge-turn-off: 0, emma-gorge: 3}
  - name: Bastion Road
    road_class: unclassified
    surface: paved
    odometer_km: {wyndham: 0, five-rivers-lookout: 5}
  - name: Lake Argyle Road
    road_class: tertiary
    surface: paved
    odometer_km: {lake-argyle-turn-off: 0, lake-argyle-resort: 36.1}
  - name: Purnululu National Park Road
    road_class: track
    surface: unpaved
    odometer_km: {purnululu-turn-off: 0, calico-springs: 21.5, purnululu-visitor-centre: 41.8}
  - name: Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {purnululu-visitor-centre: 0, walardi-campground: 14.2, cathedral-gorge: 25.5}
  - name: Eighty Mile Beach Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {eighty-mile-turn-off: 0, eighty-mile-beach-caravan-park: 11.3}
  - name: Karijini Drive
    road_class: secondary
    surface: paved
    odometer_km: {karijini-turn-off: 0, banjima-east: 35, banjima-west: 75.7, tom-price: 112.9}
  - name: Banjima Drive
    road_class: tertiary
    surface: paved
    odometer_km: {banjima-east: 0, dales-turn-off: 9.8}
  - name: Dales Road
    road_class: tertiary
    surface: paved
    odometer_km: {dales-turn-off: 0, dales-campground: 10.4, fortescue-falls: 11.5}
  - name: Banjima Drive
    road_class: unclassified
    surface: unpaved
    odometer_km: {dales-turn-off: 0, joffre-lookout: 29.8}
  - name: Banjima Drive
    road_class: unclassified
    surface: paved
    odometer_km: {joffre-lookout: 0, banjima-west: 33.4}
  - name: Tom Price-Paraburdoo Road
    road_class: secondary
    surface: paved
    odometer_km: {tom-price: 0, paraburdoo: 63.4}
  - name: Nanutarra Road
    road_class: secondary
    surface: paved
    odometer_km: {paraburdoo: 0, wyloo: 175.1, nanutarra-roadhouse: 259}
  - name: Burkett Road
    road_class: secondary
    surface: paved
    odometer_km: {burkett-turn-off: 0, bullara: 77.7}
  - name: Minilya-Exmouth Road
    road_class: secondary
    surface: paved
    odometer_km: {minilya: 0, coral-bay-turn-off: 80, bullara: 135.6, learmonth: 189,
      exmouth: 226.4}
  - name: Coral Bay Road
    road_class: tertiary
    surface: paved
    odometer_km: {coral-bay-turn-off: 0, coral-bay: 14.4}
  - name: Yardie Creek Road
    road_class: secondary
    surface: paved
    odometer_km: {exmouth: 0, vlamingh-head: 17.6, tantabiddi: 41, mesa-campground: 54.7,
      yardie-creek: 95.1}
  - name: Ajana-Kalbarri Road
    road_class: secondary
    surface: paved
    odometer_km: {ajana-turn-off: 0, the-loop-turn-off: 60.3, kalbarri: 73.7}
  - name: The Loop Road
    road_class: tertiary
    surface: paved
    odometer_km: {the-loop-turn-off: 0, natures-window: 28.8}
  - name: George Grey Drive
    road_class: secondary
    surface: paved
    odometer_km: {kalbarri: 0, port-gregory: 59.3, northampton: 101.5}
  - name: Indian Ocean Drive
    road_class: primary
    surface: paved
    odometer_km: {perth: 0, yanchep: 54.9, lancelin-turn-off: 123.6,
      pinnacles-desert-turn-off: 184.3, jurien-bay: 220, sandy-cape-turn-off: 231.7, leeman: 265.5,
      dongara: 350.3}
  - name: Pinnacles Drive
    road_class: tertiary
    surface: paved
    odometer_km: {pinnacles-desert-turn-off: 0, pinnacles-desert: 5.9}
  - name: Sandy Cape Road
    road_class: unclassified
    odometer_km: {sandy-cape-turn-off: 0, sandy-cape: 6.8}
  - name: Forrest Highway
    road_class: trunk
    surface: paved
    odometer_km: {perth: 0, ravenswood: 76.3, bunbury: 171.3}
  - name: Caves Road
    road_class: tertiary
    surface: paved
    odometer_km: {margaret-river: 0, conto-campground: 19.1, karridale: 36.4}
  - name: Vasse Highway
    road_class: secondary
    surface: paved
    odometer_km: {karridale: 0, pemberton: 101.6, manjimup: 133}
  - name: Pemberton-Northcliffe Road
    road_class: secondary
    surface: paved
    odometer_km: {pemberton: 0, northcliffe: 27.8}
  - name: Middleton Road
    road_class: secondary
    surface: paved
    odometer_km: {northcliffe: 0, walpole: 74.9}
  - name: William Bay Road
    road_class: unclassified
    surface: paved
    odometer_km: {william-bay-turn-off: 0, greens-pool: 4.4}
  - name: Parry Road
    road_class: unclassified
    surface: paved
    odometer_km: {parry-turn-off: 0, parry-beach-campground: 6.6}
  - name: Frenchman Bay Road
    road_class: tertiary
    surface: paved
    odometer_km: {albany: 0, the-gap-lookout: 13}
  - name: Merivale Road
    road_class: tertiary
    surface: paved
    odometer_km: {esperance: 0, cape-le-grand-turn-off: 36.8}
  - name: Cape Le Grand Road
    road_class: tertiary
    surface: paved
    odometer_km: {cape-le-grand-turn-off: 0, lucky-bay-campground: 24.9}
