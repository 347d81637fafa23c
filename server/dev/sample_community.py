from sqlalchemy.ext.asyncio import AsyncSession


async def seed_sample_community(session: AsyncSession) -> None:
    """Adds sample reviews, comments and shared itineraries."""
