"""Fuel stations, chargers and parking lots, and the import of their prices."""

from datetime import datetime
from decimal import Decimal
from typing import Annotated, Literal, get_args

from pydantic import AfterValidator, Field, WithJsonSchema

from clearway.schemas.common import ApiModel, LatLng

type PoiKind = Literal["fuel", "ev", "parking"]
type FuelType = Literal["petrol", "petrol_premium", "diesel", "diesel_premium", "lpg", "cng"]
type PriceImportKind = Literal["fuel", "parking", "tolls"]

FUEL_TYPES: tuple[FuelType, ...] = get_args(FuelType.__value__)

# A decimal string, without the trailing zeros of a database column.
Price = Annotated[
    Decimal,
    AfterValidator(lambda price: Decimal(f"{price.normalize():f}")),
    WithJsonSchema({"type": "string"}),
]


class FuelPrice(ApiModel):
    fuel_type: FuelType
    price: Price
    currency: str
    updated_at: datetime


class Connector(ApiModel):
    type: str
    """Display name, such as "CCS2"."""
    kw: int | None


class Poi(ApiModel):
    id: str
    kind: PoiKind
    name: str
    """Empty when the map has no name, brand or operator for it."""
    address: str
    lat: float
    lng: float
    currency: str
    fuel_prices: list[FuelPrice] | None
    connectors: list[Connector] | None
    price_per_hour: Price | None
    """Null when unknown, and zero when parking is free."""
    is_customers_only: bool


class RoutePoi(Poi):
    detour_duration_s: int
    distance_ahead_m: int


class RoutePoiList(ApiModel):
    pois: list[RoutePoi]


class NearbyParking(Poi):
    walking_distance_m: int
    """An estimate from the straight-line distance."""


class NearbyParkingList(ApiModel):
    pois: list[NearbyParking]


class FuelPriceInput(ApiModel):
    fuel_type: FuelType
    price: Annotated[Decimal, Field(gt=0, max_digits=10, decimal_places=3)]


class FuelPriceUpdate(ApiModel):
    position: LatLng
    """The driver's position, which must be near the station."""
    prices: Annotated[list[FuelPriceInput], Field(min_length=1, max_length=6)]


class PriceImportSummary(ApiModel):
    imported_count: int
    unchanged_count: int
    """Rows for which the same or a newer price is stored."""
    skipped_count: int
    """Valid rows that match nothing in the imported region, or are for an unlisted product."""
