"""Reads the pair of fuel files that Italy's ministry MIMIT publishes: stations and prices."""

from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal
from functools import partial
from typing import NamedTuple
from zoneinfo import ZoneInfo

from clearway.errors import ProblemCode
from clearway.schemas.navigation.pois import FuelType
from clearway.services.csv_files import normalize_name, parse_choice, parse_degrees
from clearway.services.csv_problems import InvalidRowError, create_file_error
from clearway.services.geometry import Coordinate
from clearway.services.prices.files.price_file import FuelRecord, PriceFile
from clearway.services.prices.files.values import parse_amount, parse_update_time
from clearway.services.prices.plausibility import get_currency_range

STATION_COLUMNS = ("idImpianto", "Latitudine", "Longitudine")
PRICE_COLUMNS = ("idImpianto", "descCarburante", "prezzo", "isSelf", "dtComu")
TIME_ZONE = ZoneInfo("Europe/Rome")
CURRENCY = "EUR"
PRICE_RANGE = get_currency_range(CURRENCY)

# Other products, such as HVO and LNG, have no fuel type.
PRODUCTS_BY_FUEL_TYPE: dict[FuelType, list[str]] = {
    "petrol": ["benzina"],
    "petrol_premium": ["benzina speciale", "benzina wr 100", "blue super", "hiq perform+"],
    "diesel": ["gasolio"],
    "diesel_premium": [
        "blue diesel",
        "diesel shell v power",
        "dieselmax",
        "gasolio premium",
        "gasolio speciale",
        "hi-q diesel",
        "supreme diesel",
    ],
    "lpg": ["gpl"],
    "cng": ["metano", "l-gnc"],
}
FUEL_TYPE_BY_PRODUCT = {
    normalize_name(product): fuel_type
    for fuel_type, products in PRODUCTS_BY_FUEL_TYPE.items()
    for product in products
}


class Offer(NamedTuple):
    station_id: str
    fuel_type: FuelType | None
    is_attended: bool
    price: Decimal
    updated_at: datetime


def is_italian_file(file: PriceFile) -> bool:
    return file.has_columns(["idImpianto"])


def read_italian_files(files: Sequence[PriceFile], now: datetime) -> tuple[list[FuelRecord], int]:
    """Return one record for each station and fuel type, and the number of price rows."""
    station_file, price_file = _order_pair(files)
    coordinates = dict(station_file.read_records(STATION_COLUMNS, _parse_station))
    offers = price_file.read_records(PRICE_COLUMNS, partial(_parse_offer, now=now))

    records: dict[tuple[str, FuelType], FuelRecord] = {}
    # The self-service price is the one on the station's sign.
    for offer in sorted(offers, key=lambda offer: (offer.is_attended, offer.price)):
        coordinate = coordinates.get(offer.station_id)
        # An operator cannot correct a published file, so an implausible price is only skipped.
        if coordinate and offer.fuel_type and PRICE_RANGE.contains_price(offer.price):
            record = FuelRecord(coordinate, offer.fuel_type, offer.price, offer.updated_at)
            records.setdefault((offer.station_id, offer.fuel_type), record)
    return list(records.values()), len(offers)


def _order_pair(files: Sequence[PriceFile]) -> tuple[PriceFile, PriceFile]:
    if len(files) != 2:
        raise create_file_error(ProblemCode.FILE_PAIR_REQUIRED, found=len(files))
    first, second = files
    is_reversed = first.has_columns(PRICE_COLUMNS) or second.has_columns(STATION_COLUMNS)
    return (second, first) if is_reversed else (first, second)


def _parse_station(row: dict[str, str]) -> tuple[str, Coordinate | None]:
    lng, lat = row["Longitudine"], row["Latitudine"]
    if {lng, lat} & {"", "NULL"}:
        return _parse_station_id(row), None
    coordinate = parse_degrees("Longitudine", lng, 180), parse_degrees("Latitudine", lat, 90)
    return _parse_station_id(row), coordinate


def _parse_offer(row: dict[str, str], now: datetime) -> Offer:
    if not row["descCarburante"]:
        raise InvalidRowError(ProblemCode.VALUE_EMPTY, column="descCarburante")
    return Offer(
        station_id=_parse_station_id(row),
        fuel_type=FUEL_TYPE_BY_PRODUCT.get(normalize_name(row["descCarburante"])),
        is_attended=parse_choice("isSelf", row["isSelf"], ["0", "1"]) == "0",
        price=parse_amount("prezzo", row["prezzo"], CURRENCY, PRICE_RANGE.maximum),
        updated_at=parse_update_time("dtComu", row["dtComu"], now, TIME_ZONE, is_day_first=True),
    )


def _parse_station_id(row: dict[str, str]) -> str:
    station_id = row["idImpianto"]
    if not station_id.isdecimal():
        raise InvalidRowError(ProblemCode.STATION_ID_INVALID, column="idImpianto", value=station_id)
    return station_id
