"""The external services that `create_app` receives."""

from dataclasses import dataclass

import httpx

from saltbush.auth.clients import AuthClients, create_auth_clients
from saltbush.billing.clients import BillingClients, create_billing_clients
from saltbush.guide.clients import GuideClients, create_guide_clients
from saltbush.routing.clients import RoutingClients, create_routing_clients
from saltbush.settings import Settings


@dataclass(frozen=True)
class Clients:
    auth: AuthClients
    billing: BillingClients
    routing: RoutingClients
    guide: GuideClients


def create_clients(settings: Settings, http_client: httpx.AsyncClient) -> Clients:
    return Clients(
        auth=create_auth_clients(settings, http_client),
        billing=create_billing_clients(settings, http_client),
        routing=create_routing_clients(settings, http_client),
        guide=create_guide_clients(settings, http_client),
    )
