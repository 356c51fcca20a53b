"""Matches the positions in a price file to mapped POIs."""

from collections.abc import Iterable

from sqlalchemy import text
from sqlalchemy.orm import Session

from clearway.schemas.navigation.pois import PoiKind
from clearway.services.geometry import Coordinate

MATCH_RADIUS_M = 100

# Each position takes its nearest POI, and each POI then keeps its nearest position. So a station
# that the map lacks does not overwrite the prices of the one across the street.
MATCH_QUERY = text("""
    SELECT DISTINCT ON (nearest.id) nearest.id, listed.ordinal
    FROM unnest(CAST(:lngs AS float8[]), CAST(:lats AS float8[]))
            WITH ORDINALITY AS listed(lng, lat, ordinal),
        geography(ST_Point(listed.lng, listed.lat, 4326)) AS listed_position,
        LATERAL (
            SELECT id, ST_Distance(position, listed_position) AS distance_m
            FROM pois
            WHERE kind = :kind AND ST_DWithin(position, listed_position, :radius_m)
            ORDER BY distance_m, id
            LIMIT 1
        ) AS nearest
    ORDER BY nearest.id, nearest.distance_m, listed.ordinal
""")


def match_poi_ids(
    session: Session, kind: PoiKind, coordinates: Iterable[Coordinate]
) -> dict[Coordinate, str]:
    """Map each coordinate that has a match to the id of its POI."""
    distinct_coordinates = sorted(set(coordinates))
    parameters = {
        "lngs": [lng for lng, _ in distinct_coordinates],
        "lats": [lat for _, lat in distinct_coordinates],
        "kind": kind,
        "radius_m": MATCH_RADIUS_M,
    }
    matches = session.execute(MATCH_QUERY, parameters)
    return {distinct_coordinates[ordinal - 1]: poi_id for poi_id, ordinal in matches}
