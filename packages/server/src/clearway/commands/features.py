"""Commands that set country rules."""

from typing import Literal

import typer

from clearway.commands.startup import open_migrated_runtime
from clearway.schemas.community.features import Feature

commands = typer.Typer()


@commands.command("set-feature")
def set_country_feature(country: str, feature: Feature, state: Literal["on", "off"]) -> None:
    """Turn FEATURE on or off in COUNTRY, an ISO 3166-1 alpha-2 code."""
    from clearway.services.features import set_feature

    with open_migrated_runtime() as runtime, runtime.session_factory.begin() as session:
        set_feature(session, country.upper(), feature, enabled=state == "on")
    typer.echo(f"{feature} is {state} in {country.upper()}.")
