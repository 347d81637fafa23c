from itertools import pairwise

from hypothesis import given
from hypothesis import strategies as st

from saltbush.planning.day_split import build_day_graph, split_into_days
from saltbush.planning.refusals import explain_failure
from saltbush.planning.schemas import PlanRequest
from tests.fixtures.planning import build_line_matrix, build_visit


def split_road(tour_minutes, camp_scores, day_count, limit_min=300):
    """Splits a tour of one road. Returns each day's visits as minutes from the road's start."""
    tour = {build_visit("Sight", "lookout"): minutes for minutes in tour_minutes}
    camps = {build_visit("Camp"): minutes for minutes in camp_scores}
    scores = {camp: camp_scores[minutes] for camp, minutes in camps.items()}
    graph = build_day_graph(list(tour), scores, build_line_matrix(tour | camps))
    days = split_into_days(graph, day_count, limit_min)
    return days and [[(tour | camps)[visit] for visit in day] for day in days]


def test_days_are_balanced():
    assert split_road([0, 400], {110: 0, 200: 0, 290: 0}, day_count=2) == [[200], [400]]


def test_better_camp_outweighs_a_small_imbalance():
    assert split_road([0, 400], {200: 0, 230: 80}, day_count=2) == [[230], [400]]


def test_better_camp_does_not_outweigh_the_limit():
    assert split_road([0, 400], {200: 0, 301: 9999}, day_count=2) == [[200], [400]]


def test_better_camp_does_not_outweigh_doubling_back():
    assert split_road([0, 200], {100: 0, 275: 600}, day_count=2) == [[100], [200]]


def test_gap_between_camps_beyond_the_limit_gives_no_split():
    assert split_road([0, 500], {100: 0, 450: 0}, day_count=3) is None


def test_road_driven_both_ways_uses_a_camp_once():
    days = split_road([0, 300, 0], {200: 90, 180: 0}, day_count=3)

    assert sorted(day[-1] for day in days[:-1]) == [180, 200]


def test_camp_passed_twice_is_kept_for_the_pass_that_needs_it():
    days = split_road([100, 400, 0], {290: 900, 380: 0}, day_count=3)

    assert [day[-1] for day in days] == [380, 290, 0]


def test_rest_day_fills_a_trip_with_too_few_camps():
    assert split_road([0, 400], {200: 0}, day_count=3) == [[200], [], [400]]


def test_rest_days_are_shared_among_camps():
    days = split_road([0, 600], {200: 90, 400: 0}, day_count=5)

    assert days == [[200], [], [400], [], [600]]


def test_refusal_names_the_last_camp_before_a_stretch_that_no_day_covers():
    start, camp, end = (build_visit(name) for name in ("Start", "Purni Bore", "End"))
    matrix = build_line_matrix({start: 0, camp: 200, end: 1100})

    error = explain_failure(
        build_day_graph([start, end], {camp: 0}, matrix), PlanRequest(day_count=5), 0
    )

    assert error.reason.endswith("15 hours of driving after Purni Bore.")


@given(st.sets(st.integers(1, 899), max_size=12), st.integers(1, 6))
def test_split_keeps_every_day_within_the_limit(camp_minutes, day_count):
    days = split_road([0, 250, 700, 900], dict.fromkeys(camp_minutes, 0), day_count)

    position = 0
    for day in filter(None, days or []):
        assert sum(abs(end - start) for start, end in pairwise([position, *day])) <= 300
        position = day[-1]
