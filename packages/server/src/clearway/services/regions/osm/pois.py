"""Reads public fuel stations, chargers and parking lots."""

from collections.abc import Callable, Iterator
from pathlib import Path

from osmium.filter import TagFilter

from clearway.models.regions import PoiRow
from clearway.schemas.navigation.pois import PoiKind
from clearway.services.regions.osm.features import Feature, read_features
from clearway.services.regions.osm.road_tags import Tags, get_car_access

POI_KIND_BY_AMENITY: dict[str, PoiKind] = {
    "fuel": "fuel",
    "charging_station": "ev",
    "parking": "parking",
}
NON_PUBLIC_ACCESS = frozenset({"no", "private", "permit", "residents", "employees", "delivery"})
NON_PUBLIC_PARKING_TYPES = frozenset({"carports", "garage_boxes", "sheds"})


def read_pois(extract_path: Path, format_address: Callable[[Feature], str]) -> Iterator[PoiRow]:
    tag_filter = TagFilter(*(("amenity", value) for value in POI_KIND_BY_AMENITY))
    for feature in read_features(extract_path, tag_filter, include_relations=True):
        if is_open_to_drivers(feature.tags):
            lng, lat = feature.get_center()
            yield PoiRow(
                id=feature.id,
                kind=POI_KIND_BY_AMENITY[feature.tags["amenity"]],
                name=get_poi_name(feature.tags),
                address=format_address(feature),
                lat=lat,
                lng=lng,
                tags=feature.tags,
            )


def is_open_to_drivers(tags: Tags) -> bool:
    is_for_bicycles_only = (
        tags.get("amenity") == "charging_station"
        and tags.get("bicycle") in ("yes", "designated")
        and not {"motorcar", "car"} & tags.keys()
    )
    return not (
        is_for_bicycles_only
        or get_car_access(tags) in NON_PUBLIC_ACCESS
        or tags.get("parking") in NON_PUBLIC_PARKING_TYPES
    )


def get_poi_name(tags: Tags) -> str:
    return tags.get("name") or tags.get("brand") or tags.get("operator", "")
