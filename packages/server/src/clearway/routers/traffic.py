"""Probe uploads and the traffic layer."""

from typing import Annotated

from fastapi import APIRouter, Depends

from clearway.routers.dependencies import BoundingBoxDep, NowDep
from clearway.schemas.traffic import ProbeBatch, TrafficLayer
from clearway.services.traffic.snapshot import TrafficSnapshot

router = APIRouter(tags=["traffic"])


def get_traffic_snapshot(now: NowDep) -> TrafficSnapshot:
    return TrafficSnapshot(now)


TrafficDep = Annotated[TrafficSnapshot, Depends(get_traffic_snapshot)]


@router.post("/traffic/probes", status_code=202)
def upload_probes(body: ProbeBatch) -> None:
    raise NotImplementedError


@router.get("/traffic")
def get_traffic(bbox: BoundingBoxDep) -> TrafficLayer:
    raise NotImplementedError
