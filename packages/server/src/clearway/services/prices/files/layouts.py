"""Reads the documented layouts for fuel prices, parking prices and toll tariffs."""

from datetime import datetime
from typing import get_args

from babel.numbers import is_currency

from clearway.errors import ProblemCode
from clearway.models.routing import TariffBasis
from clearway.schemas.navigation.pois import FUEL_TYPES
from clearway.services.csv_files import parse_choice, parse_degrees
from clearway.services.csv_problems import InvalidRowError
from clearway.services.geometry import Coordinate
from clearway.services.prices.files.price_file import FuelRecord, ParkingRecord, PriceFile
from clearway.services.prices.files.values import parse_amount, parse_update_time
from clearway.services.prices.plausibility import get_currency_range
from clearway.services.regions.manager import ActiveRegion
from clearway.services.tolls.tariffs import Tariff, normalize_facility

FUEL_COLUMNS = ("lat", "lng", "fuel_type", "price", "updated_at")
PARKING_COLUMNS = ("lat", "lng", "price_per_hour")
TOLL_COLUMNS = ("facility", "basis", "amount")
TARIFF_BASES: tuple[TariffBasis, ...] = get_args(TariffBasis.__value__)


def read_fuel_file(file: PriceFile, now: datetime, region: ActiveRegion) -> list[FuelRecord]:
    expected = get_currency_range(region.currency)

    def parse_row(row: dict[str, str]) -> FuelRecord:
        _check_local_currency(row, region)
        price = parse_amount("price", row["price"], region.currency, expected.maximum)
        if not expected.contains_price(price):
            raise InvalidRowError(
                ProblemCode.PRICE_OUT_OF_RANGE,
                column="price",
                value=row["price"],
                minimum=expected.minimum,
                maximum=expected.maximum,
                currency=region.currency,
            )
        return FuelRecord(
            _parse_coordinate(row),
            parse_choice("fuel_type", row["fuel_type"], FUEL_TYPES),
            price,
            parse_update_time("updated_at", row["updated_at"], now, region.time_zone),
        )

    return file.read_records(FUEL_COLUMNS, parse_row, ["currency"])


def read_parking_file(file: PriceFile, now: datetime, region: ActiveRegion) -> list[ParkingRecord]:
    def parse_row(row: dict[str, str]) -> ParkingRecord:
        _check_local_currency(row, region)
        time_text = row.get("updated_at") or now.isoformat()
        return ParkingRecord(
            _parse_coordinate(row),
            parse_amount("price_per_hour", row["price_per_hour"], region.currency),
            parse_update_time("updated_at", time_text, now, region.time_zone),
        )

    return file.read_records(PARKING_COLUMNS, parse_row, ["currency", "updated_at"])


def read_toll_file(file: PriceFile, region: ActiveRegion) -> list[Tariff]:
    def parse_row(row: dict[str, str]) -> Tariff:
        facility = normalize_facility(row["facility"])
        if not facility:
            raise InvalidRowError(ProblemCode.FACILITY_INVALID, column="facility")
        currency = row.get("currency", "").upper() or region.currency
        if not is_currency(currency):
            raise InvalidRowError(ProblemCode.CURRENCY_UNKNOWN, column="currency", value=currency)
        amount = parse_amount("amount", row["amount"], currency)
        if amount == 0:
            raise InvalidRowError(ProblemCode.AMOUNT_ZERO, column="amount")
        basis = parse_choice("basis", row["basis"], TARIFF_BASES)
        return Tariff(facility, basis, amount, currency)

    return file.read_records(TOLL_COLUMNS, parse_row, ["currency"])


def _parse_coordinate(row: dict[str, str]) -> Coordinate:
    return parse_degrees("lng", row["lng"], 180), parse_degrees("lat", row["lat"], 90)


def _check_local_currency(row: dict[str, str], region: ActiveRegion) -> None:
    currency = row.get("currency")
    if currency and currency.upper() != region.currency:
        raise InvalidRowError(
            ProblemCode.CURRENCY_NOT_LOCAL,
            column="currency",
            value=currency,
            currency=region.currency,
        )
