"""Finding the edges at a coordinate."""

from unittest.mock import Mock

import pytest

from clearway.services.engine.located_edges import locate_edges


@pytest.mark.parametrize("heading_deg", [90, 270])
def test_a_null_heading_is_taken_from_the_shape(import_map, runtime, heading_deg):
    position = import_map("A--1--B", {"AB": {"highway": "primary"}})["1"]
    location = {"lon": position["lng"], "lat": position["lat"]}
    [result] = runtime.regions.get_active().engine.locate(
        {"locations": [location], "costing": "auto", "verbose": True}
    )
    both_directions = [edge | {"heading": None} for edge in result["edges"]]
    engine = Mock(locate=Mock(return_value=[{"edges": both_directions}]))

    edges = locate_edges(engine, (position["lng"], position["lat"]), heading_deg, radius_m=30)

    assert [edge.heading_deg for edge in edges] == [heading_deg]
