import pytest
from sqlalchemy import select

from saltbush.geo import Coordinates
from saltbush.places.models import Place
from saltbush.places.nearby import find_nearby_places
from saltbush.places.spatial import build_corridor_filter


async def test_nearby_places_are_within_the_radius_and_nearest_first(session, create_place):
    await create_place("9 km east", lat=-32, lng=151.095)
    await create_place("1 km south", lat=-32.009, lng=151)
    await create_place("12 km south-east", lat=-32.08, lng=151.09)

    matches = await find_nearby_places(session, Coordinates(lat=-32, lng=151), 10, limit=5)

    assert [match.place.name for match in matches] == ["1 km south", "9 km east"]


@pytest.mark.parametrize(
    "points", [[(-30, 140), (-25, 145)], [(-27.5, 142.5)]], ids=["diagonal", "single_point"]
)
async def test_a_corridor_holds_only_places_near_the_line(session, create_place, points):
    await create_place("Beside the line", lat=-27.52, lng=142.52)
    await create_place("Corner of the bounds", lat=-25.1, lng=140.1)

    names = await session.scalars(select(Place.name).where(build_corridor_filter(points, 5)))

    assert names.all() == ["Beside the line"]
