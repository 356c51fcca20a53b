"""The WebSocket that streams report events."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from uuid import UUID

from fastapi import APIRouter, FastAPI, WebSocket, WebSocketDisconnect
from pydantic import SecretStr, TypeAdapter, ValidationError

from clearway.clock import Clock
from clearway.errors import ErrorCode
from clearway.events import Channel
from clearway.routers.dependencies import RuntimeDep, SettingsDep
from clearway.runtime import Runtime
from clearway.schemas.community.realtime import (
    AuthenticateMessage,
    ClientMessage,
    ErrorMessage,
    PingMessage,
    PongMessage,
    SubscribedMessage,
    SubscribeMessage,
    UnsubscribeMessage,
)
from clearway.services.auth.sessions import SessionExpiredError, decode_session_id
from clearway.services.realtime.client import Client, CloseCode
from clearway.services.realtime.hub import Hub
from clearway.services.realtime.synchronizer import HubSynchronizer
from clearway.tasks import run_in_background

CLOSE_TIMEOUT_S = 1

_message_adapter = TypeAdapter[ClientMessage](ClientMessage)


@asynccontextmanager
async def run_hub(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    hub = Hub()
    synchronizer = HubSynchronizer(hub, runtime.session_factory, runtime.clock)
    # Reloading the rules ends in `resync`, which also covers the report events that were lost.
    runtime.events.subscribe(Channel.REPORTS, hub.deliver_report, synchronizer.invalidate_rules)
    runtime.events.subscribe(
        Channel.FEATURES, lambda _: synchronizer.invalidate_rules(), synchronizer.invalidate_rules
    )
    runtime.events.subscribe(
        Channel.SESSIONS,
        lambda session_id: synchronizer.invalidate_session(UUID(session_id)),
        synchronizer.invalidate_all_sessions,
    )
    app.state.hub = hub
    app.state.hub_synchronizer = synchronizer
    async with run_in_background(synchronizer.refresh_forever()):
        yield


router = APIRouter(tags=["realtime"], lifespan=run_hub)


@router.websocket("/realtime")
async def open_realtime(websocket: WebSocket, runtime: RuntimeDep, settings: SettingsDep) -> None:
    state = websocket.app.state
    client = Client(runtime.clock())
    await _Connection(
        websocket, client, state.hub, state.hub_synchronizer, runtime.clock, settings.jwt_secret
    ).serve_client()


@dataclass(frozen=True)
class _Connection:
    websocket: WebSocket
    client: Client
    hub: Hub
    synchronizer: HubSynchronizer
    clock: Clock
    jwt_secret: SecretStr

    async def serve_client(self) -> None:
        await self._refresh_hub()
        await self.websocket.accept()
        with self.hub.register_client(self.client):
            async with (
                run_in_background(self._send_messages()),
                run_in_background(self._receive_messages()),
            ):
                close_code = await self.client.close_code
        if close_code is not CloseCode.NORMAL:
            await self._close_socket(close_code)

    async def _send_messages(self) -> None:
        with suppress(WebSocketDisconnect):
            while True:
                await self.websocket.send_text(await self.client.send_queue.get())

    async def _receive_messages(self) -> None:
        try:
            while (frame := await self.websocket.receive())["type"] == "websocket.receive":
                content = frame.get("text") or frame.get("bytes") or ""
                if not self.client.admit_message(self.clock(), len(content)):
                    return
                await self._handle_message(content)
        finally:
            self.client.close(CloseCode.NORMAL)

    async def _handle_message(self, content: str | bytes) -> None:
        try:
            message = _message_adapter.validate_json(content)
        except ValidationError as error:
            reason = error.errors()[0]["msg"]
            self.client.send_message(
                ErrorMessage(type="error", code=ErrorCode.INVALID_REQUEST, message=reason)
            )
            return
        match message:
            case SubscribeMessage(area=area, bbox=bbox):
                self.hub.subscriptions.set_area((self.client, area), bbox)
                self.client.send_message(SubscribedMessage(type="subscribed", area=area))
            case UnsubscribeMessage(area=area):
                self.hub.subscriptions.remove_area((self.client, area))
            case AuthenticateMessage(token=token):
                await self._authenticate_client(token)
            case PingMessage():
                self.client.send_message(PongMessage(type="pong"))

    async def _authenticate_client(self, token: str) -> None:
        try:
            session_id = decode_session_id(self.jwt_secret, token)
        except SessionExpiredError:
            self.client.close(CloseCode.SESSION_EXPIRED)
            return
        self.hub.attach_session(self.client, session_id)
        self.synchronizer.invalidate_session(session_id)
        await self._refresh_hub()

    async def _refresh_hub(self) -> None:
        if not await self.synchronizer.refresh_state():
            self.client.close(CloseCode.TRY_AGAIN_LATER)

    async def _close_socket(self, code: CloseCode) -> None:
        # Sending blocks when the client has stopped reading.
        with suppress(TimeoutError, WebSocketDisconnect):
            async with asyncio.timeout(CLOSE_TIMEOUT_S):
                if code is CloseCode.SESSION_EXPIRED:
                    error = SessionExpiredError()
                    message = ErrorMessage(type="error", code=error.code, message=error.message)
                    await self.websocket.send_text(message.model_dump_json())
                await self.websocket.close(code, code.name.lower())
