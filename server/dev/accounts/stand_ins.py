"""Replaces mail, identity providers and stores."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from fastapi import FastAPI

from dev.accounts import sessions
from dev.options import DevOptions
from saltbush.clients import Clients


def get_account_settings(options: DevOptions) -> dict[str, Any]:
    """Returns development values for the required fields of AuthSettings and BillingSettings."""
    return {"session_secret": "5f0c1b7e9a2d4863b1e7c90d3a6f48e2-saltbush-dev"}


class AccountStandIns:
    def replace_clients(self, clients: Clients) -> Clients:
        return clients

    def add_routes(self, app: FastAPI) -> None:
        app.include_router(sessions.router)


@contextmanager
def run_account_stand_ins(options: DevOptions) -> Iterator[AccountStandIns]:
    yield AccountStandIns()
