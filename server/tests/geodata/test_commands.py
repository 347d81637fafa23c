import re
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import psycopg
import pytest
from typer.testing import CliRunner

from saltbush.geo import Coordinates
from saltbush.geodata.commands import commands
from saltbush.geodata.source import compute_data_version
from saltbush.places.localities import find_locality
from saltbush.routing.graphs import GraphBuildError


@pytest.fixture
def source(extract_builder):
    extract_builder.add_town("Moonan Flat")
    extract_builder.add_way({"highway": "primary"}, [(-31.92, 151.2), (-31.92, 151.3)])
    return extract_builder.write_file()


@pytest.fixture
def geodata_directory(tmp_path):
    """A directory that holds a previous build."""
    for stage in ("map", "routing"):
        (tmp_path / "geodata" / stage).mkdir(parents=True)
        (tmp_path / "geodata" / stage / "previous").touch()
    return tmp_path / "geodata"


@pytest.fixture
def build_geodata(database_url, geodata_directory):
    def run_command(source, *arguments):
        return CliRunner().invoke(
            commands,
            ["--source", str(source), *arguments],
            env={"DATABASE_URL": database_url, "GEODATA_DIRECTORY": str(geodata_directory)},
            catch_exceptions=False,
        )

    return run_command


@pytest.fixture
def list_place_names(database_url):
    def query_names():
        with psycopg.connect(database_url) as connection:
            return [name for (name,) in connection.execute("SELECT name FROM places")]

    return query_names


@pytest.fixture
def file_server_url(tmp_path):
    handler = partial(SimpleHTTPRequestHandler, directory=tmp_path)
    with HTTPServer(("127.0.0.1", 0), handler) as server:
        Thread(target=server.serve_forever).start()
        yield f"http://127.0.0.1:{server.server_port}"
        server.shutdown()


def list_previous_stages(geodata_directory):
    return sorted(path.parent.name for path in geodata_directory.glob("*/previous"))


def test_a_build_replaces_every_previous_output(build_geodata, source, geodata_directory):
    result = build_geodata(source)

    assert result.exit_code == 0, result.output
    assert sorted(path.name for path in geodata_directory.iterdir()) == ["map", "places", "routing"]
    assert list_previous_stages(geodata_directory) == []


def test_the_act_border_of_a_build_gives_the_state_of_a_position(
    build_geodata, extract_builder, geodata_directory
):
    extract_builder.add_town("Oaks Estate", -35.339, 149.229)
    extract_builder.add_area({"ISO3166-2": "AU-ACT"}, -35.339, 149.229)
    extract_builder.add_way({"highway": "primary"}, [(-35.339, 149.2), (-35.339, 149.3)])

    build_geodata(extract_builder.write_file(), "--only", "places")

    assert find_locality(Coordinates(lat=-35.339, lng=149.229), geodata_directory).state == "ACT"


def test_only_keeps_the_other_outputs(build_geodata, source, geodata_directory, list_place_names):
    build_geodata(source, "--only", "routing")

    assert (list_previous_stages(geodata_directory), list_place_names()) == (["map"], [])


def test_a_failed_stage_changes_nothing(
    build_geodata, source, geodata_directory, list_place_names, monkeypatch
):
    def fail_build(*_):
        raise GraphBuildError("osrm-extract exited with code 1")

    monkeypatch.setattr("saltbush.geodata.pipeline.build_routing_graphs", fail_build)

    result = build_geodata(source)

    assert result.exit_code == 1
    assert (list_previous_stages(geodata_directory), list_place_names()) == (["map", "routing"], [])


@pytest.mark.parametrize("file_name", ["australia (1).osm.PBF", "download", "données.osm", "a.zip"])
def test_reads_an_extract_whatever_its_file_name(
    build_geodata, source, list_place_names, file_name
):
    build_geodata(source.rename(source.with_name(file_name)), "--only", "places")

    assert list_place_names() == ["Moonan Flat"]


def test_downloads_a_url(build_geodata, source, file_server_url, list_place_names):
    build_geodata(f"{file_server_url}/{source.name}?v=1", "--only", "places")

    assert list_place_names() == ["Moonan Flat"]


def test_a_failed_download_names_the_http_status(build_geodata, file_server_url):
    assert "HTTP 404" in build_geodata(f"{file_server_url}/missing.osm.pbf").stderr


def test_a_refused_connection_is_reported(build_geodata, unreachable_url):
    assert "Cannot download" in build_geodata(unreachable_url).stderr


def test_a_missing_file_is_reported(build_geodata, tmp_path):
    assert "No such file" in build_geodata(tmp_path / "missing.osm.pbf").stderr


@pytest.mark.parametrize("byte_count", [0, 2, 40, -1])
def test_a_truncated_file_is_refused(build_geodata, source, byte_count):
    source.write_bytes(source.read_bytes()[:byte_count])

    assert "is truncated" in build_geodata(source).stderr


def test_a_file_that_ends_after_a_full_block_of_ways_is_refused(build_geodata, extract_builder):
    for _ in range(8000):
        extract_builder.add_way({"highway": "primary"}, [(-31.92, 151.2), (-31.92, 151.3)])

    assert "is truncated" in build_geodata(extract_builder.write_file()).stderr


def test_an_html_file_is_refused(build_geodata, source):
    source.write_text("<!doctype html><title>Sign in to the Wi-Fi</title>")

    assert "not an OpenStreetMap PBF file" in build_geodata(source).stderr


def test_an_extract_of_another_country_is_refused(build_geodata, extract_builder):
    extract_builder.add_way({"highway": "primary"}, [(47.1, 9.5), (47.2, 9.5)])

    assert "outside Australia" in build_geodata(extract_builder.write_file()).stderr


def test_the_data_version_starts_with_the_date_of_the_extract(extract_builder):
    source = extract_builder.write_file(timestamp="2027-01-03T20:21:00Z")

    assert re.fullmatch(r"2027-01-03-[0-9a-f]{8}", compute_data_version(source))


def test_an_extract_with_no_timestamp_is_undated(source):
    assert re.fullmatch(r"undated-[0-9a-f]{8}", compute_data_version(source))
