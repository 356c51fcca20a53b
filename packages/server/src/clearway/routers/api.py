"""Combines the router of every resource."""

from fastapi import APIRouter
from pydantic.alias_generators import to_camel

from clearway.routers import (
    auth,
    features,
    health,
    me,
    moderation,
    passes,
    places,
    pois,
    price_imports,
    realtime,
    region,
    reports,
    roads,
    routes,
    search,
    traffic,
    trips,
    voice_packs,
)
from clearway.schemas.common import ErrorBody

api_router = APIRouter(
    generate_unique_id_function=lambda route: to_camel(route.name),
    responses={"4XX": {"model": ErrorBody}, 503: {"model": ErrorBody}},
)
for module in (
    health,
    region,
    search,
    routes,
    roads,
    trips,
    passes,
    auth,
    me,
    places,
    features,
    reports,
    moderation,
    realtime,
    traffic,
    pois,
    price_imports,
    voice_packs,
):
    api_router.include_router(module.router)
