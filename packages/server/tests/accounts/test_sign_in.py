import re
import socket
from collections import Counter
from dataclasses import replace

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from clearway.errors import RateLimitedError
from clearway.models.accounts import RateLimitRow, SignInCodeRow
from clearway.services.auth import codes, mail
from dev.mail import SMTP_HOST, run_mail_sink
from tests.support.responses import get_error, map_in_parallel

EMAIL = "driver@example.com"
CODE_INVALID = (422, "code_invalid")


@pytest.fixture(autouse=True)
def mail_sink(settings):
    with run_mail_sink() as sink:
        settings.smtp_port = sink.port
        yield sink


@pytest.fixture
def receive_code(client, mail_sink):
    def request_and_read_code(email=EMAIL):
        request_code(client, email).raise_for_status()
        return re.search(r"\b\d{6}\b", mail_sink.get_newest_message(email).text)[0]

    return request_and_read_code


def request_code(client, email=EMAIL, **fields):
    return client.post("/auth/codes", json={"email": email, **fields})


def submit_code(client, code, email=EMAIL):
    return client.post("/auth/sessions", json={"email": email, "code": code})


def alter_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def load_rows(runtime, table):
    with runtime.session_factory() as session:
        return session.scalars(select(table)).all()


def test_the_emailed_code_starts_a_session(client, receive_code):
    token = submit_code(client, receive_code()).json()["token"]

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()["email"] == EMAIL


def test_the_address_is_case_insensitive(client, receive_code, sign_in):
    account = sign_in(EMAIL)

    response = submit_code(client, receive_code(EMAIL.title()), EMAIL.upper())

    assert response.json()["user"]["id"] == str(account.user.id)


@pytest.mark.parametrize(("language", "phrase"), [("es-UY", "Tu código"), ("ja", "sign-in code")])
def test_the_mail_is_in_the_requested_language_or_english(client, mail_sink, language, phrase):
    request_code(client, language=language)

    assert phrase in mail_sink.get_newest_message(EMAIL).text


def test_a_code_works_once_even_in_parallel(client, receive_code):
    responses = map_in_parallel(lambda code: submit_code(client, code), [receive_code()] * 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 7}


def test_a_code_does_not_work_for_another_address(client, receive_code):
    assert get_error(submit_code(client, receive_code(), "other@example.com")) == CODE_INVALID


def test_a_new_code_replaces_the_previous_one(client, receive_code):
    previous_code = receive_code()
    receive_code()

    assert get_error(submit_code(client, previous_code)) == CODE_INVALID


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(599, 200), (600, 422)])
def test_a_code_lasts_ten_minutes(client, receive_code, clock, elapsed_s, expected_status):
    code = receive_code()
    clock.advance(seconds=elapsed_s)

    assert submit_code(client, code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_a_code_allows_five_attempts(client, receive_code, failure_count, expected_status):
    code = receive_code()
    for _ in range(failure_count):
        submit_code(client, alter_code(code))

    assert submit_code(client, code).status_code == expected_status


def test_every_parallel_guess_counts(client, receive_code):
    code = receive_code()

    map_in_parallel(lambda guess: submit_code(client, guess), [alter_code(code)] * 5)

    assert get_error(submit_code(client, code)) == CODE_INVALID


def test_a_refusal_does_not_reveal_whether_the_account_exists(client, receive_code, sign_in):
    sign_in(EMAIL)

    known, unknown = (
        submit_code(client, alter_code(receive_code(email)), email)
        for email in (EMAIL, "unknown@example.com")
    )

    assert (known.status_code, known.text) == (unknown.status_code, unknown.text)


def test_the_code_and_address_are_stored_as_hashes(receive_code, runtime):
    code = receive_code()

    [row] = load_rows(runtime, SignInCodeRow)

    assert code not in row.code_hash
    assert EMAIL not in row.email_hash


def test_jobs_delete_expired_codes_and_counters(receive_code, runtime, clock, run_jobs):
    receive_code()
    clock.advance(days=1)

    run_jobs()

    assert load_rows(runtime, SignInCodeRow) == load_rows(runtime, RateLimitRow) == []


def test_an_address_gets_ten_codes_per_window_even_in_parallel(client):
    responses = map_in_parallel(lambda email: request_code(client, email), [EMAIL] * 13)

    assert Counter(response.status_code for response in responses) == {204: 10, 429: 3}


def test_an_address_gets_fifty_codes_per_day(client, clock):
    statuses = []
    for _ in range(51):
        statuses.append(request_code(client).status_code)
        clock.advance(minutes=2)

    assert statuses == [204] * 50 + [429]


def test_a_client_is_limited_across_addresses(client, monkeypatch):
    monkeypatch.setattr(codes, "CLIENT_LIMIT", replace(codes.CLIENT_LIMIT, max_requests=1))
    request_code(client)

    assert get_error(request_code(client, "other@example.com")) == (429, "rate_limited")


def test_an_ipv6_prefix_counts_as_one_client(runtime, settings, clock, monkeypatch):
    monkeypatch.setattr(codes, "CLIENT_LIMIT", replace(codes.CLIENT_LIMIT, max_requests=1))
    with runtime.session_factory() as session:
        codes.issue_code(session, clock(), settings.jwt_secret, EMAIL, "2001:db8::1")

        with pytest.raises(RateLimitedError):
            codes.issue_code(session, clock(), settings.jwt_secret, EMAIL, "2001:db8::2")


@pytest.fixture
def unresponsive_smtp_socket(settings):
    """A bound port that refuses connections until the test calls `listen`."""
    with socket.socket() as server:
        server.bind((SMTP_HOST, 0))
        settings.smtp_port = server.getsockname()[1]
        yield server


@pytest.mark.usefixtures("unresponsive_smtp_socket")
def test_a_refused_smtp_connection_is_reported(client):
    assert get_error(request_code(client)) == (503, "mail_unavailable")


def test_a_silent_smtp_server_times_out(client, unresponsive_smtp_socket, monkeypatch):
    monkeypatch.setattr(mail, "SEND_TIMEOUT_S", 0.05)
    unresponsive_smtp_socket.listen()

    assert get_error(request_code(client)) == (503, "mail_unavailable")


@pytest.mark.usefixtures("unresponsive_smtp_socket")
def test_a_mail_failure_is_logged_without_the_address(client):
    with capture_logs() as entries:
        request_code(client)

    assert "mail_delivery_failed" in str(entries)
    assert EMAIL not in str(entries)


def test_a_code_is_not_sent_in_plain_text_when_starttls_is_required(client, settings, mail_sink):
    settings.smtp_security = "starttls"

    assert get_error(request_code(client)) == (503, "mail_unavailable")
    assert not mail_sink.messages


@pytest.mark.parametrize(
    "email",
    [
        "driver",
        "a@example.com\r\nBcc: b@example.com",
        "\0@example.com",
        "=?utf-8?q?a=0Ab?=@example.com",
    ],
)
def test_a_malformed_address_is_refused(client, email):
    assert get_error(request_code(client, email)) == (422, "invalid_request")


@pytest.mark.parametrize("email", ["o'neil+car@example.com", "ñandú@example.com"])
def test_an_unusual_address_can_sign_in(client, receive_code, email):
    assert submit_code(client, receive_code(email), email).status_code == 200
