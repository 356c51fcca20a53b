"""Invented fuel and parking prices for the demo region."""

import random
from datetime import datetime, timedelta
from decimal import Decimal

from sqlalchemy import select

from clearway.models.prices import FuelPriceRow, ParkingPriceRow
from clearway.models.regions import PoiRow
from clearway.runtime import Runtime
from clearway.schemas.navigation.pois import FuelType
from dev.seed_routing import DEMO_COUNTRY

CURRENCY = "UYU"
BASE_FUEL_PRICES: dict[FuelType, Decimal] = {
    "petrol": Decimal("76.50"),
    "petrol_premium": Decimal("79.90"),
    "diesel": Decimal("48.90"),
    "diesel_premium": Decimal("56.50"),
}
UNPRICED_SHARE = 0.15
OUTDATED_SHARE = 0.25


def seed_prices(runtime: Runtime) -> None:
    """Price most POIs that have no stored price yet. A POI always gets the same amounts."""
    if runtime.regions.get_active().country != DEMO_COUNTRY:
        return
    now = runtime.clock()
    priced_ids = select(FuelPriceRow.poi_id).union(select(ParkingPriceRow.poi_id))
    with runtime.session_factory.begin() as session:
        for poi in session.scalars(select(PoiRow).where(PoiRow.id.not_in(priced_ids))).all():
            rng = random.Random(poi.id)
            if rng.random() < UNPRICED_SHARE:
                continue
            if poi.kind == "fuel":
                session.add_all(_create_fuel_prices(poi, now, rng))
            elif poi.kind == "parking" and poi.tags.get("fee") != "no":
                price = Decimal(rng.randrange(70, 190, 10))
                session.add(
                    ParkingPriceRow(poi_id=poi.id, price=price, currency=CURRENCY, updated_at=now)
                )


def _create_fuel_prices(station: PoiRow, now: datetime, rng: random.Random) -> list[FuelPriceRow]:
    age_hours = rng.uniform(80, 240) if rng.random() < OUTDATED_SHARE else rng.uniform(0.2, 20)
    return [
        FuelPriceRow(
            poi_id=station.id,
            fuel_type=fuel_type,
            price=base_price + Decimal(rng.randrange(30)) / 10,
            currency=CURRENCY,
            updated_at=now - timedelta(hours=age_hours),
        )
        for fuel_type, base_price in BASE_FUEL_PRICES.items()
    ]
