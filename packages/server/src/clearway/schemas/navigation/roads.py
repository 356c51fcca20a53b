"""A path along roads, with the facts that guidance needs at each offset.

Every offset is the haversine distance (radius 6,371,008.8 m) along the decoded `geometry`.
"""

from typing import Literal

from clearway.schemas.common import ApiModel, CountryCode, DrivingSide

type SpeedUnit = Literal["kph", "mph"]
type HazardKind = Literal[
    "camera_speed", "camera_redlight", "speed_bump", "railway_crossing", "sharp_curve"
]


class Interval(ApiModel):
    start_m: float
    end_m: float


class SpeedLimitInterval(Interval):
    value: int
    """The number on the sign."""
    unit: SpeedUnit


class MappedHazard(ApiModel):
    id: str
    """The same on every path that passes the hazard."""
    kind: HazardKind
    lat: float
    lng: float
    offset_m: float


class RoadPath(ApiModel):
    geometry: str
    """Encoded polyline with precision 6."""
    distance_m: int
    country: CountryCode
    driving_side: DrivingSide
    speed_limits: list[SpeedLimitInterval]
    """Sorted. A gap means that the limit is unknown."""
    highways: list[Interval]
    """Sorted stretches of motorway or trunk road."""
    hazards: list[MappedHazard]
    """Sorted by `offsetM`."""


class RoadAhead(RoadPath):
    """The most probable path from a position, for driving without a route."""

    name: str | None


class CurrentRoad(ApiModel):
    road: RoadAhead | None
    """Null away from any road of the imported region."""
