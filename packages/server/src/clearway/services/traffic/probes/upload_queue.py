"""Collects one worker's accepted uploads, and ingests them together in the background."""

import asyncio
from collections.abc import AsyncIterator, Callable, Sequence
from contextlib import asynccontextmanager

import structlog

from clearway.errors import ErrorCode, UnavailableError
from clearway.services.traffic.probes.uploads import Upload
from clearway.tasks import run_in_background

# A transaction costs more than matching one upload, so the uploads of this interval share one.
FLUSH_INTERVAL_S = 0.15
MAX_QUEUED_UPLOAD_COUNT = 200
FULL_QUEUE_TIMEOUT_S = 5

logger = structlog.get_logger()


class UploadQueue:
    def __init__(self, ingest_uploads: Callable[[Sequence[Upload]], None]) -> None:
        self._ingest_uploads = ingest_uploads
        self._uploads = asyncio.Queue[Upload](MAX_QUEUED_UPLOAD_COUNT)
        self._flush_lock = asyncio.Lock()

    async def add_upload(self, upload: Upload) -> None:
        try:
            await asyncio.wait_for(self._uploads.put(upload), FULL_QUEUE_TIMEOUT_S)
        except TimeoutError as error:
            raise UnavailableError(
                ErrorCode.SERVICE_UNAVAILABLE,
                f"The queue of probe batches stayed full for {FULL_QUEUE_TIMEOUT_S} s.",
            ) from error

    async def flush_uploads(self) -> None:
        async with self._flush_lock:
            if uploads := [self._uploads.get_nowait() for _ in range(self._uploads.qsize())]:
                await asyncio.to_thread(self._ingest_uploads, uploads)

    @asynccontextmanager
    async def flush_periodically(self) -> AsyncIterator[None]:
        """Flush until the block ends, and once more then."""
        async with run_in_background(self._flush_forever()):
            yield
            await self._flush_and_log_failure()

    async def _flush_forever(self) -> None:
        while True:
            if not self._uploads.full():
                await asyncio.sleep(FLUSH_INTERVAL_S)
            await self._flush_and_log_failure()

    async def _flush_and_log_failure(self) -> None:
        try:
            await self.flush_uploads()
        except Exception:
            # The uploads are not retried, because their drivers send newer ones within 30 s.
            logger.exception("probe_ingestion_failed")
