from datetime import timedelta

import pytest
from sqlalchemy import func, select

from clearway.models.routing import RouteRow, TripRow


@pytest.fixture
def create_trip(client, clock):
    def post_trip(account=None, **fields):
        body = {
            "origin": {"lat": -34.9, "lng": -56.1},
            "destination": {"lat": -34.8, "lng": -56.0},
            "etaAt": (clock() + timedelta(minutes=20)).isoformat(),
            "distanceM": 18_000,
        }
        return client.post("/trips", json=body | fields, headers=account and account.headers).json()

    return post_trip


@pytest.fixture
def plan_trip(create_trip, clock):
    def post_planned_trip(account=None, days_ahead=3):
        time = (clock() + timedelta(days=days_ahead)).isoformat()
        return create_trip(account, status="planned", arriveBy=time, etaAt=time)

    return post_planned_trip


@pytest.fixture
def update_trip(client):
    def patch_trip(trip, account=None, **fields):
        headers = account and account.headers
        return client.patch(f"/trips/{trip['id']}", json=fields, headers=headers).json()

    return patch_trip


@pytest.fixture
def count_rows(runtime):
    def count_table_rows(table):
        with runtime.session_factory() as session:
            return session.scalar(select(func.count()).select_from(table))

    return count_table_rows


def list_trip_ids(client, account):
    return {trip["id"] for trip in client.get("/trips", headers=account.headers).json()["trips"]}


def test_guest_trip_runs_from_planned_to_arrived(plan_trip, update_trip):
    trip = plan_trip()

    for status in ("active", "rerouted", "rerouted", "arrived"):
        assert update_trip(trip, status=status)["status"] == status


def test_planned_trip_cannot_arrive(plan_trip, update_trip):
    assert update_trip(plan_trip(), status="arrived")["code"] == "trip_status_invalid"


@pytest.mark.parametrize("changes", [{"status": "active"}, {"distanceM": 1}])
def test_ended_trip_cannot_change(create_trip, update_trip, changes):
    trip = update_trip(create_trip(), status="cancelled")

    assert update_trip(trip, **changes)["code"] == "trip_status_invalid"


def test_repeated_arrival_keeps_the_first_end_time(create_trip, update_trip, clock):
    arrived = update_trip(create_trip(), status="arrived")
    clock.advance(minutes=5)

    assert update_trip(arrived, status="arrived") == arrived


def test_update_keeps_omitted_fields(create_trip, update_trip):
    trip = create_trip()
    stops = [{"lat": -34.85, "lng": -56.05}]

    assert update_trip(trip, stops=stops) == trip | {"stops": stops}


def test_trip_cannot_be_planned_in_the_past(plan_trip):
    assert plan_trip(days_ahead=-1)["code"] == "planned_time_in_past"


def test_planned_trip_needs_no_time(create_trip):
    assert create_trip(status="planned")["status"] == "planned"


def test_update_changes_the_origin_and_route_preferences(plan_trip, update_trip):
    trip = plan_trip()
    changes = {"origin": trip["destination"], "avoidTolls": True, "useHov": False}

    assert update_trip(trip, **changes) == trip | changes


def test_departure_time_replaces_the_arrival_time(plan_trip, update_trip):
    trip = plan_trip()
    changes = {"departAt": trip["arriveBy"]}

    assert update_trip(trip, **changes) == trip | changes | {"arriveBy": None}


def test_trip_cannot_be_rescheduled_into_the_past(plan_trip, update_trip, clock):
    assert update_trip(plan_trip(), departAt=clock().isoformat())["code"] == "planned_time_in_past"


def test_whole_trip_is_accepted_as_an_update_after_its_planned_time(plan_trip, update_trip, clock):
    started_trip = plan_trip(days_ahead=1) | {"status": "active"}
    clock.advance(days=1, minutes=5)

    assert update_trip(started_trip, **started_trip) == started_trip


@pytest.mark.parametrize("eta_at", ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"])
def test_distant_eta_is_refused(create_trip, eta_at):
    assert create_trip(etaAt=eta_at)["code"] == "invalid_request"


def test_only_its_owner_can_see_or_change_a_trip(client, sign_in, create_trip, update_trip):
    trip = create_trip(sign_in())
    other = sign_in()

    assert list_trip_ids(client, other) == set()
    assert update_trip(trip, other, status="cancelled")["code"] == "not_found"
    assert update_trip(trip, status="cancelled")["code"] == "not_found"


def test_guest_has_no_history(client):
    assert client.get("/trips").status_code == client.delete("/trips").status_code == 401


def test_guest_who_signs_in_during_the_drive_can_end_it(sign_in, create_trip, update_trip):
    assert update_trip(create_trip(), sign_in(), status="arrived")["status"] == "arrived"


def test_deleting_history_removes_only_own_ended_trips(client, sign_in, create_trip, update_trip):
    account, other = sign_in(), sign_in()
    update_trip(create_trip(account), account, status="arrived")
    active_trip = create_trip(account)
    others_trip = update_trip(create_trip(other), other, status="arrived")

    client.delete("/trips", headers=account.headers)

    assert list_trip_ids(client, account) == {active_trip["id"]}
    assert list_trip_ids(client, other) == {others_trip["id"]}


@pytest.mark.parametrize(("keep_history", "expected_count"), [(None, 0), (False, 0), (True, 1)])
def test_ended_trip_outlives_24_hours_only_with_history_on(
    sign_in, create_trip, update_trip, clock, run_jobs, count_rows, keep_history, expected_count
):
    account = None if keep_history is None else sign_in(keep_history=keep_history)
    update_trip(create_trip(account), account, status="arrived")

    clock.advance(hours=23, minutes=30)
    run_jobs()

    assert count_rows(TripRow) == expected_count


def test_abandoned_trip_is_deleted_but_a_future_one_is_kept(
    client, sign_in, create_trip, plan_trip, clock, run_jobs
):
    account = sign_in()
    create_trip(account)
    planned_trip = plan_trip(account)

    clock.advance(hours=24)
    run_jobs()

    assert list_trip_ids(client, account) == {planned_trip["id"]}


def test_stored_routes_are_deleted_within_24_hours(draw_bypass, clock, run_jobs, count_rows):
    draw_bypass().find_route("AD")
    assert count_rows(RouteRow) > 0

    clock.advance(hours=23, minutes=30)
    run_jobs()

    assert count_rows(RouteRow) == 0


def test_refreshed_options_belong_to_the_trip(draw_bypass, create_trip, count_rows):
    scenario = draw_bypass()
    route = scenario.find_route("AD")
    trip = create_trip(routeId=route["id"])

    refresh = scenario.refresh_route(route, "AD")

    assert {option["tripId"] for option in refresh["routes"]} == {trip["id"]}
    assert count_rows(TripRow) == 1
