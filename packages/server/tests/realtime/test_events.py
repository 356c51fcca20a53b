from fastapi.testclient import TestClient

from clearway.app import create_app
from tests.support.events import terminate_listener_connections
from tests.support.reports import MONTEVIDEO, WORLD, ZURICH, create_bbox


def receive_report_id(socket):
    return socket.receive_json()["report"]["id"]


def subscribe_area(socket, area, center):
    socket.send_json({"type": "subscribe", "area": area, "bbox": create_bbox(center)})
    assert socket.receive_json() == {"type": "subscribed", "area": area}


def test_a_subscriber_follows_a_report_from_creation_to_removal(report_api, open_socket):
    socket = open_socket()

    report = report_api.create_report()
    for _ in range(3):
        report_api.post_vote(report, "down")

    messages = [socket.receive_json() for _ in range(4)]
    assert [(message["type"], message["report"]["downVotes"]) for message in messages] == [
        ("report.created", 0),
        ("report.updated", 1),
        ("report.updated", 2),
        ("report.removed", 3),
    ]


def test_a_merge_is_published_as_an_update(report_api, open_socket):
    socket = open_socket()

    report_api.create_report()
    report_api.create_report()

    _, message = socket.receive_json(), socket.receive_json()
    assert (message["type"], message["report"]["reporterCount"]) == ("report.updated", 2)


def test_expiry_is_published_as_a_removal(report_api, open_socket, clock, run_jobs):
    socket = open_socket()
    report_api.create_report(type="police")
    clock.advance(hours=1)

    run_jobs()

    _, message = socket.receive_json(), socket.receive_json()
    assert (message["type"], message["report"]["status"]) == ("report.removed", "expired")


def test_an_event_reaches_a_socket_on_another_worker(report_api, settings, clock):
    with (
        TestClient(create_app(settings, clock)) as other_worker,
        other_worker.websocket_connect("/realtime") as socket,
    ):
        subscribe_area(socket, "viewport", MONTEVIDEO)

        report = report_api.create_report()

        assert receive_report_id(socket) == report["id"]


def test_a_subscription_replaces_the_previous_bbox_of_its_area(report_api, open_socket):
    socket = open_socket(WORLD)
    subscribe_area(socket, "viewport", ZURICH)

    report_api.create_report(**MONTEVIDEO)
    inside = report_api.create_report(type="accident", **ZURICH)

    assert receive_report_id(socket) == inside["id"]


def test_overlapping_areas_deliver_each_event_once(report_api, open_socket):
    socket = open_socket(WORLD)
    subscribe_area(socket, "route", MONTEVIDEO)

    in_both = report_api.create_report(**MONTEVIDEO)
    in_viewport = report_api.create_report(type="accident", **ZURICH)

    assert [receive_report_id(socket) for _ in range(2)] == [in_both["id"], in_viewport["id"]]


def test_unsubscribing_ends_only_that_area(report_api, open_socket):
    socket = open_socket(WORLD)
    socket.send_json({"type": "unsubscribe", "area": "viewport"})
    subscribe_area(socket, "route", ZURICH)

    report_api.create_report(**MONTEVIDEO)
    on_route = report_api.create_report(type="accident", **ZURICH)

    assert receive_report_id(socket) == on_route["id"]


def test_the_chosen_country_filters_events(report_api, open_socket, sign_in):
    socket = open_socket(account=sign_in(country="DE"))

    report_api.create_report(type="police")
    accident = report_api.create_report(type="accident")

    assert receive_report_id(socket) == accident["id"]


def test_clients_resync_and_events_resume_after_the_listener_reconnects(
    report_api, open_socket, runtime
):
    socket = open_socket()

    terminate_listener_connections(runtime)

    assert socket.receive_json() == {"type": "resync"}
    assert report_api.create_report()["id"] == receive_report_id(socket)
