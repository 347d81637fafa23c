import pytest

from saltbush.geodata.places import extract_places, read_extract

TRACK = {"highway": "track", "name": "Stringybark Track"}


def list_points(start_lng, end_lng, lat=-29.0):
    """Returns points along a parallel, 0.01 degrees (about 1 km) apart."""
    return [(lat, step / 100) for step in range(round(start_lng * 100), round(end_lng * 100) + 1)]


@pytest.fixture
def import_tracks(extract_builder):
    def list_tracks():
        return [
            place
            for place in extract_places(read_extract(extract_builder.write_file()))
            if place.track
        ]

    return list_tracks


def test_ways_drawn_in_either_direction_join_into_one_ordered_track(extract_builder, import_tracks):
    extract_builder.add_way(TRACK, list_points(137.1, 137.2))
    extract_builder.add_way(TRACK, list_points(137, 137.1)[::-1])

    [place] = import_tracks()

    assert [point.lng for point in place.track.points] == [137, 137.05, 137.1, 137.15, 137.2]


def test_a_side_branch_adds_no_length(extract_builder, import_tracks):
    extract_builder.add_way(TRACK, list_points(137, 137.2))
    extract_builder.add_way(TRACK, [(-29, 137.1), (-29.03, 137.1)])

    assert [place.track.length_km for place in import_tracks()] == [19.5]


def test_distant_namesakes_are_separate_tracks(extract_builder, import_tracks):
    extract_builder.add_way(TRACK, list_points(137, 137.2))
    extract_builder.add_way(TRACK, list_points(139, 139.2))

    assert [place.osm_reference for place in import_tracks()] == ["way/1#1", "way/2#1"]


def test_a_long_track_is_split_into_sections_of_at_most_a_day(extract_builder, import_tracks):
    extract_builder.add_way(TRACK, list_points(137, 139.4))

    assert [(place.name, place.track.length_km) for place in import_tracks()] == [
        (f"Stringybark Track: section {number} of 3", 78) for number in (1, 2, 3)
    ]


def test_a_named_route_is_split_at_its_towns(extract_builder, import_tracks):
    extract_builder.add_way(
        {"highway": "secondary", "name": "Oodnadatta Track"}, list_points(134, 138)
    )
    for name, lng in [("Oodnadatta", 134), ("William Creek", 136.3), ("Marree", 138)]:
        extract_builder.add_town(name, -29.001, lng)

    assert [place.name for place in import_tracks()] == [
        "Oodnadatta Track: Oodnadatta to William Creek",
        "Oodnadatta Track: William Creek to Marree",
    ]


def test_a_road_named_4wd_only_requires_four_wheel_drive(extract_builder, import_tracks):
    tags = {"highway": "unclassified", "name": "Range Road 4wd only"}
    extract_builder.add_way(tags, list_points(137, 137.2))

    [place] = import_tracks()

    assert (place.name, place.facilities.requires_four_wheel_drive) == ("Range Road", True)


@pytest.mark.parametrize(
    "tags",
    [
        {"access": "private"},
        {"motor_vehicle": "no"},
        {"name": "Brisbane Valley Rail Trail"},
        {"name": "Naas Valley Fire Trail"},
        {"highway": "tertiary"},
        {"highway": "tertiary", "name": "Gibb River Road"},
    ],
)
def test_excludes_closed_tracks_and_ordinary_roads(extract_builder, import_tracks, tags):
    extract_builder.add_way(TRACK | tags, list_points(137, 137.2))

    assert import_tracks() == []


def test_excludes_a_short_track(extract_builder, import_tracks):
    extract_builder.add_way(TRACK, list_points(137, 137.02))

    assert import_tracks() == []
