"""Dependencies that identify the caller."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from clearway.errors import ErrorCode, ForbiddenError, UnauthorizedError
from clearway.models.accounts import UserRow
from clearway.routers.dependencies import SessionDep
from clearway.services.auth.sessions import decode_session_id, get_session_user

bearer_scheme = HTTPBearer(auto_error=False)
CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


# These read `request.app.state` directly, because FastAPI resolves each declared dependency anew
# on every request.
async def require_session_id(request: Request, credentials: CredentialsDep) -> UUID:
    if credentials is None:
        raise UnauthorizedError(ErrorCode.SIGN_IN_REQUIRED, "A bearer token is required.")
    return decode_session_id(request.app.state.settings.jwt_secret, credentials.credentials)


SessionIdDep = Annotated[UUID, Depends(require_session_id)]


async def require_user(
    request: Request, credentials: CredentialsDep, session: SessionDep
) -> UserRow:
    session_id = await require_session_id(request, credentials)
    now = request.app.state.runtime.clock()
    return await run_in_threadpool(get_session_user, session, now, session_id)


UserDep = Annotated[UserRow, Depends(require_user)]


async def find_current_user(
    request: Request, credentials: CredentialsDep, session: SessionDep
) -> UserRow | None:
    """Return None for a guest. An invalid token is an error, so that the app signs out."""
    return await require_user(request, credentials, session) if credentials else None


async def require_moderator(user: UserDep) -> UserRow:
    if user.role != "moderator":
        raise ForbiddenError(ErrorCode.MODERATOR_REQUIRED, "The moderator role is required.")
    return user


OptionalUserDep = Annotated[UserRow | None, Depends(find_current_user)]
