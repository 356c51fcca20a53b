"""Keeps a worker's speed model current, apart from live updates because fitting can take long."""

import asyncio
import time
from collections.abc import Callable
from uuid import UUID

import structlog
from sqlalchemy.orm import Session, sessionmaker

from clearway.clock import Clock
from clearway.services.regions.manager import RegionManager
from clearway.services.traffic.history.fitting import fit_speed_model
from clearway.services.traffic.history.model import SpeedModel
from clearway.services.traffic.history.totals import try_lock_history
from clearway.services.traffic.remapping import remap_history, remap_traversals

RETRY_DELAY_S = 1
# Pausing for this multiple of a fit's duration limits fitting to a tenth of one core.
PAUSE_RATIO = 9

logger = structlog.get_logger()


class SpeedModelLoader:
    def __init__(
        self,
        session_factory: sessionmaker[Session],
        regions: RegionManager,
        clock: Clock,
        on_load: Callable[[], None],
    ) -> None:
        self._session_factory = session_factory
        self._regions = regions
        self._clock = clock
        self._on_load = on_load
        self._model_by_region: dict[UUID, SpeedModel] = {}
        self._remapped_region_id: UUID | None = None
        self._load_requested = asyncio.Event()

    def get_model(self, region_id: UUID) -> SpeedModel:
        return self._model_by_region.get(region_id) or SpeedModel()

    def request_load(self) -> None:
        self._load_requested.set()

    def load_model(self) -> None:
        if region := self._regions.find_active():
            with self._session_factory() as session:
                self._model_by_region = {region.id: fit_speed_model(session, region)}

    async def load_on_request(self) -> None:
        """Runs until it is cancelled."""
        while True:
            try:
                while not await asyncio.to_thread(self._try_remap_edges):
                    await asyncio.sleep(RETRY_DELAY_S)
                await self._load_requested.wait()
                self._load_requested.clear()
                start_time = time.monotonic()
                await asyncio.to_thread(self.load_model)
                self._on_load()
                await asyncio.sleep((time.monotonic() - start_time) * PAUSE_RATIO)
            except Exception:
                logger.exception("speed_model_load_failed", retry_delay_s=RETRY_DELAY_S)
                self.request_load()
                await asyncio.sleep(RETRY_DELAY_S)

    def _try_remap_edges(self) -> bool:
        """Remap once for each region. Returns False while another process writes the history."""
        region = self._regions.find_active()
        if region is None or region.id == self._remapped_region_id:
            return True
        # Live traversals commit first, because the history takes far longer.
        with self._session_factory.begin() as session:
            if not try_lock_history(session):
                return False
            remap_traversals(session, region)
        with self._session_factory.begin() as session:
            if not try_lock_history(session):
                return False
            remap_history(session, self._clock(), region)
        self._remapped_region_id = region.id
        return True
