"""Trips, stored routes, passes, vignette schemes and toll tariffs."""

from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from clearway.models.accounts import OwnerId
from clearway.models.base import Base, UuidPrimaryKey
from clearway.schemas.account.passes import PassKind
from clearway.schemas.navigation.trips import TripStatus

type TariffBasis = Literal["flat", "per_km"]

# Null for a guest, whose only proof of ownership is the row's random id.
OptionalOwnerId = Annotated[
    UUID | None, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
]


class TripRow(Base):
    __tablename__ = "trips"
    __table_args__ = (
        CheckConstraint(
            "status IN ('planned', 'active', 'rerouted', 'arrived', 'cancelled')", name="status"
        ),
        CheckConstraint(
            "(ended_at IS NOT NULL) = (status IN ('arrived', 'cancelled'))", name="ended_at"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OptionalOwnerId]
    origin: Mapped[dict[str, float]] = mapped_column(JSONB)
    destination: Mapped[dict[str, float]] = mapped_column(JSONB)
    destination_name: Mapped[str]
    stops: Mapped[list[dict[str, float]]] = mapped_column(JSONB)
    depart_at: Mapped[datetime | None]
    arrive_by: Mapped[datetime | None]
    avoid_tolls: Mapped[bool]
    avoid_highways: Mapped[bool]
    use_hov: Mapped[bool]
    status: Mapped[TripStatus] = mapped_column(Text)
    eta_at: Mapped[datetime]
    distance_m: Mapped[int]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    ended_at: Mapped[datetime | None] = mapped_column(index=True)


class RouteRow(Base):
    """A route that was offered, kept so that it can be refreshed and searched for stops."""

    __tablename__ = "routes"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OptionalOwnerId]
    trip_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("trips.id", ondelete="CASCADE"), index=True
    )
    leg_polylines: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """One geometry for each pair of consecutive waypoints."""
    avoid_tolls: Mapped[bool]
    avoid_highways: Mapped[bool]
    uses_hov: Mapped[bool]
    last_used_at: Mapped[datetime] = mapped_column(index=True)


class PassRow(Base):
    __tablename__ = "passes"
    __table_args__ = (CheckConstraint("kind IN ('hov', 'vignette', 'zone')", name="kind"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    kind: Mapped[PassKind] = mapped_column(Text)
    region: Mapped[str]
    label: Mapped[str]
    valid_until: Mapped[date | None]
    created_at: Mapped[datetime]


class VignetteSchemeRow(Base):
    """A vignette for named roads, in addition to the built-in national ones."""

    __tablename__ = "vignette_schemes"

    region: Mapped[str] = mapped_column(primary_key=True)
    """The part of the pass type after `vignette:`."""
    country: Mapped[str]
    name: Mapped[str]
    road_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    """Exact `name` or `ref` values of the roads that need the vignette."""


class TollTariffRow(Base):
    """A car's toll. The key holds no id of an import, so the tariff survives the next one."""

    __tablename__ = "toll_tariffs"
    __table_args__ = (
        CheckConstraint("basis IN ('flat', 'per_km')", name="basis"),
        CheckConstraint("amount > 0", name="amount"),
    )

    country: Mapped[str] = mapped_column(primary_key=True)
    facility: Mapped[str] = mapped_column(primary_key=True)
    """A normalized OpenStreetMap id (`w123`, `n456`), name, ref or operator."""
    basis: Mapped[TariffBasis] = mapped_column(Text)
    amount: Mapped[Decimal] = mapped_column(Numeric(12, 4))
    currency: Mapped[str]
    updated_at: Mapped[datetime]
