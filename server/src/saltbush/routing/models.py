"""Tables of the routing domain."""

from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.database import Base


class CachedLeg(Base):
    __tablename__ = "cached_legs"

    key: Mapped[str] = mapped_column(primary_key=True)
    leg_json: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)


class FuelVersion(Base):
    """One row, which triggers update when a listed place that sells fuel is added or changed."""

    __tablename__ = "fuel_version"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    changed_at: Mapped[datetime]
