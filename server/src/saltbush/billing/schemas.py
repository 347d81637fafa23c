from datetime import datetime

from pydantic import Field

from saltbush.billing.models import Store
from saltbush.billing.tiers import Tier
from saltbush.schemas import ApiModel


class Entitlement(ApiModel):
    """When `tier` is free, the dates are those of the last subscription, if there was one."""

    tier: Tier
    trial_ends_at: datetime | None
    expires_at: datetime | None


class PurchaseProof(ApiModel):
    store: Store
    proof: str = Field(pattern=r"^[\w-][\w.:-]*$", max_length=20_000)
