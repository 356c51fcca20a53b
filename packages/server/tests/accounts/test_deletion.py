import pytest
from sqlalchemy import select

from clearway.models.accounts import DeletionRequestRow, UserRow
from clearway.models.base import Base
from tests.support.reports import MONTEVIDEO
from tests.support.responses import get_error

EMAIL = "leaving@example.com"
DISPLAY_NAME = "Night Owl"


@pytest.fixture
def account(client, sign_in, report_api, clock):
    """An account with one record of every kind."""
    account = sign_in(EMAIL, display_name=DISPLAY_NAME, anonymous_reports=False, keep_history=True)
    report_api.create_report(account, type="camera_speed")
    other_report = report_api.create_report(type="roadworks")
    report_api.post_vote(other_report, "up", account)
    report_api.post_flag(other_report, account)
    trip = {"origin": MONTEVIDEO, "destination": MONTEVIDEO, "distanceM": 1}
    for path, body in {
        "/places": {"label": "Home", "kind": "home", "address": "Rambla 1"} | MONTEVIDEO,
        "/passes": {"kind": "vignette", "region": "AT", "label": "Vignette"},
        "/trips": trip | {"etaAt": clock().isoformat()},
    }.items():
        client.post(path, json=body, headers=account.headers).raise_for_status()
    return account


def count_exported_records(client, account):
    export = client.get("/me/export", headers=account.headers).json()
    return [len(records) for name, records in export.items() if name != "user"]


def list_tables_containing(runtime, *values):
    with runtime.session_factory() as session:
        dumps = {
            name: str([tuple(row) for row in session.execute(select(table))])
            for name, table in Base.metadata.tables.items()
        }
    return {name for name, dump in dumps.items() if any(value in dump for value in values)}


def test_the_export_holds_each_record_of_the_user(client, account):
    assert set(count_exported_records(client, account)) == {1}


@pytest.mark.usefixtures("account")
def test_the_export_holds_no_record_of_another_user(client, sign_in):
    assert set(count_exported_records(client, sign_in())) == {0}


def test_deletion_returns_a_pending_request(client, account):
    deletion = client.delete("/me", headers=account.headers).json()

    assert (deletion["status"], deletion["userId"]) == ("pending", str(account.user.id))


def test_deletion_ends_every_session(client, account, sign_in):
    other_phone = sign_in(EMAIL)

    client.delete("/me", headers=account.headers)

    assert get_error(client.get("/me", headers=other_phone.headers)) == (401, "session_expired")


def test_deletion_anonymizes_reports_at_once(client, account, runtime):
    client.delete("/me", headers=account.headers)

    tables = list_tables_containing(runtime, str(account.user.id), DISPLAY_NAME)

    assert tables & {"users", "reports", "report_observations"} == {"users"}


def test_the_same_address_starts_an_empty_account(client, account, sign_in):
    client.delete("/me", headers=account.headers)

    assert set(count_exported_records(client, sign_in(EMAIL))) == {0}


@pytest.mark.parametrize(("elapsed_hours", "expected_status"), [(23.9, "pending"), (24, "done")])
def test_the_purge_follows_after_24_hours(
    client, account, runtime, clock, run_jobs, elapsed_hours, expected_status
):
    client.delete("/me", headers=account.headers)
    clock.advance(hours=elapsed_hours)

    run_jobs()

    with runtime.session_factory() as session:
        assert session.scalar(select(DeletionRequestRow.status)) == expected_status


def test_after_the_purge_no_table_identifies_the_user(client, account, runtime, clock, run_jobs):
    client.delete("/me", headers=account.headers)
    clock.advance(hours=24)

    run_jobs()

    assert list_tables_containing(runtime, str(account.user.id), EMAIL, DISPLAY_NAME) == set()


def test_the_purge_keeps_reports_and_a_new_account_with_the_same_address(
    client, account, sign_in, report_api, clock, run_jobs
):
    client.delete("/me", headers=account.headers)
    new_account = sign_in(EMAIL)
    clock.advance(hours=24)

    run_jobs()

    assert len(report_api.list_ids(new_account)) == 2


def test_every_reference_to_a_user_ends_with_the_user():
    actions = {
        foreign_key.ondelete
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.references(UserRow.__table__)
    }

    assert actions == {"CASCADE", "SET NULL"}
