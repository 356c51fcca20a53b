"""Recognizes house numbers in map data and in queries."""

import re
from typing import NamedTuple

from clearway.services.search.words import normalize_text

_NUMBER_PART = re.compile(r"\d+|[a-z]+")
_NUMBER_WORD = re.compile(r"\d{1,6}(?!\d)[a-z0-9]*")
_SUFFIX_WORD = re.compile(r"[a-z]|bis|ter|[a-z]?\d{1,3}")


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
        has_suffix = start + 1 < len(words) and _SUFFIX_WORD.fullmatch(words[start + 1])
        for end in (start + 1, start + 2) if has_suffix else (start + 1,):
            number = parse_house_number(" ".join(words[start:end]))
            street_words = words[:start] + words[end:]
            if number and street_words:
                queries.append(AddressQuery(street_words, number))
    return queries
