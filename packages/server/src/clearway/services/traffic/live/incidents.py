"""Incidents: the reports that slow or close a stretch of road for every driver."""

import math
from collections.abc import Collection
from datetime import datetime, timedelta
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, case, func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.models.reports import ReportRow
from clearway.models.traffic import ClosurePassageRow, ReportStretchRow
from clearway.schemas.community.reports import ReportSubtype, ReportType
from clearway.services.engine.road_stretches import MAX_ROAD_DISTANCE_M, EdgeSpan, locate_stretch
from clearway.services.geometry import Coordinate
from clearway.services.regions.manager import ActiveRegion
from clearway.services.reports.filters import convert_to_degrees, is_active

CLOSURE_CONFIRMATION_LIFETIME = timedelta(hours=2)
REOPENING_DRIVER_COUNT = 3
STRETCH_LENGTHS_M: dict[ReportType, float] = {
    "traffic_jam": 500,
    "accident": 300,
    "roadworks": 200,
    "closure": 0,
}


class Incident(NamedTuple):
    report_id: UUID
    type: ReportType
    subtype: ReportSubtype | None
    coordinate: Coordinate
    heading_deg: int
    is_bidirectional: bool
    observed_timestamp: float
    """When it was reported or last confirmed."""
    expiry_timestamp: float
    spans: tuple[EdgeSpan, ...]

    @property
    def edge_ids(self) -> tuple[int, ...]:
        return tuple(span.edge_id for span in self.spans)


class LoadedIncidents(NamedTuple):
    located: list[Incident]
    unlocated: list[Incident]
    """Without `spans` until `locate_incidents` has run. Closures come first, then the newest."""


def load_incidents(
    session: Session,
    now: datetime,
    region: ActiveRegion,
    report_ids: Collection[UUID] | None = None,
) -> LoadedIncidents:
    """Return the incidents in effect among `report_ids`, or in the whole region for None."""
    is_revocable = and_(ReportRow.type == "closure", ~ReportRow.is_moderator_confirmed)
    lapses_at = ReportRow.confirmed_at + CLOSURE_CONFIRMATION_LIFETIME
    query = (
        select(
            ReportRow.id,
            ReportRow.type,
            ReportRow.subtype,
            ReportRow.lng,
            ReportRow.lat,
            ReportRow.heading_deg,
            ReportRow.is_bidirectional,
            func.greatest(ReportRow.confirmed_at, ReportRow.created_at).label("observed_at"),
            func.least(ReportRow.expires_at, case((is_revocable, lapses_at))).label("ends_at"),
            ReportStretchRow.spans,
        )
        .outerjoin(
            ReportStretchRow,
            (ReportStretchRow.report_id == ReportRow.id)
            & (ReportStretchRow.region_id == region.id),
        )
        .where(
            ReportRow.type.in_(STRETCH_LENGTHS_M),
            is_active(now),
            _is_near_region(region),
            or_(~is_revocable, and_(lapses_at > now, ~_is_reopened_by_drivers())),
        )
        .order_by(ReportRow.type != "closure", ReportRow.created_at.desc())
    )
    if report_ids is not None:
        query = query.where(ReportRow.id.in_(report_ids))
    incidents = LoadedIncidents([], [])
    for row in session.execute(query):
        incident = Incident(
            report_id=row.id,
            type=row.type,
            subtype=row.subtype,
            coordinate=(row.lng, row.lat),
            heading_deg=row.heading_deg,
            is_bidirectional=row.is_bidirectional,
            observed_timestamp=row.observed_at.timestamp(),
            expiry_timestamp=row.ends_at.timestamp() if row.ends_at else math.inf,
            spans=tuple(map(EdgeSpan._make, row.spans or ())),
        )
        (incidents.unlocated if row.spans is None else incidents.located).append(incident)
    return incidents


def locate_incidents(
    session: Session, region: ActiveRegion, incidents: Collection[Incident]
) -> list[Incident]:
    """Return `incidents` with their spans, and store those for the other workers."""
    # Workers that insert in the same order cannot deadlock.
    located = [_locate_incident(region, incident) for incident in sorted(incidents)]
    if located:
        statement = insert(ReportStretchRow)
        session.execute(
            statement.on_conflict_do_update(
                index_elements=[ReportStretchRow.report_id],
                set_={"region_id": statement.excluded.region_id, "spans": statement.excluded.spans},
            ),
            [
                {"report_id": incident.report_id, "region_id": region.id, "spans": incident.spans}
                for incident in located
            ],
        )
    return located


def _locate_incident(region: ActiveRegion, incident: Incident) -> Incident:
    heading_deg = None if incident.is_bidirectional else incident.heading_deg
    length_m = STRETCH_LENGTHS_M[incident.type]
    spans = locate_stretch(region.engine, incident.coordinate, heading_deg, length_m)
    return incident._replace(spans=tuple(spans))


def _is_near_region(region: ActiveRegion) -> ColumnElement[bool]:
    west, south, east, north = region.bbox
    margin_deg = convert_to_degrees(MAX_ROAD_DISTANCE_M, region.center.lat)
    return and_(
        ReportRow.lng.between(west - margin_deg, east + margin_deg),
        ReportRow.lat.between(south - margin_deg, north + margin_deg),
    )


def _is_reopened_by_drivers() -> ColumnElement[bool]:
    passage_count = select(func.count()).where(
        ClosurePassageRow.report_id == ReportRow.id,
        ClosurePassageRow.passed_at > ReportRow.confirmed_at,
    )
    return passage_count.correlate(ReportRow).scalar_subquery() >= REOPENING_DRIVER_COUNT
