"""Turns the postcodes of addresses into places."""

from collections import defaultdict
from collections.abc import Iterable, Iterator

from clearway.services.regions.osm.addresses import Address
from clearway.services.search.indexing.localities import LocalityIndex
from clearway.services.search.indexing.place import Place, get_middle_point, get_most_common
from clearway.services.search.vocabulary.place_kinds import PLACE_KINDS, POSTCODE_KIND


def create_postcodes(addresses: Iterable[Address], localities: LocalityIndex) -> Iterator[Place]:
    addresses_by_postcode = defaultdict(list)
    for address in addresses:
        if address.postcode:
            addresses_by_postcode[address.postcode.replace(" ", "").upper()].append(address)
    for unspaced_postcode, members in addresses_by_postcode.items():
        coordinate = get_middle_point([member.coordinate for member in members])
        locality = localities.format_locality(coordinate, known_city="")
        street, *other_streets = {member.street for member in members}
        yield Place(
            kind=POSTCODE_KIND,
            name=get_most_common([member.postcode for member in members]),
            alternative_names=[unspaced_postcode],
            address=locality if other_streets else f"{street}, {locality}",
            context="",
            coordinate=coordinate,
            importance=PLACE_KINDS[POSTCODE_KIND].importance,
        )
