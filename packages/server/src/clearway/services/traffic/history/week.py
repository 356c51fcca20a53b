"""The divisions of the week that speeds are learned for."""

from datetime import datetime, tzinfo

import numpy as np

SECONDS_PER_HOUR = 3600
HOURS_PER_DAY = 24
HOURS_PER_WEEK = 168
FIRST_WEEKEND_HOUR = 120

# A period is one hour of the day, on all weekdays (0 to 23) or on both weekend days (24 to 47).
PERIOD_COUNT = 48
PERIOD_BY_HOUR = np.array(
    [
        hour % HOURS_PER_DAY + (HOURS_PER_DAY if hour >= FIRST_WEEKEND_HOUR else 0)
        for hour in range(HOURS_PER_WEEK)
    ]
)


def get_hour_of_week(timestamp: float, time_zone: tzinfo) -> float:
    """Return the hours since Monday 00:00 on the local clock."""
    local = datetime.fromtimestamp(timestamp, time_zone)
    return local.weekday() * HOURS_PER_DAY + local.hour + local.minute / 60
