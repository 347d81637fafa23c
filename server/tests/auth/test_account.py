from datetime import UTC, datetime, timedelta

import jwt
import pytest
from sqlalchemy import select, update

from saltbush.auth.models import User, UserSession
from saltbush.auth.sessions import start_session
from saltbush.database import Base


async def age_sessions(session, days):
    new_expiry = UserSession.expires_at - timedelta(days=days)
    await session.execute(update(UserSession).values(expires_at=new_expiry))
    await session.commit()


async def test_returns_the_signed_in_user(client, free_account):
    response = await client.get("/me", headers=free_account.headers)

    assert response.json()["id"] == str(free_account.user.id)


async def test_session_survives_a_year_offline(client, session, free_account):
    await age_sessions(session, days=365)

    assert (await client.get("/me", headers=free_account.headers)).status_code == 200


async def test_idle_session_expires(client, session, free_account):
    await age_sessions(session, days=401)

    assert (await client.get("/me", headers=free_account.headers)).status_code == 401


async def test_reading_the_account_extends_the_session(client, session, free_account):
    await age_sessions(session, days=399)

    await client.get("/me", headers=free_account.headers)

    expires_at = await session.scalar(select(UserSession.expires_at))
    assert expires_at > datetime.now(UTC) + timedelta(days=399)


async def test_refuses_a_token_signed_with_another_secret(client, free_account):
    claims = jwt.decode(free_account.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.from_secret("another secret of at least 32 bytes"))

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.status_code == 401


async def test_sign_out_revokes_the_token(client, free_account):
    await client.delete("/me/session", headers=free_account.headers)

    assert (await client.get("/me", headers=free_account.headers)).status_code == 401


async def test_sign_out_keeps_other_devices_signed_in(client, session, settings, free_account):
    other_session = await start_session(session, settings, free_account.user)
    await session.commit()

    await client.delete("/me/session", headers={"Authorization": f"Bearer {other_session.token}"})

    assert (await client.get("/me", headers=free_account.headers)).status_code == 200


@pytest.mark.parametrize(
    ("name", "expected"),
    [("  Dusty \n Rover ", "Dusty Rover"), ("Zoë 👨‍👩‍👧", "Zoë 👨‍👩‍👧"), ("<b>Al", "<b>Al")],
)
async def test_stores_a_normalised_display_name(client, free_account, name, expected):
    await client.patch("/me", json={"displayName": name}, headers=free_account.headers)

    assert (await client.get("/me", headers=free_account.headers)).json()["displayName"] == expected


@pytest.mark.parametrize("name", ["", "   ", "...", "x" * 41, "a\x00b", "a\u202eb"])
async def test_refuses_an_unusable_display_name(client, free_account, name):
    response = await client.patch("/me", json={"displayName": name}, headers=free_account.headers)

    assert response.status_code == 422


async def test_deletion_revokes_the_token(client, premium_account):
    await client.delete("/me", headers=premium_account.headers)

    assert (await client.get("/me", headers=premium_account.headers)).status_code == 401


async def test_deletion_removes_only_the_caller(client, session, free_account, basic_account):
    await client.delete("/me", headers=basic_account.headers)

    assert (await session.scalars(select(User.id))).all() == [free_account.user.id]


def test_every_reference_to_a_user_is_deleted_or_cleared_with_the_user():
    blocking_columns = [
        str(key.parent)
        for table in Base.metadata.tables.values()
        for key in table.foreign_keys
        if key.references(User.__table__) and key.ondelete not in ("CASCADE", "SET NULL")
    ]

    assert blocking_columns == []


async def test_deletion_page_gives_the_support_address(client, settings):
    response = await client.get("/account-deletion")

    assert f"mailto:{settings.support_email}" in response.text
