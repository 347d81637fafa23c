points:
  adaminaby: {lat: -35.9959, lng: 148.7748}
  albury: {lat: -36.0807, lng: 146.9162}
  ampol-calwell: {lat: -35.3961, lng: 149.1574}
  apollo-turn-off: {lat: -35.5963, lng: 149.0551}
  batemans-bay: {lat: -35.7072, lng: 150.1779}
  benalla: {lat: -36.5735, lng: 145.9904}
  berridale: {lat: -36.3595, lng: 148.8326}
  blue-range: {lat: -35.2702, lng: 148.8418}
  blue-range-turn-off: {lat: -35.3124, lng: 148.8721}
  blue-waterholes-campground: {lat: -35.623, lng: 148.683}
  blue-waterholes-turn-off: {lat: -35.6001, lng: 148.6148}
  bondo: {lat: -35.2641, lng: 148.491}
  braidwood: {lat: -35.4372, lng: 149.7984}
  brindabella: {lat: -35.3852, lng: 148.748}
  bulls-head: {lat: -35.388, lng: 148.8047}
  bungendore: {lat: -35.2673, lng: 149.4314}
  calwell-turn-off: {lat: -35.4256, lng: 149.1392}
  canberra: {lat: -35.2988, lng: 149.1}
  canberra-space-centre: {lat: -35.403, lng: 148.983}
  casuarina-sands: {lat: -35.32, lng: 148.953}
  cooma: {lat: -36.2361, lng: 149.1265}
  coree-saddle: {lat: -35.315, lng: 148.8046}
  coree-turn-off: {lat: -35.2971, lng: 148.8063}
  corin-turn-off: {lat: -35.4499, lng: 148.9758}
  cotter-campground: {lat: -35.3259, lng: 148.9476}
  gibraltar-falls: {lat: -35.4876, lng: 148.9341}
  goulburn: {lat: -34.7613, lng: 149.7067}
  gudgenby: {lat: -35.7371, lng: 148.9964}
  gundagai: {lat: -35.0627, lng: 148.1007}
  holbrook: {lat: -35.7066, lng: 147.3222}
  honeysuckle-campground: {lat: -35.5832, lng: 148.9753}
  hospital-hill-lookout: {lat: -35.7663, lng: 149.0017}
  ingebirah: {lat: -36.6147, lng: 148.492}
  jacobs-river-campground: {lat: -36.7497, lng: 148.4462}
  jindabyne: {lat: -36.417, lng: 148.6199}
  kiandra: {lat: -35.873, lng: 148.4949}
  long-plain: {lat: -35.6584, lng: 148.5653}
  long-plain-turn-off: {lat: -35.721, lng: 148.5312}
  melbourne: {lat: -37.8143, lng: 144.9632}
  michelago: {lat: -35.7148, lng: 149.1587}
  mittagong: {lat: -34.4505, lng: 150.4449}
  mount-ainslie-lookout: {lat: -35.2702, lng: 149.1582}
  mount-clear-campground: {lat: -35.8652, lng: 149.0105}
  mount-coree: {lat: -35.3068, lng: 148.8106}
  mount-franklin: {lat: -35.4822, lng: 148.7691}
  mount-ginini: {lat: -35.5255, lng: 148.7776}
  orroral-campground: {lat: -35.6592, lng: 148.9896}
  orroral-turn-off: {lat: -35.6425, lng: 149.0076}
  piccadilly-circus: {lat: -35.3591, lng: 148.7997}
  seymour: {lat: -37.022, lng: 145.1169}
  shannons-flat: {lat: -35.9197, lng: 148.9528}
  talbingo-turn-off: {lat: -35.5689, lng: 148.326}
  tharwa: {lat: -35.5098, lng: 149.0692}
  tidbinbilla: {lat: -35.4165, lng: 148.9468}
  tumut: {lat: -35.3016, lng: 148.2227}
  two-sticks-east: {lat: -35.2619, lng: 148.9145}
  two-sticks-hill: {lat: -35.2502, lng: 148.8701}
  uriarra: {lat: -35.2895, lng: 148.9132}
  wallace-craigie-lookout: {lat: -36.6923, lng: 148.451}
  wangaratta: {lat: -36.3561, lng: 146.3227}
  willis: {lat: -36.8882, lng: 148.4207}
  yarrangobilly-thermal-pool: {lat: -35.7311, lng: 148.4863}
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
    odometer_km: {canberra: 0, bungendore: 39.9, braidwood: 88.7, batemans-bay: 149.5}
  - name: Mount Ainslie Drive
    road_class: tertiary
    surface: paved
    odometer_km: {canberra: 0, mount-ainslie-lookout: 11.9}
  - name: Tharwa Drive
    road_class: secondary
    surface: paved
    odometer_km: {calwell-turn-off: 0, ampol-calwell: 4.2, tharwa: 21.8}
  - name: Cotter Road
    road_class: secondary
    surface: paved
    odometer_km: {canberra: 0, casuarina-sands: 17.7, cotter-campground: 19.4}
  - name: Paddys River Road
    road_class: tertiary
    surface: paved
    odometer_km: {cotter-campground: 0, tidbinbilla: 14.7}
  - name: Discovery Drive
    road_class: unclassified
    surface: paved
    odometer_km: {tidbinbilla: 0, canberra-space-centre: 4.2}
  - name: Tidbinbilla Road
    road_class: tertiary
    surface: paved
    odometer_km: {tidbinbilla: 0, corin-turn-off: 5.9, tharwa: 19.4}
  - name: Corin Road
    road_class: unclassified
    surface: paved
    odometer_km: {corin-turn-off: 0, gibraltar-falls: 7.5}
  - name: Naas Road
    road_class: tertiary
    surface: paved
    odometer_km: {tharwa: 0, apollo-turn-off: 10.5}
  - name: Apollo Road
    road_class: unclassified
    surface: paved
    odometer_km: {apollo-turn-off: 0, honeysuckle-campground: 10}
  - name: Boboyan Road
    road_class: tertiary
    surface: paved
    odometer_km: {apollo-turn-off: 0, orroral-turn-off: 7.5, gudgenby: 19.8}
  - name: Orroral Road
    road_class: unclassified
    surface: paved
    odometer_km: {orroral-turn-off: 0, orroral-campground: 3}
  - name: Boboyan Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {gudgenby: 0, hospital-hill-lookout: 3.9, mount-clear-campground: 16.3,
      shannons-flat: 25.9}
  - name: Bobeyan Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {shannons-flat: 0, adaminaby: 25.2}
  - name: Brindabella Road
    road_class: tertiary
    surface: paved
    odometer_km: {cotter-campground: 0, uriarra: 7.6, blue-range-turn-off: 12.7}
  - name: Brindabella Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {blue-range-turn-off: 0, piccadilly-circus: 12.6, brindabella: 22.7, bondo: 55.2}
  - name: Wee Jasper Road
    road_class: tertiary
    surface: paved
    odometer_km: {bondo: 0, tumut: 35.2}
  - name: Mountain Creek Road
    road_class: tertiary
    surface: paved
    odometer_km: {uriarra: 0, two-sticks-east: 3.5}
  - name: Two Sticks Road
    road_class: track
    surface: unpaved
    odometer_km: {two-sticks-east: 0, two-sticks-hill: 6.4, blue-range: 13.8, coree-turn-off: 20.8,
      coree-saddle: 23, piccadilly-circus: 31}
  - name: Curries Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {coree-saddle: 0, blue-range-turn-off: 9.8}
  - name: Coree Summit Road
    road_class: track
    surface: unpaved
    odometer_km: {coree-turn-off: 0, mount-coree: 3}
  - name: Mount Franklin Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {piccadilly-circus: 0, bulls-head: 3.5, mount-franklin: 17.9, mount-ginini: 24.3}
  - name: Gocup Road
    road_class: secondary
    surface: paved
    odometer_km: {gundagai: 0, tumut: 34}
  - name: Snowy Mountains Highway
    road_class: primary
    surface: paved
    odometer_km: {tumut: 0, talbingo-turn-off: 39.7, yarrangobilly-turn-off: 70.5,
      long-plain-turn-off: 73.7, kiandra: 92.1, adaminaby: 129.5, cooma: 181.1}
  - name: Yarrangobilly Caves Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {yarrangobilly-turn-off: 0, yarrangobilly-thermal-pool: 5.5}
  - name: Long Plain Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {long-plain-turn-off: 0, long-plain: 8.3, blue-waterholes-turn-off: 17.1}
  - name: Blue Waterholes Trail
    road_class: track
    surface: unpaved
    odometer_km: {blue-waterholes-turn-off: 0, blue-waterholes-campground: 7.9}
  - name: Kosciuszko Road
    road_class: primary
    surface: paved
    odometer_km: {cooma: 0, berridale: 32.1, jindabyne: 61.3}
  - name: Barry Way
    road_class: secondary
    surface: paved
    odometer_km: {jindabyne: 0, ingebirah: 29.1}
  - name: Barry Way
    road_class: secondary
    surface: unpaved
    odometer_km: {ingebirah: 0, wallace-craigie-lookout: 12.1, jacobs-river-campground: 24.4,
      willis: 44.8}
