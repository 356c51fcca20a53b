"""A place on its way from the extract into the search tables."""

import re
from dataclasses import dataclass, field
from typing import NamedTuple

from shapely.geometry.base import BaseGeometry

from clearway.services.geometry import Coordinate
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
    shape: BaseGeometry
    houses: list[House] = field(repr=False)


def get_alternative_names(tags: Tags) -> list[str]:
    return [
        name
        for key, value in tags.items()
        if _ALTERNATIVE_NAME_KEY.fullmatch(key)
        for name in value.split(";")
    ]
