"""The state and the limits of one socket client."""

import asyncio
from datetime import datetime, timedelta
from enum import IntEnum
from uuid import UUID

from clearway.schemas.community.realtime import ServerMessage

# Queues share each event's text, so an entry costs one reference.
MAX_QUEUED_MESSAGES = 1024
MAX_MESSAGE_LENGTH = 1024
MAX_MESSAGES_PER_WINDOW = 200
MESSAGE_WINDOW = timedelta(seconds=10)


class CloseCode(IntEnum):
    NORMAL = 1000
    RATE_LIMITED = 1008
    MESSAGE_TOO_LARGE = 1009
    TRY_AGAIN_LATER = 1013
    SESSION_EXPIRED = 4401


class Client:
    def __init__(self, now: datetime) -> None:
        self.session_id: UUID | None = None
        self.chosen_country: str | None = None
        self.send_queue = asyncio.Queue[str](MAX_QUEUED_MESSAGES)
        self.close_code = asyncio.Future[CloseCode]()
        self._window_ends_at = now + MESSAGE_WINDOW
        self._message_count = 0

    def send_message(self, message: ServerMessage) -> None:
        self.send_text(message.model_dump_json())

    def send_text(self, text: str) -> None:
        """Queue `text` without blocking. A client that has stopped reading is disconnected."""
        try:
            self.send_queue.put_nowait(text)
        except asyncio.QueueFull:
            self.close(CloseCode.TRY_AGAIN_LATER)

    def close(self, code: CloseCode) -> None:
        if not self.close_code.done():
            self.close_code.set_result(code)

    def admit_message(self, now: datetime, length: int) -> bool:
        """Count a received message. Past a limit, close the client and return False."""
        if now >= self._window_ends_at:
            self._window_ends_at = now + MESSAGE_WINDOW
            self._message_count = 0
        self._message_count += 1
        if length > MAX_MESSAGE_LENGTH:
            self.close(CloseCode.MESSAGE_TOO_LARGE)
        if self._message_count > MAX_MESSAGES_PER_WINDOW:
            self.close(CloseCode.RATE_LIMITED)
        return not self.close_code.done()
