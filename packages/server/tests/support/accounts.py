"""Fixtures that create signed-in users."""

from dataclasses import dataclass
from uuid import uuid4

import pytest

from clearway.models.accounts import UserRow
from clearway.services.accounts.users import get_or_create_user
from clearway.services.auth.sessions import issue_token

pytest_plugins = ["tests.support.reports"]


@dataclass(frozen=True)
class Account:
    user: UserRow
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}


@pytest.fixture
def sign_in(runtime, settings, clock):
    def create_account(email=None, **columns):
        """Start a session for `email`, or for a new user. `columns` are set on the UserRow."""
        with runtime.session_factory.begin() as session:
            user = get_or_create_user(session, clock(), email or f"{uuid4().hex}@example.com")
            for name, value in columns.items():
                setattr(user, name, value)
            return Account(user, issue_token(session, clock(), settings.jwt_secret, user))

    return create_account
