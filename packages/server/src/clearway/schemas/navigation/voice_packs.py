"""Recorded voice packs."""

from uuid import UUID

from clearway.schemas.common import ApiModel


class VoiceClip(ApiModel):
    key: str
    """`maneuver_<Maneuver>`, `alert_<ReportType or HazardKind>`, `rerouting`, `faster_route`,
    `speeding` or `gps_lost`."""
    path: str
    """Download path relative to the API's address; it ends with the audio file's extension."""


class VoicePack(ApiModel):
    id: UUID
    name: str
    language: str
    size_bytes: int
    clips: list[VoiceClip]


class VoicePackList(ApiModel):
    voice_packs: list[VoicePack]
