"""Recorded voice packs. Their audio files are in the data directory."""

from sqlalchemy import ARRAY, Text
from sqlalchemy.orm import Mapped, mapped_column

from clearway.models.base import Base, UuidPrimaryKey


class VoicePackRow(Base):
    __tablename__ = "voice_packs"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    language: Mapped[str]
    size_bytes: Mapped[int]
    file_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
