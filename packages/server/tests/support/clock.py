"""A clock that only moves when a test advances it."""

from datetime import UTC, datetime, timedelta


class FakeClock:
    def __init__(self):
        # The routing engine and the commands read the system clock, so the fake one starts within
        # an hour of it. Minute 30 keeps a test's traversals in one hour of the learned speeds.
        start = datetime.now(UTC) - timedelta(minutes=30)
        self.now = start.replace(minute=30, second=0, microsecond=0)

    def __call__(self):
        return self.now

    def advance(self, **duration):
        self.now += timedelta(**duration)
