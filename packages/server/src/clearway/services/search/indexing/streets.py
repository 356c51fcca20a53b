"""Merges road segments and house numbers into one place for each street."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path
from typing import NamedTuple

import shapely
from osmium.filter import KeyFilter
from shapely import LineString, MultiLineString

from clearway.services.geometry import Coordinate
from clearway.services.regions.osm.addresses import Address
from clearway.services.regions.osm.features import read_features
from clearway.services.regions.osm.road_tags import DRIVABLE_HIGHWAYS
from clearway.services.search.indexing.localities import LocalityIndex
from clearway.services.search.indexing.place import (
    House,
    Street,
    get_alternative_names,
    get_middle_point,
    get_most_common,
)
from clearway.services.search.vocabulary.place_kinds import PLACE_KINDS, STREET_KIND
from clearway.services.search.vocabulary.terms import Cell, get_cell, get_surrounding_cells
from clearway.services.search.vocabulary.words import normalize_text

PATH_HIGHWAYS = frozenset({"footway", "cycleway", "track", "service"})
SEARCHABLE_HIGHWAYS = DRIVABLE_HIGHWAYS | PATH_HIGHWAYS | {"pedestrian"}
IMPORTANCE_BY_HIGHWAY = {
    "motorway": 0.5,
    "trunk": 0.5,
    "primary": 0.5,
    "secondary": 0.45,
    "tertiary": 0.35,
}
# Parts with one name are one street if they lie in touching cells: gaps of about 500 m.
CLUSTER_CELL_SIZE_DEG = 0.006
SAMPLE_SPACING_DEG = 0.001


class _Segment(NamedTuple):
    name: str
    alternative_names: list[str]
    highway: str
    line: LineString


@dataclass
class _StreetParts:
    segments: list[_Segment] = field(default_factory=list)
    addresses: list[Address] = field(default_factory=list)


def read_streets(
    extract_path: Path, addresses: Iterable[Address], localities: LocalityIndex
) -> list[Street]:
    normalize_name = cache(normalize_text)
    parts_by_name: dict[str, _StreetParts] = defaultdict(_StreetParts)
    for segment in _read_segments(extract_path):
        parts_by_name[normalize_name(segment.name)].segments.append(segment)
    for address in addresses:
        parts_by_name[normalize_name(address.street)].addresses.append(address)
    return [
        _create_street(cluster, localities)
        for parts in parts_by_name.values()
        for cluster in _split_into_clusters(parts)
    ]


def _read_segments(extract_path: Path) -> Iterator[_Segment]:
    for feature in read_features(extract_path, KeyFilter("highway"), KeyFilter("name", "ref")):
        tags = feature.tags
        if tags["highway"] in PATH_HIGHWAYS and "name" not in tags:
            continue
        if tags["highway"] in SEARCHABLE_HIGHWAYS and isinstance(feature.geometry, LineString):
            refs = tags["ref"].split(";") if "ref" in tags else []
            name = tags["name"] if "name" in tags else refs[0]
            alternative_names = [*get_alternative_names(tags), *refs]
            yield _Segment(name, alternative_names, tags["highway"], feature.geometry)


def _split_into_clusters(parts: _StreetParts) -> list[_StreetParts]:
    """Separate streets that share a name but not a location."""
    segment_cells = [
        [get_cell(point, CLUSTER_CELL_SIZE_DEG) for point in _sample_points([segment])]
        for segment in parts.segments
    ]
    address_cells = [get_cell(item.coordinate, CLUSTER_CELL_SIZE_DEG) for item in parts.addresses]
    labels = _label_connected_cells(set(address_cells).union(*segment_cells))
    clusters: dict[Cell, _StreetParts] = defaultdict(_StreetParts)
    for segment, cells in zip(parts.segments, segment_cells, strict=True):
        clusters[labels[cells[0]]].segments.append(segment)
    for address, cell in zip(parts.addresses, address_cells, strict=True):
        clusters[labels[cell]].addresses.append(address)
    return list(clusters.values())


def _label_connected_cells(cells: set[Cell]) -> dict[Cell, Cell]:
    """Map each cell to one representative of its connected component."""
    labels: dict[Cell, Cell] = {}
    for representative in cells:
        pending_cells = [representative]
        while pending_cells:
            cell = pending_cells.pop()
            if cell in cells and cell not in labels:
                labels[cell] = representative
                pending_cells.extend(get_surrounding_cells(cell))
    return labels


def _create_street(parts: _StreetParts, localities: LocalityIndex) -> Street:
    """Addresses alone also form a street, since the map may lack their road or its name."""
    segments, addresses = parts.segments, parts.addresses
    drivable_segments = [segment for segment in segments if segment.highway in DRIVABLE_HIGHWAYS]
    address_points = [address.coordinate for address in addresses]
    coordinate = get_middle_point(_sample_points(drivable_segments or segments) or address_points)
    city = get_most_common([address.city for address in addresses if address.city])
    houses = [
        House(number, localities.format_locality(point, address_city or city), point)
        for _, number, address_city, _, point in addresses
    ]
    importances = [IMPORTANCE_BY_HIGHWAY.get(segment.highway, 0) for segment in segments]
    lines = [segment.line for segment in segments]
    return Street(
        kind=STREET_KIND,
        name=get_most_common([segment.name for segment in segments] or [addresses[0].street]),
        alternative_names=sorted({name for item in segments for name in item.alternative_names}),
        address=localities.format_locality(coordinate, city),
        context=" ".join(sorted({house.locality for house in houses})),
        coordinate=coordinate,
        importance=max([PLACE_KINDS[STREET_KIND].importance, *importances]),
        city=city,
        is_path=not houses and all(segment.highway in PATH_HIGHWAYS for segment in segments),
        shape=MultiLineString(lines) if lines else shapely.multipoints(address_points),
        houses=houses,
    )


def _sample_points(segments: list[_Segment]) -> list[Coordinate]:
    lines = shapely.segmentize([segment.line for segment in segments], SAMPLE_SPACING_DEG)
    return [(lng, lat) for lng, lat in shapely.get_coordinates(lines).tolist()]
