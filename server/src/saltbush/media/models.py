"""Tables of the media domain."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.auth.models import User
from saltbush.database import Base
from saltbush.places.models import Place


class Photo(Base):
    __tablename__ = "photos"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    # NULL until a submission uses the upload.
    place_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(Place.id, ondelete="SET NULL"), index=True
    )
    index: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
