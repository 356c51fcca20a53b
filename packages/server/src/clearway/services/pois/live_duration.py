"""Times a given geometry as the engine's route search would, so that the two are comparable."""

from typing import Any

import numpy as np

from clearway.services.engine.routing_engine import JsonObject, RoutingEngine
from clearway.services.geometry import Line, encode_polyline
from clearway.services.traffic.probes.matching import compute_duration_s

COSTING_OPTIONS = {"auto": {"include_hov3": True, "include_hot": True, "ignore_closures": True}}
TIMING_ATTRIBUTES = ["edge.length", "edge.speed", "edge.speeds_non_faded", "node.transition_time"]


def measure_live_duration_s(engine: RoutingEngine, line: Line) -> float:
    """Raises `EngineError` when no path matches `line`."""
    # The engine refuses a shape in which every segment is longer than 2 km.
    coordinates = np.vstack((line.coordinates, line.coordinates[-1]))
    trace = engine.trace_attributes(
        {
            "encoded_polyline": encode_polyline(coordinates),
            "shape_match": "walk_or_snap",
            "costing": "auto",
            "costing_options": COSTING_OPTIONS,
            "date_time": {"type": 0},
            "filters": {"action": "include", "attributes": TIMING_ATTRIBUTES},
        },
        dict[str, Any],
    )
    return sum(map(_compute_edge_duration_s, trace["edges"]))


def _compute_edge_duration_s(edge: JsonObject) -> float:
    # A trace fades live speeds into normal ones along the path, and a route search does not.
    speed_kph = edge.get("speeds_non_faded", {}).get("current_flow") or max(edge["speed"], 1)
    transition_s: float = edge["end_node"]["transition_time"]
    return compute_duration_s(edge["length"] * 1000, speed_kph) + transition_s
