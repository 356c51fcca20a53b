"""Everything besides the request that determines a caller's routes."""

from dataclasses import dataclass
from datetime import datetime
from functools import cached_property

from sqlalchemy.orm import Session

from clearway.models.accounts import UserRow
from clearway.services.features import CountryRules, load_country_rules
from clearway.services.regions.manager import ActiveRegion
from clearway.services.routing.map_features import MapFeatures
from clearway.services.traffic.snapshot import TrafficSnapshot


@dataclass(frozen=True)
class RoutingContext:
    session: Session
    now: datetime
    user: UserRow | None
    region: ActiveRegion
    map_features: MapFeatures
    traffic: TrafficSnapshot

    @property
    def chosen_country(self) -> str | None:
        return self.user.country if self.user else None

    @cached_property
    def country_rules(self) -> CountryRules:
        return load_country_rules(self.session)
