"""Uses a list's column headings to tell the course from its status, credits and other columns."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from enum import Enum

from recognition.geometry import Box, Span, group_aligned
from recognition.layout.cells import PARAGRAPH_BREAK
from recognition.page import Page, TextLine, enclose_lines, join_text, merge_rows


class _Role(Enum):
    """Each value matches the headings of that role. The first role that matches applies."""

    OTHER = r"(?<!room )#|nbr|crn|status|credit|hours|units$|seats|^sec|session|campus|mode|dates?\b|grad|s\. ?no"
    TEACHER = r"instructor|faculty|teacher|lecturer|professor|staff"
    ROOM = r"room|location|venue|where|building|bldg|place"
    GROUP = r"group|batch"
    SCHEDULE = r"day|time|schedule$|when|start|end|meet|period|from|^to$"
    TYPE = r"type|component|activity"
    COURSE = r"subj|course|crse|class|title|name|module|unit|paper|code|description|catalog|number"


_ROLE_PREFIXES = {
    _Role.COURSE: "",
    _Role.TYPE: "",
    _Role.SCHEDULE: "",
    _Role.ROOM: "Room: ",
    _Role.TEACHER: "Teacher: ",
    _Role.GROUP: "Group ",
}


@dataclass(frozen=True)
class _Column:
    role: _Role
    span: Span


@dataclass(frozen=True)
class ListColumns:
    columns: tuple[_Column, ...] = ()
    heading_lines: frozenset[TextLine] = frozenset()

    @property
    def lacks_course(self) -> bool:
        return bool(self.columns) and not any(column.role is _Role.COURSE for column in self.columns)

    def format_record(self, lines: Sequence[TextLine]) -> str:
        """Return the text of one record. It starts with a paragraph break if its course columns are empty."""
        lines = [line for line in lines if line.text]
        if not self.columns:
            columns = group_aligned(lines, lambda line: line.box.x)
            return PARAGRAPH_BREAK.join("\n".join(row.text for row in merge_rows(column)) for column in columns)
        lines_by_column: dict[_Column, list[TextLine]] = defaultdict(list)
        for line in lines:
            lines_by_column[self._find_column(line.box)].append(line)
        paragraphs = []
        for role, prefix in _ROLE_PREFIXES.items():
            separator = " " if prefix else "\n"
            texts = [
                separator.join(row.text for row in merge_rows(lines_by_column[column]))
                for column in self.columns
                if column.role is role and column in lines_by_column
            ]
            paragraphs.append(prefix + " ".join(texts) if texts else "")
        return PARAGRAPH_BREAK.join(paragraphs)

    def _find_column(self, box: Box) -> _Column:
        return max(self.columns, key=lambda column: column.span.measure_overlap(box.x))


def find_list_columns(page: Page, first_record_line: TextLine) -> ListColumns:
    """Return the columns of the heading row above `first_record_line`, or none if there is no such row."""
    short_lines = [line for line in page.lines if len(line.text) <= 25 and not re.search(r"\d", line.text)]
    rows = group_aligned(
        (line for line in short_lines if line.box.y.center < first_record_line.box.y.start), lambda line: line.box.y
    )
    heading_rows = [row for row in rows if _is_heading_row(row)]
    if not heading_rows:
        return ListColumns()
    row = heading_rows[-1]
    strip = enclose_lines(row).y.expand(0.3 * page.text_height)
    headings = group_aligned(
        (line for line in short_lines if strip.contains(line.box.y.center)), lambda line: line.box.x
    )
    columns = tuple(
        _Column(_classify_heading(join_text(lines)) or _Role.OTHER, _measure_column(lines, headings))
        for lines in headings
    )
    heading_texts = {line.text for lines in headings for line in lines}
    return ListColumns(columns, frozenset(line for line in short_lines if line.text in heading_texts))


def _is_heading_row(row: Sequence[TextLine]) -> bool:
    roles = [role for line in row if (role := _classify_heading(line.text))]
    return len(set(roles)) >= 2 and 2 * len(roles) > len(row)


def _classify_heading(text: str) -> _Role | None:
    return next((role for role in _Role if re.search(role.value, text.lower())), None)


def _measure_column(lines: Sequence[TextLine], headings: Sequence[Sequence[TextLine]]) -> Span:
    """Return the ruled cell of a heading, or the span of its text if it shares the cell."""
    cell = lines[0].cell.x
    return cell if sum(cell.contains(other[0].box.x.center) for other in headings) == 1 else enclose_lines(lines).x
