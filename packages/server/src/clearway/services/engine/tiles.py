"""Builds routing tiles from an OpenStreetMap file."""

import shutil
import subprocess
import sys
from pathlib import Path

from valhalla import PYVALHALLA_DIR

from clearway.errors import ClearwayError, ErrorCode
from clearway.services.engine.admin_database import write_admin_database
from clearway.services.engine.config import ADMIN_DATABASE_FILE, TILE_DIRECTORY, write_engine_config

ERROR_LINE_COUNT = 3


def build_tiles(roads_path: Path, directory: Path, country: str, time_zone: str) -> None:
    """Write the tile archive and an empty traffic archive into `directory`."""
    write_admin_database(directory / ADMIN_DATABASE_FILE, country, time_zone)
    config_path = write_engine_config(directory, is_logging_enabled=True)
    # The wheel's launchers fail unless the environment's script directory is on PATH.
    _run_build_step(
        [PYVALHALLA_DIR / "bin" / "valhalla_build_tiles", "-c", config_path, roads_path]
    )
    archive_module = "valhalla.valhalla_build_extract"
    _run_build_step([sys.executable, "-m", archive_module, "-c", config_path, "--with-traffic"])
    shutil.rmtree(directory / TILE_DIRECTORY)
    (directory / ADMIN_DATABASE_FILE).unlink()


def _run_build_step(command: list[str | Path]) -> None:
    process = subprocess.run(
        command, stdout=subprocess.PIPE, stderr=subprocess.STDOUT, text=True, errors="replace"
    )
    if process.returncode != 0:
        last_lines = "\n".join(process.stdout.splitlines()[-ERROR_LINE_COUNT:])
        raise ClearwayError(
            ErrorCode.INTERNAL_ERROR,
            f"The tile build exited with status {process.returncode}:\n{last_lines}",
        )
