"""The stages between a page of text and its classes. They need no OCR model."""

from recognition.content.entries import Entry, parse_cells
from recognition.content.legend_reading import read_legend
from recognition.content.resolution import resolve_legend
from recognition.content.spelling import fold_spellings
from recognition.layout.cells import Cell, Layout
from recognition.layout.detection import detect_layouts
from recognition.page import Page
from recognition.review import has_several_subjects, is_class_timetable


def interpret_page(page: Page) -> list[Entry]:
    """Return the classes of the layout that explains the most of `page`, in order of weekday and time."""
    candidates = [_read_layout(layout, page.text_height) for layout in detect_layouts(page) if layout.cells]
    entries = _combine_candidates([entries for entries in candidates if has_several_subjects(entries)])
    if not is_class_timetable(page, entries):
        return []
    return sorted(
        entries,
        key=lambda entry: (entry.cell.weekday, entry.cell.time.start if entry.cell.time else 0, entry.cell.period or 0),
    )


def _read_layout(layout: Layout, text_height: float) -> list[Entry]:
    legend = read_legend(layout.outside_lines, text_height)
    return resolve_legend(fold_spellings(parse_cells(layout.cells, legend), legend), legend)


def _combine_candidates(candidates: list[list[Entry]]) -> list[Entry]:
    """Take the candidate with the most cells, and add any grid that continues its week or its days."""
    entries: list[Entry] = []
    for candidate in sorted(candidates, key=lambda entries: len({entry.cell for entry in entries}), reverse=True):
        is_new = not any(_is_conflicting(entry.cell, other.cell) for entry in candidate for other in entries)
        if not entries or (is_new and not any(entry.cell.is_single_class for entry in candidate)):
            entries += candidate
    return entries


def _is_conflicting(cell: Cell, other: Cell) -> bool:
    """Return whether two cells claim the same part of the page or of the week."""
    is_other_time = cell.time is not None and other.time is not None and not cell.time.overlaps(other.time)
    return other.box.contains_center(cell.box) or (cell.weekday == other.weekday and not is_other_time)
