"""Commands that prepare and run the server."""

import json
from pathlib import Path
from typing import Annotated, Any

import typer
import uvicorn
from fastapi import FastAPI

from clearway.app import create_app
from clearway.config import Settings, StorageSettings
from clearway.database import migrate_database
from clearway.openapi import build_openapi_document
from clearway.runtime import open_runtime

UVICORN_OPTIONS: dict[str, Any] = {
    # Uvicorn's access log prints query strings, which hold coordinates and search text.
    "access_log": False,
    "ws_max_size": 4096,
    # Compression would cost memory per socket and compress each event once per client.
    "ws_per_message_deflate": False,
    "timeout_graceful_shutdown": 15,
}

commands = typer.Typer()


def create_production_app() -> FastAPI:
    return create_app(Settings())


@commands.command("migrate")
def migrate_schema() -> None:
    """Upgrade the database to the current schema."""
    with open_runtime(StorageSettings()) as runtime:
        migrate_database(runtime.database)
    typer.echo("The database schema is current.")


@commands.command("serve")
def serve_api(workers: Annotated[int, typer.Option(min=1, help="Worker processes.")] = 1) -> None:
    """Serve the API."""
    settings = Settings()
    uvicorn.run(
        f"{__name__}:{create_production_app.__name__}",
        factory=True,
        host=settings.api_host,
        port=settings.api_port,
        workers=workers,
        # On a busy host a worker needs more than the default 5 s to import its libraries.
        timeout_worker_healthcheck=60,
        **UVICORN_OPTIONS,
    )


@commands.command("export-openapi")
def export_openapi(output_file: Path) -> None:
    """Write the OpenAPI document to OUTPUT_FILE."""
    output_file.write_text(json.dumps(build_openapi_document(), indent=2) + "\n")
