"""Finds curves that are too sharp for the speed of their road."""

import math
from bisect import bisect_left, bisect_right
from collections.abc import Iterator

import numpy as np

from clearway.schemas.navigation.roads import MappedHazard
from clearway.schemas.navigation.routes import Step
from clearway.services.geometry import measure_turn_deg
from clearway.services.routing.path import GraphPath

CURVE_LENGTH_M = 60
MIN_CURVE_ANGLE_DEG = 45
MIN_ROAD_SPEED_KPH = 45
COMFORTABLE_LATERAL_ACCELERATION_MPS2 = 3
# A curve is sharp when the comfortable speed is below this share of the road's speed.
MAX_SPEED_RATIO = 0.8
MIN_JUNCTION_TURN_DEG = 20
JUNCTION_SAMPLE_M = 10


def find_sharp_curves(path: GraphPath) -> Iterator[MappedHazard]:
    line = path.line
    has_length = np.diff(line.offsets_m) > 0
    vertex_offsets_m = line.offsets_m[:-1][has_length][1:]
    turns_deg = (np.diff(line.bearings_deg[has_length]) + 180) % 360 - 180

    # The net change of direction within half a curve length of each vertex.
    cumulative_deg = np.concatenate(([0], np.cumsum(turns_deg)))
    starts = np.searchsorted(vertex_offsets_m, vertex_offsets_m - CURVE_LENGTH_M / 2)
    ends = np.searchsorted(vertex_offsets_m, vertex_offsets_m + CURVE_LENGTH_M / 2)
    angles_deg = np.abs(cumulative_deg[ends] - cumulative_deg[starts]).round(1)

    indices = np.flatnonzero(angles_deg >= MIN_CURVE_ANGLE_DEG)
    if len(indices) == 0:
        return
    gaps = np.flatnonzero(np.diff(vertex_offsets_m[indices]) > CURVE_LENGTH_M) + 1
    for curve_indices in np.split(indices, gaps):
        apex_index = curve_indices[np.argmax(angles_deg[curve_indices])]
        apex_m = float(vertex_offsets_m[apex_index])
        if _is_sharp_curve(path, apex_m, float(angles_deg[apex_index])):
            lng, lat = line.interpolate(apex_m)
            yield MappedHazard(
                id=f"curve:{lat:.5f},{lng:.5f}",
                kind="sharp_curve",
                lat=lat,
                lng=lng,
                offset_m=round(apex_m, 1),
            )


def omit_curves_at_maneuvers(hazards: list[MappedHazard], steps: list[Step]) -> list[MappedHazard]:
    """The prompt for a maneuver already slows the driver down."""
    maneuver_offsets_m = [step.start_m for step in steps[1:-1] if step.spoken_text]
    return [
        hazard
        for hazard in hazards
        if hazard.kind != "sharp_curve"
        or all(abs(hazard.offset_m - offset_m) > CURVE_LENGTH_M for offset_m in maneuver_offsets_m)
    ]


def _is_sharp_curve(path: GraphPath, apex_m: float, angle_deg: float) -> bool:
    start_m, end_m = apex_m - CURVE_LENGTH_M / 2, apex_m + CURVE_LENGTH_M / 2
    start_index = bisect_left(path.edges, start_m, key=lambda edge: edge.end_m)
    end_index = bisect_right(path.edges, end_m, key=lambda edge: edge.start_m)
    edges = path.edges[start_index:end_index]
    road_speed_kph = min(edge.speed_kph for edge in edges)
    radius_m = CURVE_LENGTH_M / math.radians(angle_deg)
    comfortable_speed_kph = 3.6 * math.sqrt(COMFORTABLE_LATERAL_ACCELERATION_MPS2 * radius_m)
    if road_speed_kph < max(MIN_ROAD_SPEED_KPH, comfortable_speed_kph / MAX_SPEED_RATIO):
        return False
    # Drivers expect to slow down on ramps, in roundabouts, at stops and for turns at junctions.
    stop_offsets_m = (path.line.offsets_m[index] for index in path.leg_start_indices[1:])
    return not (
        any(edge.use != "road" or edge.is_roundabout for edge in edges)
        or any(start_m <= offset_m <= end_m for offset_m in stop_offsets_m)
        or any(edge.end_junction.branches and _turns_at(path, edge.end_m) for edge in edges[:-1])
    )


def _turns_at(path: GraphPath, offset_m: float) -> bool:
    turn_deg = measure_turn_deg(
        path.line.measure_bearing_deg(offset_m - JUNCTION_SAMPLE_M, offset_m),
        path.line.measure_bearing_deg(offset_m, offset_m + JUNCTION_SAMPLE_M),
    )
    return abs(turn_deg) >= MIN_JUNCTION_TURN_DEG
