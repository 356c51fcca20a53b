"""Estimates the neighborhood and city of a position from nearby addresses and `place` features.

Administrative boundaries would be exact, but a clipped extract rarely contains them whole.
"""

import math
from collections import Counter, defaultdict
from collections.abc import Iterable

from shapely import Point, STRtree

from clearway.models.regions import RegionRow
from clearway.services.geometry import METERS_PER_DEGREE, Coordinate
from clearway.services.regions.osm.addresses import Address
from clearway.services.regions.osm.features import Feature
from clearway.services.search.vocabulary.terms import Cell, get_cell, get_surrounding_cells

# The typical radius of each `place` value. Distances are compared as multiples of it.
NEIGHBORHOOD_RADII_M = {"suburb": 1200, "quarter": 600, "neighbourhood": 300, "hamlet": 300}
CITY_RADII_M = {"city": 8000, "town": 3000, "village": 1200}
MAX_NEIGHBORHOOD_DISTANCE_RATIO = 1.5
MAX_CITY_DISTANCE_RATIO = 4
CACHE_CELL_SIZE_DEG = 0.002
CITY_CELL_SIZE_DEG = 0.005
# Fewer addresses that name a city may be a mapper's mistake.
MIN_CITY_ADDRESS_COUNT = 3


class LocalityIndex:
    def __init__(
        self, features: Iterable[Feature], addresses: Iterable[Address], region: RegionRow
    ) -> None:
        self._city_counts_by_cell: dict[Cell, Counter[str]] = defaultdict(Counter)
        for address in addresses:
            if address.city:
                cell = get_cell(address.coordinate, CITY_CELL_SIZE_DEG)
                self._city_counts_by_cell[cell][address.city] += 1
        self._region_name = region.name
        self._lng_scale = math.cos(math.radians(region.center_lat))
        self._names_by_cell: dict[Cell, tuple[str, str]] = {}
        self._trees: dict[str, tuple[STRtree, list[str]]] = {}
        localities = [feature for feature in features if {"place", "name"} <= feature.tags.keys()]
        for place_type in NEIGHBORHOOD_RADII_M | CITY_RADII_M:
            if matches := [item for item in localities if item.tags["place"] == place_type]:
                tree = STRtree([self._project_coordinate(match.get_center()) for match in matches])
                self._trees[place_type] = tree, [match.tags["name"] for match in matches]

    def get_city(self, coordinate: Coordinate) -> str:
        return self._get_names(coordinate)[1]

    def format_locality(self, coordinate: Coordinate, known_city: str) -> str:
        """Return text such as `Pocitos, Montevideo`. An empty `known_city` is estimated."""
        neighborhood, estimated_city = self._get_names(coordinate)
        city = known_city or estimated_city
        return city if neighborhood in ("", city) else f"{neighborhood}, {city}"

    def _get_names(self, coordinate: Coordinate) -> tuple[str, str]:
        cell = get_cell(coordinate, CACHE_CELL_SIZE_DEG)
        if cell not in self._names_by_cell:
            point = self._project_coordinate(coordinate)
            self._names_by_cell[cell] = (
                self._find_name(point, NEIGHBORHOOD_RADII_M, MAX_NEIGHBORHOOD_DISTANCE_RATIO),
                self._find_city_of_addresses(coordinate)
                or self._find_name(point, CITY_RADII_M, MAX_CITY_DISTANCE_RATIO)
                or self._region_name,
            )
        return self._names_by_cell[cell]

    def _find_city_of_addresses(self, coordinate: Coordinate) -> str:
        """The outskirts of a large city are nearer to the center of the next one."""
        city_counts: Counter[str] = Counter()
        for cell in get_surrounding_cells(get_cell(coordinate, CITY_CELL_SIZE_DEG)):
            city_counts.update(self._city_counts_by_cell.get(cell))
        city = max(city_counts, key=city_counts.__getitem__, default="")
        return city if city_counts[city] >= MIN_CITY_ADDRESS_COUNT else ""

    def _find_name(self, point: Point, radii_m: dict[str, int], max_ratio: float) -> str:
        candidates = [(max_ratio, "")]
        for place_type in radii_m.keys() & self._trees.keys():
            tree, names = self._trees[place_type]
            index = tree.nearest(point)
            distance_m = point.distance(tree.geometries[index])
            candidates.append((distance_m / radii_m[place_type], names[index]))
        return min(candidates)[1]

    def _project_coordinate(self, coordinate: Coordinate) -> Point:
        lng, lat = coordinate
        return Point(lng * self._lng_scale * METERS_PER_DEGREE, lat * METERS_PER_DEGREE)
