import pytest
from geoalchemy2.shape import to_shape
from shapely import Point
from sqlalchemy import select

from clearway.models.regions import PoiRow
from clearway.services.regions.osm.hazards import read_hazards
from clearway.services.regions.osm.pois import read_pois
from clearway.services.regions.osm.tolls import read_tolls
from clearway.services.regions.osm.turn_lanes import read_turn_lanes
from clearway.services.regions.osm.zones import read_zones
from tests.support.regions import Relation, write_map

GRID = """
    A-B-C
    | 1 |
    D---E
"""
ROAD = {"ABC": {"highway": "primary"}}
RED_LIGHT_ENFORCEMENT = {"type": "enforcement", "enforcement": "traffic_signals"}
EASTBOUND_CAMERA = Relation(RED_LIGHT_ENFORCEMENT, [("A", "from"), ("B", "device"), ("C", "to")])
WESTBOUND_CAMERA = Relation(RED_LIGHT_ENFORCEMENT, [("C", "from"), ("B", "device")])


@pytest.fixture
def path(tmp_path):
    return tmp_path / "map.osm.pbf"


def describe_hazards(path):
    return [(hazard.kind, hazard.heading_deg) for hazard in read_hazards(path)]


@pytest.mark.parametrize(
    ("tags", "expected_kind"),
    [
        ({"highway": "speed_camera"}, "camera_speed"),
        ({"railway": "level_crossing"}, "railway_crossing"),
        ({"traffic_calming": "hump"}, "speed_bump"),
        ({"traffic_calming": "choker; bump"}, "speed_bump"),
    ],
)
def test_a_tagged_node_is_a_hazard_in_every_direction(path, tags, expected_kind):
    write_map(path, GRID, ROAD, nodes={"B": tags})

    assert describe_hazards(path) == [(expected_kind, None)]


def test_traffic_calming_without_a_bump_is_no_hazard(path):
    write_map(path, GRID, ROAD, nodes={"B": {"traffic_calming": "island"}})

    assert describe_hazards(path) == []


def test_an_enforcement_relation_gives_a_camera_its_kind_and_direction(path):
    write_map(path, GRID, ROAD, {"B": {"highway": "speed_camera"}}, [EASTBOUND_CAMERA])

    assert describe_hazards(path) == [("camera_redlight", 90)]


def test_a_camera_that_enforces_both_directions_is_one_hazard(path):
    write_map(path, GRID, ROAD, relations=[EASTBOUND_CAMERA, WESTBOUND_CAMERA])

    assert describe_hazards(path) == [("camera_redlight", None)]


def test_a_camera_whose_approach_lies_outside_the_extract_has_no_direction(path):
    relation = Relation(RED_LIGHT_ENFORCEMENT, [("Z", "from"), ("B", "device")])
    write_map(path, GRID, ROAD, relations=[relation])

    assert describe_hazards(path) == [("camera_redlight", None)]


def test_a_zone_is_keyed_by_country_and_name(path):
    write_map(path, GRID, {"ACEDA": {"boundary": "limited_traffic_zone", "name": "Área C"}})

    assert [(zone.key, zone.name) for zone in read_zones(path, "UY")] == [("UY-area-c", "Área C")]


def test_a_zone_relation_is_assembled_from_its_ways(path):
    tags = {"type": "boundary", "boundary": "low_emission_zone", "name": "Centro"}
    relation = Relation(tags, [("ACE", "outer"), ("EDA", "outer")])
    road_map = write_map(path, GRID, {"ACE": {}, "EDA": {}}, relations=[relation])

    [zone] = read_zones(path, "UY")

    assert to_shape(zone.polygon).contains(Point(road_map["1"]["lng"], road_map["1"]["lat"]))


def test_the_unnamed_outline_of_a_zone_relation_is_no_second_zone(path):
    tags = {"type": "boundary", "boundary": "low_emission_zone", "name": "Centro"}
    ways = {"ACEDA": {"boundary": "low_emission_zone", "name": None}}
    write_map(path, GRID, ways, relations=[Relation(tags, [("ACEDA", "outer")])])

    assert [zone.key for zone in read_zones(path, "UY")] == ["UY-centro"]


def test_toll_booths_and_toll_ways_keep_the_charge_for_cars(path):
    ways = {"ABC": {"highway": "trunk", "toll": "yes", "charge": "90 UYU"}}
    booth = {"barrier": "toll_booth", "charge": "300 UYU", "charge:motorcar": "120 UYU"}
    write_map(path, GRID, ways, nodes={"B": booth})

    assert [toll.charge for toll in read_tolls(path)] == ["120 UYU", "90 UYU"]


def test_a_toll_that_exempts_cars_is_skipped(path):
    write_map(path, GRID, {"ABC": {"highway": "trunk", "toll": "yes", "toll:motorcar": "no"}})

    assert list(read_tolls(path)) == []


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"turn:lanes": "left|"}, [(True, "left|")]),
        ({"turn:lanes": "left|", "oneway": "-1"}, [(False, "left|")]),
        ({"turn:lanes:backward": "|right"}, [(False, "|right")]),
    ],
)
def test_turn_lanes_belong_to_a_direction_of_travel(path, tags, expected):
    write_map(path, GRID, {"ABC": {"highway": "primary", **tags}})

    assert [(row.is_forward, row.turn_lanes) for row in read_turn_lanes(path)] == expected


@pytest.mark.parametrize(
    "tags",
    [
        {"amenity": "parking", "access": "private"},
        {"amenity": "parking", "parking": "garage_boxes"},
        {"amenity": "charging_station", "bicycle": "yes"},
    ],
)
def test_a_poi_that_drivers_cannot_use_is_skipped(path, tags):
    write_map(path, GRID, ROAD, nodes={"1": tags, "D": {"amenity": "fuel"}})

    assert [poi.kind for poi in read_pois(path, lambda _feature: "")] == ["fuel"]


def test_a_poi_without_name_or_address_takes_its_brand_and_nearest_street(runtime, import_map):
    import_map(GRID, ROAD | {"ACEDA": {"amenity": "fuel", "brand": "ANCAP", "name": None}})

    with runtime.session_factory() as session:
        poi = session.scalars(select(PoiRow)).one()

    assert (poi.id, poi.name, poi.address) == ("w2", "ANCAP", "ABC, Test Map")
