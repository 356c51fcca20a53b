"""The transaction of a request."""

from sqlalchemy import event
from sqlalchemy.exc import OperationalError

from tests.support.responses import get_error


def test_a_write_is_not_acknowledged_when_its_commit_fails(report_api, sign_in, runtime):
    account = sign_in()

    @event.listens_for(runtime.session_factory, "before_commit")
    def fail_commit(_session):
        raise OperationalError("COMMIT", None, ConnectionResetError())

    assert get_error(report_api.post_report(account)) == (503, "service_unavailable")
