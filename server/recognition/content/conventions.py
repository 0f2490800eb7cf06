"""What a page's cells have in common. One cell is ambiguous; the whole page shows how it is written."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from recognition.content.legend import Legend
from recognition.syntax.fields import Chunk, Kind, Separator
from recognition.syntax.words import is_initials, normalize_key


@dataclass(frozen=True)
class Conventions:
    legend: Legend
    # Keys of the texts that stand first in a cell as a complete subject.
    subject_keys: frozenset[str]
    # Keys of the codes that follow several different subjects.
    room_keys: frozenset[str]
    # True for "Maths KP", where only a space precedes the teacher.
    has_trailing_initials: bool
    # True for "Maths/KP/204", where a slash separates fields instead of parallel classes.
    has_slashed_fields: bool
    # True for "Biology 101", where the number after a name never follows another name, as a room's would.
    has_course_numbers: bool

    def is_subject(self, text: str) -> bool:
        return normalize_key(text) in self.subject_keys or self.legend.find_listed_course(text) is not None


def infer_conventions(cells: Sequence[Sequence[Chunk]], legend: Legend) -> Conventions:
    subject_keys = set()
    subjects_by_code: dict[str, set[str]] = defaultdict(set)
    initials_count = slash_count = 0
    for first_chunk, *other_chunks in cells:
        head = first_chunk.head
        if head is None:
            continue
        following = other_chunks[0] if other_chunks else None
        if not following or not _may_continue(first_chunk, following):
            subject_keys.add(normalize_key(head.text))
        for field in (field for chunk in (first_chunk, *other_chunks) for field in chunk.fields):
            if field.kind is Kind.CODE and field is not head:
                subjects_by_code[normalize_key(field.text)].add(normalize_key(head.text))
        initials_count += " " in head.text and is_initials(head.text.rpartition(" ")[2])
        slash_count += following is not None and following.separator is Separator.SLASH
    room_keys = {code for code, subjects in subjects_by_code.items() if len(subjects) > 1} - subject_keys
    return Conventions(
        legend,
        frozenset(subject_keys),
        frozenset(room_keys),
        has_trailing_initials=initials_count > 0.4 * len(cells),
        has_slashed_fields=slash_count > 0.6 * len(cells),
        has_course_numbers=_has_course_numbers(cells),
    )


def _may_continue(chunk: Chunk, following: Chunk) -> bool:
    first_field = following.fields[0]
    is_phrase = first_field.kind is Kind.TEXT and not first_field.is_bracketed and not is_initials(first_field.text)
    return chunk.fields[-1].kind is Kind.TEXT and following.separator is Separator.LINE and is_phrase


def _has_course_numbers(cells: Sequence[Sequence[Chunk]]) -> bool:
    pairs = [match.groups() for chunks in cells if (match := re.fullmatch(r"(\D*[a-z]) (\d{3,4})", chunks[0].text))]
    has_other_rooms = any(len(chunks) > 1 for chunks in cells)
    return bool(pairs) and has_other_rooms and len(set(pairs)) == len({number for _, number in pairs})
