"""The fixture that traffic tests share."""

import pytest

from tests.traffic.support import GRID, WAYS, TrafficScenario


@pytest.fixture
def scenario(client, clock, sign_in, import_map, tmp_path):
    return TrafficScenario(client, clock, sign_in, import_map(GRID, WAYS), tmp_path)
