"""Recorded voice packs."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, UploadFile
from fastapi.responses import FileResponse

from clearway.models.voice_packs import VoicePackRow
from clearway.routers.authorization import require_moderator
from clearway.routers.dependencies import RuntimeDep
from clearway.routers.upload_route import MULTIPART_OVERHEAD_BYTES, ModeratorUploadRoute
from clearway.schemas.common import Label, LanguageTag
from clearway.schemas.navigation.voice_packs import VoiceClip, VoicePack, VoicePackList
from clearway.services.uploads import Upload
from clearway.services.voice_packs.store import VoicePackStore
from clearway.services.voice_packs.validation import (
    AUDIO_FORMATS,
    MAX_PACK_BYTES,
    check_pack_size,
    split_file_name,
)

CLIP_PATH = "/voice-packs/{pack_id}/clips/{file_name}"

router = APIRouter(tags=["voicePacks"])
upload_router = APIRouter(
    route_class=ModeratorUploadRoute, max_body_size=MAX_PACK_BYTES + MULTIPART_OVERHEAD_BYTES
)


async def get_store(runtime: RuntimeDep) -> VoicePackStore:
    return VoicePackStore(runtime.session_factory, runtime.data_directory)


StoreDep = Annotated[VoicePackStore, Depends(get_store)]


@router.get("/voice-packs")
def list_voice_packs(store: StoreDep) -> VoicePackList:
    return VoicePackList(voice_packs=[_build_voice_pack(pack) for pack in store.list_packs()])


@router.get(CLIP_PATH, response_class=FileResponse, responses={200: {"content": {"audio/*": {}}}})
def download_voice_clip(pack_id: UUID, file_name: str, store: StoreDep) -> FileResponse:
    path = store.get_clip_path(pack_id, file_name)
    _, extension = split_file_name(file_name)
    return FileResponse(
        path,
        media_type=AUDIO_FORMATS[extension].media_type,
        headers={"Cache-Control": "public, max-age=86400", "X-Content-Type-Options": "nosniff"},
    )


@upload_router.post("/voice-packs", status_code=201, dependencies=[Depends(require_moderator)])
async def create_voice_pack(
    name: Annotated[Label, Form()],
    language: Annotated[LanguageTag, Form()],
    files: list[UploadFile],
    store: StoreDep,
) -> VoicePack:
    check_pack_size(sum(file.size or 0 for file in files))
    clips = [Upload(file.filename or "", await file.read()) for file in files]
    return _build_voice_pack(await store.create_pack(name, language, clips))


router.include_router(upload_router)


@router.delete("/voice-packs/{pack_id}", status_code=204, dependencies=[Depends(require_moderator)])
def delete_voice_pack(pack_id: UUID, store: StoreDep) -> None:
    store.delete_pack(pack_id)


def _build_voice_pack(pack: VoicePackRow) -> VoicePack:
    clips = [
        VoiceClip(
            key=split_file_name(file_name)[0],
            path=CLIP_PATH.format(pack_id=pack.id, file_name=file_name),
        )
        for file_name in pack.file_names
    ]
    return VoicePack(
        id=pack.id, name=pack.name, language=pack.language, size_bytes=pack.size_bytes, clips=clips
    )
