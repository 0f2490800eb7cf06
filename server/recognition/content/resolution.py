"""Replaces abbreviations and initials with the names that the legend gives them."""

import re
from collections.abc import Sequence
from dataclasses import replace

from recognition.content.entries import Entry
from recognition.content.legend import Legend
from recognition.syntax.words import normalize_key

# A lecture is the ordinary kind of class, so the word adds nothing to a subject's name.
_LECTURE_PATTERN = re.compile(r"(?i)lec|lect|lecture|theory|class|\((?:l|th|theory)\)")


def resolve_legend(entries: Sequence[Entry], legend: Legend) -> list[Entry]:
    return [_resolve_entry(entry, legend) for entry in entries]


def _resolve_entry(entry: Entry, legend: Legend) -> Entry:
    teacher = entry.teacher and (legend.find_teacher(entry.teacher) or entry.teacher)
    qualifier = "" if _LECTURE_PATTERN.fullmatch(entry.qualifier) else entry.qualifier
    printed_code = entry.code or entry.subject
    course = (
        legend.find_course(f"{entry.label} {qualifier}")
        or legend.find_course(entry.code or "")
        or legend.find_course(entry.label)
    )
    # A legend that lists only the lab does not name the lectures.
    if course is None or (course.is_lab and not entry.code and not qualifier):
        code = entry.code or (entry.name if qualifier.startswith("(") else None)
        return replace(entry, code=code, qualifier=qualifier, teacher=teacher)
    is_abbreviated = normalize_key(course.name) != normalize_key(entry.subject)
    is_same_kind = course.is_lab or not qualifier
    return replace(
        entry,
        name=course.name,
        code=printed_code if is_abbreviated else next(iter(course.keys), None),
        qualifier="" if course.is_lab else qualifier,
        room=entry.room or (course.room if is_same_kind else None),
        teacher=teacher or (course.teacher if is_same_kind else None),
        is_in_legend=True,
    )
