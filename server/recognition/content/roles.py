"""Decides what each field of one class is: part of the subject, a room, a teacher or a group."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field

from recognition.content.conventions import Conventions
from recognition.syntax.fields import Chunk, Field, Kind, Separator
from recognition.syntax.words import (
    CONNECTORS,
    has_academic_word,
    has_building_word,
    is_initials,
    is_person_name,
    normalize_key,
)

_ROOM_LINE_PATTERN = re.compile(r"(?:[A-Za-z.'&()]+[ -]*){1,5}(?:\(\d\) ?)?[A-Z]{0,3}-?\d[\w. -]{0,9}")


@dataclass
class ClassFields:
    name: str = ""
    code: str | None = None
    qualifier: str = ""
    rooms: list[str] = field(default_factory=list)
    teachers: list[str] = field(default_factory=list)
    groups: list[str] = field(default_factory=list)


def assign_roles(chunks: Sequence[Chunk], conventions: Conventions) -> ClassFields:
    fields = ClassFields()
    is_name_open = False
    for chunk, following in zip(chunks, [*chunks[1:], None], strict=True):
        is_name_open = is_name_open and chunk.separator in (Separator.LINE, Separator.COMMA)
        if _is_room_line(chunk, following, fields, conventions, is_name_open=is_name_open):
            fields.rooms.append(("/" if chunk.separator is Separator.SLASH and fields.rooms else "") + chunk.text)
            is_name_open = False
            continue
        for item in chunk.fields:
            previous_name = fields.name
            _assign_field(item, fields, conventions, is_name_open=is_name_open)
            is_name_open = fields.name != previous_name or (is_name_open and item.kind is Kind.QUALIFIER)
    _split_trailing_teacher(fields, conventions)
    if not fields.name and not fields.code:
        _recover_subject(fields)
    return fields


def _is_room_line(
    chunk: Chunk, following: Chunk | None, fields: ClassFields, conventions: Conventions, *, is_name_open: bool
) -> bool:
    """Return whether a line after the subject is a place in words, such as "Science Hall 204"."""
    first_field = chunk.fields[0]
    if not (fields.name or fields.code) or first_field.is_bracketed or chunk.has(Kind.GROUP) or chunk.has(Kind.TEACHER):
        return False
    if any(item.kind is Kind.ROOM and item.is_bracketed for item in chunk.fields):
        return False
    if first_field.kind is not Kind.TEXT:
        is_numbered_lab = bool(re.fullmatch(r"(?i)lab[ -]*\d", chunk.text)) and bool(fields.qualifier)
        return is_numbered_lab or (bool(fields.rooms) and chunk.text.lower().startswith(("room", "lab")))
    if is_name_open and (
        _is_name_unfinished(fields.name, chunk.text)
        or not re.search(r"\d\d|[A-Za-z]\d", chunk.text)
        and has_academic_word(first_field.text)
    ):
        return False
    if is_initials(first_field.text) and len(chunk.fields) == 2 and re.fullmatch(r"\S+ \S+", chunk.text):
        return False
    if any(item.kind is Kind.CODE and conventions.is_subject(item.text) for item in chunk.fields):
        return False
    is_wrapped_room = (
        not is_name_open
        and bool(fields.name or fields.qualifier)
        and following is not None
        and following.separator is Separator.LINE
        and bool(re.match(r"(?i)room|labs?\b|labs\d", following.text) or has_building_word(following.text))
        and not (is_person_name(chunk.text) or is_initials(chunk.text))
    )
    return is_wrapped_room or has_building_word(chunk.text) or bool(_ROOM_LINE_PATTERN.fullmatch(chunk.text))


def _is_name_unfinished(name: str, continuation: str) -> bool:
    return name.rpartition(" ")[2].lower() in CONNECTORS or continuation.partition(" ")[0].lower() in CONNECTORS - {"a"}


def _assign_field(item: Field, fields: ClassFields, conventions: Conventions, *, is_name_open: bool) -> None:
    match item.kind:
        case Kind.ROOM if is_name_open and not fields.code and _is_course_number(fields.name, item, conventions):
            fields.name += f" {item.text}"
        case Kind.ROOM:
            fields.rooms.append(item.text)
        case Kind.GROUP:
            fields.groups.append(item.text)
        case Kind.TEACHER:
            fields.teachers.append(item.text)
        case Kind.QUALIFIER:
            fields.qualifier = fields.qualifier or item.text
        case Kind.CODE:
            _assign_code(item, fields, conventions)
        case Kind.TEXT:
            _assign_text(item, fields, is_name_open=is_name_open)


def _is_course_number(name: str, item: Field, conventions: Conventions) -> bool:
    """Return whether a bare number after `name` belongs to it, as in "Biology 101", instead of being a room."""
    return item.text.isdigit() and not item.is_bracketed and conventions.has_course_numbers and not name.isupper()


def _assign_code(item: Field, fields: ClassFields, conventions: Conventions) -> None:
    if fields.code is None and not (fields.name and normalize_key(item.text) in conventions.room_keys):
        fields.code = item.text
    elif re.fullmatch(r"[A-Za-z]+[ -]?\d+[A-Z]?", item.text):
        fields.rooms.append(item.text)


def _assign_text(item: Field, fields: ClassFields, *, is_name_open: bool) -> None:
    text = item.text
    has_subject = bool(fields.name or fields.code)
    is_teacher = all(is_initials(part.strip()) for part in re.split(r"[,/+&]", text)) or is_person_name(text)
    if item.is_bracketed and has_subject:
        if re.fullmatch(r"[A-H]", text):
            fields.groups.append(text)
        elif has_building_word(text):
            fields.rooms.append(text)
        elif not fields.name and has_academic_word(text):
            fields.name = text
        elif not re.search(r"\d", text):
            fields.teachers.append(text)
    elif not has_subject:
        fields.name = text
    elif is_name_open and (
        _is_name_unfinished(fields.name, text) or not (is_teacher or _is_first_name(fields.name, text))
    ):
        fields.name = " ".join(filter(None, [fields.name, fields.qualifier, text]))
        fields.qualifier = ""
    elif not fields.name and not is_teacher and re.search(r"[A-Za-z]{3}", text):
        fields.name = text
    elif re.fullmatch(r"[A-Z]{1,3}[ -]?\d{1,2}", text):
        fields.rooms.append(text)
    elif is_teacher or not has_academic_word(text) and not re.search(r"\d", text):
        fields.teachers.append(text)


def _is_first_name(name: str, text: str) -> bool:
    """Return whether `text` is one ordinary word under an abbreviation, as a teacher's name is."""
    return name.isupper() and text.istitle() and not has_academic_word(text)


def _split_trailing_teacher(fields: ClassFields, conventions: Conventions) -> None:
    subject, _, last_word = fields.name.rpartition(" ")
    is_listed_teacher = conventions.legend.find_teacher(last_word) is not None
    if (
        subject
        and is_initials(last_word)
        and not fields.teachers
        and (conventions.has_trailing_initials or is_listed_teacher)
    ):
        fields.name = subject.rstrip(" -")
        fields.teachers.append(last_word)


def _recover_subject(fields: ClassFields) -> None:
    """Take the subject from a field of another kind, as for a cell that only says "Tutorial"."""
    if len(fields.qualifier) >= 3 and fields.qualifier.isalpha():
        fields.name, fields.qualifier = fields.qualifier, ""
    elif fields.rooms and re.fullmatch(r"[A-Z]{2,3}-?\d\d|[A-Z]\d{3}", fields.rooms[0]):
        fields.code = fields.rooms.pop(0)
