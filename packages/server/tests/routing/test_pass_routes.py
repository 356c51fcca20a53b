"""How passes change the routes that a driver is offered."""

from datetime import timedelta

import pytest

from clearway.models.routing import VignetteSchemeRow
from tests.support.regions import AUSTRIA

HOV = {"hov": "designated", "hov:minimum": "2"}
SLOW = {"maxspeed": "20"}
VIGNETTE_MOTORWAY = {"highway": "motorway", "toll": "yes"}
ZONE = {"pqrsp": {"boundary": "low_emission_zone", "name": "Centro"}}


def list_missing_passes(options):
    return [(route["via"], route["missingPassTypes"]) for route in options["routes"]]


@pytest.fixture
def hov_road(draw_bypass):
    return draw_bypass(direct=HOV, bypass=SLOW)


def test_driver_without_a_pass_gets_the_restricted_route_and_an_open_one(hov_road):
    options = hov_road.find_options("AD")

    assert list_missing_passes(options) == [("Direct", ["hov:UY"]), ("Bypass", [])]


def test_held_pass_is_required_but_not_missing(hov_road, sign_in, add_pass):
    account = sign_in()
    add_pass(account, "hov", "UY")

    route = hov_road.find_route("AD", account)

    assert (route["requiresPassTypes"], route["missingPassTypes"]) == (["hov:UY"], [])


def test_use_hov_off_omits_the_hov_road_despite_the_pass(hov_road, sign_in, add_pass):
    account = sign_in()
    add_pass(account, "hov", "UY")

    assert hov_road.list_values("via", "AD", account, useHov=False) == ["Bypass"]


# Midnight in Montevideo is 03:00 UTC.
@pytest.mark.parametrize(("utc_time", "expected"), [("02:59", []), ("03:00", ["hov:UY"])])
def test_pass_must_be_valid_on_the_local_day_of_travel(
    hov_road, sign_in, add_pass, clock, utc_time, expected
):
    account, last_day = sign_in(), clock().date()
    add_pass(account, "hov", "UY", last_day)
    depart_at = f"{last_day + timedelta(days=1)}T{utc_time}Z"

    assert hov_road.find_route("AD", account, departAt=depart_at)["missingPassTypes"] == expected


def test_slower_restricted_route_is_not_offered(draw_bypass):
    scenario = draw_bypass(direct={"maxspeed": "50"}, bypass=HOV | {"maxspeed": "70"})

    assert scenario.list_values("via", "AD") == ["Direct"]


def test_refresh_obeys_passes(hov_road):
    refresh = hov_road.refresh_route(hov_road.find_route("AD"), "0D", 200)

    assert list_missing_passes(refresh) == [("Direct", ["hov:UY"]), ("Bypass", [])]


def test_only_route_is_returned_with_its_missing_pass(draw_map):
    scenario = draw_map("A-B---C-D", {"AB": {}, "BC": HOV, "CD": {}}, grid_size_m=1500)

    assert scenario.list_values("missingPassTypes", "AD") == [["hov:UY"]]


@pytest.mark.parametrize("road", [VIGNETTE_MOTORWAY, {"highway": "trunk", "ref": "S 6"}])
def test_national_vignette_covers_motorways_and_expressways(draw_bypass, road):
    options = draw_bypass(direct=road, bypass=SLOW, anchor=AUSTRIA).find_options("AD")

    assert list_missing_passes(options) == [("Direct", ["vignette:AT"]), ("Bypass", [])]


def test_motorway_in_another_country_needs_no_vignette(draw_bypass):
    assert draw_bypass(direct=VIGNETTE_MOTORWAY).find_route("AD")["requiresPassTypes"] == []


def test_held_vignette_makes_its_road_toll_free(draw_bypass, sign_in, add_pass):
    scenario = draw_bypass(direct=VIGNETTE_MOTORWAY, anchor=AUSTRIA)
    account = sign_in()
    add_pass(account, "vignette", "AT")

    route = scenario.find_route("AD", account, avoidTolls=True)

    assert (route["via"], route["hasToll"]) == ("Direct", False)


def test_stored_vignette_scheme_covers_its_named_road(draw_bypass, runtime):
    with runtime.session_factory.begin() as session:
        session.add(VignetteSchemeRow(region="UY-1", country="UY", name="1", road_names=["Direct"]))

    options = draw_bypass(bypass=SLOW).find_options("AD")

    assert list_missing_passes(options) == [("Direct", ["vignette:UY-1"]), ("Bypass", [])]


def test_route_through_a_zone_needs_its_pass(draw_bypass):
    options = draw_bypass(bypass=SLOW, areas=ZONE).find_options("AD")

    assert list_missing_passes(options) == [("Direct", ["zone:UY-centro"]), ("Bypass", [])]


def test_road_along_the_boundary_of_a_zone_needs_no_pass(draw_bypass):
    scenario = draw_bypass(areas={"BCFEB": ZONE["pqrsp"]})

    assert scenario.find_route("AD")["requiresPassTypes"] == []


def test_toll_route_is_preferred_to_a_toll_free_route_that_lacks_a_pass(draw_bypass):
    scenario = draw_bypass(bypass={"toll": "yes"}, areas=ZONE)

    options = scenario.find_options("AD", avoidTolls=True)

    assert ("Bypass", []) in list_missing_passes(options)
    assert options["warnings"][0]["code"] == "toll_unavoidable"


@pytest.fixture
def town(draw_map):
    grid = """
                  p-------q
        A-----B--C----D   |
                  s-------r
    """
    return draw_map(grid, {"AB": {}, "BC": {}, "CD": {}}, areas=ZONE)


def test_destination_in_a_zone_gives_a_road_point_outside_it(town):
    [warning] = town.find_options("AD")["warnings"]

    assert (warning["code"], warning["passType"]) == ("destination_in_zone", "zone:UY-centro")
    assert warning["zoneEdge"] == pytest.approx(town.map["C"], abs=1e-5)


def test_origin_in_a_zone_gives_a_warning(town):
    assert town.list_warning_codes("DA") == ["origin_in_zone"]


def test_holder_of_the_zone_pass_gets_no_warning(town, sign_in, add_pass):
    account = sign_in()
    add_pass(account, "zone", "UY-centro")

    assert town.list_warning_codes("AD", account) == []
