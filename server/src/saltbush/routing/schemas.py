from enum import StrEnum

from pydantic import Field

from saltbush.geo import Coordinates


class RoadPreference(StrEnum):
    ANY = "any"
    PREFER_SEALED = "preferSealed"


class Waypoint(Coordinates):
    """The end of a leg, which passes through `via_points` in order on the way."""

    via_points: list[Coordinates] = Field(default_factory=list, max_length=50)
