"""Combines mapped POIs with their stored prices."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy import any_, literal, select
from sqlalchemy.dialects.postgresql import ARRAY, TEXT
from sqlalchemy.orm import Session

from clearway.models.prices import FuelPriceRow, ParkingPriceRow
from clearway.models.regions import PoiRow
from clearway.schemas.navigation.pois import FUEL_TYPES, FuelPrice, Poi
from clearway.services.pois.tags import parse_connectors, parse_price_per_hour
from clearway.services.regions.osm.road_tags import get_car_access


def load_poi_details(session: Session, rows: Sequence[PoiRow], currency: str) -> list[Poi]:
    """Return one POI for each row. Prices in another currency do not compare, and are omitted."""
    fuel_prices = _load_fuel_prices(session, [row for row in rows if row.kind == "fuel"], currency)
    lots = [row for row in rows if row.kind == "parking"]
    hourly_prices = _load_hourly_prices(session, lots, currency)
    return [
        Poi(
            id=row.id,
            kind=row.kind,
            name=row.name,
            address=row.address,
            lat=row.lat,
            lng=row.lng,
            currency=currency,
            fuel_prices=fuel_prices[row.id] if row.kind == "fuel" else None,
            connectors=parse_connectors(row.tags) if row.kind == "ev" else None,
            price_per_hour=hourly_prices.get(row.id),
            is_customers_only=get_car_access(row.tags) == "customers",
        )
        for row in rows
    ]


def _load_fuel_prices(
    session: Session, stations: list[PoiRow], currency: str
) -> defaultdict[str, list[FuelPrice]]:
    rows = _load_price_rows(session, FuelPriceRow, stations, currency)
    prices = defaultdict(list)
    for row in sorted(rows, key=lambda row: FUEL_TYPES.index(row.fuel_type)):
        prices[row.poi_id].append(FuelPrice.model_validate(row))
    return prices


def _load_hourly_prices(
    session: Session, lots: list[PoiRow], currency: str
) -> dict[str, Decimal | None]:
    mapped_prices = {lot.id: parse_price_per_hour(lot.tags, currency) for lot in lots}
    rows = _load_price_rows(session, ParkingPriceRow, lots, currency)
    return mapped_prices | {row.poi_id: row.price for row in rows}


def _load_price_rows[Row: (FuelPriceRow, ParkingPriceRow)](
    session: Session, table: type[Row], pois: list[PoiRow], currency: str
) -> Sequence[Row]:
    if not pois:
        return []
    poi_ids = literal([poi.id for poi in pois], ARRAY(TEXT))
    query = select(table).where(table.poi_id == any_(poi_ids), table.currency == currency)
    return session.scalars(query).all()
