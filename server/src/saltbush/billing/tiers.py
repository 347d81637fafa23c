"""Subscription tiers and the store products that grant them."""

from enum import StrEnum


class Tier(StrEnum):
    FREE = "free"
    BASIC = "basic"
    PREMIUM = "premium"

    @property
    def rank(self) -> int:
        return list(Tier).index(self)

    def includes(self, other: "Tier") -> bool:
        return self.rank >= other.rank


TIERS_BY_PRODUCT_ID = {
    "au.saltbush.app.basic": Tier.BASIC,
    "au.saltbush.app.premium": Tier.PREMIUM,
}
