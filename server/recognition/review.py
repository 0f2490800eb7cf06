"""Decides whether a result is a class timetable at all, and which of its classes a person should check."""

import re
from collections import Counter
from collections.abc import Sequence

from recognition.content.entries import Entry
from recognition.page import Page
from recognition.syntax.weekdays import DATE_PATTERN

MIN_CLASS_COUNT = 2
MIN_CERTAIN_CONFIDENCE = 0.9
_EXAM_PATTERN = re.compile(
    r"(?i)\bexam|date ?sheet|\bmid[ -]?(?:term|sem)|\bend[ -]?(?:term|sem)|\btest\b|assessment|sessional"
)


def is_class_timetable(page: Page, entries: Sequence[Entry]) -> bool:
    """Return False for too few classes, and for an exam date sheet: dated papers that each occur once."""
    date_count = len({match[0] for line in page.lines for match in DATE_PATTERN.finditer(line.text)})
    has_exam_word = any(_EXAM_PATTERN.search(line.text) for line in page.lines)
    has_repeats = len({entry.subject for entry in entries}) < 0.8 * len(entries)
    return len(entries) >= MIN_CLASS_COUNT and not (has_exam_word and date_count >= 2 and not has_repeats)


def flag_low_confidence(entries: Sequence[Entry]) -> list[bool]:
    """Return for each entry whether it needs review."""
    label_counts = Counter(entry.label for entry in entries)
    is_repetitive = 2 * len(label_counts) <= len(entries)
    flags = []
    for entry in entries:
        is_corroborated = entry.is_in_legend or label_counts[entry.label] > 1
        is_doubtful_text = not is_corroborated and (is_repetitive or entry.cell.confidence < MIN_CERTAIN_CONFIDENCE)
        flags.append(entry.cell.is_placement_uncertain or is_doubtful_text)
    return flags
