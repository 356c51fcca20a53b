"""The Montevideo extract that development runs on."""

from pathlib import Path

from clearway.commands.regions import import_region_with_progress
from clearway.runtime import Runtime

DEMO_EXTRACT_PATH = Path(__file__).with_name("montevideo.osm.pbf")


def import_demo_region_once(runtime: Runtime) -> None:
    """Import the demo extract, unless a region is already active."""
    if runtime.regions.find_active() is None:
        import_region_with_progress(runtime, DEMO_EXTRACT_PATH, "Montevideo")
