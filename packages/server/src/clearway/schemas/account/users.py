"""Sign-in, the user's profile and settings, and account deletion."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field

from clearway.schemas.account.passes import Pass
from clearway.schemas.account.places import SavedPlace
from clearway.schemas.common import ApiModel, CountryCode, Label, LanguageTag, TextLine, Units
from clearway.schemas.community.reports import Report, ReportType, VoteValue
from clearway.schemas.navigation.trips import Trip

type Role = Literal["driver", "moderator"]
SpeedOffsetPct = Annotated[int, Field(ge=0, le=20)]


def _reject_encoded_word(email: str) -> str:
    # Mail software decodes an RFC 2047 encoded word into another address, or into a line break.
    if "=?" in email:
        raise ValueError("email must not contain '=?'")
    return email


EmailAddress = Annotated[EmailStr, AfterValidator(_reject_encoded_word)]


class CodeRequest(ApiModel):
    email: EmailAddress
    language: LanguageTag = "en"


class SessionCreate(ApiModel):
    email: EmailAddress
    code: Annotated[str, Field(pattern=r"^[0-9]{6}$")]


class PrivacySettings(ApiModel):
    share_location: bool
    keep_history: bool
    anonymous_reports: bool


class Preferences(ApiModel):
    """App settings that follow the user to another phone."""

    appearance: Literal["system", "light", "dark"]
    language: Literal["system", "en", "es"]
    voice_language: LanguageTag
    sound_mode: Literal["on", "alerts", "muted"]
    disabled_alert_types: Annotated[list[ReportType], Field(max_length=11)]
    camera_alerts: bool
    avoid_tolls: bool
    avoid_highways: bool
    use_hov: bool
    car_display: bool


class User(PrivacySettings):
    id: UUID
    email: str
    display_name: str
    role: Role
    country: CountryCode | None
    """Chosen in Settings. It can only restrict the features of the current position."""
    units: Units
    voice_pack_id: str
    speed_offset_pct: int
    created_at: datetime
    preferences: Preferences | None
    """Null until a phone first uploads its settings."""


class UserUpdate(ApiModel):
    """Omitted and null fields keep their value, except that a null `country` clears it."""

    display_name: Label | None = None
    country: CountryCode | None = None
    units: Units | None = None
    voice_pack_id: TextLine | None = None
    speed_offset_pct: SpeedOffsetPct | None = None
    share_location: bool | None = None
    keep_history: bool | None = None
    anonymous_reports: bool | None = None
    preferences: Preferences | None = None


class SessionCreated(ApiModel):
    token: str
    user: User


class DeletionRequest(ApiModel):
    id: UUID
    user_id: UUID | None
    requested_at: datetime
    status: Literal["pending", "done"]


class Vote(ApiModel):
    report_id: UUID
    value: VoteValue
    created_at: datetime


class DataExport(ApiModel):
    user: User
    places: list[SavedPlace]
    passes: list[Pass]
    trips: list[Trip]
    reports: list[Report]
    votes: list[Vote]
    flagged_report_ids: list[UUID]
