"""Community reports, their observations, votes and flags, and the country rules for them."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from clearway.models.accounts import OwnerId
from clearway.models.base import Base, UuidPrimaryKey
from clearway.schemas.community.reports import ReportStatus, ReportSubtype, ReportType, VoteValue

ParentReportId = Annotated[
    UUID, mapped_column(ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True)
]


class ReportRow(Base):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("status IN ('active', 'flagged', 'expired', 'removed')", name="status"),
        CheckConstraint("(ended_at IS NULL) = (status IN ('active', 'flagged'))", name="ended_at"),
        CheckConstraint("heading_deg BETWEEN 0 AND 359", name="heading_deg"),
        Index(None, "position", postgresql_using="gist", postgresql_where=text("ended_at IS NULL")),
        Index(None, "type", postgresql_where=text("ended_at IS NULL")),
        Index(None, "expires_at", postgresql_where=text("ended_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    """The first reporter. `ObservationRow` lists all of them."""
    reporter_name: Mapped[str | None]
    reporter_count: Mapped[int] = mapped_column(default=1)
    type: Mapped[ReportType] = mapped_column(Text)
    subtype: Mapped[ReportSubtype | None] = mapped_column(Text)
    lane: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    position: Mapped[WKBElement] = mapped_column(
        Geometry("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lng, lat, 4326)", persisted=True),
        deferred=True,
    )
    heading_deg: Mapped[int]
    is_bidirectional: Mapped[bool] = mapped_column(default=False)
    road_name: Mapped[str | None]
    way_id: Mapped[int | None] = mapped_column(BigInteger)
    """The OpenStreetMap way that the position was snapped to."""
    country: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(Text, default="active")
    up_votes: Mapped[int] = mapped_column(default=0)
    down_votes: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    """Time of the first observation, which precedes the upload of a queued report."""
    expires_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    """Time at which the status became `expired` or `removed`."""
    confirmed_at: Mapped[datetime | None]
    """Time of the latest additional reporter, up vote or moderator's decision to keep."""
    is_moderator_confirmed: Mapped[bool] = mapped_column(default=False)


class ObservationRow(Base):
    """One user's submission, which created a report or merged into it."""

    __tablename__ = "report_observations"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    report_id: Mapped[ParentReportId]
    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    observed_at: Mapped[datetime]
    idempotency_key: Mapped[str | None]


class VoteRow(Base):
    __tablename__ = "report_votes"
    __table_args__ = (CheckConstraint("value IN ('up', 'down')", name="value"),)

    report_id: Mapped[ParentReportId]
    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    value: Mapped[VoteValue] = mapped_column(Text)
    created_at: Mapped[datetime]


class FlagRow(Base):
    __tablename__ = "report_flags"

    report_id: Mapped[ParentReportId]
    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    is_reviewed: Mapped[bool] = mapped_column(default=False)


class FeatureAvailabilityRow(Base):
    """A feature without a row for a country is enabled there."""

    __tablename__ = "feature_availability"

    country: Mapped[str] = mapped_column(primary_key=True)
    feature: Mapped[str] = mapped_column(primary_key=True)
    enabled: Mapped[bool]
