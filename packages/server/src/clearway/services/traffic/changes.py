"""The events that tell every worker which traffic data to read again."""

from collections.abc import Iterable
from itertools import batched
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy.orm import Session

from clearway.events import Channel, publish_event

# An edge id has at most 14 digits, and an event holds under 8,000 bytes.
MAX_EDGE_COUNT_PER_EVENT = 500


class TrafficChange(BaseModel):
    edge_ids: tuple[int, ...] = ()
    report_ids: tuple[UUID, ...] = ()
    has_new_history: bool = False


def publish_change(session: Session, change: TrafficChange) -> None:
    publish_event(session, Channel.TRAFFIC, change.model_dump_json())


def publish_edge_changes(session: Session, edge_ids: Iterable[int]) -> None:
    for batch in batched(edge_ids, MAX_EDGE_COUNT_PER_EVENT):
        publish_change(session, TrafficChange(edge_ids=batch))
