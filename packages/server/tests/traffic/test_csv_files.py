"""The CSV layouts that every import accepts or refuses."""

from io import BytesIO, TextIOWrapper

import pytest

from clearway.errors import InvalidInputError
from clearway.services.csv_files import CSV_ENCODING, read_csv_records


def read_prices(text, encoding="utf-8"):
    lines = TextIOWrapper(BytesIO(text.encode(encoding)), encoding=CSV_ENCODING, newline="")
    records = read_csv_records(
        lines,
        "prices.csv",
        ["station_id", "price"],
        lambda row: (row["station_id"], int(row["price"])),
    )
    return list(records)


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("station_id;price\na;1\n", id="semicolons"),
        pytest.param("station_id\tprice\r\na\t1\r\n", id="tabs and CRLF"),
        pytest.param("Prices, 2026\n\nstation_id|price\na|1", id="title line"),
        pytest.param("\ufeffStation ID, PRICE\n a , 1 \n", id="BOM, case and padding"),
        pytest.param("note,price,station_id\nx,1,a\n", id="other columns and order"),
        pytest.param(
            "station_id,price\n\n,\na,1\nstation_id,price\n", id="blanks and header again"
        ),
    ],
)
def test_layout_gives_the_same_records(text):
    assert read_prices(text) == [("a", 1)]


def test_line_numbers_count_title_and_blank_lines():
    with pytest.raises(InvalidInputError) as error:
        read_prices("Title\nstation_id,price\na,x\n\nb,2\nc\n")

    assert [problem.location for problem in error.value.details] == ["prices.csv:3", "prices.csv:6"]


def test_unquoted_separator_in_a_value_is_not_misread():
    with pytest.raises(InvalidInputError) as error:
        read_prices("station_id,price\na,1,5\n")

    assert error.value.details[0].message == "expected 2 values, found 3"


def test_missing_column_is_refused():
    with pytest.raises(InvalidInputError, match="no header with the columns station_id, price"):
        read_prices("station_id,cost\na,1\n")


def test_duplicate_column_is_refused():
    with pytest.raises(InvalidInputError, match="more than one column named price"):
        read_prices("station_id,price,Price\na,1,2\n")


def test_other_encoding_is_refused():
    with pytest.raises(InvalidInputError, match="UTF-8"):
        read_prices("station_id,price\na,1\n", "utf-16")
