"""Routes between catalogue places, on OSRM with the sample roads."""

from itertools import batched

import pytest

from saltbush.catalogue.entries import load_entries

ENTRIES = load_entries()


@pytest.fixture
def settings(settings, sample_routing_settings):
    return settings.model_copy(update=sample_routing_settings)


def list_waypoints(*slugs):
    return [ENTRIES[slug].model_dump(include={"lat", "lng"}) for slug in slugs]


def sum_legs(legs, field_name):
    return sum(leg[field_name] for leg in legs)


async def test_every_catalogue_place_is_reachable(fetch_legs):
    legs = {}
    for slugs in batched(ENTRIES, 100):
        legs.update(zip(slugs, await fetch_legs(*list_waypoints("scone", *slugs)), strict=True))

    unreachable_slugs = [
        slug for slug, leg in legs.items() if leg["isApproximate"] or leg["snapDistanceKm"] > 2
    ]
    assert unreachable_slugs == []


async def test_every_track_is_routed_at_its_length(fetch_legs):
    tracks = {slug: entry.track for slug, entry in ENTRIES.items() if entry.track}
    routed_kms = {}
    for slug, track in tracks.items():
        start, *via_points, end = (point.model_dump() for point in track.points)
        [leg] = await fetch_legs(start, end | {"viaPoints": via_points})
        routed_kms[slug] = leg["distanceKm"]

    expected_kms = {slug: track.length_km for slug, track in tracks.items()}
    assert routed_kms == pytest.approx(expected_kms, rel=0.03)


async def test_gloucester_to_scone_over_barrington_tops_is_about_145_km(fetch_legs):
    waypoints = list_waypoints("gloucester", "polblue-campground", "moonan-flat", "scone")

    assert sum_legs(await fetch_legs(*waypoints), "distanceKm") == pytest.approx(145, rel=0.02)


async def test_oodnadatta_track_has_its_published_615_km_unsealed(fetch_legs):
    legs = await fetch_legs(*list_waypoints("marree", "william-creek", "oodnadatta", "marla"))

    assert sum_legs(legs, "unsealedKm") == pytest.approx(615, rel=0.02)


async def test_tasmania_is_reached_by_ferry(fetch_legs):
    [leg] = await fetch_legs(*list_waypoints("melbourne", "devonport"))

    assert leg["ferryKm"] > 400
