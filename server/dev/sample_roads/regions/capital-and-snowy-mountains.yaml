points:
  adaminaby: {lat: -35.9956, lng: 148.7747}
  albury: {lat: -36.0805, lng: 146.9163}
  ampol-calwell: {lat: -35.3966, lng: 149.158}
  apollo-turn-off: {lat: -35.5963, lng: 149.0551}
  batemans-bay: {lat: -35.7072, lng: 150.1783}
  benalla: {lat: -36.5735, lng: 145.9904}
  berridale: {lat: -36.3595, lng: 148.8326}
  blue-range-turn-off: {lat: -35.3124, lng: 148.8721}
  blue-waterholes-campground: {lat: -35.6231, lng: 148.683}
  blue-waterholes-turn-off: {lat: -35.6001, lng: 148.6148}
  bondo: {lat: -35.2641, lng: 148.491}
  braidwood: {lat: -35.4372, lng: 149.7984}
  brindabella: {lat: -35.3852, lng: 148.748}
  bulls-head: {lat: -35.388, lng: 148.8047}
  bungendore: {lat: -35.2673, lng: 149.4314}
  calwell-turn-off: {lat: -35.4256, lng: 149.1392}
  canberra: {lat: -35.2976, lng: 149.1013}
  canberra-space-centre: {lat: -35.4025, lng: 148.9831}
  casuarina-sands: {lat: -35.3194, lng: 148.9525}
  cooma: {lat: -36.2359, lng: 149.1263}
  coree-turn-off: {lat: -35.2971, lng: 148.8063}
  corin-turn-off: {lat: -35.4499, lng: 148.9758}
  cotter-campground: {lat: -35.3259, lng: 148.9476}
  gibraltar-falls: {lat: -35.4868, lng: 148.9346}
  goulburn: {lat: -34.7613, lng: 149.7067}
  gudgenby: {lat: -35.7371, lng: 148.9964}
  gundagai: {lat: -35.0627, lng: 148.1007}
  holbrook: {lat: -35.7066, lng: 147.3222}
  honeysuckle-campground: {lat: -35.5833, lng: 148.9752}
  hospital-hill-lookout: {lat: -35.7663, lng: 149.0013}
  ingebirah: {lat: -36.6147, lng: 148.492}
  jacobs-river-campground: {lat: -36.7495, lng: 148.4461}
  jindabyne: {lat: -36.4171, lng: 148.62}
  kiandra: {lat: -35.873, lng: 148.4949}
  long-plain: {lat: -35.6584, lng: 148.5653}
  long-plain-turn-off: {lat: -35.721, lng: 148.5312}
  melbourne: {lat: -37.8142, lng: 144.9632}
  michelago: {lat: -35.7148, lng: 149.1587}
  mittagong: {lat: -34.4505, lng: 150.4449}
  mount-ainslie-lookout: {lat: -35.2703, lng: 149.1579}
  mount-clear-campground: {lat: -35.8649, lng: 149.0109}
  mount-coree: {lat: -35.3074, lng: 148.8102}
  mount-franklin: {lat: -35.4822, lng: 148.7691}
  mount-ginini: {lat: -35.5255, lng: 148.7776}
  orroral-campground: {lat: -35.66, lng: 148.9881}
  orroral-turn-off: {lat: -35.6425, lng: 149.0076}
  piccadilly-circus: {lat: -35.3591, lng: 148.7997}
  seymour: {lat: -37.022, lng: 145.1169}
  shannons-flat: {lat: -35.9197, lng: 148.9528}
  talbingo-turn-off: {lat: -35.5689, lng: 148.326}
  tharwa: {lat: -35.5097, lng: 149.0696}
  tidbinbilla: {lat: -35.4165, lng: 148.9468}
  tumut: {lat: -35.3016, lng: 148.2227}
  two-sticks-east: {lat: -35.2619, lng: 148.9145}
  uriarra: {lat: -35.2895, lng: 148.9132}
  wallace-craigie-lookout: {lat: -36.6923, lng: 148.451}
  wangaratta: {lat: -36.3564, lng: 146.3228}
  willis: {lat: -36.8882, lng: 148.4207}
  yarrangobilly-thermal-pool: {lat: -35.731, lng: 148.4859}
  yarrangobilly-turn-off: {lat: -35.7046, lng: 148.5057}
  yass: {lat: -34.809, lng: 148.9015}

highways:
  - name: Hume Highway
    points: [sydney, mittagong, goulburn, yass, gundagai, holbrook, albury, wangaratta, benalla,
      seymour, melbourne]
  - name: Monaro Highway
    points: [canberra, calwell-turn-off, michelago, cooma]

roads:
  - name: Kings Highway
    road_class: primary
    surface: paved
    odometer_km: {canberra: 0, bungendore: 33.2, braidwood: 75.3, batemans-bay: 125.5}
  - name: Mount Ainslie Drive
    road_class: tertiary
    surface: paved
    odometer_km: {canberra: 0, mount-ainslie-lookout: 7.5}
  - name: Tharwa Drive
    road_class: secondary
    surface: paved
    odometer_km: {calwell-turn-off: 0, ampol-calwell: 4.6, tharwa: 23.2}
  - name: Cotter Road
    road_class: secondary
    surface: paved
    odometer_km: {canberra: 0, casuarina-sands: 17.2, cotter-campground: 18.3}
  - name: Paddys River Road
    road_class: tertiary
    surface: paved
    odometer_km: {cotter-campground: 0, tidbinbilla: 12.6}
  - name: Discovery Drive
    road_class: unclassified
    surface: paved
    odometer_km: {tidbinbilla: 0, canberra-space-centre: 4.6}
  - name: Tidbinbilla Road
    road_class: tertiary
    surface: paved
    odometer_km: {tidbinbilla: 0, corin-turn-off: 5.7, tharwa: 19.2}
  - name: Corin Road
    road_class: unclassified
    surface: paved
    odometer_km: {corin-turn-off: 0, gibraltar-falls: 6.9}
  - name: Naas Road
    road_class: tertiary
    surface: paved
    odometer_km: {tharwa: 0, apollo-turn-off: 12.1}
  - name: Apollo Road
    road_class: unclassified
    surface: paved
    odometer_km: {apollo-turn-off: 0, honeysuckle-campground: 9.2}
  - name: Boboyan Road
    road_class: tertiary
    surface: paved
    odometer_km: {apollo-turn-off: 0, orroral-turn-off: 8.4, gudgenby: 21.6}
  - name: Orroral Road
    road_class: unclassified
    surface: paved
    odometer_km: {orroral-turn-off: 0, orroral-campground: 3.3}
  - name: Boboyan Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {gudgenby: 0, hospital-hill-lookout: 4.1, mount-clear-campground: 17.8,
      shannons-flat: 27.8}
  - name: Bobeyan Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {shannons-flat: 0, adaminaby: 22.7}
  - name: Brindabella Road
    road_class: tertiary
    surface: paved
    odometer_km: {cotter-campground: 0, uriarra: 6.4, blue-range-turn-off: 12}
  - name: Brindabella Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {blue-range-turn-off: 0, piccadilly-circus: 10.5, brindabella: 17.4, bondo: 51.1}
  - name: Wee Jasper Road
    road_class: tertiary
    surface: paved
    odometer_km: {bondo: 0, tumut: 31}
  - name: Mountain Creek Road
    road_class: tertiary
    surface: paved
    odometer_km: {uriarra: 0, two-sticks-east: 3.8}
  - name: Two Sticks Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {two-sticks-east: 0, coree-turn-off: 13.2, piccadilly-circus: 21.8}
  - name: Coree Summit Road
    road_class: track
    surface: unpaved
    odometer_km: {coree-turn-off: 0, mount-coree: 1.5}
  - name: Mount Franklin Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {piccadilly-circus: 0, bulls-head: 4, mount-franklin: 17.7, mount-ginini: 23.8}
  - name: Gocup Road
    road_class: secondary
    surface: paved
    odometer_km: {gundagai: 0, tumut: 35.9}
  - name: Snowy Mountains Highway
    road_class: primary
    surface: paved
    odometer_km: {tumut: 0, talbingo-turn-off: 34.2, yarrangobilly-turn-off: 61.9,
      long-plain-turn-off: 65.6, kiandra: 87.1, adaminaby: 123, cooma: 168.5}
  - name: Yarrangobilly Caves Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {yarrangobilly-turn-off: 0, yarrangobilly-thermal-pool: 4.3}
  - name: Long Plain Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {long-plain-turn-off: 0, long-plain: 9.5, blue-waterholes-turn-off: 19.3}
  - name: Blue Waterholes Trail
    road_class: track
    surface: unpaved
    odometer_km: {blue-waterholes-turn-off: 0, blue-waterholes-campground: 8.4}
  - name: Kosciuszko Road
    road_class: primary
    surface: paved
    odometer_km: {cooma: 0, berridale: 37.2, jindabyne: 62.3}
  - name: Barry Way
    road_class: secondary
    surface: paved
    odometer_km: {jindabyne: 0, ingebirah: 30.9}
  - name: Barry Way
    road_class: secondary
    surface: unpaved
    odometer_km: {ingebirah: 0, wallace-craigie-lookout: 11.7, jacobs-river-campground: 19.7,
      willis: 39.1}
