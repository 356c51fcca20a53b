"""Finds the corner of two streets, as in `18 de Julio y Ejido` or `Main St & 5th Ave`."""

import re
from itertools import islice

from sqlalchemy import text

from clearway.services.geometry import Coordinate
from clearway.services.search.querying.ranking import Match, Matcher
from clearway.services.search.reverse import describe_position
from clearway.services.search.vocabulary.place_kinds import STREET_KIND
from clearway.services.search.vocabulary.words import split_words

MAX_STREET_COUNT = 3
MAX_CONJUNCTION_COUNT = 2

_CONJUNCTION = re.compile(r"&|\s(?:and|at|y|con|esq\.?|esquina)\s", re.IGNORECASE)
_SELECT_CORNERS = text("""
    SELECT first.id, second.id, ST_X(corner), ST_Y(corner)
    FROM places AS first, places AS second,
        ST_ClosestPoint(first.shape::geometry, second.shape::geometry) AS corner
    WHERE first.id = ANY(:first_ids) AND second.id = ANY(:second_ids) AND first.id <> second.id
        AND ST_Intersects(first.shape::geometry, second.shape::geometry)
""")


def find_intersection_matches(matcher: Matcher, query: str) -> list[Match]:
    # A street's own name can contain a conjunction, so the first is not always the separator.
    for conjunction in islice(_CONJUNCTION.finditer(query), MAX_CONJUNCTION_COUNT):
        first_streets = _find_streets(matcher, query[: conjunction.start()])
        second_streets = _find_streets(matcher, query[conjunction.end() :])
        parameters = {"first_ids": list(first_streets), "second_ids": list(second_streets)}
        matches = [
            _create_match(matcher, first_streets[first_id], second_streets[second_id], (lng, lat))
            for first_id, second_id, lng, lat in matcher.session.execute(
                _SELECT_CORNERS, parameters
            )
        ]
        if matches:
            return matches
    return []


def _find_streets(matcher: Matcher, query: str) -> dict[int, Match]:
    matches = matcher.find_matches(split_words(query), STREET_KIND)
    return {match.place_id: match for match in matches[:MAX_STREET_COUNT]}


def _create_match(matcher: Matcher, first: Match, second: Match, corner: Coordinate) -> Match:
    result = describe_position(matcher.session, corner, matcher.country)
    result.name, result.category = f"{first.result.name} & {second.result.name}", "address"
    return min(first, second, key=lambda match: match.score)._replace(result=result)
