from saltbush.planning.schemas import PlanRequest
from saltbush.planning.scoring import score_overnight, score_sight
from tests.fixtures.planning import build_visit

REQUEST = PlanRequest(day_count=2)


def build_candidate(category, **overrides):
    return build_visit("Place", category, **overrides).place


def test_one_famous_sight_outweighs_ten_minor_ones():
    famous, minor = (build_candidate("lookout", importance=value) for value in (90, 30))

    assert score_sight(famous, REQUEST) > 10 * score_sight(minor, REQUEST)


def test_interest_outweighs_a_slightly_better_place():
    request = PlanRequest(day_count=2, categories=["swimming"])
    waterhole, lookout = build_candidate("swimming"), build_candidate("lookout", importance=70)

    assert score_sight(waterhole, request) > score_sight(lookout, request)


def test_many_good_reviews_count_for_more_than_one_perfect_review():
    popular = build_candidate("lookout", rating_avg=4.5, rating_count=20)
    reviewed_once = build_candidate("lookout", rating_avg=5, rating_count=1)

    assert score_sight(popular, REQUEST) > score_sight(reviewed_once, REQUEST)


def test_bush_camp_beats_a_town_which_beats_a_rest_area():
    camp, town, rest_area = (
        score_overnight(build_candidate(category, importance=importance), REQUEST)
        for category, importance in [("campsite", 35), ("town", 35), ("campsite", 12)]
    )

    assert camp > town > rest_area


def test_imported_sight_in_a_capital_city_has_no_score():
    water_park = build_candidate("swimming", is_curated=False, lat=-32.0, lng=115.9)

    assert score_sight(water_park, REQUEST) == 0
