"""The server settings of development, tests and benchmarks."""

from dev.accounts.settings import get_account_settings
from dev.options import DevOptions
from dev.ports import get_unreachable_url
from saltbush.routing.settings import RoutingSettings
from saltbush.settings import Settings


def build_dev_settings(
    options: DevOptions, routing_settings: RoutingSettings | None = None
) -> Settings:
    """Without `routing_settings`, OSRM is unreachable."""
    routing_settings = routing_settings or RoutingSettings(
        osrm_any_url=get_unreachable_url(), osrm_prefer_sealed_url=get_unreachable_url()
    )
    return Settings(
        database_url=options.database_url,
        geodata_directory=options.geodata_directory,
        media_directory=options.media_directory,
        **routing_settings.model_dump(),
        **get_account_settings(options),
    )
