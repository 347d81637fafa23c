from uuid import uuid4

from saltbush.places.schemas import TrackSection
from saltbush.planning.fuel import list_fuel_points, plan_fuel
from saltbush.routing.schemas import Leg, LegFuelStop, RoadDistances
from tests.fixtures.planning import build_visit, get_point


def build_distances(distance_km, surface):
    zeros = dict.fromkeys(RoadDistances.model_fields, 0)
    return zeros | {"distance_km": distance_km, f"{surface}_km": distance_km}


def plan_leg(distance_km, stations_km, surface="sealed", destination=None):
    """Plans the fuel for one leg, with a range of 500 km."""
    fuel_stops = [
        LegFuelStop.model_construct(
            place_id=uuid4(),
            name="Roadhouse",
            has_diesel=True,
            offset_km=0,
            from_start=RoadDistances(**build_distances(km, surface)),
            **get_point(0, km),
        )
        for km in stations_km
    ]
    leg = Leg.model_construct(**build_distances(distance_km, surface), fuel_stops=fuel_stops)
    return plan_fuel([build_visit("Start"), destination or build_visit("End")], [leg], 500)


def list_fills_km(plan):
    return [fill.distance_km for fill in plan.fills]


def test_fill_is_at_the_last_station_in_range():
    assert list_fills_km(plan_leg(900, [100, 450, 600])) == [450]


def test_unsealed_road_needs_a_fill_where_sealed_road_does_not():
    plans = [plan_leg(450, [200], surface) for surface in ("sealed", "unsealed")]

    assert [list_fills_km(plan) for plan in plans] == [[], [200]]


def test_ferry_uses_no_fuel():
    assert plan_leg(900, [], "ferry").gaps == []


def test_ferry_is_not_part_of_the_distance_between_fuel_points():
    leg = Leg.model_construct(**build_distances(430, "ferry"), fuel_stops=[])

    points = list_fuel_points([build_visit("Start"), build_visit("End")], [leg])

    assert points[-1].distance_km == 0


def test_gap_lies_between_the_stations_around_it():
    [(start, end)] = plan_leg(1000, [100, 200, 800, 900]).gaps

    assert (start.distance_km, end.distance_km) == (200, 800)


def test_tank_is_filled_on_both_sides_of_a_gap():
    assert list_fills_km(plan_leg(1000, [100, 200, 800, 900])) == [200, 800]


def test_station_before_a_track_is_preferred_to_one_along_it():
    section = TrackSection(length_km=300, points=[get_point(0, 300), get_point(0, 600)])
    track = build_visit("Track", "track", track=section)

    assert list_fills_km(plan_leg(600, [250, 450], destination=track)) == [250]
