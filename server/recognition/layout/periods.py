"""Periods whose headings give a start and an end."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import median_high

from recognition.geometry import Span, enclose_spans
from recognition.page import TextLine
from recognition.syntax.times import TimeRange, find_times, resolve_ranges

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
    written_times = [find_times(heading.text) * 2 for heading in headings]
    main_ranges = resolve_ranges([times[:2] for times in written_times])
    alternate_ranges = resolve_ranges([times[-2:] for times in written_times])
    return [
        Period(span, time, alternate_time=alternate)
        for span, time, alternate in zip(spans, main_ranges, alternate_ranges, strict=True)
    ]


def repair_periods(periods: Sequence[Period], text_height: float) -> list[Period]:
    """Correct misread times from the neighbouring periods, and add the periods whose heading was not read."""
    times = [period.time for period in periods if period.time]
    trusted_indexes = _find_consistent_indexes(times)
    if not trusted_indexes:
        return list(periods)
    duration = median_high(times[index].end - times[index].start for index in trusted_indexes)
    repaired: list[Period] = []
    for index, (period, time) in enumerate(zip(periods, times, strict=True)):
        if index in trusted_indexes:
            repaired.append(period)
            continue
        if _is_detached(period, [periods[trusted_index] for trusted_index in trusted_indexes]):
            continue
        earliest = repaired[-1].time.end if repaired and repaired[-1].time else None
        latest = next((times[later_index].start for later_index in trusted_indexes if later_index > index), None)
        repaired.append(replace(period, time=_repair_time(time, earliest, latest, duration), is_inferred=True))
    gaps = [_create_gap_period(earlier, later, text_height) for earlier, later in pairwise(repaired)]
    return sorted([*repaired, *filter(None, gaps)], key=lambda period: period.span.start)


def _find_consistent_indexes(times: Sequence[TimeRange]) -> list[int]:
    """Return the longest subsequence of valid ranges in which each follows the last, preferring exact joins."""

    def score_chain(chain: list[int]) -> float:
        return len(chain) + 0.1 * sum(times[earlier].end == times[later].start for earlier, later in pairwise(chain))

    chains: list[list[int]] = [[]]
    for index, time in enumerate(times):
        if _is_valid(time) and time.start % 5 <= 1 and time.end % 5 in (0, 4):
            candidates = [
                [*chain, index]
                for chain in chains
                if not chain or times[chain[-1]].end <= time.start + MAX_OVERLAP_MINUTES
            ]
            chains.append(max(candidates, key=score_chain))
    return max(chains, key=score_chain)


def _is_detached(period: Period, trusted_periods: Sequence[Period]) -> bool:
    """Return whether `period` lies well outside the grid, where a date or a number only resembles a time."""
    grid_span = enclose_spans(trusted.span for trusted in trusted_periods)
    return -grid_span.measure_overlap(period.span) > 1.5 * grid_span.length / len(trusted_periods)


def _is_valid(time: TimeRange) -> bool:
    return 0 < time.end - time.start <= MAX_PERIOD_MINUTES


def _repair_time(time: TimeRange, earliest: int | None, latest: int | None, duration: int) -> TimeRange:
    """Return the range between the neighbours that keeps most of `time` and is closest to the usual `duration`."""
    starts = [time.start, *filter(None, [earliest])]
    ends = [time.end, *filter(None, [latest])]
    candidates = [
        *(TimeRange(start, end) for start in starts for end in ends),
        *(TimeRange(start, start + duration) for start in starts),
        *(TimeRange(end - duration, end) for end in ends),
    ]

    def calculate_cost(candidate: TimeRange) -> float:
        known_count = (candidate.start in starts) + (candidate.end in ends)
        read_count = bool({candidate.start, candidate.end} & {time.start, time.end}) + (candidate == time)
        return abs(candidate.end - candidate.start - duration) / duration - 0.3 * known_count - 0.5 * read_count

    fitting = [
        candidate
        for candidate in candidates
        if _is_valid(candidate) and (earliest or 0) <= candidate.start and candidate.end <= (latest or candidate.end)
    ]
    return min(fitting, key=calculate_cost, default=TimeRange(starts[-1], starts[-1]))


def _create_gap_period(earlier: Period, later: Period, text_height: float) -> Period | None:
    span = Span(earlier.span.end, later.span.start)
    if not earlier.time or not later.time or span.length < text_height:
        return None
    time = TimeRange(earlier.time.end, later.time.start)
    return Period(span, time, is_inferred=True) if time.is_plausible else None
