"""Stores verified purchases and keeps them current."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.billing.clients import BillingClients
from saltbush.billing.models import Store, Subscription
from saltbush.billing.verification import InvalidProofError, StoreUnavailableError
from saltbush.context import AppContext
from saltbush.database import release_connection

# Both stores retry a failed renewal payment for up to this long.
BILLING_RETRY_PERIOD = timedelta(days=60)
RENEWAL_WINDOW = timedelta(minutes=30)
MAX_CHECK_AGE = timedelta(days=1)
REFRESH_BATCH_SIZE = 300


async def record_purchase(
    session: AsyncSession, clients: BillingClients, store: Store, proof: str, claimant_id: UUID
) -> UUID:
    """Verifies `proof`, stores its purchase and returns the id of the purchase's owner.

    The owner is the buyer. If the store names none, or that account was deleted, the owner is the
    first claimant. Commits `session` first, so that no lock or connection waits for the store.
    """
    await release_connection(session)
    purchase = await clients.verify_proof(store, proof)
    buyer_id = await session.scalar(select(User.id).where(User.id == purchase.buyer_id))
    if purchase.replaced_purchase_id:
        await session.execute(
            delete(Subscription).filter_by(store=store, purchase_id=purchase.replaced_purchase_id)
        )
    key = {"store": store, "purchase_id": purchase.purchase_id}
    state = {
        "proof": proof,
        "tier": purchase.tier,
        "is_trial": purchase.is_trial,
        "expires_at": purchase.expires_at,
        "checked_at": func.clock_timestamp(),
    }
    owner_ids = await session.scalars(
        insert(Subscription)
        .values(**key, **state, user_id=buyer_id or claimant_id)
        .on_conflict_do_update(
            index_elements=list(key), set_={**state, "user_id": buyer_id or Subscription.user_id}
        )
        .returning(Subscription.user_id)
    )
    return owner_ids.one()


async def refresh_subscription(
    session: AsyncSession, clients: BillingClients, subscription: Subscription
) -> None:
    store, purchase_id = subscription.store, subscription.purchase_id
    try:
        await record_purchase(session, clients, store, subscription.proof, subscription.user_id)
    except InvalidProofError:
        # The period that was verified earlier stands, and is not extended.
        await session.execute(
            update(Subscription)
            .filter_by(store=store, purchase_id=purchase_id)
            .values(checked_at=func.now())
        )


async def refresh_just_expired_subscriptions(
    session: AsyncSession, clients: BillingClients, user_id: UUID
) -> None:
    """Looks for a renewal of each subscription that has expired since its last check."""
    subscriptions = await session.scalars(
        select(Subscription).where(
            Subscription.user_id == user_id,
            Subscription.expires_at.between(Subscription.checked_at, func.now()),
        )
    )
    for subscription in subscriptions.all():
        await refresh_subscription(session, clients, subscription)
        session.expire(subscription)


async def refresh_due_subscriptions(session: AsyncSession, context: AppContext) -> None:
    """Checks a subscription on every run near its expiry, and otherwise daily, to find refunds."""
    now = func.now()
    is_renewing = Subscription.expires_at.between(now - RENEWAL_WINDOW, now + RENEWAL_WINDOW)
    subscriptions = await session.scalars(
        select(Subscription)
        .where(Subscription.expires_at > now - BILLING_RETRY_PERIOD)
        .where(is_renewing | (Subscription.checked_at < now - MAX_CHECK_AGE))
        # Random order stops one store's outage from filling every batch.
        .order_by(is_renewing.desc(), func.random())
        .limit(REFRESH_BATCH_SIZE)
    )
    for subscription in subscriptions.all():
        # A separate session, because a commit of `session` would release the job's lock.
        with suppress(StoreUnavailableError):
            async with context.session_factory() as row_session:
                await refresh_subscription(row_session, context.clients.billing, subscription)
                await row_session.commit()
