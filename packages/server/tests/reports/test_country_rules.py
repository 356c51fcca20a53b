import pytest

from clearway.schemas.community.features import Feature
from clearway.services.features import set_feature
from tests.support.reports import MONTEVIDEO, ZURICH
from tests.support.responses import get_error

CITIES_BY_COUNTRY = {
    "CH": ZURICH,
    "DE": {"lat": 52.52, "lng": 13.40},
    "FR": {"lat": 48.86, "lng": 2.35},
    "TR": {"lat": 39.93, "lng": 32.86},
    "MK": {"lat": 42.00, "lng": 21.43},
    "CY": {"lat": 34.70, "lng": 33.02},
}


@pytest.fixture
def disable_police_in_uruguay(runtime):
    def set_police_alerts(enabled=False):
        with runtime.session_factory.begin() as session:
            set_feature(session, "UY", Feature.POLICE_ALERTS, enabled=enabled)

    yield set_police_alerts
    set_police_alerts(enabled=True)


@pytest.mark.parametrize(("country", "position"), CITIES_BY_COUNTRY.items())
def test_six_countries_disable_camera_and_police_alerts(client, country, position):
    features = client.get("/features", params=position).json()

    assert features == {"country": country, "cameraAlerts": False, "policeAlerts": False}


@pytest.mark.parametrize(
    ("position", "chosen_country", "expected"),
    [(MONTEVIDEO, "AR", True), (MONTEVIDEO, "DE", False), (ZURICH, "UY", False)],
)
def test_a_chosen_country_can_only_restrict(client, position, chosen_country, expected):
    features = client.get("/features", params=position | {"country": chosen_country}).json()

    assert features["cameraAlerts"] is expected


@pytest.mark.parametrize("report_type", ["police", "camera_speed", "camera_redlight"])
def test_a_disabled_type_cannot_be_reported(report_api, sign_in, report_type):
    response = report_api.post_report(sign_in(country="UY"), type=report_type, **ZURICH)

    assert get_error(response) == (403, "feature_disabled")


def test_the_chosen_country_restricts_reporting(report_api, sign_in):
    response = report_api.post_report(sign_in(country="DE"), type="police")

    assert get_error(response) == (403, "feature_disabled")


def test_the_chosen_country_filters_the_list(report_api, sign_in):
    report_api.create_report(type="police")
    accident = report_api.create_report(type="accident")

    assert report_api.list_ids(sign_in(country="DE")) == [accident["id"]]


def test_a_hidden_report_cannot_be_read_or_voted_on(report_api, sign_in):
    report, driver = report_api.create_report(type="police"), sign_in(country="DE")

    assert report_api.get_report(report, driver)["code"] == "not_found"
    assert get_error(report_api.post_vote(report, "up", driver)) == (404, "not_found")


def test_disabling_a_feature_hides_its_existing_reports(report_api, disable_police_in_uruguay):
    report_api.create_report(type="police")
    camera = report_api.create_report(type="camera_speed")

    disable_police_in_uruguay()

    assert report_api.list_ids() == [camera["id"]]


def test_disabling_a_feature_applies_to_open_sockets(
    report_api, open_socket, disable_police_in_uruguay, clock, run_jobs
):
    report_api.create_report(type="police")
    socket = open_socket()
    disable_police_in_uruguay()
    # The police report's creation can arrive first.
    while socket.receive_json()["type"] != "resync":
        pass

    clock.advance(hours=1)
    run_jobs()
    report_api.create_report(type="accident")

    assert socket.receive_json()["report"]["type"] == "accident"


@pytest.mark.parametrize(("language", "expected_name"), [("es-UY", "Alemania"), ("zzz", "Germany")])
def test_countries_are_named_in_the_requested_language(client, language, expected_name):
    countries = client.get("/countries", params={"language": language}).json()["countries"]

    assert {"code": "DE", "name": expected_name} in countries
