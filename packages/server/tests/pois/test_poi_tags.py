from decimal import Decimal

import pytest

from clearway.services.pois.tags import parse_connectors, parse_price_per_hour


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"socket:type2": "2"}, [("Type 2", None)]),
        ({"socket:type2": "no", "socket:chademo": "0"}, []),
        ({"socket:type2": "1", "socket:type2:output": "7400 W"}, [("Type 2", 7)]),
        ({"socket:type2_combo:output": "50kW; 150 kW"}, [("CCS2", 150)]),
        ({"socket:type2": "1", "socket:type2:output": "32 A"}, [("Type 2", None)]),
        ({"socket:type2": "1", "socket:type2_cable:output": "43 kW"}, [("Type 2", 43)]),
        ({"socket:nacs": "8", "charging_station:output": "250 kW"}, [("NACS", 250)]),
        (
            {"socket:nacs": "8", "socket:type1": "1", "charging_station:output": "250 kW"},
            [("NACS", None), ("Type 1", None)],
        ),
    ],
)
def test_connectors_come_from_socket_tags(tags, expected):
    assert [(item.type, item.kw) for item in parse_connectors(tags)] == expected


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"fee": "no"}, "0"),
        ({"charge": "2.50 EUR/hour"}, "2.50"),
        ({"charge": "€1,20/30 minutes"}, "2.40"),
        ({"charge": "15 EUR/day; 2 EUR/h"}, "2"),
    ],
)
def test_the_hourly_price_comes_from_fee_and_charge_tags(tags, expected):
    assert parse_price_per_hour(tags, "EUR") == Decimal(expected)


@pytest.mark.parametrize(
    "tags",
    [
        {},
        {"fee": "yes"},
        {"fee": "no", "fee:conditional": "yes @ (Mo-Fr 08:00-18:00)"},
        {"charge": "5 EUR"},
        {"charge": "6 EUR/3 hours"},
        {"charge": "2 CHF/hour"},
    ],
)
def test_tags_without_a_local_hourly_rate_give_an_unknown_price(tags):
    assert parse_price_per_hour(tags, "EUR") is None
