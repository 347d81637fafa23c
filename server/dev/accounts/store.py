"""The server side of the fake store. It forgets its purchases on restart, and never renews one."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4

from fastapi import APIRouter
from sqlalchemy import delete, func, update

from dev.accounts.sessions import build_subscription
from saltbush.auth.dependencies import SignedInUser
from saltbush.billing.models import Subscription
from saltbush.billing.tiers import Tier
from saltbush.billing.verification import InvalidProofError, VerifiedPurchase, get_product_tier
from saltbush.context import DatabaseSession
from saltbush.schemas import ApiModel


class FakePurchaseCreate(ApiModel):
    product_id: str
    buyer_id: UUID
    is_trial: bool
    replaced_proof: str | None = None


class TierUpdate(ApiModel):
    tier: Tier


class FakeStore:
    def __init__(self) -> None:
        self.purchases: dict[str, VerifiedPurchase] = {}

    async def verify_proof(self, proof: str) -> VerifiedPurchase:
        if proof not in self.purchases:
            raise InvalidProofError
        return self.purchases[proof]

    def delete_purchases(self, buyer_id: UUID) -> None:
        self.purchases = {
            proof: purchase
            for proof, purchase in self.purchases.items()
            if purchase.buyer_id != buyer_id
        }


def create_store_router(store: FakeStore) -> APIRouter:
    router = APIRouter(prefix="/dev/store")

    @router.post("/purchases")
    async def create_fake_purchase(body: FakePurchaseCreate) -> dict[str, str]:
        proof = str(uuid4())
        store.purchases[proof] = VerifiedPurchase(
            purchase_id=proof,
            tier=get_product_tier(body.product_id),
            is_trial=body.is_trial,
            expires_at=datetime.now(UTC) + timedelta(days=3 if body.is_trial else 30),
            buyer_id=body.buyer_id,
            replaced_purchase_id=body.replaced_proof,
        )
        return {"proof": proof}

    @router.post("/tier")
    async def set_tier(body: TierUpdate, user: SignedInUser, session: DatabaseSession) -> None:
        store.delete_purchases(user.id)
        await session.execute(delete(Subscription).filter_by(user_id=user.id))
        if body.tier != Tier.FREE:
            session.add(build_subscription(user, body.tier))

    @router.post("/trial-expiry")
    async def expire_trial(user: SignedInUser, session: DatabaseSession) -> None:
        store.delete_purchases(user.id)
        await session.execute(
            update(Subscription)
            .filter_by(user_id=user.id)
            .values(is_trial=True, expires_at=func.now())
        )

    return router
