"""Recognizes a line of a cell that names a place in words, such as "Science Hall 204"."""

import re

from recognition.content.conventions import Conventions
from recognition.syntax.fields import Chunk, Kind, Separator
from recognition.syntax.words import has_academic_word, has_building_word, is_initials, is_person_name

_NUMBERED_PLACE_PATTERN = re.compile(
    r"(?:[A-Za-z.'&()]+[ -]*){1,5}[A-Z]{0,3}-?\d[\w. -]{0,9}|\d{2,4}[A-Z]? [A-Z][a-z][A-Za-z .]+"
)
_LAB_ROOM_PATTERN = re.compile(r"(?i)(?:[a-z]+ )?lab(?:[ #-]*(?:\d{1,2}|[IVX]+))?")
_ROOM_ENDING_PATTERN = re.compile(r"(?i)room|labs?(?![a-z])")


def is_room_line(chunk: Chunk, conventions: Conventions, *, can_continue_name: bool) -> bool:
    """Return whether `chunk`, which follows the subject, is a room from start to end."""
    first_field = chunk.fields[0]
    has_other_field = any(
        field.kind in (Kind.GROUP, Kind.TEACHER)
        or (field.kind is Kind.ROOM and field.is_bracketed)
        or (field.kind is Kind.CODE and conventions.is_subject(field.text))
        for field in chunk.fields
    )
    if has_other_field or first_field.is_bracketed:
        return False
    if _LAB_ROOM_PATTERN.fullmatch(chunk.text) and chunk.text.lower() != "lab":
        return not can_continue_name
    if first_field.kind is Kind.ROOM and re.fullmatch(r"\d+ [A-Z][a-z].*", chunk.text):
        return True
    if first_field.kind is not Kind.TEXT:
        return False
    if (
        can_continue_name
        and has_academic_word(first_field.text)
        and not re.search(r"\d\d|[A-Za-z]\d|\d\.\d", chunk.text)
    ):
        return False
    is_teacher_and_room = is_initials(first_field.text) and len(chunk.fields) == len(chunk.text.split()) == 2
    return not is_teacher_and_room and (
        has_building_word(chunk.text) or bool(_NUMBERED_PLACE_PATTERN.fullmatch(chunk.text))
    )


def is_wrapped_room(chunk: Chunk, following: Chunk) -> bool:
    """Return whether `chunk` is the start of a place whose number is on the `following` line."""
    is_phrase = chunk.fields[0].kind is Kind.TEXT and not is_person_name(chunk.text) and not is_initials(chunk.text)
    is_ending = bool(_ROOM_ENDING_PATTERN.match(following.text)) or has_building_word(following.text)
    return is_phrase and is_ending and following.separator is Separator.LINE and len(chunk.text.split()) > 1
