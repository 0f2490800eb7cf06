"""Splits a cell into its parallel classes: lab batches and electives."""

import re
from collections.abc import Sequence

from recognition.content.conventions import Conventions
from recognition.syntax.fields import Chunk, Field, Kind, Separator
from recognition.syntax.words import has_building_word, is_initials, is_person_name, normalize_key


def split_parallel_classes(chunks: Sequence[Chunk], conventions: Conventions) -> list[list[Chunk]]:
    """Return the chunks of each class in a cell."""
    classes = [[chunks[0]]]
    for index, chunk in enumerate(chunks[1:], start=1):
        if _starts_class(chunk, classes[-1], chunks[index + 1 :], conventions):
            classes.append([])
        classes[-1].append(chunk)
    return classes


def _starts_class(chunk: Chunk, current: list[Chunk], following: Sequence[Chunk], conventions: Conventions) -> bool:
    first_chunk = next((earlier for earlier in current if earlier.head), None)
    if first_chunk is None or first_chunk.head is None:
        return False
    if chunk.head is None:
        # Where each class opens with its group on a line of its own, a group opens the next class.
        opens_with_group = current[0] is not first_chunk and current[0].has(Kind.GROUP)
        return opens_with_group and chunk.has(Kind.GROUP) and any(later.head for later in following)
    if chunk.has(Kind.GROUP) and any(earlier.has(Kind.GROUP) for earlier in current):
        return True
    if chunk.head.kind is Kind.CODE:
        return _is_parallel_code(chunk.head, current, conventions)
    if first_chunk.head.kind is Kind.CODE and not any(_is_text_head(earlier) for earlier in current):
        return chunk.separator is Separator.SLASH and conventions.is_subject(chunk.head.text)
    return _is_parallel_text(chunk, chunk.head, first_chunk, current, conventions)


def _is_text_head(chunk: Chunk) -> bool:
    return chunk.head is not None and chunk.head.kind is Kind.TEXT


def _is_parallel_code(code: Field, current: list[Chunk], conventions: Conventions) -> bool:
    first_head = next(chunk.head for chunk in current if chunk.head)
    if first_head.kind is not Kind.CODE or normalize_key(code.text) in conventions.room_keys:
        return False
    is_same_shape = re.sub(r"\d", "9", code.text) == re.sub(r"\d", "9", first_head.text)
    return conventions.is_subject(code.text) or is_same_shape


def _is_parallel_text(
    chunk: Chunk, head: Field, first_chunk: Chunk, current: list[Chunk], conventions: Conventions
) -> bool:
    previous = current[-1]
    is_wrapped = chunk.separator is Separator.LINE and previous.fields[-1].kind is Kind.TEXT
    if is_wrapped and conventions.is_subject(f"{previous.fields[-1].text} {head.text}"):
        return False
    if conventions.is_subject(head.text):
        return first_chunk.head is None or not conventions.legend.is_same_course(head.text, first_chunk.head.text)
    is_beside_subject = chunk.separator is Separator.SLASH and previous is first_chunk
    if has_building_word(chunk.text) or (
        is_person_name(head.text) and not chunk.has(Kind.GROUP) and not is_beside_subject
    ):
        return False
    signature = [(field.kind, field.is_bracketed) for field in chunk.fields]
    if len(signature) > 1 and signature == [(field.kind, field.is_bracketed) for field in first_chunk.fields]:
        return True
    if chunk.separator is Separator.SLASH:
        # After the subject's own line, a slash lists teachers or rooms.
        is_teacher_list = (
            any(earlier.separator is not Separator.SLASH for earlier in current[1:])
            and not chunk.has(Kind.QUALIFIER)
            or (previous is not first_chunk and is_initials(head.text))
        )
        return (
            len(head.text) > 1
            and not conventions.has_slashed_fields
            and not is_teacher_list
            and previous.head is not None
        )
    return chunk.has(Kind.GROUP) and previous.fields[-1].kind is not Kind.TEXT and not is_initials(head.text)
