"""Rewrites cell text that only makes sense beside the page's other cells, and drops cells that hold no class."""

import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import replace

from recognition.layout.cells import Cell
from recognition.syntax.fields import CODE
from recognition.syntax.times import TimeRange
from recognition.syntax.weekdays import parse_weekday_label
from recognition.syntax.words import is_break, normalize_key

# University ERPs print "slot-course-type-room" in a taken slot, and the slot's name alone in a free one.
_SLOT_NOTATION_PATTERN = re.compile(
    r"[A-Z]{1,3}\d{1,2}-(?P<code>[A-Z]{3,4}\d{3,4}[A-Z]?)-(?P<type>[A-Z]{2,3})-(?P<room>[A-Z]*\d?-?[A-Z]*\d+[A-Z]?)"
)
_LAB_SLOT_TYPES = ("LO", "ELA")
_MIN_CODE_COUNT = 2


def clean_cells(cells: Sequence[Cell]) -> list[Cell]:
    cells = _drop_breaks(_rewrite_slot_notation(cells))
    codes = {code for cell in cells for code in re.findall(CODE, cell.text)}
    prefix_pattern = _find_common_prefix(cells)
    return [
        replace(cell, text=_correct_group_digits(_join_wrapped_codes(prefix_pattern.sub("", cell.text), codes)))
        for cell in cells
    ]


def _rewrite_slot_notation(cells: Sequence[Cell]) -> Sequence[Cell]:
    matches = [
        (cell, match) for cell in cells if (match := _SLOT_NOTATION_PATTERN.search(re.sub(r"\s", "", cell.text)))
    ]
    if len(matches) < 3:
        return cells
    return [
        replace(cell, text=f"{match['code']}{' Lab' * (match['type'] in _LAB_SLOT_TYPES)}\nRoom: {match['room']}")
        for cell, match in matches
    ]


def _drop_breaks(cells: Sequence[Cell]) -> list[Cell]:
    """Drop short periods, repeated day headings, and the pieces of a word such as LUNCH spelt across the days."""
    fragments_by_time: dict[TimeRange | int | None, list[Cell]] = defaultdict(list)
    for cell in sorted(cells, key=lambda cell: cell.box.x.center + cell.box.y.center):
        if len(normalize_key(cell.text)) <= 3 or all(len(word) == 1 for word in cell.text.split()):
            fragments_by_time[cell.time or cell.period].append(cell)
    break_cells = {
        cell
        for fragments in fragments_by_time.values()
        if is_break("".join(cell.text for cell in fragments)) or sum(map(_is_single_letters, fragments)) >= 2
        for cell in fragments
        if _is_single_letters(cell) or re.sub(r"\s", "", cell.text).upper() in "LUNCHBREAK RECESS INTERVAL"
    }
    return [
        cell
        for cell in cells
        if cell not in break_cells
        and (cell.time is None or cell.time.is_plausible)
        and parse_weekday_label(cell.text if len(cell.text) > 2 else "") != cell.weekday
    ]


def _is_single_letters(cell: Cell) -> bool:
    return all(len(word) == 1 for word in cell.text.split())


def _join_wrapped_codes(text: str, codes: set[str]) -> str:
    """Undo a line break inside a course code, which shows as a code of the same shape as the page's others."""
    shapes = Counter(_describe_shape(code) for code in codes)

    def join_halves(match: re.Match[str]) -> str:
        joined_count = shapes[_describe_shape(match[1] + match[2])]
        is_wrapped = joined_count >= _MIN_CODE_COUNT and shapes[_describe_shape(match[1])] < joined_count
        return match[1] + match[2] if is_wrapped else match[0]

    return re.sub(r"\b([A-Z\d]+-?)\n([A-Z\d]+)\b", join_halves, text)


def _describe_shape(code: str) -> str:
    return re.sub(r"(?<=\d)[A-Z](?=\d)|\d", "9", re.sub(r"^[A-Z]+", "A", code))


def _find_common_prefix(cells: Sequence[Cell]) -> re.Pattern[str]:
    """Return a pattern for a class name, such as "SY IT" or "BCA", that most cells repeat before different subjects."""
    matches = [re.search(r"\b([A-Z]{2,4}) ?([A-Z]{2}) (?=[A-Z]{2})", cell.text) for cell in cells]
    counts = Counter(match[1] + match[2] for match in matches if match)
    prefixes = [prefix for prefix, count in counts.items() if count > max(5, len(cells) / 2)]
    return re.compile("|".join(rf"\b{' ?'.join(prefix)} " for prefix in prefixes) or "$^")


def _correct_group_digits(text: str) -> str:
    """Read "AI" or "Bl" as "A1" or "B1" in a cell that also names group A2 or B2."""
    for letter in set(re.findall(r"\b([A-HPST])[2-9]\b", text)):
        if not re.search(rf"\b{letter}1\b", text):
            text = re.sub(rf"\b{letter}[Il]\b", f"{letter}1", text, count=1)
    return text
