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
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 29.3
    points:
      - {lat: -16.079, lng: 145.469}
      - {lat: -15.9819, lng: 145.419}
      - {lat: -15.9476, lng: 145.3183}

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
  facilities: {has_toilets: true, has_drinking_water: true, is_free: false}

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
