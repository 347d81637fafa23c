import asyncio
import re
from datetime import timedelta

import pytest
from sqlalchemy import select, update

from dev.ports import reserve_closed_port
from saltbush.auth.email_codes import hash_code
from saltbush.auth.models import EmailCode

EMAIL = "camper@saltbush.test"


@pytest.fixture
def settings(settings, mailbox):
    return settings.model_copy(update={"smtp_port": mailbox.port})


@pytest.fixture
async def received(client, mailbox):
    await request_link(client)
    return mailbox.emails[0]


def request_link(client, email=EMAIL):
    return client.post("/auth/email-links", json={"email": email})


def redeem_code(client, code, email=EMAIL):
    return client.post("/auth/email", json={"email": email, "code": code})


async def test_code_starts_a_session(client, received):
    token = (await redeem_code(client, received.code)).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


async def test_default_display_name_holds_no_address(client, received):
    user = (await redeem_code(client, received.code)).json()["user"]

    assert re.fullmatch(r"Traveller \d{4}", user["displayName"])


async def test_address_is_matched_in_any_case(client, mailbox, create_account):
    account = await create_account(email=EMAIL)
    await request_link(client, " Camper@Saltbush.TEST ")

    response = await redeem_code(client, mailbox.emails[0].code)

    assert response.json()["user"]["id"] == str(account.user.id)


@pytest.mark.parametrize("typed_code", ["ab01 cd1z", " AB01CD1Z ", "ABOI-CDLZ"])
def test_code_is_matched_as_people_type_it(settings, typed_code):
    assert hash_code(settings, EMAIL, typed_code) == hash_code(settings, EMAIL, "AB01-CD1Z")


async def test_code_is_not_stored_in_plain_text(session, received):
    stored_value = await session.scalar(select(EmailCode.code_hash))

    assert re.fullmatch(r"[0-9a-f]{64}", stored_value)


async def test_only_one_of_concurrent_redemptions_succeeds(client, received):
    responses = await asyncio.gather(*(redeem_code(client, received.code) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [200] + [400] * 19


@pytest.mark.parametrize(("age_min", "expected_status"), [(14, 200), (15, 400)])
async def test_code_expires_after_15_minutes(client, session, received, age_min, expected_status):
    new_expiry = EmailCode.expires_at - timedelta(minutes=age_min)
    await session.execute(update(EmailCode).values(expires_at=new_expiry))
    await session.commit()

    assert (await redeem_code(client, received.code)).status_code == expected_status


async def test_code_is_bound_to_its_address(client, received):
    response = await redeem_code(client, received.code, "other@saltbush.test")

    assert response.json()["code"] == "invalid_code"


async def test_opening_the_link_does_not_consume_the_code(client, received):
    await client.get(received.link)

    assert (await redeem_code(client, received.code)).status_code == 200


async def test_link_leads_to_the_app(client, settings, received):
    response = await client.get(received.link)

    assert f'href="{settings.app_sign_in_url}?code={received.code}"' in response.text


async def test_link_page_refuses_markup_as_a_code(client):
    assert (await client.get("/sign-in", params={"code": "<b>code</b>"})).status_code == 422


async def test_reply_does_not_reveal_an_account(client, create_account):
    await create_account(email=EMAIL)

    known = await request_link(client)
    unknown = await request_link(client, "unknown@saltbush.test")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_sixth_link_to_one_address_is_refused(client):
    statuses = [(await request_link(client)).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


@pytest.mark.parametrize("email", ["", "camper", f"{EMAIL}\r\nBcc: other@saltbush.test"])
async def test_refuses_a_malformed_address(client, email):
    assert (await request_link(client, email)).status_code == 422


@pytest.mark.parametrize("local_part", ["=?utf-8?q?a=0Ab?=", "=?x?q??=", "=?utf-8?q?camper?="])
async def test_refuses_an_address_with_an_encoded_word(client, local_part):
    assert (await request_link(client, f"{local_part}@saltbush.test")).status_code == 422


async def test_reports_an_unreachable_mail_server(client, settings):
    settings.smtp_port = reserve_closed_port()

    assert (await request_link(client)).json()["code"] == "mail_unavailable"


async def test_sends_nothing_when_required_tls_is_not_offered(client, settings, mailbox):
    settings.smtp_security = "starttls"

    await request_link(client)

    assert mailbox.emails == []
