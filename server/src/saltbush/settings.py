"""Server settings, read from environment variables of the same name in upper case."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings

from saltbush.auth.settings import AuthSettings
from saltbush.billing.settings import BillingSettings
from saltbush.guide.settings import GuideSettings
from saltbush.media.settings import MediaSettings
from saltbush.routing.settings import RoutingSettings


class DatabaseSettings(BaseSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")


class GeodataSettings(DatabaseSettings):
    geodata_directory: Path


class Settings(
    GeodataSettings, AuthSettings, BillingSettings, RoutingSettings, GuideSettings, MediaSettings
):
    """Everything that the API server needs."""
