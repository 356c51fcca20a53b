"""Commands that import recorded trips."""

import typer

commands = typer.Typer()
