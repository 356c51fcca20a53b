"""Fixed-window request counters that all workers share through PostgreSQL."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, RateLimitedError
from clearway.models.accounts import RateLimitRow


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta


def consume_rate_limit(session: Session, now: datetime, limit: RateLimit, subject: str) -> None:
    """Count one request of `subject`, and raise RateLimitedError if it exceeds `limit`.

    The counter stays locked until the transaction ends, and a rollback undoes the increment.
    """
    key = sha256(f"{limit.name}:{subject}".encode()).hexdigest()
    has_ended = RateLimitRow.window_ends_at <= now
    request_count, window_ends_at = session.execute(
        insert(RateLimitRow)
        .values(key=key, request_count=1, window_ends_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=[RateLimitRow.key],
            set_={
                "request_count": case((has_ended, 1), else_=RateLimitRow.request_count + 1),
                "window_ends_at": case(
                    (has_ended, now + limit.window), else_=RateLimitRow.window_ends_at
                ),
            },
        )
        .returning(RateLimitRow.request_count, RateLimitRow.window_ends_at)
    ).one()
    if request_count > limit.max_requests:
        raise RateLimitedError(
            ErrorCode.RATE_LIMITED,
            f"Rate limit {limit.name} allows {limit.max_requests} requests per "
            f"{limit.window.total_seconds():.0f} s; "
            f"retry in {(window_ends_at - now).total_seconds():.0f} s.",
        )


def delete_expired_rate_limits(session: Session, now: datetime) -> None:
    session.execute(delete(RateLimitRow).where(RateLimitRow.window_ends_at <= now))
