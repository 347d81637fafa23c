import re
from importlib import import_module
from pathlib import Path
from uuid import uuid4

import pytest

from saltbush.api import create_api
from tests.permissions.rules import ANYONE, SIGNED_IN, Scenario

RULES = {
    route: rule
    for path in sorted((Path(__file__).parent / "routes").glob("*.py"))
    for route, rule in import_module(f"tests.permissions.routes.{path.stem}").RULES.items()
}
CASES = [(route, caller) for route in RULES for caller in sorted(ANYONE)]
ALLOWED_CASES = [
    (route, caller) for route, caller in CASES if caller in RULES[route].allowed_callers
]
REFUSED_CASES = [case for case in CASES if case not in ALLOWED_CASES]


@pytest.fixture
def create_caller(create_account):
    def create(caller):
        tier = caller if caller in ("basic", "premium") else "free"
        return create_account(tier, is_moderator=caller == "moderator")

    return create


@pytest.fixture
def call_route(client, session, create_account, create_caller, create_place):
    """Calls `route` as a new account, on the resources of `owner` or else on its own."""

    async def call(route, caller, owner=None):
        method, path = route.split()
        account = await create_caller(caller)
        arguments = {"url": re.sub(r"\{\w+\}", str(uuid4()), path)}
        if build_request := RULES[route].build_request:
            scenario = Scenario(owner or account, client, session, create_account, create_place)
            arguments |= await build_request(scenario)
            await session.commit()
        headers = {} if caller == "anonymous" else account.headers
        return await client.request(method, headers=headers, **arguments)

    return call


def test_every_route_has_a_rule():
    paths = create_api().openapi()["paths"]

    routes = {f"{method.upper()} {path}" for path, methods in paths.items() for method in methods}

    assert routes == set(RULES)


@pytest.mark.parametrize(("route", "caller"), ALLOWED_CASES)
async def test_admits_an_allowed_caller(call_route, route, caller):
    response = await call_route(route, caller)

    if RULES[route].build_request:
        assert response.is_success, response.text
    else:
        assert response.status_code not in (401, 403)


@pytest.mark.parametrize(("route", "caller"), REFUSED_CASES)
async def test_refuses_any_other_caller(call_route, route, caller):
    response = await call_route(route, caller)

    assert response.status_code == (401 if caller == "anonymous" else 403)


@pytest.mark.parametrize("caller", sorted(SIGNED_IN))
@pytest.mark.parametrize("route", [route for route, rule in RULES.items() if rule.is_owner_only])
async def test_refuses_the_resource_of_a_different_owner(
    call_route, premium_account, route, caller
):
    response = await call_route(route, caller, owner=premium_account)

    assert response.status_code in (403, 404)
