"""Turns localities, businesses and landmarks into places."""

import re
from collections.abc import Iterator
from dataclasses import replace
from pathlib import Path

from babel import Locale, UnknownLocaleError
from osmium.filter import KeyFilter

from clearway.services.regions.osm.features import Feature, read_features
from clearway.services.regions.osm.pois import POI_KIND_BY_AMENITY, get_poi_name, is_open_to_drivers
from clearway.services.regions.osm.road_tags import Tags
from clearway.services.search.indexing.address_formatter import AddressFormatter
from clearway.services.search.indexing.localities import CITY_RADII_M, LocalityIndex
from clearway.services.search.indexing.place import Place, get_alternative_names
from clearway.services.search.vocabulary.place_kinds import PLACE_KINDS, find_place_kind
from clearway.services.search.vocabulary.words import STOP_WORDS, split_words

# These are named after the destination beside them, and would duplicate it.
IGNORED_AMENITIES = frozenset(
    {"bicycle_rental", "bicycle_parking", "bench", "post_box", "recycling", "shelter", "taxi"}
)
# Drivers search for these by category, so they are indexed even without a name.
UNNAMED_KINDS = frozenset(
    {"fuel", "charger", "parking", "pharmacy", "atm", "car_wash", "toilets", "airport_terminal"}
)
KINDS_KNOWN_BY_INITIALS = frozenset({"hospital", "university", "museum"})
MIN_INITIAL_COUNT = 3
IMPORTANCE_BONUS_BY_KEY = {"iata": 0.4, "wikidata": 0.1, "wikipedia": 0.1}
# How far a terminal can be from an airport that is mapped as a single node.
MAX_TERMINAL_DISTANCE_DEG = 0.02

# People omit the end of a name such as `Hospital de Clínicas "Doctor Manuel Quintela"`.
_NAME_SUFFIX = re.compile(r' ["“«(].*')


def read_place_features(extract_path: Path) -> list[tuple[str, Feature]]:
    """Return each searchable feature other than streets, with its kind."""
    key_filter = KeyFilter(
        *{tag.split("=")[0] for kind in PLACE_KINDS.values() for tag in kind.tags}
    )
    name_filter = KeyFilter("name", "brand", "amenity", "aeroway")
    features = [
        (kind, feature)
        for feature in read_features(extract_path, name_filter, key_filter, include_relations=True)
        if (kind := _find_searchable_kind(feature.tags))
    ]
    return _move_airports_to_terminals(features)


def create_places(
    features: list[tuple[str, Feature]],
    localities: LocalityIndex,
    address_formatter: AddressFormatter,
    country: str,
) -> Iterator[Place]:
    country_name = _get_local_country_name(country)
    for kind, feature in features:
        tags, coordinate = feature.tags, feature.get_center()
        if tags.get("place") in CITY_RADII_M:
            address = country_name
        elif PLACE_KINDS[kind].category == "locality":
            address = localities.get_city(coordinate)
        else:
            address = address_formatter.format_address(feature)
        bonus = max(IMPORTANCE_BONUS_BY_KEY.get(key, 0) for key in tags)
        alternative_names = get_alternative_names(tags)
        # A lot named after its operator would outrank that operator's own shop or office.
        name = tags.get("name", "") if kind == "parking" else get_poi_name(tags)
        name = name or next(iter(alternative_names), "")
        yield Place(
            kind=kind,
            name=name,
            alternative_names=[*alternative_names, *_derive_names(kind, name, tags)],
            address=address,
            context=tags.get("operator", ""),
            coordinate=coordinate,
            importance=min(PLACE_KINDS[kind].importance + bonus, 1),
        )


def _derive_names(kind: str, name: str, tags: Tags) -> Iterator[str]:
    """Yield what drivers type for a place besides its mapped names."""
    short_name = _NAME_SUFFIX.sub("", name)
    yield short_name
    if kind in KINDS_KNOWN_BY_INITIALS:
        initials = "".join(word[0] for word in split_words(short_name) if word not in STOP_WORDS)
        if len(initials) >= MIN_INITIAL_COUNT:
            yield initials
    if "cuisine" in tags:
        yield from tags["cuisine"].split(";")


def _find_searchable_kind(tags: Tags) -> str | None:
    amenity = tags.get("amenity")
    if amenity in IGNORED_AMENITIES or tags.get("tourism") == "information":
        return None
    if amenity in POI_KIND_BY_AMENITY and not is_open_to_drivers(tags):
        return None
    kind = find_place_kind(tags)
    if kind == "airport" and "military" in (tags.get("aerodrome:type"), tags.get("landuse")):
        kind = "other"
    return kind if kind in UNNAMED_KINDS or "name" in tags or "brand" in tags else None


def _move_airports_to_terminals(features: list[tuple[str, Feature]]) -> list[tuple[str, Feature]]:
    """Put each airport at its largest terminal, because its own center is on a runway.

    A terminal stays a separate place only if it has a name and its airport has several.
    """
    terminals = [feature for kind, feature in features if kind == "airport_terminal"]
    omitted_ids = {terminal.id for terminal in terminals if "name" not in terminal.tags}
    moved_features = []
    for kind, feature in features:
        if kind == "airport" and (own_terminals := _find_terminals(feature, terminals)):
            main_terminal = max(own_terminals, key=lambda terminal: terminal.geometry.area)
            feature = replace(feature, geometry=main_terminal.geometry)
            if len(own_terminals) == 1:
                omitted_ids.add(main_terminal.id)
        moved_features.append((kind, feature))
    return [(kind, feature) for kind, feature in moved_features if feature.id not in omitted_ids]


def _find_terminals(airport: Feature, terminals: list[Feature]) -> list[Feature]:
    max_distance_deg = 0 if airport.geometry.area > 0 else MAX_TERMINAL_DISTANCE_DEG
    return [item for item in terminals if airport.geometry.dwithin(item.geometry, max_distance_deg)]


def _get_local_country_name(country: str) -> str:
    """Return the name in the country's main language, like the other names on the map."""
    try:
        locale = Locale.parse(f"und_{country}")
    except UnknownLocaleError:
        locale = Locale("en")
    return str(locale.territories.get(country, country))
