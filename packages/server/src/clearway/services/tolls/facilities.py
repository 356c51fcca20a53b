"""The toll roads, booths and gantries of a region."""

from dataclasses import dataclass
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.models.regions import TollPointRow, TollWayRow
from clearway.services.point_index import DirectedPoint, PointIndex
from clearway.services.tolls.tariffs import Tariff, normalize_facility, parse_charge


class TollFacility(NamedTuple):
    keys: tuple[str, ...] = ()
    """The keys under which a stored tariff applies, most specific first."""
    mapped_tariff: Tariff | None = None


@dataclass(frozen=True)
class TollFacilities:
    by_way_id: dict[int, TollFacility]
    booths: PointIndex[TollFacility]
    keys: frozenset[str]
    """The keys of every road and booth."""


def load_toll_facilities(session: Session, local_currency: str) -> TollFacilities:
    def create_facility(osm_id: str, row: TollWayRow | TollPointRow) -> TollFacility:
        keys = [osm_id, row.name, *(row.ref or "").split(";"), row.operator]
        return TollFacility(
            tuple(normalize_facility(key) for key in keys if key),
            parse_charge(row.charge, local_currency),
        )

    roads = {
        row.way_id: create_facility(f"w{row.way_id}", row)
        for row in session.scalars(select(TollWayRow))
    }
    booths = [
        (DirectedPoint((row.lng, row.lat)), create_facility(f"n{row.node_id}", row))
        for row in session.scalars(select(TollPointRow))
    ]
    facilities = [*roads.values(), *(booth for _, booth in booths)]
    keys = frozenset(key for facility in facilities for key in facility.keys)
    return TollFacilities(roads, PointIndex(booths), keys)
