"""Gives any feature an address line, from its own tags or from its surroundings."""

from shapely import Point, STRtree

from clearway.services.countries import format_street_address
from clearway.services.regions.osm.features import Feature
from clearway.services.search.indexing.localities import LocalityIndex
from clearway.services.search.indexing.place import Street

MAX_STREET_DISTANCE_DEG = 0.005


class AddressFormatter:
    def __init__(self, streets: list[Street], localities: LocalityIndex, country: str) -> None:
        self._streets = [street for street in streets if not street.is_path]
        self._street_tree = STRtree([street.shape for street in self._streets])
        self._localities = localities
        self._country = country

    def format_address(self, feature: Feature) -> str:
        """Return text such as `Buenos Aires 652, Ciudad Vieja, Montevideo`."""
        tags, coordinate = feature.tags, feature.get_center()
        street_line, city = "", ""
        for index in self._street_tree.query_nearest(
            Point(coordinate), max_distance=MAX_STREET_DISTANCE_DEG, all_matches=False
        ):
            street_line, city = self._streets[index].name, self._streets[index].city
        if "addr:street" in tags:
            house_number = tags.get("addr:housenumber", "")
            street_line = format_street_address(tags["addr:street"], house_number, self._country)
        locality = self._localities.format_locality(coordinate, tags.get("addr:city", city))
        return locality if street_line in ("", tags.get("name")) else f"{street_line}, {locality}"
