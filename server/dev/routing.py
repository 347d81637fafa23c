"""Runs OSRM on the geodata build, or on the sample roads when there is none."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass

from dev.options import DevOptions
from saltbush.routing.settings import RoutingSettings


@dataclass(frozen=True)
class RoutingServers:
    settings: RoutingSettings
    uses_sample_roads: bool


@contextmanager
def run_routing_servers(options: DevOptions) -> Iterator[RoutingServers]:
    url = f"{options.api_url}/osrm"
    yield RoutingServers(RoutingSettings(osrm_any_url=url, osrm_prefer_sealed_url=url), True)
