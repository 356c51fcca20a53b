"""Fuses an edge's probe speed and incidents into one speed and one color."""

from collections.abc import Collection
from typing import NamedTuple

from clearway.schemas.community.reports import ReportSubtype, ReportType
from clearway.schemas.community.traffic import TrafficLevel
from clearway.services.traffic.live.incidents import Incident
from clearway.services.traffic.probes.speeds import ProbeSpeed

MIN_SPEED_KPH = 2
# Speeding drivers shorten nobody's ETA beyond this multiple of the engine's speed.
MAX_SPEED_RATIO = 1.2
# Each ratio is a speed divided by the engine's traffic-free speed.
MIN_SPEED_RATIO_BY_LEVEL: dict[TrafficLevel, float] = {
    "free": 0.65,
    "slow": 0.35,
    "heavy": 0.15,
    "standstill": 0,
}
SPEED_RATIO_BY_TYPE: dict[ReportType, float] = {
    "traffic_jam": 0.2,
    "accident": 0.3,
    "roadworks": 0.6,
}
SPEED_RATIO_BY_SUBTYPE: dict[ReportSubtype | None, float] = {
    "moderate": 0.5,
    "heavy": 0.2,
    "standstill": 0.1,
    "minor": 0.5,
    "major": 0.15,
}


class EdgeCondition(NamedTuple):
    speed_kph: float
    """Averaged over the whole edge; 0 when it is closed."""
    level: TrafficLevel
    cause: ReportType | None
    is_measured: bool
    """A measured speed already includes the wait at the junction."""


CLOSED = EdgeCondition(0, "closed", "closure", is_measured=False)


def fuse_condition(
    edge_id: int, probe: ProbeSpeed | None, incidents: Collection[Incident], *, is_jam: bool
) -> EdgeCondition | None:
    """Return the slowest estimate. Drivers measured after a report override that report.

    Without `is_jam` or an incident, a measured delay may be a red light, and is at most `slow`.
    """
    if any(incident.type == "closure" for incident in incidents):
        return CLOSED
    estimates = [
        _estimate_from_incident(edge_id, incident)
        for incident in incidents
        if probe is None or probe.quorum_timestamp < incident.observed_timestamp
    ]
    if probe is not None:
        estimates.append(_estimate_from_probe(probe, incidents, is_jam))
    return min(estimates, key=lambda estimate: estimate.speed_kph, default=None)


def get_queue_delay_s(probe: ProbeSpeed | None) -> float:
    """Return the delay of an edge on which drivers crawl or stand, and 0 for any other."""
    if probe and probe.speed_kph / probe.engine_speed_kph < MIN_SPEED_RATIO_BY_LEVEL["slow"]:
        return probe.delay_s
    return 0


def _classify_ratio(speed_ratio: float) -> TrafficLevel:
    return next(level for level, bound in MIN_SPEED_RATIO_BY_LEVEL.items() if speed_ratio >= bound)


def _get_speed_ratio(incident: Incident) -> float:
    return SPEED_RATIO_BY_SUBTYPE.get(incident.subtype, SPEED_RATIO_BY_TYPE[incident.type])


def _estimate_from_incident(edge_id: int, incident: Incident) -> EdgeCondition:
    span = next(span for span in incident.spans if span.edge_id == edge_id)
    speed_ratio = _get_speed_ratio(incident)
    slowed_share = (span.end_m - span.start_m) / span.edge_length_m
    speed_kph = span.engine_speed_kph / (slowed_share / speed_ratio + 1 - slowed_share)
    return EdgeCondition(speed_kph, _classify_ratio(speed_ratio), incident.type, is_measured=False)


def _estimate_from_probe(
    probe: ProbeSpeed, incidents: Collection[Incident], is_jam: bool
) -> EdgeCondition:
    level = _classify_ratio(probe.speed_kph / probe.engine_speed_kph)
    if level != "free" and not is_jam and not incidents:
        level = "slow"
    cause = min(incidents, key=_get_speed_ratio).type if incidents and level != "free" else None
    speed_kph = min(max(probe.speed_kph, MIN_SPEED_KPH), probe.engine_speed_kph * MAX_SPEED_RATIO)
    return EdgeCondition(speed_kph, level, cause, is_measured=True)
