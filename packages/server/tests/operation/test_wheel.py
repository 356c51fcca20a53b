"""The contents of the wheel that operators install."""

from pathlib import Path
from zipfile import ZipFile

from poetry.core.masonry.api import build_wheel

PROJECT_DIRECTORY = Path(__file__).parents[2]
SOURCE_DIRECTORY = PROJECT_DIRECTORY / "src"


def test_the_wheel_holds_every_source_and_data_file_and_nothing_else(tmp_path, monkeypatch):
    monkeypatch.chdir(PROJECT_DIRECTORY)
    expected = {
        path.relative_to(SOURCE_DIRECTORY).as_posix()
        for path in SOURCE_DIRECTORY.rglob("[!.]*")
        if path.is_file() and path.suffix != ".pyc"
    }

    with ZipFile(tmp_path / build_wheel(str(tmp_path))) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected
