from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.catalogue.entries import load_entries
from saltbush.places.merge import upsert_catalogue_places


async def seed_catalogue(session: AsyncSession) -> None:
    """Upserts the curated catalogue into the places table."""
    await upsert_catalogue_places(session, load_entries())
