"""Upload of price and tariff files by moderators."""

from collections.abc import AsyncIterator
from pathlib import Path
from typing import Annotated

from aiofiles.tempfile import TemporaryDirectory
from fastapi import APIRouter, Depends, UploadFile

from clearway.routers.authorization import require_moderator
from clearway.routers.dependencies import NowDep, RuntimeDep, SessionDep
from clearway.routers.upload_route import MULTIPART_OVERHEAD_BYTES, ModeratorUploadRoute
from clearway.schemas.navigation.pois import PriceImportKind, PriceImportSummary
from clearway.services.prices.files.price_file import PriceFile
from clearway.services.prices.importer import (
    MAX_IMPORT_SIZE_BYTES,
    check_import_size,
    import_price_files,
)
from clearway.services.uploads import Upload, write_uploads

router = APIRouter(
    tags=["pois"],
    route_class=ModeratorUploadRoute,
    dependencies=[Depends(require_moderator)],
    max_body_size=MAX_IMPORT_SIZE_BYTES + MULTIPART_OVERHEAD_BYTES,
)


async def store_temporary_files(files: list[UploadFile]) -> AsyncIterator[list[PriceFile]]:
    check_import_size(sum(file.size or 0 for file in files))
    # The client's file names never become paths.
    uploads = [Upload(f"{index}.csv", await file.read()) for index, file in enumerate(files)]
    async with TemporaryDirectory() as temporary_directory:
        directory = Path(temporary_directory) / "uploads"
        await write_uploads(directory, uploads)
        yield [
            PriceFile(file.filename or upload.file_name, directory / upload.file_name)
            for file, upload in zip(files, uploads, strict=True)
        ]


@router.post("/price-imports/{kind}")
def import_prices(
    kind: PriceImportKind,
    price_files: Annotated[list[PriceFile], Depends(store_temporary_files, scope="function")],
    session: SessionDep,
    now: NowDep,
    runtime: RuntimeDep,
) -> PriceImportSummary:
    """Takes up to 20 MB. A refusal has one detail for each invalid row or unreadable file."""
    return import_price_files(session, now, runtime.regions.get_active(), kind, price_files)
