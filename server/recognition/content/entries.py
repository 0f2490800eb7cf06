"""Reads the subject, room, teacher and group of each class in a cell."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from statistics import mode

from recognition.content.cleanup import clean_cells
from recognition.content.conventions import infer_conventions
from recognition.content.legend import Legend
from recognition.content.parallel import split_parallel_classes
from recognition.content.roles import ClassFields, assign_roles
from recognition.layout.cells import Cell
from recognition.syntax.fields import split_chunks
from recognition.syntax.words import is_non_class, normalize_shape

MAX_SUBJECT_LENGTH = 80
WHOLE_SECTION_GROUP_COUNT = 3
MIN_COMMON_NAME_CODE_COUNT = 3


@dataclass(frozen=True)
class Entry:
    """One class in `cell`. `qualifier` is the kind of class, such as "Lab"; `name` is "" if only `code` is printed."""

    cell: Cell
    name: str
    code: str | None = None
    qualifier: str = ""
    room: str | None = None
    teacher: str | None = None
    group: str | None = None
    is_in_legend: bool = False
    is_respelled: bool = False

    @property
    def label(self) -> str:
        return self.name or self.code or ""

    @property
    def subject(self) -> str:
        return f"{self.label} {self.qualifier}".strip()


def parse_cells(cells: Sequence[Cell], legend: Legend) -> list[Entry]:
    chunks_by_cell = {cell: chunks for cell in clean_cells(cells) if (chunks := split_chunks(cell.text))}
    conventions = infer_conventions(list(chunks_by_cell.values()), legend)
    entries = []
    for cell, chunks in chunks_by_cell.items():
        parts = [chunks] if cell.is_single_class else split_parallel_classes(chunks, conventions)
        classes = [assign_roles(part, conventions) for part in parts]
        entries += _create_entries(cell, _distribute_shared_fields(classes))
    return _remove_common_name([entry for entry in entries if _is_class(entry)])


def _remove_common_name(entries: list[Entry]) -> list[Entry]:
    """Remove a name that stands beside most course codes, since it is a label or the programme and not a subject."""
    shape = mode([normalize_shape(entry.name) for entry in entries] or [""])
    named_entries = [entry for entry in entries if entry.code and normalize_shape(entry.name) == shape]
    code_count = len({entry.code for entry in named_entries})
    if code_count < MIN_COMMON_NAME_CODE_COUNT or len(named_entries) < 0.6 * len(entries):
        return entries
    return [replace(entry, name="") if entry in named_entries else entry for entry in entries]


def _distribute_shared_fields(classes: list[ClassFields]) -> list[ClassFields]:
    """Share out the fields that follow a list of subjects, as in "OS/DBMS Lab (B1/B2)"."""
    *earlier_classes, last_class = classes
    if not earlier_classes or any(fields.groups or fields.rooms or fields.teachers for fields in earlier_classes):
        return classes

    def select(values: list[str], index: int) -> list[str]:
        parts = [part.strip() for value in values for part in re.split(r"[/+,&]", value)]
        return [parts[index]] if len(parts) == len(classes) else values if index == len(earlier_classes) else []

    return [
        replace(
            fields,
            groups=select(last_class.groups, index),
            rooms=select(last_class.rooms, index),
            teachers=select(last_class.teachers, index),
            qualifier=fields.qualifier or last_class.qualifier,
        )
        for index, fields in enumerate(classes)
    ]


def _create_entries(cell: Cell, classes: Sequence[ClassFields]) -> list[Entry]:
    return [
        Entry(
            cell,
            fields.name,
            fields.code,
            fields.qualifier,
            room,
            ", ".join(fields.teachers) or None,
            group or cell.group,
        )
        for fields in classes
        for group, room in _pair_groups_with_rooms(fields)
    ]


def _pair_groups_with_rooms(fields: ClassFields) -> list[tuple[str | None, str | None]]:
    groups = list(dict.fromkeys(re.findall(r"[^,&+ ]+", ",".join(fields.groups))))
    if len(groups) == len(fields.rooms) > 1:
        return list(zip(groups, fields.rooms, strict=True))
    room = " ".join(dict.fromkeys(fields.rooms)) or None
    # So many groups in one room are the whole section.
    return [(group, room) for group in groups] if 0 < len(groups) < WHOLE_SECTION_GROUP_COUNT else [(None, room)]


def _is_class(entry: Entry) -> bool:
    has_letters = bool(entry.code or re.search(r"[A-Za-z]", entry.name))
    is_quotation = entry.cell.text.startswith('"')
    return has_letters and not is_quotation and len(entry.name) <= MAX_SUBJECT_LENGTH and not is_non_class(entry.name)
