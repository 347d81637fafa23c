"""A trip's visits, grouped into days."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from itertools import accumulate, pairwise

from saltbush.geo import measure_distance_km
from saltbush.planning.candidates import Candidate, Visit
from saltbush.routing.schemas import Leg

MAX_IDLE_DAY_KM = 25


@dataclass(frozen=True)
class Schedule:
    """`days` holds the visits after `start`.

    `isolated_places` were dropped because no overnight stop lies within a day's drive of them.
    """

    start: Visit
    days: list[list[Visit]]
    isolated_places: list[Candidate] = field(default_factory=list)

    @property
    def visits(self) -> list[Visit]:
        return [self.start, *(visit for day in self.days for visit in day)]

    @property
    def day_paths(self) -> list[list[Visit]]:
        """Each day's origin, then its visits."""
        paths = accumulate(self.days, lambda path, day: [path[-1], *day], initial=[self.start])
        return list(paths)[1:]

    def count_idle_days(self) -> int:
        """Counts the days with no sight that end at or near the previous overnight stop."""
        legs_km = [measure_distance_km(x.place, y.place) for x, y in pairwise(self.visits)]
        return sum(len(x) <= 1 and sum(x) < MAX_IDLE_DAY_KM for x in self.group_by_day(legs_km))

    def list_daily_drive_min(self, legs: Sequence[Leg]) -> list[int]:
        """Returns each day's driving on the routed `legs`, without its time on ferries."""
        drives_min = [(leg.duration_min or 0) - leg.ferry_min for leg in legs]
        return [sum(day) for day in self.group_by_day(drives_min)]

    def group_by_day[Item](self, leg_items: Sequence[Item]) -> Iterator[Sequence[Item]]:
        """Splits `leg_items`, which has one item per leg, into days."""
        index = 0
        for day in self.days:
            yield leg_items[index : index + len(day)]
            index += len(day)
