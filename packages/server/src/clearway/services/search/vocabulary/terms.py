"""The terms under which a place is indexed. Indexing and querying must agree on them.

Every prefix of a word is a term, so an unfinished word is an exact index lookup. Kind, area and
prominence are terms too, so one index scan applies all conditions. No word contains their `_`.
"""

import math

from clearway.services.geometry import Coordinate

MAX_TERM_LENGTH = 32
PROMINENT_TERM = "is_prominent"
# Roughly a district and a metropolitan area.
CELL_SIZES_DEG = (0.02, 0.2)

type Cell = tuple[int, int]


def get_word_term(word: str) -> str:
    return word[:MAX_TERM_LENGTH]


def get_prefix_terms(word: str) -> list[str]:
    return [word[:length] for length in range(1, min(len(word), MAX_TERM_LENGTH) + 1)]


def get_whole_word_term(word: str) -> str:
    """Return the term that matches `word` but not longer words. Only synonyms have one."""
    return f"word_{word}"


def get_kind_term(kind: str) -> str:
    return f"kind_{kind}"


def get_cell_term(cell: Cell, size_deg: float) -> str:
    return f"cell_{size_deg}_{cell[0]}_{cell[1]}"


def get_cell(coordinate: Coordinate, size_deg: float) -> Cell:
    return math.floor(coordinate[0] / size_deg), math.floor(coordinate[1] / size_deg)


def get_surrounding_cells(cell: Cell) -> list[Cell]:
    """Return `cell` and its eight neighbors."""
    return [(cell[0] + x, cell[1] + y) for x in (-1, 0, 1) for y in (-1, 0, 1)]
