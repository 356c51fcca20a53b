"""Decides whether a driver's batch of fixes is accepted."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from typing import NamedTuple

from pydantic import SecretStr

from clearway.errors import ErrorCode, ForbiddenError, InvalidInputError
from clearway.models.accounts import UserRow
from clearway.schemas.community.traffic import ProbeFix
from clearway.services.engine.map_matching import Fix
from clearway.services.rate_limits import RateLimit
from clearway.services.traffic.probes.driver_hashes import DriverHasher
from clearway.services.traffic.probes.matching import (
    MAX_FIX_INTERVAL_S,
    MAX_SPEED_KPH,
    Track,
    split_into_tracks,
)
from clearway.services.traffic.probes.speeds import LIVE_WINDOW

# Ten times what the app sends.
UPLOAD_LIMIT = RateLimit("probe_uploads", max_requests=100, window=timedelta(minutes=5))
MAX_CLOCK_SKEW = timedelta(minutes=2)


class Upload(NamedTuple):
    hasher: DriverHasher
    tracks: list[Track]


def accept_fixes(
    now: datetime, secret: SecretStr, user: UserRow, fixes: Sequence[ProbeFix]
) -> Upload:
    """Return the plausible `fixes` of a driver who shares speeds."""
    if not user.share_location:
        raise ForbiddenError(ErrorCode.SHARING_DISABLED, "Probes require shareLocation to be on.")
    earliest, latest = now - LIVE_WINDOW, now + MAX_CLOCK_SKEW
    min_timestamp, max_timestamp = earliest.timestamp(), latest.timestamp()
    tracks = split_into_tracks(
        Fix(timestamp, (fix.lng, fix.lat))
        for fix in fixes
        if min_timestamp < (timestamp := fix.recorded_at.timestamp()) <= max_timestamp
    )
    if not tracks:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST,
            f"fixes needs two consecutive fixes recorded between {earliest:%FT%TZ} and "
            f"{latest:%FT%TZ}, at most {MAX_FIX_INTERVAL_S} s apart, "
            f"at a speed of at most {MAX_SPEED_KPH} km/h.",
        )
    return Upload(DriverHasher(secret, user.id), tracks)
