"""Extracts places from OpenStreetMap data."""

from saltbush.geodata.places.extraction import extract_places
from saltbush.geodata.places.reader import Extract, read_extract

__all__ = ["Extract", "extract_places", "read_extract"]
