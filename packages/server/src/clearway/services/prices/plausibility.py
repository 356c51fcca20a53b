"""The range within which a fuel price is plausible."""

from datetime import datetime, timedelta
from decimal import Decimal
from statistics import median
from typing import NamedTuple

from shapely import Point
from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.models.prices import FuelPriceRow
from clearway.models.regions import PoiRow
from clearway.schemas.pois import FUEL_TYPES, FuelType
from clearway.services.pois.proximity import is_poi_near

REFERENCE_RADIUS_M = 30_000
REFERENCE_MAX_AGE = timedelta(days=30)
SAME_FUEL_FACTOR = Decimal("1.4")
# LPG costs about 40% as much as petrol.
ANY_FUEL_FACTOR = Decimal(3)

# Loose upper bounds for the unit that a pump shows. They catch a misplaced decimal separator.
# fmt: off
MAX_FUEL_PRICE_BY_CURRENCY = {
    "AUD": 7, "BRL": 25, "CAD": 6, "CHF": 6, "CZK": 130, "DKK": 50, "EUR": 6, "GBP": 5,
    "ILS": 25, "INR": 350, "JPY": 600, "MXN": 90, "NOK": 70, "NZD": 9, "PLN": 25, "RON": 30,
    "SEK": 70, "USD": 15, "UYU": 280, "ZAR": 80,
}
# fmt: on
CURRENCY_RANGE_RATIO = 20


class PriceRange(NamedTuple):
    minimum: Decimal
    maximum: Decimal

    def contains_price(self, price: Decimal) -> bool:
        return self.minimum <= price <= self.maximum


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

    def compute_range(fuel_type: FuelType) -> PriceRange:
        if prices := [row.price for row in recent_references if row.fuel_type == fuel_type]:
            return _widen_median(prices, SAME_FUEL_FACTOR)
        if references:
            return _widen_median([row.price for row in references], ANY_FUEL_FACTOR)
        return get_currency_range(currency)

    return {fuel_type: compute_range(fuel_type) for fuel_type in FUEL_TYPES}


def _widen_median(prices: list[Decimal], factor: Decimal) -> PriceRange:
    median_price = median(prices)
    return PriceRange(median_price / factor, median_price * factor)
