from clearway.schemas.community.reports import ReportList
from clearway.services.reports import queries
from tests.support.reports import MONTEVIDEO, create_bbox, move_position


def test_a_list_holds_only_the_reports_inside_its_bbox(report_api):
    inside = report_api.create_report()
    report_api.create_report(**move_position(MONTEVIDEO, 0, 10_000))

    assert report_api.list_ids(bbox=create_bbox(MONTEVIDEO)) == [inside["id"]]


def test_a_list_is_serialized_like_its_schema(client, report_api, clock):
    clock.advance(milliseconds=250)
    report = report_api.create_report(subtype="hidden", lane="left")

    expected = ReportList(reports=[report], is_truncated=False).model_dump(mode="json")
    assert client.get("/reports?bbox=-180,-90,180,90").json() == expected


def test_a_bbox_can_cross_the_antimeridian(report_api):
    west, east, _ = (report_api.create_report(lat=-17, lng=lng) for lng in (179.5, -179.5, 0))

    assert report_api.list_ids(bbox=[179, -18, -179, -16]) == [west["id"], east["id"]]


def list_truncated_longitudes(client, report_api, monkeypatch, longitudes):
    monkeypatch.setattr(queries, "MAX_LISTED_REPORTS", 2)
    monkeypatch.setattr(queries, "_build_area_query", queries._build_area_query.__wrapped__)
    for lng in longitudes:
        report_api.create_report(lat=0.01, lng=lng)
    body = client.get("/reports?bbox=-1,-1,1,1").json()
    assert body["isTruncated"]
    return [report["lng"] for report in body["reports"]]


def test_a_truncated_list_starts_at_the_center(client, report_api, monkeypatch):
    longitudes = list_truncated_longitudes(client, report_api, monkeypatch, (0.9, 0.1, -0.8, -0.2))

    assert longitudes[:2] == [0.1, -0.2]


def test_a_truncated_list_adds_one_report_per_occupied_cell(client, report_api, monkeypatch):
    reported_longitudes = (-0.8, -0.2, 0.1, 0.87, 0.99)

    longitudes = list_truncated_longitudes(client, report_api, monkeypatch, reported_longitudes)

    assert sorted(longitudes) in ([-0.8, -0.2, 0.1, 0.87], [-0.8, -0.2, 0.1, 0.99])


def test_a_report_does_not_identify_its_reporter_by_default(report_api, sign_in):
    reporter = sign_in(display_name="Night Owl")

    public_text = str(report_api.get_report(report_api.create_report(reporter), sign_in()))

    for identifier in (str(reporter.user.id), reporter.user.email, "Night Owl"):
        assert identifier not in public_text


def test_a_reporter_can_choose_to_be_named(report_api, sign_in):
    report = report_api.create_report(sign_in(display_name="Night Owl", anonymous_reports=False))

    assert report_api.get_report(report)["reporterName"] == "Night Owl"


def test_turning_anonymity_on_covers_earlier_reports(client, report_api, sign_in):
    reporter = sign_in(anonymous_reports=False)
    report = report_api.create_report(reporter)

    client.patch("/me", json={"anonymousReports": True}, headers=reporter.headers)

    assert report_api.get_report(report)["reporterName"] is None


def test_the_detail_shows_only_the_callers_own_relation(report_api, sign_in):
    reporter, voter = sign_in(), sign_in()
    report = report_api.create_report(reporter)
    report_api.post_vote(report, "down", voter)
    report_api.post_flag(report, voter)

    details = [report_api.get_report(report, caller) for caller in (reporter, voter, None)]

    assert [(detail["isOwn"], detail["ownVote"], detail["hasFlagged"]) for detail in details] == [
        (True, None, False),
        (False, "down", True),
        (False, None, False),
    ]
