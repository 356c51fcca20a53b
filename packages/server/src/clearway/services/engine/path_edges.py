"""The directed graph edges under a geometry, with their traffic-free attributes."""

from bisect import bisect_right
from collections.abc import Sequence
from contextlib import suppress
from typing import Literal

from msgspec import Struct, field
from msgspec.structs import replace

from clearway.services.engine.routing_engine import EngineError, JsonObject, RoutingEngine
from clearway.services.geometry import Line

TRAFFIC_FREE_SPEED_TYPES = ["freeflow", "constrained"]
# Costing options under which a geometry may start or end on any road, closed ones included.
ANY_ROAD_COSTING_OPTIONS = {
    "auto": {"include_hov3": True, "include_hot": True, "speed_types": TRAFFIC_FREE_SPEED_TYPES}
}
PATH_EDGE_ATTRIBUTES = [
    "shape",
    "edge.id",
    "edge.way_id",
    "edge.length",
    "edge.begin_shape_index",
    "edge.end_shape_index",
    "edge.road_class",
    "edge.use",
    "edge.speed",
    "edge.speed_limit",
    "edge.names",
    "edge.toll",
    "edge.tunnel",
    "edge.roundabout",
    "edge.traversability",
    "edge.forward",
    "node.transition_time",
    "node.intersecting_edge.begin_heading",
    "node.intersecting_edge.driveability",
    "node.intersecting_edge.road_class",
    "node.intersecting_edge.use",
]
# From the most important to the least.
ROAD_CLASSES = (
    "motorway",
    "trunk",
    "primary",
    "secondary",
    "tertiary",
    "unclassified",
    "residential",
    "service_other",
)
LINK_USES = frozenset({"ramp", "turn_channel"})
LENGTH_TOLERANCE_M = 1
MIN_SPEED_KPH = 1
# Appended to a polyline, it repeats the last point.
ZERO_DELTA = "??"


class Branch(Struct):
    """A road that meets a path at a junction."""

    begin_heading: int
    road_class: str
    use: str
    driveability: str = "none"
    """`forward` or `both` if a car may enter it."""


class Junction(Struct):
    transition_s: float = field(name="transition_time")
    """The engine's delay between the edges before and after the junction."""
    branches: list[Branch] = field(name="intersecting_edges", default_factory=list)


class PathEdge(Struct):
    """The part of one directed edge that a path covers. `name=` is the field in a trace."""

    id: int
    """Valid only for the tiles of one import."""
    way_id: int
    road_class: str
    """One of `ROAD_CLASSES`."""
    use: str
    """Valhalla's use, such as `road`, `ramp`, `turn_channel` or `ferry`."""
    traversability: str
    begin_shape_index: int
    end_shape_index: int
    speed_kph: int = field(name="speed")
    is_toll: bool = field(name="toll")
    is_tunnel: bool = field(name="tunnel")
    is_roundabout: bool = field(name="roundabout")
    is_forward: bool = field(name="forward")
    """True when the path follows the node order of the OpenStreetMap way."""
    end_junction: Junction = field(name="end_node")
    speed_limit: int | Literal["unlimited"] | None = None
    names: list[str] = field(default_factory=list)
    start_fraction: float = field(name="source_percent_along", default=0)
    """Where the path enters the edge; above 0 only at the start of a path."""
    end_fraction: float = field(name="target_percent_along", default=1)
    start_m: float = 0
    """Offset along the path. A trace has only the shape indices, from which it is computed."""
    end_m: float = 0

    @property
    def length_m(self) -> float:
        return self.end_m - self.start_m

    @property
    def speed_limit_kph(self) -> int | None:
        return None if self.speed_limit == "unlimited" else self.speed_limit

    @property
    def is_link(self) -> bool:
        return self.use in LINK_USES

    @property
    def is_hov(self) -> bool:
        # `hov_type` is set on ordinary edges too, but only HOV edges lack general car access.
        return self.traversability == "none"


class _PathTrace(Struct):
    shape: str
    edges: list[PathEdge]


def get_edge_at(edges: Sequence[PathEdge], offset_m: float) -> PathEdge:
    """Return the edge that contains `offset_m`, or the first or last one beyond the ends."""
    return edges[max(bisect_right(edges, offset_m, key=lambda edge: edge.start_m) - 1, 0)]


def trace_path_edges(engine: RoutingEngine, polyline: str) -> list[PathEdge]:
    """Return the edges under `polyline`, a geometry that follows the graph, such as a route leg.

    Raises `EngineError` when no path matches.
    """
    edges = _trace_shape(engine, create_shape_parameters(polyline))
    line = Line.from_polyline(polyline)
    if abs(edges[-1].end_m - line.length_m) > LENGTH_TOLERANCE_M:
        # Without headings, Valhalla may reverse a path's only edge, or a loop at one of its ends.
        with suppress(EngineError):
            edges = _trace_shape(engine, {"shape": _create_directed_shape(line)})
    return _fit_to_length(edges, line.length_m)


def create_shape_parameters(polyline: str) -> JsonObject:
    # Valhalla refuses a shape in which every segment is longer than 2 km.
    return {"encoded_polyline": polyline + ZERO_DELTA}


def _create_directed_shape(line: Line) -> list[JsonObject]:
    shape = [{"lon": lng, "lat": lat} for lng, lat in line.coordinates.tolist()]
    start_heading = {"heading": round(line.measure_bearing_deg(0, 1))}
    end_heading = {"heading": round(line.measure_bearing_deg(line.length_m - 1, line.length_m))}
    return [shape[0] | start_heading, *shape[1:], shape[-1] | end_heading]


def _fit_to_length(edges: list[PathEdge], length_m: float) -> list[PathEdge]:
    """The trace projects both ends onto the graph again, which can move them by a few metres."""
    *leading_edges, last_edge = [edge for edge in edges if edge.start_m < length_m] or edges[:1]
    return [*leading_edges, replace(last_edge, end_m=length_m)]


def _trace_shape(engine: RoutingEngine, shape_parameters: JsonObject) -> list[PathEdge]:
    trace = engine.trace_attributes(
        {
            **shape_parameters,
            "shape_match": "walk_or_snap",
            "costing": "auto",
            "costing_options": ANY_ROAD_COSTING_OPTIONS,
            "filters": {"action": "include", "attributes": PATH_EDGE_ATTRIBUTES},
        },
        _PathTrace,
    )
    offsets_m = Line.from_polyline(trace.shape).offsets_m.tolist()
    for edge in trace.edges:
        edge.start_m = offsets_m[edge.begin_shape_index]
        edge.end_m = offsets_m[edge.end_shape_index]
        edge.speed_kph = edge.speed_kph or MIN_SPEED_KPH
    return trace.edges
