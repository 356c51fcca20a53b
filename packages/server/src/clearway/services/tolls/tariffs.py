"""Tariffs that an operator stores, and those that OpenStreetMap `charge` tags state."""

import re
from collections.abc import Iterable
from datetime import datetime
from decimal import Decimal
from typing import NamedTuple

from anyascii import anyascii
from babel.numbers import is_currency
from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clearway.models.routing import TariffBasis, TollTariffRow

CURRENCY_BY_SYMBOL = {"€": "EUR", "£": "GBP"}
# An amount with its currency on either side, for cars or for every vehicle.
CHARGE_PATTERN = re.compile(
    r"(?P<prefix>[A-Z]{3}|[€£$])? ?(?P<amount>\d{1,7}(?:\.\d{1,4}|,\d{1,2})?)"
    r" ?(?P<suffix>[A-Z]{3}|[€£$])?(?P<qualifiers>(?:/(?:motorcar|car|vehicle|km))*)"
)

_SELECT_TARIFFS = select(
    TollTariffRow.facility, TollTariffRow.basis, TollTariffRow.amount, TollTariffRow.currency
).where(
    TollTariffRow.country == bindparam("country"),
    TollTariffRow.facility.in_(bindparam("facilities", expanding=True)),
)


class Tariff(NamedTuple):
    facility: str
    """The OpenStreetMap id (`w123`, `n456`), name, ref or operator of a toll road or booth."""
    basis: TariffBasis
    amount: Decimal
    currency: str


def normalize_facility(facility: str) -> str:
    """Ignore case, accents, spaces and punctuation, so that `A-1` matches `a 1`."""
    return re.sub(r"[^a-z0-9]", "", anyascii(facility).lower())


def upsert_toll_tariffs(
    session: Session, now: datetime, country: str, tariffs: Iterable[Tariff]
) -> None:
    """Store `tariffs`, each replacing an earlier one for the same facility in `country`."""
    tariffs_by_facility = {normalize_facility(tariff.facility): tariff for tariff in tariffs}
    if not tariffs_by_facility:
        return
    statement = insert(TollTariffRow)
    session.execute(
        statement.on_conflict_do_update(
            index_elements=["country", "facility"], set_=dict(statement.excluded)
        ),
        [
            tariff._asdict() | {"facility": facility, "country": country, "updated_at": now}
            for facility, tariff in tariffs_by_facility.items()
        ],
    )


def load_tariffs(session: Session, country: str, facilities: set[str]) -> dict[str, Tariff]:
    """Return the stored tariffs among the normalized `facilities`."""
    parameters = {"country": country, "facilities": list(facilities)}
    rows = session.connection().execute(_SELECT_TARIFFS, parameters)
    return {row.facility: Tariff._make(row) for row in rows}


def parse_charge(charge: str | None, local_currency: str) -> Tariff | None:
    """Return a car's tariff in a tag such as `2.50 EUR/motorcar; 6 EUR/hgv` or `0.08 EUR/km`."""
    for entry in (charge or "").split(";"):
        match = CHARGE_PATTERN.fullmatch(entry.strip())
        if match is None:
            continue
        symbol = match["prefix"] or match["suffix"] or "$"
        currency = local_currency if symbol == "$" else CURRENCY_BY_SYMBOL.get(symbol, symbol)
        amount = Decimal(match["amount"].replace(",", "."))
        if amount > 0 and is_currency(currency):
            return Tariff(
                "", "per_km" if "/km" in match["qualifiers"] else "flat", amount, currency
            )
    return None
