from collections.abc import Mapping
from dataclasses import dataclass

import httpx

from saltbush.billing.app_store import AppStoreVerifier
from saltbush.billing.google_play import GooglePlayVerifier
from saltbush.billing.models import Store
from saltbush.billing.settings import BillingSettings
from saltbush.billing.verification import ProofVerifier, VerifiedPurchase


@dataclass(frozen=True)
class BillingClients:
    verifiers: Mapping[Store, ProofVerifier]

    async def verify_proof(self, store: Store, proof: str) -> VerifiedPurchase:
        return await self.verifiers[store].verify_proof(proof)


def create_billing_clients(
    settings: BillingSettings, http_client: httpx.AsyncClient
) -> BillingClients:
    return BillingClients(
        {
            Store.APP_STORE: AppStoreVerifier(settings, http_client),
            Store.GOOGLE_PLAY: GooglePlayVerifier(settings, http_client),
        }
    )
