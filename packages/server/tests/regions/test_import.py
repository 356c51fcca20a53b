from concurrent.futures import ThreadPoolExecutor

import osmium
import pytest
from osmium.osm import mutable

from clearway.errors import ClearwayError, ErrorCode
from clearway.services.engine import tiles
from clearway.services.regions.importer import import_region
from tests.support.regions import UNITED_KINGDOM, write_map

GRID = "A---B"
OLD_WAYS = {"AB": {"highway": "primary", "name": "Old Road"}}
NEW_WAYS = {"AB": {"highway": "primary", "name": "New Road"}}
MID_ATLANTIC = (0.0, -30.0)


def search_roads(client):
    response = client.get("/search", params={"q": "road"})
    return [result["name"] for result in response.raise_for_status().json()["results"]]


def list_region_directories(runtime):
    return set((runtime.data_directory / "regions").iterdir())


def write_truncated_file(path):
    write_map(path, GRID, NEW_WAYS)
    path.write_bytes(path.read_bytes()[:-10])


def write_unsorted_file(path):
    with osmium.SimpleWriter(path) as writer:
        writer.add_node(mutable.Node(id=1, location=(-56.20, -34.7)))
        writer.add_node(mutable.Node(id=2, location=(-56.21, -34.7)))
        for way_id in (2, 1):
            writer.add_way(mutable.Way(id=way_id, nodes=[1, 2], tags={"highway": "primary"}))


def test_without_a_region_the_api_says_so(client):
    response = client.get("/region")

    assert (response.status_code, response.json()["code"]) == (503, "region_unavailable")


def test_the_region_facts_derive_from_the_extract(client, import_map):
    road_map = import_map("A-B-C", {"ABC": {"highway": "primary"}}, anchor=UNITED_KINGDOM)

    assert client.get("/region").json() == {
        "name": "Test Map",
        "country": "GB",
        "timeZone": "Europe/London",
        "currency": "GBP",
        "drivingSide": "left",
        "bbox": [road_map["A"]["lng"], 52.5, road_map["C"]["lng"], 52.5],
        "center": road_map["B"],
    }


@pytest.mark.parametrize(
    ("write_file", "expected_message"),
    [
        (lambda path: path.write_bytes(b""), "Cannot read"),
        (lambda path: path.write_text("<html>Not Found</html>"), "Cannot read"),
        (write_truncated_file, "Cannot read"),
        (write_unsorted_file, "out of order"),
        (lambda path: write_map(path, GRID, {"AB": {"highway": "footway"}}), "no drivable road"),
        (lambda path: write_map(path, GRID, NEW_WAYS, anchor=MID_ATLANTIC), "in no country"),
    ],
    ids=["empty", "not PBF", "truncated", "unsorted", "no roads", "at sea"],
)
def test_a_bad_file_is_refused_and_changes_nothing(
    client, runtime, import_map, import_extract, tmp_path, write_file, expected_message
):
    import_map(GRID, OLD_WAYS)
    write_file(tmp_path / "bad.osm.pbf")

    with pytest.raises(ClearwayError, match=expected_message) as error:
        import_extract(tmp_path / "bad.osm.pbf")

    assert error.value.code == ErrorCode.FILE_INVALID
    assert search_roads(client) == ["Old Road"]
    assert list_region_directories(runtime) == {runtime.regions.get_active().directory}


def test_a_failed_tile_build_discards_the_new_places(client, import_map, monkeypatch):
    import_map(GRID, OLD_WAYS)
    monkeypatch.setattr(tiles, "BUILD_COMMAND", ("sh", "-c", "echo No space left; exit 3"))

    with pytest.raises(ClearwayError, match="status 3:\nNo space left"):
        import_map(GRID, NEW_WAYS)

    assert search_roads(client) == ["Old Road"]


def test_a_concurrent_import_is_refused(runtime, import_extract, tmp_path):
    path = tmp_path / "new.osm.pbf"
    write_map(path, GRID, NEW_WAYS)

    with runtime.session_factory.begin() as session:
        import_region(session, runtime.data_directory, path, runtime.clock())

        with pytest.raises(ClearwayError, match="Another region import is running"):
            import_extract(path)


def test_every_search_during_an_import_sees_exactly_one_region(client, import_map):
    import_map(GRID, OLD_WAYS)
    responses = []

    with ThreadPoolExecutor() as executor:
        second_import = executor.submit(import_map, GRID, NEW_WAYS)
        while not second_import.done():
            responses.append(search_roads(client))
    responses.append(search_roads(client))

    assert {tuple(names) for names in responses} == {("Old Road",), ("New Road",)}


def test_a_request_in_progress_finishes_on_the_previous_engine(runtime, import_map):
    road_map = import_map(GRID, OLD_WAYS)
    previous_engine = runtime.regions.get_active().engine

    import_map(GRID, NEW_WAYS, anchor=UNITED_KINGDOM)

    location = {"lat": road_map["A"]["lat"], "lon": road_map["A"]["lng"]}
    assert previous_engine.locate({"locations": [location]})[0]["edges"]


def test_an_import_keeps_only_the_new_and_the_previous_directory(runtime, import_map):
    directories = []
    for _ in range(3):
        import_map(GRID, OLD_WAYS)
        directories.append(runtime.regions.get_active().directory)

    assert list_region_directories(runtime) == set(directories[1:])


def test_an_import_leaves_unrelated_directories_alone(runtime, import_map):
    backup_directory = runtime.data_directory / "regions" / "backup"
    backup_directory.mkdir(parents=True)

    import_map(GRID, OLD_WAYS)

    assert backup_directory.exists()
