"""Searches until paths meet the driver's constraints, and selects the options to offer."""

from functools import reduce
from operator import or_

import shapely

from clearway.errors import ErrorCode, InvalidInputError
from clearway.schemas.navigation.route_requests import RouteRequest
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.path import group_edges
from clearway.services.routing.schedule import validate_planned_time
from clearway.services.routing.search.candidates import (
    Candidate,
    Constraint,
    ConstraintKind,
    PathAssessor,
)
from clearway.services.routing.search.engine_search import (
    MAX_OPTION_COUNT,
    EngineSearch,
    Exclusions,
)

MAX_REPEATED_SEARCH_COUNT = 8
MIN_DISTINCT_LENGTH_RATIO = 0.1
WAYPOINT_TOLERANCE_M = 1


def find_candidates(context: RoutingContext, request: RouteRequest) -> list[Candidate]:
    """Return the options to offer, sorted by duration."""
    validate_planned_time(request, context.now)
    candidates = [item for item in _search_candidates(context, request) if _is_passable(item)]
    if not candidates:
        raise InvalidInputError(ErrorCode.NO_ROUTE, "No open road connects the waypoints.")
    candidates.sort(key=lambda candidate: candidate.schedule.duration_s)
    options = _select_distinct(filter_least_violating(candidates))
    options += _select_faster_with_passes(candidates, options[0])
    return [candidate for candidate in candidates if candidate in options]


def filter_least_violating(candidates: list[Candidate]) -> list[Candidate]:
    least_counts = min(candidate.violation_counts for candidate in candidates)
    return [candidate for candidate in candidates if candidate.violation_counts == least_counts]


def _search_candidates(context: RoutingContext, request: RouteRequest) -> list[Candidate]:
    """Search without exclusions, then exclude the roads behind one violation at a time."""
    assessor = PathAssessor(context, request)
    search = EngineSearch(context.region, request, penalizes_tolls=assessor.penalizes_tolls)
    unavoidable = _find_zones_of_waypoints(context, request)
    exclusions = Exclusions()
    latest = [assessor.assess_path(path) for path in search.find_paths(exclusions)]
    candidates = list(latest)

    for search_index in range(MAX_REPEATED_SEARCH_COUNT):
        violating = [item for item in latest if item.violations.keys() - unavoidable]
        has_choice = search_index > 0 or len(latest) - len(violating) > 1
        if not violating or (has_choice and latest[0] not in violating):
            break
        constraint = min(violating[0].violations.keys() - unavoidable)
        additions = [item.violations.get(constraint, Exclusions()) for item in violating]
        stricter_exclusions = reduce(or_, additions, exclusions)
        if stricter_exclusions != exclusions and (paths := search.find_paths(stricter_exclusions)):
            exclusions = stricter_exclusions
            latest = [assessor.assess_path(path) for path in paths]
            candidates += latest
        else:
            unavoidable.add(constraint)
    return candidates


def _find_zones_of_waypoints(context: RoutingContext, request: RouteRequest) -> set[Constraint]:
    coordinates = [(waypoint.lng, waypoint.lat) for waypoint in request.waypoints]
    return {
        Constraint(ConstraintKind.PASS, zone.pass_type)
        for zone in context.map_features.zones
        if shapely.contains_xy(zone.area, coordinates).any()
    }


def _is_passable(candidate: Candidate) -> bool:
    """A closed stretch is tolerated only where a waypoint lies on it."""
    if not candidate.closed_edges:
        return True
    path = candidate.path
    waypoint_offsets_m = path.line.offsets_m[[*path.leg_start_indices, -1]]
    return all(
        any(
            run.start_m - WAYPOINT_TOLERANCE_M <= offset_m <= run.end_m + WAYPOINT_TOLERANCE_M
            for offset_m in waypoint_offsets_m
        )
        for run in group_edges(path.edges, (edge in candidate.closed_edges for edge in path.edges))
    )


def _select_distinct(candidates: list[Candidate]) -> list[Candidate]:
    options: list[Candidate] = []
    for candidate in candidates:
        if all(_differs_from(candidate, option) for option in options):
            options.append(candidate)
    return options[:MAX_OPTION_COUNT]


def _differs_from(candidate: Candidate, other: Candidate) -> bool:
    other_edge_ids = {edge.id for edge in other.path.edges}
    distinct_m = sum(
        edge.length_m for edge in candidate.path.edges if edge.id not in other_edge_ids
    )
    return distinct_m > MIN_DISTINCT_LENGTH_RATIO * candidate.path.line.length_m


def _select_faster_with_passes(candidates: list[Candidate], best: Candidate) -> list[Candidate]:
    """For each set of missing passes, return the fastest candidate that it would unlock."""
    fastest_by_passes: dict[frozenset[str], Candidate] = {}
    for candidate in candidates:
        extra_violations = candidate.violations.keys() - best.violations.keys()
        lacks_only_passes = {item.kind for item in extra_violations} == {ConstraintKind.PASS}
        if lacks_only_passes and candidate.schedule.duration_s < best.schedule.duration_s:
            fastest_by_passes.setdefault(frozenset(candidate.missing_pass_types), candidate)
    return list(fastest_by_passes.values())[:MAX_OPTION_COUNT]
