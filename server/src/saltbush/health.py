from fastapi import APIRouter
from sqlalchemy import select

from saltbush.context import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health", status_code=204)
async def check_health(session: DatabaseSession) -> None:
    """Answers 503 while PostgreSQL is unavailable."""
    await session.execute(select(1))
