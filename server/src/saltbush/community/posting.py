"""The checks that every post passes: accepted terms, no suspension and no e-mail address."""

import re
from uuid import UUID

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.community.models import Membership
from saltbush.errors import ApiError

EMAIL_ADDRESS = re.compile(r"\w@(?:[\w-]+\.)+[a-z]{2}", re.IGNORECASE)


async def upsert_membership(session: AsyncSession, user_id: UUID, **columns: object) -> None:
    statement = insert(Membership).values(user_id=user_id, **columns)
    await session.execute(
        statement.on_conflict_do_update(index_elements=[Membership.user_id], set_=columns)
    )


async def accept_terms(session: AsyncSession, user: User) -> None:
    await upsert_membership(session, user.id, terms_accepted_at=func.now())


async def require_posting_rights(session: AsyncSession, user: User) -> None:
    membership = await session.get(Membership, user.id)
    if membership and membership.is_suspended:
        message = "A moderator has stopped this account from posting. Contact us from Settings."
        raise ApiError(403, "posting_suspended", message)
    if membership is None or membership.terms_accepted_at is None:
        raise ApiError(403, "terms_required", "Agree to the community terms to post.")


def reject_email_addresses(*texts: str) -> None:
    if any(EMAIL_ADDRESS.search(text) for text in texts):
        message = "Other travellers will see this, so please take out the email address."
        raise ApiError(422, "contains_email_address", message)
