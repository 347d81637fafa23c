from itertools import product

import pytest
import yaml
from timezonefinder import TimezoneFinder

from saltbush.catalogue.entries import CatalogueError, load_entries
from saltbush.geo import State
from saltbush.land import is_on_land, measure_coast_distance_km
from saltbush.places.schemas import Category

ENTRIES = load_entries()
FIRST_SYNTHETIC_IDS = {"node": 16_000_000_000, "way": 2_000_000_000}
VALID_FIELDS = {
    "name": "Scone",
    "category": "town",
    "description": "Upper Hunter town surrounded by horse studs.",
    "importance": 70,
    "lat": -32.05,
    "lng": 150.87,
    "time_zone": "Australia/Sydney",
}
TRACK_POINTS = [{"lat": -32, "lng": 151}, {"lat": -33, "lng": 151}]


def test_every_state_has_every_category():
    pairs = {(entry.state, entry.category) for entry in ENTRIES.values()}

    assert pairs == set(product(State, Category))


def test_every_entry_is_on_land():
    assert [slug for slug, entry in ENTRIES.items() if not is_on_land(entry)] == []


def test_time_zones_match_positions():
    finder = TimezoneFinder()

    assert {slug: entry.time_zone for slug, entry in ENTRIES.items()} == {
        slug: finder.timezone_at(lat=entry.lat, lng=entry.lng) for slug, entry in ENTRIES.items()
    }


def test_coastal_entries_are_those_within_5_km_of_the_sea():
    expected = {slug for slug, entry in ENTRIES.items() if measure_coast_distance_km(entry) <= 5}

    assert {slug for slug, entry in ENTRIES.items() if entry.is_coastal} == expected


def test_no_osm_reference_is_synthetic():
    references = [e.osm_reference.split("/") for e in ENTRIES.values() if e.osm_reference]

    assert all(int(osm_id) < FIRST_SYNTHETIC_IDS[osm_type] for osm_type, osm_id in references)


def test_file_name_gives_the_state(tmp_path):
    (tmp_path / "nsw.yaml").write_text(yaml.dump({"scone": VALID_FIELDS}))

    assert load_entries(tmp_path)["scone"].state is State.NSW


@pytest.mark.parametrize(
    ("invalid_fields", "expected_message"),
    [
        ({"lat": 32.05}, "outside Australia"),
        ({"facilities": {"has_feul": True}}, "has_feul"),
        ({"category": "track"}, "track is required"),
        ({"category": "track", "track": {"length_km": 50, "points": TRACK_POINTS}}, "length_km=50"),
    ],
)
def test_invalid_entry_is_rejected_with_its_location(tmp_path, invalid_fields, expected_message):
    (tmp_path / "nsw.yaml").write_text(yaml.dump({"scone": VALID_FIELDS | invalid_fields}))

    with pytest.raises(CatalogueError, match=rf"(?s)nsw\.yaml: slug=scone.*{expected_message}"):
        load_entries(tmp_path)


def test_slug_repeated_across_files_is_rejected(tmp_path):
    for file_name in ("nsw.yaml", "vic.yaml"):
        (tmp_path / file_name).write_text(yaml.dump({"scone": VALID_FIELDS}))

    with pytest.raises(CatalogueError, match="slug=scone is already used"):
        load_entries(tmp_path)


def test_slug_repeated_within_a_file_is_rejected(tmp_path):
    (tmp_path / "nsw.yaml").write_text(yaml.dump({"scone": VALID_FIELDS}) * 2)

    with pytest.raises(yaml.YAMLError, match="key=scone is repeated"):
        load_entries(tmp_path)
