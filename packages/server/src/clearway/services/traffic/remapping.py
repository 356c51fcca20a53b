"""Moves traversals and history from the edge ids of earlier imports to those of the active one."""

import math
from collections.abc import Iterator
from datetime import datetime
from itertools import batched
from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.models.regions import RegionRow
from clearway.models.traffic import EdgeHistoryRow, TraversalRow
from clearway.services.engine.edge_shapes import get_shape_reader
from clearway.services.engine.path_edges import PathEdge, trace_path_edges
from clearway.services.engine.routing_engine import EngineError, RoutingEngine
from clearway.services.geometry import Line
from clearway.services.regions.manager import ActiveRegion
from clearway.services.traffic.changes import publish_edge_changes
from clearway.services.traffic.history.totals import EdgeTotal, add_totals

LENGTH_TOLERANCE = 0.2
EDGE_COUNT_PER_BATCH = 200


def remap_traversals(session: Session, region: ActiveRegion) -> None:
    """The caller must hold the history lock."""
    for rows in _remove_outdated_rows(session, region, TraversalRow):
        session.execute(insert(TraversalRow).on_conflict_do_nothing(), rows)
        publish_edge_changes(session, {row["edge_id"] for row in rows})


def remap_history(session: Session, now: datetime, region: ActiveRegion) -> None:
    """The caller must hold the history lock."""
    for rows in _remove_outdated_rows(session, region, EdgeHistoryRow):
        totals = (EdgeTotal(*(row[name] for name in EdgeTotal._fields)) for row in rows)
        add_totals(session, now, region.id, totals)


def _remove_outdated_rows(
    session: Session, region: ActiveRegion, table: type[TraversalRow | EdgeHistoryRow]
) -> Iterator[list[dict[str, Any]]]:
    """Delete rows of earlier imports, and yield batches of their copies for the edges of `region`.

    Rows whose road `region` lacks stay, so importing a wrong extract by mistake loses nothing.
    """
    if session.get(RegionRow, region.id) is None:
        return
    outdated_edges = session.execute(
        select(table.region_id, table.edge_id, func.min(table.shape))
        .where(table.region_id != region.id)
        .group_by(table.region_id, table.edge_id)
    ).all()
    for batch in batched(outdated_edges, EDGE_COUNT_PER_BATCH):
        new_edges: dict[tuple[UUID, int], list[PathEdge]] = {
            (region_id, edge_id): edges
            for region_id, edge_id, shape in batch
            if (edges := _find_edges_under(region.engine, shape))
        }
        if not new_edges:
            continue
        deleted_rows = session.execute(
            delete(table)
            .where(tuple_(table.region_id, table.edge_id).in_(list(new_edges)))
            .returning(*table.__table__.columns)
            .execution_options(synchronize_session=False)
        )
        yield [
            row._asdict() | _build_edge_columns(region, edge)
            for row in deleted_rows
            for edge in new_edges[row.region_id, row.edge_id]
        ]


def _build_edge_columns(region: ActiveRegion, edge: PathEdge) -> dict[str, Any]:
    return {
        "region_id": region.id,
        "edge_id": edge.id,
        "shape": get_shape_reader(region.engine).get_shape(edge.id).polyline,
        "road_class": edge.road_class,
        "engine_speed_kph": edge.speed_kph,
    }


def _find_edges_under(engine: RoutingEngine, shape: str) -> list[PathEdge]:
    """Return the edges that replace the one with `shape`: several, if a new junction splits it."""
    try:
        edges = trace_path_edges(engine, shape)
    except EngineError:
        return []
    length_m = Line.from_polyline(shape).length_m
    if not math.isclose(sum(edge.length_m for edge in edges), length_m, rel_tol=LENGTH_TOLERANCE):
        return []
    return [
        edge
        for edge in edges
        if edge.end_fraction - edge.start_fraction > 0.5 or edge.length_m > length_m / 2
    ]
