"""Keeps one worker's traffic snapshot current, from events and the passage of time."""

import asyncio
from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from datetime import timedelta
from threading import RLock

import structlog
from sqlalchemy.orm import Session, sessionmaker

from clearway.clock import Clock
from clearway.events import Channel, EventListener
from clearway.schemas.community.realtime import ReportMessage
from clearway.services.regions.manager import ActiveRegion, RegionManager
from clearway.services.traffic.changes import TrafficChange
from clearway.services.traffic.history.model_loader import SpeedModelLoader
from clearway.services.traffic.live.incidents import STRETCH_LENGTHS_M
from clearway.services.traffic.live.state import LiveState
from clearway.services.traffic.snapshot import TrafficSnapshot
from clearway.tasks import run_in_background

# Events that arrive during the minimum interval are applied together.
MIN_REFRESH_INTERVAL_S = 0.2
MAX_REFRESH_INTERVAL_S = 3
MAX_SNAPSHOT_AGE = timedelta(seconds=10)

logger = structlog.get_logger()


class TrafficMonitor:
    def __init__(
        self, session_factory: sessionmaker[Session], regions: RegionManager, clock: Clock
    ) -> None:
        self._session_factory = session_factory
        self._regions = regions
        self._clock = clock
        self._refresh_requested = asyncio.Event()
        self._refresh_lock = RLock()
        self._model_loader = SpeedModelLoader(
            session_factory, regions, clock, on_load=self._refresh_requested.set
        )
        self._snapshot = TrafficSnapshot(clock())
        self._state: LiveState | None = None
        self._pending_changes: deque[TrafficChange] = deque()
        self._has_missed_changes = False
        self._closure_event_count = 0
        self._applied_closure_event_count = 0

    @asynccontextmanager
    async def follow_events(self, events: EventListener) -> AsyncIterator[None]:
        """Load the traffic from the database, then keep it current until the block ends."""
        events.subscribe(Channel.TRAFFIC, self._handle_traffic_event, self._request_reload)
        events.subscribe(Channel.REPORTS, self._handle_report_event, self._request_reload)
        events.subscribe(Channel.REGIONS, self._handle_region_event, self._request_reload)
        await asyncio.to_thread(self._model_loader.load_model)
        await asyncio.to_thread(self._refresh_snapshot)
        async with (
            run_in_background(self._refresh_forever()),
            run_in_background(self._model_loader.load_on_request()),
        ):
            yield

    def get_snapshot(self) -> TrafficSnapshot:
        """Blocks after an import, when the background refresh is overdue, and after a closure.

        So a driver who reroutes on a closure's socket event never gets a route through it.
        """
        region = self._regions.find_active()
        closure_event_count = self._closure_event_count
        if region and self._is_outdated(region, closure_event_count):
            with self._refresh_lock:
                if self._is_outdated(region, closure_event_count):
                    self._refresh_snapshot()
        return self._snapshot

    def _is_outdated(self, region: ActiveRegion, closure_event_count: int) -> bool:
        return (
            self._snapshot.region_id != region.id
            or self._clock() - self._snapshot.taken_at > MAX_SNAPSHOT_AGE
            or self._applied_closure_event_count < closure_event_count
        )

    def _handle_traffic_event(self, payload: str) -> None:
        change = TrafficChange.model_validate_json(payload)
        if change.has_new_history:
            self._model_loader.request_load()
        self._pending_changes.append(change)
        self._refresh_requested.set()

    def _handle_report_event(self, payload: str) -> None:
        report = ReportMessage.model_validate_json(payload).report
        if report.type in STRETCH_LENGTHS_M:
            self._pending_changes.append(TrafficChange(report_ids=(report.id,)))
            self._refresh_requested.set()
        if report.type == "closure":
            self._closure_event_count += 1

    def _handle_region_event(self, _payload: str) -> None:
        self._model_loader.request_load()
        self._refresh_requested.set()

    def _request_reload(self) -> None:
        self._has_missed_changes = True
        self._model_loader.request_load()
        self._refresh_requested.set()

    async def _refresh_forever(self) -> None:
        while True:
            if not (self._state and self._state.has_backlog):
                with suppress(TimeoutError):
                    await asyncio.wait_for(self._refresh_requested.wait(), MAX_REFRESH_INTERVAL_S)
            self._refresh_requested.clear()
            try:
                await asyncio.to_thread(self._refresh_snapshot)
            except Exception:
                logger.exception("traffic_refresh_failed")
            await asyncio.sleep(MIN_REFRESH_INTERVAL_S)

    def _refresh_snapshot(self) -> None:
        with self._refresh_lock:
            closure_event_count = self._closure_event_count
            changes = [self._pending_changes.popleft() for _ in range(len(self._pending_changes))]
            # A failure leaves no state, so the next refresh reads everything, `changes` included.
            state, self._state = self._state, None
            if self._has_missed_changes:
                state, self._has_missed_changes = None, False
            if region := self._regions.find_active():
                self._state = self._update_state(region, state, changes)
            self._applied_closure_event_count = closure_event_count

    def _update_state(
        self, region: ActiveRegion, state: LiveState | None, changes: list[TrafficChange]
    ) -> LiveState:
        now = self._clock()
        model = self._model_loader.get_model(region.id)
        with self._session_factory.begin() as session:
            if state is None or state.region.id != region.id:
                state = LiveState(session, now, region)
            state.set_bottlenecks(model.list_bottlenecks(now))
            state.apply_changes(
                session,
                now,
                edge_ids=[edge_id for change in changes for edge_id in change.edge_ids],
                report_ids=[report_id for change in changes for report_id in change.report_ids],
            )
        self._snapshot = TrafficSnapshot(
            taken_at=now,
            region_id=region.id,
            model=model,
            conditions=state.conditions.copy(),
            closures_by_edge=state.closures_by_edge.copy(),
            layer=state.renderer.layer,
        )
        return state
