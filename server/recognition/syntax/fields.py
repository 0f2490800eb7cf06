"""Splits the text of a cell into chunks, and each chunk into typed fields."""

import re
from dataclasses import dataclass
from enum import Enum
from itertools import pairwise

from recognition.syntax.patterns import BRACKET_PATTERN, FIELD_PATTERN, NOISE_PATTERN, SEPARATOR_PATTERN
from recognition.syntax.words import has_academic_word

_BRACKETED_QUALIFIER_PATTERN = re.compile(r"[LTP]|TH|PR|TU|Th|Pr|(?i:theory)")
_BRACKETED_ROOM_PATTERN = re.compile(r"(?i:.*lab[ -]*(?:\d+|[IV]+)|[a-z]+ lab)|[A-Z]{2,3}[ -]?\d{1,2}|[A-Z][a-z]+: .+")
_TRAILING_LAB_PATTERN = re.compile(r"(?i:\blab)[ #-]*(?:\d{1,2}|[IV]+)\s*$")
_PADDING = " -:.,/;'\"!?)]}"


class Kind(Enum):
    TEXT = "text"
    # Letters with digits: a course code, or a room that looks like one.
    CODE = "code"
    ROOM = "room"
    GROUP = "group"
    TEACHER = "teacher"
    # The kind of class, such as "Lab" or "(T)".
    QUALIFIER = "qualifier"


class Separator(Enum):
    PARAGRAPH = "paragraph"
    LINE = "line"
    SLASH = "slash"
    COMMA = "comma"


@dataclass(frozen=True)
class Field:
    kind: Kind
    text: str
    is_bracketed: bool = False

    @property
    def can_name_subject(self) -> bool:
        return self.kind in (Kind.TEXT, Kind.CODE) and not self.is_bracketed


@dataclass(frozen=True)
class Chunk:
    """A line of a cell, or one item of a line. `separator` stands before it."""

    text: str
    fields: tuple[Field, ...]
    separator: Separator

    @property
    def head(self) -> Field | None:
        return next((field for field in self.fields if field.can_name_subject), None)

    def has(self, kind: Kind) -> bool:
        return any(field.kind is kind for field in self.fields)


def split_chunks(text: str) -> list[Chunk]:
    parts = SEPARATOR_PATTERN.split(NOISE_PATTERN.sub(" ", text).strip())
    return [
        Chunk(" ".join(part.split()).strip(" -,"), tuple(fields), _classify_separator(separator))
        for separator, part in zip(["\n\n", *parts[1::2]], parts[::2], strict=True)
        for fields in _split_at_groups(_parse_fields(part.replace("\n", " ")))
        if fields
    ]


def _split_at_groups(fields: list[Field]) -> list[list[Field]]:
    """Split "OS (B1) DBMS (B2)" or "B1-OS B2-DBMS", where only the groups show that there are two classes."""
    group_indexes = [index for index, field in enumerate(fields) if field.kind is Kind.GROUP]
    cuts = group_indexes[1:] if group_indexes[:1] == [0] else [index + 1 for index in group_indexes[:-1]]
    parts = [fields[start:end] for start, end in pairwise([0, *cuts, len(fields)])]
    return parts if all(any(field.can_name_subject for field in part) for part in parts) else [fields]


def _classify_separator(text: str) -> Separator:
    if text.strip():
        return Separator.COMMA if "," in text else Separator.SLASH
    return Separator.PARAGRAPH if text.count("\n") > 1 else Separator.LINE


def _parse_fields(text: str) -> list[Field]:
    if (match := FIELD_PATTERN.fullmatch(text.strip())) and match.lastgroup == "room_labelled":
        return [Field(Kind.ROOM, match["room_labelled"])]
    if match := _TRAILING_LAB_PATTERN.search(text):
        fields = _parse_fields(text[: match.start()])
        # "Physics Lab 2" is a subject, but another field has ended the subject in "Physics (B1) Lab 2".
        if any(field.can_name_subject and not following.can_name_subject for field, following in pairwise(fields)):
            return [*fields, Field(Kind.ROOM, match[0].strip())]
    fields = []
    for index, part in enumerate(BRACKET_PATTERN.split(text)):
        is_bracketed = index % 2 == 1
        if is_bracketed and _BRACKETED_QUALIFIER_PATTERN.fullmatch(part.strip()):
            fields.append(Field(Kind.QUALIFIER, f"({part.strip()})", is_bracketed))
        elif is_bracketed and _BRACKETED_ROOM_PATTERN.fullmatch(part.strip()):
            fields.append(Field(Kind.ROOM, part.strip(), is_bracketed))
        else:
            fields += [
                Field(kind, value, is_bracketed) for piece in part.split("\t") for kind, value in _scan_fields(piece)
            ]
    return fields


def _scan_fields(text: str) -> list[tuple[Kind, str]]:
    fields: list[tuple[Kind, str]] = []
    position = 0
    for match in FIELD_PATTERN.finditer(text):
        group_name = str(match.lastgroup)
        # "Prof. Ethics" is a subject.
        if group_name == "teacher_titled" and not fields and match.start() == 0 and has_academic_word(match[0]):
            continue
        fields += [(Kind.TEXT, text[position : match.start()]), (Kind(group_name.partition("_")[0]), match[group_name])]
        position = match.end()
    fields.append((Kind.TEXT, text[position:]))
    return [(kind, _strip_padding(value)) for kind, value in fields if re.search(r"\w", value)]


def _strip_padding(text: str) -> str:
    stripped_text = text.strip(_PADDING)
    # A leading full stop is part of a name such as ".NET".
    return f".{stripped_text}" if re.match(r" *\.[A-Za-z]{3}", text) else stripped_text
