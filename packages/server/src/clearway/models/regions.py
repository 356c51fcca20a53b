"""The imported road region and the map features in it.

An import replaces every row of these tables in one transaction, so they always describe one
region. Data that must survive an import refers to them by OpenStreetMap id, without a foreign key.
"""

from datetime import datetime

from geoalchemy2 import Geography, Geometry, WKBElement
from sqlalchemy import BigInteger, Computed, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from clearway.models.base import Base, UuidPrimaryKey
from clearway.schemas.navigation.pois import PoiKind
from clearway.schemas.navigation.roads import HazardKind


class RegionRow(Base):
    __tablename__ = "regions"
    __table_args__ = (Index("uq_regions_single_row", text("(true)"), unique=True),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    country: Mapped[str]
    time_zone: Mapped[str]
    west: Mapped[float]
    south: Mapped[float]
    east: Mapped[float]
    north: Mapped[float]
    center_lat: Mapped[float]
    center_lng: Mapped[float]
    imported_at: Mapped[datetime]


class _PointFeature:
    lat: Mapped[float]
    lng: Mapped[float]
    position: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
        deferred=True,
    )


class PoiRow(_PointFeature, Base):
    """A public fuel station, charger or parking lot."""

    __tablename__ = "pois"
    __table_args__ = (Index(None, "position", postgresql_using="gist"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    """The OpenStreetMap type and id, such as `n123` or `w456`."""
    kind: Mapped[PoiKind] = mapped_column(Text)
    name: Mapped[str]
    """Empty when the map has no name, brand or operator."""
    address: Mapped[str]
    tags: Mapped[dict[str, str]] = mapped_column(JSONB)


class HazardRow(_PointFeature, Base):
    """A fixed camera, speed bump or level crossing."""

    __tablename__ = "hazards"
    __table_args__ = (Index(None, "position", postgresql_using="gist"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    """The kind and the OpenStreetMap id, such as `speed_bump:n123`."""
    kind: Mapped[HazardKind] = mapped_column(Text)
    heading_deg: Mapped[int | None]
    """The direction of travel that it affects; null for every direction."""


class ZoneRow(Base):
    """A low emission zone or limited traffic zone."""

    __tablename__ = "zones"

    key: Mapped[str] = mapped_column(primary_key=True)
    """The country and the name, such as `UY-centro-low-emission-zone`."""
    name: Mapped[str]
    polygon: Mapped[WKBElement] = mapped_column(
        Geometry("MULTIPOLYGON", srid=4326, spatial_index=False)
    )


class _TollFacts:
    name: Mapped[str | None]
    ref: Mapped[str | None]
    operator: Mapped[str | None]
    charge: Mapped[str | None]
    """The unparsed `charge:motorcar` or `charge` tag."""


class TollWayRow(_TollFacts, Base):
    """A road on which cars pay a toll."""

    __tablename__ = "toll_ways"

    way_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)


class TollPointRow(_TollFacts, _PointFeature, Base):
    """A toll booth or gantry."""

    __tablename__ = "toll_points"
    __table_args__ = (Index(None, "position", postgresql_using="gist"),)

    node_id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)


class TurnLaneRow(Base):
    """The lanes of a road in one direction of travel."""

    __tablename__ = "turn_lanes"

    way_id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    is_forward: Mapped[bool] = mapped_column(primary_key=True)
    turn_lanes: Mapped[str]
    """The unparsed tag, such as `left|through;right`."""


class PlaceRow(Base):
    """A search result: a street, a locality or a named feature."""

    __tablename__ = "places"
    __table_args__ = (
        Index(None, "terms", postgresql_using="gin"),
        Index(None, "shape", postgresql_using="gist"),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    kind: Mapped[str]
    """A key of `services.search.vocabulary.place_kinds.PLACE_KINDS`."""
    name: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    importance: Mapped[float]
    """From 0 to 1."""
    normalized_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    normalized_context: Mapped[str]
    """Other words that may appear in a query, such as the street and the city."""
    terms: Mapped[str] = mapped_column(TSVECTOR)
    shape: Mapped[WKBElement | None] = mapped_column(Geography(srid=4326, spatial_index=False))
    """Only streets have one."""


class HouseNumberRow(Base):
    __tablename__ = "house_numbers"

    street_id: Mapped[int] = mapped_column(primary_key=True)
    """A `PlaceRow.id`. It has no foreign key, whose check on each row would slow the import."""
    normalized_number: Mapped[str] = mapped_column(primary_key=True)
    number: Mapped[str]
    numeric_part: Mapped[int]
    locality: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]


class SearchTermRow(Base):
    """A word or word prefix that occurs in `PlaceRow.terms`."""

    __tablename__ = "search_terms"

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    place_count: Mapped[int]
