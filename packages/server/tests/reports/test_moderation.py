import pytest

from tests.support.responses import get_error


@pytest.fixture
def flagged_report(report_api):
    return report_api.post_flag(report_api.create_report()).json()


@pytest.fixture
def list_queue(client, sign_in):
    def list_ids_and_flag_counts():
        response = client.get("/moderation/reports", headers=sign_in(role="moderator").headers)
        return [(report["id"], report["flagCount"]) for report in response.json()["reports"]]

    return list_ids_and_flag_counts


def test_a_flagged_report_stays_visible(report_api, flagged_report):
    assert flagged_report["status"] == "flagged"
    assert report_api.list_ids() == [flagged_report["id"]]


def test_a_user_flags_a_report_once(report_api, sign_in):
    report, driver = report_api.create_report(), sign_in()
    report_api.post_flag(report, driver)

    assert get_error(report_api.post_flag(report, driver)) == (422, "already_flagged")


def test_the_queue_lists_flagged_reports_by_flag_count(report_api, flagged_report, list_queue):
    report_api.create_report(type="weather")
    accident = report_api.create_report(type="accident")
    report_api.post_flag(accident)
    report_api.post_flag(accident)

    assert list_queue() == [(accident["id"], 2), (flagged_report["id"], 1)]


def test_an_expired_report_leaves_the_queue(flagged_report, list_queue, clock):
    clock.advance(hours=1)

    assert list_queue() == []


def test_keeping_makes_a_report_active_again(report_api, flagged_report, list_queue):
    report_api.post_decision(flagged_report, "keep")

    assert report_api.get_report(flagged_report)["status"] == "active"
    assert list_queue() == []


def test_a_kept_report_returns_with_only_its_new_flags(report_api, flagged_report, list_queue):
    report_api.post_decision(flagged_report, "keep")

    report_api.post_flag(flagged_report)

    assert list_queue() == [(flagged_report["id"], 1)]


def test_removing_takes_a_report_off_the_map(report_api, flagged_report):
    report_api.post_decision(flagged_report, "remove")

    assert report_api.list_ids() == []


def test_a_removed_report_cannot_be_kept(report_api, flagged_report):
    report_api.post_decision(flagged_report, "remove")

    assert get_error(report_api.post_decision(flagged_report, "keep")) == (422, "report_ended")
