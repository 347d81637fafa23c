"""The vocabulary of the permission tables in `routes/`, which holds one module per domain."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass

import httpx
from sqlalchemy.ext.asyncio import AsyncSession

from tests.fixtures.accounts import Account

# The moderator has no subscription, which shows that the role alone unlocks no paid route.
MODERATOR = frozenset({"moderator"})
PREMIUM = frozenset({"premium"})
BASIC = PREMIUM | {"basic"}
SIGNED_IN = BASIC | MODERATOR | {"free"}
ANYONE = SIGNED_IN | {"anonymous"}


@dataclass(frozen=True)
class Scenario:
    """What a request builder needs to create the resources of `owner`."""

    owner: Account
    client: httpx.AsyncClient
    session: AsyncSession
    create_account: Callable
    create_place: Callable


@dataclass(frozen=True)
class Rule:
    """Who may call a route.

    `build_request` returns `httpx` arguments (`url`, `json`, `params`) with which an allowed caller
    must succeed. Without it, the route gets random ids and no body, and an allowed caller must
    merely pass the permission check. With `is_owner_only`, every other account must be refused.
    """

    allowed_callers: frozenset[str]
    build_request: Callable[[Scenario], Awaitable[dict]] | None = None
    is_owner_only: bool = False
