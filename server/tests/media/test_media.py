from datetime import timedelta
from io import BytesIO

import pytest
from PIL import ExifTags, Image
from sqlalchemy import update

from saltbush.media.jobs import delete_unused_photos
from saltbush.media.models import Photo
from tests.fixtures.community import encode_image


async def upload_and_download(member, content, size="full"):
    photo = (await member.post_photo(content)).raise_for_status().json()
    response = await member.send_request("GET", f"/media/{photo['id']}", params={"size": size})
    return response.content


async def test_removes_all_metadata(author):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "secret camera"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (31.0, 57.0, 25.0)}
    upload = encode_image(exif=exif, comment="secret comment", xmp=b"secret xmp")

    content = await upload_and_download(author, upload)

    assert b"secret" not in content
    assert dict(Image.open(BytesIO(content)).getexif()) == {}


async def test_applies_the_exif_orientation(author):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    content = await upload_and_download(author, encode_image(size=(64, 48), exif=exif))

    assert Image.open(BytesIO(content)).size == (48, 64)


@pytest.mark.parametrize(("size", "expected"), [("full", (1600, 1200)), ("thumbnail", (320, 320))])
async def test_scales_a_photo_down(author, size, expected):
    content = await upload_and_download(author, encode_image(size=(4000, 3000)), size)

    assert Image.open(BytesIO(content)).size == expected


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("PNG", "RGBA"), ("PNG", "P"), ("PNG", "I;16"), ("WEBP", "RGB"), ("JPEG", "CMYK")],
)
async def test_identifies_an_image_by_its_content(author, image_format, mode):
    content = await upload_and_download(author, encode_image(image_format, mode=mode))

    assert Image.open(BytesIO(content)).format == "JPEG"


@pytest.mark.parametrize(
    "content",
    [b"<svg xmlns='http://www.w3.org/2000/svg'/>", encode_image(size=(640, 480))[:900]],
    ids=["SVG", "truncated JPEG"],
)
async def test_refuses_an_unreadable_file(author, content):
    assert (await author.post_photo(content)).json()["code"] == "unsupported_image"


async def test_refuses_a_file_over_10_mb(author):
    content = encode_image().ljust(10 * 1024 * 1024 + 1)

    assert (await author.post_photo(content)).json()["code"] == "too_large"


async def test_refuses_too_many_pixels(author):
    content = encode_image("PNG", size=(9000, 8000), mode="1")

    assert (await author.post_photo(content)).json()["code"] == "too_many_pixels"


@pytest.mark.usefixtures("submission_id")
async def test_the_photo_of_a_pending_place_is_private(client, author, reader, moderator, photo_id):
    url = f"/media/{photo_id}"

    responses = [await viewer.send_request("GET", url) for viewer in (author, moderator, reader)]

    assert [response.status_code for response in responses] == [200, 200, 404]
    assert (await client.get(url)).status_code == 404


async def test_the_photo_of_an_approved_place_is_public(client, moderator, submission_id, photo_id):
    await moderator.post_decision(submission_id, "approve")

    assert (await client.get(f"/media/{photo_id}")).status_code == 200


async def test_rejecting_a_place_deletes_its_files(settings, moderator, submission_id):
    await moderator.post_decision(submission_id, "reject")

    assert list(settings.media_directory.iterdir()) == []


async def test_a_submission_cannot_use_the_upload_of_another_user(reader, photo_id):
    response = await reader.post_submission(photoIds=[photo_id])

    assert response.json()["code"] == "photo_unavailable"


@pytest.mark.usefixtures("submission_id")
async def test_the_job_deletes_only_old_unused_uploads(session, context, author, photo_id):
    await author.post_photo()
    await session.execute(update(Photo).values(created_at=Photo.created_at - timedelta(hours=25)))
    await session.commit()
    recent_id = (await author.post_photo()).json()["id"]

    await delete_unused_photos(session, context)
    await session.commit()

    stored_ids = {
        path.stem.rpartition("-")[0] for path in context.settings.media_directory.iterdir()
    }
    assert stored_ids == {photo_id, recent_id}
