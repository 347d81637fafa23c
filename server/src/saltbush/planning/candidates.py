"""The planner's projection of a place, and the queries that load it."""

import math
from collections.abc import Collection, Container, Iterable, Sequence
from dataclasses import dataclass, field
from functools import cached_property
from uuid import UUID

from sqlalchemy import select

from saltbush.context import AppContext
from saltbush.geo import Coordinates, State, measure_distance_km
from saltbush.places.filters import SELLS_FUEL, Filter
from saltbush.places.models import Place
from saltbush.places.schemas import Category, PlaceRead, PlaceSource, Region, TrackSection
from saltbush.planning.schemas import PlanStop
from saltbush.planning.waypoints import build_waypoint_through

OVERNIGHT_CATEGORIES = frozenset({Category.CAMPSITE, Category.TOWN})
# About 2 km and 500 m.
SAME_OVERNIGHT_DEGREES = 0.02
SAME_SIGHT_DEGREES = 0.005


@dataclass(unsafe_hash=True, slots=True)
class Candidate:
    """A plan scores thousands of places, so only those that it chooses are loaded whole."""

    id: UUID
    name: str = field(compare=False)
    category: Category = field(compare=False)
    state: State = field(compare=False)
    lat: float = field(compare=False)
    lng: float = field(compare=False)
    importance: int = field(compare=False)
    rating_avg: float = field(compare=False)
    rating_count: int = field(compare=False)
    track: TrackSection | None = field(compare=False)
    is_curated: bool = field(compare=False)
    sells_fuel: bool = field(compare=False)

    @property
    def base_name(self) -> str:
        """The name without a track's section, as in "Gibb River Road: Derby to Windjana"."""
        return self.name.partition(":")[0] if self.track else self.name

    def is_in_region(self, region: Region) -> bool:
        return self.state in region.states and measure_distance_km(region, self) <= region.radius_km


@dataclass(frozen=True)
class Visit:
    """A place as a stop. A track gives one visit per direction."""

    place: Candidate
    is_reversed: bool = False

    @cached_property
    def points(self) -> list[Coordinates]:
        """The points that the visit drives through, from entry to exit."""
        if self.place.track is None:
            return [Coordinates(lat=self.place.lat, lng=self.place.lng)]
        return self.place.track.points[:: -1 if self.is_reversed else 1]


def list_visits(place: Candidate) -> list[Visit]:
    return [Visit(place), Visit(place, is_reversed=True)] if place.track else [Visit(place)]


def remove_visits(tour: Sequence[Visit], places: Container[Candidate]) -> list[Visit]:
    """Returns `tour` without its visits to `places`, other than its start and end."""
    return [tour[0], *(visit for visit in tour[1:-1] if visit.place not in places), tour[-1]]


def is_same_location(place: Candidate, other: Candidate) -> bool:
    """Returns whether two overnight stops, or two sights, are too close to count as different."""
    is_overnight = place.category in OVERNIGHT_CATEGORIES
    if place.track or other.track or is_overnight != (other.category in OVERNIGHT_CATEGORIES):
        return False
    max_degrees = SAME_OVERNIGHT_DEGREES if is_overnight else SAME_SIGHT_DEGREES
    return math.dist((place.lat, place.lng), (other.lat, other.lng)) < max_degrees


def remove_same_locations(visits: Iterable[Visit]) -> list[Visit]:
    """Keeps the first of `visits` at each location."""
    kept_visits: list[Visit] = []
    for visit in visits:
        if not any(is_same_location(visit.place, kept.place) for kept in kept_visits):
            kept_visits.append(visit)
    return kept_visits


async def fetch_candidates(
    context: AppContext, *filters: Filter, limit: int | None = None
) -> list[Candidate]:
    """Returns the places that match `filters`, most important first, in a stable order."""
    statement = (
        select(
            Place.id,
            Place.name,
            Place.category,
            Place.state,
            Place.lat,
            Place.lng,
            Place.importance,
            Place.rating_avg,
            Place.rating_count,
            Place.track,
            (Place.source == PlaceSource.CATALOGUE).label("is_curated"),
            SELLS_FUEL.label("sells_fuel"),
        )
        .where(*filters)
        .order_by(Place.importance.desc(), Place.lat, Place.lng, Place.id)
        .limit(limit)
    )
    async with context.session_factory() as session:
        return [Candidate(**row) for row in (await session.execute(statement)).mappings()]


async def fetch_plan_stops(context: AppContext, visits: Collection[Visit]) -> dict[Visit, PlanStop]:
    statement = select(Place).where(Place.id.in_({visit.place.id for visit in visits}))
    async with context.session_factory() as session:
        places = {row.id: PlaceRead.model_validate(row) for row in await session.scalars(statement)}
    return {
        visit: PlanStop(place=places[visit.place.id], waypoint=build_waypoint_through(visit.points))
        for visit in visits
    }
