"""Finds the corner of two streets, as in `18 de Julio y Ejido` or `Main St & 5th Ave`."""

import re

from sqlalchemy import text
from sqlalchemy.orm import Session

from clearway.schemas.search import SearchResult
from clearway.services.geometry import Coordinate
from clearway.services.search.place_kinds import STREET_KIND
from clearway.services.search.ranking import Match, find_matches
from clearway.services.search.reverse import describe_position
from clearway.services.search.words import split_words

MAX_STREET_COUNT = 3

_CONJUNCTION = re.compile(r"&|\s(?:and|at|y|con|esq\.?|esquina)\s", re.IGNORECASE)
_SELECT_CORNERS = text("""
    SELECT first.id AS first_id, second.id AS second_id, ST_Y(corner) AS lat, ST_X(corner) AS lng
    FROM places AS first, places AS second,
        ST_ClosestPoint(first.shape::geometry, second.shape::geometry) AS corner
    WHERE first.id = ANY(:first_ids) AND second.id = ANY(:second_ids) AND first.id <> second.id
        AND ST_Intersects(first.shape::geometry, second.shape::geometry)
""")


def find_intersection_matches(
    session: Session, query: str, focus: Coordinate, country: str
) -> list[Match]:
    # A street's own name can contain a conjunction, so each one is tried as the separator.
    for conjunction in _CONJUNCTION.finditer(query):
        first_streets = _find_streets(session, query[: conjunction.start()], focus)
        second_streets = _find_streets(session, query[conjunction.end() :], focus)
        parameters = {"first_ids": list(first_streets), "second_ids": list(second_streets)}
        matches = []
        for corner in session.execute(_SELECT_CORNERS, parameters):
            first, second = first_streets[corner.first_id], second_streets[corner.second_id]
            result = SearchResult(
                name=f"{first.result.name} & {second.result.name}",
                address=describe_position(session, (corner.lng, corner.lat), country).address,
                lat=corner.lat,
                lng=corner.lng,
                category="address",
            )
            matches.append(
                min(first, second, key=lambda match: match.score)._replace(result=result)
            )
        if matches:
            return matches
    return []


def _find_streets(session: Session, query: str, focus: Coordinate) -> dict[int, Match]:
    words = split_words(query)
    matches = find_matches(session, words, focus, STREET_KIND) if words else []
    return {match.place_id: match for match in matches[:MAX_STREET_COUNT]}
