"""The deskewed page: what the vision stages produce and the layout stages read."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from itertools import pairwise

from recognition.geometry import Box, enclose_boxes, group_aligned
from recognition.vision.arrays import Pixels
from recognition.vision.rules import Rules


@dataclass(frozen=True)
class TextLine:
    """A run of text at `box`. `cell` is the rectangle of rules around it, and reaches the page edge if unruled."""

    text: str
    box: Box
    cell: Box
    confidence: float = 1.0
    is_vertical: bool = False


@dataclass(frozen=True)
class Page:
    """`text_height` is the median height of a line's box, and the unit of every distance threshold."""

    lines: tuple[TextLine, ...]
    rules: Rules
    text_height: float
    pixels: Pixels


def enclose_lines(lines: Iterable[TextLine]) -> Box:
    return enclose_boxes(line.box for line in lines)


def merge_rows(lines: Iterable[TextLine]) -> list[TextLine]:
    """Return one line for each row of `lines`, in reading order."""
    return [
        replace(
            row[0],
            text=_join_row(sorted(row, key=lambda line: line.box.x.start)),
            box=enclose_lines(row),
            confidence=min(line.confidence for line in row),
        )
        for row in group_aligned(lines, lambda line: line.box.y)
    ]


def _join_row(row: list[TextLine]) -> str:
    """Join with a tab where the gap is too wide for a space."""
    text = row[0].text
    for previous, line in pairwise(row):
        text += ("\t" if line.box.x.start - previous.box.x.end > line.box.y.length else " ") + line.text
    return text


def join_text(lines: Iterable[TextLine]) -> str:
    return " ".join(row.text.replace("\t", " ") for row in merge_rows(lines))


def group_by_cell(lines: Iterable[TextLine]) -> list[list[TextLine]]:
    """Group the lines that no rule separates."""
    groups: list[list[TextLine]] = []
    for line in lines:
        for group in groups:
            if group[0].cell.contains_center(line.box) and line.cell.contains_center(group[0].box):
                group.append(line)
                break
        else:
            groups.append([line])
    return groups
