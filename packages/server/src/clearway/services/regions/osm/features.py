"""Reads tagged OpenStreetMap objects together with their geometry."""

from collections.abc import Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple, cast

import osmium
import shapely
from osmium.geom import WKBFactory
from osmium.osm import Area, Node, Way
from shapely import LineString, Point, Polygon
from shapely.geometry.base import BaseGeometry

from clearway.services.geometry import Coordinate
from clearway.services.regions.osm.road_tags import Tags

COORDINATE_DECIMALS = 7

_wkb_factory = WKBFactory()


class WayNode(NamedTuple):
    id: int
    coordinate: Coordinate


@dataclass(frozen=True, slots=True)
class Feature:
    id: str
    """The OpenStreetMap type and id, such as `n123`, `w456` or `r789`."""
    tags: Tags
    geometry: BaseGeometry

    def get_center(self) -> Coordinate:
        """Return a coordinate on the feature, near its middle."""
        if isinstance(self.geometry, LineString):
            point = self.geometry.interpolate(0.5, normalized=True)
        else:
            point = self.geometry.representative_point()
        return round(point.x, COORDINATE_DECIMALS), round(point.y, COORDINATE_DECIMALS)


def open_extract(extract_path: Path) -> osmium.FileProcessor:
    return osmium.FileProcessor(osmium.io.File(extract_path.resolve(), "pbf")).with_locations()


def read_features(
    extract_path: Path, *tag_filters: osmium.BaseFilter, include_relations: bool = False
) -> Iterator[Feature]:
    """Yield the nodes, ways and optionally multipolygon relations that pass every filter."""
    processor = open_extract(extract_path)
    for tag_filter in tag_filters:
        processor.with_filter(tag_filter)
    if include_relations:
        processor.with_areas(*tag_filters)
    for entity in processor:
        if isinstance(entity, Node) and entity.location.valid():
            yield Feature(f"n{entity.id}", dict(entity.tags), Point(entity.lon, entity.lat))
        elif isinstance(entity, Way) and (line := find_way_line(entity)) is not None:
            is_area = "highway" not in entity.tags and line.is_closed and len(line.coords) >= 4
            yield Feature(f"w{entity.id}", dict(entity.tags), Polygon(line) if is_area else line)
        # An area without an outer ring is a relation that could not be assembled.
        elif isinstance(entity, Area) and not entity.from_way() and entity.num_rings()[0] > 0:
            polygons = shapely.from_wkb(_wkb_factory.create_multipolygon(entity))
            yield Feature(f"r{entity.orig_id()}", dict(entity.tags), polygons)


def find_way_line(way: Way) -> LineString | None:
    """Return the geometry of the way's located nodes, or None if it has fewer than two."""
    try:
        wkb = _wkb_factory.create_linestring(way, osmium.geom.ALL)
    except (osmium.InvalidLocationError, RuntimeError):
        nodes = get_located_nodes(way)
        return LineString([node.coordinate for node in nodes]) if len(nodes) >= 2 else None
    return cast(LineString, shapely.from_wkb(bytes.fromhex(wkb)))


def get_located_nodes(way: Way) -> list[WayNode]:
    """Return the longest run of the way's nodes that the extract contains.

    A clipped extract lacks the nodes outside its boundary.
    """
    runs: list[list[WayNode]] = [[]]
    for node in way.nodes:
        location = node.location
        if location.valid():
            runs[-1].append(WayNode(node.ref, (location.lon, location.lat)))
        else:
            runs.append([])
    return max(runs, key=len)
