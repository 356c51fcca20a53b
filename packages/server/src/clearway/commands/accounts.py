"""Commands that manage accounts."""

from typing import Literal

import typer

from clearway.commands.startup import open_migrated_runtime

commands = typer.Typer()


@commands.command("set-role")
def set_user_role(email: str, role: Literal["driver", "moderator"]) -> None:
    """Set the ROLE of the account with EMAIL."""
    from clearway.services.accounts.users import set_role

    with open_migrated_runtime() as runtime, runtime.session_factory.begin() as session:
        set_role(session, email, role)
    typer.echo(f"The account is now a {role}.")
