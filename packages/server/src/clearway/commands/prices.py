"""Commands that import prices and tariffs."""

import typer

commands = typer.Typer()
