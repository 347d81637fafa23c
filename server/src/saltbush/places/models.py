"""Tables of the places domain."""
