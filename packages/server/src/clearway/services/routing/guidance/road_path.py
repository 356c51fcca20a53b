"""The fixed facts along a path: speed limits, highways and mapped hazards."""

from clearway.schemas.community.features import Feature
from clearway.schemas.navigation.roads import (
    Interval,
    MappedHazard,
    RoadPath,
    SpeedLimitInterval,
    SpeedUnit,
)
from clearway.services.countries import find_country, get_speed_unit
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.guidance.curves import find_sharp_curves
from clearway.services.routing.map_features import CAMERA_KINDS, Hazard
from clearway.services.routing.path import EdgeRun, GraphPath, group_edges

KPH_PER_MPH = 1.609344
SIGN_VALUE_STEP = 5
HIGHWAY_CLASSES = ("motorway", "trunk")


def build_road_path(context: RoutingContext, path: GraphPath) -> RoadPath:
    edges = path.edges
    local_unit = get_speed_unit(context.region.country)
    return RoadPath(
        geometry=path.polyline,
        distance_m=round(round(path.line.length_m, 1)),
        country=context.region.country,
        driving_side=context.region.driving_side,
        speed_limits=[
            _restore_sign(run, local_unit)
            for run in group_edges(edges, (edge.speed_limit_kph for edge in edges))
        ],
        highways=list_intervals(path, [edge.road_class in HIGHWAY_CLASSES for edge in edges]),
        hazards=_find_hazards(context, path),
    )


def list_intervals(path: GraphPath, edge_flags: list[bool]) -> list[Interval]:
    return [
        Interval(start_m=run.start_m, end_m=run.end_m)
        for run in group_edges(path.edges, edge_flags)
    ]


def _restore_sign(run: EdgeRun[int], local_unit: SpeedUnit) -> SpeedLimitInterval:
    """Tiles store whole km/h. Use the local unit, unless only the other gives a round number."""
    mph = round(run.value / KPH_PER_MPH)
    is_round_kph = run.value % SIGN_VALUE_STEP == 0
    is_round_mph = mph % SIGN_VALUE_STEP == 0 and round(mph * KPH_PER_MPH) == run.value
    is_mph = local_unit == "mph" if is_round_kph == is_round_mph else is_round_mph
    return SpeedLimitInterval(
        start_m=run.start_m,
        end_m=run.end_m,
        value=mph if is_mph else run.value,
        unit="mph" if is_mph else "kph",
    )


def _find_hazards(context: RoutingContext, path: GraphPath) -> list[MappedHazard]:
    hazards = [
        MappedHazard(**hazard._asdict(), offset_m=round(offset_m, 1))
        for offset_m, hazard in context.map_features.hazards.find_along(path.line)
        if _is_allowed(context, hazard)
    ]
    return sorted([*hazards, *find_sharp_curves(path)], key=lambda hazard: hazard.offset_m)


def _is_allowed(context: RoutingContext, hazard: Hazard) -> bool:
    return hazard.kind not in CAMERA_KINDS or context.country_rules.allows_feature(
        Feature.CAMERA_ALERTS, find_country(hazard.lat, hazard.lng), context.chosen_country
    )
