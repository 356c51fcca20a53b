"""Fetches the most promising places for a query from the index."""

import math
from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.orm import Session

from clearway.services.geometry import METERS_PER_DEGREE, Coordinate
from clearway.services.search.querying.query_words import (
    QueryWord,
    count_places_by_term,
    list_matching_keywords,
)
from clearway.services.search.vocabulary import terms

MAX_CANDIDATE_COUNT = 50
# When every word is in more places than this, the search starts near the driver and widens
# only until it has enough candidates. That bounds the rows to sort in a large region.
MAX_UNRESTRICTED_PLACE_COUNT = 1500

# A perfect text match scores 1, and these are added to it.
IMPORTANCE_WEIGHT = 0.3
PROXIMITY_WEIGHT = 0.2
HALF_PROXIMITY_DISTANCE_M = 6000


class Candidate(NamedTuple):
    id: int
    kind: str
    name: str
    address: str
    lat: float
    lng: float
    normalized_names: list[str]
    normalized_context: str
    prior_score: float
    """The part of the score that comes from importance and distance."""


# The order estimates the text score of `ranking`, which is too slow to run on every match.
_SELECT_CANDIDATES = text(f"""
    SELECT id, kind, name, address, lat, lng, normalized_names, normalized_context, prior_score
    FROM places, LATERAL (
        SELECT {IMPORTANCE_WEIGHT} * importance + {PROXIMITY_WEIGHT} / (
            1 + (point(0, 0) <-> point((lng - :lng) * :lng_scale, lat - :lat))
                * {METERS_PER_DEGREE / HALF_PROXIMITY_DISTANCE_M}
        ) AS prior_score
    ) AS scores
    WHERE terms @@ CAST(:condition AS tsquery)
    ORDER BY prior_score + CASE
        WHEN kind = ANY(:named_kinds) THEN 0.9
        ELSE (
            SELECT avg((terms @@ name_condition)::int::float)
            FROM unnest(CAST(:name_conditions AS tsquery[])) AS name_condition
        ) * (0.6 + 0.4 * least(1, :query_length / (length(normalized_names[1]) + 1)))
    END DESC
    LIMIT {MAX_CANDIDATE_COUNT}
""")


def find_candidates(
    session: Session, words: list[QueryWord], focus: Coordinate, kind: str | None = None
) -> list[Candidate]:
    """Return places that match every required word, optionally only those of one `kind`."""
    term_groups = [word.index_terms for word in words if word.is_required]
    place_counts = count_places_by_term(session, (term for group in term_groups for term in group))
    max_match_count = min(sum(place_counts.get(term, 0) for term in group) for group in term_groups)
    if max_match_count == 0:
        return []
    if kind is not None:
        term_groups.append([terms.get_kind_term(kind)])
    if max_match_count > MAX_UNRESTRICTED_PLACE_COUNT:
        for size_deg in terms.CELL_SIZES_DEG:
            area_terms = _get_area_terms(focus, size_deg)
            candidates = _select_candidates(session, words, [*term_groups, area_terms], focus)
            if len(candidates) == MAX_CANDIDATE_COUNT:
                return candidates
    return _select_candidates(session, words, term_groups, focus)


def _get_area_terms(focus: Coordinate, size_deg: float) -> list[str]:
    cells = terms.get_surrounding_cells(terms.get_cell(focus, size_deg))
    return [terms.PROMINENT_TERM, *(terms.get_cell_term(cell, size_deg) for cell in cells)]


def _select_candidates(
    session: Session, words: list[QueryWord], term_groups: list[list[str]], focus: Coordinate
) -> list[Candidate]:
    lng, lat = focus
    common_kinds = set.intersection(*(set(word.kinds) for word in words if word.is_required))
    parameters = {
        "condition": " & ".join(_format_alternatives(group) for group in term_groups),
        "name_conditions": [_format_alternatives(word.word_terms, weight=":A") for word in words],
        "named_kinds": [kind for kind in common_kinds if list_matching_keywords(words, kind)],
        "query_length": float(sum(len(word.text) + 1 for word in words)),
        "lat": lat,
        "lng": lng,
        "lng_scale": math.cos(math.radians(lat)),
    }
    return [Candidate(*row) for row in session.connection().execute(_SELECT_CANDIDATES, parameters)]


def _format_alternatives(index_terms: Iterable[str], weight: str = "") -> str:
    """Return a `tsquery` for any of `index_terms`. Normalized terms contain no quotes."""
    return "(" + " | ".join(f"'{term}'{weight}" for term in index_terms) + ")"
