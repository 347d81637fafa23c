"""Finds the listed places that a submitted place may duplicate."""

from rapidfuzz import fuzz
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.community.schemas import PlaceSubmissionCheck, PlaceSubmissionDraft
from saltbush.places.duplicates import MATCH_RADIUS_KM, get_match_key
from saltbush.places.localities import find_locality
from saltbush.places.nearby import find_nearby_places
from saltbush.places.schemas import NearbyPlace
from saltbush.settings import GeodataSettings

SAME_SITE_RADIUS_KM = 0.25
MIN_NAME_SIMILARITY = 85
MAX_CANDIDATE_COUNT = 50
MAX_DUPLICATE_COUNT = 3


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


async def check_draft(
    session: AsyncSession, settings: GeodataSettings, draft: PlaceSubmissionDraft
) -> PlaceSubmissionCheck:
    return PlaceSubmissionCheck(
        is_on_land=find_locality(draft, settings.geodata_directory) is not None,
        likely_duplicates=await find_likely_duplicates(session, draft),
    )
