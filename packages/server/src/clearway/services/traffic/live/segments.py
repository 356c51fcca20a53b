"""Joins consecutive edges into the simplified lines that the map draws."""

from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

import numpy as np
import shapely

from clearway.schemas.community.traffic import TrafficLevel, TrafficSegment
from clearway.services.geometry import (
    METERS_PER_DEGREE,
    Coordinate,
    FloatArray,
    encode_polyline,
    measure_bearing_deg,
    measure_turn_deg,
)

MAX_JOINED_TURN_DEG = 45
SIMPLIFICATION_TOLERANCE_DEG = 2 / METERS_PER_DEGREE
PRIORITY_BY_LEVEL: dict[TrafficLevel, float] = {
    "free": 1,
    "slow": 3,
    "heavy": 6,
    "standstill": 8,
    "closed": 30,
}

type Path = list[Coordinate]


class Segments(NamedTuple):
    """Parallel sequences with one item for each segment."""

    json_objects: list[str]
    bounds: FloatArray
    """Rows of west, south, east and north."""
    priorities: FloatArray
    """Grows with length and severity."""


def build_segments(edge_paths: list[Path], level: TrafficLevel) -> Segments:
    lines = shapely.simplify(
        np.array([shapely.linestrings(path) for path in _join_paths(edge_paths)]),
        SIMPLIFICATION_TOLERANCE_DEG,
    )
    polylines = (encode_polyline(shapely.get_coordinates(line)) for line in lines)
    return Segments(
        [
            TrafficSegment(geometry=polyline, level=level).model_dump_json()
            for polyline in polylines
        ],
        shapely.bounds(lines),
        shapely.length(lines) * PRIORITY_BY_LEVEL[level],
    )


def is_straight_continuation(path: Path, next_path: Path) -> bool:
    if path[-1] != next_path[0]:
        return False
    turn_deg = measure_turn_deg(
        measure_bearing_deg(*path[-2:]), measure_bearing_deg(*next_path[:2])
    )
    return abs(turn_deg) <= MAX_JOINED_TURN_DEG


def _join_paths(paths: list[Path]) -> Iterator[Path]:
    """Join paths that continue straight on. `shapely.line_merge` stops at every junction."""
    next_indices = _link_paths(paths)
    linked_indices = set(next_indices.values())
    visited_indices = set()
    # Chains start at paths without a predecessor. What remains after those forms rings.
    for first_index in sorted(range(len(paths)), key=lambda index: index in linked_indices):
        joined = paths[first_index][:1]
        index: int | None = first_index
        while index is not None and index not in visited_indices:
            visited_indices.add(index)
            joined += paths[index][1:]
            index = next_indices.get(index)
        if len(joined) > 1:
            yield joined


def _link_paths(paths: list[Path]) -> dict[int, int]:
    """Map the index of each path to the index of its successor, which no other path shares."""
    indices_by_start = defaultdict(list)
    for index, path in enumerate(paths):
        indices_by_start[path[0]].append(index)
    next_indices = {}
    for index, path in enumerate(paths):
        candidates = indices_by_start[path[-1]]
        for candidate in candidates:
            if is_straight_continuation(path, paths[candidate]):
                next_indices[index] = candidate
                candidates.remove(candidate)
                break
    return next_indices
