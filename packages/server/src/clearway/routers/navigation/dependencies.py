"""Dependencies of the endpoints that use the routing engine."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, FastAPI, Request

from clearway.errors import ErrorCode, UnavailableError
from clearway.routers.authorization import OptionalUserDep
from clearway.routers.community.traffic import TrafficDep
from clearway.routers.dependencies import NowDep, RuntimeDep, SessionDep
from clearway.services.engine.routing_engine import MAX_ACTOR_COUNT
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.map_features import MapFeatureCache

# One actor stays free for the short engine calls of other endpoints.
SEARCH_SLOT_COUNT = MAX_ACTOR_COUNT - 1
SEARCH_SLOT_TIMEOUT_S = 8


@asynccontextmanager
async def create_worker_state(app: FastAPI) -> AsyncIterator[None]:
    app.state.search_slots = asyncio.Semaphore(SEARCH_SLOT_COUNT)
    app.state.map_feature_cache = MapFeatureCache()
    yield


async def hold_search_slot(request: Request) -> AsyncIterator[None]:
    """Queue on the event loop, where a waiting request holds no thread and no connection."""
    search_slots: asyncio.Semaphore = request.app.state.search_slots
    try:
        await asyncio.wait_for(search_slots.acquire(), SEARCH_SLOT_TIMEOUT_S)
    except TimeoutError as error:
        raise UnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE,
            f"No route search slot became free within {SEARCH_SLOT_TIMEOUT_S} s.",
        ) from error
    try:
        yield
    finally:
        search_slots.release()


def create_routing_context(
    request: Request,
    session: SessionDep,
    now: NowDep,
    user: OptionalUserDep,
    runtime: RuntimeDep,
    traffic: TrafficDep,
) -> RoutingContext:
    region = runtime.regions.get_active()
    cache: MapFeatureCache = request.app.state.map_feature_cache
    return RoutingContext(session, now, user, region, cache.get_features(session, region), traffic)


RoutingContextDep = Annotated[RoutingContext, Depends(create_routing_context)]
