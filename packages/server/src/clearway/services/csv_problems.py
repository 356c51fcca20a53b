"""The problems that a CSV file can have, each with a code, its values and an English message."""

from clearway.errors import ErrorCode, InvalidInputError, Problem, ProblemCode

WHOLE_FILE_LOCATION = "files"
MAX_QUOTED_VALUE_LENGTH = 40

MESSAGE_TEMPLATES = {
    ProblemCode.FILE_UNREADABLE: "{file} is not a CSV file in UTF-8: {reason}",
    ProblemCode.FILE_EMPTY: "{file} has no data rows.",
    ProblemCode.FILE_PAIR_REQUIRED: (
        "Italy's layout needs 2 files, the stations and the prices; found {found}."
    ),
    ProblemCode.HEADER_MISSING: (
        "{file} has no header with the columns {columns} in its first {limit} lines."
    ),
    ProblemCode.COLUMN_DUPLICATE: "{file} has more than one column named {column}.",
    ProblemCode.VALUE_COUNT_INVALID: "expected {expected} values, found {found}",
    ProblemCode.VALUE_EMPTY: "{column} is empty",
    ProblemCode.CHOICE_INVALID: "{column} {value!r} is not one of {choices}",
    ProblemCode.DEGREES_INVALID: "{column} {value!r} is not a number from -{limit} to {limit}",
    ProblemCode.STATION_ID_INVALID: "{column} {value!r} must have only digits",
    ProblemCode.FACILITY_INVALID: "{column} has no letter or digit",
    ProblemCode.CURRENCY_UNKNOWN: "{column} {value!r} is not an ISO 4217 code such as EUR",
    ProblemCode.CURRENCY_NOT_LOCAL: "{column} {value!r} is not the region's {currency}",
    ProblemCode.AMOUNT_INVALID: "{column} {value!r} is not an amount in {currency} such as 12.50",
    ProblemCode.AMOUNT_AMBIGUOUS: "{column} {value!r} is ambiguous; write {integer} or {decimal}",
    ProblemCode.AMOUNT_TOO_LARGE: "{column} {value!r} exceeds {maximum}",
    ProblemCode.AMOUNT_ZERO: "{column} must be greater than 0",
    ProblemCode.PRICE_OUT_OF_RANGE: (
        "{column} {value!r} is not from {minimum} to {maximum} {currency}"
    ),
    ProblemCode.TIME_INVALID: "{column} {value!r} is not a time such as 2026-07-01 08:30",
    ProblemCode.TIME_AMBIGUOUS: "{column} {value!r} is ambiguous; write it as YYYY-MM-DD",
    ProblemCode.TIME_OUT_OF_RANGE: "{column} {value!r} is not between {year} and now",
}


class InvalidRowError(ValueError):
    """`values` fill the template of `code`. The one named `value` is the text of the cell."""

    def __init__(self, code: ProblemCode, **values: object) -> None:
        self.code = code
        self.values = _format_values(values)
        super().__init__(MESSAGE_TEMPLATES[code].format_map(self.values))


def create_row_problem(location: str, error: ValueError) -> Problem:
    if isinstance(error, InvalidRowError):
        return Problem(location, str(error), error.code, error.values)
    return Problem(location, str(error))


def create_file_error(code: ProblemCode, **values: object) -> InvalidInputError:
    """Return the error for a problem that belongs to no single row."""
    message = MESSAGE_TEMPLATES[code].format_map(values)
    problem = Problem(WHOLE_FILE_LOCATION, message, code, _format_values(values))
    return InvalidInputError(ErrorCode.FILE_INVALID, message, [problem])


def _format_values(values: dict[str, object]) -> dict[str, str]:
    texts = {name: str(value) for name, value in values.items()}
    if "value" in texts:
        texts["value"] = texts["value"][:MAX_QUOTED_VALUE_LENGTH]
    return texts
