from tests.support.responses import get_error


def list_lots(scenario, node, **params):
    response = scenario.client.get("/poi/parking", params=scenario.map[node] | params)
    return {lot["name"]: lot for lot in response.raise_for_status().json()["pois"]}


def test_lots_within_walking_distance_are_listed_nearest_first(draw_pois):
    assert list(list_lots(draw_pois("parking"), "3")) == ["3", "1"]


def test_the_walk_is_longer_than_the_straight_line(draw_pois):
    assert list_lots(draw_pois("parking"), "B")["1"]["walkingDistanceM"] == 650


def test_the_walk_can_end_elsewhere_than_the_search_center(draw_pois):
    scenario = draw_pois("parking")
    end = scenario.map["C"]

    lots = list_lots(scenario, "B", walkToLat=end["lat"], walkToLng=end["lng"])

    assert lots["1"]["walkingDistanceM"] == 1950


def test_half_of_a_walk_end_is_refused(town, client):
    response = client.get("/poi/parking", params=town.map["B"] | {"walkToLat": 45})

    assert get_error(response) == (422, "invalid_request")


def test_outside_zones_omits_the_lots_in_a_zone(draw_zone):
    scenario = draw_zone("parking")

    assert list(list_lots(scenario, "2")) == ["2", "1"]
    assert list(list_lots(scenario, "2", outsideZones=True)) == ["1"]


def test_a_lot_without_price_data_has_an_unknown_price(draw_pois):
    assert list_lots(draw_pois("parking"), "1")["1"]["pricePerHour"] is None


def test_an_imported_price_takes_precedence_over_the_map(draw_pois):
    scenario = draw_pois("parking", tags={"1": {"charge": "2 EUR/hour"}})

    scenario.upload_files("parking", f"lat,lng,price_per_hour\n{scenario.format_position('1')},30")

    assert list_lots(scenario, "1")["1"]["pricePerHour"] == "30"


def test_a_lot_for_customers_is_marked(draw_pois):
    lots = list_lots(draw_pois("parking", tags={"1": {"access": "customers"}}), "1")

    assert [lot["isCustomersOnly"] for lot in lots.values()] == [True, False]
