"""Commands that manage roles, country rules and voice packs."""

import asyncio
from pathlib import Path
from typing import Annotated, Literal

import typer
from pydantic import TypeAdapter, ValidationError

from clearway.commands.startup import open_migrated_runtime
from clearway.schemas.common import Label, LanguageTag
from clearway.schemas.features import Feature

commands = typer.Typer()


@commands.command("set-role")
def set_user_role(email: str, role: Literal["driver", "moderator"]) -> None:
    """Set the ROLE of the account with EMAIL."""
    from clearway.services.accounts.users import set_role

    with open_migrated_runtime() as runtime, runtime.session_factory.begin() as session:
        set_role(session, email, role)
    typer.echo(f"The account is now a {role}.")


@commands.command("set-feature")
def set_country_feature(country: str, feature: Feature, state: Literal["on", "off"]) -> None:
    """Turn FEATURE on or off in COUNTRY, an ISO 3166-1 alpha-2 code."""
    from clearway.services.features import set_feature

    with open_migrated_runtime() as runtime, runtime.session_factory.begin() as session:
        set_feature(session, country.upper(), feature, enabled=state == "on")
    typer.echo(f"{feature} is {state} in {country.upper()}.")


@commands.command("import-voice-pack")
def import_voice_pack(
    directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    name: Annotated[str | None, typer.Option(help="Defaults to the directory's name.")] = None,
    language: Annotated[str, typer.Option(help="BCP 47 tag.")] = "en",
) -> None:
    """Import the clips in DIRECTORY, each named <key>.mp3, .m4a or .wav, as a voice pack."""
    from clearway.services.uploads import Upload
    from clearway.services.voice_packs.store import VoicePackStore
    from clearway.services.voice_packs.validation import check_pack_size

    name = _validate_option("--name", TypeAdapter(Label), name or directory.resolve().name)
    language = _validate_option("--language", TypeAdapter(LanguageTag), language)
    paths = [path for path in sorted(directory.glob("[!.]*")) if path.is_file()]
    check_pack_size(sum(path.stat().st_size for path in paths))
    clips = [Upload(path.name, path.read_bytes()) for path in paths]
    with open_migrated_runtime() as runtime:
        store = VoicePackStore(runtime.session_factory, runtime.data_directory)
        pack = asyncio.run(store.create_pack(name, language, clips))
    typer.echo(f"Imported {len(clips)} clips as voice pack {pack.id}.")


def _validate_option(option: str, adapter: TypeAdapter[str], value: str) -> str:
    try:
        return adapter.validate_python(value)
    except ValidationError as error:
        raise typer.BadParameter(error.errors()[0]["msg"], param_hint=option) from error
