"""The seasonal closures of `access_rules.json`, which the app bundles and matches likewise."""

import re
from collections.abc import Iterable
from datetime import date, timedelta
from importlib.resources import files
from typing import Literal

from pydantic import TypeAdapter
from sqlalchemy import false, func, or_

from saltbush.context import AppContext
from saltbush.geo import Position
from saltbush.places.filters import Filter
from saltbush.places.models import Place
from saltbush.places.schemas import Category
from saltbush.places.spatial import build_bounds_filter
from saltbush.planning.candidates import Candidate, fetch_candidates
from saltbush.planning.schemas import PlanRequest
from saltbush.routing.schemas import LegRoad
from saltbush.schemas import ApiModel

# Shorter stretches are campground driveways, or town streets whose surface is not recorded.
MIN_MATCHED_KM = {"track": 1, "unsealed": 5}


class Bounds(ApiModel):
    west: float
    south: float
    east: float
    north: float

    def contains_position(self, position: Position) -> bool:
        return self.south <= position.lat <= self.north and self.west <= position.lng <= self.east


class AccessArea(ApiModel):
    """Matches the roads and places in `bounds` by `surface`, or else by the pattern `name`."""

    bounds: Bounds
    name: str = ""
    surface: Literal["track", "unsealed"] | None = None
    excluded_name: str | None = None

    def matches_road(self, road: LegRoad) -> bool:
        name = road.name or ""
        is_excluded = self.excluded_name and re.search(self.excluded_name, name, re.IGNORECASE)
        if is_excluded or not self.bounds.contains_position(road):
            return False
        if self.surface is None:
            return bool(re.search(self.name, name, re.IGNORECASE))
        surface_km = road.track_km if self.surface == "track" else road.distance_km - road.sealed_km
        return surface_km >= MIN_MATCHED_KM[self.surface]

    def build_place_filter(self) -> Filter:
        is_match = build_bounds_filter(**self.bounds.model_dump())
        # Towns and roadhouses are often named after a desert or road that they lie outside.
        is_match &= Place.category.not_in([Category.TOWN, Category.FUEL])
        if self.excluded_name:
            is_match &= ~Place.name.regexp_match(self.excluded_name, flags="i")
        if self.surface is None:
            full_name = func.concat_ws(" ", Place.name, Place.park_name)
            is_match &= full_name.regexp_match(self.name, flags="i")
        elif self.surface == "track":
            is_match &= Place.category == Category.TRACK
        return is_match


class Period(ApiModel):
    """Inclusive `MM-DD` dates, which may span 1 January."""

    start: str
    end: str

    def contains_date(self, calendar_date: date) -> bool:
        month_day = f"{calendar_date:%m-%d}"
        if self.start <= self.end:
            return self.start <= month_day <= self.end
        return month_day >= self.start or month_day <= self.end


class AccessRule(ApiModel):
    """A closure has a `period`. A permit has none."""

    title: str
    detail: str
    period: Period | None = None
    areas: list[AccessArea]

    def matches_road(self, road: LegRoad) -> bool:
        return any(area.matches_road(road) for area in self.areas)

    def contains_position(self, position: Position) -> bool:
        return any(area.bounds.contains_position(position) for area in self.areas)


ACCESS_RULES = TypeAdapter(list[AccessRule]).validate_json(
    (files(__package__) / "access_rules.json").read_bytes()
)
SEASONAL_CLOSURES = [rule for rule in ACCESS_RULES if rule.period]


def list_closures(request: PlanRequest) -> list[AccessRule]:
    """Returns the closures that apply on any day of a trip. An undated trip has none."""
    if request.start_date is None:
        return []
    dates = [request.start_date + timedelta(days=index) for index in range(request.day_count)]
    return [x for x in ACCESS_RULES if x.period and any(map(x.period.contains_date, dates))]


def build_closure_filter(*closures: AccessRule) -> Filter:
    """Matches the places that any of `closures` applies to."""
    return or_(false(), *(area.build_place_filter() for each in closures for area in each.areas))


async def fetch_closed_places(
    context: AppContext, closure: AccessRule, places: Iterable[Candidate]
) -> list[Candidate]:
    ids = [place.id for place in places if closure.contains_position(place)]
    if not ids:
        return []
    return await fetch_candidates(context, Place.id.in_(ids), build_closure_filter(closure))
