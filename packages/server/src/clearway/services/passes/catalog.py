"""The pass types that a user can add."""

from babel import Locale, negotiate_locale
from babel.localedata import locale_identifiers
from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.models.regions import RegionRow, ZoneRow
from clearway.models.routing import VignetteSchemeRow
from clearway.schemas.passes import PassKind, PassType
from clearway.services.passes.pass_types import format_pass_type
from clearway.services.passes.vignettes import NATIONAL_SCHEMES


def list_pass_types(session: Session, language: str = "en") -> list[PassType]:
    """Return the types of the imported region, then the national vignettes by country name."""
    locale = Locale.parse(negotiate_locale([language.split("-")[0]], locale_identifiers()) or "en")

    def create_national_type(kind: PassKind, country: str) -> PassType:
        return _create_pass_type(kind, country, locale.territories.get(country, country))

    zones = session.execute(select(ZoneRow.key, ZoneRow.name).order_by(ZoneRow.name)).all()
    schemes = session.scalars(select(VignetteSchemeRow).order_by(VignetteSchemeRow.name)).all()
    countries = session.scalars(select(RegionRow.country)).all()
    vignettes = [create_national_type("vignette", scheme.region) for scheme in NATIONAL_SCHEMES]
    return [
        *(create_national_type("hov", country) for country in countries),
        *(_create_pass_type("zone", key, name) for key, name in zones),
        *(_create_pass_type("vignette", scheme.region, scheme.name) for scheme in schemes),
        *sorted(vignettes, key=lambda pass_type: pass_type.region_name),
    ]


def _create_pass_type(kind: PassKind, region: str, region_name: str) -> PassType:
    return PassType(
        type=format_pass_type(kind, region), kind=kind, region=region, region_name=region_name
    )
