points:
  agnes-water: {lat: -24.2122, lng: 151.9031}
  almaden: {lat: -17.3398, lng: 144.6801}
  archer-river-roadhouse: {lat: -13.4381, lng: 142.9416}
  atherton: {lat: -17.2625, lng: 145.4772}
  augathella: {lat: -25.796, lng: 146.59}
  ayr: {lat: -19.5763, lng: 147.4049}
  bamaga: {lat: -10.8894, lng: 142.3888}
  barcaldine: {lat: -23.5547, lng: 145.2874}
  battle-camp: {lat: -15.2854, lng: 144.7216}
  bedourie: {lat: -24.3591, lng: 139.4703}
  belyando-crossing: {lat: -21.5325, lng: 146.8592}
  betoota: {lat: -25.6937, lng: 140.7477}
  biloela: {lat: -24.3998, lng: 150.5142}
  black-mountain: {lat: -15.6796, lng: 145.2138}
  blackall: {lat: -24.4233, lng: 145.4648}
  boonah: {lat: -27.9969, lng: 152.6823}
  boulia: {lat: -22.9099, lng: 139.9108}
  bowen: {lat: -20.0151, lng: 148.2214}
  bramwell-junction-roadhouse: {lat: -12.093, lng: 142.5587}
  burke-and-wills-roadhouse: {lat: -19.2269, lng: 140.3471}
  burtons-well: {lat: -26.8349, lng: 151.552}
  cairns: {lat: -16.9206, lng: 145.7722}
  cape-tribulation: {lat: -16.079, lng: 145.469}
  carlo-sandblow: {lat: -25.9105, lng: 153.0961}
  carnarvon-gorge: {lat: -25.0687, lng: 148.2456}
  carrs-lookout: {lat: -28.2933, lng: 152.4173}
  castle-rock-camping-area: {lat: -28.8356, lng: 151.9381}
  charlie-moreland-campground: {lat: -26.6157, lng: 152.6506}
  charters-towers: {lat: -20.0709, lng: 146.2705}
  chillagoe: {lat: -17.1542, lng: 144.5231}
  cholmondeley-creek: {lat: -11.7927, lng: 142.4956}
  clermont: {lat: -22.8246, lng: 147.6403}
  cockatoo-creek: {lat: -11.651, lng: 142.4575}
  coen: {lat: -13.9442, lng: 143.1997}
  cooktown: {lat: -15.4723, lng: 145.2539}
  cooloola-rainforest: {lat: -25.9506, lng: 153.1143}
  corfield: {lat: -21.7135, lng: 143.3744}
  cowie-range: {lat: -15.9819, lng: 145.419}
  croydon: {lat: -18.2043, lng: 142.2445}
  daintree-north-bank: {lat: -16.258, lng: 145.397}
  daintree-south-bank: {lat: -16.2625, lng: 145.3925}
  daintree-turn-off: {lat: -16.2841, lng: 145.3789}
  dajarra: {lat: -21.6953, lng: 139.5162}
  dalby: {lat: -27.1821, lng: 151.2636}
  dandabah: {lat: -26.8784, lng: 151.5986}
  dimbulah: {lat: -17.1494, lng: 145.1102}
  dulhunty-river: {lat: -11.8344, lng: 142.5026}
  eliot-falls-campground: {lat: -11.3874, lng: 142.4139}
  emerald: {lat: -23.5265, lng: 148.1617}
  eumundi: {lat: -26.4783, lng: 152.9444}
  freshwater-campground: {lat: -26.0034, lng: 153.1487}
  freshwater-turn-off: {lat: -25.9418, lng: 153.0805}
  fruit-bat-falls: {lat: -11.4397, lng: 142.4341}
  fruit-bat-turn-off: {lat: -11.455, lng: 142.4181}
  gayndah: {lat: -25.6245, lng: 151.6081}
  georgetown: {lat: -18.2898, lng: 143.5477}
  gin-gin: {lat: -24.9929, lng: 151.9574}
  glass-house-mountains-lookout: {lat: -26.9316, lng: 152.8948}
  glass-house-turn-off: {lat: -26.9535, lng: 152.9889}
  gordonvale: {lat: -17.0965, lng: 145.7743}
  grassy-hill-lookout: {lat: -15.4608, lng: 145.2552}
  greenvale: {lat: -18.9992, lng: 144.9788}
  gunshot-creek: {lat: -11.7255, lng: 142.479}
  gympie: {lat: -26.1901, lng: 152.6601}
  hann-river-roadhouse: {lat: -15.1896, lng: 143.8728}
  heathlands: {lat: -11.7721, lng: 142.6713}
  hughenden: {lat: -20.8424, lng: 144.2002}
  ingham: {lat: -18.6475, lng: 146.1602}
  injune: {lat: -25.8401, lng: 148.5671}
  innisfail: {lat: -17.5238, lng: 146.0231}
  isabella-falls: {lat: -15.3329, lng: 145.0349}
  jardine-north-bank: {lat: -11.102, lng: 142.283}
  jardine-south-bank: {lat: -11.106, lng: 142.283}
  julia-creek: {lat: -20.6572, lng: 141.7451}
  jundah: {lat: -24.8316, lng: 143.059}
  kalpowar-crossing-campground: {lat: -14.9117, lng: 144.2112}
  kalpowar-turn-off: {lat: -14.9257, lng: 144.1982}
  kenilworth: {lat: -26.5954, lng: 152.7275}
  kingaroy: {lat: -26.5412, lng: 151.8392}
  lake-eacham: {lat: -17.2862, lng: 145.6294}
  lakeland: {lat: -15.8609, lng: 144.8577}
  laura: {lat: -15.562, lng: 144.446}
  lions-den-hotel: {lat: -15.706, lng: 145.2235}
  lockerbie: {lat: -10.7877, lng: 142.4626}
  longreach: {lat: -23.4379, lng: 144.2587}
  mackay: {lat: -21.1423, lng: 149.1865}
  malanda: {lat: -17.3529, lng: 145.5959}
  maleny: {lat: -26.7551, lng: 152.8247}
  mareeba: {lat: -16.9932, lng: 145.4224}
  marlborough: {lat: -22.8216, lng: 149.882}
  maryborough: {lat: -25.5195, lng: 152.6688}
  middleton: {lat: -22.3515, lng: 141.5512}
  miles: {lat: -26.66, lng: 150.1855}
  millaa-millaa: {lat: -17.5125, lng: 145.6144}
  millaa-millaa-falls: {lat: -17.4951, lng: 145.6109}
  millmerran: {lat: -27.877, lng: 151.2697}
  miriam-vale: {lat: -24.3311, lng: 151.5632}
  moreton-telegraph-station: {lat: -12.4533, lng: 142.6393}
  morney: {lat: -25.3672, lng: 141.4747}
  morven: {lat: -26.4155, lng: 147.112}
  mossman: {lat: -16.462, lng: 145.3726}
  mossman-gorge: {lat: -16.4746, lng: 145.3482}
  mount-alexandra-lookout: {lat: -16.2458, lng: 145.436}
  mount-carbine: {lat: -16.5291, lng: 145.1353}
  mount-molloy: {lat: -16.6755, lng: 145.33}
  mount-perry: {lat: -25.1815, lng: 151.6451}
  mount-surprise: {lat: -18.1468, lng: 144.3189}
  mungindi: {lat: -28.9763, lng: 148.9849}
  murgon: {lat: -26.2397, lng: 151.9413}
  musgrave-roadhouse: {lat: -14.7812, lng: 143.504}
  nifold-plain: {lat: -14.654, lng: 143.987}
  noah-beach-campground: {lat: -16.1342, lng: 145.4522}
  normanton: {lat: -17.671, lng: 141.0781}
  north-alice-creek: {lat: -11.8984, lng: 142.517}
  old-laura: {lat: -15.3482, lng: 144.4485}
  pajinka: {lat: -10.693, lng: 142.533}
  palm-creek: {lat: -12.0594, lng: 142.5513}
  palmer-river: {lat: -16.1105, lng: 144.7765}
  pentland: {lat: -20.5236, lng: 145.3993}
  proserpine: {lat: -20.4012, lng: 148.587}
  punsand-bay: {lat: -10.7216, lng: 142.4636}
  pyramid-campground: {lat: -20.3455, lng: 144.4606}
  queen-mary-falls: {lat: -28.3418, lng: 152.3714}
  quilpie: {lat: -26.6153, lng: 144.2692}
  rainbow-beach: {lat: -25.9038, lng: 153.0901}
  rainbow-beach-turn-off: {lat: -25.9471, lng: 152.9347}
  ravenshoe: {lat: -17.6139, lng: 145.4897}
  rockhampton: {lat: -23.3782, lng: 150.5134}
  rolleston: {lat: -24.4633, lng: 148.6228}
  roma: {lat: -26.5711, lng: 148.787}
  rossville: {lat: -15.7504, lng: 145.2668}
  sailor-creek: {lat: -11.5692, lng: 142.448}
  sandstone-park: {lat: -25.0682, lng: 148.2805}
  south-alice-creek: {lat: -11.957, lng: 142.5295}
  st-george: {lat: -28.0366, lng: 148.5807}
  stanthorpe: {lat: -28.6558, lng: 151.9339}
  stonehenge: {lat: -24.3619, lng: 143.3146}
  sudley: {lat: -12.742, lng: 142.3694}
  tambo: {lat: -24.8838, lng: 146.2513}
  taroom: {lat: -25.6405, lng: 149.7981}
  telegraph-road-turn-off: {lat: -13.0808, lng: 142.7691}
  telegraph-track-junction: {lat: -11.526, lng: 142.442}
  toowoomba: {lat: -27.5611, lng: 151.9533}
  townsville: {lat: -19.2567, lng: 146.8241}
  weipa: {lat: -12.6374, lng: 141.8708}
  windorah: {lat: -25.4205, lng: 142.6548}
  winton: {lat: -22.3845, lng: 143.0363}
  wujal-wujal: {lat: -15.9476, lng: 145.3183}
  wyseby: {lat: -24.972, lng: 148.5289}
  yungaburra: {lat: -17.2701, lng: 145.5843}

highways:
  - name: Bruce Highway
    points: [brisbane, glass-house-turn-off, eumundi, gympie, maryborough, gin-gin, miriam-vale,
      rockhampton, marlborough, mackay, proserpine, bowen, ayr, townsville, ingham, innisfail,
      cairns]
  - name: Flinders Highway
    points: [townsville, charters-towers, pentland, hughenden, julia-creek, cloncurry]
  - name: Landsborough Highway
    points: [cloncurry, winton, longreach, barcaldine, blackall, tambo, augathella]
  - name: Capricorn Highway
    points: [barcaldine, emerald, rockhampton]
  - name: Warrego Highway
    points: [morven, roma, miles, dalby, toowoomba, brisbane]
  - name: Gulf Developmental Road
    points: [normanton, croydon, georgetown, mount-surprise]
  - name: Kennedy Highway
    points: [cairns, mareeba, atherton, ravenshoe]
  - name: Captain Cook Highway
    points: [cairns, mossman]
  - name: Burke Developmental Road
    points: [cloncurry, burke-and-wills-roadhouse, normanton]
  - name: Carnarvon Highway
    points: [st-george, roma]
  - name: Dawson Highway
    points: [rolleston, biloela]
  - name: Gregory Highway
    points: [emerald, clermont, belyando-crossing, charters-towers, greenvale]
  - name: Burnett Highway
    points: [gayndah, biloela]
  - name: Leichhardt Highway
    points: [goondiwindi, miles, taroom]
  - name: Palmerston Highway
    points: [innisfail, millaa-millaa]

roads:
  - name: Old Gympie Road
    road_class: tertiary
    surface: paved
    odometer_km: {glass-house-turn-off: 0, glass-house-mountains-lookout: 16.9}
  - name: Eumundi Kenilworth Road
    road_class: secondary
    surface: paved
    odometer_km: {eumundi: 0, kenilworth: 50.3}
  - name: Mary Valley Road
    road_class: secondary
    surface: paved
    odometer_km: {kenilworth: 0, gympie: 54.2}
  - name: Sunday Creek Road
    road_class: unclassified
    odometer_km: {kenilworth: 0, charlie-moreland-campground: 11}
  - name: Tin Can Bay Road
    road_class: secondary
    surface: paved
    odometer_km: {gympie: 0, rainbow-beach-turn-off: 44.3}
  - name: Rainbow Beach Road
    road_class: secondary
    surface: paved
    odometer_km: {rainbow-beach-turn-off: 0, freshwater-turn-off: 25.3, rainbow-beach: 29.7,
      carlo-sandblow: 31.2}
  - name: Freshwater Road
    road_class: track
    surface: unpaved
    odometer_km: {freshwater-turn-off: 0, cooloola-rainforest: 4.3, freshwater-campground: 14.4}
  - name: Theresa Creek Road
    road_class: unclassified
    surface: paved
    odometer_km: {millaa-millaa: 0, millaa-millaa-falls: 2.9}
  - name: Gillies Range Road
    road_class: secondary
    surface: paved
    odometer_km: {atherton: 0, yungaburra: 12.8, lake-eacham: 19.6}
  - name: Malanda-Millaa Millaa Road
    road_class: secondary
    surface: paved
    odometer_km: {lake-eacham: 0, malanda: 11, millaa-millaa: 33.7}
  - name: Burke Developmental Road
    road_class: secondary
    surface: paved
    odometer_km: {mareeba: 0, dimbulah: 45.7, almaden: 108}
  - name: Burke Developmental Road
    road_class: secondary
    odometer_km: {almaden: 0, chillagoe: 32.3}
  - name: Mossman Gorge Road
    road_class: unclassified
    surface: paved
    odometer_km: {mossman: 0, mossman-gorge: 3.2}
  - name: Mossman Daintree Road
    road_class: secondary
    surface: paved
    odometer_km: {mossman: 0, daintree-turn-off: 25.9, daintree-south-bank: 29.2}
  - name: Daintree River Ferry
    road_class: ferry
    odometer_km: {daintree-south-bank: 0, daintree-north-bank: 0.7}
  - name: Cape Tribulation Road
    road_class: tertiary
    surface: paved
    odometer_km: {daintree-north-bank: 0, mount-alexandra-lookout: 7.5, noah-beach-campground: 29,
      cape-tribulation: 36.1}
  - name: Bloomfield Track
    road_class: track
    surface: unpaved
    odometer_km: {cape-tribulation: 0, cowie-range: 14.4, wujal-wujal: 31.3}
  - name: Bloomfield Road
    road_class: secondary
    surface: paved
    odometer_km: {wujal-wujal: 0, rossville: 32.6, lions-den-hotel: 41.1, black-mountain: 45.5}
  - name: Mulligan Highway
    road_class: primary
    surface: paved
    odometer_km: {mareeba: 0, mount-molloy: 39.5, mount-carbine: 69.5, palmer-river: 152.5,
      lakeland: 183.9, black-mountain: 236.1, cooktown: 263.9}
  - name: Mossman Mount Molloy Road
    road_class: secondary
    surface: paved
    odometer_km: {mossman: 0, mount-molloy: 33.8}
  - name: Hope Street
    road_class: unclassified
    surface: paved
    odometer_km: {cooktown: 0, grassy-hill-lookout: 2.5}
  - name: Endeavour Valley Road
    road_class: secondary
    surface: paved
    odometer_km: {cooktown: 0, isabella-falls: 37.5}
  - name: Battle Camp Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {isabella-falls: 0, battle-camp: 43, old-laura: 74.4}
  - name: Lakefield Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {laura: 0, old-laura: 26.8, kalpowar-turn-off: 85, nifold-plain: 129.7,
      musgrave-roadhouse: 192.7}
  - name: Wakooka Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {kalpowar-turn-off: 0, kalpowar-crossing-campground: 4.8}
  - name: Peninsula Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {lakeland: 0, laura: 61.1}
  - name: Peninsula Developmental Road
    road_class: primary
    surface: unpaved
    odometer_km: {laura: 0, hann-river-roadhouse: 75.8, musgrave-roadhouse: 138.7, coen: 246.8,
      archer-river-roadhouse: 312.5, telegraph-road-turn-off: 363.8, weipa: 506.5}
  - name: Telegraph Road
    road_class: secondary
    surface: unpaved
    odometer_km: {telegraph-road-turn-off: 0, moreton-telegraph-station: 72.4,
      bramwell-junction-roadhouse: 114}
  - name: Old Telegraph Track
    road_class: track
    surface: unpaved
    odometer_km: {bramwell-junction-roadhouse: 0, palm-creek: 3.9, south-alice-creek: 16,
      north-alice-creek: 22.7, dulhunty-river: 30.1, cholmondeley-creek: 35.5, gunshot-creek: 44.3,
      cockatoo-creek: 55.7, sailor-creek: 65.1, telegraph-track-junction: 70.2}
  - name: Bamaga Road
    road_class: secondary
    surface: unpaved
    odometer_km: {bramwell-junction-roadhouse: 0, heathlands: 53, telegraph-track-junction: 108.1,
      fruit-bat-turn-off: 117.1, jardine-south-bank: 168.4}
  - name: Jardine River Ferry
    road_class: ferry
    odometer_km: {jardine-south-bank: 0, jardine-north-bank: 0.5}
  - name: Bamaga Road
    road_class: secondary
    surface: unpaved
    odometer_km: {jardine-north-bank: 0, bamaga: 42.5}
  - name: Old Telegraph Track
    road_class: track
    surface: unpaved
    odometer_km: {fruit-bat-turn-off: 0, fruit-bat-falls: 2.7, eliot-falls-campground: 13}
  - name: Pajinka Road
    road_class: secondary
    surface: unpaved
    odometer_km: {bamaga: 0, lockerbie: 17.4, pajinka: 34}
  - name: Punsand Bay Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {lockerbie: 0, punsand-bay: 16}
  - name: Kennedy Developmental Road
    road_class: secondary
    surface: paved
    odometer_km: {hughenden: 0, pyramid-campground: 73}
  - name: Kennedy Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {winton: 0, middleton: 169.1, boulia: 362.5}
  - name: Diamantina Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {mount-isa: 0, dajarra: 153.9, boulia: 301.4, bedourie: 495.3}
  - name: Eyre Developmental Road
    road_class: primary
    odometer_km: {bedourie: 0, birdsville: 186.4}
  - name: Kennedy Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {hughenden: 0, corfield: 130.4, winton: 215.4}
  - name: Thomson Developmental Road
    road_class: secondary
    surface: paved
    odometer_km: {longreach: 0, stonehenge: 152.5, jundah: 218.5, windorah: 315.6}
  - name: Maleny Kenilworth Road
    road_class: secondary
    surface: paved
    odometer_km: {glass-house-turn-off: 0, maleny: 37.1, kenilworth: 74.4}
  - name: Gillies Range Road
    road_class: secondary
    surface: paved
    odometer_km: {cairns: 0, gordonvale: 23.3, lake-eacham: 67}
  - name: Carnarvon Highway
    road_class: trunk
    surface: paved
    odometer_km: {roma: 0, injune: 90.7, wyseby: 201.4, rolleston: 263.1}
  - name: Warrego Highway
    road_class: trunk
    surface: paved
    odometer_km: {charleville: 0, morven: 90.3, roma: 267.5}
  - name: Batavia Downs Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {weipa: 0, sudley: 71.7, moreton-telegraph-station: 136.1}
  - name: Mount Perry Road
    road_class: secondary
    surface: paved
    odometer_km: {gin-gin: 0, mount-perry: 52.7, gayndah: 122.2}
  - name: Carnarvon Highway
    road_class: primary
    surface: paved
    odometer_km: {moree: 0, mungindi: 120.8, st-george: 239}
  - name: Gore Highway
    road_class: trunk
    surface: paved
    odometer_km: {goondiwindi: 0, millmerran: 140.6, toowoomba: 222.9}
  - name: Big Red Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {birdsville: 0, big-red: 36.8}
  - name: Birdsville Developmental Road
    road_class: primary
    surface: unpaved
    odometer_km: {birdsville: 0, betoota: 167.5, morney: 283.6}
  - name: Diamantina Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {morney: 0, windorah: 124.7, quilpie: 371, charleville: 582.5}
  - name: Wyseby Road
    road_class: tertiary
    surface: paved
    odometer_km: {wyseby: 0, sandstone-park: 35.8, carnarvon-gorge: 40.4}
  - name: Spring Creek Road
    road_class: tertiary
    surface: paved
    odometer_km: {warwick: 0, queen-mary-falls: 44.2, carrs-lookout: 52.5, boonah: 105}
  - name: Ipswich-Boonah Road
    road_class: primary
    surface: paved
    odometer_km: {boonah: 0, brisbane: 85.4}
  - name: Pyramids Road
    road_class: tertiary
    surface: paved
    odometer_km: {stanthorpe: 0, castle-rock-camping-area: 35.8}
  - name: Bunya Mountains Road
    road_class: secondary
    surface: paved
    odometer_km: {dalby: 0, dandabah: 62.2, burtons-well: 71, kingaroy: 119.7}
  - name: Wide Bay Highway
    road_class: primary
    surface: paved
    odometer_km: {kingaroy: 0, murgon: 45.4, gympie: 138.3}
  - name: Round Hill Road
    road_class: secondary
    surface: paved
    odometer_km: {miriam-vale: 0, agnes-water: 54.9}
