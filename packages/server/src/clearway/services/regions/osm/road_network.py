"""Rewrites an extract into the input of the tile build, and measures its road network."""

from array import array
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import osmium
import shapely
from osmium.filter import EntityFilter, KeyFilter
from osmium.osm import Way, mutable

from clearway.errors import ErrorCode, InvalidInputError
from clearway.schemas.common import BoundingBox, LatLng
from clearway.services.regions.osm.features import find_way_line, get_located_nodes, open_extract
from clearway.services.regions.osm.road_tags import (
    DRIVABLE_HIGHWAYS,
    has_redundant_number,
    mentions_hov,
    normalize_hov_tags,
)


@dataclass(frozen=True)
class RoadExtent:
    bbox: BoundingBox
    center: LatLng
    """The road node nearest to the median of all road nodes."""


def write_road_network(extract_path: Path, output_path: Path) -> RoadExtent:
    """Copy the extract with its roads normalized, and return the extent of the drivable ones."""
    coordinates = array("d")
    with osmium.SimpleWriter(output_path) as writer:
        ways = (
            open_extract(extract_path)
            .with_filter(EntityFilter(osmium.osm.WAY))
            .with_filter(KeyFilter("highway"))
            .handler_for_filtered(writer)
        )
        for way in ways:
            assert isinstance(way, Way)
            if (line := find_way_line(way)) is not None:
                points = shapely.get_coordinates(line)
                writer.add_way(_normalize_way(way, is_clipped=len(points) < len(way.nodes)))
                if way.tags["highway"] in DRIVABLE_HIGHWAYS:
                    coordinates.frombytes(points.tobytes())
    if not coordinates:
        raise InvalidInputError(
            ErrorCode.FILE_INVALID, f"{extract_path} contains no drivable road with its nodes."
        )
    return _measure_extent(coordinates)


def _normalize_way(way: Way, *, is_clipped: bool) -> Way | mutable.Way:
    omits_ref = has_redundant_number(way.tags)
    if not (is_clipped or omits_ref or mentions_hov(way.tags)):
        return way
    tags = normalize_hov_tags(dict(way.tags))
    if omits_ref:
        del tags["ref"]
    # Valhalla would drop the whole way for one missing node.
    node_ids = [node.id for node in get_located_nodes(way)]
    return way.replace(nodes=node_ids, tags=tags)


def _measure_extent(coordinates: array[float]) -> RoadExtent:
    points = np.frombuffer(coordinates).reshape(-1, 2)
    distances = np.linalg.norm(points - np.median(points, axis=0), axis=1)
    center_lng, center_lat = points[distances.argmin()].tolist()
    return RoadExtent(
        bbox=BoundingBox(*points.min(axis=0).tolist(), *points.max(axis=0).tolist()),
        center=LatLng(lat=center_lat, lng=center_lng),
    )
