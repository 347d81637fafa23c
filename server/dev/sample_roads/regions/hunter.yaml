points:
  aberdeen: {lat: -32.1786, lng: 150.8898}
  bandon-grove: {lat: -32.3011, lng: 151.7167}
  barrington: {lat: -31.9737, lng: 151.9099}
  barrington-trail-north: {lat: -31.948, lng: 151.4439}
  barrington-trail-ridge: {lat: -31.9725, lng: 151.4441}
  belltrees: {lat: -31.9871, lng: 151.1125}
  berrico: {lat: -32.0663, lng: 151.8173}
  bimbadeen-lookout: {lat: -32.8526, lng: 151.2831}
  boolambayte: {lat: -32.402, lng: 152.2685}
  booral: {lat: -32.467, lng: 151.9594}
  branxton: {lat: -32.6558, lng: 151.3449}
  broke: {lat: -32.7479, lng: 151.1019}
  bulahdelah: {lat: -32.4129, lng: 152.2074}
  bungwahl: {lat: -32.3867, lng: 152.4449}
  cessnock: {lat: -32.8317, lng: 151.3511}
  clarence-town: {lat: -32.5822, lng: 151.7768}
  cobark: {lat: -31.9299, lng: 151.6992}
  cobark-lookout: {lat: -31.8949, lng: 151.6048}
  cobark-park: {lat: -31.8992, lng: 151.6239}
  cooranbong: {lat: -33.0768, lng: 151.4532}
  copeland: {lat: -31.9968, lng: 151.8388}
  dark-point: {lat: -32.6025, lng: 152.2378}
  devils-hole-lookout: {lat: -31.9176, lng: 151.4844}
  dilgry-river-camping-area: {lat: -31.8939, lng: 151.5256}
  dilgry-turn-off: {lat: -31.8941, lng: 151.5577}
  dungog: {lat: -32.4047, lng: 151.7551}
  east-gresford: {lat: -32.4273, lng: 151.5543}
  eccleston: {lat: -32.2675, lng: 151.4939}
  eg-ampol-gloucester: {lat: -32.0102, lng: 151.9582}
  freemans-waterhole: {lat: -32.981, lng: 151.484}
  frying-pan-camping-area: {lat: -32.2184, lng: 151.7613}
  gloucester: {lat: -32.0072, lng: 151.9594}
  gloucester-river-camping-area: {lat: -32.0582, lng: 151.684}
  gloucester-tops-turn-off: {lat: -32.0844, lng: 151.9321}
  gundy: {lat: -32.0045, lng: 151.0068}
  hawks-nest: {lat: -32.6515, lng: 152.1489}
  hexham: {lat: -32.826, lng: 151.6833}
  honeysuckle: {lat: -31.9007, lng: 151.5339}
  horse-swamp-campground: {lat: -31.9268, lng: 151.3871}
  invergordon: {lat: -32.0558, lng: 151.7127}
  junction-pools-campground: {lat: -32.0307, lng: 151.4432}
  junction-pools-turn-off: {lat: -32.0181, lng: 151.4303}
  ladies-well: {lat: -32.1534, lng: 151.4868}
  lake-glenbawn: {lat: -32.108, lng: 150.9887}
  lakes-way-turn-off: {lat: -32.3865, lng: 152.237}
  liberty-scone: {lat: -32.0552, lng: 150.8687}
  little-murray-campground: {lat: -31.9815, lng: 151.4589}
  little-murray-turn-off: {lat: -31.9809, lng: 151.4503}
  maitland: {lat: -32.7387, lng: 151.5501}
  martinsville: {lat: -33.0559, lng: 151.4064}
  millfield: {lat: -32.8892, lng: 151.2588}
  mograni-lookout: {lat: -31.9915, lng: 151.9982}
  moonan-brook: {lat: -31.9408, lng: 151.275}
  moonan-flat: {lat: -31.9222, lng: 151.2357}
  moonan-lookout: {lat: -31.9327, lng: 151.3469}
  morisset: {lat: -33.1102, lng: 151.4667}
  mount-barrington: {lat: -32.0356, lng: 151.4057}
  mungo-brush: {lat: -32.543, lng: 152.3097}
  muswellbrook: {lat: -32.2652, lng: 150.8886}
  newcastle: {lat: -32.9273, lng: 151.7814}
  pokolbin: {lat: -32.7719, lng: 151.295}
  polblue-campground: {lat: -31.9568, lng: 151.4266}
  quorrobolong: {lat: -32.9212, lng: 151.3636}
  raymond-terrace: {lat: -32.7736, lng: 151.758}
  rookhurst: {lat: -31.8981, lng: 151.8798}
  scone: {lat: -32.0502, lng: 150.8688}
  scone-road-turn-off: {lat: -31.9718, lng: 151.8965}
  seaham: {lat: -32.6608, lng: 151.7234}
  seal-rocks: {lat: -32.4362, lng: 152.5301}
  segenhoe-turn-off: {lat: -32.0635, lng: 150.9342}
  singleton: {lat: -32.5666, lng: 151.1734}
  stroud: {lat: -32.4166, lng: 151.9675}
  stroud-road: {lat: -32.3452, lng: 151.9298}
  sydney: {lat: -33.8689, lng: 151.2084}
  tea-gardens-turn-off: {lat: -32.611, lng: 152.0885}
  the-firs-picnic-area: {lat: -31.9384, lng: 151.3704}
  the-grandis: {lat: -32.365, lng: 152.2924}
  the-pines-camping-area: {lat: -33.0628, lng: 151.3361}
  the-steps-barrington-campground: {lat: -32.0324, lng: 151.8381}
  thunderbolts-lookout: {lat: -31.9134, lng: 151.5033}
  tubrabucca-turn-off: {lat: -31.9366, lng: 151.368}
  twelve-mile-creek: {lat: -32.6526, lng: 151.8661}
  watagan-forest-north: {lat: -32.9695, lng: 151.401}
  watagan-forest-south: {lat: -33.193, lng: 151.3198}
  watagan-road-junction: {lat: -33.0588, lng: 151.333}
  whoota-turn-off: {lat: -32.3745, lng: 152.4595}
  whoota-whoota-lookout: {lat: -32.2991, lng: 152.4646}
  woko-campground: {lat: -31.8, lng: 151.792}
  wollombi: {lat: -32.9378, lng: 151.1416}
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
    odometer_km: {hexham: 0, newcastle: 16.2}
  - name: The Bucketts Way
    road_class: secondary
    surface: paved
    odometer_km: {twelve-mile-creek: 0, booral: 23.5, stroud: 29.4, stroud-road: 38.7,
      gloucester-tops-turn-off: 70.2, eg-ampol-gloucester: 79.2, gloucester: 79.7,
      mograni-lookout: 84.3}
  - name: Booral Road
    road_class: tertiary
    surface: paved
    odometer_km: {booral: 0, bulahdelah: 30.4}
  - name: Thunderbolts Way
    road_class: secondary
    surface: paved
    odometer_km: {gloucester: 0, barrington: 6.9, scone-road-turn-off: 8.2, rookhurst: 17.3}
  - name: Curricabark Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {rookhurst: 0, woko-campground: 16.1}
  - name: Barrington West Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {barrington: 0, the-steps-barrington-campground: 14.8}
  - name: Scone Road
    road_class: tertiary
    surface: paved
    odometer_km: {scone-road-turn-off: 0, copeland: 7.4, cobark: 26.2}
  - name: Barrington Tops Forest Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {cobark: 0, cobark-park: 11.6, cobark-lookout: 13.8, dilgry-turn-off: 18.5,
      honeysuckle: 20.9, thunderbolts-lookout: 24.5, devils-hole-lookout: 26.7,
      barrington-trail-north: 32, polblue-campground: 34.4, tubrabucca-turn-off: 40.7,
      the-firs-picnic-area: 41.1, moonan-lookout: 43.7, moonan-brook: 54.9}
  - name: Moonan Brook Road
    road_class: tertiary
    surface: paved
    odometer_km: {moonan-brook: 0, moonan-flat: 5.4}
  - name: Hunter Road
    road_class: tertiary
    surface: paved
    odometer_km: {moonan-flat: 0, belltrees: 17.9, gundy: 30.5}
  - name: Gundy Road
    road_class: tertiary
    surface: paved
    odometer_km: {gundy: 0, segenhoe-turn-off: 12.9, liberty-scone: 20.4, scone: 21.1}
  - name: Glenbawn Road
    road_class: tertiary
    surface: paved
    odometer_km: {segenhoe-turn-off: 0, lake-glenbawn: 9.2}
  - name: Rouchel Road
    road_class: tertiary
    surface: paved
    odometer_km: {lake-glenbawn: 0, aberdeen: 14.8}
  - name: Dilgry Circle
    road_class: unclassified
    surface: unpaved
    odometer_km: {dilgry-turn-off: 0, dilgry-river-camping-area: 4}
  - name: Tubrabucca Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {tubrabucca-turn-off: 0, horse-swamp-campground: 2.4}
  - name: Barrington Trail
    road_class: track
    surface: unpaved
    odometer_km: {barrington-trail-north: 0, barrington-trail-ridge: 3.4,
      little-murray-turn-off: 4.9, junction-pools-turn-off: 10.9, mount-barrington: 14.3}
  - name: Little Murray Trail
    road_class: track
    surface: unpaved
    odometer_km: {little-murray-turn-off: 0, little-murray-campground: 1.1}
  - name: Junction Pools Trail
    road_class: track
    surface: unpaved
    odometer_km: {junction-pools-turn-off: 0, junction-pools-campground: 2.4}
  - name: Gloucester Tops Road
    road_class: tertiary
    surface: paved
    odometer_km: {gloucester-tops-turn-off: 0, berrico: 12.1, invergordon: 27}
  - name: Gloucester Tops Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {invergordon: 0, gloucester-river-camping-area: 3.9}
  - name: Stroud Hill Road
    road_class: tertiary
    surface: paved
    odometer_km: {stroud-road: 0, dungog: 23.5}
  - name: Clarence Town Road
    road_class: secondary
    surface: paved
    odometer_km: {dungog: 0, clarence-town: 22.1, seaham: 36.2, raymond-terrace: 54.4}
  - name: Chichester Dam Road
    road_class: tertiary
    surface: paved
    odometer_km: {dungog: 0, bandon-grove: 12.9}
  - name: Wangat Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {bandon-grove: 0, frying-pan-camping-area: 16.9}
  - name: Bingleburra Road
    road_class: tertiary
    surface: paved
    odometer_km: {dungog: 0, east-gresford: 26.5}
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
    odometer_km: {east-gresford: 0, singleton: 44.6}
  - name: The Lakes Way
    road_class: secondary
    surface: paved
    odometer_km: {lakes-way-turn-off: 0, boolambayte: 4.8, bungwahl: 25.3, whoota-turn-off: 27.5}
  - name: Stoney Creek Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {boolambayte: 0, the-grandis: 7.1}
  - name: Sugar Creek Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {whoota-turn-off: 0, whoota-whoota-lookout: 13.8}
  - name: Seal Rocks Road
    road_class: unclassified
    surface: paved
    odometer_km: {bungwahl: 0, seal-rocks: 11.9}
  - name: Thomas Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {seal-rocks: 0, yagon-campground: 4.4}
  - name: Myall Way
    road_class: tertiary
    surface: paved
    odometer_km: {tea-gardens-turn-off: 0, hawks-nest: 9.9}
  - name: Mungo Brush Road
    road_class: tertiary
    surface: paved
    odometer_km: {hawks-nest: 0, dark-point: 13.6, mungo-brush: 23.7}
  - name: Broke Road
    road_class: tertiary
    surface: paved
    odometer_km: {singleton: 0, broke: 25.5, pokolbin: 46.3, cessnock: 58.1}
  - name: Wine Country Drive
    road_class: secondary
    surface: paved
    odometer_km: {branxton: 0, cessnock: 22.6}
  - name: Bimbadeen Road
    road_class: unclassified
    surface: paved
    odometer_km: {cessnock: 0, bimbadeen-lookout: 9.8}
  - name: Wollombi Road
    road_class: secondary
    surface: paved
    odometer_km: {cessnock: 0, millfield: 12.2, wollombi: 29.1}
  - name: Paynes Crossing Road
    road_class: tertiary
    surface: paved
    odometer_km: {wollombi: 0, broke: 30.3}
  - name: Lake Road
    road_class: secondary
    surface: paved
    odometer_km: {cessnock: 0, freemans-waterhole: 25.8}
  - name: Quorrobolong Road
    road_class: tertiary
    surface: paved
    odometer_km: {cessnock: 0, quorrobolong: 11.3}
  - name: Heaton Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {quorrobolong: 0, watagan-forest-north: 8.3}
  - name: Watagan Forest Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {watagan-forest-north: 0, watagan-road-junction: 18.7, watagan-forest-south: 39.2}
  - name: Palmers Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {watagan-road-junction: 0, the-pines-camping-area: 0.7}
  - name: Martinsville Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {watagan-road-junction: 0, martinsville: 11.4}
  - name: Freemans Drive
    road_class: tertiary
    surface: paved
    odometer_km: {martinsville: 0, cooranbong: 5.6, morisset: 12}
