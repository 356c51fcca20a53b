"""Jobs for accounts and reports."""

from datetime import timedelta

from clearway.jobs.job import Job
from clearway.services.accounts.deletion import purge_deleted_accounts
from clearway.services.auth.codes import delete_expired_codes
from clearway.services.auth.sessions import delete_expired_sessions
from clearway.services.rate_limits import delete_expired_rate_limits
from clearway.services.reports.lifetimes import delete_ended_reports, expire_reports

JOBS: tuple[Job, ...] = (
    Job(expire_reports, timedelta(seconds=5)),
    Job(delete_ended_reports, timedelta(minutes=30)),
    Job(delete_expired_codes, timedelta(minutes=5)),
    Job(delete_expired_sessions, timedelta(minutes=5)),
    Job(delete_expired_rate_limits, timedelta(minutes=5)),
    Job(purge_deleted_accounts, timedelta(minutes=5)),
)
