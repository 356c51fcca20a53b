"""The demo region's main roads, with an invented pattern of congestion."""

import random
from typing import NamedTuple

from clearway.services.engine.path_edges import (
    ANY_ROAD_COSTING_OPTIONS,
    PathEdge,
    trace_path_edges,
)
from clearway.services.engine.routing_engine import EngineError, RoutingEngine
from clearway.services.geometry import Coordinate, Line, measure_distance_m

POCITOS = (-56.1487, -34.9157)
AIRPORT = (-56.0165, -34.8383)
PLAZA_INDEPENDENCIA = (-56.2005, -34.9061)
TRES_CRUCES = (-56.1664, -34.8940)
PUNTA_CARRETAS = (-56.1590, -34.9240)
PARQUE_RODO = (-56.1690, -34.9120)
BUCEO = (-56.1360, -34.9035)
CARRASCO = (-56.0580, -34.8830)
PRADO = (-56.2060, -34.8600)
CERRO = (-56.2520, -34.8750)
UNION = (-56.1360, -34.8730)
AVENIDA_BRASIL_EAST = (-56.1475, -34.9122)
AVENIDA_BRASIL_WEST = (-56.1625, -34.9050)
TROUVILLE = (-56.1520, -34.9200)
POCITOS_NUEVO = (-56.1445, -34.9070)
CORRIDOR_ENDS = (
    (POCITOS, TRES_CRUCES),
    (AVENIDA_BRASIL_EAST, AVENIDA_BRASIL_WEST),
    (TROUVILLE, POCITOS_NUEVO),
    (TROUVILLE, PARQUE_RODO),
    (AVENIDA_BRASIL_WEST, BUCEO),
    (POCITOS, AIRPORT),
    (POCITOS, PLAZA_INDEPENDENCIA),
    (PUNTA_CARRETAS, UNION),
    (PUNTA_CARRETAS, PRADO),
    (TRES_CRUCES, PLAZA_INDEPENDENCIA),
    (TRES_CRUCES, AIRPORT),
    (BUCEO, CARRASCO),
    (PLAZA_INDEPENDENCIA, CERRO),
    (PLAZA_INDEPENDENCIA, UNION),
    (PRADO, BUCEO),
)
SEARCH_CUTOFF_M = 1000
CONGESTION_CELL_SIZE_DEG = 0.004
# Free, slow, heavy and standstill, as ratios to the engine's speed.
SPEED_RATIOS = (0.95, 0.5, 0.28, 0.13)
SPEED_RATIO_WEIGHTS = (72, 18, 9, 1)
# Fixed congestion next to Pocitos, where the app opens.
HOTSPOT_SPEED_RATIOS = {(-56.1520, -34.9145): 0.28, (-56.1462, -34.9125): 0.5}
HOTSPOT_RADIUS_M = 200


class Corridor(NamedTuple):
    line: Line
    edges: list[PathEdge]
    speed_ratios: list[float]
    """One for each edge."""


def list_corridors(engine: RoutingEngine) -> list[Corridor]:
    """Return both directions of each corridor; none when another region is active."""
    return [
        corridor
        for ends in CORRIDOR_ENDS
        for corridor in (_route_corridor(engine, *ends), _route_corridor(engine, *ends[::-1]))
        if corridor
    ]


def _route_corridor(engine: RoutingEngine, *ends: Coordinate) -> Corridor | None:
    locations = [{"lon": lng, "lat": lat, "search_cutoff": SEARCH_CUTOFF_M} for lng, lat in ends]
    try:
        response = engine.route(
            {"locations": locations, "costing": "auto", "costing_options": ANY_ROAD_COSTING_OPTIONS}
        )
    except EngineError:
        return None
    polyline = response["trip"]["legs"][0]["shape"]
    line, edges = Line.from_polyline(polyline), trace_path_edges(engine, polyline)
    return Corridor(line, edges, [_choose_speed_ratio(line, edge) for edge in edges])


def _choose_speed_ratio(line: Line, edge: PathEdge) -> float:
    """Depends only on position and direction, so that overlapping corridors agree."""
    lng, lat = start = line.interpolate(edge.start_m)
    for center, speed_ratio in HOTSPOT_SPEED_RATIOS.items():
        if measure_distance_m(start, center) < HOTSPOT_RADIUS_M:
            return speed_ratio
    is_eastbound = line.measure_bearing_deg(edge.start_m, edge.end_m) < 180
    seed = f"{lng // CONGESTION_CELL_SIZE_DEG},{lat // CONGESTION_CELL_SIZE_DEG},{is_eastbound}"
    return random.Random(seed).choices(SPEED_RATIOS, SPEED_RATIO_WEIGHTS)[0]
