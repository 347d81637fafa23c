"""The HTTP client of one osrm-routed server."""

import logging
from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from typing import Any

import httpx
import numpy as np
from numpy.typing import NDArray
from pydantic_core import from_json

from saltbush.errors import ApiError
from saltbush.geo import Coordinates, Position

logger = logging.getLogger(__name__)

type FloatArray = NDArray[np.float64]
type OsrmStep = dict[str, Any]

# osrm-routed must be started with at least this --max-table-size.
MAX_TABLE_SIZE = 400
# The default of --max-viaroute-size.
MAX_ROUTE_POINT_COUNT = 500
# Below the app's request timeout of 10 s, so that an unresponsive OSRM gives approximate legs.
VERSION_TIMEOUT_S = 6
QUERY_TIMEOUT_S = 20
DISCONNECT_RETRY_COUNT = 2
NO_ROUTE_CODES = {"NoRoute", "NoSegment"}
VERSION_PROBE_POSITION = Coordinates(lat=-32.0, lng=151.96)


class RoutingUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "We can't work out drive times just now. Try again in a moment."
        super().__init__(503, "routing_unavailable", message, {"Retry-After": "5"})


@dataclass(frozen=True)
class OsrmRoute:
    steps: list[OsrmStep]
    snapped_points: list[Coordinates]


@dataclass(frozen=True)
class OsrmOverview:
    """A route's line, and the distance and duration from its start to each requested point."""

    lng_lat_points: FloatArray
    cumulative_km: FloatArray
    cumulative_min: FloatArray


@dataclass(frozen=True)
class OsrmTable:
    """Rows are sources and columns are destinations. An unconnected pair holds infinity."""

    durations_min: FloatArray
    distances_km: FloatArray
    snapped_sources: list[Coordinates]


def parse_snapped_points(waypoints: list[dict[str, Any]]) -> list[Coordinates]:
    return [Coordinates(lng=each["location"][0], lat=each["location"][1]) for each in waypoints]


def parse_matrix(rows: list[list[float | None]]) -> FloatArray:
    matrix = np.array(rows, dtype=float)
    return np.where(np.isnan(matrix), np.inf, matrix.clip(min=0))


@dataclass(frozen=True)
class OsrmClient:
    """Every method raises `RoutingUnavailableError` if the server gives no usable reply."""

    base_url: str
    http_client: httpx.AsyncClient

    async def fetch_data_version(self) -> str:
        reply = await self._send_query("nearest", [VERSION_PROBE_POSITION], {}, VERSION_TIMEOUT_S)
        return str(reply.get("data_version", ""))

    async def fetch_route(self, points: Sequence[Position]) -> OsrmRoute | None:
        """Returns the route through `points`, or None if no roads connect them."""
        options = {"steps": "true", "overview": "false", "geometries": "geojson"}
        reply = await self._send_query("route", points, options, QUERY_TIMEOUT_S)
        if reply["code"] in NO_ROUTE_CODES:
            return None
        steps = [step for leg in reply["routes"][0]["legs"] for step in leg["steps"]]
        return OsrmRoute(steps, parse_snapped_points(reply["waypoints"]))

    async def fetch_overview(self, points: Sequence[Position]) -> OsrmOverview | None:
        """A cheaper `fetch_route`, for callers that need no surfaces or road names."""
        options = {"overview": "full", "geometries": "geojson"}
        reply = await self._send_query("route", points, options, QUERY_TIMEOUT_S)
        if reply["code"] in NO_ROUTE_CODES:
            return None
        [route] = reply["routes"]
        return OsrmOverview(
            lng_lat_points=np.array(route["geometry"]["coordinates"], dtype=float),
            cumulative_km=np.cumsum([0, *(leg["distance"] / 1000 for leg in route["legs"])]),
            cumulative_min=np.cumsum([0, *(leg["duration"] / 60 for leg in route["legs"])]),
        )

    async def fetch_table(
        self, sources: Sequence[Position], destinations: Sequence[Position]
    ) -> OsrmTable:
        points = {(each.lat, each.lng): each for each in [*sources, *destinations]}
        indexes = {key: str(index) for index, key in enumerate(points)}
        options = {
            "annotations": "duration,distance",
            "sources": ";".join(indexes[each.lat, each.lng] for each in sources),
            "destinations": ";".join(indexes[each.lat, each.lng] for each in destinations),
        }
        # OSRM refuses a table of fewer than two coordinates.
        coordinates = list(points.values()) * (2 if len(points) == 1 else 1)
        reply = await self._send_query("table", coordinates, options, QUERY_TIMEOUT_S)
        return OsrmTable(
            durations_min=parse_matrix(reply["durations"]) / 60,
            distances_km=parse_matrix(reply["distances"]) / 1000,
            snapped_sources=parse_snapped_points(reply["sources"]),
        )

    async def _send_request(self, request: httpx.Request) -> httpx.Response:
        # osrm-routed drops a keep-alive connection without notice after a number of requests.
        for _ in range(DISCONNECT_RETRY_COUNT):
            with suppress(httpx.RemoteProtocolError, httpx.ReadError):
                return await self.http_client.send(request)
        return await self.http_client.send(request)

    async def _send_query(
        self, service: str, points: Sequence[Position], options: dict[str, str], timeout_s: float
    ) -> dict[str, Any]:
        coordinates = ";".join(f"{point.lng:.6f},{point.lat:.6f}" for point in points)
        request = self.http_client.build_request(
            "GET",
            f"{self.base_url.rstrip('/')}/{service}/v1/driving/{coordinates}",
            params=options | {"generate_hints": "false"},
            # OSRM is on the local network, where compression costs more time than it saves.
            headers={"Accept-Encoding": "identity"},
            timeout=timeout_s,
        )
        try:
            response = await self._send_request(request)
            reply: dict[str, Any] = from_json(response.content)
            if reply.get("code") not in {"Ok", *NO_ROUTE_CODES}:
                raise ValueError(f"status_code={response.status_code}, body={response.text[:200]}")
        except (httpx.HTTPError, ValueError) as error:
            logger.warning("OSRM %s query to %s failed: %r", service, self.base_url, error)
            raise RoutingUnavailableError from error
        return reply
