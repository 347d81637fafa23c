oodnadatta-track:
  title: Oodnadatta Track
  state: SA
  summary: >-
    Follow the Old Ghan railway from Marree to Marla, past Lake Eyre South, mound springs and desert
    pubs.
  landscape: red-centre
  cover_category: track
  notes:
    - The track closes after rain. Check the South Australian outback road report before each day.
    - Fuel is at Marree, William Creek, Oodnadatta and Marla, about 200 km apart. Carry water and
      two spare tyres.
  days:
    - stops: [marree, lake-eyre-south-lookout, the-bubbler, coward-springs-campground]
      distance_km: 141
      duration_min: 169
    - stops: [william-creek]
      distance_km: 74
      duration_min: 78
    - stops: [algebuckina-bridge, pink-roadhouse, oodnadatta]
      distance_km: 202
      duration_min: 252
    - stops: [marla]
      distance_km: 209
      duration_min: 261

gibb-river-road:
  title: Gibb River Road
  state: WA
  summary: >-
    Cross the Kimberley from Derby to Kununurra, with gorges to swim in and station camps along the
    way.
  landscape: tropical-north
  cover_category: swimming
  notes:
    - Dry season only. Check road conditions before you leave, and ask about the depth of the
      Pentecost River.
    - Fill up at Mount Barnett, and carry two spare tyres.
    - Book the national park camps ahead. Manning Gorge and El Questro charge for entry.
    - Saltwater crocodiles live in Kimberley rivers. Swim only where signs or station staff say that
      it is safe.
  days:
    - stops: [derby, windjana-gorge-campground]
      distance_km: 148
      duration_min: 142
    - stops: [tunnel-creek, silent-grove-campground]
      distance_km: 205
      duration_min: 268
    - stops: [bell-gorge, galvans-gorge, mount-barnett-roadhouse, manning-gorge-campground]
      distance_km: 133
      duration_min: 158
    - stops: [ringers-camp-ellenbrae]
      distance_km: 188
      duration_min: 219
    - stops: [cockburn-ranges-lookout, el-questro-campground]
      distance_km: 158
      duration_min: 178
    - stops: [emma-gorge, five-rivers-lookout, kununurra]
      distance_km: 212
      duration_min: 190

barrington-tops:
  title: Over Barrington Tops
  state: NSW
  summary: >-
    Climb from Gloucester to the snow gums, camp 1,450 m up, drive the Barrington Trail and roll
    down into the Upper Hunter.
  landscape: high-country
  cover_category: campsite
  notes:
    - Fill up in Gloucester, and carry enough fuel to reach Scone.
    - The Barrington Trail is closed from 1 June to 30 September, and snow can close the main road.
  days:
    - stops: [gloucester, cobark-lookout, thunderbolts-lookout, devils-hole-lookout,
        polblue-campground]
      distance_km: 69
      duration_min: 79
    - stops: [barrington-trail, moonan-lookout, moonan-flat, scone]
      distance_km: 105
      duration_min: 208

red-centre-way:
  title: Red Centre Way
  state: NT
  summary: >-
    Take the back way from Alice Springs to Uluru, by the West MacDonnell waterholes, the Mereenie
    Loop and Kings Canyon.
  landscape: red-centre
  cover_category: lookout
  notes:
    - The Mereenie Loop needs a permit. You also need a Northern Territory parks pass and an
      Uluru-Kata Tjuta pass.
    - Go in the cooler months, and walk early in the day.
  days:
    - stops: [alice-springs, standley-chasm, ellery-creek-big-hole, ormiston-gorge-campground]
      distance_km: 158
      duration_min: 139
    - stops: [mount-sonder-lookout, tylers-pass-lookout, mereenie-loop, kings-canyon-resort]
      distance_km: 237
      duration_min: 226
    - stops: [kings-canyon, mount-conner-lookout, yulara]
      distance_km: 311
      duration_min: 290
    - stops: [kata-tjuta-dune-viewing-area, uluru-sunset-viewing-area, yulara]
      distance_km: 78
      duration_min: 72

high-country:
  title: Blue Rag and Billy Goat
  state: VIC
  summary: >-
    Two of the High Country's great climbs in a weekend, with a night beside the Crooked River.
  landscape: high-country
  cover_category: track
  notes:
    - Both tracks are very steep and need low range and experience. Travel in company, and turn back
      in rain, fog or high wind.
    - The tracks and the Dargo High Plains Road close over winter, usually from June to the end of
      October.
    - Fill up in Bright. The Crooked River Track fords the river many times, so check its level.
  days:
    - stops: [bright, dannys-lookout, blue-rag-range-track, talbotville]
      distance_km: 118
      duration_min: 187
    - stops: [billy-goat-bluff-track, the-pinnacles-lookout, licola]
      distance_km: 119
      duration_min: 232

cape-york:
  title: Cairns to the Tip
  state: QLD
  summary: >-
    Head through the Daintree and up the Bloomfield Track, then follow the red dirt to the top of
    Cape York.
  landscape: tropical-north
  cover_category: track
  notes:
    - Dry season only. The national parks close for the wet season, until mid-June or later.
    - The Daintree and Jardine ferries charge a fare and keep set hours.
    - This is crocodile country. Camp well back from the water, and never wade a crossing.
    - Several communities on the way restrict alcohol, even in a vehicle.
  days:
    - stops: [cairns, mossman-gorge, mount-alexandra-lookout, noah-beach-campground]
      distance_km: 140
      duration_min: 121
    - stops: [bloomfield-track, lions-den-hotel, grassy-hill-lookout, cooktown]
      distance_km: 114
      duration_min: 163
    - stops: [kalpowar-crossing-campground]
      distance_km: 172
      duration_min: 212
    - stops: [musgrave-roadhouse, coen]
      distance_km: 221
      duration_min: 247
    - stops: [archer-river-roadhouse, moreton-telegraph-station]
      distance_km: 189
      duration_min: 184
    - stops: [bramwell-junction-roadhouse, fruit-bat-falls, eliot-falls-campground]
      distance_km: 171
      duration_min: 215
    - stops: [bamaga, pajinka-road, punsand-bay]
      distance_km: 150
      duration_min: 203

wild-tasmania:
  title: Tasmania, west to east
  state: TAS
  summary: >-
    A week from the ferry through the Tarkine and the western mountains to Wineglass Bay and the Bay
    of Fires.
  landscape: coast
  cover_category: lookout
  notes:
    - Fill up in Smithton before the Western Explorer. The barge at Corinna keeps limited hours and
      cannot take long rigs.
    - You need a Tasmanian parks pass. Expect wildlife on the roads from dusk to dawn.
  days:
    - stops: [devonport, boat-harbour-beach, stanley, smithton, manuka-campground]
      distance_km: 216
      duration_min: 152
    - stops: [edge-of-the-world, western-explorer, zeehan, strahan]
      distance_km: 204
      duration_min: 210
    - stops: [queenstown, iron-blow-lookout, lake-st-clair-campground]
      distance_km: 133
      duration_min: 103
    - stops: [mount-field-visitor-centre, land-of-the-giants-campground]
      distance_km: 129
      duration_min: 97
    - stops: [mount-wellington, hobart, swansea]
      distance_km: 251
      duration_min: 180
    - stops: [wineglass-bay-lookout, bicheno, st-helens, cosy-corner-north]
      distance_km: 195
      duration_min: 154
    - stops: [st-columba-falls, launceston, devonport]
      distance_km: 298
      duration_min: 214

brindabella-namadgi:
  title: Brindabellas and Namadgi
  state: ACT
  summary: >-
    A weekend in the ranges behind Canberra, with forest roads, a summit view and Namadgi's granite
    valleys.
  landscape: golden-plains
  cover_category: campsite
  notes:
    - "Fill up in Canberra: there is no fuel in the ranges."
    - Book the camp ahead. Snow and fire danger can close the mountain roads.
  days:
    - stops: [canberra, two-sticks-road, mount-coree, cotter-campground]
      distance_km: 81
      duration_min: 132
    - stops: [gibraltar-falls, tharwa, hospital-hill-lookout, canberra]
      distance_km: 146
      duration_min: 161
