"""Commands that import recorded voices."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from clearway.commands.startup import open_migrated_runtime
from clearway.schemas.common import Label, LanguageTag

commands = typer.Typer()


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
