points:
  aberdeen: {lat: -32.1786, lng: 150.8898}
  bandon-grove: {lat: -32.3011, lng: 151.7167}
  barrington: {lat: -31.9737, lng: 151.9099}
  barrington-trail-north: {lat: -31.948, lng: 151.4439}
  barrington-trail-ridge: {lat: -31.9725, lng: 151.4441}
  belltrees: {lat: -31.9871, lng: 151.1125}
  berrico: {lat: -32.0663, lng: 151.8173}
  bimbadeen-lookout: {lat: -32.8526, lng: 151.2832}
  boolambayte: {lat: -32.402, lng: 152.2685}
  booral: {lat: -32.467, lng: 151.9594}
  branxton: {lat: -32.6558, lng: 151.3449}
  broke: {lat: -32.7477, lng: 151.1023}
  bulahdelah: {lat: -32.4129, lng: 152.2076}
  bungwahl: {lat: -32.3867, lng: 152.4449}
  cessnock: {lat: -32.8317, lng: 151.3511}
  clarence-town: {lat: -32.5822, lng: 151.7768}
  cobark: {lat: -31.9299, lng: 151.6992}
  cobark-lookout: {lat: -31.8952, lng: 151.6049}
  cobark-park: {lat: -31.8992, lng: 151.6239}
  cooranbong: {lat: -33.0768, lng: 151.4532}
  copeland: {lat: -31.9968, lng: 151.8388}
  dark-point: {lat: -32.6025, lng: 152.2378}
  devils-hole-lookout: {lat: -31.9181, lng: 151.4844}
  dilgry-river-camping-area: {lat: -31.894, lng: 151.5255}
  dilgry-turn-off: {lat: -31.8941, lng: 151.5577}
  dungog: {lat: -32.405, lng: 151.755}
  east-gresford: {lat: -32.4273, lng: 151.5543}
  eccleston: {lat: -32.2675, lng: 151.4939}
  eg-ampol-gloucester: {lat: -32.0102, lng: 151.9582}
  freemans-waterhole: {lat: -32.981, lng: 151.484}
  frying-pan-camping-area: {lat: -32.2184, lng: 151.7613}
  gloucester: {lat: -32.0067, lng: 151.9595}
  gloucester-river-camping-area: {lat: -32.0581, lng: 151.6837}
  gloucester-tops-turn-off: {lat: -32.0844, lng: 151.9321}
  gundy: {lat: -32.0045, lng: 151.0068}
  hawks-nest: {lat: -32.6515, lng: 152.1489}
  hexham: {lat: -32.826, lng: 151.6833}
  honeysuckle: {lat: -31.9007, lng: 151.5339}
  horse-swamp-campground: {lat: -31.9267, lng: 151.3873}
  invergordon: {lat: -32.0558, lng: 151.7127}
  junction-pools-campground: {lat: -32.0308, lng: 151.4433}
  junction-pools-turn-off: {lat: -32.0181, lng: 151.4303}
  ladies-well: {lat: -32.1531, lng: 151.4872}
  lake-glenbawn: {lat: -32.1086, lng: 150.9888}
  lakes-way-turn-off: {lat: -32.3865, lng: 152.237}
  liberty-scone: {lat: -32.0551, lng: 150.8691}
  little-murray-campground: {lat: -31.9815, lng: 151.4589}
  little-murray-turn-off: {lat: -31.9809, lng: 151.4503}
  maitland: {lat: -32.7387, lng: 151.5501}
  martinsville: {lat: -33.0559, lng: 151.4064}
  millfield: {lat: -32.8892, lng: 151.2588}
  mograni-lookout: {lat: -31.9917, lng: 151.9982}
  moonan-brook: {lat: -31.9408, lng: 151.275}
  moonan-flat: {lat: -31.9223, lng: 151.2364}
  moonan-lookout: {lat: -31.933, lng: 151.3467}
  morisset: {lat: -33.11, lng: 151.465}
  mount-barrington: {lat: -32.0356, lng: 151.4057}
  mungo-brush: {lat: -32.5429, lng: 152.3097}
  muswellbrook: {lat: -32.2652, lng: 150.8887}
  newcastle: {lat: -32.9273, lng: 151.7812}
  pokolbin: {lat: -32.7719, lng: 151.295}
  polblue-campground: {lat: -31.9569, lng: 151.4267}
  quorrobolong: {lat: -32.9212, lng: 151.3636}
  raymond-terrace: {lat: -32.7736, lng: 151.758}
  rookhurst: {lat: -31.8981, lng: 151.8798}
  scone: {lat: -32.0502, lng: 150.8684}
  scone-road-turn-off: {lat: -31.9718, lng: 151.8965}
  seaham: {lat: -32.6608, lng: 151.7234}
  seal-rocks: {lat: -32.436, lng: 152.53}
  segenhoe-turn-off: {lat: -32.0635, lng: 150.9342}
  singleton: {lat: -32.5664, lng: 151.1734}
  stroud: {lat: -32.4166, lng: 151.9675}
  stroud-road: {lat: -32.3452, lng: 151.9298}
  sydney: {lat: -33.8698, lng: 151.2083}
  tea-gardens-turn-off: {lat: -32.611, lng: 152.0885}
  the-firs-picnic-area: {lat: -31.9386, lng: 151.3704}
  the-grandis: {lat: -32.3649, lng: 152.2933}
  the-pines-camping-area: {lat: -33.0628, lng: 151.3361}
  the-steps-barrington-campground: {lat: -32.0324, lng: 151.8383}
  thunderbolts-lookout: {lat: -31.9159, lng: 151.5052}
  tubrabucca-turn-off: {lat: -31.9366, lng: 151.368}
  twelve-mile-creek: {lat: -32.6526, lng: 151.8661}
  watagan-forest-north: {lat: -32.9695, lng: 151.401}
  watagan-forest-south: {lat: -33.193, lng: 151.3198}
  watagan-road-junction: {lat: -33.0588, lng: 151.333}
  whoota-turn-off: {lat: -32.3745, lng: 152.4595}
  whoota-whoota-lookout: {lat: -32.2991, lng: 152.4646}
  woko-campground: {lat: -31.8, lng: 151.792}
  wollombi: {lat: -32.9378, lng: 151.1417}
  yagon-campground: {lat: -32.4531, lng: 152.4945}

highways:
  - name: Pacific Highway
    points: [sydney, morisset, freemans-waterhole, hexham, raymond-terrace, twelve-mile-creek,
      tea-gardens-turn-off, bulahdelah, lakes-way-turn-off]
  - name: New England Highway
    points: [hexham, maitland, branxton, singleton, muswellbrook, aberdeen, scone]

roads:
  - name: Maitland Road
    road_class: primary
    surface: paved
    odometer_km: {hexham: 0, newcastle: 18.1}
  - name: The Bucketts Way
    road_class: secondary
    surface: paved
    odometer_km: {twelve-mile-creek: 0, booral: 28, stroud: 35.1, stroud-road: 45.9,
      gloucester-tops-turn-off: 82.1, eg-ampol-gloucester: 92.8, gloucester: 93.3,
      mograni-lookout: 98.3}
  - name: Booral Road
    road_class: tertiary
    surface: paved
    odometer_km: {booral: 0, bulahdelah: 30.1}
  - name: Thunderbolts Way
    road_class: secondary
    surface: paved
    odometer_km: {gloucester: 0, barrington: 7.4, scone-road-turn-off: 9, rookhurst: 19.4}
  - name: Curricabark Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {rookhurst: 0, woko-campground: 17.1}
  - name: Barrington West Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {barrington: 0, the-steps-barrington-campground: 11.7}
  - name: Scone Road
    road_class: tertiary
    surface: paved
    odometer_km: {scone-road-turn-off: 0, copeland: 7.6, cobark: 26.5}
  - name: Barrington Tops Forest Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {cobark: 0, cobark-park: 9.9, cobark-lookout: 12.2, dilgry-turn-off: 17.8,
      honeysuckle: 20.8, thunderbolts-lookout: 24.8, devils-hole-lookout: 27.3,
      barrington-trail-north: 33.6, polblue-campground: 36, tubrabucca-turn-off: 43.5,
      the-firs-picnic-area: 43.9, moonan-lookout: 46.8, moonan-brook: 55.3}
  - name: Moonan Brook Road
    road_class: tertiary
    surface: paved
    odometer_km: {moonan-brook: 0, moonan-flat: 5.2}
  - name: Hunter Road
    road_class: tertiary
    surface: paved
    odometer_km: {moonan-flat: 0, belltrees: 17.2, gundy: 29.9}
  - name: Gundy Road
    road_class: tertiary
    surface: paved
    odometer_km: {gundy: 0, segenhoe-turn-off: 11.8, liberty-scone: 19.6, scone: 20.3}
  - name: Glenbawn Road
    road_class: tertiary
    surface: paved
    odometer_km: {segenhoe-turn-off: 0, lake-glenbawn: 9}
  - name: Rouchel Road
    road_class: tertiary
    surface: paved
    odometer_km: {lake-glenbawn: 0, aberdeen: 15.2}
  - name: Dilgry Circle
    road_class: unclassified
    surface: unpaved
    odometer_km: {dilgry-turn-off: 0, dilgry-river-camping-area: 3.8}
  - name: Tubrabucca Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {tubrabucca-turn-off: 0, horse-swamp-campground: 2.7}
  - name: Barrington Trail
    road_class: track
    surface: unpaved
    odometer_km: {barrington-trail-north: 0, barrington-trail-ridge: 3.4,
      little-murray-turn-off: 4.8, junction-pools-turn-off: 10.5, mount-barrington: 14.3}
  - name: Little Murray Trail
    road_class: track
    surface: unpaved
    odometer_km: {little-murray-turn-off: 0, little-murray-campground: 1}
  - name: Junction Pools Trail
    road_class: track
    surface: unpaved
    odometer_km: {junction-pools-turn-off: 0, junction-pools-campground: 2.3}
  - name: Gloucester Tops Road
    road_class: tertiary
    surface: paved
    odometer_km: {gloucester-tops-turn-off: 0, berrico: 13.8, invergordon: 26.2}
  - name: Gloucester Tops Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {invergordon: 0, gloucester-river-camping-area: 3.4}
  - name: Stroud Hill Road
    road_class: tertiary
    surface: paved
    odometer_km: {stroud-road: 0, dungog: 22.2}
  - name: Clarence Town Road
    road_class: secondary
    surface: paved
    odometer_km: {dungog: 0, clarence-town: 24.7, seaham: 37.3, raymond-terrace: 53.5}
  - name: Chichester Dam Road
    road_class: tertiary
    surface: paved
    odometer_km: {dungog: 0, bandon-grove: 15.1}
  - name: Wangat Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {bandon-grove: 0, frying-pan-camping-area: 12.6}
  - name: Bingleburra Road
    road_class: tertiary
    surface: paved
    odometer_km: {dungog: 0, east-gresford: 23.8}
  - name: Allyn River Road
    road_class: tertiary
    surface: paved
    odometer_km: {east-gresford: 0, eccleston: 23.3}
  - name: Allyn River Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {eccleston: 0, ladies-well: 15.9}
  - name: Gresford Road
    road_class: tertiary
    surface: paved
    odometer_km: {east-gresford: 0, singleton: 48.7}
  - name: The Lakes Way
    road_class: secondary
    surface: paved
    odometer_km: {lakes-way-turn-off: 0, boolambayte: 4.3, bungwahl: 25.2, whoota-turn-off: 27.6}
  - name: Stoney Creek Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {boolambayte: 0, the-grandis: 5.9}
  - name: Sugar Creek Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {whoota-turn-off: 0, whoota-whoota-lookout: 10.5}
  - name: Seal Rocks Road
    road_class: unclassified
    surface: paved
    odometer_km: {bungwahl: 0, seal-rocks: 12.1}
  - name: Thomas Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {seal-rocks: 0, yagon-campground: 4.8}
  - name: Myall Way
    road_class: tertiary
    surface: paved
    odometer_km: {tea-gardens-turn-off: 0, hawks-nest: 9}
  - name: Mungo Brush Road
    road_class: tertiary
    surface: paved
    odometer_km: {hawks-nest: 0, dark-point: 12.4, mungo-brush: 24.2}
  - name: Broke Road
    road_class: tertiary
    surface: paved
    odometer_km: {singleton: 0, broke: 26.5, pokolbin: 49.3, cessnock: 59.9}
  - name: Wine Country Drive
    road_class: secondary
    surface: paved
    odometer_km: {branxton: 0, cessnock: 24.4}
  - name: Mount View Road
    road_class: unclassified
    surface: paved
    odometer_km: {cessnock: 0, bimbadeen-lookout: 8.5}
  - name: Wollombi Road
    road_class: secondary
    surface: paved
    odometer_km: {cessnock: 0, millfield: 13.4, wollombi: 28.7}
  - name: Paynes Crossing Road
    road_class: tertiary
    surface: paved
    odometer_km: {wollombi: 0, broke: 26.8}
  - name: Lake Road
    road_class: secondary
    surface: paved
    odometer_km: {cessnock: 0, freemans-waterhole: 25.9}
  - name: Quorrobolong Road
    road_class: tertiary
    surface: paved
    odometer_km: {cessnock: 0, quorrobolong: 12.5}
  - name: Heaton Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {quorrobolong: 0, watagan-forest-north: 8}
  - name: Watagan Forest Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {watagan-forest-north: 0, watagan-road-junction: 14.7, watagan-forest-south: 33.4}
  - name: Palmers Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {watagan-road-junction: 0, the-pines-camping-area: 0.7}
  - name: Martinsville Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {watagan-road-junction: 0, martinsville: 8.6}
  - name: Freemans Drive
    road_class: tertiary
    surface: paved
    odometer_km: {martinsville: 0, cooranbong: 6.2, morisset: 11}
