import pytest

from tests.pois.support import get_counts, list_problem_codes


@pytest.fixture
def format_italian_files(town):
    def format_pair(*price_rows):
        stations = [
            "Estrazione del 2024-12-25",
            "idImpianto|Gestore|Bandiera|Latitudine|Longitudine",
            f"7|ROSSI, S.R.L.|Pompe Bianche|{town.format_position('1', '|')}",
            "8|BIANCHI|Pompe Bianche|NULL|NULL",
        ]
        header = ["Estrazione del 2024-12-25", "idImpianto|descCarburante|prezzo|isSelf|dtComu"]
        rows = [f"{row}|01/12/2024 09:30:00" for row in price_rows]
        return "\n".join(stations), "\n".join(header + rows)

    return format_pair


def test_the_italian_pair_is_read_in_either_order(town, format_italian_files):
    town.upload_files("fuel", *format_italian_files("7|Benzina|1.869|1"))
    town.upload_files("fuel", *reversed(format_italian_files("7|Blue Diesel|1.999|1")))

    assert town.get_fuel_prices("1") == {"petrol": "1.869", "diesel_premium": "1.999"}


def test_italian_products_match_in_any_case_and_punctuation(town, format_italian_files):
    town.upload_files("fuel", *format_italian_files("7|BENZINA|1.869|1", "7|HiQ  diesel|1.999|1"))

    assert town.get_fuel_prices("1") == {"petrol": "1.869", "diesel_premium": "1.999"}


def test_the_italian_self_service_price_takes_precedence(town, format_italian_files):
    town.upload_files("fuel", *format_italian_files("7|Benzina|2.119|0", "7|Benzina|1.869|1"))

    assert town.get_fuel_prices("1") == {"petrol": "1.869"}


def test_italian_dates_start_with_the_day(town, format_italian_files):
    town.upload_files("fuel", *format_italian_files("7|GPL|0.749|0"))

    assert town.list_pois()["1"]["fuelPrices"][0]["updatedAt"] == "2024-12-01T08:30:00Z"


def test_unusable_italian_rows_are_skipped(town, format_italian_files):
    files = format_italian_files("7|HVO|1.9|1", "7|Benzina|0.001|1", "8|GPL|0.7|1", "9|GPL|0.7|1")

    assert get_counts(town.upload_files("fuel", *files)) == (0, 0, 4)


def test_half_of_the_italian_pair_is_refused(town, format_italian_files):
    _, prices = format_italian_files("7|Benzina|1.869|1")

    response = town.upload_files("fuel", prices)

    assert "needs 2 files" in response.json()["message"]
    assert list_problem_codes(response) == ["file_pair_required"]


def test_each_problem_of_an_italian_row_has_its_own_code(town, format_italian_files):
    response = town.upload_files("fuel", *format_italian_files("7||1.869|1", "x|GPL|0.749|1"))

    assert list_problem_codes(response) == ["value_empty", "station_id_invalid"]
