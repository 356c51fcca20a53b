"""Probe uploads and the traffic layer of the map."""

from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from clearway.schemas.common import ApiModel, LatLng

MAX_PROBE_FIX_COUNT = 600
MAX_SEGMENT_COUNT = 1500

type TrafficLevel = Literal["free", "slow", "heavy", "standstill", "closed"]


class ProbeFix(LatLng):
    recorded_at: AwareDatetime


class ProbeBatch(ApiModel):
    fixes: Annotated[list[ProbeFix], Field(min_length=2, max_length=MAX_PROBE_FIX_COUNT)]


class TrafficSegment(ApiModel):
    geometry: str
    """Encoded polyline with precision 6, in the direction of travel."""
    level: TrafficLevel


class TrafficLayer(ApiModel):
    segments: list[TrafficSegment]
    """At most 1,500. In an area with more, the longest and most severe ones."""
