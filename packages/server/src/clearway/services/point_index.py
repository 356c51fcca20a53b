"""Finds where a line passes points, such as cameras and toll booths, in their direction."""

from collections import defaultdict
from collections.abc import Iterable
from typing import NamedTuple

import numpy as np
import shapely

from clearway.services.geometry import (
    METERS_PER_DEGREE,
    Coordinate,
    Line,
    Projection,
    measure_turn_deg,
)

# Covers the rounding of a point that lies on a road's centerline.
ON_ROAD_RADIUS_M = 1.5
HEADING_TOLERANCE_DEG = 50


class DirectedPoint(NamedTuple):
    coordinate: Coordinate
    heading_deg: int | None = None
    """The direction of travel that the point applies to; None for every direction."""


def find_passing_offsets(line: Line, point: DirectedPoint, radius_m: float) -> list[float]:
    """Return one offset for each time that `line` passes within `radius_m` of `point`."""
    return _select_passing_offsets(line.project_within(point.coordinate, radius_m), point, radius_m)


def _select_passing_offsets(
    projections: list[Projection], point: DirectedPoint, radius_m: float
) -> list[float]:
    passages: list[list[Projection]] = []
    for projection in sorted(projections):
        if (
            point.heading_deg is not None
            and abs(measure_turn_deg(projection.bearing_deg, point.heading_deg))
            > HEADING_TOLERANCE_DEG
        ):
            continue
        if not passages or projection.offset_m - passages[-1][-1].offset_m > 2 * radius_m:
            passages.append([])
        passages[-1].append(projection)
    return [min(passage, key=lambda item: item.distance_m).offset_m for passage in passages]


class PointIndex[T]:
    """An immutable spatial index of values at points on road centerlines."""

    def __init__(self, entries: Iterable[tuple[DirectedPoint, T]]) -> None:
        self._entries = list(entries)
        self._coordinates = np.reshape([point.coordinate for point, _ in self._entries], (-1, 2))
        lngs, lats = self._coordinates.T
        margins_deg = ON_ROAD_RADIUS_M / METERS_PER_DEGREE / np.cos(np.radians(lats))
        self._tree = shapely.STRtree(
            shapely.box(
                lngs - margins_deg, lats - margins_deg, lngs + margins_deg, lats + margins_deg
            )
        )

    def find_along(self, line: Line) -> list[tuple[float, T]]:
        """Return the offset and value of each point that `line` passes, in the line's order."""
        segment_indices, entry_indices = self._tree.query(line.segment_shapes)
        if len(entry_indices) == 0:
            return []
        projections = line.project_pairs(self._coordinates[entry_indices], segment_indices)
        projections_by_entry = defaultdict(list)
        for entry_index, projection in zip(entry_indices.tolist(), projections, strict=True):
            if projection.distance_m <= ON_ROAD_RADIUS_M:
                projections_by_entry[entry_index].append(projection)

        matches = []
        for entry_index, entry_projections in projections_by_entry.items():
            point, value = self._entries[entry_index]
            offsets_m = _select_passing_offsets(entry_projections, point, ON_ROAD_RADIUS_M)
            matches += [(offset_m, value) for offset_m in offsets_m]
        return sorted(matches, key=lambda match: match[0])
