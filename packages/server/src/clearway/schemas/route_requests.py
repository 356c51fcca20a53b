"""Request bodies of the routing endpoints."""

from typing import Annotated

from pydantic import AwareDatetime, Field

from clearway.schemas.common import ApiModel, HeadingDeg, LanguageTag, LatLng

MAX_STOP_COUNT = 8

Stops = Annotated[list[LatLng], Field(max_length=MAX_STOP_COUNT)]


class Itinerary(ApiModel):
    origin: LatLng
    destination: LatLng
    stops: Stops = Field(default_factory=list)
    depart_at: AwareDatetime | None = None
    arrive_by: AwareDatetime | None = None
    avoid_tolls: bool = False
    avoid_highways: bool = False
    use_hov: bool = True


class RouteRequest(Itinerary):
    heading_deg: HeadingDeg | None = None
    language: LanguageTag = "en-US"
    """Language of `instruction` and of the spoken text."""


class RouteRefreshRequest(RouteRequest):
    """`origin` is the car's position and `stops` holds the stops still ahead."""

    offset_m: Annotated[float, Field(ge=0)]
    """The car's progress along the route that is refreshed."""
