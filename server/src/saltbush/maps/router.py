from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse

from saltbush.context import AppContext, Context
from saltbush.errors import ApiError
from saltbush.maps import ARCHIVE_FILE_NAME
from saltbush.maps.schemas import DetailedMap, MapArchiveRead

router = APIRouter(tags=["maps"])


def get_archive_path(context: AppContext) -> Path:
    return context.settings.geodata_directory / "map" / ARCHIVE_FILE_NAME


def describe_archive(path: Path) -> MapArchiveRead | None:
    try:
        status = path.stat()
    except FileNotFoundError:
        return None
    version = f"{int(status.st_mtime)}-{status.st_size}"
    return MapArchiveRead(
        version=version, size_bytes=status.st_size, path=f"/map/archives/{version}"
    )


@router.get("/map")
def get_detailed_map(context: Context) -> DetailedMap:
    return DetailedMap(archive=describe_archive(get_archive_path(context)))


@router.get("/map/archives/{version}", response_class=FileResponse)
def download_map_archive(version: str, context: Context) -> FileResponse:
    """Serves the PMTiles archive, whole or by range.

    The version in the path keeps a client from mixing byte ranges of two builds.
    """
    path = get_archive_path(context)
    archive = describe_archive(path)
    if archive is None or archive.version != version:
        raise ApiError(404, "map_not_found", "That edition of the map is no longer available.")
    # The URL cache of iOS is not safe for byte-range requests.
    headers = {"Cache-Control": "no-store, no-transform"}
    return FileResponse(path, media_type="application/vnd.pmtiles", headers=headers)
