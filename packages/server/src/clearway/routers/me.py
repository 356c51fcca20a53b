"""The signed-in user's account."""

from fastapi import APIRouter

from clearway.schemas.accounts import DataExport, DeletionRequest, User, UserUpdate

router = APIRouter(tags=["me"])


@router.get("/me")
def get_user() -> User:
    raise NotImplementedError


@router.patch("/me")
def update_user(body: UserUpdate) -> User:
    raise NotImplementedError


@router.delete("/me")
def delete_user() -> DeletionRequest:
    raise NotImplementedError


@router.get("/me/export")
def export_user_data() -> DataExport:
    raise NotImplementedError
