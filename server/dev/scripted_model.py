"""A stand-in for an OpenAI-compatible chat server, which replies as a test has scripted.

The guide uses it when `GUIDE_MODEL_URL` is the development API's URL plus `/dev/model/v1`.
"""

import asyncio
from typing import Any

from fastapi import APIRouter
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from saltbush.guide.clients import ChatMessage
from saltbush.schemas import ApiModel


class ScriptedReply(ApiModel):
    content: str
    delay_s: float = 0


class Script(ApiModel):
    """A conversation that contains the message `prompt` receives the next of `replies`."""

    prompt: str
    replies: list[ScriptedReply]


class CompletionRequest(BaseModel):
    model: str
    messages: list[ChatMessage]
    response_format: dict[str, Any]


class ScriptedModel:
    def __init__(self) -> None:
        self.replies_by_prompt: dict[str, list[ScriptedReply]] = {}
        self.scripted_requests: list[CompletionRequest] = []
        self.router = APIRouter(prefix="/dev/model")
        self.router.post("/scripts", status_code=204)(self.add_script)
        self.router.post("/v1/chat/completions")(self.complete_chat)

    def add_script(self, script: Script) -> None:
        self.replies_by_prompt[script.prompt] = script.replies

    async def complete_chat(self, body: CompletionRequest) -> JSONResponse:
        """Answers 503 when no scripted reply remains, as llama.cpp does while it is unavailable."""
        prompts = [each.content for each in body.messages if each.content in self.replies_by_prompt]
        if prompts:
            self.scripted_requests.append(body)
        if not prompts or not self.replies_by_prompt[prompts[-1]]:
            error = {"message": "No scripted reply", "type": "unavailable_error", "code": 503}
            return JSONResponse({"error": error}, 503)
        reply = self.replies_by_prompt[prompts[-1]].pop(0)
        await asyncio.sleep(reply.delay_s)
        message = {"role": "assistant", "content": reply.content}
        return JSONResponse(
            {"choices": [{"index": 0, "message": message, "finish_reason": "stop"}]}
        )
