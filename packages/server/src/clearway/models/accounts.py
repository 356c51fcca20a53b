"""Users and the records that belong to their account."""

from datetime import datetime
from typing import Any

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from clearway.models.base import Base, UuidPrimaryKey


class UserRow(Base):
    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("role IN ('driver', 'moderator')", name="role"),
        CheckConstraint("speed_offset_pct BETWEEN 0 AND 20", name="speed_offset_pct"),
    )

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str] = mapped_column(default="")
    role: Mapped[str] = mapped_column(default="driver")
    country: Mapped[str | None]
    units: Mapped[str] = mapped_column(default="metric")
    voice_pack_id: Mapped[str] = mapped_column(default="standard")
    speed_offset_pct: Mapped[int] = mapped_column(default=10)
    share_location: Mapped[bool] = mapped_column(default=False)
    keep_history: Mapped[bool] = mapped_column(default=False)
    anonymous_reports: Mapped[bool] = mapped_column(default=True)
    preferences: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    created_at: Mapped[datetime]
