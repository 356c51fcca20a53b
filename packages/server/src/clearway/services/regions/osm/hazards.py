"""Reads fixed cameras, speed bumps and level crossings."""

from collections import defaultdict
from collections.abc import Iterator
from contextlib import suppress
from pathlib import Path

import osmium
from osmium.filter import EntityFilter, KeyFilter, TagFilter
from osmium.index import LocationTable
from osmium.osm import Relation

from clearway.models.regions import HazardRow
from clearway.schemas.navigation.roads import HazardKind
from clearway.services.geometry import Coordinate, measure_bearing_deg, measure_turn_deg
from clearway.services.regions.osm.features import WayNode, open_extract, read_features

SPEED_BUMP_TYPES = frozenset({"bump", "mini_bumps", "hump", "table", "cushion", "dip", "yes"})
CAMERA_KIND_BY_ENFORCEMENT: dict[str, HazardKind] = {
    "maxspeed": "camera_speed",
    "average_speed": "camera_speed",
    "traffic_signals": "camera_redlight",
}
SAME_DIRECTION_TOLERANCE_DEG = 30


def read_hazards(extract_path: Path) -> list[HazardRow]:
    relation_cameras = _read_enforcement_relations(extract_path)
    # A relation states a camera's kind and direction, so it overrides the tags of its device.
    device_coordinates = {(camera.lng, camera.lat) for camera in relation_cameras}
    hazards = [*relation_cameras, *_read_speed_bumps(extract_path)]
    tag_filter = TagFilter(("highway", "speed_camera"), ("railway", "level_crossing"))
    for feature in read_features(extract_path, tag_filter):
        coordinate = feature.get_center()
        if feature.tags.get("railway") == "level_crossing":
            hazards.append(_create_hazard(feature.id, "railway_crossing", coordinate))
        elif coordinate not in device_coordinates:
            # `direction` is ignored: mappers use it both for the lens and for the traffic.
            enforcement = feature.tags.get("enforcement", "")
            kind = CAMERA_KIND_BY_ENFORCEMENT.get(enforcement, "camera_speed")
            hazards.append(_create_hazard(feature.id, kind, coordinate))
    return hazards


def _read_speed_bumps(extract_path: Path) -> Iterator[HazardRow]:
    for feature in read_features(extract_path, KeyFilter("traffic_calming")):
        types = {value.strip() for value in feature.tags["traffic_calming"].split(";")}
        if types & SPEED_BUMP_TYPES:
            yield _create_hazard(feature.id, "speed_bump", feature.get_center())


def _read_enforcement_relations(extract_path: Path) -> list[HazardRow]:
    processor = (
        open_extract(extract_path)
        .with_filter(EntityFilter(osmium.osm.RELATION))
        .with_filter(TagFilter(*(("enforcement", value) for value in CAMERA_KIND_BY_ENFORCEMENT)))
    )
    locations = processor.node_location_storage
    assert locations is not None
    cameras_by_id: dict[str, list[HazardRow]] = defaultdict(list)
    for relation in processor:
        assert isinstance(relation, Relation)
        for camera in _get_relation_cameras(relation, locations):
            cameras_by_id[camera.id].append(camera)
    return [_merge_directions(cameras) for cameras in cameras_by_id.values()]


def _get_relation_cameras(relation: Relation, locations: LocationTable) -> Iterator[HazardRow]:
    nodes_by_role: dict[str, list[WayNode]] = defaultdict(list)
    for member in relation.members:
        if member.type == "n":
            # A clipped extract can lack the member.
            with suppress(KeyError):
                location = locations.get(member.ref)
                nodes_by_role[member.role].append(WayNode(member.ref, (location.lon, location.lat)))
    kind = CAMERA_KIND_BY_ENFORCEMENT[relation.tags["enforcement"]]
    for device in nodes_by_role["device"] or nodes_by_role["from"]:
        end = next(iter(nodes_by_role["to"]), device)
        headings_deg: list[int | None] = [
            round(measure_bearing_deg(start.coordinate, end.coordinate)) % 360
            for start in nodes_by_role["from"]
            if start != end
        ]
        for heading_deg in headings_deg or [None]:
            yield _create_hazard(f"n{device.id}", kind, device.coordinate, heading_deg)


def _merge_directions(cameras: list[HazardRow]) -> HazardRow:
    """Merge the records of one device. It keeps a heading only if they all agree on it."""
    merged, *others = cameras
    for other in others:
        if (
            merged.heading_deg is None
            or other.heading_deg is None
            or abs(measure_turn_deg(merged.heading_deg, other.heading_deg))
            > SAME_DIRECTION_TOLERANCE_DEG
        ):
            merged.heading_deg = None
    return merged


def _create_hazard(
    osm_id: str, kind: HazardKind, coordinate: Coordinate, heading_deg: int | None = None
) -> HazardRow:
    lng, lat = coordinate
    return HazardRow(id=f"{kind}:{osm_id}", kind=kind, lat=lat, lng=lng, heading_deg=heading_deg)
