"""The closures that apply to one driver at one time."""

from datetime import datetime

from clearway.services.engine.path_edges import PathEdge, get_edge_at
from clearway.services.reports.queries import list_own_closures
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.guidance.path_reports import find_report_offsets
from clearway.services.routing.path import GraphPath


class Closures:
    """Those that block everyone, and the driver's own reports even while unconfirmed."""

    def __init__(self, context: RoutingContext, at: datetime) -> None:
        self._confirmed_edge_ids = {
            edge_id for closure in context.traffic.list_closures(at) for edge_id in closure.edge_ids
        }
        user = context.user
        self._own_reports = list_own_closures(context.session, at, user.id) if user else []

    def find_closed_edges(self, path: GraphPath) -> list[PathEdge]:
        own_edge_ids = {
            get_edge_at(path.edges, offset_m).id
            for report in self._own_reports
            for offset_m in find_report_offsets(path, report)
        }
        return [
            edge
            for edge in path.edges
            if edge.id in self._confirmed_edge_ids or edge.id in own_edge_ids
        ]
