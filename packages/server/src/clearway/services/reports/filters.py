"""SQL conditions that select reports."""

import math
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, case, exists, func, or_, select

from clearway.models.reports import FeatureAvailabilityRow, ObservationRow, ReportRow
from clearway.schemas.common import BoundingBox
from clearway.services.features import FEATURE_BY_REPORT_TYPE

MIN_METERS_PER_LATITUDE_DEGREE = 110_500


def is_active(now: datetime | BindParameter[datetime]) -> ColumnElement[bool]:
    """Match active and flagged reports, without waiting for the expiry job."""
    return and_(
        ReportRow.ended_at.is_(None),
        or_(ReportRow.expires_at.is_(None), ReportRow.expires_at > now),
    )


@cache
def is_allowed(chosen_country: str | None) -> ColumnElement[bool]:
    """Match reports whose type is enabled both in their country and in `chosen_country`."""
    return or_(
        ReportRow.type.not_in(FEATURE_BY_REPORT_TYPE),
        ~exists().where(
            ~FeatureAvailabilityRow.enabled,
            FeatureAvailabilityRow.feature == case(FEATURE_BY_REPORT_TYPE, value=ReportRow.type),
            FeatureAvailabilityRow.country.in_([ReportRow.country, chosen_country]),
        ),
    )


def is_reported_by(user_id: UUID | BindParameter[UUID]) -> ColumnElement[bool]:
    return ReportRow.id.in_(
        select(ObservationRow.report_id).where(ObservationRow.user_id == user_id)
    )


def is_inside(bbox: BoundingBox) -> ColumnElement[bool]:
    """`bbox` must not cross the antimeridian."""
    return ReportRow.position.bool_op("&&")(func.ST_MakeEnvelope(*bbox, 4326))


def is_within_distance(lat: float, lng: float, distance_m: float) -> ColumnElement[bool]:
    margin_deg = convert_to_degrees(distance_m, lat)
    west, east = (math.remainder(lng + offset, 360) for offset in (-margin_deg, margin_deg))
    bbox = BoundingBox(west, lat - margin_deg, east, lat + margin_deg)
    return and_(
        or_(*map(is_inside, split_at_antimeridian(bbox))),
        func.ST_DistanceSphere(ReportRow.position, func.ST_Point(lng, lat, 4326)) <= distance_m,
    )


def convert_to_degrees(distance_m: float, lat: float) -> float:
    """Return an angle that spans at least `distance_m` in every direction at `lat`."""
    return min(distance_m / (MIN_METERS_PER_LATITUDE_DEGREE * math.cos(math.radians(lat))), 179.99)


def split_at_antimeridian(bbox: BoundingBox) -> list[BoundingBox]:
    if bbox.west <= bbox.east:
        return [bbox]
    return [bbox._replace(east=180), bbox._replace(west=-180)]
