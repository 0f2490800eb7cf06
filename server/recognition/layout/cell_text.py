"""Puts the lines of a cell into reading order."""

import re
from collections.abc import Sequence
from itertools import pairwise

from recognition.layout.cells import PARAGRAPH_BREAK
from recognition.page import TextLine, merge_rows
from recognition.syntax.times import extract_time_range

LARGE_PRINT_RATIO = 1.25


def format_cell_text(lines: Sequence[TextLine], text_height: float) -> str:
    """Return the text from top to bottom, except that larger print leads: generators put notes around the subject."""
    lines = sorted(lines, key=lambda line: line.box.y.length)
    for index in range(len(lines) - 1, 0, -1):
        small_lines, large_lines = lines[:index], lines[index:]
        is_larger = all(_is_larger_print(large, small) for large in large_lines for small in small_lines)
        if is_larger and all(re.match(r"[A-Za-z]{2}", line.text) for line in large_lines):
            return _join_rows(large_lines, text_height) + PARAGRAPH_BREAK + _join_rows(small_lines, text_height)
    return _join_rows(lines, text_height)


def split_timed_classes(text: str) -> list[str]:
    """Split a cell that gives several time ranges. Each class has as many lines above its range as the first has."""
    rows = text.split("\n")
    timed_indexes = [index for index, row in enumerate(rows) if extract_time_range(row)[0]]
    starts = [index - timed_indexes[0] for index in timed_indexes]
    parts = ["\n".join(rows[start:end]) for start, end in pairwise([*starts, len(rows)])]
    has_names = all(re.search(r"[A-Za-z]{2}", extract_time_range(part)[1]) for part in parts)
    return parts if len(parts) > 1 and has_names else [text]


def _is_larger_print(line: TextLine, other: TextLine) -> bool:
    """Compare both dimensions, since capitals alone widen a line and descenders alone heighten it."""
    is_taller = line.box.y.length > LARGE_PRINT_RATIO * other.box.y.length
    return is_taller and _measure_character_width(line) > LARGE_PRINT_RATIO * _measure_character_width(other)


def _measure_character_width(line: TextLine) -> float:
    # The box has a margin of about half a character on each side.
    return line.box.x.length / (len(line.text) + 1)


def _join_rows(lines: Sequence[TextLine], text_height: float) -> str:
    rows = merge_rows(lines)
    text = rows[0].text
    for previous, row in pairwise(rows):
        text += (PARAGRAPH_BREAK if row.box.y.start - previous.box.y.end > 0.8 * text_height else "\n") + row.text
    return text
