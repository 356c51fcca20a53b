"""Users and the records that belong to their account."""

from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from clearway.models.base import Base, UuidPrimaryKey

OwnerId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)]


class UserRow(Base):
    """`email` is null between the deletion request and the purge."""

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


class SessionRow(Base):
    """A token is valid only while the row that it names exists."""

    __tablename__ = "sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    expires_at: Mapped[datetime] = mapped_column(index=True)


class SignInCodeRow(Base):
    """The newest code of an address. Both are stored as keyed hashes."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitRow(Base):
    __tablename__ = "rate_limits"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    window_ends_at: Mapped[datetime]


class SavedPlaceRow(Base):
    __tablename__ = "saved_places"
    __table_args__ = (
        CheckConstraint("kind IN ('home', 'work', 'custom')", name="kind"),
        CheckConstraint("char_length(label) BETWEEN 1 AND 40", name="label"),
        Index(None, "user_id", "kind", unique=True, postgresql_where=text("kind <> 'custom'")),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[OwnerId]
    label: Mapped[str]
    kind: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    address: Mapped[str]


class DeletionRequestRow(Base):
    __tablename__ = "deletion_requests"
    __table_args__ = (CheckConstraint("status IN ('pending', 'done')", name="status"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), unique=True
    )
    requested_at: Mapped[datetime]
    status: Mapped[str] = mapped_column(default="pending")
