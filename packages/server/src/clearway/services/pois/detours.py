"""Measures the time that a stop at a point would add to a route."""

from collections import defaultdict
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import reduce
from operator import or_

import structlog

from clearway.models.routing import RouteRow
from clearway.schemas.common import LatLng
from clearway.schemas.navigation.route_requests import RouteRequest
from clearway.services.engine.located_edges import create_exact_location
from clearway.services.engine.routing_engine import MAX_ACTOR_COUNT, EngineError, JsonObject
from clearway.services.geometry import Coordinate, Line, Projection, encode_polyline
from clearway.services.passes.vignettes import list_vignette_schemes
from clearway.services.pois.timeline import Section, Timeline, trace_timeline
from clearway.services.reports.queries import list_own_closures
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.path import trace_path
from clearway.services.routing.search.candidates import Constraint, PathAssessor
from clearway.services.routing.search.engine_search import (
    NO_PATH_CODES,
    NOT_COVERED_CODES,
    EnginePath,
    EngineSearch,
    Exclusions,
)

# A detour may leave the route this long before the point and rejoin it as long after. That spans
# several junctions of a motorway, and keeps the search short in a city's dense streets.
SECTION_MARGIN_S = 420
# The best path through a distant point leaves the route earlier.
SECTION_MARGIN_S_PER_M = 0.1
# Applies in a jam.
MIN_SECTION_MARGIN_M = 3000
# A section that would end this near a waypoint ends there. The last stretch can be a track, to
# the middle of which the engine takes a much longer path.
LEG_END_TOLERANCE_M = 1000
BEARING_CHORD_M = 5
SNAP_CUTOFF_M = 300
MAX_SEARCH_COUNT = 4
THREAD_COUNT = MAX_ACTOR_COUNT - 1

logger = structlog.get_logger()


class DetourTimer:
    """Uses live speeds, and obeys the closures, passes and options that apply to `route`.

    `line` is the part of the route still ahead, and `stop_offsets_m` are its stops along `line`.
    """

    def __init__(
        self, context: RoutingContext, route: RouteRow, line: Line, stop_offsets_m: Sequence[float]
    ) -> None:
        origin, destination = (LatLng(lat=lat, lng=lng) for lng, lat in line.coordinates[[0, -1]])
        request = RouteRequest(
            origin=origin,
            destination=destination,
            avoid_tolls=route.avoid_tolls,
            avoid_highways=route.avoid_highways,
            use_hov=route.uses_hov,
        )
        self._engine = context.region.engine
        self._zones = context.map_features.zones
        self._has_road_constraints = _has_road_constraints(context, route)
        self._line = line
        self._waypoint_offsets_m = [*stop_offsets_m, line.length_m]
        self._assessor = PathAssessor(context, request)
        self._search = EngineSearch(
            context.region, request, penalizes_tolls=self._assessor.penalizes_tolls
        )

    def measure_detours_s(self, points: list[tuple[Coordinate, Projection]]) -> list[int | None]:
        """Return the time that each point adds, or None where no permitted road reaches it."""
        legs = [self._find_leg(projection.offset_m) for _, projection in points]
        timelines = {leg: self._trace_leg(leg) for leg in set(legs)}
        # Engine calls release the GIL, so the searches run in parallel.
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            futures = [
                executor.submit(self._measure_detour_s, stop, projection, leg, timelines[leg])
                for (stop, projection), leg in zip(points, legs, strict=True)
            ]
        return [future.result() for future in futures]

    def _find_leg(self, offset_m: float) -> Section:
        earlier_m = [value_m for value_m in self._waypoint_offsets_m if value_m < offset_m]
        later_m = [value_m for value_m in self._waypoint_offsets_m if value_m >= offset_m]
        return Section(max([0, *earlier_m]), min([self._line.length_m, *later_m]))

    def _trace_leg(self, leg: Section) -> Timeline | None:
        """Time the route itself: a search between two of its points may find another path."""
        try:
            return trace_timeline(self._engine, self._line, leg)
        except EngineError as error:
            logger.warning("detour_trace_failed", engine_code=error.code)
            return None

    def _measure_detour_s(
        self, stop: Coordinate, projection: Projection, leg: Section, timeline: Timeline | None
    ) -> int | None:
        if timeline is None:
            return None
        section = _choose_section(projection, leg, timeline)
        duration_s = self._measure_duration_s(section, stop)
        start_s, end_s = map(timeline.interpolate_time_s, section)
        return None if duration_s is None else max(round(duration_s - (end_s - start_s)), 0)

    def _measure_duration_s(self, section: Section, stop: Coordinate) -> float | None:
        """Search again without the roads that violate a constraint, until a path has none."""
        start, end = map(self._create_route_location, section)
        # A car that is already on a closed road has to start there.
        start["search_filter"] = {"exclude_closures": False}
        locations = [start, _create_location(stop), end]
        exclusions = Exclusions()
        for _ in range(MAX_SEARCH_COUNT):
            trip = self._find_trip(locations, exclusions)
            if trip is None:
                return None
            try:
                additions = self._list_needed_exclusions(trip, self._line.slice(*section))
            except EngineError as error:
                logger.warning("detour_trace_failed", engine_code=error.code)
                return None
            if not additions:
                return float(trip["summary"]["time"])
            exclusions = reduce(or_, additions, exclusions)
        return None

    def _create_route_location(self, offset_m: float) -> JsonObject:
        coordinate = self._line.interpolate(offset_m)
        # A car may reach and leave a stop or the destination in any direction.
        if offset_m in self._waypoint_offsets_m:
            return _create_location(coordinate)
        chord = (offset_m - BEARING_CHORD_M, offset_m + BEARING_CHORD_M)
        heading_deg = round(self._line.measure_bearing_deg(*chord))
        return create_exact_location(coordinate, heading_deg, SNAP_CUTOFF_M)

    def _find_trip(self, locations: list[JsonObject], exclusions: Exclusions) -> JsonObject | None:
        [request] = self._search.build_engine_requests(exclusions)
        request |= {"locations": locations, "alternates": 0, "directions_type": "none"}
        try:
            trip: JsonObject = self._engine.route(request)["trip"]
        except EngineError as error:
            if error.code in NO_PATH_CODES | NOT_COVERED_CODES:
                return None
            raise
        return trip

    def _list_needed_exclusions(self, trip: JsonObject, section_line: Line) -> list[Exclusions]:
        """Where the route's section violates a constraint, its detours may violate it too."""
        polylines = [leg["shape"] for leg in trip["legs"]]
        violations = self._find_violations(list(filter(self._needs_trace, polylines)))
        if not violations:
            return []
        accepted = self._find_violations([encode_polyline(section_line.coordinates)])
        return [violations[constraint] for constraint in violations.keys() - accepted.keys()]

    def _needs_trace(self, polyline: str) -> bool:
        """A trace is costly, so only a leg that can violate a constraint gets one."""
        return self._has_road_constraints or any(
            zone.area.intersects(Line.from_polyline(polyline).shape) for zone in self._zones
        )

    def _find_violations(self, polylines: list[str]) -> dict[Constraint, Exclusions]:
        violations: dict[Constraint, Exclusions] = defaultdict(Exclusions)
        for polyline in polylines:
            path = EnginePath(trace_path(self._engine, polyline), legs=[])
            for constraint, exclusions in self._assessor.assess_path(path).violations.items():
                violations[constraint] |= exclusions
        return violations


def _choose_section(projection: Projection, leg: Section, timeline: Timeline) -> Section:
    """Return the part that a detour replaces. It lies within `leg`, so no detour skips a stop."""
    offset_m, distance_m, _ = projection
    margin_s = SECTION_MARGIN_S + SECTION_MARGIN_S_PER_M * distance_m
    time_s = timeline.interpolate_time_s(offset_m)
    start_m = min(timeline.interpolate_offset_m(time_s - margin_s), offset_m - MIN_SECTION_MARGIN_M)
    end_m = max(timeline.interpolate_offset_m(time_s + margin_s), offset_m + MIN_SECTION_MARGIN_M)
    return Section(
        leg.start_m if start_m < leg.start_m + LEG_END_TOLERANCE_M else start_m,
        leg.end_m if end_m > leg.end_m - LEG_END_TOLERANCE_M else end_m,
    )


def _has_road_constraints(context: RoutingContext, route: RouteRow) -> bool:
    """Return whether a road outside every zone can violate a constraint."""
    return bool(
        route.avoid_tolls
        or route.avoid_highways
        or route.uses_hov
        or list_vignette_schemes(context.session, context.region.country)
        or (context.user and list_own_closures(context.session, context.now, context.user.id))
    )


def _create_location(coordinate: Coordinate) -> JsonObject:
    lng, lat = coordinate
    return {"lon": lng, "lat": lat, "search_cutoff": SNAP_CUTOFF_M}
