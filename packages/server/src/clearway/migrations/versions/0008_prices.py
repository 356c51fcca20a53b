"""Create the tables for fuel and parking prices."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.create_table(
        "fuel_prices",
        sa.Column("poi_id", sa.Text, primary_key=True),
        sa.Column("fuel_type", sa.Text, primary_key=True),
        sa.Column("price", sa.Numeric(12, 4), nullable=False),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price > 0", name="price"),
    )
    op.create_table(
        "parking_prices",
        sa.Column("poi_id", sa.Text, primary_key=True),
        sa.Column("price", sa.Numeric(12, 4), nullable=False),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("price >= 0", name="price"),
    )
