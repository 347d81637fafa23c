points:
  adelaide-river: {lat: -13.2391, lng: 131.1072}
  aileron: {lat: -22.6487, lng: 133.3531}
  alice-springs: {lat: -23.6981, lng: 133.8814}
  annaburroo: {lat: -12.9017, lng: 131.6704}
  anzac-hill: {lat: -23.6947, lng: 133.8823}
  aputula: {lat: -25.5822, lng: 134.5778}
  barkly-homestead: {lat: -19.7108, lng: 135.8278}
  barrow-creek: {lat: -21.5294, lng: 133.8889}
  baruwei-lookout: {lat: -14.3146, lng: 132.4252}
  batchelor: {lat: -13.047, lng: 131.0284}
  batchelor-turn-off: {lat: -13.0007, lng: 131.1192}
  berry-springs: {lat: -12.7026, lng: 131.0116}
  berry-springs-turn-off: {lat: -12.6733, lng: 131.0801}
  bitter-springs: {lat: -14.9111, lng: 133.0887}
  bundooma: {lat: -24.8916, lng: 134.2581}
  camooweal: {lat: -19.9217, lng: 138.12}
  chambers-pillar-campground: {lat: -24.8725, lng: 133.8281}
  cloncurry: {lat: -20.7052, lng: 140.5055}
  curtin-springs: {lat: -25.315, lng: 131.7565}
  daly-waters: {lat: -16.254, lng: 133.37}
  darwin: {lat: -12.4604, lng: 130.8411}
  devils-marbles-campground: {lat: -20.568, lng: 134.264}
  dorat-turn-off: {lat: -13.4799, lng: 131.1866}
  edith-falls: {lat: -14.1801, lng: 132.1886}
  edith-turn-off: {lat: -14.1861, lng: 132.0358}
  ellery-creek-big-hole: {lat: -23.7794, lng: 133.0728}
  elliott: {lat: -17.5554, lng: 133.5427}
  erldunda-roadhouse: {lat: -25.1975, lng: 133.201}
  ernest-giles-east: {lat: -24.5911, lng: 133.2253}
  ernest-giles-west: {lat: -24.6442, lng: 132.3169}
  ewaninga: {lat: -23.9776, lng: 133.9365}
  finke-gorge: {lat: -24.025, lng: 132.7675}
  finke-river-crossing: {lat: -23.9815, lng: 132.7743}
  florence-falls: {lat: -13.0995, lng: 130.7843}
  florence-turn-off: {lat: -13.1275, lng: 130.8041}
  haasts-bluff-turn-off: {lat: -23.614, lng: 132.347}
  hermannsburg: {lat: -23.9421, lng: 132.7789}
  humpty-doo: {lat: -12.572, lng: 131.1024}
  jabiru: {lat: -12.6739, lng: 132.8366}
  kata-tjuta-dune-viewing-area: {lat: -25.3527, lng: 130.7878}
  kata-tjuta-turn-off: {lat: -25.3072, lng: 130.9874}
  katapata: {lat: -23.891, lng: 132.3554}
  katherine: {lat: -14.4646, lng: 132.2636}
  kings-canyon: {lat: -24.2552, lng: 131.5706}
  kings-canyon-resort: {lat: -24.2496, lng: 131.5124}
  kings-creek: {lat: -24.4038, lng: 131.819}
  kununurra: {lat: -15.7731, lng: 128.7391}
  litchfield-north: {lat: -12.739, lng: 130.9056}
  luritja-turn-off: {lat: -25.1721, lng: 132.18}
  maguk-campground: {lat: -13.304, lng: 132.4291}
  maguk-turn-off: {lat: -13.2549, lng: 132.3689}
  mardugal-campground: {lat: -12.9297, lng: 132.5378}
  maryvale: {lat: -24.6701, lng: 134.0727}
  mataranka: {lat: -14.9266, lng: 133.0693}
  mereenie: {lat: -23.8875, lng: 131.7946}
  merl-campground: {lat: -12.4263, lng: 132.9562}
  morris-pass: {lat: -24.0601, lng: 131.4012}
  mount-conner-lookout: {lat: -25.3059, lng: 131.9396}
  mount-isa: {lat: -20.729, lng: 139.493}
  mount-sonder-lookout: {lat: -23.6772, lng: 132.6693}
  nadab-lookout: {lat: -12.4083, lng: 132.9536}
  namatjira-turn-off: {lat: -23.822, lng: 133.474}
  nawurlandja-lookout: {lat: -12.8612, lng: 132.7947}
  nourlangie-turn-off: {lat: -12.795, lng: 132.752}
  ormiston-gorge-campground: {lat: -23.6331, lng: 132.727}
  ormiston-turn-off: {lat: -23.6846, lng: 132.709}
  palm-valley-campground: {lat: -24.0574, lng: 132.7466}
  palm-valley-end: {lat: -24.0479, lng: 132.7111}
  pine-creek: {lat: -13.8239, lng: 131.8356}
  rainbow-valley-campground: {lat: -24.3301, lng: 133.6326}
  rainbow-valley-turn-off: {lat: -24.2332, lng: 133.4561}
  redbank-turn-off: {lat: -23.6118, lng: 132.5093}
  reynolds-north: {lat: -13.2112, lng: 130.6955}
  reynolds-south: {lat: -13.5261, lng: 130.8199}
  ridgetop-campground: {lat: -23.5831, lng: 132.5148}
  rodinga: {lat: -24.554, lng: 134.08}
  rumbalara: {lat: -25.3275, lng: 134.4931}
  standley-chasm: {lat: -23.7213, lng: 133.4699}
  standley-turn-off: {lat: -23.7905, lng: 133.5108}
  surprise-creek: {lat: -13.405, lng: 130.7818}
  tennant-creek: {lat: -19.6482, lng: 134.1902}
  threeways: {lat: -19.4403, lng: 134.2081}
  ti-tree: {lat: -22.1297, lng: 133.4182}
  timber-creek: {lat: -15.6562, lng: 130.4799}
  trephina-gorge-campground: {lat: -23.5215, lng: 134.3963}
  trephina-turn-off: {lat: -23.5699, lng: 134.3846}
  tylers-pass-lookout: {lat: -23.6713, lng: 132.3654}
  uluru-sunset-viewing-area: {lat: -25.3354, lng: 131.0044}
  victoria-river-roadhouse: {lat: -15.6162, lng: 131.1278}
  wangi-falls-campground: {lat: -13.1632, lng: 130.6804}
  yulara: {lat: -25.2418, lng: 130.9854}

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
    odometer_km: {alice-springs: 0, anzac-hill: 1.2}
  - name: Larapinta Drive
    road_class: primary
    surface: paved
    odometer_km: {alice-springs: 0, standley-turn-off: 41.2, namatjira-turn-off: 46.8,
      hermannsburg: 126.5, katapata: 174.4}
  - name: Standley Chasm Road
    road_class: unclassified
    surface: paved
    odometer_km: {standley-turn-off: 0, standley-chasm: 9.9}
  - name: Namatjira Drive
    road_class: primary
    surface: paved
    odometer_km: {namatjira-turn-off: 0, ellery-creek-big-hole: 43.6, ormiston-turn-off: 85.2,
      mount-sonder-lookout: 89.7, redbank-turn-off: 108.7, haasts-bluff-turn-off: 126.4,
      tylers-pass-lookout: 134.1, katapata: 165.1}
  - name: Ormiston Gorge Access
    road_class: unclassified
    surface: paved
    odometer_km: {ormiston-turn-off: 0, ormiston-gorge-campground: 7.3}
  - name: Redbank Gorge Access
    road_class: unclassified
    surface: unpaved
    odometer_km: {redbank-turn-off: 0, ridgetop-campground: 4.1}
  - name: Palm Valley Track
    road_class: track
    surface: unpaved
    odometer_km: {hermannsburg: 0, finke-river-crossing: 7.1, finke-gorge: 12.4,
      palm-valley-campground: 18.7, palm-valley-end: 23}
  - name: Larapinta Drive
    road_class: secondary
    surface: unpaved
    odometer_km: {katapata: 0, mereenie: 61.6, morris-pass: 123, kings-canyon-resort: 149.4}
  - name: Luritja Road
    road_class: secondary
    surface: paved
    odometer_km: {kings-canyon-resort: 0, kings-canyon: 9.8, kings-creek: 47.2,
      ernest-giles-west: 107.5, luritja-turn-off: 174.3}
  - name: Ernest Giles Road
    road_class: secondary
    surface: unpaved
    odometer_km: {ernest-giles-west: 0, ernest-giles-east: 100}
  - name: Uluru Road
    road_class: secondary
    surface: paved
    odometer_km: {yulara: 0, kata-tjuta-turn-off: 10.4, uluru-sunset-viewing-area: 16.4}
  - name: Kata Tjuta Road
    road_class: secondary
    surface: paved
    odometer_km: {kata-tjuta-turn-off: 0, kata-tjuta-dune-viewing-area: 23.7}
  - name: Rainbow Valley Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {rainbow-valley-turn-off: 0, rainbow-valley-campground: 23.5}
  - name: Ross Highway
    road_class: secondary
    surface: paved
    odometer_km: {alice-springs: 0, trephina-turn-off: 71.1}
  - name: Trephina Gorge Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {trephina-turn-off: 0, trephina-gorge-campground: 8.2}
  - name: Maryvale Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {alice-springs: 0, ewaninga: 33.1, rodinga: 103.2, maryvale: 116.4}
  - name: Chambers Pillar Road
    road_class: track
    surface: unpaved
    odometer_km: {maryvale: 0, chambers-pillar-campground: 44.1}
  - name: Old Ghan Track
    road_class: track
    surface: unpaved
    odometer_km: {rodinga: 0, bundooma: 48, rumbalara: 103.3, aputula: 133.8}
  - name: Finke Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {aputula: 0, kulgera: 147}
  - name: Binns Track
    road_class: tertiary
    surface: unpaved
    odometer_km: {aputula: 0, mount-dare-hotel: 102.5}
  - name: Martin Road
    road_class: unclassified
    surface: paved
    odometer_km: {mataranka: 0, bitter-springs: 3.8}
  - name: Gorge Road
    road_class: secondary
    surface: paved
    odometer_km: {katherine: 0, baruwei-lookout: 30.7}
  - name: Edith Falls Road
    road_class: tertiary
    surface: paved
    odometer_km: {edith-turn-off: 0, edith-falls: 19.1}
  - name: Batchelor Road
    road_class: secondary
    surface: paved
    odometer_km: {batchelor-turn-off: 0, batchelor: 12.5}
  - name: Litchfield Park Road
    road_class: secondary
    surface: paved
    odometer_km: {batchelor: 0, florence-turn-off: 41.7, reynolds-north: 59.3,
      wangi-falls-campground: 67.3, litchfield-north: 134.6}
  - name: Florence Falls Road
    road_class: unclassified
    surface: paved
    odometer_km: {florence-turn-off: 0, florence-falls: 4.7}
  - name: Cox Peninsula Road
    road_class: secondary
    surface: paved
    odometer_km: {litchfield-north: 0, berry-springs: 16.3, berry-springs-turn-off: 24.8}
  - name: Reynolds River Track
    road_class: track
    surface: unpaved
    odometer_km: {reynolds-north: 0, surprise-creek: 27.3, reynolds-south: 42.9}
  - name: Daly River Road
    road_class: secondary
    surface: paved
    odometer_km: {reynolds-south: 0, dorat-turn-off: 43.9, adelaide-river: 76.7}
  - name: Maguk Road
    road_class: track
    surface: unpaved
    odometer_km: {maguk-turn-off: 0, maguk-campground: 9.2}
  - name: Nourlangie Road
    road_class: tertiary
    surface: paved
    odometer_km: {nourlangie-turn-off: 0, nawurlandja-lookout: 12}
  - name: Oenpelli Road
    road_class: secondary
    surface: paved
    odometer_km: {jabiru: 0, merl-campground: 41.2, nadab-lookout: 46.6}
