"""Place search results."""

from typing import Literal

from clearway.schemas.common import ApiModel

type PlaceCategory = Literal[
    "address",
    "street",
    "locality",
    "coordinates",
    "airport",
    "transit",
    "fuel",
    "ev",
    "parking",
    "food",
    "cafe",
    "shopping",
    "lodging",
    "health",
    "education",
    "culture",
    "park",
    "other",
]


class SearchResult(ApiModel):
    name: str
    address: str
    lat: float
    lng: float
    category: PlaceCategory


class SearchResults(ApiModel):
    results: list[SearchResult]
