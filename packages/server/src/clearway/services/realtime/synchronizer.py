"""Keeps the hub's copy of sessions and country rules equal to the database."""

import asyncio
from uuid import UUID

import structlog
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session, sessionmaker

from clearway.clock import Clock
from clearway.services.auth.sessions import load_session_users
from clearway.services.features import CountryRules, load_country_rules
from clearway.services.realtime.client import CloseCode
from clearway.services.realtime.hub import Hub

RETRY_DELAY_S = 0.5

logger = structlog.get_logger()


class HubSynchronizer:
    def __init__(self, hub: Hub, session_factory: sessionmaker[Session], clock: Clock) -> None:
        self._hub = hub
        self._session_factory = session_factory
        self._clock = clock
        self._stale_session_ids: set[UUID] = set()
        self._are_rules_stale = True
        self._invalidated = asyncio.Event()
        self._refresh_lock = asyncio.Lock()

    def invalidate_session(self, session_id: UUID) -> None:
        self._stale_session_ids.add(session_id)
        self._invalidated.set()

    def invalidate_all_sessions(self) -> None:
        for session_id in self._hub.clients_by_session_id:
            self.invalidate_session(session_id)

    def invalidate_rules(self) -> None:
        """Reload the country rules, and then make every client fetch its areas again."""
        self._are_rules_stale = True
        self._invalidated.set()

    async def refresh_forever(self) -> None:
        while await self._invalidated.wait():
            self._invalidated.clear()
            if not await self.refresh_state():
                await asyncio.sleep(RETRY_DELAY_S)

    async def refresh_state(self) -> bool:
        """Reload whatever is stale, in one batch. Return False if the database is unavailable."""
        async with self._refresh_lock:
            session_ids, self._stale_session_ids = self._stale_session_ids, set()
            are_rules_stale, self._are_rules_stale = self._are_rules_stale, False
            try:
                if session_ids:
                    await self._refresh_sessions(session_ids)
                if are_rules_stale:
                    self._hub.country_rules = await asyncio.to_thread(self._load_rules)
                    self._hub.request_resync()
            except SQLAlchemyError as error:
                logger.warning("realtime_refresh_failed", error_type=type(error).__name__)
                self._stale_session_ids |= session_ids
                self._are_rules_stale |= are_rules_stale
                self._invalidated.set()
                return False
            return True

    async def _refresh_sessions(self, session_ids: set[UUID]) -> None:
        country_by_session_id = await asyncio.to_thread(self._load_countries, session_ids)
        for session_id in session_ids:
            for client in self._hub.clients_by_session_id.get(session_id, ()):
                if session_id in country_by_session_id:
                    client.chosen_country = country_by_session_id[session_id]
                else:
                    client.close(CloseCode.SESSION_EXPIRED)

    def _load_countries(self, session_ids: set[UUID]) -> dict[UUID, str | None]:
        with self._session_factory() as session:
            users = load_session_users(session, self._clock(), session_ids)
            return {session_id: user.country for session_id, user in users.items()}

    def _load_rules(self) -> CountryRules:
        with self._session_factory() as session:
            return load_country_rules(session)
