"""Sends a sign-in code by SMTP."""

import asyncio
from datetime import datetime, timedelta
from email.message import EmailMessage
from email.utils import make_msgid, parseaddr
from typing import NamedTuple

import aiosmtplib
import structlog

from clearway.config import Settings
from clearway.errors import ErrorCode, UnavailableError
from clearway.services.auth.codes import CODE_LIFETIME

# Covers the whole SMTP exchange, and stays below the app's request timeout of 10 s.
SEND_TIMEOUT_S = 6

logger = structlog.get_logger()


class MailTemplate(NamedTuple):
    subject: str
    text: str


TEMPLATES = {
    "en": MailTemplate(
        "Your Clearway sign-in code",
        "Your Clearway sign-in code is {code}\n\n"
        "It works once, for the next {minutes} minutes.\n"
        "If you didn't ask for it, you can ignore this email.\n",
    ),
    "es": MailTemplate(
        "Tu código para iniciar sesión en Clearway",
        "Tu código para iniciar sesión en Clearway es {code}\n\n"
        "Sirve una sola vez, durante los próximos {minutes} minutos.\n"
        "Si no lo pediste, puedes ignorar este correo.\n",
    ),
}


async def send_code(
    settings: Settings, now: datetime, recipient: str, code: str, language: str
) -> None:
    message = _compose_message(settings.smtp_sender, recipient, code, language)
    message["Date"] = now
    password = settings.smtp_password
    try:
        async with asyncio.timeout(SEND_TIMEOUT_S):
            await aiosmtplib.send(
                message,
                recipients=[recipient],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
            )
    except (aiosmtplib.SMTPException, OSError) as error:
        # An SMTP reply can quote the recipient, so only the error's type is logged.
        logger.warning("mail_delivery_failed", error_type=type(error).__name__)
        raise UnavailableError(
            ErrorCode.MAIL_UNAVAILABLE, "The SMTP server did not accept the message."
        ) from None


def _compose_message(sender: str, recipient: str, code: str, language: str) -> EmailMessage:
    template = TEMPLATES.get(language.partition("-")[0], TEMPLATES["en"])
    _, sender_address = parseaddr(sender)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = template.subject
    message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
    message.set_content(
        template.text.format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
    )
    return message
