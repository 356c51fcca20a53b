"""Entry point of the `clearway` command."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

import typer
from pydantic import ValidationError

from clearway.commands import accounts, features, prices, regions, server, traffic, voice_packs
from clearway.errors import ClearwayError

# Typer's own tracebacks print local variables, which include secrets.
app = typer.Typer(help="The Clearway server.", no_args_is_help=True, pretty_exceptions_enable=False)
for module in (server, regions, prices, traffic, voice_packs, accounts, features):
    app.add_typer(module.commands)


@contextmanager
def exit_on_known_error() -> Iterator[None]:
    """Replace the traceback of an error that the operator can fix with its message."""
    try:
        yield
    except ClearwayError as error:
        details = [
            f"  {problem.location}: {problem.message}"
            for problem in error.details
            if problem.message != error.message
        ]
        sys.exit("\n".join([f"Error: {error.message}", *details]))
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit(f"Error: invalid settings. {'; '.join(problems)}")


def main() -> None:
    with exit_on_known_error():
        app()
