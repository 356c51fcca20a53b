import pytest

from clearway.services.search.querying import candidates


def get_names(results):
    return [result["name"] for result in results]


def get_position(result):
    return {"lat": result["lat"], "lng": result["lng"]}


def test_a_result_has_an_address_a_position_and_a_category(search, town):
    assert search("teatro solis") == [
        {
            "name": "Teatro Solís",
            "address": "Avenida 18 de Julio, Centro, Montevideo",
            "category": "culture",
            **town["t"],
        }
    ]


@pytest.mark.parametrize("query", ["TEATRO SOLIS", "téatro solís", "solis, teatro", "teatro so"])
def test_case_accents_word_order_and_unfinished_words_do_not_matter(search, query):
    assert search(query)[0]["name"] == "Teatro Solís"


@pytest.mark.parametrize("query", ["artgias", "atigas", "artiggas", "artigaz", "bulevar artg"])
def test_one_typo_is_tolerated(search, query):
    assert search(query)[0]["name"] == "Bulevar General Artigas"


@pytest.mark.parametrize(
    ("query", "expected"),
    [("Bvar. Gral. Artigas", "Bulevar General Artigas"), ("doctor", "Dr. Pouey")],
)
def test_abbreviations_match_in_both_directions(search, query, expected):
    assert search(query)[0]["name"] == expected


def test_a_street_type_that_the_name_lacks_is_ignored(search):
    assert search("calle ejido")[0]["name"] == "Ejido"


@pytest.mark.parametrize(
    ("query", "expected"), [("opera house", "Teatro Solís"), ("IB 8", "Bulevar General Artigas")]
)
def test_translations_and_road_numbers_are_searchable(search, query, expected):
    assert search(query)[0]["name"] == expected


@pytest.mark.parametrize(
    ("query", "expected"), [("mc donalds", "McDonald's"), ("sanroque", "San Roque")]
)
def test_an_extra_or_missing_space_is_tolerated(search, query, expected):
    assert search(query)[0]["name"] == expected


def test_an_important_place_outranks_a_shop_with_its_name(search, town):
    assert get_names(search("solis", town["b"])) == ["Teatro Solís", "Solís"]


@pytest.mark.parametrize("query", ["gas station", "gasolinera", "petrol station near me"])
def test_a_category_lists_its_places_from_nearest_to_farthest(search, town, query):
    assert get_names(search(query, town["A"])) == ["ANCAP", "Axion"]
    assert get_names(search(query, town["D"])) == ["Axion", "ANCAP"]


def test_a_cuisine_finds_its_restaurants(search):
    assert get_names(search("pizza")) == ["Trouville"]


def test_a_lot_is_not_named_after_its_operator(search):
    assert [result["category"] for result in search("san roque")] == ["health"]


def test_a_locality_narrows_a_category(search, town):
    assert get_names(search("gas station in pando", town["A"])) == ["Axion"]


@pytest.mark.parametrize("query", ["Parking", "Estacionamiento"])
def test_an_unnamed_public_lot_is_named_in_the_language_of_the_query(search, query):
    assert get_names(search(query)) == [query]


@pytest.mark.parametrize("query", ["airport", "Aeropuerto", "aer", "MVD"])
def test_an_airport_is_one_result_at_its_terminal(search, town, query):
    [airport] = search(query)

    assert town["T"]["lng"] < airport["lng"] < town["U"]["lng"]


@pytest.mark.parametrize("query", ["18 de julio", "pouey"])
def test_the_segments_of_a_street_are_one_result(search, query):
    assert [result["category"] for result in search(query)] == ["street"]


def test_distant_streets_with_one_name_are_separate_results(search, town):
    addresses = [result["address"] for result in search("sarandi", town["A"])]

    assert addresses == ["Centro, Montevideo", "Pando"]


@pytest.mark.parametrize(
    ("query", "expected_node"),
    [
        ("18 de julio 1234", "2"),
        ("1236 av 18 de julio", "2"),
        ("18 de julio 1250 a", "3"),
        ("18 de julio 1250A", "3"),
        ("np20 1gd 1900", "4"),
        ("sarandi 5", "x"),
        ("sarandi 5 pando", "y"),
        ("Av. 18 de Julio 1200, 11100 Montevideo, Uruguay", "1"),
    ],
)
def test_a_house_number_is_found_at_its_own_position(search, town, query, expected_node):
    assert get_position(search(query, town["A"])[0]) == town[expected_node]


def test_a_missing_house_number_offers_the_closest_numbers_and_then_the_street(search):
    first_name, *_, last_name = get_names(search("18 de julio 1202"))

    assert (first_name, last_name) == ("Avenida 18 de Julio 1200", "Avenida 18 de Julio")


def test_a_house_number_far_from_every_mapped_one_offers_only_the_street(search):
    assert get_names(search("18 de julio 5000")) == ["Avenida 18 de Julio"]


def test_a_museum_is_found_by_its_initials(search):
    assert search("mnav")[0]["name"] == "Museo Nacional de Artes Visuales"


def test_an_address_names_the_nearest_street_instead_of_a_nearer_footway(search):
    assert search("museo")[0]["address"] == "Ejido, Centro, Montevideo"


@pytest.mark.parametrize("query", ["NP20 1GD", "np201gd"])
def test_a_postcode_is_found_at_its_addresses(search, town, query):
    assert get_position(search(query)[0]) == town["4"]


def test_a_spelled_out_number_matches_its_digits(search):
    assert search("dieciocho de julio")[0]["name"] == "Avenida 18 de Julio"


def test_nearby_addresses_decide_the_city_before_the_nearest_town(search):
    assert search("malvin")[0]["address"] == "Montevideo"


@pytest.mark.parametrize("query", ["18 de julio y ejido", "Ejido & 18 de Julio"])
def test_two_streets_give_their_corner(search, town, query):
    assert get_position(search(query)[0]) == town["B"]


def test_a_common_word_is_searched_near_the_driver_first(search, town, monkeypatch):
    monkeypatch.setattr(candidates, "MAX_UNRESTRICTED_PLACE_COUNT", 0)
    monkeypatch.setattr(candidates, "MAX_CANDIDATE_COUNT", 1)

    assert [result["address"] for result in search("sarandi", town["M"])] == ["Pando"]


def test_the_search_area_widens_until_it_has_enough_results(search, town, monkeypatch):
    monkeypatch.setattr(candidates, "MAX_UNRESTRICTED_PLACE_COUNT", 0)

    assert len(search("sarandi", town["M"])) == 2


def test_pasted_coordinates_keep_their_position_and_get_an_address(search, town):
    [result] = search("{lat}, {lng}".format(**town["1"]))

    assert get_position(result) == town["1"]
    assert result["address"] == "Avenida 18 de Julio 1200, Centro, Montevideo"


@pytest.mark.parametrize(
    "query", ["", "  ", "zzzzzz", "') | !(':*", "%", "&", "9" * 200, "z" * 200, "z y " * 50]
)
def test_a_query_that_names_nothing_has_no_results(search, query):
    assert search(query) == []


@pytest.mark.parametrize("params", [{"q": "a\0"}, {"q": "a" * 201}, {"q": "a", "lat": "nan"}])
def test_invalid_parameters_are_refused(town_client, params):
    assert town_client.get("/search", params=params).status_code == 422


@pytest.mark.parametrize(("node", "expected"), [("1", "Avenida 18 de Julio 1200"), ("E", "Ejido")])
def test_a_position_is_named_after_the_nearest_house_or_street(town_client, town, node, expected):
    assert town_client.get("/search/reverse", params=town[node]).json()["name"] == expected


def test_a_position_far_from_any_street_is_named_by_its_coordinates(town_client):
    result = town_client.get("/search/reverse", params={"lat": 90, "lng": -180}).json()

    assert (result["name"], result["category"]) == ("90.00000, -180.00000", "coordinates")
