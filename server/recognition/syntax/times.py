"""Clock times as people write them. A resolved time is a count of minutes since midnight."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from recognition.syntax.weekdays import DATE_PATTERN, ROMAN_NUMERALS

NOON = 12 * 60
EARLIEST_USUAL_TIME = 6 * 60
LATEST_USUAL_TIME = 22 * 60
MIN_CLASS_MINUTES = 20
MAX_CLASS_MINUTES = 9 * 60

_TIME_PATTERN = re.compile(
    r"(?:(?<!\d)|(?<=[:.]\d\d))(?P<hour>2[0-3]|[01]?\d)"
    r"(?:(?: ?[:.;] ?|[,h)])(?P<minute>[0-5]\d)(?::00)?|(?P<compact_minute>[0-5][05])(?!\d)|(?!\d))"
    r"(?:[ .]?(?P<meridiem>[apf]\.? ?m\.?(?![a-su-z])|[ap]\b|noon|nn?\b))?",
    re.IGNORECASE,
)
_RANGE_SEPARATOR_PATTERN = re.compile(r"[ .]*(?:-+|to|t0|till|until)[ .]*", re.IGNORECASE)
_MISREAD_DIGIT_PATTERN = re.compile(r"(?<![A-Za-z])[\dOoIl]{1,2}[:.][\dOoIl]{2}")
_PERIOD_NUMBER_PATTERN = re.compile(
    r"(?:(?:period|hour|lecture|lect?|slot|session|p|l|h)[ .-]*)?(\d{1,2}|[ivx]+)[ .]*(?:st|nd|rd|th)?"
    r"(?: ?(?:period|hour|hr|lecture))?"
)
_COMPACT_TIMES_PATTERN = re.compile(r"(?:(?:0?[6-9]|1\d)[0-5][05] ?){1,2}")
_ORDINALS = ("first", "second", "third", "fourth", "fifth", "sixth", "seventh", "eighth", "ninth", "tenth")


@dataclass(frozen=True)
class WrittenTime:
    """A time before the half of the day is settled. `is_explicit` is False for a bare number such as "9" or "930"."""

    minutes: int
    is_pm: bool | None
    is_explicit: bool
    start_index: int
    end_index: int


@dataclass(frozen=True)
class TimeRange:
    start: int
    end: int

    @property
    def is_plausible(self) -> bool:
        return MIN_CLASS_MINUTES <= self.end - self.start <= MAX_CLASS_MINUTES and 0 <= self.start < self.end < 2 * NOON

    def overlaps(self, other: "TimeRange") -> bool:
        return self.start < other.end and other.start < self.end


def find_times(text: str) -> list[WrittenTime]:
    """Return the times in a heading. A bare number counts only as one end of a range."""
    times = _scan_times(text)
    is_compact = bool(_COMPACT_TIMES_PATTERN.fullmatch(text))
    explicit_times = [time for time in times if time.is_explicit or is_compact]
    if len(explicit_times) >= 2:
        return explicit_times
    ranges = [pair for pair in pairwise(times) if _is_range(text, *pair)]
    return list(max(ranges, key=lambda pair: pair[0].is_explicit + pair[1].is_explicit, default=explicit_times))


def extract_time_range(text: str, *, allows_bare_hours: bool = False) -> tuple[TimeRange | None, str]:
    """Return the first time range in running text, and the text with a line break in its place.

    "9-10" counts only in brackets, or with `allows_bare_hours` at either end of `text`.
    """
    for start, end in pairwise(_scan_times(text)):
        before, after = text[: start.start_index], text[end.end_index :]
        is_bracketed = before.rstrip().endswith("(") and after.lstrip().startswith(")")
        is_leading = (not before or before.endswith(": ")) and after[:1] in " :"
        is_trailing = not after and before.endswith(" ")
        is_clock = (
            start.is_explicit or end.is_explicit or is_bracketed or (allows_bare_hours and (is_leading or is_trailing))
        )
        is_adjacent = start.is_explicit and end.is_explicit and not text[start.end_index : end.start_index].strip()
        time_range = TimeRange(*resolve_times([start, end]))
        if is_clock and (is_adjacent or _is_range(text, start, end)) and time_range.is_plausible:
            return time_range, f"{before.rstrip('( ')}\n{after.lstrip('), ')}"
    return None, text


def extract_start_time(text: str) -> tuple[int | None, str]:
    """Return the first single time in running text, and the text with a line break in its place."""
    for time in _scan_times(text):
        if ":" in text[time.start_index : time.end_index] or text[: time.end_index].lower().endswith(("am", "pm")):
            return resolve_times([time])[0], f"{text[: time.start_index]}\n{text[time.end_index :]}"
    return None, text


def resolve_times(times: Sequence[WrittenTime]) -> list[int]:
    """Return ascending `times` on the 24-hour clock. Their order outweighs a misprinted AM or PM."""

    def resolve_at(afternoon_index: int) -> list[int]:
        return [
            time.minutes + NOON if index >= afternoon_index and time.minutes < NOON else time.minutes
            for index, time in enumerate(times)
        ]

    def calculate_cost(candidate: list[int]) -> float:
        reversal_count = sum(later < earlier - 120 for earlier, later in pairwise(candidate))
        jump_count = sum(later > earlier + MAX_CLASS_MINUTES for earlier, later in pairwise(candidate))
        misprint_count = sum(time.is_pm == (minutes < NOON) for time, minutes in zip(times, candidate, strict=True))
        unusual_count = sum(not EARLIEST_USUAL_TIME <= minutes <= LATEST_USUAL_TIME for minutes in candidate)
        return 3 * (reversal_count + jump_count) + misprint_count + 0.9 * unusual_count

    return min((resolve_at(index) for index in range(len(times), -1, -1)), key=calculate_cost)


def resolve_ranges(pairs: Sequence[Sequence[WrittenTime]]) -> list[TimeRange]:
    """Return ascending `pairs` of start and end on the 24-hour clock."""
    minutes = resolve_times([time for pair in pairs for time in pair])
    return [TimeRange(start, end) for start, end in zip(minutes[::2], minutes[1::2], strict=True)]


def parse_period_number(text: str) -> int | None:
    """Return the number in a heading such as "3", "III", "3rd", "Third" or "Period 3"."""
    label = text.lower().strip(" .:()-")
    if label.partition(" ")[0] in _ORDINALS:
        return _ORDINALS.index(label.partition(" ")[0]) + 1
    match = _PERIOD_NUMBER_PATTERN.fullmatch(label)
    if match and match[1].isdigit():
        return int(match[1])
    return ROMAN_NUMERALS.index(match[1]) + 1 if match and match[1] in ROMAN_NUMERALS else None


def format_time(minutes: int) -> str:
    return f"{minutes // 60:02}:{minutes % 60:02}"


def _scan_times(text: str) -> list[WrittenTime]:
    if not re.search(r"\d", text):
        return []
    # A column's edge often clips the last zero. Like the other substitutions, restoring it moves no index.
    text = re.sub(r"(?<=\d:[0-5])$", "0", text)
    text = DATE_PATTERN.sub(lambda match: match[0] if _has_clock_shape(match) else "#" * len(match[0]), text)
    text = _MISREAD_DIGIT_PATTERN.sub(lambda match: match[0].translate(str.maketrans("OoIl", "0011")), text)
    return [
        WrittenTime(
            minutes=int(match["hour"]) * 60 + int(match["minute"] or match["compact_minute"] or 0),
            is_pm=match["meridiem"][0].lower() != "a" if match["meridiem"] else None,
            is_explicit=bool(match["minute"]) or len(match["meridiem"] or "") > 1,
            start_index=match.start(),
            end_index=match.end(),
        )
        for match in _TIME_PATTERN.finditer(text)
    ]


def _has_clock_shape(date_match: re.Match[str]) -> bool:
    """Return whether the apparent date runs on into minutes, as "9.10.10" does in "9.10.10.00"."""
    return bool(re.match(r"[:.]\d\d", date_match.string[date_match.end() :]))


def _is_range(text: str, start: WrittenTime, end: WrittenTime) -> bool:
    return bool(_RANGE_SEPARATOR_PATTERN.fullmatch(text[start.end_index : end.start_index].replace("\n", " ")))
