"""In-memory spatial indexes."""

from collections.abc import Iterable

import shapely
from shapely.geometry.base import BaseGeometry

from saltbush.geo import ALBERS, Position


def project_position(position: Position) -> shapely.Point:
    """Returns `position` in kilometres."""
    return shapely.Point(ALBERS(position.lng, position.lat))


class PointIndex[Item: Position]:
    def __init__(self, items: Iterable[Item]) -> None:
        self.items = list(items)
        self.tree = shapely.STRtree([project_position(item) for item in self.items])

    def find_within(self, position: Position, radius_km: float) -> list[Item]:
        indexes = self.tree.query(project_position(position), "dwithin", radius_km)
        return [self.items[index] for index in indexes]

    def find_nearest(self, position: Position) -> Item | None:
        """Returns the nearest item that is not at `position` itself."""
        indexes = self.tree.query_nearest(project_position(position), exclusive=True)
        return self.items[int(indexes[0])] if len(indexes) else None


class AreaIndex[Value]:
    def __init__(self, areas: Iterable[tuple[Value, BaseGeometry]]) -> None:
        self.areas = sorted(areas, key=lambda area: area[1].area)
        self.tree = shapely.STRtree([polygon for _, polygon in self.areas])
        shapely.prepare(self.tree.geometries)

    def find_containing(self, position: Position, tolerance_degrees: float = 0) -> list[Value]:
        """Returns the values of the areas at `position`, smallest area first."""
        point = shapely.Point(position.lng, position.lat)
        target = point.buffer(tolerance_degrees, quad_segs=1) if tolerance_degrees else point
        candidates = (self.areas[index] for index in sorted(self.tree.query(target)))
        return [value for value, polygon in candidates if polygon.intersects(target)]
