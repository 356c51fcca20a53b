"""Draws a road map in ASCII and imports it with the real importer.

    road_map = import_map(
        '''
        A---B-1-C
            |
            D
        ''',
        ways={"AB": {"highway": "primary"}, "BC": {"highway": "trunk"}, "BD": {"highway": "road"}},
        nodes={"B": {"highway": "speed_camera"}},
        relations=[
            Relation(
                {"type": "restriction", "restriction": "no_right_turn"},
                [("AB", "from"), ("B", "via"), ("BD", "to")],
            )
        ],
    )
    road_map["1"]  # {"lat": ..., "lng": ...}

Each letter or digit is a node, and other characters are decoration. Adjacent columns and rows are
`grid_size_m` apart. A way's key lists its nodes, and is its name unless it has a `name` tag. A tag
whose value is None is omitted.
"""

import math
import textwrap
from contextlib import contextmanager
from dataclasses import dataclass
from typing import NamedTuple

import osmium
import pytest
from fastapi.testclient import TestClient
from osmium.osm import mutable

from clearway.app import create_app
from clearway.database import migrate_database
from clearway.runtime import open_runtime
from clearway.services.geometry import METERS_PER_DEGREE
from clearway.services.regions import importer
from clearway.services.regions.importer import import_region
from dev.databases import create_temporary_database
from tests.support.settings import create_test_settings

# (lat, lng) of a map's top left corner.
URUGUAY = (-34.70, -56.20)
AUSTRIA = (48.10, 15.00)
GERMANY = (51.00, 10.00)
ITALY = (45.45, 9.15)
UNITED_KINGDOM = (52.50, -1.50)
UNITED_STATES = (42.40, -72.00)


class Relation(NamedTuple):
    tags: dict[str, str]
    members: list[tuple[str, str]]
    """(node or way key, role) pairs."""


@dataclass(frozen=True)
class RoadMap:
    positions: dict[str, dict[str, float]]
    node_ids: dict[str, int]
    way_ids: dict[str, int]

    def __getitem__(self, node):
        return dict(self.positions[node])


def parse_grid(grid, anchor, grid_size_m):
    anchor_lat, anchor_lng = anchor
    lat_step = grid_size_m / METERS_PER_DEGREE
    lng_step = lat_step / math.cos(math.radians(anchor_lat))
    return {
        character: {
            "lat": round(anchor_lat - row_index * lat_step, 6),
            "lng": round(anchor_lng + column_index * lng_step, 6),
        }
        for row_index, line in enumerate(textwrap.dedent(grid).strip("\n").splitlines())
        for column_index, character in enumerate(line)
        if character.isalnum()
    }


def write_map(path, grid, ways, nodes=None, relations=(), anchor=URUGUAY, grid_size_m=100):
    """Write the map as an .osm.pbf file. A way's node that `grid` lacks is a missing reference."""
    positions = parse_grid(grid, anchor, grid_size_m)
    node_ids = {node: ord(node) for node in sorted(positions)}
    way_ids = {way: way_id for way_id, way in enumerate(ways, start=1)}
    with osmium.SimpleWriter(path, overwrite=True) as writer:
        for node, node_id in node_ids.items():
            location = (positions[node]["lng"], positions[node]["lat"])
            tags = (nodes or {}).get(node, {})
            writer.add_node(mutable.Node(id=node_id, location=location, tags=tags))
        for way, way_id in way_ids.items():
            tags = {key: value for key, value in ({"name": way} | ways[way]).items() if value}
            writer.add_way(mutable.Way(id=way_id, nodes=[ord(node) for node in way], tags=tags))
        for relation_id, (tags, member_roles) in enumerate(relations, start=1):
            members = [
                ("w", way_ids[key], role) if key in way_ids else ("n", ord(key), role)
                for key, role in member_roles
            ]
            writer.add_relation(mutable.Relation(id=relation_id, members=members, tags=tags))
    return RoadMap(positions, node_ids, way_ids)


@contextmanager
def open_region_client(extract_path, data_directory):
    """Serve an extract from its own database, so that read-only tests can share one import."""
    with create_temporary_database() as database_url:
        settings = create_test_settings(database_url, data_directory)
        with open_runtime(settings) as runtime:
            migrate_database(runtime.database)
            with runtime.session_factory.begin() as session:
                import_region(session, runtime.data_directory, extract_path, runtime.clock())
        with TestClient(create_app(settings)) as client:
            yield client


@pytest.fixture
def import_extract(runtime):
    def import_extract_file(path):
        with runtime.session_factory.begin() as session:
            import_region(session, runtime.data_directory, path, runtime.clock())
        runtime.regions.invalidate()

    return import_extract_file


@pytest.fixture
def import_map(import_extract, tile_cache, tmp_path, monkeypatch):
    """Takes the arguments of `write_map` after `path`, and makes the map the active region."""
    monkeypatch.setattr(importer, "build_tiles_in_background", tile_cache.build_or_copy)

    def import_ascii_map(grid, ways, **options):
        path = tmp_path / "test-map.osm.pbf"
        road_map = write_map(path, grid, ways, **options)
        import_extract(path)
        return road_map

    return import_ascii_map
