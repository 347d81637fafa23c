from typing import Literal, Self
from uuid import UUID

from pydantic import Base64Bytes, Field, model_validator

from saltbush.geo import Coordinates
from saltbush.guide.intent import MAX_ITEM_COUNT, MAX_NAME_LENGTH, Intent
from saltbush.places.schemas import Facility, PlaceRead
from saltbush.planning.schemas import (
    DEFAULT_FUEL_RANGE_KM,
    MAX_DAY_STOP_COUNT,
    MAX_FUEL_RANGE_KM,
    MAX_PLAN_DAY_COUNT,
    MIN_FUEL_RANGE_KM,
    Plan,
    PlanRequest,
)
from saltbush.schemas import ApiModel

MAX_MESSAGE_LENGTH = 1000
MAX_MESSAGE_COUNT = 20
MAX_PROPOSAL_STOP_COUNT = 250
MAX_AUDIO_BYTES = 1_400_000

Units = Literal["metric", "imperial"]
QuestionTopic = Literal["length", "area", "location", "day", "other"]


class GuideMessage(ApiModel):
    role: Literal["user", "guide"]
    text: str = Field(min_length=1, max_length=MAX_MESSAGE_LENGTH)


class ProposalSettings(ApiModel):
    """What the user has asked of a proposal so far. A revision starts from it."""

    request: PlanRequest
    is_daily_limit_fixed: bool = False
    is_start_date_exact: bool = Field(
        default=False, description="False if `request.startDate` only stands for its month."
    )
    camp_facilities: list[Facility] = Field(default=[], max_length=MAX_ITEM_COUNT, fail_fast=True)


class Proposal(Plan):
    settings: ProposalSettings
    unsealed_km: float
    unrecorded_km: float


class CurrentPlace(ApiModel):
    id: UUID


class CurrentStop(ApiModel):
    place: CurrentPlace
    waypoint: Coordinates


class CurrentDay(ApiModel):
    stops: list[CurrentStop] = Field(max_length=MAX_DAY_STOP_COUNT, fail_fast=True)
    duration_min: int = Field(ge=0, le=100_000)


class CurrentProposal(ApiModel):
    """The fields of a `Proposal` that a revision reads. Its places are reloaded by id."""

    days: list[CurrentDay] = Field(min_length=1, max_length=MAX_PLAN_DAY_COUNT, fail_fast=True)
    settings: ProposalSettings

    @model_validator(mode="after")
    def validate_stop_count(self) -> Self:
        stop_count = sum(len(day.stops) for day in self.days)
        if not 2 <= stop_count <= MAX_PROPOSAL_STOP_COUNT:
            raise ValueError(f"stop_count={stop_count} is outside 2..{MAX_PROPOSAL_STOP_COUNT}")
        return self


class OpenQuestion(ApiModel):
    """A question that the guide asked. The app returns it with the user's next message."""

    topic: QuestionTopic
    intent: Intent
    location_name: str | None = Field(default=None, max_length=MAX_NAME_LENGTH)


class GuideRequest(ApiModel):
    messages: list[GuideMessage] = Field(min_length=1, max_length=MAX_MESSAGE_COUNT, fail_fast=True)
    current_proposal: CurrentProposal | None = None
    open_question: OpenQuestion | None = None
    fuel_range_km: float = Field(
        default=DEFAULT_FUEL_RANGE_KM, ge=MIN_FUEL_RANGE_KM, le=MAX_FUEL_RANGE_KM
    )
    units: Units = "metric"

    @model_validator(mode="after")
    def validate_last_role(self) -> Self:
        if self.messages[-1].role != "user":
            raise ValueError("the last of messages must have role='user'")
        return self


class RecommendedPlace(ApiModel):
    place: PlaceRead
    reason: str


class GuideReply(ApiModel):
    reply: str
    proposal: Proposal | None = None
    places: list[RecommendedPlace] = Field(default=[])
    quick_replies: list[str] = Field(default=[])
    open_question: OpenQuestion | None = None


class GuideCapabilities(ApiModel):
    can_transcribe: bool


class TranscriptionRequest(ApiModel):
    audio: Base64Bytes = Field(
        min_length=1, max_length=MAX_AUDIO_BYTES, description="An M4A recording."
    )


class Transcription(ApiModel):
    text: str
