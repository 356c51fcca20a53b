"""Reads the reports that a caller may see."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from typing import Any
from uuid import UUID

import msgspec
from shapely import LineString
from sqlalchemy import (
    ColumnElement,
    Executable,
    Float,
    Integer,
    LargeBinary,
    Row,
    Select,
    Text,
    bindparam,
    cast,
    exists,
    func,
    select,
    true,
)
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, InvalidInputError, NotFoundError
from clearway.models.accounts import UserRow
from clearway.models.reports import FlagRow, ReportRow, VoteRow
from clearway.schemas.common import BoundingBox
from clearway.schemas.community.reports import Report, ReportDetail, ReportStatus
from clearway.services.reports.filters import (
    convert_to_degrees,
    is_active,
    is_allowed,
    is_reported_by,
    split_at_antimeridian,
)

MAX_LISTED_REPORTS = 200
SAMPLE_GRID_SIZE = 8
VERTICES_PER_LINE_PART = 16

_FIELD_ALIASES = [field.alias for field in Report.model_fields.values()]
_SELECT_OWN_CLOSURES = select(ReportRow).where(
    ReportRow.type == "closure", is_active(bindparam("now")), is_reported_by(bindparam("user_id"))
)


def list_reports_as_json(
    session: Session, now: datetime, bbox: BoundingBox, chosen_country: str | None
) -> bytes:
    """Return a serialized ReportList of the reports nearest to the center of `bbox`.

    A truncated list adds a sample of the whole area, so that no occupied part of a map is empty.
    Building a Pydantic model per report would take longer than the query itself.
    """
    rows = _fetch_area_rows(session, _build_area_query(chosen_country), now, bbox)
    is_truncated = len(rows) > MAX_LISTED_REPORTS
    if is_truncated:
        sample = _fetch_area_rows(session, _build_sample_query(chosen_country), now, bbox)
        rows = list({row.id: row for row in rows[:MAX_LISTED_REPORTS] + sample}.values())
    reports = [dict(zip(_FIELD_ALIASES, row, strict=True)) for row in rows]
    return msgspec.json.encode({"reports": reports, "isTruncated": is_truncated})


def _fetch_area_rows(
    session: Session, query: Executable, now: datetime, bbox: BoundingBox
) -> list[Row[*tuple[Any, ...]]]:
    return [
        row
        for part in split_at_antimeridian(bbox)
        for row in session.connection().execute(query, part._asdict() | {"now": now}).all()
    ]


@cache
def _build_area_query(chosen_country: str | None) -> Executable:
    """Takes the parameters `now`, `west`, `south`, `east` and `north`."""
    area = func.ST_MakeEnvelope(*map(bindparam, BoundingBox._fields), 4326)
    return (
        _select_in_area(area, chosen_country)
        # The spatial index yields this order, so the cost does not grow with the area.
        .order_by(ReportRow.position.distance_centroid(func.ST_Centroid(area)))
        .limit(MAX_LISTED_REPORTS + 1)
    )


@cache
def _build_sample_query(chosen_country: str | None) -> Executable:
    """Select one report per cell of a grid. Takes the parameters of the area query."""
    west, south, east, north = (bindparam(name, type_=Float) for name in BoundingBox._fields)
    width, height = (east - west) / SAMPLE_GRID_SIZE, (north - south) / SAMPLE_GRID_SIZE
    cell_index = func.generate_series(0, SAMPLE_GRID_SIZE**2 - 1, type_=Integer).column_valued()
    cell_west = west + width * (cell_index % SAMPLE_GRID_SIZE)
    cell_south = south + height * (cell_index // SAMPLE_GRID_SIZE)
    area = func.ST_MakeEnvelope(cell_west, cell_south, cell_west + width, cell_south + height, 4326)
    cells = select(area.label("area")).subquery()
    report = _select_in_area(cells.c.area, chosen_country).limit(1).lateral()
    return select(report).select_from(cells).join(report, true())


def _select_in_area(
    area: ColumnElement[Any], chosen_country: str | None
) -> Select[*tuple[Any, ...]]:
    columns = [
        cast(ReportRow.id, Text).label("id") if name == "id" else getattr(ReportRow, name)
        for name in Report.model_fields
    ]
    return select(*columns).where(
        ReportRow.position.bool_op("&&")(area),
        is_active(bindparam("now")),
        is_allowed(chosen_country),
    )


def list_reports_near_line(
    session: Session, now: datetime, line: LineString, distance_m: float, chosen_country: str | None
) -> Sequence[ReportRow]:
    """Return the visible reports within `distance_m` of `line` (lng, lat), in any direction."""
    _, south, _, north = line.bounds
    margin_deg = convert_to_degrees(distance_m, max(abs(south), abs(north)))
    parameters = {"now": now, "line": line.wkb, "margin_deg": margin_deg, "distance_m": distance_m}
    return session.scalars(_build_line_query(chosen_country), parameters).all()


@cache
def _build_line_query(chosen_country: str | None) -> Select[ReportRow]:
    """Takes the parameters `now`, `line` (WKB), `margin_deg` and `distance_m`."""
    line = func.ST_GeomFromWKB(bindparam("line", type_=LargeBinary), 4326)
    # Short parts have small bounding boxes, which keeps the index selective on a long line.
    part = select(func.ST_Subdivide(line, VERTICES_PER_LINE_PART).label("line")).subquery()
    nearby_ids = (
        select(ReportRow.id)
        .join(part, func.ST_DWithin(ReportRow.position, part.c.line, bindparam("margin_deg")))
        .where(
            is_active(bindparam("now")),
            func.ST_DistanceSphere(ReportRow.position, part.c.line) <= bindparam("distance_m"),
        )
    )
    return select(ReportRow).where(ReportRow.id.in_(nearby_ids), is_allowed(chosen_country))


def list_own_closures(session: Session, now: datetime, user_id: UUID) -> Sequence[ReportRow]:
    """Return the closures that the user reported and that are still active at `now`."""
    return session.scalars(_SELECT_OWN_CLOSURES, {"now": now, "user_id": user_id}).all()


def get_report(session: Session, report_id: UUID, chosen_country: str | None) -> ReportRow:
    return _fetch_report(session, select(ReportRow).where(is_allowed(chosen_country)), report_id)


def lock_active_report(
    session: Session, now: datetime, report_id: UUID, chosen_country: str | None
) -> ReportRow:
    query = select(ReportRow).where(is_allowed(chosen_country)).with_for_update()
    report = _fetch_report(session, query, report_id)
    status = get_status(report, now)
    if status in ("expired", "removed"):
        raise InvalidInputError(ErrorCode.REPORT_ENDED, f"Report {report_id} is {status}.")
    return report


def get_status(report: ReportRow, now: datetime) -> ReportStatus:
    """Return the status at `now`, which the expiry job may not have stored yet."""
    is_due = report.expires_at is not None and report.expires_at <= now
    return "expired" if is_due and report.ended_at is None else report.status


def build_report_detail(
    session: Session, now: datetime, report: ReportRow, user: UserRow | None
) -> ReportDetail:
    fields = dict(Report.model_validate(report), status=get_status(report, now))
    if user is None:
        return ReportDetail(**fields, is_own=False, own_vote=None, has_flagged=False)
    is_own, own_vote, has_flagged = session.execute(
        select(
            exists().where(ReportRow.id == report.id, is_reported_by(user.id)),
            select(VoteRow.value).filter_by(report_id=report.id, user_id=user.id).scalar_subquery(),
            exists().where(FlagRow.report_id == report.id, FlagRow.user_id == user.id),
        )
    ).one()
    return ReportDetail(**fields, is_own=is_own, own_vote=own_vote, has_flagged=has_flagged)


def _fetch_report(session: Session, query: Select[ReportRow], report_id: UUID) -> ReportRow:
    report = session.scalar(query.where(ReportRow.id == report_id))
    if report is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Report {report_id} does not exist.")
    return report
