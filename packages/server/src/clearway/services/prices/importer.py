"""Imports price files. Every file is validated before anything is written."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, PayloadTooLargeError
from clearway.models.prices import FuelPriceRow, ParkingPriceRow
from clearway.schemas.navigation.pois import PriceImportKind, PriceImportSummary
from clearway.services.prices.files.italy import is_italian_file, read_italian_files
from clearway.services.prices.files.layouts import read_fuel_file, read_parking_file, read_toll_file
from clearway.services.prices.files.price_file import PriceFile
from clearway.services.prices.matching import match_poi_ids
from clearway.services.prices.store import store_prices
from clearway.services.regions.manager import ActiveRegion
from clearway.services.tolls.facilities import load_toll_facilities
from clearway.services.tolls.tariffs import load_tariffs, upsert_toll_tariffs

MAX_IMPORT_SIZE_BYTES = 20_000_000


def check_import_size(size_bytes: int) -> None:
    if size_bytes > MAX_IMPORT_SIZE_BYTES:
        raise PayloadTooLargeError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"The files have {size_bytes} bytes; one import takes up to {MAX_IMPORT_SIZE_BYTES}.",
        )


def import_price_files(
    session: Session,
    now: datetime,
    region: ActiveRegion,
    kind: PriceImportKind,
    files: Sequence[PriceFile],
) -> PriceImportSummary:
    match kind:
        case "fuel":
            return _import_fuel_prices(session, now, region, files)
        case "parking":
            return _import_parking_prices(session, now, region, files)
        case "tolls":
            return _import_toll_tariffs(session, now, region, files)


def _import_fuel_prices(
    session: Session, now: datetime, region: ActiveRegion, files: Sequence[PriceFile]
) -> PriceImportSummary:
    if any(map(is_italian_file, files)):
        records, row_count = read_italian_files(files, now)
    else:
        records = [record for file in files for record in read_fuel_file(file, now, region)]
        row_count = len(records)
    poi_ids = match_poi_ids(session, "fuel", (record.coordinate for record in records))
    matches = [record for record in records if record.coordinate in poi_ids]
    # A generator, because the rows of a full file would take hundreds of MB at once.
    rows = (
        FuelPriceRow(
            poi_id=poi_ids[record.coordinate],
            fuel_type=record.fuel_type,
            price=record.price,
            currency=region.currency,
            updated_at=record.updated_at,
        )
        for record in matches
    )
    return _build_summary(row_count, len(matches), store_prices(session, FuelPriceRow, rows))


def _import_parking_prices(
    session: Session, now: datetime, region: ActiveRegion, files: Sequence[PriceFile]
) -> PriceImportSummary:
    records = [record for file in files for record in read_parking_file(file, now, region)]
    poi_ids = match_poi_ids(session, "parking", (record.coordinate for record in records))
    matches = [record for record in records if record.coordinate in poi_ids]
    rows = (
        ParkingPriceRow(
            poi_id=poi_ids[record.coordinate],
            price=record.price,
            currency=region.currency,
            updated_at=record.updated_at,
        )
        for record in matches
    )
    return _build_summary(len(records), len(matches), store_prices(session, ParkingPriceRow, rows))


def _import_toll_tariffs(
    session: Session, now: datetime, region: ActiveRegion, files: Sequence[PriceFile]
) -> PriceImportSummary:
    tariffs = [tariff for file in files for tariff in read_toll_file(file, region)]
    facility_keys = load_toll_facilities(session, region.currency).keys
    matches = [tariff for tariff in tariffs if tariff.facility in facility_keys]
    last_by_facility = {tariff.facility: tariff for tariff in matches}
    stored = load_tariffs(session, region.country, set(last_by_facility))
    changes = [tariff for key, tariff in last_by_facility.items() if stored.get(key) != tariff]
    upsert_toll_tariffs(session, now, region.country, changes)
    return _build_summary(len(tariffs), len(matches), len(changes))


def _build_summary(row_count: int, matched_count: int, stored_count: int) -> PriceImportSummary:
    return PriceImportSummary(
        imported_count=stored_count,
        unchanged_count=matched_count - stored_count,
        skipped_count=row_count - matched_count,
    )
