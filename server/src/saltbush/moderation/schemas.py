from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from saltbush.community.schemas import (
    Author,
    PageQuery,
    PlaceSubmission,
    PostStatus,
    TrimmedText,
)
from saltbush.schemas import ApiModel


class ReportTargetType(StrEnum):
    COMMENT = "comment"
    REVIEW = "review"
    ITINERARY = "itinerary"
    PLACE = "place"
    USER = "user"
    GUIDE_REPLY = "guideReply"


class ReportReason(StrEnum):
    OFFENSIVE = "offensive"
    SPAM = "spam"
    INACCURATE = "inaccurate"
    RESTRICTED = "restricted"
    PRIVACY = "privacy"
    OTHER = "other"


class ModerationAction(StrEnum):
    APPROVE = "approve"
    HIDE = "hide"
    REJECT = "reject"


class ReportCreate(ApiModel):
    target_type: ReportTargetType
    target_id: UUID | None = None
    text: TrimmedText = Field(
        default="", max_length=10_000, description="A guide reply, which only the device stores."
    )
    reason: ReportReason = ReportReason.OTHER
    details: TrimmedText = Field(default="", max_length=500)

    @model_validator(mode="after")
    def check_target(self) -> Self:
        if self.target_type is ReportTargetType.GUIDE_REPLY:
            if self.target_id or not self.text:
                raise ValueError("targetType=guideReply takes text and no targetId")
        elif self.target_id is None:
            raise ValueError(f"targetType={self.target_type} requires targetId")
        return self


class ReportResult(ApiModel):
    is_target_hidden: bool


class ReportRead(ApiModel):
    reason: ReportReason
    details: str


class DecisionCreate(ApiModel):
    note: TrimmedText = Field(default="", max_length=500, description="A place's author sees it.")
    replaces_decision: bool = Field(default=False, description="Skips the already_decided 409.")


class DecisionRead(ApiModel):
    action: ModerationAction
    moderator: Author | None = Field(description="Null once the moderator's account is deleted.")
    note: str
    created_at: datetime


class QueueQuery(PageQuery):
    is_decided: bool = Field(default=False, description="Open cases are listed oldest first.")


class ItemLink(ApiModel):
    id: UUID
    name: str


class CaseContent(ApiModel):
    """The item under review, and its context."""

    author: Author | None = None
    text: str = ""
    stars: int | None = None
    status: PostStatus | None = None
    place: PlaceSubmission | None = Field(default=None, description="Set if the item is a place.")
    parent_place: ItemLink | None = None
    shared_itinerary: ItemLink | None = Field(default=None, description="The item or its parent.")


class CaseRead(CaseContent):
    id: UUID = Field(description="The id of the item.")
    target_type: ReportTargetType
    updated_at: datetime
    likely_duplicate: ItemLink | None
    report_count: int
    reports: list[ReportRead] = Field(description="The latest few.")
    decision: DecisionRead | None
