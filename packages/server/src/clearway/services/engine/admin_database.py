"""Writes the SpatiaLite database that gives tiles their country, driving side and time zone.

Valhalla's own builder needs complete country borders, which a clipped extract lacks. Without
this database, every road has left-hand traffic and every time is UTC.
"""

import sqlite3
import struct
from contextlib import closing
from pathlib import Path

from clearway.services.countries import get_canonical_time_zone, get_driving_side

_WORLD_BOUNDS = (-180, -90, 180, 90)
_WORLD_RING = (-180, -90, 180, -90, 180, 90, -180, 90, -180, -90)

_SCHEMA = """
CREATE TABLE tz_world (tzid TEXT, geom BLOB);
CREATE TABLE admins (
    admin_level INTEGER, iso_code TEXT, parent_admin INTEGER, name TEXT, drive_on_right INTEGER,
    allow_intersection_names INTEGER, default_language TEXT, supported_languages TEXT, geom BLOB
);
CREATE TABLE geometry_columns (f_table_name, f_geometry_column, spatial_index_enabled);
INSERT INTO geometry_columns VALUES ('tz_world', 'geom', 1), ('admins', 'geom', 1);
CREATE TABLE idx_tz_world_geom (pkid, xmin, ymin, xmax, ymax);
INSERT INTO idx_tz_world_geom VALUES (1, -180, -90, 180, 90);
CREATE TABLE idx_admins_geom AS SELECT * FROM idx_tz_world_geom;
-- Only Valhalla's SQLite has this virtual table's module, so its definition is inserted as is.
PRAGMA writable_schema = ON;
INSERT INTO sqlite_master VALUES (
    'table', 'SpatialIndex', 'SpatialIndex', 0,
    'CREATE VIRTUAL TABLE SpatialIndex USING VirtualSpatialIndex()'
);
"""


def write_admin_database(path: Path, country: str, time_zone: str) -> None:
    """Assign `country` and `time_zone` to every position."""
    geometry = _encode_world_polygon()
    with closing(sqlite3.connect(path)) as connection, connection:
        connection.executescript(f"BEGIN; {_SCHEMA}")
        connection.execute(
            "INSERT INTO tz_world VALUES (?, ?)",
            # Valhalla aborts on some aliases, such as Europe/Vaduz.
            (get_canonical_time_zone(time_zone, country), geometry),
        )
        connection.execute(
            "INSERT INTO admins VALUES (2, ?, NULL, ?, ?, 0, NULL, NULL, ?)",
            (country, country, get_driving_side(country) == "right", geometry),
        )


def _encode_world_polygon() -> bytes:
    """Encode a MULTIPOLYGON in SpatiaLite's BLOB format."""
    # Start marker, little-endian flag, SRID, bounding rectangle and its end marker.
    header = struct.pack("<BBi4dB", 0x00, 0x01, 4326, *_WORLD_BOUNDS, 0x7C)
    # MULTIPOLYGON (6) of 1 entity, entity marker, POLYGON (3) of 1 ring with 5 points.
    body = struct.pack("<iiBiii10d", 6, 1, 0x69, 3, 1, 5, *_WORLD_RING)
    return header + body + b"\xfe"
