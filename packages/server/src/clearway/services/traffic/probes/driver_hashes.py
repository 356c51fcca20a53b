"""Keyed hashes that tell drivers apart without identifying their accounts."""

import hmac
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from pydantic import SecretStr

ROTATION_INTERVAL = timedelta(hours=1)
HASH_BYTE_COUNT = 12


@dataclass(frozen=True)
class DriverHasher:
    secret: SecretStr
    user_id: UUID

    def hash_for_time(self, at: datetime) -> str:
        """Return the driver's hash during the rotation interval that contains `at`."""
        return self._hash_in_scope(int(at.timestamp() // ROTATION_INTERVAL.total_seconds()))

    def hash_for_closure(self, report_id: UUID) -> str:
        """Return a hash that is constant for one closure, and unrelated to all others."""
        return self._hash_in_scope(report_id)

    def _hash_in_scope(self, scope: int | UUID) -> str:
        key = self.secret.get_secret_value().encode()
        digest = hmac.digest(key, f"probe:{scope}:{self.user_id}".encode(), "sha256")
        return digest[:HASH_BYTE_COUNT].hex()
