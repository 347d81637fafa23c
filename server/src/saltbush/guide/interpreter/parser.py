"""The built-in interpreter: turns a message into an `Intent` by rules, with no model."""

import re

from saltbush.guide.errors import ClarificationError
from saltbush.guide.gazetteer import Gazetteer
from saltbush.guide.intent import MAX_ITEM_COUNT, Intent, IntentKind, LocationRole, Revision
from saltbush.guide.interpreter import preferences, quantities
from saltbush.guide.interpreter.answers import merge_answer
from saltbush.guide.interpreter.dates import parse_start_date
from saltbush.guide.interpreter.locations import parse_route
from saltbush.guide.interpreter.names import MaskedMessage, mask_names
from saltbush.guide.interpreter.vocabulary import has_phrase
from saltbush.guide.schemas import OpenQuestion
from saltbush.guide.start_dates import get_today
from saltbush.places.regions import find_region

REVISION_PATTERNS = {
    Revision.LESS_DRIVING: (
        r"(less|fewer|reduce|cut|too much|too many|not so much)( \w+){0,3} "
        "(driving|kms?|kilometres|hours|car|wheel)|drive less|shorter (driving )?(days|drives)"
        "|too (far|rushed)|slow( it)? down|slower|more relax(ed|ing)|easier"
        "|(days|drives) are( \\w+)? too long|day \\d+ (shorter|is too long)"
    ),
    Revision.MORE_DRIVING: (
        "more driving|drive more|(longer|bigger) (days|drives)|(go|drive) further|more ground"
    ),
    Revision.ALTERNATIVE: (
        "(try|show me|give me) another( 1)?$|(another|different|other) (1|options?|route|trip|plan)"
        "|something (else|different)|try again|alternatives?|redo|replan"
    ),
    Revision.RELOCATE: (
        r"@\d+ instead(?! of)|((what|how) about|same|make it|(move|change|switch)( it)? to)"
        r"( (?!add)\w+){0,5} @\d+"
    ),
    Revision.REVERSE: "reverse|backwards|other way|(opposite|other) direction",
    Revision.ADD_REST_DAY: (
        r"(rest|lay) day|day (off|of rest)|2 nights at @\d+"
        r"|((stay|spend) 2|another|extra|second) nights? (at|in) @\d+"
    ),
    Revision.REMOVE_DAY: r"(drop|remove|delete|skip|cut|lose|scrap) (day \d+|the \w+ day)",
}
QUIET = (
    "quiet(er|est)?|secluded|hidden|secret|(little|lesser|less) (known|travelled)|undiscovered"
    "|off the beaten (track|path)|off (the )?grid"
    "|uncrowded|isolated|remote|peaceful|solitude|deserted|untouched"
    r"|(no|without|avoid\w*|from|not|less|fewer)( the| too)? (crowd\w+|people|tourist\w*|busy)"
    "|nobody|no 1"
)
UNSPECIFIC_DATE = r"school holidays|(next|this) year|in \S+ (weeks|months) time"
ANYWHERE = "anywhere|wherever|surprise (me|us)|you (pick|choose)|dont (mind|care) where|australia"
TRIP = "trip|roadtrip|plan|itinerary|route|loop|circuit|tour|getaway|holiday|lap|take (me|us)"
NEW_TRIP = "new (trip|plan)|start (over|again)|from scratch|^plan|forget (that|it)"
EDIT = (
    "add|include|drop|remove|skip|swap|replace|change|switch|move|make (it|that|this)|instead|also"
    "|extend|shorten|put|throw|fit|more|as well|replan|stay"
)
SEARCH = (
    "where|wheres|nearest|closest|nearby|(is|are) there|^any|find|show|list|which"
    "|whats (near|around|there)|can i (get|buy)|sells?|things to|what (to|can)|best|recommend|does"
)
FACT = (
    "weather|forecast|rain|temperature|open|closed|closures?|conditions?|passable|permits?|costs?"
    "|prices?|book|booking|safe|crocs|crocodiles|tell me about|how (far|long|much|hard|hot)"
    "|^can (i|we) (tow|take a|drive a)"
    r"|^when|best time|(what is|whats|where is|wheres)( the)? @\d+|^do (i|we) need|^is( the)? @\d+"
)
ACKNOWLEDGEMENT = (
    "thanks|thank you|cheers|ta|perfect|awesome|brilliant|(looks|sounds) (good|great)|love it"
    "|accept|^(ok|okay|great|nice|cool|good|sweet)$"
)
BARE_NUMBER = r"^((?:about|maybe|say|make it|just) )?(\d{1,3})( please)?$"


def is_new_trip(intent: Intent, text: str) -> bool:
    """Tells a request for a different trip from a revision of the current proposal."""
    if has_phrase(NEW_TRIP, text):
        return True
    included = [each for each in intent.locations if each.role is not LocationRole.EXCLUDED]
    roles = {location.role for location in included}
    has_wide_area = bool(intent.states) or any(find_region(each.name) for each in included)
    is_complete = intent.has_area and intent.day_count is not None
    return not has_phrase(f"{EDIT}|(what|how) about|same", text) and (
        is_complete or has_wide_area or {LocationRole.START, LocationRole.END} <= roles
    )


def classify_intent(intent: Intent, text: str, *, has_proposal: bool) -> IntentKind:
    is_edit = has_proposal and (has_phrase(EDIT, text) or bool(intent.revisions))
    names_trip = has_phrase(TRIP, re.sub(r"\b(the|this|my|our) (route|trip)\b", "", text))
    if intent.day_count is None and not names_trip:
        has_subject = bool(intent.list_categories() or intent.facilities)
        roles = {location.role for location in intent.locations}
        is_search = has_phrase(SEARCH, text) and (has_subject or LocationRole.NEAR in roles)
        is_terse_search = has_subject and has_phrase(
            r"(near|around|in|on|along|between|close to)( the)? @\d+", text
        )
        if has_phrase(FACT, text) and not is_search and not is_edit:
            return IntentKind.DESCRIBE
        if intent.is_quiet and LocationRole.END not in roles:
            return IntentKind.DISCOVER
        if (is_search or is_terse_search) and not is_edit:
            return IntentKind.FIND
    if not intent.stated_fields:
        if has_phrase(ACKNOWLEDGEMENT, text):
            return IntentKind.ACKNOWLEDGE
        is_plan = has_phrase(NEW_TRIP, text) or (names_trip and not has_proposal)
        return IntentKind.PLAN if is_plan else IntentKind.UNKNOWN
    return IntentKind.REVISE if has_proposal and not is_new_trip(intent, text) else IntentKind.PLAN


def parse_intent(message: MaskedMessage, *, has_proposal: bool) -> Intent:
    text = message.text
    route = parse_route(message)
    revisions = [key for key, pattern in REVISION_PATTERNS.items() if has_phrase(pattern, text)]
    if not route.states and not any(find_region(each.name) for each in route.locations):
        revisions = [revision for revision in revisions if revision is not Revision.RELOCATE]
    is_rest_day = has_proposal and Revision.ADD_REST_DAY in revisions
    day_number = quantities.parse_day_number(text)
    is_resizable = has_proposal and not is_rest_day and day_number is None
    added_day_count = quantities.parse_added_day_count(text) if is_resizable else 0
    is_single_stay = has_proposal and has_phrase("(a|1) night (at|in)", text)
    has_length = not (added_day_count or is_rest_day or is_single_stay)
    start_date = parse_start_date(text, get_today())
    intent = Intent(
        kind=IntentKind.UNKNOWN,
        day_count=quantities.parse_day_count(text) if has_length else None,
        added_day_count=added_day_count,
        states=list(dict.fromkeys(route.states)),
        excluded_states=route.excluded_states,
        locations=route.locations,
        terrain=next(
            iter(preferences.list_affirmed_keys(preferences.TERRAIN_PATTERNS, text)), None
        ),
        directions=preferences.list_affirmed_keys(preferences.DIRECTION_PATTERNS, text),
        is_anywhere=has_phrase(ANYWHERE, text),
        has_date=has_phrase(UNSPECIFIC_DATE, text),
        start_month=start_date.month,
        start_day_of_month=start_date.day_of_month,
        is_loop=route.is_loop,
        is_quiet=preferences.is_affirmed(QUIET, text),
        interests=preferences.parse_interests(text)[:MAX_ITEM_COUNT],
        unsupported_interests=preferences.list_affirmed_keys(
            preferences.UNSUPPORTED_PATTERNS, text
        ),
        facilities=preferences.list_affirmed_keys(preferences.FACILITY_PATTERNS, text),
        road_preference=preferences.parse_road_preference(text),
        pace=preferences.parse_pace(text),
        max_daily_drive_min=quantities.parse_daily_drive_min(text),
        fuel_range_km=quantities.parse_fuel_range_km(text),
        revisions=revisions if has_proposal else [],
        day_number=day_number,
    )
    intent.kind = classify_intent(intent, text, has_proposal=has_proposal)
    return intent


async def interpret_message(
    text: str, gazetteer: Gazetteer, open_question: OpenQuestion | None = None
) -> Intent:
    """Returns what `text` asks for. If it answers `open_question`, the two are combined."""
    topic = open_question.topic if open_question else None
    message = await mask_names(text, gazetteer, expects_name=topic in ("area", "location"))
    if len(message.names) > MAX_ITEM_COUNT:
        question = f"I can take up to {MAX_ITEM_COUNT} places at a time. Which matter most?"
        raise ClarificationError("other", question)
    if topic in ("length", "day"):
        replacement = r"\2 days" if topic == "length" else r"day \2"
        message = MaskedMessage(re.sub(BARE_NUMBER, replacement, message.text), message.names)
    intent = parse_intent(message, has_proposal=bool(gazetteer.proposal_places))
    return merge_answer(open_question, intent, message.text) if open_question else intent
