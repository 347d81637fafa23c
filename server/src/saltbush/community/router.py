from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from saltbush.auth.dependencies import SignedInUser
from saltbush.community import blocks, posts_router, sharing_router, submissions_router
from saltbush.community.posting import accept_terms
from saltbush.community.schemas import Author, PageQuery
from saltbush.context import DatabaseSession
from saltbush.schemas import Page

router = APIRouter(tags=["community"])
router.include_router(posts_router.router)
router.include_router(sharing_router.router)
router.include_router(submissions_router.router)


@router.put("/me/community-terms", status_code=204)
async def accept_community_terms(user: SignedInUser, session: DatabaseSession) -> None:
    await accept_terms(session, user)


@router.get("/me/blocks")
async def list_blocked_users(
    query: Annotated[PageQuery, Query()], user: SignedInUser, session: DatabaseSession
) -> Page[Author]:
    return await blocks.list_blocked_users(session, user, query)


@router.put("/me/blocks/{user_id}", status_code=204)
async def block_user(user_id: UUID, user: SignedInUser, session: DatabaseSession) -> None:
    await blocks.add_block(session, user, user_id)


@router.delete("/me/blocks/{user_id}", status_code=204)
async def unblock_user(user_id: UUID, user: SignedInUser, session: DatabaseSession) -> None:
    await blocks.remove_block(session, user, user_id)
