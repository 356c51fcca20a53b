"""Probe uploads wait in a queue, and are ingested together."""

from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from fastapi.testclient import TestClient

from clearway.app import create_app
from clearway.errors import UnavailableError
from clearway.services.traffic.probes import upload_queue
from clearway.services.traffic.probes.upload_queue import MAX_QUEUED_UPLOAD_COUNT, UploadQueue
from tests.support.waiting import wait_until
from tests.traffic.support import FREE_KPH, list_stored_traversals


@pytest.fixture
def manually_flushed_client(settings, clock, scenario, monkeypatch):
    """A second worker, not yet started, whose periodic flush never comes."""
    monkeypatch.setattr(upload_queue, "FLUSH_INTERVAL_S", 3600)
    return TestClient(create_app(settings, clock))


def post_fixes(client, fixes, driver):
    return client.post("/traffic/probes", json={"fixes": fixes}, headers=driver.headers)


def test_accepted_upload_is_stored_in_the_background(scenario, client, sign_in, runtime):
    post_fixes(client, scenario.create_fixes("13", FREE_KPH), sign_in(share_location=True))

    wait_until(lambda: list_stored_traversals(runtime))

    assert len(list_stored_traversals(runtime)) == 1


def test_shutdown_stores_the_queued_uploads(scenario, manually_flushed_client, sign_in, runtime):
    fixes = scenario.create_fixes("13", FREE_KPH)

    with manually_flushed_client as client:
        for _ in range(2):
            post_fixes(client, fixes, sign_in(share_location=True))

    assert len(list_stored_traversals(runtime)) == 2


def test_batches_of_one_driver_in_one_flush_are_joined(
    scenario, manually_flushed_client, sign_in, runtime
):
    driver, fixes = sign_in(share_location=True), scenario.create_fixes("13", FREE_KPH)

    with manually_flushed_client as client:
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


def test_full_queue_refuses_an_upload():
    queue = UploadQueue(ingest_uploads=list)
    for index in range(MAX_QUEUED_UPLOAD_COUNT):
        queue.add_upload(index)

    with pytest.raises(UnavailableError, match="500 probe batches"):
        queue.add_upload("excess")


def test_ingestion_continues_after_a_failed_flush(scenario, client, sign_in, monkeypatch):
    ingest_uploads = Mock(side_effect=[ConnectionError, None])
    monkeypatch.setattr("clearway.routers.community.probes.ingest_uploads", ingest_uploads)
    driver, fixes = sign_in(share_location=True), scenario.create_fixes("13", FREE_KPH)
    post_fixes(client, fixes, driver)
    wait_until(lambda: ingest_uploads.call_count == 1)

    post_fixes(client, fixes, driver)

    wait_until(lambda: ingest_uploads.call_count == 2)
