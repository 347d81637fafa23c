"""Queries that reviews, comments and shared itineraries have in common."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.auth.models import User
from saltbush.community.blocks import build_unblocked_filter
from saltbush.community.models import Post
from saltbush.community.schemas import PostStatus
from saltbush.errors import ApiError
from saltbush.places.models import Place


class PostNotFoundError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "post_not_found", "That's no longer in the community.")


def select_visible_posts[Model: Post](model: type[Model], viewer: User | None) -> Select[Model]:
    return select(model).where(
        model.status != PostStatus.HIDDEN, build_unblocked_filter(viewer, model.user_id)
    )


async def get_own_post[Model: Post](
    session: AsyncSession, model: type[Model], user: User, post_id: UUID
) -> Model:
    """Raises a 404 for a different author's post too."""
    post = await session.get(model, post_id)
    if post is None or post.user_id != user.id:
        raise PostNotFoundError
    return post


async def lock_rows(
    session: AsyncSession, model: type[Post | Place | User], *row_ids: UUID
) -> None:
    """Locks `row_ids` until the transaction ends, in id order to prevent deadlocks."""
    statement = select(model.id).where(model.id.in_(row_ids)).order_by(model.id)
    await session.execute(statement.with_for_update(key_share=True))
