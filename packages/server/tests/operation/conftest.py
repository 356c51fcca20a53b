"""A production server with two workers, shared by the tests of one module."""

import pytest

from tests.support.production_server import run_production_server


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    with run_production_server(tmp_path_factory.mktemp("server"), worker_count=2) as server:
        yield server
