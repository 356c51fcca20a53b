"""Road passes and the catalog of pass types."""

from datetime import date
from typing import Literal
from uuid import UUID

from clearway.schemas.common import ApiModel, Label, TextLine

type PassKind = Literal["hov", "vignette", "zone"]
type PassStatus = Literal["valid", "expiring", "expired"]


class PassType(ApiModel):
    type: str
    """`kind:region`, as in a route's `requiresPassTypes`."""
    kind: PassKind
    region: str
    region_name: str
    """The country's name in the requested language, or the zone's own name."""


class PassCatalog(ApiModel):
    pass_types: list[PassType]


class PassInput(ApiModel):
    kind: PassKind
    region: TextLine
    label: Label
    valid_until: date | None = None
    """Last valid day in the region's time zone; null never expires."""


class Pass(ApiModel):
    id: UUID
    user_id: UUID
    type: str
    kind: PassKind
    region: str
    label: str
    valid_until: date | None
    status: PassStatus


class PassList(ApiModel):
    passes: list[Pass]
