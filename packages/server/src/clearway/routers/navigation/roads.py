"""The road under a driver who has no route."""

from typing import Annotated

from fastapi import APIRouter, Query

from clearway.routers.navigation.dependencies import RoutingContextDep
from clearway.schemas.common import HeadingDeg, Latitude, Longitude
from clearway.schemas.navigation.roads import CurrentRoad
from clearway.services.routing.road_ahead import find_road_ahead

router = APIRouter(tags=["roads"])


@router.get("/roads/current")
def get_current_road(
    context: RoutingContextDep,
    lat: Latitude,
    lng: Longitude,
    heading_deg: Annotated[HeadingDeg | None, Query(alias="headingDeg")] = None,
) -> CurrentRoad:
    return CurrentRoad(road=find_road_ahead(context, (lng, lat), heading_deg))
