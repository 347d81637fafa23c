"""Users whose posts a viewer has chosen not to see."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, delete, exists, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.community.models import Block
from saltbush.community.pagination import fetch_page
from saltbush.community.schemas import Author, PageQuery
from saltbush.errors import ApiError
from saltbush.schemas import Page


def build_unblocked_filter(
    viewer: User | None, author_id: SQLColumnExpression[UUID | None]
) -> ColumnElement[bool]:
    if viewer is None:
        return true()
    return ~exists().where(Block.blocker_id == viewer.id, Block.blocked_id == author_id)


async def require_unblocked(session: AsyncSession, user: User, author_id: UUID) -> None:
    """Raises a 403 if the user `author_id` has blocked `user`."""
    if await session.get(Block, (author_id, user.id)):
        raise ApiError(403, "blocked", "You can't rate or comment on this trip.")


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise ApiError(404, "user_not_found", "We couldn't find that traveller.")
    return user


async def add_block(session: AsyncSession, user: User, blocked_id: UUID) -> None:
    if blocked_id == user.id:
        raise ApiError(422, "own_account", "You can't block yourself.")
    await get_user(session, blocked_id)
    statement = insert(Block).values(blocker_id=user.id, blocked_id=blocked_id)
    await session.execute(statement.on_conflict_do_nothing())


async def remove_block(session: AsyncSession, user: User, blocked_id: UUID) -> None:
    await session.execute(delete(Block).filter_by(blocker_id=user.id, blocked_id=blocked_id))


async def list_blocked_users(session: AsyncSession, user: User, query: PageQuery) -> Page[Author]:
    statement = select(Block).where(Block.blocker_id == user.id)
    blocks, next_cursor = await fetch_page(session, statement, [Block.blocked_id], query)
    items = [Author.model_validate(block.blocked_user) for block in blocks]
    return Page(items=items, next_cursor=next_cursor)
