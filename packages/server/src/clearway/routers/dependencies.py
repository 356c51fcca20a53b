"""Dependencies that endpoints share."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Query
from fastapi.concurrency import run_in_threadpool
from pydantic import TypeAdapter, ValidationError
from sqlalchemy.orm import Session
from starlette.requests import HTTPConnection

from clearway.config import Settings
from clearway.errors import ErrorCode, InvalidInputError
from clearway.runtime import Runtime
from clearway.schemas.common import BoundingBox, ValidBoundingBox

_bbox_adapter = TypeAdapter[BoundingBox](ValidBoundingBox)


# Dependencies that never block are `async`, which saves FastAPI a switch to the thread pool.
async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


RuntimeDep = Annotated[Runtime, Depends(get_runtime)]
SettingsDep = Annotated[Settings, Depends(get_settings)]


async def get_current_time(runtime: RuntimeDep) -> datetime:
    return runtime.clock()


async def open_transaction(connection: HTTPConnection) -> AsyncIterator[Session]:
    """Wait for a database connection on the event loop, and commit unless the endpoint raises.

    Waiting in the thread pool would deadlock: requests that hold a connection need a thread to
    finish, while every thread waits for a connection.
    """
    async with connection.app.state.transaction_slots:
        session = (await get_runtime(connection)).session_factory()
        try:
            yield session
        except BaseException:
            await run_in_threadpool(session.close)
            raise
        await run_in_threadpool(_commit_and_close, session)


def _commit_and_close(session: Session) -> None:
    with session:
        session.commit()


async def parse_bbox(
    bbox: Annotated[str, Query(max_length=120, description="west,south,east,north")],
) -> BoundingBox:
    try:
        return _bbox_adapter.validate_python(bbox.split(","))
    except ValidationError as error:
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST,
            f"bbox must be west,south,east,north in degrees: {error.errors()[0]['msg']}",
        ) from error


NowDep = Annotated[datetime, Depends(get_current_time)]
# With scope="function" the commit precedes the response, so nothing acknowledged is lost.
SessionDep = Annotated[Session, Depends(open_transaction, scope="function")]
BoundingBoxDep = Annotated[BoundingBox, Depends(parse_bbox)]
