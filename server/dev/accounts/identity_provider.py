"""Stands in for Apple and Google. The server verifies its tokens as it does theirs."""

from datetime import UTC, datetime, timedelta
from typing import Any

import jwt
from fastapi import APIRouter
from jwt.algorithms import RSAAlgorithm

from dev.accounts.keys import RSA_KEY
from dev.accounts.settings import GOOGLE_CLIENT_ID
from saltbush.auth.identity_tokens import APPLE_ISSUER, GOOGLE_ISSUER, Claims
from saltbush.auth.models import IdentityProvider
from saltbush.auth.settings import APPLICATION_ID
from saltbush.schemas import ApiModel

KEY_ID = "dev-key"
KEY_SET = {"keys": [{**RSAAlgorithm.to_jwk(RSA_KEY.public_key(), as_dict=True), "kid": KEY_ID}]}
PROVIDER_CLAIMS = {
    IdentityProvider.APPLE: {"iss": APPLE_ISSUER, "aud": APPLICATION_ID},
    IdentityProvider.GOOGLE: {"iss": GOOGLE_ISSUER, "aud": GOOGLE_CLIENT_ID, "hd": "saltbush.test"},
}

router = APIRouter(prefix="/dev/identity")


class IdentityTokenRequest(ApiModel):
    provider: IdentityProvider
    subject: str
    nonce: str


def build_claims(provider: IdentityProvider, subject: str, nonce: str) -> Claims:
    return {
        **PROVIDER_CLAIMS[provider],
        "sub": subject,
        "nonce": nonce,
        "exp": datetime.now(UTC) + timedelta(minutes=10),
        "email": f"{subject}@saltbush.test",
        "email_verified": True,
    }


def sign_claims(claims: Claims) -> str:
    return jwt.encode(claims, jwt.Key.load(RSA_KEY, "RS256"), headers={"kid": KEY_ID})


@router.post("/identity-tokens")
async def create_identity_token(body: IdentityTokenRequest) -> dict[str, str]:
    return {"identityToken": sign_claims(build_claims(body.provider, body.subject, body.nonce))}


@router.get("/keys")
async def get_key_set() -> dict[str, Any]:
    return KEY_SET


@router.post("/token")
async def exchange_authorization_code() -> dict[str, str]:
    return {"refresh_token": "dev-refresh-token"}


@router.post("/revoke")
async def revoke_refresh_token() -> None:
    """Accepts any token, as Apple does."""
