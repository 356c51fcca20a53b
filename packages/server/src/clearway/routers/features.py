"""Features that depend on the country."""

from fastapi import APIRouter

from clearway.schemas.common import CountryCode, LanguageTag, Latitude, Longitude
from clearway.schemas.features import CountryList, Features

router = APIRouter(tags=["features"])


@router.get("/features")
def get_features(lat: Latitude, lng: Longitude, country: CountryCode | None = None) -> Features:
    raise NotImplementedError


@router.get("/countries")
def list_countries(language: LanguageTag = "en") -> CountryList:
    raise NotImplementedError
