from fastapi import APIRouter

from saltbush.auth.dependencies import SignedInUser
from saltbush.billing.entitlements import load_entitlement
from saltbush.billing.schemas import Entitlement
from saltbush.context import DatabaseSession

router = APIRouter(tags=["billing"])


@router.get("/me/entitlement")
async def get_entitlement(user: SignedInUser, session: DatabaseSession) -> Entitlement:
    return await load_entitlement(session, user.id)
