"""Resolves a plan request into places and filters."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import and_, true

from saltbush.context import AppContext
from saltbush.errors import ApiError
from saltbush.geo import Position, measure_distance_km
from saltbush.places.filters import Filter
from saltbush.places.models import Place
from saltbush.places.regions import find_region
from saltbush.places.schemas import Category, Facilities, PlaceSource, Region
from saltbush.places.spatial import build_radius_filter, build_region_filter
from saltbush.places.visibility import build_visibility_filter
from saltbush.planning.candidates import OVERNIGHT_CATEGORIES, Candidate, fetch_candidates
from saltbush.planning.closures import (
    AccessRule,
    build_closure_filter,
    fetch_closed_places,
    list_closures,
)
from saltbush.planning.schemas import PlanRequest
from saltbush.routing.schemas import LegRoad, RoadPreference

TRACK_TOWN_RADIUS_KM = 400
# OpenStreetMap often shows only by its name that a camp is for walkers, private groups or an event.
RESTRICTED_CAMP_NAME_PATTERN = (
    r"\m(walker|walk.in|hiker|hike.in|hiking|canoe|boat.access|scout|girl guide|school camp|youth"
    r"|christian|conference|education|outdoor|volunteer|organiser|staff|workers|group camp"
    r"|aboriginal community|stallholder|camp.?fire|festival|bash\M)"
)
IS_RESTRICTED_CAMP = (
    (Place.category == Category.CAMPSITE)
    & (Place.source == PlaceSource.OPENSTREETMAP)
    & Place.name.regexp_match(RESTRICTED_CAMP_NAME_PATTERN, flags="i")
)
# Entering an Aboriginal community usually needs a permit or an invitation.
IS_RESTRICTED_TOWN = (Place.category == Category.TOWN) & Place.name.regexp_match(
    "community|outstation", flags="i"
)


@dataclass(frozen=True)
class PlanConstraints:
    """The planner chooses a town for a `start` or `end` that is None."""

    request: PlanRequest
    start: Candidate | None
    end: Candidate | None
    vias: list[Candidate]
    region: Region | None
    place_filter: Filter
    # Omits the closure of a required track, which cannot be driven without the camps along it.
    avoided_closures: list[AccessRule]
    # The requested limit. It still sets the tour's length if one stretch raises that of `request`.
    usual_daily_drive_min: int

    @property
    def required_places(self) -> list[Candidate]:
        return list(dict.fromkeys(filter(None, [self.start, *self.vias, self.end])))

    @property
    def drive_budget_min(self) -> float:
        """The driving that a tour may use: 90% of one day's limit, falling towards 65%.

        The rest is left for detours to camps and fuel, and for days that cannot be split evenly.
        """
        return self.usual_daily_drive_min * (0.65 * self.request.day_count + 0.25)

    @property
    def is_loop(self) -> bool:
        return self.start == self.end if self.end else self.request.is_loop

    @property
    def avoids_tracks(self) -> bool:
        return avoids_tracks(self.request)

    @property
    def avoids_unsealed(self) -> bool:
        return self.avoids_tracks and self.request.road_preference is RoadPreference.PREFER_SEALED

    @property
    def avoids_roads(self) -> bool:
        return self.avoids_tracks or bool(self.avoided_closures)

    @property
    def sight_categories(self) -> set[Category]:
        categories = set(Category) - {Category.FUEL, *self.request.excluded_categories}
        return categories - {Category.TRACK} if self.avoids_tracks else categories

    @property
    def overnight_categories(self) -> frozenset[Category]:
        return OVERNIGHT_CATEGORIES - set(self.request.excluded_categories) or OVERNIGHT_CATEGORIES

    @property
    def sight_filter(self) -> Filter:
        return self.place_filter & Place.category.in_(self.sight_categories)

    @property
    def area_filter(self) -> Filter:
        if self.region:
            return build_region_filter(self.region)
        return Place.state.in_(self.request.states) if self.request.states else true()

    def is_closed_road(self, road: LegRoad) -> bool:
        return any(closure.matches_road(road) for closure in self.avoided_closures)

    def find_closure_at(self, position: Position) -> AccessRule | None:
        return next((x for x in self.avoided_closures if x.contains_position(position)), None)

    def is_in_area(self, place: Candidate) -> bool:
        """The area is the region if there is one, else the states, else the whole country."""
        if self.region:
            return place.is_in_region(self.region)
        return not self.request.states or place.state in self.request.states


def avoids_tracks(request: PlanRequest) -> bool:
    prefers_sealed = request.road_preference is RoadPreference.PREFER_SEALED
    is_excluded = Category.TRACK in request.excluded_categories
    return is_excluded or (prefers_sealed and Category.TRACK not in request.categories)


def build_place_filter(
    request: PlanRequest, is_visible: Filter, closures: Sequence[AccessRule]
) -> Filter:
    is_restricted = IS_RESTRICTED_CAMP | IS_RESTRICTED_TOWN
    is_closed = build_closure_filter(*closures)
    filters = [is_visible, ~is_restricted, ~is_closed, Place.id.not_in(request.excluded_place_ids)]
    if avoids_tracks(request):
        filters.append(~Place.facilities.contains(Facilities(requires_four_wheel_drive=True)))
    return and_(*filters)


async def resolve_endpoint(
    context: AppContext, place: Candidate | None, place_filter: Filter
) -> Candidate | None:
    """A track is driven as a via, so a trip that names one as an end uses a town beside it."""
    if place is None or place.track is None:
        return place
    is_nearby = build_radius_filter(place, TRACK_TOWN_RADIUS_KM)
    towns = await fetch_candidates(
        context, place_filter, Place.category == Category.TOWN, is_nearby
    )
    track_ends = (place.track.points[0], place.track.points[-1])
    return min(
        [town for town in towns if town.sells_fuel] or towns,
        key=lambda town: min(measure_distance_km(town, point) for point in track_ends),
        default=None,
    )


async def resolve_constraints(
    context: AppContext, request: PlanRequest, *, is_premium: bool
) -> PlanConstraints:
    region = find_region(request.region_id) if request.region_id else None
    if request.region_id and region is None:
        raise ApiError(404, "region_not_found", "We couldn't find that region.")

    is_visible = build_visibility_filter(is_premium=is_premium)
    end_id = request.end_place_id or (request.start_place_id if request.is_loop else None)
    ids = set(filter(None, [request.start_place_id, end_id, *request.via_place_ids]))
    places = await fetch_candidates(context, is_visible, Place.id.in_(ids))
    if len(places) < len(ids):
        raise ApiError(404, "place_not_found", "We couldn't find one of those places.")

    tracks = [place for place in places if place.track]
    closures = [
        closure
        for closure in list_closures(request)
        if not await fetch_closed_places(context, closure, tracks)
    ]
    place_filter = build_place_filter(request, is_visible, closures)
    start, end = [
        await resolve_endpoint(
            context, next((place for place in places if place.id == place_id), None), place_filter
        )
        for place_id in (request.start_place_id, end_id)
    ]
    vias = [place for place in places if place not in (start, end)]
    return PlanConstraints(
        request, start, end, vias, region, place_filter, closures, request.max_daily_drive_min
    )
