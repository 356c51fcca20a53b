"""Community reports, votes and moderation."""

from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from clearway.schemas.common import ApiModel, HeadingDeg, Latitude, Longitude

type ReportType = Literal[
    "accident",
    "hazard",
    "roadworks",
    "police",
    "camera_speed",
    "camera_redlight",
    "closure",
    "traffic_jam",
    "weather",
    "emergency_vehicle",
    "railway_crossing",
]
type ReportSubtype = Literal[
    "minor",
    "major",
    "pothole",
    "object",
    "stopped_vehicle",
    "animal",
    "speed_bump",
    "sharp_curve",
    "visible",
    "hidden",
    "moderate",
    "heavy",
    "standstill",
    "fog",
    "flood",
    "ice",
    "hail",
]
type ReportLane = Literal["left", "center", "right", "shoulder", "opposite"]
type ReportStatus = Literal["active", "expired", "flagged", "removed"]
type VoteValue = Literal["up", "down"]

SUBTYPES_BY_TYPE: dict[ReportType, tuple[ReportSubtype, ...]] = {
    "accident": ("minor", "major"),
    "hazard": ("pothole", "object", "stopped_vehicle", "animal", "speed_bump", "sharp_curve"),
    "police": ("visible", "hidden"),
    "traffic_jam": ("moderate", "heavy", "standstill"),
    "weather": ("fog", "flood", "ice", "hail"),
}


class ReportCreate(ApiModel):
    type: ReportType
    lat: Latitude
    lng: Longitude
    heading_deg: HeadingDeg
    subtype: ReportSubtype | None = None
    lane: ReportLane | None = None
    """`opposite` places the report on the oncoming side: the server reverses the heading."""
    is_heading_known: bool = True
    """False when the phone has not moved yet. The report then applies in both directions."""
    age_s: Annotated[float, Field(ge=0)] = 0
    """Seconds since the driver observed it, for a report that was queued offline."""
    idempotency_key: Annotated[str, Field(pattern=r"^[\x21-\x7e]{1,64}$")] | None = None

    @model_validator(mode="after")
    def check_subtype(self) -> Self:
        if self.subtype is not None and self.subtype not in SUBTYPES_BY_TYPE.get(self.type, ()):
            raise ValueError(f"subtype {self.subtype!r} does not belong to type {self.type!r}")
        return self


class Report(ApiModel):
    id: UUID
    type: ReportType
    subtype: ReportSubtype | None
    lane: ReportLane | None
    lat: float
    lng: float
    heading_deg: int
    """Direction of the traffic that the report affects."""
    is_bidirectional: bool
    road_name: str | None
    created_at: datetime
    expires_at: datetime | None
    up_votes: int
    down_votes: int
    status: ReportStatus
    reporter_count: int
    reporter_name: str | None
    """Null unless the first reporter turned `anonymousReports` off."""


class ReportDetail(Report):
    """A report together with the caller's own relation to it."""

    is_own: bool
    own_vote: VoteValue | None
    has_flagged: bool


class ReportList(ApiModel):
    reports: list[Report]
    is_truncated: bool
    """True when the area holds more reports than one response returns."""


class VoteCreate(ApiModel):
    value: VoteValue


class FlaggedReport(Report):
    flag_count: int


class ModerationQueue(ApiModel):
    reports: list[FlaggedReport]


class ModerationDecision(ApiModel):
    action: Literal["keep", "remove"]
    """Keeping a closure also confirms it."""
