"""Alembic environment."""

import os

from alembic import context
from geoalchemy2 import alembic_helpers

from clearway.database import create_database_engine
from clearway.models.base import Base

# `clearway migrate` hands an engine in; the `alembic` command reads DATABASE_URL.
engine = context.config.attributes.get("engine") or create_database_engine(
    os.environ["DATABASE_URL"]
)

with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        include_object=alembic_helpers.include_object,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
