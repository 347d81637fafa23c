import pytest
from sqlalchemy import update

from saltbush.places.merge import upsert_catalogue_places, upsert_imported_places
from saltbush.places.models import Place
from saltbush.places.visibility import select_visible_places
from tests.fixtures.places import build_attributes

IMPORTED = build_attributes("The Polblue camping area", osm_reference="node/1", lat=-31.96)
ENTRY = build_attributes("Polblue Campground", description="Snow gums.", importance=70)
REFERENCING_ENTRY = build_attributes("Polblue Swamp", osm_reference="node/1")


async def list_places(session):
    session.expunge_all()
    statement = select_visible_places(is_premium=True).order_by(Place.name)
    return (await session.scalars(statement)).all()


@pytest.fixture(params=["catalogue_first", "import_first"])
def merge(request, session):
    """Stores both sides in one order, and returns the places after the first and the second."""

    async def store_both(entry, imported_places):
        steps = [
            lambda: upsert_catalogue_places(session, {"slug": entry}),
            lambda: upsert_imported_places(session, imported_places),
        ]
        snapshots = []
        for step in steps if request.param == "catalogue_first" else reversed(steps):
            await step()
            snapshots.append(await list_places(session))
        return snapshots

    return store_both


@pytest.mark.parametrize("entry", [ENTRY, REFERENCING_ENTRY], ids=["name", "reference"])
async def test_a_merged_place_has_the_catalogue_attributes(merge, entry):
    _, places = await merge(entry, [IMPORTED])

    assert [(place.name, place.source) for place in places] == [(entry.name, "catalogue")]


@pytest.mark.parametrize("entry", [ENTRY, REFERENCING_ENTRY], ids=["name", "reference"])
async def test_a_merged_place_keeps_its_first_id(merge, entry):
    [first_place], [merged_place] = await merge(entry, [IMPORTED])

    assert merged_place.id == first_place.id


async def test_a_namesake_beyond_2_km_stays_separate(merge):
    _, places = await merge(ENTRY, [IMPORTED.model_copy(update={"lat": -31.98})])

    assert len(places) == 2


@pytest.mark.parametrize(
    ("name", "lat_offset", "expected_count"),
    [
        ("Polblue Swamp National Park", 0.002, 1),
        ("Polblue Swamp National Park", 0.005, 2),
        ("Horse Swamp Campground", 0.002, 2),
    ],
    ids=["variant at 220 m", "variant at 550 m", "other name at 220 m"],
)
async def test_a_name_variant_merges_only_within_300_m(merge, name, lat_offset, expected_count):
    imported = build_attributes(name, osm_reference="node/1", lat=ENTRY.lat + lat_offset)

    _, places = await merge(ENTRY, [imported])

    assert len(places) == expected_count


async def test_a_fuel_stop_does_not_merge_into_the_town_of_its_name(merge):
    station = build_attributes("Marla", category="fuel", osm_reference="node/1")

    _, places = await merge(build_attributes("Marla", category="town"), [station])

    assert len(places) == 2


async def test_a_catalogue_track_replaces_every_imported_section_along_it(merge):
    points = [{"lat": -26, "lng": 136}, {"lat": -26, "lng": 138}]
    track = {"length_km": 200, "points": points}
    sections = [
        build_attributes(
            f"French Line: part {lng}",
            category="track",
            lat=-26,
            lng=lng,
            osm_reference=f"way/1#{lng}",
        )
        for lng in (136.5, 137.5)
    ]

    _, places = await merge(
        build_attributes("French Line", category="track", lat=-26, lng=137, track=track), sections
    )

    assert [place.name for place in places] == ["French Line"]


async def test_seeding_twice_keeps_ids(session):
    await upsert_imported_places(session, [IMPORTED])
    await upsert_catalogue_places(session, {"slug": REFERENCING_ENTRY})
    [expected] = await list_places(session)

    await upsert_catalogue_places(session, {"slug": REFERENCING_ENTRY})

    assert [place.id for place in await list_places(session)] == [expected.id]


async def test_a_renamed_slug_keeps_its_id(session):
    await upsert_catalogue_places(session, {"old-slug": ENTRY})
    [expected] = await list_places(session)

    await upsert_catalogue_places(session, {"new-slug": ENTRY})

    assert [(place.id, place.slug) for place in await list_places(session)] == [
        (expected.id, "new-slug")
    ]


async def test_an_entry_removed_from_the_catalogue_is_hidden(session):
    await upsert_catalogue_places(session, {"slug": ENTRY})

    await upsert_catalogue_places(session, {})

    assert await list_places(session) == []


async def test_a_reimport_keeps_the_id_and_rating_of_a_renamed_place(session):
    await upsert_imported_places(session, [IMPORTED])
    await session.execute(update(Place).values(rating_count=3))
    [previous] = await list_places(session)

    await upsert_imported_places(session, [IMPORTED.model_copy(update={"name": "Renamed"})])

    [place] = await list_places(session)
    assert (place.id, place.name, place.rating_count) == (previous.id, "Renamed", 3)


async def test_a_place_that_left_the_extract_is_hidden(session):
    await upsert_imported_places(session, [IMPORTED])

    await upsert_imported_places(session, [])

    assert await list_places(session) == []


async def test_a_place_that_returns_to_the_extract_has_its_previous_id(session):
    await upsert_imported_places(session, [IMPORTED])
    [expected] = await list_places(session)
    await upsert_imported_places(session, [])

    await upsert_imported_places(session, [IMPORTED])

    assert [place.id for place in await list_places(session)] == [expected.id]


async def test_neither_source_touches_a_submission(create_place, merge):
    await create_place(ENTRY.name, source="submission")

    _, places = await merge(ENTRY, [IMPORTED])

    assert sorted(place.source for place in places) == ["catalogue", "submission"]
