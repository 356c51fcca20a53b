"""Messages of the `/realtime` WebSocket."""

from typing import Annotated, Literal

from pydantic import Field

from clearway.errors import ErrorCode
from clearway.schemas.common import ApiModel, ValidBoundingBox
from clearway.schemas.community.reports import Report

type SubscriptionArea = Literal["viewport", "route"]


class SubscribeMessage(ApiModel):
    """Replaces the previous `bbox` of the same `area`."""

    type: Literal["subscribe"]
    bbox: ValidBoundingBox
    area: SubscriptionArea = "viewport"


class UnsubscribeMessage(ApiModel):
    type: Literal["unsubscribe"]
    area: SubscriptionArea


class AuthenticateMessage(ApiModel):
    """Optional. Applies the account's country; revoking the session closes the socket."""

    type: Literal["authenticate"]
    token: str


class PingMessage(ApiModel):
    type: Literal["ping"]


class ReportMessage(ApiModel):
    type: Literal["report.created", "report.updated", "report.removed"]
    report: Report


class SubscribedMessage(ApiModel):
    """Events for `area` flow from here on, so a list fetched after it misses nothing."""

    type: Literal["subscribed"]
    area: SubscriptionArea


class ResyncMessage(ApiModel):
    """The worker may have missed events; the client must fetch its areas again."""

    type: Literal["resync"]


class PongMessage(ApiModel):
    type: Literal["pong"]


class ErrorMessage(ApiModel):
    type: Literal["error"]
    code: ErrorCode
    message: str


type ClientMessage = Annotated[
    SubscribeMessage | UnsubscribeMessage | AuthenticateMessage | PingMessage,
    Field(discriminator="type"),
]
type ServerMessage = ReportMessage | SubscribedMessage | ResyncMessage | PongMessage | ErrorMessage
