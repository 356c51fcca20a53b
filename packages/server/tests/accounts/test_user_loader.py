"""Requests that share one query for their users."""

import asyncio

from clearway.services.auth.sessions import decode_session_id
from clearway.services.auth.user_loader import UserLoader


def test_cancelling_one_lookup_does_not_cancel_the_other(runtime, settings, sign_in):
    account = sign_in()
    session_id = decode_session_id(settings.jwt_secret, account.token)
    loader = UserLoader(runtime.session_factory, runtime.clock)

    async def cancel_first_lookup():
        first, second = (asyncio.create_task(loader.get_user(session_id)) for _ in range(2))
        await asyncio.sleep(0)
        first.cancel()
        return await second

    assert asyncio.run(cancel_first_lookup()).id == account.user.id
