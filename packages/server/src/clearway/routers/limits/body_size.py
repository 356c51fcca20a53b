"""The size limit of request bodies, and its error response."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from clearway.routers.error_handlers import create_body_size_response

# The largest JSON body, a full batch of probes, takes about 60 kB. Uploads set their own limit.
MAX_BODY_BYTES = 256_000


class BodySizeErrorMiddleware:
    """Starlette refuses a large Content-Length in plain text, bypassing the exception handlers.

    This replaces that response with the API's error body.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def replace_refusal(message: Message) -> None:
            nonlocal is_replaced
            if _is_plain_text_refusal(message):
                is_replaced = True
                await create_body_size_response(scope)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self._app(scope, receive, replace_refusal)


def _is_plain_text_refusal(message: Message) -> bool:
    if message.get("status") != 413:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")
