"""The road under a driver who has no route."""

from typing import Annotated

from fastapi import APIRouter, Query

from clearway.schemas.common import (
    HeadingDeg,
    Latitude,
    Longitude,
)
from clearway.schemas.roads import CurrentRoad

router = APIRouter(tags=["roads"])


@router.get("/roads/current")
def get_current_road(
    lat: Latitude,
    lng: Longitude,
    heading_deg: Annotated[HeadingDeg | None, Query(alias="headingDeg")] = None,
) -> CurrentRoad:
    raise NotImplementedError
