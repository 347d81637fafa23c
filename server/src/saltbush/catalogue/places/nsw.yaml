gloucester:
  name: Gloucester
  category: town
  description: >-
    Farming town under the Bucketts range, and the eastern gateway to Barrington Tops. Stock up here
    before the climb.
  importance: 80
  lat: -32.00673
  lng: 151.95951
  time_zone: Australia/Sydney
  osm_reference: node/39091652
  facilities: {has_fuel: true, has_diesel: true}

eg-ampol-gloucester:
  name: EG Ampol Gloucester
  category: fuel
  description: >-
    Service station in Gloucester. Fill up before crossing Barrington Tops: there is no fuel on the
    plateau.
  importance: 60
  lat: -32.01015
  lng: 151.95819
  time_zone: Australia/Sydney
  nearest_town: Gloucester
  osm_name: EG Ampol
  osm_reference: node/4723686976
  facilities: {has_fuel: true, has_diesel: true}

mograni-lookout:
  name: Mograni Lookout
  category: lookout
  description: >-
    Roadside view over Gloucester and its valley to the rocky Bucketts range.
  importance: 60
  lat: -31.9917
  lng: 151.99824
  time_zone: Australia/Sydney
  nearest_town: Gloucester
  osm_reference: node/577032915

the-steps-barrington-campground:
  name: The Steps Barrington Campground
  category: campsite
  description: >-
    Privately run camp beside the Barrington River, known for its rapids and popular with paddlers.
  importance: 70
  lat: -32.03235
  lng: 151.8383
  time_zone: Australia/Sydney
  nearest_town: Barrington
  osm_reference: node/4969321670
  facilities: {has_toilets: true, has_showers: true, is_free: false}

gloucester-river-camping-area:
  name: Gloucester River Camping Area
  category: campsite
  description: >-
    Grassy riverside camp at the foot of Gloucester Tops. The road in crosses several fords, which
    rise quickly after rain.
  importance: 70
  lat: -32.05814
  lng: 151.68369
  time_zone: Australia/Sydney
  nearest_town: Salisbury
  park_name: Barrington Tops National Park
  osm_reference: node/1000791610
  facilities: {has_toilets: true, has_showers: false, is_free: false}

woko-campground:
  name: Woko Campground
  category: campsite
  description: >-
    Open camp on the Manning River, with rainforest walks and river swimming close by.
  importance: 70
  lat: -31.79999
  lng: 151.79202
  time_zone: Australia/Sydney
  nearest_town: Barrington
  park_name: Woko National Park
  osm_reference: node/8234130821
  facilities: {has_toilets: true}

cobark-lookout:
  name: Cobark Lookout
  category: lookout
  description: >-
    Roadside stop on the climb to Barrington Tops, looking back over the Cobark valley.
  importance: 70
  lat: -31.89522
  lng: 151.60494
  time_zone: Australia/Sydney
  nearest_town: Barrington
  park_name: Barrington Tops National Park
  osm_reference: node/4380404827

dilgry-river-camping-area:
  name: Dilgry River Camping Area
  category: campsite
  description: >-
    Small forest camp beside a cold mountain stream, on a loop off the main road over the Tops.
  importance: 60
  lat: -31.89402
  lng: 151.5255
  time_zone: Australia/Sydney
  nearest_town: Moonan Flat
  osm_reference: node/2085325151

thunderbolts-lookout:
  name: Thunderbolts Lookout
  category: lookout
  description: >-
    A short walk through snow gums to the edge of the plateau, high above the Moppy River
    wilderness. Named after the bushranger.
  importance: 80
  lat: -31.91591
  lng: 151.50523
  time_zone: Australia/Sydney
  nearest_town: Moonan Flat
  park_name: Barrington Tops National Park
  osm_reference: node/1003763335

devils-hole-lookout:
  name: Devils Hole Lookout
  category: lookout
  description: >-
    An easy path leads to a platform about 1,400 m up, with forested ridges falling away to the
    east.
  importance: 70
  lat: -31.91814
  lng: 151.4844
  time_zone: Australia/Sydney
  nearest_town: Moonan Flat
  park_name: Barrington Tops National Park
  osm_reference: node/1003760752
  facilities: {has_toilets: true}

polblue-campground:
  name: Polblue Campground
  category: campsite
  description: >-
    Sub-alpine camp among snow gums, about 1,450 m up, with a walk around Polblue Swamp. Nights are
    cold all year and snow falls in winter.
  importance: 90
  lat: -31.95694
  lng: 151.42666
  time_zone: Australia/Sydney
  nearest_town: Moonan Flat
  park_name: Barrington Tops National Park
  osm_reference: node/1811192478
  facilities: {has_toilets: true, is_free: false}

barrington-trail:
  name: Barrington Trail
  category: track
  description: >-
    The classic 4WD run south across the plateau to Mount Barrington, past the turn-offs to Little
    Murray and Junction Pools. Closed from 1 June to 30 September.
  importance: 90
  lat: -31.9809
  lng: 151.4503
  time_zone: Australia/Sydney
  nearest_town: Moonan Flat
  park_name: Barrington Tops National Park
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 14.3
    points:
      - {lat: -31.948, lng: 151.4439}
      - {lat: -31.9725, lng: 151.4441}
      - {lat: -31.9809, lng: 151.4503}
      - {lat: -32.0181, lng: 151.4303}
      - {lat: -32.0356, lng: 151.4057}

little-murray-campground:
  name: Little Murray Campground
  category: campsite
  description: >-
    Remote camp on a high, grassy plain off the Barrington Trail, and a base for the walk to Careys
    Peak. No vehicle access from 1 June to 30 September.
  importance: 80
  lat: -31.98153
  lng: 151.45888
  time_zone: Australia/Sydney
  nearest_town: Moonan Flat
  park_name: Barrington Tops National Park
  osm_reference: node/1959968483
  facilities: {requires_four_wheel_drive: true}

junction-pools-campground:
  name: Junction Pools Campground
  category: campsite
  description: >-
    Small camp above clear, very cold pools on the upper Barrington River. No vehicle access from 1
    June to 30 September.
  importance: 80
  lat: -32.03078
  lng: 151.44326
  time_zone: Australia/Sydney
  nearest_town: Moonan Flat
  park_name: Barrington Tops National Park
  osm_reference: node/2269063155
  facilities: {has_toilets: true, requires_four_wheel_drive: true}

horse-swamp-campground:
  name: Horse Swamp Campground
  category: campsite
  description: >-
    Quiet high-country camp off Tubrabucca Road, a short walk from Polblue Falls.
  importance: 70
  lat: -31.92668
  lng: 151.38731
  time_zone: Australia/Sydney
  nearest_town: Moonan Flat
  park_name: Barrington Tops State Conservation Area
  osm_reference: node/1959968482
  facilities: {has_toilets: true}

the-firs-picnic-area:
  name: The Firs Picnic Area
  category: other
  description: >-
    A dark, hushed stand of planted conifers beside the road over the Tops.
  importance: 70
  lat: -31.93863
  lng: 151.37044
  time_zone: Australia/Sydney
  nearest_town: Moonan Flat
  osm_reference: node/1003754385

moonan-lookout:
  name: Moonan Lookout
  category: lookout
  description: >-
    By the dingo gate, where the forest ends and the grazing hills of the Upper Hunter open out
    below.
  importance: 80
  lat: -31.93295
  lng: 151.34667
  time_zone: Australia/Sydney
  nearest_town: Moonan Flat
  osm_reference: node/1003759269

moonan-flat:
  name: Moonan Flat
  category: town
  description: >-
    Tiny village on the Hunter River with an old pub and a suspension footbridge, at the western
    foot of Barrington Tops.
  importance: 70
  lat: -31.92228
  lng: 151.23641
  time_zone: Australia/Sydney
  osm_reference: node/1003754272

scone:
  name: Scone
  category: town
  description: >-
    Upper Hunter town surrounded by horse studs, and the western gateway to Barrington Tops.
  importance: 70
  lat: -32.05015
  lng: 150.86838
  time_zone: Australia/Sydney
  osm_reference: node/115098800
  facilities: {has_fuel: true, has_diesel: true}

liberty-scone:
  name: Liberty Scone
  category: fuel
  description: >-
    Service station in Scone. Fill up here before heading east over Barrington Tops.
  importance: 60
  lat: -32.05507
  lng: 150.86907
  time_zone: Australia/Sydney
  nearest_town: Scone
  osm_name: Liberty
  osm_reference: node/1831952293
  facilities: {has_fuel: true, has_diesel: true}

lake-glenbawn:
  name: Lake Glenbawn
  category: campsite
  description: >-
    Holiday park on the shore of a large dam in the Upper Hunter hills, known for bass fishing and
    boating.
  importance: 70
  lat: -32.10864
  lng: 150.9888
  time_zone: Australia/Sydney
  nearest_town: Gundy
  osm_reference: way/995973880

dungog:
  name: Dungog
  category: town
  description: >-
    Timber and dairy town on the Williams River, and the southern gateway to Barrington Tops.
  importance: 60
  lat: -32.40502
  lng: 151.75501
  time_zone: Australia/Sydney
  osm_reference: node/114370856
  facilities: {has_fuel: true}

ladies-well:
  name: Ladies Well
  category: swimming
  description: >-
    Clear, cold pools among smooth boulders on the upper Allyn River. The rocks are slippery.
  importance: 80
  lat: -32.15311
  lng: 151.48715
  time_zone: Australia/Sydney
  nearest_town: Salisbury
  osm_reference: node/2270171701
  facilities: {has_toilets: true}

frying-pan-camping-area:
  name: Frying Pan Camping Area
  category: campsite
  description: >-
    Shady forest camp on the Telegherry River, north of Dungog.
  importance: 70
  lat: -32.21839
  lng: 151.76135
  time_zone: Australia/Sydney
  nearest_town: Wards River
  osm_reference: way/674855006
  facilities: {has_toilets: true, has_showers: false, allows_dogs: true, is_free: true}

bulahdelah:
  name: Bulahdelah
  category: town
  description: >-
    Highway town on the Myall River under Alum Mountain, and the place to stock up for the Myall
    Lakes.
  importance: 60
  lat: -32.41289
  lng: 152.20757
  time_zone: Australia/Sydney
  osm_reference: node/114993617
  facilities: {has_fuel: true}

yagon-campground:
  name: Yagon Campground
  category: campsite
  description: >-
    Bush camp tucked behind the dunes of a long, wild surf beach south of Seal Rocks.
  importance: 90
  lat: -32.4531
  lng: 152.49454
  time_zone: Australia/Sydney
  is_coastal: true
  nearest_town: Seal Rocks
  park_name: Myall Lakes National Park
  osm_reference: way/158113742
  facilities: {has_toilets: true}

seal-rocks:
  name: Seal Rocks
  category: town
  description: >-
    Small fishing and surfing village with beaches either side of the Sugarloaf Point lighthouse.
  importance: 70
  lat: -32.436
  lng: 152.53
  time_zone: Australia/Sydney
  is_coastal: true

mungo-brush:
  name: Mungo Brush
  category: campsite
  description: >-
    Lakeside camp in the Myall Lakes, with a rainforest walk on one side and the ocean dunes on the
    other. Dingoes visit, so lock food away.
  importance: 80
  lat: -32.54291
  lng: 152.30974
  time_zone: Australia/Sydney
  is_coastal: true
  nearest_town: Nerong
  park_name: Myall Lakes National Park
  osm_reference: node/25956464
  facilities: {has_toilets: true, is_free: false}

whoota-whoota-lookout:
  name: Whoota Whoota Lookout
  category: lookout
  description: >-
    Forest roads climb to this view along the coast and over Wallis Lake.
  importance: 70
  lat: -32.29909
  lng: 152.46463
  time_zone: Australia/Sydney
  nearest_town: Coomba Park
  park_name: Wallingat National Park
  osm_reference: node/4378249219

the-grandis:
  name: The Grandis
  category: other
  description: >-
    A flooded gum about 70 m high, one of the tallest trees in New South Wales.
  importance: 60
  lat: -32.36489
  lng: 152.29334
  time_zone: Australia/Sydney
  nearest_town: Wootton
  park_name: Myall Lakes National Park
  osm_reference: node/446033537
  facilities: {has_toilets: true}

singleton:
  name: Singleton
  category: town
  description: >-
    Hunter River town on the New England Highway, with supermarkets and workshops.
  importance: 60
  lat: -32.5664
  lng: 151.1734
  time_zone: Australia/Sydney
  osm_reference: node/128565480
  facilities: {has_fuel: true, has_diesel: true}

muswellbrook:
  name: Muswellbrook
  category: town
  description: >-
    Upper Hunter service town on the New England Highway.
  importance: 60
  lat: -32.26523
  lng: 150.88873
  time_zone: Australia/Sydney
  osm_reference: node/114607613
  facilities: {has_fuel: true, has_diesel: true}

broke:
  name: Broke
  category: town
  description: >-
    Quiet wine village on Wollombi Brook, under the Brokenback Range.
  importance: 60
  lat: -32.74773
  lng: 151.1023
  time_zone: Australia/Sydney
  osm_reference: node/115096395
  facilities: {has_fuel: true}

bimbadeen-lookout:
  name: Bimbadeen Lookout
  category: lookout
  description: >-
    Hilltop view over the vineyards and farms around Mount View and Cessnock.
  importance: 70
  lat: -32.8526
  lng: 151.28316
  time_zone: Australia/Sydney
  nearest_town: Bellbird
  osm_reference: node/732190832

cessnock:
  name: Cessnock
  category: town
  description: >-
    Former coal town between the Hunter vineyards and the Watagan forests.
  importance: 60
  lat: -32.83167
  lng: 151.35111
  time_zone: Australia/Sydney
  osm_reference: node/114176225
  facilities: {has_fuel: true}

wollombi:
  name: Wollombi
  category: town
  description: >-
    Village of sandstone buildings on the convict-built Great North Road.
  importance: 70
  lat: -32.93785
  lng: 151.14168
  time_zone: Australia/Sydney
  osm_reference: node/114176711

watagan-forest-road:
  name: Watagan Forest Road
  category: track
  description: >-
    Gravel ridge road through the tall forest of the Watagan Mountains. Easy when dry and slippery
    after rain.
  importance: 70
  lat: -33.0588
  lng: 151.333
  time_zone: Australia/Sydney
  nearest_town: Morisset
  track:
    length_km: 39.2
    points:
      - {lat: -32.9695, lng: 151.401}
      - {lat: -33.0588, lng: 151.333}
      - {lat: -33.193, lng: 151.3198}

the-pines-camping-area:
  name: The Pines Camping Area
  category: campsite
  description: >-
    Forest camp high in the Watagans, close to the area's 4WD trails.
  importance: 70
  lat: -33.06279
  lng: 151.33614
  time_zone: Australia/Sydney
  nearest_town: Morisset
  osm_reference: way/599220115
  facilities: {has_toilets: true, has_showers: false}

newcastle:
  name: Newcastle
  category: town
  description: >-
    Harbour city at the mouth of the Hunter River, with surf beaches and every service.
  importance: 60
  lat: -32.92729
  lng: 151.78125
  time_zone: Australia/Sydney
  is_coastal: true
  osm_reference: node/25841904
  facilities: {has_fuel: true}

sydney:
  name: Sydney
  category: town
  description: >-
    The state capital. Allow for slow traffic on the way in and out.
  importance: 60
  lat: -33.86984
  lng: 151.20828
  time_zone: Australia/Sydney
  osm_reference: node/13766899
  facilities: {has_fuel: true, has_diesel: true}

katoomba:
  name: Katoomba
  category: town
  description: >-
    The main town of the Blue Mountains, on the cliffs above the Jamison Valley.
  importance: 70
  lat: -33.71404
  lng: 150.3116
  time_zone: Australia/Sydney
  osm_reference: node/20968413
  facilities: {has_fuel: true}

echo-point-lookout:
  name: Echo Point Lookout
  category: lookout
  description: >-
    The famous view of the Three Sisters and the Jamison Valley. Come early to beat the crowds.
  importance: 90
  lat: -33.73272
  lng: 150.31202
  time_zone: Australia/Sydney
  nearest_town: Katoomba
  osm_reference: node/20973765
  facilities: {has_toilets: true}

govetts-leap-lookout:
  name: Govetts Leap Lookout
  category: lookout
  description: >-
    Clifftop view at Blackheath into the Grose Valley, with a long, thin waterfall to one side.
  importance: 80
  lat: -33.62793
  lng: 150.31152
  time_zone: Australia/Sydney
  nearest_town: Blackheath
  park_name: Blue Mountains National Park
  osm_reference: node/2484527968
  facilities: {has_toilets: true}

lithgow:
  name: Lithgow
  category: town
  description: >-
    Old coal and steel town on the western edge of the Blue Mountains.
  importance: 60
  lat: -33.48154
  lng: 150.15649
  time_zone: Australia/Sydney
  osm_reference: node/78078822
  facilities: {has_fuel: true, has_diesel: true}

glow-worm-tunnel-road:
  name: Glow Worm Tunnel Road
  category: track
  description: >-
    Dirt road across the Newnes Plateau, partly on an old railway bed among pagoda rocks. It ends at
    the walk to the tunnel.
  importance: 80
  lat: -33.3629
  lng: 150.2473
  time_zone: Australia/Sydney
  nearest_town: Lithgow
  track:
    length_km: 30.7
    points:
      - {lat: -33.448, lng: 150.1762}
      - {lat: -33.3629, lng: 150.2473}
      - {lat: -33.248, lng: 150.2236}

pearsons-lookout:
  name: Pearsons Lookout
  category: lookout
  description: >-
    Highway stop with a wide view over the cliff-ringed Capertee Valley.
  importance: 70
  lat: -33.16651
  lng: 149.99803
  time_zone: Australia/Sydney
  nearest_town: Capertee
  osm_reference: node/4378249176

mudgee:
  name: Mudgee
  category: town
  description: >-
    Wine town on the Cudgegong River, with wide streets of colonial buildings.
  importance: 70
  lat: -32.59807
  lng: 149.58864
  time_zone: Australia/Sydney
  osm_reference: node/114608650
  facilities: {has_fuel: true, has_diesel: true}

rylstone:
  name: Rylstone
  category: town
  description: >-
    Village of stone buildings, and the last supplies before Dunns Swamp.
  importance: 60
  lat: -32.79836
  lng: 149.97186
  time_zone: Australia/Sydney
  osm_reference: node/3337380133
  facilities: {has_fuel: true}

dunns-swamp-campground:
  name: Dunns Swamp Campground
  category: campsite
  description: >-
    Also called Ganguddy. Camp among sandstone pagodas beside a long, calm reach of the Cudgegong
    River that is made for canoes.
  importance: 90
  lat: -32.83536
  lng: 150.20613
  time_zone: Australia/Sydney
  nearest_town: Kandos
  park_name: Wollemi National Park
  osm_reference: way/696046873
  facilities: {has_toilets: true, has_showers: false, is_free: false}

hill-end:
  name: Hill End
  category: town
  description: >-
    Gold-rush village that has changed little since the 1870s.
  importance: 80
  lat: -33.03167
  lng: 149.41778
  time_zone: Australia/Sydney
  osm_reference: node/113746221
  facilities: {has_fuel: true}

sofala:
  name: Sofala
  category: town
  description: >-
    Old gold town of narrow streets and timber buildings on the Turon River.
  importance: 70
  lat: -33.08047
  lng: 149.69148
  time_zone: Australia/Sydney
  osm_reference: node/113746726

bathurst:
  name: Bathurst
  category: town
  description: >-
    Inland city on the Macquarie River, home of the Mount Panorama circuit.
  importance: 60
  lat: -33.41665
  lng: 149.58037
  time_zone: Australia/Sydney
  osm_reference: node/172987017
  facilities: {has_fuel: true, has_diesel: true}

coolah:
  name: Coolah
  category: town
  description: >-
    Small grazing town, and the last supplies before Coolah Tops.
  importance: 60
  lat: -31.823
  lng: 149.72054
  time_zone: Australia/Sydney
  osm_reference: node/113727311
  facilities: {has_fuel: true, has_diesel: true}

the-barracks-campground:
  name: The Barracks Campground
  category: campsite
  description: >-
    Cool forest camp on Coolah Tops, a basalt plateau of giant grass trees and snow gums.
  importance: 70
  lat: -31.731
  lng: 150.0154
  time_zone: Australia/Sydney
  nearest_town: Coolah
  park_name: Coolah Tops National Park
  osm_reference: way/496291383
  facilities: {has_toilets: true, has_showers: false, is_free: false}

coonabarabran:
  name: Coonabarabran
  category: town
  description: >-
    Stargazing town on the Newell Highway, and the gateway to the Warrumbungles.
  importance: 60
  lat: -31.27281
  lng: 149.27332
  time_zone: Australia/Sydney
  osm_reference: node/113727413
  facilities: {has_fuel: true, has_diesel: true}

camp-blackman:
  name: Camp Blackman
  category: campsite
  description: >-
    The main camp in the Warrumbungles, with views of volcanic spires and very dark night skies.
  importance: 80
  lat: -31.27759
  lng: 148.99907
  time_zone: Australia/Sydney
  nearest_town: Tooraweenah
  osm_reference: way/1060011278
  facilities: {has_toilets: true, is_free: false}

whitegum-lookout:
  name: Whitegum Lookout
  category: lookout
  description: >-
    An easy path to a view of the whole Warrumbungle skyline.
  importance: 70
  lat: -31.29257
  lng: 149.03876
  time_zone: Australia/Sydney
  nearest_town: Tooraweenah
  park_name: Warrumbungle National Park
  osm_reference: node/987501682

dubbo:
  name: Dubbo
  category: town
  description: >-
    Large service city where the highways of western New South Wales meet.
  importance: 60
  lat: -32.2479
  lng: 148.60265
  time_zone: Australia/Sydney
  osm_reference: node/114370819
  facilities: {has_fuel: true, has_diesel: true}

tamworth:
  name: Tamworth
  category: town
  description: >-
    Regional city on the Peel River, known for its country music festival.
  importance: 60
  lat: -31.09007
  lng: 150.92902
  time_zone: Australia/Sydney
  osm_reference: node/114638747
  facilities: {has_fuel: true, has_diesel: true}

tenterfield:
  name: Tenterfield
  category: town
  description: >-
    Granite country town near the Queensland border.
  importance: 60
  lat: -29.04833
  lng: 152.01778
  time_zone: Australia/Sydney
  osm_reference: node/91294880
  facilities: {has_fuel: true, has_diesel: true}

coffs-harbour:
  name: Coffs Harbour
  category: town
  description: >-
    Beach city on the Pacific Highway between Sydney and Brisbane.
  importance: 60
  lat: -30.29624
  lng: 153.11353
  time_zone: Australia/Sydney
  is_coastal: true
  osm_reference: node/25976250
  facilities: {has_fuel: true, has_diesel: true}

two-sticks-road:
  name: Two Sticks Road
  category: track
  description: >-
    Forest road that climbs from Uriarra into the Brindabellas, to the foot of Mount Coree. Slippery
    when wet.
  importance: 70
  lat: -35.2702
  lng: 148.8418
  time_zone: Australia/Sydney
  nearest_town: Uriarra Village
  park_name: Brindabella National Park
  track:
    length_km: 20.8
    points:
      - {lat: -35.2619, lng: 148.9145}
      - {lat: -35.2502, lng: 148.8701}
      - {lat: -35.2702, lng: 148.8418}
      - {lat: -35.2971, lng: 148.8063}

mount-coree:
  name: Mount Coree
  category: lookout
  description: >-
    A steep, rocky climb to a fire tower on the border, with views over Canberra and the ranges.
  importance: 80
  lat: -35.30738
  lng: 148.81016
  time_zone: Australia/Sydney
  nearest_town: Uriarra Village
  park_name: Brindabella National Park
  osm_reference: node/2973139591
  facilities: {requires_four_wheel_drive: true}

adaminaby:
  name: Adaminaby
  category: town
  description: >-
    Trout-fishing town that was moved here when Lake Eucumbene flooded the original.
  importance: 60
  lat: -35.99556
  lng: 148.77472
  time_zone: Australia/Sydney
  osm_reference: node/113372218
  facilities: {has_fuel: true}

cooma:
  name: Cooma
  category: town
  description: >-
    The main service town of the Monaro and the Snowy Mountains.
  importance: 60
  lat: -36.2359
  lng: 149.12631
  time_zone: Australia/Sydney
  osm_reference: node/113486287
  facilities: {has_fuel: true, has_diesel: true}

jindabyne:
  name: Jindabyne
  category: town
  description: >-
    Lakeside town below the ski fields. Fill up here before the Barry Way.
  importance: 70
  lat: -36.41709
  lng: 148.61996
  time_zone: Australia/Sydney
  osm_reference: node/321954666
  facilities: {has_fuel: true, has_diesel: true}

tumut:
  name: Tumut
  category: town
  description: >-
    River town at the northern foot of the Snowy Mountains, known for its autumn colour.
  importance: 60
  lat: -35.3016
  lng: 148.22267
  time_zone: Australia/Sydney
  osm_reference: node/113713214
  facilities: {has_fuel: true, has_diesel: true}

blue-waterholes-campground:
  name: Blue Waterholes Campground
  category: campsite
  description: >-
    Camp beside a clear limestone creek, with a walk through Clarke Gorge. The road in is closed
    over winter.
  importance: 90
  lat: -35.62306
  lng: 148.68304
  time_zone: Australia/Sydney
  nearest_town: Talbingo
  park_name: Kosciuszko National Park
  osm_reference: way/583631231
  facilities: {has_toilets: true, has_showers: false}

long-plain-road:
  name: Long Plain Road
  category: track
  description: >-
    Gravel road over open frost plains and past historic huts in northern Kosciuszko. Closed over
    winter.
  importance: 70
  lat: -35.6584
  lng: 148.5653
  time_zone: Australia/Sydney
  nearest_town: Talbingo
  park_name: Kosciuszko National Park
  track:
    length_km: 17.1
    points:
      - {lat: -35.721, lng: 148.5312}
      - {lat: -35.6584, lng: 148.5653}
      - {lat: -35.6001, lng: 148.6148}

yarrangobilly-thermal-pool:
  name: Yarrangobilly Thermal Pool
  category: swimming
  description: >-
    Spring-fed pool that stays at about 27 °C all year, at the bottom of a steep walk from the
    caves.
  importance: 80
  lat: -35.731
  lng: 148.48592
  time_zone: Australia/Sydney
  nearest_town: Talbingo
  park_name: Kosciuszko National Park
  osm_reference: way/92551352
  facilities: {has_drinking_water: false, has_toilets: true}

barry-way:
  name: Barry Way
  category: track
  description: >-
    Narrow gravel road that drops from the Monaro to the Snowy River and follows it to the Victorian
    border. Long unfenced drops.
  importance: 80
  lat: -36.7497
  lng: 148.4462
  time_zone: Australia/Sydney
  nearest_town: Thredbo
  park_name: Kosciuszko National Park
  track:
    length_km: 32.7
    points:
      - {lat: -36.6923, lng: 148.451}
      - {lat: -36.7497, lng: 148.4462}
      - {lat: -36.8882, lng: 148.4207}

wallace-craigie-lookout:
  name: Wallace Craigie Lookout
  category: lookout
  description: >-
    View over the steep, dry ranges of the lower Snowy, from the top of the Barry Way descent.
  importance: 70
  lat: -36.69226
  lng: 148.45096
  time_zone: Australia/Sydney
  nearest_town: Thredbo
  park_name: Kosciuszko National Park
  osm_reference: node/453026034
  facilities: {has_toilets: true}

jacobs-river-campground:
  name: Jacobs River Campground
  category: campsite
  description: >-
    Simple camp among cypress pines, near where the Jacobs River joins the Snowy.
  importance: 70
  lat: -36.74955
  lng: 148.44609
  time_zone: Australia/Sydney
  nearest_town: Thredbo
  park_name: Kosciuszko National Park
  osm_reference: way/198715804
  facilities: {has_showers: false, has_toilets: true}

gundagai:
  name: Gundagai
  category: town
  description: >-
    Hume Highway town on the Murrumbidgee, home of the Dog on the Tuckerbox.
  importance: 60
  lat: -35.06273
  lng: 148.10068
  time_zone: Australia/Sydney
  osm_reference: node/30674102
  facilities: {has_fuel: true}

bourke:
  name: Bourke
  category: town
  description: >-
    Old paddle-steamer port on the Darling, and the start of the run down the river.
  importance: 70
  lat: -30.09145
  lng: 145.94299
  time_zone: Australia/Sydney
  osm_reference: node/113460906
  facilities: {has_fuel: true, has_diesel: true}

dry-tank-campground:
  name: Dry Tank Campground
  category: campsite
  description: >-
    Mulga camp in Gundabooka, with a walk to a view of the range and Aboriginal rock art further
    along the road.
  importance: 80
  lat: -30.51762
  lng: 145.71435
  time_zone: Australia/Sydney
  nearest_town: Bourke
  park_name: Gundabooka National Park
  osm_reference: way/1443702380
  facilities: {has_toilets: true, has_showers: false, is_free: false}

louth:
  name: Louth
  category: town
  description: >-
    A pub and a handful of houses on the Darling, known for its annual race meeting.
  importance: 60
  lat: -30.534
  lng: 145.117
  time_zone: Australia/Sydney

tilpa:
  name: Tilpa
  category: town
  description: >-
    Darling River settlement whose corrugated-iron pub is covered in travellers' signatures.
  importance: 70
  lat: -30.932
  lng: 144.418
  time_zone: Australia/Sydney

darling-river-run-tilpa-to-wilcannia:
  name: 'Darling River Run: Tilpa to Wilcannia'
  category: track
  description: >-
    Black-soil station road down the western bank of the Darling. Easy when dry, and closed after
    rain.
  importance: 80
  lat: -31.2892
  lng: 143.9212
  time_zone: Australia/Sydney
  nearest_town: Wilcannia
  osm_name: West Tilpa Road
  track:
    length_km: 128.8
    points:
      - {lat: -30.9319, lng: 144.4169}
      - {lat: -31.2892, lng: 143.9212}
      - {lat: -31.559, lng: 143.3744}

wilcannia:
  name: Wilcannia
  category: town
  description: >-
    Once a busy river port, with fine sandstone buildings beside the Darling.
  importance: 60
  lat: -31.55917
  lng: 143.37458
  time_zone: Australia/Sydney
  osm_reference: node/113465471
  facilities: {has_fuel: true, has_diesel: true}

cobar:
  name: Cobar
  category: town
  description: >-
    Copper-mining town on the Barrier Highway.
  importance: 60
  lat: -31.49833
  lng: 145.83444
  time_zone: Australia/Sydney
  osm_reference: node/113468291
  facilities: {has_fuel: true, has_diesel: true}

white-cliffs:
  name: White Cliffs
  category: town
  description: >-
    Opal town where many people live underground to escape the heat.
  importance: 80
  lat: -30.85038
  lng: 143.09002
  time_zone: Australia/Sydney
  osm_reference: node/113465480
  facilities: {has_fuel: true}

homestead-creek-campground:
  name: Homestead Creek Campground
  category: campsite
  description: >-
    Camp among river red gums at Mutawintji, near gorge walks and Aboriginal rock art.
  importance: 80
  lat: -31.28249
  lng: 142.29536
  time_zone: Australia/Sydney
  nearest_town: White Cliffs
  park_name: Mutawintji National Park
  osm_reference: way/240323766
  facilities: {has_toilets: true, has_showers: true, is_free: false}

broken-hill:
  name: Broken Hill
  category: town
  description: >-
    Heritage-listed mining city, with galleries and every service an outback trip needs.
  importance: 80
  lat: -31.965
  lng: 141.45111
  time_zone: Australia/Broken_Hill
  osm_reference: node/113763535
  facilities: {has_fuel: true, has_diesel: true}

silverton:
  name: Silverton
  category: town
  description: >-
    Near-empty silver town and much-used film set, with a well-known pub.
  importance: 80
  lat: -31.885
  lng: 141.223
  time_zone: Australia/Broken_Hill

mundi-mundi-lookout:
  name: Mundi Mundi Lookout
  category: lookout
  description: >-
    The Barrier Ranges end here, above a plain that runs flat to the horizon. Best at sunset.
  importance: 80
  lat: -31.8474
  lng: 141.20263
  time_zone: Australia/Broken_Hill
  nearest_town: Silverton
  osm_reference: node/1756289105

menindee:
  name: Menindee
  category: town
  description: >-
    Darling River town beside a chain of lakes. Burke and Wills stayed here in 1860.
  importance: 70
  lat: -32.39223
  lng: 142.4163
  time_zone: Australia/Sydney
  osm_reference: node/113465381
  facilities: {has_fuel: true}

pooncarie:
  name: Pooncarie
  category: town
  description: >-
    Small former river port on the Darling, north-west of Mungo.
  importance: 60
  lat: -33.38167
  lng: 142.56778
  time_zone: Australia/Sydney
  osm_reference: node/117211266
  facilities: {has_fuel: true}

mungo-main-campground:
  name: Mungo Main Campground
  category: campsite
  description: >-
    Camp near the Mungo visitor centre. The roads in are unsealed and close after rain.
  importance: 80
  lat: -33.73688
  lng: 143.01472
  time_zone: Australia/Sydney
  nearest_town: Pooncarie
  park_name: Mungo National Park
  osm_name: Main Campground
  osm_reference: way/1421115535
  facilities: {has_toilets: true, is_free: false}

walls-of-china:
  name: Walls of China
  category: lookout
  description: >-
    Wind-carved sand and clay on the shore of dry Lake Mungo, where people have lived for more than
    40,000 years.
  importance: 90
  lat: -33.74165
  lng: 143.12783
  time_zone: Australia/Sydney
  nearest_town: Pooncarie
  park_name: Mungo National Park
  osm_reference: node/1936300596

wentworth:
  name: Wentworth
  category: town
  description: >-
    River town where the Darling meets the Murray.
  importance: 60
  lat: -34.10773
  lng: 141.9193
  time_zone: Australia/Sydney
  osm_reference: node/72773523
  facilities: {has_fuel: true}

hay:
  name: Hay
  category: town
  description: >-
    Murrumbidgee town in the middle of a vast, flat saltbush plain.
  importance: 60
  lat: -34.50879
  lng: 144.84366
  time_zone: Australia/Sydney
  osm_reference: node/1887069258
  facilities: {has_fuel: true, has_diesel: true}

narrandera:
  name: Narrandera
  category: town
  description: >-
    Murrumbidgee town where the Newell and Sturt highways cross.
  importance: 60
  lat: -34.74833
  lng: 146.55111
  time_zone: Australia/Sydney
  osm_reference: node/113697951
  facilities: {has_fuel: true, has_diesel: true}

west-wyalong:
  name: West Wyalong
  category: town
  description: >-
    Former gold town where the Newell and Mid-Western highways meet.
  importance: 60
  lat: -33.92352
  lng: 147.20525
  time_zone: Australia/Sydney
  osm_reference: node/230586779
  facilities: {has_fuel: true, has_diesel: true}

nyngan:
  name: Nyngan
  category: town
  description: >-
    Bogan River town where the Barrier Highway heads west for Broken Hill.
  importance: 60
  lat: -31.56287
  lng: 147.19659
  time_zone: Australia/Sydney
  osm_reference: node/113764901
  facilities: {has_fuel: true, has_diesel: true}

moree:
  name: Moree
  category: town
  description: >-
    Cotton and grain town with hot artesian baths.
  importance: 60
  lat: -29.46172
  lng: 149.84071
  time_zone: Australia/Sydney
  osm_reference: node/1954121698
  facilities: {has_fuel: true}

glen-innes:
  name: Glen Innes
  category: town
  description: >-
    High, cool New England town in sapphire country.
  importance: 60
  lat: -29.73792
  lng: 151.73563
  time_zone: Australia/Sydney
  osm_reference: node/59848698
  facilities: {has_fuel: true, has_diesel: true}

kempsey:
  name: Kempsey
  category: town
  description: >-
    Macleay River town on the Pacific Highway.
  importance: 60
  lat: -31.07981
  lng: 152.84229
  time_zone: Australia/Sydney
  osm_reference: node/97625513
  facilities: {has_fuel: true, has_diesel: true}

ballina:
  name: Ballina
  category: town
  description: >-
    Coastal town at the mouth of the Richmond River.
  importance: 60
  lat: -28.86574
  lng: 153.56595
  time_zone: Australia/Sydney
  is_coastal: true
  osm_reference: node/25989580
  facilities: {has_fuel: true, has_diesel: true}

eden:
  name: Eden
  category: town
  description: >-
    Fishing port and former whaling town on Twofold Bay.
  importance: 60
  lat: -37.06405
  lng: 149.90351
  time_zone: Australia/Sydney
  is_coastal: true
  osm_reference: node/113254689
  facilities: {has_fuel: true, has_diesel: true}

batemans-bay:
  name: Batemans Bay
  category: town
  description: >-
    Holiday town at the mouth of the Clyde River.
  importance: 60
  lat: -35.70722
  lng: 150.17829
  time_zone: Australia/Sydney
  is_coastal: true
  osm_reference: node/25843569
  facilities: {has_fuel: true, has_diesel: true}

albury:
  name: Albury
  category: town
  description: >-
    Murray River city on the Hume Highway.
  importance: 60
  lat: -36.08048
  lng: 146.91628
  time_zone: Australia/Sydney
  osm_reference: node/2293318943
  facilities: {has_fuel: true, has_diesel: true}

deniliquin:
  name: Deniliquin
  category: town
  description: >-
    Edward River town on the Cobb Highway.
  importance: 60
  lat: -35.52878
  lng: 144.96281
  time_zone: Australia/Sydney
  osm_reference: node/113581328
  facilities: {has_fuel: true, has_diesel: true}

balranald:
  name: Balranald
  category: town
  description: >-
    Murrumbidgee town, and a southern way in to Mungo.
  importance: 60
  lat: -34.63945
  lng: 143.56297
  time_zone: Australia/Sydney
  osm_reference: node/113393311
  facilities: {has_fuel: true, has_diesel: true}

ivanhoe:
  name: Ivanhoe
  category: town
  description: >-
    Small railway town on the Cobb Highway.
  importance: 60
  lat: -32.89668
  lng: 144.30069
  time_zone: Australia/Sydney
  osm_reference: node/113465238
  facilities: {has_fuel: true}
