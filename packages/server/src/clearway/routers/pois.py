"""Fuel, charging and parking."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from clearway.schemas.common import (
    Latitude,
    Longitude,
    TextLine,
)
from clearway.schemas.pois import FuelPriceUpdate, NearbyParkingList, Poi, PoiKind, RoutePoiList

router = APIRouter(tags=["pois"])


@router.get("/poi")
def list_route_pois(
    route: UUID,
    kind: PoiKind,
    offset_m: Annotated[float, Query(alias="offsetM", ge=0, allow_inf_nan=False)] = 0,
) -> RoutePoiList:
    raise NotImplementedError


@router.get("/poi/parking")
def list_nearby_parking(
    lat: Latitude,
    lng: Longitude,
    outside_zones: Annotated[bool, Query(alias="outsideZones")] = False,
) -> NearbyParkingList:
    raise NotImplementedError


@router.put("/poi/{poi_id}/fuel-prices")
def update_fuel_prices(poi_id: Annotated[TextLine, Path()], body: FuelPriceUpdate) -> Poi:
    raise NotImplementedError
