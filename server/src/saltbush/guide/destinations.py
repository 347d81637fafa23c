"""Resolves the names of an intent to regions and places, or asks which one is meant."""

from collections.abc import Sequence
from dataclasses import dataclass

from saltbush.geo import Position, measure_distance_km
from saltbush.guide.errors import ClarificationError
from saltbush.guide.gazetteer import Gazetteer, build_name_key, is_prominent
from saltbush.guide.intent import Intent, IntentKind, LocationRole, NamedLocation
from saltbush.guide.spelling import correct_area_name
from saltbush.places.aliases import NICKNAMES
from saltbush.places.regions import find_region
from saltbush.places.schemas import Category, Region
from saltbush.planning.candidates import Candidate

# Namesakes closer than this are one destination, such as a town and its service station.
SAME_DESTINATION_KM = 60
MAX_SECTION_GAP_KM = 300
DECISIVE_RANK_LEAD = 10
TOWN_RANK_BONUS = 15
MAX_CHOICE_COUNT = 4
OMISSION_REPLY = "Leave it out"


@dataclass(frozen=True)
class Destination:
    """A resolved location: a region, one place, or the sections of a track."""

    location: NamedLocation
    name: str
    places: Sequence[Candidate] = ()
    region: Region | None = None

    @property
    def role(self) -> LocationRole:
        return self.location.role

    @property
    def position(self) -> Position:
        return self.region or self.places[0]

    @property
    def is_track(self) -> bool:
        return any(place.track for place in self.places)


def rank_place(place: Candidate) -> int:
    is_town = place.category is Category.TOWN
    return place.importance + TOWN_RANK_BONUS * is_town


def list_sections(track: Candidate, namesakes: Sequence[Candidate]) -> list[Candidate]:
    """Returns the sections among `namesakes` that form one road with `track`."""
    if ":" not in track.name:
        return [track]
    sections = [track]
    for section in sections:
        sections += [
            place
            for place in namesakes
            if place not in sections
            and place.name.startswith(f"{track.base_name}:")
            and place.is_curated == track.is_curated
            and measure_distance_km(place, section) < MAX_SECTION_GAP_KM
        ]
    return sections


def list_choices(location: NamedLocation, places: Sequence[Candidate]) -> list[Destination]:
    """Returns the distinct destinations that `places` could mean, without the unlikely ones."""
    ranked_places = sorted(places, key=rank_place, reverse=True)
    choices: list[Destination] = []
    for place in ranked_places:
        is_likely = rank_place(ranked_places[0]) - rank_place(place) < DECISIVE_RANK_LEAD
        if is_likely and all(
            measure_distance_km(place, chosen) > SAME_DESTINATION_KM
            for choice in choices
            for chosen in choice.places
        ):
            choices.append(Destination(location, place.base_name, list_sections(place, places)))
    return choices


def build_question(
    location: NamedLocation, question: str, choices: Sequence[Destination]
) -> ClarificationError:
    labels = [f"{choice.name}, {choice.places[0].state}" for choice in choices[:MAX_CHOICE_COUNT]]
    replies = [*dict.fromkeys(labels), OMISSION_REPLY]
    return ClarificationError("location", question, replies, location.name)


async def find_region_choice(
    gazetteer: Gazetteer, location: NamedLocation, region: Region, phrase: str
) -> Destination:
    """Margaret River is a region to tour, but a town to start, end or sleep in."""
    if location.role in (LocationRole.START, LocationRole.END, LocationRole.OVERNIGHT):
        for place in await gazetteer.find_exact_places(phrase):
            if is_prominent(place) and place.is_in_region(region):
                return Destination(location, place.name, [place])
    return Destination(location, region.name, region=region)


async def find_choices(
    gazetteer: Gazetteer, location: NamedLocation, intent: Intent
) -> list[Destination]:
    """Returns at least one reading of `location`, or raises `ClarificationError`."""
    phrase = build_name_key(location.name)
    phrase = NICKNAMES.get(phrase, phrase)
    if not phrase:
        raise build_question(location, "Which place do you mean?", [])
    if region := find_region(phrase):
        return [await find_region_choice(gazetteer, location, region, phrase)]

    def select_in_state(places: list[Candidate]) -> list[Candidate]:
        states = [location.state] if location.state else intent.states
        is_required = location.state is not None
        is_endpoint = location.role in (LocationRole.START, LocationRole.END)
        # "Tasmania from Perth" starts in the famous Perth, not in its Tasmanian namesake.
        famous = [each for each in places if each.is_curated and is_endpoint and not is_required]
        in_state = [place for place in places if place.state in states]
        return famous or in_state or [each for each in places if each.is_curated or not is_required]

    exact_places = select_in_state(await gazetteer.find_exact_places(phrase))
    is_exact = any(map(is_prominent, exact_places))
    stops = gazetteer.find_proposal_places(phrase) if intent.kind is not IntentKind.PLAN else []
    is_removal = location.role is LocationRole.EXCLUDED
    if stops and (is_removal or not is_exact or set(stops) & set(exact_places)):
        places = stops if is_removal or stops[0].track else stops[:1]
        return [Destination(location, stops[0].base_name, places)]
    if is_exact or (exact_places and " " in phrase):
        return list_choices(location, exact_places)

    similar_places = select_in_state(await gazetteer.find_similar_places(phrase))
    if exact_places:
        longer_names = [
            place
            for place in similar_places
            if place.is_curated and f" {phrase} " in f" {build_name_key(place.name)} "
        ]
        return list_choices(location, longer_names or exact_places)
    park_places = select_in_state(await gazetteer.find_park_places(phrase))
    prominent_places = list(filter(is_prominent, similar_places))
    if park_places and not any(phrase in build_name_key(each.name) for each in prominent_places):
        return [Destination(location, phrase.title(), park_places[:1])]
    if region := find_region(correct_area_name(phrase) or ""):
        return [Destination(location, region.name, region=region)]
    if prominent_places:
        return list_choices(location, prominent_places)

    shorter_phrase = phrase.rpartition(" ")[0]
    guesses = list_choices(
        location, similar_places or await gazetteer.find_exact_places(shorter_phrase)
    )
    question = "Did you mean one of these?" if guesses else "What's a town or park near it?"
    name = phrase.title() + (f" in {location.state}" if location.state else "")
    raise build_question(location, f"I can't find {name} among our places. {question}", guesses)


async def resolve_destinations(gazetteer: Gazetteer, intent: Intent) -> list[Destination]:
    """Among namesakes, chooses the one nearest the rest of the trip, or else asks."""
    choice_lists = [await find_choices(gazetteer, each, intent) for each in intent.locations]
    anchors = [choices[0].position for choices in choice_lists if len(choices) == 1]
    if intent.kind is IntentKind.REVISE:
        anchors += gazetteer.proposal_places

    def measure_offset_km(choice: Destination) -> float:
        return min((measure_distance_km(choice.position, each) for each in anchors), default=0)

    for first, *others in choice_lists:
        if others and not anchors and first.location.state is None:
            question = f"There's more than one {first.location.name.title()}. Which do you mean?"
            raise build_question(first.location, question, [first, *others])
    return [min(choices, key=measure_offset_km) for choices in choice_lists]
