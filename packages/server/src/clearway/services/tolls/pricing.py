"""Finds the tolled sections of a path and adds up their price."""

from collections import defaultdict
from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from decimal import ROUND_HALF_UP, Decimal
from typing import NamedTuple

from babel.numbers import get_currency_precision
from sqlalchemy.orm import Session

from clearway.services.engine.path_edges import PathEdge, get_edge_at
from clearway.services.geometry import Line
from clearway.services.tolls.facilities import TollFacilities, TollFacility
from clearway.services.tolls.tariffs import Tariff, load_tariffs

# An untagged roundabout or U-turn lane within a toll road does not start a new section.
MAX_SECTION_GAP_M = 500

type TariffLookup = Callable[[TollFacility], Tariff | None]


class Money(NamedTuple):
    amount: Decimal
    currency: str


@dataclass
class TollSection:
    """A run of edges that each belong to a toll road or pass a booth."""

    edges: list[PathEdge] = field(default_factory=list)
    road_edges: list[tuple[PathEdge, TollFacility]] = field(default_factory=list)
    booths: list[TollFacility] = field(default_factory=list)


def find_toll_sections(
    facilities: TollFacilities, line: Line, edges: Sequence[PathEdge], exempt_edge_ids: set[int]
) -> list[TollSection]:
    booths_by_edge_start = defaultdict(list)
    for offset_m, booth in facilities.booths.find_along(line):
        booths_by_edge_start[get_edge_at(edges, offset_m).start_m].append(booth)

    sections: list[TollSection] = []
    for edge in edges:
        booths = booths_by_edge_start.pop(edge.start_m, [])
        is_toll_road = edge.is_toll or edge.way_id in facilities.by_way_id
        # On a service road, a booth is the barrier of a parking lot.
        has_toll_booth = bool(booths) and edge.road_class != "service_other"
        if edge.id in exempt_edge_ids or not (is_toll_road or has_toll_booth):
            continue
        if not sections or edge.start_m - sections[-1].edges[-1].end_m > MAX_SECTION_GAP_M:
            sections.append(TollSection())
        section = sections[-1]
        section.edges.append(edge)
        section.booths += booths
        if is_toll_road:
            section.road_edges.append((edge, facilities.by_way_id.get(edge.way_id, TollFacility())))
    return sections


def price_toll_sections(
    session: Session, country: str, sections: Sequence[TollSection]
) -> Money | None:
    """Return the total, or None unless every section has a known price in one currency."""
    if not sections:
        return None
    facilities = [booth for section in sections for booth in section.booths]
    facilities += [road for section in sections for _, road in section.road_edges]
    tariffs = load_tariffs(session, country, {key for item in facilities for key in item.keys})

    def find_stored_tariff(facility: TollFacility) -> Tariff | None:
        return next((tariffs[key] for key in facility.keys if key in tariffs), None)

    def find_any_tariff(facility: TollFacility) -> Tariff | None:
        return find_stored_tariff(facility) or facility.mapped_tariff

    charges: list[Money] = []
    for section in sections:
        # A booth collects the toll of its road, so only one of the two counts.
        section_charges = (
            _price_roads(section, find_stored_tariff)
            or _price_booths(section, find_stored_tariff)
            or _price_booths(section, find_any_tariff)
            or _price_roads(section, find_any_tariff)
        )
        if not section_charges:
            return None
        charges += section_charges

    currency = charges[0].currency
    if any(charge.currency != currency for charge in charges):
        return None
    total = sum((charge.amount for charge in charges), Decimal())
    minor_unit = Decimal(10) ** -get_currency_precision(currency)
    return Money(max(total.quantize(minor_unit, ROUND_HALF_UP), minor_unit), currency)


def _price_booths(section: TollSection, find_tariff: TariffLookup) -> list[Money]:
    """Return a charge for each booth, or nothing if one has no flat tariff."""
    charges = []
    for booth in section.booths:
        tariff = find_tariff(booth)
        if tariff is None or tariff.basis != "flat":
            return []
        charges.append(Money(tariff.amount, tariff.currency))
    return charges


def _price_roads(section: TollSection, find_tariff: TariffLookup) -> list[Money]:
    """Return the charges of the section's roads, or nothing if one has no tariff."""
    charges = []
    flat_tariffs = set()
    flat_road_names = set()
    unpriced_edges = []
    for edge, road in section.road_edges:
        tariff = find_tariff(road)
        if tariff is None:
            unpriced_edges.append(edge)
        elif tariff.basis == "flat":
            flat_tariffs.add(tariff)
            flat_road_names.update(edge.names)
        else:
            charges.append(Money(tariff.amount * Decimal(edge.length_m) / 1000, tariff.currency))
    # A tariff includes the road's ramps, and a flat one on any of its ways covers the others.
    if any(not edge.is_link and flat_road_names.isdisjoint(edge.names) for edge in unpriced_edges):
        return []
    return charges + [Money(tariff.amount, tariff.currency) for tariff in flat_tariffs]
