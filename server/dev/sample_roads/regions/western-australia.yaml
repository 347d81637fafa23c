points:
  ajana-turn-off: {lat: -28.027, lng: 114.6777}
  albany: {lat: -35.0248, lng: 117.8836}
  balladonia: {lat: -32.3533, lng: 123.6168}
  banjima-east: {lat: -22.5592, lng: 118.456}
  banjima-west: {lat: -22.5704, lng: 118.0967}
  bell-gorge: {lat: -16.9366, lng: 125.1797}
  broome: {lat: -17.9567, lng: 122.224}
  bullara: {lat: -22.6684, lng: 114.0082}
  bunbury: {lat: -33.349, lng: 115.6683}
  burkett-turn-off: {lat: -22.9888, lng: 114.6034}
  busselton: {lat: -33.6521, lng: 115.3452}
  cable-beach: {lat: -17.7761, lng: 122.2056}
  calico-springs: {lat: -17.388, lng: 128.1491}
  cape-le-grand-turn-off: {lat: -33.8139, lng: 122.207}
  carnarvon: {lat: -24.8838, lng: 113.6571}
  cathedral-gorge: {lat: -17.4805, lng: 128.3733}
  coolgardie: {lat: -30.9512, lng: 121.1621}
  coral-bay: {lat: -23.1437, lng: 113.7702}
  dales-turn-off: {lat: -22.4903, lng: 118.4736}
  dalwallinu: {lat: -30.2763, lng: 116.6628}
  denmark: {lat: -34.9599, lng: 117.3549}
  derby: {lat: -17.3032, lng: 123.6287}
  dongara: {lat: -29.2508, lng: 114.9314}
  drysdale-river-station: {lat: -15.7028, lng: 126.3791}
  el-questro-turn-off: {lat: -15.9193, lng: 128.035}
  ellenbrae-turn-off: {lat: -16.0014, lng: 127.0562}
  emma-gorge: {lat: -15.9013, lng: 128.1302}
  emma-gorge-turn-off: {lat: -15.9222, lng: 128.1242}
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
  hamersley-gorge: {lat: -22.222, lng: 118.0037}
  hamersley-junction: {lat: -22.4054, lng: 117.8778}
  home-valley: {lat: -15.7409, lng: 127.8288}
  inglis-gap: {lat: -17.1161, lng: 125.1702}
  jerramungup: {lat: -33.9421, lng: 118.9221}
  joffre-lookout: {lat: -22.3902, lng: 118.2689}
  jurien-bay: {lat: -30.3041, lng: 115.0406}
  kalbarri: {lat: -27.711, lng: 114.1638}
  kalumburu-turn-off: {lat: -16.119, lng: 126.52}
  karijini-turn-off: {lat: -22.6679, lng: 118.7018}
  karratha: {lat: -20.737, lng: 116.8479}
  karridale: {lat: -34.1943, lng: 115.0773}
  kumarina: {lat: -24.7095, lng: 119.6089}
  lake-argyle-turn-off: {lat: -15.9621, lng: 128.961}
  lancelin-turn-off: {lat: -31.0302, lng: 115.3812}
  learmonth: {lat: -22.2385, lng: 114.0987}
  leeman: {lat: -29.9462, lng: 114.9825}
  leopold-downs-turn-off: {lat: -17.91, lng: 125.334}
  madura: {lat: -31.8981, lng: 127.0203}
  manari-turn-off: {lat: -17.756, lng: 122.2807}
  manjimup: {lat: -34.2383, lng: 116.1493}
  margaret-river: {lat: -33.9532, lng: 115.0769}
  mary-river: {lat: -18.7245, lng: 126.8657}
  meda: {lat: -17.4176, lng: 124.1029}
  meekatharra: {lat: -26.5926, lng: 118.4957}
  merredin: {lat: -31.4833, lng: 118.2778}
  minilya: {lat: -23.7519, lng: 114.0152}
  mitchell-falls-campground: {lat: -14.8224, lng: 125.7171}
  mitchell-plateau-turn-off: {lat: -14.9289, lng: 126.2358}
  mount-magnet: {lat: -28.0655, lng: 117.8482}
  nanutarra-roadhouse: {lat: -22.5429, lng: 115.5008}
  natures-window: {lat: -27.553, lng: 114.4461}
  newman: {lat: -23.3574, lng: 119.7332}
  norseman: {lat: -32.1985, lng: 121.7792}
  northampton: {lat: -28.3455, lng: 114.6307}
  northcliffe: {lat: -34.633, lng: 116.1154}
  overlander-roadhouse: {lat: -26.4118, lng: 114.4642}
  paraburdoo: {lat: -23.2005, lng: 117.6715}
  paynes-find: {lat: -29.2658, lng: 117.6822}
  pemberton: {lat: -34.4441, lng: 116.0347}
  perth: {lat: -31.9559, lng: 115.8606}
  pinnacles-desert: {lat: -30.602, lng: 115.1574}
  pinnacles-desert-turn-off: {lat: -30.5907, lng: 115.1097}
  port-gregory: {lat: -28.1852, lng: 114.2841}
  port-hedland: {lat: -20.3112, lng: 118.5801}
  purnululu-turn-off: {lat: -17.43, lng: 127.993}
  purnululu-visitor-centre: {lat: -17.4194, lng: 128.2986}
  ravensthorpe: {lat: -33.5813, lng: 120.0473}
  sandy-cape-turn-off: {lat: -30.2195, lng: 115.0374}
  silent-grove-turn-off: {lat: -17.1502, lng: 125.3861}
  southern-cross: {lat: -31.2283, lng: 119.3278}
  tantabiddi: {lat: -21.9182, lng: 113.9762}
  tom-price: {lat: -22.6932, lng: 117.7953}
  tunnel-creek: {lat: -17.6076, lng: 125.1457}
  vlamingh-head: {lat: -21.8059, lng: 114.1114}
  walpole: {lat: -34.9777, lng: 116.731}
  warmun: {lat: -17.029, lng: 128.212}
  william-bay-turn-off: {lat: -34.9934, lng: 117.2251}
  windjana-turn-off: {lat: -17.3954, lng: 124.7544}
  wyloo: {lat: -22.6644, lng: 116.2313}
  wyndham: {lat: -15.4868, lng: 128.1236}
  yanchep: {lat: -31.5485, lng: 115.6373}

highways:
  - name: Eyre Highway
    points: [eucla, madura, balladonia, norseman]
  - name: Coolgardie-Esperance Highway
    points: [coolgardie, norseman, esperance]
  - name: Great Eastern Highway
    points: [coolgardie, southern-cross, merredin, perth]
  - name: South Coast Highway
    points: [esperance, ravensthorpe, jerramungup, albany, denmark, william-bay-turn-off, walpole]
  - name: South Western Highway
    points: [walpole, manjimup, bunbury]
  - name: Bussell Highway
    points: [bunbury, busselton, margaret-river]
  - name: North West Coastal Highway
    points: [geraldton, northampton, ajana-turn-off, overlander-roadhouse, carnarvon, minilya,
      burkett-turn-off, nanutarra-roadhouse, karratha, port-hedland]
  - name: Great Northern Highway
    points: [dalwallinu, paynes-find, mount-magnet, meekatharra, kumarina, newman,
      karijini-turn-off, port-hedland, leopold-downs-turn-off, fitzroy-crossing, mary-river,
      halls-creek, purnululu-turn-off, warmun, gibb-east, wyndham]
  - name: Victoria Highway
    points: [gibb-east, kununurra, lake-argyle-turn-off]

roads:
  - name: Cable Beach Road
    road_class: tertiary
    surface: paved
    odometer_km: {broome: 0, cable-beach: 25.1}
  - name: Broome-Cape Leveque Road
    road_class: secondary
    surface: paved
    odometer_km: {broome: 0, manari-turn-off: 28.8}
  - name: Derby Highway
    road_class: primary
    surface: paved
    odometer_km: {gibb-west: 0, derby: 7.4}
  - name: Gibb River Road
    road_class: secondary
    surface: paved
    odometer_km: {gibb-west: 0, meda: 59.1, windjana-turn-off: 145.7}
  - name: Gibb River Road
    road_class: secondary
    surface: unpaved
    odometer_km: {windjana-turn-off: 0, inglis-gap: 67.4, silent-grove-turn-off: 96.5,
      galvans-gorge: 174.4, gibb-river-station: 267.4, kalumburu-turn-off: 313.3,
      ellenbrae-turn-off: 386.8, home-valley: 496.3, el-questro-turn-off: 533.3}
  - name: Gibb River Road
    road_class: secondary
    surface: paved
    odometer_km: {el-questro-turn-off: 0, emma-gorge-turn-off: 11.9, gibb-east: 39.8}
  - name: Fairfield-Leopold Downs Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {windjana-turn-off: 0, tunnel-creek: 59.7, leopold-downs-turn-off: 108.4}
  - name: Silent Grove Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {silent-grove-turn-off: 0, bell-gorge: 40.3}
  - name: Gibb River-Kalumburu Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {kalumburu-turn-off: 0, drysdale-river-station: 60.6,
      mitchell-plateau-turn-off: 169.4}
  - name: Port Warrender Road
    road_class: track
    surface: unpaved
    odometer_km: {mitchell-plateau-turn-off: 0, mitchell-falls-campground: 71.3}
  - name: Emma Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {emma-gorge-turn-off: 0, emma-gorge: 3}
  - name: Bastion Road
    road_class: unclassified
    surface: paved
    odometer_km: {wyndham: 0, five-rivers-lookout: 5}
  - name: Purnululu National Park Road
    road_class: track
    surface: unpaved
    odometer_km: {purnululu-turn-off: 0, calico-springs: 21.5, purnululu-visitor-centre: 41.8}
  - name: Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {purnululu-visitor-centre: 0, cathedral-gorge: 13}
  - name: Karijini Drive
    road_class: secondary
    surface: paved
    odometer_km: {karijini-turn-off: 0, banjima-east: 35, banjima-west: 81.2, tom-price: 123.5}
  - name: Banjima Drive
    road_class: tertiary
    surface: paved
    odometer_km: {banjima-east: 0, dales-turn-off: 9.8}
  - name: Dales Road
    road_class: tertiary
    surface: paved
    odometer_km: {dales-turn-off: 0, fortescue-falls: 10}
  - name: Banjima Drive
    road_class: unclassified
    surface: unpaved
    odometer_km: {dales-turn-off: 0, joffre-lookout: 29.8}
  - name: Hamersley-Mount Bruce Road
    road_class: secondary
    surface: unpaved
    odometer_km: {banjima-west: 0, hamersley-junction: 36.3, hamersley-gorge: 66.4}
  - name: Tom Price-Paraburdoo Road
    road_class: secondary
    surface: paved
    odometer_km: {tom-price: 0, paraburdoo: 72}
  - name: Nanutarra Road
    road_class: secondary
    surface: paved
    odometer_km: {paraburdoo: 0, wyloo: 199, nanutarra-roadhouse: 294.4}
  - name: Burkett Road
    road_class: secondary
    surface: paved
    odometer_km: {burkett-turn-off: 0, bullara: 88.3}
  - name: Minilya-Exmouth Road
    road_class: secondary
    surface: paved
    odometer_km: {minilya: 0, bullara: 150, learmonth: 210.6, exmouth: 253.1}
  - name: Yardie Creek Road
    road_class: secondary
    surface: paved
    odometer_km: {exmouth: 0, vlamingh-head: 17.6, tantabiddi: 41}
  - name: Ajana-Kalbarri Road
    road_class: secondary
    surface: paved
    odometer_km: {ajana-turn-off: 0, kalbarri: 76.9}
  - name: George Grey Drive
    road_class: secondary
    surface: paved
    odometer_km: {kalbarri: 0, port-gregory: 67.3, northampton: 115.3}
  - name: Indian Ocean Drive
    road_class: primary
    surface: paved
    odometer_km: {perth: 0, yanchep: 62.4, lancelin-turn-off: 140.4,
      pinnacles-desert-turn-off: 209.4, jurien-bay: 250, sandy-cape-turn-off: 261.7, leeman: 300.1,
      dongara: 396.7}
  - name: Pinnacles Drive
    road_class: tertiary
    surface: paved
    odometer_km: {pinnacles-desert-turn-off: 0, pinnacles-desert: 5.9}
  - name: Caves Road
    road_class: tertiary
    surface: paved
    odometer_km: {margaret-river: 0, karridale: 33.4}
  - name: Vasse Highway
    road_class: secondary
    surface: paved
    odometer_km: {karridale: 0, pemberton: 115.5, manjimup: 146.9}
  - name: Pemberton-Northcliffe Road
    road_class: secondary
    surface: paved
    odometer_km: {pemberton: 0, northcliffe: 27.8}
  - name: Middleton Road
    road_class: secondary
    surface: paved
    odometer_km: {northcliffe: 0, walpole: 85.1}
  - name: William Bay Road
    road_class: unclassified
    surface: paved
    odometer_km: {william-bay-turn-off: 0, greens-pool: 4.4}
  - name: Merivale Road
    road_class: tertiary
    surface: paved
    odometer_km: {esperance: 0, cape-le-grand-turn-off: 36.8}
