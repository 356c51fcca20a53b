"""The application of one production worker process."""

import atexit
import gc

from fastapi import FastAPI

from clearway.app import create_app
from clearway.config import Settings
from clearway.monitoring.logs import configure_logging
from clearway.monitoring.metrics_server import register_worker
from clearway.monitoring.middleware import MonitoringMiddleware

# Above the objects that one route request holds at once, so that it triggers no collection.
GC_ALLOCATION_THRESHOLD = 30_000


def create_worker_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    register_worker()
    app = create_app(settings)
    app.add_middleware(MonitoringMiddleware)
    # Each full collection would otherwise pause the worker to scan every imported module.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    # Valhalla's bindings report objects that are still frozen at exit as leaks.
    atexit.register(gc.unfreeze)
    return app
