from dataclasses import dataclass

import httpx

from saltbush.billing.settings import BillingSettings


@dataclass(frozen=True)
class BillingClients:
    """External services of the billing domain."""


def create_billing_clients(
    settings: BillingSettings, http_client: httpx.AsyncClient
) -> BillingClients:
    return BillingClients()
