"""Learns speeds from a CSV file of recorded trips."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime, tzinfo
from functools import partial
from hashlib import sha256
from itertools import batched
from pathlib import Path

from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, InvalidInputError, PayloadTooLargeError
from clearway.models.traffic import ImportedTraceRow
from clearway.services.csv_files import CSV_ENCODING, parse_degrees, read_csv_records
from clearway.services.engine.map_matching import Fix
from clearway.services.regions.manager import ActiveRegion
from clearway.services.traffic.history.totals import add_totals, convert_to_totals, lock_history
from clearway.services.traffic.probes.matching import match_tracks, split_into_tracks

TRACE_COLUMNS = ("trace_id", "recorded_at", "lat", "lng")
MAX_FILE_SIZE_MB = 200
EARLIEST_RECORDING = datetime(2000, 1, 1, tzinfo=UTC)
TRACE_COUNT_PER_BATCH = 200


@dataclass
class TraceImportSummary:
    learned_count: int = 0
    duplicate_count: int = 0
    unmatched_count: int = 0
    observed_s: float = 0


def read_traces(path: Path, now: datetime, time_zone: tzinfo | None = None) -> list[list[Fix]]:
    """Return each trace's fixes in order. `time_zone` applies to times without a UTC offset."""
    if path.stat().st_size > MAX_FILE_SIZE_MB * 1_000_000:
        raise PayloadTooLargeError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"{path.name} exceeds {MAX_FILE_SIZE_MB} MB. Split it between two traces.",
        )
    parse_row = partial(_parse_row, now=now, time_zone=time_zone)
    fixes_by_trace = defaultdict(set)
    with path.open(encoding=CSV_ENCODING, newline="") as lines:
        for trace_id, fix in read_csv_records(lines, path.name, TRACE_COLUMNS, parse_row):
            fixes_by_trace[trace_id].add(fix)
    if not fixes_by_trace:
        raise InvalidInputError(ErrorCode.FILE_INVALID, f"{path.name} has no data rows.")
    return [sorted(fixes) for fixes in fixes_by_trace.values()]


def import_traces(
    session: Session, now: datetime, region: ActiveRegion, traces: Iterable[Sequence[Fix]]
) -> TraceImportSummary:
    """Match `traces` as probes are matched, and add those not yet imported to the history."""
    lock_history(session)
    summary = TraceImportSummary()
    for batch in batched(traces, TRACE_COUNT_PER_BATCH):
        batch_totals = []
        for fixes in batch:
            fingerprint = _compute_fingerprint(fixes)
            if session.get(ImportedTraceRow, fingerprint):
                summary.duplicate_count += 1
                continue
            traversals = match_tracks(region, split_into_tracks(fixes))
            if totals := list(convert_to_totals(traversals, region.time_zone)):
                session.add(ImportedTraceRow(fingerprint=fingerprint, imported_at=now))
                summary.learned_count += 1
                batch_totals += totals
            else:
                summary.unmatched_count += 1
        add_totals(session, now, region.id, batch_totals)
        summary.observed_s += sum(total.observed_s for total in batch_totals)
    if summary.learned_count + summary.duplicate_count == 0:
        raise InvalidInputError(
            ErrorCode.FILE_INVALID,
            f"No trace follows a road of the region {region.name}. "
            "Check the region, and that lat and lng are not swapped.",
        )
    return summary


def _compute_fingerprint(fixes: Sequence[Fix]) -> str:
    """Identify a trace by its fixes, because files number their traces independently."""
    text = ";".join(f"{timestamp:.0f},{lng:.5f},{lat:.5f}" for timestamp, (lng, lat) in fixes)
    return sha256(text.encode()).hexdigest()


def _parse_row(row: dict[str, str], now: datetime, time_zone: tzinfo | None) -> tuple[str, Fix]:
    if not row["trace_id"]:
        raise ValueError("trace_id is empty")
    recorded_at = _parse_time(row["recorded_at"], now, time_zone)
    coordinate = (parse_degrees("lng", row["lng"], 180), parse_degrees("lat", row["lat"], 90))
    return row["trace_id"], Fix(recorded_at.timestamp(), coordinate)


def _parse_time(value: str, now: datetime, time_zone: tzinfo | None) -> datetime:
    recorded_at = None
    # Spreadsheets often drop the seconds, without which speeds are meaningless.
    if re.search(r"[T ]\d\d:?\d\d:?\d\d", value):
        with suppress(ValueError):
            recorded_at = datetime.fromisoformat(value)
    if recorded_at is None:
        raise ValueError(
            f"recorded_at {value[:40]!r} is not an ISO 8601 time such as 2026-07-01T08:30:15Z"
        )
    if recorded_at.tzinfo is None:
        if time_zone is None:
            raise ValueError(f"recorded_at {value!r} has no UTC offset; add one or use --time-zone")
        recorded_at = recorded_at.replace(tzinfo=time_zone)
    if not EARLIEST_RECORDING <= recorded_at <= now:
        raise ValueError(f"recorded_at {value!r} is not between {EARLIEST_RECORDING.year} and now")
    return recorded_at
