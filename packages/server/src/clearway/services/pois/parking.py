"""Lists the parking lots near a position, each with an estimate of the walk."""

from shapely import Point
from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from clearway.models.regions import PoiRow, ZoneRow
from clearway.schemas.navigation.pois import NearbyParking
from clearway.services.geometry import Coordinate, measure_distance_m
from clearway.services.pois.details import load_poi_details
from clearway.services.pois.proximity import is_poi_near

SEARCH_RADIUS_M = 1000
OUTSIDE_ZONES_SEARCH_RADIUS_M = 2000
MAX_LOT_COUNT = 10
# The road graph has no footways. On a street grid, a walk averages 4/π of the straight line.
WALK_CIRCUITY = 1.3
WALK_PRECISION_M = 10


def list_nearby_parking(
    session: Session, currency: str, center: Coordinate, walk_to: Coordinate, *, outside_zones: bool
) -> list[NearbyParking]:
    """Return the lots around `center` with the shortest walks to `walk_to`."""
    radius_m = OUTSIDE_ZONES_SEARCH_RADIUS_M if outside_zones else SEARCH_RADIUS_M
    query = select(PoiRow).where(PoiRow.kind == "parking", is_poi_near(Point(center), radius_m))
    if outside_zones:
        position = func.ST_Point(PoiRow.lng, PoiRow.lat, 4326)
        query = query.where(~exists().where(func.ST_Covers(ZoneRow.polygon, position)))

    def estimate_walk_m(row: PoiRow) -> int:
        walk_m = measure_distance_m((row.lng, row.lat), walk_to) * WALK_CIRCUITY
        return round(walk_m / WALK_PRECISION_M) * WALK_PRECISION_M

    rows = sorted(session.scalars(query.order_by(PoiRow.id)), key=estimate_walk_m)[:MAX_LOT_COUNT]
    return [
        NearbyParking(**dict(poi), walking_distance_m=estimate_walk_m(row))
        for row, poi in zip(rows, load_poi_details(session, rows, currency), strict=True)
    ]
