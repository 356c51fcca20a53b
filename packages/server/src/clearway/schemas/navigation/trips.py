"""Trips, from planning or Go to their end."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from clearway.schemas.common import ApiModel, LatLng, TextLine
from clearway.schemas.navigation.route_requests import Itinerary, PlannedTime, Stops

type TripStatus = Literal["planned", "active", "rerouted", "arrived", "cancelled"]
DistanceM = Annotated[int, Field(ge=0, le=20_000_000)]


class TripCreate(Itinerary):
    status: Literal["planned", "active"] = "active"
    destination_name: TextLine = ""
    eta_at: AwareDatetime
    distance_m: DistanceM
    route_id: UUID | None = None


class TripUpdate(PlannedTime):
    """Omitted and null fields keep their value. A new `departAt` or `arriveBy` clears the other."""

    status: TripStatus | None = None
    origin: LatLng | None = None
    destination: LatLng | None = None
    destination_name: TextLine | None = None
    stops: Stops | None = None
    avoid_tolls: bool | None = None
    avoid_highways: bool | None = None
    use_hov: bool | None = None
    eta_at: AwareDatetime | None = None
    distance_m: DistanceM | None = None
    route_id: UUID | None = None


class Trip(ApiModel):
    id: UUID
    user_id: UUID | None
    origin: LatLng
    destination: LatLng
    destination_name: str
    stops: list[LatLng]
    depart_at: datetime | None
    arrive_by: datetime | None
    avoid_tolls: bool
    avoid_highways: bool
    use_hov: bool
    status: TripStatus
    eta_at: datetime
    distance_m: int
    created_at: datetime
    ended_at: datetime | None


class TripList(ApiModel):
    trips: list[Trip]
