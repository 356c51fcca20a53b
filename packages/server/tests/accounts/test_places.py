import pytest

from clearway.services import places
from tests.support.responses import get_error, map_in_parallel


@pytest.fixture
def owner(sign_in):
    return sign_in()


def save_place(client, account, label, kind="custom"):
    body = {"label": label, "kind": kind, "lat": -34.9, "lng": -56.15, "address": "Rambla 1"}
    return client.post("/places", json=body, headers=account.headers)


def list_labels(client, account):
    return [
        place["label"] for place in client.get("/places", headers=account.headers).json()["places"]
    ]


def test_home_and_work_are_listed_before_custom_places(client, owner):
    for label, kind in [
        ("Gym", "custom"),
        ("Office", "work"),
        ("beach", "custom"),
        ("Villa", "home"),
    ]:
        save_place(client, owner, label, kind)

    assert list_labels(client, owner) == ["Villa", "Office", "beach", "Gym"]


def test_a_second_home_replaces_the_first(client, owner):
    save_place(client, owner, "Old", "home")
    save_place(client, owner, "New", "home")

    assert list_labels(client, owner) == ["New"]


def test_parallel_saves_leave_one_home(client, owner):
    responses = map_in_parallel(lambda label: save_place(client, owner, label, "home"), "ABCDEF")

    assert {response.status_code for response in responses} == {201}
    assert len(list_labels(client, owner)) == 1


def test_a_place_can_be_renamed(client, owner):
    place = save_place(client, owner, "Gym").json()

    client.patch(f"/places/{place['id']}", json={"label": "Pool"}, headers=owner.headers)

    assert list_labels(client, owner) == ["Pool"]


def test_a_place_can_be_deleted(client, owner):
    place = save_place(client, owner, "Gym").json()

    client.delete(f"/places/{place['id']}", headers=owner.headers)

    assert list_labels(client, owner) == []


def test_each_user_has_their_own_home(client, owner, sign_in):
    save_place(client, owner, "Mine", "home")
    save_place(client, sign_in(), "Theirs", "home")

    assert list_labels(client, owner) == ["Mine"]


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_another_user_cannot_change_a_place(client, owner, sign_in, method):
    path = f"/places/{save_place(client, owner, 'Gym').json()['id']}"

    response = client.request(method, path, json={"label": "Pool"}, headers=sign_in().headers)

    assert get_error(response) == (404, "not_found")
    assert list_labels(client, owner) == ["Gym"]


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (1, 201), (40, 201), (41, 422)])
def test_a_label_has_1_to_40_characters(client, owner, length, expected_status):
    assert save_place(client, owner, "🏠" * length).status_code == expected_status


def test_custom_places_are_limited(client, owner, monkeypatch):
    monkeypatch.setattr(places, "MAX_CUSTOM_PLACES", 1)
    save_place(client, owner, "Gym")

    assert get_error(save_place(client, owner, "Pool")) == (422, "limit_reached")
