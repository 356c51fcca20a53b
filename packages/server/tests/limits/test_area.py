import pytest

from tests.support.responses import get_error


@pytest.mark.parametrize("bbox", ["0,0,20,20", "170,0,-170,20"])
def test_traffic_is_served_for_400_square_degrees(client, bbox):
    assert client.get("/traffic", params={"bbox": bbox}).status_code == 200


@pytest.mark.parametrize("bbox", ["0,0,20,21", "170,0,-170,21"])
def test_traffic_is_refused_for_a_larger_area(client, bbox):
    assert get_error(client.get("/traffic", params={"bbox": bbox})) == (422, "area_too_large")
