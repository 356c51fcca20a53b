"""Removes impossible movement from a vehicle's fixes and matches the rest to edges."""

from collections.abc import Iterable, Sequence
from itertools import pairwise

import numpy as np

from clearway.services.engine.map_matching import Fix, Traversal, match_fixes
from clearway.services.geometry import measure_distances_m
from clearway.services.regions.manager import ActiveRegion

KPH_PER_METER_PER_SECOND = 3.6
MAX_SPEED_KPH = 220
MAX_FIX_INTERVAL_S = 120
# Denser fixes cost matching time without changing the matched path.
MIN_FIX_INTERVAL_S = 5
# At MAX_SPEED_KPH, this stays below Valhalla's limit of 200 km for one trace.
MAX_TRACK_DURATION_S = 3000
MIN_MEASURED_DISTANCE_M = 30
REGION_MARGIN_DEG = 0.01

type Track = Sequence[Fix]
"""At least two chronological fixes that a car can have driven through without interruption."""


def split_into_tracks(fixes: Iterable[Fix]) -> list[Track]:
    """Sort `fixes`, split them at each gap and each impossible jump, and downsample them."""
    ordered = sorted({fix.timestamp: fix for fix in fixes}.values())
    if len(ordered) < 2:
        return []
    coordinates = np.array([fix.coordinate for fix in ordered])
    distances_m = measure_distances_m(coordinates[:-1], coordinates[1:]).tolist()
    tracks = [[ordered[0]]]
    for (previous, fix), distance_m in zip(pairwise(ordered), distances_m, strict=True):
        interval_s = fix.timestamp - previous.timestamp
        if (
            interval_s > MAX_FIX_INTERVAL_S
            or distance_m / interval_s * KPH_PER_METER_PER_SECOND > MAX_SPEED_KPH
            or fix.timestamp - tracks[-1][0].timestamp >= MAX_TRACK_DURATION_S
        ):
            tracks.append([])
        tracks[-1].append(fix)
    return [_downsample_track(track) for track in tracks if len(track) > 1]


def match_tracks(region: ActiveRegion, tracks: Iterable[Track]) -> list[Traversal]:
    return [
        traversal
        for track in tracks
        # The engine can spend seconds on a track that is far from every road.
        if any(region.contains_coordinate(fix.coordinate, REGION_MARGIN_DEG) for fix in track)
        for traversal in match_fixes(region.engine, track)
        if traversal.duration_s > 0 and measure_speed_kph(traversal) <= MAX_SPEED_KPH
    ]


def measure_speed_kph(traversal: Traversal) -> float:
    return traversal.distance_m / traversal.duration_s * KPH_PER_METER_PER_SECOND


def compute_duration_s(distance_m: float, speed_kph: float) -> float:
    return distance_m / speed_kph * KPH_PER_METER_PER_SECOND


def is_measurable(traversal: Traversal) -> bool:
    """Whether `traversal` covers enough of its edge to give a speed despite GPS noise."""
    min_distance_m = min(MIN_MEASURED_DISTANCE_M, traversal.edge_length_m / 2)
    return traversal.distance_m > min_distance_m and traversal.duration_s > 0


def _downsample_track(track: Track) -> Track:
    kept = [track[0]]
    for fix in track[1:-1]:
        if fix.timestamp - kept[-1].timestamp >= MIN_FIX_INTERVAL_S:
            kept.append(fix)
    return [*kept, track[-1]]
