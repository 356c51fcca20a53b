"""Converts the engine's maneuvers into steps."""

from collections.abc import Iterator, Sequence
from itertools import pairwise

from clearway.schemas.common import DrivingSide
from clearway.schemas.navigation.routes import Lane, Maneuver, Roundabout, Step
from clearway.services.engine.path_edges import LINK_USES, ROAD_CLASSES, get_edge_at
from clearway.services.engine.routing_engine import JsonObject
from clearway.services.geometry import measure_turn_deg
from clearway.services.routing.context import RoutingContext
from clearway.services.routing.guidance.lanes import parse_engine_lanes, parse_through_lanes
from clearway.services.routing.path import GraphPath, choose_road_name
from clearway.services.routing.search.engine_search import Leg

# Valhalla's maneuver types. Those not listed continue straight.
MANEUVER_BY_TYPE: dict[int, Maneuver] = {
    1: "depart",
    2: "depart",
    3: "depart",
    4: "arrive",
    5: "arrive",
    6: "arrive",
    9: "slight_right",
    10: "right",
    11: "sharp_right",
    12: "uturn_right",
    13: "uturn_left",
    14: "sharp_left",
    15: "left",
    16: "slight_left",
    18: "exit_right",
    19: "exit_left",
    20: "exit_right",
    21: "exit_left",
    23: "keep_right",
    24: "keep_left",
    26: "roundabout",
    28: "ferry",
    37: "merge_right",
    38: "merge_left",
}
# A merge without a side, and the exit from a roundabout in which the route starts.
MANEUVER_BY_DRIVING_SIDE: dict[DrivingSide, dict[int, Maneuver]] = {
    "right": MANEUVER_BY_TYPE | {25: "merge_left", 27: "exit_right"},
    "left": MANEUVER_BY_TYPE | {25: "merge_right", 27: "exit_left"},
}
FORK_MANEUVERS = {"straight", "keep_left", "keep_right", "slight_left", "slight_right"}
MAX_STRAIGHT_TURN_DEG = 30
MAX_FORK_BRANCH_DEG = 50
# Step and edge offsets come from separate engine calls, and can differ by rounding.
EDGE_MARGIN_M = 0.5
BEARING_SAMPLE_M = 40
# A step that only shows lanes must leave time to announce the maneuver after it.
MIN_LANE_STEP_DURATION_S = 30


def build_steps(context: RoutingContext, path: GraphPath, legs: Sequence[Leg]) -> list[Step]:
    maneuver_by_type = MANEUVER_BY_DRIVING_SIDE[context.region.driving_side]
    steps = []
    for leg, start_index in zip(legs, path.leg_start_indices, strict=True):
        for engine_maneuver in leg.maneuvers:
            maneuver = maneuver_by_type.get(engine_maneuver["type"], "straight")
            if maneuver == "arrive" and leg is not legs[-1]:
                maneuver = "arrive_stop"
            start_m = path.line.offsets_m[start_index + engine_maneuver["begin_shape_index"]]
            steps.append(_build_step(path, engine_maneuver, maneuver, float(start_m)))

    steps += list(_build_lane_steps(context, path, steps))
    steps.sort(key=lambda step: step.start_m)
    for step, next_step in pairwise(steps):
        step.distance_m = round(next_step.start_m) - round(step.start_m)
    return steps


def _build_step(
    path: GraphPath, engine_maneuver: JsonObject, maneuver: Maneuver, start_m: float
) -> Step:
    lanes = parse_engine_lanes(engine_maneuver.get("lanes", []))
    is_silent = maneuver in FORK_MANEUVERS and _is_minor_fork(path, engine_maneuver, start_m, lanes)
    exit_number = engine_maneuver.get("roundabout_exit_count") if maneuver == "roundabout" else None
    roundabout = _build_roundabout(path, start_m, exit_number) if exit_number else None
    road_name = _get_road_name(engine_maneuver)
    if roundabout:
        # The engine names the roundabout itself, but the driver looks for the exit's road.
        exit_edge = get_edge_at(path.edges, roundabout.exit_m + EDGE_MARGIN_M)
        road_name = choose_road_name(exit_edge.names) or road_name
    return Step(
        instruction=_capitalize_sentence(engine_maneuver["instruction"]),
        maneuver=maneuver,
        road_name=road_name,
        start_m=round(start_m, 1),
        distance_m=0,
        lanes=lanes,
        speed_limit_kph=get_edge_at(path.edges, start_m + EDGE_MARGIN_M).speed_limit_kph,
        roundabout=roundabout,
        spoken_text=None if is_silent else _get_spoken_text(engine_maneuver),
    )


def _get_spoken_text(engine_maneuver: JsonObject) -> str:
    """The engine's other spoken variants include a distance or the following maneuver."""
    # A departure has only the written text, where a voice would read the slash between names.
    written_text = engine_maneuver["instruction"].replace("/", ", ")
    return _capitalize_sentence(
        engine_maneuver.get("verbal_transition_alert_instruction", written_text)
    )


def _is_minor_fork(
    path: GraphPath, engine_maneuver: JsonObject, start_m: float, lanes: list[Lane]
) -> bool:
    """Return whether a driver who simply follows the road stays on the route."""
    approach = get_edge_at(path.edges, start_m - EDGE_MARGIN_M)
    onward = get_edge_at(path.edges, start_m + EDGE_MARGIN_M)
    bearing_deg = engine_maneuver["bearing_before"]
    turn_deg = measure_turn_deg(bearing_deg, engine_maneuver["bearing_after"])
    has_equal_branch = any(
        branch.driveability in ("forward", "both")
        and branch.use not in LINK_USES
        and ROAD_CLASSES.index(branch.road_class) <= ROAD_CLASSES.index(onward.road_class)
        and abs(measure_turn_deg(bearing_deg, branch.begin_heading)) <= MAX_FORK_BRANCH_DEG
        for branch in approach.end_junction.branches
    )
    return (
        not set(approach.names).isdisjoint(onward.names)
        and not onward.is_link
        and abs(turn_deg) <= MAX_STRAIGHT_TURN_DEG
        and not has_equal_branch
        and all(lane.valid for lane in lanes)
    )


def _build_roundabout(path: GraphPath, entry_m: float, exit_number: int) -> Roundabout:
    onward_edges = (edge for edge in path.edges if edge.start_m > entry_m + EDGE_MARGIN_M)
    exit_m = next(
        (edge.start_m for edge in onward_edges if not edge.is_roundabout), path.line.length_m
    )
    turn_deg = _measure_turn_deg(path, entry_m, exit_m)
    return Roundabout(exit_number=exit_number, turn_deg=round(turn_deg), exit_m=round(exit_m, 1))


def _build_lane_steps(
    context: RoutingContext, path: GraphPath, maneuver_steps: list[Step]
) -> Iterator[Step]:
    """Yield a silent step where the route goes straight and at least half of the lanes do not."""
    for approach, onward in pairwise(path.edges):
        turn_lanes = context.map_features.turn_lanes.get((approach.way_id, approach.is_forward))
        onward_turn_lanes = context.map_features.turn_lanes.get((onward.way_id, onward.is_forward))
        if turn_lanes in (None, onward_turn_lanes) or not approach.end_junction.branches:
            continue
        junction_m = onward.start_m
        clear_until_m = junction_m + onward.speed_kph / 3.6 * MIN_LANE_STEP_DURATION_S
        is_near_maneuver = any(
            junction_m - BEARING_SAMPLE_M < step.start_m < clear_until_m
            for step in maneuver_steps[1:-1]
        )
        lanes = parse_through_lanes(turn_lanes or "")
        if (
            not is_near_maneuver
            and 0 < sum(lane.valid for lane in lanes) <= len(lanes) / 2
            and not approach.is_roundabout
            and abs(_measure_turn_deg(path, junction_m, junction_m)) <= MAX_STRAIGHT_TURN_DEG
        ):
            road_name = choose_road_name(onward.names)
            yield Step(
                instruction=road_name,
                maneuver="straight",
                road_name=road_name,
                start_m=round(junction_m, 1),
                distance_m=0,
                lanes=lanes,
                speed_limit_kph=onward.speed_limit_kph,
                roundabout=None,
                spoken_text=None,
            )


def _measure_turn_deg(path: GraphPath, entry_m: float, exit_m: float) -> float:
    return measure_turn_deg(
        path.line.measure_bearing_deg(entry_m - BEARING_SAMPLE_M, entry_m),
        path.line.measure_bearing_deg(exit_m, exit_m + BEARING_SAMPLE_M),
    )


def _get_road_name(engine_maneuver: JsonObject) -> str:
    sign = engine_maneuver.get("sign", {})
    signposted_names = [
        sign[key][0]["text"]
        for key in ("exit_branch_elements", "exit_toward_elements")
        if key in sign
    ]
    names = engine_maneuver.get("begin_street_names") or engine_maneuver.get("street_names", [])
    return " · ".join(signposted_names) or choose_road_name(names)


def _capitalize_sentence(sentence: str) -> str:
    """A sentence can start with a stop's name, which is in lower case."""
    return sentence[:1].upper() + sentence[1:]
