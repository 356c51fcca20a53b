"""Answers a search query with places, addresses, intersections or coordinates."""

from dataclasses import replace

from sqlalchemy.orm import Session

from clearway.schemas.navigation.search import SearchResult
from clearway.services.geometry import Coordinate, measure_distance_m
from clearway.services.regions.manager import ActiveRegion
from clearway.services.search.coordinates import create_coordinate_result, parse_coordinates
from clearway.services.search.querying.addresses import find_address_matches
from clearway.services.search.querying.intersections import find_intersection_matches
from clearway.services.search.querying.query_words import correct_spacing
from clearway.services.search.querying.ranking import Match, Matcher, sort_matches
from clearway.services.search.reverse import describe_position
from clearway.services.search.vocabulary.house_numbers import find_address_queries
from clearway.services.search.vocabulary.words import split_words

MAX_RESULT_COUNT = 10
MIN_MATCH_COUNT = 5
# Results with one name within this distance are one destination, such as a square and its road.
MAX_DUPLICATE_DISTANCE_M = 150
MAX_AIRPORT_DUPLICATE_DISTANCE_M = 3000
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
    matcher = Matcher(session, region.country, _choose_focus(region, position))
    matches = _find_matches_with_corrections(matcher, query)
    if not matches and "," in query:
        # A pasted postal address ends with a postcode and a country, which are not indexed.
        matches = _find_matches_with_corrections(matcher, query.split(",")[0])
    return _select_results(sort_matches(matches))


def _choose_focus(region: ActiveRegion, position: Coordinate | None) -> Coordinate:
    if position and region.contains_coordinate(position):
        return position
    return region.center.lng, region.center.lat


def _find_matches_with_corrections(matcher: Matcher, query: str) -> list[Match]:
    """Consider typos only if the exact spelling finds little."""
    matches = _find_all_matches(matcher, query)
    if not _is_sufficient(matches):
        matches += _find_all_matches(replace(matcher, is_lenient=True), query)
    if not _is_sufficient(matches):
        words = correct_spacing(matcher.session, split_words(query))
        matches += _find_all_matches(matcher, " ".join(words))
    return matches


def _is_sufficient(matches: list[Match]) -> bool:
    return len(matches) >= MIN_MATCH_COUNT or any(match.is_complete for match in matches)


def _find_all_matches(matcher: Matcher, query: str) -> list[Match]:
    """Read `query` as a name, as a street with a house number, and as two streets."""
    words = split_words(query)
    matches = matcher.find_matches(words)
    suggestions = []
    for address_query in find_address_queries(words):
        houses, similar_houses = find_address_matches(matcher, address_query)
        matches += houses
        suggestions += similar_houses
        if any(house.is_complete for house in houses):
            break
    if any(match.is_complete for match in matches):
        return matches
    return matches + (find_intersection_matches(matcher, query) or suggestions)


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
    is_airport = "airport" in (first.category, second.category)
    max_distance_m = MAX_AIRPORT_DUPLICATE_DISTANCE_M if is_airport else MAX_DUPLICATE_DISTANCE_M
    return first.address == second.address or distance_m <= max_distance_m
