"""Recognizes pasted coordinates."""

import re

from clearway.schemas.navigation.search import SearchResult
from clearway.services.geometry import Coordinate

_DECIMAL = r"[-+]?\d{1,3}\.\d+"
# A `geo:` URI, or a map link with `@lat,lng` or `q=lat,lng`.
_LINK = re.compile(rf"(?:geo:|/@|[?&](?:q|ll|query)=)({_DECIMAL})(?:,|%2C)({_DECIMAL})")
# Both numbers need decimals, because `18 1234` is more likely the start of an address.
_SIGNED_ANGLE = r"([-+]?\d{1,3}[.,]\d+)°?"
_SIGNED_PAIR = re.compile(rf"{_SIGNED_ANGLE}[,;\s]+{_SIGNED_ANGLE}")
# Degrees with optional minutes and seconds.
_UNSIGNED_ANGLE = r"(\d{1,3}(?:[°'\s]+\d{1,2}){0,2}(?:[.,]\d+)?)[°'\"\s]*"
_HEMISPHERE_PAIR = re.compile(rf"{_UNSIGNED_ANGLE}([NS])[,;\s]*{_UNSIGNED_ANGLE}([EWO])")
_PLAIN_SYMBOLS = str.maketrans(
    "\N{MINUS SIGN}\N{MASCULINE ORDINAL INDICATOR}\N{PRIME}\N{DOUBLE PRIME}"
    "\N{RIGHT SINGLE QUOTATION MARK}\N{RIGHT DOUBLE QUOTATION MARK}",
    "-°'\"'\"",
    "()",
)
# O is the Spanish "oeste".
_NEGATIVE_HEMISPHERES = "SWO"


def parse_coordinates(query: str) -> Coordinate | None:
    """Parse a latitude followed by a longitude. Return None for any other text."""
    query = query.translate(_PLAIN_SYMBOLS).strip()
    if match := _SIGNED_PAIR.fullmatch(query) or _LINK.search(query):
        lat, lng = (float(angle.replace(",", ".")) for angle in match.groups())
    elif match := _HEMISPHERE_PAIR.fullmatch(query.upper()):
        lat, lng = _parse_angle(match[1], match[2]), _parse_angle(match[3], match[4])
    else:
        return None
    return (lng, lat) if abs(lat) <= 90 and abs(lng) <= 180 else None


def create_coordinate_result(coordinate: Coordinate, address: str) -> SearchResult:
    lng, lat = coordinate
    return SearchResult(
        name=f"{lat:.5f}, {lng:.5f}", address=address, lat=lat, lng=lng, category="coordinates"
    )


def _parse_angle(angle: str, hemisphere: str) -> float:
    parts = re.split(r"[°'\s]+", angle.replace(",", "."))
    degrees: float = sum(float(part) / 60**index for index, part in enumerate(parts))
    return -degrees if hemisphere in _NEGATIVE_HEMISPHERES else degrees
