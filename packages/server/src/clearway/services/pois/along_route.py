"""Lists the POIs ahead on a stored route, each with its detour."""

from collections import defaultdict
from decimal import Decimal
from itertools import accumulate, chain, zip_longest
from typing import NamedTuple
from uuid import UUID

import shapely
from sqlalchemy import select

from clearway.models.regions import PoiRow
from clearway.schemas.navigation.pois import Poi, PoiKind, RoutePoi
from clearway.services.geometry import METERS_PER_DEGREE, Coordinate, Line, Projection
from clearway.services.passes.user_passes import list_held_pass_types
from clearway.services.pois.details import load_poi_details
from clearway.services.pois.detours import DetourTimer
from clearway.services.pois.proximity import is_poi_near
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.stored_routes import decode_route_line, get_stored_route

# Chargers are scarce, so drivers go farther for one.
CORRIDOR_RADIUS_M: dict[PoiKind, int] = {"fuel": 1500, "ev": 3000, "parking": 800}
CORRIDOR_TOLERANCE_M = 50
MAX_DISTANCE_AHEAD_M = 300_000
# A driver on the forecourt has not passed the station yet.
PASSED_TOLERANCE_M = 60
MAX_POI_COUNT = 20
SECTION_COUNT = 10


class Candidate(NamedTuple):
    poi: Poi
    projection: Projection
    """Onto the part of the route that lies ahead."""


def list_route_pois(
    context: RoutingContext, route_id: UUID, kind: PoiKind, offset_m: float
) -> list[RoutePoi]:
    """Return the reachable POIs beyond `offset_m`, sorted by detour."""
    route = get_stored_route(context.session, route_id, context.user)
    line = decode_route_line(route)
    if offset_m >= line.length_m:
        return []
    line_ahead = line.slice(offset_m, offset_m + MAX_DISTANCE_AHEAD_M)
    rows = _drop_restricted(context, line_ahead, _load_corridor(context, line_ahead, kind))
    candidates = [
        Candidate(poi, projection)
        for poi in load_poi_details(context.session, rows, context.region.currency)
        if (projection := _project_if_ahead((poi.lng, poi.lat), line, line_ahead))
    ]
    candidates = _select_candidates(candidates, line_ahead.length_m)
    leg_ends_m = accumulate(Line.from_polyline(leg).length_m for leg in route.leg_polylines[:-1])
    timer = DetourTimer(context, route, line_ahead, [end_m - offset_m for end_m in leg_ends_m])
    points = [((poi.lng, poi.lat), projection) for poi, projection in candidates]
    detours_s = timer.measure_detours_s(points)
    pois = [
        RoutePoi(**dict(poi), detour_duration_s=detour_s, distance_ahead_m=round(ahead_m))
        for (poi, (ahead_m, _, _)), detour_s in zip(candidates, detours_s, strict=True)
        if detour_s is not None
    ]
    return sorted(pois, key=lambda poi: (poi.detour_duration_s, poi.distance_ahead_m))


def _load_corridor(context: RoutingContext, line: Line, kind: PoiKind) -> list[PoiRow]:
    outline = line.shape.simplify(CORRIDOR_TOLERANCE_M / METERS_PER_DEGREE)
    query = select(PoiRow).where(PoiRow.kind == kind, is_poi_near(outline, CORRIDOR_RADIUS_M[kind]))
    return list(context.session.scalars(query))


def _drop_restricted(context: RoutingContext, line: Line, rows: list[PoiRow]) -> list[PoiRow]:
    """Drop the POIs in zones that the route avoids and the driver has no pass for."""
    today = context.now.astimezone(context.region.time_zone).date()
    held_pass_types = list_held_pass_types(context.session, context.user, today)
    areas = [
        zone.area
        for zone in context.map_features.zones
        if zone.pass_type not in held_pass_types and not zone.area.intersects(line.shape)
    ]
    return [
        row
        for row in rows
        if not any(shapely.contains_xy(area, row.lng, row.lat) for area in areas)
    ]


def _project_if_ahead(coordinate: Coordinate, line: Line, line_ahead: Line) -> Projection | None:
    projection = line_ahead.project(coordinate)
    is_behind_start = projection.offset_m == 0 and projection.distance_m > PASSED_TOLERANCE_M
    is_passed = line.project(coordinate).distance_m < projection.distance_m - PASSED_TOLERANCE_M
    return None if is_behind_start or is_passed else projection


def _select_candidates(candidates: list[Candidate], length_m: float) -> list[Candidate]:
    """Take the best offers, and then from each section in turn the one nearest to the route."""
    nearest_first = sorted(candidates, key=lambda candidate: candidate.projection.distance_m)
    sections: list[list[Candidate]] = [[] for _ in range(SECTION_COUNT)]
    for candidate in nearest_first:
        section_index = int(SECTION_COUNT * candidate.projection.offset_m / (length_m + 1))
        sections[section_index].append(candidate)
    ranked = chain(_find_best_offers(nearest_first), *zip_longest(*sections))
    candidates_by_id = {candidate.poi.id: candidate for candidate in ranked if candidate}
    return list(candidates_by_id.values())[:MAX_POI_COUNT]


def _find_best_offers(candidates: list[Candidate]) -> list[Candidate]:
    """Return the cheapest of each fuel type or of parking, and the fastest of each connector."""
    offers_by_product: dict[str, list[tuple[Decimal | int, int]]] = defaultdict(list)
    for index, (poi, _) in enumerate(candidates):
        for fuel_price in poi.fuel_prices or []:
            offers_by_product[fuel_price.fuel_type].append((fuel_price.price, index))
        for connector in poi.connectors or []:
            offers_by_product[connector.type].append((-(connector.kw or 0), index))
        if poi.price_per_hour is not None and not poi.is_customers_only:
            offers_by_product["parking"].append((poi.price_per_hour, index))
    return [candidates[min(offers)[1]] for offers in offers_by_product.values()]
