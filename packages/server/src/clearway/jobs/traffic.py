"""Jobs for live and learned speeds."""

from datetime import timedelta

from clearway.jobs.job import Job
from clearway.services.traffic.history.probe_learning import learn_expired_traversals
from clearway.services.traffic.retention import (
    delete_ended_incident_records,
    delete_outdated_history,
)

JOBS: tuple[Job, ...] = (
    Job(learn_expired_traversals, timedelta(minutes=5)),
    Job(delete_ended_incident_records, timedelta(minutes=10)),
    Job(delete_outdated_history, timedelta(hours=12)),
)
