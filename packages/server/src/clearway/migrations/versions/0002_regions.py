"""Create the tables for regions."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography, Geometry
from sqlalchemy.dialects.postgresql import ARRAY, JSONB, TSVECTOR

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "regions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("country", sa.Text, nullable=False),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("west", sa.Double, nullable=False),
        sa.Column("south", sa.Double, nullable=False),
        sa.Column("east", sa.Double, nullable=False),
        sa.Column("north", sa.Double, nullable=False),
        sa.Column("center_lat", sa.Double, nullable=False),
        sa.Column("center_lng", sa.Double, nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_index("uq_regions_single_row", "regions", [sa.text("(true)")], unique=True)
    op.create_table(
        "pois",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("tags", JSONB, nullable=False),
        *_create_point_columns(),
    )
    op.create_table(
        "hazards",
        sa.Column("id", sa.Text, primary_key=True),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("heading_deg", sa.Integer),
        *_create_point_columns(),
    )
    op.create_table(
        "zones",
        sa.Column("key", sa.Text, primary_key=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column(
            "polygon", Geometry("MULTIPOLYGON", srid=4326, spatial_index=False), nullable=False
        ),
    )
    op.create_table(
        "toll_ways",
        sa.Column("way_id", sa.BigInteger, primary_key=True, autoincrement=False),
        *_create_toll_columns(),
    )
    op.create_table(
        "toll_points",
        sa.Column("node_id", sa.BigInteger, primary_key=True, autoincrement=False),
        *_create_toll_columns(),
        *_create_point_columns(),
    )
    op.create_table(
        "turn_lanes",
        sa.Column("way_id", sa.BigInteger, primary_key=True),
        sa.Column("is_forward", sa.Boolean, primary_key=True),
        sa.Column("turn_lanes", sa.Text, nullable=False),
    )
    for table_name in ("pois", "hazards", "toll_points"):
        op.create_index(None, table_name, ["position"], postgresql_using="gist")
    _create_search_tables()


def _create_search_tables() -> None:
    op.create_table(
        "places",
        sa.Column("id", sa.Integer, primary_key=True, autoincrement=False),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("address", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column("importance", sa.Double, nullable=False),
        sa.Column("normalized_names", ARRAY(sa.Text), nullable=False),
        sa.Column("normalized_context", sa.Text, nullable=False),
        sa.Column("terms", TSVECTOR, nullable=False),
        sa.Column("shape", Geography(srid=4326, spatial_index=False)),
    )
    op.create_index(None, "places", ["terms"], postgresql_using="gin")
    op.create_index(None, "places", ["shape"], postgresql_using="gist")
    op.create_table(
        "house_numbers",
        sa.Column("street_id", sa.Integer, primary_key=True),
        sa.Column("normalized_number", sa.Text, primary_key=True),
        sa.Column("number", sa.Text, nullable=False),
        sa.Column("numeric_part", sa.Integer, nullable=False),
        sa.Column("locality", sa.Text, nullable=False),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
    )
    op.create_table(
        "search_terms",
        sa.Column("term", sa.Text(collation="C"), primary_key=True),
        sa.Column("place_count", sa.Integer, nullable=False),
    )


def _create_point_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column(
            "position",
            Geography("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_Point(lng, lat, 4326)::geography", persisted=True),
            nullable=False,
        ),
    ]


def _create_toll_columns() -> list[sa.Column[str]]:
    return [sa.Column(name, sa.Text) for name in ("name", "ref", "operator", "charge")]
