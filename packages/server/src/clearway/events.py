"""Events between workers, carried by PostgreSQL's LISTEN and NOTIFY."""

import asyncio
from collections.abc import AsyncIterator, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from enum import StrEnum, auto

import psycopg
import structlog
from psycopg import sql
from sqlalchemy import URL, bindparam, func, select
from sqlalchemy.orm import Session

from clearway.database import CONNECT_TIMEOUT_S
from clearway.tasks import run_in_background

RECONNECT_DELAY_S = 0.5

_NOTIFY = select(func.pg_notify(bindparam("channel"), bindparam("payload")))

logger = structlog.get_logger()


class Channel(StrEnum):
    FEATURES = auto()
    REGIONS = auto()
    REPORTS = auto()
    SESSIONS = auto()
    TRAFFIC = auto()


def publish_event(session: Session, channel: Channel, payload: str = "") -> None:
    """Deliver `payload` (under 8,000 bytes) to every worker once `session` commits."""
    session.execute(_NOTIFY, {"channel": channel.value, "payload": payload})


@dataclass(frozen=True)
class _Subscription:
    channel: Channel
    on_event: Callable[[str], None]
    on_connect: Callable[[], None]


class EventListener:
    """A worker's listening connection. Callbacks run on the event loop and must not block."""

    def __init__(self, database_url: URL) -> None:
        self._connection_url = database_url.set(drivername="postgresql")
        self._subscriptions: list[_Subscription] = []
        self._connected = asyncio.Event()

    @property
    def is_connected(self) -> bool:
        return self._connected.is_set()

    def subscribe(
        self, channel: Channel, on_event: Callable[[str], None], on_connect: Callable[[], None]
    ) -> None:
        """`on_connect` runs after each later connection, since events before it were lost."""
        self._subscriptions.append(_Subscription(channel, on_event, on_connect))

    @asynccontextmanager
    async def listen(self) -> AsyncIterator[None]:
        """Connect, then keep reconnecting until the block ends."""
        async with run_in_background(self._listen_forever()):
            await asyncio.wait_for(self._connected.wait(), CONNECT_TIMEOUT_S)
            yield

    async def _listen_forever(self) -> None:
        while True:
            try:
                await self._receive_events()
            except psycopg.OperationalError:
                logger.warning("event_listener_disconnected", retry_delay_s=RECONNECT_DELAY_S)
            except Exception:
                logger.exception("event_callback_failed")
            self._connected.clear()
            await asyncio.sleep(RECONNECT_DELAY_S)

    async def _receive_events(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._connection_url.render_as_string(hide_password=False),
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_S,
            # The connection only receives, so only keepalives detect an unreachable server.
            keepalives_idle=10,
            keepalives_interval=5,
            keepalives_count=3,
        ) as connection:
            for channel in Channel:
                await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
            self._connected.set()
            for subscription in self._subscriptions:
                subscription.on_connect()
            async for notification in connection.notifies():
                for subscription in self._subscriptions:
                    if subscription.channel == notification.channel:
                        subscription.on_event(notification.payload)
