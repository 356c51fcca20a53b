from typer.testing import CliRunner

from clearway.cli import app
from clearway.services.prices.importer import MAX_IMPORT_SIZE_BYTES
from tests.pois.support import get_counts, list_problem_codes
from tests.support.responses import get_error

TOLL_GRID = "A---B---C---D"
TOLL_ROADS = {
    "AB": {"highway": "primary"},
    "BC": {"highway": "primary", "toll": "yes", "ref": "A 1"},
    "CD": {"highway": "primary"},
}


def get_toll_cost(scenario):
    body = {"origin": scenario.map["A"], "destination": scenario.map["D"]}
    return scenario.client.post("/routes", json=body).json()["routes"][0]["tollCost"]


def test_a_row_prices_the_station_at_its_position(town):
    town.import_petrol_prices({"1": "1.859"})

    assert (town.get_fuel_prices("1"), town.get_fuel_prices("2")) == ({"petrol": "1.859"}, {})


def test_a_row_far_from_every_station_is_skipped(town):
    assert get_counts(town.import_petrol_prices({"1": "1.80", "C": "1.80"})) == (1, 0, 1)


def test_an_unmapped_neighbor_does_not_price_a_station(town):
    town.map.positions["x"] = town.map["1"] | {"lat": town.map["1"]["lat"] + 0.0004}

    town.import_petrol_prices({"1": "1.80", "x": "1.99"})

    assert town.get_fuel_prices("1") == {"petrol": "1.8"}


def test_a_spreadsheet_export_reads_like_a_clean_file(town):
    position = town.format_position("1", ";").replace(".", ",")
    rows = ["\ufeffPrices;;;;", "LAT;LNG;Fuel Type;Price;Updated At", ";;;;"]

    town.upload_files("fuel", "\r\n".join([*rows, f"{position};Diesel Premium;1,859;24.12.2024"]))

    assert town.get_fuel_prices("1") == {"diesel_premium": "1.859"}


def test_every_bad_row_is_reported_by_line_number(town):
    response = town.import_petrol_prices({"1": "abc", "2": "1.80", "3": "180"})

    assert get_error(response) == (422, "file_invalid")
    locations = [detail["location"] for detail in response.json()["details"]]
    assert locations == ["file0.csv:2", "file0.csv:4"]


def test_a_bad_row_has_a_message_a_code_and_values(town):
    response = town.import_petrol_prices({"1": "180"})

    assert response.json()["details"] == [
        {
            "location": "file0.csv:2",
            "message": "price '180' is not from 0.3 to 6 EUR",
            "code": "price_out_of_range",
            "values": {
                "column": "price",
                "value": "180",
                "minimum": "0.3",
                "maximum": "6",
                "currency": "EUR",
            },
        }
    ]


def test_each_problem_of_a_fuel_row_has_its_own_code(town):
    rows_by_code = {
        "value_count_invalid": "45,9",
        "degrees_invalid": "91,9,petrol,1.80,2024-12-24,",
        "choice_invalid": "45,9,kerosene,1.80,2024-12-24,",
        "amount_invalid": "45,9,petrol,abc,2024-12-24,",
        "time_invalid": "45,9,petrol,1.80,today,",
        "time_ambiguous": "45,9,petrol,1.80,01/02/2024,",
        "time_out_of_range": "45,9,petrol,1.80,1999-12-24,",
        "currency_not_local": "45,9,petrol,1.80,2024-12-24,USD",
    }
    header = "lat,lng,fuel_type,price,updated_at,currency"

    response = town.upload_files("fuel", "\n".join([header, *rows_by_code.values()]))

    assert list_problem_codes(response) == list(rows_by_code)


def test_each_problem_of_a_toll_row_has_its_own_code(town):
    rows_by_code = {
        "facility_invalid": "?,flat,2,",
        "amount_zero": "A1,flat,0,",
        "amount_ambiguous": "A1,flat,1.250,",
        "amount_too_large": "A1,flat,10000000,",
        "currency_unknown": "A1,flat,2,EURO",
    }
    header = "facility,basis,amount,currency"

    response = town.upload_files("tolls", "\n".join([header, *rows_by_code.values()]))

    assert list_problem_codes(response) == list(rows_by_code)


def test_a_failed_import_changes_nothing(town):
    files = [town.format_petrol_file({"1": "1.80"}), town.format_petrol_file({"2": "abc"})]

    town.upload_files("fuel", *files)

    assert town.get_fuel_prices("1") == {}


def test_an_unreadable_file_is_refused_with_its_reason(town):
    codes_by_content = {
        b"": "header_missing",
        b"\xff\xfe\x00": "file_unreadable",
        b"lat,lng\n1,2": "header_missing",
        b"lat,lng,fuel_type,price,updated_at": "file_empty",
        b"lat,lng,fuel_type,price,updated_at,Price": "column_duplicate",
    }
    for content, code in codes_by_content.items():
        response = town.upload_files("fuel", content)

        assert get_error(response) == (422, "file_invalid")
        assert list_problem_codes(response) == [code]
        assert "file0.csv" in response.json()["details"][0]["message"]


def test_a_repeated_import_stores_nothing(town):
    town.import_petrol_prices({"1": "1.80"})

    assert get_counts(town.import_petrol_prices({"1": "1.80"})) == (0, 1, 0)


def test_a_corrected_file_replaces_the_price(town):
    town.import_petrol_prices({"1": "1.08"})

    town.import_petrol_prices({"1": "1.80"})

    assert town.get_fuel_prices("1") == {"petrol": "1.8"}


def test_an_older_price_never_replaces_a_newer_one(town):
    town.import_petrol_prices({"1": "1.80"}, age_hours=1)

    town.import_petrol_prices({"1": "1.70"}, age_hours=2)

    assert town.get_fuel_prices("1") == {"petrol": "1.8"}


def test_the_newest_price_within_one_import_wins(town):
    newer, older = (town.format_petrol_file({"1": f"1.{age}"}, age) for age in (1, 2))

    town.upload_files("fuel", newer, older)

    assert town.get_fuel_prices("1") == {"petrol": "1.1"}


def test_prices_survive_a_region_import(town, draw_pois):
    town.import_petrol_prices({"1": "1.80"})

    assert draw_pois().get_fuel_prices("1") == {"petrol": "1.8"}


def test_a_tariff_prices_routes_after_a_region_import(draw_pois):
    scenario = draw_pois(pois="", grid=TOLL_GRID, ways=TOLL_ROADS)

    scenario.upload_files("tolls", "facility;basis;amount\nA1;Flat;2,40")

    assert get_toll_cost(draw_pois(pois="", grid=TOLL_GRID, ways=TOLL_ROADS)) == "2.40"


def test_a_tariff_for_an_unknown_road_is_skipped(draw_pois):
    scenario = draw_pois(pois="", grid=TOLL_GRID, ways=TOLL_ROADS)

    response = scenario.upload_files("tolls", "facility,basis,amount\nA1,flat,2\nA2,per_km,0.08")

    assert get_counts(response) == (1, 0, 1)


def test_a_repeated_tariff_counts_as_unchanged(draw_pois):
    scenario = draw_pois(pois="", grid=TOLL_GRID, ways=TOLL_ROADS)
    content = "facility,basis,amount\nA1,flat,2"
    scenario.upload_files("tolls", content)

    assert get_counts(scenario.upload_files("tolls", content)) == (0, 1, 0)


def test_a_parking_row_may_leave_its_optional_cells_empty(draw_pois):
    scenario = draw_pois("parking")
    content = f"lat,lng,price_per_hour,currency,updated_at\n{scenario.format_position('1')},2,,"

    assert get_counts(scenario.upload_files("parking", content)) == (1, 0, 0)


def test_a_driver_cannot_import(client, sign_in):
    files = {"files": ("prices.csv", "")}

    response = client.post("/price-imports/fuel", files=files, headers=sign_in().headers)

    assert get_error(response) == (403, "moderator_required")


def test_a_guest_cannot_import(client):
    response = client.post("/price-imports/fuel", files={"files": ("prices.csv", "")})

    assert get_error(response) == (401, "sign_in_required")


def test_files_above_the_size_limit_are_refused(town):
    response = town.upload_files("fuel", b"\n" * MAX_IMPORT_SIZE_BYTES, b"\n")

    assert get_error(response) == (413, "payload_too_large")


def test_the_command_imports_a_file(town, settings, tmp_path):
    path = tmp_path / "prices.csv"
    path.write_text(town.format_petrol_file({"1": "1.80"}))
    variables = {
        "DATABASE_URL": settings.database_url,
        "DATA_DIRECTORY": str(settings.data_directory),
    }

    result = CliRunner(env=variables).invoke(app, ["import-prices", "fuel", str(path)])

    assert "Rows imported: 1." in result.output
    assert town.get_fuel_prices("1") == {"petrol": "1.8"}
