"""The rules for the files of a voice pack."""

import re
from collections import Counter
from collections.abc import Sequence
from typing import NamedTuple, get_args

from clearway.errors import ErrorCode, InvalidInputError, PayloadTooLargeError, Problem
from clearway.schemas.community.reports import ReportType
from clearway.schemas.navigation.roads import HazardKind
from clearway.schemas.navigation.routes import Maneuver
from clearway.services.uploads import Upload

MAX_PACK_BYTES = 20_000_000

CLIP_KEYS = {
    *(f"maneuver_{maneuver}" for maneuver in get_args(Maneuver.__value__)),
    *(f"alert_{report_type}" for report_type in get_args(ReportType.__value__)),
    *(f"alert_{kind}" for kind in get_args(HazardKind.__value__)),
    "rerouting",
    "faster_route",
    "speeding",
    "gps_lost",
}


class AudioFormat(NamedTuple):
    media_type: str
    signature: bytes
    """A regular expression for the first bytes of a file."""


AUDIO_FORMATS = {
    "mp3": AudioFormat("audio/mpeg", rb"ID3|\xff[\xe0-\xff]"),
    "m4a": AudioFormat("audio/mp4", rb".{4}ftyp"),
    "wav": AudioFormat("audio/wav", rb"RIFF.{4}WAVE"),
}


def split_file_name(file_name: str) -> tuple[str, str]:
    """Return the clip key and the extension."""
    key, _, extension = file_name.partition(".")
    return key, extension


def check_pack_size(size_bytes: int) -> None:
    if size_bytes > MAX_PACK_BYTES:
        raise PayloadTooLargeError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"The pack has {size_bytes} bytes; the limit is {MAX_PACK_BYTES}.",
        )


def check_clips(clips: Sequence[Upload]) -> None:
    if not clips:
        raise InvalidInputError(ErrorCode.FILE_INVALID, "The pack has no files.")
    key_counts = Counter(split_file_name(clip.file_name)[0] for clip in clips)
    problems = [
        Problem(clip.file_name, message)
        for clip in clips
        if (message := _find_problem(clip, key_counts))
    ]
    if problems:
        raise InvalidInputError(ErrorCode.FILE_INVALID, "The pack has invalid files.", problems)


def _find_problem(clip: Upload, key_counts: Counter[str]) -> str | None:
    key, extension = split_file_name(clip.file_name)
    if key not in CLIP_KEYS:
        return f"{key!r} is not a clip key."
    if key_counts[key] > 1:
        return f"{key_counts[key]} files have the key {key!r}."
    if extension not in AUDIO_FORMATS:
        return f"The extension must be one of: {', '.join(AUDIO_FORMATS)}."
    if not re.match(AUDIO_FORMATS[extension].signature, clip.content, re.DOTALL):
        return f"The content is not in {extension} format."
    return None
