import pytest

from clearway.services.voice_packs import validation
from tests.support.responses import get_error

MP3 = b"ID3\x04\x00 audio"
CLIPS = {
    "alert_police.m4a": b"\x00\x00\x00\x20ftypM4A audio",
    "maneuver_left.mp3": MP3,
    "rerouting.wav": b"RIFF\x0a\x00\x00\x00WAVE audio",
}


@pytest.fixture
def moderator(sign_in):
    return sign_in(role="moderator")


@pytest.fixture
def upload_pack(client, moderator):
    def post_files(clips):
        return client.post(
            "/voice-packs",
            data={"name": "Captain", "language": "en-GB"},
            files=[("files", clip) for clip in clips.items()],
            headers=moderator.headers,
        )

    return post_files


def list_packs(client):
    return client.get("/voice-packs").json()["voicePacks"]


def test_a_guest_lists_and_downloads_an_uploaded_pack(client, upload_pack):
    upload_pack(CLIPS)

    [pack] = list_packs(client)

    assert {clip["key"]: client.get(clip["path"]).content for clip in pack["clips"]} == {
        file_name.split(".")[0]: content for file_name, content in CLIPS.items()
    }


def test_a_clip_is_served_with_its_audio_type(client, upload_pack):
    clips = upload_pack(CLIPS).json()["clips"]

    media_types = [client.get(clip["path"]).headers["content-type"] for clip in clips]

    assert media_types == ["audio/mp4", "audio/mpeg", "audio/wav"]


@pytest.mark.parametrize(
    ("file_name", "content"),
    [
        pytest.param("greeting.mp3", MP3, id="unknown key"),
        pytest.param("../speeding.mp3", MP3, id="path"),
        pytest.param("speeding.html", MP3, id="extension"),
        pytest.param("speeding.mp3", b"<html>", id="content"),
        pytest.param("speeding.mp3", b"", id="empty"),
        pytest.param("rerouting.mp3", MP3, id="duplicate key"),
    ],
)
def test_an_invalid_file_is_named_and_nothing_is_stored(client, upload_pack, file_name, content):
    response = upload_pack(CLIPS | {file_name: content})

    assert get_error(response) == (422, "file_invalid")
    assert response.json()["details"][-1]["location"] == file_name
    assert list_packs(client) == []


def test_an_oversized_pack_is_refused(upload_pack):
    response = upload_pack({"speeding.mp3": MP3.ljust(validation.MAX_PACK_BYTES + 1)})

    assert get_error(response) == (413, "payload_too_large")


def test_a_pack_of_the_maximum_size_is_accepted(upload_pack):
    response = upload_pack({"speeding.mp3": MP3.ljust(validation.MAX_PACK_BYTES)})

    assert response.json()["sizeBytes"] == validation.MAX_PACK_BYTES


def test_only_a_packs_own_clips_can_be_downloaded(client, upload_pack):
    pack = upload_pack(CLIPS).json()

    assert get_error(client.get(f"/voice-packs/{pack['id']}/clips/%2E%2E")) == (404, "not_found")


def test_deleting_a_pack_deletes_its_files(client, upload_pack, moderator, runtime):
    pack = upload_pack(CLIPS).json()

    client.delete(f"/voice-packs/{pack['id']}", headers=moderator.headers)

    assert list_packs(client) == []
    assert list(runtime.data_directory.rglob("*.mp3")) == []
