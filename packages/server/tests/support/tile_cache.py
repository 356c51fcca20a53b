"""Builds the tiles of each distinct road network once, since that is most of a test's time."""

import shutil
from contextlib import contextmanager

import pytest

from clearway.services.engine import tiles


class TileCache:
    def __init__(self, tmp_path_factory):
        self._tmp_path_factory = tmp_path_factory
        self._directories = {}

    @contextmanager
    def build_or_copy(self, roads_path, directory, country, time_zone):
        key = (tiles.BUILD_COMMAND, roads_path.read_bytes(), country, time_zone)
        if key in self._directories:
            yield
            shutil.copytree(self._directories[key], directory, dirs_exist_ok=True)
            return
        with tiles.build_tiles_in_background(roads_path, directory, country, time_zone):
            yield
        cache_directory = self._tmp_path_factory.mktemp("tiles")
        self._directories[key] = shutil.copytree(directory, cache_directory, dirs_exist_ok=True)


@pytest.fixture(scope="session")
def tile_cache(tmp_path_factory):
    return TileCache(tmp_path_factory)
