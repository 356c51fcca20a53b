"""Features that depend on the country of a position and on the country that a user chose."""

from collections import defaultdict
from functools import cache
from importlib.resources import files

from anyascii import anyascii
from babel import Locale, localedata
from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, InvalidInputError
from clearway.events import Channel, publish_event
from clearway.models.reports import FeatureAvailabilityRow
from clearway.schemas.community.features import Country, Feature, Features
from clearway.schemas.community.reports import ReportType
from clearway.services.countries import find_country

FEATURE_BY_REPORT_TYPE: dict[ReportType, Feature] = {
    "camera_speed": Feature.CAMERA_ALERTS,
    "camera_redlight": Feature.CAMERA_ALERTS,
    "police": Feature.POLICE_ALERTS,
}

_SELECT_DISABLED_FEATURES = select(
    FeatureAvailabilityRow.feature, FeatureAvailabilityRow.country
).where(~FeatureAvailabilityRow.enabled)


class CountryRules:
    """A snapshot of the countries in which each feature is disabled."""

    def __init__(self, disabled_countries: dict[str, set[str]]) -> None:
        self._disabled_countries = disabled_countries

    def allows_feature(self, feature: Feature, *countries: str | None) -> bool:
        return self._disabled_countries.get(feature, set()).isdisjoint(countries)

    def allows_report_type(self, report_type: ReportType, *countries: str | None) -> bool:
        feature = FEATURE_BY_REPORT_TYPE.get(report_type)
        return feature is None or self.allows_feature(feature, *countries)


def load_country_rules(session: Session) -> CountryRules:
    disabled_countries = defaultdict(set)
    for feature, country in session.connection().execute(_SELECT_DISABLED_FEATURES):
        disabled_countries[feature].add(country)
    return CountryRules(disabled_countries)


def resolve_features(
    session: Session, lat: float, lng: float, chosen_country: str | None
) -> Features:
    """Return the features at a position. `chosen_country` can only restrict them."""
    country = find_country(lat, lng)
    rules = load_country_rules(session)
    return Features(
        country=country,
        camera_alerts=rules.allows_feature(Feature.CAMERA_ALERTS, country, chosen_country),
        police_alerts=rules.allows_feature(Feature.POLICE_ALERTS, country, chosen_country),
    )


def set_feature(session: Session, country: str, feature: Feature, *, enabled: bool) -> None:
    if country not in _list_country_codes():
        raise InvalidInputError(
            ErrorCode.INVALID_REQUEST, f"country {country!r} is not an ISO 3166-1 alpha-2 code."
        )
    session.merge(FeatureAvailabilityRow(country=country, feature=feature, enabled=enabled))
    publish_event(session, Channel.FEATURES)


def list_country_names(language: str) -> list[Country]:
    """Return every country, named and sorted in `language`, or in English if it is unknown."""
    primary_language = language.partition("-")[0]
    names = Locale(primary_language if localedata.exists(primary_language) else "en").territories
    countries = [Country(code=code, name=names.get(code, code)) for code in _list_country_codes()]
    return sorted(countries, key=lambda country: anyascii(country.name))


@cache
def _list_country_codes() -> list[str]:
    lines = (files("tzdata.zoneinfo") / "iso3166.tab").read_text(encoding="utf-8").splitlines()
    return [line.split("\t")[0] for line in lines if not line.startswith("#")]
