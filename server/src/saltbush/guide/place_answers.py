"""Answers questions about places from our own records."""

from collections.abc import Sequence

from sqlalchemy import and_, or_

from saltbush.context import AppContext
from saltbush.geo import measure_distance_km
from saltbush.guide.gazetteer import IS_VISIBLE
from saltbush.guide.schemas import GuideReply, RecommendedPlace
from saltbush.guide.search_areas import SearchArea, resolve_search_area
from saltbush.guide.summaries import format_destination
from saltbush.guide.turn import Turn
from saltbush.guide.wording import (
    FACILITY_LABELS,
    describe_unsupported_interests,
    format_distance,
    join_categories,
    join_facilities,
    join_sentences,
    qualify_noun,
)
from saltbush.places.filters import FACILITY_FIELDS, SELLS_FUEL, Filter, build_query_filters
from saltbush.places.models import Place
from saltbush.places.nearby import IS_IMPORTED_TOWN, find_nearby_places
from saltbush.places.schemas import Category, Facilities, Facility, PlaceQuery, PlaceRead
from saltbush.planning.candidates import Candidate, Visit, fetch_candidates, fetch_plan_stops
from saltbush.planning.closures import SEASONAL_CLOSURES, fetch_closed_places
from saltbush.planning.corridor import select_along_line

RESULT_COUNT = 4
ROADSIDE_RESULT_COUNT = 6
SEARCH_RADII_KM = (40, 120, 300)
CORRIDOR_KM = 10
SAME_TOWN_KM = 2
SIGHT_CATEGORIES = [Category.LOOKOUT, Category.SWIMMING, Category.TRACK, Category.OTHER]


def list_subject_categories(turn: Turn) -> list[Category]:
    """A facility with no category, as in "somewhere that takes dogs", asks for camps."""
    return turn.intent.list_categories() or ([Category.CAMPSITE] if turn.intent.facilities else [])


def list_camp_facilities(turn: Turn) -> list[Facility]:
    return [facility for facility in turn.intent.facilities if facility is not Facility.DIESEL]


def build_subject_filter(turn: Turn, categories: Sequence[Category]) -> Filter:
    """Diesel is seldom recorded, so only a station known to lack it is left out."""
    is_subject: Filter = Place.category.in_(categories)
    if Category.FUEL in categories:
        is_subject = or_(is_subject, SELLS_FUEL & ~IS_IMPORTED_TOWN)
    if Facility.DIESEL in turn.intent.facilities:
        is_subject &= ~Place.facilities.contains(Facilities(has_diesel=False))
    if turn.intent.terrain == "coast":
        is_subject &= Place.is_coastal
    facility_filters = build_query_filters(PlaceQuery(facility=list_camp_facilities(turn)))
    return and_(is_subject, *facility_filters.values())


async def fetch_place_reads(context: AppContext, places: Sequence[Candidate]) -> list[PlaceRead]:
    stops = await fetch_plan_stops(context, [Visit(place) for place in places])
    return [stop.place for stop in stops.values()]


async def search_area(context: AppContext, area: SearchArea, subject: Filter) -> list[PlaceRead]:
    """Returns the nearest to a place, a spread along a road, or the best in a wider area."""
    if area.centre:
        async with context.session_factory() as session:
            for radius_km in SEARCH_RADII_KM:
                nearby = await find_nearby_places(
                    session, area.centre, radius_km, subject, limit=RESULT_COUNT, is_premium=True
                )
                if len(nearby) > 2:
                    break
        return [each.place for each in nearby]
    if area.matches:
        interval = max(match.measure for match in area.matches) / (ROADSIDE_RESULT_COUNT - 1) or 1
        selected = select_along_line(
            area.matches, lambda place: place.importance, interval, ROADSIDE_RESULT_COUNT
        )
        selected = list(dict.fromkeys(selected))[:ROADSIDE_RESULT_COUNT]
        places = [match.item for match in area.matches if match.item in selected]
    else:
        filters = (IS_VISIBLE, subject, area.place_filter)
        places = await fetch_candidates(context, *filters, limit=RESULT_COUNT)
    return await fetch_place_reads(context, places)


def describe_position(turn: Turn, area: SearchArea, place: PlaceRead) -> str:
    """Returns "in Marree", "69 km from Marree in a straight line" or "near Hawker"."""
    if area.centre is None:
        fallback = "on the way" if area.matches else area.label
        return f"near {place.nearest_town}" if place.nearest_town else fallback
    distance_km = measure_distance_km(area.centre, place)
    if distance_km < SAME_TOWN_KM:
        return f"{'in' if area.centre.category is Category.TOWN else 'at'} {area.centre.name}"
    distance = format_distance(distance_km, turn.request.units)
    return f"{distance} from {area.centre.name} in a straight line"


def describe_facilities(place: PlaceRead, *, is_fuel_search: bool) -> str | None:
    if is_fuel_search and (place.category is Category.FUEL or place.facilities.has_fuel):
        labels = {True: "Sells diesel.", False: "No diesel.", None: "Diesel not recorded."}
        return labels[place.facilities.has_diesel]
    present = [each for each in FACILITY_LABELS if getattr(place.facilities, FACILITY_FIELDS[each])]
    return f"{join_facilities(present).capitalize()}." if present else None


def list_follow_ups(turn: Turn) -> list[str]:
    names = [format_destination(each) for each in turn.included_destinations]
    if len(names) > 1:
        return [f"Plan a trip from {names[0]} to {names[-1]}"]
    return [f"{start} {name}" for name in names for start in ("Plan a trip around", "Camps near")]


async def answer_search(turn: Turn) -> GuideReply:
    categories = list_subject_categories(turn)
    subject = build_subject_filter(turn, categories or SIGHT_CATEGORIES)
    area = await resolve_search_area(
        turn, subject, radius_km=SEARCH_RADII_KM[-1], corridor_km=CORRIDOR_KM
    )
    places = await search_area(turn.context, area, subject)
    noun = join_categories(categories) if categories else "things to see"
    noun = qualify_noun(noun, list_camp_facilities(turn))
    is_fuel_search = Category.FUEL in categories
    recommendations = []
    for place in places:
        position = describe_position(turn, area, place)
        details = describe_facilities(place, is_fuel_search=is_fuel_search)
        reason = join_sentences(f"{position[0].upper()}{position[1:]}.", details)
        recommendations.append(RecommendedPlace(place=place, reason=reason))

    sentences = [
        f"Here are {noun} {area.label}." if places else f"I know of no {noun} {area.label}."
    ]
    if places and area.centre:
        nearest = f"{places[0].name}, {describe_position(turn, area, places[0])}"
        is_centre = places[0].id == area.centre.id
        sentences.append(f"The closest is {f'{places[0].name} itself' if is_centre else nearest}.")
    if places and is_fuel_search:
        sentences.append("In remote country, ring ahead to check hours and supply.")
    return GuideReply(
        reply=join_sentences(describe_unsupported_interests(turn.intent), *sentences),
        places=recommendations,
        quick_replies=list_follow_ups(turn),
    )


async def describe_closures(turn: Turn) -> list[str]:
    """Returns a sentence for each seasonal closure of the named places and regions."""
    places = [place for each in turn.included_destinations for place in each.places]
    regions = [each.region for each in turn.included_destinations if each.region]
    return [
        f"{closure.title}. {closure.detail}"
        for closure in SEASONAL_CLOSURES
        if any(map(closure.contains_position, regions))
        or await fetch_closed_places(turn.context, closure, places)
    ]


async def answer_description(turn: Turn) -> GuideReply:
    """Shows the named places, and says what the guide cannot know."""
    named = [each.places[0] for each in turn.included_destinations if each.places]
    places = await fetch_place_reads(turn.context, named[:RESULT_COUNT])
    reply = join_sentences(
        "Here's what I have. Open a place for its weather and facilities." if places else None,
        *await describe_closures(turn),
        "I can't check road conditions, prices or bookings, so ask locally before you go.",
        "For distances and drive times, ask me to plan the trip.",
    )
    return GuideReply(
        reply=reply,
        places=[RecommendedPlace(place=place, reason=place.description) for place in places],
        quick_replies=list_follow_ups(turn),
    )
