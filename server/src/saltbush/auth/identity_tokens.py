"""Verifies the identity tokens of Apple and Google."""

import asyncio
import logging
from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

import jwt

from saltbush.auth.models import IdentityProvider
from saltbush.auth.settings import APPLICATION_ID, AuthSettings
from saltbush.errors import ApiError

logger = logging.getLogger(__name__)

APPLE_ISSUER = "https://appleid.apple.com"
GOOGLE_ISSUER = "https://accounts.google.com"
KEY_REQUEST_TIMEOUT_S = 4
CLOCK_LEEWAY_S = 60

type Claims = dict[str, Any]


class InvalidIdentityError(ApiError):
    def __init__(self) -> None:
        super().__init__(400, "invalid_identity", "We couldn't confirm that sign-in. Try again.")


@dataclass(frozen=True)
class VerifiedIdentity:
    provider: IdentityProvider
    subject: str
    nonce: str
    # Set only when the provider proves that the user owns the mailbox.
    email: str | None


@dataclass(frozen=True)
class IdentityTokenVerifier:
    provider: IdentityProvider
    key_client: jwt.PyJWKClient
    issuers: list[str]
    audiences: list[str]
    is_email_proven: Callable[[Claims], bool]

    async def verify_token(self, token: str) -> VerifiedIdentity:
        try:
            claims = jwt.decode(
                token,
                await asyncio.to_thread(self.key_client.get_signing_key_from_jwt, token),
                algorithms=["RS256"],
                issuer=self.issuers,
                audience=self.audiences,
                leeway=CLOCK_LEEWAY_S,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            logger.error("Fetching the keys of provider=%s failed: %s", self.provider, error)
            message = f"We couldn't reach {self.provider.title()}. Try again, or use your email."
            raise ApiError(503, "provider_unavailable", message) from None
        except jwt.PyJWTError:
            raise InvalidIdentityError from None
        has_proven_email = "email" in claims and self.is_email_proven(claims)
        email = claims["email"].lower() if has_proven_email else None
        return VerifiedIdentity(self.provider, claims["sub"], claims["nonce"], email)


def is_email_verified(claims: Claims) -> bool:
    return claims.get("email_verified") in (True, "true")


def is_email_hosted_by_google(claims: Claims) -> bool:
    """Google checked any other address only once, and it may have changed owner since."""
    is_hosted = "hd" in claims or claims["email"].lower().endswith("@gmail.com")
    return is_hosted and is_email_verified(claims)


def create_apple_verifier(settings: AuthSettings) -> IdentityTokenVerifier:
    keys_url = f"{settings.apple_auth_url}/keys"
    return IdentityTokenVerifier(
        provider=IdentityProvider.APPLE,
        key_client=jwt.PyJWKClient(keys_url, timeout=KEY_REQUEST_TIMEOUT_S),
        issuers=[APPLE_ISSUER],
        audiences=[APPLICATION_ID],
        is_email_proven=is_email_verified,
    )


def create_google_verifier(settings: AuthSettings) -> IdentityTokenVerifier:
    return IdentityTokenVerifier(
        provider=IdentityProvider.GOOGLE,
        key_client=jwt.PyJWKClient(settings.google_keys_url, timeout=KEY_REQUEST_TIMEOUT_S),
        issuers=[GOOGLE_ISSUER, "accounts.google.com"],
        audiences=[settings.google_ios_client_id, settings.google_android_client_id],
        is_email_proven=is_email_hosted_by_google,
    )
