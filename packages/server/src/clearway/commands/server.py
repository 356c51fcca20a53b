"""Commands that prepare and run the server."""

import json
import resource
import signal
from pathlib import Path
from typing import Annotated, Any

import typer

from clearway.config import Settings, StorageSettings
from clearway.monitoring.metrics_server import serve_metrics

UVICORN_OPTIONS: dict[str, Any] = {
    # Uvicorn's access log prints query strings, which hold coordinates and search text.
    "access_log": False,
    "ws_max_size": 4096,
    # Compression would cost memory per socket and compress each event once per client.
    "ws_per_message_deflate": False,
    # Above the idle timeout of proxies (60 s), so that none reuses a connection while it closes.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 15,
}
OPEN_FILE_LIMIT = 65_536
# Also the longest delay until a worker that exits during a health check is replaced.
WORKER_HEALTH_TIMEOUT_S = 10

commands = typer.Typer()


@commands.command("migrate")
def migrate_schema() -> None:
    """Upgrade the database to the current schema."""
    from clearway.database import migrate_database, open_database

    with open_database(StorageSettings().database_url) as database:
        migrate_database(database)
    typer.echo("The database schema is current.")


@commands.command("serve")
def serve_api(workers: Annotated[int, typer.Option(min=1, help="Worker processes.")] = 1) -> None:
    """Serve the API."""
    import uvicorn

    from clearway.database import check_schema_version, open_database
    from clearway.monitoring.logs import configure_logging

    settings = Settings()
    with open_database(settings.database_url) as database:
        check_schema_version(database)
    configure_logging(settings.log_level)
    _raise_open_file_limit()
    # Uvicorn raises SIGTERM again after its shutdown, which would skip the cleanup below.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with serve_metrics(settings.metrics_port):
        uvicorn.run(
            "clearway.worker:create_worker_app",
            factory=True,
            host=settings.api_host,
            port=settings.api_port,
            workers=workers,
            forwarded_allow_ips=settings.trusted_proxies,
            log_config=None,
            timeout_worker_healthcheck=WORKER_HEALTH_TIMEOUT_S,
            **UVICORN_OPTIONS,
        )


@commands.command("export-openapi")
def export_openapi(output_file: Path) -> None:
    """Write the OpenAPI document to OUTPUT_FILE."""
    from clearway.openapi import build_openapi_document

    output_file.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")


def _raise_open_file_limit() -> None:
    """Each socket takes a file descriptor, and the soft limit is commonly 1,024."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    is_unlimited = hard_limit == resource.RLIM_INFINITY
    limit = OPEN_FILE_LIMIT if is_unlimited else min(OPEN_FILE_LIMIT, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, limit), hard_limit))
