"""The range within which a fuel price is plausible."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from decimal import Decimal
from statistics import median
from typing import NamedTuple, Self

from shapely import Point
from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.models.prices import FuelPriceRow
from clearway.models.regions import PoiRow
from clearway.schemas.navigation.pois import FUEL_TYPES, FuelType
from clearway.services.pois.proximity import is_poi_near

REFERENCE_RADIUS_M = 30_000
REFERENCE_MAX_AGE = timedelta(days=30)
SAME_FUEL_FACTOR = Decimal("1.4")
# LPG costs about 40% as much as petrol.
ANY_FUEL_FACTOR = Decimal(3)

# Loose upper bounds for the unit that a pump shows. They catch a misplaced decimal separator.
# fmt: off
MAX_FUEL_PRICE_BY_CURRENCY = {
    "AED": 12, "AUD": 7, "BRL": 25, "CAD": 6, "CHF": 6, "CLP": 4500, "CNY": 30, "CZK": 130,
    "DKK": 50, "EUR": 6, "GBP": 5, "HUF": 2000, "ILS": 25, "INR": 350, "ISK": 1000, "JPY": 600,
    "KRW": 6000, "MAD": 45, "MDL": 80, "MXN": 90, "NOK": 70, "NZD": 9, "PHP": 250, "PLN": 25,
    "RON": 30, "RSD": 650, "SEK": 70, "SGD": 10, "THB": 150, "TWD": 110, "USD": 15, "UYU": 280,
    "ZAR": 80,
}
# fmt: on
CURRENCY_RANGE_RATIO = 20


class PriceRange(NamedTuple):
    minimum: Decimal
    maximum: Decimal

    def contains_price(self, price: Decimal) -> bool:
        return self.minimum <= price <= self.maximum

    def intersect_range(self, other: Self) -> "PriceRange":
        return PriceRange(max(self.minimum, other.minimum), min(self.maximum, other.maximum))


def get_currency_range(currency: str) -> PriceRange:
    """Return an unbounded range for a currency without a known bound."""
    if maximum := MAX_FUEL_PRICE_BY_CURRENCY.get(currency):
        return PriceRange(Decimal(maximum) / CURRENCY_RANGE_RATIO, Decimal(maximum))
    return PriceRange(Decimal("0.001"), Decimal("Infinity"))


def load_plausible_ranges(
    session: Session, now: datetime, station: PoiRow, currency: str
) -> dict[FuelType, PriceRange]:
    """Derive each fuel type's range from the prices at and around `station`."""
    references = session.scalars(
        select(FuelPriceRow)
        .join(PoiRow, PoiRow.id == FuelPriceRow.poi_id)
        .where(
            FuelPriceRow.currency == currency,
            is_poi_near(Point(station.lng, station.lat), REFERENCE_RADIUS_M),
        )
    ).all()
    recent_references = [row for row in references if row.updated_at > now - REFERENCE_MAX_AGE]
    currency_range = get_currency_range(currency)

    def compute_range(fuel_type: FuelType) -> PriceRange:
        if rows := [row for row in recent_references if row.fuel_type == fuel_type]:
            # If the station's own price counted, each update would shift the range of the next.
            neighbor_rows = [row for row in rows if row.poi_id != station.id]
            return _widen_median(neighbor_rows or rows, SAME_FUEL_FACTOR)
        return _widen_median(references, ANY_FUEL_FACTOR) if references else currency_range

    return {
        fuel_type: compute_range(fuel_type).intersect_range(currency_range)
        for fuel_type in FUEL_TYPES
    }


def _widen_median(rows: Sequence[FuelPriceRow], factor: Decimal) -> PriceRange:
    median_price = median(row.price for row in rows)
    return PriceRange(median_price / factor, median_price * factor)
