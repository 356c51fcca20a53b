"""The signed-in user's account."""

from fastapi import APIRouter

from clearway.routers.authorization import UserDep
from clearway.routers.dependencies import NowDep, SessionDep
from clearway.schemas.account.users import DataExport, DeletionRequest, User, UserUpdate
from clearway.services.accounts.deletion import request_deletion
from clearway.services.accounts.export import build_export
from clearway.services.accounts.profile import update_profile

router = APIRouter(tags=["me"])


@router.get("/me")
def get_user(user: UserDep) -> User:
    return User.model_validate(user)


@router.patch("/me")
def update_user(body: UserUpdate, user: UserDep, session: SessionDep) -> User:
    update_profile(session, user, body)
    return User.model_validate(user)


@router.delete("/me")
def delete_user(user: UserDep, session: SessionDep, now: NowDep) -> DeletionRequest:
    return DeletionRequest.model_validate(request_deletion(session, now, user))


@router.get("/me/export")
def export_user_data(user: UserDep, session: SessionDep, now: NowDep) -> DataExport:
    return build_export(session, now, user)
