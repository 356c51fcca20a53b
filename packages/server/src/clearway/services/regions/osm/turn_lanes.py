"""Reads turn lanes. The engine reports them only at maneuvers, not where a route goes straight."""

from collections.abc import Iterator
from pathlib import Path

import osmium
from osmium.filter import EntityFilter, KeyFilter

from clearway.models.regions import TurnLaneRow
from clearway.services.regions.osm.features import open_extract


def read_turn_lanes(extract_path: Path) -> Iterator[TurnLaneRow]:
    ways = (
        open_extract(extract_path)
        .with_filter(EntityFilter(osmium.osm.WAY))
        .with_filter(KeyFilter("turn:lanes", "turn:lanes:forward", "turn:lanes:backward"))
    )
    for way in ways:
        main_direction = "backward" if way.tags.get("oneway") == "-1" else "forward"
        for direction in ("forward", "backward"):
            default = way.tags.get("turn:lanes") if direction == main_direction else None
            if lanes := way.tags.get(f"turn:lanes:{direction}", default):
                yield TurnLaneRow(
                    way_id=way.id, is_forward=direction == "forward", turn_lanes=lanes
                )
