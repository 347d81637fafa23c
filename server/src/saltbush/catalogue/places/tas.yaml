devonport:
  name: Devonport
  category: town
  description: >-
    Port city on the Mersey River, where the vehicle ferry from Victoria arrives.
  importance: 60
  lat: -41.17976
  lng: 146.3613
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/27120185
  facilities: {has_fuel: true, has_diesel: true}

sheffield:
  name: Sheffield
  category: town
  description: >-
    Town of murals under Mount Roland, on the way to Cradle Mountain.
  importance: 60
  lat: -41.38184
  lng: 146.32718
  time_zone: Australia/Hobart
  osm_reference: node/2050809159
  facilities: {has_fuel: true}

dove-lake:
  name: Dove Lake
  category: lookout
  description: >-
    The classic view of Cradle Mountain, with a walk around the lake. By day, leave the vehicle at
    the visitor centre and take the shuttle.
  importance: 100
  lat: -41.6603
  lng: 145.96113
  time_zone: Australia/Hobart
  nearest_town: Tullah
  park_name: Cradle Mountain-Lake St Clair National Park

discovery-parks-cradle-mountain:
  name: Discovery Parks Cradle Mountain
  category: campsite
  description: >-
    Bush sites near the visitor centre, just outside the national park. It can snow in any month.
  importance: 70
  lat: -41.57838
  lng: 145.93487
  time_zone: Australia/Hobart
  nearest_town: Wilmot
  park_name: Vale of Belvoir Conservation Area
  osm_reference: way/1411600574
  facilities: {has_toilets: true, has_showers: true, is_free: false}

boat-harbour-beach:
  name: Boat Harbour Beach
  category: swimming
  description: >-
    White sand and clear water in a sheltered cove on Bass Strait.
  importance: 70
  lat: -40.92916
  lng: 145.61903
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Sisters Beach
  osm_reference: way/469595043

stanley:
  name: Stanley
  category: town
  description: >-
    Fishing village of old cottages under the Nut, a steep volcanic bluff.
  importance: 80
  lat: -40.76057
  lng: 145.29452
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/264031777
  facilities: {has_fuel: true, has_diesel: true}

smithton:
  name: Smithton
  category: town
  description: >-
    The main service town of the far north-west. Fill up here for the Tarkine.
  importance: 60
  lat: -40.84155
  lng: 145.12822
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/1018838500
  facilities: {has_fuel: true}

edge-of-the-world:
  name: Edge of the World
  category: lookout
  description: >-
    Windswept point at the mouth of the Arthur River, piled with driftwood.
  importance: 80
  lat: -41.05744
  lng: 144.65977
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Arthur River
  park_name: Arthur-Pieman Conservation Area
  osm_reference: node/1221139529
  facilities: {has_toilets: true}

manuka-campground:
  name: Manuka Campground
  category: campsite
  description: >-
    Sheltered, grassy camp at Arthur River on the Tarkine coast.
  importance: 70
  lat: -41.04394
  lng: 144.666
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Arthur River
  osm_reference: way/307515237
  facilities: {has_toilets: true, has_drinking_water: false, has_showers: false, is_free: false}

western-explorer:
  name: Western Explorer
  category: track
  description: >-
    White gravel road over buttongrass plains and through Tarkine rainforest to Corinna. There is no
    fuel on the way.
  importance: 90
  lat: -41.4689
  lng: 145.0935
  time_zone: Australia/Hobart
  nearest_town: Savage River
  park_name: Donaldson River Nature Recreation Area
  osm_name: Norfolk Road
  track:
    length_km: 77.4
    points:
      - {lat: -41.1924, lng: 144.8621}
      - {lat: -41.4689, lng: 145.0935}
      - {lat: -41.651, lng: 145.078}

corinna:
  name: Corinna
  category: town
  description: >-
    Former gold town in rainforest on the Pieman River. A small barge, with limited hours, carries
    vehicles across.
  importance: 80
  lat: -41.651
  lng: 145.078
  time_zone: Australia/Hobart

zeehan:
  name: Zeehan
  category: town
  description: >-
    Once a booming silver town, with a large mining museum.
  importance: 60
  lat: -41.88394
  lng: 145.33573
  time_zone: Australia/Hobart
  osm_reference: node/252830443
  facilities: {has_fuel: true}

climies-track:
  name: Climies Track
  category: track
  description: >-
    Rough coastal track between Granville Harbour and Trial Harbour, with washouts, bog holes and
    creek crossings. For experienced drivers in company.
  importance: 80
  lat: -41.879
  lng: 145.1188
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Trial Harbour
  park_name: Mount Heemskirk Regional Reserve
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 18.8
    points:
      - {lat: -41.8221, lng: 145.0654}
      - {lat: -41.8591, lng: 145.0865}
      - {lat: -41.879, lng: 145.1188}
      - {lat: -41.8877, lng: 145.1514}
      - {lat: -41.9151, lng: 145.182}

trial-harbour:
  name: Trial Harbour
  category: town
  description: >-
    A cluster of shacks facing the Southern Ocean, once the port for Zeehan's mines. There are no
    shops.
  importance: 70
  lat: -41.93
  lng: 145.176
  time_zone: Australia/Hobart
  is_coastal: true

strahan:
  name: Strahan
  category: town
  description: >-
    Harbour village, and the departure point for Gordon River cruises.
  importance: 80
  lat: -42.15254
  lng: 145.32822
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/252829255
  facilities: {has_fuel: true, has_diesel: true}

macquarie-heads-campground:
  name: Macquarie Heads Campground
  category: campsite
  description: >-
    Camp near the mouth of Macquarie Harbour and the southern end of Ocean Beach.
  importance: 70
  lat: -42.21699
  lng: 145.25406
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Strahan
  osm_reference: node/8511997634

queenstown:
  name: Queenstown
  category: town
  description: >-
    Copper town among bare, coloured hills.
  importance: 70
  lat: -42.08012
  lng: 145.55538
  time_zone: Australia/Hobart
  osm_reference: node/252839015
  facilities: {has_fuel: true}

iron-blow-lookout:
  name: Iron Blow Lookout
  category: lookout
  description: >-
    A platform that reaches out over a flooded open-cut mine.
  importance: 70
  lat: -42.06917
  lng: 145.58955
  time_zone: Australia/Hobart
  nearest_town: Queenstown
  osm_reference: node/2244474307

lake-st-clair-campground:
  name: Lake St Clair Campground
  category: campsite
  description: >-
    Camp on the shore of Australia's deepest lake, at the end of the Overland Track.
  importance: 80
  lat: -42.11538
  lng: 146.17722
  time_zone: Australia/Hobart
  nearest_town: Miena
  park_name: Cradle Mountain-Lake St Clair National Park
  osm_reference: way/931963744
  facilities: {has_showers: true, has_toilets: true, is_free: false}

mount-field-visitor-centre:
  name: Mount Field Visitor Centre
  category: other
  description: >-
    The start of the easy walk to Russell Falls, a tiered waterfall among tree ferns and swamp gums.
  importance: 90
  lat: -42.68184
  lng: 146.71635
  time_zone: Australia/Hobart
  nearest_town: Westerway
  park_name: Mount Field National Park
  osm_reference: node/1260805610
  facilities: {has_toilets: true}

land-of-the-giants-campground:
  name: Land of the Giants Campground
  category: campsite
  description: >-
    Mount Field's campground, beside the Tyenna River and a short walk from Russell Falls.
  importance: 70
  lat: -42.68475
  lng: 146.71593
  time_zone: Australia/Hobart
  nearest_town: Westerway
  osm_reference: way/478035374
  facilities: {has_toilets: true, has_showers: true}

teds-beach-campground:
  name: Teds Beach Campground
  category: campsite
  description: >-
    Simple camp on the quartzite shore of Lake Pedder.
  importance: 70
  lat: -42.78661
  lng: 146.0609
  time_zone: Australia/Hobart
  nearest_town: Strathgordon
  park_name: Southwest National Park
  osm_reference: way/636455484
  facilities: {has_toilets: true}

gordon-dam-lookout:
  name: Gordon Dam Lookout
  category: lookout
  description: >-
    A 140 m concrete arch wedged in a gorge at the end of the road.
  importance: 80
  lat: -42.73161
  lng: 145.9777
  time_zone: Australia/Hobart
  nearest_town: Strathgordon
  park_name: Southwest Conservation Area
  osm_reference: node/10609400916

new-norfolk:
  name: New Norfolk
  category: town
  description: >-
    Old hop-growing town on the Derwent.
  importance: 60
  lat: -42.7802
  lng: 147.06153
  time_zone: Australia/Hobart
  osm_reference: node/113193831
  facilities: {has_fuel: true, has_diesel: true}

hobart:
  name: Hobart
  category: town
  description: >-
    The state capital, between the Derwent and kunanyi / Mount Wellington.
  importance: 70
  lat: -42.88251
  lng: 147.32812
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/59149739
  facilities: {has_fuel: true}

mount-wellington:
  name: Mount Wellington
  category: lookout
  description: >-
    The summit of kunanyi, 1,271 m above Hobart. Snow and ice can close the road.
  importance: 90
  lat: -42.89546
  lng: 147.23836
  time_zone: Australia/Hobart
  nearest_town: Collinsvale
  park_name: Wellington Park
  osm_reference: way/312062589
  facilities: {has_toilets: true}

geeveston:
  name: Geeveston
  category: town
  description: >-
    Timber and apple town on the road to the far south.
  importance: 60
  lat: -43.16379
  lng: 146.92751
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/251550834
  facilities: {has_fuel: true}

hastings-thermal-springs:
  name: Hastings Thermal Springs
  category: swimming
  description: >-
    Spring-fed pool at about 28 °C, in forest near Hastings Caves.
  importance: 70
  lat: -43.41345
  lng: 146.87359
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Southport
  park_name: Hastings Caves State Reserve
  osm_reference: node/4203441797

boltons-green-campground:
  name: Boltons Green Campground
  category: campsite
  description: >-
    Bayside camping at Cockle Creek, the southern end of Australia's road network.
  importance: 80
  lat: -43.58116
  lng: 146.89741
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Southport
  park_name: Southwest National Park
  osm_reference: way/1492948027
  facilities: {has_toilets: true, is_free: true}

port-arthur-historic-site:
  name: Port Arthur Historic Site
  category: other
  description: >-
    The extensive ruins of a convict settlement. Allow at least half a day.
  importance: 80
  lat: -43.14718
  lng: 147.84904
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Port Arthur
  osm_reference: way/189733698
  facilities: {has_toilets: true}

fortescue-bay-campground:
  name: Fortescue Bay Campground
  category: campsite
  description: >-
    Forest camp on a sheltered beach, at the start of the walk to Cape Hauy.
  importance: 80
  lat: -43.14217
  lng: 147.96738
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Port Arthur
  park_name: Tasman National Park
  osm_reference: node/1811175327
  facilities: {has_toilets: true, is_free: false}

sorell:
  name: Sorell
  category: town
  description: >-
    Service town where the roads to the east coast and the Tasman Peninsula divide.
  importance: 60
  lat: -42.78292
  lng: 147.56397
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/97198104
  facilities: {has_fuel: true}

swansea:
  name: Swansea
  category: town
  description: >-
    Seaside town looking across Great Oyster Bay to Freycinet.
  importance: 60
  lat: -42.12493
  lng: 148.07573
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/251558976
  facilities: {has_fuel: true}

wineglass-bay-lookout:
  name: Wineglass Bay Lookout
  category: lookout
  description: >-
    A steep walk to a saddle in the Hazards, above a perfect curve of white sand.
  importance: 100
  lat: -42.15494
  lng: 148.29357
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Coles Bay
  park_name: Freycinet National Park
  osm_reference: node/321396911

friendly-beaches-campground:
  name: Friendly Beaches Campground
  category: campsite
  description: >-
    Simple camp in coastal heath behind a long, white, empty beach.
  importance: 80
  lat: -41.99083
  lng: 148.2875
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Bicheno
  park_name: Freycinet National Park
  osm_reference: node/1811175599
  facilities: {allows_dogs: false, has_toilets: true}

bicheno:
  name: Bicheno
  category: town
  description: >-
    Fishing town with a blowhole and a colony of little penguins.
  importance: 70
  lat: -41.8749
  lng: 148.30381
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/251568339
  facilities: {has_fuel: true, has_diesel: true}

st-helens:
  name: St Helens
  category: town
  description: >-
    Fishing port, and the supply town for the Bay of Fires.
  importance: 60
  lat: -41.32363
  lng: 148.24939
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/251572670
  facilities: {has_fuel: true, has_diesel: true}

united-st-helens:
  name: United St Helens
  category: fuel
  description: >-
    Service station in St Helens, the place to fill up for the Bay of Fires.
  importance: 60
  lat: -41.323
  lng: 148.24995
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: St Helens
  osm_reference: way/451267655
  facilities: {has_toilets: true, has_fuel: true, has_diesel: true}

cosy-corner-north:
  name: Cosy Corner North
  category: campsite
  description: >-
    Beach camp among the orange-lichened boulders of the Bay of Fires.
  importance: 90
  lat: -41.22115
  lng: 148.28169
  time_zone: Australia/Hobart
  is_coastal: true
  nearest_town: Binalong Bay
  park_name: Bay of Fires Conservation Area
  osm_reference: way/834631050
  facilities: {has_toilets: true}

st-columba-falls:
  name: St Columba Falls
  category: other
  description: >-
    One of Tasmania's highest waterfalls, a short walk through tree ferns.
  importance: 70
  lat: -41.32086
  lng: 147.92118
  time_zone: Australia/Hobart
  nearest_town: Mathinna
  park_name: St Columba Falls State Reserve
  osm_reference: node/2599092264

scottsdale:
  name: Scottsdale
  category: town
  description: >-
    Farming town, and the main centre of the north-east.
  importance: 60
  lat: -41.16039
  lng: 147.5148
  time_zone: Australia/Hobart
  osm_reference: node/253674972
  facilities: {has_fuel: true}

ben-lomond-road:
  name: Ben Lomond Road
  category: track
  description: >-
    Gravel road that climbs the hairpins of Jacobs Ladder to an alpine plateau. Carry chains in
    winter.
  importance: 80
  lat: -41.5111
  lng: 147.6593
  time_zone: Australia/Hobart
  nearest_town: Rossarden
  park_name: Ben Lomond National Park
  track:
    length_km: 17.6
    points:
      - {lat: -41.4782, lng: 147.535}
      - {lat: -41.5111, lng: 147.6593}
      - {lat: -41.5329, lng: 147.668}

launceston:
  name: Launceston
  category: town
  description: >-
    Northern Tasmania's main city, with Cataract Gorge close to its centre.
  importance: 70
  lat: -41.43408
  lng: 147.13735
  time_zone: Australia/Hobart
  is_coastal: true
  osm_reference: node/244646675
  facilities: {has_fuel: true}

deloraine:
  name: Deloraine
  category: town
  description: >-
    Riverside town under the Great Western Tiers.
  importance: 60
  lat: -41.52509
  lng: 146.65993
  time_zone: Australia/Hobart
  osm_reference: node/244858409
  facilities: {has_fuel: true}

miena:
  name: Miena
  category: town
  description: >-
    Trout-fishing settlement beside Great Lake, on the Central Plateau.
  importance: 60
  lat: -41.99164
  lng: 146.70759
  time_zone: Australia/Hobart
  osm_reference: node/321958019
  facilities: {has_fuel: true}
