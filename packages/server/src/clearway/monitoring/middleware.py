"""Logs and measures each request by its route template, never by its URL or its client."""

import time

import structlog
from prometheus_client import Counter, Gauge, Histogram
from starlette.types import ASGIApp, Message, Receive, Scope, Send

REQUEST_COUNT = Counter("clearway_requests", "Answered requests.", ["method", "route", "status"])
REQUEST_DURATION = Histogram(
    "clearway_request_duration_seconds", "Time to answer a request.", ["method", "route"]
)
OPEN_SOCKET_COUNT = Gauge("clearway_open_sockets", "Open WebSockets.", multiprocess_mode="livesum")

logger = structlog.get_logger()


class MonitoringMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        match scope["type"]:
            case "http":
                await self._monitor_request(scope, receive, send)
            case "websocket":
                with OPEN_SOCKET_COUNT.track_inprogress():
                    await self._app(scope, receive, send)
            case "lifespan":
                await self._monitor_worker(scope, receive, send)

    async def _monitor_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()
        # Starlette answers an unhandled exception outside this middleware.
        status = 500

        async def record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self._app(scope, receive, record_status)
        finally:
            duration_s = time.perf_counter() - start_time
            method, route = scope["method"], getattr(scope.get("route"), "path", "unmatched")
            REQUEST_COUNT.labels(method, route, status).inc()
            REQUEST_DURATION.labels(method, route).observe(duration_s)
            duration_ms = round(duration_s * 1000, 1)
            logger.info(
                "request", method=method, route=route, status=status, duration_ms=duration_ms
            )

    async def _monitor_worker(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def log_transition(message: Message) -> None:
            match message["type"]:
                case "lifespan.startup.complete":
                    logger.info("worker_started")
                case "lifespan.shutdown.complete":
                    logger.info("worker_stopped")
                case "lifespan.startup.failed" | "lifespan.shutdown.failed":
                    logger.exception("worker_failed")
            await send(message)

        await self._app(scope, receive, log_transition)
