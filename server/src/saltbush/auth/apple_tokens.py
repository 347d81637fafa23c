"""Obtains and revokes Apple's refresh tokens. A failure blocks neither sign-in nor deletion."""

import logging
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import httpx
import jwt

from saltbush.auth.identity_tokens import APPLE_ISSUER
from saltbush.auth.setting_types import load_private_key
from saltbush.auth.settings import APPLICATION_ID, AuthSettings

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class AppleTokenClient:
    settings: AuthSettings
    http_client: httpx.AsyncClient

    async def fetch_refresh_token(self, authorization_code: str) -> str | None:
        form = {"grant_type": "authorization_code", "code": authorization_code}
        response = await self._post_form("token", form)
        return response.json().get("refresh_token") if response else None

    async def revoke_refresh_token(self, refresh_token: str) -> None:
        await self._post_form(
            "revoke", {"token": refresh_token, "token_type_hint": "refresh_token"}
        )

    async def _post_form(self, endpoint: str, form: dict[str, str]) -> httpx.Response | None:
        credentials = {"client_id": APPLICATION_ID, "client_secret": self._sign_client_secret()}
        url = f"{self.settings.apple_auth_url}/{endpoint}"
        try:
            response = await self.http_client.post(url, data=form | credentials)
            return response.raise_for_status()
        except httpx.HTTPError as error:
            logger.error("POST %s failed: %r", url, error)
            return None

    def _sign_client_secret(self) -> str:
        now = datetime.now(UTC)
        claims = {
            "iss": self.settings.apple_team_id,
            "sub": APPLICATION_ID,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + timedelta(minutes=5),
        }
        key = load_private_key(self.settings.apple_sign_in_private_key, "ES256")
        return jwt.encode(claims, key, headers={"kid": self.settings.apple_sign_in_key_id})
