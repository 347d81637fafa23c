"""Derives a user's entitlement from their verified subscriptions."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.billing.models import Subscription
from saltbush.billing.schemas import Entitlement
from saltbush.billing.tiers import Tier


def get_granted_tier(subscription: Subscription) -> Tier:
    return subscription.tier if subscription.expires_at > datetime.now(UTC) else Tier.FREE


async def load_entitlement(session: AsyncSession, user_id: UUID) -> Entitlement:
    subscriptions = await session.scalars(
        select(Subscription).where(Subscription.user_id == user_id)
    )
    highest = max(
        subscriptions, key=lambda row: (get_granted_tier(row).rank, row.expires_at), default=None
    )
    if highest is None:
        return Entitlement(tier=Tier.FREE, trial_ends_at=None, expires_at=None)
    return Entitlement(
        tier=get_granted_tier(highest),
        trial_ends_at=highest.expires_at if highest.is_trial else None,
        expires_at=highest.expires_at,
    )
