"""Interprets a conversation with the self-hosted language model, and verifies its places."""

import asyncio
import logging
from importlib.resources import files
from typing import Any

import httpx
from pydantic import Field, ValidationError

from saltbush.context import AppContext
from saltbush.guide.clients import ChatMessage, ModelServerClient
from saltbush.guide.intent import MAX_ITEM_COUNT, Intent
from saltbush.guide.schemas import GuideRequest
from saltbush.guide.verification import SuggestedPlace, Verification, verify_places
from saltbush.planning.schedule import Schedule

logger = logging.getLogger(__name__)

SYSTEM_PROMPT = (files(__package__) / "prompt.txt").read_text("utf-8")
# These keep the prompt within Ollama's default context of 4,096 tokens.
MAX_HISTORY_COUNT = 5
MAX_OUTLINE_LENGTH = 1500


class ModelOutput(Intent):
    suggested_places: list[SuggestedPlace] = Field(
        default=[], max_length=MAX_ITEM_COUNT, fail_fast=True
    )


def inline_references(node: object, definitions: dict[str, object]) -> object:
    if isinstance(node, list):
        return [inline_references(item, definitions) for item in node]
    if not isinstance(node, dict):
        return node
    if "$ref" in node:
        return inline_references(definitions[node["$ref"]], definitions)
    return {key: inline_references(value, definitions) for key, value in node.items()}


def build_output_schema() -> dict[str, Any]:
    """Returns the JSON schema with no `$ref`, because llama.cpp cannot resolve nested ones."""
    schema = ModelOutput.model_json_schema(ref_template="{model}")
    definitions = schema.pop("$defs")
    return {key: inline_references(value, definitions) for key, value in schema.items()}


OUTPUT_SCHEMA = build_output_schema()


def build_prompt(request: GuideRequest, schedule: Schedule | None) -> list[ChatMessage]:
    outline = "There is no current proposal."
    if schedule:
        outline = f"The current proposal starts at {schedule.start.place.name}." + "".join(
            f"\nDay {day_number}: {', '.join(visit.place.name for visit in day)}"
            for day_number, day in enumerate(schedule.days, start=1)
        )
    return [
        ChatMessage(role="system", content=f"{SYSTEM_PROMPT}\n{outline[:MAX_OUTLINE_LENGTH]}"),
        *(
            ChatMessage(role="user" if each.role == "user" else "assistant", content=each.text)
            for each in request.messages[-MAX_HISTORY_COUNT:]
        ),
    ]


def build_feedback(verification: Verification) -> ChatMessage:
    lines = [
        "These suggestedPlaces were dropped:",
        *(f"- {name}: {reason}" for name, reason in verification.rejections.items()),
        "Send the same request again, with other places or without them.",
    ]
    return ChatMessage(role="user", content="\n".join(lines))


async def interpret_with_model(
    context: AppContext, model: ModelServerClient, request: GuideRequest, schedule: Schedule | None
) -> tuple[Intent | None, Verification]:
    """The intent is None if the model's first reply is late or invalid.

    After a rejection the model is told why, and may suggest replacements within the same deadline.
    """
    intent, verification = None, Verification()
    messages = build_prompt(request, schedule)
    try:
        async with asyncio.timeout(context.settings.guide_model_timeout_s):
            reply = await model.complete_chat(messages, OUTPUT_SCHEMA)
            output = ModelOutput.model_validate_json(reply.content)
            verification = await verify_places(context, output.suggested_places)
            intent = Intent.model_validate(output.model_dump())
            if verification.rejections:
                messages += [reply, build_feedback(verification)]
                reply = await model.complete_chat(messages, OUTPUT_SCHEMA)
                output = ModelOutput.model_validate_json(reply.content)
                retry = await verify_places(context, output.suggested_places)
                verification = Verification(
                    verification.places + retry.places, verification.rejections | retry.rejections
                )
    except (TimeoutError, httpx.HTTPError, ValidationError) as error:
        # The error's text can quote the conversation, which must stay out of the logs.
        logger.warning("The request to GUIDE_MODEL_URL failed with %s", type(error).__name__)
    return intent, verification
