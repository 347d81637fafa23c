import pytest

from dev.sample_roads.curves import generate_curve
from saltbush.geo import WGS84, Coordinates

# 52 km apart.
START = Coordinates(lat=-32.007, lng=151.96)
END = Coordinates(lat=-31.957, lng=151.41)


@pytest.mark.parametrize("length_km", [53, 69, 150])
def test_curve_has_the_requested_length(length_km):
    curve = generate_curve(START, END, length_km)

    assert WGS84.geometry_length(curve) / 1000 == pytest.approx(length_km, rel=0.001)


def test_curve_ends_exactly_at_its_points():
    curve = generate_curve(START, END, 69)

    assert (curve.coords[0], curve.coords[-1]) == ((START.lng, START.lat), (END.lng, END.lat))


def test_length_below_the_straight_line_is_rejected():
    with pytest.raises(ValueError, match=r"length_km=40\.0 is out of range"):
        generate_curve(START, END, 40)
