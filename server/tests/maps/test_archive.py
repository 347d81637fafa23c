import geopandas
import numpy as np
import pytest
import shapely

from saltbush.maps import ARCHIVE_FILE_NAME
from saltbush.maps.archive import build_borders, build_map_archive, build_sea

# In OPL format. Way 7 refers to a node that the extract lacks.
EXTRACT = """\
n1 x151.0 y-32.0 Tplace=town,name=Scone,population=5%2c%600
n2 x151.2 y-32.0
n3 x151.2 y-32.2
n4 x151.0 y-32.2
n5 x152.0 y-32.2
n6 x152.3 y-33.2
w1 Nn1,n2 Thighway=primary,surface=asphalt,name=Gundy%20%Road
w2 Nn2,n3 Thighway=primary,surface=gravel
w3 Nn3,n4 Thighway=primary
w4 Nn4,n1 Thighway=residential
w5 Nn3,n5 Thighway=track,name=Long%20%Trail
w6 Nn1,n3 Thighway=tertiary,access=private
w7 Nn1,n99 Thighway=trunk
w8 Nn1,n2,n3,n4,n1 Tboundary=national_park,name=Test%20%Park
w9 Nn5,n6 Troute=ferry,motor_vehicle=yes
"""


def build_archive(directory, extract):
    source = directory / "extract.opl"
    source.write_text(extract)
    build_map_archive(source, directory)
    return directory / ARCHIVE_FILE_NAME


@pytest.fixture(scope="module")
def read_layer(tmp_path_factory):
    path = build_archive(tmp_path_factory.mktemp("map"), EXTRACT)
    layer_names = set(geopandas.list_layers(path)["name"])

    def read_features(name, zoom=11):
        if name not in layer_names:
            return geopandas.GeoDataFrame()
        return geopandas.read_file(path, layer=name, ZOOM_LEVEL=zoom).to_crs(4326)

    return read_features


@pytest.mark.parametrize(
    ("layer_name", "expected_bounds"),
    [
        ("major_sealed", [151.0, -32.0, 151.2, -32.0]),
        ("major_unsealed", [151.2, -32.2, 151.2, -32.0]),
        ("major_unrecorded", [151.0, -32.2, 151.2, -32.2]),
    ],
)
def test_roads_are_separated_by_surface(read_layer, layer_name, expected_bounds):
    assert read_layer(layer_name).total_bounds == pytest.approx(expected_bounds, abs=0.001)


def test_private_road_is_omitted(read_layer):
    assert read_layer("minor_unrecorded").empty


def test_way_with_a_missing_node_is_omitted(read_layer):
    assert read_layer("highway").empty


def test_streets_start_at_the_highest_zoom(read_layer):
    assert [read_layer("street", zoom).empty for zoom in (10, 11)] == [True, False]


def test_long_named_track_is_drawn_at_a_state_zoom(read_layer):
    assert not read_layer("track", zoom=5).empty


def test_towns_parks_and_roads_are_named(read_layer):
    labels = read_layer("labels")

    assert dict(zip(labels["name"], labels["kind"], strict=True)) == {
        "Scone": "town",
        "Test Park": "park",
        "Gundy Road": "road",
        "Long Trail": "road",
    }


def test_extract_outside_australia_is_refused(tmp_path):
    extract = "n1 x2.0 y48.0\nn2 x2.1 y48.1\nw1 Nn1,n2 Thighway=primary\n"

    with pytest.raises(ValueError, match="lies outside bounds"):
        build_archive(tmp_path, extract)


def test_open_coastline_is_replaced_by_the_bundled_outline():
    coastline = shapely.LineString([(151.6, -33.2), (152.5, -32.4)])

    sea = shapely.union_all(build_sea(np.array([coastline]), (150.5, -33.2, 152.6, -31.5)))

    assert shapely.contains_xy(sea, [152.3, 151.0], [-33.0, -32.0]).tolist() == [True, False]


def test_closed_coastline_replaces_the_bundled_island():
    bounds = (115.4, -32.1, 115.6, -31.9)
    rottnest_island = shapely.box(115.46, -32.02, 115.52, -31.98)

    sea = shapely.union_all(build_sea(np.array([rottnest_island.boundary]), bounds))

    assert shapely.contains_xy(sea, [115.47, 115.535], [-31.985, -32.0]).tolist() == [False, True]


def test_border_is_only_the_edge_that_states_share():
    states = np.array([shapely.box(129, -38, 141, -26), shapely.box(129, -26, 138, -11)])

    (border,) = build_borders(states)

    assert border.equals(shapely.LineString([(129, -26), (138, -26)]))
