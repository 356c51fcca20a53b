"""Fuel and parking prices. `poi_id` has no foreign key, so prices survive a region import."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import CheckConstraint, Numeric, Text
from sqlalchemy.orm import Mapped, mapped_column

from clearway.models.base import Base
from clearway.schemas.navigation.pois import FuelType


class _PriceColumns:
    poi_id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    price: Mapped[Decimal] = mapped_column(Numeric(12, 4))
    currency: Mapped[str]
    updated_at: Mapped[datetime]
    """When the price was observed, which can be long before it was stored."""


class FuelPriceRow(_PriceColumns, Base):
    """The price of the unit that the station sells, such as a liter or a gallon."""

    __tablename__ = "fuel_prices"
    __table_args__ = (CheckConstraint("price > 0", name="price"),)

    fuel_type: Mapped[FuelType] = mapped_column(Text, primary_key=True)


class ParkingPriceRow(_PriceColumns, Base):
    """The price of one hour. Zero means free."""

    __tablename__ = "parking_prices"
    __table_args__ = (CheckConstraint("price >= 0", name="price"),)
