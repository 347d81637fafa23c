from base64 import b64encode
from typing import Annotated

import pytest
from fastapi import FastAPI, Form, HTTPException, UploadFile

from tests.fixtures.guide import serve_app

speech_app = FastAPI()


@speech_app.post("/v1/audio/transcriptions")
async def echo_upload(file: UploadFile, model: Annotated[str, Form()]):
    audio = await file.read()
    if audio == b"undecodable":
        raise HTTPException(415)
    return {"text": f" {model} {file.filename} {audio.decode()}\n"}


@pytest.fixture
def post_audio(client, premium_account):
    def post(audio):
        body = {"audio": b64encode(audio).decode()}
        return client.post("/guide/transcriptions", json=body, headers=premium_account.headers)

    return post


async def test_reports_that_no_speech_server_is_configured(client, premium_account):
    response = await client.get("/guide/capabilities", headers=premium_account.headers)

    assert response.json() == {"canTranscribe": False}


async def test_refuses_audio_with_no_speech_server(post_audio):
    assert (await post_audio(b"audio")).json()["code"] == "transcription_not_configured"


class TestWithSpeechServer:
    @pytest.fixture
    async def settings(self, settings):
        async with serve_app(speech_app) as url:
            yield settings.model_copy(update={"speech_to_text_url": f"{url}/v1"})

    async def test_forwards_the_audio_and_returns_the_text(self, post_audio):
        assert (await post_audio(b"audio")).json() == {"text": "whisper-1 speech.m4a audio"}

    async def test_reports_a_failed_transcription(self, post_audio):
        assert (await post_audio(b"undecodable")).json()["code"] == "transcription_failed"

    async def test_refuses_oversized_audio(self, post_audio):
        assert (await post_audio(bytes(1_400_001))).status_code == 422
