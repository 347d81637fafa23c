melbourne:
  name: Melbourne
  category: town
  description: >-
    The state capital, and the usual starting point for the High Country or the ferry to Tasmania.
  importance: 60
  lat: -37.81424
  lng: 144.96317
  time_zone: Australia/Melbourne
  is_coastal: true
  osm_reference: node/21579127
  facilities: {has_fuel: true, has_diesel: true}

mansfield:
  name: Mansfield
  category: town
  description: >-
    Cattle and ski town, and the western gateway to the High Country.
  importance: 70
  lat: -37.05211
  lng: 146.08815
  time_zone: Australia/Melbourne
  osm_reference: node/65642826
  facilities: {has_fuel: true}

ampol-mansfield:
  name: Ampol Mansfield
  category: fuel
  description: >-
    Service station in Mansfield. Fill up here: low-range climbing in the ranges uses much more
    fuel.
  importance: 60
  lat: -37.05325
  lng: 146.09293
  time_zone: Australia/Melbourne
  nearest_town: Mansfield
  osm_name: Ampol
  osm_reference: way/1535156244
  facilities: {has_fuel: true}

sheepyard-flat:
  name: Sheepyard Flat
  category: campsite
  description: >-
    Big, grassy camp on the Howqua River, popular for trout fishing and busy on long weekends.
  importance: 80
  lat: -37.19493
  lng: 146.34685
  time_zone: Australia/Melbourne
  nearest_town: Sawmill Settlement
  osm_reference: node/11195796979
  facilities: {has_toilets: true}

frys-flat-campground:
  name: Frys Flat Campground
  category: campsite
  description: >-
    River flat beside the Howqua, with the drop-slab hut that the bushman Fred Fry built.
  importance: 70
  lat: -37.1959
  lng: 146.33053
  time_zone: Australia/Melbourne
  nearest_town: Sawmill Settlement
  osm_reference: node/11195796977
  facilities: {has_toilets: true}

bindaree-falls:
  name: Bindaree Falls
  category: other
  description: >-
    A short, ferny walk leads to a platform behind the falling water.
  importance: 70
  lat: -37.14899
  lng: 146.55627
  time_zone: Australia/Melbourne
  nearest_town: Sawmill Settlement

craigs-hut:
  name: Craig's Hut
  category: other
  description: >-
    Built as a set for The Man from Snowy River, on a ridge with one of the best views in the High
    Country.
  importance: 90
  lat: -37.1102
  lng: 146.53351
  time_zone: Australia/Melbourne
  nearest_town: Sawmill Settlement
  osm_reference: node/316596795
  facilities: {has_toilets: true}

mount-stirling-circuit-road:
  name: Mount Stirling Circuit Road
  category: track
  description: >-
    Gravel road around Mount Stirling through alpine ash forest. Closed over winter.
  importance: 70
  lat: -37.0991
  lng: 146.5454
  time_zone: Australia/Melbourne
  nearest_town: Sawmill Settlement
  osm_name: Circuit Road
  track:
    length_km: 28.3
    points:
      - {lat: -37.1133, lng: 146.464}
      - {lat: -37.0968, lng: 146.4975}
      - {lat: -37.0991, lng: 146.5454}
      - {lat: -37.1302, lng: 146.5442}

jamieson:
  name: Jamieson
  category: town
  description: >-
    Leafy old gold town where the Jamieson and Goulburn rivers meet.
  importance: 60
  lat: -37.30289
  lng: 146.13754
  time_zone: Australia/Melbourne
  osm_reference: node/1701813096
  facilities: {has_fuel: true, has_diesel: true}

powers-lookout:
  name: Powers Lookout
  category: lookout
  description: >-
    Rocky platform high above the King Valley, named after the bushranger Harry Power.
  importance: 80
  lat: -36.84494
  lng: 146.37194
  time_zone: Australia/Melbourne
  nearest_town: Whitfield
  park_name: Powers Lookout Scenic Reserve
  osm_reference: node/706128595
  facilities: {has_toilets: true}

wangaratta:
  name: Wangaratta
  category: town
  description: >-
    Regional city at the start of the Great Alpine Road.
  importance: 60
  lat: -36.35643
  lng: 146.32283
  time_zone: Australia/Melbourne
  osm_reference: node/662026831
  facilities: {has_fuel: true}

bright:
  name: Bright
  category: town
  description: >-
    Holiday town on the Ovens River, below Mount Buffalo and Mount Hotham.
  importance: 70
  lat: -36.72853
  lng: 146.96077
  time_zone: Australia/Melbourne
  osm_reference: node/34114869
  facilities: {has_fuel: true, has_diesel: true}

lake-catani-campground:
  name: Lake Catani Campground
  category: campsite
  description: >-
    Camp among snow gums and granite beside a small lake on the Mount Buffalo plateau.
  importance: 80
  lat: -36.73529
  lng: 146.81269
  time_zone: Australia/Melbourne
  nearest_town: Porepunkah
  park_name: Mount Buffalo National Park
  osm_reference: node/316597266
  facilities: {has_toilets: true, is_free: false}

the-horn:
  name: The Horn
  category: lookout
  description: >-
    Steps climb a granite tor to the highest point of Mount Buffalo. The last of the road closes in
    winter.
  importance: 80
  lat: -36.77635
  lng: 146.76744
  time_zone: Australia/Melbourne
  nearest_town: Porepunkah
  park_name: Mount Buffalo National Park
  osm_reference: node/716723919

ladies-bath-falls:
  name: Ladies Bath Falls
  category: swimming
  description: >-
    Clear, icy pool under a small cascade at the foot of Mount Buffalo.
  importance: 70
  lat: -36.71729
  lng: 146.83771
  time_zone: Australia/Melbourne
  nearest_town: Porepunkah
  park_name: Mount Buffalo National Park

dannys-lookout:
  name: Danny's Lookout
  category: lookout
  description: >-
    Roadside view over ridge after ridge, near the top of the Great Alpine Road.
  importance: 70
  lat: -36.98475
  lng: 147.11343
  time_zone: Australia/Melbourne
  nearest_town: Hotham Village
  osm_reference: node/457391905

blue-rag-range-track:
  name: Blue Rag Range Track
  category: track
  description: >-
    Steep, rocky track along an open ridge to a trig point about 1,700 m up. Needs low range, and is
    closed over winter.
  importance: 100
  lat: -37.0901
  lng: 147.0864
  time_zone: Australia/Melbourne
  nearest_town: Hotham Village
  park_name: Alpine National Park
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 6.1
    points:
      - {lat: -37.0842, lng: 147.122}
      - {lat: -37.0901, lng: 147.0864}
      - {lat: -37.0941, lng: 147.0618}

dargo-high-plains-road:
  name: Dargo High Plains Road
  category: track
  description: >-
    Mostly gravel road from near Mount Hotham, across the snow plains and down to Dargo. Closed over
    winter.
  importance: 70
  lat: -37.2139
  lng: 147.1905
  time_zone: Australia/Melbourne
  nearest_town: Dinner Plain
  track:
    length_km: 69.3
    points:
      - {lat: -37.0089, lng: 147.0809}
      - {lat: -37.0842, lng: 147.122}
      - {lat: -37.2139, lng: 147.1905}
      - {lat: -37.3736, lng: 147.1866}
      - {lat: -37.4607, lng: 147.2509}

dargo:
  name: Dargo
  category: town
  description: >-
    Tiny mountain town with walnut trees, a store and a pub that every High Country trip seems to
    pass.
  importance: 80
  lat: -37.46069
  lng: 147.25108
  time_zone: Australia/Melbourne
  osm_reference: node/456874812
  facilities: {has_fuel: true, has_diesel: true}

talbotville:
  name: Talbotville
  category: campsite
  description: >-
    Grassy river flat on the site of a vanished gold town, at the bottom of a steep road to the
    Crooked River.
  importance: 80
  lat: -37.33447
  lng: 147.06675
  time_zone: Australia/Melbourne
  nearest_town: Dargo
  osm_reference: way/169923407
  facilities: {has_toilets: true, requires_four_wheel_drive: true}

billy-goat-bluff-track:
  name: Billy Goat Bluff Track
  category: track
  description: >-
    One of Victoria's steepest tracks, climbing about 1,200 m on loose rock and a narrow ridge. For
    experienced drivers, in the dry.
  importance: 90
  lat: -37.417
  lng: 147.0664
  time_zone: Australia/Melbourne
  nearest_town: Dargo
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 9.4
    points:
      - {lat: -37.4044, lng: 147.0841}
      - {lat: -37.417, lng: 147.0664}
      - {lat: -37.4627, lng: 147.0406}

the-pinnacles-lookout:
  name: The Pinnacles Lookout
  category: lookout
  description: >-
    A fire lookout perched on a crag, with views from the Alps to the Gippsland Lakes.
  importance: 80
  lat: -37.46032
  lng: 147.05533
  time_zone: Australia/Melbourne
  nearest_town: Dargo
  park_name: Alpine National Park
  osm_reference: node/1861193606
  facilities: {has_toilets: true}

horseyard-flat:
  name: Horseyard Flat
  category: campsite
  description: >-
    Forest camp on the Moroka River, at the start of the walk to Moroka Gorge.
  importance: 70
  lat: -37.48282
  lng: 146.98208
  time_zone: Australia/Melbourne
  nearest_town: Dargo
  park_name: Alpine National Park
  osm_reference: node/1520630745
  facilities: {has_toilets: true}

licola:
  name: Licola
  category: town
  description: >-
    Tiny village on the Macalister River, and the southern way into the Alpine National Park.
  importance: 70
  lat: -37.62777
  lng: 146.62366
  time_zone: Australia/Melbourne
  osm_reference: node/151064574

heyfield:
  name: Heyfield
  category: town
  description: >-
    Timber town on the Gippsland plains, on the way to Licola.
  importance: 60
  lat: -37.98169
  lng: 146.78475
  time_zone: Australia/Melbourne
  osm_reference: node/59728919
  facilities: {has_fuel: true}

omeo:
  name: Omeo
  category: town
  description: >-
    Old gold town on the Great Alpine Road, east of Mount Hotham.
  importance: 70
  lat: -37.1004
  lng: 147.59225
  time_zone: Australia/Melbourne
  osm_reference: node/161302593
  facilities: {has_fuel: true, has_diesel: true}

anglers-rest:
  name: Anglers Rest
  category: campsite
  description: >-
    Riverside camp on the winding Omeo Highway, close to the Blue Duck Inn.
  importance: 70
  lat: -36.99064
  lng: 147.48963
  time_zone: Australia/Melbourne
  nearest_town: Omeo
  park_name: Alpine National Park
  osm_reference: node/316597299
  facilities: {has_toilets: true, has_showers: false, is_free: true}

bairnsdale:
  name: Bairnsdale
  category: town
  description: >-
    The main service town of East Gippsland, on the Mitchell River.
  importance: 60
  lat: -37.82545
  lng: 147.63047
  time_zone: Australia/Melbourne
  osm_reference: node/55192009
  facilities: {has_fuel: true, has_diesel: true}

buchan:
  name: Buchan
  category: town
  description: >-
    Small farming town known for its limestone caves.
  importance: 70
  lat: -37.49923
  lng: 148.17209
  time_zone: Australia/Melbourne
  osm_reference: node/2018197599
  facilities: {has_fuel: true, has_diesel: true}

mckillops-bridge:
  name: McKillops Bridge
  category: other
  description: >-
    Long timber-decked bridge high above the Snowy River. The road down is very narrow, with sheer
    drops, and unsuitable for caravans.
  importance: 80
  lat: -37.08274
  lng: 148.41223
  time_zone: Australia/Melbourne
  nearest_town: Bendoc
  park_name: Snowy River National Park
  osm_reference: node/3685407847
  facilities: {has_toilets: true}

little-river-gorge-lookout:
  name: Little River Gorge Lookout
  category: lookout
  description: >-
    A short walk leads to the rim of Victoria's deepest gorge.
  importance: 70
  lat: -37.07919
  lng: 148.32038
  time_zone: Australia/Melbourne
  nearest_town: Buchan
  park_name: Snowy River National Park
  osm_reference: node/1210063083

halls-gap:
  name: Halls Gap
  category: town
  description: >-
    Village between the sandstone ranges of the Grampians (Gariwerd), where kangaroos graze the
    oval.
  importance: 80
  lat: -37.14177
  lng: 142.52024
  time_zone: Australia/Melbourne
  osm_reference: node/324529175
  facilities: {has_fuel: true, has_diesel: true}

boroka-lookout:
  name: Boroka Lookout
  category: lookout
  description: >-
    Platforms high above Halls Gap, looking over Lake Bellfield and the plains.
  importance: 80
  lat: -37.1224
  lng: 142.50354
  time_zone: Australia/Melbourne
  nearest_town: Halls Gap
  park_name: Grampians National Park
  osm_reference: node/746321061
  facilities: {has_toilets: true}

reeds-lookout:
  name: Reeds Lookout
  category: lookout
  description: >-
    View across Victoria Valley, and the start of the walk to the Balconies. Good at sunset.
  importance: 80
  lat: -37.14754
  lng: 142.44655
  time_zone: Australia/Melbourne
  nearest_town: Halls Gap
  park_name: Grampians National Park
  osm_reference: node/11639972089

mackenzie-falls:
  name: MacKenzie Falls
  category: other
  description: >-
    A broad waterfall that runs all year, at the bottom of a steep flight of steps. Swimming is not
    allowed.
  importance: 90
  lat: -37.11041
  lng: 142.40912
  time_zone: Australia/Melbourne
  nearest_town: Halls Gap
  park_name: Grampians National Park
  facilities: {has_toilets: true}

smiths-mill-campground:
  name: Smiths Mill Campground
  category: campsite
  description: >-
    Forest camp on an old sawmill site near MacKenzie Falls.
  importance: 70
  lat: -37.10775
  lng: 142.42323
  time_zone: Australia/Melbourne
  nearest_town: Halls Gap
  park_name: Grampians National Park
  osm_reference: node/316599210
  facilities: {has_toilets: true, is_free: false}

horsham:
  name: Horsham
  category: town
  description: >-
    The main city of the Wimmera, on the Western Highway.
  importance: 60
  lat: -36.71481
  lng: 142.20181
  time_zone: Australia/Melbourne
  osm_reference: node/124415146
  facilities: {has_fuel: true, has_diesel: true}

dunkeld:
  name: Dunkeld
  category: town
  description: >-
    Village under Mount Sturgeon, at the southern tip of the Grampians.
  importance: 60
  lat: -37.64945
  lng: 142.34416
  time_zone: Australia/Melbourne
  osm_reference: node/291548996
  facilities: {has_fuel: true}

mildura:
  name: Mildura
  category: town
  description: >-
    Murray River city among vineyards and orange groves, and a base for Mungo and the Mallee parks.
  importance: 60
  lat: -34.19527
  lng: 142.15032
  time_zone: Australia/Melbourne
  osm_reference: node/30877330
  facilities: {has_fuel: true, has_diesel: true}

ouyen:
  name: Ouyen
  category: town
  description: >-
    Wheat town where the Calder and Mallee highways cross.
  importance: 60
  lat: -35.06922
  lng: 142.31637
  time_zone: Australia/Melbourne
  osm_reference: node/10780927727
  facilities: {has_fuel: true, has_diesel: true}

lake-crosbie-campground:
  name: Lake Crosbie Campground
  category: campsite
  description: >-
    Mallee camp on the shore of one of the Pink Lakes, whose salt changes colour with the light.
  importance: 80
  lat: -35.05581
  lng: 141.73012
  time_zone: Australia/Melbourne
  nearest_town: Underbool
  park_name: Murray-Sunset National Park
  osm_reference: node/1808391953
  facilities: {allows_dogs: false}

apollo-bay:
  name: Apollo Bay
  category: town
  description: >-
    Fishing town on the Great Ocean Road, with the Otway forests behind it.
  importance: 70
  lat: -38.75474
  lng: 143.66915
  time_zone: Australia/Melbourne
  is_coastal: true
  osm_reference: node/5704950543
  facilities: {has_fuel: true, has_diesel: true}

blanket-bay-campground:
  name: Blanket Bay Campground
  category: campsite
  description: >-
    Small, sheltered camp where the Otway forest meets the sea. Koalas are common on the road in.
  importance: 80
  lat: -38.82806
  lng: 143.58278
  time_zone: Australia/Melbourne
  is_coastal: true
  nearest_town: Marengo
  park_name: Great Otway National Park
  osm_reference: node/1808392654
  facilities: {has_toilets: true}

johanna-beach-campground:
  name: Johanna Beach Campground
  category: campsite
  description: >-
    Grassy camp behind the dunes of a powerful surf beach that is dangerous for swimming.
  importance: 70
  lat: -38.76137
  lng: 143.37949
  time_zone: Australia/Melbourne
  is_coastal: true
  nearest_town: Lavers Hill
  park_name: Great Otway National Park
  osm_reference: way/132188749
  facilities: {has_toilets: true, is_free: false}

the-twelve-apostles:
  name: The Twelve Apostles
  category: lookout
  description: >-
    Limestone stacks standing in the Southern Ocean, seen from clifftop boardwalks.
  importance: 90
  lat: -38.66428
  lng: 143.1038
  time_zone: Australia/Melbourne
  is_coastal: true
  nearest_town: Princetown
  park_name: Port Campbell National Park
  osm_reference: node/357060751

warrnambool:
  name: Warrnambool
  category: town
  description: >-
    Coastal city at the western end of the Great Ocean Road. Southern right whales visit in winter.
  importance: 60
  lat: -38.38262
  lng: 142.48142
  time_zone: Australia/Melbourne
  is_coastal: true
  osm_reference: node/2321683713
  facilities: {has_fuel: true, has_diesel: true}

geelong:
  name: Geelong
  category: town
  description: >-
    Port city on Corio Bay, on the way to the Great Ocean Road.
  importance: 60
  lat: -38.14932
  lng: 144.35982
  time_zone: Australia/Melbourne
  is_coastal: true
  osm_reference: node/36701460
  facilities: {has_fuel: true, has_diesel: true}

bendigo:
  name: Bendigo
  category: town
  description: >-
    Gold-rush city in central Victoria.
  importance: 60
  lat: -36.75902
  lng: 144.28267
  time_zone: Australia/Melbourne
  osm_reference: node/30917754
  facilities: {has_fuel: true, has_diesel: true}

ballarat:
  name: Ballarat
  category: town
  description: >-
    Gold-rush city on the way from Melbourne to the Grampians.
  importance: 60
  lat: -37.5623
  lng: 143.86057
  time_zone: Australia/Melbourne
  osm_reference: node/189820294
  facilities: {has_fuel: true, has_diesel: true}

echuca:
  name: Echuca
  category: town
  description: >-
    Historic paddle-steamer port on the Murray.
  importance: 60
  lat: -36.12814
  lng: 144.7517
  time_zone: Australia/Melbourne
  osm_reference: node/135631881
  facilities: {has_fuel: true, has_diesel: true}
