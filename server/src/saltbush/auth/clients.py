from dataclasses import dataclass

import httpx

from saltbush.auth.settings import AuthSettings


@dataclass(frozen=True)
class AuthClients:
    """External services of the auth domain."""


def create_auth_clients(settings: AuthSettings, http_client: httpx.AsyncClient) -> AuthClients:
    return AuthClients()
