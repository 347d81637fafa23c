"""Verifies purchase tokens with the Google Play Developer API."""

import logging
from datetime import UTC, datetime, timedelta
from urllib.parse import quote
from uuid import UUID

import httpx
import jwt
from pydantic import Field, ValidationError

from saltbush.auth.setting_types import load_private_key
from saltbush.auth.settings import APPLICATION_ID
from saltbush.billing.settings import BillingSettings
from saltbush.billing.verification import (
    InvalidProofError,
    StoreUnavailableError,
    VerifiedPurchase,
    get_product_tier,
)
from saltbush.schemas import ApiModel

logger = logging.getLogger(__name__)

ENTITLING_STATES = {
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
}


class LineItem(ApiModel):
    product_id: str
    expiry_time: datetime | None = None
    offer_phase: dict[str, object] = Field(default_factory=dict)


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: UUID | None = None


class PlaySubscription(ApiModel):
    subscription_state: str
    acknowledgement_state: str
    line_items: list[LineItem]
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()

    @property
    def is_entitling(self) -> bool:
        return self.subscription_state in ENTITLING_STATES

    @property
    def needs_acknowledgement(self) -> bool:
        return self.is_entitling and self.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_PENDING"


def parse_purchase(token: str, subscription: PlaySubscription) -> VerifiedPurchase:
    # An item has no expiry time until it is paid for.
    items = {item.expiry_time: item for item in subscription.line_items if item.expiry_time}
    if not items:
        raise InvalidProofError
    expiry_time = max(items)
    is_entitling = subscription.is_entitling
    return VerifiedPurchase(
        purchase_id=token,
        tier=get_product_tier(items[expiry_time].product_id),
        is_trial="freeTrial" in items[expiry_time].offer_phase,
        expires_at=expiry_time if is_entitling else min(expiry_time, datetime.now(UTC)),
        buyer_id=subscription.external_account_identifiers.obfuscated_external_account_id,
        replaced_purchase_id=subscription.linked_purchase_token if is_entitling else None,
    )


class GooglePlayVerifier:
    def __init__(self, settings: BillingSettings, http_client: httpx.AsyncClient) -> None:
        self.settings = settings
        self.http_client = http_client
        self.access_token = ""
        self.access_token_expires_at = datetime.now(UTC)

    async def verify_proof(self, proof: str) -> VerifiedPurchase:
        token = quote(proof, safe="")
        try:
            subscription = await self._fetch_subscription(token)
            purchase = parse_purchase(proof, subscription)
            if subscription.needs_acknowledgement:
                await self._acknowledge_purchase(subscription.line_items[0].product_id, token)
        except (httpx.HTTPError, ValidationError) as error:
            reason = repr(error).replace(token, "REDACTED")
            logger.error("The Google Play Developer API request failed: %s", reason)
            raise StoreUnavailableError from None
        return purchase

    async def _fetch_subscription(self, token: str) -> PlaySubscription:
        response = await self._send_request("GET", f"subscriptionsv2/tokens/{token}")
        if response.status_code in (400, 404, 410):
            raise InvalidProofError
        return PlaySubscription.model_validate_json(response.raise_for_status().content)

    async def _acknowledge_purchase(self, product_id: str, token: str) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        path = f"subscriptions/{product_id}/tokens/{token}:acknowledge"
        (await self._send_request("POST", path)).raise_for_status()

    async def _send_request(self, method: str, path: str) -> httpx.Response:
        if datetime.now(UTC) >= self.access_token_expires_at:
            await self._renew_access_token()
        url = f"{self.settings.google_play_api_url}/applications/{APPLICATION_ID}/purchases/{path}"
        headers = {"Authorization": f"Bearer {self.access_token}"}
        return await self.http_client.request(method, url, headers=headers)

    async def _renew_access_token(self) -> None:
        now = datetime.now(UTC)
        claims = {
            "iss": self.settings.google_play_client_email,
            "scope": "https://www.googleapis.com/auth/androidpublisher",
            "aud": self.settings.google_token_url,
            "iat": now,
            "exp": now + timedelta(hours=1),
        }
        key = load_private_key(self.settings.google_play_private_key, "RS256")
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, key),
        }
        response = await self.http_client.post(self.settings.google_token_url, data=form)
        grant = response.raise_for_status().json()
        self.access_token = grant["access_token"]
        self.access_token_expires_at = now + timedelta(seconds=grant["expires_in"] - 60)
