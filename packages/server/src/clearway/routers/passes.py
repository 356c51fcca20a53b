"""Road passes."""

from uuid import UUID

from fastapi import APIRouter

from clearway.schemas.common import (
    LanguageTag,
)
from clearway.schemas.passes import Pass, PassCatalog, PassInput, PassList

router = APIRouter(tags=["passes"])


@router.get("/pass-types")
def list_pass_types(language: LanguageTag = "en") -> PassCatalog:
    raise NotImplementedError


@router.get("/passes")
def list_passes() -> PassList:
    raise NotImplementedError


@router.post("/passes", status_code=201)
def create_pass(body: PassInput) -> Pass:
    raise NotImplementedError


@router.put("/passes/{pass_id}")
def update_pass(pass_id: UUID, body: PassInput) -> Pass:
    raise NotImplementedError


@router.delete("/passes/{pass_id}", status_code=204)
def delete_pass(pass_id: UUID) -> None:
    raise NotImplementedError
