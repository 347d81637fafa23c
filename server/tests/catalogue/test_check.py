import pytest
from typer.testing import CliRunner

from saltbush.catalogue.check import check_entries
from saltbush.catalogue.entries import CatalogueEntry
from saltbush.cli import cli

# OPL is OpenStreetMap's text format, in which %20% is a space.
EXTRACT = """\
n1 Ttourism=camp_site,name=Polblue%20%Camping%20%Area x151.427 y-31.957
n2 Tamenity=fuel,brand=Liberty x150.869 y-32.055
n3 x151.45 y-31.9
n4 x151.45 y-32.1
w1 Thighway=track,name=Barrington%20%Trail Nn3,n4
"""
POLBLUE = {
    "name": "Polblue Campground",
    "category": "campsite",
    "state": "NSW",
    "description": "Sub-alpine camp among snow gums.",
    "importance": 90,
    "lat": -31.957,
    "lng": 151.427,
    "time_zone": "Australia/Sydney",
}


@pytest.fixture
def source(tmp_path):
    path = tmp_path / "extract.opl"
    path.write_text(EXTRACT)
    return path


def check_entry(source, **fields):
    return check_entries({"entry": CatalogueEntry(**POLBLUE | fields)}, source)


def check_track(source, middle_lng):
    positions = [(-31.9, 151.45), (-32.0, middle_lng), (-32.1, 151.45)]
    track = {"length_km": 30, "points": [{"lat": lat, "lng": lng} for lat, lng in positions]}
    return check_entry(source, name="Barrington Trail: North", category="track", track=track)


def test_name_may_differ_in_generic_words(source):
    assert check_entry(source, osm_reference="node/1") == []


def test_osm_name_replaces_the_name(source):
    assert check_entry(source, name="Swamp Campground", osm_name="Polblue") == []


def test_unknown_name_is_reported(source):
    assert check_entry(source, name="Atlantis Campground") == [
        "entry: no name='Atlantis Campground' within 1 km of lat=-31.957, lng=151.427"
    ]


def test_position_2_km_from_the_feature_is_reported(source):
    assert check_entry(source, lat=-31.975) == [
        "entry: no name='Polblue Campground' within 1 km of lat=-31.975, lng=151.427"
    ]


def test_reference_to_a_distant_element_is_reported(source):
    mismatches = check_entry(source, osm_reference="node/2")

    assert mismatches == ["entry: no osm_reference=node/2 within 1 km"]


def test_fuel_stop_matches_by_brand(source):
    assert check_entry(source, name="Liberty", category="fuel", lat=-32.055, lng=150.869) == []


def test_fuel_stop_without_a_station_is_reported(source):
    assert check_entry(source, category="fuel") == ["entry: no amenity=fuel within 1 km"]


def test_track_matches_between_the_nodes_of_its_way(source):
    assert check_track(source, middle_lng=151.45) == []


def test_track_point_off_the_way_is_reported(source):
    assert check_track(source, middle_lng=151.47) == [
        "entry: no name='Barrington Trail' within 1 km of lat=-32.0, lng=151.47"
    ]


def test_command_fails_on_a_mismatch(source):
    result = CliRunner().invoke(cli, ["check-catalogue", "--source", str(source)])

    assert result.exit_code == 1
    assert "scone: no name='Scone'" in result.output


def test_command_names_an_unreadable_source(tmp_path):
    source = tmp_path / "truncated.osm.pbf"
    source.write_bytes(b"truncated")

    result = CliRunner().invoke(cli, ["check-catalogue", "--source", str(source)])

    assert result.output.startswith(f"Cannot read source={source}")
