broome:
  name: Broome
  category: town
  description: >-
    Pearling town on Roebuck Bay, and the western gateway to the Kimberley.
  importance: 80
  lat: -17.95669
  lng: 122.22402
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/53919243
  facilities: {has_fuel: true}

james-price-point:
  name: James Price Point
  category: campsite
  description: >-
    Walmadany has bush camping by red cliffs and white sand north of Broome, with no facilities. The
    road is sandy.
  importance: 80
  lat: -17.48361
  lng: 122.14923
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Broome
  osm_reference: node/13826311301

derby:
  name: Derby
  category: town
  description: >-
    Town of boab trees and huge tides, at the western end of the Gibb River Road.
  importance: 70
  lat: -17.30319
  lng: 123.62872
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/316203762
  facilities: {has_fuel: true}

gibb-river-road-derby-to-windjana:
  name: 'Gibb River Road: Derby to Windjana'
  category: track
  description: >-
    The easy western end of the Gibb, across plains of boabs and termite mounds. Floods in the wet
    season.
  importance: 70
  lat: -17.4176
  lng: 124.1029
  time_zone: Australia/Perth
  nearest_town: Mowanjum
  track:
    length_km: 119.3
    points:
      - {lat: -17.3441, lng: 123.6646}
      - {lat: -17.4176, lng: 124.1029}
      - {lat: -17.3954, lng: 124.7544}

gibb-river-road-windjana-to-bell-gorge:
  name: 'Gibb River Road: Windjana to Bell Gorge'
  category: track
  description: >-
    Winds through the Napier Range and climbs into the Wunaamin Miliwundi Ranges. Dry season only.
  importance: 90
  lat: -17.1161
  lng: 125.1702
  time_zone: Australia/Perth
  nearest_town: Imintji
  track:
    length_km: 94.3
    points:
      - {lat: -17.3954, lng: 124.7544}
      - {lat: -17.1161, lng: 125.1702}
      - {lat: -17.1502, lng: 125.3861}

gibb-river-road-bell-gorge-to-galvans-gorge:
  name: 'Gibb River Road: Bell Gorge to Galvans Gorge'
  category: track
  description: >-
    Past Imintji and over the Phillips Range, in the heart of the gorge country. Dry season only.
  importance: 90
  lat: -17.0295
  lng: 125.6362
  time_zone: Australia/Perth
  nearest_town: Imintji
  track:
    length_km: 72.8
    points:
      - {lat: -17.1502, lng: 125.3861}
      - {lat: -17.0295, lng: 125.6362}
      - {lat: -16.7986, lng: 125.8442}

gibb-river-road-mount-barnett-to-ellenbrae:
  name: 'Gibb River Road: Mount Barnett to Ellenbrae'
  category: track
  description: >-
    The long, corrugated middle of the Gibb, through cattle country and past the Kalumburu turn-off.
    Dry season only.
  importance: 90
  lat: -16.119
  lng: 126.52
  time_zone: Australia/Perth
  nearest_town: Ngallagunda
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 177.3
    points:
      - {lat: -16.7167, lng: 125.9275}
      - {lat: -16.119, lng: 126.52}
      - {lat: -16.0014, lng: 127.0562}

gibb-river-road-ellenbrae-to-el-questro:
  name: 'Gibb River Road: Ellenbrae to El Questro'
  category: track
  description: >-
    Fords the Durack, then the Pentecost River under the Cockburn Range. Crocodiles live here, so
    never wade a crossing. Dry season only.
  importance: 100
  lat: -15.797
  lng: 127.882
  time_zone: Australia/Perth
  nearest_town: Wyndham
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 136.5
    points:
      - {lat: -16.0014, lng: 127.0562}
      - {lat: -15.797, lng: 127.882}
      - {lat: -15.9193, lng: 128.035}

windjana-gorge-campground:
  name: Windjana Gorge Campground
  category: campsite
  description: >-
    Camp under the walls of an ancient limestone reef at Bandilngan, where freshwater crocodiles
    bask along the river.
  importance: 90
  lat: -17.41266
  lng: 124.94185
  time_zone: Australia/Perth
  nearest_town: Imintji
  osm_reference: way/484653029
  facilities: {has_toilets: true, is_free: false}

tunnel-creek:
  name: Tunnel Creek
  category: other
  description: >-
    Wade by torchlight through Dimalurru, a cave that runs right through the Napier Range.
  importance: 90
  lat: -17.60765
  lng: 125.14569
  time_zone: Australia/Perth
  nearest_town: Imintji
  osm_reference: node/331262906
  facilities: {has_toilets: true}

silent-grove-campground:
  name: Silent Grove Campground
  category: campsite
  description: >-
    Dulundi is the nearest camp to Bell Gorge. Dry season only.
  importance: 80
  lat: -17.06682
  lng: 125.24826
  time_zone: Australia/Perth
  nearest_town: Imintji
  park_name: Wunaamin Conservation Park
  osm_reference: node/1811194802
  facilities: {has_toilets: true, has_drinking_water: false, has_showers: true}

bell-gorge:
  name: Bell Gorge
  category: swimming
  description: >-
    Dalmanyi's tiered waterfall drops into a deep pool between red cliffs, at the end of a rocky
    walk.
  importance: 90
  lat: -17.00012
  lng: 125.207
  time_zone: Australia/Perth
  nearest_town: Imintji
  park_name: Wunaamin Conservation Park
  osm_reference: node/4287965792
  facilities: {has_toilets: true}

galvans-gorge:
  name: Galvans Gorge
  category: swimming
  description: >-
    A short walk from the road to a shady pool, with a boab standing above the waterfall.
  importance: 80
  lat: -16.79968
  lng: 125.84387
  time_zone: Australia/Perth
  nearest_town: Kupungarri

mount-barnett-roadhouse:
  name: Mount Barnett Roadhouse
  category: fuel
  description: >-
    The main fuel stop and store on the Gibb River Road. Pay here for Manning Gorge.
  importance: 70
  lat: -16.71668
  lng: 125.92752
  time_zone: Australia/Perth
  nearest_town: Kupungarri
  osm_name: Kupungarri
  osm_reference: node/312165823
  facilities: {has_fuel: true}

manning-gorge-campground:
  name: Manning Gorge Campground
  category: campsite
  description: >-
    Camp among boabs by a sandy river pool, at the start of the walk to Manning Falls.
  importance: 90
  lat: -16.65763
  lng: 125.92838
  time_zone: Australia/Perth
  nearest_town: Kupungarri
  osm_reference: way/769562103

drysdale-river-station:
  name: Drysdale River Station
  category: fuel
  description: >-
    Cattle station with fuel, meals and camping, on the way to the Mitchell Plateau. Ring ahead to
    check its hours.
  importance: 70
  lat: -15.7028
  lng: 126.37915
  time_zone: Australia/Perth
  nearest_town: Ngallagunda
  osm_reference: node/311943544
  facilities: {has_fuel: true}

drysdale-river-station-campground:
  name: Drysdale River Station Campground
  category: campsite
  description: >-
    Homestead camp that breaks the drive to the Mitchell Plateau.
  importance: 70
  lat: -15.70204
  lng: 126.3809
  time_zone: Australia/Perth
  nearest_town: Ngallagunda
  osm_reference: node/316594339

mitchell-falls-campground:
  name: Mitchell Falls Campground
  category: campsite
  description: >-
    Remote camp at the start of the walk to the four tiers of Punamii-Uunpuu. The road is very
    rough, and a visitor pass is needed.
  importance: 90
  lat: -14.82235
  lng: 125.71712
  time_zone: Australia/Perth
  nearest_town: Kalumburu
  park_name: Mitchell River National Park
  osm_reference: node/311947358
  facilities: {has_toilets: true, requires_four_wheel_drive: true}

ringers-camp-ellenbrae:
  name: Ringers Camp, Ellenbrae
  category: campsite
  description: >-
    Station camp on the eastern Gibb, known for its scones.
  importance: 70
  lat: -15.96454
  lng: 127.05969
  time_zone: Australia/Perth
  nearest_town: Ngallagunda
  osm_name: Ringers
  osm_reference: node/1811172940

cockburn-ranges-lookout:
  name: Cockburn Ranges Lookout
  category: lookout
  description: >-
    Roadside view over the Pentecost River to the red ramparts of the Cockburn Range. Best late in
    the day.
  importance: 80
  lat: -15.74618
  lng: 127.82575
  time_zone: Australia/Perth
  nearest_town: Wyndham
  osm_reference: node/3186040717

el-questro-campground:
  name: El Questro Campground
  category: campsite
  description: >-
    Riverside camp on a huge property of gorges, thermal springs and 4WD tracks, with a store and
    fuel in the dry season. A visitor permit is needed.
  importance: 90
  lat: -16.01
  lng: 127.98
  time_zone: Australia/Perth
  nearest_town: Wyndham
  osm_reference: node/316594343
  facilities: {has_drinking_water: true, has_showers: true, has_fuel: true}

emma-gorge:
  name: Emma Gorge
  category: swimming
  description: >-
    A rocky walk leads to a cold pool under a high, dripping cliff. An El Questro permit is needed.
  importance: 80
  lat: -15.90126
  lng: 128.13016
  time_zone: Australia/Perth
  nearest_town: Wyndham
  osm_reference: node/3114694582

wyndham:
  name: Wyndham
  category: town
  description: >-
    Old port town on Cambridge Gulf.
  importance: 60
  lat: -15.4868
  lng: 128.12362
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/30480029
  facilities: {has_fuel: true}

five-rivers-lookout:
  name: Five Rivers Lookout
  category: lookout
  description: >-
    View from the Bastion over tidal flats and the rivers that feed Cambridge Gulf.
  importance: 80
  lat: -15.45085
  lng: 128.11971
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Wyndham
  osm_reference: node/30480007
  facilities: {has_toilets: true}

parry-creek-farm:
  name: Parry Creek Farm Camping Area
  category: campsite
  description: >-
    Shady camp beside a billabong, close to the bird hide at Parry Lagoons.
  importance: 70
  lat: -15.59757
  lng: 128.27858
  time_zone: Australia/Perth
  nearest_town: Wyndham
  osm_reference: node/1811191425

kununurra:
  name: Kununurra
  category: town
  description: >-
    Irrigation town on the Ord River, with every service for the East Kimberley.
  importance: 70
  lat: -15.77309
  lng: 128.73884
  time_zone: Australia/Perth
  osm_reference: node/30480122
  facilities: {has_fuel: true, has_diesel: true}

lake-argyle-resort:
  name: Lake Argyle Resort
  category: campsite
  description: >-
    Camp on a hill above the vast lake held back by the Ord River Dam.
  importance: 80
  lat: -16.11274
  lng: 128.74066
  time_zone: Australia/Perth
  nearest_town: Kununurra
  osm_reference: way/1206032287

warmun:
  name: Warmun
  category: town
  description: >-
    Gija community with a highway roadhouse, north of the Purnululu turn-off.
  importance: 60
  lat: -17.02903
  lng: 128.21204
  time_zone: Australia/Perth
  osm_reference: node/1963381155
  facilities: {has_fuel: true}

bungle-bungle-caravan-park:
  name: Bungle Bungle Caravan Park
  category: campsite
  description: >-
    Station camp at the Purnululu turn-off, where you can leave a van before the rough road in.
  importance: 70
  lat: -17.4383
  lng: 127.99934
  time_zone: Australia/Perth
  nearest_town: Warmun
  osm_reference: node/3926534451
  facilities: {is_free: false}

kurrajong-campground:
  name: Kurrajong Campground
  category: campsite
  description: >-
    Purnululu's northern camp, on the way to Echidna Chasm, with a sunset view of the range.
  importance: 80
  lat: -17.38619
  lng: 128.3311
  time_zone: Australia/Perth
  nearest_town: Warmun
  park_name: Purnululu National Park
  osm_reference: node/1811181541
  facilities: {requires_four_wheel_drive: true}

purnululu-national-park-road:
  name: Purnululu National Park Road
  category: track
  description: >-
    Slow, winding track with many creek crossings, and the only road to the Bungle Bungles. Dry
    season only.
  importance: 80
  lat: -17.388
  lng: 128.1491
  time_zone: Australia/Perth
  nearest_town: Warmun
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 49.7
    points:
      - {lat: -17.43, lng: 127.993}
      - {lat: -17.388, lng: 128.1491}
      - {lat: -17.4194, lng: 128.2986}

walardi-campground:
  name: Walardi Campground
  category: campsite
  description: >-
    Bush camp in southern Purnululu, the nearer one to the beehive domes.
  importance: 80
  lat: -17.52232
  lng: 128.30061
  time_zone: Australia/Perth
  nearest_town: Warmun
  park_name: Purnululu National Park
  osm_reference: node/1811201339
  facilities:
    has_toilets: true
    has_drinking_water: false
    has_showers: false
    requires_four_wheel_drive: true

cathedral-gorge:
  name: Cathedral Gorge
  category: other
  description: >-
    Walk among the striped domes of the Bungle Bungles to a huge natural amphitheatre.
  importance: 100
  lat: -17.4805
  lng: 128.37332
  time_zone: Australia/Perth
  nearest_town: Warmun
  park_name: Purnululu National Park
  osm_reference: node/331333591
  facilities: {requires_four_wheel_drive: true}

halls-creek:
  name: Halls Creek
  category: town
  description: >-
    Highway town near the northern end of the Tanami Road.
  importance: 60
  lat: -18.22486
  lng: 127.66833
  time_zone: Australia/Perth
  osm_reference: node/331329919
  facilities: {has_fuel: true, has_diesel: true}

fitzroy-crossing:
  name: Fitzroy Crossing
  category: town
  description: >-
    Highway town on the Fitzroy River, near Danggu (Geikie) Gorge.
  importance: 60
  lat: -18.193
  lng: 125.56683
  time_zone: Australia/Perth
  osm_reference: node/3806574898
  facilities: {has_fuel: true}

sandfire-roadhouse:
  name: Sandfire Roadhouse
  category: fuel
  description: >-
    Roadhouse on the long, empty run between Broome and Port Hedland.
  importance: 60
  lat: -19.76868
  lng: 121.09143
  time_zone: Australia/Perth
  nearest_town: Bidyadanga
  osm_reference: node/585127761
  facilities: {has_fuel: true}

eighty-mile-beach-caravan-park:
  name: Eighty Mile Beach Caravan Park
  category: campsite
  description: >-
    Grassy park behind a shell-strewn beach that runs to the horizon.
  importance: 70
  lat: -19.7547
  lng: 120.67326
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: way/66407848
  facilities: {has_toilets: true, has_showers: true}

port-hedland:
  name: Port Hedland
  category: town
  description: >-
    Iron ore port with every service.
  importance: 60
  lat: -20.31118
  lng: 118.58012
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/44776448
  facilities: {has_fuel: true}

karratha:
  name: Karratha
  category: town
  description: >-
    The Pilbara's largest town, near the rock engravings of Murujuga.
  importance: 60
  lat: -20.73701
  lng: 116.84786
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/3887250742
  facilities: {has_fuel: true, has_diesel: true}

auski-roadhouse:
  name: Auski Roadhouse
  category: fuel
  description: >-
    Highway roadhouse at Munjina, north-east of Karijini.
  importance: 60
  lat: -22.37717
  lng: 118.69104
  time_zone: Australia/Perth
  nearest_town: Packsaddle Village
  osm_reference: node/1947570169
  facilities: {has_fuel: true}

dales-campground:
  name: Dales Campground
  category: campsite
  description: >-
    Karijini's main camp, on red earth near the rim of Dales Gorge.
  importance: 80
  lat: -22.46998
  lng: 118.5511
  time_zone: Australia/Perth
  nearest_town: Packsaddle Village
  park_name: Karijini National Park
  osm_reference: way/1193755027
  facilities: {has_toilets: true}

fortescue-falls:
  name: Fortescue Falls
  category: swimming
  description: >-
    Spring-fed falls step down into a pool in Dales Gorge, with Fern Pool a short walk upstream.
  importance: 90
  lat: -22.47778
  lng: 118.55029
  time_zone: Australia/Perth
  nearest_town: Packsaddle Village
  park_name: Karijini National Park
  facilities: {has_toilets: true}

joffre-lookout:
  name: Joffre Lookout
  category: lookout
  description: >-
    View into a curved amphitheatre of banded red rock. Leave the gorges at once if it rains.
  importance: 80
  lat: -22.39016
  lng: 118.26885
  time_zone: Australia/Perth
  nearest_town: Tom Price
  park_name: Karijini National Park
  osm_reference: node/1962428208
  facilities: {has_toilets: true}

tom-price:
  name: Tom Price
  category: town
  description: >-
    Mining town under Mount Nameless (Jarndunmunha), and the nearest supplies to Karijini.
  importance: 60
  lat: -22.69324
  lng: 117.79532
  time_zone: Australia/Perth
  osm_reference: node/30499095
  facilities: {has_fuel: true, has_diesel: true}

newman:
  name: Newman
  category: town
  description: >-
    Iron ore town on the Great Northern Highway.
  importance: 60
  lat: -23.35739
  lng: 119.73316
  time_zone: Australia/Perth
  osm_reference: node/306328028
  facilities: {has_fuel: true, has_diesel: true}

nanutarra-roadhouse-caravan-park:
  name: Nanutarra Roadhouse Caravan Park
  category: campsite
  description: >-
    Roadhouse camp by the Ashburton River, at the turn-off for Tom Price.
  importance: 60
  lat: -22.54355
  lng: 115.50165
  time_zone: Australia/Perth
  osm_reference: way/257727599
  facilities: {has_toilets: true}

nanutarra-roadhouse:
  name: Nanutarra Roadhouse
  category: fuel
  description: >-
    Coastal highway roadhouse by the Ashburton River.
  importance: 60
  lat: -22.54292
  lng: 115.50082
  time_zone: Australia/Perth
  nearest_town: Ken's Bore Camp
  osm_reference: node/2002124766
  facilities: {has_fuel: true}

exmouth:
  name: Exmouth
  category: town
  description: >-
    The base for Ningaloo Reef and Cape Range.
  importance: 80
  lat: -21.93244
  lng: 114.12581
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/302954813
  facilities: {has_fuel: true, has_diesel: true}

mesa-campground:
  name: Mesa Campground
  category: campsite
  description: >-
    Open camp behind the dunes on the Ningaloo shore, a short drive from the snorkelling at
    Turquoise Bay. Book months ahead.
  importance: 80
  lat: -22.00645
  lng: 113.92746
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Exmouth
  park_name: Cape Range National Park
  osm_reference: way/111594267
  facilities: {has_toilets: true}

yardie-creek:
  name: Yardie Creek
  category: campsite
  description: >-
    Small camp where the bitumen ends, beside a red gorge that holds water all year.
  importance: 80
  lat: -22.32086
  lng: 113.81322
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Exmouth
  park_name: Cape Range National Park
  osm_reference: way/1204897298
  facilities: {has_toilets: true}

coral-bay:
  name: Coral Bay
  category: town
  description: >-
    Small holiday town where Ningaloo Reef comes close to the beach.
  importance: 80
  lat: -23.14368
  lng: 113.77017
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/1139924440
  facilities: {has_fuel: true, has_diesel: true}

carnarvon:
  name: Carnarvon
  category: town
  description: >-
    Fruit-growing town at the mouth of the Gascoyne River.
  importance: 60
  lat: -24.88385
  lng: 113.65707
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/75377868
  facilities: {has_fuel: true, has_diesel: true}

overlander-roadhouse:
  name: Overlander Roadhouse
  category: fuel
  description: >-
    Highway roadhouse at the turn-off to Shark Bay.
  importance: 60
  lat: -26.41184
  lng: 114.46416
  time_zone: Australia/Perth
  nearest_town: Denham
  osm_reference: way/382491197
  facilities: {has_fuel: true, has_diesel: true}

kalbarri:
  name: Kalbarri
  category: town
  description: >-
    Holiday town at the mouth of the Murchison River, between gorges and sea cliffs.
  importance: 70
  lat: -27.711
  lng: 114.16382
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/292557802
  facilities: {has_fuel: true, has_diesel: true}

natures-window:
  name: Nature's Window
  category: lookout
  description: >-
    A sandstone arch that frames the Murchison River gorge. Dangerously hot in summer.
  importance: 90
  lat: -27.55302
  lng: 114.44606
  time_zone: Australia/Perth
  nearest_town: Kalbarri
  osm_reference: node/818619058

geraldton:
  name: Geraldton
  category: town
  description: >-
    Windy port city with every service.
  importance: 60
  lat: -28.78297
  lng: 114.6239
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/35469724
  facilities: {has_fuel: true, has_diesel: true}

jurien-bay:
  name: Jurien Bay
  category: town
  description: >-
    Crayfishing and holiday town on Indian Ocean Drive.
  importance: 60
  lat: -30.30405
  lng: 115.0406
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/33565163
  facilities: {has_fuel: true, has_diesel: true}

sandy-cape:
  name: Sandy Cape
  category: campsite
  description: >-
    Camp behind white dunes on a sheltered bay north of Jurien Bay.
  importance: 80
  lat: -30.18439
  lng: 114.99786
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Green Head
  osm_reference: node/1811194302

pinnacles-desert:
  name: Pinnacles Desert
  category: other
  description: >-
    Thousands of limestone pillars standing in yellow sand, with a loop that you can drive.
  importance: 90
  lat: -30.60196
  lng: 115.15743
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Cervantes
  park_name: Nambung National Park
  osm_reference: node/5492633021

meekatharra:
  name: Meekatharra
  category: town
  description: >-
    Gold town on the inland highway to the Pilbara.
  importance: 60
  lat: -26.59256
  lng: 118.4957
  time_zone: Australia/Perth
  osm_reference: node/5705053185
  facilities: {has_fuel: true, has_diesel: true}

mount-magnet:
  name: Mount Magnet
  category: town
  description: >-
    Old gold town at a Mid West crossroads.
  importance: 60
  lat: -28.06547
  lng: 117.84822
  time_zone: Australia/Perth
  osm_reference: node/303581637
  facilities: {has_fuel: true, has_diesel: true}

dalwallinu:
  name: Dalwallinu
  category: town
  description: >-
    Wheatbelt town known for its spring wattles.
  importance: 60
  lat: -30.27629
  lng: 116.6628
  time_zone: Australia/Perth
  osm_reference: node/736045104
  facilities: {has_fuel: true}

perth:
  name: Perth
  category: town
  description: >-
    The state capital, and the starting point for the south-west forests or the long road north.
  importance: 60
  lat: -31.9559
  lng: 115.86058
  time_zone: Australia/Perth
  osm_reference: node/29277817
  facilities: {has_fuel: true, has_diesel: true}

margaret-river:
  name: Margaret River
  category: town
  description: >-
    Wine and surf town between the capes.
  importance: 70
  lat: -33.95318
  lng: 115.07694
  time_zone: Australia/Perth
  osm_reference: node/251285017
  facilities: {has_fuel: true, has_diesel: true}

conto-campground:
  name: Conto Campground
  category: campsite
  description: >-
    Large camp in peppermint woodland, between Boranup's karri forest and the coast.
  importance: 80
  lat: -34.08104
  lng: 115.01484
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Gnarabup
  park_name: Leeuwin-Naturaliste National Park
  osm_reference: way/310199076
  facilities: {has_toilets: true, has_showers: false, allows_dogs: false, is_free: false}

pemberton:
  name: Pemberton
  category: town
  description: >-
    Timber town surrounded by tall karri forest.
  importance: 70
  lat: -34.44413
  lng: 116.03466
  time_zone: Australia/Perth
  osm_reference: node/82359265
  facilities: {has_fuel: true, has_diesel: true}

walpole:
  name: Walpole
  category: town
  description: >-
    Small town on an inlet, among giant tingle trees.
  importance: 60
  lat: -34.97768
  lng: 116.73101
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/186612722
  facilities: {has_fuel: true}

greens-pool:
  name: Greens Pool
  category: swimming
  description: >-
    Calm, clear water sheltered from the Southern Ocean by granite boulders.
  importance: 90
  lat: -35.0241
  lng: 117.2341
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Denmark
  osm_reference: node/2372022847
  facilities: {has_toilets: true}

parry-beach-campground:
  name: Parry Beach Campground
  category: campsite
  description: >-
    Shady camp under peppermint trees, beside a fishing beach.
  importance: 70
  lat: -35.03956
  lng: 117.16016
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Denmark
  osm_reference: node/316592873
  facilities: {has_toilets: true, has_showers: true, is_free: false}

albany:
  name: Albany
  category: town
  description: >-
    Historic port on a granite coast.
  importance: 70
  lat: -35.02478
  lng: 117.88361
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/1939438483
  facilities: {has_fuel: true, has_diesel: true}

the-gap-lookout:
  name: The Gap Lookout
  category: lookout
  description: >-
    A platform juts out above a chasm where the Southern Ocean surges in.
  importance: 80
  lat: -35.11855
  lng: 117.89233
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Little Grove
  park_name: Torndirrup National Park
  osm_reference: node/595962962
  facilities: {has_toilets: true}

esperance:
  name: Esperance
  category: town
  description: >-
    Port town known for white beaches and the islands of the Recherche Archipelago.
  importance: 70
  lat: -33.85823
  lng: 121.89316
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/1918583620
  facilities: {has_fuel: true, has_diesel: true}

lucky-bay-campground:
  name: Lucky Bay Campground
  category: campsite
  description: >-
    Camp above a curve of brilliant white sand at Cape Le Grand. Book well ahead.
  importance: 90
  lat: -33.99276
  lng: 122.22016
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Esperance
  park_name: Cape Le Grand National Park
  osm_reference: node/252533620
  facilities: {has_toilets: true}

ravensthorpe:
  name: Ravensthorpe
  category: town
  description: >-
    Farming and mining town between Albany and Esperance.
  importance: 60
  lat: -33.58134
  lng: 120.04735
  time_zone: Australia/Perth
  osm_reference: node/1940218406
  facilities: {has_fuel: true, has_diesel: true}

southern-cross:
  name: Southern Cross
  category: town
  description: >-
    Town where the Wheatbelt meets the Goldfields.
  importance: 60
  lat: -31.22827
  lng: 119.32778
  time_zone: Australia/Perth
  osm_reference: node/31064970
  facilities: {has_fuel: true}

coolgardie:
  name: Coolgardie
  category: town
  description: >-
    Gold-rush town with a very wide main street.
  importance: 60
  lat: -30.95118
  lng: 121.16211
  time_zone: Australia/Perth
  osm_reference: node/345132637
  facilities: {has_fuel: true}

norseman:
  name: Norseman
  category: town
  description: >-
    Gold town at the western end of the Eyre Highway.
  importance: 60
  lat: -32.1985
  lng: 121.77915
  time_zone: Australia/Perth
  osm_reference: node/5432456986
  facilities: {has_fuel: true, has_diesel: true}

balladonia-roadhouse-caravan-park:
  name: Balladonia Roadhouse Caravan Park
  category: campsite
  description: >-
    Roadhouse camp near the western end of the Ninety Mile Straight.
  importance: 60
  lat: -32.35259
  lng: 123.61848
  time_zone: Australia/Perth
  osm_reference: node/2000208743
  facilities: {has_toilets: true}

balladonia-roadhouse:
  name: Balladonia Roadhouse
  category: fuel
  description: >-
    Eyre Highway roadhouse west of the Ninety Mile Straight.
  importance: 60
  lat: -32.35233
  lng: 123.61694
  time_zone: Australia/Perth
  osm_reference: node/2257597311
  facilities: {has_toilets: false, has_fuel: true, has_diesel: true}

cocklebiddy-caravan-park:
  name: Cocklebiddy Caravan Park
  category: campsite
  description: >-
    Roadhouse camp on the Eyre Highway, between Balladonia and Eucla.
  importance: 60
  lat: -32.03808
  lng: 126.09804
  time_zone: Australia/Eucla
  osm_reference: way/70810875
  facilities: {has_toilets: true, has_showers: true}

cocklebiddy-roadhouse:
  name: Cocklebiddy Roadhouse
  category: fuel
  description: >-
    Eyre Highway roadhouse in the Nullarbor's cave country.
  importance: 60
  lat: -32.03767
  lng: 126.09726
  time_zone: Australia/Eucla
  osm_reference: node/2003852493
  facilities: {has_toilets: true, has_fuel: true, has_diesel: true}

eucla:
  name: Eucla
  category: town
  description: >-
    Border settlement above a telegraph station that is half buried in dunes.
  importance: 60
  lat: -31.677
  lng: 128.887
  time_zone: Australia/Eucla
  is_coastal: true
  facilities: {has_fuel: true, has_diesel: true}

northam:
  name: Northam
  category: town
  description: >-
    Avon Valley town on the highway east from Perth.
  importance: 60
  lat: -31.65352
  lng: 116.67269
  time_zone: Australia/Perth
  osm_reference: node/2553978905
  facilities: {has_fuel: true, has_diesel: true}

willare-bridge-roadhouse:
  name: Willare Bridge Roadhouse
  category: fuel
  description: >-
    Roadhouse by the Fitzroy River, between Broome and Derby.
  importance: 60
  lat: -17.72698
  lng: 123.65473
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Mowanjum
  osm_reference: way/187626663
  facilities: {has_fuel: true}

roebuck-plains-roadhouse:
  name: Roebuck Plains Roadhouse
  category: fuel
  description: >-
    Highway roadhouse at the turn-off to Broome.
  importance: 60
  lat: -17.84829
  lng: 122.50044
  time_zone: Australia/Perth
  nearest_town: Broome
  osm_reference: way/542662323
  facilities: {has_fuel: true}

kojonup:
  name: Kojonup
  category: town
  description: >-
    Sheep-farming town on the Albany Highway.
  importance: 60
  lat: -33.83426
  lng: 117.15926
  time_zone: Australia/Perth
  osm_reference: node/226383304
  facilities: {has_fuel: true}

corrigin:
  name: Corrigin
  category: town
  description: >-
    Wheatbelt town on the inland road from Perth to Esperance.
  importance: 60
  lat: -32.33303
  lng: 117.87606
  time_zone: Australia/Perth
  osm_reference: node/243391836
  facilities: {has_fuel: true, has_diesel: true}

leonora:
  name: Leonora
  category: town
  description: >-
    Gold town on the highway north of Kalgoorlie.
  importance: 60
  lat: -28.8845
  lng: 121.33081
  time_zone: Australia/Perth
  osm_reference: node/109556735
  facilities: {has_fuel: true, has_diesel: true}

dongara:
  name: Dongara
  category: town
  description: >-
    Crayfishing town at the mouth of the Irwin River.
  importance: 60
  lat: -29.25081
  lng: 114.9314
  time_zone: Australia/Perth
  is_coastal: true
  osm_reference: node/35565081
  facilities: {has_fuel: true, has_diesel: true}
