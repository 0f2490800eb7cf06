"""Reads a legend from the text outside the grid, whether it is a table or lines such as "OS: Operating Systems"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from enum import Enum, auto

from recognition.content.legend import Course, Legend, Teacher
from recognition.geometry import group_aligned
from recognition.page import TextLine, enclose_lines, group_by_cell, join_text, merge_rows
from recognition.syntax.patterns import CODE, TITLE
from recognition.syntax.words import has_academic_word, is_abbreviation, is_initials, is_person_name

_SEGMENT_SEPARATOR_PATTERN = re.compile(
    rf"[:=()\[\]]| -+ ?(?![IV\d]+\b|[A-Z]$)|- (?![IV\d]+\b|[A-Z]$)|-(?=[A-Z]{{2,5}}$)(?![IV]+$)|(?<![A-Za-z\d])({CODE})(?![A-Za-z\d])|(?={TITLE} ?[A-Z])"
)
_KEY_PATTERN = re.compile(r"(?=(?:.*[A-Z]){2})[A-Za-z&.+]{2,6}(?:[ -]?(?:[IV]+|\d))?(?: (?i:lab))?")
_TEACHER_HEADING_PATTERN = re.compile(r"(?i)\b(?:faculty|teacher|staff|instructor|lecturer)")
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
    """Return a ruled cell of up to three rows as one line that spans the cell's height."""
    cell = lines[0].cell
    is_table_cell = cell.y.length < 4.5 * text_height and len(merge_rows(lines)) == len(lines) <= 3
    if not is_table_cell or sum(":" in line.text or bool(re.search(CODE, line.text)) for line in lines) > 1:
        return lines
    return [replace(lines[0], text=join_text(lines), box=replace(enclose_lines(lines), y=cell.y))]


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
    for segment in segments:
        roles = {earlier.role for earlier in records[-1]}
        is_opening_role = bool(roles) and segment.role is records[-1][0].role
        names = [earlier.text for earlier in records[-1] if earlier.role is _Role.NAME]
        is_own_key = (
            segment.role is _Role.KEY
            and not re.fullmatch(CODE, segment.text)
            and any(is_abbreviation(segment.text, name) for name in names)
        )
        is_second_code = bool(re.fullmatch(CODE, segment.text)) and any(
            re.fullmatch(CODE, earlier.text) for earlier in records[-1]
        )
        if names and (
            segment.role is _Role.NAME
            or is_second_code
            or (is_opening_role and not is_own_key and _Role.TEACHER not in roles and False)
        ):
            records.append([])
        records[-1].append(segment)
    return [course for record in records if (course := _create_course(record))]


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
            neighbours = [other.text for other in segments[max(0, index - 1) : index + 2] if is_initials(other.text)]
            name_letters = set(segment.text.upper())
            teachers.append(
                Teacher(
                    segment.text,
                    tuple(
                        text
                        for text in neighbours
                        if set(text) <= name_letters and text[0] in re.findall(r"\b\w", segment.text)
                    ),
                )
            )
    return teachers
