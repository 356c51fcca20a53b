"""Commands that import a road region."""

import signal
from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import typer

from clearway.commands.startup import open_migrated_runtime

if TYPE_CHECKING:
    from clearway.runtime import Runtime

commands = typer.Typer()


@commands.command("import-region")
def import_region_file(
    extract_file: Annotated[
        Path, typer.Argument(exists=True, dir_okay=False, help="An .osm.pbf extract.")
    ],
    name: Annotated[
        str | None, typer.Option(help="Name that drivers see.", show_default="from the file name")
    ] = None,
) -> None:
    """Replace the road region with an OpenStreetMap extract. Running servers switch to it."""
    # SIGTERM then unwinds like Ctrl+C, which stops the tile build and removes its files.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with open_migrated_runtime() as runtime:
        try:
            import_region_with_progress(runtime, extract_file, name)
        except KeyboardInterrupt:
            typer.echo("Error: the import was interrupted. The region is unchanged.", err=True)
            raise


def import_region_with_progress(runtime: "Runtime", extract_path: Path, name: str | None) -> None:
    from clearway.services.regions.importer import import_region

    typer.echo(f"Importing {extract_path.name}")
    with runtime.session_factory.begin() as session:
        region = import_region(
            session,
            runtime.data_directory,
            extract_path,
            runtime.clock(),
            name,
            report_progress=lambda step: typer.echo(f"  {step}"),
        )
    runtime.regions.invalidate()
    typer.echo(f"The active region is {region.name} ({region.country}, {region.time_zone}).")
