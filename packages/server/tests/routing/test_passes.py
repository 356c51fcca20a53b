from datetime import UTC, date, datetime, timedelta

import pytest

from clearway.services.passes import user_passes

RENEWAL = {"kind": "vignette", "region": "AT", "label": "Renewed", "validUntil": "2099-01-31"}


def list_passes(client, account):
    return client.get("/passes", headers=account.headers).json()["passes"]


def test_catalog_lists_the_regions_types_and_national_vignettes(client, draw_bypass):
    draw_bypass(areas={"pqrsp": {"boundary": "low_emission_zone", "name": "Centro"}})

    types = [entry["type"] for entry in client.get("/pass-types").json()["passTypes"]]

    countries = ["AT", "BG", "CZ", "HU", "MD", "RO", "SK", "SI", "CH"]
    assert types == ["hov:UY", "zone:UY-centro", *(f"vignette:{code}" for code in countries)]


def test_catalog_names_countries_in_the_requested_language(client):
    catalog = client.get("/pass-types", params={"language": "es-UY"}).json()["passTypes"]

    assert {entry["region"]: entry["regionName"] for entry in catalog}["CH"] == "Suiza"


def test_type_outside_the_catalog_is_refused(sign_in, add_pass):
    assert add_pass(sign_in(), "vignette", "FR")["code"] == "pass_type_unknown"


@pytest.mark.parametrize(
    ("days_left", "expected"), [(8, "valid"), (7, "expiring"), (0, "expiring"), (-1, "expired")]
)
def test_status_follows_the_days_left(sign_in, add_pass, clock, days_left, expected):
    valid_until = clock().date() + timedelta(days=days_left)

    assert add_pass(sign_in(), "vignette", "AT", valid_until)["status"] == expected


def test_last_day_ends_in_the_regions_time_zone(draw_bypass, sign_in, add_pass, clock):
    draw_bypass()
    clock.now = datetime(2030, 6, 2, 2, 59, tzinfo=UTC)  # 23:59 on 1 June in Uruguay.

    assert add_pass(sign_in(), "hov", "UY", date(2030, 6, 1))["status"] == "expiring"


def test_renewal_makes_an_expired_pass_valid(client, sign_in, add_pass):
    account = sign_in()
    expired = add_pass(account, "vignette", "AT", date(2020, 1, 31))

    client.put(f"/passes/{expired['id']}", json=RENEWAL, headers=account.headers)

    assert list_passes(client, account) == [expired | RENEWAL | {"status": "valid"}]


def test_deleted_pass_leaves_the_list(client, sign_in, add_pass):
    account = sign_in()
    created = add_pass(account, "vignette", "AT")

    client.delete(f"/passes/{created['id']}", headers=account.headers)

    assert list_passes(client, account) == []


def test_pass_count_is_limited(sign_in, add_pass, monkeypatch):
    monkeypatch.setattr(user_passes, "MAX_PASS_COUNT", 1)
    account = sign_in()
    add_pass(account, "vignette", "AT")

    assert add_pass(account, "vignette", "CH")["code"] == "limit_reached"


def test_another_user_cannot_see_or_change_a_pass(client, sign_in, add_pass):
    path = f"/passes/{add_pass(sign_in(), 'vignette', 'AT')['id']}"
    other = sign_in()

    assert list_passes(client, other) == []
    assert client.put(path, json=RENEWAL, headers=other.headers).status_code == 404
    assert client.delete(path, headers=other.headers).status_code == 404


def test_guest_cannot_use_passes(client, sign_in, add_pass):
    path = f"/passes/{add_pass(sign_in(), 'vignette', 'AT')['id']}"

    assert client.get("/passes").status_code == 401
    assert client.post("/passes", json=RENEWAL).status_code == 401
    assert client.put(path, json=RENEWAL).status_code == 401
    assert client.delete(path).status_code == 401


def test_pass_is_deleted_a_year_after_its_expiry(client, sign_in, add_pass, clock, run_jobs):
    account = sign_in()
    add_pass(account, "vignette", "AT", clock().date() - timedelta(days=366))
    renewable = add_pass(account, "vignette", "CH", clock().date() - timedelta(days=365))

    run_jobs()

    assert list_passes(client, account) == [renewable]
