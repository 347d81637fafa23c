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
