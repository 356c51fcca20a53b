"""The imported road region."""

from clearway.schemas.common import ApiModel, BoundingBox, CountryCode, DrivingSide, LatLng


class RegionInfo(ApiModel):
    name: str
    country: CountryCode
    time_zone: str
    currency: str
    driving_side: DrivingSide
    bbox: BoundingBox
    center: LatLng
