import numpy as np
import pytest

from saltbush.places.schemas import TrackSection
from saltbush.planning.candidates import list_visits
from saltbush.planning.matrix import DriveMatrix
from tests.fixtures.planning import TRACK_POINTS, build_visit


@pytest.mark.parametrize(
    ("along_track_min", "side_road_min", "expected"),
    [(80, 0, True), (80, 10, True), (80, 60, False), (0, 10, False)],
    ids=["on it", "short side road", "long side road", "beyond its end"],
)
def test_sight_is_mid_track_if_the_track_passes_near_it(along_track_min, side_road_min, expected):
    track = build_visit("Track", "track", track=TrackSection(length_km=200, points=TRACK_POINTS))
    sight = build_visit("Spring", "other")
    near_min, far_min = along_track_min + side_road_min, 200 - along_track_min + side_road_min
    minutes = np.array([[0, 200, near_min], [200, 0, far_min], [near_min, far_min, 0]])
    indexes = {visit: index for index, visit in enumerate([*list_visits(track.place), sight])}

    assert DriveMatrix(indexes, minutes, minutes).is_mid_track(sight, [track]) is expected
