"""The command starts fast, and `serve` refuses an incomplete installation with one line."""

import subprocess
import sys

import pytest
from sqlalchemy import text

from clearway.cli import app, exit_on_known_error
from clearway.database import create_database_engine
from dev.databases import create_temporary_database


@pytest.fixture
def empty_database(monkeypatch, tmp_path):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)
        monkeypatch.setenv("DATA_DIRECTORY", str(tmp_path))
        monkeypatch.setenv("JWT_SECRET", "a-test-secret-of-at-least-32-bytes")
        monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
        monkeypatch.setenv("SMTP_SENDER", "clearway@example.com")
        engine = create_database_engine(database_url)
        yield engine
        engine.dispose()


def get_exit_message():
    with pytest.raises(SystemExit) as exit_info, exit_on_known_error():
        app(["serve"])
    [line] = exit_info.value.code.splitlines()
    return line


@pytest.mark.usefixtures("empty_database")
@pytest.mark.parametrize("variable", ["JWT_SECRET", "SMTP_HOST", "SMTP_SENDER"])
def test_a_missing_setting_is_named(monkeypatch, variable):
    monkeypatch.delenv(variable)

    assert get_exit_message() == f"Error: invalid settings. {variable}: Field required"


@pytest.mark.usefixtures("empty_database")
def test_a_short_secret_is_refused_without_being_printed(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "guessable")

    message = get_exit_message()

    assert "JWT_SECRET" in message
    assert "guessable" not in message


@pytest.mark.usefixtures("empty_database")
def test_an_empty_database_is_refused():
    assert get_exit_message().endswith("Run `clearway migrate`.")


@pytest.mark.parametrize(
    ("revision", "advice"), [("0001", "Run `clearway migrate`"), ("9999", "Install the newer")]
)
def test_another_schema_revision_is_refused(empty_database, revision, advice):
    with empty_database.begin() as connection:
        connection.execute(text("CREATE TABLE alembic_version (version_num text)"))
        connection.execute(text("INSERT INTO alembic_version VALUES (:id)"), {"id": revision})

    assert advice in get_exit_message()


def test_the_command_loads_no_large_library_before_it_runs():
    script = "import sys, clearway.cli; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"fastapi", "numpy", "sqlalchemy", "valhalla"}.isdisjoint(module_names)
