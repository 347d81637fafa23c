# Roads whose OpenStreetMap class overstates them. A name applies only inside its area's bounds
# (west, south, east, north), because suburbs have a Telegraph Road too.
#
#   tracks:   4WD routes, keyed by a cautious average speed in km/h.
#   unsealed: formed dirt roads, which count as unsealed where they have no surface tag.
#   closed:   walking and management trails that may lack an access tag.
#   is_area_closed: no road in the area is routed.
#
# A way that is tagged as sealed stays sealed. The classes and speeds are model-labelled estimates.

# Several states
- area: Simpson Desert
  bounds: [135.4, -27.3, 139.35, -22.8]
  tracks:
    18: [French Line, QAA Line, WAA Line, Knolls Track, Erabena Track, Colson Track, Madigan Line,
         Madigan Track, Approdinna Attora Knolls Track]
    25: [Rig Road, K1 Line, Hay River Track, Hay River Track (Shortline), Purni Bore Track]
    30: [Warburton Track, Warburton (WRB) Track, Yelpawaralina (YLP) Track, Birdsville Inside Track]
- area: Great Victoria, Gibson and Sandy Deserts
  bounds: [119.5, -31.2, 134.8, -19.0]
  tracks:
    20: [Canning Stock Route, Hunt Oil Road, Eagle Highway, Old Gunbarrel Highway,
         Abandoned Gunbarrel Highway, Gunbarrel Highway (abandoned section)]
    25: [Anne Beadell Highway, David Carnegie Road]
    30: [Gunbarrel Highway, Gary Highway, Heather Highway, Talawana Track, Windy Corner Road,
         Sandy Blight Junction Road, Sandy Blight Junction Track, Kidson Track, Wapet Road,
         Nyangumarta Highway]
    35: [Connie Sue Highway, Connie Sue Road]
  unsealed: [Great Central Road, Tjukaruru Road, Gary Junction Road, Desert Road, Jenkins Track,
             Tanami Road, Tanami Track, Carnegie Road, Wongawol Road]
- area: Lake Eyre basin and Corner Country
  bounds: [133.5, -31.6, 146.0, -22.3]
  tracks:
    30: [Walkers Crossing, Walkers Crossing Track, Par No 16 (Walkers Crossing), Halligan Bay Track,
         Coongie Track, Coongie Road, Level Post Bay Track, Pedirka Track]
  unsealed: [Oodnadatta Track, Birdsville Track, Strzelecki Track, Old Strzelecki Track,
             William Creek Road, Borefield Road, Painted Desert Road, Kempe Road, Mount Dare Road,
             Cordillo Downs Road, Cordillo Road, Cameron Corner Road,
             Merty Merty-Cameron Corner Road, The Cut Line, Dowling Track, Plenty Highway,
             Donohue Highway]
- area: Gulf Country
  bounds: [133.0, -22.6, 141.2, -14.5]
  tracks:
    25: [Southern Lost City Track, Western Lost City Track]
  unsealed: [Nathan River Road, Wollogorang Road, Calvert Road, Barkly Stock Route, Ranken Road,
             Sandover Highway, Riversleigh Road]
- area: Mallee deserts
  bounds: [140.0, -36.8, 142.5, -34.2]
  tracks:
    20: [Border Track, Centre Track, Milmed Rock Track, Chinaman Well Track, Sunset Track,
         Underbool Track, Nowingi Line Track, Pheenys Track, Southern Break Track, Mt Moffat Track]

# Western Australia
- area: Kimberley
  bounds: [122.0, -19.0, 129.3, -13.5]
  tracks:
    15: [Munja Track, Karunjie Track, Old Karunjie Road, Oombulgurri Track, Carson River Track,
         Bachsten Creek Track]
    25: [Spring Creek Track, Spring Creek Road, Purnululu National Park Road]
    30: [Port Warrender Road, Mitchell Plateau Track, Mitchell Falls Road]
  unsealed: [Gibb River Road, Derby - Gibb River Road, Gibb River - Wyndham Road, Kalumburu Road,
             Gibb River - Kalumburu Road, Fairfield-Leopold Downs Road, Fairfield Leopold Road,
             Duncan Road, King River Road]
- area: Pilbara, Ningaloo and Shark Bay
  bounds: [112.5, -27.5, 122.5, -20.0]
  tracks:
    20: [Steep Point Road, Steep Point Track, False Entrance Road, Cape Peron Road, Peron Road,
         Cape Inscription Road, Rudall River Track]
    30: [Ningaloo-Yardie Creek Road, Ningaloo Yardie Creek Road, Cardabia-Ningaloo Road,
         Skull Springs Road, Rudall River Road]
  unsealed: [Useless Loop Road, Butchers Track, Ningaloo Road]
- area: South-west and Nullarbor coast
  bounds: [114.8, -35.3, 129.0, -30.5]
  tracks:
    15: [Yeagarup Track, Warren Beach Track, Callcup Track, Summertime Track, Black Point Track]
    20: [Holland Track, Telegraph Track, Old Telegraph Track, Balladonia Track, Israelite Bay Track,
         Mount Ragged Track, Gora Track, Dundas Heritage Trail]
  unsealed: [Parmango Road, Balladonia Road, Balladonia - Zanthus Road, Trans Access Road,
             Hyden-Norseman Road]

# Northern Territory
- area: Red Centre
  bounds: [130.5, -26.2, 136.5, -20.0]
  tracks:
    15: [Finke Four Wheel Drive Route, Finke River 4WD Route, Boggy Hole Track, Boggy Hole Access,
         Ruby Gap Road, Ruby Gap Track, Cattlewater Pass, Frew River Track]
    25: [Palm Valley Road, Palm Valley Access, Palm Valley Track]
    35: [Chambers Pillar Road, Old Andado Track, Binns Track, Old Ghan Heritage Trail]
  unsealed: [Mereenie Loop, Mereenie Loop Road, Ernest Giles Road, Finke Road, Maryvale Road,
             Hugh River Stock Route, Mulga Park Road]
- area: Top End
  bounds: [129.0, -17.6, 137.0, -11.0]
  tracks:
    12: [Bullita Stock Route, Humbert Track, Wickham Track, Broadarrow Track, Gibbie Track]
    20: [Reynolds River Track, Reynolds River 4WD Track, Lost City Track, Lost City Road,
         Twin Falls Road, Twin Falls Track]
    30: [Jim Jim Falls Road, Maguk Road]
  unsealed: [Central Arnhem Road, Central Arnhem Highway, Old Jim Jim Road, Jim Jim Road,
             Gimbat Road, Buchanan Highway]

# South Australia
- area: Anangu Pitjantjatjara Yankunytjatjara Lands, which issue no tourist transit permits
  bounds: [129.02, -27.9, 133.0, -26.03]
  is_area_closed: true
- area: Eyre Peninsula and Flinders Ranges
  bounds: [133.0, -35.1, 140.0, -29.8]
  tracks:
    12: [Skytrek, Ridgetop Track, Echo Camp Backtrack, Arden Hills 4WD Track]
    25: [Googs Track, Childara Rockhole Track, Memory Cove Track,
         Point Sir Isaac Track, Coffin Bay Track]
  unsealed: [Brachina Gorge Road, Bunyeroo Road, Bunyeroo Valley Road, Moralana Scenic Drive,
             Parachilna Gorge Road, Glass Gorge Scenic Road]

# Queensland
- area: Cape York
  bounds: [141.4, -17.0, 145.6, -10.6]
  tracks:
    12: [Old Telegraph Track, Overland Telegraph Track, Old Telegraph Line, Frenchmans Track,
         Frenchmans Road, CREB Track, Old Coach Road]
    20: [Starcke Wakooka Road, Mount Webb Wakooka Road, Starcke Track, Cape Melville Track,
         Cape Melville Road, Ussher Point Road, Vrilya Point Road, Five Beaches Track,
         Mt Mulligan - Kondaparinga Track]
    30: [Bloomfield Track, Bloomfield Road, Cape Tribulation Bloomfield Road]
  unsealed: [Peninsula Developmental Road, Telegraph Road, Bamaga Road, Southern Bypass Road,
             Northern Bypass Road, Portland Roads Road, Lakefield Road, Battle Camp Road,
             Pajinka Road, Portland Road, Burke Developmental Road]
- area: K'gari, Cooloola, Bribie and Moreton Islands
  bounds: [152.95, -27.4, 153.5, -24.6]
  tracks:
    18: [Eurong Road, Lake McKenzie Road, Cornwells Road, Cornwells Break Road, Wanggoolba Road,
         Dillinghams Road, Birrabeen Road, Northern Road, Woralie Road, Happy Valley Road,
         Smith Road, Bennet Road, Moon Point Road, Wathumba Road, Kings Bore Road, Leisha Track]
    25: [Freshwater Road, Freshwater Track, Cooloola Way, Harrys Hut Road]
    40: [Seventy Five Mile Beach, 75 Mile Beach, Teewah Beach]

# New South Wales and the Australian Capital Territory
- area: Northern tablelands and Barrington Tops
  bounds: [149.9, -33.0, 153.0, -29.0]
  tracks:
    12: [Barrington Trail]
    20: [Barraba Track, Tugalow Trail, Bullock Brush Trail, Point Plomer Beach, Stockton Beach]
  closed: [The Corker Trail, Corker Trail, Careys Peak Trail, Edwards Swamp Trail, Link Trail,
           Big Hole Trail, Bobs Crossing Trail, Aeroplane Hill Trail]
- area: Blue Mountains and Central Tablelands
  bounds: [149.2, -34.5, 150.7, -32.7]
  tracks:
    20: [The Bridle Track, Bridle Track, Blackfellows Hand Trail, Maiyingu Marragu Trail,
         Range Fire Trail Road, Mount Werong Fire Trail, Kowmung River Fire Trail]
    30: [Colong Stock Route, Oberon Colong Stock Route, Oberon-Colong Stock Route]
- area: Deua and Wadbilliga
  bounds: [149.3, -36.7, 150.1, -35.5]
  tracks:
    15: [Bendethera Fire Trail, Dampier Mountain Fire Trail, Minuma Range Fire Trail,
         Merricumbene Fire Trail, Slap Up Fire Trail, Flat Range Firetrail, Razorback Fire Trail]
- area: Brindabella and Namadgi
  bounds: [148.4, -36.0, 149.1, -35.0]
  tracks:
    15: [Gentle Annie Trail, Webbs Ridge Trail, McIntyres Trail, Waterfall Trail, Mount Coree Road,
         Pabral Road, Broken Cart Trail, Broken Cart Fire Trail]
    25: [Two Sticks Road, Doctors Flat Road]
  unsealed: [Mount Franklin Road, Bendora Road, Long Plain Road]

# Victoria
- area: High Country
  bounds: [145.9, -38.0, 149.3, -36.2]
  tracks:
    10: [Billy Goat Bluff Track, Billy Goats Bluff Track, Blue Rag Range Track, Zeka Spur Track,
         Herne Spur Track, Wombat Range Track, Mount Pinnibar Track, Deddick Trail,
         Butcher Country Track, Caledonia River Track, Haunted Stream Track]
    15: [Wonnangatta Track, Crooked River Track, King Billy Track, Bluff Track, Davies Plain Track,
         Tom Groggin Track, Ingeegoodbee Track, Cobberas Trail, Limestone Creek Track,
         Clear Hills Track, Monument Track, Cynthia Range Track, Basalt Knob Track,
         Collingwood Spur Track, Mount Terrible Track, Combienbar Trail, Whitelaws Track]
    25: [Howqua Track, Howqua Hills Track, Brocks Road, Speculation Road, McMillans Road]
  unsealed: [Howitt Road, Dargo High Plains Road, Moroka Road, Circuit Road, McKillops Road,
             Barry Way, Jamieson-Licola Road]

# Tasmania
- area: Tasmania
  bounds: [144.5, -43.7, 148.5, -40.6]
  tracks:
    10: [Climies Track, Balfour Track, Montezuma Falls Track, Montezuma Falls 4WD Track,
         Lake Cumberland Track]
    15: [Sandy Cape Track, Mount McCall Road, Mount McCall Track, Bird River Track, Jefferys Track,
         Jeffreys Track, East West Trail, Mount Huxley Track]
  unsealed: [Western Explorer, Western Explorer Road, Norfolk Road]
