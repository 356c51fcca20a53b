"""Times a stored route as the engine's search would, so that it compares with a detour."""

from typing import Any, NamedTuple

import numpy as np

from clearway.services.engine.path_edges import MIN_SPEED_KPH, create_shape_parameters
from clearway.services.engine.routing_engine import JsonObject, RoutingEngine
from clearway.services.geometry import FloatArray, Line, encode_polyline
from clearway.services.traffic.probes.matching import compute_duration_s

COSTING_OPTIONS = {"auto": {"include_hov3": True, "include_hot": True, "ignore_closures": True}}
TIMING_ATTRIBUTES = ["edge.length", "edge.speed", "edge.speeds_non_faded", "node.transition_time"]


class Section(NamedTuple):
    """A part of a route."""

    start_m: float
    end_m: float


class Timeline(NamedTuple):
    """The driving time to each junction of a section, at live speeds."""

    offsets_m: FloatArray
    times_s: FloatArray

    def interpolate_time_s(self, offset_m: float) -> float:
        return float(np.interp(offset_m, self.offsets_m, self.times_s))

    def interpolate_offset_m(self, time_s: float) -> float:
        return float(np.interp(time_s, self.times_s, self.offsets_m))


def trace_timeline(engine: RoutingEngine, line: Line, section: Section) -> Timeline:
    """Raises `EngineError` when no path matches that `section` of `line`."""
    polyline = encode_polyline(line.slice(*section).coordinates)
    trace = engine.trace_attributes(
        {
            **create_shape_parameters(polyline),
            "shape_match": "walk_or_snap",
            "costing": "auto",
            "costing_options": COSTING_OPTIONS,
            "date_time": {"type": 0},
            "filters": {"action": "include", "attributes": TIMING_ATTRIBUTES},
        },
        dict[str, Any],
    )
    distances_km = np.cumsum([0, *(edge["length"] for edge in trace["edges"])])
    return Timeline(
        # The engine rounds the length of each edge, so their sum is scaled to the section.
        offsets_m=np.interp(distances_km, distances_km[[0, -1]], section),
        times_s=np.cumsum([0, *map(_compute_edge_duration_s, trace["edges"])]),
    )


def _compute_edge_duration_s(edge: JsonObject) -> float:
    # A trace fades live speeds into normal ones along the path, and a route search does not.
    live_speed_kph = edge.get("speeds_non_faded", {}).get("current_flow")
    speed_kph = live_speed_kph or edge["speed"] or MIN_SPEED_KPH
    transition_s: float = edge["end_node"]["transition_time"]
    return compute_duration_s(edge["length"] * 1000, speed_kph) + transition_s
