"""Fixed-window request counters, either shared through PostgreSQL or local to a worker."""

from contextlib import suppress
from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from hashlib import sha256
from ipaddress import ip_network
from threading import Lock
from typing import Self

from cachetools import LRUCache
from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.clock import Clock
from clearway.errors import ErrorCode, RateLimitedError
from clearway.models.accounts import RateLimitRow

MAX_LOCAL_COUNTER_COUNT = 50_000

_HAS_ENDED = RateLimitRow.window_ends_at <= bindparam("now")
_INSERT_COUNTER = insert(RateLimitRow).values(
    key=bindparam("hashed_key"), request_count=1, window_ends_at=bindparam("ends_at")
)
_INCREMENT_COUNTER = _INSERT_COUNTER.on_conflict_do_update(
    index_elements=[RateLimitRow.key],
    set_={
        "request_count": case((_HAS_ENDED, 1), else_=RateLimitRow.request_count + 1),
        "window_ends_at": case(
            (_HAS_ENDED, _INSERT_COUNTER.excluded.window_ends_at), else_=RateLimitRow.window_ends_at
        ),
    },
).returning(RateLimitRow.request_count, RateLimitRow.window_ends_at)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta

    def scale(self, multiplier: float) -> Self:
        return replace(self, max_requests=round(self.max_requests * multiplier))

    def check_count(self, request_count: int, remaining: timedelta) -> None:
        if request_count > self.max_requests:
            raise RateLimitedError(
                ErrorCode.RATE_LIMITED,
                f"Rate limit {self.name} allows {self.max_requests} requests per "
                f"{self.window.total_seconds():.0f} s; retry in {remaining.total_seconds():.0f} s.",
            )


class LocalRateLimiter:
    """Counts in one worker's memory, for limits that protect its capacity and need not be exact."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._lock = Lock()
        self._counters = LRUCache[tuple[str, str], tuple[int, datetime]](MAX_LOCAL_COUNTER_COUNT)

    def consume(self, limit: RateLimit, subject: str) -> None:
        """Count one request of `subject`, and raise RateLimitedError if it exceeds `limit`."""
        key, now = (limit.name, subject), self._clock()
        with self._lock:
            request_count, window_ends_at = self._counters.get(key, (0, now))
            if window_ends_at <= now:
                request_count, window_ends_at = 0, now + limit.window
            self._counters[key] = (request_count + 1, window_ends_at)
        limit.check_count(request_count + 1, window_ends_at - now)


def consume_rate_limit(session: Session, now: datetime, limit: RateLimit, subject: str) -> None:
    """Count one request of `subject` on all workers, and raise RateLimitedError past `limit`.

    The counter stays locked until the transaction ends, and a rollback undoes the increment.
    """
    hashed_key = sha256(f"{limit.name}:{subject}".encode()).hexdigest()
    parameters = {"hashed_key": hashed_key, "now": now, "ends_at": now + limit.window}
    counter = session.connection().execute(_INCREMENT_COUNTER, parameters).one()
    limit.check_count(counter.request_count, counter.window_ends_at - now)


def delete_expired_rate_limits(session: Session, now: datetime) -> None:
    session.execute(delete(RateLimitRow).where(RateLimitRow.window_ends_at <= now))


def get_client_network(client_host: str) -> str:
    """Reduce an IPv6 address to its /64 prefix, all of which belongs to one subscriber."""
    if ":" in client_host and "." not in client_host:
        # A proxy can forward text that is not an address.
        with suppress(ValueError):
            return str(ip_network((client_host, 64), strict=False))
    return client_host
