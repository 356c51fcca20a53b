"""Commands that import recorded trips."""

from pathlib import Path
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

import typer

from clearway.commands.startup import open_migrated_runtime

commands = typer.Typer()


def parse_time_zone(name: str) -> ZoneInfo:
    if name not in available_timezones():
        raise typer.BadParameter(f"{name!r} is not an IANA time zone such as Europe/Lisbon.")
    return ZoneInfo(name)


@commands.command("import-traces")
def import_trace_file(
    csv_file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    time_zone: Annotated[
        ZoneInfo | None,
        typer.Option(
            parser=parse_time_zone, metavar="NAME", help="Time zone of times without a UTC offset."
        ),
    ] = None,
) -> None:
    """Learn speeds from CSV_FILE, which has the columns trace_id, recorded_at, lat and lng."""
    from clearway.services.traffic.history.trace_import import import_traces, read_traces

    with open_migrated_runtime() as runtime:
        region, now = runtime.regions.get_active(), runtime.clock()
        traces = read_traces(csv_file, now, time_zone)
        with runtime.session_factory.begin() as session:
            summary = import_traces(session, now, region, traces)
    typer.echo(
        f"Traces learned: {summary.learned_count} ({summary.observed_s / 60:.1f} min of driving). "
        f"Already imported: {summary.duplicate_count}. On no road: {summary.unmatched_count}."
    )
