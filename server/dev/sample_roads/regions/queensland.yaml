points:
  almaden: {lat: -17.3398, lng: 144.6801}
  archer-river-roadhouse: {lat: -13.4381, lng: 142.9415}
  atherton: {lat: -17.2625, lng: 145.4772}
  augathella: {lat: -25.7968, lng: 146.5891}
  ayr: {lat: -19.5763, lng: 147.4049}
  bamaga: {lat: -10.8895, lng: 142.3891}
  barcaldine: {lat: -23.5552, lng: 145.2873}
  battle-camp: {lat: -15.2854, lng: 144.7216}
  bedourie: {lat: -24.3596, lng: 139.4702}
  betoota: {lat: -25.6933, lng: 140.7478}
  biloela: {lat: -24.3998, lng: 150.5142}
  black-mountain: {lat: -15.68, lng: 145.214}
  blackall: {lat: -24.4232, lng: 145.4649}
  boulia: {lat: -22.9103, lng: 139.9109}
  bowen: {lat: -20.0151, lng: 148.2214}
  bramwell-junction-roadhouse: {lat: -12.0928, lng: 142.5589}
  burke-and-wills-roadhouse: {lat: -19.2269, lng: 140.3472}
  cairns: {lat: -16.9207, lng: 145.7722}
  cape-tribulation: {lat: -16.079, lng: 145.469}
  carlo-sandblow: {lat: -25.9105, lng: 153.0961}
  charlie-moreland-campground: {lat: -26.6157, lng: 152.6506}
  charters-towers: {lat: -20.0714, lng: 146.271}
  chillagoe: {lat: -17.1541, lng: 144.5232}
  clermont: {lat: -22.8247, lng: 147.6403}
  cockatoo-creek: {lat: -11.651, lng: 142.4575}
  coen: {lat: -13.9446, lng: 143.1997}
  cooktown: {lat: -15.4727, lng: 145.2534}
  cooloola-rainforest: {lat: -25.9506, lng: 153.1143}
  corfield: {lat: -21.7135, lng: 143.3744}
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
  freshwater-campground: {lat: -26.0032, lng: 153.1493}
  freshwater-turn-off: {lat: -25.9418, lng: 153.0805}
  fruit-bat-falls: {lat: -11.4394, lng: 142.4347}
  fruit-bat-turn-off: {lat: -11.455, lng: 142.4181}
  gayndah: {lat: -25.6246, lng: 151.6084}
  georgetown: {lat: -18.2898, lng: 143.5477}
  gin-gin: {lat: -24.9928, lng: 151.9572}
  glass-house-mountains-lookout: {lat: -26.9318, lng: 152.8947}
  glass-house-turn-off: {lat: -26.9535, lng: 152.9889}
  gordonvale: {lat: -17.0968, lng: 145.7744}
  grassy-hill-lookout: {lat: -15.4609, lng: 145.2552}
  greenvale: {lat: -18.999, lng: 144.979}
  gunshot-creek: {lat: -11.7255, lng: 142.479}
  gympie: {lat: -26.19, lng: 152.66}
  hann-river-roadhouse: {lat: -15.1893, lng: 143.8729}
  heathlands: {lat: -11.7721, lng: 142.6713}
  hughenden: {lat: -20.8422, lng: 144.2003}
  ingham: {lat: -18.6475, lng: 146.1602}
  injune: {lat: -25.8401, lng: 148.5671}
  innisfail: {lat: -17.5238, lng: 146.0231}
  isabella-falls: {lat: -15.3329, lng: 145.0348}
  jardine-north-bank: {lat: -11.1037, lng: 142.2843}
  jardine-south-bank: {lat: -11.1038, lng: 142.2828}
  julia-creek: {lat: -20.6568, lng: 141.745}
  jundah: {lat: -24.8316, lng: 143.059}
  kalpowar-crossing-campground: {lat: -14.9115, lng: 144.2109}
  kalpowar-turn-off: {lat: -14.9257, lng: 144.1982}
  kenilworth: {lat: -26.5953, lng: 152.7273}
  lake-eacham: {lat: -17.2855, lng: 145.6263}
  lakeland: {lat: -15.8609, lng: 144.8579}
  laura: {lat: -15.5613, lng: 144.4469}
  lions-den-hotel: {lat: -15.7058, lng: 145.2231}
  lockerbie: {lat: -10.7877, lng: 142.4626}
  longreach: {lat: -23.4378, lng: 144.2587}
  mackay: {lat: -21.142, lng: 149.1865}
  malanda: {lat: -17.3528, lng: 145.5959}
  maleny: {lat: -26.7551, lng: 152.8247}
  mareeba: {lat: -16.9932, lng: 145.4224}
  marlborough: {lat: -22.8216, lng: 149.882}
  maryborough: {lat: -25.5195, lng: 152.6688}
  middleton: {lat: -22.3515, lng: 141.5512}
  miles: {lat: -26.6597, lng: 150.1856}
  millaa-millaa: {lat: -17.5125, lng: 145.6144}
  millaa-millaa-falls: {lat: -17.495, lng: 145.6109}
  miriam-vale: {lat: -24.3311, lng: 151.5632}
  moreton-telegraph-station: {lat: -12.4535, lng: 142.6393}
  morney: {lat: -25.38, lng: 141.47}
  mossman: {lat: -16.4614, lng: 145.3727}
  mossman-gorge: {lat: -16.4743, lng: 145.3483}
  mount-alexandra-lookout: {lat: -16.2459, lng: 145.436}
  mount-carbine: {lat: -16.5291, lng: 145.1353}
  mount-molloy: {lat: -16.6755, lng: 145.33}
  mount-surprise: {lat: -18.1468, lng: 144.3189}
  musgrave-roadhouse: {lat: -14.7811, lng: 143.5038}
  nifold-plain: {lat: -14.654, lng: 143.987}
  noah-beach-campground: {lat: -16.1342, lng: 145.4521}
  normanton: {lat: -17.6709, lng: 141.078}
  old-laura: {lat: -15.3482, lng: 144.4485}
  pajinka: {lat: -10.693, lng: 142.533}
  palmer-river: {lat: -16.1105, lng: 144.7765}
  proserpine: {lat: -20.4012, lng: 148.587}
  punsand-bay: {lat: -10.7216, lng: 142.4623}
  pyramid-campground: {lat: -20.3453, lng: 144.4607}
  quilpie: {lat: -26.6153, lng: 144.2696}
  rainbow-beach: {lat: -25.9036, lng: 153.0897}
  rainbow-beach-turn-off: {lat: -25.9471, lng: 152.9347}
  ravenshoe: {lat: -17.6139, lng: 145.4897}
  rockhampton: {lat: -23.3782, lng: 150.5134}
  rolleston: {lat: -24.4635, lng: 148.6229}
  roma: {lat: -26.571, lng: 148.7868}
  rossville: {lat: -15.7504, lng: 145.2668}
  st-george: {lat: -28.0367, lng: 148.5808}
  stonehenge: {lat: -24.3619, lng: 143.3146}
  tambo: {lat: -24.8838, lng: 146.2513}
  taroom: {lat: -25.6407, lng: 149.7982}
  telegraph-road-turn-off: {lat: -13.0808, lng: 142.7691}
  telegraph-track-junction: {lat: -11.526, lng: 142.442}
  toowoomba: {lat: -27.561, lng: 151.9534}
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
  - name: Burke Developmental Road
    points: [cloncurry, burke-and-wills-roadhouse, normanton]
  - name: Carnarvon Highway
    points: [st-george, roma, injune, rolleston]
  - name: Gregory Highway
    points: [emerald, clermont, charters-towers, greenvale]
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
    odometer_km: {glass-house-turn-off: 0, glass-house-mountains-lookout: 12.1}
  - name: Eumundi Kenilworth Road
    road_class: secondary
    surface: paved
    odometer_km: {eumundi: 0, kenilworth: 31.5}
  - name: Mary Valley Road
    road_class: secondary
    surface: paved
    odometer_km: {kenilworth: 0, gympie: 49.9}
  - name: Sunday Creek Road
    road_class: unclassified
    odometer_km: {kenilworth: 0, charlie-moreland-campground: 10}
  - name: Tin Can Bay Road
    road_class: secondary
    surface: paved
    odometer_km: {gympie: 0, rainbow-beach-turn-off: 42.3}
  - name: Rainbow Beach Road
    road_class: secondary
    surface: paved
    odometer_km: {rainbow-beach-turn-off: 0, freshwater-turn-off: 18.3, rainbow-beach: 23.7,
      carlo-sandblow: 24.9}
  - name: Freshwater Road
    road_class: track
    surface: unpaved
    odometer_km: {freshwater-turn-off: 0, cooloola-rainforest: 4.4, freshwater-campground: 12.9}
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
    odometer_km: {mareeba: 0, dimbulah: 41.2, almaden: 96.6}
  - name: Burke Developmental Road
    road_class: secondary
    odometer_km: {almaden: 0, chillagoe: 33.1}
  - name: Mossman Gorge Road
    road_class: unclassified
    surface: paved
    odometer_km: {mossman: 0, mossman-gorge: 3.7}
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
    odometer_km: {wujal-wujal: 0, rossville: 28.1, lions-den-hotel: 36.6, black-mountain: 40.4}
  - name: Mulligan Highway
    road_class: primary
    surface: paved
    odometer_km: {mareeba: 0, mount-molloy: 40.2, mount-carbine: 73.1, palmer-river: 139.2,
      lakeland: 175.4, black-mountain: 222.8, cooktown: 252}
  - name: Mossman Mount Molloy Road
    road_class: secondary
    surface: paved
    odometer_km: {mossman: 0, mount-molloy: 30.2}
  - name: Hope Street
    road_class: unclassified
    surface: paved
    odometer_km: {cooktown: 0, grassy-hill-lookout: 1.6}
  - name: Endeavour Valley Road
    road_class: secondary
    surface: paved
    odometer_km: {cooktown: 0, isabella-falls: 35.1}
  - name: Battle Camp Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {isabella-falls: 0, battle-camp: 37.4, old-laura: 70.6}
  - name: Lakefield Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {laura: 0, old-laura: 29.5, kalpowar-turn-off: 88.8, nifold-plain: 130.3,
      musgrave-roadhouse: 189.6}
  - name: Kalpowar Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {kalpowar-turn-off: 0, kalpowar-crossing-campground: 2.6}
  - name: Peninsula Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {lakeland: 0, laura: 60.6}
  - name: Peninsula Developmental Road
    road_class: primary
    surface: unpaved
    odometer_km: {laura: 0, hann-river-roadhouse: 81.5, musgrave-roadhouse: 147.6, coen: 255.6,
      archer-river-roadhouse: 324.5, telegraph-road-turn-off: 372.6, weipa: 492.6}
  - name: Telegraph Road
    road_class: secondary
    surface: unpaved
    odometer_km: {telegraph-road-turn-off: 0, moreton-telegraph-station: 77.9,
      bramwell-junction-roadhouse: 122.8}
  - name: Old Telegraph Track
    road_class: track
    surface: unpaved
    odometer_km: {bramwell-junction-roadhouse: 0, dulhunty-river: 36.5, gunshot-creek: 51.9,
      cockatoo-creek: 62.6, telegraph-track-junction: 80}
  - name: Bamaga Road
    road_class: secondary
    surface: unpaved
    odometer_km: {bramwell-junction-roadhouse: 0, heathlands: 41.3, telegraph-track-junction: 82,
      fruit-bat-turn-off: 92.3, jardine-south-bank: 138}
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
    odometer_km: {fruit-bat-turn-off: 0, fruit-bat-falls: 3.1, eliot-falls-campground: 10.8}
  - name: Pajinka Road
    road_class: secondary
    surface: unpaved
    odometer_km: {bamaga: 0, lockerbie: 17.3, pajinka: 33.6}
  - name: Punsand Bay Road
    road_class: unclassified
    surface: unpaved
    odometer_km: {lockerbie: 0, punsand-bay: 9.1}
  - name: Kennedy Developmental Road
    road_class: secondary
    surface: paved
    odometer_km: {hughenden: 0, pyramid-campground: 67.5}
  - name: Kennedy Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {winton: 0, middleton: 168.3, boulia: 365.9}
  - name: Diamantina Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {mount-isa: 0, dajarra: 117.7, boulia: 272.3, bedourie: 455.7}
  - name: Eyre Developmental Road
    road_class: primary
    odometer_km: {bedourie: 0, birdsville: 187.9}
  - name: Kennedy Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {hughenden: 0, corfield: 141.9, winton: 232.2}
  - name: Thomson Developmental Road
    road_class: secondary
    surface: paved
    odometer_km: {longreach: 0, stonehenge: 154.5, jundah: 218.4, windorah: 303}
  - name: Maleny Kenilworth Road
    road_class: secondary
    surface: paved
    odometer_km: {glass-house-turn-off: 0, maleny: 34.2, kenilworth: 59.4}
  - name: Gillies Range Road
    road_class: secondary
    surface: paved
    odometer_km: {cairns: 0, gordonvale: 24.4, lake-eacham: 57.1}
  - name: Big Red Road
    road_class: tertiary
    surface: unpaved
    odometer_km: {birdsville: 0, big-red: 37.5}
  - name: Birdsville Developmental Road
    road_class: primary
    surface: unpaved
    odometer_km: {birdsville: 0, betoota: 156, morney: 244.5}
  - name: Diamantina Developmental Road
    road_class: primary
    surface: paved
    odometer_km: {morney: 0, windorah: 131.2, quilpie: 361, charleville: 578.8}
