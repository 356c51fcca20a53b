"""Route options, refreshes and forecasts."""

from uuid import UUID

from fastapi import APIRouter, Depends

from clearway.routers.navigation.dependencies import (
    RoutingContextDep,
    create_worker_state,
    hold_search_slot,
)
from clearway.schemas.navigation.route_requests import RouteRefreshRequest, RouteRequest
from clearway.schemas.navigation.routes import RouteForecast, RouteOptions, RouteRefresh
from clearway.services.routing import forecast, options, refresh

router = APIRouter(
    tags=["routes"],
    lifespan=create_worker_state,
    dependencies=[Depends(hold_search_slot, scope="function")],
)


@router.post("/routes")
def find_routes(body: RouteRequest, context: RoutingContextDep) -> RouteOptions:
    return options.find_route_options(context, body)


@router.post("/routes/forecast")
def forecast_route(body: RouteRequest, context: RoutingContextDep) -> RouteForecast:
    return forecast.forecast_route(context, body)


@router.post("/routes/{route_id}/refresh")
def refresh_route(
    route_id: UUID, body: RouteRefreshRequest, context: RoutingContextDep
) -> RouteRefresh:
    return refresh.refresh_route(context, route_id, body)
