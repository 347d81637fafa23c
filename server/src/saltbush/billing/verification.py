"""What the server asks of a store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from saltbush.billing.tiers import TIERS_BY_PRODUCT_ID, Tier
from saltbush.errors import ApiError


class InvalidProofError(ApiError):
    def __init__(self) -> None:
        super().__init__(422, "invalid_proof", "The store didn't recognise that purchase.")


class StoreUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "We couldn't check your subscription with the store. Try again in a moment."
        super().__init__(503, "store_unavailable", message)


@dataclass(frozen=True)
class VerifiedPurchase:
    purchase_id: str
    tier: Tier
    is_trial: bool
    # The end of access: in the past once a purchase is refunded, paused or on hold.
    expires_at: datetime
    # The user id that the app passed to the store when buying.
    buyer_id: UUID | None
    replaced_purchase_id: str | None = None


class ProofVerifier(Protocol):
    async def verify_proof(self, proof: str) -> VerifiedPurchase:
        """Returns the purchase's current state, however old `proof` is."""


def get_product_tier(product_id: str | None) -> Tier:
    if product_id not in TIERS_BY_PRODUCT_ID:
        raise InvalidProofError
    return TIERS_BY_PRODUCT_ID[product_id]
