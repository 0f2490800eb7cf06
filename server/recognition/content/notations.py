"""Rewrites the compact notations of ERPs and printed grids as ordinary cell text."""

import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import replace

from recognition.layout.cells import Cell
from recognition.syntax.patterns import CODE

MIN_NOTATION_RATIO = 0.4
# University ERPs print "slot-course-type-room" in a taken slot, and the slot's name alone in a free one.
# Some put the slot's name third.
_SLOT_NOTATION_PATTERN = re.compile(
    r"(?:[A-Z]{1,3}\d{1,2}-)?(?P<code>[A-Z]{3,4}\d{3,4}[A-Z]?)-(?P<type>[A-Z]{2,3})-(?:[A-Z]{1,3}\d{1,2}-(?=[A-Z]{2}))?"
    r"(?P<room>[A-Z]*\d?-?[A-Z]*\d+[A-Z]?)"
)
_LAB_SLOT_TYPES = ("LO", "ELA")
_LETTER_LABELS_PATTERN = re.compile(
    rf"(?P<kind>\w+)\W+G: ?(?P<group>\w+)\W+C: ?(?P<code>{CODE})\W+R: ?(?P<room>[\w-]+).*", re.DOTALL
)
_KIND_PREFIX_PATTERN = re.compile(rf"^(?P<kind>[LTP]) ?[-:] ?(?P<subject>{CODE}|[A-Z]{{2,6}}\b)", re.MULTILINE)
_INITIALS_AND_ROOM_PATTERN = re.compile(
    r"(?<=[A-Z]{2})[ -](?P<initials>[A-Z]{2,3})[ -](?P<room>[A-Z]?\d{3}[A-Z]?)$", re.MULTILINE
)
_COLON_FIELDS_PATTERN = re.compile(r"\w: ?[A-Z][\w&-]*:")
_DITTO_PATTERN = re.compile(r"\W*(?:do|ditto|contd|continued?)\W*", re.IGNORECASE)


def expand_notations(cells: Sequence[Cell]) -> Sequence[Cell]:
    cells = _expand_ditto_marks(_rewrite_slot_notation(cells))
    texts = _split_at_colons([_expand_letter_labels(cell.text) for cell in cells])
    texts = _mark_initials_and_rooms(_move_kind_prefixes(texts))
    return [replace(cell, text=text) for cell, text in zip(cells, texts, strict=True)]


def _rewrite_slot_notation(cells: Sequence[Cell]) -> Sequence[Cell]:
    matches = [
        (cell, match) for cell in cells if (match := _SLOT_NOTATION_PATTERN.search(re.sub(r"\s", "", cell.text)))
    ]
    if len(matches) < 3:
        return cells
    return [
        replace(cell, text=f"{match['code']}{' Lab' * (match['type'] in _LAB_SLOT_TYPES)}\nRoom: {match['room']}")
        for cell, match in matches
    ]


def _expand_ditto_marks(cells: Sequence[Cell]) -> list[Cell]:
    """Give "-do-" the text of the day's previous cell. It is uncertain, because it can also mean the previous day."""
    texts_by_weekday: dict[int, str] = {}
    replacements = {}
    for cell in sorted(cells, key=lambda cell: cell.time.start if cell.time else cell.period or 0):
        if _DITTO_PATTERN.fullmatch(cell.text) and cell.text != "DO":
            replacements[cell] = replace(cell, text=texts_by_weekday.get(cell.weekday, ""), is_placement_uncertain=True)
        else:
            texts_by_weekday[cell.weekday] = cell.text
    return [replacements.get(cell, cell) for cell in cells]


def _expand_letter_labels(text: str) -> str:
    """Rewrite "Lecture / G:1 C:CSE101 / R: 34-501 / S:K1", whose letters label group, course, room and section."""
    match = _LETTER_LABELS_PATTERN.fullmatch(text)
    if not match:
        return text
    group = f" Group {match['group']}" if match["group"].isdigit() else ""
    return f"{match['code']} {match['kind']}{group}\nRoom: {match['room']}"


def _split_at_colons(texts: list[str]) -> list[str]:
    """Rewrite "SE-A:OS:RK:301" as "OS/RK/301", if many cells are so written. A common first field names the class."""
    if not _is_common(_COLON_FIELDS_PATTERN, texts):
        return texts
    [(first_field, count)] = Counter(text.partition(":")[0] for text in texts).most_common(1)
    prefix = f"{first_field}:" if 2 * count > len(texts) else ""
    return [re.sub(r":+", "/", text.removeprefix(prefix)) for text in texts]


def _move_kind_prefixes(texts: list[str]) -> list[str]:
    """Rewrite "L-CS201" as "CS201 (L)", if many cells start with the letter for lecture, tutorial or practical."""
    is_convention = _is_common(_KIND_PREFIX_PATTERN, texts)
    return [_KIND_PREFIX_PATTERN.sub(r"\g<subject> (\g<kind>) ", text) for text in texts] if is_convention else texts


def _mark_initials_and_rooms(texts: list[str]) -> list[str]:
    """Read "OS-RK-302" as subject, teacher and room, if one number follows several initials, unlike a course's."""
    initials_by_room: dict[str, set[str]] = defaultdict(set)
    for match in _INITIALS_AND_ROOM_PATTERN.finditer("\n".join(texts)):
        initials_by_room[match["room"]].add(match["initials"])
    has_shared_room = any(len(initials) >= 3 for initials in initials_by_room.values())
    if not has_shared_room or not _is_common(_INITIALS_AND_ROOM_PATTERN, texts):
        return texts
    return [_INITIALS_AND_ROOM_PATTERN.sub(r" (\g<initials>) Room \g<room>", text) for text in texts]


def _is_common(pattern: re.Pattern[str], texts: Sequence[str]) -> bool:
    return sum(bool(pattern.search(text)) for text in texts) > MIN_NOTATION_RATIO * len(texts)
