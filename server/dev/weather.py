"""A stand-in for Open-Meteo: its HTTP shapes, with values derived from position and date."""

import math
from collections.abc import Mapping
from datetime import UTC, date, datetime, time, timedelta, timezone
from random import Random
from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from fastapi import APIRouter, Request
from fastapi.responses import JSONResponse
from pydantic import BaseModel, BeforeValidator, Field

from saltbush.geo import Latitude, Longitude
from saltbush.land import is_on_land, measure_coast_distance_km
from saltbush.places.time_zones import find_time_zone

CURRENT_INTERVAL_S = 900
MARINE_REACH_KM = 18
RAIN_MM_BY_WEATHER_CODE = {0: 0, 1: 0, 2: 0, 3: 0, 61: 3.2, 80: 6.5, 95: 18.4}
WEATHER_CODE_WEIGHTS = [5, 4, 5, 2, 1, 2, 1]

type Measurements = Mapping[str, float | datetime | None]
VariableNames = Annotated[list[str], BeforeValidator(lambda names: names.split(","))]

router = APIRouter(prefix="/dev/open-meteo")


class WeatherQuery(BaseModel):
    lat: Latitude = Field(alias="latitude")
    lng: Longitude = Field(alias="longitude")
    current: VariableNames = []
    daily: VariableNames = []
    timezone: Literal["auto", "GMT"] = "GMT"
    timeformat: Literal["iso8601", "unixtime"] = "iso8601"
    forecast_days: int = Field(default=7, ge=0, le=16)

    def format_value(self, value: float | datetime | None, pattern: str = "%FT%H:%M") -> object:
        if not isinstance(value, datetime):
            return value and round(value, 1)
        return int(value.timestamp()) if self.timeformat == "unixtime" else value.strftime(pattern)


def create_random(query: WeatherQuery, day: date) -> Random:
    return Random(f"{round(query.lat)},{round(query.lng)},{day}")


def simulate_weather(query: WeatherQuery, instant: datetime) -> Measurements:
    random = create_random(query, instant.date())
    # 1 at the southern summer solstice, -1 at the winter one.
    season = math.cos(math.tau * (instant.timetuple().tm_yday + 10) / 365)
    max_temperature_c = 42 + query.lat * (0.6 - 0.2 * season) + random.uniform(-3, 3)
    [weather_code] = random.choices(list(RAIN_MM_BY_WEATHER_CODE), WEATHER_CODE_WEIGHTS)
    solar_noon = datetime.combine(instant.date(), time(12), UTC) - timedelta(hours=query.lng / 15)
    half_day = timedelta(hours=6 - query.lat * season / 30)
    return {
        "temperature_2m": max_temperature_c - 6 + 6 * math.cos(math.tau * (instant.hour - 15) / 24),
        "temperature_2m_max": max_temperature_c,
        "temperature_2m_min": max_temperature_c - 12,
        "wind_speed_10m": random.uniform(4, 28),
        "precipitation": RAIN_MM_BY_WEATHER_CODE[weather_code] / 24,
        "precipitation_sum": RAIN_MM_BY_WEATHER_CODE[weather_code],
        "weather_code": weather_code,
        "is_day": int(abs(instant - solar_noon) < half_day),
        "sunrise": (solar_noon - half_day).astimezone(instant.tzinfo),
        "sunset": (solar_noon + half_day).astimezone(instant.tzinfo),
    }


def simulate_sea(query: WeatherQuery, instant: datetime) -> Measurements:
    random = create_random(query, instant.date())
    wave_height_m = random.uniform(0.6, 2.6)
    measurements = {
        "wave_height": wave_height_m,
        "wave_period": random.uniform(6, 13),
        "wave_direction": random.randrange(90, 240),
        "swell_wave_height": wave_height_m * 0.8,
        "sea_surface_temperature": 36 + query.lat * 0.45,
    }
    is_inland = is_on_land(query) and measure_coast_distance_km(query) > MARINE_REACH_KM
    return dict.fromkeys(measurements) if is_inland else measurements


def build_reply(service: str, query: WeatherQuery) -> dict[str, object]:
    simulate = simulate_sea if service == "marine" else simulate_weather
    time_zone = (query.timezone == "auto" and find_time_zone(query)) or "GMT"
    # Like the real service, this applies the offset at request time to the whole reply.
    utc_offset = datetime.now(ZoneInfo(time_zone)).utcoffset() or timedelta()
    now = datetime.now(timezone(utc_offset))
    current = simulate(query, now)
    if unknown_names := {*query.current, *query.daily} - current.keys():
        raise ValueError(f"Unknown variables: {sorted(unknown_names)}")
    reply: dict[str, object] = {
        "latitude": query.lat,
        "longitude": query.lng,
        "timezone": time_zone,
        "utc_offset_seconds": int(utc_offset.total_seconds()),
    }
    if query.current:
        reply["current"] = {
            "time": query.format_value(now),
            "interval": CURRENT_INTERVAL_S,
            **{name: query.format_value(current[name]) for name in query.current},
        }
    if query.daily:
        midnight = datetime.combine(now.date(), time(), now.tzinfo)
        days = [midnight + timedelta(days=index) for index in range(query.forecast_days)]
        reply["daily"] = {"time": [query.format_value(day, "%F") for day in days]} | {
            name: [query.format_value(simulate(query, day)[name]) for day in days]
            for name in query.daily
        }
    return reply


@router.get("/v1/{service}")
def get_open_meteo_reply(service: Literal["forecast", "marine"], request: Request) -> JSONResponse:
    try:
        query = WeatherQuery.model_validate(dict(request.query_params))
        return JSONResponse(build_reply(service, query))
    except ValueError as error:
        return JSONResponse({"error": True, "reason": str(error)}, 400)
