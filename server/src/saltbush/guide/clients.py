"""Clients of the optional self-hosted, OpenAI-compatible servers."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from typing import Literal

import httpx
from pydantic import BaseModel, Field, HttpUrl

from saltbush.guide.settings import GuideSettings

MAX_COMPLETION_TOKEN_COUNT = 700
TRANSCRIPTION_TIMEOUT_S = 8


class ChatMessage(BaseModel):
    role: Literal["system", "user", "assistant"]
    content: str


class ChatChoice(BaseModel):
    message: ChatMessage


class ChatCompletion(BaseModel):
    choices: list[ChatChoice] = Field(min_length=1)


class TranscriptionResult(BaseModel):
    text: str


@dataclass(frozen=True)
class ModelServerClient:
    """Its methods raise `httpx.HTTPError` or `pydantic.ValidationError`."""

    base_url: HttpUrl
    model_name: str
    http_client: httpx.AsyncClient

    def build_url(self, path: str) -> str:
        return f"{str(self.base_url).rstrip('/')}/{path}"

    async def complete_chat(
        self, messages: Sequence[ChatMessage], json_schema: Mapping[str, object]
    ) -> ChatMessage:
        """Has no timeout, because the caller applies one deadline to several calls."""
        body = {
            "model": self.model_name,
            "messages": [message.model_dump() for message in messages],
            "temperature": 0,
            "max_tokens": MAX_COMPLETION_TOKEN_COUNT,
            "response_format": {
                "type": "json_schema",
                "json_schema": {"name": "guide_request", "schema": json_schema},
            },
        }
        url = self.build_url("chat/completions")
        response = await self.http_client.post(url, json=body, timeout=None)
        completion = ChatCompletion.model_validate_json(response.raise_for_status().content)
        return completion.choices[0].message

    async def transcribe_audio(self, audio: bytes) -> str:
        response = await self.http_client.post(
            self.build_url("audio/transcriptions"),
            data={"model": self.model_name, "language": "en", "response_format": "json"},
            files={"file": ("speech.m4a", audio, "audio/mp4")},
            timeout=TRANSCRIPTION_TIMEOUT_S,
        )
        return TranscriptionResult.model_validate_json(response.raise_for_status().content).text


@dataclass(frozen=True)
class GuideClients:
    language_model: ModelServerClient | None
    speech_to_text: ModelServerClient | None


def create_guide_clients(settings: GuideSettings, http_client: httpx.AsyncClient) -> GuideClients:
    def create_client(base_url: HttpUrl | None, model_name: str) -> ModelServerClient | None:
        return ModelServerClient(base_url, model_name, http_client) if base_url else None

    return GuideClients(
        create_client(settings.guide_model_url, settings.guide_model_name),
        create_client(settings.speech_to_text_url, settings.speech_to_text_model_name),
    )
