"""An invented toll tariff and vignette for the demo region."""

from decimal import Decimal

from clearway.models.routing import VignetteSchemeRow
from clearway.runtime import Runtime
from clearway.services.tolls.tariffs import Tariff, upsert_toll_tariffs

DEMO_COUNTRY = "UY"
SAMPLE_TARIFF = Tariff("Avenida de las Américas", "flat", Decimal(160), "UYU")


def seed_routing(runtime: Runtime) -> None:
    with runtime.session_factory.begin() as session:
        upsert_toll_tariffs(session, runtime.clock(), DEMO_COUNTRY, [SAMPLE_TARIFF])
        session.merge(
            VignetteSchemeRow(
                region="UY-ruta-5",
                country=DEMO_COUNTRY,
                name="Ruta 5 (sample)",
                road_names=["Ruta 5 Brigadier General Fructuoso Rivera"],
            )
        )
