"""Explains where the offered routes fall short of the request."""

from collections.abc import Iterator

import numpy as np
import shapely

from clearway.errors import InvalidInputError
from clearway.schemas.common import LatLng
from clearway.schemas.navigation.route_requests import RouteRequest
from clearway.schemas.navigation.routes import RouteWarning
from clearway.services.engine.located_edges import locate_edges
from clearway.services.geometry import METERS_PER_DEGREE, Coordinate, measure_distances_m
from clearway.services.passes.zones import Zone
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.search.candidates import Candidate, Constraint, ConstraintKind
from clearway.services.routing.search.engine_search import EngineSearch, Exclusions
from clearway.services.routing.search.selection import filter_least_violating

ZONE_EDGE_MARGIN_M = 60
ZONE_EDGE_SAMPLE_SPACING_M = 150
MAX_ZONE_EDGE_ATTEMPT_COUNT = 3


def list_warnings(
    context: RoutingContext, request: RouteRequest, candidates: list[Candidate]
) -> list[RouteWarning]:
    best = filter_least_violating(candidates)[0]
    warnings = []
    if Constraint(ConstraintKind.TOLL) in best.violations:
        warnings.append(RouteWarning(code="toll_unavoidable", pass_type=None, zone_edge=None))
    if Constraint(ConstraintKind.HIGHWAY) in best.violations:
        warnings.append(RouteWarning(code="highway_unavoidable", pass_type=None, zone_edge=None))
    for zone in context.map_features.zones:
        if zone.pass_type not in best.missing_pass_types:
            continue
        if _contains_waypoint(zone, request.origin, best.path.line.interpolate(0)):
            warnings.append(
                RouteWarning(code="origin_in_zone", pass_type=zone.pass_type, zone_edge=None)
            )
        if _contains_waypoint(zone, request.destination, best.path.line.interpolate(np.inf)):
            zone_edge = _find_zone_edge(context, request, zone)
            warnings.append(
                RouteWarning(
                    code="destination_in_zone", pass_type=zone.pass_type, zone_edge=zone_edge
                )
            )
    if request.planned_at and not best.schedule.timing.has_history:
        warnings.append(RouteWarning(code="no_traffic_history", pass_type=None, zone_edge=None))
    return warnings


def _contains_waypoint(zone: Zone, waypoint: LatLng, road_point: Coordinate) -> bool:
    return bool(shapely.contains_xy(zone.area, [(waypoint.lng, waypoint.lat), road_point]).any())


def _find_zone_edge(context: RoutingContext, request: RouteRequest, zone: Zone) -> LatLng | None:
    """Return a road point near the destination that the driver can reach without the pass."""
    road_points = _iterate_road_points_around(context, zone, request.destination)
    for _, (lng, lat) in zip(range(MAX_ZONE_EDGE_ATTEMPT_COUNT), road_points, strict=False):
        approach = request.model_copy(update={"destination": LatLng(lat=lat, lng=lng), "stops": []})
        search = EngineSearch(context.region, approach, penalizes_tolls=False)
        try:
            if search.find_paths(Exclusions(zones=frozenset([zone]))):
                return approach.destination
        except InvalidInputError:
            continue
    return None


def _iterate_road_points_around(
    context: RoutingContext, zone: Zone, destination: LatLng
) -> Iterator[Coordinate]:
    """Yield points on edges just outside `zone`, nearest to `destination` first."""
    outline = zone.area.buffer(ZONE_EDGE_MARGIN_M / METERS_PER_DEGREE).boundary
    positions = np.arange(0, outline.length, ZONE_EDGE_SAMPLE_SPACING_M / METERS_PER_DEGREE)
    samples = shapely.get_coordinates(shapely.line_interpolate_point(outline, positions))
    distances_m = measure_distances_m(samples, (destination.lng, destination.lat))
    for lng, lat in samples[np.argsort(distances_m)].tolist():
        for edge in locate_edges(
            context.region.engine, (lng, lat), None, ZONE_EDGE_SAMPLE_SPACING_M
        ):
            if not zone.area.intersects(edge.decode_line().shape):
                yield edge.coordinate
                break
