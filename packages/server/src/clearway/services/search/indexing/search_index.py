"""Replaces the search tables with the places of an extract."""

from collections import Counter
from collections.abc import Iterable, Iterator
from functools import cache
from pathlib import Path

import psycopg
import shapely
from psycopg import sql
from sqlalchemy import delete, text
from sqlalchemy.orm import Session

from clearway.models.base import Base
from clearway.models.regions import HouseNumberRow, PlaceRow, RegionRow, SearchTermRow
from clearway.services.regions.osm.addresses import read_addresses
from clearway.services.search.indexing.address_formatter import AddressFormatter
from clearway.services.search.indexing.localities import LocalityIndex
from clearway.services.search.indexing.named_places import create_places, read_place_features
from clearway.services.search.indexing.place import Place, Street
from clearway.services.search.indexing.postcodes import create_postcodes
from clearway.services.search.indexing.streets import read_streets
from clearway.services.search.vocabulary import terms
from clearway.services.search.vocabulary.house_numbers import parse_house_number
from clearway.services.search.vocabulary.words import get_synonyms, normalize_text, split_words

# A place this important is found from any distance, even by a very common word.
MIN_PROMINENT_IMPORTANCE = 0.55

type _Row = dict[str, object]


def replace_search_index(
    session: Session, extract_path: Path, region: RegionRow
) -> AddressFormatter:
    """Return the formatter of the places' address lines, for use on other features."""
    features = read_place_features(extract_path)
    addresses = list(read_addresses(extract_path))
    localities = LocalityIndex((feature for _, feature in features), addresses, region)
    streets = read_streets(extract_path, addresses, localities)
    address_formatter = AddressFormatter(streets, localities, region.country)
    # A place's id is its index, so a street has the same index in both lists.
    places = [
        *streets,
        *create_places(features, localities, address_formatter, region.country),
        *create_postcodes(addresses, localities),
    ]

    term_counts: Counter[str] = Counter()
    _replace_rows(session, PlaceRow, _create_place_rows(places, term_counts))
    _replace_rows(session, HouseNumberRow, _create_house_number_rows(streets))
    _replace_rows(
        session,
        SearchTermRow,
        ({"term": term, "place_count": count} for term, count in sorted(term_counts.items())),
    )
    # Until the next vacuum, every search would scan the index's list of pending entries.
    session.execute(text("SELECT gin_clean_pending_list('ix_places_terms')"))
    return address_formatter


def _create_place_rows(places: list[Place], term_counts: Counter[str]) -> Iterator[_Row]:
    """Yield a row for each place, and add its word terms to `term_counts`."""
    for place_id, place in enumerate(places):
        names = list(dict.fromkeys(map(normalize_text, [place.name, *place.alternative_names])))
        context_words = list(dict.fromkeys(split_words(f"{place.address} {place.context}")))
        name_terms = _get_word_terms(" ".join(names).split())
        other_terms = _get_word_terms(context_words) - name_terms
        other_terms.add(terms.get_kind_term(place.kind))
        term_counts.update(name_terms | other_terms)
        # Weight A marks the terms of a name.
        lexemes = [*(f"{term}:1A" for term in name_terms), *(f"{term}:2" for term in other_terms)]
        yield {
            "id": place_id,
            "kind": place.kind,
            "name": place.name,
            "address": place.address,
            "lat": place.coordinate[1],
            "lng": place.coordinate[0],
            "importance": place.importance,
            "normalized_names": names,
            "normalized_context": " ".join(context_words),
            "terms": " ".join([*lexemes, *_get_area_terms(place)]),
            "shape": shapely.to_wkb(place.shape, hex=True) if isinstance(place, Street) else None,
        }


def _get_word_terms(words: list[str]) -> set[str]:
    prefix_terms = {term for word in words for term in terms.get_prefix_terms(word)}
    return prefix_terms | {terms.get_whole_word_term(word) for word in words if get_synonyms(word)}


def _get_area_terms(place: Place) -> Iterator[str]:
    for size_deg in terms.CELL_SIZES_DEG:
        yield terms.get_cell_term(terms.get_cell(place.coordinate, size_deg), size_deg)
    if place.importance >= MIN_PROMINENT_IMPORTANCE:
        yield terms.PROMINENT_TERM


def _create_house_number_rows(streets: list[Street]) -> Iterator[_Row]:
    parse_number = cache(parse_house_number)
    for street_id, street in enumerate(streets):
        # A building and the shops inside it often repeat one number.
        houses_by_number = {parse_number(house.number): house for house in street.houses}
        for number, house in houses_by_number.items():
            if number is not None:
                yield {
                    "street_id": street_id,
                    "normalized_number": number.normalized,
                    "number": house.number,
                    "numeric_part": number.numeric_part,
                    "locality": house.locality,
                    "lat": house.coordinate[1],
                    "lng": house.coordinate[0],
                }


def _replace_rows(session: Session, model: type[Base], rows: Iterable[_Row]) -> None:
    # Unlike TRUNCATE, DELETE lets searches read the previous rows until the commit.
    session.execute(delete(model))
    columns = [column.name for column in model.__table__.columns]
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(model.__tablename__), sql.SQL(", ").join(map(sql.Identifier, columns))
    )
    connection = session.connection().connection.driver_connection
    assert isinstance(connection, psycopg.Connection)
    with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row([row[column] for column in columns])
    session.execute(text(f"ANALYZE {model.__tablename__}"))
