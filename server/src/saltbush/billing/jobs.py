from datetime import timedelta

from saltbush.billing.subscriptions import refresh_due_subscriptions
from saltbush.jobs import Job

JOBS = [Job("refresh-subscriptions", timedelta(minutes=5), refresh_due_subscriptions)]
