class GeodataError(Exception):
    """A build failure whose message tells the operator the cause."""
