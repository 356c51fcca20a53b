"""Measures the time that a stop at a point would add to a route."""

import math
from collections import defaultdict
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import reduce
from operator import or_
from typing import NamedTuple

import structlog

from clearway.models.routing import RouteRow
from clearway.schemas.common import LatLng
from clearway.schemas.navigation.route_requests import RouteRequest
from clearway.services.engine.routing_engine import MAX_ACTOR_COUNT, EngineError, JsonObject
from clearway.services.geometry import Coordinate, Line, Projection, encode_polyline
from clearway.services.passes.vignettes import list_vignette_schemes
from clearway.services.pois.live_duration import measure_live_duration_s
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

# A detour may leave the route this far before the point and rejoin it as far after. The best path
# through a point beside a motorway often takes other roads for several junctions.
SECTION_MARGIN_M = 10_000
# Sections start and end at multiples of this, so that neighboring points share one baseline.
SECTION_GRID_M = 2500
BEARING_CHORD_M = 5
SNAP_CUTOFF_M = 300
MAX_SEARCH_COUNT = 4
THREAD_COUNT = MAX_ACTOR_COUNT - 1

logger = structlog.get_logger()


class Section(NamedTuple):
    """The part of the route that a detour replaces."""

    start_m: float
    end_m: float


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
        penalizes_tolls = route.avoid_tolls and not self._assessor.holds_vignette
        self._search = EngineSearch(context.region, request, penalizes_tolls=penalizes_tolls)

    def measure_detours_s(self, points: list[tuple[Coordinate, Projection]]) -> list[int | None]:
        """Return the time that each point adds, or None where no permitted road reaches it."""
        sections = [self._choose_section(projection) for _, projection in points]
        # Engine calls release the GIL, so the searches run in parallel.
        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            baselines = {
                section: executor.submit(self._measure_baseline_s, section)
                for section in set(sections)
            }
            stops = (coordinate for coordinate, _ in points)
            durations_s = executor.map(self._measure_duration_s, sections, stops)
        baselines_s = (baselines[section].result() for section in sections)
        return [
            None
            if duration_s is None or baseline_s is None
            else max(round(duration_s - baseline_s), 0)
            for duration_s, baseline_s in zip(durations_s, baselines_s, strict=True)
        ]

    def _choose_section(self, projection: Projection) -> Section:
        """A section lies within one leg, so that no path through it can skip a stop."""
        offset_m = projection.offset_m
        start_m = math.floor((offset_m - SECTION_MARGIN_M) / SECTION_GRID_M) * SECTION_GRID_M
        end_m = math.ceil((offset_m + SECTION_MARGIN_M) / SECTION_GRID_M) * SECTION_GRID_M
        earlier_m = [value_m for value_m in self._waypoint_offsets_m if value_m < offset_m]
        later_m = [value_m for value_m in self._waypoint_offsets_m if value_m >= offset_m]
        return Section(max(start_m, 0, *earlier_m), min(end_m, self._line.length_m, *later_m))

    def _measure_baseline_s(self, section: Section) -> float | None:
        """Time the route itself: a search between the section's ends may find another path."""
        try:
            return measure_live_duration_s(self._engine, self._line.slice(*section))
        except EngineError as error:
            logger.warning("detour_trace_failed", engine_code=error.code)
            return None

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
        location = _create_location(self._line.interpolate(offset_m))
        # A car may reach and leave a stop or the destination in any direction.
        if offset_m not in self._waypoint_offsets_m:
            chord = (offset_m - BEARING_CHORD_M, offset_m + BEARING_CHORD_M)
            location["heading"] = round(self._line.measure_bearing_deg(*chord))
        return location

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
