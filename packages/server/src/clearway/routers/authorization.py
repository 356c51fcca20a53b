"""Dependencies that identify the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from clearway.errors import ErrorCode, ForbiddenError, UnauthorizedError
from clearway.models.accounts import UserRow
from clearway.routers.dependencies import RuntimeDep, SessionDep, SettingsDep
from clearway.services.auth.sessions import decode_session_id, get_session_user

bearer_scheme = HTTPBearer(auto_error=False)
CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def find_session_id(credentials: CredentialsDep, settings: SettingsDep) -> UUID | None:
    return decode_session_id(settings.jwt_secret, credentials.credentials) if credentials else None


OptionalSessionIdDep = Annotated[UUID | None, Depends(find_session_id)]


async def require_session_id(session_id: OptionalSessionIdDep) -> UUID:
    if session_id is None:
        raise UnauthorizedError(ErrorCode.SIGN_IN_REQUIRED, "A bearer token is required.")
    return session_id


SessionIdDep = Annotated[UUID, Depends(require_session_id)]


async def require_user(
    session_id: SessionIdDep, session: SessionDep, runtime: RuntimeDep
) -> UserRow:
    return await run_in_threadpool(get_session_user, session, runtime.clock(), session_id)


UserDep = Annotated[UserRow, Depends(require_user)]


async def find_current_user(
    session_id: OptionalSessionIdDep, session: SessionDep, runtime: RuntimeDep
) -> UserRow | None:
    """Return None for a guest. An invalid token is an error, so that the app signs out."""
    return await require_user(session_id, session, runtime) if session_id else None


async def require_moderator(user: UserDep) -> UserRow:
    if user.role != "moderator":
        raise ForbiddenError(ErrorCode.MODERATOR_REQUIRED, "The moderator role is required.")
    return user


OptionalUserDep = Annotated[UserRow | None, Depends(find_current_user)]
ModeratorDep = Annotated[UserRow, Depends(require_moderator)]
