points:
  adelaide-river: {lat: -13.2388, lng: 131.107}
  aileron: {lat: -22.6487, lng: 133.3531}
  alice-springs: {lat: -23.6984, lng: 133.8813}
  annaburroo: {lat: -12.9017, lng: 131.6704}
  anzac-hill: {lat: -23.6947, lng: 133.8822}
  aputula: {lat: -25.5822, lng: 134.5778}
  barkly-homestead: {lat: -19.7109, lng: 135.8277}
  barrow-creek: {lat: -21.5294, lng: 133.8889}
  baruwei-lookout: {lat: -14.3113, lng: 132.4263}
  batchelor: {lat: -13.0468, lng: 131.0284}
  batchelor-turn-off: {lat: -13.0007, lng: 131.1192}
  berry-springs: {lat: -12.7026, lng: 131.0116}
  berry-springs-turn-off: {lat: -12.6733, lng: 131.0801}
  bitter-springs: {lat: -14.9115, lng: 133.0895}
  bundooma: {lat: -24.8916, lng: 134.2581}
  camooweal: {lat: -19.9217, lng: 138.1201}
  chambers-pillar-campground: {lat: -24.8726, lng: 133.8281}
  cloncurry: {lat: -20.7052, lng: 140.5058}
  curtin-springs: {lat: -25.3149, lng: 131.7566}
  daly-waters: {lat: -16.254, lng: 133.37}
  darwin: {lat: -12.4604, lng: 130.841}
  devils-marbles-campground: {lat: -20.5681, lng: 134.2642}
  dorat-turn-off: {lat: -13.4799, lng: 131.1866}
  edith-falls: {lat: -14.1812, lng: 132.1898}
  edith-turn-off: {lat: -14.1861, lng: 132.0358}
  ellery-creek-big-hole: {lat: -23.7795, lng: 133.0729}
  elliott: {lat: -17.5559, lng: 133.5434}
  erldunda-roadhouse: {lat: -25.1975, lng: 133.201}
  ernest-giles-east: {lat: -24.5911, lng: 133.2253}
  ernest-giles-west: {lat: -24.6442, lng: 132.3169}
  ewaninga: {lat: -23.9776, lng: 133.9365}
  florence-falls: {lat: -13.0989, lng: 130.7807}
  florence-turn-off: {lat: -13.1275, lng: 130.8041}
  haasts-bluff-turn-off: {lat: -23.614, lng: 132.347}
  hermannsburg: {lat: -23.9428, lng: 132.7795}
  humpty-doo: {lat: -12.572, lng: 131.1024}
  jabiru: {lat: -12.6738, lng: 132.8366}
  kata-tjuta-dune-viewing-area: {lat: -25.351, lng: 130.7869}
  kata-tjuta-turn-off: {lat: -25.31, lng: 130.99}
  katapata: {lat: -23.891, lng: 132.3554}
  katherine: {lat: -14.4646, lng: 132.2636}
  kings-canyon: {lat: -24.2501, lng: 131.5785}
  kings-canyon-resort: {lat: -24.2494, lng: 131.5125}
  kings-creek: {lat: -24.4038, lng: 131.819}
  kununurra: {lat: -15.7731, lng: 128.7388}
  litchfield-north: {lat: -12.739, lng: 130.9056}
  luritja-turn-off: {lat: -25.1721, lng: 132.18}
  maguk-campground: {lat: -13.3042, lng: 132.4292}
  maguk-turn-off: {lat: -13.2549, lng: 132.3689}
  mardugal-campground: {lat: -12.9297, lng: 132.5378}
  maryvale: {lat: -24.6701, lng: 134.0727}
  mataranka: {lat: -14.9279, lng: 133.0691}
  mereenie: {lat: -23.8875, lng: 131.7946}
  merl-campground: {lat: -12.4259, lng: 132.9563}
  morris-pass: {lat: -24.0601, lng: 131.4012}
  mount-conner-lookout: {lat: -25.3053, lng: 131.9392}
  mount-isa: {lat: -20.729, lng: 139.4932}
  mount-sonder-lookout: {lat: -23.6772, lng: 132.6693}
  nadab-lookout: {lat: -12.4086, lng: 132.9539}
  namatjira-turn-off: {lat: -23.822, lng: 133.474}
  nawurlandja-lookout: {lat: -12.8605, lng: 132.7928}
  nourlangie-turn-off: {lat: -12.795, lng: 132.752}
  ormiston-gorge-campground: {lat: -23.6332, lng: 132.727}
  ormiston-turn-off: {lat: -23.6846, lng: 132.709}
  palm-valley-campground: {lat: -24.0575, lng: 132.7466}
  palm-valley-end: {lat: -24.0479, lng: 132.7111}
  pine-creek: {lat: -13.824, lng: 131.8355}
  rainbow-valley-campground: {lat: -24.3301, lng: 133.6325}
  rainbow-valley-turn-off: {lat: -24.2332, lng: 133.4561}
  redbank-turn-off: {lat: -23.6118, lng: 132.5093}
  reynolds-north: {lat: -13.2112, lng: 130.6955}
  reynolds-south: {lat: -13.5261, lng: 130.8199}
  ridgetop-campground: {lat: -23.5831, lng: 132.5148}
  rodinga: {lat: -24.554, lng: 134.08}
  rumbalara: {lat: -25.3275, lng: 134.4931}
  simpsons-gap: {lat: -23.7231, lng: 133.735}
  simpsons-gap-turn-off: {lat: -23.7343, lng: 133.7339}
  standley-chasm: {lat: -23.7161, lng: 133.4707}
  standley-turn-off: {lat: -23.7905, lng: 133.5108}
  surprise-creek: {lat: -13.405, lng: 130.7818}
  tennant-creek: {lat: -19.6482, lng: 134.19}
  threeways: {lat: -19.4403, lng: 134.2081}
  ti-tree: {lat: -22.1295, lng: 133.4175}
  timber-creek: {lat: -15.6562, lng: 130.4805}
  trephina-gorge-campground: {lat: -23.5216, lng: 134.3963}
  trephina-turn-off: {lat: -23.5699, lng: 134.3846}
  tylers-pass-lookout: {lat: -23.6714, lng: 132.3653}
  uluru-sunset-viewing-area: {lat: -25.3354, lng: 131.0045}
  victoria-river-roadhouse: {lat: -15.6163, lng: 131.1278}
  wangi-falls-campground: {lat: -13.1632, lng: 130.6802}
  yulara: {lat: -25.241, lng: 130.9869}

highways:
  - name: Stuart Highway
    points: [kulgera, erldunda-roadhouse, ernest-giles-east, rainbow-valley-turn-off, alice-springs,
      aileron, ti-tree, barrow-creek, devils-marbles-campground, tennant-creek, elliott,
      daly-waters, mataranka, katherine, edith-turn-off, pine-creek, adelaide-river,
      batchelor-turn-off, berry-springs-turn-off, darwin]
  - name: Lasseter Highway
    points: [erldunda-roadhouse, luritja-turn-off, mount-conner-lookout, curtin-springs, yulara]
  - name: Kakadu Highway
    points: [pine-creek, maguk-turn-off, mardugal-campground, nourlangie-turn-off, jabiru]
  - name: Arnhem Highway
    points: [jabiru, annaburroo, humpty-doo]
  - name: Victoria Highway
    points: [katherine, victoria-river-roadhouse, timber-creek, kununurra]
  - name: Barkly Highway
    points: [threeways, barkly-homestead, camooweal, mount-isa, cloncurry]

roads:
  - name: Anzac Hill Road
    road_class: unclassified
    surface: paved
    odometer_km: {alice-springs: 0, anzac-hill: 0.5}
  - name: Larapinta Drive
    road_class: primary
    surface: paved
    odometer_km: {alice-springs: 0, simpsons-gap-turn-off: 19.4, standley-turn-off: 48.9,
      namatjira-turn-off: 55.3, hermannsburg: 134.5, katapata: 182.4}
  - name: Darken Drive
    road_class: unclassified
    surface: paved
    odometer_km: {simpsons-gap-turn-off: 0, simpsons-gap: 1.6}
  - name: Standley Chasm Road
    road_class: unclassified
    surface: paved
    odometer_km: {standley-turn-off: 0, standley-chasm: 11.5}
  - name: Namatjira Drive
    road_class: primary
    surface: paved
    odometer_km: {namatjira-turn-off: 0, ellery-creek-big-hole: 45.3, ormiston-turn-off: 87.7,
      mount-sonder-lookout: 92.9, redbank-turn-off: 115.2, haasts-bluff-turn-off: 135.9,
      tylers-pass-lookout: 144.2, katapata: 174.6}
  - name: Ormiston Gorge Access
    road_class: unclassified
    surface: paved
    odometer_km: {ormiston-turn-off: 0, ormiston-gorge-campground: 7.5}
  - name: Redbank Gorge Access
    road_class: unclassified
    surface: unpaved
    odometer_km: {redbank-turn-off: 0, ridgetop-campground: 4}
  - name: Palm Valley Track
    road_class: track
    surface: unpaved
    odometer_km: {hermannsburg: 0, palm-valley-campground: 16.4, palm-valley-end: 21.1}
  - name: Larapinta Drive
    road_class: secondary
    surface: unpaved
    odometer_km: {katapata: 0, mereenie: 62.8, morris-pass: 111.6, kings-canyon-resort: 141.4}
  - name: Luritja Road
    road_class: secondary
    surface: paved
    odometer_km: {kings-canyon-resort: 0, kings-canyon: 8.4, kings-creek: 45.6,
      ernest-giles-west: 108.4, luritja-turn-off: 174.5}
  - name: Ernest Giles Road
    road_class: secondary
    surface: unpaved
    odometer_km: {ernest-giles-west: 0, ernest-giles-east: 101.4}
  - name: Uluru Road
    road_class: secondary
    surface: paved
    odometer_km: {yulara: 0, kata-tjuta-turn-off: 9.6, uluru-sunset-viewing-area: 13.6}
  - name: Kata Tjuta Road
    road_class: secondary
    surface: paved
    odometer_km: {kata-tjuta-turn-off: 0, kata-tjuta-dune-viewing-area: 26.2}
  - name: Rainbow Valley Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {rainbow-valley-turn-off: 0, rainbow-valley-campground: 26.1}
  - name: Ross Highway
    road_class: secondary
    surface: paved
    odometer_km: {alice-springs: 0, trephina-turn-off: 58.6}
  - name: Trephina Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {trephina-turn-off: 0, trephina-gorge-campground: 6.9}
  - name: Maryvale Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {alice-springs: 0, ewaninga: 34.6, rodinga: 106.6, maryvale: 122.7}
  - name: Chambers Pillar Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {maryvale: 0, chambers-pillar-campground: 36.7}
  - name: Old Ghan Track
    road_class: track
    surface: unpaved
    odometer_km: {rodinga: 0, bundooma: 45.7, rumbalara: 104.9, aputula: 141.7}
  - name: Finke Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {aputula: 0, kulgera: 144.7}
  - name: Binns Track
    road_class: tertiary
    surface: unpaved
    odometer_km: {aputula: 0, mount-dare-hotel: 94.8}
  - name: Bitter Springs Road
    road_class: unclassified
    surface: paved
    odometer_km: {mataranka: 0, bitter-springs: 3.6}
  - name: Gorge Road
    road_class: secondary
    surface: paved
    odometer_km: {katherine: 0, baruwei-lookout: 30.5}
  - name: Edith Falls Road
    road_class: tertiary
    surface: paved
    odometer_km: {edith-turn-off: 0, edith-falls: 20.8}
  - name: Batchelor Road
    road_class: secondary
    surface: paved
    odometer_km: {batchelor-turn-off: 0, batchelor: 13.9}
  - name: Litchfield Park Road
    road_class: secondary
    surface: paved
    odometer_km: {batchelor: 0, florence-turn-off: 32.4, reynolds-north: 51.1,
      wangi-falls-campground: 58.1, litchfield-north: 116.3}
  - name: Florence Falls Road
    road_class: unclassified
    surface: paved
    odometer_km: {florence-turn-off: 0, florence-falls: 5.1}
  - name: Cox Peninsula Road
    road_class: secondary
    surface: paved
    odometer_km: {litchfield-north: 0, berry-springs: 15.2, berry-springs-turn-off: 25.3}
  - name: Reynolds River Track
    road_class: track
    surface: unpaved
    odometer_km: {reynolds-north: 0, surprise-creek: 29.2, reynolds-south: 46.7}
  - name: Daly River Road
    road_class: secondary
    surface: paved
    odometer_km: {reynolds-south: 0, dorat-turn-off: 44, adelaide-river: 79}
  - name: Maguk Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {maguk-turn-off: 0, maguk-campground: 10.6}
  - name: Nourlangie Road
    road_class: tertiary
    surface: paved
    odometer_km: {nourlangie-turn-off: 0, nawurlandja-lookout: 10.6}
  - name: Oenpelli Road
    road_class: secondary
    surface: paved
    odometer_km: {jabiru: 0, merl-campground: 33.4, nadab-lookout: 35.8}
