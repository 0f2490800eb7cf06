"""Decides whether a result is a class timetable at all, and which of its classes a person should check."""

import re
from collections import Counter
from collections.abc import Sequence

from recognition.content.entries import Entry
from recognition.page import Page
from recognition.syntax.times import extract_start_time
from recognition.syntax.weekdays import DATE_PATTERN

MIN_SUBJECT_COUNT = 2
MIN_EXAM_MINUTES = 90
MIN_CERTAIN_CONFIDENCE = 0.9
_EXAM_PATTERN = re.compile(
    r"(?i)\bexam|date ?sheet|\bmid[ -]?(?:term|sem)|\bend[ -]?(?:term|sem)|\btest\b|assessment|sessional"
)


def has_several_subjects(entries: Sequence[Entry]) -> bool:
    return len({entry.label for entry in entries}) >= MIN_SUBJECT_COUNT


def is_class_timetable(page: Page, entries: Sequence[Entry]) -> bool:
    """Return False for tables that also set text against days and times: opening hours, menus and date sheets."""
    page_text = "\n".join(line.text for line in page.lines)
    label_count = len({entry.label for entry in entries})
    is_menu = "breakfast" in page_text.lower() and "dinner" in page_text.lower()
    return has_several_subjects(entries) and not is_menu and not _is_date_sheet(page_text, entries, label_count)


def _is_date_sheet(page_text: str, entries: Sequence[Entry], label_count: int) -> bool:
    """Return whether dated papers each occur once, under an exam's title or in one or two long sittings a day."""
    date_count = len({match[0] for match in DATE_PATTERN.finditer(page_text)})
    sittings = {entry.cell.time for entry in entries}
    has_exam_sittings = len(sittings) <= 2 and all(
        time and time.end - time.start >= MIN_EXAM_MINUTES for time in sittings
    )
    return (
        date_count >= 2
        and label_count >= 0.8 * len(entries)
        and (has_exam_sittings or bool(_EXAM_PATTERN.search(page_text)))
    )


def flag_low_confidence(entries: Sequence[Entry]) -> list[bool]:
    """Return for each entry whether it needs review."""
    label_counts = Counter(entry.label for entry in entries)
    clear_labels = {entry.label for entry in entries if entry.cell.confidence >= MIN_CERTAIN_CONFIDENCE}
    # Where subjects recur, one that does not is often a misreading or a note.
    is_repetitive = 2 * len(label_counts) <= len(entries)

    def is_doubtful_subject(entry: Entry) -> bool:
        is_unusual = is_repetitive and label_counts[entry.label] == 1
        # A time that the layout left in the text belongs to another class or was misread.
        has_leftover_time = extract_start_time(entry.cell.text)[0] is not None
        return (
            entry.is_respelled
            or has_leftover_time
            or (not entry.is_in_legend and (is_unusual or entry.label not in clear_labels))
        )

    return [
        entry.cell.is_placement_uncertain or is_doubtful_subject(entry) or _has_conflict(entry, entries)
        for entry in entries
    ]


def _has_conflict(entry: Entry, entries: Sequence[Entry]) -> bool:
    """Return whether another cell puts the same students elsewhere during `entry`."""
    time = entry.cell.time
    return time is not None and any(
        other.cell.time is not None
        and other.cell != entry.cell
        and (other.cell.weekday, other.group) == (entry.cell.weekday, entry.group)
        and time.overlaps(other.cell.time)
        for other in entries
    )
