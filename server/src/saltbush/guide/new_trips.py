"""Plans a new trip from an interpreted message."""

from contextlib import suppress
from dataclasses import replace

from saltbush.guide.discovery import answer_discovery
from saltbush.guide.errors import ClarificationError
from saltbush.guide.intent import Intent, IntentKind, Terrain
from saltbush.guide.plan_settings import add_vias, apply_area, apply_turn, validate_day_count
from saltbush.guide.proposals import build_proposal_reply, load_plan_schedule, run_planner
from saltbush.guide.schedule_editor import ScheduleEditor
from saltbush.guide.schemas import GuideReply, ProposalSettings
from saltbush.guide.summaries import describe_preferences, describe_route
from saltbush.guide.turn import Turn
from saltbush.guide.wording import join_categories, join_sentences
from saltbush.planning.constraints import resolve_constraints
from saltbush.planning.errors import PlanError
from saltbush.planning.schemas import Plan, PlanRequest

AREA_REPLIES: dict[Terrain | None, list[str]] = {
    None: ["Flinders Ranges", "Victorian High Country", "The Kimberley", "Tasmania"],
    "coast": ["Myall Lakes", "Great Ocean Road", "Ningaloo"],
    "outback": ["Flinders Ranges", "Red Centre", "Outback NSW"],
    "mountains": ["Victorian High Country", "Snowy Mountains", "Barrington Tops"],
}
LENGTH_REPLIES = ["A weekend", "4 days", "A week", "A fortnight"]


async def build_settings(turn: Turn, base: ProposalSettings | None = None) -> ProposalSettings:
    """Returns the settings of a new trip. `base` supplies what the message leaves unsaid."""
    intent = turn.intent
    if not intent.has_area:
        question = "Where would you like to go? A state, region, town or track will do."
        raise ClarificationError("area", question, [*AREA_REPLIES[intent.terrain], "Surprise me"])
    if base is None:
        if intent.day_count is None:
            raise ClarificationError("length", "How many days do you have?", LENGTH_REPLIES)
        day_count = validate_day_count(intent.day_count)
        request = PlanRequest(day_count=day_count, fuel_range_km=turn.request.fuel_range_km)
        base = ProposalSettings(request=request)
    return await apply_area(turn, await apply_turn(turn, base))


async def apply_camp_facilities(turn: Turn, plan: Plan, settings: ProposalSettings) -> Plan:
    """The planner does not weigh facilities, so its nights are moved afterwards."""
    if not settings.camp_facilities:
        return plan
    constraints = await resolve_constraints(turn.context, settings.request, is_premium=True)
    editor = ScheduleEditor(turn.context, constraints, await load_plan_schedule(turn.context, plan))
    await editor.require_camp_facilities(settings.camp_facilities)
    return await editor.build_plan() if editor.sentences else plan


async def plan_with_suggestions(turn: Turn, settings: ProposalSettings) -> Plan:
    """Requires the model's verified places, unless the trip cannot hold them."""
    if turn.verification.places:
        with suppress(PlanError):
            return await run_planner(turn.context, add_vias(settings, turn.verification.places))
    return await run_planner(turn.context, settings)


async def answer_new_trip(turn: Turn, base: ProposalSettings | None = None) -> GuideReply:
    settings = await build_settings(turn, base)
    plan = await apply_camp_facilities(turn, await plan_with_suggestions(turn, settings), settings)
    request = settings.request
    visited = {stop.place.category for day in plan.days for stop in day.stops}
    fulfilled = request.model_copy(
        update={"categories": [*visited.intersection(request.categories)]}
    )
    missing = [category for category in request.categories if category not in visited]
    sentences = [
        describe_route(turn, request),
        describe_preferences(turn, fulfilled),
        f"I couldn't fit in any {join_categories(missing, 'or')}." if missing else None,
    ]
    reply = await build_proposal_reply(turn, plan, settings, sentences)
    if turn.intent.is_quiet:
        schedule = await load_plan_schedule(turn.context, plan)
        intent = Intent(kind=IntentKind.DISCOVER)
        along_trip = replace(turn, intent=intent, destinations=[], schedule=schedule)
        reply.places = (await answer_discovery(along_trip)).places
        if reply.places:
            reply.reply = join_sentences(reply.reply, "Below it are quieter spots along the way.")
    return reply
