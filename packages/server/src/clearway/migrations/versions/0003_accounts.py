"""Create the tables for accounts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, unique=True),
        sa.Column("display_name", sa.Text, nullable=False),
        sa.Column("role", sa.Text, nullable=False),
        sa.Column("country", sa.Text),
        sa.Column("units", sa.Text, nullable=False),
        sa.Column("voice_pack_id", sa.Text, nullable=False),
        sa.Column("speed_offset_pct", sa.Integer, nullable=False),
        sa.Column("share_location", sa.Boolean, nullable=False),
        sa.Column("keep_history", sa.Boolean, nullable=False),
        sa.Column("anonymous_reports", sa.Boolean, nullable=False),
        sa.Column("preferences", JSONB),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("role IN ('driver', 'moderator')", name="role"),
        sa.CheckConstraint("speed_offset_pct BETWEEN 0 AND 20", name="speed_offset_pct"),
    )
