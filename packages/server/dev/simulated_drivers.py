"""Simulated drivers, whose fixes pass through the same matching and fusion as real probes."""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime
from itertools import batched
from uuid import NAMESPACE_OID, uuid5

import numpy as np
from apscheduler.schedulers.background import BackgroundScheduler
from pydantic import SecretStr

from clearway.runtime import Runtime
from clearway.services.engine.map_matching import Fix
from clearway.services.geometry import Coordinate
from clearway.services.traffic.probes.driver_hashes import DriverHasher
from clearway.services.traffic.probes.ingestion import ingest_uploads
from clearway.services.traffic.probes.matching import compute_duration_s
from clearway.services.traffic.probes.speeds import MIN_DRIVER_COUNT
from clearway.services.traffic.probes.uploads import Upload
from dev.corridors import Corridor, list_corridors

HASH_SECRET = SecretStr("simulated-drivers")
UPLOAD_INTERVAL_S = 180
FIX_INTERVAL_S = 10
# One driver covers 10 minutes of a corridor, which keeps every fix inside the live window.
FIX_COUNT_PER_DRIVER = 60


@contextmanager
def simulate_drivers(runtime: Runtime) -> Iterator[None]:
    """Upload fixes in the background, at once and then periodically, until the block ends."""
    scheduler = BackgroundScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(
        drive_corridors,
        "interval",
        (runtime,),
        seconds=UPLOAD_INTERVAL_S,
        next_run_time=runtime.clock(),
    )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()


def drive_corridors(runtime: Runtime) -> None:
    region = runtime.regions.get_active()
    sections = [
        section
        for corridor in list_corridors(region.engine)
        for section in batched(_sample_positions(corridor), FIX_COUNT_PER_DRIVER)
        if len(section) > 1
    ]
    for section_index, section in enumerate(sections):
        now = runtime.clock()
        track = _create_fixes(section, now)
        hashers = [
            DriverHasher(HASH_SECRET, uuid5(NAMESPACE_OID, f"{section_index}:{driver_index}"))
            for driver_index in range(MIN_DRIVER_COUNT)
        ]
        uploads = [Upload(hasher, [track]) for hasher in hashers]
        with runtime.session_factory.begin() as session:
            ingest_uploads(session, now, region, uploads, closures_by_edge={})


def _sample_positions(corridor: Corridor) -> list[Coordinate]:
    """Return the position of a car on `corridor` every FIX_INTERVAL_S."""
    durations_s = [
        compute_duration_s(edge.length_m, edge.speed_kph * speed_ratio)
        for edge, speed_ratio in zip(corridor.edges, corridor.speed_ratios, strict=True)
    ]
    offsets_m = np.interp(
        np.arange(0, sum(durations_s), FIX_INTERVAL_S),
        np.cumsum([0, *durations_s]),
        [0, *(edge.end_m for edge in corridor.edges)],
    )
    return [corridor.line.interpolate(offset_m) for offset_m in offsets_m]


def _create_fixes(positions: tuple[Coordinate, ...], end_at: datetime) -> list[Fix]:
    return [
        Fix(end_at.timestamp() + index * FIX_INTERVAL_S, position)
        for index, position in enumerate(positions, start=1 - len(positions))
    ]
