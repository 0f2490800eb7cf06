"""The output of the layout stages."""

from dataclasses import dataclass

from recognition.geometry import Box
from recognition.page import TextLine
from recognition.syntax.times import TimeRange

# Separates parts of a cell's text that cannot be one wrapped phrase, such as those on either side of a rule.
PARAGRAPH_BREAK = "\n\n"


@dataclass(frozen=True)
class Cell:
    """Text at one weekday and time, one row per line. `time` is None when only `period` is known."""

    weekday: int
    time: TimeRange | None
    period: int | None
    text: str
    box: Box
    group: str | None = None
    confidence: float = 1.0
    is_placement_uncertain: bool = False
    # A record of a list never holds parallel classes.
    is_single_class: bool = False


@dataclass(frozen=True)
class Layout:
    """One interpretation of a page. `outside_lines` holds the titles, legends and notes around the cells."""

    cells: tuple[Cell, ...]
    outside_lines: tuple[TextLine, ...]
