"""Finds the directed edges at a coordinate, and the stretch of road around it."""

from collections.abc import Iterator
from typing import NamedTuple

from clearway.services.engine.edge_shapes import get_shape_reader
from clearway.services.engine.path_edges import ANY_ROAD_COSTING_OPTIONS
from clearway.services.engine.routing_engine import RoutingEngine
from clearway.services.geometry import Coordinate, measure_bearing_deg, measure_turn_deg

SEARCH_CUTOFF_M = 50
HEADING_TOLERANCE_DEG = 45


class EdgePoint(NamedTuple):
    edge_id: int
    edge_length_m: float
    engine_speed_kph: int
    road_class: str
    offset_m: float
    heading_deg: float


class EdgeSpan(NamedTuple):
    """The part of a directed edge from `start_m` to `end_m`."""

    edge_id: int
    edge_length_m: float
    engine_speed_kph: int
    start_m: float
    end_m: float


def locate_edges(
    engine: RoutingEngine,
    coordinate: Coordinate,
    heading_deg: int | None = None,
    node_snap_tolerance_m: float = 0,
) -> list[EdgePoint]:
    """Return the nearest road in the direction `heading_deg`, or in both directions for None."""
    location = {
        "lon": coordinate[0],
        "lat": coordinate[1],
        "search_cutoff": SEARCH_CUTOFF_M,
        "node_snap_tolerance": node_snap_tolerance_m,
        "minimum_reachability": 0,
    }
    if heading_deg is not None:
        location |= {"heading": heading_deg, "heading_tolerance": HEADING_TOLERANCE_DEG}
    [result] = engine.locate(
        {
            "locations": [location],
            "costing": "auto",
            "costing_options": ANY_ROAD_COSTING_OPTIONS,
            "verbose": True,
        }
    )
    return [
        EdgePoint(
            edge_id=match["edge_id"]["value"],
            edge_length_m=match["edge"]["geo_attributes"]["length"],
            engine_speed_kph=max(match["edge"]["speeds"]["default"], 1),
            road_class=match["edge"]["classification"]["classification"],
            offset_m=match["percent_along"] * match["edge"]["geo_attributes"]["length"],
            heading_deg=match["heading"],
        )
        for match in result["edges"] or []
    ]


def locate_stretch(
    engine: RoutingEngine, center: Coordinate, heading_deg: int | None, length_m: float
) -> list[EdgeSpan]:
    """Return `length_m` of road around `center`, or less where the road ends."""
    spans = []
    for point in locate_edges(engine, center, heading_deg):
        start_m, end_m = point.offset_m - length_m / 2, point.offset_m + length_m / 2
        spans.append(_clip_span(point, start_m, end_m))
        spans += _follow_road(engine, point, end_m - point.edge_length_m, is_forward=True)
        spans += _follow_road(engine, point, -start_m, is_forward=False)
    return spans


def _clip_span(point: EdgePoint, start_m: float, end_m: float) -> EdgeSpan:
    return EdgeSpan(
        point.edge_id,
        point.edge_length_m,
        point.engine_speed_kph,
        round(max(start_m, 0)),
        round(min(end_m, point.edge_length_m)),
    )


def _follow_road(
    engine: RoutingEngine, point: EdgePoint, distance_m: float, *, is_forward: bool
) -> Iterator[EdgeSpan]:
    """Yield `distance_m` of the road that continues after, or leads to, the edge of `point`."""
    while distance_m > 0 and (neighbor := _find_straight_neighbor(engine, point, is_forward)):
        point = neighbor
        start_m = 0 if is_forward else point.edge_length_m - distance_m
        yield _clip_span(point, start_m, start_m + distance_m)
        distance_m -= point.edge_length_m


def _find_straight_neighbor(
    engine: RoutingEngine, point: EdgePoint, is_forward: bool
) -> EdgePoint | None:
    coordinates = get_shape_reader(engine).read_coordinates(point.edge_id)
    node = coordinates[-1] if is_forward else coordinates[0]
    heading_deg = measure_bearing_deg(*(coordinates[-2:] if is_forward else coordinates[:2]))
    turns = [
        (abs(measure_turn_deg(heading_deg, neighbor.heading_deg)), neighbor)
        for neighbor in locate_edges(engine, node, node_snap_tolerance_m=1)
        if (neighbor.offset_m == 0) == is_forward
    ]
    turn_deg, neighbor = min(turns, default=(180, None))
    return neighbor if turn_deg <= HEADING_TOLERANCE_DEG else None
