from tests.permissions.rules import MODERATOR, SIGNED_IN, Rule


async def build_report_request(scenario):
    return {"json": {"targetType": "place", "targetId": str((await scenario.create_place()).id)}}


RULES = {
    "POST /reports": Rule(SIGNED_IN, build_report_request),
    "GET /moderation/queue": Rule(MODERATOR),
    "POST /moderation/{case_id}/{action}": Rule(MODERATOR),
}
