"""Turns a driver's submission into a new report, or merges it into an existing one."""

import math
from dataclasses import asdict
from datetime import datetime, timedelta

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, ForbiddenError, InvalidInputError
from clearway.models.accounts import UserRow
from clearway.models.reports import ObservationRow, ReportRow
from clearway.schemas.community.reports import ReportCreate, ReportType
from clearway.services.accounts.users import lock_user
from clearway.services.countries import find_country
from clearway.services.features import load_country_rules
from clearway.services.regions.manager import ActiveRegion
from clearway.services.reports.attribution import get_public_name
from clearway.services.reports.changes import publish_report
from clearway.services.reports.filters import is_active, is_reported_by, is_within_distance
from clearway.services.reports.lifetimes import compute_expiry
from clearway.services.reports.placement import Placement, is_same_road_and_direction, place_report

MAX_AGE_S = 15 * 60
MIN_INTERVAL = timedelta(minutes=1)
DUPLICATE_DISTANCE_M = 200
# About 330 m. It must exceed DUPLICATE_DISTANCE_M.
LOCK_BAND_HEIGHT_DEG = 0.003


def submit_report(
    session: Session,
    now: datetime,
    region: ActiveRegion | None,
    user: UserRow,
    submission: ReportCreate,
) -> ReportRow:
    # The engine can be busy with routes, so it is called before any lock is taken.
    placement = place_report(region, submission)
    lock_user(session, user)
    if replayed_report := _find_by_idempotency_key(session, user, submission.idempotency_key):
        return replayed_report

    observed_at = _get_observation_time(now, submission.age_s)
    country = find_country(placement.lat, placement.lng)
    _check_feature_enabled(session, user, submission.type, country)
    _check_interval(session, user, observed_at)
    _check_not_duplicate(session, now, user, submission.type, placement)

    expires_at = compute_expiry(submission.type, observed_at)
    report = _lock_merge_target(session, now, submission, placement)
    if report is None:
        report = ReportRow(
            **asdict(placement),
            user_id=user.id,
            reporter_name=get_public_name(user),
            type=submission.type,
            subtype=submission.subtype,
            lane=submission.lane,
            country=country,
            created_at=observed_at,
            expires_at=expires_at,
        )
        session.add(report)
        session.flush()
        publish_report(session, "report.created", report)
    else:
        _merge_observation(report, observed_at, expires_at)
        publish_report(session, "report.updated", report)
    session.add(
        ObservationRow(
            report_id=report.id,
            user_id=user.id,
            observed_at=observed_at,
            idempotency_key=submission.idempotency_key,
        )
    )
    return report


def _find_by_idempotency_key(session: Session, user: UserRow, key: str | None) -> ReportRow | None:
    if key is None:
        return None
    return session.scalar(
        select(ReportRow)
        .join(ObservationRow)
        .where(ObservationRow.user_id == user.id, ObservationRow.idempotency_key == key)
    )


def _get_observation_time(now: datetime, age_s: float) -> datetime:
    if age_s > MAX_AGE_S:
        raise InvalidInputError(ErrorCode.REPORT_TOO_OLD, f"ageS ({age_s:g}) exceeds {MAX_AGE_S}.")
    return now - timedelta(seconds=age_s)


def _check_feature_enabled(
    session: Session, user: UserRow, report_type: ReportType, country: str | None
) -> None:
    if not load_country_rules(session).allows_report_type(report_type, country, user.country):
        raise ForbiddenError(
            ErrorCode.FEATURE_DISABLED,
            f"type {report_type!r} is disabled in the position's or the account's country.",
        )


def _check_interval(session: Session, user: UserRow, observed_at: datetime) -> None:
    previous_observed_at = session.scalar(
        select(func.max(ObservationRow.observed_at)).where(ObservationRow.user_id == user.id)
    )
    if previous_observed_at is not None and observed_at - previous_observed_at < MIN_INTERVAL:
        raise InvalidInputError(
            ErrorCode.REPORT_TOO_SOON,
            f"An observation must follow the previous one by {MIN_INTERVAL.seconds} s or more.",
        )


def _check_not_duplicate(
    session: Session, now: datetime, user: UserRow, report_type: ReportType, placement: Placement
) -> None:
    has_duplicate = exists().where(
        ReportRow.type == report_type,
        is_active(now),
        is_reported_by(user.id),
        is_within_distance(placement.lat, placement.lng, DUPLICATE_DISTANCE_M),
    )
    if session.scalar(select(has_duplicate)):
        raise InvalidInputError(
            ErrorCode.REPORT_DUPLICATE,
            f"The user has an active {report_type!r} report within {DUPLICATE_DISTANCE_M} m.",
        )


def _lock_merge_target(
    session: Session, now: datetime, submission: ReportCreate, placement: Placement
) -> ReportRow | None:
    # Two simultaneous first reports have no row to lock. Each locks its latitude band and the
    # next one instead, so any two that are close enough to merge share a lock.
    band_index = math.floor(placement.lat / LOCK_BAND_HEIGHT_DEG)
    for index in (band_index, band_index + 1):
        session.execute(select(func.pg_advisory_xact_lock(func.hashtext(submission.type), index)))
    candidates = session.scalars(
        select(ReportRow)
        .where(
            ReportRow.type == submission.type,
            ReportRow.subtype == submission.subtype,
            is_active(now),
            is_within_distance(placement.lat, placement.lng, DUPLICATE_DISTANCE_M),
        )
        .order_by(ReportRow.created_at)
        .with_for_update()
    ).all()
    return next((row for row in candidates if is_same_road_and_direction(row, placement)), None)


def _merge_observation(
    report: ReportRow, observed_at: datetime, expires_at: datetime | None
) -> None:
    report.reporter_count += 1
    report.confirmed_at = max(report.confirmed_at or report.created_at, observed_at)
    if report.expires_at is not None and expires_at is not None:
        report.expires_at = max(report.expires_at, expires_at)
