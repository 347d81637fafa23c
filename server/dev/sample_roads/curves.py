"""Generates a line of a given length between two points.

OSRM measures geometry, so a straight line between known points would understate the road's
distance, time and fuel. The curves restore the length; they are not the road's real bends.
"""

import numpy as np
from shapely import LineString

from saltbush.geo import WGS84, Position

# Lower harmonics would carry the line kilometres away from its chord.
HARMONICS = np.arange(3, 19)
CHORD_FRACTIONS = np.linspace(0, 1, 65)
CANDIDATE_AMPLITUDES = np.linspace(0, 2, 401)


def generate_curve(start: Position, end: Position, length_km: float) -> LineString:
    """Returns a line of `length_km` from `start` to `end`, the same for the same arguments."""
    azimuth, _, chord_m = WGS84.inv(start.lng, start.lat, end.lng, end.lat)
    weights = np.random.default_rng(round(chord_m)).uniform(-1, 1, len(HARMONICS)) / HARMONICS
    offsets = np.sin(np.pi * np.outer(CHORD_FRACTIONS, HARMONICS)) @ weights

    steps = np.hypot(np.diff(CHORD_FRACTIONS), np.outer(CANDIDATE_AMPLITUDES, np.diff(offsets)))
    candidate_lengths_km = steps.sum(axis=1) * chord_m / 1000
    if not candidate_lengths_km[0] <= length_km <= candidate_lengths_km[-1]:
        raise ValueError(
            f"length_km={length_km:.1f} is out of range for start=({start}) and end=({end}), "
            f"which are {chord_m / 1000:.2f} km apart"
        )
    amplitude = np.interp(length_km, candidate_lengths_km, CANDIDATE_AMPLITUDES)

    ones = np.ones_like(CHORD_FRACTIONS)
    chord_lngs, chord_lats, back_azimuths = WGS84.fwd(
        ones * start.lng, ones * start.lat, ones * azimuth, CHORD_FRACTIONS * chord_m
    )
    offsets_m = offsets * amplitude * chord_m
    lngs, lats, _ = WGS84.fwd(chord_lngs, chord_lats, back_azimuths + 90, offsets_m)
    interior_vertices = np.column_stack([lngs, lats])[1:-1]
    return LineString([(start.lng, start.lat), *interior_vertices, (end.lng, end.lat)])
