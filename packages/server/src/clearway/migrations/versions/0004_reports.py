"""Create the tables for reports and the default country rules."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    is_open = sa.text("ended_at IS NULL")
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, index=True),
        sa.Column("reporter_name", sa.Text),
        sa.Column("reporter_count", sa.Integer, nullable=False),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("subtype", sa.Text),
        sa.Column("lane", sa.Text),
        sa.Column("lat", sa.Double, nullable=False),
        sa.Column("lng", sa.Double, nullable=False),
        sa.Column(
            "position",
            Geometry("POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_Point(lng, lat, 4326)", persisted=True),
            nullable=False,
        ),
        sa.Column("heading_deg", sa.Integer, nullable=False),
        sa.Column("is_bidirectional", sa.Boolean, nullable=False),
        sa.Column("road_name", sa.Text),
        sa.Column("way_id", sa.BigInteger),
        sa.Column("country", sa.Text),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("up_votes", sa.Integer, nullable=False),
        sa.Column("down_votes", sa.Integer, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True)),
        sa.Column("ended_at", sa.DateTime(timezone=True)),
        sa.Column("confirmed_at", sa.DateTime(timezone=True)),
        sa.Column("is_moderator_confirmed", sa.Boolean, nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="SET NULL"),
        sa.CheckConstraint("status IN ('active', 'flagged', 'expired', 'removed')", name="status"),
        sa.CheckConstraint(
            "(ended_at IS NULL) = (status IN ('active', 'flagged'))", name="ended_at"
        ),
        sa.CheckConstraint("heading_deg BETWEEN 0 AND 359", name="heading_deg"),
        sa.Index(None, "position", postgresql_using="gist", postgresql_where=is_open),
        sa.Index(None, "type", postgresql_where=is_open),
        sa.Index(None, "expires_at", postgresql_where=is_open),
    )
    _create_participation_table(
        "report_observations",
        sa.Column("observed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("idempotency_key", sa.Text),
        sa.UniqueConstraint("user_id", "idempotency_key"),
    )
    _create_participation_table(
        "report_votes",
        sa.Column("value", sa.Text, nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("value IN ('up', 'down')", name="value"),
    )
    _create_participation_table(
        "report_flags", sa.Column("is_reviewed", sa.Boolean, nullable=False)
    )
    feature_availability = op.create_table(
        "feature_availability",
        sa.Column("country", sa.Text, primary_key=True),
        sa.Column("feature", sa.Text, primary_key=True),
        sa.Column("enabled", sa.Boolean, nullable=False),
    )
    op.bulk_insert(
        feature_availability,
        [
            {"country": country, "feature": feature, "enabled": False}
            for country in ("CH", "CY", "DE", "FR", "MK", "TR")
            for feature in ("camera_alerts", "police_alerts")
        ],
    )


def _create_participation_table(name: str, *items: sa.schema.SchemaItem) -> None:
    """Create a table with at most one row per report and user."""
    op.create_table(
        name,
        sa.Column("report_id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, primary_key=True, index=True),
        sa.ForeignKeyConstraint(["report_id"], ["reports.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], ondelete="CASCADE"),
        *items,
    )
