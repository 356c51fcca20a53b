"""Builds routing tiles from an OpenStreetMap file."""

import shutil
import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

from valhalla import PYVALHALLA_DIR

from clearway.errors import ClearwayError, ErrorCode
from clearway.services.engine.admin_database import write_admin_database
from clearway.services.engine.config import ADMIN_DATABASE_FILE, TILE_DIRECTORY, write_engine_config

# The wheel's launchers of these programs fail unless its script directory is on PATH.
BUILD_COMMAND = (PYVALHALLA_DIR / "bin" / "valhalla_build_tiles",)
ARCHIVE_COMMAND = (sys.executable, "-m", "valhalla.valhalla_build_extract", "--with-traffic")
ERROR_LINE_COUNT = 3


@contextmanager
def build_tiles_in_background(
    roads_path: Path, directory: Path, country: str, time_zone: str
) -> Iterator[None]:
    """Write the tile archive and an empty traffic archive into `directory`.

    The build runs in a child process during the block. Leaving the block waits for it, and an
    exception kills it.
    """
    write_admin_database(directory / ADMIN_DATABASE_FILE, country, time_zone)
    config_option = ("--config", write_engine_config(directory, is_logging_enabled=True))
    with TemporaryFile("w+", errors="replace") as log:
        build = subprocess.Popen(
            [*BUILD_COMMAND, *config_option, roads_path], stdout=log, stderr=log
        )
        try:
            yield
            _check_exit_status(build.wait(), log)
        finally:
            build.kill()
            build.wait()
        status = subprocess.call([*ARCHIVE_COMMAND, *config_option], stdout=log, stderr=log)
        _check_exit_status(status, log)
    shutil.rmtree(directory / TILE_DIRECTORY)
    (directory / ADMIN_DATABASE_FILE).unlink()


def _check_exit_status(status: int, log: IO[str]) -> None:
    if status != 0:
        log.seek(0)
        last_lines = "".join(log.readlines()[-ERROR_LINE_COUNT:]).rstrip()
        raise ClearwayError(
            ErrorCode.INTERNAL_ERROR, f"The tile build exited with status {status}:\n{last_lines}"
        )
