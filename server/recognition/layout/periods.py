"""Periods whose headings give a start and an end."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import median

from recognition.geometry import Span
from recognition.page import TextLine
from recognition.syntax.times import TimeRange, find_times, resolve_times

MAX_PERIOD_MINUTES = 240
MAX_OVERLAP_MINUTES = 15


@dataclass(frozen=True)
class Period:
    """`is_inferred` is True when `time` comes from the neighbours. `alternate_time` is that of a second heading row."""

    span: Span
    time: TimeRange | None
    number: int | None = None
    alternate_time: TimeRange | None = None
    is_inferred: bool = False


def read_period_times(headings: Sequence[TextLine], spans: Sequence[Span]) -> list[Period]:
    """Return a period for each heading. One that holds a single time gets an empty range, for `repair_periods`."""
    written_times = [find_times(heading.text) for heading in headings]
    minutes = resolve_times([time for times in written_times for time in (times * 2)[:2]])
    return [
        Period(
            span,
            TimeRange(start, end),
            alternate_time=TimeRange(*resolve_times(times[2:])) if len(times) == 4 else None,
        )
        for span, times, start, end in zip(spans, written_times, minutes[::2], minutes[1::2], strict=True)
    ]


def repair_periods(periods: Sequence[Period], text_height: float) -> list[Period]:
    """Correct misread times from the neighbouring periods, and add the periods whose heading was not read."""
    times = [period.time for period in periods if period.time]
    usual_duration = round(median([time.end - time.start for time in times if _is_valid(time)] or [60]))
    repaired: list[Period] = []
    for period, time, following in zip(periods, times, [*times[1:], None], strict=True):
        previous = repaired[-1].time if repaired else None
        repaired_time = _repair_time(time, previous, following, usual_duration)
        repaired.append(replace(period, time=repaired_time, is_inferred=repaired_time != time))
    gaps = [_create_gap_period(earlier, later, text_height) for earlier, later in pairwise(repaired)]
    return sorted([*repaired, *filter(None, gaps)], key=lambda period: period.span.start)


def _is_valid(time: TimeRange) -> bool:
    return 0 < time.end - time.start <= MAX_PERIOD_MINUTES


def _repair_time(time: TimeRange, previous: TimeRange | None, following: TimeRange | None, duration: int) -> TimeRange:
    earliest = previous.end if previous else time.end - MAX_PERIOD_MINUTES
    latest = following.start if following and following.start > earliest else earliest + 2 * MAX_PERIOD_MINUTES
    if _is_valid(time) and time.start >= earliest - MAX_OVERLAP_MINUTES and (time.end <= latest + MAX_OVERLAP_MINUTES):
        return time
    candidates = [
        TimeRange(time.start, latest),
        TimeRange(earliest, time.end),
        TimeRange(earliest, latest),
        TimeRange(time.start, time.start + duration),
        TimeRange(time.end - duration, time.end),
    ]
    fitting = [
        candidate
        for candidate in candidates
        if _is_valid(candidate) and earliest <= candidate.start and candidate.end <= latest
    ]
    return min(fitting, key=lambda candidate: abs(candidate.end - candidate.start - duration), default=time)


def _create_gap_period(earlier: Period, later: Period, text_height: float) -> Period | None:
    span = Span(earlier.span.end, later.span.start)
    if not earlier.time or not later.time or span.length < text_height:
        return None
    time = TimeRange(earlier.time.end, later.time.start)
    return Period(span, time, is_inferred=True) if time.is_plausible else None
