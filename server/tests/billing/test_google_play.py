from datetime import UTC, datetime, timedelta
from urllib.parse import parse_qsl
from uuid import uuid4

import httpx
import jwt
import pytest

from dev.accounts.keys import RSA_KEY
from saltbush.billing.google_play import GooglePlayVerifier
from saltbush.billing.tiers import Tier
from saltbush.billing.verification import InvalidProofError, StoreUnavailableError, VerifiedPurchase

EXPIRY = datetime.now(UTC) + timedelta(days=3)
BUYER_ID = uuid4()


class PlayApi:
    def __init__(self):
        self.requests = []
        self.status = 200
        self.line_item = {
            "productId": "au.saltbush.app.basic",
            "expiryTime": EXPIRY.isoformat(),
            "offerPhase": {"freeTrial": {}},
        }
        self.subscription = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": str(BUYER_ID)},
            "lineItems": [self.line_item],
        }

    def handle_request(self, request):
        self.requests.append(request)
        if request.url.path == "/token":
            return httpx.Response(200, json={"access_token": "access-token", "expires_in": 3599})
        if request.headers["Authorization"] != "Bearer access-token":
            return httpx.Response(401)
        return httpx.Response(self.status, json=self.subscription)


@pytest.fixture
def play_api():
    return PlayApi()


@pytest.fixture
def verifier(settings, play_api):
    transport = httpx.MockTransport(play_api.handle_request)
    return GooglePlayVerifier(settings, httpx.AsyncClient(transport=transport))


async def test_verifies_a_trial(verifier):
    expected = VerifiedPurchase("proof", Tier.BASIC, True, EXPIRY, BUYER_ID)

    assert await verifier.verify_proof("proof") == expected


@pytest.mark.parametrize(
    ("state", "is_active"),
    [
        ("CANCELED", True),
        ("IN_GRACE_PERIOD", True),
        ("PENDING", False),
        ("PAUSED", False),
        ("ON_HOLD", False),
        ("EXPIRED", False),
    ],
)
async def test_state_decides_access(verifier, play_api, state, is_active):
    play_api.subscription["subscriptionState"] = f"SUBSCRIPTION_STATE_{state}"

    purchase = await verifier.verify_proof("proof")

    assert (purchase.expires_at > datetime.now(UTC)) == is_active


async def test_acknowledges_a_new_purchase(verifier, play_api):
    play_api.subscription["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_PENDING"

    await verifier.verify_proof("proof")

    path = play_api.requests[-1].url.path
    assert path.endswith("/purchases/subscriptions/au.saltbush.app.basic/tokens/proof:acknowledge")


async def test_reports_the_replaced_purchase(verifier, play_api):
    play_api.subscription["linkedPurchaseToken"] = "old-proof"

    assert (await verifier.verify_proof("proof")).replaced_purchase_id == "old-proof"


async def test_refuses_an_unpaid_purchase(verifier, play_api):
    del play_api.line_item["expiryTime"]

    with pytest.raises(InvalidProofError):
        await verifier.verify_proof("proof")


async def test_authenticates_as_the_service_account(verifier, play_api, settings):
    await verifier.verify_proof("proof")

    form = dict(parse_qsl(play_api.requests[0].content.decode()))
    key = jwt.Key.load(RSA_KEY.public_key(), "RS256")
    claims = jwt.decode(form["assertion"], key, audience=settings.google_token_url)
    assert claims["iss"] == settings.google_play_client_email


async def test_reuses_the_access_token(verifier, play_api):
    await verifier.verify_proof("proof")
    await verifier.verify_proof("proof")

    assert [request.url.path for request in play_api.requests].count("/token") == 1


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [(400, InvalidProofError), (410, InvalidProofError), (503, StoreUnavailableError)],
)
async def test_maps_an_api_error(verifier, play_api, status, expected_error):
    play_api.status = status

    with pytest.raises(expected_error):
        await verifier.verify_proof("proof")


async def test_does_not_log_the_purchase_token(verifier, play_api, caplog):
    play_api.status = 503

    with pytest.raises(StoreUnavailableError):
        await verifier.verify_proof("secret-token")

    assert "secret-token" not in caplog.text
