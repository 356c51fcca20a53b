from datetime import UTC, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest

from clearway.services.prices.files.values import parse_amount, parse_update_time

NOW = datetime(2026, 12, 31, tzinfo=UTC)
ROME = ZoneInfo("Europe/Rome")


@pytest.mark.parametrize(
    "value",
    ["1234.5", "1234,50", "1,234.50", "1.234,5", "1 234,50", "€1234.5", "1234.5 EUR", "1.2345E+03"],
)
def test_an_amount_is_read_in_any_common_notation(value):
    assert parse_amount("price", value, "EUR") == Decimal("1234.5")


@pytest.mark.parametrize("value", ["", "-1", "NaN", "1e9", "e5", "1.2.3", "£2", "9" * 50])
def test_anything_else_is_not_an_amount(value):
    with pytest.raises(ValueError, match="price"):
        parse_amount("price", value, "EUR")


def test_an_error_quotes_only_the_first_40_characters_of_a_value():
    with pytest.raises(ValueError, match=r"price 'x{40}' is not"):
        parse_amount("price", "x" * 1000, "EUR")


def test_a_separator_before_three_digits_is_ambiguous():
    with pytest.raises(ValueError, match=r"write 1250 or 1\.2500"):
        parse_amount("price", "1,250", "CLP")


def test_a_plausible_maximum_resolves_the_ambiguity():
    assert parse_amount("price", "1,250", "EUR", maximum=Decimal(6)) == Decimal("1.25")


@pytest.mark.parametrize(
    "value",
    ["2026-12-24T08:30Z", "2026/12/24 09:30", "24/12/2026 09:30:00", "12/24/2026 9:30"],
)
def test_a_time_without_an_offset_is_local(value):
    expected = datetime(2026, 12, 24, 8, 30, tzinfo=UTC)

    assert parse_update_time("updated_at", value, NOW, ROME) == expected


def test_a_date_that_could_start_with_the_day_or_the_month_is_ambiguous():
    with pytest.raises(ValueError, match="ambiguous"):
        parse_update_time("updated_at", "01/02/2026", NOW, ROME)


@pytest.mark.parametrize("value", ["2027-01-02", "0001-01-01", "9999-12-31T23:59-12:00"])
def test_a_time_in_the_future_or_the_distant_past_is_refused(value):
    with pytest.raises(ValueError, match="between 2000 and now"):
        parse_update_time("updated_at", value, NOW, ROME)
