"""Keeps each voice pack's row and directory.

Files are written before their row commits and deleted after its deletion commits, so a listed
pack is always complete.
"""

import asyncio
import shutil
from collections.abc import Sequence
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session, sessionmaker

from clearway.errors import ErrorCode, NotFoundError
from clearway.models.voice_packs import VoicePackRow
from clearway.services.uploads import Upload, write_uploads
from clearway.services.voice_packs.validation import check_clips


class VoicePackStore:
    def __init__(self, session_factory: sessionmaker[Session], data_directory: Path) -> None:
        self._session_factory = session_factory
        self._data_directory = data_directory

    def list_packs(self) -> Sequence[VoicePackRow]:
        with self._session_factory() as session:
            return session.scalars(select(VoicePackRow).order_by(VoicePackRow.name)).all()

    def get_clip_path(self, pack_id: UUID, file_name: str) -> Path:
        with self._session_factory() as session:
            if file_name not in _get_pack(session, pack_id).file_names:
                raise NotFoundError(ErrorCode.NOT_FOUND, f"Voice pack {pack_id} has no such clip.")
        return self._get_directory(pack_id) / file_name

    async def create_pack(self, name: str, language: str, clips: Sequence[Upload]) -> VoicePackRow:
        check_clips(clips)
        pack = VoicePackRow(
            id=uuid4(),
            name=name,
            language=language,
            size_bytes=sum(len(clip.content) for clip in clips),
            file_names=sorted(clip.file_name for clip in clips),
        )
        directory = self._get_directory(pack.id)
        try:
            await write_uploads(directory, clips)
            await asyncio.to_thread(self._insert_row, pack)
        except Exception:
            shutil.rmtree(directory, ignore_errors=True)
            raise
        return pack

    def delete_pack(self, pack_id: UUID) -> None:
        with self._session_factory.begin() as session:
            session.delete(_get_pack(session, pack_id))
        shutil.rmtree(self._get_directory(pack_id), ignore_errors=True)

    def _insert_row(self, pack: VoicePackRow) -> None:
        with self._session_factory.begin() as session:
            session.add(pack)

    def _get_directory(self, pack_id: UUID) -> Path:
        return self._data_directory / "voice-packs" / str(pack_id)


def _get_pack(session: Session, pack_id: UUID) -> VoicePackRow:
    pack = session.get(VoicePackRow, pack_id)
    if pack is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, f"Voice pack {pack_id} does not exist.")
    return pack
