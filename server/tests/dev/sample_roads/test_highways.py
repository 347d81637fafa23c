from shapely import LineString, Point

from dev.sample_roads.highways import fit_lines


def test_line_is_split_at_a_point_beside_it():
    head, tail = fit_lines([LineString([(0, 0), (1, 0)])], [Point(0.5, 0.01)])

    assert head.coords[-1] == tail.coords[0] == (0.5, 0.01)


def test_junction_moves_to_a_point_near_it():
    lines = [LineString([(0, 0), end]) for end in [(1, 0), (0, 1), (-1, 0)]]

    fitted_lines = fit_lines(lines, [Point(0.01, 0.01)])

    assert [line.coords[0] for line in fitted_lines] == [(0.01, 0.01)] * 3


def test_fitted_point_is_not_moved_to_a_later_point():
    points = [Point(0.5, 0.001), Point(0.51, 0.001)]

    fitted_lines = fit_lines([LineString([(0, 0), (1, 0)])], points)

    assert [line.coords[0] for line in fitted_lines] == [(0, 0), (0.5, 0.001), (0.51, 0.001)]
