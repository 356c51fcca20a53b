"""The definition of a periodic job, and its execution under an advisory lock."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from clearway.runtime import Runtime


@dataclass(frozen=True)
class Job:
    """Every worker schedules each job, so `run` must be idempotent."""

    run: Callable[[Session, datetime], object]
    interval: timedelta

    @property
    def name(self) -> str:
        return self.run.__name__


def run_job(job: Job, runtime: Runtime) -> None:
    """Run `job` in one transaction, unless another worker is running it."""
    with runtime.session_factory.begin() as session:
        if session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext(job.name)))):
            job.run(session, runtime.clock())
