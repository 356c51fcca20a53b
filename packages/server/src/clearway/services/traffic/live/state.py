"""Mirrors a region's live traffic from the database into memory and into the engine."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from clearway.services.engine.edge_shapes import get_shape_reader
from clearway.services.engine.traffic_file import TrafficFile
from clearway.services.regions.manager import ActiveRegion
from clearway.services.traffic.live.fusion import (
    CLOSED,
    EdgeCondition,
    fuse_condition,
    get_queue_delay_s,
)
from clearway.services.traffic.live.incidents import Incident, load_incidents, locate_incidents
from clearway.services.traffic.live.layer import LayerRenderer
from clearway.services.traffic.live.queues import QueueIndex
from clearway.services.traffic.probes.speeds import ProbeSpeed, load_probe_speeds
from clearway.services.traffic.probes.traversals import list_traversed_edge_ids

# After an import every report must be located again. Small batches keep each update short.
BACKLOG_BATCH_SIZE = 50


class LiveState:
    """Not thread-safe. It is complete after the first `apply_changes`."""

    def __init__(self, session: Session, now: datetime, region: ActiveRegion) -> None:
        self.region = region
        self.conditions: dict[int, EdgeCondition] = {}
        self.closures_by_edge: dict[int, list[Incident]] = {}
        self.renderer = LayerRenderer(get_shape_reader(region.engine))
        self._traffic_file = TrafficFile(region.engine.traffic_path)
        self._bottleneck_speeds_kph: dict[int, float] = {}
        self._incidents: dict[UUID, Incident] = {}
        self._incidents_by_edge: defaultdict[int, list[Incident]] = defaultdict(list)
        self._probe_speeds: dict[int, ProbeSpeed] = {}
        self._queues = QueueIndex(get_shape_reader(region.engine))
        # The file outlives the process, so it may hold speeds that have expired since.
        self._stale_edge_ids = set(self._traffic_file.list_edge_ids())
        self._reload_probe_speeds(session, now, list_traversed_edge_ids(session, region.id))
        located, unlocated = load_incidents(session, now, region)
        self._add_incidents(located)
        self._unlocated_report_ids = [incident.report_id for incident in unlocated]

    @property
    def has_backlog(self) -> bool:
        return bool(self._unlocated_report_ids) or self.renderer.is_stale

    def set_bottlenecks(self, speeds_kph: dict[int, float]) -> None:
        """Give the engine these learned speeds wherever no live speed exists."""
        changes = speeds_kph.items() ^ self._bottleneck_speeds_kph.items()
        self._stale_edge_ids.update(edge_id for edge_id, _speed_kph in changes)
        self._bottleneck_speeds_kph = speeds_kph

    def apply_changes(
        self, session: Session, now: datetime, edge_ids: Iterable[int], report_ids: Iterable[UUID]
    ) -> None:
        """Read `edge_ids` and `report_ids` again, along with whatever has expired at `now`."""
        backlog_batch = self._unlocated_report_ids[:BACKLOG_BATCH_SIZE]
        del self._unlocated_report_ids[:BACKLOG_BATCH_SIZE]
        expired_report_ids = _list_expired_keys(self._incidents, now)
        expired_edge_ids = _list_expired_keys(self._probe_speeds, now)
        self._reload_incidents(session, now, {*report_ids, *expired_report_ids, *backlog_batch})
        self._reload_probe_speeds(session, now, {*edge_ids, *expired_edge_ids})
        while self._stale_edge_ids:
            self._update_edge(self._stale_edge_ids.pop())
        self.renderer.render_changes()

    def _reload_probe_speeds(
        self, session: Session, now: datetime, edge_ids: Collection[int]
    ) -> None:
        for edge_id in edge_ids:
            self._probe_speeds.pop(edge_id, None)
        self._probe_speeds |= load_probe_speeds(session, now, self.region.id, edge_ids)
        self._stale_edge_ids.update(edge_ids)
        for edge_id in edge_ids:
            delay_s = get_queue_delay_s(self._probe_speeds.get(edge_id))
            self._stale_edge_ids |= self._queues.set_delay(edge_id, delay_s)

    def _reload_incidents(
        self, session: Session, now: datetime, report_ids: Collection[UUID]
    ) -> None:
        if not report_ids:
            return
        for report_id in report_ids:
            if incident := self._incidents.pop(report_id, None):
                for edge_id in incident.edge_ids:
                    self._incidents_by_edge[edge_id].remove(incident)
                    self._stale_edge_ids.add(edge_id)
        located, unlocated = load_incidents(session, now, self.region, report_ids)
        self._add_incidents(located + locate_incidents(session, self.region, unlocated))

    def _add_incidents(self, incidents: Iterable[Incident]) -> None:
        for incident in incidents:
            self._incidents[incident.report_id] = incident
            for edge_id in incident.edge_ids:
                self._incidents_by_edge[edge_id].append(incident)
                self._stale_edge_ids.add(edge_id)

    def _update_edge(self, edge_id: int) -> None:
        incidents = self._incidents_by_edge.get(edge_id, [])
        probe = self._probe_speeds.get(edge_id)
        condition = fuse_condition(edge_id, probe, incidents, is_jam=self._queues.is_jam(edge_id))
        if condition is CLOSED:
            self.closures_by_edge[edge_id] = [item for item in incidents if item.type == "closure"]
        else:
            self.closures_by_edge.pop(edge_id, None)
        if condition is None:
            self.conditions.pop(edge_id, None)
            self._traffic_file.write_speed(edge_id, self._bottleneck_speeds_kph.get(edge_id))
            self.renderer.set_level(edge_id, None)
        else:
            self.conditions[edge_id] = condition
            self._traffic_file.write_speed(edge_id, condition.speed_kph)
            self.renderer.set_level(edge_id, condition.level)


def _list_expired_keys[Key](
    values: dict[Key, Incident] | dict[Key, ProbeSpeed], now: datetime
) -> list[Key]:
    timestamp = now.timestamp()
    return [key for key, value in values.items() if value.expiry_timestamp <= timestamp]
