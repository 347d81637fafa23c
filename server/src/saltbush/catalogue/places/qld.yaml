qaa-line-western-section:
  name: 'QAA Line: Western Section'
  category: track
  description: >-
    Wide-spaced dunes and claypans east of Poeppel Corner, in Munga-Thirri National Park. Closed
    from 1 December to 15 March.
  importance: 90
  lat: -25.8891
  lng: 138.3986
  time_zone: Australia/Brisbane
  park_name: Munga-Thirri National Park
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 46.3
    points:
      - {lat: -25.8505, lng: 137.9392}
      - {lat: -25.8891, lng: 138.3986}

munga-thirri-bush-camping:
  name: Munga-Thirri Bush Camping
  osm_name: QAA Line
  category: campsite
  description: >-
    Not a campground: in this park you camp between the dunes, close to the QAA Line. This is a day
    west of Birdsville. Check the park's permit and fire rules first.
  importance: 70
  lat: -25.8891
  lng: 138.3986
  time_zone: Australia/Brisbane
  nearest_town: Birdsville
  park_name: Munga-Thirri National Park
  facilities: {has_toilets: false, has_drinking_water: false, requires_four_wheel_drive: true}

qaa-line:
  name: 'QAA Line: Eastern Section'
  category: track
  description: >-
    The Queensland end of a Simpson Desert crossing, over the tallest dunes and Eyre Creek to Big
    Red. Closed from 1 December to 15 March.
  importance: 90
  lat: -25.8982
  lng: 138.8528
  time_zone: Australia/Brisbane
  nearest_town: Birdsville
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 66
    points:
      - {lat: -25.8891, lng: 138.3986}
      - {lat: -25.8982, lng: 138.8528}
      - {lat: -25.8798, lng: 139.0537}

cairns:
  name: Cairns
  category: town
  description: >-
    Tropical city, and the place to prepare for the Daintree and Cape York.
  importance: 70
  lat: -16.92067
  lng: 145.77219
  time_zone: Australia/Brisbane
  is_coastal: true
  osm_reference: node/29405229
  facilities: {has_fuel: true, has_diesel: true}

mossman:
  name: Mossman
  category: town
  description: >-
    Sugar town under rainforest mountains, on the way to the Daintree.
  importance: 60
  lat: -16.46145
  lng: 145.37267
  time_zone: Australia/Brisbane
  is_coastal: true
  osm_reference: node/169580856
  facilities: {has_fuel: true}

mossman-gorge:
  name: Mossman Gorge
  category: other
  description: >-
    Clear water tumbles over granite boulders in Kuku Yalanji rainforest. A shuttle runs from the
    visitor centre.
  importance: 80
  lat: -16.47425
  lng: 145.34831
  time_zone: Australia/Brisbane
  nearest_town: Mossman
  osm_reference: way/200690064

mount-alexandra-lookout:
  name: Mount Alexandra Lookout
  category: lookout
  description: >-
    View over the mouth of the Daintree River to Snapper Island.
  importance: 70
  lat: -16.24586
  lng: 145.43604
  time_zone: Australia/Brisbane
  is_coastal: true
  nearest_town: Wonga Beach
  park_name: Daintree National Park
  osm_reference: node/286463585

noah-beach-campground:
  name: Noah Beach Campground
  category: campsite
  description: >-
    Small rainforest camp just behind the sand, south of Cape Tribulation. Crocodiles and stingers
    make the sea unsafe.
  importance: 80
  lat: -16.13417
  lng: 145.45208
  time_zone: Australia/Brisbane
  is_coastal: true
  nearest_town: Cape Tribulation
  park_name: Daintree National Park
  osm_reference: way/1335346642
  facilities: {has_toilets: true, has_drinking_water: false, has_showers: false, is_free: false}

bloomfield-track:
  name: Bloomfield Track
  category: track
  description: >-
    Rainforest road north from Cape Tribulation, with creek crossings and very steep climbs. Avoid
    it after heavy rain.
  importance: 90
  lat: -15.9819
  lng: 145.419
  time_zone: Australia/Brisbane
  is_coastal: true
  nearest_town: Ayton
  osm_name: Bloomfield Road
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 31.3
    points:
      - {lat: -16.079, lng: 145.469}
      - {lat: -15.9819, lng: 145.419}
      - {lat: -15.9476, lng: 145.3183}

lions-den-hotel:
  name: Lions Den Hotel
  category: campsite
  description: >-
    Riverside camping behind a timber and iron pub that dates from the tin-mining days.
  importance: 80
  lat: -15.70583
  lng: 145.22306
  time_zone: Australia/Brisbane
  nearest_town: Rossville
  osm_reference: node/1811183150
  facilities: {has_toilets: true}

cooktown:
  name: Cooktown
  category: town
  description: >-
    Town on the Endeavour River, where James Cook repaired his ship in 1770.
  importance: 80
  lat: -15.47266
  lng: 145.25342
  time_zone: Australia/Brisbane
  is_coastal: true
  osm_reference: node/248103256
  facilities: {has_fuel: true, has_diesel: true}

grassy-hill-lookout:
  name: Grassy Hill Lookout
  category: lookout
  description: >-
    Lighthouse hill with a view over Cooktown, the river and the Coral Sea.
  importance: 80
  lat: -15.46088
  lng: 145.25525
  time_zone: Australia/Brisbane
  is_coastal: true
  nearest_town: Cooktown
  osm_reference: node/1097718585

lakeland:
  name: Lakeland
  category: town
  description: >-
    Farming village where the Peninsula Developmental Road begins.
  importance: 60
  lat: -15.86088
  lng: 144.85785
  time_zone: Australia/Brisbane
  osm_reference: node/848390438
  facilities: {has_fuel: true}

laura:
  name: Laura
  category: town
  description: >-
    Small town in Quinkan country, known for its Aboriginal rock art.
  importance: 70
  lat: -15.56129
  lng: 144.44686
  time_zone: Australia/Brisbane
  osm_reference: node/244399885
  facilities: {has_fuel: true}

mareeba:
  name: Mareeba
  category: town
  description: >-
    Tableland town among coffee and mango farms, on the inland road to Cape York.
  importance: 60
  lat: -16.99323
  lng: 145.42243
  time_zone: Australia/Brisbane
  osm_reference: node/245382244
  facilities: {has_fuel: true, has_diesel: true}

lake-eacham:
  name: Lake Eacham
  category: swimming
  description: >-
    Clear crater lake ringed by rainforest on the Atherton Tableland.
  importance: 80
  lat: -17.28554
  lng: 145.62628
  time_zone: Australia/Brisbane
  nearest_town: Peeramon
  park_name: Crater Lakes National Park

millaa-millaa-falls:
  name: Millaa Millaa Falls
  category: swimming
  description: >-
    A curtain of water falling into a cold pool framed by tree ferns.
  importance: 80
  lat: -17.495
  lng: 145.6109
  time_zone: Australia/Brisbane
  nearest_town: Millaa Millaa
  facilities: {has_toilets: true}

chillagoe:
  name: Chillagoe
  category: town
  description: >-
    Outback town with limestone caves and the ruins of a copper smelter.
  importance: 80
  lat: -17.15412
  lng: 144.52317
  time_zone: Australia/Brisbane
  osm_reference: node/4074574918
  facilities: {has_fuel: true}

kalpowar-crossing-campground:
  name: Kalpowar Crossing Campground
  category: campsite
  description: >-
    Camp on the Normanby River in Rinyirru, known for barramundi. Crocodiles live here, and the park
    closes for the wet season.
  importance: 80
  lat: -14.91146
  lng: 144.21089
  time_zone: Australia/Brisbane
  nearest_town: Laura
  park_name: Rinyirru (Lakefield) National Park (Cape York Peninsula Aboriginal Land)
  osm_reference: node/1811180111
  facilities: {has_toilets: true}

lakefield-road:
  name: Lakefield Road
  category: track
  description: >-
    Dry-season road through Rinyirru, past lily lagoons and the termite mounds of Nifold Plain.
  importance: 70
  lat: -14.654
  lng: 143.987
  time_zone: Australia/Brisbane
  nearest_town: Laura
  track:
    length_km: 165.9
    points:
      - {lat: -15.3482, lng: 144.4485}
      - {lat: -14.9257, lng: 144.1982}
      - {lat: -14.654, lng: 143.987}
      - {lat: -14.7812, lng: 143.504}

hann-river-roadhouse:
  name: Hann River Roadhouse
  category: fuel
  description: >-
    Roadhouse with camping between Laura and Musgrave.
  importance: 60
  lat: -15.18935
  lng: 143.87293
  time_zone: Australia/Brisbane
  nearest_town: Laura
  osm_reference: node/5731498121
  facilities: {has_fuel: true}

musgrave-roadhouse:
  name: Musgrave Roadhouse
  category: fuel
  description: >-
    Former telegraph station with fuel, meals and camping.
  importance: 70
  lat: -14.78114
  lng: 143.50376
  time_zone: Australia/Brisbane
  nearest_town: Coen
  osm_reference: node/244322665
  facilities: {has_fuel: true}

coen:
  name: Coen
  category: town
  description: >-
    Small former gold town halfway up Cape York Peninsula.
  importance: 60
  lat: -13.94464
  lng: 143.19971
  time_zone: Australia/Brisbane
  osm_reference: node/244322662
  facilities: {has_fuel: true}

archer-river-roadhouse:
  name: Archer River Roadhouse
  category: fuel
  description: >-
    Roadhouse and campground just above the Archer River.
  importance: 70
  lat: -13.43807
  lng: 142.94148
  time_zone: Australia/Brisbane
  nearest_town: Coen
  osm_reference: node/4901596564
  facilities: {has_fuel: true}

weipa:
  name: Weipa
  category: town
  description: >-
    Bauxite town on the Gulf, with the peninsula's largest supermarket and workshops.
  importance: 70
  lat: -12.63866
  lng: 141.87109
  time_zone: Australia/Brisbane
  is_coastal: true
  osm_reference: node/2157032995
  facilities: {has_fuel: true}

moreton-telegraph-station:
  name: Moreton Telegraph Station
  category: campsite
  description: >-
    Grassy, shaded camp by the Wenlock River.
  importance: 70
  lat: -12.45347
  lng: 142.63933
  time_zone: Australia/Brisbane
  nearest_town: Lockhart River
  osm_reference: way/347410394

bramwell-junction-roadhouse:
  name: Bramwell Junction Roadhouse
  category: fuel
  description: >-
    The last fuel before the Old Telegraph Track. Trades in the dry season.
  importance: 70
  lat: -12.09277
  lng: 142.55885
  time_zone: Australia/Brisbane
  nearest_town: Weipa
  osm_reference: node/1624832796
  facilities: {has_fuel: true}

old-telegraph-track-southern-section:
  name: 'Old Telegraph Track: Southern Section'
  category: track
  description: >-
    Cape York's famous track, with steep, deep creek crossings such as Palm Creek and Gunshot. Dry
    season only. Travel in company, with recovery gear.
  importance: 100
  lat: -11.7927
  lng: 142.4956
  time_zone: Australia/Brisbane
  nearest_town: Injinoo
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 70.2
    points:
      - {lat: -12.093, lng: 142.5587}
      - {lat: -12.0594, lng: 142.5513}
      - {lat: -11.957, lng: 142.5295}
      - {lat: -11.8984, lng: 142.517}
      - {lat: -11.8344, lng: 142.5026}
      - {lat: -11.7927, lng: 142.4956}
      - {lat: -11.7255, lng: 142.479}
      - {lat: -11.651, lng: 142.4575}
      - {lat: -11.5692, lng: 142.448}
      - {lat: -11.526, lng: 142.442}

fruit-bat-falls:
  name: Fruit Bat Falls
  category: swimming
  description: >-
    A wide, low waterfall with a clear pool, and a welcome wash after the dust. Day use only.
  importance: 90
  lat: -11.43939
  lng: 142.43467
  time_zone: Australia/Brisbane
  nearest_town: Injinoo
  osm_reference: node/244314247
  facilities: {has_toilets: true}

eliot-falls-campground:
  name: Eliot Falls Campground
  category: campsite
  description: >-
    Camp near Eliot and Twin falls on the northern part of the Old Telegraph Track.
  importance: 80
  lat: -11.38743
  lng: 142.41395
  time_zone: Australia/Brisbane
  nearest_town: Injinoo
  osm_reference: way/865835696
  facilities: {is_free: false, requires_four_wheel_drive: true}

bamaga:
  name: Bamaga
  category: town
  description: >-
    The main community and supply point at the top of Cape York.
  importance: 60
  lat: -10.88951
  lng: 142.38912
  time_zone: Australia/Brisbane
  is_coastal: true
  osm_reference: node/244301764
  facilities: {has_fuel: true}

punsand-bay:
  name: Punsand Bay
  category: campsite
  description: >-
    Beachfront camp looking over Torres Strait, close to the Tip. Crocodiles live in these waters.
  importance: 80
  lat: -10.72158
  lng: 142.46233
  time_zone: Australia/Brisbane
  is_coastal: true
  nearest_town: Seisia
  osm_reference: way/868633825
  facilities: {has_toilets: true, has_showers: true}

pajinka-road:
  name: Pajinka Road
  category: track
  description: >-
    The last dirt road north, through the rainforest of the Lockerbie Scrub. From its end, a rocky
    walk leads to the Tip of Cape York.
  importance: 100
  lat: -10.7877
  lng: 142.4626
  time_zone: Australia/Brisbane
  nearest_town: Seisia
  track:
    length_km: 34
    points:
      - {lat: -10.8894, lng: 142.3888}
      - {lat: -10.7877, lng: 142.4626}
      - {lat: -10.693, lng: 142.533}

brisbane:
  name: Brisbane
  category: town
  description: >-
    The state capital, a few hours south of the Cooloola sand country.
  importance: 60
  lat: -27.46896
  lng: 153.0235
  time_zone: Australia/Brisbane
  osm_reference: node/1546628274
  facilities: {has_fuel: true, has_diesel: true}

glass-house-mountains-lookout:
  name: Glass House Mountains Lookout
  category: lookout
  description: >-
    View of the volcanic peaks that rise from the plain behind the Sunshine Coast.
  importance: 70
  lat: -26.93175
  lng: 152.89473
  time_zone: Australia/Brisbane
  nearest_town: Beerburrum
  osm_reference: way/93048111
  facilities: {has_toilets: true, is_free: true}

kenilworth:
  name: Kenilworth
  category: town
  description: >-
    Mary Valley dairy town, close to the forests of the Conondale Range.
  importance: 60
  lat: -26.59535
  lng: 152.72726
  time_zone: Australia/Brisbane
  osm_reference: node/137104451
  facilities: {has_fuel: true, has_diesel: true}

charlie-moreland-campground:
  name: Charlie Moreland Campground
  category: campsite
  description: >-
    Large, grassy forest camp beside Little Yabba Creek.
  importance: 70
  lat: -26.61566
  lng: 152.65064
  time_zone: Australia/Brisbane
  nearest_town: Cambroon
  osm_reference: way/30914330
  facilities: {has_toilets: true, is_free: false}

gympie:
  name: Gympie
  category: town
  description: >-
    Old gold town on the Mary River, at the turn-off to Rainbow Beach.
  importance: 60
  lat: -26.19005
  lng: 152.66003
  time_zone: Australia/Brisbane
  osm_reference: node/1882969315
  facilities: {has_fuel: true}

rainbow-beach:
  name: Rainbow Beach
  category: town
  description: >-
    Beach town named for its coloured sand cliffs, and the gateway to Cooloola and K'gari.
  importance: 80
  lat: -25.90359
  lng: 153.08972
  time_zone: Australia/Brisbane
  is_coastal: true
  osm_reference: node/68561227
  facilities: {has_fuel: true}

carlo-sandblow:
  name: Carlo Sandblow
  category: lookout
  description: >-
    A short walk leads onto a huge bowl of wind-blown sand above the sea.
  importance: 80
  lat: -25.91049
  lng: 153.09608
  time_zone: Australia/Brisbane
  is_coastal: true
  nearest_town: Rainbow Beach
  osm_reference: node/5748997944

freshwater-campground:
  name: Freshwater Campground
  category: campsite
  description: >-
    Camp among scribbly gums behind Teewah Beach. A vehicle permit is needed.
  importance: 80
  lat: -26.00321
  lng: 153.14927
  time_zone: Australia/Brisbane
  is_coastal: true
  nearest_town: Rainbow Beach
  park_name: Great Sandy National Park
  osm_reference: way/199289636
  facilities: {has_toilets: true, has_showers: true, requires_four_wheel_drive: true}

freshwater-road:
  name: Freshwater Road
  category: track
  description: >-
    Sand track through Cooloola's rainforest to Teewah Beach. A vehicle permit is needed.
  importance: 70
  lat: -25.9506
  lng: 153.1143
  time_zone: Australia/Brisbane
  is_coastal: true
  nearest_town: Rainbow Beach
  park_name: Great Sandy National Park
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 14.4
    points:
      - {lat: -25.9418, lng: 153.0805}
      - {lat: -25.9506, lng: 153.1143}
      - {lat: -26.0034, lng: 153.1487}

townsville:
  name: Townsville
  category: town
  description: >-
    The largest city in North Queensland.
  importance: 60
  lat: -19.25694
  lng: 146.82395
  time_zone: Australia/Brisbane
  is_coastal: true
  osm_reference: node/31446304
  facilities: {has_fuel: true}

mackay:
  name: Mackay
  category: town
  description: >-
    Sugar city on the Bruce Highway.
  importance: 60
  lat: -21.14196
  lng: 149.18652
  time_zone: Australia/Brisbane
  is_coastal: true
  osm_reference: node/1875557678
  facilities: {has_fuel: true, has_diesel: true}

rockhampton:
  name: Rockhampton
  category: town
  description: >-
    Beef city on the Fitzroy River, at the Tropic of Capricorn.
  importance: 60
  lat: -23.37821
  lng: 150.51342
  time_zone: Australia/Brisbane
  osm_reference: node/2014326094
  facilities: {has_fuel: true, has_diesel: true}

gin-gin:
  name: Gin Gin
  category: town
  description: >-
    Bruce Highway town inland from Bundaberg.
  importance: 60
  lat: -24.99283
  lng: 151.95722
  time_zone: Australia/Brisbane
  osm_reference: node/244444941
  facilities: {has_fuel: true}

emerald:
  name: Emerald
  category: town
  description: >-
    Service town of the Central Highlands, near the sapphire fields.
  importance: 60
  lat: -23.52631
  lng: 148.16186
  time_zone: Australia/Brisbane
  osm_reference: node/1825242871
  facilities: {has_fuel: true, has_diesel: true}

charters-towers:
  name: Charters Towers
  category: town
  description: >-
    Gold-rush city of grand old buildings, inland from Townsville.
  importance: 60
  lat: -20.07141
  lng: 146.27098
  time_zone: Australia/Brisbane
  osm_reference: node/1974780324
  facilities: {has_fuel: true, has_diesel: true}

belyando-crossing-campground:
  name: Belyando Crossing Campground
  category: campsite
  description: >-
    Roadhouse camp between Clermont and Charters Towers.
  importance: 60
  lat: -21.53167
  lng: 146.85947
  time_zone: Australia/Brisbane
  osm_reference: node/1811161671
  facilities: {has_toilets: true, has_showers: true}

belyando-crossing-roadhouse:
  name: Belyando Crossing Roadhouse
  category: fuel
  description: >-
    Roadhouse about halfway between Clermont and Charters Towers.
  importance: 60
  lat: -21.53254
  lng: 146.8592
  time_zone: Australia/Brisbane
  osm_reference: node/1927165943
  facilities: {has_fuel: true, has_toilets: true, has_showers: true}

pentland:
  name: Pentland
  category: town
  description: >-
    Small Flinders Highway town between Charters Towers and Hughenden.
  importance: 60
  lat: -20.52361
  lng: 145.3993
  time_zone: Australia/Brisbane
  osm_reference: node/1789411259
  facilities: {has_fuel: true, has_diesel: true}

hughenden:
  name: Hughenden
  category: town
  description: >-
    Flinders Highway town in dinosaur fossil country.
  importance: 60
  lat: -20.84224
  lng: 144.20029
  time_zone: Australia/Brisbane
  osm_reference: node/278232907
  facilities: {has_fuel: true, has_diesel: true}

pyramid-campground:
  name: Pyramid Campground
  category: campsite
  description: >-
    Camp on the rim of Porcupine Gorge, with a steep walk down to its sandstone floor.
  importance: 80
  lat: -20.34534
  lng: 144.46067
  time_zone: Australia/Brisbane
  nearest_town: Hughenden
  park_name: Porcupine Gorge National Park
  osm_reference: node/1811192843
  facilities: {has_toilets: true, is_free: false}

cloncurry:
  name: Cloncurry
  category: town
  description: >-
    Copper and cattle town where the Flying Doctor service began.
  importance: 60
  lat: -20.70519
  lng: 140.50583
  time_zone: Australia/Brisbane
  osm_reference: node/247813239
  facilities: {has_fuel: true}

mount-isa:
  name: Mount Isa
  category: town
  description: >-
    Mining city with every service, in the red ranges of the north-west.
  importance: 60
  lat: -20.72899
  lng: 139.49315
  time_zone: Australia/Brisbane
  osm_reference: node/247812099
  facilities: {has_fuel: true, has_diesel: true}

camooweal:
  name: Camooweal
  category: town
  description: >-
    The last town and fuel before the Northern Territory border.
  importance: 60
  lat: -19.92168
  lng: 138.12013
  time_zone: Australia/Brisbane
  osm_reference: node/310203338
  facilities: {has_fuel: true}

normanton:
  name: Normanton
  category: town
  description: >-
    Gulf town on the Norman River, and home of the Gulflander train.
  importance: 60
  lat: -17.67092
  lng: 141.07804
  time_zone: Australia/Brisbane
  osm_reference: node/247813265
  facilities: {has_fuel: true}

georgetown:
  name: Georgetown
  category: town
  description: >-
    Small goldfield town on the Savannah Way.
  importance: 60
  lat: -18.28979
  lng: 143.54766
  time_zone: Australia/Brisbane
  osm_reference: node/3768315714
  facilities: {has_fuel: true}

winton:
  name: Winton
  category: town
  description: >-
    Outback town known for dinosaur fossils, boulder opal and Waltzing Matilda.
  importance: 80
  lat: -22.38452
  lng: 143.03648
  time_zone: Australia/Brisbane
  osm_reference: node/247811870
  facilities: {has_fuel: true, has_diesel: true}

longreach:
  name: Longreach
  category: town
  description: >-
    Home of the Stockman's Hall of Fame and the Qantas Founders Museum.
  importance: 70
  lat: -23.43784
  lng: 144.25869
  time_zone: Australia/Brisbane
  osm_reference: node/90130799
  facilities: {has_fuel: true}

boulia:
  name: Boulia
  category: town
  description: >-
    Channel Country town known for the mysterious Min Min light.
  importance: 70
  lat: -22.91032
  lng: 139.91085
  time_zone: Australia/Brisbane
  osm_reference: node/1973651767
  facilities: {has_fuel: true}

bedourie:
  name: Bedourie
  category: town
  description: >-
    Small desert town with an artesian spa, between Boulia and Birdsville.
  importance: 60
  lat: -24.35959
  lng: 139.47024
  time_zone: Australia/Brisbane
  osm_reference: node/1971645627
  facilities: {has_fuel: true}

birdsville:
  name: Birdsville
  category: town
  description: >-
    Famous for its pub and its races, between the Simpson Desert and Sturt Stony Desert.
  importance: 90
  lat: -25.89806
  lng: 139.35231
  time_zone: Australia/Brisbane
  osm_reference: node/1971543681
  facilities: {has_fuel: true}

big-red:
  name: Big Red
  category: lookout
  description: >-
    Nappanerica is the first and tallest dune of the Simpson Desert when coming from Birdsville.
    Best at sunset.
  importance: 90
  lat: -25.87991
  lng: 139.05367
  time_zone: Australia/Brisbane
  nearest_town: Birdsville
  osm_reference: node/1985567679
  facilities: {requires_four_wheel_drive: true}

windorah:
  name: Windorah
  category: town
  description: >-
    Small town near Cooper Creek, with red sandhills nearby. Heading west, the next fuel is in
    Birdsville.
  importance: 70
  lat: -25.42048
  lng: 142.65482
  time_zone: Australia/Brisbane
  osm_reference: node/1918518240
  facilities: {has_fuel: true, has_diesel: true}

betoota:
  name: Betoota
  category: campsite
  description: >-
    Bush camping by a lone sandstone pub on the gibber plains east of Birdsville.
  importance: 70
  lat: -25.69333
  lng: 140.74778
  time_zone: Australia/Brisbane
  nearest_town: Birdsville
  osm_reference: node/1811162304

quilpie:
  name: Quilpie
  category: town
  description: >-
    Boulder opal town at the end of the western railway.
  importance: 60
  lat: -26.61529
  lng: 144.26961
  time_zone: Australia/Brisbane
  osm_reference: node/246024896
  facilities: {has_fuel: true, has_diesel: true}

charleville:
  name: Charleville
  category: town
  description: >-
    Mulga country town on the Warrego River, known for bilbies and stargazing.
  importance: 60
  lat: -26.40627
  lng: 146.24204
  time_zone: Australia/Brisbane
  osm_reference: node/246024073
  facilities: {has_fuel: true, has_diesel: true}

cunnamulla:
  name: Cunnamulla
  category: town
  description: >-
    Wool town on the Warrego River.
  importance: 60
  lat: -28.0707
  lng: 145.68387
  time_zone: Australia/Brisbane
  osm_reference: node/246087334
  facilities: {has_fuel: true, has_diesel: true}

roma:
  name: Roma
  category: town
  description: >-
    Cattle and gas town whose streets are lined with bottle trees.
  importance: 60
  lat: -26.57104
  lng: 148.78681
  time_zone: Australia/Brisbane
  osm_reference: node/1895756363
  facilities: {has_fuel: true, has_diesel: true}

goondiwindi:
  name: Goondiwindi
  category: town
  description: >-
    Border town on the Macintyre River.
  importance: 60
  lat: -28.54717
  lng: 150.30738
  time_zone: Australia/Brisbane
  osm_reference: node/197443787
  facilities: {has_fuel: true, has_diesel: true}

toowoomba:
  name: Toowoomba
  category: town
  description: >-
    Large city on the edge of the Great Dividing Range.
  importance: 60
  lat: -27.56102
  lng: 151.95335
  time_zone: Australia/Brisbane
  osm_reference: node/19949789
  facilities: {has_fuel: true, has_diesel: true}

miles:
  name: Miles
  category: town
  description: >-
    Western Downs town at a highway crossroads.
  importance: 60
  lat: -26.65972
  lng: 150.18556
  time_zone: Australia/Brisbane
  osm_reference: node/1771100598
  facilities: {has_fuel: true}

st-george:
  name: St George
  category: town
  description: >-
    Cotton town on the Balonne River.
  importance: 60
  lat: -28.03672
  lng: 148.5808
  time_zone: Australia/Brisbane
  osm_reference: node/1964419687
  facilities: {has_fuel: true, has_diesel: true}

taroom:
  name: Taroom
  category: town
  description: >-
    Cattle town on the Dawson River.
  importance: 60
  lat: -25.6407
  lng: 149.7982
  time_zone: Australia/Brisbane
  osm_reference: node/1558893171
  facilities: {has_fuel: true, has_diesel: true}

rolleston:
  name: Rolleston
  category: town
  description: >-
    Small town at the northern end of the Carnarvon Highway.
  importance: 60
  lat: -24.46346
  lng: 148.62294
  time_zone: Australia/Brisbane
  osm_reference: node/1829482148
  facilities: {has_fuel: true}

barcaldine:
  name: Barcaldine
  category: town
  description: >-
    Outback town remembered for the shearers' strike of 1891.
  importance: 60
  lat: -23.55515
  lng: 145.28732
  time_zone: Australia/Brisbane
  osm_reference: node/1837486209
  facilities: {has_fuel: true, has_diesel: true}

blackall:
  name: Blackall
  category: town
  description: >-
    Barcoo River town with a historic steam-driven woolscour.
  importance: 60
  lat: -24.42317
  lng: 145.46485
  time_zone: Australia/Brisbane
  osm_reference: node/891103821
  facilities: {has_fuel: true}

clermont:
  name: Clermont
  category: town
  description: >-
    Old gold and coal town on the inland road north.
  importance: 60
  lat: -22.82467
  lng: 147.64031
  time_zone: Australia/Brisbane
  osm_reference: node/289648322
  facilities: {has_fuel: true, has_diesel: true}

julia-creek:
  name: Julia Creek
  category: town
  description: >-
    Cattle town on the Flinders Highway.
  importance: 60
  lat: -20.65685
  lng: 141.74505
  time_zone: Australia/Brisbane
  osm_reference: node/278222419
  facilities: {has_fuel: true, has_diesel: true}

burke-and-wills-campground:
  name: Burke & Wills Campground
  category: campsite
  description: >-
    Roadhouse camp between Cloncurry and the Gulf.
  importance: 60
  lat: -19.22765
  lng: 140.34755
  time_zone: Australia/Brisbane
  osm_reference: node/1811163596
  facilities: {has_toilets: true, has_showers: true}

burke-and-wills-roadhouse:
  name: Burke and Wills Roadhouse
  category: fuel
  description: >-
    Crossroads roadhouse between Cloncurry and Normanton.
  importance: 60
  lat: -19.22693
  lng: 140.34721
  time_zone: Australia/Brisbane
  nearest_town: Gregory
  osm_reference: node/2387285226
  facilities: {has_fuel: true}

warwick:
  name: Warwick
  category: town
  description: >-
    Darling Downs town of sandstone buildings.
  importance: 60
  lat: -28.21632
  lng: 152.0327
  time_zone: Australia/Brisbane
  osm_reference: node/1817489924
  facilities: {has_fuel: true, has_diesel: true}

boonah:
  name: Boonah
  category: town
  description: >-
    Farming town among the peaks of the Scenic Rim.
  importance: 60
  lat: -27.9969
  lng: 152.68196
  time_zone: Australia/Brisbane
  osm_reference: node/222499640
  facilities: {has_fuel: true, has_diesel: true}

carrs-lookout:
  name: Carr's Lookout
  category: lookout
  description: >-
    Roadside view over the head of the Condamine River to Wilsons Peak. The road from Boonah is too
    steep for caravans.
  importance: 70
  lat: -28.29324
  lng: 152.41733
  time_zone: Australia/Brisbane
  nearest_town: Killarney
  osm_reference: node/2515603829

queen-mary-falls-lookout:
  name: Queen Mary Falls Lookout
  category: lookout
  description: >-
    A short walk to where Spring Creek drops 40 m into a rainforest gorge.
  importance: 80
  lat: -28.33951
  lng: 152.37307
  time_zone: Australia/Brisbane
  nearest_town: Killarney
  park_name: Main Range National Park
  osm_reference: node/1557127475

stanthorpe:
  name: Stanthorpe
  category: town
  description: >-
    Cool, high town among the vineyards and orchards of the Granite Belt.
  importance: 70
  lat: -28.656
  lng: 151.93383
  time_zone: Australia/Brisbane
  osm_reference: node/92410551
  facilities: {has_fuel: true, has_diesel: true}

castle-rock-camping-area:
  name: Castle Rock Camping Area
  category: campsite
  description: >-
    Camp among Girraween's granite domes, at the start of the walks to Castle Rock and the Pyramid.
  importance: 80
  lat: -28.83569
  lng: 151.93843
  time_zone: Australia/Brisbane
  nearest_town: Wallangarra
  park_name: Girraween National Park
  osm_reference: way/566678126
  facilities: {has_toilets: true}

dandabah-picnic-area:
  name: Dandabah Picnic Area
  category: other
  description: >-
    Wallabies on the lawn, and rainforest walks under the largest stand of bunya pines.
  importance: 80
  lat: -26.87856
  lng: 151.5987
  time_zone: Australia/Brisbane
  nearest_town: Bunya Mountains
  park_name: Bunya Mountains National Park
  osm_reference: node/5483829830
  facilities: {has_toilets: true}

burtons-well-camp-area:
  name: Burton's Well Camp Area
  category: campsite
  description: >-
    Grassy tent camp high in the Bunya Mountains, below Mount Kiangarow.
  importance: 70
  lat: -26.8349
  lng: 151.55202
  time_zone: Australia/Brisbane
  nearest_town: Bunya Mountains
  park_name: Bunya Mountains National Park
  osm_reference: way/570401044
  facilities: {has_toilets: true}

kingaroy:
  name: Kingaroy
  category: town
  description: >-
    Peanut-growing town on the red soil of the South Burnett.
  importance: 60
  lat: -26.54126
  lng: 151.83942
  time_zone: Australia/Brisbane
  osm_reference: node/364652062
  facilities: {has_fuel: true, has_diesel: true}

agnes-water:
  name: Agnes Water
  category: town
  description: >-
    Surf town beside Seventeen Seventy, at the southern end of the Great Barrier Reef.
  importance: 80
  lat: -24.21233
  lng: 151.90302
  time_zone: Australia/Brisbane
  is_coastal: true
  osm_reference: node/316896038
  facilities: {has_fuel: true}

injune:
  name: Injune
  category: town
  description: >-
    Cattle town, and the last fuel before Carnarvon Gorge from the south.
  importance: 60
  lat: -25.84317
  lng: 148.5662
  time_zone: Australia/Brisbane
  osm_reference: node/423605433
  facilities: {has_fuel: true, has_diesel: true}

sandstone-park:
  name: Sandstone Park
  category: campsite
  description: >-
    Ridge-top camp with a view of the cliffs at the mouth of Carnarvon Gorge.
  importance: 80
  lat: -25.0733
  lng: 148.27808
  time_zone: Australia/Brisbane
  nearest_town: Injune
  osm_reference: way/1183842639
  facilities: {has_toilets: true, is_free: false}

carnarvon-gorge:
  name: Carnarvon Gorge
  category: other
  description: >-
    White sandstone cliffs, fan palms and Aboriginal rock art, on walks along Carnarvon Creek.
  importance: 90
  lat: -25.06659
  lng: 148.25012
  time_zone: Australia/Brisbane
  nearest_town: Injune
  park_name: Carnarvon National Park

gayndah:
  name: Gayndah
  category: town
  description: >-
    Citrus town on the Burnett River.
  importance: 60
  lat: -25.6246
  lng: 151.60835
  time_zone: Australia/Brisbane
  osm_reference: node/246283163
  facilities: {has_fuel: true, has_diesel: true}

biloela:
  name: Biloela
  category: town
  description: >-
    Service town of the Callide Valley.
  importance: 60
  lat: -24.39977
  lng: 150.51419
  time_zone: Australia/Brisbane
  osm_reference: node/247805969
  facilities: {has_fuel: true, has_diesel: true}

augathella:
  name: Augathella
  category: town
  description: >-
    Small Warrego River town on the Landsborough Highway.
  importance: 60
  lat: -25.79685
  lng: 146.58915
  time_zone: Australia/Brisbane
  osm_reference: node/2284179400
  facilities: {has_fuel: true}

greenvale:
  name: Greenvale
  category: town
  description: >-
    Former nickel town on the inland road to the Gulf.
  importance: 60
  lat: -18.999
  lng: 144.979
  time_zone: Australia/Brisbane
  facilities: {has_fuel: true}

dalby:
  name: Dalby
  category: town
  description: >-
    Grain and cotton town on the Darling Downs.
  importance: 60
  lat: -27.18226
  lng: 151.26342
  time_zone: Australia/Brisbane
  osm_reference: node/21292397
  facilities: {has_fuel: true, has_diesel: true}
