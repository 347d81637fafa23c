from collections.abc import Mapping
from dataclasses import dataclass

import httpx

from saltbush.routing.osrm import OsrmClient
from saltbush.routing.schemas import RoadPreference
from saltbush.routing.settings import RoutingSettings


@dataclass(frozen=True)
class RoutingClients:
    """External services of the routing domain."""

    osrm: Mapping[RoadPreference, OsrmClient]


def create_routing_clients(
    settings: RoutingSettings, http_client: httpx.AsyncClient
) -> RoutingClients:
    return RoutingClients(
        osrm={
            RoadPreference.ANY: OsrmClient(settings.osrm_any_url, http_client),
            RoadPreference.PREFER_SEALED: OsrmClient(settings.osrm_prefer_sealed_url, http_client),
        }
    )
