"""Response bodies of the routing endpoints. Offsets are defined in `roads`."""

from datetime import datetime
from decimal import Decimal
from typing import Literal
from uuid import UUID

from clearway.schemas.common import ApiModel, LatLng
from clearway.schemas.community.reports import Report, ReportType
from clearway.schemas.community.traffic import TrafficLevel
from clearway.schemas.navigation.roads import Interval, RoadPath

type Maneuver = Literal[
    "depart",
    "straight",
    "slight_left",
    "left",
    "sharp_left",
    "slight_right",
    "right",
    "sharp_right",
    "uturn_left",
    "uturn_right",
    "keep_left",
    "keep_right",
    "exit_left",
    "exit_right",
    "merge_left",
    "merge_right",
    "roundabout",
    "ferry",
    "arrive_stop",
    "arrive",
]
type LaneIndication = Literal[
    "straight",
    "slight_left",
    "left",
    "sharp_left",
    "slight_right",
    "right",
    "sharp_right",
    "uturn",
]


class Lane(ApiModel):
    indications: list[LaneIndication]
    valid: bool
    valid_indication: LaneIndication | None
    """The arrow that the route follows in a valid lane."""


class Roundabout(ApiModel):
    exit_number: int
    turn_deg: int
    """Exit bearing minus entry bearing, from -180 (left) to 180 (right)."""
    exit_m: float


class Step(ApiModel):
    """A maneuver at `startM` and the road that follows it, up to the next maneuver."""

    instruction: str
    maneuver: Maneuver
    road_name: str
    """The road or signposted direction after the maneuver; empty when it has no name."""
    start_m: float
    distance_m: int
    lanes: list[Lane]
    """Lanes that approach the maneuver, from left to right."""
    speed_limit_kph: int | None
    roundabout: Roundabout | None
    spoken_text: str | None
    """One sentence without a distance, such as "Turn left onto Main Street."; null is silent."""


class TrafficInterval(Interval):
    level: TrafficLevel


class DelayCause(ApiModel):
    type: ReportType
    """`traffic_jam` also stands for slow traffic that nobody reported."""
    road_name: str | None


class RouteConditions(ApiModel):
    """The part of a route that changes with traffic."""

    timeline: list[tuple[float, float]]
    """Pairs of offset in metres and elapsed seconds, for linear interpolation."""
    traffic: list[TrafficInterval]
    traffic_delay_s: int
    delay_cause: DelayCause | None
    reports: list[Report]
    """Visible reports on the route, in its direction, in driving order."""


class Route(RoadPath, RouteConditions):
    id: UUID
    trip_id: UUID | None
    via: str
    """The road that best tells this option from the others."""
    duration_s: int
    depart_at: datetime
    arrive_at: datetime
    has_toll: bool
    toll_cost: Decimal | None
    """Null without a toll, and when the price is unknown."""
    toll_currency: str | None
    requires_pass_types: list[str]
    missing_pass_types: list[str]
    """Required types that the caller does not hold on the day of travel."""
    steps: list[Step]
    tunnels: list[Interval]


class RouteWarning(ApiModel):
    code: Literal[
        "toll_unavoidable",
        "highway_unavoidable",
        "origin_in_zone",
        "destination_in_zone",
        "no_traffic_history",
    ]
    pass_type: str | None
    zone_edge: LatLng | None
    """For `destination_in_zone`: a road point just outside the zone, near the destination."""


class RouteOptions(ApiModel):
    routes: list[Route]
    """Sorted by duration: up to three that the caller may drive, and those that lack a pass."""
    warnings: list[RouteWarning]


class RemainingRoute(RouteConditions):
    """The active route under present traffic. Offsets still count from its origin."""

    remaining_duration_s: int
    is_closed: bool
    """True when a closure that applies to the caller lies ahead."""


class RouteRefresh(RouteOptions):
    current: RemainingRoute


class ForecastSample(ApiModel):
    depart_at: datetime
    duration_s: int


class RouteForecast(ApiModel):
    samples: list[ForecastSample]
    """Departures 30 minutes apart around the requested time."""
    has_traffic_history: bool
