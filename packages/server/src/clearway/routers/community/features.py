"""Features that depend on the country."""

from fastapi import APIRouter

from clearway.routers.authorization import OptionalUserDep
from clearway.routers.dependencies import SessionDep
from clearway.schemas.common import CountryCode, LanguageTag, Latitude, Longitude
from clearway.schemas.community.features import CountryList, Features
from clearway.services.features import list_country_names, resolve_features

router = APIRouter(tags=["features"])


@router.get("/features")
def get_features(
    lat: Latitude,
    lng: Longitude,
    user: OptionalUserDep,
    session: SessionDep,
    country: CountryCode | None = None,
) -> Features:
    return resolve_features(session, lat, lng, country or (user.country if user else None))


@router.get("/countries")
def list_countries(language: LanguageTag = "en") -> CountryList:
    return CountryList(countries=list_country_names(language))
