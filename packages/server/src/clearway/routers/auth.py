"""Sign-in by emailed code, and sign-out."""

from fastapi import APIRouter

from clearway.schemas.accounts import CodeRequest, SessionCreate, SessionCreated

router = APIRouter(tags=["auth"])


@router.post("/auth/codes", status_code=204)
def request_code(body: CodeRequest) -> None:
    raise NotImplementedError


@router.post("/auth/sessions")
def create_session(body: SessionCreate) -> SessionCreated:
    raise NotImplementedError


@router.delete("/auth/sessions/current", status_code=204)
def delete_session() -> None:
    raise NotImplementedError
