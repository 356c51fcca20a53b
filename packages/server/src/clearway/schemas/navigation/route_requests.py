"""Request bodies of the routing endpoints."""

from datetime import datetime
from typing import Annotated, Self

from pydantic import AwareDatetime, Field, model_validator

from clearway.schemas.common import ApiModel, HeadingDeg, LanguageTag, LatLng

MAX_STOP_COUNT = 8

Stops = Annotated[list[LatLng], Field(max_length=MAX_STOP_COUNT)]


class PlannedTime(ApiModel):
    depart_at: AwareDatetime | None = None
    arrive_by: AwareDatetime | None = None

    @model_validator(mode="after")
    def check_single_planned_time(self) -> Self:
        if self.depart_at and self.arrive_by:
            raise ValueError("departAt and arriveBy are mutually exclusive")
        return self

    @property
    def planned_at(self) -> datetime | None:
        """None for a trip that starts now."""
        return self.depart_at or self.arrive_by


class Itinerary(PlannedTime):
    origin: LatLng
    destination: LatLng
    stops: Stops = Field(default_factory=list)
    avoid_tolls: bool = False
    avoid_highways: bool = False
    use_hov: bool = True

    @property
    def waypoints(self) -> list[LatLng]:
        return [self.origin, *self.stops, self.destination]


class RouteRequest(Itinerary):
    heading_deg: HeadingDeg | None = None
    language: LanguageTag = "en-US"
    """Language of `instruction` and of the spoken text."""


class RouteRefreshRequest(RouteRequest):
    """`origin` is the car's position and `stops` holds the stops still ahead."""

    offset_m: Annotated[float, Field(ge=0)]
    """The car's progress along the route that is refreshed."""
