"""One-time sign-in codes."""

import hmac
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.models.accounts import SignInCodeRow
from clearway.services.accounts.users import normalize_email
from clearway.services.rate_limits import RateLimit, consume_rate_limit, get_client_network

CODE_DIGIT_COUNT = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5

# A mobile carrier puts many phones behind one address.
CLIENT_LIMIT = RateLimit("codes_per_client", 300, timedelta(minutes=10))
EMAIL_LIMIT = RateLimit("codes_per_email", 10, timedelta(minutes=10))
DAILY_EMAIL_LIMIT = RateLimit("daily_codes_per_email", 50, timedelta(days=1))


def issue_code(
    session: Session, now: datetime, secret: SecretStr, email: str, client_host: str
) -> str:
    """Return a new code for `email`, which replaces its previous one."""
    email_hash = _compute_hash(secret, normalize_email(email))
    client_hash = _compute_hash(secret, get_client_network(client_host))
    consume_rate_limit(session, now, CLIENT_LIMIT, client_hash)
    consume_rate_limit(session, now, EMAIL_LIMIT, email_hash)
    consume_rate_limit(session, now, DAILY_EMAIL_LIMIT, email_hash)

    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    columns = {
        "code_hash": _compute_hash(secret, email_hash + code),
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    session.execute(
        insert(SignInCodeRow)
        .values(email_hash=email_hash, **columns)
        .on_conflict_do_update(index_elements=[SignInCodeRow.email_hash], set_=columns)
    )
    return code


def redeem_code(session: Session, now: datetime, secret: SecretStr, email: str, code: str) -> bool:
    """Consume `code` if it is valid. The caller must commit either way, so that attempts count."""
    email_hash = _compute_hash(secret, normalize_email(email))
    stored = session.get(SignInCodeRow, email_hash, with_for_update=True)
    if stored is None or stored.expires_at <= now or stored.attempt_count >= MAX_ATTEMPTS:
        return False
    if not hmac.compare_digest(stored.code_hash, _compute_hash(secret, email_hash + code)):
        stored.attempt_count += 1
        return False
    session.delete(stored)
    return True


def delete_expired_codes(session: Session, now: datetime) -> None:
    session.execute(delete(SignInCodeRow).where(SignInCodeRow.expires_at <= now))


def _compute_hash(secret: SecretStr, value: str) -> str:
    # The prefix separates these hashes from token signatures, which use the same key.
    message = f"sign-in:{value}".encode()
    return hmac.digest(secret.get_secret_value().encode(), message, "sha256").hex()
