"""Compares the rest of an active route with new options, under the same traffic."""

from dataclasses import replace
from uuid import UUID

from msgspec import structs

from clearway.errors import ErrorCode, InvalidInputError, NotFoundError
from clearway.models.routing import RouteRow
from clearway.schemas.navigation.route_requests import RouteRefreshRequest
from clearway.schemas.navigation.routes import RemainingRoute, RouteOptions, RouteRefresh
from clearway.services.engine.path_edges import get_edge_at
from clearway.services.engine.routing_engine import EngineError
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.guidance.conditions import build_conditions
from clearway.services.routing.guidance.path_reports import load_nearby_reports
from clearway.services.routing.options import find_route_options
from clearway.services.routing.path import GraphPath, join_legs, trace_path
from clearway.services.routing.schedule import schedule_path
from clearway.services.routing.search.closures import Closures
from clearway.services.routing.stored_routes import get_stored_route


def refresh_route(
    context: RoutingContext, route_id: UUID, request: RouteRefreshRequest
) -> RouteRefresh:
    route = get_stored_route(context.session, route_id, context.user)
    # The drive has begun, so the time that it was planned for no longer applies.
    request = request.model_copy(update={"depart_at": None, "arrive_by": None})

    whole_path = _trace_stored_route(context, route)
    path = _drop_driven_edges(whole_path, request.offset_m)
    schedule = schedule_path(context.traffic, context.now, path.edges, request)
    closed_ids = {edge.id for edge in Closures(context, context.now).find_closed_edges(whole_path)}
    closed_edges = [edge for edge in path.edges if edge.id in closed_ids]
    reports = load_nearby_reports(context, [path], context.now)
    current = RemainingRoute(
        **dict(build_conditions(path, schedule, closed_edges, reports)),
        remaining_duration_s=schedule.duration_s,
        is_closed=bool(closed_edges),
    )
    try:
        options = find_route_options(context, request, route.trip_id)
    except InvalidInputError:
        # Without any open route, the driver still needs the state of the present one.
        options = RouteOptions(routes=[], warnings=[])
    route.last_used_at = context.now
    return RouteRefresh(**dict(options), current=current)


def _trace_stored_route(context: RoutingContext, route: RouteRow) -> GraphPath:
    # Edge ids change with every import, so they are traced again instead of being stored.
    try:
        return join_legs([trace_path(context.region.engine, leg) for leg in route.leg_polylines])
    except EngineError as error:
        raise NotFoundError(
            ErrorCode.ROUTE_EXPIRED, f"Route {route.id} does not match the active region's roads."
        ) from error


def _drop_driven_edges(path: GraphPath, offset_m: float) -> GraphPath:
    """Keep the whole line, so that offsets still count from the route's origin."""
    edge = get_edge_at(path.edges, offset_m)
    onward_edges = path.edges[path.edges.index(edge) + 1 :]
    remainder = structs.replace(edge, start_m=min(offset_m, edge.end_m))
    return replace(path, edges=[remainder, *onward_edges])
