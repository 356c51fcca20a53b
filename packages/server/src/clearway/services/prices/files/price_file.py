"""A price file on disk, and the records that the readers return."""

from collections.abc import Callable, Sequence
from datetime import datetime
from decimal import Decimal
from pathlib import Path
from typing import NamedTuple

from clearway.errors import ProblemCode
from clearway.schemas.navigation.pois import FuelType
from clearway.services.csv_files import CSV_ENCODING, has_csv_header, read_csv_records
from clearway.services.csv_problems import create_file_error
from clearway.services.geometry import Coordinate


class FuelRecord(NamedTuple):
    coordinate: Coordinate
    fuel_type: FuelType
    price: Decimal
    updated_at: datetime


class ParkingRecord(NamedTuple):
    coordinate: Coordinate
    price: Decimal
    updated_at: datetime


class PriceFile(NamedTuple):
    name: str
    """Shown in errors. An upload is stored under another name."""
    path: Path

    def has_columns(self, columns: Sequence[str]) -> bool:
        with self.path.open(encoding=CSV_ENCODING, newline="") as lines:
            return has_csv_header(lines, columns)

    def read_records[Record](
        self,
        columns: Sequence[str],
        parse_row: Callable[[dict[str, str]], Record],
        optional_columns: Sequence[str] = (),
    ) -> list[Record]:
        with self.path.open(encoding=CSV_ENCODING, newline="") as lines:
            records = list(read_csv_records(lines, self.name, columns, parse_row, optional_columns))
        if not records:
            raise create_file_error(ProblemCode.FILE_EMPTY, file=self.name)
        return records
