"""Base model and field types that every resource shares."""

from typing import Annotated, Literal, NamedTuple

from pydantic import AfterValidator, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

from clearway.errors import ErrorCode, ProblemCode

# PostgreSQL rejects NUL in text columns, and no single-line field needs a control character.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"

Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
HeadingDeg = Annotated[int, Field(ge=0, le=360, description="Clockwise from north.")]
CountryCode = Annotated[str, Field(pattern=r"^[A-Z]{2}$", description="ISO 3166-1 alpha-2.")]
LanguageTag = Annotated[str, Field(pattern=r"^[a-z]{2,3}(-[A-Za-z0-9]{1,8}){0,3}$")]
Label = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=40, pattern=SINGLE_LINE_PATTERN
    ),
]
TextLine = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=200, pattern=SINGLE_LINE_PATTERN)
]

type Units = Literal["metric", "imperial"]
type DrivingSide = Literal["left", "right"]


class ApiModel(BaseModel):
    """A JSON body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
        use_attribute_docstrings=True,
    )


class LatLng(ApiModel):
    lat: Latitude
    lng: Longitude


class BoundingBox(NamedTuple):
    """An area in degrees. `west` exceeds `east` when it crosses the antimeridian."""

    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude

    @property
    def area_square_deg(self) -> float:
        width_deg = self.east - self.west + (360 if self.west > self.east else 0)
        return width_deg * (self.north - self.south)


def _check_latitude_order(bbox: BoundingBox) -> BoundingBox:
    if bbox.south > bbox.north:
        raise ValueError(f"south ({bbox.south}) exceeds north ({bbox.north})")
    return bbox


ValidBoundingBox = Annotated[BoundingBox, AfterValidator(_check_latitude_order)]


class ErrorDetail(ApiModel):
    location: str
    """The field path, or the file and line number of an import."""
    message: str
    code: ProblemCode | None = None
    """Set for a problem in a CSV file. The app shows its translation instead of `message`."""
    values: dict[str, str] = {}
    """The values that the text of `code` names, such as `column` and `value`."""


class ErrorBody(ApiModel):
    code: ErrorCode
    message: str
    """Technical description. The app shows its own translation of `code` instead."""
    details: list[ErrorDetail]
