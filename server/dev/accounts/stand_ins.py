"""Replaces mail, identity providers and stores."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, replace

import httpx
from fastapi import FastAPI

from dev.accounts import identity_provider, sessions
from dev.accounts.mailbox import Mailbox, run_mailbox
from dev.accounts.store import FakeStore, create_store_router
from dev.options import DevOptions
from saltbush.auth.clients import create_auth_clients
from saltbush.billing.clients import BillingClients
from saltbush.billing.models import Store
from saltbush.clients import Clients


@dataclass(frozen=True)
class AccountStandIns:
    identity_url: str
    mailbox: Mailbox
    store: FakeStore

    def replace_clients(self, clients: Clients) -> Clients:
        local_addresses = {
            "smtp_port": self.mailbox.port,
            "apple_auth_url": self.identity_url,
            "google_keys_url": f"{self.identity_url}/keys",
        }
        settings = clients.auth.mailer.settings.model_copy(update=local_addresses)
        return replace(
            clients,
            auth=create_auth_clients(settings, httpx.AsyncClient()),
            billing=BillingClients(dict.fromkeys(Store, self.store)),
        )

    def add_routes(self, app: FastAPI) -> None:
        app.include_router(sessions.router)
        app.include_router(identity_provider.router)
        app.include_router(create_store_router(self.store))
        app.add_api_route("/dev/mailbox", self.mailbox.list_emails)


@contextmanager
def run_account_stand_ins(options: DevOptions) -> Iterator[AccountStandIns]:
    identity_url = options.api_url + identity_provider.router.prefix
    with run_mailbox() as mailbox:
        yield AccountStandIns(identity_url, mailbox, FakeStore())
