"""Tables of the moderation domain."""
