from uuid import uuid4

import jwt
import pytest

from tests.support.responses import get_error, map_in_parallel

SESSION_EXPIRED = (401, "session_expired")
MODERATOR_ENDPOINTS = [
    ("GET", "/moderation/reports"),
    ("POST", "/moderation/reports/{id}/decision"),
    ("POST", "/voice-packs"),
    ("DELETE", "/voice-packs/{id}"),
]
USER_ENDPOINTS = [
    ("DELETE", "/auth/sessions/current"),
    ("GET", "/me"),
    ("PATCH", "/me"),
    ("DELETE", "/me"),
    ("GET", "/me/export"),
    ("GET", "/places"),
    ("POST", "/places"),
    ("PATCH", "/places/{id}"),
    ("DELETE", "/places/{id}"),
    ("POST", "/reports"),
    ("POST", "/reports/{id}/votes"),
    ("POST", "/reports/{id}/flags"),
]


@pytest.mark.parametrize(("method", "path"), USER_ENDPOINTS + MODERATOR_ENDPOINTS)
def test_a_guest_must_sign_in(client, method, path):
    assert get_error(client.request(method, path.format(id=uuid4()))) == (401, "sign_in_required")


@pytest.mark.parametrize(("method", "path"), MODERATOR_ENDPOINTS)
def test_a_driver_cannot_moderate(client, sign_in, method, path):
    response = client.request(method, path.format(id=uuid4()), headers=sign_in().headers)

    assert get_error(response) == (403, "moderator_required")


def test_sign_out_ends_only_that_session(client, sign_in):
    phone, tablet = sign_in("driver@example.com"), sign_in("driver@example.com")

    client.delete("/auth/sessions/current", headers=phone.headers)

    assert get_error(client.get("/me", headers=phone.headers)) == SESSION_EXPIRED
    assert client.get("/me", headers=tablet.headers).status_code == 200


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(179, 200), (180, 401)])
def test_a_session_lasts_180_days(client, sign_in, clock, elapsed_days, expected_status):
    account = sign_in()
    clock.advance(days=elapsed_days)

    assert client.get("/me", headers=account.headers).status_code == expected_status


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.from_secret("x" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_a_token_without_the_servers_signature_is_refused(client, sign_in, key, algorithm):
    claims = jwt.decode(sign_in().token, options={"verify_signature": False})
    headers = {"Authorization": f"Bearer {jwt.encode(claims, key, algorithm)}"}

    assert get_error(client.get("/me", headers=headers)) == SESSION_EXPIRED


def test_an_invalid_token_is_not_treated_as_a_guest(client):
    response = client.get("/reports?bbox=0,0,1,1", headers={"Authorization": "Bearer invalid"})

    assert get_error(response) == SESSION_EXPIRED


def test_more_requests_than_threads_and_connections_all_complete(client, sign_in):
    headers = sign_in().headers

    responses = map_in_parallel(lambda path: client.get(path, headers=headers), ["/places"] * 120)

    assert {response.status_code for response in responses} == {200}
