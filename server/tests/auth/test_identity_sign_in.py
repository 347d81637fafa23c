import asyncio
import json
from datetime import UTC, datetime, timedelta

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from dev.accounts.identity_provider import KEY_ID
from dev.accounts.keys import EC_KEY

OTHER_KEY = jwt.Key.load(rsa.generate_private_key(65537, 2048), "RS256")
HMAC_KEY = jwt.Key.from_secret("a secret that is at least 32 bytes long")

for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])


@pytest.fixture
def provider_url(identity_server):
    return identity_server.url


@pytest.fixture
def settings(settings, provider_url):
    urls = {"apple_auth_url": provider_url, "google_keys_url": f"{provider_url}/keys"}
    return settings.model_copy(update=urls)


def get_user_id(response):
    return response.json()["user"]["id"]


@for_each_provider
async def test_valid_token_starts_a_session(client, sign_in_with, provider):
    token = (await sign_in_with(provider)).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 200


@for_each_provider
@pytest.mark.parametrize(
    "claims",
    [
        {"iss": "https://issuer.saltbush.test"},
        {"aud": "another-app"},
        {"exp": datetime.now(UTC) - timedelta(minutes=2)},
        {"exp": None},
        {"sub": None},
        {"nonce": "never-issued"},
        {"nonce": None},
    ],
)
async def test_refuses_a_wrong_or_missing_claim(sign_in_with, provider, claims):
    assert (await sign_in_with(provider, **claims)).json()["code"] == "invalid_identity"


@for_each_provider
@pytest.mark.parametrize(
    ("key", "key_id"), [(OTHER_KEY, KEY_ID), (OTHER_KEY, "unknown"), (HMAC_KEY, KEY_ID)]
)
async def test_refuses_a_token_signed_with_another_key(sign_in_with, provider, key, key_id):
    response = await sign_in_with(
        provider, sign=lambda claims: jwt.encode(claims, key, headers={"kid": key_id})
    )

    assert response.json()["code"] == "invalid_identity"


@for_each_provider
async def test_refuses_a_replayed_token(client, sign_in_with, provider):
    body = json.loads((await sign_in_with(provider)).request.content)

    assert (await client.post(f"/auth/{provider}", json=body)).status_code == 400


async def test_accepts_the_android_client_of_google(sign_in_with, settings):
    assert (await sign_in_with("google", aud=settings.google_android_client_id)).status_code == 200


async def test_recognises_a_returning_user_without_an_address(sign_in_with):
    first = await sign_in_with("apple")

    assert get_user_id(await sign_in_with("apple", email=None)) == get_user_id(first)


async def test_concurrent_first_sign_ins_create_one_user(sign_in_with):
    responses = await asyncio.gather(*(sign_in_with("google", email=None) for _ in range(5)))

    assert len({get_user_id(response) for response in responses}) == 1


@pytest.mark.parametrize(
    ("provider", "claims", "is_linked"),
    [
        ("apple", {"email_verified": True}, True),
        ("apple", {"email_verified": "true"}, True),
        ("apple", {"email_verified": "false"}, False),
        ("google", {"hd": "saltbush.test"}, True),
        ("google", {"hd": None}, False),
        ("google", {"email_verified": False}, False),
        ("google", {"hd": None, "email": "Traveller@gmail.com"}, True),
    ],
)
async def test_links_only_on_a_proven_address(
    sign_in_with, create_account, provider, claims, is_linked
):
    account = await create_account(email=claims.get("email", "traveller@saltbush.test").lower())

    response = await sign_in_with(provider, **claims)

    assert (get_user_id(response) == str(account.user.id)) == is_linked


async def test_does_not_store_an_unproven_address(sign_in_with):
    assert (await sign_in_with("google", hd=None)).json()["user"]["email"] is None


async def test_signs_the_apple_client_secret(sign_in_with, identity_server, settings):
    await sign_in_with("apple")

    claims = jwt.decode(
        identity_server.forms["/token"]["client_secret"],
        jwt.Key.load(EC_KEY.public_key(), "ES256"),
        audience="https://appleid.apple.com",
    )
    assert (claims["iss"], claims["sub"]) == (settings.apple_team_id, "au.saltbush.app")


async def test_deletion_revokes_the_apple_refresh_token(client, sign_in_with, identity_server):
    token = (await sign_in_with("apple")).json()["token"]

    await client.delete("/me", headers={"Authorization": f"Bearer {token}"})

    assert identity_server.forms["/revoke"]["token"] == "apple-refresh-token"


async def test_failed_revocation_does_not_block_deletion(client, sign_in_with, identity_server):
    token = (await sign_in_with("apple")).json()["token"]
    identity_server.post_status = 503

    response = await client.delete("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 204


class TestUnreachableProvider:
    @pytest.fixture
    def provider_url(self, unreachable_url):
        return unreachable_url

    @for_each_provider
    async def test_reports_the_outage(self, sign_in_with, provider):
        assert (await sign_in_with(provider)).json()["code"] == "provider_unavailable"
