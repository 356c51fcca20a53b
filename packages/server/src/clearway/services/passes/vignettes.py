"""Vignette schemes and the roads that each one covers."""

import re
from dataclasses import dataclass

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from clearway.models.routing import VignetteSchemeRow
from clearway.services.engine.path_edges import PathEdge
from clearway.services.passes.pass_types import format_pass_type

BUILT_UP_SPEED_KPH = 50

_SELECT_SCHEMES = select(VignetteSchemeRow.region, VignetteSchemeRow.road_names).where(
    VignetteSchemeRow.country == bindparam("country")
)


@dataclass(frozen=True)
class VignetteScheme:
    region: str
    road_pattern: str
    """Regular expression for the whole `name` or `ref` of a covered road."""
    covers_motorways: bool = True
    exempts_built_up_areas: bool = False

    @property
    def pass_type(self) -> str:
        return format_pass_type("vignette", self.region)

    def covers_edge(self, edge: PathEdge) -> bool:
        if self.covers_motorways and edge.road_class == "motorway":
            return True
        speed_kph = edge.speed_limit_kph or edge.speed_kph
        if self.exempts_built_up_areas and speed_kph <= BUILT_UP_SPEED_KPH:
            return False
        return any(re.fullmatch(self.road_pattern, name) for name in edge.names)


# Each covers the country's motorways, and the expressways or national roads with these numbers.
NATIONAL_SCHEMES = (
    VignetteScheme("AT", r"[AS] ?\d+"),
    VignetteScheme("BG", r"(I{1,3}-)?\d{1,4}", exempts_built_up_areas=True),
    VignetteScheme("CH", r"[AN] ?\d+[a-zA-Z]?"),
    VignetteScheme("CZ", r"D ?\d+"),
    VignetteScheme("HU", r"M ?\d+"),
    VignetteScheme("MD", r"[MRG] ?\d+"),
    VignetteScheme("RO", r"(DEx|DN) ?\d+[A-Z]?", exempts_built_up_areas=True),
    VignetteScheme("SI", r"[AH] ?\d+"),
    VignetteScheme("SK", r"[DR] ?\d+"),
)


def list_vignette_schemes(session: Session, country: str) -> list[VignetteScheme]:
    """Return the national and stored schemes whose roads lie in `country`."""
    stored_schemes = [
        VignetteScheme(row.region, "|".join(map(re.escape, row.road_names)), covers_motorways=False)
        for row in session.connection().execute(_SELECT_SCHEMES, {"country": country})
    ]
    return [scheme for scheme in NATIONAL_SCHEMES if scheme.region == country] + stored_schemes
