import pytest


@pytest.fixture
def search(client):
    async def get_page(**params):
        response = await client.get("/places", params=params)
        assert response.status_code == 200, response.text
        return response.json()

    return get_page


@pytest.fixture
def search_names(search):
    async def get_names(**params):
        return [place["name"] for place in (await search(**params))["items"]]

    return get_names


@pytest.mark.parametrize(
    ("name", "text"),
    [
        ("Barrington Tops Lookout", "barring"),
        ("Barrington Tops Lookout", "  BARRINGTON   tops "),
        ("Barrington Tops Lookout", "look barr"),
        ("Thunderbolt's Lookout", "thunderbolts"),
        ("Thunderbolts Lookout", "Thunderbolt\u2019s"),
        ("Mount Dare", "Mt. Dare"),
        ("Mt Dare", "mount dare"),
        ("William Creek", "william ck"),
        ("St Helens", "saint helens"),
        ("Uluṟu Sunset Viewing", "uluru"),
        ("Kati Thanda-Lake Eyre", "thanda lake"),
        ("Burke & Wills Dig Tree", "burke and wills"),
        ("Port Lincoln", "Pt. Lincoln"),
        ("Cradle Mountain", "cradle mt"),
        ("Eighty Mile Beach", "80 mile beach"),
        ("William Creek Hotel", "william creek pub"),
        ("Canning Stock Route", "CSR"),
        ("Bourke", "Bourke N.S.W. 2840, Australia"),
    ],
)
async def test_finds_a_name_as_people_type_it(create_place, search_names, name, text):
    await create_place(name, lat=-20, lng=145)
    await create_place("Unrelated", lat=-20, lng=145)

    assert await search_names(q=text) == [name]


@pytest.mark.parametrize(
    "text",
    [
        "wineglas bay",
        "winegllass bay",
        "vineglass bay",
        "winelgass bay",
        "wineglass bya",
        "wine glass bay",
        "wineglassbay",
        "wnegl",
    ],
)
async def test_corrects_one_typo(create_place, search_names, text):
    await create_place("Wineglass Bay")
    await create_place("Unrelated")

    assert await search_names(q=text) == ["Wineglass Bay"]


async def test_corrects_two_typos_in_a_long_word(create_place, search_names):
    await create_place("Oodnadatta")

    assert await search_names(q="odnadata") == ["Oodnadatta"]


async def test_does_not_correct_a_whole_word_to_a_prefix(create_place, search_names):
    await create_place("Dubbo", category="town")
    await create_place("Dumboy Creek", category="campsite")

    assert await search_names(q="camping near dubbo") == []


async def test_a_possessive_also_finds_the_name_without_it(create_place, search_names):
    await create_place("Coopers Creek Campground")
    await create_place("Cooper Creek")

    assert await search_names(q="Cooper's Creek") == ["Cooper Creek", "Coopers Creek Campground"]


async def test_a_name_followed_by_its_state_ranks_as_exact(create_place, search_names):
    await create_place("Longford", state="TAS", nearest_town="Perth", importance=90)
    await create_place("Perth", state="TAS")
    await create_place("Perth", state="WA")

    assert await search_names(q="Perth, Tas") == ["Perth", "Longford"]


async def test_finds_a_name_that_ends_with_another_state(create_place, search_names):
    await create_place("Mount Victoria", state="NSW")

    assert await search_names(q="mt victoria") == ["Mount Victoria"]


async def test_a_facility_in_the_text_filters_by_it(create_place, search_names):
    await create_place("Allowed", nearest_town="Marree", facilities={"allows_dogs": True})
    await create_place("Not recorded", nearest_town="Marree")

    assert await search_names(q="dog friendly camping near Marree") == ["Allowed"]


async def test_diesel_excludes_only_a_station_known_to_lack_it(create_place, search_names):
    await create_place("Marla Roadhouse", category="fuel")
    await create_place("Marla Store", category="fuel", facilities={"has_diesel": False})

    assert await search_names(q="diesel marla") == ["Marla Roadhouse"]


async def test_does_not_correct_a_name_that_a_filter_excludes(create_place, search_names):
    await create_place("Scone", state="NSW")
    await create_place("Stone Hut", state="SA")

    assert await search_names(q="scone", state="SA") == []


@pytest.mark.parametrize("text", ["!!!", "露营", "a:* | !b", "'; --", "\x00", "%", "x " * 99])
async def test_text_without_a_keyword_matches_nothing(create_place, search_names, text):
    await create_place("Polblue", lat=-20, lng=145)

    assert await search_names(q=text) == []


async def test_a_park_name_finds_the_places_in_it(create_place, search_names):
    await create_place("Sheepskin Hut", park_name="Yengo National Park")
    await create_place("Unrelated")

    assert await search_names(q="yengo np") == ["Sheepskin Hut"]


async def test_a_region_ranks_its_places_above_namesakes_elsewhere(create_place, search_names):
    await create_place("Hunter Valley Cellars", lat=-33.9, lng=151.2, importance=50)
    await create_place("Broke", lat=-32.75, lng=151.1, importance=10)

    assert await search_names(q="Hunter Valley") == ["Broke", "Hunter Valley Cellars"]


async def test_words_combine_name_town_and_category(create_place, search_names):
    await create_place("Ampol", category="fuel", nearest_town="Scone")
    await create_place("BP", category="fuel", nearest_town="Dungog")

    assert await search_names(q="fuel near Scone") == ["Ampol"]


async def test_ranks_exact_then_curated_then_other_names(create_place, search_names):
    await create_place("Nearby Camp", nearest_town="Gloucester", importance=99)
    await create_place("Gloucester Park", importance=30)
    await create_place("Gloucester Falls", source="catalogue", importance=70)
    await create_place("Gloucester", importance=10)

    assert await search_names(q="gloucester") == [
        "Gloucester",
        "Gloucester Falls",
        "Gloucester Park",
        "Nearby Camp",
    ]


async def test_filters_by_several_states(create_place, search_names):
    for state in ("NSW", "VIC", "SA"):
        await create_place(state, state=state)

    assert sorted(await search_names(state=["NSW", "SA"])) == ["NSW", "SA"]


async def test_filters_by_several_categories(create_place, search_names):
    for category in ("fuel", "town", "lookout"):
        await create_place(category, category=category)

    assert sorted(await search_names(category=["fuel", "town"])) == ["fuel", "town"]


async def test_filters_by_bounds(create_place, search_names):
    await create_place("Inside", lat=-32, lng=151)
    await create_place("Outside", lat=-34, lng=151)

    assert await search_names(bbox="150,-33,152,-31") == ["Inside"]


async def test_a_facility_filter_needs_every_facility_recorded(create_place, search_names):
    await create_place("Both", facilities={"has_toilets": True, "allows_dogs": True})
    await create_place("No dogs", facilities={"has_toilets": True, "allows_dogs": False})
    await create_place("Dogs not recorded", facilities={"has_toilets": True})

    assert await search_names(facility=["toilets", "dogs"]) == ["Both"]


async def test_no_match_reports_the_blocking_filter(create_place, search):
    await create_place("Polblue", state="NSW", category="campsite")

    page = await search(q="polblue", state="VIC", category="campsite")

    assert page["blockingFilters"] == ["state"]


async def test_no_match_reports_two_filters_that_each_exclude_the_place(create_place, search):
    await create_place("Polblue", state="NSW", category="campsite")

    page = await search(q="polblue", state="VIC", category="fuel")

    assert page["blockingFilters"] == ["category", "state"]


async def test_unknown_text_reports_no_blocking_filter(create_place, search):
    await create_place("Polblue")

    assert (await search(q="zzzzzz", state="VIC"))["blockingFilters"] == []


async def test_pages_hold_each_result_once_across_ranks(create_place, search):
    for name in ["Sandy Creek"] * 3 + ["Big Sandy Creek"] * 4:
        await create_place(name)
    expected_items = (await search(q="sandy creek"))["items"]

    pages = [await search(q="sandy creek", limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(await search(q="sandy creek", limit=2, cursor=cursor))

    assert [item for page in pages for item in page["items"]] == expected_items


@pytest.mark.parametrize(
    "params",
    [
        {"bbox": "1,2,3"},
        {"bbox": "nan,-33,152,-31"},
        {"bbox": "152,-33,150,-31"},
        {"bbox": "a,b,c,d"},
        {"cursor": "garbage"},
        {"limit": 0},
        {"q": "x" * 201},
        {"state": "XYZ"},
    ],
)
async def test_refuses_a_malformed_parameter(client, params):
    assert (await client.get("/places", params=params)).status_code == 422


async def test_pins_match_the_same_places_as_the_list(client, create_place):
    place = await create_place("Wineglass Bay")
    await create_place("Unrelated")

    response = await client.get("/place-pins", params={"q": "winelgass"})

    assert [pin["id"] for pin in response.json()["items"]] == [str(place.id)]


async def test_pins_above_the_limit_are_reported_as_truncated(client, create_place, monkeypatch):
    monkeypatch.setattr("saltbush.places.search.MAX_PIN_COUNT", 1)
    await create_place()
    await create_place()

    assert (await client.get("/place-pins")).json()["isTruncated"] is True


async def test_the_rating_sort_pages_from_the_best_rated(create_place, search, search_names):
    await create_place("Unrated", importance=90)
    await create_place("Good", rating_avg=11 / 3)
    await create_place("Best", rating_avg=14 / 3)

    cursor = (await search(sort="rating", limit=1))["nextCursor"]

    assert await search_names(sort="rating", cursor=cursor) == ["Good", "Unrated"]


async def test_correction_to_a_stop_word_and_a_short_prefix_is_ignored(client, create_place):
    await create_place("Ampol Gloucester", category="fuel")

    response = await client.get("/places", params={"q": "innam"})

    assert response.json()["items"] == []
