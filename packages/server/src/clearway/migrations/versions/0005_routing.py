"""Create the tables for trips, routes, passes and tolls."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "trips",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), index=True),
        sa.Column("origin", JSONB, nullable=False),
        sa.Column("destination", JSONB, nullable=False),
        sa.Column("destination_name", sa.Text, nullable=False),
        sa.Column("stops", JSONB, nullable=False),
        sa.Column("depart_at", sa.DateTime(timezone=True)),
        sa.Column("arrive_by", sa.DateTime(timezone=True)),
        sa.Column("avoid_tolls", sa.Boolean, nullable=False),
        sa.Column("avoid_highways", sa.Boolean, nullable=False),
        sa.Column("use_hov", sa.Boolean, nullable=False),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("eta_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("distance_m", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), index=True),
        sa.CheckConstraint(
            "status IN ('planned', 'active', 'rerouted', 'arrived', 'cancelled')", name="status"
        ),
        sa.CheckConstraint(
            "(ended_at IS NOT NULL) = (status IN ('arrived', 'cancelled'))", name="ended_at"
        ),
    )
    op.create_table(
        "routes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, sa.ForeignKey("users.id", ondelete="CASCADE"), index=True),
        sa.Column("trip_id", sa.Uuid, sa.ForeignKey("trips.id", ondelete="CASCADE"), index=True),
        sa.Column("leg_polylines", ARRAY(sa.Text), nullable=False),
        sa.Column("avoid_tolls", sa.Boolean, nullable=False),
        sa.Column("avoid_highways", sa.Boolean, nullable=False),
        sa.Column("uses_hov", sa.Boolean, nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False, index=True),
    )
    op.create_table(
        "passes",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column(
            "user_id",
            sa.Uuid,
            sa.ForeignKey("users.id", ondelete="CASCADE"),
            nullable=False,
            index=True,
        ),
        sa.Column("kind", sa.Text, nullable=False),
        sa.Column("region", sa.Text, nullable=False),
        sa.Column("label", sa.Text, nullable=False),
        sa.Column("valid_until", sa.Date),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("kind IN ('hov', 'vignette', 'zone')", name="kind"),
    )
    op.create_table(
        "vignette_schemes",
        sa.Column("region", sa.Text, primary_key=True),
        sa.Column("country", sa.Text, nullable=False),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("road_names", ARRAY(sa.Text), nullable=False),
    )
    op.create_table(
        "toll_tariffs",
        sa.Column("country", sa.Text, primary_key=True),
        sa.Column("facility", sa.Text, primary_key=True),
        sa.Column("basis", sa.Text, nullable=False),
        sa.Column("amount", sa.Numeric(12, 4), nullable=False),
        sa.Column("currency", sa.Text, nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("basis IN ('flat', 'per_km')", name="basis"),
        sa.CheckConstraint("amount > 0", name="amount"),
    )
