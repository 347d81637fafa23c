import pytest

from saltbush.maps import ARCHIVE_FILE_NAME

ARCHIVE = b"PMTiles" + bytes(range(256)) * 20


@pytest.fixture
def archive_path(settings):
    path = settings.geodata_directory / "map" / ARCHIVE_FILE_NAME
    path.parent.mkdir(parents=True)
    path.write_bytes(ARCHIVE)
    return path


@pytest.fixture
async def archive(client, archive_path):
    return (await client.get("/map")).json()["archive"]


async def test_no_archive_is_offered_before_a_build(client):
    assert (await client.get("/map")).json() == {"archive": None}


async def test_download_has_the_offered_size(client, archive):
    response = await client.get(archive["path"])

    assert int(response.headers["Content-Length"]) == archive["sizeBytes"] == len(ARCHIVE)


async def test_range_request_returns_only_its_bytes(client, archive):
    response = await client.get(archive["path"], headers={"Range": "bytes=7-3006"})

    assert (response.status_code, response.content) == (206, ARCHIVE[7:3007])


async def test_range_past_the_end_is_refused(client, archive):
    response = await client.get(archive["path"], headers={"Range": "bytes=999999-"})

    assert response.status_code == 416


async def test_replaced_archive_is_not_served_under_the_old_path(client, archive, archive_path):
    archive_path.write_bytes(ARCHIVE * 2)

    assert (await client.get(archive["path"])).status_code == 404
