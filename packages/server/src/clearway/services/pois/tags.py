"""Reads connectors and parking prices from OpenStreetMap tags."""

import re
from decimal import Decimal

from babel.numbers import get_currency_precision

from clearway.schemas.navigation.pois import Connector
from clearway.services.regions.osm.road_tags import Tags
from clearway.services.tolls.tariffs import parse_charge

CONNECTOR_NAME_BY_SOCKET = {
    "type2_combo": "CCS2",
    "tesla_supercharger_ccs": "CCS2",
    "type1_combo": "CCS1",
    "nacs": "NACS",
    "tesla_supercharger": "Tesla",
    "tesla_destination": "Tesla",
    "chademo": "CHAdeMO",
    "gb_dc": "GB/T DC",
    "gb_ac": "GB/T AC",
    "type2": "Type 2",
    "type2_cable": "Type 2",
    "type1": "Type 1",
    "type3a": "Type 3A",
    "type3c": "Type 3C",
    "schuko": "Schuko",
    "typee": "Type E",
    "bs1363": "UK 3-pin",
}
POWER_PATTERN = re.compile(r"(\d{1,7}(?:[.,]\d{1,3})?) ?(kw|kva|w)?", re.IGNORECASE)
MAX_POWER_KW = 1500
TIMED_CHARGE_PATTERN = re.compile(
    r"(?P<charge>.+?) ?(?:/|per) ?(?P<count>[1-9]\d?)? ?(?P<unit>h|hrs?|hours?|mins?|minutes?)"
)


def parse_connectors(tags: Tags) -> list[Connector]:
    """Return each connector type with its highest power, the most powerful first."""
    outputs_by_name: dict[str, list[str]] = {}
    for socket, name in CONNECTOR_NAME_BY_SOCKET.items():
        output = tags.get(f"socket:{socket}:output", "")
        if tags.get(f"socket:{socket}", output) not in ("", "no", "0"):
            outputs_by_name.setdefault(name, []).append(output)
    # The station's output says nothing about one connector type among several.
    station_output = tags.get("charging_station:output", "") if len(outputs_by_name) == 1 else ""
    connectors = [
        Connector(
            type=name, kw=_parse_power_kw(";".join(outputs)) or _parse_power_kw(station_output)
        )
        for name, outputs in outputs_by_name.items()
    ]
    return sorted(connectors, key=lambda connector: -(connector.kw or 0))


def parse_price_per_hour(tags: Tags, currency: str) -> Decimal | None:
    """Return None unless the tags state a rate in `currency`, or that there is never a fee."""
    for entry in tags.get("charge", tags.get("fee", "")).split(";"):
        match = TIMED_CHARGE_PATTERN.fullmatch(entry.strip())
        if match is None:
            continue
        tariff = parse_charge(match["charge"], currency)
        period_minutes = int(match["count"] or 1) * (60 if match["unit"].startswith("h") else 1)
        # The price of a longer period does not tell what one hour costs.
        if tariff and tariff.currency == currency and period_minutes <= 60:
            return (
                round(tariff.amount * 60 / period_minutes, get_currency_precision(currency)) or None
            )
    is_free = tags.get("fee") == "no" and not {"fee:conditional", "charge"} & tags.keys()
    return Decimal(0) if is_free else None


def _parse_power_kw(output: str) -> int | None:
    """Return the highest power in a value such as `22 kW;7400 W`."""
    matches = (POWER_PATTERN.fullmatch(entry.strip()) for entry in output.split(";"))
    powers_kw = [
        float(match[1].replace(",", ".")) / (1000 if match[2] in ("W", "w") else 1)
        for match in matches
        if match
    ]
    return max((round(kw) for kw in powers_kw if 1 <= kw <= MAX_POWER_KW), default=None)
