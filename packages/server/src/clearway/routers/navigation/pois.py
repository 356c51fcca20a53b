"""Fuel, charging and parking."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from clearway.errors import ErrorCode, InvalidInputError
from clearway.routers.authorization import UserDep
from clearway.routers.dependencies import NowDep, RuntimeDep, SessionDep
from clearway.routers.navigation.dependencies import RoutingContextDep, hold_search_slot
from clearway.schemas.common import Latitude, Longitude, TextLine
from clearway.schemas.navigation.pois import (
    FuelPriceUpdate,
    NearbyParkingList,
    Poi,
    PoiKind,
    RoutePoiList,
)
from clearway.services.pois import along_route, parking
from clearway.services.prices import driver_updates

router = APIRouter(tags=["pois"])


def get_local_currency(runtime: RuntimeDep) -> str:
    return runtime.regions.get_active().currency


CurrencyDep = Annotated[str, Depends(get_local_currency)]


@router.get("/poi", dependencies=[Depends(hold_search_slot, scope="function")])
def list_route_pois(
    route: UUID,
    kind: PoiKind,
    context: RoutingContextDep,
    offset_m: Annotated[float, Query(alias="offsetM", ge=0, allow_inf_nan=False)] = 0,
) -> RoutePoiList:
    return RoutePoiList(pois=along_route.list_route_pois(context, route, kind, offset_m))


@router.get("/poi/parking")
def list_nearby_parking(
    lat: Latitude,
    lng: Longitude,
    currency: CurrencyDep,
    session: SessionDep,
    outside_zones: Annotated[bool, Query(alias="outsideZones")] = False,
    walk_to_lat: Annotated[Latitude | None, Query(alias="walkToLat")] = None,
    walk_to_lng: Annotated[Longitude | None, Query(alias="walkToLng")] = None,
) -> NearbyParkingList:
    """Walks end at `walkToLat` and `walkToLng`, by default at `lat` and `lng`."""
    if (walk_to_lat is None) != (walk_to_lng is None):
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, "walkToLat and walkToLng must be given together."
        )
    center = (lng, lat)
    walk_to = center if walk_to_lat is None or walk_to_lng is None else (walk_to_lng, walk_to_lat)
    lots = parking.list_nearby_parking(
        session, currency, center, walk_to, outside_zones=outside_zones
    )
    return NearbyParkingList(pois=lots)


@router.put("/poi/{poi_id}/fuel-prices")
def update_fuel_prices(
    poi_id: Annotated[TextLine, Path()],
    body: FuelPriceUpdate,
    user: UserDep,
    currency: CurrencyDep,
    session: SessionDep,
    now: NowDep,
) -> Poi:
    return driver_updates.update_fuel_prices(session, now, user, currency, poi_id, body)
