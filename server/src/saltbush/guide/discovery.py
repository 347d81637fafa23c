"""Finds remote, little-known places beyond the usual stops."""

from collections.abc import Sequence
from dataclasses import dataclass

from saltbush.geo import measure_distance_km
from saltbush.guide.gazetteer import IS_VISIBLE, MIN_NOTABLE_IMPORTANCE
from saltbush.guide.place_answers import (
    build_subject_filter,
    describe_facilities,
    fetch_place_reads,
    list_follow_ups,
    list_subject_categories,
)
from saltbush.guide.schedules import list_places
from saltbush.guide.schemas import GuideReply, RecommendedPlace, Units
from saltbush.guide.search_areas import resolve_search_area
from saltbush.guide.turn import Turn
from saltbush.guide.wording import format_distance, join_sentences
from saltbush.places.models import Place
from saltbush.places.schemas import Category, PlaceOrigin, PlaceRead
from saltbush.places.spatial import build_bounds_filter
from saltbush.planning.candidates import Candidate, Visit, fetch_candidates
from saltbush.planning.formats import format_count
from saltbush.planning.outline import measure_pairwise_km
from saltbush.routing.schemas import RoadPreference

QUIET_CATEGORIES = [Category.CAMPSITE, Category.SWIMMING, Category.LOOKOUT]
RESULT_COUNT = 4
POOL_SIZE = 400
ROAD_CHECK_COUNT = 40
SEARCH_RADIUS_KM = 150
CORRIDOR_KM = 40
TOWN_SEARCH_MARGIN_KM = 300
# The usual stops are the catalogue's highlights, and whatever many travellers have reviewed.
MAX_IMPORTANCE = 72
MAX_RATING_COUNT = 10
MIN_TOWN_DISTANCE_KM = 10
MAX_SCORED_TOWN_DISTANCE_KM = 60
MIN_SPACING_KM = 8
MAX_SNAP_DISTANCE_KM = 1


@dataclass(frozen=True)
class RemotePlace:
    place: Candidate
    nearest_town: Candidate
    town_distance_km: float

    @property
    def score(self) -> float:
        remoteness = min(self.town_distance_km, MAX_SCORED_TOWN_DISTANCE_KM)
        return remoteness + self.place.importance


async def rank_by_remoteness(turn: Turn, places: Sequence[Candidate]) -> list[RemotePlace]:
    """Returns those of `places` that lie away from any town: the model's first, curated last."""
    if not places:
        return []
    lats, lngs = [place.lat for place in places], [place.lng for place in places]
    towns = await fetch_candidates(
        turn.context,
        IS_VISIBLE,
        Place.category == Category.TOWN,
        Place.importance >= MIN_NOTABLE_IMPORTANCE,
        build_bounds_filter(min(lngs), min(lats), max(lngs), max(lats), TOWN_SEARCH_MARGIN_KM),
    )
    if not towns:
        return []
    town_indexes = measure_pairwise_km(places, towns).argmin(axis=1).tolist()
    remote_places = [
        RemotePlace(place, towns[index], measure_distance_km(place, towns[index]))
        for place, index in zip(places, town_indexes, strict=True)
    ]
    return sorted(
        (each for each in remote_places if each.town_distance_km >= MIN_TOWN_DISTANCE_KM),
        key=lambda each: (
            each.place not in turn.verification.places,
            each.place.is_curated,
            -each.score,
        ),
    )


async def select_drivable(turn: Turn, ranked: Sequence[RemotePlace]) -> list[RemotePlace]:
    """Returns the first few that are apart and beside a road. The most remote are often walk-in."""
    if not ranked:
        return []
    osrm = turn.context.clients.routing.osrm[RoadPreference.ANY]
    points = [Visit(each.place).points[-1] for each in ranked]
    table = await osrm.fetch_table(points, Visit(ranked[0].nearest_town).points)
    selected: list[RemotePlace] = []
    for remote, point, snapped in zip(ranked, points, table.snapped_sources, strict=True):
        if measure_distance_km(point, snapped) <= MAX_SNAP_DISTANCE_KM and all(
            measure_distance_km(remote.place, other.place) >= MIN_SPACING_KM for other in selected
        ):
            selected.append(remote)
    return selected[:RESULT_COUNT]


def build_recommendation(remote: RemotePlace, place: PlaceRead, units: Units) -> RecommendedPlace:
    distance = format_distance(remote.town_distance_km, units)
    reason = join_sentences(
        f"Tucked away in {place.park_name}." if place.park_name else None,
        f"{distance} from {remote.nearest_town.name}, the nearest town we list.",
        describe_facilities(place, is_fuel_search=False),
    )
    origin = PlaceOrigin.AI if place.origin is PlaceOrigin.CURATED else place.origin
    return RecommendedPlace(place=place.model_copy(update={"origin": origin}), reason=reason)


async def answer_discovery(turn: Turn) -> GuideReply:
    stop_ids = [place.id for place in list_places(turn.schedule)] if turn.schedule else []
    subject = (
        build_subject_filter(turn, list_subject_categories(turn) or QUIET_CATEGORIES)
        & Place.importance.between(MIN_NOTABLE_IMPORTANCE, MAX_IMPORTANCE)
        & (Place.rating_count <= MAX_RATING_COUNT)
        & Place.id.not_in(stop_ids)
    )
    area = await resolve_search_area(
        turn, subject, radius_km=SEARCH_RADIUS_KM, corridor_km=CORRIDOR_KM
    )
    filters = (IS_VISIBLE, subject, area.place_filter)
    pool = await fetch_candidates(turn.context, *filters, limit=POOL_SIZE)
    ranked = await rank_by_remoteness(turn, list(dict.fromkeys(turn.verification.places + pool)))
    selected = await select_drivable(turn, ranked[:ROAD_CHECK_COUNT])
    if not selected:
        reply = f"I know of nothing remote enough {area.label}. Try a wider region or a state."
        return GuideReply(reply=reply, quick_replies=list_follow_ups(turn))
    places = await fetch_place_reads(turn.context, [each.place for each in selected])
    count = format_count(len(places), "out-of-the-way place")
    return GuideReply(
        reply=f"I found {count} {area.label}, beyond the usual stops. Check access before you go.",
        places=[
            build_recommendation(remote, place, turn.request.units)
            for remote, place in zip(selected, places, strict=True)
        ],
        quick_replies=list_follow_ups(turn),
    )
