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
    heads = [earlier.head for earlier in current if earlier.head]
    if not heads:
        return False
    if chunk.head is None:
        # Where each class opens with its group on a line of its own, a group opens the next class.
        opens_with_group = current[0].head is None and current[0].has(Kind.GROUP)
        return opens_with_group and chunk.has(Kind.GROUP) and any(later.head for later in following)
    if chunk.has(Kind.GROUP) and any(earlier.has(Kind.GROUP) for earlier in current):
        return True
    if chunk.head.kind is Kind.CODE:
        return _is_parallel_code(chunk.head, heads[0], conventions)
    if all(head.kind is Kind.CODE for head in heads):
        return chunk.separator is Separator.SLASH and conventions.is_subject(chunk.head.text)
    if _completes_known_subject(chunk.head, chunk.separator, current[-1], conventions):
        return False
    if conventions.is_subject(chunk.head.text):
        return not conventions.legend.is_same_course(chunk.head.text, heads[0].text)
    # Beside one group's class, a further class would name its group too.
    lacks_group = any(earlier.has(Kind.GROUP) for earlier in current) and not any(
        later.has(Kind.GROUP) for later in following
    )
    is_below_group = lacks_group and chunk.separator is Separator.LINE
    return not is_below_group and _is_written_as_class(chunk, chunk.head.text, current, conventions)


def _is_parallel_code(code: Field, first_head: Field, conventions: Conventions) -> bool:
    if first_head.kind is not Kind.CODE or normalize_key(code.text) in conventions.room_keys:
        return False
    is_same_shape = re.sub(r"\d", "9", code.text) == re.sub(r"\d", "9", first_head.text)
    return conventions.is_subject(code.text) or is_same_shape


def _completes_known_subject(head: Field, separator: Separator, previous: Chunk, conventions: Conventions) -> bool:
    is_wrapped = separator is Separator.LINE and previous.fields[-1].kind is Kind.TEXT
    return is_wrapped and conventions.is_subject(f"{previous.fields[-1].text} {head.text}")


def _is_written_as_class(chunk: Chunk, head_text: str, current: list[Chunk], conventions: Conventions) -> bool:
    """Decide by form alone whether `chunk` is another class, when `head_text` is a subject nowhere else."""
    first_chunk, previous = next(earlier for earlier in current if earlier.head), current[-1]
    is_beside_subject = chunk.separator is Separator.SLASH and previous is first_chunk
    is_teacher = is_person_name(head_text) and not chunk.has(Kind.GROUP) and not is_beside_subject
    if is_teacher or has_building_word(chunk.text):
        return False
    if len(chunk.fields) > 1 and _describe_form(chunk) == _describe_form(first_chunk):
        return True
    if chunk.separator is not Separator.SLASH:
        return chunk.has(Kind.GROUP) and previous.fields[-1].kind is not Kind.TEXT and not is_initials(head_text)
    # Below the subject's own line, or after a teacher, a slash lists teachers or rooms.
    is_below_subject = any(earlier.separator is not Separator.SLASH for earlier in current[1:])
    is_further_teacher = previous is not first_chunk and is_initials(head_text)
    is_detail = (
        conventions.has_slashed_fields or is_further_teacher or (is_below_subject and not chunk.has(Kind.QUALIFIER))
    )
    return not is_detail and len(head_text) > 1 and previous.head is not None


def _describe_form(chunk: Chunk) -> list[tuple[Kind, bool]]:
    return [(field.kind, field.is_bracketed) for field in chunk.fields]
