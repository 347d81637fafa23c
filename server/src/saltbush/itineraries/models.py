"""Tables of the itineraries domain."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, JSON, BigInteger, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.auth.models import User
from saltbush.database import Base


class Itinerary(Base):
    __tablename__ = "itineraries"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    # The latest revisions that `revision` has replaced, oldest first.
    past_revisions: Mapped[list[int]] = mapped_column(ARRAY(BigInteger), server_default="{}")
    updated_at: Mapped[datetime]
    # An ItineraryDocument, or NULL for a tombstone. JSONB would reject a note that holds U+0000.
    document: Mapped[dict[str, Any] | None] = mapped_column(JSON(none_as_null=True))
    conflict_of_id: Mapped[UUID | None]
    # The change that wrote `document`.
    change_id: Mapped[UUID | None]
    # The highest sequence received for each recent change id, oldest first.
    received_sequences: Mapped[dict[str, int]] = mapped_column(JSON, default=dict)
