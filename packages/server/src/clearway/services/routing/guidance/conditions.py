"""The changing facts along a path: timeline, traffic, delay and reports."""

from collections import defaultdict
from collections.abc import Sequence
from itertools import accumulate

import numpy as np
import shapely

from clearway.models.reports import ReportRow
from clearway.schemas.community.reports import ReportType
from clearway.schemas.community.traffic import TrafficLevel
from clearway.schemas.navigation.routes import DelayCause, RouteConditions, TrafficInterval
from clearway.services.engine.path_edges import PathEdge
from clearway.services.routing.guidance.path_reports import select_path_reports
from clearway.services.routing.path import GraphPath, choose_road_name, group_edges
from clearway.services.routing.schedule import Schedule
from clearway.services.traffic.snapshot import PathTiming

MIN_EXPLAINED_DELAY_S = 30
TIMELINE_TOLERANCE_S = 1


def build_conditions(
    path: GraphPath,
    schedule: Schedule,
    closed_edges: Sequence[PathEdge],
    nearby_reports: Sequence[ReportRow],
) -> RouteConditions:
    """Describe `path.edges`, which may omit the part of the line that has been driven."""
    edges, timing = path.edges, schedule.timing
    levels: list[TrafficLevel | None] = [
        "closed" if edge in closed_edges else edge_timing.level
        for edge, edge_timing in zip(edges, timing.edges, strict=True)
    ]
    return RouteConditions(
        timeline=_build_timeline(edges, timing),
        traffic=[
            TrafficInterval(start_m=run.start_m, end_m=run.end_m, level=run.value)
            for run in group_edges(edges, levels)
        ],
        traffic_delay_s=round(timing.duration_s - timing.clear_duration_s),
        delay_cause=_find_delay_cause(edges, timing, closed_edges),
        reports=select_path_reports(path, nearby_reports),
    )


def _build_timeline(edges: Sequence[PathEdge], timing: PathTiming) -> list[tuple[float, float]]:
    offsets_m = np.round([edges[0].start_m, *(edge.end_m for edge in edges)], 1).tolist()
    elapsed_times_s = accumulate((edge.duration_s for edge in timing.edges), initial=0.0)
    # Keyed by offset, so that offsets increase strictly even across a zero-length edge.
    elapsed_by_offset = dict(zip(offsets_m, elapsed_times_s, strict=True)) | {offsets_m[0]: 0.0}
    points = list(elapsed_by_offset.items())
    if len(points) > 2:
        curve = shapely.linestrings(points)
        simplified = shapely.simplify(curve, TIMELINE_TOLERANCE_S, preserve_topology=False)
        points = [(x, y) for x, y in shapely.get_coordinates(simplified).tolist()]
    return [(offset_m, round(elapsed_s, 1)) for offset_m, elapsed_s in points]


def _find_delay_cause(
    edges: Sequence[PathEdge], timing: PathTiming, closed_edges: Sequence[PathEdge]
) -> DelayCause | None:
    """Return the first closure, or else the cause and road that lose the most time."""
    if closed_edges:
        return DelayCause(type="closure", road_name=choose_road_name(closed_edges[0].names) or None)
    if timing.duration_s - timing.clear_duration_s < MIN_EXPLAINED_DELAY_S:
        return None
    delays_s: dict[tuple[ReportType, str], float] = defaultdict(float)
    for edge, edge_timing in zip(edges, timing.edges, strict=True):
        key = (edge_timing.cause or "traffic_jam", choose_road_name(edge.names))
        delays_s[key] += edge_timing.duration_s - edge_timing.clear_duration_s
    cause, road_name = max(delays_s, key=delays_s.__getitem__)
    return DelayCause(type=cause, road_name=road_name or None)
