"""Probe uploads and the traffic layer."""

from fastapi import APIRouter

from clearway.routers.dependencies import BoundingBoxDep
from clearway.schemas.traffic import ProbeBatch, TrafficLayer

router = APIRouter(tags=["traffic"])


@router.post("/traffic/probes", status_code=202)
def upload_probes(body: ProbeBatch) -> None:
    raise NotImplementedError


@router.get("/traffic")
def get_traffic(bbox: BoundingBoxDep) -> TrafficLayer:
    raise NotImplementedError
