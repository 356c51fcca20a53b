"""The country and time zone of any position on Earth, and each country's conventions."""

from datetime import UTC, datetime
from functools import cache
from importlib.resources import files
from zoneinfo import ZoneInfo

from babel.numbers import get_territory_currencies
from tzfpy import get_tz

from clearway.schemas.common import DrivingSide
from clearway.schemas.navigation.roads import SpeedUnit

# fmt: off
LEFT_HAND_TRAFFIC_COUNTRIES = frozenset({
    "AG", "AI", "AU", "BB", "BD", "BM", "BN", "BS", "BT", "BW", "CC", "CK", "CX", "CY", "DM",
    "FJ", "FK", "GB", "GD", "GG", "GY", "HK", "ID", "IE", "IM", "IN", "JE", "JM", "JP", "KE",
    "KI", "KN", "KY", "LC", "LK", "LS", "MO", "MS", "MT", "MU", "MV", "MW", "MY", "MZ", "NA",
    "NF", "NP", "NR", "NU", "NZ", "PG", "PK", "PN", "SB", "SC", "SG", "SH", "SR", "SZ", "TC",
    "TH", "TK", "TL", "TO", "TT", "TV", "TZ", "UG", "VC", "VG", "VI", "WS", "ZA", "ZM", "ZW",
})
MPH_COUNTRIES = frozenset({
    "AG", "AI", "AS", "BS", "BZ", "DM", "FK", "GB", "GD", "GG", "GU", "IM", "JE", "KN", "KY",
    "LC", "LR", "MP", "MS", "PR", "SH", "TC", "US", "VC", "VG", "VI",
})
HOUSE_NUMBER_FIRST_COUNTRIES = frozenset({
    "AU", "CA", "DZ", "FR", "GB", "GG", "HK", "IE", "IM", "IN", "JE", "LK", "LU", "MA", "MC",
    "MY", "NG", "NZ", "PH", "PK", "PR", "SA", "SG", "TH", "TN", "US", "VN", "ZA",
})
# fmt: on

# The ISO 4217 code for "no currency".
NO_CURRENCY = "XXX"


def get_time_zone(lat: float, lng: float) -> ZoneInfo:
    return ZoneInfo(get_tz(lng, lat) or "UTC")


def find_country(lat: float, lng: float) -> str | None:
    """Return the ISO 3166-1 alpha-2 code, or None in international waters."""
    countries = _read_zone_table("zone.tab").get(get_tz(lng, lat))
    return countries[0] if countries else None


def get_currency(country: str) -> str:
    return next(iter(get_territory_currencies(country)), NO_CURRENCY)


def get_driving_side(country: str) -> DrivingSide:
    return "left" if country in LEFT_HAND_TRAFFIC_COUNTRIES else "right"


def get_speed_unit(country: str) -> SpeedUnit:
    return "mph" if country in MPH_COUNTRIES else "kph"


def format_street_address(street: str, house_number: str, country: str) -> str:
    if country in HOUSE_NUMBER_FIRST_COUNTRIES:
        return f"{house_number} {street}".strip()
    return f"{street} {house_number}".strip()


def get_canonical_time_zone(time_zone: str, country: str) -> str:
    """Resolve an alias in `country`, such as Europe/Vaduz, to its zone, such as Europe/Zurich."""
    countries_by_zone = _read_zone_table("zone1970.tab")
    if time_zone in countries_by_zone:
        return time_zone
    instant = datetime(2020, 1, 1, tzinfo=UTC)
    utc_offset = instant.astimezone(ZoneInfo(time_zone)).utcoffset()
    return next(
        zone
        for zone, countries in countries_by_zone.items()
        if country in countries and instant.astimezone(ZoneInfo(zone)).utcoffset() == utc_offset
    )


@cache
def _read_zone_table(file_name: str) -> dict[str, list[str]]:
    """Map each time zone in one of tzdata's tables to its country codes."""
    lines = (files("tzdata.zoneinfo") / file_name).read_text(encoding="utf-8").splitlines()
    rows = [line.split("\t") for line in lines if not line.startswith("#")]
    return {zone: countries.split(",") for countries, _, zone, *_ in rows}
