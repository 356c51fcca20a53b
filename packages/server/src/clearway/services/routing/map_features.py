"""The map facts that routing tiles lack, held in memory for the active region."""

from dataclasses import dataclass
from threading import Lock
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.models.regions import HazardRow, TurnLaneRow
from clearway.schemas.roads import HazardKind
from clearway.services.engine.located_edges import locate_edges
from clearway.services.passes.zones import Zone, load_zones
from clearway.services.point_index import DirectedPoint, PointIndex
from clearway.services.regions.manager import ActiveRegion
from clearway.services.tolls.facilities import TollFacilities, load_toll_facilities

CAMERA_KINDS = frozenset({"camera_speed", "camera_redlight"})
ROADSIDE_CAMERA_RADIUS_M = 30


class Hazard(NamedTuple):
    id: str
    kind: HazardKind
    lat: float
    lng: float


@dataclass(frozen=True)
class MapFeatures:
    region_id: UUID
    hazards: PointIndex[Hazard]
    tolls: TollFacilities
    zones: list[Zone]
    turn_lanes: dict[tuple[int, bool], str]
    """`turn:lanes` values by way id and by whether they apply in the way's direction."""


class MapFeatureCache:
    def __init__(self) -> None:
        self._lock = Lock()
        self._features: MapFeatures | None = None

    def get_features(self, session: Session, region: ActiveRegion) -> MapFeatures:
        with self._lock:
            if self._features is None or self._features.region_id != region.id:
                self._features = _load_features(session, region)
            return self._features


def _load_features(session: Session, region: ActiveRegion) -> MapFeatures:
    return MapFeatures(
        region_id=region.id,
        hazards=PointIndex(
            (_get_road_point(region, row), Hazard(row.id, row.kind, row.lat, row.lng))
            for row in session.scalars(select(HazardRow))
        ),
        tolls=load_toll_facilities(session, region.currency),
        zones=load_zones(session),
        turn_lanes={
            (row.way_id, row.is_forward): row.turn_lanes
            for row in session.scalars(select(TurnLaneRow))
        },
    )


def _get_road_point(region: ActiveRegion, hazard: HazardRow) -> DirectedPoint:
    """Move a roadside camera onto the nearest road. Other hazards are nodes of their road."""
    point = DirectedPoint((hazard.lng, hazard.lat), hazard.heading_deg)
    if hazard.kind in CAMERA_KINDS:
        edges = locate_edges(region.engine, *point, ROADSIDE_CAMERA_RADIUS_M)
        if edges:
            return point._replace(coordinate=edges[0].coordinate)
    return point
