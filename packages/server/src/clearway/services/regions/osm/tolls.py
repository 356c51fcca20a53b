"""Reads toll roads, toll booths and toll gantries."""

from collections.abc import Iterator
from pathlib import Path

from osmium.filter import TagFilter

from clearway.models.regions import TollPointRow, TollWayRow
from clearway.services.regions.osm.features import read_features
from clearway.services.regions.osm.road_tags import Tags

# From the most specific key to the most general.
TOLL_KEYS = ("toll:motorcar", "toll:motor_vehicle", "toll")
TOLL_POINT_TAGS = (("barrier", "toll_booth"), ("highway", "toll_gantry"))


def read_tolls(extract_path: Path) -> Iterator[TollWayRow | TollPointRow]:
    tag_filter = TagFilter(*TOLL_POINT_TAGS, *((key, "yes") for key in TOLL_KEYS))
    for feature in read_features(extract_path, tag_filter):
        osm_type, osm_id, tags = feature.id[0], int(feature.id[1:]), feature.tags
        if osm_type == "n" and any(tag in tags.items() for tag in TOLL_POINT_TAGS):
            lng, lat = feature.get_center()
            yield TollPointRow(node_id=osm_id, lat=lat, lng=lng, **_get_toll_facts(tags))
        elif osm_type == "w" and _is_toll_road(tags):
            yield TollWayRow(way_id=osm_id, **_get_toll_facts(tags))


def _is_toll_road(tags: Tags) -> bool:
    toll = next((tags[key] for key in TOLL_KEYS if key in tags), "no")
    return toll == "yes" and ("highway" in tags or tags.get("route") == "ferry")


def _get_toll_facts(tags: Tags) -> dict[str, str | None]:
    return {
        "name": tags.get("name"),
        "ref": tags.get("ref"),
        "operator": tags.get("operator"),
        "charge": tags.get("charge:motorcar", tags.get("charge")),
    }
