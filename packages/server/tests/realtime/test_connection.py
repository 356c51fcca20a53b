import asyncio
import json

import pytest

from clearway.services.realtime.client import (
    MAX_MESSAGE_LENGTH,
    MAX_MESSAGES_PER_WINDOW,
    MAX_QUEUED_MESSAGES,
)
from tests.support.reports import WORLD


def exchange_ping(socket):
    socket.send_json({"type": "ping"})
    return socket.receive_json()["type"]


def receive_close_code(socket):
    while (frame := socket.receive())["type"] != "websocket.close":
        pass
    return frame["code"]


@pytest.mark.parametrize("path", ["/auth/sessions/current", "/me"])
def test_revoking_the_session_closes_its_socket(client, open_socket, sign_in, path):
    account = sign_in()
    socket = open_socket(account=account)

    client.delete(path, headers=account.headers)

    assert socket.receive_json()["code"] == "session_expired"
    assert receive_close_code(socket) == 4401


def test_sign_out_leaves_the_socket_of_another_session_open(client, open_socket, sign_in):
    phone, tablet = sign_in("driver@example.com"), sign_in("driver@example.com")
    phone_socket, tablet_socket = open_socket(account=phone), open_socket(account=tablet)

    client.delete("/auth/sessions/current", headers=phone.headers)
    receive_close_code(phone_socket)

    assert exchange_ping(tablet_socket) == "pong"


def test_an_invalid_token_closes_the_socket(open_socket):
    socket = open_socket()

    socket.send_json({"type": "authenticate", "token": "invalid"})

    assert receive_close_code(socket) == 4401


@pytest.mark.parametrize(
    "content",
    [
        "not json",
        '{"type": "unknown"}',
        '{"type": "\\ud800"}',
        '{"type": "subscribe", "bbox": [0, 5, 1, 4]}',
        '{"type": "subscribe", "bbox": [NaN, 0, 1, 1]}',
    ],
)
def test_a_malformed_message_gets_an_error_and_keeps_the_socket(open_socket, content):
    socket = open_socket()

    socket.send_text(content)

    assert socket.receive_json()["code"] == "invalid_request"
    assert exchange_ping(socket) == "pong"


def test_an_oversized_message_closes_the_socket(open_socket):
    socket = open_socket()

    socket.send_text("x" * (MAX_MESSAGE_LENGTH + 1))

    assert socket.receive()["code"] == 1009


def test_too_many_messages_close_the_socket(open_socket):
    socket = open_socket()

    for _ in range(MAX_MESSAGES_PER_WINDOW):
        socket.send_json({"type": "ping"})

    assert receive_close_code(socket) == 1008


def test_the_message_limit_resets_with_each_window(open_socket, clock):
    socket = open_socket()
    clock.advance(seconds=10)

    assert {exchange_ping(socket) for _ in range(MAX_MESSAGES_PER_WINDOW)} == {"pong"}


def test_a_client_that_never_reads_is_dropped(client):
    hub = client.app.state.hub

    # The test client buffers without limit, so this one calls the ASGI application itself.
    async def run_stalled_client():
        incoming, outgoing = asyncio.Queue(), asyncio.Queue()
        incoming.put_nowait({"type": "websocket.connect"})
        subscription = json.dumps({"type": "subscribe", "bbox": WORLD})
        incoming.put_nowait({"type": "websocket.receive", "text": subscription})

        async def send_and_block(frame):
            outgoing.put_nowait(frame)
            if frame["type"] == "websocket.send":
                await asyncio.Future()

        scope = {"type": "websocket", "path": "/realtime", "headers": [], "query_string": b""}
        connection = asyncio.create_task(client.app(scope, incoming.get, send_and_block))
        while (await outgoing.get())["type"] != "websocket.send":
            pass
        for _ in range(MAX_QUEUED_MESSAGES + 1):
            hub.request_resync()
        await asyncio.wait_for(connection, timeout=30)
        return outgoing.get_nowait()

    assert client.portal.call(run_stalled_client)["code"] == 1013
    assert hub.subscriptions.find_keys(0, 0) == hub.clients == set()


def test_session_expiry_closes_its_socket(open_socket, sign_in, clock, run_jobs):
    socket = open_socket(account=sign_in())
    clock.advance(days=180)

    run_jobs()

    assert receive_close_code(socket) == 4401


def test_a_country_change_applies_to_an_open_socket(client, open_socket, sign_in, report_api):
    phone, tablet = sign_in("driver@example.com"), sign_in("driver@example.com")
    phone_socket, tablet_socket = open_socket(account=phone), open_socket(account=tablet)

    client.patch("/me", json={"country": "DE"}, headers=tablet.headers)
    # Changes apply in order, so the close of this socket shows that the country has been applied.
    client.delete("/auth/sessions/current", headers=tablet.headers)
    receive_close_code(tablet_socket)
    report_api.create_report(type="police")
    report_api.create_report(type="accident")

    assert phone_socket.receive_json()["report"]["type"] == "accident"
