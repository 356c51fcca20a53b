import pytest

from tests.support.responses import get_error

PREFERENCES = {
    "appearance": "dark",
    "language": "es",
    "voiceLanguage": "es-ES",
    "soundMode": "alerts",
    "disabledAlertTypes": ["weather"],
    "cameraAlerts": False,
    "avoidTolls": True,
    "avoidHighways": False,
    "useHov": True,
    "carDisplay": True,
}


@pytest.fixture
def update_user(client, sign_in):
    headers = sign_in().headers

    def patch_and_get_user(**changes):
        client.patch("/me", json=changes, headers=headers).raise_for_status()
        return client.get("/me", headers=headers).json()

    return patch_and_get_user


def test_a_new_account_shares_and_keeps_nothing(client, sign_in):
    user = client.get("/me", headers=sign_in().headers).json()

    expected = {"shareLocation": False, "keepHistory": False, "anonymousReports": True}
    assert user.items() >= expected.items()


def test_a_new_account_has_a_speed_offset_of_10_percent(client, sign_in):
    assert client.get("/me", headers=sign_in().headers).json()["speedOffsetPct"] == 10


def test_the_speed_offset_can_be_20_percent(update_user):
    assert update_user(speedOffsetPct=20)["speedOffsetPct"] == 20


def test_an_update_changes_only_the_given_fields(update_user):
    before = update_user(units="imperial", country="UY", shareLocation=True)

    assert update_user(speedOffsetPct=0, units=None) == before | {"speedOffsetPct": 0}


def test_an_update_does_not_affect_another_user(client, sign_in, update_user):
    other = sign_in()

    update_user(units="imperial")

    assert client.get("/me", headers=other.headers).json()["units"] == "metric"


def test_a_null_country_clears_it(update_user):
    update_user(country="DE")

    assert update_user(country=None)["country"] is None


def test_preferences_are_stored(update_user):
    assert update_user(preferences=PREFERENCES)["preferences"] == PREFERENCES


def test_a_user_cannot_change_their_own_role(update_user):
    assert update_user(role="moderator")["role"] == "driver"


@pytest.mark.parametrize(
    "changes",
    [
        {"speedOffsetPct": -1},
        {"speedOffsetPct": 21},
        {"displayName": " "},
        {"displayName": "a\0"},
        {"country": "Uruguay"},
    ],
)
def test_an_invalid_value_is_refused(client, sign_in, changes):
    response = client.patch("/me", json=changes, headers=sign_in().headers)

    assert get_error(response) == (422, "invalid_request")
