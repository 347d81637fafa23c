import httpx
import pytest
from fastapi import FastAPI

from dev import weather

POLBLUE = {"latitude": -31.96, "longitude": 151.43}


@pytest.fixture
async def client():
    app = FastAPI()
    app.include_router(weather.router)
    base_url = "http://testserver/dev/open-meteo/v1"
    async with httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=base_url) as client:
        yield client


async def test_daily_variables_are_parallel_arrays(client):
    response = await client.get("/forecast", params=POLBLUE | {"daily": "sunrise,weather_code"})

    lengths = {name: len(values) for name, values in response.json()["daily"].items()}
    assert lengths == {"time": 7, "sunrise": 7, "weather_code": 7}


async def test_an_inland_position_has_null_waves(client):
    response = await client.get("/marine", params=POLBLUE | {"current": "wave_height"})

    assert response.json()["current"]["wave_height"] is None


@pytest.mark.parametrize("params", [{"current": "temperature"}, {"latitude": 100}])
async def test_bad_input_gives_the_error_shape(client, params):
    response = await client.get("/forecast", params=POLBLUE | params)

    assert (response.status_code, response.json()["error"]) == (400, True)
