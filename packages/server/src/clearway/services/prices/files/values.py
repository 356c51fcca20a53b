"""Parses the cells of price files. An ambiguous value is an error that names the fix."""

import re
from contextlib import suppress
from datetime import UTC, datetime, timedelta, tzinfo
from decimal import Decimal

from clearway.errors import ProblemCode
from clearway.services.csv_problems import InvalidRowError
from clearway.services.tolls.tariffs import CURRENCY_BY_SYMBOL

# The first pattern that matches tells the decimal separator from the thousands separators.
AMOUNT_PATTERNS = [
    re.compile(pattern, re.ASCII)
    for pattern in (
        r"(?=[.,]?\d)(?P<whole>\d*)(?:[.,](?P<fraction>\d+))?(?P<exponent>[eE][+-]?\d\d?)?",
        r"(?P<whole>\d{1,3}(?:,\d{3})+)(?:\.(?P<fraction>\d+))?",
        r"(?P<whole>\d{1,3}(?:\.\d{3})+)(?:,(?P<fraction>\d+))?",
        r"(?P<whole>\d{1,3}(?:[ '\u2019\xa0\u202f]\d{3})+)(?:[.,](?P<fraction>\d+))?",
    )
]
AMBIGUOUS_AMOUNT_PATTERN = re.compile(r"[1-9]\d{0,2}[.,]\d{3}")
MAX_AMOUNT = Decimal(9_999_999)
AMOUNT_DECIMAL_PLACES = 4

YEAR_LAST_DATE_PATTERN = re.compile(r"^(\d\d?)([./-])(\d\d?)\2(\d{4})")
EARLIEST_UPDATE = datetime(2000, 1, 1, tzinfo=UTC)
CLOCK_SKEW_TOLERANCE = timedelta(minutes=5)


def parse_amount(column: str, value: str, currency: str, maximum: Decimal = MAX_AMOUNT) -> Decimal:
    """Read `1.234` as a decimal fraction only if 1234 would exceed the plausible `maximum`."""
    number = _strip_currency(value, currency)
    match = next(filter(None, (pattern.fullmatch(number) for pattern in AMOUNT_PATTERNS)), None)
    if match is None:
        raise InvalidRowError(
            ProblemCode.AMOUNT_INVALID, column=column, value=value, currency=currency
        )
    whole, fraction = re.sub(r"\D", "", match["whole"]), match["fraction"] or ""
    if AMBIGUOUS_AMOUNT_PATTERN.fullmatch(number) and Decimal(whole + fraction) <= maximum:
        raise InvalidRowError(
            ProblemCode.AMOUNT_AMBIGUOUS,
            column=column,
            value=value,
            integer=whole + fraction,
            decimal=f"{whole}.{fraction}0",
        )
    exponent = match.groupdict().get("exponent") or ""
    amount = Decimal(f"{whole}.{fraction}{exponent}")
    if amount > MAX_AMOUNT:
        raise InvalidRowError(
            ProblemCode.AMOUNT_TOO_LARGE, column=column, value=value, maximum=MAX_AMOUNT
        )
    return round(amount, AMOUNT_DECIMAL_PLACES)


def parse_update_time(
    column: str, value: str, now: datetime, time_zone: tzinfo, *, is_day_first: bool = False
) -> datetime:
    """`time_zone` applies to a value without a UTC offset."""

    def format_iso_date(match: re.Match[str]) -> str:
        day, separator, month, year = int(match[1]), match[2], int(match[3]), match[4]
        # No locale writes the month first in a date with dots.
        if not is_day_first and separator != ".":
            if day != month and max(day, month) <= 12:
                raise InvalidRowError(ProblemCode.TIME_AMBIGUOUS, column=column, value=value)
            month, day = sorted((day, month))
        return f"{year}-{month:02}-{day:02}"

    iso_value = YEAR_LAST_DATE_PATTERN.sub(format_iso_date, value).replace("/", "-")
    updated_at = None
    with suppress(ValueError):
        # Spreadsheets drop the leading zero of the hour.
        updated_at = datetime.fromisoformat(re.sub(r" (?=\d:)", " 0", iso_value))
    if updated_at is None:
        raise InvalidRowError(ProblemCode.TIME_INVALID, column=column, value=value)
    if updated_at.tzinfo is None:
        updated_at = updated_at.replace(tzinfo=time_zone)
    if not EARLIEST_UPDATE <= updated_at <= now + CLOCK_SKEW_TOLERANCE:
        raise InvalidRowError(
            ProblemCode.TIME_OUT_OF_RANGE, column=column, value=value, year=EARLIEST_UPDATE.year
        )
    return min(updated_at, now).astimezone(UTC)


def _strip_currency(value: str, currency: str) -> str:
    symbols = [symbol for symbol, code in CURRENCY_BY_SYMBOL.items() if code == currency] or ["$"]
    for symbol in (currency, *symbols):
        value = value.removeprefix(symbol).removesuffix(symbol)
    return value.strip()
