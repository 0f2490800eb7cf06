"""Decides what each field of one class is: part of the subject, a room, a teacher or a group."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field

from recognition.content.conventions import NUMBERED_COURSE_PATTERN, Conventions
from recognition.content.rooms import is_room_line, is_wrapped_room
from recognition.syntax.fields import Chunk, Field, Kind, Separator
from recognition.syntax.words import (
    CONNECTORS,
    has_academic_word,
    has_building_word,
    is_acronym,
    is_initials,
    is_person_name,
    normalize_key,
    normalize_shape,
)

_CLASS_KIND_PATTERN = re.compile(r"(?i)workshop|seminar|studio|theory|class|lesson|[LTP]")
_SHORT_CODE_PATTERN = re.compile(r"[A-Z]{2,5} \d{1,2}[A-Z]{0,2}")


@dataclass
class ClassFields:
    name: str = ""
    code: str | None = None
    qualifier: str = ""
    rooms: list[str] = field(default_factory=list)
    teachers: list[str] = field(default_factory=list)
    groups: list[str] = field(default_factory=list)
    # True while the text read last was part of the name, which the next line may then continue.
    is_name_open: bool = False

    @property
    def has_subject(self) -> bool:
        return bool(self.name or self.code)


def assign_roles(chunks: Sequence[Chunk], conventions: Conventions) -> ClassFields:
    fields = ClassFields()
    continues_room = False
    for chunk, following in zip(chunks, [*chunks[1:], None], strict=True):
        fields.is_name_open &= chunk.separator in (Separator.LINE, Separator.COMMA)
        is_subject_complete = bool(fields.name or (fields.code and fields.qualifier)) and not fields.is_name_open
        starts_room = is_subject_complete and following is not None and is_wrapped_room(chunk, following)
        if course := _match_numbered_course(chunk, fields, conventions):
            fields.name, fields.is_name_open = f"{fields.name} {course}".strip(), False
        elif starts_room or continues_room or _is_room(chunk, fields, conventions):
            fields.rooms.append(("/" if chunk.separator is Separator.SLASH and fields.rooms else "") + chunk.text)
            fields.is_name_open = False
        else:
            for item in chunk.fields:
                _assign_field(item, fields, conventions)
        continues_room = starts_room
    _split_trailing_teacher(fields, conventions)
    _recover_subject(fields)
    return fields


def _match_numbered_course(chunk: Chunk, fields: ClassFields, conventions: Conventions) -> str | None:
    match = NUMBERED_COURSE_PATTERN.fullmatch(chunk.text)
    is_in_subject = not fields.has_subject or (fields.is_name_open and _is_name_unfinished(fields.name, chunk.text))
    is_plain_name = chunk.fields[0].kind is Kind.TEXT and not chunk.has(Kind.QUALIFIER)
    return (
        f"{match['name']} {match['number']}"
        if match and conventions.has_course_numbers and is_in_subject and is_plain_name
        else None
    )


def _is_room(chunk: Chunk, fields: ClassFields, conventions: Conventions) -> bool:
    if not fields.has_subject or (fields.is_name_open and _is_name_unfinished(fields.name, chunk.text)):
        return False
    can_continue_name = (fields.is_name_open or not fields.name) and not fields.qualifier and not fields.teachers
    return is_room_line(chunk, conventions, can_continue_name=can_continue_name)


def _is_name_unfinished(name: str, continuation: str) -> bool:
    return name.rpartition(" ")[2].lower() in CONNECTORS or continuation.partition(" ")[0].lower() in CONNECTORS - {"a"}


def _assign_field(item: Field, fields: ClassFields, conventions: Conventions) -> None:
    previous_name = fields.name
    match item.kind:
        case Kind.ROOM:
            fields.rooms.append(item.text)
        case Kind.GROUP:
            fields.groups.append(item.text)
        case Kind.TEACHER:
            fields.teachers.append(item.text)
        case Kind.QUALIFIER if item.text.lower() == "lab" and len(fields.teachers) > 1 and not item.is_bracketed:
            # In "OS (RK) ADMIN LAB", the word after the teacher names a lab.
            fields.rooms.append(f"{fields.teachers.pop()} {item.text}")
        case Kind.QUALIFIER:
            fields.qualifier = fields.qualifier or item.text
        case Kind.CODE:
            _assign_code(item.text, fields, conventions)
        case Kind.TEXT if item.is_bracketed and fields.has_subject:
            _assign_bracketed_text(item.text, fields, conventions)
        case Kind.TEXT:
            _assign_text(item.text, fields, conventions)
    fields.is_name_open = fields.name != previous_name or (
        fields.is_name_open and item.kind is Kind.QUALIFIER and not item.is_bracketed
    )


def _assign_code(text: str, fields: ClassFields, conventions: Conventions) -> None:
    has_code = fields.code is not None or bool(
        _SHORT_CODE_PATTERN.fullmatch(fields.name) or NUMBERED_COURSE_PATTERN.fullmatch(fields.name)
    )
    if not has_code and not (fields.name and normalize_key(text) in conventions.room_keys):
        fields.code = text
    elif re.fullmatch(r"[A-Za-z]+[ -]?\d+[A-Z]?", text) and normalize_shape(text) != normalize_shape(fields.code or ""):
        fields.rooms.append(text)


def _assign_bracketed_text(text: str, fields: ClassFields, conventions: Conventions) -> None:
    if re.fullmatch(r"[A-H]", text):
        fields.groups.append(text)
    elif has_building_word(text):
        fields.rooms.append(text)
    elif not fields.name and (has_academic_word(text) or conventions.legend.find_listed_course(text)):
        fields.name = text
    elif not fields.code and is_acronym(text, fields.name):
        fields.code = text
    elif not re.search(r"\d", text) and not has_academic_word(text):
        fields.teachers += [part.strip() for part in re.split(r"[,/+]", text) if part.strip()]


def _assign_text(text: str, fields: ClassFields, conventions: Conventions) -> None:
    is_teacher = all(is_initials(part.strip()) for part in re.split(r"[,/+&]", text)) or is_person_name(text)
    is_plain_word = not has_academic_word(text) and not re.search(r"\d", text)
    is_first_name = (
        is_plain_word
        and len(text) > 3
        and (conventions.has_teacher_lines or (fields.name.isupper() and text.istitle()))
    )
    if not fields.has_subject:
        fields.name = text
    elif fields.is_name_open and (_is_name_unfinished(fields.name, text) or not (is_teacher or is_first_name)):
        fields.name = " ".join(filter(None, [fields.name, fields.qualifier, text]))
        fields.qualifier = ""
    elif re.fullmatch(r"[A-Z]{1,3}[ -]?\d{1,2}", text):
        fields.rooms.append(text)
    elif not fields.name and not is_teacher and re.match(r"\S*[A-Za-z]{3}\S*(?<!\d)(?: |$)", text):
        fields.name = text
    elif (is_teacher or is_plain_word) and len(text) > 1:
        fields.teachers.append(text)


def _split_trailing_teacher(fields: ClassFields, conventions: Conventions) -> None:
    match = re.fullmatch(r"(.*\w\.?)(?:[ -]+|(?<=[a-z]))([A-Z]{2,4})", fields.name)
    if not match or not is_initials(match[2]) or fields.teachers:
        return
    subject, initials = match.groups()
    is_known = initials in conventions.teacher_initials or conventions.legend.find_teacher(initials) is not None
    is_listed = conventions.legend.find_course(fields.name) is not None
    if not is_listed and not _is_name_unfinished(subject, initials) and (conventions.has_trailing_initials or is_known):
        fields.name = subject
        fields.teachers.append(initials)


def _recover_subject(fields: ClassFields) -> None:
    """Correct a name that only gives the kind of class, and a subject that was taken for another field."""
    if fields.code and _CLASS_KIND_PATTERN.fullmatch(fields.name):
        fields.name, fields.qualifier = (
            "",
            fields.qualifier or (f"({fields.name})" if len(fields.name) == 1 else fields.name),
        )
    if fields.has_subject:
        return
    if fields.rooms and (len(fields.rooms) > 1 or re.fullmatch(r"[A-Z]{2,3}-?\d\d|[A-Z]\d{3}", fields.rooms[0])):
        fields.code = fields.rooms.pop(0)
    elif len(fields.qualifier) >= 3 and fields.qualifier.isalpha():
        fields.name, fields.qualifier = fields.qualifier, ""
