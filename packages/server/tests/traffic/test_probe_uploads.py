"""Who may upload probes, which fixes count, and what is stored."""

from datetime import timedelta
from unittest.mock import Mock

import pytest

from clearway.services.traffic.probes.uploads import UPLOAD_LIMIT
from tests.traffic.support import CRAWL_KPH, FREE_KPH, list_stored_traversals


def test_guest_cannot_upload(scenario, client):
    response = client.post("/traffic/probes", json={"fixes": scenario.create_fixes("13", 40)})

    assert response.status_code == 401


def test_signed_out_token_cannot_upload(scenario, client, sign_in):
    driver, fixes = sign_in(share_location=True), scenario.create_fixes("13", 40)
    scenario.upload_fixes(fixes, driver).raise_for_status()

    client.delete("/auth/sessions/current", headers=driver.headers).raise_for_status()

    assert scenario.upload_fixes(fixes, driver).status_code == 401


def test_driver_who_does_not_share_location_cannot_upload(scenario, sign_in):
    response = scenario.upload_fixes(scenario.create_fixes("13", 40), sign_in())

    assert (response.status_code, response.json()["code"]) == (403, "sharing_disabled")


@pytest.mark.parametrize("offset", [timedelta(minutes=-16), timedelta(minutes=5)])
def test_stale_and_future_fixes_are_rejected(scenario, clock, offset):
    fixes = scenario.create_fixes("13", 40, end_at=clock() + offset)

    assert scenario.upload_fixes(fixes).status_code == 422


@pytest.mark.parametrize("skew_s", [-90, 90])
def test_phone_with_a_skewed_clock_contributes_every_fix(scenario, clock, runtime, skew_s):
    scenario.drive_along("13", FREE_KPH, driver_count=1, end_at=clock() + timedelta(seconds=skew_s))

    [row] = list_stored_traversals(runtime)
    assert row.end_m - row.start_m == pytest.approx(600, abs=2)


@pytest.mark.parametrize("time", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
def test_extreme_dates_are_rejected(scenario, time):
    fixes = [fix | {"recordedAt": time} for fix in scenario.create_fixes("13", 40)]

    assert scenario.upload_fixes(fixes).status_code == 422


def test_impossible_speed_is_rejected(scenario):
    assert scenario.upload_fixes(scenario.create_fixes("AD", 400)).status_code == 422


def test_position_jump_is_dropped_from_a_valid_batch(scenario, runtime):
    fixes = scenario.create_fixes("13", CRAWL_KPH)
    fixes[20] |= scenario.road_map["E"]

    scenario.upload_fixes(fixes)

    assert [round(row.edge_length_m) for row in list_stored_traversals(runtime)] == [1200]


def test_fixes_outside_the_region_are_accepted_and_not_stored(scenario, runtime):
    fixes = [fix | {"lat": fix["lat"] + 1} for fix in scenario.create_fixes("13", 40)]

    assert scenario.upload_fixes(fixes).status_code == 202
    assert list_stored_traversals(runtime) == []


def test_fixes_far_from_the_region_do_not_reach_the_engine(scenario, runtime, monkeypatch):
    trace_attributes = Mock()
    monkeypatch.setattr(runtime.regions.get_active().engine, "trace_attributes", trace_attributes)
    fixes = [fix | {"lat": fix["lat"] + 1} for fix in scenario.create_fixes("13", 40)]

    scenario.upload_fixes(fixes).raise_for_status()

    trace_attributes.assert_not_called()


def test_oversized_batch_is_rejected(scenario):
    fixes = scenario.create_fixes("AD", CRAWL_KPH, interval_s=0.9)

    assert scenario.upload_fixes(fixes).status_code == 422


def test_uploads_beyond_the_rate_limit_are_refused(scenario, sign_in):
    driver, fixes = sign_in(share_location=True), scenario.create_fixes("12", FREE_KPH)

    responses = [scenario.upload_fixes(fixes, driver) for _ in range(UPLOAD_LIMIT.max_requests + 1)]

    assert [response.status_code for response in responses[-2:]] == [202, 429]


def test_stored_traversal_does_not_identify_the_account(scenario, sign_in, runtime):
    driver = sign_in(share_location=True)

    scenario.upload_fixes(scenario.create_fixes("13", 40), driver)

    [row] = list_stored_traversals(runtime)
    assert driver.user.id.hex[:8] not in str(row)


def test_driver_hash_differs_an_hour_later(scenario, sign_in, clock, runtime):
    driver = sign_in(share_location=True)

    scenario.upload_fixes(scenario.create_fixes("13", 40), driver)
    clock.advance(hours=1)
    scenario.upload_fixes(scenario.create_fixes("31", 40), driver)

    assert len({row.driver_hash for row in list_stored_traversals(runtime)}) == 2


def test_traversals_are_deleted_after_the_live_window(scenario, clock, runtime, run_jobs):
    scenario.drive_along("13", 40)
    clock.advance(minutes=16)

    run_jobs()

    assert list_stored_traversals(runtime) == []
