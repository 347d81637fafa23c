import httpx
import pytest
from sqlalchemy import delete

from saltbush.api import MAX_REQUEST_BYTES
from saltbush.auth.dependencies import SignedInUser
from saltbush.auth.models import User
from saltbush.auth.sessions import start_session
from saltbush.context import DatabaseSession


async def test_unknown_path_has_an_error_body(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_validation_error_names_the_field(client):
    response = await client.post("/plans", json={"dayCount": 0})

    assert response.json()["message"].startswith("body.dayCount: ")


async def test_body_above_the_size_limit_is_refused(client):
    response = await client.post("/route", content=b" " * (MAX_REQUEST_BYTES + 1))

    assert response.status_code == 413


async def test_deeply_nested_json_is_refused(client):
    headers = {"Content-Type": "application/json"}

    response = await client.post("/route", content=b"[" * 100_000, headers=headers)

    assert response.is_client_error


async def test_unexpected_error_has_an_error_body(app):
    @app.get("/failing")
    async def raise_error():
        raise RuntimeError

    transport = httpx.ASGITransport(app, raise_app_exceptions=False)
    async with httpx.AsyncClient(transport=transport) as client:
        response = await client.get("http://testserver/failing")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")


async def test_write_for_a_concurrently_deleted_user_is_answered_with_409(
    app, client, session, settings, free_account
):
    @app.post("/write")
    async def write_after_deletion(user: SignedInUser, request_session: DatabaseSession):
        await session.execute(delete(User))
        await session.commit()
        await start_session(request_session, settings, user)

    assert (await client.post("/write", headers=free_account.headers)).status_code == 409


async def test_health_check_succeeds_with_a_reachable_database(client):
    assert (await client.get("/health")).status_code == 204


class TestUnreachableDatabase:
    @pytest.fixture
    def settings(self, settings, unreachable_url):
        database_url = unreachable_url.replace("http", "postgresql") + "/saltbush"
        return settings.model_copy(update={"database_url": database_url})

    async def test_request_is_answered_with_503(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["code"]) == (503, "unavailable")
