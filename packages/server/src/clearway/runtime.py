"""The resources of one process, shared by requests, jobs and commands."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import Engine
from sqlalchemy.orm import Session, sessionmaker

from clearway.clock import Clock, read_system_clock
from clearway.config import StorageSettings
from clearway.database import create_database_engine
from clearway.events import EventListener
from clearway.services.rate_limits import LocalRateLimiter
from clearway.services.regions.manager import RegionManager


@dataclass(frozen=True)
class Runtime:
    clock: Clock
    data_directory: Path
    database: Engine
    session_factory: sessionmaker[Session]
    events: EventListener
    regions: RegionManager
    rate_limiter: LocalRateLimiter


@contextmanager
def open_runtime(settings: StorageSettings, clock: Clock = read_system_clock) -> Iterator[Runtime]:
    database = create_database_engine(settings.database_url)
    session_factory = sessionmaker(database, expire_on_commit=False)
    events = EventListener(database.url)
    data_directory = settings.data_directory.resolve()
    regions = RegionManager(data_directory, session_factory, events)
    rate_limiter = LocalRateLimiter(clock)
    try:
        yield Runtime(
            clock, data_directory, database, session_factory, events, regions, rate_limiter
        )
    finally:
        regions.close()
        database.dispose()
