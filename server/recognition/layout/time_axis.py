"""Turns time headings into a mapping from page positions to times."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from statistics import median

import numpy as np

from recognition.geometry import Span, enclose_spans
from recognition.layout.bands import calculate_bands
from recognition.layout.day_axis import DayAxis
from recognition.layout.periods import Period, read_period_times, repair_periods
from recognition.layout.scales import has_drawn_blocks, read_scale_periods
from recognition.layout.time_headings import find_numbered_headings, find_time_headings
from recognition.page import Page, TextLine, merge_rows
from recognition.syntax.times import TimeRange, find_times, parse_period_number, resolve_ranges

MIN_FIRST_HOUR = 6
MAX_SCALE_STEP_MINUTES = 30
_PERIOD_KEY_PATTERN = re.compile(r"(.{1,14}?)[ :=(-]+(?=\d{1,2}[:.]\d\d|\d{1,2} ?[ap]m)", re.IGNORECASE)


@dataclass(frozen=True)
class TimeAxis:
    """`is_continuous` is True for a calendar's scale, on which a block can start between two headings."""

    periods: tuple[Period, ...]
    is_continuous: bool = False

    @property
    def span(self) -> Span:
        return enclose_spans(period.span for period in self.periods)

    @property
    def is_scale(self) -> bool:
        """Whether a class is a block over several headings, as on a calendar or a sheet of half-hour rows."""
        durations = [period.time.end - period.time.start for period in self.periods if period.time]
        return self.is_continuous or (bool(durations) and median(durations) <= MAX_SCALE_STEP_MINUTES)

    @property
    def margin(self) -> float:
        """How far beyond `span` a cell can reach, since a scale's outermost headings are often hidden."""
        return self.periods[0].span.length * (2 if self.is_continuous else 0.5)

    def select_periods(self, span: Span) -> list[Period]:
        """Return the periods that `span` covers, or else the one that holds its centre."""
        covered = [period for period in self.periods if period.span.measure_overlap(span) > 0.45 * period.span.length]
        return covered or [period for period in self.periods if period.span.contains(span.center)]

    def interpolate_time(self, position: float) -> float:
        ticks = [(period.span.start, period.time.start) for period in self.periods if period.time]
        last_period = self.periods[-1]
        if last_period.time:
            duration = last_period.time.end - last_period.time.start
            ticks.append((last_period.span.start + 4 * last_period.span.length, last_period.time.start + 4 * duration))
        (first_position, first_time), (second_position, second_time) = ticks[:2]
        ticks.insert(0, (2 * first_position - second_position, 2 * first_time - second_time))
        positions, minutes = zip(*ticks, strict=True)
        return float(np.interp(position, positions, minutes))


def parse_time_axis(page: Page, days: DayAxis) -> TimeAxis | None:
    """Return the grid's time axis, or None if it has neither time nor period headings."""
    headings = find_time_headings(page, days)
    numbered_headings = find_numbered_headings(page, days)
    if len(headings) >= max(2, len(numbered_headings) / 2):
        range_count = sum(len(find_times(heading.text)) >= 2 for heading in headings)
        if 2 * range_count >= len(headings):
            spans = calculate_bands(page, headings, days.axis.perpendicular, days.span)
            return TimeAxis(tuple(repair_periods(read_period_times(headings, spans), page.text_height)))
        return _create_scale(page, days, headings)
    if len(numbered_headings) < 3:
        return None
    if (parse_period_number(numbered_headings[0].text) or 0) >= MIN_FIRST_HOUR:
        hours = [replace(heading, text=f"{heading.text}:00") for heading in numbered_headings]
        return _create_scale(page, days, [hour for hour in hours if find_times(hour.text)])
    return _create_numbered_axis(page, days, numbered_headings)


def _create_scale(page: Page, days: DayAxis, headings: Sequence[TextLine]) -> TimeAxis | None:
    if len(headings) < 2:
        return None
    is_drawn = has_drawn_blocks(page, days, headings)
    periods = read_scale_periods(page, days, headings, is_drawn=is_drawn)
    return TimeAxis(tuple(periods), is_continuous=is_drawn) if periods else None


def _create_numbered_axis(page: Page, days: DayAxis, headings: Sequence[TextLine]) -> TimeAxis:
    spans = calculate_bands(page, headings, days.axis.perpendicular, days.span)
    key_times = _read_period_key(page, days)
    numbers = [parse_period_number(heading.text) for heading in headings]
    return TimeAxis(
        tuple(Period(span, key_times.get(number or 0), number) for span, number in zip(spans, numbers, strict=True))
    )


def _read_period_key(page: Page, days: DayAxis) -> dict[int, TimeRange]:
    """Return the times that a key outside the grid gives to period numbers, as in "1st: 8.30-9.10"."""
    lines = [line for line in page.lines if not days.span.contains(line.box.get_span(days.axis).center)]
    entries = {
        number: times[:2]
        for row in [*merge_rows(lines), *lines]
        if (match := _PERIOD_KEY_PATTERN.match(row.text))
        and (number := parse_period_number(match[1]))
        and len(times := find_times(row.text[match.end() :])) >= 2
    }
    numbers = sorted(entries)
    return dict(zip(numbers, resolve_ranges([entries[number] for number in numbers]), strict=True))
