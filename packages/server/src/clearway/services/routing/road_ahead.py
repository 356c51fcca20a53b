"""Predicts the path of a driver who has no route."""

import numpy as np

from clearway.schemas.navigation.roads import RoadAhead
from clearway.services.engine.located_edges import LocatedEdge, locate_edges
from clearway.services.engine.path_edges import ROAD_CLASSES
from clearway.services.engine.routing_engine import EngineError, RoutingEngine
from clearway.services.geometry import Coordinate, Line, encode_polyline, measure_turn_deg
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.guidance.road_path import build_road_path
from clearway.services.routing.path import choose_road_name, trace_path

LOOKAHEAD_M = 1200
CAR_RADIUS_M = 40
JUNCTION_RADIUS_M = 1
BEARING_SAMPLE_M = 15
# At a junction, the cost of a branch is its turn angle in degrees plus these penalties.
NAME_CHANGE_PENALTY = 25
LOWER_CLASS_PENALTY = 20
LINK_PENALTY = 30
# If every branch costs more, as at a T-junction, the prediction ends.
MAX_BRANCH_COST = 80


def find_road_ahead(
    context: RoutingContext, coordinate: Coordinate, heading_deg: int | None
) -> RoadAhead | None:
    engine = context.region.engine
    edges = locate_edges(engine, coordinate, heading_deg, CAR_RADIUS_M)
    if not edges:
        return None
    line = _follow_road(engine, edges[0])
    try:
        path = trace_path(engine, encode_polyline(line.coordinates))
    except EngineError:
        return None
    name = choose_road_name(edges[0].names) or None
    return RoadAhead(**dict(build_road_path(context, path)), name=name)


def _follow_road(engine: RoutingEngine, first_edge: LocatedEdge) -> Line:
    edge, edge_line = first_edge, first_edge.decode_line()
    start_m = first_edge.fraction * edge_line.length_m
    length_m = edge_line.length_m
    coordinates = [edge_line.coordinates]
    # Both directions of a road share one polyline, so this also rules out U-turns.
    visited_polylines = {edge.way_polyline}
    while length_m < start_m + LOOKAHEAD_M:
        branch = _choose_branch(engine, edge, edge_line, visited_polylines)
        if branch is None:
            break
        edge, edge_line = branch, branch.decode_line()
        length_m += edge_line.length_m
        coordinates.append(edge_line.coordinates[1:])
        visited_polylines.add(edge.way_polyline)
    return Line(np.vstack(coordinates)).slice(start_m, start_m + LOOKAHEAD_M)


def _starts_at_junction(edge: LocatedEdge) -> bool:
    # The engine derives `fraction` from a length in whole metres, so it is not exactly 0.
    return edge.fraction < 0.5 and edge.fraction * edge.length_m <= JUNCTION_RADIUS_M


def _choose_branch(
    engine: RoutingEngine, edge: LocatedEdge, edge_line: Line, visited_polylines: set[str]
) -> LocatedEdge | None:
    end_m = edge_line.length_m
    branches = [
        branch
        for branch in locate_edges(engine, edge_line.interpolate(end_m), None, JUNCTION_RADIUS_M)
        if _starts_at_junction(branch) and branch.way_polyline not in visited_polylines
    ]
    if len(branches) <= 1:
        return next(iter(branches), None)
    bearing_deg = edge_line.measure_bearing_deg(end_m - BEARING_SAMPLE_M, end_m)

    def compute_cost(branch: LocatedEdge) -> float:
        is_lower_class = ROAD_CLASSES.index(branch.road_class) > ROAD_CLASSES.index(edge.road_class)
        return (
            abs(measure_turn_deg(bearing_deg, branch.heading_deg))
            + NAME_CHANGE_PENALTY * set(edge.names).isdisjoint(branch.names)
            + LOWER_CLASS_PENALTY * is_lower_class
            + LINK_PENALTY * (branch.is_link and not edge.is_link)
        )

    branch = min(branches, key=compute_cost)
    return branch if compute_cost(branch) <= MAX_BRANCH_COST else None
