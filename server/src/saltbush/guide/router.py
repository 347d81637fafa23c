import logging
from datetime import timedelta

import httpx
from fastapi import APIRouter, Depends
from pydantic import ValidationError

from saltbush.auth.dependencies import PremiumUser
from saltbush.context import Context, DatabaseSession
from saltbush.database import release_connection
from saltbush.errors import ApiError
from saltbush.guide.schemas import (
    MAX_MESSAGE_LENGTH,
    GuideCapabilities,
    GuideReply,
    GuideRequest,
    Transcription,
    TranscriptionRequest,
)
from saltbush.guide.service import answer_request
from saltbush.rate_limits import RateLimit

logger = logging.getLogger(__name__)

GUIDE_RATE_LIMIT = RateLimit("guide", max_requests=60, window=timedelta(minutes=1))
TRANSCRIPTION_RATE_LIMIT = RateLimit("transcriptions", max_requests=20, window=timedelta(minutes=1))

router = APIRouter(tags=["guide"])


@router.post("/guide", dependencies=[Depends(GUIDE_RATE_LIMIT)])
async def ask_guide(
    body: GuideRequest, _: PremiumUser, session: DatabaseSession, context: Context
) -> GuideReply:
    await release_connection(session)
    return await answer_request(context, body)


@router.get("/guide/capabilities")
async def get_guide_capabilities(_: PremiumUser, context: Context) -> GuideCapabilities:
    return GuideCapabilities(can_transcribe=context.clients.guide.speech_to_text is not None)


@router.post("/guide/transcriptions", dependencies=[Depends(TRANSCRIPTION_RATE_LIMIT)])
async def create_transcription(
    body: TranscriptionRequest, _: PremiumUser, session: DatabaseSession, context: Context
) -> Transcription:
    """The audio is in the JSON body, because a multipart upload may be spooled to disk."""
    await release_connection(session)
    speech_to_text = context.clients.guide.speech_to_text
    if speech_to_text is None:
        message = "Voice input isn't available on this phone. You can still type."
        raise ApiError(409, "transcription_not_configured", message)
    try:
        text = await speech_to_text.transcribe_audio(body.audio)
    except (httpx.HTTPError, ValidationError) as error:
        logger.warning("The request to SPEECH_TO_TEXT_URL failed with %s", type(error).__name__)
        message = "We couldn't turn that into text. Try again, or type it."
        raise ApiError(503, "transcription_failed", message) from error
    return Transcription(text=text.strip()[:MAX_MESSAGE_LENGTH])
