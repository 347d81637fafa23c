"""Obtains and validates the extract that a build reads."""

import hashlib
import shutil
from datetime import datetime
from itertools import islice
from pathlib import Path

import httpx
import osmium
from osmium.osm import Node
from rich.progress import DownloadColumn, Progress

from saltbush.geo import Coordinates, is_within_australian_bounds
from saltbush.geodata.errors import GeodataError

DOWNLOAD_TIMEOUT_S = 60
SAMPLE_NODE_COUNT = 100_000
PBF_BLOCK_ENTITY_COUNT = 8000


def download_file(url: str, output_path: Path) -> None:
    with (
        httpx.stream("GET", url, follow_redirects=True, timeout=DOWNLOAD_TIMEOUT_S) as response,
        Progress(*Progress.get_default_columns(), DownloadColumn(), transient=True) as progress,
        output_path.open("wb") as output_file,
    ):
        if not response.is_success:
            raise GeodataError(f"Cannot download source={url!r}: HTTP {response.status_code}.")
        byte_count = int(response.headers.get("Content-Length", 0))
        task_id = progress.add_task("Downloading", total=byte_count or None)
        for chunk in response.iter_bytes():
            output_file.write(chunk)
            progress.update(task_id, completed=response.num_bytes_downloaded)


def has_australian_node(extract_path: Path) -> bool:
    return any(
        isinstance(node, Node)
        and node.location.valid()
        and is_within_australian_bounds(Coordinates(lat=node.lat, lng=node.lon))
        for node in islice(osmium.FileProcessor(extract_path, osmium.osm.NODE), SAMPLE_NODE_COUNT)
    )


def has_road(extract_path: Path) -> bool:
    ways = osmium.FileProcessor(extract_path, osmium.osm.WAY)
    return any(True for _ in ways.with_filter(osmium.filter.KeyFilter("highway")))


def is_truncated_between_blocks(extract_path: Path) -> bool:
    """PBF has no end marker, but relations follow the ways of all but the smallest extracts."""
    if any(True for _ in osmium.FileProcessor(extract_path, osmium.osm.RELATION)):
        return False
    ways = osmium.FileProcessor(extract_path, osmium.osm.WAY)
    return sum(1 for _ in islice(ways, PBF_BLOCK_ENTITY_COUNT)) == PBF_BLOCK_ENTITY_COUNT


def validate_extract(extract_path: Path, source: str) -> None:
    try:
        osmium.apply(extract_path)
    except RuntimeError as error:
        raise GeodataError(
            f"source={source!r} is truncated, corrupt or not an OpenStreetMap PBF file ({error})."
        ) from error
    if not has_road(extract_path):
        raise GeodataError(f"source={source!r} has no roads: it is truncated or filtered.")
    if is_truncated_between_blocks(extract_path):
        raise GeodataError(f"source={source!r} has no relations: it is truncated or filtered.")
    if not has_australian_node(extract_path):
        raise GeodataError(f"source={source!r} is an extract of somewhere outside Australia.")


def fetch_extract(source: str, output_directory: Path) -> Path:
    """Returns a validated copy of the file or URL `source`, in `output_directory`."""
    # osmium and OSRM choose a parser by file name, so the copy has a standard one.
    extract_path = output_directory / "extract.osm.pbf"
    try:
        if source.lower().startswith(("http://", "https://")):
            download_file(source, extract_path)
        else:
            shutil.copyfile(source, extract_path)
    except (httpx.HTTPError, httpx.InvalidURL) as error:
        raise GeodataError(f"Cannot download source={source!r} ({error}).") from error
    except OSError as error:
        raise GeodataError(f"Cannot copy source={source!r}: {error.strerror or error}.") from error
    validate_extract(extract_path, source)
    return extract_path


def compute_data_version(extract_path: Path) -> str:
    """Returns the date of the data and a digest: "2027-01-03-ab12cd34" or "undated-ab12cd34"."""
    timestamp = osmium.FileProcessor(extract_path).header.get("osmosis_replication_timestamp")
    data_date = datetime.fromisoformat(timestamp).date() if timestamp else "undated"
    with extract_path.open("rb") as extract_file:
        return f"{data_date}-{hashlib.file_digest(extract_file, 'sha256').hexdigest()[:8]}"
