"""Looks up the users of concurrent requests in one query."""

import asyncio
from uuid import UUID

from sqlalchemy.orm import Session, sessionmaker

from clearway.clock import Clock
from clearway.models.accounts import UserRow
from clearway.services.auth.sessions import SessionExpiredError, load_session_users


class UserLoader:
    """Nothing is cached: each lookup is answered by a query that starts after it."""

    def __init__(self, session_factory: sessionmaker[Session], clock: Clock) -> None:
        self._session_factory = session_factory
        self._clock = clock
        self._query_lock = asyncio.Lock()
        self._pending_ids: set[UUID] = set()
        self._next_query: asyncio.Task[dict[UUID, UserRow]] | None = None

    async def get_user(self, session_id: UUID) -> UserRow:
        self._pending_ids.add(session_id)
        if self._next_query is None:
            self._next_query = asyncio.create_task(self._query_pending_ids())
        users = await asyncio.shield(self._next_query)
        if session_id not in users:
            raise SessionExpiredError
        return users[session_id]

    async def _query_pending_ids(self) -> dict[UUID, UserRow]:
        # Ids keep accumulating until the previous query has finished.
        async with self._query_lock:
            session_ids, self._pending_ids = self._pending_ids, set()
            self._next_query = None
            return await asyncio.to_thread(self._load_users, session_ids)

    def _load_users(self, session_ids: set[UUID]) -> dict[UUID, UserRow]:
        with self._session_factory.begin() as session:
            return load_session_users(session, self._clock(), session_ids)
