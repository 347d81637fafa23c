"""Sketches a trip in straight lines, to decide where to look for places."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from random import Random

import numpy as np

from saltbush.context import AppContext
from saltbush.geo import measure_distance_km
from saltbush.places.filters import Filter
from saltbush.places.models import Place
from saltbush.places.spatial import build_radius_filter
from saltbush.planning.candidates import Candidate, fetch_candidates
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.errors import NoPlacesError
from saltbush.planning.road_check import has_suitable_access
from saltbush.planning.scoring import score_sight
from saltbush.routing.osrm import FloatArray
from saltbush.routing.projection import project_positions

STRAIGHT_KM_PER_MIN = 0.85
FOCUS_POOL_SIZE = 300
FOCUS_SHORTLIST_SIZE = 30
MAX_FOCUS_SLACK_SHARE = 0.6
CLUSTER_RADIUS_KM = 40
MAX_FOCUS_DRAW_COUNT = 8


def measure_pairwise_km(rows: Sequence[Candidate], columns: Sequence[Candidate]) -> FloatArray:
    offsets = project_positions(rows)[:, None] - project_positions(columns)
    return np.asarray(np.linalg.norm(offsets, axis=2))


@dataclass(frozen=True)
class Outline:
    """The required places and the focus places, roughly in driving order."""

    constraints: PlanConstraints
    places: list[Candidate]

    @property
    def slack_km(self) -> float:
        """The straight-line distance that the drive budget has left."""
        places = self.places + self.places[:1] if self.constraints.is_loop else self.places
        length_km = float(measure_pairwise_km(places, places).diagonal(1).sum())
        return self.constraints.drive_budget_min * STRAIGHT_KM_PER_MIN - length_km

    def measure_insertions_km(self, places: Sequence[Candidate]) -> FloatArray:
        """Returns the length that each of `places` (rows) adds at each index (columns)."""
        if not self.places:
            return np.zeros((len(places), 1))
        distances = measure_pairwise_km(places, self.places)
        own_distances = measure_pairwise_km(self.places, self.places)
        between = distances[:, :-1] + distances[:, 1:] - own_distances.diagonal(1)
        insertions = np.column_stack([distances[:, 0], between, distances[:, -1]])
        if self.constraints.is_loop:
            closing = distances[:, 0] + distances[:, -1] - own_distances[0, -1]
            insertions[:, 0] = insertions[:, -1] = closing
        if self.constraints.start:
            insertions[:, 0] = np.inf
        if self.constraints.end:
            insertions[:, -1] = np.inf
        return insertions

    def insert_place(self, place: Candidate) -> "Outline":
        index = int(self.measure_insertions_km([place]).argmin())
        return replace(self, places=[*self.places[:index], place, *self.places[index:]])


def draw_focus(outline: Outline, sights: Sequence[Candidate], random: Random) -> Candidate | None:
    """Draws a sight within reach, favouring a famous one that has others around it."""
    request = outline.constraints.request
    scores = np.array([score_sight(sight, request) for sight in sights])
    radius_km = CLUSTER_RADIUS_KM * request.day_count**0.5
    weights = scores * (np.exp(-((measure_pairwise_km(sights, sights) / radius_km) ** 2)) @ scores)
    added_km = outline.measure_insertions_km(sights).min(axis=1)
    is_in_reach = added_km <= MAX_FOCUS_SLACK_SHARE * outline.slack_km
    reachable_indexes = np.flatnonzero(is_in_reach & (weights > 0))
    shortlist = sorted(reachable_indexes.tolist(), key=lambda x: -weights[x])[:FOCUS_SHORTLIST_SIZE]
    if not shortlist:
        return None
    return random.choices([sights[index] for index in shortlist], weights[shortlist].tolist())[0]


async def choose_focus(
    context: AppContext, outline: Outline, sights: Sequence[Candidate], random: Random
) -> Candidate | None:
    """Draws again, elsewhere, while the focus lies beyond roads that the trip avoids."""
    focus = draw_focus(outline, sights, random)
    for _ in range(MAX_FOCUS_DRAW_COUNT):
        if focus is None or await has_suitable_access(context, outline.constraints, focus):
            break
        sights = [x for x in sights if measure_distance_km(x, focus) > CLUSTER_RADIUS_KM]
        focus = draw_focus(outline, sights, random) if sights else None
    return focus


async def fetch_focus_pool(context: AppContext, outline: Outline, area: Filter) -> list[Candidate]:
    filters = [outline.constraints.sight_filter, area]
    if outline.places:
        reach_km = outline.constraints.drive_budget_min * STRAIGHT_KM_PER_MIN
        in_reach = build_radius_filter(outline.places[0], reach_km)
        if sights := await fetch_candidates(context, *filters, in_reach, limit=FOCUS_POOL_SIZE):
            return sights
    return await fetch_candidates(context, *filters, limit=FOCUS_POOL_SIZE)


async def build_outline(context: AppContext, constraints: PlanConstraints) -> Outline:
    """Adds a seeded focus wherever the required places leave the trip's direction open."""
    random = Random(constraints.request.seed)
    outline = Outline(constraints, list(filter(None, [constraints.start, constraints.end])))
    for via in constraints.vias:
        outline = outline.insert_place(via)

    touches_area = any(map(constraints.is_in_area, outline.places))
    has_direction = bool(constraints.vias) or len(constraints.required_places) > 1
    if not (touches_area and has_direction):
        sights = await fetch_focus_pool(context, outline, constraints.area_filter)
        if not sights:
            raise NoPlacesError
        if focus := await choose_focus(context, outline, sights, random):
            outline = outline.insert_place(focus)
        elif not touches_area:
            nearest_index = int(outline.measure_insertions_km(sights).min(axis=1).argmin())
            outline = outline.insert_place(sights[nearest_index])

    states = [] if constraints.region else sorted(set(constraints.request.states))
    for state in random.sample(states, len(states)):
        if all(place.state != state for place in outline.places):
            sights = await fetch_focus_pool(context, outline, Place.state == state)
            if focus := await choose_focus(context, outline, sights, random):
                outline = outline.insert_place(focus)
    return outline
