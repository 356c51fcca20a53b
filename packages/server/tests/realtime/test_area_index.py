import math
import random

from clearway.schemas.common import BoundingBox
from clearway.services.realtime.area_index import AreaIndex


def create_random_bbox(generator):
    west, south = generator.uniform(-180, 180), generator.uniform(-90, 90)
    width, height = (10 ** generator.uniform(-4, 2.5) for _ in range(2))
    return BoundingBox(west, south, math.remainder(west + width, 360), min(south + height, 90))


def contains_point(bbox, lat, lng):
    is_in_width = (lng - bbox.west) % 360 <= (bbox.east - bbox.west) % 360
    return is_in_width and bbox.south <= lat <= bbox.north


def test_a_lookup_agrees_with_a_linear_scan():
    generator = random.Random(1)
    bboxes = [create_random_bbox(generator) for _ in range(400)]
    index = AreaIndex()
    for key, bbox in enumerate(bboxes):
        index.set_area(key, bbox)

    for west, south, east, north in bboxes:
        for lat, lng in [(south, west), (north, east), (south, east)]:
            expected = {key for key, bbox in enumerate(bboxes) if contains_point(bbox, lat, lng)}
            assert index.find_keys(lat, lng) == expected


def test_a_removed_area_is_not_found():
    index = AreaIndex()
    for key in ("removed", "kept"):
        index.set_area(key, BoundingBox(10, -80, 5, 80))

    index.remove_area("removed")

    assert index.find_keys(0, 0) == {"kept"}
