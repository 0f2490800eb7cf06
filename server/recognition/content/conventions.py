"""What a page's cells have in common. One cell is ambiguous; the whole page shows how it is written."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from recognition.content.legend import Legend
from recognition.syntax.fields import Chunk, Kind, Separator
from recognition.syntax.words import has_academic_word, is_initials, normalize_key

# "Biology 101", "COMP SCI 300" or "CS F211", perhaps with a section or credits after it.
NUMBERED_COURSE_PATTERN = re.compile(
    r"(?P<name>[A-Za-z&][A-Za-z&\n -]*[A-Za-z]) (?P<number>[A-Z]?\d{3,4}[A-Z]?)(?: ?- ?\w{1,3}| \d\.\d\d| 0\d\d?)?"
)


@dataclass(frozen=True)
class Conventions:
    legend: Legend
    # Keys of the texts that stand first in a cell as a complete subject.
    subject_keys: frozenset[str]
    # Keys of the codes that do not belong to exactly one subject.
    room_keys: frozenset[str]
    # Initials that stand apart from the subject in some cell.
    teacher_initials: frozenset[str]
    # True for "Maths KP", where only a space precedes the teacher.
    has_trailing_initials: bool
    # True when the last line of most cells is a name, even a single word.
    has_teacher_lines: bool
    # True for "Maths/KP/204", where a slash separates fields instead of parallel classes.
    has_slashed_fields: bool
    # True for "Biology 101", where the number belongs to one name and the room comes later.
    has_course_numbers: bool

    def is_subject(self, text: str) -> bool:
        return normalize_key(text) in self.subject_keys or self.legend.find_listed_course(text) is not None


def infer_conventions(cells: Sequence[Sequence[Chunk]], legend: Legend) -> Conventions:
    heads = [head.text for chunks in cells if (head := chunks[0].head)]
    subject_keys = {
        normalize_key(head.text) for chunks in cells if (head := chunks[0].head) and not _may_continue(chunks)
    }
    trailing_initials_count = sum(" " in head and is_initials(head.rpartition(" ")[2]) for head in heads)
    slashed_count = sum(len(chunks) > 1 and chunks[1].separator is Separator.SLASH for chunks in cells)
    return Conventions(
        legend,
        frozenset(subject_keys),
        room_keys=frozenset(_find_room_keys(cells) - subject_keys),
        teacher_initials=frozenset(_find_teacher_initials(cells, subject_keys)),
        has_trailing_initials=trailing_initials_count > 0.4 * len(cells),
        has_teacher_lines=sum(map(_has_teacher_line, cells)) > 0.6 * len(cells),
        has_slashed_fields=slashed_count > 0.6 * len(cells),
        has_course_numbers=_has_course_numbers(cells),
    )


def _may_continue(chunks: Sequence[Chunk]) -> bool:
    """Return whether the text of the first line may run on into the second."""
    if len(chunks) < 2 or chunks[0].fields[-1].kind is not Kind.TEXT or chunks[1].separator is not Separator.LINE:
        return False
    field = chunks[1].fields[0]
    return field.kind is Kind.TEXT and not field.is_bracketed and not is_initials(field.text)


def _find_room_keys(cells: Sequence[Sequence[Chunk]]) -> set[str]:
    subjects_by_code: dict[str, set[str]] = defaultdict(set)
    codes_by_subject: dict[str, set[str]] = defaultdict(set)
    for chunks in cells:
        fields = [field for chunk in chunks for field in chunk.fields]
        codes = [
            normalize_key(field.text) for field in fields if field.kind is Kind.CODE and field is not chunks[0].head
        ]
        subject = normalize_key(chunks[0].head.text) if chunks[0].head else ""
        for code in codes if subject else []:
            subjects_by_code[code].add(subject)
        if not any(field.kind is Kind.QUALIFIER for field in fields) and not _may_continue(chunks) and subject:
            codes_by_subject[subject].update(codes[:1])
    shared_codes = {code for code, subjects in subjects_by_code.items() if len(subjects) > 1}
    varying_codes = {
        code for codes in codes_by_subject.values() if len(codes) > 1 and codes & shared_codes for code in codes
    }
    return shared_codes | varying_codes


def _find_teacher_initials(cells: Sequence[Sequence[Chunk]], subject_keys: set[str]) -> set[str]:
    texts = {field.text for chunks in cells for chunk in chunks for field in chunk.fields if field.kind is Kind.TEXT}
    return {text for text in texts if is_initials(text) and normalize_key(text) not in subject_keys}


def _has_teacher_line(chunks: Sequence[Chunk]) -> bool:
    lines = [chunk for chunk in chunks[1:] if [field.kind for field in chunk.fields] in ([Kind.TEXT], [Kind.TEACHER])]
    return bool(lines) and not has_academic_word(lines[-1].text) and not re.search(r"\d", lines[-1].text)


def _has_course_numbers(cells: Sequence[Sequence[Chunk]]) -> bool:
    names_by_number: dict[str, set[str]] = defaultdict(set)
    has_later_room = False
    for chunks in cells:
        for index, chunk in enumerate(chunks[:3]):
            if match := NUMBERED_COURSE_PATTERN.fullmatch(chunk.text):
                names_by_number[match["number"]].add(match["name"])
                has_later_room |= any(re.search(r"\d", later.text) for later in chunks[index + 1 :])
            if re.search(r"\d", chunk.text):
                break
    shared_count = sum(len(names) > 1 for names in names_by_number.values())
    return has_later_room and len(names_by_number) >= 2 and 3 * shared_count < len(names_by_number)
