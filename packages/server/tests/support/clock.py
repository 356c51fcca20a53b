"""A clock that only moves when a test advances it."""

from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        # The routing engine reads the system clock, so the fake one starts at the same time.
        self.now = datetime.now(UTC).replace(microsecond=0)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
