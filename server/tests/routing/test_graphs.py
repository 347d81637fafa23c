import pytest

from saltbush.routing.graphs import GraphBuildError, build_routing_graphs


def test_file_that_is_not_an_extract_fails_the_build(tmp_path):
    source = tmp_path / "wrong.osm.pbf"
    source.write_text("<html>Not found</html>")

    with pytest.raises(GraphBuildError, match="osrm-extract exited with code"):
        build_routing_graphs(source, tmp_path, "2027-01-01")
