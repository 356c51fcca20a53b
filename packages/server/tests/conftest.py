"""Runs the real application against a temporary PostgreSQL database."""

import pytest
from fastapi.testclient import TestClient

from clearway.app import create_app
from clearway.database import create_database_engine, migrate_database
from clearway.jobs.job import run_job
from clearway.jobs.scheduler import ALL_JOBS
from clearway.models.base import Base
from dev.databases import create_temporary_database
from tests.support.clock import FakeClock
from tests.support.settings import create_test_settings

pytest_plugins = ["tests.support.accounts", "tests.support.regions", "tests.support.tile_cache"]

# Migrations fill these tables, so they keep their rows between tests.
REFERENCE_TABLES = {"feature_availability"}


@pytest.fixture(scope="session")
def database():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        migrate_database(engine)
        with engine.begin() as connection:
            connection.exec_driver_sql(
                f"ALTER DATABASE {engine.url.database} SET synchronous_commit = off"
            )
        yield engine
        engine.dispose()


@pytest.fixture
def settings(database, tmp_path):
    yield create_test_settings(
        database.url.render_as_string(hide_password=False), tmp_path / "data"
    )
    with database.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table.name not in REFERENCE_TABLES:
                connection.execute(table.delete())


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def client(settings, clock, monkeypatch):
    # The scheduler follows real time, so in a slow test it would run jobs between two steps.
    monkeypatch.setattr("clearway.jobs.scheduler.ALL_JOBS", ())
    with TestClient(create_app(settings, clock)) as test_client:
        yield test_client


@pytest.fixture
def runtime(client):
    return client.app.state.runtime


@pytest.fixture
def run_jobs(runtime):
    def run_all_jobs():
        for job in ALL_JOBS:
            run_job(job, runtime)

    return run_all_jobs
