from dataclasses import dataclass

import httpx

from saltbush.routing.settings import RoutingSettings


@dataclass(frozen=True)
class RoutingClients:
    """External services of the routing domain."""


def create_routing_clients(
    settings: RoutingSettings, http_client: httpx.AsyncClient
) -> RoutingClients:
    return RoutingClients()
