"""Serves the metrics of all workers on a loopback port, in Prometheus's multiprocess mode.

`prometheus_client` reads DIRECTORY_VARIABLE when it is first imported, so this module imports it
only after the variable is set.
"""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from clearway.errors import ErrorCode, UnavailableError

METRICS_HOST = "127.0.0.1"
DIRECTORY_VARIABLE = "PROMETHEUS_MULTIPROC_DIR"


@contextmanager
def serve_metrics(port: int) -> Iterator[None]:
    """Workers that start inside the block write their metrics to a shared directory."""
    with TemporaryDirectory(prefix="clearway-metrics-") as directory:
        os.environ[DIRECTORY_VARIABLE] = directory
        from prometheus_client import CollectorRegistry, multiprocess, start_http_server

        registry = CollectorRegistry()
        multiprocess.MultiProcessCollector(registry)
        try:
            server, _ = start_http_server(port, METRICS_HOST, registry)
        except OSError as error:
            raise UnavailableError(
                ErrorCode.SERVICE_UNAVAILABLE,
                f"Cannot listen on METRICS_PORT {port}: {error.strerror}.",
            ) from error
        try:
            yield
        finally:
            server.shutdown()


def register_worker() -> None:
    """Record this process as a worker, and drop the gauges of workers that have exited."""
    from prometheus_client import multiprocess

    directory = Path(os.environ[DIRECTORY_VARIABLE])
    for path in directory.glob("*.pid"):
        try:
            os.kill(int(path.stem), 0)
        except ProcessLookupError:
            multiprocess.mark_process_dead(path.stem)
            path.unlink(missing_ok=True)
    (directory / f"{os.getpid()}.pid").touch()
