from dataclasses import dataclass

import httpx

from saltbush.auth.apple_tokens import AppleTokenClient
from saltbush.auth.identity_tokens import (
    IdentityTokenVerifier,
    create_apple_verifier,
    create_google_verifier,
)
from saltbush.auth.mailer import Mailer
from saltbush.auth.settings import AuthSettings


@dataclass(frozen=True)
class AuthClients:
    mailer: Mailer
    apple_verifier: IdentityTokenVerifier
    google_verifier: IdentityTokenVerifier
    apple_tokens: AppleTokenClient


def create_auth_clients(settings: AuthSettings, http_client: httpx.AsyncClient) -> AuthClients:
    return AuthClients(
        mailer=Mailer(settings),
        apple_verifier=create_apple_verifier(settings),
        google_verifier=create_google_verifier(settings),
        apple_tokens=AppleTokenClient(settings, http_client),
    )
