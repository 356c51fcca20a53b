"""Valhalla's configuration for the files in one region directory."""

import json
from copy import deepcopy
from pathlib import Path
from uuid import uuid4

from valhalla import get_config

CONFIG_FILE = "valhalla.json"
TILE_ARCHIVE_FILE = "tiles.tar"
TRAFFIC_ARCHIVE_FILE = "traffic.tar"
# These two exist only while tiles are being built.
TILE_DIRECTORY = "tiles"
ADMIN_DATABASE_FILE = "admin.sqlite"


def write_engine_config(directory: Path, *, is_logging_enabled: bool = False) -> Path:
    """Write the configuration into `directory`, atomically because workers share the file.

    Logging is off by default because Valhalla's log lines contain request coordinates.
    """
    # `get_config` returns nested dictionaries that all of its callers share.
    config = deepcopy(get_config(tile_extract="", tile_dir="", verbose=is_logging_enabled))
    config["logging"]["color"] = False
    config["mjolnir"].update(
        tile_dir=str(directory / TILE_DIRECTORY),
        tile_extract=str(directory / TILE_ARCHIVE_FILE),
        traffic_extract=str(directory / TRAFFIC_ARCHIVE_FILE),
        admin=str(directory / ADMIN_DATABASE_FILE),
        timezone=str(directory / ADMIN_DATABASE_FILE),
        # A shortcut has its own traffic record, so it would bypass a closure of its base edges.
        shortcuts=False,
        include_bicycle=False,
        include_pedestrian=False,
    )
    config["service_limits"].update(
        allow_hard_exclusions=True,
        # The defaults are smaller than one city's restricted zone.
        max_exclude_polygons_length=1_000_000,
        max_exclude_polygons_vertices=50_000,
        max_exclude_locations=500,
    )
    # Every route is traced to find its edges, so a trace can be as long as a route.
    config["service_limits"]["trace"].update(max_distance=5_000_000, max_shape=200_000)
    temporary_path = directory / f"{CONFIG_FILE}.{uuid4().hex}"
    temporary_path.write_text(json.dumps(config, indent=2))
    return temporary_path.replace(directory / CONFIG_FILE)
