from decimal import Decimal

import pytest

from clearway.services.tolls.tariffs import Tariff, parse_charge, upsert_toll_tariffs

TOLL = {"toll": "yes"}
BOOTH = {"barrier": "toll_booth"}


@pytest.fixture
def store_tariff(runtime):
    def upsert_tariff(facility, amount, basis="flat"):
        with runtime.session_factory.begin() as session:
            tariff = Tariff(facility, basis, Decimal(amount), "UYU")
            upsert_toll_tariffs(session, runtime.clock(), "UY", [tariff])

    return upsert_tariff


def get_toll(scenario):
    route = scenario.find_route("AD")
    return route["hasToll"], route["tollCost"], route["tollCurrency"]


def test_toll_without_a_tariff_has_an_unknown_price(draw_bypass):
    assert get_toll(draw_bypass(direct=TOLL)) == (True, None, None)


def test_flat_tariff_counts_once_across_the_ways_of_a_road(draw_map, store_tariff):
    store_tariff("via rapida", 160)
    road = TOLL | {"name": "Vía Rápida"}

    scenario = draw_map("A-B-C-D", {"AB": road, "BC": road, "CD": road})

    assert get_toll(scenario) == (True, "160.00", "UYU")


def test_tariff_per_kilometre_scales_with_the_tolled_distance(draw_bypass, store_tariff):
    store_tariff("A-1", 10, "per_km")

    assert get_toll(draw_bypass(direct=TOLL | {"ref": "A 1"})) == (True, "16.00", "UYU")


def test_newer_tariff_replaces_the_older_one(draw_bypass, store_tariff):
    store_tariff("Direct", 100)
    store_tariff("DIRECT", 120)

    assert get_toll(draw_bypass(direct=TOLL)) == (True, "120.00", "UYU")


def test_stored_tariff_overrides_the_charge_on_the_map(draw_bypass, store_tariff):
    store_tariff("Direct", 160)

    scenario = draw_bypass(direct=TOLL, nodes={"1": BOOTH | {"charge": "90 UYU"}})

    assert get_toll(scenario) == (True, "160.00", "UYU")


def test_charge_on_a_road_and_on_its_booth_counts_once(draw_bypass):
    charge = {"charge": "90 UYU"}

    scenario = draw_bypass(direct=TOLL | charge, nodes={"1": BOOTH | charge})

    assert get_toll(scenario) == (True, "90.00", "UYU")


@pytest.mark.parametrize(("gap_m", "expected"), [(100, "40.00"), (1000, "80.00")])
def test_flat_toll_is_paid_again_only_after_a_long_gap(draw_map, gap_m, expected):
    road = TOLL | {"charge": "40 UYU"}

    scenario = draw_map("ABCD", {"AB": road, "BC": {}, "CD": road}, grid_size_m=gap_m)

    assert get_toll(scenario) == (True, expected, "UYU")


def test_parking_barrier_is_not_a_toll(draw_map):
    scenario = draw_map("A-B-C-D", {"AB": {}, "BCD": {"highway": "service"}}, nodes={"C": BOOTH})

    assert get_toll(scenario) == (False, None, None)


def test_one_unpriced_road_makes_the_total_unknown(draw_map):
    scenario = draw_map("A-B-C-D", {"AB": TOLL | {"charge": "40 UYU"}, "BC": TOLL, "CD": {}})

    assert get_toll(scenario) == (True, None, None)


def test_avoid_tolls_excludes_a_toll_road_however_slow_the_detour(draw_bypass):
    scenario = draw_bypass(direct=TOLL, bypass={"maxspeed": "5"})

    assert scenario.list_values("via", "AD", avoidTolls=True) == ["Bypass"]


def test_avoid_tolls_excludes_a_booth_on_an_untagged_road(draw_bypass):
    scenario = draw_bypass(nodes={"1": BOOTH}, bypass={"maxspeed": "20"})

    assert scenario.list_values("via", "AD", avoidTolls=True) == ["Bypass"]


def test_unavoidable_toll_route_comes_with_a_warning(draw_bypass):
    scenario = draw_bypass(direct=TOLL, bypass=TOLL)

    assert scenario.list_warning_codes("AD", avoidTolls=True) == ["toll_unavoidable"]


@pytest.mark.parametrize(
    ("charge", "expected"),
    [
        ("2.50 EUR", ("flat", Decimal("2.5"), "EUR")),
        ("2,50 €", ("flat", Decimal("2.5"), "EUR")),
        ("$1.25", ("flat", Decimal("1.25"), "USD")),
        ("0.08 EUR/km", ("per_km", Decimal("0.08"), "EUR")),
        ("6 GBP/hgv; 2 GBP/motorcar", ("flat", 2, "GBP")),
    ],
)
def test_charge_tag_gives_the_tariff_for_a_car(charge, expected):
    assert parse_charge(charge, "USD")[1:] == expected


@pytest.mark.parametrize("charge", ["yes", "0 EUR", "2-5 EUR", "40 CHF/year", "3 ABC"])
def test_charge_tag_without_a_price_per_passage_is_unknown(charge):
    assert parse_charge(charge, "EUR") is None
