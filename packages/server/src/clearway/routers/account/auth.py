"""Sign-in by emailed code, and sign-out."""

from fastapi import APIRouter, Depends, Request
from fastapi.concurrency import run_in_threadpool

from clearway.errors import ErrorCode, InvalidInputError
from clearway.routers.authorization import SessionIdDep, require_user
from clearway.routers.dependencies import NowDep, RuntimeDep, SessionDep, SettingsDep
from clearway.schemas.account.users import CodeRequest, SessionCreate, SessionCreated, User
from clearway.services.accounts.users import get_or_create_user
from clearway.services.auth.codes import issue_code, redeem_code
from clearway.services.auth.mail import send_code
from clearway.services.auth.sessions import issue_token, revoke_session

router = APIRouter(tags=["auth"])


@router.post("/auth/codes", status_code=204)
async def request_code(
    body: CodeRequest, request: Request, runtime: RuntimeDep, settings: SettingsDep, now: NowDep
) -> None:
    client_host = request.client.host if request.client else ""

    def store_code() -> str:
        with runtime.session_factory.begin() as session:
            return issue_code(session, now, settings.jwt_secret, body.email, client_host)

    # The transaction ends first, so a slow SMTP server holds no lock, connection or thread.
    code = await run_in_threadpool(store_code)
    await send_code(settings, now, body.email, code, body.language)


@router.post("/auth/sessions")
def create_session(
    body: SessionCreate, runtime: RuntimeDep, settings: SettingsDep, now: NowDep
) -> SessionCreated:
    with runtime.session_factory.begin() as session:
        if redeem_code(session, now, settings.jwt_secret, body.email, body.code):
            user = get_or_create_user(session, now, body.email)
            token = issue_token(session, now, settings.jwt_secret, user)
            return SessionCreated(token=token, user=User.model_validate(user))
    # Raised after the commit, because a rollback would undo the count of attempts.
    raise InvalidInputError(ErrorCode.CODE_INVALID, "code is wrong, expired or out of attempts.")


@router.delete("/auth/sessions/current", status_code=204, dependencies=[Depends(require_user)])
def delete_session(session_id: SessionIdDep, session: SessionDep) -> None:
    revoke_session(session, session_id)
