from saltbush.jobs import Job

JOBS: list[Job] = []
