import pytest

from clearway.routers.limits.body_size import MAX_BODY_BYTES
from tests.support.responses import get_error

JSON_HEADERS = {"Content-Type": "application/json"}
FORM_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}


def test_a_body_at_the_limit_reaches_validation(client):
    response = client.post("/trips", content=b"{}".ljust(MAX_BODY_BYTES), headers=JSON_HEADERS)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_a_larger_body_is_refused_with_the_limit(client, is_chunked):
    body = b"{}".ljust(MAX_BODY_BYTES + 1)

    response = client.post(
        "/trips", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "payload_too_large")
    assert "256,000 bytes" in response.json()["message"]


def test_an_upload_may_exceed_the_limit_of_other_bodies(client, sign_in):
    response = client.post(
        "/voice-packs",
        data={"name": "Captain", "language": "en"},
        files={"files": ("speeding.mp3", b"ID3".ljust(MAX_BODY_BYTES * 2))},
        headers=sign_in(role="moderator").headers,
    )

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("role", "byte_count", "expected_error"),
    [
        (None, 1_000_000, (401, "sign_in_required")),
        ("driver", 1_000_000, (403, "moderator_required")),
        ("moderator", 21_000_001, (413, "payload_too_large")),
    ],
)
def test_a_refused_upload_is_not_read(client, sign_in, role, byte_count, expected_error):
    chunks = iter([b"first chunk"])
    headers = FORM_HEADERS | {"Content-Length": str(byte_count)}
    if role:
        headers |= sign_in(role=role).headers

    response = client.post("/voice-packs", content=chunks, headers=headers)

    assert get_error(response) == expected_error
    assert list(chunks) == [b"first chunk"]
