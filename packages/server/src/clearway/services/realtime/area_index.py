"""A spatial index that finds the bounding boxes around a point.

It is a hierarchy of grids. A box is stored in the finest grid whose cells are at least as large
as the box, so it occupies at most four cells, and a lookup reads one cell of each grid.
"""

from collections.abc import Hashable, Iterator
from itertools import product

from clearway.schemas.common import BoundingBox
from clearway.services.reports.filters import split_at_antimeridian

# From about 900 m to the whole world.
CELL_SIZES_DEG = [2.0**exponent for exponent in range(-7, 10)]

type Cell = tuple[float, float, float]
"""Cell size, column and row."""


class AreaIndex[Key: Hashable]:
    def __init__(self) -> None:
        self._bbox_by_key: dict[Key, BoundingBox] = {}
        self._entries_by_cell: dict[Cell, set[tuple[Key, BoundingBox]]] = {}

    def set_area(self, key: Key, bbox: BoundingBox) -> None:
        self.remove_area(key)
        self._bbox_by_key[key] = bbox
        for cell, part in _list_cells(bbox):
            self._entries_by_cell.setdefault(cell, set()).add((key, part))

    def remove_area(self, key: Key) -> None:
        bbox = self._bbox_by_key.pop(key, None)
        if bbox is None:
            return
        for cell, part in _list_cells(bbox):
            self._entries_by_cell[cell].remove((key, part))
            if not self._entries_by_cell[cell]:
                del self._entries_by_cell[cell]

    def find_keys(self, lat: float, lng: float) -> set[Key]:
        return {
            key
            for size in CELL_SIZES_DEG
            for key, part in self._entries_by_cell.get((size, lng // size, lat // size), ())
            if part.west <= lng <= part.east and part.south <= lat <= part.north
        }


def _list_cells(bbox: BoundingBox) -> Iterator[tuple[Cell, BoundingBox]]:
    """Yield each cell that `bbox` occupies, with the part on its side of the antimeridian."""
    for part in split_at_antimeridian(bbox):
        span_deg = max(part.east - part.west, part.north - part.south)
        size = next(size for size in CELL_SIZES_DEG if size > span_deg)
        columns = {part.west // size, part.east // size}
        rows = {part.south // size, part.north // size}
        for column, row in product(columns, rows):
            yield (size, column, row), part
