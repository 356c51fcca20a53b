"""Where each region's routing files live under DATA_DIRECTORY."""

import shutil
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import UUID

REGIONS_DIRECTORY = "regions"
STAGING_SUFFIX = ".staging"
# Only directories that an import created are ever removed.
_UUID_GLOB = "????????-????-????-????-????????????"


def get_region_directory(data_directory: Path, region_id: UUID) -> Path:
    return data_directory / REGIONS_DIRECTORY / str(region_id)


@contextmanager
def stage_region_directory(data_directory: Path, region_id: UUID) -> Iterator[Path]:
    """Yield an empty directory that becomes the region's if the block succeeds.

    The caller holds the import lock, so any other staging directory is from a killed import.
    """
    region_directory = get_region_directory(data_directory, region_id)
    for abandoned_directory in region_directory.parent.glob(_UUID_GLOB + STAGING_SUFFIX):
        shutil.rmtree(abandoned_directory, ignore_errors=True)
    staging_directory = region_directory.with_suffix(STAGING_SUFFIX)
    staging_directory.mkdir(parents=True)
    try:
        yield staging_directory
        staging_directory.rename(region_directory)
    finally:
        shutil.rmtree(staging_directory, ignore_errors=True)


def remove_stale_directories(data_directory: Path, retained_ids: Collection[UUID]) -> None:
    retained_names = {str(region_id) for region_id in retained_ids}
    for directory in (data_directory / REGIONS_DIRECTORY).glob(_UUID_GLOB):
        if directory.name not in retained_names:
            shutil.rmtree(directory, ignore_errors=True)
