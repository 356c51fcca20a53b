"""Reads house numbers."""

import re
import sys
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

from osmium.filter import KeyFilter
from osmium.osm import Node, Way

from clearway.services.geometry import Coordinate
from clearway.services.regions.osm.features import (
    COORDINATE_DECIMALS,
    find_way_line,
    open_extract,
)

_LIST_SEPARATOR = re.compile("[,;]")


class Address(NamedTuple):
    street: str
    number: str
    city: str
    """Empty when the map does not state it, as is `postcode`."""
    postcode: str
    coordinate: Coordinate


def read_addresses(extract_path: Path) -> Iterator[Address]:
    """Addresses outnumber all other features, so this reads five tags and builds no geometry."""
    for entity in open_extract(extract_path).with_filter(KeyFilter("addr:housenumber")):
        tags = entity.tags
        street = tags.get("addr:street") or tags.get("addr:place")
        coordinate = _find_center(entity)
        if street and coordinate:
            city = sys.intern(tags.get("addr:city") or "")
            postcode = sys.intern(tags.get("addr:postcode") or "")
            for number in _LIST_SEPARATOR.split(tags["addr:housenumber"]):
                yield Address(
                    sys.intern(street), sys.intern(number.strip()), city, postcode, coordinate
                )


def _find_center(entity: object) -> Coordinate | None:
    if isinstance(entity, Node) and (location := entity.location).valid():
        return location.lon, location.lat
    if isinstance(entity, Way) and (line := find_way_line(entity)) is not None:
        lng, lat = line.centroid.coords[0]
        return round(lng, COORDINATE_DECIMALS), round(lat, COORDINATE_DECIMALS)
    return None
