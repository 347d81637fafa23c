"""What a place is worth to a trip, in minutes of extra driving."""

import math
from random import Random

from saltbush.places.schemas import Category
from saltbush.planning.candidates import OVERNIGHT_CATEGORIES, Candidate
from saltbush.planning.schemas import PlanRequest

# Importance already reflects curation, parks and distance from cities.
REFERENCE_IMPORTANCE = 60
REFERENCE_SCORE_MIN = 60
IMPORTANCE_PER_DOUBLING = 14
SIGHT_FACTORS = {Category.CAMPSITE: 0.6, Category.TOWN: 0.3}
INTEREST_FACTOR = 2.0
OTHER_INTEREST_FACTOR = 0.7

OVERNIGHT_MIN_PER_IMPORTANCE = {Category.CAMPSITE: 1.2, Category.TOWN: 0.7}
OVERNIGHT_INTEREST_FACTOR = 1.4
# Rest areas, hamlets and unnamed camps lie below this importance.
MIN_OVERNIGHT_IMPORTANCE = 18
POOR_OVERNIGHT_PENALTY_MIN = 60

# Sydney, Melbourne, Brisbane, Perth and Adelaide: curated as places to start from, not to visit.
METROPOLITAN_CENTRES = [
    (-33.85, 151.05),
    (-37.85, 145.0),
    (-27.5, 153.03),
    (-31.97, 115.86),
    (-34.9, 138.55),
]
METROPOLITAN_RADIUS_DEGREES = 0.3

PRIOR_RATING = 3.5
PRIOR_RATING_COUNT = 4
MAX_RANDOM_FACTOR = 1.4


def is_metropolitan(place: Candidate) -> bool:
    position = (place.lat, place.lng)
    return any(math.dist(position, x) < METROPOLITAN_RADIUS_DEGREES for x in METROPOLITAN_CENTRES)


def compute_rating_factor(place: Candidate) -> float:
    """A Bayesian average, so that one review moves the score less than twenty do."""
    star_sum = place.rating_avg * place.rating_count + PRIOR_RATING * PRIOR_RATING_COUNT
    return (star_sum / (place.rating_count + PRIOR_RATING_COUNT) / PRIOR_RATING) ** 2


def compute_random_factor(place: Candidate, seed: int) -> float:
    """Depends only on `seed` and the place, so every stage of a plan sees the same value."""
    exponent = Random(hash((seed, place.lat, place.lng))).uniform(-1, 1)
    return float(MAX_RANDOM_FACTOR**exponent)


def score_sight(place: Candidate, request: PlanRequest) -> float:
    if is_metropolitan(place) and (place.category in OVERNIGHT_CATEGORIES or not place.is_curated):
        return 0
    doubling_count = (place.importance - REFERENCE_IMPORTANCE) / IMPORTANCE_PER_DOUBLING
    score: float = REFERENCE_SCORE_MIN * 2**doubling_count * SIGHT_FACTORS.get(place.category, 1)
    if request.categories:
        score *= INTEREST_FACTOR if place.category in request.categories else OTHER_INTEREST_FACTOR
    return score * compute_rating_factor(place) * compute_random_factor(place, request.seed)


def score_overnight(place: Candidate, request: PlanRequest) -> float:
    score = place.importance * OVERNIGHT_MIN_PER_IMPORTANCE[place.category]
    if place.category in request.categories:
        score *= OVERNIGHT_INTEREST_FACTOR
    score *= compute_rating_factor(place) * compute_random_factor(place, request.seed)
    is_poor = place.importance < MIN_OVERNIGHT_IMPORTANCE or is_metropolitan(place)
    return score - POOR_OVERNIGHT_PENALTY_MIN if is_poor else score
