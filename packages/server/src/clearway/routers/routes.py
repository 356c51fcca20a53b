"""Route options, refreshes and forecasts."""

from uuid import UUID

from fastapi import APIRouter

from clearway.schemas.route_requests import RouteRefreshRequest, RouteRequest
from clearway.schemas.routes import RouteForecast, RouteOptions, RouteRefresh

router = APIRouter(tags=["routes"])


@router.post("/routes")
def find_routes(body: RouteRequest) -> RouteOptions:
    raise NotImplementedError


@router.post("/routes/forecast")
def forecast_route(body: RouteRequest) -> RouteForecast:
    raise NotImplementedError


@router.post("/routes/{route_id}/refresh")
def refresh_route(route_id: UUID, body: RouteRefreshRequest) -> RouteRefresh:
    raise NotImplementedError
