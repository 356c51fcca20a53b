import numpy as np
import pytest

from clearway.services.geometry import (
    Line,
    decode_polyline,
    encode_polyline,
    measure_bearing_deg,
    measure_distance_m,
    measure_turn_deg,
    move_coordinate,
)

# The example of Google's polyline documentation, read with precision 6 instead of 5.
POLYLINE = "_p~iF~ps|U_ulLnnqC_mqNvxq`@"
COORDINATES = [(-12.02, 3.85), (-12.095, 4.07), (-12.6453, 4.3252)]

START = (5.0, 52.0)
CORNER = move_coordinate(START, 90, 1000)
EAST_THEN_NORTH = Line([START, CORNER, move_coordinate(CORNER, 0, 500)])


def test_polyline_decodes_to_lng_lat_rows():
    np.testing.assert_allclose(decode_polyline(POLYLINE), COORDINATES)


def test_coordinates_encode_to_the_reference_polyline():
    assert encode_polyline(COORDINATES) == POLYLINE


def test_one_degree_of_latitude_measures_111_km():
    assert measure_distance_m((5, 52), (5, 53)) == pytest.approx(111_195, abs=1)


def test_bearing_across_the_antimeridian_points_east():
    assert measure_bearing_deg((179.999, 0), (-179.999, 0)) == pytest.approx(90)


@pytest.mark.parametrize(("from_deg", "to_deg", "expected"), [(355, 5, 10), (5, 355, -10)])
def test_turn_angle_wraps_at_north(from_deg, to_deg, expected):
    assert measure_turn_deg(from_deg, to_deg) == expected


def test_projection_gives_offset_distance_and_bearing():
    coordinate = move_coordinate(move_coordinate(CORNER, 0, 200), 90, 30)

    assert EAST_THEN_NORTH.project(coordinate) == pytest.approx((1200, 30, 0), abs=0.1)


def test_projection_onto_a_zero_length_line_is_finite():
    assert Line([START, START]).project(CORNER)[:2] == pytest.approx((0, 1000), abs=0.1)


def test_out_and_back_line_passes_a_coordinate_in_both_directions():
    projections = Line([START, CORNER, START]).project_within(move_coordinate(START, 90, 400), 5)

    assert [round(projection.bearing_deg) for projection in projections] == [90, 270]


def test_slice_keeps_the_vertices_between_its_offsets():
    sliced = EAST_THEN_NORTH.slice(900, 1100)

    assert sliced.offsets_m.tolist() == pytest.approx([0, 100, 200], abs=0.1)
