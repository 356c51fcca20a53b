"""Test accounts and sample reports, created through the product's own services."""

from typing import NamedTuple
from uuid import uuid4

from clearway.errors import ClearwayError, ErrorCode
from clearway.routers.dependencies import RuntimeDep
from clearway.runtime import Runtime
from clearway.schemas.community.reports import Report, ReportCreate, ReportSubtype, ReportType
from clearway.services.accounts.users import get_or_create_user, set_role
from clearway.services.reports.feedback import add_flag, cast_vote
from clearway.services.reports.submission import submit_report
from dev.loopback import create_dev_router

DRIVER_EMAILS = [f"driver{number}@example.com" for number in range(1, 6)]
MODERATOR_EMAIL = "moderator@example.com"

# A sample from an earlier start is still active, or its type has been turned off.
SKIPPED_ERROR_CODES = {
    ErrorCode.REPORT_DUPLICATE,
    ErrorCode.REPORT_TOO_SOON,
    ErrorCode.FEATURE_DISABLED,
}


class SampleReport(NamedTuple):
    type: ReportType
    subtype: ReportSubtype | None
    lat: float
    lng: float
    heading_deg: int
    age_s: int
    up_votes: int = 0
    flag_count: int = 0


SAMPLE_REPORTS = [
    # Pocitos
    SampleReport("police", "visible", -34.91470, -56.15085, 288, age_s=240, up_votes=3),
    SampleReport("hazard", "pothole", -34.91696, -56.14904, 179, age_s=840, up_votes=2),
    SampleReport("hazard", "stopped_vehicle", -34.91051, -56.14434, 224, age_s=180),
    SampleReport("roadworks", None, -34.91434, -56.15710, 265, age_s=870, up_votes=4),
    SampleReport("accident", "minor", -34.92177, -56.15067, 230, age_s=420, up_votes=1),
    # From Pocitos to the airport
    SampleReport("police", "visible", -34.90955, -56.14273, 75, age_s=300, up_votes=5),
    SampleReport("hazard", "object", -34.90524, -56.12799, 113, age_s=120, up_votes=1),
    SampleReport("camera_speed", None, -34.89717, -56.11401, 73, age_s=880, up_votes=6),
    SampleReport("hazard", "pothole", -34.88557, -56.09812, 74, age_s=780, up_votes=2),
    SampleReport("weather", "fog", -34.89693, -56.07616, 80, age_s=600),
    SampleReport("camera_redlight", None, -34.87753, -56.06034, 84, age_s=860, up_votes=3),
    SampleReport("roadworks", None, -34.87004, -56.06959, 77, age_s=850, up_votes=2),
    SampleReport("hazard", "animal", -34.85674, -56.04541, 52, age_s=360),
    # The center and the west
    SampleReport("traffic_jam", "heavy", -34.90255, -56.17762, 245, age_s=150, up_votes=4),
    SampleReport("accident", "major", -34.90111, -56.16417, 355, age_s=540, up_votes=3),
    SampleReport("emergency_vehicle", None, -34.90559, -56.16367, 355, age_s=60),
    SampleReport("closure", None, -34.91863, -56.16913, 351, age_s=720),
    SampleReport("police", "hidden", -34.91555, -56.18464, 264, age_s=480, flag_count=1),
    SampleReport("weather", "ice", -34.87843, -56.20540, 307, age_s=660, flag_count=2),
]

router = create_dev_router()


@router.post("/reports", status_code=201)
def report_as_another_driver(body: ReportCreate, runtime: RuntimeDep) -> Report:
    # A new account each time stays within the limit of one report per minute.
    return _submit_as(runtime, f"reporter-{uuid4().hex[:12]}@example.com", body)


def seed_accounts(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        for email in (*DRIVER_EMAILS, MODERATOR_EMAIL):
            get_or_create_user(session, runtime.clock(), email)
        set_role(session, MODERATOR_EMAIL, "moderator")


def seed_reports(runtime: Runtime) -> None:
    """Submit each sample that is not active."""
    for number, sample in enumerate(SAMPLE_REPORTS, start=1):
        submission = ReportCreate.model_validate(sample._asdict())
        try:
            report = _submit_as(runtime, f"reporter{number}@example.com", submission)
        except ClearwayError as error:
            if error.code not in SKIPPED_ERROR_CODES:
                raise
        else:
            if report.reporter_count == 1:
                _add_feedback(runtime, report, sample)


def _submit_as(runtime: Runtime, email: str, submission: ReportCreate) -> Report:
    now, region = runtime.clock(), runtime.regions.find_active()
    with runtime.session_factory.begin() as session:
        user = get_or_create_user(session, now, email)
        return Report.model_validate(submit_report(session, now, region, user, submission))


def _add_feedback(runtime: Runtime, report: Report, sample: SampleReport) -> None:
    now = runtime.clock()
    with runtime.session_factory.begin() as session:
        voters = [
            get_or_create_user(session, now, f"voter{index + 1}@example.com")
            for index in range(sample.up_votes + sample.flag_count)
        ]
        for voter in voters[: sample.up_votes]:
            cast_vote(session, now, voter, report.id, "up")
        for voter in voters[sample.up_votes :]:
            add_flag(session, now, voter, report.id)
