"""The map facts that routing tiles lack, held in memory for the active region."""

from dataclasses import dataclass
from threading import Lock
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.models.regions import HazardRow, TurnLaneRow
from clearway.schemas.navigation.roads import HazardKind
from clearway.services.engine.located_edges import locate_edges
from clearway.services.engine.path_edges import ROAD_CLASSES
from clearway.services.geometry import Coordinate, measure_turn_deg
from clearway.services.passes.zones import Zone, load_zones
from clearway.services.point_index import ON_ROAD_RADIUS_M, DirectedPoint, PointIndex
from clearway.services.regions.manager import ActiveRegion
from clearway.services.tolls.facilities import TollFacilities, load_toll_facilities

CAMERA_KINDS = frozenset({"camera_speed", "camera_redlight"})
ROADSIDE_CAMERA_RADIUS_M = 30
# Roads whose distances from a camera differ by less than this are equally near.
MAPPING_TOLERANCE_M = 3
MIN_OPPOSITE_DEG = 135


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
            (DirectedPoint(coordinate, row.heading_deg), Hazard(row.id, row.kind, row.lat, row.lng))
            for row in session.scalars(select(HazardRow))
            for coordinate in _find_road_coordinates(region, row)
        ),
        tolls=load_toll_facilities(session, region.currency),
        zones=load_zones(session),
        turn_lanes={
            (row.way_id, row.is_forward): row.turn_lanes
            for row in session.scalars(select(TurnLaneRow))
        },
    )


def _find_road_coordinates(region: ActiveRegion, hazard: HazardRow) -> set[Coordinate]:
    """Move a roadside camera onto its road. Other hazards are nodes of their road."""
    coordinate = (hazard.lng, hazard.lat)
    if hazard.kind not in CAMERA_KINDS:
        return {coordinate}
    edges = locate_edges(region.engine, coordinate, hazard.heading_deg, ROADSIDE_CAMERA_RADIUS_M)
    if not edges or edges[0].distance_m <= ON_ROAD_RADIUS_M:
        return {edges[0].coordinate if edges else coordinate}
    max_distance_m = edges[0].distance_m + MAPPING_TOLERANCE_M
    edges = [edge for edge in edges if edge.distance_m <= max_distance_m]
    main_edge = min(edges, key=lambda edge: ROAD_CLASSES.index(edge.road_class))
    # A camera in the median may watch either carriageway.
    opposite_edges = (
        edge
        for edge in edges
        if edge.road_class == main_edge.road_class
        and abs(measure_turn_deg(edge.heading_deg, main_edge.heading_deg)) >= MIN_OPPOSITE_DEG
    )
    return {main_edge.coordinate, next(opposite_edges, main_edge).coordinate}
