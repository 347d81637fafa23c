"""Test accounts, and the route that signs in to them without a credential."""

from datetime import UTC, datetime, timedelta
from typing import Literal
from uuid import uuid4

from fastapi import APIRouter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.auth.schemas import SessionRead
from saltbush.auth.sessions import start_session
from saltbush.billing.models import Store, Subscription
from saltbush.billing.tiers import Tier
from saltbush.context import Context, DatabaseSession
from saltbush.schemas import ApiModel

type AccountName = Literal["free", "basic", "premium", "premium2", "premium3", "moderator"]

ACCOUNT_TIERS: dict[AccountName, Tier] = {
    "free": Tier.FREE,
    "basic": Tier.BASIC,
    "premium": Tier.PREMIUM,
    "premium2": Tier.PREMIUM,
    "premium3": Tier.PREMIUM,
    "moderator": Tier.PREMIUM,
}

router = APIRouter(prefix="/dev")


class DevSessionCreate(ApiModel):
    account: AccountName
    # Creates a new user with the account's rights, so that tests share no state.
    is_isolated: bool = False


def build_subscription(user: User, tier: Tier) -> Subscription:
    purchase_id = str(uuid4())
    return Subscription(
        store=Store.APP_STORE,
        purchase_id=purchase_id,
        user_id=user.id,
        proof=purchase_id,
        tier=tier,
        is_trial=False,
        expires_at=datetime.now(UTC) + timedelta(days=365),
    )


async def add_user(session: AsyncSession, user: User, tier: Tier) -> User:
    session.add(user)
    await session.flush()
    if tier != Tier.FREE:
        session.add(build_subscription(user, tier))
    return user


async def get_or_create_test_user(session: AsyncSession, account: AccountName) -> User:
    email = f"{account}@saltbush.test"
    if existing_user := await session.scalar(select(User).where(User.email == email)):
        return existing_user
    user = User(email=email, display_name=f"Test {account}", is_moderator=account == "moderator")
    return await add_user(session, user, ACCOUNT_TIERS[account])


@router.post("/sessions")
async def create_dev_session(
    body: DevSessionCreate, session: DatabaseSession, context: Context
) -> SessionRead:
    if body.is_isolated:
        user = User(email=None, is_moderator=body.account == "moderator")
        await add_user(session, user, ACCOUNT_TIERS[body.account])
    else:
        user = await get_or_create_test_user(session, body.account)
    return await start_session(session, context.settings, user)
