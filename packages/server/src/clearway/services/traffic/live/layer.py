"""The traffic layer of the map, rendered ahead of requests in cells of about 2 km."""

import time
from collections import defaultdict
from collections.abc import Collection
from typing import NamedTuple

import numpy as np

from clearway.schemas.common import BoundingBox
from clearway.schemas.community.traffic import MAX_SEGMENT_COUNT, TrafficLevel
from clearway.services.engine.edge_shapes import EdgeShapeReader
from clearway.services.traffic.live.segments import Segments, build_segments

CELL_SIZE_DEG = 0.02
RENDER_TIME_LIMIT_S = 0.1


class RenderedLayer:
    """Immutable, so requests read it without a lock."""

    def __init__(self, groups: Collection[Segments] = ()) -> None:
        self._json_objects = [item for group in groups for item in group.json_objects]
        self._bounds = np.concatenate([np.empty((0, 4)), *(group.bounds for group in groups)])
        self._priorities = np.concatenate([np.empty(0), *(group.priorities for group in groups)])

    def serialize_area(self, bbox: BoundingBox) -> bytes:
        """Return the `TrafficLayer` JSON of the segments whose bounds intersect `bbox`."""
        west, south, east, north = self._bounds.T
        combine = np.logical_and if bbox.west <= bbox.east else np.logical_or
        overlaps_longitudes = combine(east >= bbox.west, west <= bbox.east)
        indices = np.flatnonzero(
            overlaps_longitudes & (north >= bbox.south) & (south <= bbox.north)
        )
        if len(indices) > MAX_SEGMENT_COUNT:
            ranks = np.argpartition(-self._priorities[indices], MAX_SEGMENT_COUNT)
            indices = indices[ranks[:MAX_SEGMENT_COUNT]]
        # Sorting gives every worker the same body, hence the same ETag, and helps compression.
        json_objects = sorted(self._json_objects[index] for index in indices.tolist())
        return f'{{"segments":[{",".join(json_objects)}]}}'.encode()


class _Group(NamedTuple):
    """The edges of one level that start in one cell. Only those are joined with each other."""

    column: float
    row: float
    level: TrafficLevel


class LayerRenderer:
    """Tracks the level of each edge, and renders only the groups that changed."""

    def __init__(self, shape_reader: EdgeShapeReader) -> None:
        self.layer = RenderedLayer()
        self._shape_reader = shape_reader
        self._group_by_edge: dict[int, _Group] = {}
        self._edge_ids_by_group: defaultdict[_Group, set[int]] = defaultdict(set)
        self._segments_by_group: dict[_Group, Segments] = {}
        # A dictionary keeps insertion order, so the group that has been stale longest is first.
        self._stale_groups: dict[_Group, None] = {}

    @property
    def is_stale(self) -> bool:
        return bool(self._stale_groups)

    def set_level(self, edge_id: int, level: TrafficLevel | None) -> None:
        group = self._group_by_edge.get(edge_id)
        if level == (group.level if group else None):
            return
        if group is not None:
            del self._group_by_edge[edge_id]
            self._edge_ids_by_group[group].remove(edge_id)
            self._stale_groups[group] = None
        if level is not None:
            lng, lat = self._shape_reader.read_coordinates(edge_id)[0]
            group = _Group(lng // CELL_SIZE_DEG, lat // CELL_SIZE_DEG, level)
            self._group_by_edge[edge_id] = group
            self._edge_ids_by_group[group].add(edge_id)
            self._stale_groups[group] = None

    def render_changes(self) -> None:
        """Stops after RENDER_TIME_LIMIT_S, so that a large update never delays a closure."""
        if not self.is_stale:
            return
        deadline = time.monotonic() + RENDER_TIME_LIMIT_S
        for group in list(self._stale_groups):
            self._render_group(group)
            del self._stale_groups[group]
            if time.monotonic() > deadline:
                break
        self.layer = RenderedLayer(self._segments_by_group.values())

    def _render_group(self, group: _Group) -> None:
        if edge_ids := sorted(self._edge_ids_by_group[group]):
            paths = [self._shape_reader.read_coordinates(edge_id) for edge_id in edge_ids]
            self._segments_by_group[group] = build_segments(paths, group.level)
        else:
            self._segments_by_group.pop(group, None)
