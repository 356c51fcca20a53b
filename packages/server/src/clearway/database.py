"""PostgreSQL connections and schema migrations."""

from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, create_engine, make_url, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, UnavailableError

POOL_SIZE = 12
# Beyond the pool, for jobs and background tasks while requests hold every pooled connection.
OVERFLOW_SIZE = 6
CONNECT_TIMEOUT_S = 5
CONNECTION_MAX_AGE_S = 900


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=OVERFLOW_SIZE,
        # The first failure on a lost connection replaces the whole pool, so `pool_pre_ping` is
        # unnecessary. Recycling precedes the idle timeout of firewalls.
        pool_recycle=CONNECTION_MAX_AGE_S,
        # The connection used last has its statements prepared.
        pool_use_lifo=True,
        # Exception messages reach the log, and parameters hold coordinates and email addresses.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_S,
            "options": "-c timezone=UTC -c jit=off",
        },
    )


def enable_asynchronous_commit(session: Session) -> None:
    """Commit without waiting for the disk. A crash of PostgreSQL can then lose the transaction."""
    session.connection().exec_driver_sql("SET LOCAL synchronous_commit = off")


@contextmanager
def translate_connection_errors() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise UnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, f"PostgreSQL at DATABASE_URL is unavailable: {reason}"
        ) from error


@contextmanager
def open_database(database_url: str) -> Iterator[Engine]:
    engine = create_database_engine(database_url)
    try:
        with translate_connection_errors():
            yield engine
    finally:
        engine.dispose()


def create_alembic_config(engine: Engine) -> Config:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "clearway:migrations")
    return config


def migrate_database(engine: Engine) -> None:
    with engine.connect() as connection:
        has_postgis = connection.scalar(
            text("SELECT true FROM pg_available_extensions WHERE name = 'postgis'")
        )
    if not has_postgis:
        raise UnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE,
            "PostGIS is not installed on the PostgreSQL server at DATABASE_URL.",
        )
    command.upgrade(create_alembic_config(engine), "head")


def check_schema_version(engine: Engine) -> None:
    scripts = ScriptDirectory.from_config(create_alembic_config(engine))
    with engine.connect() as connection:
        revision = MigrationContext.configure(connection).get_current_revision()
    if revision == scripts.get_current_head():
        return
    is_older = revision in {None, *(script.revision for script in scripts.walk_revisions())}
    raise UnavailableError(
        ErrorCode.SERVICE_UNAVAILABLE,
        f"The database schema is at revision {revision or 'none'}, not "
        f"{scripts.get_current_head()}. "
        + ("Run `clearway migrate`." if is_older else "Install the newer Clearway that wrote it."),
    )
