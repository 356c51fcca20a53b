"""The geometry of directed graph edges."""

from functools import lru_cache
from threading import Lock
from typing import NamedTuple

from valhalla.baldr import GraphId
from valhalla.baldr.utils import GraphUtils

from clearway.services.engine.routing_engine import RoutingEngine
from clearway.services.geometry import Coordinate, Line, encode_polyline

MAX_CACHED_SHAPE_COUNT = 100_000


class EdgeShape(NamedTuple):
    polyline: str
    length_m: float


class EdgeShapeReader:
    """Thread-safe. Every shape runs in the direction of travel."""

    def __init__(self, engine: RoutingEngine) -> None:
        self._graph = GraphUtils(engine.config_path)
        self._graph_lock = Lock()
        self.get_shape = lru_cache(MAX_CACHED_SHAPE_COUNT)(self._read_shape)

    def read_coordinates(self, edge_id: int) -> list[Coordinate]:
        with self._graph_lock:
            coordinates: list[Coordinate] = self._graph.get_edge_shape(GraphId(edge_id))
        return coordinates

    def _read_shape(self, edge_id: int) -> EdgeShape:
        line = Line(self.read_coordinates(edge_id))
        return EdgeShape(encode_polyline(line.coordinates), line.length_m)


@lru_cache(maxsize=1)
def get_shape_reader(engine: RoutingEngine) -> EdgeShapeReader:
    return EdgeShapeReader(engine)
