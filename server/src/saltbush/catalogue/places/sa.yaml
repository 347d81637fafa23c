adelaide:
  name: Adelaide
  category: town
  description: >-
    The state capital, and the usual starting point for the Flinders Ranges and the desert tracks.
  importance: 60
  lat: -34.92818
  lng: 138.59993
  time_zone: Australia/Adelaide
  osm_reference: node/941125358
  facilities: {has_fuel: true, has_diesel: true}

clare:
  name: Clare
  category: town
  description: >-
    Wine town known for riesling, on the inland road to the Flinders Ranges.
  importance: 60
  lat: -33.83339
  lng: 138.612
  time_zone: Australia/Adelaide
  osm_reference: node/249338605
  facilities: {has_fuel: true}

melrose:
  name: Melrose
  category: town
  description: >-
    The oldest town in the Flinders Ranges, at the foot of Mount Remarkable.
  importance: 70
  lat: -32.82659
  lng: 138.18757
  time_zone: Australia/Adelaide
  osm_reference: node/2272268803
  facilities: {has_fuel: true, has_diesel: true}

ali-lookout:
  name: Ali Lookout
  category: lookout
  description: >-
    View into Alligator Gorge, near the steps down to its narrow red walls. The road in is steep and
    unsuitable for caravans.
  importance: 80
  lat: -32.74698
  lng: 138.074
  time_zone: Australia/Adelaide
  nearest_town: Wilmington
  park_name: Mount Remarkable National Park
  osm_reference: node/4418280618
  facilities: {has_toilets: true}

mambray-creek-campground:
  name: Mambray Creek Campground
  category: campsite
  description: >-
    Camp among river red gums on the western side of Mount Remarkable, where emus wander through.
  importance: 70
  lat: -32.83958
  lng: 138.03706
  time_zone: Australia/Adelaide
  nearest_town: Melrose
  park_name: Mount Remarkable National Park
  osm_reference: way/513628134
  facilities: {has_toilets: true, has_showers: true}

port-augusta:
  name: Port Augusta
  category: town
  description: >-
    Crossroads city at the head of Spencer Gulf. Stock up here before heading north or west.
  importance: 60
  lat: -32.49088
  lng: 137.76399
  time_zone: Australia/Adelaide
  osm_reference: node/29386608
  facilities: {has_fuel: true, has_diesel: true}

quorn:
  name: Quorn
  category: town
  description: >-
    Old railway town of stone pubs, and home of the Pichi Richi steam railway.
  importance: 70
  lat: -32.34694
  lng: 138.04212
  time_zone: Australia/Adelaide
  osm_reference: node/32691509
  facilities: {has_fuel: true}

warren-gorge:
  name: Warren Gorge
  category: campsite
  description: >-
    Bush camp under rocky ridges, with a good chance of seeing yellow-footed rock-wallabies.
  importance: 70
  lat: -32.18262
  lng: 138.00747
  time_zone: Australia/Adelaide
  nearest_town: Quorn
  osm_reference: node/1811203220
  facilities: {has_toilets: true}

hawker:
  name: Hawker
  category: town
  description: >-
    Small service town, and the southern gateway to Wilpena Pound.
  importance: 70
  lat: -31.88762
  lng: 138.42271
  time_zone: Australia/Adelaide
  osm_reference: node/2300348834
  facilities: {has_fuel: true}

kanyaka-ruins:
  name: Kanyaka Ruins
  category: other
  description: >-
    Extensive stone ruins of a sheep station that drought defeated.
  importance: 70
  lat: -32.08583
  lng: 138.29889
  time_zone: Australia/Adelaide
  nearest_town: Cradock
  osm_reference: node/1811180118

wilpena-pound-campground:
  name: Wilpena Pound Campground
  category: campsite
  description: >-
    Large camp among native pines at the entrance to Wilpena Pound (Ikara), where the main walks
    begin.
  importance: 90
  lat: -31.52564
  lng: 138.60399
  time_zone: Australia/Adelaide
  nearest_town: Hawker
  park_name: Ikara-Flinders Ranges National Park
  osm_reference: way/315306379
  facilities: {has_toilets: true, has_drinking_water: true, has_showers: true}

stokes-hill-lookout:
  name: Stokes Hill Lookout
  category: lookout
  description: >-
    Bare hilltop with a view of the walls of Wilpena Pound and the ranges all round.
  importance: 80
  lat: -31.45849
  lng: 138.73614
  time_zone: Australia/Adelaide
  nearest_town: Blinman
  osm_reference: node/772357603

razorback-lookout:
  name: Razorback Lookout
  category: lookout
  description: >-
    The much-photographed view down Bunyeroo Valley to the Heysen Range.
  importance: 90
  lat: -31.41087
  lng: 138.58344
  time_zone: Australia/Adelaide
  nearest_town: Blinman
  osm_reference: node/1334499346

bunyeroo-road:
  name: Bunyeroo Road
  category: track
  description: >-
    Gravel scenic drive over the Razorback and along the creek bed of Bunyeroo Gorge to Brachina.
  importance: 90
  lat: -31.4108
  lng: 138.5832
  time_zone: Australia/Adelaide
  nearest_town: Blinman
  track:
    length_km: 29.5
    points:
      - {lat: -31.4869, lng: 138.65}
      - {lat: -31.4108, lng: 138.5832}
      - {lat: -31.3341, lng: 138.5864}

brachina-east-campground:
  name: Brachina East Campground
  category: campsite
  description: >-
    Creekside camp in Brachina Gorge, whose rock layers are more than 500 million years old.
  importance: 80
  lat: -31.33374
  lng: 138.57939
  time_zone: Australia/Adelaide
  nearest_town: Blinman
  park_name: Ikara-Flinders Ranges National Park
  osm_reference: node/775893672

moralana-scenic-drive:
  name: Moralana Scenic Drive
  category: track
  description: >-
    Easy gravel road between the Elder Range and the southern wall of Wilpena Pound.
  importance: 70
  lat: -31.606
  lng: 138.5129
  time_zone: Australia/Adelaide
  nearest_town: Hawker
  track:
    length_km: 28.8
    points:
      - {lat: -31.7189, lng: 138.5299}
      - {lat: -31.606, lng: 138.5129}
      - {lat: -31.5319, lng: 138.4258}

blinman:
  name: Blinman
  category: town
  description: >-
    Former copper town high in the Flinders Ranges, with a pub and an underground mine tour.
  importance: 70
  lat: -31.115
  lng: 138.689
  time_zone: Australia/Adelaide

parachilna:
  name: Parachilna
  category: town
  description: >-
    A few buildings on the plain west of the ranges, best known for the Prairie Hotel.
  importance: 70
  lat: -31.132
  lng: 138.396
  time_zone: Australia/Adelaide

leigh-creek:
  name: Leigh Creek
  category: town
  description: >-
    Former coal town, and a supply stop for the northern Flinders and the desert tracks.
  importance: 60
  lat: -30.59321
  lng: 138.4031
  time_zone: Australia/Adelaide
  osm_reference: node/3442199307
  facilities: {has_fuel: true, has_diesel: true}

arkaroola-village:
  name: Arkaroola Village
  category: town
  description: >-
    Village at the heart of a rugged wilderness sanctuary, known for its 4WD tracks and
    observatories.
  importance: 90
  lat: -30.31184
  lng: 139.33535
  time_zone: Australia/Adelaide
  osm_reference: node/432871170
  facilities: {has_fuel: true}

weetootla-gorge-campground:
  name: Weetootla Gorge Campground
  category: campsite
  description: >-
    Remote camp in the Gammon Ranges, at the start of a gorge walk.
  importance: 70
  lat: -30.49694
  lng: 139.25917
  time_zone: Australia/Adelaide
  nearest_town: Arkaroola Village
  park_name: Vulkathunha-Gammon Ranges National Park
  osm_reference: node/1811204035

farina-station-campground:
  name: Farina Station Campground
  category: campsite
  description: >-
    Station camp beside the stone ruins of a railway town that volunteers are preserving.
  importance: 80
  lat: -30.06242
  lng: 138.27367
  time_zone: Australia/Adelaide
  nearest_town: Lyndhurst
  osm_reference: node/1811174389

marree:
  name: Marree
  category: town
  description: >-
    Old Ghan railway and cameleer town, where the Oodnadatta and Birdsville tracks begin.
  importance: 80
  lat: -29.64747
  lng: 138.06356
  time_zone: Australia/Adelaide
  osm_reference: node/1971392381
  facilities: {has_fuel: true}

oodnadatta-track-marree-to-william-creek:
  name: 'Oodnadatta Track: Marree to William Creek'
  category: track
  description: >-
    Wide, stony road beside the Old Ghan railway, past Lake Eyre South and a line of mound springs.
    Closes after rain.
  importance: 100
  lat: -29.3998
  lng: 136.8123
  time_zone: Australia/Adelaide
  nearest_town: William Creek
  track:
    length_km: 205.4
    points:
      - {lat: -29.6474, lng: 138.0636}
      - {lat: -29.5934, lng: 137.3807}
      - {lat: -29.4866, lng: 137.1798}
      - {lat: -29.3998, lng: 136.8123}
      - {lat: -29.1499, lng: 136.5706}
      - {lat: -28.9075, lng: 136.3392}

oodnadatta-track-william-creek-to-oodnadatta:
  name: 'Oodnadatta Track: William Creek to Oodnadatta'
  category: track
  description: >-
    Gibber plains, red dunes and ruined railway sidings, with no fuel on the way. Closes after rain.
  importance: 90
  lat: -27.902
  lng: 135.8084
  time_zone: Australia/Adelaide
  nearest_town: Oodnadatta
  track:
    length_km: 202.1
    points:
      - {lat: -28.9075, lng: 136.3392}
      - {lat: -28.3307, lng: 135.8461}
      - {lat: -27.902, lng: 135.8084}
      - {lat: -27.5465, lng: 135.447}

lake-eyre-south-lookout:
  name: Lake Eyre South Lookout
  category: lookout
  description: >-
    Roadside view over the southern part of Kati Thanda-Lake Eyre, usually a sheet of salt. Never
    drive onto the lake.
  importance: 80
  lat: -29.48638
  lng: 137.17991
  time_zone: Australia/Adelaide
  nearest_town: Marree
  osm_reference: node/430096359

the-bubbler:
  name: The Bubbler
  category: other
  description: >-
    Mound spring where artesian water wells up through the sand. It is important to the Arabana
    people, and not for swimming.
  importance: 80
  lat: -29.44656
  lng: 136.85796
  time_zone: Australia/Adelaide
  nearest_town: William Creek
  park_name: Wabma Kadarbu Mound Springs Conservation Park
  osm_reference: node/430096371

coward-springs-campground:
  name: Coward Springs Campground
  category: campsite
  description: >-
    Privately run oasis camp at an old railway siding, with date palms and a small warm artesian
    spa.
  importance: 90
  lat: -29.40018
  lng: 136.81197
  time_zone: Australia/Adelaide
  nearest_town: William Creek
  osm_reference: node/1811169282
  facilities: {has_toilets: true}

william-creek:
  name: William Creek
  category: town
  description: >-
    A pub, an airstrip and a campground, surrounded by Anna Creek cattle station.
  importance: 80
  lat: -28.908
  lng: 136.34
  time_zone: Australia/Adelaide
  facilities: {has_fuel: true}

algebuckina-bridge:
  name: Algebuckina Bridge
  category: campsite
  description: >-
    Bush camping near the long iron bridge that carried the Old Ghan over the Neales River.
  importance: 80
  lat: -27.90216
  lng: 135.80838
  time_zone: Australia/Adelaide
  nearest_town: Oodnadatta
  osm_reference: node/9863841810

oodnadatta:
  name: Oodnadatta
  category: town
  description: >-
    Small desert town that was the end of the railway until the line reached Alice Springs in 1929.
  importance: 80
  lat: -27.54652
  lng: 135.44708
  time_zone: Australia/Adelaide
  osm_reference: node/1969399263
  facilities: {has_fuel: true}

pink-roadhouse:
  name: Pink Roadhouse
  category: fuel
  description: >-
    Oodnadatta's bright pink landmark, with fuel, meals, supplies and news of the tracks.
  importance: 80
  lat: -27.54884
  lng: 135.44813
  time_zone: Australia/Adelaide
  nearest_town: Oodnadatta
  osm_reference: node/430120681
  facilities: {has_fuel: true}

painted-desert-lookout:
  name: Painted Desert Lookout
  category: lookout
  description: >-
    Eroded hills banded in ochre, white and red, on Arckaringa Station. Best early or late in the
    day.
  importance: 80
  lat: -27.90908
  lng: 134.82143
  time_zone: Australia/Adelaide
  nearest_town: Oodnadatta
  osm_reference: node/9823971517

arckaringa-homestead:
  name: Arckaringa Homestead
  category: campsite
  description: >-
    Station camp a short drive from the Painted Desert.
  importance: 70
  lat: -27.93667
  lng: 134.73833
  time_zone: Australia/Adelaide
  nearest_town: Oodnadatta
  osm_reference: node/1811159653

coober-pedy:
  name: Coober Pedy
  category: town
  description: >-
    Opal town where homes, churches and motels are dug underground. Watch for open shafts off the
    roads.
  importance: 90
  lat: -29.01337
  lng: 134.75362
  time_zone: Australia/Adelaide
  osm_reference: node/29383350
  facilities: {has_fuel: true}

angkata-lookout:
  name: Angkata Lookout
  category: lookout
  description: >-
    View over the Kanku-Breakaways, flat-topped hills of many colours north of Coober Pedy. An entry
    permit is needed.
  importance: 80
  lat: -28.83911
  lng: 134.70466
  time_zone: Australia/Adelaide
  nearest_town: Coober Pedy
  park_name: Kanku-Breakaways Conservation Park
  osm_reference: node/13985445552

marla:
  name: Marla
  category: town
  description: >-
    Highway service stop at the northern end of the Oodnadatta Track.
  importance: 60
  lat: -27.30312
  lng: 133.62179
  time_zone: Australia/Adelaide
  osm_reference: node/2014728601
  facilities: {has_fuel: true, has_diesel: true}

cadney-homestead:
  name: Cadney Homestead
  category: fuel
  description: >-
    Stuart Highway roadhouse at the turn-off to the Painted Desert.
  importance: 60
  lat: -27.90529
  lng: 134.05682
  time_zone: Australia/Adelaide
  nearest_town: Marla
  osm_reference: node/4283670492
  facilities: {has_fuel: true}

glendambo:
  name: Glendambo
  category: town
  description: >-
    Stuart Highway service stop. Heading north, the next fuel is about 250 km away in Coober Pedy.
  importance: 60
  lat: -30.96838
  lng: 135.75021
  time_zone: Australia/Adelaide
  osm_reference: node/1858568779
  facilities: {has_fuel: true}

roxby-downs:
  name: Roxby Downs
  category: town
  description: >-
    Modern mining town with a supermarket, at the southern end of the Borefield Road.
  importance: 60
  lat: -30.56526
  lng: 136.89418
  time_zone: Australia/Adelaide
  osm_reference: node/2286747935
  facilities: {has_fuel: true}

dalhousie-springs-campground:
  name: Dalhousie Springs Campground
  category: campsite
  description: >-
    Camp beside the warm springs, on the western edge of the Simpson Desert. A Desert Parks Pass is
    needed.
  importance: 80
  lat: -26.42361
  lng: 135.50289
  time_zone: Australia/Adelaide
  nearest_town: Oodnadatta
  park_name: Witjira National Park
  osm_reference: node/1811170630
  facilities: {has_toilets: true, requires_four_wheel_drive: true}

dalhousie-springs:
  name: Dalhousie Springs
  category: swimming
  description: >-
    A large, bath-warm artesian pool a short walk from the campground. A Desert Parks Pass is
    needed.
  importance: 90
  lat: -26.42361
  lng: 135.50289
  time_zone: Australia/Adelaide
  nearest_town: Oodnadatta
  park_name: Witjira National Park
  facilities: {has_toilets: true, requires_four_wheel_drive: true}

mount-dare-campground:
  name: Mount Dare Campground
  category: campsite
  description: >-
    Camp beside the hotel, on the edge of Witjira National Park.
  importance: 70
  lat: -26.07068
  lng: 135.24784
  time_zone: Australia/Adelaide
  nearest_town: Aputula
  park_name: Witjira National Park
  osm_reference: node/1811187617

mount-dare-hotel:
  name: Mount Dare Hotel
  category: fuel
  description: >-
    Remote pub with fuel and camping. Heading east over the Simpson Desert, the next fuel is in
    Birdsville.
  importance: 80
  lat: -26.06981
  lng: 135.24788
  time_zone: Australia/Adelaide
  nearest_town: Aputula
  osm_name: mount dare
  osm_reference: node/1969378170
  facilities: {has_fuel: true}

purni-bore:
  name: Purni Bore
  category: campsite
  description: >-
    The last marked camp before the dunes of the Simpson Desert. A Desert Parks Pass is needed.
  importance: 70
  lat: -26.2845
  lng: 136.09862
  time_zone: Australia/Adelaide
  park_name: Witjira National Park
  osm_reference: node/1811192815
  facilities: {requires_four_wheel_drive: true}

french-line-western-section:
  name: 'French Line: Western Section'
  category: track
  description: >-
    The most direct line across the Simpson Desert, over hundreds of soft dunes. Needs a Desert
    Parks Pass, a sand flag, and fuel and water for the whole crossing. Closed from 1 December to 15
    March.
  importance: 90
  lat: -26.1959
  lng: 136.5492
  time_zone: Australia/Adelaide
  park_name: Munga-Thirri-Simpson Desert National Park
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 37.3
    points:
      - {lat: -26.2293, lng: 136.3831}
      - {lat: -26.1959, lng: 136.5492}
      - {lat: -26.1583, lng: 136.7459}

colson-track-junction:
  name: Colson Track Junction
  osm_name: Colson Track
  category: campsite
  description: >-
    Not a campground: on a Simpson crossing you camp between the dunes, close to the track. This is
    a day east of Purni Bore. Check the camping rules that come with the Desert Parks Pass.
  importance: 70
  lat: -26.1583
  lng: 136.7459
  time_zone: Australia/Adelaide
  park_name: Munga-Thirri-Simpson Desert National Park
  facilities: {has_toilets: false, has_drinking_water: false, requires_four_wheel_drive: true}

french-line-central-section:
  name: 'French Line: Central Section'
  category: track
  description: >-
    Close-set, chopped-up dunes between the Colson and Erabena tracks. Needs a Desert Parks Pass and
    a sand flag. Closed from 1 December to 15 March.
  importance: 90
  lat: -26.1583
  lng: 136.7459
  time_zone: Australia/Adelaide
  park_name: Munga-Thirri-Simpson Desert National Park
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 54.5
    points:
      - {lat: -26.1583, lng: 136.7459}
      - {lat: -26.0658, lng: 137.2655}

erabena-track-junction:
  name: Erabena Track Junction
  osm_name: Erabena Track
  category: campsite
  description: >-
    Not a campground: on a Simpson crossing you camp between the dunes, close to the track. This is
    about the middle of the desert. Check the camping rules that come with the Desert Parks Pass.
  importance: 70
  lat: -26.0658
  lng: 137.2655
  time_zone: Australia/Adelaide
  park_name: Munga-Thirri-Simpson Desert National Park
  facilities: {has_toilets: false, has_drinking_water: false, requires_four_wheel_drive: true}

french-line-eastern-section:
  name: 'French Line: Eastern Section'
  category: track
  description: >-
    Bigger dunes and salt lakes on the way to Poeppel Corner, days from any help. Needs a Desert
    Parks Pass and a sand flag. Closed from 1 December to 15 March.
  importance: 90
  lat: -26.036
  lng: 137.5981
  time_zone: Australia/Adelaide
  park_name: Munga-Thirri-Simpson Desert National Park
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 75.5
    points:
      - {lat: -26.0658, lng: 137.2655}
      - {lat: -26.036, lng: 137.5981}
      - {lat: -26.0041, lng: 138.002}

poeppel-corner:
  name: Poeppel Corner
  osm_name: French Line
  category: campsite
  description: >-
    Near the post where South Australia, Queensland and the Northern Territory meet. There is no
    campground: camp close to the track, within the rules that come with the Desert Parks Pass.
  importance: 70
  lat: -26.0041
  lng: 138.002
  time_zone: Australia/Adelaide
  park_name: Munga-Thirri-Simpson Desert National Park
  facilities: {has_toilets: false, has_drinking_water: false, requires_four_wheel_drive: true}

mungerannie-hotel:
  name: Mungerannie Hotel
  category: fuel
  description: >-
    The only pub and fuel stop on the Birdsville Track. Ring ahead to check that it is trading.
  importance: 70
  lat: -28.0192
  lng: 138.66329
  time_zone: Australia/Adelaide
  osm_reference: node/1971327584
  facilities: {has_fuel: true, has_diesel: true}

birdsville-track-marree-to-mungerannie:
  name: 'Birdsville Track: Marree to Mungerannie'
  category: track
  description: >-
    The southern half of the old stock route, over stony plains and the Cooper Creek floodplain.
    Closes after rain.
  importance: 80
  lat: -28.6004
  lng: 138.7138
  time_zone: Australia/Adelaide
  nearest_town: Marree
  track:
    length_km: 204.5
    points:
      - {lat: -29.6474, lng: 138.0636}
      - {lat: -29.2749, lng: 138.3742}
      - {lat: -28.6004, lng: 138.7138}
      - {lat: -28.0192, lng: 138.6633}

mungerannie-campground:
  name: Mungerannie Campground
  category: campsite
  description: >-
    Camp beside the hotel and its bore-fed wetland, a day up the Birdsville Track from Marree.
  importance: 70
  lat: -28.01803
  lng: 138.66346
  time_zone: Australia/Adelaide
  osm_reference: node/1811189297

birdsville-track-mungerannie-to-tippipila-creek:
  name: 'Birdsville Track: Mungerannie to Tippipila Creek'
  category: track
  description: >-
    Empty country between the dunes and Sturt Stony Desert, with no fuel before Birdsville. Closes
    after rain.
  importance: 80
  lat: -27.0344
  lng: 138.9057
  time_zone: Australia/Adelaide
  track:
    length_km: 132.8
    points:
      - {lat: -28.0192, lng: 138.6633}
      - {lat: -27.0344, lng: 138.9057}
      - {lat: -26.9959, lng: 139.0169}

tippipila-creek-bush-camp:
  name: Tippipila Creek Bush Camp
  category: campsite
  description: >-
    Basic roadside camp that breaks the long run between Mungerannie and Birdsville.
  importance: 60
  lat: -26.995
  lng: 139.01694
  time_zone: Australia/Adelaide
  nearest_town: Birdsville
  osm_reference: node/1811197823
  facilities: {has_toilets: true}

birdsville-track-tippipila-creek-to-birdsville:
  name: 'Birdsville Track: Tippipila Creek to Birdsville'
  category: track
  description: >-
    Around Goyder Lagoon and over the Queensland border, with no fuel on the way. Closes after rain.
  importance: 80
  lat: -26.123
  lng: 139.4026
  time_zone: Australia/Adelaide
  nearest_town: Birdsville
  track:
    length_km: 181.5
    points:
      - {lat: -26.9959, lng: 139.0169}
      - {lat: -26.123, lng: 139.4026}
      - {lat: -25.8976, lng: 139.352}

ceduna:
  name: Ceduna
  category: town
  description: >-
    Oyster town on Murat Bay, and the last large town before the Nullarbor.
  importance: 60
  lat: -32.12636
  lng: 133.67422
  time_zone: Australia/Adelaide
  is_coastal: true
  osm_reference: node/32024642
  facilities: {has_fuel: true, has_diesel: true}

kimba:
  name: Kimba
  category: town
  description: >-
    Wheat town on the Eyre Highway, with painted silos and the Big Galah.
  importance: 60
  lat: -33.14034
  lng: 136.41676
  time_zone: Australia/Adelaide
  osm_reference: node/2143386970
  facilities: {has_fuel: true, has_diesel: true}

nullarbor-roadhouse-caravan-park:
  name: Nullarbor Roadhouse Caravan Park
  category: campsite
  description: >-
    Open sites on the treeless plain, near the Head of Bight.
  importance: 60
  lat: -31.44921
  lng: 130.89716
  time_zone: Australia/Adelaide
  osm_reference: way/71182808
  facilities: {has_toilets: true, has_showers: true}

nullarbor-roadhouse:
  name: Nullarbor Roadhouse
  category: fuel
  description: >-
    Eyre Highway roadhouse on the treeless plain, near the Head of Bight.
  importance: 60
  lat: -31.45021
  lng: 130.89624
  time_zone: Australia/Adelaide
  nearest_town: Yalata
  osm_reference: node/14364066803
  facilities: {has_toilets: true, has_fuel: true, has_diesel: true}

bordertown:
  name: Bordertown
  category: town
  description: >-
    Farming town on the highway between Adelaide and Melbourne.
  importance: 60
  lat: -36.31083
  lng: 140.77318
  time_zone: Australia/Adelaide
  osm_reference: node/264036963
  facilities: {has_fuel: true, has_diesel: true}

tailem-bend:
  name: Tailem Bend
  category: town
  description: >-
    Murray River town where the highways to Victoria divide.
  importance: 60
  lat: -35.25293
  lng: 139.45338
  time_zone: Australia/Adelaide
  osm_reference: node/1890289527
  facilities: {has_fuel: true, has_diesel: true}

renmark:
  name: Renmark
  category: town
  description: >-
    Riverland town on the Murray.
  importance: 60
  lat: -34.17435
  lng: 140.74689
  time_zone: Australia/Adelaide
  osm_reference: node/2074381068
  facilities: {has_fuel: true, has_diesel: true}

burra:
  name: Burra
  category: town
  description: >-
    Well-preserved copper-mining town of stone cottages and engine houses.
  importance: 70
  lat: -33.67136
  lng: 138.93007
  time_zone: Australia/Adelaide
  osm_reference: node/249338858
  facilities: {has_fuel: true, has_diesel: true}

mount-gambier:
  name: Mount Gambier
  category: town
  description: >-
    City built on the slopes of a volcano, known for its Blue Lake.
  importance: 60
  lat: -37.83014
  lng: 140.78426
  time_zone: Australia/Adelaide
  osm_reference: node/59609477
  facilities: {has_fuel: true}
