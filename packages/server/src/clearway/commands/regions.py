"""Commands that import a road region."""

import typer

commands = typer.Typer()
