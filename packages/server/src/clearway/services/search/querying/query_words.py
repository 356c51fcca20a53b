"""Parses a query into words, each with the spellings that it may stand for."""

import string
from collections.abc import Iterable
from dataclasses import dataclass, field
from functools import cached_property
from itertools import pairwise

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.orm import Session

from clearway.models.regions import SearchTermRow
from clearway.services.search.vocabulary import terms
from clearway.services.search.vocabulary.place_kinds import PLACE_KINDS
from clearway.services.search.vocabulary.words import STOP_WORDS, get_synonyms, is_generic_word

MIN_TYPO_WORD_LENGTH = 4
MIN_KEYWORD_PREFIX_LENGTH = 3
MIN_SPLIT_WORD_LENGTH = 3

SYNONYM_QUALITY = 0.97
PREFIX_QUALITY = 0.85
TYPO_QUALITY = 0.8
# An unfinished word in the middle of a query, or one that also has a typo.
WEAK_PREFIX_QUALITY = 0.65

_KEYWORD_WORDS = frozenset(word for kind in PLACE_KINDS.values() for word in kind.keyword_words)
# One string is much faster to send than an array of hundreds.
_SELECT_TERMS = select(SearchTermRow.term, SearchTermRow.place_count).where(
    SearchTermRow.term == any_(func.string_to_array(bindparam("terms"), " "))
)


@dataclass
class QueryWord:
    text: str
    is_last: bool
    """The driver may still be typing it."""
    is_required: bool
    corrections: tuple[str, ...] = ()
    """Indexed words and prefixes that are one typo away."""
    _qualities: dict[str, float] = field(default_factory=dict, repr=False)

    def rate_match(self, word: str) -> float:
        """Return how well this matches `word`, from 0 to 1."""
        if word not in self._qualities:
            self._qualities[word] = self._compute_quality(word)
        return self._qualities[word]

    def rate_best_match(self, words: Iterable[str]) -> float:
        return max(map(self.rate_match, words), default=0)

    @cached_property
    def word_terms(self) -> list[str]:
        spellings = map(terms.get_word_term, [self.text, *self.corrections])
        return [*spellings, *map(terms.get_whole_word_term, get_synonyms(self.text))]

    @cached_property
    def kinds(self) -> list[str]:
        """The kinds of place that have this word in a keyword."""
        keyword_words = {self.text}
        if len(self.text) >= MIN_KEYWORD_PREFIX_LENGTH:
            keyword_words.update(word for word in _KEYWORD_WORDS if self.rate_match(word))
        keyword_words -= STOP_WORDS
        return [name for name, kind in PLACE_KINDS.items() if kind.keyword_words & keyword_words]

    @cached_property
    def index_terms(self) -> list[str]:
        """A place matches this word if it has any of these terms."""
        return [*self.word_terms, *map(terms.get_kind_term, self.kinds)]

    def _compute_quality(self, word: str) -> float:
        if word == self.text:
            return 1
        if word in get_synonyms(self.text):
            return SYNONYM_QUALITY
        if self.is_last and word.startswith(self.text):
            return PREFIX_QUALITY
        if word in self.corrections:
            return TYPO_QUALITY
        return WEAK_PREFIX_QUALITY if word.startswith((self.text, *self.corrections)) else 0


def list_matching_keywords(words: list[QueryWord], kind: str) -> list[str]:
    """A keyword needs its first word: `station` alone does not ask for a `gas station`."""
    if not any(kind in word.kinds for word in words):
        return []
    return [
        keyword
        for keyword, keyword_words in PLACE_KINDS[kind].words_by_keyword.items()
        if any(word.rate_match(keyword_words[0]) for word in words)
    ]


def parse_strictly(words: list[str]) -> list[QueryWord]:
    """Require every word as it is spelled, except stop words."""
    required_words = set(words) - STOP_WORDS or set(words)
    return [
        QueryWord(word, is_last=index == len(words) - 1, is_required=word in required_words)
        for index, word in enumerate(words)
    ]


def parse_leniently(session: Session, words: list[str]) -> list[QueryWord]:
    """Allow a typo in each word, and generic words that the name lacks."""
    required_words = {word for word in words if not is_generic_word(word)} or set(words)
    edits_by_word = {word: _generate_edits(word) for word in required_words}
    known_terms = count_places_by_term(session, set().union(*edits_by_word.values()))
    spellings = _KEYWORD_WORDS.union(known_terms)
    return [
        QueryWord(
            word,
            is_last=index == len(words) - 1,
            is_required=word in required_words,
            corrections=tuple(spellings.intersection(edits_by_word.get(word, ()))),
        )
        for index, word in enumerate(words)
    ]


def correct_spacing(session: Session, words: list[str]) -> list[str]:
    """Join two words or split one, so that the result is indexed. Return [] if nothing is."""
    edits = [(index, 2, ["".join(pair)]) for index, pair in enumerate(pairwise(words))]
    for index, word in enumerate(words):
        split_offsets = range(MIN_SPLIT_WORD_LENGTH, len(word) - MIN_SPLIT_WORD_LENGTH + 1)
        edits += [(index, 1, [word[:offset], word[offset:]]) for offset in split_offsets]
    known_terms = count_places_by_term(session, (word for *_, new in edits for word in new))
    for index, replaced_count, new_words in edits:
        if all(word in known_terms for word in new_words):
            return [*words[:index], *new_words, *words[index + replaced_count :]]
    return []


def count_places_by_term(session: Session, index_terms: Iterable[str]) -> dict[str, int]:
    """Return the number of places for each of `index_terms` that any place has."""
    rows = session.connection().execute(_SELECT_TERMS, {"terms": " ".join(index_terms)})
    return {row.term: row.place_count for row in rows}


def _generate_edits(word: str) -> set[str]:
    """Return every string one deletion, transposition, substitution or insertion away."""
    if not (MIN_TYPO_WORD_LENGTH <= len(word) < terms.MAX_TERM_LENGTH and word.isalpha()):
        return set()
    edits = set()
    for index in range(len(word)):
        head, character, tail = word[:index], word[index], word[index + 1 :]
        edits.add(head + tail)
        edits.add(head + tail[:1] + character + tail[1:])
        for letter in string.ascii_lowercase:
            edits.add(head + letter + tail)
            edits.add(head + letter + character + tail)
    return edits - {word}
