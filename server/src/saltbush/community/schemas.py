from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from saltbush.geo import Coordinates, State
from saltbush.itineraries.schemas import ItineraryDocument
from saltbush.places.schemas import Category, Landscape, NearbyPlace, PlaceRead
from saltbush.schemas import ApiModel, Page

TrimmedText = Annotated[str, StringConstraints(strip_whitespace=True)]
Stars = Annotated[int, Field(ge=1, le=5, strict=True)]
RequestId = Annotated[UUID, Field(description="A retry with the same id creates no second item.")]


class PostStatus(StrEnum):
    VISIBLE = "visible"
    REPORTED = "reported"
    HIDDEN = "hidden"


class CommentTargetType(StrEnum):
    ITINERARY = "itinerary"
    PLACE = "place"


class FeedSort(StrEnum):
    NEWEST = "newest"
    TOP_RATED = "topRated"


class PageQuery(ApiModel):
    limit: int = Field(default=20, ge=1, le=100)
    cursor: str | None = Field(default=None, max_length=200)


class FeedQuery(PageQuery):
    sort: FeedSort = FeedSort.NEWEST
    state: list[State] = Field(default=[], max_length=len(State))


class Author(ApiModel):
    """The only fields of a user that other users receive."""

    id: UUID
    display_name: str


class PostRead(ApiModel):
    id: UUID
    author: Author
    status: PostStatus
    created_at: datetime


class ReviewQuery(PageQuery):
    place_id: UUID


class ReviewWrite(ApiModel):
    place_id: UUID
    stars: Stars
    text: TrimmedText = Field(default="", max_length=1000)


class ReviewRead(PostRead):
    place_id: UUID
    stars: int
    text: str


class ReviewPage(Page[ReviewRead]):
    own_review: ReviewRead | None = Field(description="The viewer's review, even if hidden.")


class CommentTarget(ApiModel):
    target_type: CommentTargetType
    target_id: UUID = Field(description="The id of a place or of a shared itinerary.")


class CommentQuery(CommentTarget, PageQuery):
    pass


class CommentCreate(CommentTarget):
    text: TrimmedText = Field(min_length=1, max_length=500)
    request_id: RequestId = Field(default_factory=uuid4)


class CommentRead(CommentTarget, PostRead):
    text: str


class ShareSelection(ApiModel):
    """An itinerary, and which of its private parts to publish."""

    itinerary: ItineraryDocument
    includes_dates: bool = False
    includes_custom_locations: bool = False
    includes_notes: bool = False


class ShareWrite(ShareSelection):
    summary: TrimmedText = Field(default="", max_length=500)
    landscape: Landscape = Landscape.RED_CENTRE
    cover_category: Category = Category.TRACK


class SharedItinerarySummary(PostRead):
    title: str
    summary: str
    states: list[State]
    day_count: int
    distance_km: float
    is_approximate: bool
    landscape: Landscape
    cover_category: Category
    rating_avg: float
    rating_count: int


class SharedItineraryRead(SharedItinerarySummary):
    itinerary: ItineraryDocument
    own_stars: int | None
    own_itinerary_id: UUID | None = Field(description="The original's id, for its author only.")


class RatingWrite(ApiModel):
    stars: Stars


class PlaceSubmissionDraft(Coordinates):
    name: TrimmedText = Field(max_length=80)
    category: Category


class PlaceSubmissionCheck(ApiModel):
    is_on_land: bool
    likely_duplicates: list[NearbyPlace]


class PlaceSubmissionCreate(PlaceSubmissionDraft):
    description: TrimmedText = Field(min_length=1, max_length=1000)
    photo_ids: list[UUID] = Field(default=[], max_length=4)
    allows_duplicate: bool = Field(default=False, description="Skips the likely_duplicate 409.")
    request_id: RequestId = Field(default_factory=uuid4)


class PlaceSubmission(PlaceRead):
    author: Author | None = Field(description="Null once the author's account is deleted.")
    photo_ids: list[UUID]
    created_at: datetime


class OwnPlaceSubmission(PlaceSubmission):
    moderator_note: str
