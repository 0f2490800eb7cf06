"""Drops the cells of a grid that hold no class."""

from collections import defaultdict
from collections.abc import Sequence

from recognition.layout.cells import Cell
from recognition.syntax.times import TimeRange
from recognition.syntax.weekdays import parse_weekday_label
from recognition.syntax.words import is_break, normalize_key

MAX_BREAK_MINUTES = 30
_BREAK_PHRASES = "shortbreak lunchbreak teabreak recess interval"


def drop_breaks(cells: Sequence[Cell]) -> list[Cell]:
    """Drop short periods, repeated headings, and the pieces of a word such as LUNCH that is spelt across the days."""
    cells_by_time: dict[TimeRange | int | None, list[Cell]] = defaultdict(list)
    for cell in sorted(cells, key=lambda cell: cell.box.x.center + cell.box.y.center):
        cells_by_time[cell.time or cell.period].append(cell)
    # Some institutes name every slot with one letter.
    is_lettered = 2 * sum(len(cell.text) == 1 and cell.text not in "Xx" for cell in cells) > len(cells)
    break_cells = {
        cell for period_cells in cells_by_time.values() for cell in _find_break_pieces(period_cells) if not is_lettered
    }
    return [cell for cell in cells if cell not in break_cells and _can_hold_class(cell)]


def _can_hold_class(cell: Cell) -> bool:
    is_day_heading = len(cell.text) > 2 and parse_weekday_label(cell.text) == cell.weekday
    is_break_label = len(normalize_key(cell.text)) <= len("lunchbreak") and is_break(cell.text)
    return (cell.time is None or cell.time.is_plausible) and not is_day_heading and not is_break_label


def _find_break_pieces(period_cells: Sequence[Cell]) -> list[Cell]:
    pieces = [cell for cell in period_cells if _is_single_letters(cell) or normalize_key(cell.text) in _BREAK_PHRASES]
    time = period_cells[0].time
    is_short = time is not None and time.end - time.start <= MAX_BREAK_MINUTES
    has_distinct_letters = len({cell.text for cell in pieces if _is_single_letters(cell)}) >= 2
    is_whole_period = len(pieces) == len(period_cells) and (
        is_short or period_cells[0].is_placement_uncertain or _is_single_letters(pieces[0])
    )
    return pieces if is_break("".join(cell.text for cell in pieces)) or has_distinct_letters or is_whole_period else []


def _is_single_letters(cell: Cell) -> bool:
    return all(len(word) == 1 for word in cell.text.split())
