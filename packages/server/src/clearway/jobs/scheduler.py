"""Schedules every periodic job in a worker."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC

from apscheduler.schedulers.background import BackgroundScheduler

from clearway.jobs import community, routing, traffic
from clearway.jobs.job import run_job
from clearway.runtime import Runtime

ALL_JOBS = (*community.JOBS, *routing.JOBS, *traffic.JOBS)


@contextmanager
def run_scheduler(runtime: Runtime) -> Iterator[None]:
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in ALL_JOBS:
        scheduler.add_job(
            run_job, "interval", (job, runtime), name=job.name, seconds=job.interval.total_seconds()
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
