"""Reads interests, exclusions, facilities, the vehicle and the pace from masked text."""

import re

from saltbush.guide.intent import Direction, Interest, Pace, Terrain, UnsupportedInterest
from saltbush.guide.interpreter.quantities import find_day_number_near
from saltbush.guide.interpreter.vocabulary import ends_with_phrase, find_phrases, has_phrase
from saltbush.places.schemas import Category, Facility
from saltbush.routing.schemas import RoadPreference

UNSEALED = "(dirt|gravel|unsealed|rough|corrugated)( roads?| tracks?| stuff)?|corrugations"
CATEGORY_PATTERNS = {
    Category.TRACK: (
        rf"(4wd |offroad )?(?<!beaten )(?<!walking )(?<!hiking )(tracks?|trails?)|{UNSEALED}|mud"
        r"|4wd (trip|weekend|loop|adventure|tour)|(?<!\ba )(?<!my )(?<!our )(?<!the )4wd"
        "|offroad(?! (van|caravan|camper|trailer))|low range"
    ),
    Category.SWIMMING: (
        "swims?|swimming( holes?| spots?)?|water ?holes?|dip|soak|beach|beaches|snorkel(ling)?"
        "|(hot|thermal) (springs?|pools?)|rock pools?|cool off|surf|surfing"
    ),
    Category.LOOKOUT: (
        "look ?outs?|views?|viewpoints?|vistas|scenery|scenic|sunsets?|sunrises?|photos|photography"
    ),
    Category.CAMPSITE: "camps?( sites?)?|camping|campsites?|campgrounds?|swag|tent|caravan parks?",
    Category.TOWN: "towns?|city|cities|villages?|pubs?|motels?|hotels?|beers?|supplies",
    Category.FUEL: (
        "fuel|diesel|petrol|unleaded|servos?|service stations?|refuel|(fill|top) up|roadhouses?"
    ),
    Category.OTHER: (
        "waterfalls?|gorges?|caves?|ruins|history|historic(al)?|heritage|huts|lighthouses?"
        "|attractions|sights|sightseeing|rock art"
    ),
}
FACILITY_PATTERNS = {
    Facility.FREE: r"free( \w+){0,2} camp\w*|camp\w*( \w+){0,2} free|free ones",
    Facility.DOGS: "dogs?|pets?|pup|puppy",
    Facility.TOILETS: "toilets?|loos?|dunny",
    Facility.DRINKING_WATER: "(drinking|potable|fresh|with|get|and) water",
    Facility.DIESEL: "diesel",
}
UNSUPPORTED_PATTERNS: dict[UnsupportedInterest, str] = {
    "fishing": "fish|fishing",
    "walks": "(bush)?walk(s|ing)?|hikes?|hiking",
    "wineries": "wine|winery|wineries|vineyards",
    "wildlife": "wildlife|birds|birdwatching|whales?|koalas|kangaroos|wildflowers",
    "paddling": "kayak(ing)?|canoe(ing)?|paddle|paddling",
    "fossicking": "fossick(ing)?",
}
TERRAIN_PATTERNS: dict[Terrain, str] = {
    "coast": "coast|coastal|coastline|seaside|ocean|by the sea|beaches|beach",
    "outback": "outback|deserts?|red dirt",
    "mountains": "mountains?|hills|highlands|high country|ranges",
}
DIRECTION_PATTERNS: dict[Direction, str] = {
    "north": "north(ern)?",
    "south": "south(ern)?",
    "east": "east(ern)?",
    "west": "west(ern)?",
}
SEALED_ONLY = (
    "2wd|awd|tow|towing|van|caravan(?! parks?)|caravanning|motorhome|campervan|rv|bus|sedan"
    "|hatch(back)?|corolla|camry|(hire|rental|normal|regular|small|ordinary|standard) car"
    "|low clearance|sealed|bitumen|blacktop|tar|tarmac|paved"
)
RELAXED = (
    "relax(ed|ing)?|easy(?! (4wd|tracks?|dirt))|easygoing|slow(ly)?|lazy|leisurely|cruisy|gentle"
    "|chill(ed)?|unhurried|short (driving )?(days|drives)|(minimal|little|light) driving"
    "|tak(e|ing) (our|my) time"
)
FAST = (
    "fast|quickly|rush(ed|ing)?|hurry|(long|big) (driving )?(days|drives|distances)"
    r"|(lots of|(?<!too )much|heaps of|a lot of) driving|cover( \w+){0,3} ground"
)

NEGATION = (
    "no|not|non|never|without|avoid|avoiding|skip|skipping|drop|remove|delete|ditch|scrap|lose|cut"
    "|exclude|excluding|except|minus|bypass|forget|hates?|dont|cant|wont|havent|fewer|less|nothing"
    "|(leave|take|cut) out|(rid|clear|sick|instead) of|(stay|keep) away from|apart from|rather than"
    "|(stay|keep|get) off|off the|swap|replace|(anywhere|anything|everything) but|too (many|much)"
    "|already (seen|done|been to)"
)
NEGATION_FILLER = (
    "the|a|any|all|that|those|to|go|going|want|like|need|have|got|do|doing|visit|see|include|take"
    "|taking|drive|driving|through|via|near|too|much|many|more|big|really|into|for|hard|serious|busy"
    "|bring|bringing|keen on|interested in|fan of|(stop|stay|stopping|staying|night|camp) (at|in)"
    "|in a"
)
INTEREST = "|".join(CATEGORY_PATTERNS.values())
NAME = r"@\d+"


def is_negated(match: re.Match[str]) -> bool:
    """Returns whether a negation governs `match`, directly or through a list that contains it."""
    item = NAME if match[0].startswith("@") else f"(?:{INTEREST}|{NAME}|highways)"
    suffix = match.string[match.end() :]
    # A comma continues a list only if a conjunction ends it: "no towns, tracks or lookouts".
    conjunction = "(or|and)" if item == NAME else "or"
    prefix = match.string[: match.start()]
    is_last_item = ends_with_phrase(conjunction, prefix)
    is_in_list = is_last_item or re.match(rf"( , {item})* {conjunction} ", suffix)
    separator = "(or|nor|and|,)" if is_in_list else "(or|nor|and)"
    earlier_items = f"( {item} {separator}( the)?){{0,7}}"
    return ends_with_phrase(
        f"({NEGATION})( ({NEGATION_FILLER})){{0,6}}{earlier_items}", prefix
    ) or (
        ends_with_phrase("(take|leave|cut)( the)?", prefix) and bool(re.match(" (out|off)", suffix))
    )


def is_affirmed(pattern: str, text: str) -> bool:
    return not all(map(is_negated, find_phrases(pattern, text)))


def is_denied(pattern: str, text: str) -> bool:
    return any(map(is_negated, find_phrases(pattern, text)))


def list_affirmed_keys[Key](patterns: dict[Key, str], text: str) -> list[Key]:
    return [key for key, pattern in patterns.items() if is_affirmed(pattern, text)]


def parse_interests(text: str) -> list[Interest]:
    keys = [
        (category, is_negated(match), find_day_number_near(match))
        for category, pattern in CATEGORY_PATTERNS.items()
        for match in find_phrases(pattern, text)
        # "Swim at Ladies Well" asks for that place alone.
        if not re.match(" at (the )?@", text[match.end() :])
        or has_phrase("where|there|can i", text)
    ]
    return [
        Interest(category=category, is_excluded=is_excluded, day_number=day_number)
        for category, is_excluded, day_number in dict.fromkeys(keys)
    ]


def parse_road_preference(text: str) -> RoadPreference | None:
    if is_affirmed(SEALED_ONLY, text) or is_denied(f"{UNSEALED}|offroad|4wd(?! tracks?)", text):
        return RoadPreference.PREFER_SEALED
    if is_denied(SEALED_ONLY, text) or has_phrase("(a|my|our|the) 4wd(?! tracks?)", text):
        return RoadPreference.ANY
    return None


def parse_pace(text: str) -> Pace | None:
    if is_affirmed(RELAXED, text) or is_denied(FAST, text):
        return "relaxed"
    return "fast" if is_affirmed(FAST, text) else None
