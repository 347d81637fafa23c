"""Combines the answer to a question with the request that raised it."""

from saltbush.guide.intent import MAX_ITEM_COUNT, Intent, IntentKind, NamedLocation
from saltbush.guide.interpreter.vocabulary import has_phrase
from saltbush.guide.schemas import OpenQuestion

OMISSION = "(leave|skip|drop|forget) (it|that)|never mind|without it"


def is_complete_request(intent: Intent) -> bool:
    is_search = intent.kind in (IntentKind.FIND, IntentKind.DISCOVER, IntentKind.DESCRIBE)
    return intent.has_area and (is_search or intent.day_count is not None)


def merge_intents(request: Intent, answer: Intent) -> Intent:
    """The lists of `answer` extend those of `request`, and its other values replace them."""
    fields = request.model_dump()
    for name in answer.stated_fields:
        value = getattr(answer, name)
        if isinstance(value, list):
            earlier_items = [item for item in getattr(request, name) if item not in value]
            value = [*earlier_items, *value][:MAX_ITEM_COUNT]
        fields[name] = value
    return Intent.model_validate(fields)


def correct_location(location: NamedLocation, answer: Intent) -> NamedLocation:
    if answer.locations:
        return location.model_copy(update=answer.locations[0].model_dump(include={"name", "state"}))
    return location.model_copy(update={"state": answer.states[0]})


def merge_location_answer(question: OpenQuestion, answer: Intent, text: str) -> Intent:
    request, name = question.intent, question.location_name
    if answer.locations or answer.states:
        locations = [
            correct_location(each, answer) if each.name == name else each
            for each in request.locations
        ]
    elif has_phrase(OMISSION, text):
        locations = [each for each in request.locations if each.name != name]
    else:
        return answer
    return request.model_copy(update={"locations": locations})


def replace_day_number(request: Intent, day_number: int) -> Intent:
    intent = request.model_copy(deep=True)
    intent.day_number = day_number
    for location in intent.locations:
        location.day_number = day_number
    for interest in intent.interests:
        interest.day_number = day_number
    return intent


def merge_answer(question: OpenQuestion, answer: Intent, text: str) -> Intent:
    """Returns `answer` alone if the user has moved on from `question`."""
    if is_complete_request(answer) or question.topic == "other":
        return answer
    if question.topic == "location":
        return merge_location_answer(question, answer, text)
    if question.topic == "day":
        if answer.day_number is None or answer.stated_fields != {"day_number"}:
            return answer
        return replace_day_number(question.intent, answer.day_number)
    has_length = answer.day_count is not None or bool(answer.max_daily_drive_min or answer.pace)
    is_answered = has_length if question.topic == "length" else answer.has_area
    adds_detail = answer.kind is question.intent.kind is IntentKind.PLAN and not answer.has_area
    adds_date = answer.start_month is not None and not answer.has_area
    is_merged = is_answered or adds_detail or adds_date
    return merge_intents(question.intent, answer) if is_merged else answer
