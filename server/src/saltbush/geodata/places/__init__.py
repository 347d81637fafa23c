"""Extracts places from OpenStreetMap data."""

from saltbush.geodata.places.extraction import extract_places

__all__ = ["extract_places"]
