"""The imported road region."""

from fastapi import APIRouter

from clearway.schemas.regions import RegionInfo

router = APIRouter(tags=["region"])


@router.get("/region")
def get_region() -> RegionInfo:
    raise NotImplementedError
