canberra:
  name: Canberra
  category: town
  description: >-
    The national capital, less than an hour from the Brindabella and Namadgi ranges.
  importance: 70
  lat: -35.29759
  lng: 149.10127
  time_zone: Australia/Sydney
  osm_reference: node/21674637
  facilities: {has_fuel: true, has_diesel: true}

ampol-calwell:
  name: Ampol Calwell
  category: fuel
  description: >-
    Service station in Canberra's far south. Fill up before Namadgi: there is no fuel in the park.
  importance: 60
  lat: -35.39663
  lng: 149.15797
  time_zone: Australia/Sydney
  nearest_town: Tuggeranong
  osm_name: Ampol
  osm_reference: way/1010496532
  facilities: {has_fuel: true}

tharwa:
  name: Tharwa
  category: town
  description: >-
    Old village by a timber truss bridge over the Murrumbidgee, at the entrance to Namadgi.
  importance: 60
  lat: -35.50971
  lng: 149.06962
  time_zone: Australia/Sydney
  osm_reference: node/186947418

cotter-campground:
  name: Cotter Campground
  category: campsite
  description: >-
    Riverside camp near the meeting of the Cotter and the Murrumbidgee, a short drive from the city.
  importance: 70
  lat: -35.32593
  lng: 148.94764
  time_zone: Australia/Sydney
  nearest_town: Uriarra Village
  park_name: Cotter Reserve
  osm_reference: node/6084060977
  facilities: {has_toilets: true, has_drinking_water: true, has_showers: true}

casuarina-sands:
  name: Casuarina Sands
  category: swimming
  description: >-
    Sandy swimming spot on the Murrumbidgee River. Check the water quality after rain.
  importance: 70
  lat: -35.31942
  lng: 148.95247
  time_zone: Australia/Sydney
  nearest_town: Uriarra Village
  park_name: Cotter Reserve
  osm_reference: way/708347469
  facilities: {has_toilets: true}

gibraltar-falls:
  name: Gibraltar Falls
  category: other
  description: >-
    Granite cascade with a lookout, a short walk from Corin Road. Keep behind the barriers.
  importance: 80
  lat: -35.48683
  lng: 148.93459
  time_zone: Australia/Sydney
  nearest_town: Tharwa
  osm_reference: node/4422918683

canberra-space-centre:
  name: Canberra Space Centre
  category: other
  description: >-
    Giant dishes in a quiet valley at Tidbinbilla, which keep in touch with distant spacecraft.
  importance: 70
  lat: -35.40254
  lng: 148.98309
  time_zone: Australia/Sydney
  nearest_town: Weston Creek
  osm_reference: way/393165009
  facilities: {has_toilets: true, is_free: true}

honeysuckle-campground:
  name: Honeysuckle Campground
  category: campsite
  description: >-
    Bush camp beside the site of the tracking station that received the first pictures of the 1969
    Moon walk.
  importance: 80
  lat: -35.58332
  lng: 148.97523
  time_zone: Australia/Sydney
  nearest_town: Tharwa
  park_name: Namadgi National Park
  osm_reference: way/583604424
  facilities: {has_toilets: true, is_free: false}

orroral-campground:
  name: Orroral Campground
  category: campsite
  description: >-
    Small camp near the Orroral River, below granite ridges and a valley full of kangaroos.
  importance: 70
  lat: -35.66002
  lng: 148.9881
  time_zone: Australia/Sydney
  nearest_town: Michelago
  park_name: Namadgi National Park
  osm_reference: way/857353600
  facilities: {has_toilets: true, is_free: false}

hospital-hill-lookout:
  name: Hospital Hill Lookout
  category: lookout
  description: >-
    Roadside view across the Gudgenby valley to Namadgi's granite peaks.
  importance: 70
  lat: -35.76628
  lng: 149.00126
  time_zone: Australia/Sydney
  nearest_town: Michelago
  park_name: Namadgi National Park
  osm_reference: node/576983980

mount-clear-campground:
  name: Mount Clear Campground
  category: campsite
  description: >-
    Simple, often frosty camp at the far southern end of Namadgi, near walks to old stockmen's huts.
  importance: 70
  lat: -35.86491
  lng: 149.01093
  time_zone: Australia/Sydney
  nearest_town: Bredbo
  park_name: Namadgi National Park
  osm_reference: node/574151624
  facilities: {has_toilets: true}

mount-franklin-road:
  name: Mount Franklin Road
  category: track
  description: >-
    High gravel road along the crest of the Brindabella Range, through snow gums. Gates close it
    when there is snow.
  importance: 80
  lat: -35.4822
  lng: 148.7691
  time_zone: Australia/Sydney
  nearest_town: Uriarra Village
  park_name: Bimberi Nature Reserve
  track:
    length_km: 24.3
    points:
      - {lat: -35.3591, lng: 148.7997}
      - {lat: -35.388, lng: 148.8047}
      - {lat: -35.4822, lng: 148.7691}
      - {lat: -35.5255, lng: 148.7776}

mount-ainslie-lookout:
  name: Mount Ainslie Lookout
  category: lookout
  description: >-
    The classic view down Anzac Parade and across the lake to Parliament House.
  importance: 70
  lat: -35.27029
  lng: 149.1579
  time_zone: Australia/Sydney
  nearest_town: North Canberra
  osm_reference: node/11332248355
