import pytest

from clearway.models.routing import VignetteSchemeRow
from tests.support.waiting import wait_until

ROAD = {"highway": "primary"}
ZONE = {"pqrsp": {"boundary": "low_emission_zone"}}


@pytest.fixture
def draw_side_road(draw_pois):
    """The side road to station 1 includes EF, which crosses the area pqrs."""

    def create_scenario(ways=None):
        grid = """
            A---B------C--D
                E
               p q
               s r
                F
                G------H
                1
        """
        roads = dict.fromkeys(["ABCD", "BE", "EF", "FG", "G1"], ROAD)
        return draw_pois(pois="1", grid=grid, ways=roads | (ways or {}))

    return create_scenario


@pytest.fixture
def vignette_side_road(draw_side_road, runtime):
    with runtime.session_factory.begin() as session:
        session.add(
            VignetteSchemeRow(region="IT-side", country="IT", name="Side", road_names=["EF"])
        )
    return draw_side_road()


def test_a_station_on_the_route_has_no_detour(town):
    assert town.list_pois()["1"]["detourDurationS"] <= 1


def test_the_detour_equals_the_time_that_the_stop_adds(town):
    expected_s = town.measure_added_time_s("3")

    assert town.list_pois()["3"]["detourDurationS"] == pytest.approx(expected_s, rel=0.1)


def test_a_jam_on_the_way_to_a_station_lengthens_its_detour(town, client, sign_in):
    clear_detour_s = town.list_pois()["3"]["detourDurationS"]
    position = town.map["3"] | {"lat": (town.map["B"]["lat"] + town.map["3"]["lat"]) / 2}
    report = {"type": "traffic_jam", "headingDeg": 180} | position

    client.post("/reports", json=report, headers=sign_in().headers).raise_for_status()

    wait_until(lambda: town.list_pois()["3"]["detourDurationS"] > clear_detour_s + 30)


def test_a_distant_charger_is_reached_by_a_road_that_leaves_the_route_early(draw_pois):
    grid = """
        A-B-----C-D

             1
    """
    ways = {"ABCD": ROAD, "B1C": ROAD}
    scenario = draw_pois("charging_station", "1", grid, ways, grid_size_m=1000)
    expected_s = scenario.measure_added_time_s("1")

    assert scenario.list_pois("ev")["1"]["detourDurationS"] == pytest.approx(expected_s, rel=0.1)


def test_a_detour_may_follow_a_parallel_road_for_kilometers(draw_pois):
    grid = """
        AB-----------------------------CD
          E-------------1-------------F
    """
    ways = {"ABCD": {"highway": "trunk"}, "BE1FC": ROAD}
    scenario = draw_pois(pois="1", grid=grid, ways=ways, grid_size_m=300)
    expected_s = scenario.measure_added_time_s("1")

    assert scenario.list_pois()["1"]["detourDurationS"] == pytest.approx(expected_s, rel=0.1)


def test_a_jam_on_the_route_adds_nothing_to_a_detour(town, client, sign_in):
    clear_duration_s = town.create_route()["durationS"]
    position = town.map["B"] | {"lng": (town.map["B"]["lng"] + town.map["C"]["lng"]) / 2}
    report = {"type": "traffic_jam", "headingDeg": 90} | position

    client.post("/reports", json=report, headers=sign_in().headers).raise_for_status()

    wait_until(lambda: town.create_route()["durationS"] > clear_duration_s + 30)
    expected_s = town.measure_added_time_s("3")
    assert town.list_pois()["3"]["detourDurationS"] == pytest.approx(expected_s, rel=0.1)


def test_a_station_in_a_jam_half_an_hour_ahead_has_no_detour(draw_pois, report_api):
    ways = dict.fromkeys(["AB", "BC", "CD"], ROAD)
    scenario = draw_pois(pois="1", grid=f"A{'-' * 35}B1CD", ways=ways, grid_size_m=1000)
    clear_duration_s = scenario.create_route()["durationS"]

    report_api.create_report(type="traffic_jam", headingDeg=90, **scenario.map["1"])

    wait_until(lambda: scenario.create_route()["durationS"] > clear_duration_s + 30)
    assert scenario.list_pois()["1"]["detourDurationS"] <= 1


def test_stations_are_listed_for_a_car_on_a_closed_road(draw_pois, client, report_api):
    grid = """
        E-x-A-B----C----D
              F
    """
    scenario = draw_pois(pois="C", grid=grid, ways={"EAB": ROAD, "BCD": ROAD, "BF": ROAD})

    report_api.post_vote(report_api.create_report(type="closure", **scenario.map["x"]), "up")

    wait_until(lambda: client.app.state.traffic_monitor.get_snapshot().closures_by_edge)
    assert scenario.list_pois()["C"]["detourDurationS"] <= 1


def test_a_station_at_a_stop_has_no_detour(town):
    assert town.list_pois(stops=[town.map["3"]])["3"]["detourDurationS"] <= 1


def test_avoid_tolls_omits_a_station_that_only_a_toll_road_reaches(draw_side_road):
    scenario = draw_side_road({"EF": ROAD | {"toll": "yes"}})

    assert (list(scenario.list_pois()), list(scenario.list_pois(avoidTolls=True))) == (["1"], [])


def test_a_toll_that_the_route_cannot_avoid_omits_no_station(draw_side_road):
    scenario = draw_side_road({"ABCD": ROAD | {"toll": "yes"}})

    assert list(scenario.list_pois(avoidTolls=True)) == ["1"]


def test_a_station_that_only_an_hov_road_reaches_is_omitted(draw_side_road):
    scenario = draw_side_road({"EF": ROAD | {"hov": "designated", "hov:minimum": "2"}})

    assert scenario.list_pois() == {}


def test_a_detour_goes_around_a_zone_without_its_pass(draw_side_road):
    scenario = draw_side_road(ZONE | {"CHG": ROAD})
    expected_s = scenario.measure_added_time_s("1")

    assert scenario.list_pois()["1"]["detourDurationS"] == pytest.approx(expected_s, rel=0.1)


def test_a_station_beyond_a_vignette_road_is_omitted_without_the_vignette(vignette_side_road):
    assert vignette_side_road.list_pois() == {}


def test_a_station_beyond_a_vignette_road_is_listed_with_the_vignette(
    vignette_side_road, client, sign_in
):
    account = sign_in()
    body = {"kind": "vignette", "region": "IT-side", "label": "Vignette"}
    client.post("/passes", json=body, headers=account.headers).raise_for_status()

    assert list(vignette_side_road.list_pois(account=account)) == ["1"]
