"""Gives each name in masked text its role in the trip."""

import re
from dataclasses import dataclass, field
from itertools import pairwise

from saltbush.geo import State
from saltbush.guide.intent import LocationRole, NamedLocation
from saltbush.guide.interpreter.names import MaskedMessage
from saltbush.guide.interpreter.preferences import NAME, is_affirmed, is_denied, is_negated
from saltbush.guide.interpreter.quantities import find_day_number_near
from saltbush.guide.interpreter.vocabulary import ends_with_phrase, find_phrases, has_phrase
from saltbush.places.aliases import STATES_BY_NAME

LOOP = (
    "loop|looping|circuit|circular|round trip|lap|return|returning|(and|then) (back|home)"
    r"|back (home|again|to (the start|where))|(come|coming|get) back|start\w* and (end|finish)\w*"
)
# The first pattern that ends the text before a name gives its role.
ROLE_CUES = [
    (
        LocationRole.NEAR,
        "(close|next|nearest|closest) to|far from|(nearest|closest)( \\w+){1,2} to",
    ),
    (
        LocationRole.START,
        r"from|out of|ex|between|(leav|depart|start|begin)\w*( (it|off|out|point))?( (in|at|is))?"
        r"|start\w* and (end|finish)\w* (in|at)|the start to"
        r"|(based|live|living|kick\w* off) (in|at)"
        r"|(im|i am|were|we are|currently) (in|at)|fly\w* (in ?)?to|home is",
    ),
    (
        LocationRole.END,
        r"(end|finish|arriv)\w*( (it|up|point))?( (in|at|to|is))?|(back|return\w*|home) (to|in|at)"
        rf"|between {NAME} and",
    ),
    (
        LocationRole.OVERNIGHT,
        r"(stay\w*|sleep|camp|camping|overnight|nights?( \d+)?)( the night)? (at|in)",
    ),
    (LocationRole.NEAR, r"near|around|outside|(north|south|east|west|hours?|kms?|outside) of|in"),
]


@dataclass
class Route:
    locations: list[NamedLocation] = field(default_factory=list)
    states: list[State] = field(default_factory=list)
    excluded_states: list[State] = field(default_factory=list)
    is_loop: bool | None = None

    def list_locations(self, role: LocationRole) -> list[NamedLocation]:
        return [location for location in self.locations if location.role is role]


def get_prefix(match: re.Match[str]) -> str:
    return match.string[: match.start()].rstrip().removesuffix(" the")


def parse_role(match: re.Match[str], *, precedes_state: bool) -> LocationRole:
    prefix, suffix = get_prefix(match), match.string[match.end() :]
    is_replaced = ends_with_phrase("change|switch", prefix) and suffix.startswith((" to", " for"))
    if is_negated(match) or is_replaced:
        return LocationRole.EXCLUDED
    state = f"( {NAME})?" if precedes_state else ""
    is_origin = re.match(rf"( ,)?{state}( (up|down|across|over|out))? to (the )?@", suffix)
    is_continuation = ends_with_phrase("to|via|through|and|then", prefix)
    if (is_origin or re.match(" (return|start)( ,|$)", suffix)) and not is_continuation:
        return LocationRole.START
    cued_roles = (role for role, cue in ROLE_CUES if ends_with_phrase(cue, prefix))
    return next(cued_roles, LocationRole.VIA)


def assign_endpoints(route: Route, destinations: list[NamedLocation]) -> None:
    """Leaves at most one start and one end. `destinations` are the names that follow "to"."""
    starts, ends = route.list_locations(LocationRole.START), route.list_locations(LocationRole.END)
    for location in [*starts[1:], *ends[:-1]]:
        location.role = LocationRole.VIA
    if not starts:
        return
    end = next(reversed(ends or destinations), None)
    if end and end.name == starts[0].name:
        route.locations = [location for location in route.locations if location is not end]
        route.is_loop = True
    elif end and (ends or not route.is_loop):
        end.role = LocationRole.END
        route.is_loop = None


def parse_route(message: MaskedMessage) -> Route:
    route = Route()
    if has_phrase("1 way|point to point", message.text) or is_denied(LOOP, message.text):
        route.is_loop = False
    elif is_affirmed(LOOP, message.text):
        route.is_loop = True

    destinations = []
    previous: NamedLocation | None = None
    name_pairs = pairwise([*message.names, ""])
    for match, (name, next_name) in zip(find_phrases(NAME, message.text), name_pairs, strict=True):
        role = parse_role(match, precedes_state=next_name in STATES_BY_NAME)
        state, prefix = STATES_BY_NAME.get(name), get_prefix(match)
        if state is None:
            previous = NamedLocation(name=name, role=role, day_number=find_day_number_near(match))
            route.locations.append(previous)
            if role is LocationRole.VIA and ends_with_phrase("to|towards?", prefix):
                destinations.append(previous)
            continue
        if role is LocationRole.EXCLUDED:
            route.excluded_states.append(state)
        elif previous and ends_with_phrase(f"{NAME}( ,| in)?", prefix):
            # "Richmond, Tasmania" says which Richmond, and does not confine the trip.
            previous.state = state
        else:
            route.states.append(state)
        previous = None
    assign_endpoints(route, destinations)
    return route
