"""Rewrites an extract into the input of the tile build, and measures its road network."""

from array import array
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import osmium
from osmium.filter import EntityFilter, KeyFilter
from osmium.osm import Way

from clearway.schemas.common import BoundingBox, LatLng
from clearway.services.regions.osm.features import get_located_nodes, open_extract
from clearway.services.regions.osm.road_tags import DRIVABLE_HIGHWAYS, normalize_hov_tags


@dataclass(frozen=True)
class RoadExtent:
    bbox: BoundingBox
    center: LatLng
    """The road node nearest to the median of all road nodes."""


def write_road_network(extract_path: Path, output_path: Path) -> RoadExtent | None:
    """Copy the extract with its roads normalized. Return None if it has no drivable road."""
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
            nodes = get_located_nodes(way)
            if len(nodes) < 2:
                continue
            tags = normalize_hov_tags(dict(way.tags))
            writer.add_way(way.replace(nodes=[node.id for node in nodes], tags=tags))
            if tags["highway"] in DRIVABLE_HIGHWAYS:
                for node in nodes:
                    coordinates.extend(node.coordinate)
    return _measure_extent(coordinates) if coordinates else None


def _measure_extent(coordinates: array[float]) -> RoadExtent:
    points = np.frombuffer(coordinates).reshape(-1, 2)
    distances = np.linalg.norm(points - np.median(points, axis=0), axis=1)
    center_lng, center_lat = points[distances.argmin()].tolist()
    return RoadExtent(
        bbox=BoundingBox(*points.min(axis=0).tolist(), *points.max(axis=0).tolist()),
        center=LatLng(lat=center_lat, lng=center_lng),
    )
