"""Writes live speeds into Valhalla's traffic archive, which every actor has memory-mapped."""

from collections.abc import Collection
from pathlib import Path

import numpy as np
from valhalla.baldr.utils import decode_tar_index

RECORD_SIZE = 8
TILE_HEADER_SIZE = 32
TILE_ID_BIT_COUNT = 25
# Speeds are stored in 7 bits, in units of 2 km/h. 0 closes the edge and 127 means unknown.
MAX_ENCODED_SPEED = 126
WHOLE_EDGE_BREAKPOINT = 255


def encode_record(speed_kph: float | None) -> int:
    if speed_kph is None:
        return 0
    # Rounding must never turn a crawl into a closure.
    speed = 0 if speed_kph == 0 else min(max(round(speed_kph / 2), 1), MAX_ENCODED_SPEED)
    return speed | speed << 7 | WHOLE_EDGE_BREAKPOINT << 28


class TrafficFile:
    """The next engine request of any process on this host sees each write."""

    def __init__(self, path: Path) -> None:
        words = np.asarray(np.memmap(path, dtype="<u8", mode="r+"))
        self._records_by_tile = {
            tile_id.value: words[
                (offset + TILE_HEADER_SIZE) // RECORD_SIZE : (offset + size) // RECORD_SIZE
            ]
            for offset, tile_id, size in decode_tar_index(path)
        }

    def write_speed(self, edge_id: int, speed_kph: float | None) -> None:
        """A `speed_kph` of 0 closes the edge, and None restores the engine's own speed."""
        index, tile_id = divmod(edge_id, 1 << TILE_ID_BIT_COUNT)
        self._records_by_tile[tile_id][index] = encode_record(speed_kph)

    def list_edge_ids(self) -> Collection[int]:
        """Return the edges that have a live speed or are closed."""
        return [
            index << TILE_ID_BIT_COUNT | tile_id
            for tile_id, records in self._records_by_tile.items()
            for index in np.flatnonzero(records).tolist()
        ]
