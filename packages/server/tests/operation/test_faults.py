"""Failures of a worker, the database connections, SMTP and a socket client, while serving."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, suppress
from uuid import uuid4

import httpx2
import msgspec
import pytest
from sqlalchemy import delete, func, select, text

from clearway.events import Channel, publish_event
from clearway.models.reports import ObservationRow, ReportRow, VoteRow
from tests.support.production_server import LOCK_APPLICATION_NAME, receive_message
from tests.support.reports import MONTEVIDEO, move_position
from tests.support.responses import get_error
from tests.support.waiting import wait_until
from tests.traffic.support import GRID, MAP_BBOX, ROAD_TAGS, WAYS

DRIVER_COUNT = 16
THREAD_COUNT = 4


def kill_busiest_worker(server):
    def count_clients(worker):
        connections = worker.net_connections()
        return sum(item.laddr.port == server.settings.api_port for item in connections)

    server.kill_worker(max(server.list_workers(), key=count_clients))


def terminate_database_connections(server):
    with server.runtime.database.connect() as connection:
        connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND pid <> pg_backend_pid() "
                "AND backend_type = 'client backend' AND application_name <> :excluded_name"
            ),
            {"excluded_name": LOCK_APPLICATION_NAME},
        )
    # This pool belongs to the test. The workers must replace their connections by themselves.
    server.runtime.database.dispose()


parametrize_faults = pytest.mark.parametrize(
    "inject_fault", [kill_busiest_worker, terminate_database_connections]
)


@pytest.fixture(autouse=True)
def reset_server(server):
    server.wait_on_each_worker(lambda client: client.get("/ready").is_success)
    with server.runtime.session_factory.begin() as session:
        session.execute(delete(ReportRow))


class RetryingSender:
    """Repeats a request after a lost connection or a 503, as the app's offline queue does."""

    def __init__(self):
        self.failure_count = 0

    def send_request(self, function, *arguments, **fields):
        def try_request():
            with suppress(httpx2.TransportError):
                if (response := function(*arguments, **fields)).status_code != 503:
                    return response
            self.failure_count += 1
            return None

        return wait_until(try_request)


@parametrize_faults
@pytest.mark.parametrize("interrupted_table", [ObservationRow, VoteRow])
def test_no_acknowledged_report_or_vote_is_lost_or_doubled(server, inject_fault, interrupted_table):
    api, sender = server.report_api, RetryingSender()
    voted_report = api.create_report()
    accounts = [server.sign_in() for _ in range(DRIVER_COUNT)]

    def report_and_vote(index):
        position = move_position(MONTEVIDEO, bearing_deg=90, distance_m=(index + 1) * 500)
        response = sender.send_request(
            api.post_report, accounts[index], idempotencyKey="key", **position
        )
        sender.send_request(api.post_vote, voted_report, "up", accounts[index])
        return response.raise_for_status().json()["id"]

    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        report_ids = list(executor.map(report_and_vote, range(DRIVER_COUNT // 2)))
        # The lock keeps requests inside their transactions until the fault has occurred.
        with server.block_writes(interrupted_table):
            results = executor.map(report_and_vote, range(DRIVER_COUNT // 2, DRIVER_COUNT))
            server.wait_for_blocked_transactions(THREAD_COUNT)
            inject_fault(server)
        report_ids += results

    with server.runtime.session_factory() as session:
        stored = {str(row.id): row.reporter_count for row in session.scalars(select(ReportRow))}
        vote_count = session.scalar(select(func.count()).select_from(VoteRow))
    assert sender.failure_count > 0
    assert stored == dict.fromkeys([voted_report["id"], *report_ids], 1)
    assert vote_count == api.get_report(voted_report)["upVotes"] == DRIVER_COUNT


def wait_for_traffic_levels(server, expected):
    def has_expected_levels(client):
        response = client.get("/traffic", params={"bbox": MAP_BBOX})
        levels = {segment["level"] for segment in response.json().get("segments", [])}
        return response.is_success and levels == expected

    server.wait_on_each_worker(has_expected_levels)


@parametrize_faults
def test_live_traffic_recovers_on_every_worker(server, inject_fault):
    api, sender = server.report_api, RetryingSender()
    closure = api.create_report(type="closure", **server.road_map["2"])
    api.post_vote(closure, "up")

    inject_fault(server)

    wait_for_traffic_levels(server, {"closed"})
    sender.send_request(api.post_decision, closure, "remove")
    wait_for_traffic_levels(server, set())


def test_open_sockets_resync_and_receive_events_after_lost_database_connections(server):
    with ExitStack() as stack:
        sockets = [stack.enter_context(server.open_socket(item)) for item in server.list_workers()]

        terminate_database_connections(server)

        for socket in sockets:
            receive_message(socket, "resync")
        report = server.report_api.create_report()
        for socket in sockets:
            assert receive_message(socket, "report.created")["report"]["id"] == report["id"]


def test_a_replaced_worker_streams_events_and_drops_the_gauge_of_its_predecessor(server):
    killed_worker, other_worker = server.list_workers()
    with server.open_socket(killed_worker):
        server.kill_worker(killed_worker)
    [new_worker] = set(server.list_workers()) - {other_worker}

    with server.open_socket(new_worker) as socket:
        report = server.report_api.create_report()

        assert receive_message(socket, "report.created")["report"]["id"] == report["id"]
        server.wait_for_socket_count(1)


def test_sign_in_fails_only_while_smtp_is_down(server):
    body = {"email": "driver@example.com"}

    with server.stop_smtp():
        assert get_error(server.client.post("/auth/codes", json=body)) == (503, "mail_unavailable")
        assert server.client.get("/ready").status_code == 204

    assert server.client.post("/auth/codes", json=body).status_code == 204
    assert [message.recipient for message in server.mail_sink.messages] == [body["email"]]


def test_a_socket_that_never_reads_is_dropped_while_another_receives_every_event(server):
    worker, _ = server.list_workers()
    # Large events fill the TCP buffers sooner.
    report = server.report_api.create_report() | {"roadName": "x" * 7000}

    def publish_batch(reading_socket):
        report_ids = [str(uuid4()) for _ in range(200)]
        with server.runtime.session_factory.begin() as session:
            for report_id in report_ids:
                message = {"type": "report.updated", "report": report | {"id": report_id}}
                publish_event(session, Channel.REPORTS, msgspec.json.encode(message).decode())
        for report_id in report_ids:
            assert receive_message(reading_socket, "report.updated")["report"]["id"] == report_id

    with (
        server.open_socket(worker, max_queue=1, close_timeout=0),
        server.open_socket(worker) as reading_socket,
    ):
        server.wait_for_socket_count(2)
        for _ in range(15):
            publish_batch(reading_socket)

        server.wait_for_socket_count(1)


def test_every_route_request_succeeds_during_a_region_import(server):
    body = {"origin": server.road_map["A"], "destination": server.road_map["D"]}
    renamed_ways = WAYS | {"ABCD": ROAD_TAGS | {"name": "New Street"}}

    def get_road_name(client):
        response = client.post("/routes", json=body).raise_for_status()
        return response.json()["routes"][0]["steps"][0]["roadName"]

    with ExitStack() as stack, ThreadPoolExecutor() as executor:
        clients = [stack.enter_context(server.open_client(item)) for item in server.list_workers()]
        assert set(map(get_road_name, clients)) == {"Main Street"}

        region_import = executor.submit(server.import_map, GRID, renamed_ways)
        while not region_import.done():
            assert set(map(get_road_name, clients)) <= {"Main Street", "New Street"}
        region_import.result()

        wait_until(lambda: set(map(get_road_name, clients)) == {"New Street"})
