from sqlalchemy.ext.asyncio import AsyncSession


async def seed_catalogue(session: AsyncSession) -> None:
    """Upserts the curated catalogue into the places table."""
