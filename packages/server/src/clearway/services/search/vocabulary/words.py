"""Normalizes text into the words that search compares, and defines their abbreviations."""

import re
from collections import defaultdict

from anyascii import anyascii

_WORD = re.compile(r"[a-z0-9]+")
_POSSESSIVE_APOSTROPHE = re.compile(r"(?<=[a-z])'(?=s\b)")

# fmt: off
ABBREVIATIONS = {
    # English
    "avenue": "av ave", "boulevard": "blvd bd", "center": "ctr centre", "court": "ct",
    "crescent": "cres", "drive": "dr", "east": "e", "fort": "ft", "highway": "hwy",
    "international": "intl", "lane": "ln", "mount": "mt", "north": "n", "parkway": "pkwy",
    "place": "pl", "road": "rd", "route": "rt rte", "saint": "st", "south": "s", "square": "sq",
    "station": "stn", "street": "st", "terrace": "tce ter", "west": "w",
    # Spanish
    "almirante": "alte", "arquitecto": "arq", "avenida": "av ave avda",
    "bulevar": "bv br bvar blvd blvr boulevard", "calle": "c cl", "camino": "cno",
    "capitan": "cap", "carretera": "ctra", "coronel": "cnel", "doctor": "dr", "doctora": "dra",
    "francisco": "fco", "general": "gral gen", "ingeniero": "ing", "mariscal": "mcal",
    "nacional": "nal", "pasaje": "pje psje", "plaza": "pl pza", "presidente": "pte pdte",
    "profesor": "prof", "punta": "pta", "rambla": "rbla", "republica": "rep rca", "san": "s",
    "santa": "sta", "santo": "sto", "teniente": "tte",
    # Dutch, French, German, Italian and Portuguese
    "burgemeester": "burg", "corso": "cso", "doutor": "dr", "piazza": "pza pzza",
    "piazzale": "ple", "praca": "pc pca", "rua": "r", "sainte": "ste", "sankt": "st", "sint": "st",
    "strasse": "str", "travessa": "tv", "via": "v", "viale": "vle",
}
# Names write these as digits, and dictation as words. Each list counts from 1.
NUMBER_WORDS = (
    "one two three four five six seven eight nine ten eleven twelve",
    "uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce quince dieciseis "
    "diecisiete dieciocho diecinueve veinte veintiuno veintidos veintitres veinticuatro "
    "veinticinco veintiseis veintisiete veintiocho veintinueve treinta",
)
ORDINALS = {
    "first": "1st", "second": "2nd", "third": "3rd", "fourth": "4th", "fifth": "5th",
    "sixth": "6th", "seventh": "7th", "eighth": "8th", "ninth": "9th", "tenth": "10th",
}
STOP_WORDS = frozenset({
    "and", "at", "in", "me", "near", "nearby", "nearest", "of", "the",
    "cerca", "de", "del", "el", "en", "la", "las", "los", "mi", "y",
    "da", "das", "della", "den", "der", "des", "di", "do", "dos", "du", "het", "le", "van",
})
# fmt: on


def _build_synonyms() -> dict[str, frozenset[str]]:
    synonyms: dict[str, set[str]] = defaultdict(set)
    digits_by_word = {
        word: str(number)
        for words in NUMBER_WORDS
        for number, word in enumerate(words.split(), start=1)
    }
    for word, abbreviations in (ABBREVIATIONS | ORDINALS | digits_by_word).items():
        spellings = {word, *abbreviations.split()}
        for spelling in spellings:
            # A single letter in a name is more often an initial than an abbreviation.
            synonyms[spelling] |= {
                other for other in spellings - {spelling} if len(other) > 1 or other.isdigit()
            }
    return {spelling: frozenset(others) for spelling, others in synonyms.items()}


_SYNONYMS = _build_synonyms()
_GENERIC_WORDS = STOP_WORDS.union(ABBREVIATIONS, " ".join(ABBREVIATIONS.values()).split())


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lowercase ASCII, without punctuation."""
    return _WORD.findall(_POSSESSIVE_APOSTROPHE.sub("", anyascii(text).lower()))


def normalize_text(text: str) -> str:
    return " ".join(split_words(text))


def is_generic_word(word: str) -> bool:
    """People omit or add such words: `Italia` for Avenida Italia, `Calle Ejido` for Ejido."""
    return word in _GENERIC_WORDS


def get_synonyms(word: str) -> frozenset[str]:
    """Return the other spellings of `word`: `avenue` for `ave`, `8` for `ocho`, and back."""
    return _SYNONYMS.get(word, frozenset())
