"""Reads a legend from the text outside the grid, whether it is a table or lines such as "OS: Operating Systems"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto
from itertools import pairwise

from recognition.content.legend import Course, Legend, Teacher
from recognition.geometry import group_aligned
from recognition.page import TextLine, enclose_lines, group_by_cell, join_text, merge_rows
from recognition.syntax.patterns import CODE, TITLE
from recognition.syntax.words import has_academic_word, is_abbreviation, is_initials, is_person_name

_SEGMENT_SEPARATOR_PATTERN = re.compile(
    r"[:=()\[\];|]"
    r"|,(?= ?[A-Z&]{2,6} ?[:=-])"  # a comma before the next key
    r"|(?: -+|- |-(?=[A-Z]{2,5}$))(?! *(?:[IV\d]+\b|[A-Z]$))"  # a dash, except that of "Maths - II"
    rf"|(?<![A-Za-z\d])({CODE})(?![A-Za-z\d])"
    rf"|(?={TITLE} ?[A-Z])"
)
_KEY_PATTERN = re.compile(r"(?=(?:.*[A-Z]){2})[A-Za-z&.+]{2,6}(?:[ -]?(?:[IV]+|\d))?(?: (?i:lab))?")
_TEACHER_HEADING_PATTERN = re.compile(rf"^(?!.*{TITLE}).*\b(?i:faculty|teacher|staff|instructor|lecturer)")
_ROOM_HEADING_PATTERN = re.compile(r"(?i)(?:venue|(?:class ?)?room(?: no)?)\.?")
_HEADING_PATTERN = re.compile(
    r"(?i)\b(?:department|college|university|institute|time ?table|semester|co-?ordinator|principal)\b"
)


class _Role(Enum):
    KEY = auto()
    NAME = auto()
    TEACHER = auto()
    ROOM = auto()


@dataclass(frozen=True)
class _Segment:
    role: _Role
    text: str


def read_legend(lines: Sequence[TextLine], text_height: float) -> Legend:
    cells = [cell for group in group_by_cell(lines) for cell in _join_wrapped_lines(group, text_height)]
    headings = [
        cell
        for cell in cells
        if _TEACHER_HEADING_PATTERN.search(cell.text) or _ROOM_HEADING_PATTERN.fullmatch(cell.text)
    ]
    courses: list[Course] = []
    teachers: list[Teacher] = []
    for row in group_aligned(cells, lambda cell: cell.box.y):
        row.sort(key=lambda cell: cell.box.x.start)
        segments = [segment for cell in row if cell not in headings for segment in _split_segments(cell, headings)]
        courses += _read_courses(segments)
        teachers += _read_teachers(segments)
    return Legend(tuple(courses), tuple(teachers))


def _join_wrapped_lines(lines: list[TextLine], text_height: float) -> list[TextLine]:
    """Return a ruled cell that holds one wrapped phrase as one line, which spans the cell's height."""
    cell, rows = lines[0].cell, merge_rows(lines)
    is_table_cell = cell.y.length < 4.5 * text_height and len(rows) == len(lines)
    is_wrapped = all(_is_too_full(row, following) for row, following in pairwise(rows))
    entry_count = sum(":" in line.text or bool(re.search(CODE, line.text)) for line in lines)
    if not is_table_cell or not is_wrapped or entry_count > 1:
        return lines
    return [replace(lines[0], text=join_text(lines), box=replace(enclose_lines(lines), y=cell.y))]


def _is_too_full(row: TextLine, following: TextLine) -> bool:
    """Return whether the first word of `following` would not have fitted on `row`."""
    word_width = following.box.x.length * (len(following.text.partition(" ")[0]) + 1) / len(following.text)
    return row.box.x.length + word_width > 0.85 * row.cell.x.length


def _split_segments(cell: TextLine, headings: Sequence[TextLine]) -> list[_Segment]:
    headings_above = [
        heading
        for heading in headings
        if heading.box.y.center < cell.box.y.start
        and abs(heading.cell.x.start - cell.cell.x.start) + abs(heading.cell.x.end - cell.cell.x.end)
        < heading.box.y.length
        and heading.cell.x.length < 6 * heading.box.x.length
    ]
    if headings_above and _ROOM_HEADING_PATTERN.fullmatch(headings_above[-1].text):
        return [_Segment(_Role.ROOM, cell.text)] if re.search(r"\d", cell.text) else []
    parts = [
        part.strip(" -,.")
        for part in _SEGMENT_SEPARATOR_PATTERN.split(re.sub(r"^\d{1,2}[.)] ?", "", cell.text))
        if part
    ]
    return [
        _Segment(role, part)
        for part in parts
        if (role := _classify_segment(part, is_teacher_column=bool(headings_above)))
    ]


def _classify_segment(text: str, *, is_teacher_column: bool) -> _Role | None:
    if re.fullmatch(CODE, text) or (_KEY_PATTERN.fullmatch(text) and not re.match(TITLE, text)):
        return _Role.KEY
    if not re.search(r"[A-Za-z]{4}", text) or _HEADING_PATTERN.search(text) or "*" in text:
        return None
    if has_academic_word(text):
        return _Role.NAME
    return _Role.TEACHER if is_teacher_column or re.match(TITLE, text) or is_person_name(text) else _Role.NAME


def _read_courses(segments: Sequence[_Segment]) -> list[Course]:
    """Return the courses of one row, which holds several when legends stand side by side."""
    records: list[list[_Segment]] = [[]]
    for index, segment in enumerate(segments):
        if _starts_record(segment, records[-1], segments[index + 1 :]):
            records.append([])
        records[-1].append(segment)
    return [course for record in records if (course := _create_course(record))]


def _starts_record(segment: _Segment, record: Sequence[_Segment], following: Sequence[_Segment]) -> bool:
    name = next((earlier.text for earlier in record if earlier.role is _Role.NAME), None)
    if name is None or segment.role is not _Role.KEY:
        return name is not None and segment.role is _Role.NAME
    if re.fullmatch(CODE, segment.text):
        return any(re.fullmatch(CODE, earlier.text) for earlier in record)
    next_name = following[0].text if following and following[0].role is _Role.NAME else ""
    return record[0].role is _Role.KEY and is_abbreviation(segment.text, next_name)


def _create_course(record: Sequence[_Segment]) -> Course | None:
    texts = {role: [segment.text for segment in record if segment.role is role] for role in _Role}
    if not texts[_Role.NAME]:
        return None
    name = texts[_Role.NAME][0]
    keys = [
        key
        for key in texts[_Role.KEY]
        if re.fullmatch(CODE, key) or is_abbreviation(re.sub(r"(?i)[ -](?:lab|[iv]+)$", "", key), name)
    ]
    return Course(name, tuple(keys), next(iter(texts[_Role.TEACHER]), None), next(iter(texts[_Role.ROOM]), None))


def _read_teachers(segments: Sequence[_Segment]) -> list[Teacher]:
    teachers = []
    for index, segment in enumerate(segments):
        if segment.role is _Role.TEACHER:
            neighbours = [other.text for other in segments[max(0, index - 1) : index + 2]]
            initials = tuple(text for text in neighbours if _can_be_initials_of(text, segment.text))
            teachers.append(Teacher(segment.text, initials))
    return teachers


def _can_be_initials_of(text: str, name: str) -> bool:
    return is_initials(text) and set(text) <= set(name.upper()) and text[0] in re.findall(r"\b\w", name)
