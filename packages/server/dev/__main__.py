"""The development server: `python -m dev`."""

import os
from contextlib import ExitStack
from pathlib import Path
from typing import Annotated

import typer
import uvicorn
from pydantic import SecretStr
from sqlalchemy import make_url

from clearway.app import create_app
from clearway.cli import exit_on_known_error
from clearway.commands.server import UVICORN_OPTIONS
from clearway.config import Settings
from clearway.database import migrate_database
from clearway.runtime import open_runtime
from dev import seed_community
from dev.databases import create_database_if_missing, get_database_url
from dev.demo_region import import_demo_region_once
from dev.mail import create_mail_router, run_mail_sink
from dev.reset import create_reset_router
from dev.seed_prices import seed_prices
from dev.seed_routing import seed_routing
from dev.seed_traffic import seed_sample_week
from dev.simulated_drivers import drive_corridors, simulate_drivers

DATA_ROOT = Path(__file__).parent.parent / ".data"


def is_enabled(variable_name: str) -> bool:
    return os.environ.get(variable_name) != "0"


def create_dev_settings(database_suffix: str, smtp_port: int) -> Settings:
    url = make_url(get_database_url())
    database_name = f"{url.database}{database_suffix}"
    return Settings(
        database_url=url.set(database=database_name).render_as_string(hide_password=False),
        data_directory=Path(os.environ.get("DATA_DIRECTORY", DATA_ROOT)) / database_name,
        jwt_secret=SecretStr("development-secret-never-used-in-production"),
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_sender="Clearway <clearway@example.com>",
        # Every simulated phone and test shares the loopback address.
        rate_limit_multiplier=100,
    )


def run_dev_server(
    browser_tests: Annotated[bool, typer.Option(help="Use a separate database.")] = False,
) -> None:
    with exit_on_known_error(), ExitStack() as resources:
        mail_sink = resources.enter_context(run_mail_sink())
        settings = create_dev_settings("_browser_tests" if browser_tests else "", mail_sink.port)
        create_database_if_missing(settings.database_url)
        runtime = resources.enter_context(open_runtime(settings))
        migrate_database(runtime.database)
        import_demo_region_once(runtime)

        def seed_samples() -> None:
            seed_routing(runtime)
            seed_prices(runtime)
            seed_sample_week(runtime)
            seed_community.seed_accounts(runtime)
            if is_enabled("SEED_REPORTS"):
                seed_community.seed_reports(runtime)

        def restore_samples() -> None:
            seed_samples()
            if is_enabled("SIMULATE_DRIVERS"):
                drive_corridors(runtime)

        seed_samples()
        if is_enabled("SIMULATE_DRIVERS"):
            resources.enter_context(simulate_drivers(runtime))

        app = create_app(settings)
        app.include_router(create_mail_router(mail_sink))
        app.include_router(seed_community.router)
        if browser_tests:
            app.include_router(create_reset_router(runtime, restore_samples))

        typer.echo(f"Clearway API: http://{settings.api_host}:{settings.api_port}")
        uvicorn.run(
            app,
            host=settings.api_host,
            port=settings.api_port,
            log_level="warning",
            **UVICORN_OPTIONS,
        )


if __name__ == "__main__":
    typer.run(run_dev_server)
