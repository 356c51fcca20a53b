"""The traffic layer, and the monitor that keeps it current."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from hashlib import blake2b
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Request, Response

from clearway.errors import ErrorCode, InvalidInputError
from clearway.routers.dependencies import (
    BoundingBoxDep,
)
from clearway.runtime import Runtime
from clearway.schemas.community.traffic import TrafficLayer
from clearway.services.traffic.monitor import TrafficMonitor
from clearway.services.traffic.snapshot import TrafficSnapshot

LAYER_MAX_AGE_S = 5
# The app draws traffic from zoom 10, where a phone shows less than one square degree.
MAX_LAYER_AREA_SQUARE_DEG = 400


@asynccontextmanager
async def run_traffic_monitor(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    monitor = TrafficMonitor(runtime.session_factory, runtime.regions, runtime.clock)
    app.state.traffic_monitor = monitor
    async with monitor.follow_events(runtime.events):
        yield


router = APIRouter(tags=["traffic"], lifespan=run_traffic_monitor)


def get_traffic_snapshot(request: Request) -> TrafficSnapshot:
    monitor: TrafficMonitor = request.app.state.traffic_monitor
    return monitor.get_snapshot()


TrafficDep = Annotated[TrafficSnapshot, Depends(get_traffic_snapshot)]


@router.get(
    "/traffic",
    response_model=TrafficLayer,
    responses={304: {"description": "`If-None-Match` holds the current ETag."}},
)
def get_traffic(bbox: BoundingBoxDep, request: Request) -> Response:
    if bbox.area_square_deg > MAX_LAYER_AREA_SQUARE_DEG:
        raise InvalidInputError(
            ErrorCode.AREA_TOO_LARGE,
            f"bbox covers {bbox.area_square_deg:.0f} square degrees; "
            f"the limit is {MAX_LAYER_AREA_SQUARE_DEG}.",
        )
    body = get_traffic_snapshot(request).layer.serialize_area(bbox)
    entity_tag = f'"{blake2b(body, digest_size=12).hexdigest()}"'
    # The tag is weak because the same one stands for the compressed body.
    headers = {"ETag": f"W/{entity_tag}", "Cache-Control": f"public, max-age={LAYER_MAX_AGE_S}"}
    if entity_tag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    return Response(body, media_type="application/json", headers=headers)
