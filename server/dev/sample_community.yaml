# Sample content for development. Users are indexes into user_numbers. The texts are model-written.
# The submissions are real places, with positions © OpenStreetMap contributors.
user_numbers: [4821, 1937, 7260, 3054, 8812, 5479]

# Each itinerary is the first day_count days of a template.
itineraries:
  - title: Blue Rag Range weekend
    template: high-country
    day_count: 2
    author: 0
    summary: Two big climbs and a river camp. Low range all day, and don't try it in fog.
    ratings: { 1: 5, 2: 5, 3: 5, 4: 4, 5: 5 }
    comments:
      1: Did this in March. Billy Goat is rocky near the top, so air down first.
      3: Is there room to turn a camper trailer at the trig point?
      0: Not really. Leave it at Talbotville and go up light.
  - title: Mound springs and William Creek
    template: oodnadatta-track
    day_count: 2
    author: 1
    summary: The best of the Oodnadatta Track if you only have two days. Soak at Coward Springs.
    ratings: { 0: 5, 2: 4, 4: 5 }
    comments: { 2: Corrugated after Lake Eyre South but fine at 70. }
  - title: Western Gibb gorges
    template: gibb-river-road
    day_count: 3
    author: 2
    summary: Short days with a swim on most of them. Bring a torch for Tunnel Creek.
    ratings: { 0: 5, 1: 5, 3: 4, 5: 4 }
  - title: Waterholes on the way to Kings Canyon
    template: red-centre-way
    day_count: 2
    author: 3
    summary: Cold swims, then the Mereenie Loop. Buy the permit before you leave Alice.
    ratings: { 1: 4, 4: 4, 5: 5 }
  - title: Tarkine and the wild west coast
    template: wild-tasmania
    day_count: 3
    author: 4
    summary: Straight off the ferry to white gravel, rainforest and a lot of wind.

submissions:
  - name: Long Point Campsite
    category: campsite
    lat: -35.0216
    lng: 116.5792
    author: 5
    description: Sheltered camp in coastal heath west of Walpole. Soft sand on the way in.
    reviews: { 0: [5, Had it to ourselves midweek.], 2: [4, ''], 3: [5, Worth the sand.] }
  - name: Cameron's Pocket Swimming Hole
    category: swimming
    lat: -20.9701
    lng: 148.6841
    author: 2
    description: Clear creek pools on the edge of the rainforest, north-west of Mackay.
    reviews: { 1: [4, Slippery rocks. Lovely after a hot drive.], 4: [5, ''] }
  - name: Horseshoe Bend
    category: campsite
    lat: -36.4981
    lng: 142.0181
    author: 0
    description: River red gums on a bend of the Wimmera, at the edge of the Little Desert.
    reviews: { 5: [4, Plenty of shade and birds.] }
  - name: Rocky Plain Campground
    category: campsite
    lat: -35.8917
    lng: 148.5417
    author: 3
    description: Small camp among snow gums, just off the Snowy Mountains Highway.
    is_pending: true

# By catalogue slug.
places:
  coward-springs-campground:
    reviews:
      0: [5, A warm soak after a day of corrugations. Bring wood for the shower.]
      2: [4, 'Good shade for the desert, and the flies go at dusk.']
      4: [5, '']
    comments: { 1: The track was freshly graded from Marree last week. }
  talbotville:
    reviews:
      1: [5, Big grassy flat right on the river. Steep coming in.]
      3: [4, Busy on long weekends.]
    comments: { 2: 'How deep are the Crooked River crossings at the moment?' }
  yagon-campground:
    reviews:
      0: [5, Two minutes over the dune to an empty beach.]
      3: [4, No drinking water. Lock your food away from the goannas.]
      5: [5, '']
    comments: { 4: The last few kilometres are potholed but fine for any car. }
    spam_comments: { 5: CHEAP ROOF TENTS!!! Best prices in Australia. Message me today. }
