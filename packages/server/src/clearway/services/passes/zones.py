"""Restricted zones, as areas that routes are tested against."""

from dataclasses import dataclass

import shapely
from geoalchemy2.shape import to_shape
from shapely.geometry.base import BaseGeometry
from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.models.regions import ZoneRow
from clearway.services.geometry import METERS_PER_DEGREE
from clearway.services.passes.pass_types import format_pass_type

# A boundary is often drawn along a ring road that lies outside the zone.
BOUNDARY_INSET_M = 15
BOUNDARY_TOLERANCE_M = 3


@dataclass(frozen=True, eq=False)
class Zone:
    pass_type: str
    area: BaseGeometry


def load_zones(session: Session) -> list[Zone]:
    zones = []
    for row in session.scalars(select(ZoneRow).order_by(ZoneRow.key)):
        area = (
            to_shape(row.polygon)
            .buffer(-BOUNDARY_INSET_M / METERS_PER_DEGREE)
            .simplify(BOUNDARY_TOLERANCE_M / METERS_PER_DEGREE)
        )
        shapely.prepare(area)
        zones.append(Zone(format_pass_type("zone", row.key), area))
    return zones
