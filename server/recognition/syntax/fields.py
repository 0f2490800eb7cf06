"""Splits the text of a cell into chunks, and each chunk into typed fields."""

import re
from dataclasses import dataclass
from enum import Enum

from recognition.syntax.weekdays import DATE_PATTERN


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


@dataclass(frozen=True)
class Chunk:
    """A line of a cell, or one item of a line. `separator` stands before it."""

    text: str
    fields: tuple[Field, ...]
    separator: Separator

    @property
    def head(self) -> Field | None:
        """The first field that can name a subject."""
        return next(
            (field for field in self.fields if field.kind in (Kind.TEXT, Kind.CODE) and not field.is_bracketed), None
        )

    def has(self, kind: Kind) -> bool:
        return any(field.kind is kind for field in self.fields)


TITLE = r"(?:(?:Dr|Prof|Mrs?|Ms|Miss|Er|Engr|Shri|Smt|Sri|Sir)(?:\.|\b)|(?:DR|PROF|MRS?|MS|ER)\.|(?:PROF|MRS) )"
CODE = (
    r"(?:[A-Z]{2,9}[ -]?\d{3,5}[A-Z]{0,2}|(?=(?:\d*[A-Z]){2})(?=(?:[A-Z]*\d){2})[A-Z\d]{5,}|[A-Z]?\d{5,}[A-Z]?"
    r"|[A-Z][a-z]{1,3}[A-Z]?-?\d{3,4})"
)
_ROOM_NUMBER = r"[A-Z]{0,4}[ -]?\d[\w.-]*"
_FIELD_PATTERN = re.compile(
    r"(?<![A-Za-z\d])(?:"
    rf"(?i:teacher|faculty|instructors?|lecturer|staff) ?: ?(?P<teacher_1>.*)"
    rf"|(?P<teacher_2>{TITLE} ?[A-Z][A-Za-z. ]*?(?= [A-Z]*-?\d| ?[^A-Za-z. ]| Room|$)|[A-Z]\w+ (?i:sir|ma'?a?m|madam))"
    r"|(?i:room|venue|location|loc) ?: ?(?P<room_1>.+)"
    rf"|(?:(?i:(?:class ?)?room|rm)[ .]*(?i:no)?[ .:#-]*|R[#:] ?|@ ?)(?P<room_2>{_ROOM_NUMBER})"
    rf"|(?P<room_3>(?:LHC?|LT|CR|NB|(?i:hall))[ -]?[A-Z]?\d[\w-]*)"
    r"|(?i:batch|group|grp|gr)[ .:-]*(?P<group_1>[A-Z]?\d{1,2}|[A-Z]|I{1,3}|IV)"
    r"|(?P<group_2>[A-Z]\d?)[ -](?i:batch|group)"
    r"|(?P<group_3>[A-HPST][1-9](?: ?[,&+] ?[A-HPST][1-9](?![ :-]+[A-Z]{2}))*|[BG]-[1-9])"
    r"|(?P<room_4>(?i:lab)[ -]?[A-Z]{0,2}-?\d{2,4}[A-Z]?)"
    rf"|(?P<code>{CODE})(?:[-.](?:\d{{1,3}}[A-Z]{{0,2}}|[A-Z]\d{{0,2}}))?"
    r"|(?P<room_5>[A-Z] ?-? ?\d{3,4}(?:[A-Z]| [A-D](?= ))?|[A-Z]-?\d\d|\d{3,4}[A-Z]?|[A-Z]{2,3}-?\d\d)"
    r"|(?P<qualifier>(?i:lab(?:oratory|s)?|practicals?|prac|tutorials?|tut|lecture|lect?|recitation|discussion))"
    r")(?![A-Za-z\d])"
)
_BRACKETED_QUALIFIER_PATTERN = re.compile(r"[LTP]|TH|PR|TU|Th|Pr|(?i:theory)")
_BRACKET_PATTERN = re.compile(r"[(\[{]([^()\[\]{}]*)(?:[)\]}]|$)")
_SEPARATOR_PATTERN = re.compile(
    r"(\s*\n\s*\n\s*|\s*(?:[/|;]|(?<!\+)\+(?=\s*\w))\s*|\s*\n\s*|,(?! ?[A-HPST][1-9]\b(?![ :-]+[A-Z]{2}))\s*)(?![^()\[\]]*[)\]])"
)
_NOISE_PATTERN = re.compile(
    rf"(?i:{DATE_PATTERN.pattern})|https?:\S+|\S+@\S+\.\S+|\(\d{{5}}\)|(?i:\bw(?:ee)?ks?\b[ :]*\d[\d, -]*)|[<\u2190]-*|-*[>\u2192]|-{{2,}}|[*_=]+"
)
_PADDING = " -:.,;'\"!?)]}"


def split_chunks(text: str) -> list[Chunk]:
    parts = _SEPARATOR_PATTERN.split(_NOISE_PATTERN.sub(" ", text).strip())
    chunks = [
        Chunk(part.strip(), tuple(_parse_fields(part.replace("\n", " "))), _classify_separator(separator))
        for separator, part in zip(["\n\n", *parts[1::2]], parts[::2], strict=True)
    ]
    return [chunk for chunk in chunks if chunk.fields]


def _classify_separator(text: str) -> Separator:
    if text.strip():
        return Separator.COMMA if "," in text else Separator.SLASH
    return Separator.PARAGRAPH if text.count("\n") > 1 else Separator.LINE


def _parse_fields(text: str) -> list[Field]:
    fields = []
    for index, part in enumerate(_BRACKET_PATTERN.split(text)):
        is_bracketed = index % 2 == 1
        if is_bracketed and _BRACKETED_QUALIFIER_PATTERN.fullmatch(part.strip()):
            fields.append(Field(Kind.QUALIFIER, f"({part.strip()})", is_bracketed))
        elif is_bracketed and re.fullmatch(r"(?i).*lab[ -]*(?:\d+|[IV]+)", part.strip()):
            fields.append(Field(Kind.ROOM, part.strip(), is_bracketed))
        else:
            fields += [Field(kind, value, is_bracketed) for kind, value in _scan_fields(part)]
    return fields


def _scan_fields(text: str) -> list[tuple[Kind, str]]:
    fields: list[tuple[Kind, str]] = []
    position = 0
    for match in _FIELD_PATTERN.finditer(text):
        group_name = str(match.lastgroup)
        fields += [(Kind.TEXT, text[position : match.start()]), (Kind(group_name.partition("_")[0]), match[group_name])]
        position = match.end()
    fields.append((Kind.TEXT, text[position:]))
    return [(kind, _strip_padding(value)) for kind, value in fields if re.search(r"\w", value)]


def _strip_padding(text: str) -> str:
    stripped_text = text.strip(_PADDING)
    # A leading full stop is part of a name such as ".NET".
    return f".{stripped_text}" if re.match(r" *\.[A-Za-z]{3}", text) else stripped_text
