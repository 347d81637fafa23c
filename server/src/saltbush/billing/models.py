"""Tables of the billing domain."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.auth.models import User
from saltbush.billing.tiers import Tier
from saltbush.database import Base


class Store(StrEnum):
    APP_STORE = "appStore"
    GOOGLE_PLAY = "googlePlay"


class Subscription(Base):
    """The last verified state of a store purchase. The primary key ties it to one account."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    proof: Mapped[str]
    tier: Mapped[Tier]
    is_trial: Mapped[bool]
    expires_at: Mapped[datetime] = mapped_column(index=True)
    checked_at: Mapped[datetime] = mapped_column(server_default=func.now())
