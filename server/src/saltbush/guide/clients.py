from dataclasses import dataclass

import httpx

from saltbush.guide.settings import GuideSettings


@dataclass(frozen=True)
class GuideClients:
    """External services of the guide domain."""


def create_guide_clients(settings: GuideSettings, http_client: httpx.AsyncClient) -> GuideClients:
    return GuideClients()
