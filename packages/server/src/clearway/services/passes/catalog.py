"""The pass types that a user can add."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from clearway.models.regions import RegionRow, ZoneRow
from clearway.models.routing import VignetteSchemeRow
from clearway.schemas.account.passes import PassKind, PassType
from clearway.services.features import list_country_names
from clearway.services.passes.pass_types import format_pass_type
from clearway.services.passes.vignettes import NATIONAL_SCHEMES


def list_pass_types(session: Session, language: str = "en") -> list[PassType]:
    """Return the types of the imported region, then the national vignettes by country name."""
    country_names = {country.code: country.name for country in list_country_names(language)}
    region_countries = session.scalars(select(RegionRow.country)).all()
    zones = session.execute(select(ZoneRow.key, ZoneRow.name).order_by(ZoneRow.name)).all()
    schemes = session.scalars(select(VignetteSchemeRow).order_by(VignetteSchemeRow.name)).all()
    vignette_countries = {scheme.region for scheme in NATIONAL_SCHEMES}
    return [
        *(_create_pass_type("hov", code, country_names[code]) for code in region_countries),
        *(_create_pass_type("zone", key, name) for key, name in zones),
        *(_create_pass_type("vignette", scheme.region, scheme.name) for scheme in schemes),
        *(
            _create_pass_type("vignette", code, name)
            for code, name in country_names.items()
            if code in vignette_countries
        ),
    ]


def _create_pass_type(kind: PassKind, region: str, region_name: str) -> PassType:
    return PassType(
        type=format_pass_type(kind, region), kind=kind, region=region, region_name=region_name
    )
