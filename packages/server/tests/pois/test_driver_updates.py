import pytest

from clearway.services.prices.driver_updates import UPDATE_LIMIT
from tests.support.responses import get_error


@pytest.fixture
def put_prices(town, client, sign_in):
    driver = sign_in()

    def send_update(node="1", poi_id=f"n{town.map.node_ids['1']}", account=driver, **prices):
        body = {
            "position": town.map[node],
            "prices": [{"fuelType": key, "price": price} for key, price in prices.items()],
        }
        headers = account and account.headers
        return client.put(f"/poi/{poi_id}/fuel-prices", json=body, headers=headers)

    return send_update


def test_a_driver_at_the_station_replaces_its_price(town, put_prices):
    town.import_petrol_prices({"1": "1.80"})

    put_prices(petrol="1.759")

    assert town.get_fuel_prices("1") == {"petrol": "1.759"}


def test_a_guest_cannot_update_a_price(put_prices):
    assert get_error(put_prices(account=None, petrol="1.80")) == (401, "sign_in_required")


def test_a_driver_far_from_the_station_is_refused(put_prices):
    assert get_error(put_prices("C", petrol="1.80")) == (422, "too_far_from_station")


def test_an_unknown_station_is_not_found(put_prices):
    assert get_error(put_prices(poi_id="n1", petrol="1.80")) == (404, "not_found")


@pytest.mark.parametrize("price", ["1.08", "2.80"])
def test_a_price_far_from_those_of_nearby_stations_is_refused(town, put_prices, price):
    town.import_petrol_prices({"2": "1.80"})

    assert get_error(put_prices(petrol=price)) == (422, "price_implausible")


def test_an_update_does_not_widen_the_range_of_the_next_one(town, put_prices):
    town.import_petrol_prices({"2": "1.80"})
    put_prices(petrol="2.50").raise_for_status()

    assert get_error(put_prices(petrol="2.90")) == (422, "price_implausible")


def test_updates_of_an_isolated_station_stay_within_the_currency_range(put_prices):
    put_prices(petrol="5.50").raise_for_status()

    assert get_error(put_prices(petrol="7")) == (422, "price_implausible")


def test_an_old_price_does_not_block_a_large_change(town, put_prices):
    town.import_petrol_prices({"1": "1.20"}, age_hours=24 * 365)

    assert put_prices(petrol="2.10").status_code == 200


def test_the_first_price_in_an_area_must_fit_the_currency(put_prices):
    assert get_error(put_prices(petrol="180")) == (422, "price_implausible")


def test_one_implausible_price_refuses_the_whole_update(town, put_prices):
    response = put_prices(petrol="1.80", diesel="17")

    assert [detail["location"] for detail in response.json()["details"]] == ["diesel"]
    assert town.get_fuel_prices("1") == {}


def test_updates_are_rate_limited(put_prices):
    for _ in range(UPDATE_LIMIT.max_requests):
        put_prices(petrol="1.80").raise_for_status()

    assert get_error(put_prices(petrol="1.80")) == (429, "rate_limited")
