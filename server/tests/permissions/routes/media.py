from tests.fixtures.community import encode_image
from tests.permissions.rules import ANYONE, PREMIUM, Rule


async def build_upload_request(_):
    return {"files": {"file": encode_image()}}


RULES = {
    "POST /media": Rule(PREMIUM, build_upload_request),
    "GET /media/{photo_id}": Rule(ANYONE),
}
