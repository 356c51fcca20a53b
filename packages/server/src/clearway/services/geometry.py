"""Distances, bearings and polylines on a sphere.

A coordinate is `(lng, lat)` in degrees, as in GeoJSON, Shapely and PostGIS.
"""

import math
from functools import cached_property, lru_cache
from typing import NamedTuple

import numpy as np
from numpy.typing import ArrayLike, NDArray
from shapely import LineString, linestrings

EARTH_RADIUS_M = 6_371_008.8
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_M)
POLYLINE_SCALE = 1e6

type Coordinate = tuple[float, float]
type FloatArray = NDArray[np.float64]
type IndexArray = NDArray[np.int64]
type Indexer = IndexArray | slice


def decode_polyline(polyline: str) -> FloatArray:
    """Return the `(lng, lat)` rows of an encoded polyline with precision 6."""
    chunks = np.frombuffer(polyline.encode("ascii"), np.uint8).astype(np.int64) - 63
    # A value is a run of 5-bit chunks, least significant first; 0x20 marks all but the last.
    end_indices = np.flatnonzero(chunks < 0x20) + 1
    chunk_counts = np.diff(end_indices, prepend=0)
    start_indices = end_indices - chunk_counts
    shifts = 5 * (np.arange(len(chunks)) - np.repeat(start_indices, chunk_counts))
    values = np.add.reduceat((chunks & 0x1F) << shifts, start_indices)
    deltas = (values >> 1) ^ -(values & 1)
    return np.cumsum(deltas.reshape(-1, 2), axis=0)[:, ::-1] / POLYLINE_SCALE


def encode_polyline(coordinates: ArrayLike) -> str:
    """Return the polyline with precision 6 for `(lng, lat)` rows."""
    scaled = np.rint(np.asarray(coordinates)[:, ::-1] * POLYLINE_SCALE).astype(np.int64)
    deltas = np.diff(scaled, axis=0, prepend=0).ravel()
    chunks = bytearray()
    for value in ((deltas << 1) ^ (deltas >> 63)).tolist():
        while value >= 0x20:
            chunks.append((0x20 | value & 0x1F) + 63)
            value >>= 5
        chunks.append(value + 63)
    return chunks.decode("ascii")


def measure_distances_m(starts: ArrayLike, ends: ArrayLike) -> FloatArray:
    """Return the haversine distance for each pair of rows; a single coordinate broadcasts."""
    start_radians, end_radians = np.radians(np.asarray(starts)), np.radians(np.asarray(ends))
    half_sines = np.sin((end_radians - start_radians) / 2) ** 2
    cosines = np.cos(start_radians[..., 1]) * np.cos(end_radians[..., 1])
    haversines = np.minimum(half_sines[..., 1] + cosines * half_sines[..., 0], 1)
    distances_m: FloatArray = 2 * EARTH_RADIUS_M * np.arcsin(np.sqrt(haversines))
    return distances_m


def measure_distance_m(start: Coordinate, end: Coordinate) -> float:
    return float(measure_distances_m(start, end))


def measure_bearing_deg(start: Coordinate, end: Coordinate) -> float:
    """Return the direction from `start` to a nearby `end`, clockwise from north."""
    east = measure_turn_deg(start[0], end[0]) * math.cos(math.radians(start[1]))
    return math.degrees(math.atan2(east, end[1] - start[1])) % 360


def measure_turn_deg(from_deg: float, to_deg: float) -> float:
    """Return the signed angle between two bearings, from -180 (left) to 180 (right)."""
    return (to_deg - from_deg + 180) % 360 - 180


def move_coordinate(start: Coordinate, bearing_deg: float, distance_m: float) -> Coordinate:
    """Return the coordinate at a short `distance_m` from `start`."""
    lng, lat = start
    bearing, distance_deg = math.radians(bearing_deg), distance_m / METERS_PER_DEGREE
    east_deg = distance_deg * math.sin(bearing) / math.cos(math.radians(lat))
    return (lng + east_deg + 180) % 360 - 180, lat + distance_deg * math.cos(bearing)


class Projection(NamedTuple):
    """The point of a line that is nearest to a coordinate."""

    offset_m: float
    """Distance along the line."""
    distance_m: float
    """Distance from the line."""
    bearing_deg: float
    """Direction of the line at that point."""


class Line:
    """An immutable path of at least two coordinates, addressed by haversine offset."""

    def __init__(self, coordinates: ArrayLike) -> None:
        self.coordinates: FloatArray = np.asarray(coordinates, np.float64)
        segment_lengths_m = measure_distances_m(self.coordinates[:-1], self.coordinates[1:])
        self.offsets_m: FloatArray = np.concatenate(([0], np.cumsum(segment_lengths_m)))
        self.length_m = float(self.offsets_m[-1])

    # Cached because a route's polyline is decoded again for its trace and the trace's result.
    @staticmethod
    @lru_cache(maxsize=16)
    def from_polyline(polyline: str) -> "Line":
        return Line(decode_polyline(polyline))

    @cached_property
    def shape(self) -> LineString:
        return LineString(self.coordinates)

    @cached_property
    def segment_shapes(self) -> NDArray[np.object_]:
        return np.asarray(linestrings(np.stack((self.coordinates[:-1], self.coordinates[1:]), 1)))

    @cached_property
    def bearings_deg(self) -> FloatArray:
        """Direction of each segment, clockwise from north."""
        east, north = np.diff(self.coordinates, axis=0).T
        east = east * np.cos(np.radians(self.coordinates[:-1, 1]))
        bearings_deg: FloatArray = np.degrees(np.arctan2(east, north)) % 360
        return bearings_deg

    @cached_property
    def _axes(self) -> tuple[FloatArray, FloatArray]:
        """Contiguous longitudes and latitudes, which `np.interp` would otherwise copy each time."""
        return self.coordinates[:, 0].copy(), self.coordinates[:, 1].copy()

    def interpolate(self, offset_m: float) -> Coordinate:
        """Return the coordinate at `offset_m`, clamped to the ends of the line."""
        lngs, lats = self._axes
        return (
            float(np.interp(offset_m, self.offsets_m, lngs)),
            float(np.interp(offset_m, self.offsets_m, lats)),
        )

    def measure_bearing_deg(self, start_m: float, end_m: float) -> float:
        """Return the direction of the chord between two offsets."""
        return measure_bearing_deg(self.interpolate(start_m), self.interpolate(end_m))

    def slice(self, start_m: float, end_m: float) -> "Line":
        inner = self.coordinates[(self.offsets_m > start_m) & (self.offsets_m < end_m)]
        return Line(np.vstack((self.interpolate(start_m), inner, self.interpolate(end_m))))

    def project(self, coordinate: Coordinate) -> Projection:
        rows = self._project_onto_segments(coordinate, slice(None))
        return Projection(*rows[np.argmin(rows[:, 1])].tolist())

    def project_within(self, coordinate: Coordinate, radius_m: float) -> list[Projection]:
        """Return one projection for each segment within `radius_m`, in the line's order."""
        rows = self._project_onto_segments(coordinate, slice(None))
        return [Projection(*row) for row in rows[rows[:, 1] <= radius_m].tolist()]

    def project_pairs(
        self, coordinates: FloatArray, segment_indices: IndexArray
    ) -> list[Projection]:
        """Project each row of `coordinates` onto the corresponding segment."""
        rows = self._project_onto_segments(coordinates, segment_indices)
        return [Projection(*row) for row in rows.tolist()]

    def _project_onto_segments(self, coordinates: ArrayLike, indices: Indexer) -> FloatArray:
        """Return a row of `Projection` fields for each segment; a single coordinate broadcasts."""
        lng, lat = np.asarray(coordinates).T
        lng_scale = np.cos(np.radians(lat))
        starts, ends = self.coordinates[:-1][indices], self.coordinates[1:][indices]
        x, y = (starts[:, 0] - lng) * lng_scale, starts[:, 1] - lat
        dx, dy = (ends[:, 0] - starts[:, 0]) * lng_scale, ends[:, 1] - starts[:, 1]
        squared_lengths = np.maximum(dx * dx + dy * dy, np.finfo(np.float64).tiny)
        fractions = np.clip(-(x * dx + y * dy) / squared_lengths, 0, 1)
        starts_m, ends_m = self.offsets_m[:-1][indices], self.offsets_m[1:][indices]
        offsets_m = starts_m + fractions * (ends_m - starts_m)
        distances_m = np.hypot(x + fractions * dx, y + fractions * dy) * METERS_PER_DEGREE
        return np.column_stack((offsets_m, distances_m, self.bearings_deg[indices]))
