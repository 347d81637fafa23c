barrington-tops:
  title: Over Barrington Tops
  state: NSW
  summary: >-
    Climb from Gloucester to the snow gums, camp 1,450 m up, drive the Barrington Trail and roll
    down into the Upper Hunter.
  landscape: high-country
  cover_category: campsite
  notes:
    - Fill up in Gloucester. The next fuel is in Scone.
    - The Barrington Trail is closed from 1 June to 30 September, and snow can close the main road.
  days:
    - stops: [gloucester, cobark-lookout, thunderbolts-lookout, devils-hole-lookout,
        polblue-campground]
      distance_km: 72
      duration_min: 95
    - stops: [barrington-trail, moonan-lookout, moonan-flat, scone]
      distance_km: 115
      duration_min: 195
