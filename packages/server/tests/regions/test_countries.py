import pytest

from clearway.services.countries import find_country, get_canonical_time_zone, get_speed_unit


@pytest.mark.parametrize(
    ("lat", "lng", "expected"),
    [(47.37, 8.54, "CH"), (47.14, 9.53, "LI"), (-17.8, 178.0, "FJ"), (0, -30, None)],
)
def test_a_position_anywhere_resolves_to_its_country(lat, lng, expected):
    assert find_country(lat, lng) == expected


@pytest.mark.parametrize(("country", "expected"), [("GB", "mph"), ("US", "mph"), ("IE", "kph")])
def test_speed_signs_use_the_unit_of_the_country(country, expected):
    assert get_speed_unit(country) == expected


def test_a_time_zone_alias_resolves_to_the_zone_with_its_offset():
    assert get_canonical_time_zone("Africa/Kinshasa", "CD") == "Africa/Lagos"
    assert get_canonical_time_zone("Africa/Lubumbashi", "CD") == "Africa/Maputo"
