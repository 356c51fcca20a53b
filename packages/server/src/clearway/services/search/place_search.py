"""Answers a search query with places, addresses, intersections or coordinates."""

from sqlalchemy.orm import Session

from clearway.schemas.search import SearchResult
from clearway.services.geometry import Coordinate, measure_distance_m
from clearway.services.regions.manager import ActiveRegion
from clearway.services.search.addresses import find_address_matches
from clearway.services.search.coordinates import create_coordinate_result, parse_coordinates
from clearway.services.search.house_numbers import find_address_queries
from clearway.services.search.intersections import find_intersection_matches
from clearway.services.search.ranking import Match, find_matches, sort_matches
from clearway.services.search.reverse import describe_position
from clearway.services.search.words import split_words

MAX_RESULT_COUNT = 10
MAX_WORD_COUNT = 12
# Results with one name within this distance are one destination, such as a square and its road.
MAX_DUPLICATE_DISTANCE_M = 150
# A result this far below the best one is noise.
MAX_SCORE_GAP = 0.45


def search_region(
    session: Session, region: ActiveRegion, query: str, position: Coordinate | None
) -> list[SearchResult]:
    """Return the best results for `query`, preferring those near `position`."""
    if coordinate := parse_coordinates(query):
        nearest = describe_position(session, coordinate, region.country)
        address = f"{nearest.name}, {nearest.address}" if nearest.address else ""
        return [create_coordinate_result(coordinate, address)]
    focus = _choose_focus(region, position)
    matches = _find_all_matches(session, query, focus, region.country)
    if not matches and "," in query:
        # A pasted postal address ends with a postcode and a country, which are not indexed.
        matches = _find_all_matches(session, query.split(",")[0], focus, region.country)
    return _select_results(sort_matches(matches))


def _choose_focus(region: ActiveRegion, position: Coordinate | None) -> Coordinate:
    west, south, east, north = region.bbox
    if position and west <= position[0] <= east and south <= position[1] <= north:
        return position
    return region.center.lng, region.center.lat


def _find_all_matches(session: Session, query: str, focus: Coordinate, country: str) -> list[Match]:
    words = split_words(query)
    if not 0 < len(words) <= MAX_WORD_COUNT:
        return []
    matches = find_matches(session, words, focus)
    suggestions = []
    for address_query in find_address_queries(words):
        houses, similar_houses = find_address_matches(session, address_query, focus, country)
        matches += houses
        suggestions += similar_houses
    if any(match.is_complete for match in matches):
        return matches
    return matches + (find_intersection_matches(session, query, focus, country) or suggestions)


def _select_results(sorted_matches: list[Match]) -> list[SearchResult]:
    results: list[SearchResult] = []
    for match in sorted_matches:
        if (
            len(results) == MAX_RESULT_COUNT
            or sorted_matches[0].score - match.score > MAX_SCORE_GAP
        ):
            break
        if not any(_is_duplicate(match.result, result) for result in results):
            results.append(match.result)
    return results


def _is_duplicate(first: SearchResult, second: SearchResult) -> bool:
    if first.name.casefold() != second.name.casefold():
        return False
    distance_m = measure_distance_m((first.lng, first.lat), (second.lng, second.lat))
    return first.address == second.address or distance_m <= MAX_DUPLICATE_DISTANCE_M
