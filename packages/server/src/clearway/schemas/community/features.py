"""Features that depend on the country."""

from enum import StrEnum, auto

from clearway.schemas.common import ApiModel, CountryCode


class Feature(StrEnum):
    CAMERA_ALERTS = auto()
    POLICE_ALERTS = auto()


class Features(ApiModel):
    country: CountryCode | None
    """Country of the position; null at sea."""
    camera_alerts: bool
    police_alerts: bool


class Country(ApiModel):
    code: CountryCode
    name: str


class CountryList(ApiModel):
    countries: list[Country]
