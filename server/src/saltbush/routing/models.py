"""Tables of the routing domain."""

from datetime import datetime

from sqlalchemy import Index, func, text
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.database import Base
from saltbush.places.models import Place

# Lets the fuel checksum of every route request be an index-only scan.
Index(
    "ix_places_fuel",
    Place.id,
    postgresql_include=["lat", "lng", "status", "source", "is_retired"],
    postgresql_where=text("""category = 'fuel' OR facilities @> '{"has_fuel": true}'"""),
)


class CachedLeg(Base):
    __tablename__ = "cached_legs"

    key: Mapped[str] = mapped_column(primary_key=True)
    leg_json: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)
