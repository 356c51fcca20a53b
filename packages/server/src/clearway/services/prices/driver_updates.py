"""Accepts the fuel prices that a driver reads at a station."""

from datetime import datetime, timedelta

from sqlalchemy.orm import Session

from clearway.errors import ErrorCode, InvalidInputError, NotFoundError, Problem
from clearway.models.accounts import UserRow
from clearway.models.prices import FuelPriceRow
from clearway.models.regions import PoiRow
from clearway.schemas.navigation.pois import FuelPriceInput, FuelPriceUpdate, FuelType, Poi
from clearway.services.geometry import measure_distance_m
from clearway.services.pois.details import load_poi_details
from clearway.services.prices.plausibility import PriceRange, load_plausible_ranges
from clearway.services.prices.store import store_prices
from clearway.services.rate_limits import RateLimit, consume_rate_limit

MAX_STATION_DISTANCE_M = 500
UPDATE_LIMIT = RateLimit("fuel_price_updates", max_requests=10, window=timedelta(hours=1))


def update_fuel_prices(
    session: Session,
    now: datetime,
    user: UserRow,
    currency: str,
    poi_id: str,
    update: FuelPriceUpdate,
) -> Poi:
    """Store every price of `update` or none. Nothing links a price to `user`."""
    station = session.get(PoiRow, poi_id)
    if station is None or station.kind != "fuel":
        raise NotFoundError(ErrorCode.NOT_FOUND, f"No fuel station has the id {poi_id!r}.")
    position = (update.position.lng, update.position.lat)
    if measure_distance_m(position, (station.lng, station.lat)) > MAX_STATION_DISTANCE_M:
        raise InvalidInputError(
            ErrorCode.TOO_FAR_FROM_STATION,
            f"position must be within {MAX_STATION_DISTANCE_M} m of the station.",
        )
    _check_plausibility(update.prices, load_plausible_ranges(session, now, station, currency))
    consume_rate_limit(session, now, UPDATE_LIMIT, str(user.id))
    rows = [
        FuelPriceRow(**dict(price), poi_id=poi_id, currency=currency, updated_at=now)
        for price in update.prices
    ]
    store_prices(session, FuelPriceRow, rows)
    [poi] = load_poi_details(session, [station], currency)
    return poi


def _check_plausibility(prices: list[FuelPriceInput], ranges: dict[FuelType, PriceRange]) -> None:
    problems = []
    for item in prices:
        expected = ranges[item.fuel_type]
        if not expected.contains_price(item.price):
            message = f"{item.price} is not from {expected.minimum:.3f} to {expected.maximum:.3f}"
            problems.append(Problem(item.fuel_type, message))
    if problems:
        raise InvalidInputError(ErrorCode.PRICE_IMPLAUSIBLE, "A price is implausible.", problems)
