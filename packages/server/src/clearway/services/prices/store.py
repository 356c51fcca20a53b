"""Writes fuel and parking prices."""

from collections.abc import Iterable

from sqlalchemy import inspect
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.models.prices import FuelPriceRow, ParkingPriceRow


def store_prices[Row: (FuelPriceRow, ParkingPriceRow)](
    session: Session, table: type[Row], rows: Iterable[Row]
) -> int:
    """Store each row unless the same or a newer price exists, and return how many were stored."""
    mapper = inspect(table)
    newest_by_key: dict[tuple[str, ...], Row] = {}
    for row in rows:
        key = tuple(mapper.primary_key_from_instance(row))
        if key not in newest_by_key or row.updated_at >= newest_by_key[key].updated_at:
            newest_by_key[key] = row
    if not newest_by_key:
        return 0
    # Concurrent writers lock rows in key order, so they cannot deadlock.
    values = [
        {column.key: getattr(newest_by_key[key], column.key) for column in mapper.columns}
        for key in sorted(newest_by_key)
    ]
    statement = insert(table)
    incoming = statement.excluded
    is_correction = (incoming.updated_at == table.updated_at) & (incoming.price != table.price)
    upsert = statement.on_conflict_do_update(
        index_elements=mapper.primary_key,
        set_=dict(incoming),
        where=(incoming.updated_at > table.updated_at) | is_correction,
    )
    return len(session.execute(upsert.returning(table.poi_id), values).all())
