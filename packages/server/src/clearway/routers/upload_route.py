"""The route class of endpoints that accept large files."""

from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.routing import APIRoute

from clearway.models.accounts import UserRow
from clearway.routers.authorization import (
    bearer_scheme,
    find_session_id,
    require_moderator,
    require_session_id,
)
from clearway.routers.dependencies import get_runtime, get_settings
from clearway.services.auth.sessions import get_session_user

MULTIPART_OVERHEAD_BYTES = 1_000_000


class ModeratorUploadRoute(APIRoute):
    """Authorizes the caller first, since FastAPI reads the whole body before any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            await require_moderator(await _authenticate_caller(request))
            return await handle_request(request)

        return handle_upload


async def _authenticate_caller(request: Request) -> UserRow:
    runtime, settings = await get_runtime(request), await get_settings(request)
    credentials = await bearer_scheme(request)
    session_id = await require_session_id(await find_session_id(credentials, settings))

    def load_user() -> UserRow:
        with runtime.session_factory.begin() as session:
            return get_session_user(session, runtime.clock(), session_id)

    return await run_in_threadpool(load_user)
