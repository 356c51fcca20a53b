"""Runs `clearway import-region` as a separate process beside a serving application."""

import os
import signal
import subprocess
import sys
from threading import Event

import pytest
from sqlalchemy import text

from clearway.events import Channel
from tests.support.regions import AUSTRIA, write_map
from tests.support.waiting import TIMEOUT_S

GRID = "A---B"
WAYS = {"AB": {"highway": "primary"}}


@pytest.fixture
def start_import(settings, tmp_path):
    def start_import_process():
        path = tmp_path / "lower-austria-latest.osm.pbf"
        write_map(path, GRID, WAYS, anchor=AUSTRIA)
        variables = {
            "DATABASE_URL": settings.database_url,
            "DATA_DIRECTORY": str(settings.data_directory),
            # An operator need not activate the virtual environment.
            "PATH": os.defpath,
        }
        return subprocess.Popen(
            [sys.executable, "-m", "clearway", "import-region", path],
            env=os.environ | variables,
            stdout=subprocess.PIPE,
            stderr=subprocess.STDOUT,
            text=True,
            start_new_session=True,
        )

    return start_import_process


@pytest.fixture
def interrupt_import(runtime, start_import):
    def interrupt_import_process(signal_number):
        with runtime.session_factory.begin() as session:
            # The import blocks on this lock, so it cannot finish before the signal arrives.
            session.execute(text("LOCK TABLE zones IN SHARE MODE"))
            process = start_import()
            assert any("Loading stations" in line for line in process.stdout)
            os.killpg(process.pid, signal_number)
            output, _ = process.communicate(timeout=TIMEOUT_S)
        with runtime.session_factory.begin() as session:
            # This lock is granted once PostgreSQL has rolled the import back.
            session.execute(text("LOCK TABLE regions IN SHARE MODE"))
        runtime.regions.invalidate()
        return process.returncode, output

    return interrupt_import_process


def test_a_serving_worker_switches_to_the_new_region(client, runtime, import_map, start_import):
    import_map(GRID, WAYS)
    assert client.get("/region").json()["country"] == "UY"
    process = start_import()
    assert "Importing" in process.stdout.readline()
    switch_event = Event()
    runtime.events.subscribe(Channel.REGIONS, lambda _payload: switch_event.set(), lambda: None)

    process.communicate(timeout=TIMEOUT_S)

    assert process.returncode == 0
    assert switch_event.wait(TIMEOUT_S)
    assert client.get("/region").json()["name"] == "Lower Austria"


def test_a_terminated_import_reports_it_and_cleans_up(runtime, interrupt_import):
    exit_status, output = interrupt_import(signal.SIGTERM)

    assert exit_status != 0
    assert "the import was interrupted" in output
    assert list((runtime.data_directory / "regions").iterdir()) == []


def test_a_killed_import_leaves_the_previous_region_serving(client, import_map, interrupt_import):
    road_map = import_map(GRID, WAYS)

    interrupt_import(signal.SIGKILL)

    assert client.get("/region").json()["country"] == "UY"
    [street] = client.get("/search", params={"q": "AB"}).json()["results"]
    assert street["lat"] == road_map["A"]["lat"]


def test_the_next_import_removes_the_files_of_a_killed_one(runtime, import_map, interrupt_import):
    interrupt_import(signal.SIGKILL)
    [abandoned_directory] = (runtime.data_directory / "regions").iterdir()

    import_map(GRID, WAYS)

    assert not abandoned_directory.exists()
