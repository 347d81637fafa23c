"""Tables of the itineraries domain."""
