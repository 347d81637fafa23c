import pytest

from saltbush.geo import Coordinates, State
from saltbush.land import is_on_land
from saltbush.places.regions import REGIONS, find_region, get_landscape


async def test_every_state_has_a_region(client):
    regions = (await client.get("/regions")).json()["items"]

    assert {state for region in regions for state in region["states"]} == set(State)


def test_every_name_alias_and_id_finds_its_own_region():
    ambiguous_names = [
        name
        for region in REGIONS
        for name in (region.id, region.name, *region.aliases)
        if find_region(name) is not region
    ]

    assert ambiguous_names == []


def test_every_region_is_centred_on_or_near_land():
    assert [region.name for region in REGIONS if not is_on_land(region, region.radius_km / 4)] == []


def test_a_leading_article_is_ignored():
    assert find_region("the KIMBERLEY").name == "Kimberley"


@pytest.mark.parametrize(
    ("lat", "lng", "is_coastal", "expected"),
    [
        pytest.param(-31.96, 151.43, False, "high-country", id="Polblue"),
        pytest.param(-32.45, 152.49, True, "coast", id="Yagon"),
        pytest.param(-25.34, 131.03, False, "red-centre", id="Uluru"),
        pytest.param(-12.46, 130.84, True, "tropical-north", id="Darwin"),
        pytest.param(-29.47, 149.84, False, "golden-plains", id="Moree"),
    ],
)
def test_gives_the_landscape_of_a_position(lat, lng, is_coastal, expected):
    assert get_landscape(Coordinates(lat=lat, lng=lng), is_coastal) == expected
