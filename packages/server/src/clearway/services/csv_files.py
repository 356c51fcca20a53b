"""Reads CSV files as people and spreadsheets save them, and reports problems by line."""

import csv
import re
import unicodedata
from collections.abc import Callable, Iterable, Iterator, Sequence
from contextlib import suppress
from itertools import islice

from clearway.errors import ErrorCode, InvalidInputError, Problem, ProblemCode
from clearway.services.csv_problems import InvalidRowError, create_file_error, create_row_problem

CSV_ENCODING = "utf-8-sig"
SEPARATORS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 20
MAX_PROBLEM_COUNT = 20


def read_csv_records[Record](
    lines: Iterable[str],
    file_name: str,
    required_columns: Sequence[str],
    parse_row: Callable[[dict[str, str]], Record],
    optional_columns: Sequence[str] = (),
) -> Iterator[Record]:
    """Yield `parse_row` of each data row, which maps column names to values without padding.

    Open the file with `encoding=CSV_ENCODING, newline=""`. Title lines, blank rows, repeated
    headers and other columns are skipped. Column names match in any case, order and punctuation.

    `parse_row` raises ValueError for an invalid row. Those are raised together as one
    InvalidInputError after the last record, so commit nothing before the iterator is exhausted.
    """
    problems: list[Problem] = []
    remaining_lines = iter(lines)
    try:
        line_count, separator, header = _find_header(remaining_lines, file_name, required_columns)
        indices = _index_columns(header, file_name, [*required_columns, *optional_columns])
        reader = csv.reader(remaining_lines, delimiter=separator, skipinitialspace=True)
        for cells in reader:
            if cells == header or not "".join(cells).strip():
                continue
            try:
                if len(cells) <= max(indices.values()) or "".join(cells[len(header) :]).strip():
                    raise InvalidRowError(
                        ProblemCode.VALUE_COUNT_INVALID, expected=len(header), found=len(cells)
                    )
                yield parse_row({name: cells[index].strip() for name, index in indices.items()})
            except ValueError as error:
                location = f"{file_name}:{line_count + reader.line_num}"
                problems.append(create_row_problem(location, error))
                if len(problems) == MAX_PROBLEM_COUNT:
                    break
    except (UnicodeDecodeError, csv.Error) as error:
        raise create_file_error(
            ProblemCode.FILE_UNREADABLE, file=file_name, reason=error
        ) from error
    if problems:
        raise InvalidInputError(
            ErrorCode.FILE_INVALID,
            f"{file_name} has invalid rows (up to {MAX_PROBLEM_COUNT} are listed). "
            "Nothing was imported.",
            problems,
        )


def has_csv_header(lines: Iterable[str], columns: Sequence[str]) -> bool:
    try:
        _find_header(iter(lines), "", columns)
    except (InvalidInputError, UnicodeDecodeError, csv.Error):
        return False
    return True


def parse_degrees(column: str, value: str, limit: int) -> float:
    with suppress(ValueError):
        # Degrees have no thousands, so a comma can only be the decimal separator.
        degrees = float(value.replace(",", ".").replace("\N{MINUS SIGN}", "-"))
        if abs(degrees) <= limit:
            return degrees
    raise InvalidRowError(ProblemCode.DEGREES_INVALID, column=column, value=value, limit=limit)


def parse_choice[Choice: str](column: str, value: str, choices: Sequence[Choice]) -> Choice:
    """Match `value` in any case and punctuation."""
    for choice in choices:
        if normalize_name(choice) == normalize_name(value):
            return choice
    raise InvalidRowError(
        ProblemCode.CHOICE_INVALID, column=column, value=value, choices=", ".join(choices)
    )


def normalize_name(name: str) -> str:
    """Ignore case, character width, spaces and punctuation."""
    return re.sub(r"[\W_]", "", unicodedata.normalize("NFKC", name)).casefold()


def _find_header(
    lines: Iterator[str], file_name: str, required_columns: Sequence[str]
) -> tuple[int, str, list[str]]:
    """Consume `lines` through the header, and return its line number, separator and cells."""
    required_names = set(map(normalize_name, required_columns))
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for separator in SEPARATORS:
            cells = next(csv.reader([line], delimiter=separator, skipinitialspace=True), [])
            if required_names <= set(map(normalize_name, cells)):
                return line_number, separator, cells
    raise create_file_error(
        ProblemCode.HEADER_MISSING,
        file=file_name,
        columns=", ".join(required_columns),
        limit=MAX_HEADER_LINE_NUMBER,
    )


def _index_columns(header: list[str], file_name: str, columns: Sequence[str]) -> dict[str, int]:
    header_names = [normalize_name(cell) for cell in header]
    indices = {}
    for column in columns:
        name = normalize_name(column)
        if header_names.count(name) > 1:
            raise create_file_error(ProblemCode.COLUMN_DUPLICATE, file=file_name, column=column)
        if name in header_names:
            indices[column] = header_names.index(name)
    return indices
