"""A local SMTP server that keeps messages in memory, and the endpoints that show them."""

import socket
from collections import deque
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter

from clearway.errors import ErrorCode, NotFoundError
from clearway.schemas.common import ApiModel
from dev.loopback import create_dev_router

SMTP_HOST = "127.0.0.1"
MAX_STORED_MESSAGES = 500
STARTUP_TIMEOUT_S = 60


class MailMessage(ApiModel):
    recipient: str
    subject: str
    text: str
    received_at: datetime


class Mailbox(ApiModel):
    messages: list[MailMessage]
    """Newest first."""


class MailSink:
    def __init__(self, port: int) -> None:
        self.port = port
        self.messages: deque[MailMessage] = deque(maxlen=MAX_STORED_MESSAGES)

    # aiosmtpd finds the hook by this name.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        for recipient in envelope.rcpt_tos:
            self.messages.appendleft(
                MailMessage(
                    recipient=recipient,
                    subject=str(message["Subject"]),
                    text=message.get_content(),
                    received_at=datetime.now(UTC),
                )
            )
        return "250 OK"

    def get_newest_message(self, recipient: str) -> MailMessage:
        for message in list(self.messages):
            if message.recipient.lower() == recipient.lower():
                return message
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No message for recipient {recipient!r}.")


@contextmanager
def run_mail_sink(port: int = 0) -> Iterator[MailSink]:
    # The controller connects to its own port on start, so it cannot be given port 0.
    with socket.create_server((SMTP_HOST, port)) as probe:
        sink = MailSink(probe.getsockname()[1])
    controller = Controller(
        sink, SMTP_HOST, sink.port, server_hostname="localhost", ready_timeout=STARTUP_TIMEOUT_S
    )
    controller.start()
    try:
        yield sink
    finally:
        controller.stop()


def create_mail_router(sink: MailSink) -> APIRouter:
    router = create_dev_router()

    @router.get("/mail")
    async def get_newest_message(recipient: str) -> MailMessage:
        return sink.get_newest_message(recipient)

    @router.get("/mailbox")
    async def list_messages() -> Mailbox:
        return Mailbox(messages=list(sink.messages))

    return router
