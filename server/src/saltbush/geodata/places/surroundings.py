"""What lies around a position: its state, park, nearest town and city."""

import math
import re

from saltbush.geo import WGS84, Position, measure_distance_km
from saltbush.geodata.places.reader import Extract, Feature
from saltbush.places.indexes import AreaIndex, PointIndex

# A smaller settlement is the nearest town only if it is closer by its factor.
TOWN_DISTANCE_FACTORS = {"city": 0.8, "town": 1, "village": 1.3, "hamlet": 3}
IN_TOWN_RADIUS_KM = 3
MIN_CITY_POPULATION = 20_000
CITY_POPULATION_PER_KM2 = 650
MAX_CITY_RADIUS_KM = 55
# Park boundaries often leave out the roads and campgrounds inside them. This is about 200 m.
PARK_TOLERANCE_DEGREES = 0.002
PARK_NAME = re.compile(r"\b(Park|Reserve|Forest|(Conservation|Recreation|Protected) Area)\b")
EXCLUDED_PARK_NAME = re.compile(r"\b(Marine|Aquatic|Zone|Unnamed)\b")
COMPASS_POINTS = [
    "north",
    "north-east",
    "east",
    "south-east",
    "south",
    "south-west",
    "west",
    "north-west",
]


def get_population(town: Feature) -> int:
    population = town.tags.get("population", "").replace(",", "")
    return int(population) if population.isdecimal() else 0


def estimate_radius_km(town: Feature) -> float:
    return math.sqrt(get_population(town) / CITY_POPULATION_PER_KM2 / math.pi)


def describe_offset(position: Position, town: Feature) -> str | None:
    """Returns text such as "22 km east of Moonan Flat", or None for a position in `town`."""
    bearing, _, distance_m = WGS84.inv(town.lng, town.lat, position.lng, position.lat)
    if distance_m <= IN_TOWN_RADIUS_KM * 1000:
        return None
    return f"{distance_m / 1000:.0f} km {COMPASS_POINTS[round(bearing / 45) % 8]} of {town.name}"


class Surroundings:
    def __init__(self, extract: Extract) -> None:
        towns = [feature for feature in extract.features if feature.kind.key == "place"]
        self.states = AreaIndex(extract.states)
        self.parks = AreaIndex(
            (name, polygon)
            for name, polygon in extract.parks
            if PARK_NAME.search(name) and not EXCLUDED_PARK_NAME.search(name)
        )
        self.cities = PointIndex(
            town for town in towns if get_population(town) >= MIN_CITY_POPULATION
        )
        self.town_indexes = [
            PointIndex(town for town in towns if town.kind.value == size)
            for size in TOWN_DISTANCE_FACTORS
        ]

    def find_park_name(self, position: Position) -> str | None:
        """Returns the national park at `position`, else the smallest other park."""
        names = self.parks.find_containing(position, PARK_TOLERANCE_DEGREES)
        return min(names, key=lambda name: "National Park" not in name, default=None)

    def find_nearest_town(self, position: Position) -> Feature | None:
        return min(
            filter(None, (index.find_nearest(position) for index in self.town_indexes)),
            key=lambda town: (
                measure_distance_km(position, town) * TOWN_DISTANCE_FACTORS[town.kind.value]
            ),
            default=None,
        )

    def is_in_city(self, position: Position) -> bool:
        return any(
            measure_distance_km(position, city) <= estimate_radius_km(city)
            for city in self.cities.find_within(position, MAX_CITY_RADIUS_KM)
        )
