"""Times the detour from a route to a point and back onto the route."""

import math
from typing import NamedTuple

from clearway.models.routing import RouteRow
from clearway.services.engine.routing_engine import EngineError, JsonObject, RoutingEngine
from clearway.services.geometry import Coordinate, Line
from clearway.services.routing.search.engine_search import NO_PATH_CODES, NOT_COVERED_CODES

# A detour may leave the route at least this far before the point and rejoin it as far after.
SECTION_MARGIN_M = 750
# Sections start and end at multiples of this, so that neighboring points share one baseline.
SECTION_GRID_M = 1000
BEARING_CHORD_M = 5
SNAP_CUTOFF_M = 300
# Both depart now. The first selects a forward search, which is faster on short paths. The second
# selects a bidirectional one, which fails fast when an exclusion disconnects the point.
FORWARD_SEARCH_TIME = {"type": 0}
BIDIRECTIONAL_SEARCH_TIME = {"type": 3, "value": "current"}


class Baseline(NamedTuple):
    """The fastest way through a section of the route without a stop."""

    start: JsonObject
    end: JsonObject
    costing_options: JsonObject
    duration_s: float


class DetourTimer:
    """Uses live traffic and the options of `route`. `line` is the part of it still ahead."""

    def __init__(self, engine: RoutingEngine, route: RouteRow, line: Line) -> None:
        self._engine = engine
        self._route = route
        self._line = line
        self._baselines: dict[tuple[float, float], Baseline | None] = {}

    def measure_detour_s(self, coordinate: Coordinate, offset_m: float) -> int | None:
        """Return the added time for a point beside `offset_m`, or None if it is unreachable."""
        section = self._choose_section(offset_m)
        if section not in self._baselines:
            self._baselines[section] = self._find_baseline(*section)
        baseline = self._baselines[section]
        if baseline is None:
            return None
        locations = [baseline.start, _create_location(coordinate), baseline.end]
        duration_s = self._measure_duration_s(locations, baseline.costing_options)
        return None if duration_s is None else max(round(duration_s - baseline.duration_s), 0)

    def _choose_section(self, offset_m: float) -> tuple[float, float]:
        start_m = math.floor((offset_m - SECTION_MARGIN_M) / SECTION_GRID_M) * SECTION_GRID_M
        end_m = math.ceil((offset_m + SECTION_MARGIN_M) / SECTION_GRID_M) * SECTION_GRID_M
        return max(start_m, 0), min(end_m, self._line.length_m)

    def _find_baseline(self, start_m: float, end_m: float) -> Baseline | None:
        route = self._route
        start, end = self._create_route_location(start_m), self._create_route_location(end_m)
        access = {"include_hov3": route.uses_hov, "include_hot": route.uses_hov}
        exclusions = {"exclude_tolls": route.avoid_tolls, "exclude_highways": route.avoid_highways}
        # Where the route itself could not avoid such roads, its detours may use them too.
        for options in (access | exclusions, access):
            if (duration_s := self._measure_duration_s([start, end], options)) is not None:
                return Baseline(start, end, options, duration_s)
        return None

    def _create_route_location(self, offset_m: float) -> JsonObject:
        location = _create_location(self._line.interpolate(offset_m))
        # The destination may be approached from any direction.
        if offset_m < self._line.length_m:
            chord = (offset_m - BEARING_CHORD_M, offset_m + BEARING_CHORD_M)
            location["heading"] = round(self._line.measure_bearing_deg(*chord))
        return location

    def _measure_duration_s(self, locations: list[JsonObject], options: JsonObject) -> float | None:
        has_exclusion = options.get("exclude_tolls") or options.get("exclude_highways")
        request = {
            "locations": locations,
            "costing": "auto",
            "costing_options": {"auto": options},
            "date_time": BIDIRECTIONAL_SEARCH_TIME if has_exclusion else FORWARD_SEARCH_TIME,
            "directions_type": "none",
        }
        try:
            return float(self._engine.route(request)["trip"]["summary"]["time"])
        except EngineError as error:
            if error.code in NO_PATH_CODES | NOT_COVERED_CODES:
                return None
            raise


def _create_location(coordinate: Coordinate) -> JsonObject:
    lng, lat = coordinate
    return {"lon": lng, "lat": lat, "search_cutoff": SNAP_CUTOFF_M}
