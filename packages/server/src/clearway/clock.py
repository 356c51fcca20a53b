"""The source of the current time, injected so that tests can control it."""

from collections.abc import Callable
from datetime import UTC, datetime

type Clock = Callable[[], datetime]


def read_system_clock() -> datetime:
    return datetime.now(UTC)
