alice-springs:
  name: Alice Springs
  category: town
  description: >-
    The hub of Central Australia, between the East and West MacDonnell Ranges, with every service.
  importance: 80
  lat: -23.69839
  lng: 133.88129
  time_zone: Australia/Darwin
  osm_reference: node/29341070
  facilities: {has_fuel: true, has_diesel: true}

anzac-hill:
  name: Anzac Hill
  category: lookout
  description: >-
    War memorial with a view over Alice Springs to Heavitree Gap.
  importance: 70
  lat: -23.69472
  lng: 133.88218
  time_zone: Australia/Darwin
  nearest_town: Alice Springs
  osm_reference: node/300759105

standley-chasm:
  name: Standley Chasm
  category: other
  description: >-
    Angkerle Atwatye is a narrow slot whose walls glow red around midday. Aboriginal owned, with an
    entry fee.
  importance: 80
  lat: -23.71613
  lng: 133.4707
  time_zone: Australia/Darwin
  nearest_town: Ilparpa

ellery-creek-big-hole:
  name: Ellery Creek Big Hole
  category: swimming
  description: >-
    Deep waterhole between red cliffs. The water is very cold, even in summer.
  importance: 90
  lat: -23.77951
  lng: 133.07295
  time_zone: Australia/Darwin
  nearest_town: Hermannsburg
  park_name: Tjoritja / West MacDonnell National Park
  osm_reference: node/1811173014
  facilities: {has_toilets: true}

ormiston-gorge:
  name: Ormiston Gorge
  category: swimming
  description: >-
    Near-permanent waterhole under towering walls, and the start of the Pound walk.
  importance: 90
  lat: -23.62675
  lng: 132.72838
  time_zone: Australia/Darwin
  nearest_town: Hermannsburg
  park_name: Tjoritja / West MacDonnell National Park
  osm_reference: node/77923044

ormiston-gorge-campground:
  name: Ormiston Gorge Campground
  category: campsite
  description: >-
    Small camp a short stroll from the waterhole. Book ahead in winter.
  importance: 80
  lat: -23.63315
  lng: 132.72702
  time_zone: Australia/Darwin
  nearest_town: Hermannsburg
  park_name: Tjoritja / West MacDonnell National Park
  osm_reference: node/316581603
  facilities: {has_toilets: true, is_free: false}

mount-sonder-lookout:
  name: Mount Sonder Lookout
  category: lookout
  description: >-
    View across the Finke River to Mount Sonder (Rwetyepme), which Albert Namatjira often painted.
  importance: 70
  lat: -23.67715
  lng: 132.66931
  time_zone: Australia/Darwin
  nearest_town: Hermannsburg
  park_name: Tjoritja / West MacDonnell National Park
  osm_reference: node/77962027

ridgetop-campground:
  name: Ridgetop Campground
  category: campsite
  description: >-
    Open camp near Redbank Gorge, with views of Mount Sonder.
  importance: 80
  lat: -23.58305
  lng: 132.51485
  time_zone: Australia/Darwin
  nearest_town: Hermannsburg
  park_name: Tjoritja / West MacDonnell National Park
  osm_reference: node/311976969
  facilities: {has_showers: false, has_toilets: true, is_free: false}

tylers-pass-lookout:
  name: Tylers Pass Lookout
  category: lookout
  description: >-
    View of Tnorala (Gosse Bluff), the ring of hills left by an ancient impact.
  importance: 70
  lat: -23.67141
  lng: 132.36531
  time_zone: Australia/Darwin
  nearest_town: Hermannsburg
  park_name: Tjoritja / West MacDonnell National Park
  osm_reference: node/311971246

hermannsburg:
  name: Hermannsburg
  category: town
  description: >-
    Ntaria is a Western Arrernte community with a historic Lutheran mission.
  importance: 70
  lat: -23.94277
  lng: 132.77946
  time_zone: Australia/Darwin
  osm_reference: node/2365278670
  facilities: {has_fuel: true}

palm-valley-track:
  name: Palm Valley Track
  category: track
  description: >-
    Follows the sandy, rocky bed of the Finke River to a valley of rare red cabbage palms. Needs
    high clearance.
  importance: 90
  lat: -24.025
  lng: 132.7675
  time_zone: Australia/Darwin
  nearest_town: Hermannsburg
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 23
    points:
      - {lat: -23.9421, lng: 132.7789}
      - {lat: -23.9815, lng: 132.7743}
      - {lat: -24.025, lng: 132.7675}
      - {lat: -24.0574, lng: 132.7466}
      - {lat: -24.0479, lng: 132.7111}

palm-valley-campground:
  name: Palm Valley Campground
  category: campsite
  description: >-
    Creekside camp under red cliffs in Finke Gorge.
  importance: 80
  lat: -24.05754
  lng: 132.7466
  time_zone: Australia/Darwin
  nearest_town: Hermannsburg
  park_name: Finke Gorge National Park
  osm_reference: node/1811191345
  facilities: {has_toilets: true, has_showers: true, requires_four_wheel_drive: true}

mereenie-loop:
  name: Mereenie Loop
  category: track
  description: >-
    Corrugated back road through Aboriginal land between the West MacDonnells and Kings Canyon. A
    permit is needed.
  importance: 80
  lat: -24.0601
  lng: 131.4012
  time_zone: Australia/Darwin
  nearest_town: Kings Canyon Resort
  osm_name: Larapinta Drive
  track:
    length_km: 149.4
    points:
      - {lat: -23.891, lng: 132.3554}
      - {lat: -23.8875, lng: 131.7946}
      - {lat: -24.0601, lng: 131.4012}
      - {lat: -24.2496, lng: 131.5124}

kings-canyon:
  name: Kings Canyon
  category: other
  description: >-
    Sheer sandstone walls and weathered domes at Watarrka. Start the 6 km rim walk early, before the
    heat.
  importance: 100
  lat: -24.25012
  lng: 131.57849
  time_zone: Australia/Darwin
  nearest_town: Kings Canyon Resort
  park_name: Watarrka National Park

kings-canyon-resort:
  name: Kings Canyon Resort
  category: campsite
  description: >-
    Campground with a store and fuel, a short drive from the canyon.
  importance: 70
  lat: -24.24939
  lng: 131.51246
  time_zone: Australia/Darwin
  nearest_town: Kings Canyon Resort
  osm_reference: way/227651553
  facilities: {has_toilets: true, is_free: false, has_fuel: true}

curtin-springs:
  name: Curtin Springs
  category: fuel
  description: >-
    Cattle station and roadhouse on the Lasseter Highway.
  importance: 60
  lat: -25.31491
  lng: 131.75655
  time_zone: Australia/Darwin
  nearest_town: Mutitjulu
  osm_reference: node/306575133
  facilities: {has_fuel: true, has_diesel: true}

mount-conner-lookout:
  name: Mount Conner Lookout
  category: lookout
  description: >-
    Roadside view of a flat-topped mountain that is often mistaken for Uluru.
  importance: 70
  lat: -25.30531
  lng: 131.93922
  time_zone: Australia/Darwin
  nearest_town: Mutitjulu
  osm_reference: node/300756718
  facilities: {has_toilets: true}

yulara:
  name: Yulara
  category: town
  description: >-
    Resort village for Uluru, with a campground and a supermarket. There is no camping in the
    national park.
  importance: 70
  lat: -25.24101
  lng: 130.98694
  time_zone: Australia/Darwin
  osm_reference: node/51186044
  facilities: {has_fuel: true, has_diesel: true}

uluru-sunset-viewing-area:
  name: Uluru Sunset Viewing Area
  category: lookout
  description: >-
    The place to watch Uluru change colour at the end of the day. This is Anangu land, and a park
    pass is needed.
  importance: 100
  lat: -25.33536
  lng: 131.00452
  time_zone: Australia/Darwin
  nearest_town: Mutitjulu
  park_name: Uluru-Kata Tjuta National Park
  osm_reference: node/4688612310

kata-tjuta-dune-viewing-area:
  name: Kata Tjuta Dune Viewing Area
  category: lookout
  description: >-
    Dune-top platform with a view of the domes of Kata Tjuta, and Uluru on the horizon.
  importance: 90
  lat: -25.35101
  lng: 130.78693
  time_zone: Australia/Darwin
  nearest_town: Yulara
  park_name: Uluru-Kata Tjuta National Park
  osm_reference: node/182308871

erldunda-roadhouse:
  name: Erldunda Roadhouse
  category: fuel
  description: >-
    Roadhouse where the Lasseter Highway leaves the Stuart Highway for Uluru.
  importance: 60
  lat: -25.19753
  lng: 133.20102
  time_zone: Australia/Darwin
  nearest_town: Kulgera
  osm_reference: way/502506935
  facilities: {has_fuel: true}

kulgera-roadhouse:
  name: Kulgera Roadhouse
  category: fuel
  description: >-
    The first pub and fuel in the Territory when coming from the south.
  importance: 60
  lat: -25.8396
  lng: 133.30025
  time_zone: Australia/Darwin
  nearest_town: Kulgera
  osm_reference: way/450349656
  facilities: {has_fuel: true}

rainbow-valley-campground:
  name: Rainbow Valley Campground
  category: campsite
  description: >-
    Camp near a banded sandstone bluff and claypan, at their best in the late afternoon.
  importance: 80
  lat: -24.3301
  lng: 133.63245
  time_zone: Australia/Darwin
  nearest_town: Titjikala
  park_name: Rainbow Valley Conservation Reserve
  osm_reference: node/1811193363
  facilities: {has_toilets: true, is_free: false}

chambers-pillar-campground:
  name: Chambers Pillar Campground
  category: campsite
  description: >-
    Desert camp by a 50 m sandstone column that early travellers used as a landmark.
  importance: 80
  lat: -24.87255
  lng: 133.82806
  time_zone: Australia/Darwin
  nearest_town: Titjikala
  park_name: Chambers Pillar Historical Reserve
  osm_reference: way/226848192
  facilities: {has_toilets: true, is_free: false, requires_four_wheel_drive: true}

old-ghan-track:
  name: Old Ghan Track
  category: track
  description: >-
    Sandy, corrugated run on the old railway bed north of Finke, beside the desert race course.
    Watch for old rail spikes.
  importance: 80
  lat: -24.8916
  lng: 134.2581
  time_zone: Australia/Darwin
  nearest_town: Titjikala
  osm_name: Old Ghan
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 133.8
    points:
      - {lat: -25.5822, lng: 134.5778}
      - {lat: -25.3275, lng: 134.4931}
      - {lat: -24.8916, lng: 134.2581}
      - {lat: -24.554, lng: 134.08}

aputula:
  name: Aputula
  category: town
  description: >-
    Also called Finke. A small Aboriginal community on the Old Ghan line. The store keeps short
    hours.
  importance: 60
  lat: -25.5822
  lng: 134.57778
  time_zone: Australia/Darwin
  osm_reference: node/1969379585
  facilities: {has_fuel: true}

trephina-gorge-campground:
  name: Trephina Gorge Campground
  category: campsite
  description: >-
    Camp near a sandy gorge lined with river red gums, in the quieter East MacDonnells.
  importance: 80
  lat: -23.52162
  lng: 134.39632
  time_zone: Australia/Darwin
  nearest_town: Amoonguna
  park_name: Trephina Gorge Nature Park
  osm_reference: node/879948792
  facilities: {has_toilets: true, is_free: false}

ti-tree:
  name: Ti Tree
  category: town
  description: >-
    Small Stuart Highway town about 190 km north of Alice Springs.
  importance: 60
  lat: -22.12953
  lng: 133.41751
  time_zone: Australia/Darwin
  osm_reference: node/2353455973
  facilities: {has_fuel: true, has_diesel: true}

devils-marbles-campground:
  name: Devils Marbles Campground
  category: campsite
  description: >-
    Camp among the huge, rounded granite boulders of Karlu Karlu, a sacred site.
  importance: 80
  lat: -20.56806
  lng: 134.26417
  time_zone: Australia/Darwin
  nearest_town: Mungkarta
  osm_reference: node/1811171878
  facilities: {has_toilets: true, is_free: false}

tennant-creek:
  name: Tennant Creek
  category: town
  description: >-
    Gold town, and the main service centre of the Barkly.
  importance: 60
  lat: -19.64816
  lng: 134.18999
  time_zone: Australia/Darwin
  osm_reference: node/1852930060
  facilities: {has_fuel: true, has_diesel: true}

barkly-homestead-campground:
  name: Barkly Homestead Campground
  category: campsite
  description: >-
    Roadhouse camp that breaks the drive across the Barkly Tableland.
  importance: 60
  lat: -19.71196
  lng: 135.8272
  time_zone: Australia/Darwin
  osm_reference: way/189601132
  facilities: {has_toilets: true, has_showers: true}

barkly-homestead:
  name: Barkly Homestead
  category: fuel
  description: >-
    The only roadhouse on the long run between the Stuart Highway and Camooweal.
  importance: 60
  lat: -19.71086
  lng: 135.8277
  time_zone: Australia/Darwin
  nearest_town: Wutunugurra
  osm_reference: node/2001869813
  facilities: {has_fuel: true, has_diesel: true}

elliott:
  name: Elliott
  category: town
  description: >-
    Small highway town about halfway between Darwin and Alice Springs.
  importance: 60
  lat: -17.55586
  lng: 133.54341
  time_zone: Australia/Darwin
  osm_reference: node/2001912353
  facilities: {has_fuel: true, has_diesel: true}

daly-waters:
  name: Daly Waters
  category: town
  description: >-
    Tiny settlement with a wartime airfield and a pub hung with travellers' mementos.
  importance: 70
  lat: -16.254
  lng: 133.37
  time_zone: Australia/Darwin
  facilities: {has_fuel: true}

darwin:
  name: Darwin
  category: town
  description: >-
    The Territory's tropical capital, and the starting point for Litchfield and Kakadu.
  importance: 60
  lat: -12.46044
  lng: 130.84105
  time_zone: Australia/Darwin
  is_coastal: true
  osm_reference: node/1639099539
  facilities: {has_fuel: true}

batchelor:
  name: Batchelor
  category: town
  description: >-
    Leafy small town at the entrance to Litchfield.
  importance: 60
  lat: -13.04681
  lng: 131.02836
  time_zone: Australia/Darwin
  osm_reference: node/31432758
  facilities: {has_fuel: true}

florence-falls:
  name: Florence Falls
  category: swimming
  description: >-
    Twin falls and a plunge pool in monsoon forest, down a long staircase. Swim only where signs
    allow.
  importance: 90
  lat: -13.09888
  lng: 130.7807
  time_zone: Australia/Darwin
  nearest_town: Batchelor
  park_name: Litchfield National Park

wangi-falls:
  name: Wangi Falls
  category: swimming
  description: >-
    Litchfield's biggest swimming hole. It closes when currents or crocodiles are a risk, so follow
    the signs.
  importance: 80
  lat: -13.16351
  lng: 130.6853
  time_zone: Australia/Darwin
  nearest_town: Batchelor
  park_name: Litchfield National Park

wangi-falls-campground:
  name: Wangi Falls Campground
  category: campsite
  description: >-
    Popular camp within walking distance of the falls.
  importance: 70
  lat: -13.16324
  lng: 130.68022
  time_zone: Australia/Darwin
  nearest_town: Batchelor
  park_name: Litchfield National Park
  osm_reference: node/1811202304
  facilities: {allows_dogs: false, has_toilets: true, is_free: false}

reynolds-river-track:
  name: Reynolds River Track
  category: track
  description: >-
    Dry-season track past termite mounds and through deep river crossings in southern Litchfield.
    Crocodile country: never wade a crossing.
  importance: 80
  lat: -13.405
  lng: 130.7818
  time_zone: Australia/Darwin
  nearest_town: Daly River
  park_name: Litchfield National Park
  facilities: {requires_four_wheel_drive: true}
  track:
    length_km: 42.9
    points:
      - {lat: -13.2112, lng: 130.6955}
      - {lat: -13.405, lng: 130.7818}
      - {lat: -13.5261, lng: 130.8199}

adelaide-river:
  name: Adelaide River
  category: town
  description: >-
    Stuart Highway town with a Second World War cemetery.
  importance: 60
  lat: -13.23877
  lng: 131.10701
  time_zone: Australia/Darwin
  osm_reference: node/31432426
  facilities: {has_fuel: true, has_diesel: true}

pine-creek:
  name: Pine Creek
  category: town
  description: >-
    Old gold town at the southern turn-off to Kakadu.
  importance: 60
  lat: -13.82402
  lng: 131.83548
  time_zone: Australia/Darwin
  osm_reference: node/31562954
  facilities: {has_fuel: true}

jabiru:
  name: Jabiru
  category: town
  description: >-
    The only town in Kakadu, with a supermarket and a crocodile-shaped hotel.
  importance: 70
  lat: -12.67383
  lng: 132.83659
  time_zone: Australia/Darwin
  osm_reference: node/324836496
  facilities: {has_fuel: true}

nadab-lookout:
  name: Nadab Lookout
  category: lookout
  description: >-
    A walk past Ubirr's galleries of Aboriginal rock art climbs to this rock platform above the
    floodplain. Best at sunset.
  importance: 100
  lat: -12.40861
  lng: 132.95388
  time_zone: Australia/Darwin
  nearest_town: Gunbalanya
  park_name: Kakadu National Park
  osm_reference: node/282624923

merl-campground:
  name: Merl Campground
  category: campsite
  description: >-
    Bush camp near Ubirr and the East Alligator River. Bring mosquito protection and keep away from
    the water.
  importance: 70
  lat: -12.4259
  lng: 132.9563
  time_zone: Australia/Darwin
  nearest_town: Gunbalanya
  park_name: Kakadu National Park
  osm_reference: node/1811186657
  facilities: {has_toilets: true}

nawurlandja-lookout:
  name: Nawurlandja Lookout
  category: lookout
  description: >-
    A short climb up a rock slope to a view of Burrungkuy (Nourlangie) and the Arnhem Land
    escarpment.
  importance: 80
  lat: -12.8605
  lng: 132.7928
  time_zone: Australia/Darwin
  nearest_town: Djirrbiyak
  park_name: Kakadu National Park
  osm_reference: node/282610989

mardugal-campground:
  name: Mardugal Campground
  category: campsite
  description: >-
    Shady camp beside a billabong, close to the Yellow Water cruises. Crocodiles live here.
  importance: 70
  lat: -12.92972
  lng: 132.53778
  time_zone: Australia/Darwin
  nearest_town: Djirrbiyak
  park_name: Kakadu National Park
  osm_reference: node/1811185441

maguk-campground:
  name: Maguk Campground
  category: campsite
  description: >-
    Bush camp at the end of a rough road, near the walk to a waterfall and plunge pool. Dry season
    only. Crocodiles can move in, so read the signs.
  importance: 80
  lat: -13.3042
  lng: 132.42919
  time_zone: Australia/Darwin
  nearest_town: Djirrbiyak
  park_name: Kakadu National Park
  osm_reference: node/5724574009
  facilities: {has_toilets: true, requires_four_wheel_drive: true}

edith-falls:
  name: Edith Falls
  category: swimming
  description: >-
    Leliyn has a large pool fringed with pandanus, and upper pools a walk away. Swim only where
    signs allow.
  importance: 80
  lat: -14.18118
  lng: 132.18978
  time_zone: Australia/Darwin
  nearest_town: Katherine
  park_name: Nitmiluk National Park
  facilities: {has_toilets: true}

katherine:
  name: Katherine
  category: town
  description: >-
    Crossroads town with every service, where the road to the Kimberley leaves the Stuart Highway.
  importance: 70
  lat: -14.46462
  lng: 132.2636
  time_zone: Australia/Darwin
  osm_reference: node/32621006
  facilities: {has_fuel: true, has_diesel: true}

baruwei-lookout:
  name: Baruwei Lookout
  category: lookout
  description: >-
    A steep walk to a view over the mouth of Nitmiluk (Katherine) Gorge.
  importance: 80
  lat: -14.31133
  lng: 132.42629
  time_zone: Australia/Darwin
  nearest_town: Tindal
  park_name: Nitmiluk National Park
  osm_reference: node/1883311177

bitter-springs:
  name: Bitter Springs
  category: swimming
  description: >-
    Drift down a warm, clear, spring-fed stream under palms near Mataranka.
  importance: 90
  lat: -14.91154
  lng: 133.0895
  time_zone: Australia/Darwin
  nearest_town: Mataranka
  park_name: Elsey National Park
  osm_reference: node/292430233
  facilities: {has_toilets: true}

mataranka:
  name: Mataranka
  category: town
  description: >-
    Small highway town known for its thermal pools.
  importance: 60
  lat: -14.92788
  lng: 133.06906
  time_zone: Australia/Darwin
  osm_reference: node/32620998
  facilities: {has_fuel: true, has_diesel: true}

victoria-river-roadhouse:
  name: Victoria River Roadhouse
  category: fuel
  description: >-
    Roadhouse under red escarpments, where the highway crosses the Victoria River.
  importance: 60
  lat: -15.61625
  lng: 131.1278
  time_zone: Australia/Darwin
  nearest_town: Timber Creek
  osm_reference: node/702116601
  facilities: {has_fuel: true}

timber-creek:
  name: Timber Creek
  category: town
  description: >-
    Fishing town on the Victoria River, and the last fuel before Kununurra.
  importance: 60
  lat: -15.6562
  lng: 130.48055
  time_zone: Australia/Darwin
  osm_reference: node/1842599418
  facilities: {has_fuel: true}
