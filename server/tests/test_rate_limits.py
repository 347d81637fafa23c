import asyncio
from datetime import timedelta

import pytest
from fastapi import Depends
from sqlalchemy import func, select, update

from saltbush.app import create_app
from saltbush.auth.dependencies import OptionalUser
from saltbush.auth.jobs import delete_expired_rows
from saltbush.rate_limits import RateLimit, RateLimitCounter, build_address_key

LIMIT = RateLimit("test", max_requests=2, window=timedelta(minutes=10))


@pytest.fixture(autouse=True)
def limited_route(app):
    @app.get("/limited", dependencies=[Depends(LIMIT)])
    async def get_limited(user: OptionalUser):
        return None


async def send_requests(client, count, headers=None):
    responses = await asyncio.gather(
        *(client.get("/limited", headers=headers) for _ in range(count))
    )
    return sorted(response.status_code for response in responses)


async def end_windows(session):
    await session.execute(update(RateLimitCounter).values(expires_at=func.now()))
    await session.commit()


async def test_admits_exactly_the_limit_of_concurrent_requests(client, free_account):
    assert await send_requests(client, 40, free_account.headers) == [200] * 2 + [429] * 38


async def test_refusal_says_when_to_retry(client):
    await send_requests(client, 2)

    assert "10 minutes" in (await client.get("/limited")).json()["message"]


async def test_counts_each_user_separately(client, free_account, basic_account):
    await send_requests(client, 3, free_account.headers)

    assert await send_requests(client, 1, basic_account.headers) == [200]


async def test_admits_requests_again_after_the_window(client, session):
    await send_requests(client, 3)

    await end_windows(session)

    assert await send_requests(client, 3) == [200, 200, 429]


async def test_shares_the_count_between_applications(client, settings, clients, free_account):
    other_context = create_app(settings, clients).state.context
    await LIMIT.count_request(other_context, str(free_account.user.id))
    await other_context.engine.dispose()

    assert await send_requests(client, 2, free_account.headers) == [200, 429]


async def test_clean_up_deletes_only_expired_counters(session, context):
    await LIMIT.count_request(context, "expired")
    await end_windows(session)
    await LIMIT.count_request(context, "current")

    await delete_expired_rows(session, context)

    assert (await session.scalars(select(RateLimitCounter.expires_at > func.now()))).all() == [True]


@pytest.mark.parametrize(
    ("host", "expected_key"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:1:2:a:b:c:d", "2001:db8:1:2::/64"),
    ],
)
def test_counts_an_ipv4_address_alone_and_an_ipv6_address_by_network(host, expected_key):
    assert build_address_key(host) == expected_key
