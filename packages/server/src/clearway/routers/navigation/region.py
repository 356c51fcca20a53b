"""The imported road region."""

from fastapi import APIRouter

from clearway.routers.dependencies import RuntimeDep
from clearway.schemas.navigation.regions import RegionInfo

router = APIRouter(tags=["region"])


@router.get("/region")
def get_region(runtime: RuntimeDep) -> RegionInfo:
    region = runtime.regions.get_active()
    return RegionInfo(
        name=region.name,
        country=region.country,
        time_zone=region.time_zone.key,
        currency=region.currency,
        driving_side=region.driving_side,
        bbox=region.bbox,
        center=region.center,
    )
