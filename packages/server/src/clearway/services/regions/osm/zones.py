"""Reads low emission zones and limited traffic zones."""

from collections import defaultdict
from pathlib import Path

import shapely
from geoalchemy2.shape import from_shape
from osmium.filter import TagFilter
from shapely import MultiPolygon

from clearway.models.regions import ZoneRow
from clearway.services.regions.osm.features import Feature, read_features
from clearway.services.search.vocabulary.words import split_words

DEFAULT_NAME_BY_BOUNDARY = {
    "low_emission_zone": "Low Emission Zone",
    "limited_traffic_zone": "Limited Traffic Zone",
}


def read_zones(extract_path: Path, country: str) -> list[ZoneRow]:
    """Return one zone for each name, since one pass covers all areas with that name."""
    tag_filter = TagFilter(*(("boundary", value) for value in DEFAULT_NAME_BY_BOUNDARY))
    features = read_features(extract_path, tag_filter, include_relations=True)
    areas = [feature for feature in features if feature.geometry.area > 0]
    named_polygons = _merge_polygons([area for area in areas if "name" in area.tags])
    areas_by_key: dict[str, list[Feature]] = defaultdict(list)
    for area in areas:
        # The outer way of a named relation often repeats its `boundary` tag, without the name.
        if "name" in area.tags or not named_polygons.covers(area.geometry):
            areas_by_key["-".join([country, *split_words(_get_name(area))])].append(area)
    return [
        ZoneRow(
            key=key, name=_get_name(parts[0]), polygon=from_shape(_merge_polygons(parts), srid=4326)
        )
        for key, parts in areas_by_key.items()
    ]


def _get_name(area: Feature) -> str:
    return area.tags.get("name", DEFAULT_NAME_BY_BOUNDARY[area.tags["boundary"]])


def _merge_polygons(areas: list[Feature]) -> MultiPolygon:
    polygons = [
        shapely.make_valid(area.geometry, method="structure", keep_collapsed=False)
        for area in areas
    ]
    return MultiPolygon(list(shapely.get_parts(shapely.union_all(polygons))))
