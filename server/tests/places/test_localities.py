import pytest

from saltbush.geo import Coordinates
from saltbush.places.localities import find_locality


@pytest.mark.parametrize(
    ("lat", "lng", "expected_state"),
    [
        pytest.param(-35.66, 148.99, "ACT", id="Orroral"),
        pytest.param(-35.353, 149.234, "NSW", id="Queanbeyan"),
        pytest.param(-31.95, 141.45, "NSW", id="Broken Hill"),
        pytest.param(-31.677, 128.883, "WA", id="Eucla"),
        pytest.param(-31.638, 129.004, "SA", id="Border Village"),
        pytest.param(-39.9, 144, "TAS", id="King Island"),
    ],
)
def test_finds_the_state_of_a_position(tmp_path, lat, lng, expected_state):
    assert find_locality(Coordinates(lat=lat, lng=lng), tmp_path).state == expected_state
