from fastapi import APIRouter

from saltbush import rate_limits  # noqa: F401
from saltbush.auth.account_deletion import delete_user
from saltbush.auth.dependencies import SessionId, SignedInUser
from saltbush.auth.schemas import UserRead
from saltbush.auth.sessions import extend_session
from saltbush.context import Context, DatabaseSession

router = APIRouter(tags=["auth"])


@router.get("/me")
async def get_account(
    user: SignedInUser, session_id: SessionId, session: DatabaseSession
) -> UserRead:
    """Also restarts the session's idle timeout."""
    await extend_session(session, session_id)
    return UserRead.model_validate(user)


@router.delete("/me", status_code=204)
async def delete_account(user: SignedInUser, session: DatabaseSession, context: Context) -> None:
    await delete_user(session, context, user)
