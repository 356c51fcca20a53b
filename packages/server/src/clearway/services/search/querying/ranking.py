"""Scores how well a place's names and keywords match a query."""

from dataclasses import dataclass
from statistics import fmean
from typing import NamedTuple

from sqlalchemy.orm import Session

from clearway.schemas.navigation.search import SearchResult
from clearway.services.geometry import Coordinate
from clearway.services.search.querying.candidates import Candidate, find_candidates
from clearway.services.search.querying.query_words import (
    QueryWord,
    list_matching_keywords,
    parse_leniently,
    parse_strictly,
)
from clearway.services.search.vocabulary.place_kinds import PLACE_KINDS
from clearway.services.search.vocabulary.words import is_generic_word

MAX_WORD_COUNT = 12
GENERIC_WORD_WEIGHT = 0.25
ALTERNATIVE_NAME_WEIGHT = 0.95
# A query word that is in the address or another name counts for this much of one in the name.
CONTEXT_QUALITY = 0.75
# The share of the text score that depends on how much of the name the query covers.
COVERAGE_WEIGHT = 0.4
MIN_COMPLETE_TEXT_SCORE = 0.84


class Match(NamedTuple):
    place_id: int
    result: SearchResult
    text_score: float
    """From 0 to 1."""
    score: float

    @property
    def is_complete(self) -> bool:
        """Whether the query spells out the place's name or keyword."""
        return self.text_score >= MIN_COMPLETE_TEXT_SCORE


@dataclass(frozen=True)
class Matcher:
    """Finds the places that match a list of words, preferring those near `focus`."""

    session: Session
    country: str
    focus: Coordinate
    is_lenient: bool = False

    def find_matches(self, words: list[str], kind: str | None = None) -> list[Match]:
        """Return matches from best to worst, optionally only those of one `kind`."""
        if not 0 < len(words) <= MAX_WORD_COUNT:
            return []
        query = parse_leniently(self.session, words) if self.is_lenient else parse_strictly(words)
        candidates = find_candidates(self.session, query, self.focus, kind)
        return sort_matches(
            [match for item in candidates if (match := _score_candidate(item, query))]
        )


def sort_matches(matches: list[Match]) -> list[Match]:
    return sorted(matches, key=lambda match: match.score, reverse=True)


def _score_candidate(candidate: Candidate, words: list[QueryWord]) -> Match | None:
    kind = PLACE_KINDS[candidate.kind]
    context_words = " ".join([candidate.normalized_context, *candidate.normalized_names]).split()
    if any(candidate.kind in word.kinds for word in words):
        context_words.extend(kind.keyword_words)
    context_qualities = [CONTEXT_QUALITY * word.rate_best_match(context_words) for word in words]

    name_score = max(
        _score_name(name.split(), words, context_qualities, kind.keyword_words)
        * (1 if index == 0 else ALTERNATIVE_NAME_WEIGHT)
        for index, name in enumerate(candidate.normalized_names)
    )
    keyword_scores = {
        keyword: _score_name(kind.words_by_keyword[keyword], words, context_qualities, frozenset())
        for keyword in list_matching_keywords(words, candidate.kind)
    }
    text_score = max([name_score, *keyword_scores.values()])
    if text_score == 0:
        return None
    # A place without a name takes the keyword that found it, which is in the driver's language.
    keyword = max(keyword_scores, key=keyword_scores.__getitem__, default="")
    result = SearchResult(
        name=candidate.name or keyword[:1].upper() + keyword[1:],
        address=candidate.address,
        lat=candidate.lat,
        lng=candidate.lng,
        category=kind.category,
    )
    return Match(candidate.id, result, text_score, text_score + candidate.prior_score)


def _score_name(
    name_words: list[str],
    words: list[QueryWord],
    context_qualities: list[float],
    kind_words: frozenset[str],
) -> float:
    """`kind_words` count little in a name: `Solís` nearly covers `Teatro Solís`."""
    if not any(word.is_required and word.rate_best_match(name_words) for word in words):
        return 0
    name_qualities = [word.rate_best_match(name_words) for word in words]
    quality = _compute_weighted_mean(
        list(map(max, name_qualities, context_qualities)),
        is_generic=[not word.is_required for word in words],
    )
    coverage = _compute_weighted_mean(
        [any(word.rate_match(name_word) for word in words) for name_word in name_words],
        is_generic=[is_generic_word(word) or word in kind_words for word in name_words],
    )
    return quality * (1 - COVERAGE_WEIGHT + COVERAGE_WEIGHT * coverage)


def _compute_weighted_mean(values: list[float], is_generic: list[bool]) -> float:
    return fmean(values, weights=[GENERIC_WORD_WEIGHT if flag else 1 for flag in is_generic])
