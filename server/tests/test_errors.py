import pytest

from saltbush.api import MAX_REQUEST_BYTES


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
