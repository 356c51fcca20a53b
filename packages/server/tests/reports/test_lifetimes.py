from datetime import datetime, timedelta

import pytest


@pytest.mark.parametrize(
    ("report_type", "lifetime_minutes"),
    [
        ("emergency_vehicle", 15),
        ("traffic_jam", 30),
        ("railway_crossing", 30),
        ("police", 60),
        ("accident", 120),
        ("weather", 120),
        ("hazard", 240),
        ("roadworks", 2880),
        ("closure", 2880),
    ],
)
def test_the_lifetime_depends_on_the_type(report_api, clock, report_type, lifetime_minutes):
    expires_at = datetime.fromisoformat(report_api.create_report(type=report_type)["expiresAt"])

    assert expires_at - clock() == timedelta(minutes=lifetime_minutes)


@pytest.mark.parametrize("report_type", ["camera_speed", "camera_redlight"])
def test_a_camera_is_permanent(report_api, clock, run_jobs, report_type):
    report = report_api.create_report(type=report_type)
    report_api.post_vote(report, "up").raise_for_status()
    clock.advance(days=1000)

    run_jobs()

    assert report_api.list_ids() == [report["id"]]


def test_a_report_expires_without_waiting_for_the_job(report_api, clock):
    report = report_api.create_report(type="police")
    clock.advance(hours=1)

    assert report_api.list_ids() == []
    assert report_api.get_report(report)["status"] == "expired"


def test_a_flagged_report_still_expires(report_api, clock, run_jobs):
    report = report_api.create_report(type="police")
    report_api.post_flag(report)
    clock.advance(hours=1)

    run_jobs()

    assert report_api.get_report(report)["status"] == "expired"


def test_a_report_is_deleted_seven_days_after_its_end(report_api, clock, run_jobs):
    report = report_api.create_report()
    report_api.post_decision(report, "remove")
    clock.advance(days=7)

    run_jobs()

    assert report_api.get_report(report)["code"] == "not_found"
