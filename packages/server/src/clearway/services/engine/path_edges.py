"""The directed graph edges under a geometry, with their traffic-free attributes."""

from bisect import bisect_right
from collections.abc import Sequence
from contextlib import suppress
from typing import NamedTuple, TypedDict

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
# Appended to a polyline, it repeats the last point.
_ZERO_DELTA = "??"


class Branch(TypedDict, total=False):
    """A road that meets a path at a junction."""

    begin_heading: int
    driveability: str
    """`forward` or `both` if a car may enter it."""
    road_class: str
    use: str


class PathEdge(NamedTuple):
    """The part of one directed edge that a path covers."""

    id: int
    """Valid only for the tiles of one import."""
    way_id: int
    start_m: float
    end_m: float
    start_fraction: float
    """Where the path enters the edge; above 0 only at the start of a path."""
    end_fraction: float
    road_class: str
    """One of `ROAD_CLASSES`."""
    use: str
    """Valhalla's use, such as `road`, `ramp`, `turn_channel` or `ferry`."""
    speed_kph: int
    transition_s: float
    """The engine's delay at the junction between this edge and the next one."""
    speed_limit_kph: int | None
    names: list[str]
    is_toll: bool
    is_tunnel: bool
    is_roundabout: bool
    is_hov: bool
    is_forward: bool
    """True when the path follows the node order of the OpenStreetMap way."""
    branches: list[Branch]
    """The other roads at the end of the edge."""

    @property
    def length_m(self) -> float:
        return self.end_m - self.start_m

    @property
    def is_link(self) -> bool:
        return self.use in LINK_USES


def get_edge_at(edges: Sequence[PathEdge], offset_m: float) -> PathEdge:
    """Return the edge that contains `offset_m`, or the first or last one beyond the ends."""
    return edges[max(bisect_right(edges, offset_m, key=lambda edge: edge.start_m) - 1, 0)]


def trace_path_edges(engine: RoutingEngine, polyline: str) -> list[PathEdge]:
    """Return the edges under `polyline`, a geometry that follows the graph, such as a route leg.

    Raises `EngineError` when no path matches.
    """
    line = Line.from_polyline(polyline)
    # Valhalla refuses a shape in which every segment is longer than 2 km.
    edges = _trace_shape(engine, {"encoded_polyline": polyline + _ZERO_DELTA})
    if abs(edges[-1].end_m - line.length_m) > LENGTH_TOLERANCE_M:
        # Without headings, Valhalla may reverse a path's only edge, or a loop at one of its ends.
        with suppress(EngineError):
            edges = _trace_shape(engine, {"shape": _create_directed_shape(line)})
    return _fit_to_length(edges, line.length_m)


def _create_directed_shape(line: Line) -> list[JsonObject]:
    shape = [{"lon": lng, "lat": lat} for lng, lat in line.coordinates.tolist()]
    start_heading = {"heading": round(line.measure_bearing_deg(0, 1))}
    end_heading = {"heading": round(line.measure_bearing_deg(line.length_m - 1, line.length_m))}
    return [shape[0] | start_heading, *shape[1:], shape[-1] | end_heading]


def _fit_to_length(edges: list[PathEdge], length_m: float) -> list[PathEdge]:
    """The trace projects both ends onto the graph again, which can move them by a few metres."""
    *leading_edges, last_edge = [edge for edge in edges if edge.start_m < length_m] or edges[:1]
    return [*leading_edges, last_edge._replace(end_m=length_m)]


def _trace_shape(engine: RoutingEngine, shape_parameters: JsonObject) -> list[PathEdge]:
    trace = engine.trace_attributes(
        {
            **shape_parameters,
            "shape_match": "walk_or_snap",
            "costing": "auto",
            "costing_options": ANY_ROAD_COSTING_OPTIONS,
            "filters": {"action": "include", "attributes": PATH_EDGE_ATTRIBUTES},
        }
    )
    return parse_path_edges(trace)


def parse_path_edges(trace: JsonObject) -> list[PathEdge]:
    """Convert a `trace_attributes` response that includes `PATH_EDGE_ATTRIBUTES`."""
    offsets_m = Line.from_polyline(trace["shape"]).offsets_m.tolist()
    return [
        PathEdge(
            id=edge["id"],
            way_id=edge["way_id"],
            start_m=offsets_m[edge["begin_shape_index"]],
            end_m=offsets_m[edge["end_shape_index"]],
            start_fraction=edge.get("source_percent_along", 0),
            end_fraction=edge.get("target_percent_along", 1),
            road_class=edge["road_class"],
            use=edge["use"],
            speed_kph=max(edge["speed"], 1),
            transition_s=edge["end_node"]["transition_time"],
            speed_limit_kph=None if (limit := edge.get("speed_limit")) == "unlimited" else limit,
            names=edge.get("names", []),
            is_toll=edge["toll"],
            is_tunnel=edge["tunnel"],
            is_roundabout=edge["roundabout"],
            # `hov_type` is set on ordinary edges too, but only HOV edges lack general car access.
            is_hov=edge["traversability"] == "none",
            is_forward=edge["forward"],
            branches=edge["end_node"].get("intersecting_edges", []),
        )
        for edge in trace["edges"]
    ]
