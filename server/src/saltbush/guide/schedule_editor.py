"""Adds, removes and replaces single stops, leaving every other stop where it is."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from saltbush.context import AppContext
from saltbush.geo import measure_distance_km
from saltbush.guide import schedules
from saltbush.guide.edits import (
    Edit,
    choose_edit,
    find_quickest_edit,
    list_insertions,
    list_replacements,
    require_edit,
)
from saltbush.guide.search_areas import fetch_path_matches
from saltbush.guide.wording import CATEGORY_NOUNS
from saltbush.places.filters import Filter, build_query_filters
from saltbush.places.models import Place
from saltbush.places.schemas import Category, Facility, PlaceQuery
from saltbush.places.spatial import build_radius_filter
from saltbush.planning.candidates import Candidate, Visit, fetch_candidates
from saltbush.planning.constraints import PlanConstraints
from saltbush.planning.detours import rank_by_offset
from saltbush.planning.draft import build_draft, build_plan
from saltbush.planning.errors import NoPlacesError, UnreachablePlaceError
from saltbush.planning.formats import format_hours, join_words
from saltbush.planning.schedule import Schedule
from saltbush.planning.schemas import Plan

SEARCH_RADIUS_KM = 80
MEASURED_PLACE_COUNT = 20


@dataclass
class ScheduleEditor:
    """`sentences` tells the traveller what each edit did, or why it did nothing."""

    context: AppContext
    constraints: PlanConstraints
    schedule: Schedule
    sentences: list[str] = field(default_factory=list)

    @property
    def places(self) -> list[Candidate]:
        return schedules.list_places(self.schedule)

    @property
    def unused_filter(self) -> Filter:
        return self.constraints.place_filter & Place.id.not_in([each.id for each in self.places])

    def apply_insertion(self, edit: Edit, verb: str = "Added") -> None:
        self.schedule = edit.schedule
        day_number = schedules.find_day_index(edit.schedule, edit.place) + 1
        self.sentences.append(f"{verb} {edit.place.name} to day {day_number}.")

    def apply_replacement(self, old: Candidate, edit: Edit) -> None:
        self.schedule = edit.schedule
        self.sentences.append(f"Swapped {old.name} for {edit.place.name}.")

    async def add_place(self, place: Candidate, day_number: int | None) -> None:
        """Adds `place`, or moves it if the trip visits it on another day."""
        is_move = place in self.places
        if is_move:
            day_index = schedules.find_day_index(self.schedule, place)
            remainder = schedules.remove_daytime_visits(self.schedule, place)
            if day_index in schedules.list_day_indexes(self.schedule, day_number):
                self.sentences.append(f"{place.name} is already on day {day_index + 1}.")
                return
            if place in schedules.list_places(remainder):
                self.sentences.append(f"{place.name} starts or ends a day, so I can't move it.")
                return
            self.schedule = remainder
        edits = await list_insertions(
            self.context, self.constraints, self.schedule, [place], day_number
        )
        self.apply_insertion(require_edit(edits, place), "Moved" if is_move else "Added")

    async def add_category(
        self, category: Category, day_number: int | None, *filters: Filter
    ) -> None:
        path = schedules.list_path(self.schedule, day_number)
        filters = (self.unused_filter, Place.category == category, *filters)
        matches = await fetch_path_matches(self.context, path, SEARCH_RADIUS_KM, *filters)
        matches.sort(key=lambda match: rank_by_offset(match.item, match.offset_km))
        places = [match.item for match in matches[:MEASURED_PLACE_COUNT]]
        edits = await list_insertions(
            self.context, self.constraints, self.schedule, places, day_number
        )
        noun = CATEGORY_NOUNS[category]
        if edit := choose_edit(edits):
            self.apply_insertion(edit)
        elif closest := find_quickest_edit(edits):
            self.sentences.append(
                f"The closest {noun}, {closest.place.name}, would add "
                f"{format_hours(closest.added_min)} of driving, so I left it out."
            )
        else:
            route = "this route" if day_number is None else "that day's route"
            article = "another" if any(each.place.category is category for each in path) else "a"
            self.sentences.append(f"I couldn't find {article} {noun} near {route}.")

    async def swap_place(self, old: Candidate, new: Candidate) -> None:
        self.schedule = schedules.remove_daytime_visits(self.schedule, new)
        edits = await list_replacements(self.context, self.constraints, self.schedule, old, [new])
        self.apply_replacement(old, require_edit(edits, new))

    async def swap_for_nearby(self, old: Candidate, *filters: Filter) -> bool:
        """Replaces `old` with the best nearby match of `filters`. Returns whether there is one."""
        is_nearby = build_radius_filter(old, SEARCH_RADIUS_KM)
        places = await fetch_candidates(self.context, self.unused_filter, is_nearby, *filters)
        places.sort(key=lambda place: rank_by_offset(place, measure_distance_km(old, place)))
        places = places[:MEASURED_PLACE_COUNT]
        edits = await list_replacements(self.context, self.constraints, self.schedule, old, places)
        if edit := choose_edit(edits):
            self.apply_replacement(old, edit)
        return edit is not None

    async def remove_places(self, places: Sequence[Candidate]) -> None:
        """Removes sights. The start, the end and an overnight stop are replaced instead."""
        stops = [place for place in self.places if place in places]
        if absent_names := [place.base_name for place in places if place not in stops]:
            self.sentences.append(f"This trip doesn't stop at {join_words(absent_names, 'or')}.")
        for place in stops:
            self.schedule = schedules.remove_daytime_visits(self.schedule, place)
        if removed_names := [place.name for place in stops if place not in self.places]:
            self.sentences.append(f"Dropped {join_words(removed_names)}.")
        for place in [place for place in stops if place in self.places]:
            is_overnight = place in schedules.list_overnight_places(self.schedule)
            categories = self.constraints.overnight_categories if is_overnight else [Category.TOWN]
            if not await self.swap_for_nearby(place, Place.category.in_(categories)):
                self.sentences.append(f"I kept {place.name}: there's nowhere else to stop near it.")

    async def require_camp_facilities(
        self, facilities: list[Facility], day_number: int | None = None
    ) -> None:
        """Moves each night that the user did not choose to a nearby camp with `facilities`."""
        query = PlaceQuery(facility=facilities, category=[Category.CAMPSITE])
        filters = build_query_filters(query).values()
        path = schedules.list_path(self.schedule, day_number)
        places = [
            place
            for place in schedules.list_overnight_places(self.schedule)
            if Visit(place) in path[1:] and place not in self.constraints.required_places
        ]
        is_overnight = Place.id.in_([place.id for place in places])
        suitable_places = await fetch_candidates(self.context, is_overnight, *filters)
        for place in dict.fromkeys(places):
            if place not in suitable_places:
                await self.swap_for_nearby(place, *filters)

    async def build_plan(self) -> Plan:
        """Routes the schedule, adding any fuel stop that the edits made necessary."""
        if len(self.places) < 2:
            raise NoPlacesError
        draft = await build_draft(self.context, self.constraints, self.schedule)
        for visit, leg in zip(draft.schedule.visits[1:], draft.legs, strict=True):
            if leg.is_approximate:
                raise UnreachablePlaceError(visit.place.name)
            if visit.place not in self.places:
                self.sentences.append(f"You'll need fuel at {visit.place.name}, so that's a stop.")
        return await build_plan(self.context, draft)
