"""Reverse geocoding: names a position after the nearest house number or street."""

from sqlalchemy import text
from sqlalchemy.orm import Session

from clearway.schemas.navigation.search import SearchResult
from clearway.services.countries import format_street_address
from clearway.services.geometry import Coordinate, measure_distance_m
from clearway.services.search.coordinates import create_coordinate_result

MAX_HOUSE_DISTANCE_M = 50
MAX_STREET_DISTANCE_M = 250
MAX_STREET_COUNT = 4

_SELECT_STREETS = text(f"""
    SELECT id, name, address FROM places
    WHERE ST_DWithin(shape, ST_Point(:lng, :lat, 4326)::geography, {MAX_STREET_DISTANCE_M}, false)
    ORDER BY shape <-> ST_Point(:lng, :lat, 4326)::geography
    LIMIT {MAX_STREET_COUNT}
""")
_SELECT_HOUSE = text("""
    SELECT street_id, number, locality, lat, lng FROM house_numbers
    WHERE street_id = ANY(:street_ids)
    ORDER BY point(0, 0) <-> point((lng - :lng) * cosd(:lat), lat - :lat)
    LIMIT 1
""")


def describe_position(session: Session, coordinate: Coordinate, country: str) -> SearchResult:
    """Return a result at exactly `coordinate`. Far from any street, it is named by its numbers."""
    lng, lat = coordinate
    position = {"lat": lat, "lng": lng}
    streets = {street.id: street for street in session.execute(_SELECT_STREETS, position)}
    if not streets:
        return create_coordinate_result(coordinate, address="")
    house = session.execute(_SELECT_HOUSE, {"street_ids": list(streets), **position}).first()
    if house and measure_distance_m(coordinate, (house.lng, house.lat)) <= MAX_HOUSE_DISTANCE_M:
        name = format_street_address(streets[house.street_id].name, house.number, country)
        return SearchResult(name=name, address=house.locality, lat=lat, lng=lng, category="address")
    street = next(iter(streets.values()))
    return SearchResult(
        name=street.name, address=street.address, lat=lat, lng=lng, category="street"
    )
