import asyncio
from dataclasses import replace
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import update

from dev.accounts.store import FakeStore
from saltbush.billing.clients import BillingClients
from saltbush.billing.models import Store, Subscription
from saltbush.billing.subscriptions import refresh_due_subscriptions
from saltbush.billing.tiers import Tier
from saltbush.billing.verification import StoreUnavailableError, VerifiedPurchase


@pytest.fixture
def store():
    return FakeStore()


@pytest.fixture
def clients(clients, store):
    return replace(clients, billing=BillingClients(dict.fromkeys(Store, store)))


@pytest.fixture
async def trial_account(client, store, free_account):
    set_purchase(store, buyer_id=free_account.user.id)
    await submit_proof(client, free_account)
    return free_account


def set_purchase(store, proof="proof", remaining_days=3, **fields):
    expires_at = datetime.now(UTC) + timedelta(days=remaining_days)
    trial = VerifiedPurchase(proof, Tier.PREMIUM, True, expires_at, buyer_id=None)
    store.purchases[proof] = replace(trial, **fields)


def submit_proof(client, account, proof="proof"):
    body = {"store": "appStore", "proof": proof}
    return client.post("/me/purchases", json=body, headers=account.headers)


async def fetch_entitlement(client, account):
    return (await client.get("/me/entitlement", headers=account.headers)).json()


async def age_subscriptions(session, **duration):
    age = timedelta(**duration)
    await session.execute(
        update(Subscription).values(
            expires_at=Subscription.expires_at - age, checked_at=Subscription.checked_at - age
        )
    )
    await session.commit()


async def test_new_user_is_free(client, free_account):
    expected = {"tier": "free", "trialEndsAt": None, "expiresAt": None}

    assert await fetch_entitlement(client, free_account) == expected


async def test_verified_trial_grants_its_tier_until_it_ends(client, store, trial_account):
    end = store.purchases["proof"].expires_at.isoformat().replace("+00:00", "Z")

    entitlement = await fetch_entitlement(client, trial_account)

    assert entitlement == {"tier": "premium", "trialEndsAt": end, "expiresAt": end}


async def test_holds_no_database_connection_during_a_store_request(
    client, context, store, free_account
):
    connection_counts = []

    async def count_connections(proof):
        connection_counts.append(context.engine.pool.checkedout())
        raise StoreUnavailableError

    store.verify_proof = count_connections

    await submit_proof(client, free_account)

    assert connection_counts == [0]


async def test_refuses_a_proof_that_the_store_does_not_know(client, free_account):
    assert (await submit_proof(client, free_account)).json()["code"] == "invalid_proof"


async def test_highest_active_tier_wins(client, store, basic_account):
    set_purchase(store)

    assert (await submit_proof(client, basic_account)).json()["tier"] == "premium"


async def test_expired_premium_does_not_hide_active_basic(client, store, basic_account):
    set_purchase(store, remaining_days=-1)

    assert (await submit_proof(client, basic_account)).json()["tier"] == "basic"


async def test_refuses_the_proof_of_another_buyer(client, store, free_account, basic_account):
    set_purchase(store, buyer_id=basic_account.user.id)

    assert (await submit_proof(client, free_account)).status_code == 409


async def test_purchase_without_a_buyer_goes_to_one_claimant(client, store, create_account):
    set_purchase(store)
    accounts = [await create_account() for _ in range(4)]

    responses = await asyncio.gather(*(submit_proof(client, account) for account in accounts))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


async def test_purchase_of_a_deleted_account_can_be_restored(client, trial_account, basic_account):
    await client.delete("/me", headers=trial_account.headers)

    assert (await submit_proof(client, basic_account)).json()["tier"] == "premium"


async def test_new_buyer_displaces_the_previous_owner(client, store, trial_account, basic_account):
    set_purchase(store, buyer_id=basic_account.user.id)

    await submit_proof(client, basic_account)

    assert (await fetch_entitlement(client, trial_account))["tier"] == "free"


async def test_replaced_purchase_grants_nothing(client, store, trial_account):
    set_purchase(store, "downgrade", tier=Tier.BASIC, replaced_purchase_id="proof")

    assert (await submit_proof(client, trial_account, "downgrade")).json()["tier"] == "basic"


async def test_trial_lapses_without_a_renewal(client, session, store, trial_account):
    await age_subscriptions(session, days=4)
    set_purchase(store, remaining_days=-1)

    assert (await fetch_entitlement(client, trial_account))["tier"] == "free"


async def test_renewal_is_found_on_request(client, session, store, trial_account):
    await age_subscriptions(session, days=4)
    set_purchase(store, remaining_days=29, is_trial=False)

    assert (await fetch_entitlement(client, trial_account))["tier"] == "premium"


async def test_store_outage_is_not_reported_as_a_lapse(client, session, store, trial_account):
    await age_subscriptions(session, days=4)
    store.verify_proof = AsyncMock(side_effect=StoreUnavailableError)

    assert (await fetch_entitlement(client, trial_account))["code"] == "store_unavailable"


async def test_job_renews_an_expiring_trial(client, session, context, store, trial_account):
    await age_subscriptions(session, days=3, minutes=-10)
    set_purchase(store, remaining_days=30, is_trial=False)

    await refresh_due_subscriptions(session, context)

    assert (await fetch_entitlement(client, trial_account))["trialEndsAt"] is None


async def test_job_finds_a_refund_within_a_day(client, session, context, store, trial_account):
    await age_subscriptions(session, hours=25)
    set_purchase(store, remaining_days=0)

    await refresh_due_subscriptions(session, context)

    assert (await fetch_entitlement(client, trial_account))["tier"] == "free"


async def test_job_skips_a_recently_checked_subscription(session, context, store, trial_account):
    store.verify_proof = AsyncMock()

    await refresh_due_subscriptions(session, context)

    store.verify_proof.assert_not_called()


async def test_job_keeps_the_tier_in_a_store_outage(client, session, context, store, trial_account):
    await age_subscriptions(session, hours=25)
    store.verify_proof = AsyncMock(side_effect=StoreUnavailableError)

    await refresh_due_subscriptions(session, context)

    assert (await fetch_entitlement(client, trial_account))["tier"] == "premium"
