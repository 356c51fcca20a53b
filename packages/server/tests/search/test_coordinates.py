import pytest

from clearway.services.search.coordinates import parse_coordinates


@pytest.mark.parametrize(
    "query",
    [
        "-34.9061, -56.2005",
        "(-34.9061 -56.2005)",
        "-34,9061; -56,2005",
        "\N{MINUS SIGN}34.9061,\N{MINUS SIGN}56.2005",
        "34.9061° S, 56.2005° W",
        "34°54'22.0\"S 56°12'01.8\"W",
        "34 54.366s 56 12.03o",
        "geo:-34.9061,-56.2005?z=17",
        "https://maps.example.com/place/Plaza/@-34.9061,-56.2005,17z",
    ],
)
def test_common_notations_give_the_same_coordinate(query):
    assert parse_coordinates(query) == pytest.approx((-56.2005, -34.9061), abs=1e-4)


@pytest.mark.parametrize("query", ["18 12", "Ruta 8 km 17.5", "91.0, 10.0", "10.0, 181.0"])
def test_other_text_is_not_a_coordinate(query):
    assert parse_coordinates(query) is None
