"""Recognizes house numbers in map data and in queries."""

import re
from itertools import takewhile
from typing import NamedTuple

from clearway.services.search.vocabulary.words import STOP_WORDS, normalize_text

_NUMBER_PART = re.compile(r"\d+|[a-z]+")
_NUMBER_WORD = re.compile(r"\d{1,6}(?!\d)[a-z0-9]*")
_SUFFIX_WORD = re.compile(r"[a-z]{1,2}|bis|ter|[a-z]?\d{1,4}[a-z]?")


class HouseNumber(NamedTuple):
    normalized: str
    """`12 a` for each of `12A`, `12-a` and `12 A`."""
    numeric_part: int


class AddressQuery(NamedTuple):
    street_words: list[str]
    number: HouseNumber


def parse_house_number(text: str) -> HouseNumber | None:
    normalized_text = normalize_text(text)
    if not _NUMBER_WORD.match(normalized_text):
        return None
    parts = _NUMBER_PART.findall(normalized_text)
    return HouseNumber(" ".join(parts), int(parts[0]))


def find_address_queries(words: list[str]) -> list[AddressQuery]:
    """Return each way to read `words` as a street and a house number.

    There can be several, because street names contain numbers too: `18 de Julio 1234`.
    """
    queries = []
    number_indexes = [index for index, word in enumerate(words) if _NUMBER_WORD.match(word)]
    for start in dict.fromkeys(number_indexes[:1] + number_indexes[-1:]):
        suffixes = list(takewhile(_is_suffix, words[start + 1 :]))
        for end in dict.fromkeys([start + 1 + len(suffixes), start + 1]):
            number = parse_house_number(" ".join(words[start:end]))
            street_words = words[:start] + words[end:]
            if number and street_words:
                queries.append(AddressQuery(street_words, number))
    return queries


def _is_suffix(word: str) -> bool:
    return word not in STOP_WORDS and _SUFFIX_WORD.fullmatch(word) is not None
