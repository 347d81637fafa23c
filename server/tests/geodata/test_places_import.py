import pytest

from saltbush.geodata.places import extract_places, read_extract
from saltbush.places.schemas import Facilities

CAMP = {"tourism": "camp_site", "name": "Polblue"}
STATION = {"amenity": "fuel", "name": "Moonan Store"}


@pytest.fixture
def import_places(extract_builder):
    def get_places_by_name():
        return {
            place.name: place
            for place in extract_places(read_extract(extract_builder.write_file()))
        }

    return get_places_by_name


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"tourism": "camp_site"}, "campsite"),
        ({"tourism": "caravan_site"}, "campsite"),
        ({"tourism": "viewpoint"}, "lookout"),
        ({"natural": "beach"}, "swimming"),
        ({"leisure": "swimming_pool", "name": "Bulgo Rock Pool"}, "swimming"),
        ({"amenity": "fuel"}, "fuel"),
        ({"place": "hamlet"}, "town"),
        ({"waterway": "waterfall"}, "other"),
    ],
)
def test_tags_give_the_category(extract_builder, import_places, tags, expected):
    extract_builder.add_node({"name": "Bulgo"} | tags)

    assert [place.category for place in import_places().values()] == [expected]


@pytest.mark.parametrize(
    "tags",
    [
        CAMP | {"access": "private"},
        CAMP | {"name": "Bundilla Scout Camp"},
        CAMP | {"name": "Stock Reserve NO CAMPING"},
        STATION | {"name": "Old BP (Closed)"},
        STATION | {"name": "Air BP"},
        STATION | {"disused": "yes"},
        {"leisure": "swimming_pool", "name": "Epping Aquatic Centre"},
        {"tourism": "attraction", "attraction": "animal", "name": "Koala"},
        {"tourism": "attraction", "name": "Steep Track"},
        {"tourism": "viewpoint"},
    ],
)
def test_excludes_private_closed_and_irrelevant_objects(extract_builder, import_places, tags):
    extract_builder.add_node(tags)

    assert import_places() == {}


def test_excludes_a_place_in_another_country(extract_builder, import_places):
    extract_builder.add_town("Kupang", lat=-10.18, lng=123.6)

    assert import_places() == {}


def test_excludes_the_pubs_of_a_city(extract_builder, import_places):
    extract_builder.add_town("Newcastle", population="320,000")
    extract_builder.add_node({"amenity": "pub", "name": "Grand Hotel"})

    assert list(import_places()) == ["Newcastle"]


@pytest.mark.parametrize(
    ("tags", "lng", "expected"),
    [
        ({"amenity": "fuel"}, 151.24, "Fuel, Moonan Flat"),
        ({"amenity": "fuel", "name": "Puma", "brand": "Puma"}, 151.24, "Puma, Moonan Flat"),
        ({"tourism": "camp_site"}, 151.43, "Campsite, 18 km east of Moonan Flat"),
    ],
)
def test_names_a_place_from_its_surroundings(extract_builder, import_places, tags, lng, expected):
    extract_builder.add_town("Moonan Flat")
    extract_builder.add_node(tags, lng=lng)

    assert expected in import_places()


def test_a_lower_case_name_is_capitalised(extract_builder, import_places):
    extract_builder.add_node(CAMP | {"name": "gravel pit campsite"})

    assert list(import_places()) == ["Gravel Pit Campsite"]


def test_the_name_of_a_fuel_chain_gets_its_locality(extract_builder, import_places):
    extract_builder.add_town("Moonan Flat")
    for lng in (151.24, 151.4, 151.6):
        extract_builder.add_node(STATION | {"name": "Pearl Energy"}, lng=lng)

    assert "Pearl Energy, Moonan Flat" in import_places()


def test_a_node_and_its_outline_are_one_place_with_both_sets_of_tags(extract_builder):
    extract_builder.add_node(CAMP | {"toilets": "yes"})
    extract_builder.add_area(CAMP | {"name": "Polblue Campground", "dog": "no"})

    [place] = extract_places(read_extract(extract_builder.write_file()))

    assert place.facilities == Facilities(has_toilets=True, allows_dogs=False)


@pytest.mark.parametrize("name", ["", "Site 24", "Campsite H", "Unpowered sites", "Polblue Tents"])
def test_a_section_of_a_named_camp_is_a_duplicate(extract_builder, import_places, name):
    extract_builder.add_node(CAMP | {"name": name}, lng=151.241)
    extract_builder.add_node(CAMP)

    assert list(import_places()) == ["Polblue"]


def test_adjacent_pubs_named_after_their_town_are_both_kept(extract_builder, import_places):
    extract_builder.add_node({"amenity": "pub", "name": "Milton Hotel"})
    extract_builder.add_node({"amenity": "pub", "name": "Star Hotel Milton"}, lng=151.241)

    assert len(import_places()) == 2


def test_namesake_stations_a_kilometre_apart_are_both_kept(extract_builder):
    extract_builder.add_node(STATION)
    extract_builder.add_node(STATION, lng=151.25)

    assert len(extract_places(read_extract(extract_builder.write_file()))) == 2


def test_a_state_boundary_overrides_the_time_zone(extract_builder, import_places):
    extract_builder.add_area({"ISO3166-2": "AU-ACT"}, -35.5, 149, radius_degrees=0.2)
    extract_builder.add_node(CAMP, -35.5, 149)

    assert import_places()["Polblue"].state == "ACT"


def test_broken_hill_is_in_nsw_with_its_own_time_zone(extract_builder, import_places):
    extract_builder.add_town("Broken Hill", -31.96, 141.47)

    place = import_places()["Broken Hill"]

    assert (place.state, place.time_zone) == ("NSW", "Australia/Broken_Hill")


@pytest.mark.parametrize(("lng", "expected"), [(115.78, True), (116.0, False)])
def test_is_coastal_within_5_km_of_the_sea(extract_builder, import_places, lng, expected):
    extract_builder.add_node(CAMP, -31.85, lng)

    assert import_places()["Polblue"].is_coastal is expected


def test_a_national_park_is_preferred_to_a_reserve_inside_it(extract_builder, import_places):
    extract_builder.add_area(
        {"boundary": "national_park", "name": "Yengo National Park"}, radius_degrees=0.2
    )
    extract_builder.add_area({"leisure": "nature_reserve", "name": "Finchley Reserve"})
    extract_builder.add_node(CAMP)

    assert import_places()["Polblue"].park_name == "Yengo National Park"


def test_a_town_is_not_its_own_nearest_town(extract_builder, import_places):
    extract_builder.add_town("Moonan Flat")
    extract_builder.add_town("Scone", -32.05, 150.87)

    assert import_places()["Moonan Flat"].nearest_town == "Scone"


def test_a_toilet_block_beside_a_camp_is_recorded(extract_builder, import_places):
    extract_builder.add_node(CAMP)
    extract_builder.add_node({"amenity": "toilets"}, lng=151.2405)

    assert import_places()["Polblue"].facilities == Facilities(has_toilets=True)


def test_a_non_potable_tap_is_not_drinking_water(extract_builder, import_places):
    extract_builder.add_node(CAMP)
    extract_builder.add_node({"amenity": "drinking_water", "drinking_water": "boil"}, lng=151.2405)

    assert import_places()["Polblue"].facilities.has_drinking_water is None


def test_a_town_has_the_fuel_of_its_station(extract_builder, import_places):
    extract_builder.add_town("Moonan Flat")
    extract_builder.add_node(STATION | {"fuel:diesel": "yes"})

    assert import_places()["Moonan Flat"].facilities == Facilities(has_fuel=True, has_diesel=True)


def test_a_camp_is_more_important_than_a_rest_area(extract_builder, import_places):
    extract_builder.add_node(CAMP)
    extract_builder.add_node(CAMP | {"name": "Biddon Rest Area"}, lng=151)

    places = import_places()

    assert places["Polblue"].importance > places["Biddon Rest Area"].importance
