"""Typed errors. The API maps each to one JSON body, and the CLI to one message."""

from collections.abc import Mapping, Sequence
from enum import StrEnum, auto
from typing import ClassVar, NamedTuple


class ErrorCode(StrEnum):
    """Stable identifiers that the app translates."""

    INVALID_REQUEST = auto()
    NOT_FOUND = auto()
    RATE_LIMITED = auto()
    PAYLOAD_TOO_LARGE = auto()
    AREA_TOO_LARGE = auto()
    LIMIT_REACHED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()

    SIGN_IN_REQUIRED = auto()
    SESSION_EXPIRED = auto()
    MODERATOR_REQUIRED = auto()
    CODE_INVALID = auto()
    MAIL_UNAVAILABLE = auto()

    REGION_UNAVAILABLE = auto()
    NOT_COVERED = auto()
    NO_ROUTE = auto()
    ROUTE_EXPIRED = auto()
    PLANNED_TIME_IN_PAST = auto()
    PLANNED_TIME_TOO_FAR = auto()
    TRIP_STATUS_INVALID = auto()
    PASS_TYPE_UNKNOWN = auto()

    FEATURE_DISABLED = auto()
    REPORT_TOO_SOON = auto()
    REPORT_DUPLICATE = auto()
    REPORT_TOO_OLD = auto()
    REPORT_ENDED = auto()
    OWN_REPORT = auto()
    ALREADY_VOTED = auto()
    ALREADY_FLAGGED = auto()
    SHARING_DISABLED = auto()

    TOO_FAR_FROM_STATION = auto()
    PRICE_IMPLAUSIBLE = auto()
    FILE_INVALID = auto()


class ProblemCode(StrEnum):
    """Stable identifiers of the problems in a CSV file, which the app translates."""

    FILE_UNREADABLE = auto()
    FILE_EMPTY = auto()
    FILE_PAIR_REQUIRED = auto()
    HEADER_MISSING = auto()
    COLUMN_DUPLICATE = auto()

    VALUE_COUNT_INVALID = auto()
    VALUE_EMPTY = auto()
    CHOICE_INVALID = auto()
    DEGREES_INVALID = auto()
    STATION_ID_INVALID = auto()
    FACILITY_INVALID = auto()
    CURRENCY_UNKNOWN = auto()
    CURRENCY_NOT_LOCAL = auto()
    AMOUNT_INVALID = auto()
    AMOUNT_AMBIGUOUS = auto()
    AMOUNT_TOO_LARGE = auto()
    AMOUNT_ZERO = auto()
    PRICE_OUT_OF_RANGE = auto()
    TIME_INVALID = auto()
    TIME_AMBIGUOUS = auto()
    TIME_OUT_OF_RANGE = auto()


class Problem(NamedTuple):
    """One cause of an error, such as a field of a request or a line of a file."""

    location: str
    message: str
    code: ProblemCode | None = None
    values: Mapping[str, str] = {}


class ClearwayError(Exception):
    status_code: ClassVar[int] = 500

    def __init__(self, code: ErrorCode, message: str, details: Sequence[Problem] = ()) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.details = details


class UnauthorizedError(ClearwayError):
    """The app signs the user out when it receives this error."""

    status_code = 401


class ForbiddenError(ClearwayError):
    status_code = 403


class NotFoundError(ClearwayError):
    status_code = 404


class PayloadTooLargeError(ClearwayError):
    status_code = 413


class InvalidInputError(ClearwayError):
    """The input is malformed or violates a product rule."""

    status_code = 422


class RateLimitedError(ClearwayError):
    status_code = 429


class UnavailableError(ClearwayError):
    status_code = 503
