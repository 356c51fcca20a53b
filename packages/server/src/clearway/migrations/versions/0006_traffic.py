"""Create the tables for traffic."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0006"
down_revision = "0005"


def create_edge_columns() -> list[sa.Column[Any]]:
    return [
        sa.Column("region_id", sa.Uuid, primary_key=True),
        sa.Column("edge_id", sa.BigInteger, primary_key=True),
        sa.Column("shape", sa.Text, nullable=False),
        sa.Column("road_class", sa.Text, nullable=False),
        sa.Column("engine_speed_kph", sa.SmallInteger, nullable=False),
    ]


def create_report_id_column() -> sa.Column[Any]:
    return sa.Column(
        "report_id", sa.Uuid, sa.ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )


def upgrade() -> None:
    op.create_table(
        "edge_traversals",
        *create_edge_columns(),
        sa.Column("driver_hash", sa.Text, primary_key=True),
        sa.Column("edge_length_m", sa.Double, nullable=False),
        sa.Column("transition_s", sa.Double, nullable=False),
        sa.Column("start_m", sa.Double, nullable=False),
        sa.Column("end_m", sa.Double, nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "edge_history",
        *create_edge_columns(),
        sa.Column("hour_of_week", sa.SmallInteger, primary_key=True),
        sa.Column("traversal_count", sa.Double, nullable=False),
        sa.Column("observed_s", sa.Double, nullable=False),
        sa.Column("engine_s", sa.Double, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("hour_of_week BETWEEN 0 AND 167", name="hour_of_week"),
    )
    op.create_table(
        "imported_traces",
        sa.Column("fingerprint", sa.Text, primary_key=True),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
    )
    op.create_table(
        "report_stretches",
        create_report_id_column(),
        sa.Column("region_id", sa.Uuid, nullable=False),
        sa.Column("spans", JSONB, nullable=False),
    )
    op.create_table(
        "closure_passages",
        create_report_id_column(),
        sa.Column("driver_hash", sa.Text, primary_key=True),
        sa.Column("passed_at", sa.DateTime(timezone=True), nullable=False),
    )
