"""Combines the router of every resource."""

from fastapi import APIRouter
from pydantic.alias_generators import to_camel

from clearway.routers import health
from clearway.routers.account import auth, me, passes, places
from clearway.routers.community import features, moderation, probes, realtime, reports, traffic
from clearway.routers.limits import request_rates
from clearway.routers.limits.body_size import MAX_BODY_BYTES
from clearway.routers.navigation import (
    pois,
    price_imports,
    region,
    roads,
    routes,
    search,
    trips,
    voice_packs,
)
from clearway.schemas.common import ErrorBody

api_router = APIRouter(
    generate_unique_id_function=lambda route: to_camel(route.name),
    responses={"4XX": {"model": ErrorBody}, 503: {"model": ErrorBody}},
    max_body_size=MAX_BODY_BYTES,
)
api_router.include_router(health.router)
for module, rate_limit in (
    (probes, request_rates.MAP_LIMIT),
    (region, request_rates.DEFAULT_LIMIT),
    (search, request_rates.SEARCH_LIMIT),
    (routes, request_rates.ROUTE_LIMIT),
    (roads, request_rates.MAP_LIMIT),
    (trips, request_rates.TRIP_LIMIT),
    (passes, request_rates.DEFAULT_LIMIT),
    (auth, request_rates.DEFAULT_LIMIT),
    (me, request_rates.DEFAULT_LIMIT),
    (places, request_rates.DEFAULT_LIMIT),
    (features, request_rates.MAP_LIMIT),
    (reports, request_rates.MAP_LIMIT),
    (moderation, request_rates.DEFAULT_LIMIT),
    (realtime, request_rates.SOCKET_LIMIT),
    (traffic, request_rates.MAP_LIMIT),
    (pois, request_rates.POI_LIMIT),
    (price_imports, request_rates.DEFAULT_LIMIT),
    (voice_packs, request_rates.DEFAULT_LIMIT),
):
    api_router.include_router(
        module.router, dependencies=[request_rates.limit_client_rate(rate_limit)]
    )
