"""Lane arrows, from the engine at a maneuver and from map tags between maneuvers."""

from clearway.schemas.navigation.routes import Lane, LaneIndication
from clearway.services.engine.routing_engine import JsonObject

# Unmarked and merging lanes have other bits, and continue straight.
INDICATION_BY_BIT: dict[int, LaneIndication] = {
    256: "uturn",
    4: "sharp_left",
    8: "left",
    16: "slight_left",
    2: "straight",
    32: "slight_right",
    64: "right",
    128: "sharp_right",
}
INDICATION_BY_TAG_VALUE: dict[str, LaneIndication] = {
    "reverse": "uturn",
    **{indication: indication for indication in INDICATION_BY_BIT.values()},
}


def parse_engine_lanes(engine_lanes: list[JsonObject]) -> list[Lane]:
    """Return no lanes when none is valid, since the tags then contradict the maneuver."""
    lanes = []
    for lane in engine_lanes:
        valid_mask = lane.get("active", lane.get("valid"))
        lanes.append(
            Lane(
                indications=_list_indications(lane["directions"]),
                valid=valid_mask is not None,
                valid_indication=None if valid_mask is None else _list_indications(valid_mask)[0],
            )
        )
    return lanes if any(lane.valid for lane in lanes) else []


def parse_through_lanes(turn_lanes: str) -> list[Lane]:
    """Return the lanes of a tag such as `left|through;right` for a route that goes straight."""
    lanes = []
    for lane in turn_lanes.split("|"):
        indications = [INDICATION_BY_TAG_VALUE.get(value, "straight") for value in lane.split(";")]
        is_valid = "straight" in indications
        lanes.append(
            Lane(
                indications=list(dict.fromkeys(indications)),
                valid=is_valid,
                valid_indication="straight" if is_valid else None,
            )
        )
    return lanes


def _list_indications(mask: int) -> list[LaneIndication]:
    return [value for bit, value in INDICATION_BY_BIT.items() if mask & bit] or ["straight"]
