"""Runs OSRM on the geodata build, or on the sample roads when there is none."""

import hashlib
import shutil
import socket
import subprocess
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.options import DATA_DIRECTORY, DevOptions
from dev.ports import LOOPBACK_ADDRESS, find_free_port
from dev.sample_roads import write_sample_roads
from saltbush.routing.graphs import (
    OSRM_DIRECTORY,
    build_routing_graphs,
    compute_profile_digest,
    get_graph_path,
)
from saltbush.routing.osrm import MAX_TABLE_SIZE
from saltbush.routing.schemas import RoadPreference
from saltbush.routing.settings import RoutingSettings

STARTUP_TIMEOUT_S = 60
SAMPLE_ROADS_DIRECTORY = Path(__file__).parent / "sample_roads"
SAMPLE_GRAPHS_DIRECTORY = DATA_DIRECTORY / "sample-routing"


@dataclass(frozen=True)
class RoutingServers:
    settings: RoutingSettings
    uses_sample_roads: bool


def compute_sample_digest() -> str:
    digest = hashlib.sha256(compute_profile_digest().encode())
    for path in sorted(SAMPLE_ROADS_DIRECTORY.rglob("*")):
        if path.is_file() and path.suffix != ".pyc":
            digest.update(path.read_bytes())
    return digest.hexdigest()[:8]


def prepare_sample_graphs() -> Path:
    """Returns the routing directory of the sample roads, building it if its inputs changed."""
    digest = compute_sample_digest()
    routing_directory = SAMPLE_GRAPHS_DIRECTORY / digest
    if routing_directory.exists():
        return routing_directory

    print("Building the routing graphs of the sample roads", flush=True)
    shutil.rmtree(SAMPLE_GRAPHS_DIRECTORY, ignore_errors=True)
    SAMPLE_GRAPHS_DIRECTORY.mkdir(parents=True)
    with TemporaryDirectory(dir=SAMPLE_GRAPHS_DIRECTORY) as temporary_directory:
        source = Path(temporary_directory, "sample.osm.pbf")
        staging_directory = Path(temporary_directory, "routing")
        write_sample_roads(source)
        build_routing_graphs(source, staging_directory, f"sample-roads-{digest}")
        staging_directory.rename(routing_directory)
    return routing_directory


def wait_until_listening(process: subprocess.Popen[bytes], port: int) -> bool:
    deadline = time.monotonic() + STARTUP_TIMEOUT_S
    while process.poll() is None and time.monotonic() < deadline:
        with socket.socket() as client:
            if client.connect_ex((LOOPBACK_ADDRESS, port)) == 0:
                return True
        time.sleep(0.02)
    return False


@contextmanager
def run_osrm_server(graph_path: Path, port: int) -> Iterator[str]:
    """Serves the graph at `graph_path` on the loopback `port`, and yields its URL."""
    # `python -m osrm routed` would leave this program running when it is terminated.
    command = [
        str(OSRM_DIRECTORY / "bin" / "osrm-routed"),
        str(graph_path),
        f"--ip={LOOPBACK_ADDRESS}",
        f"--port={port}",
        "--algorithm=MLD",
        "--mmap",
        f"--max-table-size={MAX_TABLE_SIZE}",
        # A query occupies a thread, so with one per core a route waits for others' tables.
        "--threads=32",
        # Longer than the 5 s for which httpx keeps an idle connection.
        "--keepalive-timeout=30",
        "--verbosity=ERROR",
    ]
    with subprocess.Popen(command, stdout=subprocess.DEVNULL) as process:
        try:
            if not wait_until_listening(process, port):
                raise SystemExit(
                    f"OSRM could not serve {graph_path}. "
                    "Rebuild it with `npm run geodata -- --only routing`."
                )
            yield f"http://{LOOPBACK_ADDRESS}:{port}"
        finally:
            # The server only reads its files, and a graceful shutdown takes seconds.
            process.kill()


@contextmanager
def run_osrm_servers(routing_directory: Path) -> Iterator[RoutingSettings]:
    any_path = get_graph_path(routing_directory, RoadPreference.ANY)
    sealed_path = get_graph_path(routing_directory, RoadPreference.PREFER_SEALED)
    with (
        run_osrm_server(any_path, find_free_port()) as any_url,
        run_osrm_server(sealed_path, find_free_port()) as sealed_url,
    ):
        yield RoutingSettings(osrm_any_url=any_url, osrm_prefer_sealed_url=sealed_url)


def prepare_routing_directory(options: DevOptions) -> Path:
    built_directory = options.geodata_directory / "routing"
    return built_directory if built_directory.exists() else prepare_sample_graphs()


@contextmanager
def run_routing_servers(options: DevOptions) -> Iterator[RoutingServers]:
    routing_directory = prepare_routing_directory(options)
    with run_osrm_servers(routing_directory) as settings:
        yield RoutingServers(settings, routing_directory.is_relative_to(SAMPLE_GRAPHS_DIRECTORY))
