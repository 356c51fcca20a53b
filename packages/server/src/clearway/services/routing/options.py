"""Builds and stores the route options for a request."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID, uuid4

from clearway.models.reports import ReportRow
from clearway.schemas.navigation.route_requests import RouteRequest
from clearway.schemas.navigation.routes import Route, RouteOptions
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.guidance.conditions import build_conditions
from clearway.services.routing.guidance.curves import omit_curves_at_maneuvers
from clearway.services.routing.guidance.path_reports import load_nearby_reports
from clearway.services.routing.guidance.road_path import build_road_path, list_intervals
from clearway.services.routing.guidance.steps import build_steps
from clearway.services.routing.path import choose_road_name
from clearway.services.routing.search.candidates import Candidate
from clearway.services.routing.search.selection import find_candidates
from clearway.services.routing.search.warnings import list_warnings
from clearway.services.routing.stored_routes import store_routes
from clearway.services.tolls.pricing import price_toll_sections

SHARED_ROAD_WEIGHT = 0.2


def find_route_options(
    context: RoutingContext, request: RouteRequest, trip_id: UUID | None = None
) -> RouteOptions:
    candidates = find_candidates(context, request)
    paths = [candidate.path for candidate in candidates]
    reports = load_nearby_reports(context, paths, candidates[0].schedule.depart_at)
    routes = [
        _build_route(context, candidate, trip_id, via, reports)
        for candidate, via in zip(candidates, _choose_via_names(candidates), strict=True)
    ]
    store_routes(
        context.session,
        [
            {
                "id": route.id,
                "user_id": context.user.id if context.user else None,
                "trip_id": trip_id,
                "leg_polylines": [leg.path.polyline for leg in candidate.legs],
                "avoid_tolls": request.avoid_tolls,
                "avoid_highways": request.avoid_highways,
                "uses_hov": any(edge.is_hov for edge in candidate.path.edges),
                "last_used_at": context.now,
            }
            for route, candidate in zip(routes, candidates, strict=True)
        ],
    )
    return RouteOptions(routes=routes, warnings=list_warnings(context, request, candidates))


def _build_route(
    context: RoutingContext,
    candidate: Candidate,
    trip_id: UUID | None,
    via: str,
    nearby_reports: Sequence[ReportRow],
) -> Route:
    path, schedule = candidate.path, candidate.schedule
    toll = price_toll_sections(context.session, context.region.country, candidate.toll_sections)
    steps = build_steps(context, path, candidate.legs)
    road_path = build_road_path(context, path)
    road_path.hazards = omit_curves_at_maneuvers(road_path.hazards, steps)
    return Route(
        **dict(road_path),
        **dict(build_conditions(path, schedule, candidate.closed_edges, nearby_reports)),
        id=uuid4(),
        trip_id=trip_id,
        via=via,
        duration_s=schedule.duration_s,
        depart_at=schedule.depart_at,
        arrive_at=schedule.arrive_at,
        has_toll=bool(candidate.toll_sections),
        toll_cost=toll.amount if toll else None,
        toll_currency=toll.currency if toll else None,
        requires_pass_types=candidate.required_pass_types,
        missing_pass_types=candidate.missing_pass_types,
        steps=steps,
        tunnels=list_intervals(path, [edge.is_tunnel for edge in path.edges]),
    )


def _choose_via_names(candidates: list[Candidate]) -> list[str]:
    """Name each option after its longest road, discounting stretches that another one shares."""
    via_names: list[str] = []
    for candidate in candidates:
        shared_edge_ids = {
            edge.id for other in candidates if other is not candidate for edge in other.path.edges
        }
        scores: dict[str, float] = defaultdict(float)
        for edge in candidate.path.edges:
            if edge.names:
                weight = SHARED_ROAD_WEIGHT if edge.id in shared_edge_ids else 1
                scores[choose_road_name(edge.names)] += weight * edge.length_m
        ranking = [(name not in via_names, score, name) for name, score in scores.items()]
        via_names.append(max(ranking)[-1] if ranking else "")
    return via_names
