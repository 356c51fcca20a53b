"""The first step of every command that uses the database."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import TYPE_CHECKING

from clearway.config import StorageSettings

if TYPE_CHECKING:
    from clearway.runtime import Runtime


@contextmanager
def open_migrated_runtime() -> Iterator["Runtime"]:
    from clearway.database import check_schema_version, translate_connection_errors
    from clearway.runtime import open_runtime

    with translate_connection_errors(), open_runtime(StorageSettings()) as runtime:
        check_schema_version(runtime.database)
        yield runtime
