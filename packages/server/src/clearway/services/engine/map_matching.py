"""Matches a sequence of GPS fixes to the graph, and times each edge that it covers."""

import sys
from collections.abc import Iterator, Sequence
from itertools import accumulate
from typing import NamedTuple

import numpy as np
from msgspec import Struct, field

from clearway.services.engine.edge_shapes import get_shape_reader
from clearway.services.engine.path_edges import ANY_ROAD_COSTING_OPTIONS, MIN_SPEED_KPH
from clearway.services.engine.road_stretches import locate_nearest_road
from clearway.services.engine.routing_engine import EngineError, RoutingEngine
from clearway.services.geometry import Coordinate, measure_distances_m

# Over a shorter distance, GPS noise can reverse the apparent direction of travel.
MIN_DIRECTED_DISTANCE_M = 25
MATCH_ATTRIBUTES = [
    "edge.id",
    "edge.road_class",
    "edge.speed",
    "node.transition_time",
    "matched.edge_index",
    "matched.distance_along_edge",
    "matched.begin_route_discontinuity",
]


class Fix(NamedTuple):
    timestamp: float
    """Seconds since the Unix epoch."""
    coordinate: Coordinate


class Traversal(NamedTuple):
    """A vehicle's movement along one directed edge, from `start_m` to `end_m` of that edge."""

    edge_id: int
    shape: str
    road_class: str
    engine_speed_kph: int
    edge_length_m: float
    transition_s: float
    """The engine's delay for the turn that the vehicle took at the end of the edge."""
    start_m: float
    end_m: float
    start_timestamp: float
    end_timestamp: float

    @property
    def distance_m(self) -> float:
        return self.end_m - self.start_m

    @property
    def duration_s(self) -> float:
        return self.end_timestamp - self.start_timestamp


class _MatchedNode(Struct):
    transition_s: float = field(name="transition_time")


class _MatchedEdge(Struct):
    id: int
    road_class: str
    speed_kph: int = field(name="speed")
    end_node: _MatchedNode


class _FixMatch(Struct):
    # Valhalla omits the index of an unmatched fix, or sets it to the largest integer.
    edge_index: int = sys.maxsize
    distance_along_edge: float = 0
    begin_route_discontinuity: bool = False


class MatchTrace(Struct):
    """The engine's response for `MATCH_ATTRIBUTES`."""

    matched_points: list[_FixMatch]
    edges: list[_MatchedEdge] = field(default_factory=list)


def match_fixes(engine: RoutingEngine, fixes: Sequence[Fix]) -> list[Traversal]:
    """Return the traversals of chronological `fixes`; none where they follow no road."""
    coordinates = [fix.coordinate for fix in fixes]
    if measure_distances_m(coordinates[0], coordinates).max() < MIN_DIRECTED_DISTANCE_M:
        return list(_match_stationary_fixes(engine, fixes))
    try:
        trace = engine.trace_attributes(
            {
                "shape": [{"lon": lng, "lat": lat} for lng, lat in coordinates],
                "shape_match": "map_snap",
                "trace_options": {"interpolation_distance": MIN_DIRECTED_DISTANCE_M},
                "costing": "auto",
                "costing_options": ANY_ROAD_COSTING_OPTIONS,
                "filters": {"action": "include", "attributes": MATCH_ATTRIBUTES},
            },
            MatchTrace,
        )
    except EngineError:
        return []
    return [
        traversal
        for points in _split_at_discontinuities(trace, fixes)
        if len(points) > 1
        for traversal in _time_edges(engine, trace.edges, points)
    ]


def _match_stationary_fixes(engine: RoutingEngine, fixes: Sequence[Fix]) -> Iterator[Traversal]:
    """Yield a traversal of zero length for each direction of the road.

    Joined with the vehicle's earlier and later traversals, only the true direction gains length.
    """
    for edge in locate_nearest_road(engine, fixes[-1].coordinate, None):
        shape = get_shape_reader(engine).get_shape(edge.id)
        yield Traversal(
            edge_id=edge.id,
            shape=shape.polyline,
            road_class=edge.road_class,
            engine_speed_kph=edge.speed_kph,
            edge_length_m=shape.length_m,
            transition_s=0,
            start_m=edge.fraction * shape.length_m,
            end_m=edge.fraction * shape.length_m,
            start_timestamp=fixes[0].timestamp,
            end_timestamp=fixes[-1].timestamp,
        )


class _MatchedPoint(NamedTuple):
    edge_index: int
    edge_fraction: float
    timestamp: float


def _split_at_discontinuities(
    trace: MatchTrace, fixes: Sequence[Fix]
) -> Iterator[list[_MatchedPoint]]:
    """Yield each sequence of matched points that one connected path joins."""
    points: list[_MatchedPoint] = []
    for match, fix in zip(trace.matched_points, fixes, strict=True):
        if (points[-1].edge_index if points else 0) <= match.edge_index < len(trace.edges):
            points.append(_MatchedPoint(match.edge_index, match.distance_along_edge, fix.timestamp))
        if match.begin_route_discontinuity:
            yield points
            points = []
    yield points


def _time_edges(
    engine: RoutingEngine, trace_edges: list[_MatchedEdge], points: list[_MatchedPoint]
) -> Iterator[Traversal]:
    """Assume a constant speed between consecutive `points`."""
    first_index = points[0].edge_index
    edges = trace_edges[first_index : points[-1].edge_index + 1]
    shape_reader = get_shape_reader(engine)
    shapes = [shape_reader.get_shape(edge.id) for edge in edges]
    node_offsets_m = [0.0, *accumulate(shape.length_m for shape in shapes)]
    positions = [point.edge_index - first_index + point.edge_fraction for point in points]
    offsets_m = np.interp(positions, range(len(node_offsets_m)), node_offsets_m).tolist()
    # GPS noise can put a point behind the previous one.
    point_offsets_m = list(accumulate(offsets_m, max))
    timestamps = [point.timestamp for point in points]
    inner_timestamps = np.interp(node_offsets_m[1:-1], point_offsets_m, timestamps).tolist()
    node_timestamps = [timestamps[0], *inner_timestamps, timestamps[-1]]
    covered_offsets_m = [point_offsets_m[0], *node_offsets_m[1:-1], point_offsets_m[-1]]
    for index, (edge, shape) in enumerate(zip(edges, shapes, strict=True)):
        yield Traversal(
            edge_id=edge.id,
            shape=shape.polyline,
            road_class=edge.road_class,
            engine_speed_kph=edge.speed_kph or MIN_SPEED_KPH,
            edge_length_m=shape.length_m,
            transition_s=edge.end_node.transition_s,
            start_m=covered_offsets_m[index] - node_offsets_m[index],
            end_m=covered_offsets_m[index + 1] - node_offsets_m[index],
            start_timestamp=node_timestamps[index],
            end_timestamp=node_timestamps[index + 1],
        )
