"""Recent edge traversals, learned travel times, and the edges that reports affect.

Edge ids change with every region import. So a row names the import that its ids belong to in
`region_id`, without a foreign key, and has a geometry from which they can be resolved again.
"""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, SmallInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from clearway.models.base import Base
from clearway.models.reports import ParentReportId


class _DirectedEdge:
    region_id: Mapped[UUID] = mapped_column(primary_key=True, sort_order=-1)
    edge_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, sort_order=-1)
    shape: Mapped[str]
    """The whole edge as an encoded polyline, in the direction of travel."""
    road_class: Mapped[str]
    engine_speed_kph: Mapped[int] = mapped_column(SmallInteger)


class TraversalRow(_DirectedEdge, Base):
    """One driver's latest traversal of an edge, kept while it counts for the live speed."""

    __tablename__ = "edge_traversals"

    driver_hash: Mapped[str] = mapped_column(primary_key=True)
    edge_length_m: Mapped[float]
    transition_s: Mapped[float]
    start_m: Mapped[float]
    end_m: Mapped[float]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime]


class EdgeHistoryRow(_DirectedEdge, Base):
    """Totals over the traversals of an edge in one hour of the week."""

    __tablename__ = "edge_history"
    __table_args__ = (CheckConstraint("hour_of_week BETWEEN 0 AND 167", name="hour_of_week"),)

    hour_of_week: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    """Hours since Monday 00:00 in the region's time zone."""
    traversal_count: Mapped[float]
    """Fractional because older traversals lose weight."""
    observed_s: Mapped[float]
    engine_s: Mapped[float]
    """The engine's traffic-free duration for the same traversals."""
    updated_at: Mapped[datetime]


class ImportedTraceRow(Base):
    """Marks a recorded trip as learned, so that importing it again has no effect."""

    __tablename__ = "imported_traces"

    fingerprint: Mapped[str] = mapped_column(primary_key=True)
    imported_at: Mapped[datetime]


class ReportStretchRow(Base):
    """Caches the edges that a report affects, so that a starting worker need not locate them."""

    __tablename__ = "report_stretches"

    report_id: Mapped[ParentReportId]
    region_id: Mapped[UUID]
    spans: Mapped[list[Any]] = mapped_column(JSONB)
    """`EdgeSpan` tuples; empty when no road is near the report."""


class ClosurePassageRow(Base):
    """A driver who drove through a closure."""

    __tablename__ = "closure_passages"

    report_id: Mapped[ParentReportId]
    driver_hash: Mapped[str] = mapped_column(primary_key=True)
    passed_at: Mapped[datetime]
