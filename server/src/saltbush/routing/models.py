"""Tables of the routing domain."""
