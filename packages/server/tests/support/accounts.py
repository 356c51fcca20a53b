"""Fixtures that create signed-in users."""

from dataclasses import dataclass
from functools import partial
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


def create_account(runtime, settings, email=None, **columns):
    """Start a session for `email`, or for a new user. `columns` are set on the UserRow."""
    now = runtime.clock()
    with runtime.session_factory.begin() as session:
        user = get_or_create_user(session, now, email or f"{uuid4().hex}@example.com")
        for name, value in columns.items():
            setattr(user, name, value)
        return Account(user, issue_token(session, now, settings.jwt_secret, user))


@pytest.fixture
def sign_in(runtime, settings):
    """Takes the arguments of `create_account` after `settings`."""
    return partial(create_account, runtime, settings)
