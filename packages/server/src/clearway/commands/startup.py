"""The first step of every command that uses the database."""

from collections.abc import Iterator
from contextlib import contextmanager

from clearway.config import StorageSettings
from clearway.database import check_schema_version
from clearway.runtime import Runtime, open_runtime


@contextmanager
def open_migrated_runtime() -> Iterator[Runtime]:
    with open_runtime(StorageSettings()) as runtime:
        check_schema_version(runtime.database)
        yield runtime
