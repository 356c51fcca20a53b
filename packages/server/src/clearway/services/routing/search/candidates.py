"""Assesses a path against a driver's passes, preferences and closures."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum, auto
from typing import NamedTuple

from clearway.schemas.navigation.route_requests import RouteRequest
from clearway.services.engine.path_edges import PathEdge
from clearway.services.passes.pass_types import format_pass_type
from clearway.services.passes.user_passes import list_held_pass_types
from clearway.services.passes.vignettes import VignetteScheme, list_vignette_schemes
from clearway.services.point_index import DirectedPoint
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.path import GraphPath
from clearway.services.routing.schedule import Schedule, schedule_path
from clearway.services.routing.search.closures import Closures
from clearway.services.routing.search.engine_search import EnginePath, Exclusions, Leg
from clearway.services.tolls.pricing import TollSection, find_toll_sections

MAX_EXCLUDED_EDGES_PER_PATH = 50


class ConstraintKind(IntEnum):
    """When no path meets every constraint, an earlier kind takes precedence."""

    CLOSURE = auto()
    PASS = auto()
    TOLL = auto()
    HIGHWAY = auto()


class Constraint(NamedTuple):
    kind: ConstraintKind
    pass_type: str = ""


@dataclass(frozen=True, eq=False)
class Candidate:
    path: GraphPath
    legs: list[Leg]
    schedule: Schedule
    closed_edges: list[PathEdge]
    toll_sections: list[TollSection]
    required_pass_types: list[str]
    violations: dict[Constraint, Exclusions]
    """Each constraint that the path violates, with the exclusions that would prevent it."""

    @property
    def missing_pass_types(self) -> list[str]:
        return [constraint.pass_type for constraint in self.violations if constraint.pass_type]

    @property
    def violation_counts(self) -> tuple[int, ...]:
        """One count for each `ConstraintKind`. The lesser tuple is the better candidate."""
        kinds = [constraint.kind for constraint in self.violations]
        return tuple(kinds.count(kind) for kind in ConstraintKind)


class PathAssessor:
    def __init__(self, context: RoutingContext, request: RouteRequest) -> None:
        travel_at = request.planned_at or context.now
        travel_date = travel_at.astimezone(context.region.time_zone).date()
        self._context = context
        self._request = request
        self._closures = Closures(context, travel_at)
        self._held_pass_types = list_held_pass_types(context.session, context.user, travel_date)
        self._vignettes = list_vignette_schemes(context.session, context.region.country)
        # Vignette roads are tagged as toll roads, so the engine's toll options would avoid them.
        self._holds_vignette = any(
            vignette.pass_type in self._held_pass_types for vignette in self._vignettes
        )
        self.penalizes_tolls = request.avoid_tolls and not self._holds_vignette

    def assess_path(self, engine_path: EnginePath) -> Candidate:
        context, request, path = self._context, self._request, engine_path.path
        closed_edges = self._closures.find_closed_edges(path)
        edges_by_vignette = {
            vignette: edges
            for vignette in self._vignettes
            if (edges := list(filter(vignette.covers_edge, path.edges)))
        }
        pass_exclusions = self._find_required_passes(path, edges_by_vignette)
        prepaid_edge_ids = {
            edge.id
            for vignette, edges in edges_by_vignette.items()
            if vignette.pass_type in self._held_pass_types
            for edge in edges
        }
        toll_sections = find_toll_sections(
            context.map_features.tolls, path.line, path.edges, prepaid_edge_ids
        )

        violations = {
            Constraint(ConstraintKind.PASS, pass_type): exclusions
            for pass_type, exclusions in pass_exclusions.items()
            if pass_type not in self._held_pass_types
        }
        if closed_edges:
            violations[Constraint(ConstraintKind.CLOSURE)] = _exclude_edges(path, closed_edges)
        if request.avoid_tolls and toll_sections:
            violations[Constraint(ConstraintKind.TOLL)] = self._exclude_tolls(path, toll_sections)
        if request.avoid_highways and any(map(_is_motorway, path.edges)):
            violations[Constraint(ConstraintKind.HIGHWAY)] = Exclusions(motorways=True)

        return Candidate(
            path=path,
            legs=engine_path.legs,
            schedule=schedule_path(context.traffic, context.now, path.edges, request),
            closed_edges=closed_edges,
            toll_sections=toll_sections,
            required_pass_types=list(pass_exclusions),
            violations=violations,
        )

    def _find_required_passes(
        self, path: GraphPath, edges_by_vignette: dict[VignetteScheme, list[PathEdge]]
    ) -> dict[str, Exclusions]:
        """Map each pass type that `path` needs to the exclusions that avoid its roads."""
        exclusions = {}
        if any(edge.is_hov for edge in path.edges):
            exclusions[format_pass_type("hov", self._context.region.country)] = Exclusions(hov=True)
        for vignette, edges in edges_by_vignette.items():
            exclusions[vignette.pass_type] = _exclude_vignette_roads(path, vignette, edges)
        for zone in self._context.map_features.zones:
            if zone.area.intersects(path.line.shape):
                exclusions[zone.pass_type] = Exclusions(zones=frozenset([zone]))
        return exclusions

    def _exclude_tolls(self, path: GraphPath, sections: list[TollSection]) -> Exclusions:
        edges = [edge for section in sections for edge in section.edges]
        if self._holds_vignette:
            return _exclude_edges(path, edges)
        # The engine's exclusion misses a booth on a way without a toll tag.
        untagged_edges = [edge for edge in edges if not edge.is_toll]
        return Exclusions(tolls=True) | _exclude_edges(path, untagged_edges)


def _is_motorway(edge: PathEdge) -> bool:
    return edge.road_class == "motorway"


def _exclude_vignette_roads(
    path: GraphPath, vignette: VignetteScheme, edges: Sequence[PathEdge]
) -> Exclusions:
    if not vignette.covers_motorways:
        return _exclude_edges(path, edges)
    other_edges = [edge for edge in edges if not _is_motorway(edge)]
    return Exclusions(motorways=True) | _exclude_edges(path, other_edges)


def _exclude_edges(path: GraphPath, edges: Sequence[PathEdge]) -> Exclusions:
    """Exclude `edges` in the direction of `path`; of a long road, an evenly spaced sample."""
    stride = max(math.ceil(len(edges) / MAX_EXCLUDED_EDGES_PER_PATH), 1)
    midpoints_m = [(edge.start_m + edge.end_m) / 2 for edge in edges[::stride]]
    return Exclusions(
        points=frozenset(
            DirectedPoint(
                path.line.interpolate(offset_m),
                round(path.line.measure_bearing_deg(offset_m - 1, offset_m + 1)),
            )
            for offset_m in midpoints_m
        )
    )
