from base64 import b64encode
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

from dev.accounts.keys import EC_KEY, issue_certificate
from saltbush.billing.app_store import AppStoreVerifier
from saltbush.billing.tiers import Tier
from saltbush.billing.verification import InvalidProofError, StoreUnavailableError, VerifiedPurchase

# Apple's library passes PyJWT its keys in a deprecated form.
pytestmark = pytest.mark.filterwarnings("ignore:Passing a key that is not a jwt.Key")

NOW = datetime.now(UTC).replace(microsecond=0)
EXPIRY = NOW + timedelta(days=3)
BUYER_ID = uuid4()
GRACE_PERIOD_STATUS = 4
REVOKED_STATUS = 5


def convert_to_ms(moment):
    return int(moment.timestamp() * 1000)


def sign_payload(payload, key=EC_KEY):
    chain = [
        issue_certificate("Leaf", "Intermediate", key, "1.2.840.113635.100.6.11.1"),
        issue_certificate("Intermediate", "Root", key, "1.2.840.113635.100.6.2.1"),
        issue_certificate("Root", "Root", key),
    ]
    x5c = [b64encode(certificate.public_bytes(Encoding.DER)).decode() for certificate in chain]
    claims = {"environment": "Production"} | payload
    return jwt.encode(claims, jwt.Key.load(key, "ES256"), headers={"x5c": x5c})


def sign_transaction(key=EC_KEY, **fields):
    transaction = {
        "originalTransactionId": "1000",
        "bundleId": "au.saltbush.app",
        "productId": "au.saltbush.app.premium",
        "expiresDate": convert_to_ms(EXPIRY),
        "appAccountToken": str(BUYER_ID),
        "offerDiscountType": "FREE_TRIAL",
    }
    return sign_payload(transaction | fields, key)


def build_status_response(transaction, **fields):
    item = {"originalTransactionId": "1000", "status": 1, "signedTransactionInfo": transaction}
    return httpx.Response(200, json={"data": [{"lastTransactions": [item | fields]}]})


@pytest.fixture
def requests():
    return []


@pytest.fixture
def verify_proof(settings, requests):
    def verify(proof, response):
        def handle_request(request):
            requests.append(request)
            return response

        http_client = httpx.AsyncClient(transport=httpx.MockTransport(handle_request))
        return AppStoreVerifier(settings, http_client).verify_proof(proof)

    return verify


async def test_verifies_a_trial(verify_proof):
    proof = sign_transaction()

    purchase = await verify_proof(proof, build_status_response(proof))

    assert purchase == VerifiedPurchase("1000", Tier.PREMIUM, True, EXPIRY, BUYER_ID)


async def test_old_proof_of_a_refunded_purchase_ends_at_the_refund(verify_proof):
    refunded = sign_transaction(revocationDate=convert_to_ms(NOW))

    purchase = await verify_proof(
        sign_transaction(), build_status_response(refunded, status=REVOKED_STATUS)
    )

    assert purchase.expires_at == NOW


async def test_access_lasts_through_the_grace_period(verify_proof):
    proof = sign_transaction(expiresDate=convert_to_ms(NOW))
    renewal = sign_payload({"gracePeriodExpiresDate": convert_to_ms(EXPIRY)})
    response = build_status_response(proof, status=GRACE_PERIOD_STATUS, signedRenewalInfo=renewal)

    assert (await verify_proof(proof, response)).expires_at == EXPIRY


async def test_checks_a_sandbox_purchase_in_the_sandbox(verify_proof, requests):
    proof = sign_transaction(environment="Sandbox")

    await verify_proof(proof, build_status_response(proof))

    assert ["sandbox" in request.url.host for request in requests] == [True]


@pytest.mark.parametrize(
    "fields",
    [
        {"key": ec.generate_private_key(ec.SECP256R1())},
        {"bundleId": "au.another.app"},
        {"productId": "au.saltbush.app.unknown"},
        {"environment": "Xcode"},
    ],
    ids=lambda fields: next(iter(fields)),
)
async def test_refuses_a_foreign_transaction(verify_proof, fields):
    proof = sign_transaction(**fields)

    with pytest.raises(InvalidProofError):
        await verify_proof(proof, build_status_response(proof))


async def test_refuses_a_proof_that_is_not_a_jws(verify_proof):
    with pytest.raises(InvalidProofError):
        await verify_proof("not-a-jws", build_status_response(sign_transaction()))


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [(404, InvalidProofError), (401, StoreUnavailableError), (500, StoreUnavailableError)],
)
async def test_maps_an_api_error(verify_proof, status, expected_error):
    with pytest.raises(expected_error):
        await verify_proof(sign_transaction(), httpx.Response(status))
