from fastapi import APIRouter

from saltbush.auth import pages_router, sign_in_router
from saltbush.auth.account_deletion import delete_user
from saltbush.auth.dependencies import SessionId, SignedInUser
from saltbush.auth.schemas import UserRead, UserUpdate
from saltbush.auth.sessions import extend_session, revoke_session
from saltbush.context import Context, DatabaseSession

router = APIRouter(tags=["auth"])
router.include_router(sign_in_router.router)
router.include_router(pages_router.router)


@router.get("/me")
async def get_account(
    user: SignedInUser, session_id: SessionId, session: DatabaseSession
) -> UserRead:
    """Also restarts the session's idle timeout."""
    await extend_session(session, session_id)
    return UserRead.model_validate(user)


@router.patch("/me")
async def update_account(body: UserUpdate, user: SignedInUser) -> UserRead:
    user.display_name = body.display_name
    return UserRead.model_validate(user)


@router.delete("/me", status_code=204)
async def delete_account(user: SignedInUser, session: DatabaseSession, context: Context) -> None:
    await delete_user(session, context, user)


@router.delete("/me/session", status_code=204)
async def delete_session(session_id: SessionId, session: DatabaseSession) -> None:
    await revoke_session(session, session_id)
