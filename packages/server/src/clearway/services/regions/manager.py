"""Gives a process the active region and its routing engine."""

from dataclasses import dataclass
from pathlib import Path
from threading import Lock
from uuid import UUID
from zoneinfo import ZoneInfo

import structlog
from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from clearway.errors import ErrorCode, UnavailableError
from clearway.events import Channel, EventListener
from clearway.models.regions import RegionRow
from clearway.schemas.common import BoundingBox, DrivingSide, LatLng
from clearway.services.countries import get_currency, get_driving_side
from clearway.services.engine.config import TILE_ARCHIVE_FILE
from clearway.services.engine.routing_engine import RoutingEngine
from clearway.services.geometry import Coordinate
from clearway.services.regions.directories import get_region_directory

# Waiting threads may hold every pooled connection, and the reloading thread needs one. After
# this timeout they continue with the previous region, which releases their connections.
RELOAD_LOCK_TIMEOUT_S = 2

logger = structlog.get_logger()


@dataclass(frozen=True)
class ActiveRegion:
    id: UUID
    name: str
    country: str
    time_zone: ZoneInfo
    currency: str
    driving_side: DrivingSide
    bbox: BoundingBox
    center: LatLng
    directory: Path
    engine: RoutingEngine

    def contains_coordinate(self, coordinate: Coordinate, margin_deg: float = 0) -> bool:
        (lng, lat), (west, south, east, north) = coordinate, self.bbox
        return max(west - lng, lng - east, south - lat, lat - north) <= margin_deg


class RegionManager:
    """Caches the active region, and reloads it on first use after an import.

    A request that holds the previous `ActiveRegion` finishes on the previous engine.
    """

    def __init__(
        self, data_directory: Path, session_factory: sessionmaker[Session], events: EventListener
    ) -> None:
        self._data_directory = data_directory
        self._session_factory = session_factory
        self._reload_lock = Lock()
        self._region: ActiveRegion | None = None
        self._version = 1
        self._loaded_version = 0
        events.subscribe(Channel.REGIONS, lambda _payload: self.invalidate(), self.invalidate)

    def get_active(self) -> ActiveRegion:
        region = self.find_active()
        if region is None:
            raise UnavailableError(
                ErrorCode.REGION_UNAVAILABLE,
                "No road region is available. Run `clearway import-region FILE.osm.pbf`.",
            )
        return region

    def find_active(self) -> ActiveRegion | None:
        if self._is_stale and self._reload_lock.acquire(timeout=RELOAD_LOCK_TIMEOUT_S):
            try:
                while self._is_stale:
                    version = self._version
                    self._region = self._load_region()
                    self._loaded_version = version
            finally:
                self._reload_lock.release()
        return self._region

    def invalidate(self) -> None:
        self._version += 1

    def close(self) -> None:
        """Release the engine."""
        self._region = None

    @property
    def _is_stale(self) -> bool:
        return self._loaded_version != self._version

    def _load_region(self) -> ActiveRegion | None:
        with self._session_factory() as session:
            row = session.scalar(select(RegionRow))
        if row is None:
            return None
        if self._region is not None and self._region.id == row.id:
            return self._region
        directory = get_region_directory(self._data_directory, row.id)
        if not (directory / TILE_ARCHIVE_FILE).exists():
            logger.error("region_tiles_missing", directory=str(directory))
            return None
        return ActiveRegion(
            id=row.id,
            name=row.name,
            country=row.country,
            time_zone=ZoneInfo(row.time_zone),
            currency=get_currency(row.country),
            driving_side=get_driving_side(row.country),
            bbox=BoundingBox(row.west, row.south, row.east, row.north),
            center=LatLng(lat=row.center_lat, lng=row.center_lng),
            directory=directory,
            engine=RoutingEngine(directory),
        )
