"""Finds house numbers on the streets that match a query."""

from dataclasses import replace

from sqlalchemy import text

from clearway.schemas.navigation.search import SearchResult
from clearway.services.countries import format_street_address
from clearway.services.search.querying.ranking import Match, Matcher
from clearway.services.search.vocabulary.house_numbers import AddressQuery
from clearway.services.search.vocabulary.place_kinds import POSTCODE_KIND, STREET_KIND
from clearway.services.search.vocabulary.words import split_words

MAX_STREET_COUNT = 8
MAX_SUGGESTION_COUNT = 3
MAX_NUMBER_DIFFERENCE = 100
EXACT_NUMBER_BONUS = 0.05
MISSING_NUMBER_PENALTY = 0.15

_SELECT_HOUSES = text(f"""
    SELECT house.* FROM unnest(CAST(:street_ids AS integer[])) AS street(id), LATERAL (
        SELECT street_id, number, locality, lat, lng, normalized_number = :normalized AS is_exact
        FROM house_numbers
        WHERE street_id = street.id AND (
            starts_with(normalized_number, :normalized)
            OR abs(numeric_part - :numeric_part) <= {MAX_NUMBER_DIFFERENCE}
        )
        ORDER BY
            is_exact DESC,
            starts_with(normalized_number, :normalized) DESC,
            abs(numeric_part - :numeric_part),
            normalized_number
        LIMIT {MAX_SUGGESTION_COUNT}
    ) AS house
""")


def find_address_matches(matcher: Matcher, query: AddressQuery) -> tuple[list[Match], list[Match]]:
    """Return the houses with exactly that number, and suggestions in case the map lacks it.

    The suggestions are the most similar numbers on the best matching street, then that street.
    """
    matches = matcher.find_matches(query.street_words, STREET_KIND)[:MAX_STREET_COUNT]
    matches = matches or _find_street_of_postcode(matcher, query.street_words)
    if not matches:
        return [], []
    streets = {match.place_id: match for match in matches}
    suggested_street = matches[0]._replace(score=matches[0].score - MISSING_NUMBER_PENALTY)
    exact_matches, suggestions = [], []
    parameters = {"street_ids": list(streets), **query.number._asdict()}
    for house in matcher.session.execute(_SELECT_HOUSES, parameters):
        street = streets[house.street_id]
        result = SearchResult(
            name=format_street_address(street.result.name, house.number, matcher.country),
            address=house.locality,
            lat=house.lat,
            lng=house.lng,
            category="address",
        )
        if house.is_exact:
            score = street.score + EXACT_NUMBER_BONUS
            exact_matches.append(street._replace(result=result, score=score))
        elif street.place_id == suggested_street.place_id:
            suggestions.append(suggested_street._replace(result=result))
    return exact_matches, [*suggestions, suggested_street]


def _find_street_of_postcode(matcher: Matcher, words: list[str]) -> list[Match]:
    """In some countries, a postcode and a house number are a whole address."""
    if "".join(words).isalpha():
        return []
    postcodes = matcher.find_matches(words, POSTCODE_KIND)
    if not postcodes or not postcodes[0].is_complete:
        return []
    postcode = postcodes[0].result
    # The address of a postcode starts with its street, if it has only one.
    street_name = postcode.address.partition(",")[0]
    nearby_matcher = replace(matcher, focus=(postcode.lng, postcode.lat))
    streets = nearby_matcher.find_matches(split_words(street_name), STREET_KIND)
    return [street for street in streets[:1] if street.result.name == street_name]
