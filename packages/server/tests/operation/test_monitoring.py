"""The logs and metrics of the production server."""

import re
import subprocess
import sys

from sqlalchemy import text

from tests.support.waiting import wait_until

POSITION = {"lat": -34.712345, "lng": -56.187654}


def wait_for_log_entry(server, **fields):
    return wait_until(lambda: server.list_log_entries(**fields))[-1]


def list_logged_values(server, *values):
    log = server.read_log()
    return [value for value in values if re.search(rf"(?<![\d.]){re.escape(str(value))}", log)]


def test_a_request_is_logged_with_its_route_template_status_and_duration(server):
    server.client.get("/reports/00000000-0000-0000-0000-000000000000")

    entry = wait_for_log_entry(server, event="request", route="/reports/{report_id}")

    assert (entry["method"], entry["status"]) == ("GET", 404)
    assert isinstance(entry["duration_ms"], float)


def test_the_log_omits_search_text_and_coordinates(server):
    server.client.get("/search", params={"q": "cardiologist"} | POSITION)

    wait_for_log_entry(server, route="/search")
    assert list_logged_values(server, "cardiologist", *POSITION.values()) == []


def test_the_log_omits_the_path_of_an_unknown_route(server):
    server.client.get("/private-path")

    wait_for_log_entry(server, route="unmatched")
    assert list_logged_values(server, "private-path") == []


def test_the_log_omits_the_email_code_and_token_of_a_sign_in(server):
    email = "private@example.com"
    server.client.post("/auth/codes", json={"email": email})
    [code] = re.findall(r"\d{6}", server.mail_sink.get_newest_message(email).text)
    session = server.client.post("/auth/sessions", json={"email": email, "code": code}).json()
    server.client.get("/me", headers={"Authorization": f"Bearer {session['token']}"})

    wait_for_log_entry(server, route="/me", status=200)
    assert list_logged_values(server, email, code, session["token"]) == []


def test_the_log_omits_the_address_of_a_socket_client(server):
    with server.open_socket(server.list_workers()[0]):
        assert list_logged_values(server, "127.0.0.1") == []


def test_an_exception_is_logged_with_its_stack_but_not_its_message(server):
    place = {"label": "Clinic", "kind": "custom", "address": ""} | POSITION
    with server.runtime.database.begin() as connection:
        # PostgreSQL's message for a violated constraint quotes the whole row.
        connection.execute(text("ALTER TABLE saved_places ADD CHECK (label <> 'Clinic')"))

    server.client.post("/places", json=place, headers=server.sign_in().headers)

    exception, *_ = wait_for_log_entry(server, level="error")["exception"]
    assert exception["type"] == "sqlalchemy.exc.IntegrityError"
    assert any(frame.startswith("clearway.") for frame in exception["stack"])
    assert list_logged_values(server, "Clinic", *POSITION.values()) == []


def test_the_arguments_of_a_library_log_call_are_omitted():
    script = (
        "import logging; from clearway.monitoring.logs import configure_logging;"
        "configure_logging('info'); logging.getLogger('uvicorn').error('Peer %s', '192.0.2.1')"
    )

    output = subprocess.check_output([sys.executable, "-c", script], text=True)

    assert '"event": "Peer %s"' in output
    assert "192.0.2.1" not in output


def test_metrics_add_up_the_requests_of_all_workers(server):
    for worker in server.list_workers():
        with server.open_client(worker) as client:
            client.get("/region")
        wait_for_log_entry(server, route="/region", pid=worker.pid)

    assert server.read_metric("clearway_requests_total", route="/region", status="200") == 2
    assert server.read_metric("clearway_request_duration_seconds_count", route="/region") == 2


def test_the_api_port_serves_no_metrics(server):
    assert server.client.get("/metrics").status_code == 404
