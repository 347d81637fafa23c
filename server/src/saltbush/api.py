"""The HTTP API: routes, error handlers and the OpenAPI description."""

from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel
from starlette.middleware.gzip import DEFAULT_EXCLUDED_CONTENT_TYPES, GZipMiddleware

from saltbush.auth.router import router as auth_router
from saltbush.billing.router import router as billing_router
from saltbush.catalogue.router import router as catalogue_router
from saltbush.community.router import router as community_router
from saltbush.errors import add_error_handlers
from saltbush.guide.router import router as guide_router
from saltbush.health import router as health_router
from saltbush.itineraries.router import router as itineraries_router
from saltbush.lifespan import manage_lifespan
from saltbush.live.router import router as live_router
from saltbush.maps.router import router as maps_router
from saltbush.media.router import router as media_router
from saltbush.moderation.router import router as moderation_router
from saltbush.places.router import router as places_router
from saltbush.planning.router import router as planning_router
from saltbush.routing.router import router as routing_router
from saltbush.schemas import ErrorBody

# JSON is parsed on the event loop before authentication. The largest body is a 1.5 MB itinerary.
MAX_REQUEST_BYTES = 2 * 1024 * 1024
# The largest upload, 10 MB, with its multipart framing.
MAX_MEDIA_REQUEST_BYTES = 11 * 1024 * 1024
# A download's progress needs the Content-Length of the map archive, which compression would remove.
UNCOMPRESSED_CONTENT_TYPES = (
    *DEFAULT_EXCLUDED_CONTENT_TYPES,
    "application/octet-stream",
    "application/vnd.pmtiles",
)

ROUTERS = [
    health_router,
    auth_router,
    billing_router,
    places_router,
    catalogue_router,
    routing_router,
    planning_router,
    itineraries_router,
    live_router,
    guide_router,
    community_router,
    moderation_router,
    maps_router,
]


def get_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


def create_api() -> FastAPI:
    api = FastAPI(
        title="Saltbush",
        version="1.1.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=get_operation_id,
        separate_input_output_schemas=False,
        responses={"4XX": {"model": ErrorBody}, 503: {"model": ErrorBody}},
        max_body_size=MAX_REQUEST_BYTES,
        docs_url=None,
        redoc_url=None,
    )
    add_error_handlers(api)
    api.add_middleware(
        GZipMiddleware,
        minimum_size=2000,
        compresslevel=3,
        exclude_content_types=UNCOMPRESSED_CONTENT_TYPES,
    )
    for router in ROUTERS:
        api.include_router(router)
    api.include_router(media_router, max_body_size=MAX_MEDIA_REQUEST_BYTES)
    return api
