import pytest

from clearway.services.engine.path_edges import trace_path_edges
from clearway.services.geometry import encode_polyline

LOOP = """
    A---B-1-C
        2   |
        E---D
"""


def trace_nodes(runtime, scenario, nodes):
    coordinates = [(scenario.map[node]["lng"], scenario.map[node]["lat"]) for node in nodes]
    return trace_path_edges(runtime.regions.get_active().engine, encode_polyline(coordinates))


@pytest.mark.parametrize(("nodes", "is_forward"), [("12", True), ("21", False)])
def test_path_within_one_edge_gets_the_edge_of_its_direction(runtime, draw_map, nodes, is_forward):
    [edge] = trace_nodes(runtime, draw_map("A-1-2-B", {"AB": {}}), nodes)

    assert edge.is_forward == is_forward


@pytest.mark.parametrize(("nodes", "is_forward"), [("AB1", True), ("AB2", False)])
def test_path_into_a_loop_gets_the_edge_of_its_direction(runtime, draw_map, nodes, is_forward):
    _approach, loop = trace_nodes(runtime, draw_map(LOOP, {"AB": {}, "BCDEB": {}}), nodes)

    assert loop.is_forward == is_forward
