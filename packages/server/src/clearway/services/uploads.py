"""Stores uploaded files on the server's disk."""

from collections.abc import Iterable
from pathlib import Path
from typing import NamedTuple

import aiofiles
import aiofiles.os


class Upload(NamedTuple):
    file_name: str
    content: bytes


async def write_uploads(directory: Path, uploads: Iterable[Upload]) -> None:
    """Create `directory` with `uploads` in it. The caller must have validated each `file_name`."""
    await aiofiles.os.makedirs(directory)
    for upload in uploads:
        async with aiofiles.open(directory / upload.file_name, "xb") as file:
            await file.write(upload.content)
