"""A place on its way from the extract into the search tables."""

import re
from collections import Counter
from dataclasses import dataclass, field
from typing import NamedTuple

import numpy as np
from shapely.geometry.base import BaseGeometry

from clearway.services.geometry import Coordinate
from clearway.services.regions.osm.features import COORDINATE_DECIMALS
from clearway.services.regions.osm.road_tags import Tags

_ALTERNATIVE_NAME_KEY = re.compile(
    r"(alt|short|official|loc|int|old)_name|name:(en|es|de|fr|it|nl|pt|ca|cy)|brand|iata"
)


class House(NamedTuple):
    number: str
    locality: str
    coordinate: Coordinate


@dataclass(frozen=True, slots=True)
class Place:
    kind: str
    name: str
    alternative_names: list[str]
    address: str
    context: str
    """Searchable text besides the names and `address`."""
    coordinate: Coordinate
    importance: float


@dataclass(frozen=True, slots=True)
class Street(Place):
    city: str
    is_path: bool
    """A footway, cycleway, track or service road without house numbers."""
    shape: BaseGeometry
    houses: list[House] = field(repr=False)


def get_alternative_names(tags: Tags) -> list[str]:
    return [
        name
        for key, value in tags.items()
        if _ALTERNATIVE_NAME_KEY.fullmatch(key)
        for name in value.split(";")
    ]


def get_middle_point(coordinates: list[Coordinate]) -> Coordinate:
    """Return the one of `coordinates` that is nearest to their mean."""
    points = np.array(coordinates)
    distances = np.linalg.norm(points - points.mean(axis=0), axis=1)
    lng, lat = points[distances.argmin()].round(COORDINATE_DECIMALS).tolist()
    return lng, lat


def get_most_common(values: list[str]) -> str:
    return Counter(values).most_common(1)[0][0] if values else ""
