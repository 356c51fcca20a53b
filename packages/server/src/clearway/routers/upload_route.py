"""The route class of endpoints that accept large files."""

from collections.abc import Callable, Coroutine
from contextlib import asynccontextmanager

from fastapi import Request, Response
from fastapi.routing import APIRoute

from clearway.routers.authorization import bearer_scheme, require_moderator, require_user
from clearway.routers.dependencies import open_transaction

MULTIPART_OVERHEAD_BYTES = 1_000_000


class ModeratorUploadRoute(APIRoute):
    """Authorizes the caller first, since FastAPI reads the whole body before any dependency."""

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            async with asynccontextmanager(open_transaction)(request) as session:
                user = await require_user(request, await bearer_scheme(request), session)
            await require_moderator(user)
            return await handle_request(request)

        return handle_upload
