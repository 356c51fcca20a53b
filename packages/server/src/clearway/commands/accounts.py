"""Commands that manage accounts."""

import typer

commands = typer.Typer()
