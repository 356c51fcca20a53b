"""The community reports that lie on a path, in its direction."""

from collections.abc import Sequence
from datetime import datetime

import shapely

from clearway.models.reports import ReportRow
from clearway.schemas.community.reports import Report
from clearway.services.geometry import METERS_PER_DEGREE
from clearway.services.point_index import ON_ROAD_RADIUS_M, DirectedPoint, find_passing_offsets
from clearway.services.reports.queries import list_reports_near_line
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.path import GraphPath

# For a report that kept its GPS position, because no road was known there when it was made.
UNSNAPPED_REPORT_RADIUS_M = 25
QUERY_TOLERANCE_M = 25


def load_nearby_reports(
    context: RoutingContext, paths: Sequence[GraphPath], at: datetime
) -> Sequence[ReportRow]:
    """Return the reports that are visible at `at` near any of `paths`, in one query."""
    # The query's cost grows with the vertex count, and `select_path_reports` is exact anyway.
    shapes = [path.line.shape for path in paths]
    tolerance_deg = QUERY_TOLERANCE_M / METERS_PER_DEGREE
    outlines = shapely.simplify(shapes, tolerance_deg, preserve_topology=False)
    # The paths share both ends, so reversing every other one joins them into a single line.
    outlines[1::2] = shapely.reverse(outlines[1::2])
    line = shapely.LineString(shapely.get_coordinates(outlines))
    radius_m = UNSNAPPED_REPORT_RADIUS_M + QUERY_TOLERANCE_M
    return list_reports_near_line(context.session, at, line, radius_m, context.chosen_country)


def select_path_reports(path: GraphPath, nearby_reports: Sequence[ReportRow]) -> list[Report]:
    """Return the reports on `path.edges`, in driving order."""
    start_m = path.edges[0].start_m
    offsets_m = {}
    for report in nearby_reports:
        offsets_ahead_m = [value for value in find_report_offsets(path, report) if value >= start_m]
        if offsets_ahead_m:
            offsets_m[report] = offsets_ahead_m[0]
    return [Report.model_validate(row) for row in sorted(offsets_m, key=offsets_m.__getitem__)]


def find_report_offsets(path: GraphPath, report: ReportRow) -> list[float]:
    heading_deg = None if report.is_bidirectional else report.heading_deg
    radius_m = UNSNAPPED_REPORT_RADIUS_M if report.way_id is None else ON_ROAD_RADIUS_M
    point = DirectedPoint((report.lng, report.lat), heading_deg)
    return find_passing_offsets(path.line, point, radius_m)
