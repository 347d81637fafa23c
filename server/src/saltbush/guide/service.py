"""Answers one message: interprets it, resolves its names, then plans, revises or searches."""

from saltbush.context import AppContext
from saltbush.guide.destinations import resolve_destinations
from saltbush.guide.discovery import answer_discovery
from saltbush.guide.errors import ClarificationError
from saltbush.guide.gazetteer import Gazetteer
from saltbush.guide.intent import Intent, IntentKind
from saltbush.guide.interpreter.parser import interpret_message
from saltbush.guide.language_model import interpret_with_model
from saltbush.guide.new_trips import answer_new_trip
from saltbush.guide.place_answers import answer_description, answer_search
from saltbush.guide.proposals import list_quick_replies
from saltbush.guide.refusals import convert_plan_error
from saltbush.guide.revisions import answer_revision
from saltbush.guide.schedules import list_places, load_schedule
from saltbush.guide.schemas import GuideReply, GuideRequest, OpenQuestion
from saltbush.guide.turn import Turn
from saltbush.guide.verification import Verification
from saltbush.planning.errors import PlanError
from saltbush.planning.schedule import Schedule

EXAMPLE_REQUESTS = [
    "A long weekend in the High Country",
    "Diesel near Marree",
    "Somewhere quiet in the Flinders",
]


async def interpret_request(
    request: GuideRequest, gazetteer: Gazetteer, schedule: Schedule | None
) -> tuple[Intent, Verification]:
    """Uses the language model if there is one, and the built-in interpreter if that fails."""
    context = gazetteer.context
    if model := context.clients.guide.language_model:
        intent, verification = await interpret_with_model(context, model, request, schedule)
        if intent and intent.kind is not IntentKind.UNKNOWN:
            return intent, verification
    text = request.messages[-1].text
    return await interpret_message(text, gazetteer, request.open_question), Verification()


async def answer_turn(turn: Turn) -> GuideReply:
    current = turn.request.current_proposal
    match turn.intent.kind:
        case IntentKind.REVISE if current and turn.schedule:
            return await answer_revision(turn, current, turn.schedule)
        case IntentKind.PLAN | IntentKind.REVISE:
            return await answer_new_trip(turn)
        case IntentKind.FIND:
            return await answer_search(turn)
        case IntentKind.DISCOVER:
            return await answer_discovery(turn)
        case IntentKind.DESCRIBE:
            return await answer_description(turn)
        case IntentKind.ACKNOWLEDGE if current:
            return GuideReply(reply="No worries. Tap Accept on the trip to open it in the editor.")
        case IntentKind.ACKNOWLEDGE:
            return GuideReply(reply="No worries. Safe travels.", quick_replies=EXAMPLE_REQUESTS)
        case IntentKind.UNKNOWN if current:
            question = "I didn't follow that. What would you like to change about the trip?"
            raise ClarificationError("other", question, list_quick_replies(current.settings))
        case _:
            question = (
                "I plan trips and find camps, fuel and quiet spots. Where would you like to go?"
            )
            raise ClarificationError("other", question, EXAMPLE_REQUESTS)


def build_question_reply(error: ClarificationError, intent: Intent) -> GuideReply:
    question = OpenQuestion(topic=error.topic, intent=intent, location_name=error.location_name)
    return GuideReply(
        reply=error.question, quick_replies=error.quick_replies, open_question=question
    )


async def answer_request(context: AppContext, request: GuideRequest) -> GuideReply:
    current = request.current_proposal
    schedule = await load_schedule(context, current.days) if current else None
    gazetteer = Gazetteer(context, list_places(schedule) if schedule else [])
    intent = Intent(kind=IntentKind.UNKNOWN)
    try:
        intent, verification = await interpret_request(request, gazetteer, schedule)
        destinations = await resolve_destinations(gazetteer, intent)
        return await answer_turn(
            Turn(context, request, intent, destinations, schedule, verification)
        )
    except ClarificationError as error:
        return build_question_reply(error, intent)
    except PlanError as error:
        return build_question_reply(convert_plan_error(error), intent)
