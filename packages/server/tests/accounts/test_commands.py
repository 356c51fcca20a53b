import pytest
from typer.testing import CliRunner

from clearway.cli import app
from tests.support.reports import ZURICH


@pytest.fixture
def run_command(settings):
    runner = CliRunner(
        env={"DATABASE_URL": settings.database_url, "DATA_DIRECTORY": str(settings.data_directory)}
    )
    return lambda *arguments: runner.invoke(app, list(map(str, arguments)))


@pytest.fixture
def clip_directory(tmp_path):
    directory = tmp_path / "clips"
    directory.mkdir()
    (directory / "speeding.mp3").write_bytes(b"ID3 audio")
    (directory / ".DS_Store").write_bytes(b"")
    return directory


def test_set_role_applies_to_an_open_session(client, sign_in, run_command):
    account = sign_in("driver@example.com")

    run_command("set-role", "Driver@example.com", "moderator")

    assert client.get("/moderation/reports", headers=account.headers).status_code == 200


def test_set_role_refuses_an_unknown_address(run_command):
    assert "No account" in str(run_command("set-role", "nobody@example.com", "moderator").exception)


def test_set_feature_changes_one_feature_of_a_country(client, run_command):
    run_command("set-feature", "ch", "police_alerts", "on")
    features = client.get("/features", params=ZURICH).json()
    run_command("set-feature", "ch", "police_alerts", "off")

    assert (features["policeAlerts"], features["cameraAlerts"]) == (True, False)


def test_set_feature_refuses_an_unknown_country(run_command):
    assert "ISO 3166-1" in str(run_command("set-feature", "UK", "police_alerts", "off").exception)


def test_import_voice_pack_stores_the_visible_files(client, run_command, clip_directory):
    run_command("import-voice-pack", clip_directory, "--name", "Captain", "--language", "es")

    [pack] = client.get("/voice-packs").json()["voicePacks"]

    assert (pack["name"], pack["language"], len(pack["clips"])) == ("Captain", "es", 1)


def test_import_voice_pack_refuses_an_invalid_language(run_command, clip_directory):
    result = run_command("import-voice-pack", clip_directory, "--language", "Spanish")

    assert result.exit_code == 2
