"""Recorded voice packs."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, UploadFile

from clearway.schemas.common import (
    Label,
    LanguageTag,
)
from clearway.schemas.voice_packs import VoicePack, VoicePackList

router = APIRouter(tags=["voicePacks"])


@router.get("/voice-packs")
def list_voice_packs() -> VoicePackList:
    raise NotImplementedError


@router.post("/voice-packs", status_code=201)
def create_voice_pack(
    name: Annotated[Label, Form()],
    language: Annotated[LanguageTag, Form()],
    files: list[UploadFile],
) -> VoicePack:
    raise NotImplementedError


@router.delete("/voice-packs/{pack_id}", status_code=204)
def delete_voice_pack(pack_id: UUID) -> None:
    raise NotImplementedError
