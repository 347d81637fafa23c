from datetime import timedelta

from fastapi import APIRouter, Depends

from saltbush.auth.dependencies import SignedInUser
from saltbush.billing.entitlements import load_entitlement
from saltbush.billing.schemas import Entitlement, PurchaseProof
from saltbush.billing.subscriptions import record_purchase, refresh_just_expired_subscriptions
from saltbush.context import Context, DatabaseSession
from saltbush.errors import ApiError
from saltbush.rate_limits import RateLimit

PURCHASE_LIMIT = RateLimit("purchases", max_requests=60, window=timedelta(minutes=15))

router = APIRouter(tags=["billing"])


@router.get("/me/entitlement")
async def get_entitlement(
    user: SignedInUser, session: DatabaseSession, context: Context
) -> Entitlement:
    await refresh_just_expired_subscriptions(session, context.clients.billing, user.id)
    return await load_entitlement(session, user.id)


@router.post("/me/purchases", dependencies=[Depends(PURCHASE_LIMIT)])
async def submit_purchase(
    body: PurchaseProof, user: SignedInUser, session: DatabaseSession, context: Context
) -> Entitlement:
    clients = context.clients.billing
    owner_id = await record_purchase(session, clients, body.store, body.proof, user.id)
    if owner_id != user.id:
        message = "That subscription belongs to another Saltbush account. Sign in to it instead."
        raise ApiError(409, "purchase_of_another_user", message)
    return await load_entitlement(session, user.id)
