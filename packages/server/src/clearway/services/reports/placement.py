"""Determines the road and direction that a report applies to."""

import math
from dataclasses import dataclass, replace

from clearway.models.reports import ReportRow
from clearway.schemas.community.reports import ReportCreate
from clearway.services.engine.located_edges import locate_edges
from clearway.services.engine.routing_engine import RoutingEngine
from clearway.services.geometry import measure_bearing_deg, measure_distance_m, measure_turn_deg
from clearway.services.regions.manager import ActiveRegion

SNAP_DISTANCE_M = 50
HEADING_TOLERANCE_DEG = 45
# Headings on one known road may differ by this much, because the road can bend.
SAME_ROAD_HEADING_TOLERANCE_DEG = 90
MAX_LATERAL_OFFSET_M = 30


@dataclass(frozen=True)
class Placement:
    lat: float
    lng: float
    heading_deg: int
    is_bidirectional: bool
    way_id: int | None = None
    road_name: str | None = None


def place_report(region: ActiveRegion | None, submission: ReportCreate) -> Placement:
    """Snap to the nearest road in the reported direction; without one, keep the position."""
    reversal_deg = 180 if submission.lane == "opposite" else 0
    placement = Placement(
        lat=submission.lat,
        lng=submission.lng,
        heading_deg=(submission.heading_deg + reversal_deg) % 360,
        is_bidirectional=not submission.is_heading_known,
    )
    return placement if region is None else _snap_to_road(region.engine, placement)


def is_same_road_and_direction(report: ReportRow, placement: Placement) -> bool:
    angle_deg = abs(measure_turn_deg(report.heading_deg, placement.heading_deg))
    if report.is_bidirectional or placement.is_bidirectional:
        angle_deg = 0
    if report.road_name and placement.road_name:
        is_same_road = report.road_name == placement.road_name
        return is_same_road and angle_deg < SAME_ROAD_HEADING_TOLERANCE_DEG
    if report.way_id is not None and report.way_id == placement.way_id:
        return angle_deg < SAME_ROAD_HEADING_TOLERANCE_DEG
    return (
        angle_deg <= HEADING_TOLERANCE_DEG
        and _measure_lateral_offset_m(report, placement) <= MAX_LATERAL_OFFSET_M
    )


def _snap_to_road(engine: RoutingEngine, placement: Placement) -> Placement:
    heading_deg = None if placement.is_bidirectional else placement.heading_deg
    edges = locate_edges(engine, (placement.lng, placement.lat), heading_deg, SNAP_DISTANCE_M)
    if not edges:
        return placement
    nearest = edges[0]
    lng, lat = nearest.coordinate
    return replace(
        placement,
        lat=lat,
        lng=lng,
        heading_deg=round(nearest.heading_deg) % 360,
        way_id=nearest.way_id,
        road_name=next(iter(nearest.names), None),
    )


def _measure_lateral_offset_m(report: ReportRow, placement: Placement) -> float:
    """Return the distance between the two positions across the direction of travel."""
    start, end = (report.lng, report.lat), (placement.lng, placement.lat)
    distance_m = measure_distance_m(start, end)
    if report.is_bidirectional and placement.is_bidirectional:
        return distance_m
    heading_deg = placement.heading_deg if report.is_bidirectional else report.heading_deg
    return distance_m * abs(math.sin(math.radians(measure_bearing_deg(start, end) - heading_deg)))
