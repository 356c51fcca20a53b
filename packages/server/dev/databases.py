"""Creates and drops PostgreSQL databases for development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///clearway_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def create_database_if_missing(database_url: str) -> None:
    with suppress(psycopg.errors.DuplicateDatabase):
        _execute_on_server(database_url, sql.SQL("CREATE DATABASE {}"))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the URL of an empty database on the server that DATABASE_URL names."""
    url = make_url(get_database_url()).set(database=f"clearway_tmp_{uuid4().hex[:12]}")
    database_url = url.render_as_string(hide_password=False)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        _execute_on_server(database_url, sql.SQL("DROP DATABASE {} WITH (FORCE)"))


def _execute_on_server(database_url: str, statement: sql.SQL) -> None:
    url = make_url(database_url)
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        maintenance_url.render_as_string(hide_password=False), autocommit=True
    ) as connection:
        connection.execute(statement.format(sql.Identifier(url.database or "")))
