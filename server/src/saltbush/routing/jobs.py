from datetime import timedelta

from saltbush.jobs import Job
from saltbush.routing.cache import evict_legs

JOBS = [Job("evict-cached-legs", timedelta(hours=1), lambda session, _: evict_legs(session))]
