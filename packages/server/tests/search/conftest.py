"""One imported town that the search tests share, since none of them changes it."""

import pytest

from tests.support.regions import open_region_client, write_map

GRID = """
      1 2 3 4   t   b   f                   s               g
    A-------------B-------------------------C-----------------D   P-----------Q
          c       |     p                     5 6 7               | T-U       |
      n           |     q   r               G--H-I-J              | W-V       |
          m       E                             o                 S-----------R

    K--L  x     X-u-Y                       v               M--N  y
"""
WAYS = {
    "AB": {"highway": "primary", "name": "Avenida 18 de Julio"},
    "BC": {"highway": "primary", "name": "Avenida 18 de Julio"},
    "CD": {"highway": "trunk", "name": "Bulevar General Artigas", "ref": "IB 8"},
    "BE": {"highway": "residential", "name": "Ejido"},
    "GH": {"highway": "residential", "name": "Dr. Pouey"},
    "IJ": {"highway": "residential", "name": "Dr. Pouey"},
    "XY": {"highway": "footway", "name": "Sendero"},
    "KL": {"highway": "residential", "name": "Sarandí"},
    "MN": {"highway": "residential", "name": "Sarandí"},
    "PQRSP": {
        "aeroway": "aerodrome",
        "name": "Aeropuerto Internacional de Carrasco",
        "iata": "MVD",
    },
    "TUVWT": {"aeroway": "terminal", "name": "Terminal de Pasajeros del Aeropuerto"},
}
NODES = {
    "1": {"addr:street": "Avenida 18 de Julio", "addr:housenumber": "1200"},
    "2": {"addr:street": "Avenida 18 de Julio", "addr:housenumber": "1234,1236"},
    "3": {"addr:street": "Avenida 18 de Julio", "addr:housenumber": "1250A"},
    "4": {
        "addr:street": "Avenida 18 de Julio",
        "addr:housenumber": "1900",
        "addr:postcode": "NP20 1GD",
    },
    **{
        node: {"addr:street": "Dr. Pouey", "addr:housenumber": node, "addr:city": "Montevideo"}
        for node in "567"
    },
    "b": {"shop": "books", "name": "Solís"},
    "c": {"place": "town", "name": "Montevideo"},
    "f": {"amenity": "fuel", "name": "ANCAP"},
    "g": {"amenity": "fuel", "name": "Axion"},
    "m": {"amenity": "fast_food", "name": "McDonald's"},
    "n": {"place": "suburb", "name": "Centro"},
    "o": {"place": "neighbourhood", "name": "Malvín"},
    "p": {"amenity": "parking", "operator": "San Roque"},
    "q": {"amenity": "parking", "name": "Staff Garage", "access": "private"},
    "r": {"amenity": "restaurant", "name": "Trouville", "cuisine": "pasta;pizza"},
    "s": {"amenity": "pharmacy", "name": "San Roque"},
    "t": {"amenity": "theatre", "name": "Teatro Solís", "name:en": "Old Opera House"},
    "u": {"tourism": "museum", "name": "Museo Nacional de Artes Visuales"},
    "v": {"place": "village", "name": "Pando"},
    "x": {"addr:street": "Sarandí", "addr:housenumber": "5"},
    "y": {"addr:street": "Sarandí", "addr:housenumber": "5", "addr:city": "Pando"},
}


@pytest.fixture(scope="session")
def town_path(tmp_path_factory):
    return tmp_path_factory.mktemp("search") / "town.osm.pbf"


@pytest.fixture(scope="session")
def town(town_path):
    return write_map(town_path, GRID, WAYS, NODES)


@pytest.fixture(scope="module")
def town_client(town, town_path):
    with open_region_client(town_path, data_directory=town_path.parent) as client:
        yield client


@pytest.fixture
def search(town_client):
    def get_results(query, position=None):
        response = town_client.get("/search", params={"q": query, **(position or {})})
        return response.raise_for_status().json()["results"]

    return get_results
