"""Sends the requests that Schemathesis generates from openapi.json, as a Premium moderator.

Set FUZZ_EXAMPLE_COUNT for a longer run.
"""

import asyncio
import os

import psycopg
import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from dev.accounts.stand_ins import run_account_stand_ins
from dev.app import create_dev_app
from dev.options import SERVER_DIRECTORY
from dev.ports import LOOPBACK_ADDRESS, find_free_port
from dev.routing import RoutingServers
from dev.serving import serve_app
from saltbush import database
from saltbush.catalogue.seed import seed_catalogue
from saltbush.catalogue.templates import load_template_definitions
from saltbush.routing.settings import RoutingSettings

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", 8))
SCHEMA = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
SCHEMA.config.generation.update(with_security_parameters=False)
SCHEMA.config.update(request_timeout=120)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [not_a_server_error, response_schema_conformance]
CATALOGUE_TAGS = {"catalogue", "planning", "guide"}


@pytest.fixture
def dev_options(dev_options):
    address = {"dev_host": LOOPBACK_ADDRESS, "api_port": find_free_port()}
    return dev_options.model_copy(update=address)


@pytest.fixture
async def app(dev_options, sample_routing_settings, monkeypatch):
    # A request that holds one connection while it waits for another then fails with a 503.
    monkeypatch.setattr(database, "POOL_SIZE", 1)
    routing_servers = RoutingServers(RoutingSettings(**sample_routing_settings), True)
    with run_account_stand_ins(dev_options) as stand_ins:
        dev_app = create_dev_app(dev_options, routing_servers, stand_ins)
        async with serve_app(dev_app, dev_options.api_port):
            yield dev_app


@pytest.fixture
async def caller(create_member):
    return await create_member(is_moderator=True)


@pytest.fixture
def valid_values(author, campsite, shared_id, photo_id, submission_id, private_itinerary):
    """Values that the OpenAPI file cannot describe, by parameter or property name."""
    return {
        **dict.fromkeys(["place_id", "placeId", "targetId", "startPlaceId"], str(campsite.id)),
        **dict.fromkeys(["endPlaceId", "regionId", "cursor"]),
        "viaPlaceIds": [],
        "photoIds": [],
        "itinerary_id": private_itinerary["id"],
        "shared_id": shared_id,
        "photo_id": photo_id,
        "case_id": submission_id,
        "user_id": author.id,
        "template_id": next(iter(load_template_definitions())),
        "role": "user",
        "timeZone": "Australia/Sydney",
        "bbox": "150,-33,152,-31",
    }


def replace_values(value, valid_values, name=None, index=0):
    """Returns `value` with existing ids, ordered days and stops, and positions in the Hunter."""
    # A generated body can hold an extra property with one of these names and a value of any type.
    match name, value:
        case _ if name in valid_values:
            return valid_values[name]
        case "itinerary", dict():
            return replace_values(value, valid_values) | {"id": valid_values["itinerary_id"]}
        case "index" | "order", _:
            return index
        case "lat", int() | float():
            return -32.3 + value / 180
        case "lng", int() | float():
            return 151.2 + value / 360
        case _, dict():
            return {key: replace_values(value[key], valid_values, key, index) for key in value}
        case _, list():
            return [
                replace_values(item, valid_values, index=item_index)
                for item_index, item in enumerate(value)
            ]
    return value


def build_case_strategy(operation, valid_values):
    def replace_case_values(case):
        for part in ("path_parameters", "query", "body"):
            setattr(case, part, replace_values(getattr(case, part), valid_values))
        return case

    positive_cases = operation.as_strategy()
    negative_cases = operation.as_strategy(GenerationMode.NEGATIVE)
    return positive_cases.map(replace_case_values) | positive_cases | negative_cases


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_request_gets_a_documented_reply_below_500(
    operation, valid_values, caller, dev_options, context
):
    if CATALOGUE_TAGS.intersection(operation.tags):
        async with context.session_factory.begin() as session:
            await seed_catalogue(session)

    @hypothesis_settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(case=build_case_strategy(operation, valid_values))
    def send_cases(connection, case):
        connection.execute("DELETE FROM rate_limit_counters")
        case.call_and_validate(dev_options.api_url, headers=caller.account.headers, checks=CHECKS)

    with psycopg.connect(dev_options.database_url, autocommit=True) as connection:
        await asyncio.to_thread(send_cases, connection)
