points:
  atherton: {lat: -17.2625, lng: 145.4772}
  augathella: {lat: -25.7952, lng: 146.5939}
  ayr: {lat: -19.5763, lng: 147.4049}
  bamaga: {lat: -10.8895, lng: 142.3891}
  barcaldine: {lat: -23.552, lng: 145.2822}
  battle-camp: {lat: -15.2854, lng: 144.7216}
  bedourie: {lat: -24.3596, lng: 139.4702}
  big-red: {lat: -25.8799, lng: 139.0537}
  black-mountain: {lat: -15.6796, lng: 145.2138}
  blackall: {lat: -24.4282, lng: 145.4768}
  boulia: {lat: -22.9103, lng: 139.9109}
  bowen: {lat: -20.0151, lng: 148.2214}
  bramwell-junction-roadhouse: {lat: -12.0928, lng: 142.5589}
  brisbane: {lat: -27.469, lng: 153.0235}
  cairns: {lat: -16.9207, lng: 145.7722}
  cape-tribulation: {lat: -16.079, lng: 145.469}
  charlie-moreland-campground: {lat: -26.6157, lng: 152.6506}
  charters-towers: {lat: -20.0714, lng: 146.271}
  chillagoe: {lat: -17.1541, lng: 144.5232}
  cockatoo-creek: {lat: -11.651, lng: 142.4575}
  coen: {lat: -13.9446, lng: 143.1997}
  cooktown: {lat: -15.4727, lng: 145.2534}
  cooloola-rainforest: {lat: -25.9506, lng: 153.1143}
  cowie-range: {lat: -15.9819, lng: 145.419}
  croydon: {lat: -18.2043, lng: 142.2448}
  daintree-north-bank: {lat: -16.2589, lng: 145.3987}
  daintree-south-bank: {lat: -16.2813, lng: 145.3754}
  dajarra: {lat: -21.6953, lng: 139.5162}
  dalby: {lat: -27.1829, lng: 151.2628}
  dimbulah: {lat: -17.1494, lng: 145.1102}
  dulhunty-river: {lat: -11.8344, lng: 142.5026}
  eliot-falls-campground: {lat: -11.3874, lng: 142.4139}
  emerald: {lat: -23.5263, lng: 148.1619}
  eumundi: {lat: -26.4783, lng: 152.9444}
  freshwater-turn-off: {lat: -25.9418, lng: 153.0805}
  fruit-bat-turn-off: {lat: -11.455, lng: 142.4181}
  georgetown: {lat: -18.2898, lng: 143.5477}
  gin-gin: {lat: -24.9928, lng: 151.9572}
  glass-house-mountains-lookout: {lat: -26.9318, lng: 152.8947}
  glass-house-turn-off: {lat: -26.9535, lng: 152.9889}
  grassy-hill-lookout: {lat: -15.4609, lng: 145.2552}
  gunshot-creek: {lat: -11.7255, lng: 142.479}
  gympie: {lat: -26.19, lng: 152.66}
  hann-river-roadhouse: {lat: -15.1893, lng: 143.8729}
  heathlands: {lat: -11.7721, lng: 142.6713}
  hughenden: {lat: -20.8422, lng: 144.2003}
  ingham: {lat: -18.6475, lng: 146.1602}
  innisfail: {lat: -17.5238, lng: 146.0231}
  jardine-north-bank: {lat: -11.1037, lng: 142.2843}
  jardine-south-bank: {lat: -11.1038, lng: 142.2828}
  julia-creek: {lat: -20.6568, lng: 141.7514}
  kenilworth: {lat: -26.5953, lng: 152.7273}
  lake-eacham: {lat: -17.2855, lng: 145.6263}
  lakeland: {lat: -15.8609, lng: 144.8579}
  laura: {lat: -15.5613, lng: 144.4469}
  lockerbie: {lat: -10.7877, lng: 142.4626}
  longreach: {lat: -23.4378, lng: 144.2587}
  mackay: {lat: -21.142, lng: 149.1865}
  malanda: {lat: -17.3528, lng: 145.5959}
  mareeba: {lat: -16.9932, lng: 145.4224}
  marlborough: {lat: -22.8216, lng: 149.882}
  maryborough: {lat: -25.5195, lng: 152.6688}
  middleton: {lat: -22.3515, lng: 141.5512}
  miles: {lat: -26.6563, lng: 150.1795}
  millaa-millaa: {lat: -17.5125, lng: 145.6144}
  millaa-millaa-falls: {lat: -17.495, lng: 145.6109}
  miriam-vale: {lat: -24.3311, lng: 151.5632}
  morney: {lat: -25.38, lng: 141.47}
  mossman: {lat: -16.4614, lng: 145.3727}
  mount-alexandra-lookout: {lat: -16.2459, lng: 145.436}
  mount-carbine: {lat: -16.5291, lng: 145.1353}
  mount-molloy: {lat: -16.6755, lng: 145.33}
  mount-surprise: {lat: -18.1468, lng: 144.3189}
  musgrave-roadhouse: {lat: -14.7811, lng: 143.5038}
  nifold-plain: {lat: -14.654, lng: 143.987}
  noah-beach-campground: {lat: -16.1342, lng: 145.4521}
  normanton: {lat: -17.6709, lng: 141.078}
  old-laura: {lat: -15.3482, lng: 144.4485}
  palmer-river: {lat: -16.1105, lng: 144.7765}
  proserpine: {lat: -20.4012, lng: 148.587}
  pyramid-campground: {lat: -20.3453, lng: 144.4607}
  quilpie: {lat: -26.6153, lng: 144.2696}
  rainbow-beach: {lat: -25.9036, lng: 153.0897}
  rainbow-beach-turn-off: {lat: -25.9471, lng: 152.9347}
  ravenshoe: {lat: -17.6139, lng: 145.4897}
  rockhampton: {lat: -23.3782, lng: 150.5134}
  roma: {lat: -26.571, lng: 148.7868}
  rossville: {lat: -15.7504, lng: 145.2668}
  tambo: {lat: -24.8838, lng: 146.2513}
  telegraph-road-turn-off: {lat: -13.0808, lng: 142.7691}
  telegraph-track-junction: {lat: -11.526, lng: 142.442}
  toowoomba: {lat: -27.5671, lng: 151.9421}
  townsville: {lat: -19.2569, lng: 146.8239}
  weipa: {lat: -12.6387, lng: 141.8711}
  windorah: {lat: -25.4205, lng: 142.6548}
  winton: {lat: -22.3845, lng: 143.0365}
  wujal-wujal: {lat: -15.9476, lng: 145.3183}
  yungaburra: {lat: -17.2701, lng: 145.5843}

highways:
  - name: Bruce Highway
    points: [brisbane, glass-house-turn-off, eumundi, gympie, maryborough, gin-gin, miriam-vale,
      rockhampton, marlborough, mackay, proserpine, bowen, ayr, townsville, ingham, innisfail,
      cairns]
  - name: Flinders Highway
    points: [townsville, charters-towers, hughenden, julia-creek, cloncurry]
  - name: Landsborough Highway
    points: [cloncurry, winton, longreach, barcaldine, blackall, tambo, augathella]
  - name: Capricorn Highway
    points: [barcaldine, emerald, rockhampton]
  - name: Warrego Highway
    points: [charleville, roma, miles, dalby, toowoomba, brisbane]
  - name: Gulf Developmental Road
    points: [normanton, croydon, georgetown, mount-surprise]
  - name: Kennedy Highway
    points: [cairns, mareeba, atherton, ravenshoe]
  - name: Captain Cook Highway
    points: [cairns, mossman]
  - name: Palmerston Highway
    points: [innisfail, millaa-millaa]

roads:
  - name: Old Gympie Road
    road_class: tertiary
    surface: paved
    odometer_km: {glass-house-turn-off: 0, glass-house-mountains-lookout: 12.1}
  - name: Eumundi Kenilworth Road
    road_class: secondary
    surface: paved
    odometer_km: {eumundi: 0, kenilworth: 31.5}
  - name: Mary Valley Road
    road_class: secondary
    surface: paved
    odometer_km: {kenilworth: 0, gympie: 56.8}
  - name: Sunday Creek Road
    road_class: unclassified
    odometer_km: {kenilworth: 0, charlie-moreland-campground: 10}
  - name: Tin Can Bay Road
    road_class: secondary
    surface: paved
    odometer_km: {gympie: 0, rainbow-beach-turn-off: 48.1}
  - name: Rainbow Beach Road
    road_class: secondary
    surface: paved
    odometer_km: {rainbow-beach-turn-off: 0, freshwater-turn-off: 18.3, rainbow-beach: 23.7}
  - name: Freshwater Road
    road_class: track
    surface: unpaved
    odometer_km: {freshwater-turn-off: 0, cooloola-rainforest: 4.4}
  - name: Theresa Creek Road
    road_class: unclassified
    surface: paved
    odometer_km: {millaa-millaa: 0, millaa-millaa-falls: 2.5}
  - name: Gillies Range Road
    road_class: secondary
    surface: paved
    odometer_km: {atherton: 0, yungaburra: 14.3, lake-eacham: 20.3}
  - name: Malanda-Millaa Millaa Road
    road_class: secondary
    surface: paved
    odometer_km: {lake-eacham: 0, malanda: 10.1, millaa-millaa: 32.3}
  - name: Burke Developmental Road
    road_class: secondary
    surface: paved
    odometer_km: {mareeba: 0, dimbulah: 46.8}
  - name: Mossman Daintree Road
    road_class: secondary
    surface: paved
    odometer_km: {mossman: 0, daintree-south-bank: 24.9}
  - name: Daintree River Ferry
    road_class: ferry
    odometer_km: {daintree-south-bank: 0, daintree-north-bank: 4.4}
  - name: Cape Tribulation Road
    road_class: tertiary
    surface: paved
    odometer_km: {daintree-north-bank: 0, mount-alexandra-lookout: 5.3, noah-beach-campground: 20.9,
      cape-tribulation: 28.9}
  - name: Bloomfield Track
    road_class: unclassified
    surface: unpaved
    odometer_km: {cape-tribulation: 0, cowie-range: 15, wujal-wujal: 29.3}
  - name: Bloomfield Road
    road_class: secondary
    surface: paved
    odometer_km: {wujal-wujal: 0, rossville: 28.1, black-mountain: 40.2}
  - name: Mulligan Highway
    road_class: primary
    surface: paved
    odometer_km: {mareeba: 0, mount-molloy: 45.6, mount-carbine: 78.5, palmer-river: 153.7,
      lakeland: 189.9, black-mountain: 243.8, cooktown: 272.9}
  - name: Mossman Mount Molloy Road
    road_class: secondary
    surface: paved
    odometer_km: {mossman: 0, mount-molloy: 30.2}
  - name: Hope Street
    road_class: unclassified
    surface: paved
    odometer_km: {cooktown: 0, grassy-hill-lookout: 1.6}
  - name: Battle Camp Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {battle-camp: 0, old-laura: 37.7}
  - name: Lakefield Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {laura: 0, old-laura: 29.5, nifold-plain: 143.8, musgrave-roadhouse: 211.2}
  - name: Peninsula Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {lakeland: 0, laura: 68.9}
  - name: Peninsula Developmental Road
    road_class: primary
    surface: unpaved
    odometer_km: {laura: 0, hann-river-roadhouse: 92.6, musgrave-roadhouse: 167.8, coen: 290.5,
      telegraph-road-turn-off: 423.4, weipa: 559.7}
  - name: Telegraph Road
    road_class: secondary
    surface: unpaved
    odometer_km: {telegraph-road-turn-off: 0, bramwell-junction-roadhouse: 139.6}
  - name: Old Telegraph Track
    road_class: track
    surface: unpaved
    odometer_km: {dulhunty-river: 0, gunshot-creek: 15.4, cockatoo-creek: 26.1,
      telegraph-track-junction: 43.5}
  - name: Bamaga Road
    road_class: secondary
    surface: unpaved
    odometer_km: {heathlands: 0, telegraph-track-junction: 46.2, fruit-bat-turn-off: 56.5,
      jardine-south-bank: 108.5}
  - name: Jardine River Ferry
    road_class: ferry
    odometer_km: {jardine-south-bank: 0, jardine-north-bank: 0.2}
  - name: Bamaga Road
    road_class: secondary
    surface: unpaved
    odometer_km: {jardine-north-bank: 0, bamaga: 32.9}
  - name: Old Telegraph Track
    road_class: track
    surface: unpaved
    odometer_km: {fruit-bat-turn-off: 0, eliot-falls-campground: 9.4}
  - name: Pajinka Road
    road_class: secondary
    surface: unpaved
    odometer_km: {bamaga: 0, lockerbie: 17.3}
  - name: Kennedy Developmental Road
    road_class: secondary
    surface: paved
    odometer_km: {hughenden: 0, pyramid-campground: 76.7}
  - name: Kennedy Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {winton: 0, middleton: 191.3, boulia: 415.8}
  - name: Diamantina Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {mount-isa: 0, dajarra: 133.8, boulia: 309.5, bedourie: 517.9}
  - name: Eyre Developmental Road
    road_class: primary
    odometer_km: {bedourie: 0, birdsville: 213.6}
  - name: Big Red Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {birdsville: 0, big-red: 37.5}
  - name: Birdsville Developmental Road
    road_class: primary
    surface: unpaved
    odometer_km: {birdsville: 0, morney: 275.3}
  - name: Diamantina Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {morney: 0, windorah: 149.1, quilpie: 410.3, charleville: 657.8}
