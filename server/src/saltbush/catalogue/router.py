from fastapi import APIRouter

from saltbush.catalogue.schemas import ItineraryTemplate, ItineraryTemplateSummary
from saltbush.catalogue.service import build_templates
from saltbush.catalogue.templates import load_template_definitions
from saltbush.context import Context
from saltbush.errors import ApiError
from saltbush.schemas import Page

router = APIRouter(tags=["catalogue"])


@router.get("/itinerary-templates")
async def list_itinerary_templates(context: Context) -> Page[ItineraryTemplateSummary]:
    templates = await build_templates(context, load_template_definitions())
    return Page[ItineraryTemplateSummary](items=list(templates), next_cursor=None)


@router.get("/itinerary-templates/{template_id}")
async def get_itinerary_template(template_id: str, context: Context) -> ItineraryTemplate:
    definition = load_template_definitions().get(template_id)
    templates = await build_templates(context, {template_id: definition}) if definition else []
    if not templates:
        raise ApiError(404, "template_not_found", "That ready-made trip is no longer available.")
    return templates[0]
