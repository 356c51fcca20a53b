"""The `clearway import-traces` command."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from clearway.cli import app
from clearway.errors import InvalidInputError
from clearway.models.traffic import EdgeHistoryRow
from clearway.services.traffic.history.trace_import import read_traces

NOW = datetime(2026, 1, 1, tzinfo=UTC)


def count_learned_traversals(runtime):
    with runtime.session_factory() as session:
        return session.scalar(select(func.sum(EdgeHistoryRow.traversal_count))) or 0


@pytest.fixture
def run_import(scenario, settings):
    environment = {
        "DATABASE_URL": settings.database_url,
        "DATA_DIRECTORY": str(settings.data_directory),
    }
    arguments = ["import-traces", str(scenario.trace_path)]
    return lambda: CliRunner().invoke(app, arguments, env=environment)


@pytest.fixture
def read_row(tmp_path):
    def read_single_row(row, time_zone=None):
        path = tmp_path / "traces.csv"
        path.write_text(f"trace_id;recorded_at;lat;lng\n{row}\n")
        return read_traces(path, NOW, time_zone)[0][0]

    return read_single_row


def test_repeated_import_counts_only_new_traces(scenario, runtime, run_import):
    scenario.write_traces("13", 30, trace_count=4)
    run_import()
    scenario.write_traces("13", 30, trace_count=6)

    result = run_import()

    assert "Already imported: 4." in result.output
    assert count_learned_traversals(runtime) == 6


def test_file_with_an_invalid_row_changes_nothing(scenario, runtime, run_import):
    scenario.write_traces("13", 30)
    scenario.trace_path.write_text(scenario.trace_path.read_text() + "9,yesterday,0,0\n")

    result = run_import()

    assert isinstance(result.exception, InvalidInputError)
    assert count_learned_traversals(runtime) == 0


def test_file_that_matches_no_road_is_an_error(scenario):
    scenario.write_traces("13", 30)
    scenario.trace_path.write_text(scenario.trace_path.read_text().replace("lat,lng", "lng,lat"))

    with pytest.raises(InvalidInputError, match="No trace follows a road"):
        scenario.import_trace_file()


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        (";2025-07-01T08:00:00Z;41.1;-8.6", "trace_id is empty"),
        ("1;01/07/2025 08:00:00;41.1;-8.6", "not an ISO 8601 time"),
        ("1;2025-07-01T08:00Z;41.1;-8.6", "not an ISO 8601 time"),
        ("1;2025-07-01 08:00:00;41.1;-8.6", "no UTC offset"),
        ("1;2026-07-01T08:00:00Z;41.1;-8.6", "not between 2000 and now"),
        ("1;2025-07-01T08:00:00Z;91;-8.6", "lat '91' is not a number from -90 to 90"),
        ("1;2025-07-01T08:00:00Z;41.1;nan", "lng 'nan' is not a number"),
    ],
)
def test_invalid_value_is_reported_with_its_line(read_row, row, expected_message):
    with pytest.raises(InvalidInputError) as error:
        read_row(row)

    [problem] = error.value.details
    assert problem.location == "traces.csv:2"
    assert expected_message in problem.message


def test_time_zone_applies_to_times_without_an_offset(read_row):
    fix = read_row("1;2025-07-01 09:00:00;41.1;-8.6", ZoneInfo("Europe/Lisbon"))

    assert fix.timestamp == datetime(2025, 7, 1, 8, tzinfo=UTC).timestamp()


def test_decimal_commas_are_read(read_row):
    assert read_row("1;2025-07-01T08:00:00Z;41,159;-8,639").coordinate == (-8.639, 41.159)
