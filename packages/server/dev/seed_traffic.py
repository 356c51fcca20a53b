"""An invented week of travel times on the demo region's main roads."""

from collections.abc import Iterator

from clearway.models.traffic import ImportedTraceRow
from clearway.runtime import Runtime
from clearway.services.engine.edge_shapes import get_shape_reader
from clearway.services.engine.routing_engine import RoutingEngine
from clearway.services.traffic.history.totals import EdgeTotal, add_totals, lock_history
from clearway.services.traffic.history.week import FIRST_WEEKEND_HOUR
from clearway.services.traffic.probes.matching import compute_duration_s
from dev.corridors import list_corridors

SAMPLE_FINGERPRINT = "sample-week"
# The other edges fall back to their road class and hour.
MIN_EDGE_LENGTH_M = 110
TRAVERSAL_COUNT = 50
# Extra travel time in percent, for each hour from midnight.
WEEKDAY_DELAYS_PCT = (
    *(4, 2, 0, 0, 1, 5, 16, 42, 58, 40, 26, 26),
    *(31, 33, 28, 31, 40, 56, 64, 46, 28, 18, 12, 7),
)
WEEKEND_DELAYS_PCT = (
    *(10, 8, 5, 2, 1, 1, 3, 6, 11, 15, 20, 25),
    *(28, 26, 22, 23, 27, 30, 31, 28, 23, 19, 15, 12),
)
# Monday stands for every weekday, and Saturday for the weekend.
DELAY_PCT_BY_HOUR = dict(
    [*enumerate(WEEKDAY_DELAYS_PCT), *enumerate(WEEKEND_DELAYS_PCT, start=FIRST_WEEKEND_HOUR)]
)


def seed_sample_week(runtime: Runtime) -> None:
    """Does nothing when the week has been seeded before."""
    region, now = runtime.regions.get_active(), runtime.clock()
    with runtime.session_factory.begin() as session:
        lock_history(session)
        if session.get(ImportedTraceRow, SAMPLE_FINGERPRINT) is None:
            session.add(ImportedTraceRow(fingerprint=SAMPLE_FINGERPRINT, imported_at=now))
            add_totals(session, now, region.id, _generate_totals(region.engine))


def _generate_totals(engine: RoutingEngine) -> Iterator[EdgeTotal]:
    edges = {
        edge.id: edge
        for corridor in list_corridors(engine)
        for edge in corridor.edges
        if edge.length_m >= MIN_EDGE_LENGTH_M
    }
    for edge in edges.values():
        engine_s = compute_duration_s(edge.length_m, edge.speed_kph) * TRAVERSAL_COUNT
        for hour_of_week, delay_pct in DELAY_PCT_BY_HOUR.items():
            yield EdgeTotal(
                edge_id=edge.id,
                shape=get_shape_reader(engine).get_shape(edge.id).polyline,
                road_class=edge.road_class,
                engine_speed_kph=edge.speed_kph,
                hour_of_week=hour_of_week,
                traversal_count=TRAVERSAL_COUNT,
                observed_s=engine_s * (1 + delay_pct / 100),
                engine_s=engine_s,
            )
