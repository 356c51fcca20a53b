"""Loads the kinds of place from `place_kinds.toml` and classifies features by them."""

import tomllib
from functools import cached_property
from importlib.resources import files

from pydantic import BaseModel, TypeAdapter

from clearway.schemas.navigation.search import PlaceCategory
from clearway.services.search.vocabulary.words import split_words

STREET_KIND = "street"
POSTCODE_KIND = "postcode"


class PlaceKind(BaseModel):
    category: PlaceCategory
    importance: float
    tags: frozenset[str] = frozenset()
    keywords: tuple[str, ...] = ()

    @cached_property
    def words_by_keyword(self) -> dict[str, list[str]]:
        return {keyword: split_words(keyword) for keyword in self.keywords}

    @cached_property
    def keyword_words(self) -> frozenset[str]:
        return frozenset(split_words(" ".join(self.keywords)))


PLACE_KINDS = TypeAdapter(dict[str, PlaceKind]).validate_python(
    tomllib.loads((files() / "place_kinds.toml").read_text(encoding="utf-8"))
)


def find_place_kind(tags: dict[str, str]) -> str | None:
    selectors = {*tags, *(f"{key}={value}" for key, value in tags.items())}
    return next((name for name, kind in PLACE_KINDS.items() if kind.tags & selectors), None)
