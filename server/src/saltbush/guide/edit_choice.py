"""Chooses among the possible edits of a schedule."""

from collections.abc import Sequence
from dataclasses import dataclass
from math import isfinite

from saltbush.guide.errors import ClarificationError
from saltbush.planning.candidates import Candidate
from saltbush.planning.detours import IMPORTANCE_PER_DETOUR_MIN
from saltbush.planning.errors import UnreachablePlaceError
from saltbush.planning.formats import format_hours
from saltbush.planning.schedule import Schedule

# The most driving that a place may add: one that the guide chose, and one that the user named.
MAX_CHOSEN_DETOUR_MIN = 120
MAX_NAMED_DETOUR_MIN = 240


@dataclass(frozen=True)
class Edit:
    """The `schedule` that results from visiting `place`, and the driving that this adds."""

    schedule: Schedule
    place: Candidate
    added_min: float

    @property
    def score(self) -> float:
        return self.place.importance - IMPORTANCE_PER_DETOUR_MIN * self.added_min


def choose_edit(edits: Sequence[Edit]) -> Edit | None:
    close_edits = (edit for edit in edits if edit.added_min <= MAX_CHOSEN_DETOUR_MIN)
    return max(close_edits, key=lambda edit: edit.score, default=None)


def find_quickest_edit(edits: Sequence[Edit]) -> Edit | None:
    routable_edits = (edit for edit in edits if isfinite(edit.added_min))
    return min(routable_edits, key=lambda edit: edit.added_min, default=None)


def require_edit(edits: Sequence[Edit], place: Candidate) -> Edit:
    """Returns the quickest of `edits`, or asks before a detour that would distort the trip."""
    edit = find_quickest_edit(edits)
    if edit is None:
        raise UnreachablePlaceError(place.name)
    if edit.added_min > MAX_NAMED_DETOUR_MIN:
        name = place.base_name
        question = (
            f"{name} would add {format_hours(edit.added_min)} of driving. "
            "Shall I start a new trip, or replan this one?"
        )
        raise ClarificationError("other", question, [f"New trip: {name}", f"Replan via {name}"])
    return edit
