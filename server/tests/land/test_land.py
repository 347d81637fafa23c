from concurrent.futures import ThreadPoolExecutor

import pytest
import shapely

from saltbush.geo import Coordinates, measure_distance_km
from saltbush.land import is_on_land, load_land, measure_coast_distance_km, measure_sea_km

ALICE_SPRINGS = Coordinates(lat=-23.698, lng=133.881)
LAKE_EYRE = Coordinates(lat=-28.4, lng=137.3)
FREMANTLE = Coordinates(lat=-32.056, lng=115.748)
ROTTNEST_ISLAND = Coordinates(lat=-32.005, lng=115.52)
BONDI_BEACH = Coordinates(lat=-33.8915, lng=151.2777)
BASS_STRAIT = Coordinates(lat=-39.9, lng=145.8)
AUCKLAND = Coordinates(lat=-36.85, lng=174.76)


@pytest.mark.parametrize("position", [ALICE_SPRINGS, LAKE_EYRE, ROTTNEST_ISLAND, BONDI_BEACH])
def test_mainland_lakes_islands_and_beaches_are_land(position):
    assert is_on_land(position)


@pytest.mark.parametrize("position", [BASS_STRAIT, AUCKLAND])
def test_sea_and_other_countries_are_not_land(position):
    assert not is_on_land(position)


def test_coast_distance_of_a_beach_is_near_zero():
    assert measure_coast_distance_km(BONDI_BEACH) < 0.5


def test_coast_distance_of_an_inland_town():
    assert measure_coast_distance_km(ALICE_SPRINGS) == pytest.approx(900, rel=0.05)


def test_line_to_an_island_counts_only_its_sea_section():
    assert measure_sea_km(FREMANTLE, ROTTNEST_ISLAND) == pytest.approx(19, abs=2)


def test_inland_line_has_no_sea():
    assert measure_sea_km(ALICE_SPRINGS, LAKE_EYRE) == 0


def test_offshore_line_is_all_sea():
    end = Coordinates(lat=-40.1, lng=146)

    assert measure_sea_km(BASS_STRAIT, end) == pytest.approx(measure_distance_km(BASS_STRAIT, end))


@pytest.mark.parametrize("position", [ALICE_SPRINGS, BASS_STRAIT])
def test_zero_length_line_has_no_sea(position):
    assert measure_sea_km(position, position) == 0


def test_first_use_of_the_outline_is_thread_safe():
    sea_distances_km = []
    with ThreadPoolExecutor(6) as executor:
        for _ in range(15):
            shapely.destroy_prepared(load_land())
            shapely.prepare(load_land())
            sea_distances_km += executor.map(measure_sea_km, [ALICE_SPRINGS] * 6, [LAKE_EYRE] * 6)

    assert set(sea_distances_km) == {0}
