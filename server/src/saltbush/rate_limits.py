"""Fixed-window rate limits, counted in PostgreSQL so that all server processes share them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache
from hashlib import sha256
from ipaddress import IPv6Address, IPv6Network
from math import ceil

from fastapi import Request
from sqlalchemy import Insert, case, func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column

from saltbush.auth.dependencies import OptionalClaims
from saltbush.context import AppContext, Context
from saltbush.database import Base
from saltbush.errors import ApiError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitError(ApiError):
    def __init__(self, retry_after: timedelta) -> None:
        seconds = ceil(retry_after.total_seconds())
        delay_text = "a minute" if seconds <= 60 else f"{ceil(seconds / 60)} minutes"
        message = f"That's too many tries for now. Try again in {delay_text}."
        super().__init__(429, "rate_limited", message, {"Retry-After": str(seconds)})


def build_address_key(host: str) -> str:
    """Returns the /64 network of an IPv6 `host`, because one device can use every address in it."""
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


@cache
def build_increment(window: timedelta) -> Insert:
    """Returns a statement that increments the counter `key_hash`, or restarts an expired one."""
    counter = RateLimitCounter
    window_end = func.now() + window
    is_expired = counter.expires_at <= func.now()
    return (
        insert(counter)
        .values(request_count=1, expires_at=window_end)
        .on_conflict_do_update(
            index_elements=[counter.key_hash],
            set_={
                "request_count": case((is_expired, 1), else_=counter.request_count + 1),
                "expires_at": case((is_expired, window_end), else_=counter.expires_at),
            },
        )
        .returning(counter.request_count, counter.expires_at, func.now())
    )


@dataclass(frozen=True)
class RateLimit:
    """Use as `dependencies=[Depends(limit)]` to count per user, or per IP address if anonymous."""

    name: str
    max_requests: int
    window: timedelta

    async def __call__(self, request: Request, claims: OptionalClaims, context: Context) -> None:
        address_key = build_address_key(request.client.host if request.client else "")
        await self.count_request(context, str(claims.user_id) if claims else address_key)

    async def count_request(self, context: AppContext, key: str) -> None:
        """Raises `RateLimitError` when `key` exceeds the limit.

        Commits on a connection of its own, so that refused requests count too. Call it before the
        request's first query: requests that each hold two connections can exhaust the pool.
        """
        key_hash = sha256(f"{self.name}:{key}".encode()).hexdigest()
        async with context.engine.begin() as connection:
            rows = await connection.execute(build_increment(self.window), {"key_hash": key_hash})
        request_count, expires_at, now = rows.one()
        if request_count > self.max_requests:
            raise RateLimitError(expires_at - now)
