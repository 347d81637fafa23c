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

cable-beach:
  name: Cable Beach
  category: swimming
  description: >-
    A long, flat beach famous for sunsets. Stingers come in the wet season and crocodiles now and
    then, so check the signs.
  importance: 80
  lat: -17.77611
  lng: 122.2056
  time_zone: Australia/Perth
  is_coastal: true
  nearest_town: Broome
  osm_reference: way/167772534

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

bell-gorge:
  name: Bell Gorge
  category: swimming
  description: >-
    Dalmanyi's tiered waterfall drops into a deep pool between red cliffs, at the end of a rocky
    walk.
  importance: 90
  lat: -16.93658
  lng: 125.17969
  time_zone: Australia/Perth
  nearest_town: Imintji
  park_name: King Leopold Ranges Conservation Park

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
    length_km: 41.8
    points:
      - {lat: -17.43, lng: 127.993}
      - {lat: -17.388, lng: 128.1491}
      - {lat: -17.4194, lng: 128.2986}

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

hamersley-gorge:
  name: Hamersley Gorge
  category: swimming
  description: >-
    Pools beneath walls of folded, many-coloured rock in the north-west of Karijini.
  importance: 80
  lat: -22.22198
  lng: 118.00372
  time_zone: Australia/Perth
  nearest_town: Tom Price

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
