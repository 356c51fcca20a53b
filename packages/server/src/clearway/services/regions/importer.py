"""Imports an OpenStreetMap extract and makes it the active region."""

from collections.abc import Callable
from datetime import datetime
from pathlib import Path
from uuid import uuid4

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, InvalidInputError, UnavailableError
from clearway.events import Channel, publish_event
from clearway.models.regions import RegionRow
from clearway.services.countries import find_country, get_time_zone
from clearway.services.engine.tiles import build_tiles
from clearway.services.regions.directories import remove_stale_directories, stage_region_directory
from clearway.services.regions.road_network import write_road_network


def import_region(
    session: Session,
    data_directory: Path,
    extract_path: Path,
    now: datetime,
    name: str | None = None,
    report_progress: Callable[[str], None] = lambda _step: None,
) -> RegionRow:
    """Replace the active region. Workers see no change until `session` commits."""
    if not session.scalar(select(func.pg_try_advisory_xact_lock(func.hashtext("import_region")))):
        raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "Another region import is running.")
    region_id = uuid4()
    with stage_region_directory(data_directory, region_id) as directory:
        report_progress("Reading roads")
        roads_path = directory / "roads.osm.pbf"
        extent = write_road_network(extract_path, roads_path)
        if extent is None:
            raise InvalidInputError(ErrorCode.FILE_INVALID, f"{extract_path} has no drivable road.")
        region = RegionRow(
            id=region_id,
            name=name or extract_path.name.split(".")[0].title(),
            country=find_country(extent.center.lat, extent.center.lng),
            time_zone=get_time_zone(extent.center.lat, extent.center.lng).key,
            center_lat=extent.center.lat,
            center_lng=extent.center.lng,
            imported_at=now,
            **extent.bbox._asdict(),
        )
        report_progress("Building routing tiles")
        build_tiles(roads_path, directory, region.country, region.time_zone)
        roads_path.unlink()
    previous_ids = session.scalars(delete(RegionRow).returning(RegionRow.id)).all()
    session.add(region)
    remove_stale_directories(data_directory, [region.id, *previous_ids])
    publish_event(session, Channel.REGIONS)
    return region
