"""Distinguishes a jam from the wait at a traffic light, by the delay along consecutive edges."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from clearway.services.engine.edge_shapes import EdgeShapeReader
from clearway.services.geometry import Coordinate
from clearway.services.traffic.live.segments import Path, is_straight_continuation
from clearway.services.traffic.probes.speeds import MAX_SIGNAL_WAIT_S


class _QueueEdge(NamedTuple):
    id: int
    path: Path
    delay_s: float


class QueueIndex:
    """A queue is a sequence of delayed edges, each of which continues the previous one."""

    def __init__(self, shape_reader: EdgeShapeReader) -> None:
        self._shape_reader = shape_reader
        self._edges: dict[int, _QueueEdge] = {}
        self._edges_by_node: defaultdict[Coordinate, list[_QueueEdge]] = defaultdict(list)

    def set_delay(self, edge_id: int, delay_s: float) -> set[int]:
        """Return the edges for which `is_jam` may have changed. A `delay_s` of 0 removes one."""
        affected_edge_ids = set(self._collect_delays_s(edge_id))
        if edge := self._edges.pop(edge_id, None):
            for node in (edge.path[0], edge.path[-1]):
                self._edges_by_node[node].remove(edge)
        if delay_s > 0:
            edge = _QueueEdge(edge_id, self._shape_reader.read_coordinates(edge_id), delay_s)
            self._edges[edge_id] = edge
            for node in (edge.path[0], edge.path[-1]):
                self._edges_by_node[node].append(edge)
        return affected_edge_ids.union(self._collect_delays_s(edge_id))

    def is_jam(self, edge_id: int) -> bool:
        return sum(self._collect_delays_s(edge_id).values()) > MAX_SIGNAL_WAIT_S

    def _collect_delays_s(self, edge_id: int) -> dict[int, float]:
        """Map the ids of the edges in the queue around `edge_id` to their delays."""
        edge = self._edges.get(edge_id)
        if edge is None:
            return {}
        ahead = self._follow_queue(edge, is_forward=True)
        behind = self._follow_queue(edge, is_forward=False)
        return {item.id: item.delay_s for item in (edge, *ahead, *behind)}

    def _follow_queue(self, edge: _QueueEdge, *, is_forward: bool) -> Iterator[_QueueEdge]:
        """Yield the edges after or before `edge`, until their delay alone makes a jam."""
        delay_s = 0.0
        while delay_s <= MAX_SIGNAL_WAIT_S and (neighbor := self._find_neighbor(edge, is_forward)):
            edge = neighbor
            delay_s += edge.delay_s
            yield edge

    def _find_neighbor(self, edge: _QueueEdge, is_forward: bool) -> _QueueEdge | None:
        node = edge.path[-1 if is_forward else 0]
        # Sorting makes every worker follow the same branch of a fork.
        for candidate in sorted(self._edges_by_node[node]):
            first, second = (edge, candidate) if is_forward else (candidate, edge)
            if is_straight_continuation(first.path, second.path):
                return candidate
        return None
