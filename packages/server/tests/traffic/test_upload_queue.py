"""Probe uploads wait in a queue, and are ingested together."""

from concurrent.futures import ThreadPoolExecutor
from unittest.mock import DEFAULT, Mock

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from clearway.app import create_app
from clearway.services.traffic.probes import ingestion, upload_queue
from tests.support.waiting import wait_until
from tests.traffic.support import FREE_KPH, list_stored_traversals


@pytest.fixture
def unflushed_client(settings, clock, scenario, monkeypatch):
    """A second worker, not yet started, that flushes its queue only at shutdown."""
    monkeypatch.setattr(upload_queue, "FLUSH_INTERVAL_S", 3600)
    return TestClient(create_app(settings, clock))


def post_fixes(client, fixes, driver):
    return client.post("/traffic/probes", json={"fixes": fixes}, headers=driver.headers)


def test_accepted_upload_is_stored_in_the_background(scenario, client, sign_in, runtime):
    post_fixes(client, scenario.create_fixes("13", FREE_KPH), sign_in(share_location=True))

    wait_until(lambda: list_stored_traversals(runtime))

    assert len(list_stored_traversals(runtime)) == 1


def test_shutdown_stores_the_queued_uploads(scenario, unflushed_client, sign_in, runtime):
    fixes = scenario.create_fixes("13", FREE_KPH)

    with unflushed_client as client:
        for _ in range(2):
            post_fixes(client, fixes, sign_in(share_location=True))

    assert len(list_stored_traversals(runtime)) == 2


def test_batches_of_one_driver_in_one_flush_are_joined(
    scenario, unflushed_client, sign_in, runtime
):
    driver, fixes = sign_in(share_location=True), scenario.create_fixes("13", FREE_KPH)

    with unflushed_client as client:
        post_fixes(client, fixes[:7], driver)
        post_fixes(client, fixes[6:], driver)

    [row] = list_stored_traversals(runtime)
    assert row.end_m - row.start_m == pytest.approx(600, abs=2)


def test_concurrent_uploads_are_each_authorized_as_their_own_driver(scenario, client, sign_in):
    fixes = scenario.create_fixes("13", FREE_KPH)
    drivers = [sign_in(share_location=is_sharing) for is_sharing in [True, False] * 8]

    with ThreadPoolExecutor(len(drivers)) as executor:
        responses = executor.map(lambda driver: post_fixes(client, fixes, driver), drivers)

    assert [response.status_code for response in responses] == [202, 403] * 8


def test_upload_is_refused_while_the_queue_stays_full(
    scenario, unflushed_client, sign_in, monkeypatch
):
    monkeypatch.setattr(upload_queue, "MAX_QUEUED_UPLOAD_COUNT", 1)
    monkeypatch.setattr(upload_queue, "FULL_QUEUE_TIMEOUT_S", 0.01)
    driver, fixes = sign_in(share_location=True), scenario.create_fixes("13", FREE_KPH)

    with unflushed_client as client:
        responses = [post_fixes(client, fixes, driver) for _ in range(2)]

    assert [response.status_code for response in responses] == [202, 503]


def test_failure_to_match_one_upload_keeps_the_others(
    scenario, unflushed_client, sign_in, runtime, monkeypatch
):
    fail_once = Mock(wraps=ingestion.match_tracks, side_effect=[ValueError, DEFAULT])
    monkeypatch.setattr(ingestion, "match_tracks", fail_once)

    with unflushed_client as client:
        for _ in range(2):
            post_fixes(client, scenario.create_fixes("13", FREE_KPH), sign_in(share_location=True))

    assert len(list_stored_traversals(runtime)) == 1


def test_shutdown_drops_the_uploads_when_their_table_stays_locked(
    scenario, unflushed_client, sign_in, runtime, monkeypatch
):
    monkeypatch.setattr(ingestion, "LOCK_TIMEOUT_S", 0.01)

    with runtime.session_factory.begin() as session, unflushed_client as client:
        session.execute(text("LOCK edge_traversals IN EXCLUSIVE MODE"))
        post_fixes(client, scenario.create_fixes("13", FREE_KPH), sign_in(share_location=True))

    assert list_stored_traversals(runtime) == []


def test_ingestion_continues_after_a_failed_flush(scenario, client, sign_in, monkeypatch):
    ingest_uploads = Mock(side_effect=[ConnectionError, None])
    monkeypatch.setattr("clearway.routers.community.probes.ingest_uploads", ingest_uploads)
    driver, fixes = sign_in(share_location=True), scenario.create_fixes("13", FREE_KPH)
    post_fixes(client, fixes, driver)
    wait_until(lambda: ingest_uploads.call_count == 1)

    post_fixes(client, fixes, driver)

    wait_until(lambda: ingest_uploads.call_count == 2)
