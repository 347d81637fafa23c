from sqlalchemy.ext.asyncio import AsyncSession

from saltbush.catalogue.entries import load_entries
from saltbush.community.duplicate_places import move_posts_of_retired_duplicates
from saltbush.places.merge import upsert_catalogue_places


async def seed_catalogue(session: AsyncSession) -> None:
    """Upserts the curated catalogue into the places table."""
    await upsert_catalogue_places(session, load_entries())
    await move_posts_of_retired_duplicates(session)
