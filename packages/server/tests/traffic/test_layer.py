"""The geometry, size and caching of GET /traffic."""

import pytest

from clearway.services.geometry import Line
from clearway.services.traffic.live import layer
from tests.traffic.support import CRAWL_KPH, FREE_KPH, MAP_BBOX


def list_lines(scenario):
    scenario.get_settled_levels()
    return [Line.from_polyline(segment["geometry"]) for segment in scenario.get_segments()]


def request_layer(client, entity_tag=""):
    return client.get("/traffic", params={"bbox": MAP_BBOX}, headers={"If-None-Match": entity_tag})


def test_layer_is_empty_without_a_region(client):
    assert request_layer(client).json() == {"segments": []}


@pytest.mark.parametrize(("nodes", "bearing_deg"), [("13", 90), ("31", 270)])
def test_segment_runs_in_the_direction_of_travel(scenario, nodes, bearing_deg):
    scenario.drive_along(nodes, CRAWL_KPH)

    assert [round(line.bearings_deg[0]) for line in list_lines(scenario)] == [bearing_deg]


def test_edges_of_each_direction_merge_into_one_simplified_segment(scenario):
    scenario.drive_along("A3", FREE_KPH)
    scenario.drive_along("3A", FREE_KPH)

    lines = list_lines(scenario)

    assert [(len(line.coordinates), round(line.length_m)) for line in lines] == [(2, 1600)] * 2


def test_reported_jam_continues_straight_across_a_junction(scenario):
    position = scenario.road_map["B"]

    scenario.create_report("traffic_jam", lat=position["lat"], lng=position["lng"] + 0.0005)

    assert [round(line.length_m) for line in list_lines(scenario)] == [1600]


@pytest.mark.parametrize(
    ("bbox", "segment_count"),
    [("-56.1,-34.8,-56.0,-34.6", 0), ("170,-35,-170,-34", 0), ("170,-35,-56,-34", 1)],
)
def test_layer_holds_only_segments_in_the_bbox(scenario, bbox, segment_count):
    scenario.drive_along("13", CRAWL_KPH)
    scenario.wait_for_levels({"heavy"})

    assert len(scenario.get_segments(bbox)) == segment_count


def test_truncated_layer_keeps_the_most_severe_segments(scenario, monkeypatch):
    monkeypatch.setattr(layer, "MAX_SEGMENT_COUNT", 1)

    scenario.drive_along("DA", FREE_KPH)
    scenario.drive_along("13", CRAWL_KPH)

    assert scenario.get_settled_levels() == {"heavy"}


def test_shared_caches_may_keep_the_layer_briefly(client):
    assert request_layer(client).headers["Cache-Control"] == "public, max-age=5"


def test_entity_tag_is_valid_until_the_traffic_changes(scenario, client):
    entity_tag = request_layer(client).headers["ETag"]
    assert request_layer(client, entity_tag).status_code == 304

    scenario.drive_along("13", CRAWL_KPH)
    scenario.wait_for_levels({"heavy"})

    assert request_layer(client, entity_tag).status_code == 200
