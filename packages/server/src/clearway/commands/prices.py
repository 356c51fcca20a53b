"""Commands that import prices and tariffs."""

from pathlib import Path
from typing import Annotated, Literal

import typer

from clearway.commands.startup import open_migrated_runtime

commands = typer.Typer()


@commands.command("import-prices")
def import_prices(
    kind: Literal["fuel", "parking", "tolls"],
    csv_files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
) -> None:
    """Load fuel prices, parking prices or toll tariffs from CSV_FILES."""
    from clearway.services.prices.files.price_file import PriceFile
    from clearway.services.prices.importer import check_import_size, import_price_files

    check_import_size(sum(path.stat().st_size for path in csv_files))
    files = [PriceFile(path.name, path) for path in csv_files]
    with open_migrated_runtime() as runtime, runtime.session_factory.begin() as session:
        region = runtime.regions.get_active()
        summary = import_price_files(session, runtime.clock(), region, kind, files)
    typer.echo(
        f"Rows imported: {summary.imported_count}. Already up to date: {summary.unchanged_count}. "
        f"Skipped: {summary.skipped_count}."
    )
