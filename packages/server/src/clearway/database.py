"""PostgreSQL connections and schema migrations."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine, create_engine, make_url

POOL_SIZE = 10
CONNECT_TIMEOUT_S = 5


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        pool_pre_ping=True,
        # Exception messages reach the log, and parameters hold coordinates and email addresses.
        hide_parameters=True,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_S,
            "options": "-c timezone=UTC -c jit=off",
        },
    )


def create_alembic_config(engine: Engine) -> Config:
    config = Config(attributes={"engine": engine})
    config.set_main_option("script_location", "clearway:migrations")
    return config


def migrate_database(engine: Engine) -> None:
    command.upgrade(create_alembic_config(engine), "head")
