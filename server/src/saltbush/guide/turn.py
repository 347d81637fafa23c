from dataclasses import dataclass

from saltbush.context import AppContext
from saltbush.guide.destinations import Destination
from saltbush.guide.intent import Intent, LocationRole
from saltbush.guide.schemas import GuideRequest
from saltbush.guide.verification import Verification
from saltbush.planning.schedule import Schedule


@dataclass(frozen=True)
class Turn:
    """One interpreted message. `schedule` holds the current proposal's stops, if there is one."""

    context: AppContext
    request: GuideRequest
    intent: Intent
    destinations: list[Destination]
    schedule: Schedule | None
    verification: Verification

    @property
    def included_destinations(self) -> list[Destination]:
        return [each for each in self.destinations if each.role is not LocationRole.EXCLUDED]

    def list_destinations(self, *roles: LocationRole) -> list[Destination]:
        return [destination for destination in self.destinations if destination.role in roles]

    def find_destination(self, role: LocationRole) -> Destination | None:
        return next(iter(self.list_destinations(role)), None)
