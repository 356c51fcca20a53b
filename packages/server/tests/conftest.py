"""Runs the real application against a temporary PostgreSQL database."""

import gc

import pytest
from fastapi.testclient import TestClient

from clearway.app import create_app
from clearway.database import create_database_engine, migrate_database
from clearway.jobs.job import run_job
from clearway.jobs.scheduler import ALL_JOBS
from clearway.models.base import Base
from clearway.worker import GC_ALLOCATION_THRESHOLD
from dev.databases import create_temporary_database
from tests.support.clock import FakeClock
from tests.support.settings import create_test_settings

pytest_plugins = ["tests.support.accounts", "tests.support.regions", "tests.support.tile_cache"]

# Migrations fill these tables, so they keep their rows between tests.
REFERENCE_TABLES = {"feature_availability"}
DELETE_ALL_ROWS = "; ".join(
    f'DELETE FROM "{table.name}"'
    for table in reversed(Base.metadata.sorted_tables)
    if table.name not in REFERENCE_TABLES
)
# A concurrency test fills the pool, and all workers share PostgreSQL's `max_connections`.
MAX_IDLE_CONNECTION_COUNT = 5
# Their files start servers or import a city. Started last, one would leave the other workers idle.
SLOW_DIRECTORIES = {"limits", "operation", "search"}


def pytest_collection_modifyitems(items):
    items.sort(key=lambda item: item.path.parent.name not in SLOW_DIRECTORIES)


@pytest.fixture(scope="session", autouse=True)
def freeze_imported_objects():
    """As in a production worker, garbage collections skip the imported modules."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    yield
    gc.unfreeze()


@pytest.fixture(scope="session")
def database():
    with create_temporary_database() as database_url:
        engine = create_database_engine(database_url)
        migrate_database(engine)
        with engine.begin() as connection:
            connection.exec_driver_sql(
                f"ALTER DATABASE {engine.url.database} SET synchronous_commit = off"
            )
        # The setting applies only to new connections.
        engine.dispose()
        yield engine
        engine.dispose()


@pytest.fixture
def settings(database, tmp_path):
    yield create_test_settings(
        database.url.render_as_string(hide_password=False), tmp_path / "data"
    )
    with database.begin() as connection:
        connection.exec_driver_sql(DELETE_ALL_ROWS)
    if database.pool.checkedin() > MAX_IDLE_CONNECTION_COUNT:
        database.pool.dispose()


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def client(database, settings, clock, monkeypatch):
    # A new engine would compile every statement again, and each new connection loads PostGIS.
    monkeypatch.setattr("clearway.runtime.create_database_engine", lambda _url: database)
    monkeypatch.setattr(database, "dispose", lambda: None)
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
