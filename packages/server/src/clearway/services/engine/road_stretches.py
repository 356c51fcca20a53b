"""Finds the road at a coordinate, and the stretch of it around that coordinate."""

from collections.abc import Iterator
from typing import NamedTuple

from clearway.services.engine.edge_shapes import get_shape_reader
from clearway.services.engine.located_edges import HEADING_TOLERANCE_DEG, LocatedEdge, locate_edges
from clearway.services.engine.routing_engine import RoutingEngine
from clearway.services.geometry import Coordinate, measure_bearing_deg, measure_turn_deg

ON_ROAD_RADIUS_M = 1
MAX_ROAD_DISTANCE_M = 30


class EdgeSpan(NamedTuple):
    """The part of a directed edge from `start_m` to `end_m`."""

    edge_id: int
    edge_length_m: float
    engine_speed_kph: int
    start_m: float
    end_m: float


def locate_nearest_road(
    engine: RoutingEngine, coordinate: Coordinate, heading_deg: int | None
) -> list[LocatedEdge]:
    """Return its edge in the direction `heading_deg`, or in each direction for None."""
    edges = locate_edges(engine, coordinate, heading_deg, MAX_ROAD_DISTANCE_M)
    return [edge for edge in edges if edge.way_polyline == edges[0].way_polyline]


def locate_stretch(
    engine: RoutingEngine, center: Coordinate, heading_deg: int | None, length_m: float
) -> list[EdgeSpan]:
    """Return up to `length_m` of road around `center`, going straight on at junctions."""
    spans = []
    for edge in locate_nearest_road(engine, center, heading_deg):
        start_m = edge.fraction * edge.length_m - length_m / 2
        end_m = start_m + length_m
        spans.append(_clip_span(edge, start_m, end_m))
        spans += _follow_road(engine, edge, end_m - edge.length_m, is_forward=True)
        spans += _follow_road(engine, edge, -start_m, is_forward=False)
    return spans


def _clip_span(edge: LocatedEdge, start_m: float, end_m: float) -> EdgeSpan:
    clipped_m = (round(max(start_m, 0)), round(min(end_m, edge.length_m)))
    return EdgeSpan(edge.id, edge.length_m, edge.speed_kph, *clipped_m)


def _follow_road(
    engine: RoutingEngine, edge: LocatedEdge, distance_m: float, *, is_forward: bool
) -> Iterator[EdgeSpan]:
    """Yield the edges after or before `edge` that lie mostly within `distance_m` of it."""
    while distance_m > 0:
        neighbor = _find_straight_neighbor(engine, edge, is_forward)
        if neighbor is None or distance_m < neighbor.length_m / 2:
            return
        edge = neighbor
        start_m = 0 if is_forward else edge.length_m - distance_m
        yield _clip_span(edge, start_m, start_m + distance_m)
        distance_m -= edge.length_m


def _find_straight_neighbor(
    engine: RoutingEngine, edge: LocatedEdge, is_forward: bool
) -> LocatedEdge | None:
    def read_in_search_order(edge_id: int) -> list[Coordinate]:
        coordinates = get_shape_reader(engine).read_coordinates(edge_id)
        return coordinates if is_forward else coordinates[::-1]

    *_, before_node, node = read_in_search_order(edge.id)
    heading_deg = measure_bearing_deg(before_node, node)
    turns = []
    for candidate in locate_edges(engine, node, None, ON_ROAD_RADIUS_M):
        start, after_start, *_ = read_in_search_order(candidate.id)
        turn_deg = abs(measure_turn_deg(heading_deg, measure_bearing_deg(start, after_start)))
        if start == node and turn_deg <= HEADING_TOLERANCE_DEG:
            turns.append((turn_deg, candidate))
    return min(turns)[1] if turns else None
