"""Road passes."""

from uuid import UUID

from fastapi import APIRouter

from clearway.routers.authorization import UserDep
from clearway.routers.dependencies import NowDep, SessionDep
from clearway.schemas.account.passes import Pass, PassCatalog, PassInput, PassList
from clearway.schemas.common import LanguageTag
from clearway.services.passes import catalog, user_passes

router = APIRouter(tags=["passes"])


@router.get("/pass-types")
def list_pass_types(session: SessionDep, language: LanguageTag = "en") -> PassCatalog:
    return PassCatalog(pass_types=catalog.list_pass_types(session, language))


@router.get("/passes")
def list_passes(session: SessionDep, now: NowDep, user: UserDep) -> PassList:
    return PassList(passes=user_passes.list_passes(session, now, user))


@router.post("/passes", status_code=201)
def create_pass(body: PassInput, session: SessionDep, now: NowDep, user: UserDep) -> Pass:
    return user_passes.create_pass(session, now, user, body)


@router.put("/passes/{pass_id}")
def update_pass(
    pass_id: UUID, body: PassInput, session: SessionDep, now: NowDep, user: UserDep
) -> Pass:
    return user_passes.update_pass(session, now, user, pass_id, body)


@router.delete("/passes/{pass_id}", status_code=204)
def delete_pass(pass_id: UUID, session: SessionDep, user: UserDep) -> None:
    user_passes.delete_pass(session, user, pass_id)
