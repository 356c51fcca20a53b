"""Gives a process the active region and its routing engine."""

from pathlib import Path

from sqlalchemy.orm import Session, sessionmaker

from clearway.events import EventListener


class RegionManager:
    def __init__(
        self, data_directory: Path, session_factory: sessionmaker[Session], events: EventListener
    ) -> None:
        self._data_directory = data_directory

    def close(self) -> None:
        """Release the engine."""
