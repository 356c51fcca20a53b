"""Builds the FastAPI application."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from clearway.clock import Clock, read_system_clock
from clearway.config import Settings
from clearway.database import POOL_SIZE
from clearway.jobs.scheduler import run_scheduler
from clearway.routers.api import api_router
from clearway.routers.error_handlers import register_error_handlers
from clearway.routers.limits.body_size import BodySizeErrorMiddleware
from clearway.runtime import open_runtime


def create_app(settings: Settings, clock: Clock = read_system_clock) -> FastAPI:
    # The lifespans of individual routers run inside this one and read `app.state`.
    @asynccontextmanager
    async def run_worker(app: FastAPI) -> AsyncIterator[None]:
        with open_runtime(settings, clock) as runtime, run_scheduler(runtime):
            app.state.settings = settings
            app.state.runtime = runtime
            app.state.transaction_slots = asyncio.Semaphore(POOL_SIZE)
            async with runtime.events.listen():
                yield

    # The interactive documentation pages are off because they load scripts from a CDN.
    app = FastAPI(
        title="Clearway",
        version=version("clearway"),
        lifespan=run_worker,
        docs_url=None,
        redoc_url=None,
        separate_input_output_schemas=False,
        # FastAPI's OpenTelemetry spans would export URLs, which hold coordinates and search text.
        telemetry={"tracing": False, "metrics": False, "logs": False, "auto_configure": False},
    )
    app.add_middleware(BodySizeErrorMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=4)
    register_error_handlers(app)
    app.include_router(api_router)
    return app
