"""The scheduling of periodic jobs."""

from datetime import timedelta
from threading import Event

from fastapi.testclient import TestClient

from clearway.app import create_app
from clearway.jobs.job import Job, run_job
from tests.support.waiting import TIMEOUT_S

INTERVAL = timedelta(milliseconds=50)


def test_a_worker_runs_jobs_by_itself(settings, monkeypatch):
    has_run = Event()
    job = Job(lambda _session, _now: has_run.set(), INTERVAL)
    monkeypatch.setattr("clearway.jobs.scheduler.ALL_JOBS", [job])

    with TestClient(create_app(settings)):
        assert has_run.wait(TIMEOUT_S)


def test_a_job_is_skipped_while_another_transaction_runs_it(runtime):
    sessions = []

    def start_second_run(session, _now):
        sessions.append(session)
        if len(sessions) == 1:
            run_job(job, runtime)

    job = Job(start_second_run, INTERVAL)
    run_job(job, runtime)

    assert len(sessions) == 1
