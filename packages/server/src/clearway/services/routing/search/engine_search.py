"""Asks the engine for paths that avoid a set of roads."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from itertools import pairwise
from typing import NamedTuple, Self

import shapely
import structlog

from clearway.errors import ErrorCode, InvalidInputError
from clearway.schemas.common import LatLng
from clearway.schemas.navigation.route_requests import RouteRequest
from clearway.services.engine.located_edges import create_exact_location, locate_edges
from clearway.services.engine.path_edges import TRAFFIC_FREE_SPEED_TYPES, ZERO_DELTA
from clearway.services.engine.routing_engine import MAX_ACTOR_COUNT, EngineError, JsonObject
from clearway.services.passes.zones import Zone
from clearway.services.point_index import DirectedPoint
from clearway.services.regions.manager import ActiveRegion
from clearway.services.routing.guidance.languages import get_engine_language, get_stop_name
from clearway.services.routing.path import GraphPath, join_legs, trace_path

MAX_OPTION_COUNT = 3
MAX_EXCLUDED_POINT_COUNT = 500
# The greatest distance from a waypoint to a road. The center of a park or airport is far from one.
SNAP_CUTOFF_INSIDE_REGION_M = 2000
SNAP_CUTOFF_OUTSIDE_REGION_M = 500
MOVING_CAR_RADIUS_M = 30
EXCLUDED_POINT_CUTOFF_M = 5

NO_PATH_CODES = {170, 442}
NOT_COVERED_CODES = {154, 171}

logger = structlog.get_logger()
# Engine calls release the GIL, so the options of one request are traced in parallel.
_trace_executor = ThreadPoolExecutor(MAX_ACTOR_COUNT)


@dataclass(frozen=True)
class Exclusions:
    hov: bool = False
    tolls: bool = False
    motorways: bool = False
    zones: frozenset[Zone] = frozenset()
    points: frozenset[DirectedPoint] = frozenset()
    """Each excludes the edge under it."""

    def __or__(self, other: Self) -> "Exclusions":
        return Exclusions(
            self.hov or other.hov,
            self.tolls or other.tolls,
            self.motorways or other.motorways,
            self.zones | other.zones,
            self.points | other.points,
        )


class Leg(NamedTuple):
    path: GraphPath
    maneuvers: list[JsonObject]


class EnginePath(NamedTuple):
    path: GraphPath
    legs: list[Leg]


class EngineSearch:
    """The searches for one request. They share the traces of legs that they have in common."""

    def __init__(
        self, region: ActiveRegion, request: RouteRequest, *, penalizes_tolls: bool
    ) -> None:
        self._region = region
        self._request = request
        self._penalizes_tolls = penalizes_tolls
        self._traced_legs: dict[str, GraphPath] = {}
        stop_name = get_stop_name(request.language)
        self._locations = [
            self._create_origin_location(),
            *(self._create_location(stop) | {"name": stop_name} for stop in request.stops),
            self._create_location(request.destination),
        ]

    def find_paths(self, exclusions: Exclusions) -> list[EnginePath]:
        """Return the engine's preferred path and then its alternatives; nothing if none exists."""
        # The engine finds no alternatives through a stop, so each leg is a search of its own.
        choices_by_leg = []
        for engine_request in self.build_engine_requests(exclusions):
            choices = self._find_leg_choices(engine_request)
            if not choices:
                return []
            choices_by_leg.append(choices)

        paths = []
        for rank in range(max(map(len, choices_by_leg))):
            legs = [choices[rank if rank < len(choices) else 0] for choices in choices_by_leg]
            paths.append(EnginePath(join_legs([leg.path for leg in legs]), legs))
        return paths

    def build_engine_requests(self, exclusions: Exclusions) -> list[JsonObject]:
        """Return one request for each leg."""
        parameters = {
            "costing": "auto",
            "costing_options": {"auto": self._build_costing_options(exclusions)},
            # Type 3 evaluates the whole path at one instant, and allows alternatives.
            "date_time": {"type": 3, "value": self._format_travel_time()},
            "alternates": MAX_OPTION_COUNT - 1,
            "language": get_engine_language(self._request.language),
            "turn_lanes": True,
            "roundabout_exits": False,
            "exclude_locations": [
                create_exact_location(*point, EXCLUDED_POINT_CUTOFF_M)
                for point in list(exclusions.points)[:MAX_EXCLUDED_POINT_COUNT]
            ],
            "exclude_polygons": [
                list(polygon.exterior.coords)
                for zone in exclusions.zones
                for polygon in shapely.get_parts(zone.area)
            ],
        }
        return [parameters | {"locations": pair} for pair in pairwise(self._locations)]

    def _find_leg_choices(self, engine_request: JsonObject) -> list[Leg]:
        try:
            response = self._region.engine.route(engine_request)
        except EngineError as error:
            if error.code in NO_PATH_CODES:
                return []
            if error.code in NOT_COVERED_CODES:
                raise InvalidInputError(
                    ErrorCode.NOT_COVERED,
                    f"A waypoint is too far from every road of the region {self._region.name!r}.",
                ) from error
            raise
        legs = [option["trip"]["legs"][0] for option in (response, *response.get("alternates", ()))]
        paths = _trace_executor.map(self._trace_leg, map(_get_leg_polyline, legs))
        return [Leg(path, leg["maneuvers"]) for path, leg in zip(paths, legs, strict=True) if path]

    def _trace_leg(self, polyline: str) -> GraphPath | None:
        if polyline not in self._traced_legs:
            try:
                self._traced_legs[polyline] = trace_path(self._region.engine, polyline)
            except EngineError as error:
                # Without its edges, a leg cannot be checked for closures, passes or tolls.
                logger.warning("route_trace_failed", engine_code=error.code)
                return None
        return self._traced_legs[polyline]

    def _build_costing_options(self, exclusions: Exclusions) -> JsonObject:
        includes_hov = self._request.use_hov and not exclusions.hov
        options: JsonObject = {
            "include_hov3": includes_hov,
            "include_hot": includes_hov,
            "exclude_tolls": exclusions.tolls,
            "exclude_highways": exclusions.motorways,
        }
        # Unlike an exclusion, a penalty leaves a route when such roads are unavoidable.
        if self._penalizes_tolls:
            options["use_tolls"] = 0
        if self._request.avoid_highways:
            options["use_highways"] = 0
        if self._request.planned_at:
            options["speed_types"] = TRAFFIC_FREE_SPEED_TYPES
        return options

    def _format_travel_time(self) -> str:
        planned_at = self._request.planned_at
        if planned_at is None:
            return "current"
        return f"{planned_at.astimezone(self._region.time_zone):%Y-%m-%dT%H:%M}"

    def _create_location(self, waypoint: LatLng) -> JsonObject:
        is_inside = self._region.contains_coordinate((waypoint.lng, waypoint.lat))
        cutoff_m = SNAP_CUTOFF_INSIDE_REGION_M if is_inside else SNAP_CUTOFF_OUTSIDE_REGION_M
        return {"lon": waypoint.lng, "lat": waypoint.lat, "search_cutoff": cutoff_m}

    def _create_origin_location(self) -> JsonObject:
        origin, heading_deg = self._request.origin, self._request.heading_deg
        location = self._create_location(origin)
        if heading_deg is not None:
            # The engine applies a heading only to the nearest road, which may be the opposite
            # carriageway or a cross street.
            edges = locate_edges(
                self._region.engine, (origin.lng, origin.lat), heading_deg, MOVING_CAR_RADIUS_M
            )
            if edges:
                lng, lat = edges[0].coordinate
                location |= {"lon": lng, "lat": lat, "node_snap_tolerance": 0}
            location["heading"] = heading_deg
        # A car that is already on a closed road has to start there.
        return location | {"search_filter": {"exclude_closures": False}}


def _get_leg_polyline(leg: JsonObject) -> str:
    """A line needs two points, but a leg whose ends snap to the same node can have only one."""
    polyline: str = leg["shape"]
    has_one_point = leg["maneuvers"][-1]["end_shape_index"] == 0
    return polyline + ZERO_DELTA if has_one_point else polyline
