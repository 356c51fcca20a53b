"""A path through the road graph: its geometry and the edges under it."""

from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import groupby
from typing import NamedTuple

import numpy as np
from msgspec.structs import replace

from clearway.services.engine.path_edges import PathEdge, trace_path_edges
from clearway.services.engine.routing_engine import RoutingEngine
from clearway.services.geometry import Line, encode_polyline


@dataclass(frozen=True)
class GraphPath:
    polyline: str
    line: Line
    edges: list[PathEdge]
    leg_start_indices: tuple[int, ...] = (0,)
    """Index in `line` of each leg's first coordinate."""


class EdgeRun[T](NamedTuple):
    """Consecutive edges that share a value. Offsets are rounded as in responses."""

    start_m: float
    end_m: float
    value: T


def trace_path(engine: RoutingEngine, polyline: str) -> GraphPath:
    return GraphPath(polyline, Line.from_polyline(polyline), trace_path_edges(engine, polyline))


def join_legs(legs: Sequence[GraphPath]) -> GraphPath:
    if len(legs) == 1:
        return legs[0]
    line = Line(np.vstack([leg.line.coordinates for leg in legs]))
    start_indices = np.cumsum([0] + [len(leg.line.coordinates) for leg in legs[:-1]]).tolist()
    edges = [
        replace(edge, start_m=leg_start_m + edge.start_m, end_m=leg_start_m + edge.end_m)
        for leg, leg_start_m in zip(legs, line.offsets_m[start_indices].tolist(), strict=True)
        for edge in leg.edges
    ]
    return GraphPath(encode_polyline(line.coordinates), line, edges, tuple(start_indices))


def group_edges[T](edges: Iterable[PathEdge], values: Iterable[T | None]) -> Iterator[EdgeRun[T]]:
    """Merge consecutive edges with equal values, skipping those whose value is None or False."""
    for value, pairs in groupby(zip(edges, values, strict=True), key=lambda pair: pair[1]):
        if value:
            run = [edge for edge, _ in pairs]
            yield EdgeRun(round(run[0].start_m, 1), round(run[-1].end_m, 1), value)


def choose_road_name(names: Sequence[str]) -> str:
    """Return the first name, preferring words to a ref such as `A2`, and that to `101`."""
    if len(names) == 1:
        return names[0]
    return min(names, key=lambda name: (name.isdigit(), name.isupper()), default="")
