"""Imports an OpenStreetMap extract and makes it the active region."""

import re
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import delete, func, select, text
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, InvalidInputError, UnavailableError
from clearway.events import Channel, publish_event
from clearway.models.regions import (
    HazardRow,
    PoiRow,
    RegionRow,
    TollPointRow,
    TollWayRow,
    TurnLaneRow,
    ZoneRow,
)
from clearway.services.countries import find_country, get_time_zone
from clearway.services.engine.tiles import build_tiles_in_background
from clearway.services.regions.directories import remove_stale_directories, stage_region_directory
from clearway.services.regions.osm.hazards import read_hazards
from clearway.services.regions.osm.pois import read_pois
from clearway.services.regions.osm.road_network import RoadExtent, write_road_network
from clearway.services.regions.osm.tolls import read_tolls
from clearway.services.regions.osm.turn_lanes import read_turn_lanes
from clearway.services.regions.osm.zones import read_zones
from clearway.services.search.indexing.address_formatter import AddressFormatter
from clearway.services.search.indexing.search_index import replace_search_index

FEATURE_TABLES = (PoiRow, HazardRow, ZoneRow, TollWayRow, TollPointRow, TurnLaneRow)


def import_region(
    session: Session,
    data_directory: Path,
    extract_path: Path,
    now: datetime,
    name: str | None = None,
    report_progress: Callable[[str], None] = lambda _step: None,
) -> RegionRow:
    """Replace the active region. Workers see no change until `session` commits."""
    _acquire_import_lock(session)
    previous_ids = session.scalars(delete(RegionRow).returning(RegionRow.id)).all()
    region_id = uuid4()
    with (
        stage_region_directory(data_directory, region_id) as directory,
        _translate_read_errors(extract_path),
    ):
        report_progress("Reading roads")
        roads_path = directory / "roads.osm.pbf"
        extent = write_road_network(extract_path, roads_path)
        region = _create_region(region_id, name or _derive_name(extract_path), extent, now)
        session.add(region)
        with build_tiles_in_background(roads_path, directory, region.country, region.time_zone):
            report_progress("Indexing places and addresses")
            address_formatter = replace_search_index(session, extract_path, region)
            report_progress("Loading stations, parking, hazards, zones and tolls")
            _replace_features(session, extract_path, region, address_formatter)
            report_progress("Building routing tiles")
        roads_path.unlink()
    # Requests in progress still read the previous region's files, so the next import removes them.
    remove_stale_directories(data_directory, retained_ids=[region_id, *previous_ids])
    publish_event(session, Channel.REGIONS)
    return region


def _acquire_import_lock(session: Session) -> None:
    """PostgreSQL releases the lock when the transaction ends, even if this process is killed."""
    if not session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext("import_region")))):
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "Another region import is running.")


@contextmanager
def _translate_read_errors(extract_path: Path) -> Iterator[None]:
    """Osmium raises these types for a corrupt or unsorted file, during any pass over it."""
    try:
        yield
    except (RuntimeError, UnicodeDecodeError) as error:
        raise InvalidInputError(
            ErrorCode.FILE_INVALID, f"Cannot read {extract_path} as an .osm.pbf file: {error}"
        ) from error


def _derive_name(extract_path: Path) -> str:
    """Turn a file name such as `new-york-latest.osm.pbf` into `New York`."""
    stem = extract_path.name.split(".")[0]
    words = [word for word in re.split(r"[-_ ]+", stem) if word != "latest" and not word.isdigit()]
    return " ".join(words).title() or extract_path.name


def _create_region(region_id: UUID, name: str, extent: RoadExtent, now: datetime) -> RegionRow:
    center = extent.center
    country = find_country(center.lat, center.lng)
    if country is None:
        raise InvalidInputError(
            ErrorCode.FILE_INVALID,
            f"The extract's center (lat {center.lat}, lng {center.lng}) lies in no country.",
        )
    return RegionRow(
        id=region_id,
        name=name,
        country=country,
        time_zone=get_time_zone(center.lat, center.lng).key,
        center_lat=center.lat,
        center_lng=center.lng,
        imported_at=now,
        **extent.bbox._asdict(),
    )


def _replace_features(
    session: Session, extract_path: Path, region: RegionRow, address_formatter: AddressFormatter
) -> None:
    for table in FEATURE_TABLES:
        session.execute(delete(table))
    session.add_all(read_pois(extract_path, address_formatter.format_address))
    session.add_all(read_hazards(extract_path))
    session.add_all(read_zones(extract_path, region.country))
    session.add_all(read_tolls(extract_path))
    session.add_all(read_turn_lanes(extract_path))
    session.flush()
    for table in FEATURE_TABLES:
        session.execute(text(f"ANALYZE {table.__tablename__}"))
