"""Locates a submitted place, and finds the listed places that it may duplicate."""

from dataclasses import dataclass

import shapely
from rapidfuzz import fuzz
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.community.schemas import PlaceSubmissionCheck, PlaceSubmissionDraft
from saltbush.geo import Position, State, is_within_australian_bounds
from saltbush.land import is_on_land, measure_coast_distance_km
from saltbush.places.duplicates import MATCH_RADIUS_KM, get_match_key
from saltbush.places.nearby import find_nearby_places
from saltbush.places.schemas import COASTAL_DISTANCE_KM, NearbyPlace
from saltbush.places.time_zones import STATES_BY_TIME_ZONE, find_time_zone

SAME_SITE_RADIUS_KM = 0.25
MIN_NAME_SIMILARITY = 85
MAX_CANDIDATE_COUNT = 50
MAX_DUPLICATE_COUNT = 3
# The ACT shares the time zone of NSW, so a coarse outline tells them apart.
ACT_OUTLINE = shapely.from_wkt(
    "POLYGON ((149.12 -35.12, 149.25 -35.23, 149.40 -35.32, 149.21 -35.34, 149.14 -35.42,"
    " 149.14 -35.59, 149.08 -35.59, 149.10 -35.81, 149.05 -35.92, 148.96 -35.90, 148.78 -35.69,"
    " 148.76 -35.50, 148.81 -35.31, 149.12 -35.12))"
)


@dataclass(frozen=True)
class Locality:
    state: State
    time_zone: str
    is_coastal: bool


def find_locality(position: Position) -> Locality | None:
    """Returns None unless `position` is on Australian land."""
    if not is_within_australian_bounds(position) or not is_on_land(position):
        return None
    time_zone = find_time_zone(position)
    if time_zone is None:
        return None
    is_in_act = shapely.contains_xy(ACT_OUTLINE, position.lng, position.lat)
    return Locality(
        state=State.ACT if is_in_act else STATES_BY_TIME_ZONE[time_zone],
        time_zone=time_zone,
        is_coastal=measure_coast_distance_km(position) <= COASTAL_DISTANCE_KM,
    )


def is_likely_duplicate(draft: PlaceSubmissionDraft, candidate: NearbyPlace) -> bool:
    category, name = get_match_key(draft.category, draft.name)
    other_category, other_name = get_match_key(candidate.place.category, candidate.place.name)
    if category is not other_category:
        return fuzz.ratio(draft.name.lower(), candidate.place.name.lower()) >= MIN_NAME_SIMILARITY
    is_same_site = candidate.distance_km <= SAME_SITE_RADIUS_KM
    return is_same_site or fuzz.token_set_ratio(name, other_name) >= MIN_NAME_SIMILARITY


async def find_likely_duplicates(
    session: AsyncSession, draft: PlaceSubmissionDraft
) -> list[NearbyPlace]:
    candidates = await find_nearby_places(
        session, draft, MATCH_RADIUS_KM, limit=MAX_CANDIDATE_COUNT, is_premium=True
    )
    duplicates = [candidate for candidate in candidates if is_likely_duplicate(draft, candidate)]
    return duplicates[:MAX_DUPLICATE_COUNT]


async def check_draft(session: AsyncSession, draft: PlaceSubmissionDraft) -> PlaceSubmissionCheck:
    return PlaceSubmissionCheck(
        is_on_land=find_locality(draft) is not None,
        likely_duplicates=await find_likely_duplicates(session, draft),
    )
