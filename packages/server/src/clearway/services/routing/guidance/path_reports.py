"""The community reports that lie on a path, in its direction."""

from datetime import datetime

from clearway.models.reports import ReportRow
from clearway.schemas.reports import Report
from clearway.services.point_index import ON_ROAD_RADIUS_M, DirectedPoint, find_passing_offsets
from clearway.services.reports.queries import list_reports_near_line
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.path import GraphPath

# For a report that kept its GPS position, because no road was known there when it was made.
UNSNAPPED_REPORT_RADIUS_M = 25


def list_path_reports(
    context: RoutingContext, path: GraphPath, at: datetime, start_m: float
) -> list[Report]:
    """Return the reports beyond `start_m` that are visible at `at`, in driving order."""
    offsets_m = {}
    for report in list_reports_near_line(
        context.session, at, path.line.shape, UNSNAPPED_REPORT_RADIUS_M, context.chosen_country
    ):
        offsets_ahead_m = [value for value in find_report_offsets(path, report) if value >= start_m]
        if offsets_ahead_m:
            offsets_m[report] = offsets_ahead_m[0]
    return [Report.model_validate(row) for row in sorted(offsets_m, key=offsets_m.__getitem__)]


def find_report_offsets(path: GraphPath, report: ReportRow) -> list[float]:
    heading_deg = None if report.is_bidirectional else report.heading_deg
    radius_m = UNSNAPPED_REPORT_RADIUS_M if report.way_id is None else ON_ROAD_RADIUS_M
    point = DirectedPoint((report.lng, report.lat), heading_deg)
    return find_passing_offsets(path.line, point, radius_m)
