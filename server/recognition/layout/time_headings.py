"""Collects the headings that name times or periods, beside or above the days."""

import re
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise
from statistics import median

from recognition.geometry import Axis, Box, Span, group_aligned
from recognition.layout.day_axis import DayAxis
from recognition.page import Page, TextLine, enclose_lines, group_by_cell, join_text
from recognition.syntax.times import find_times, parse_period_number

_OPEN_RANGE_PATTERN = re.compile(r"(?:-|to)$", re.IGNORECASE)
_RANGE_END_PATTERN = re.compile(r"-|to", re.IGNORECASE)
_FRAGMENT_PATTERN = re.compile(r"(?:[\d\W]|to|[ap]\.?m|noon)+", re.IGNORECASE)
_TIME_ZONE_PATTERN = re.compile(r"GMT|UTC")


def find_time_headings(page: Page, days: DayAxis) -> list[TextLine]:
    """Return one line for each heading that holds a time, in order along the time axis."""
    axis = days.axis.perpendicular
    lines = [part for line in _select_header_lines(page, days) for part in _split_joined_headings(line, axis)]
    timed_lines = _select_fullest_strip([line for line in lines if find_times(line.text)], days, page.text_height)
    if not timed_lines:
        return []
    strip = enclose_lines(timed_lines).get_span(days.axis).expand(1.2 * page.text_height)
    fragments = [
        line
        for line in lines
        if _is_fragment(line)
        and strip.contains(line.box.get_span(days.axis).center)
        and any(timed_line.cell.contains_center(line.box) for timed_line in timed_lines)
    ]
    groups = group_aligned(timed_lines + fragments, lambda line: line.box.get_span(axis))
    headings = _join_wrapped_headings([_merge_lines(group) for group in groups], axis, page.text_height)
    return [heading for heading in headings if find_times(heading.text)]


def find_numbered_headings(page: Page, days: DayAxis) -> list[TextLine]:
    """Return the longest row or column of headings that are bare numbers, in order along the time axis."""
    lines = [line for line in _select_header_lines(page, days) if parse_period_number(line.text) is not None]
    strips = group_aligned(lines, lambda line: line.box.get_span(days.axis))
    strip = max(reversed(strips), key=len, default=[])
    return sorted(strip, key=lambda line: line.box.get_span(days.axis.perpendicular).center)


def _select_header_lines(page: Page, days: DayAxis) -> list[TextLine]:
    axis = days.axis.perpendicular
    return [
        line
        for line in page.lines
        if days.header_start < line.box.get_span(days.axis).center < days.span.start
        and not _TIME_ZONE_PATTERN.search(line.text)
        and line.box.get_span(axis).center > days.heading_box.get_span(axis).end - 0.2 * page.text_height
    ]


def _select_fullest_strip(lines: list[TextLine], days: DayAxis, text_height: float) -> list[TextLine]:
    """Drop stray times, such as a date in the title or the clock in a status bar."""
    strips: list[list[TextLine]] = []
    for group in group_aligned(lines, lambda line: line.box.get_span(days.axis)):
        span = enclose_lines(group).get_span(days.axis)
        if strips and enclose_lines(strips[-1]).get_span(days.axis).measure_overlap(span) > -1.5 * text_height:
            strips[-1] += group
        else:
            strips.append(group)
    return max(reversed(strips), key=len, default=[])


def _is_fragment(line: TextLine) -> bool:
    """Return whether `line` is a piece of a wrapped time, such as "to" or "pm"."""
    is_number = parse_period_number(line.text) is not None and "-" not in line.text
    return bool(_FRAGMENT_PATTERN.fullmatch(line.text)) and not find_times(line.text) and not is_number


def _split_joined_headings(line: TextLine, axis: Axis) -> list[TextLine]:
    """Split a line in which OCR joined the time ranges of neighbouring columns."""
    times = find_times(line.text)
    if axis is Axis.Y or len(times) < 4:
        return [line]
    character_width = line.box.x.length / len(line.text)
    parts = []
    for start, end in zip(times[::2], times[1::2], strict=False):
        span = Span(*(line.box.x.start + character_width * index for index in (start.start_index, end.end_index)))
        parts.append(replace(line, text=line.text[start.start_index : end.end_index], box=Box(span, line.box.y)))
    return parts


def _merge_lines(lines: Sequence[TextLine]) -> TextLine:
    main_line = max(lines, key=lambda line: len(find_times(line.text)))
    confidence = min(line.confidence for line in lines)
    return replace(main_line, text=join_text(lines), box=enclose_lines(lines), confidence=confidence)


def _join_wrapped_headings(headings: list[TextLine], axis: Axis, text_height: float) -> list[TextLine]:
    """Join the start and end of a range that stand on separate lines."""
    cell_sizes = {line: len(group) for group in group_by_cell(headings) for line in group}
    gaps = [
        -earlier.box.get_span(axis).measure_overlap(later.box.get_span(axis)) for earlier, later in pairwise(headings)
    ]
    joined: list[TextLine] = headings[:1]
    for heading, gap in zip(headings[1:], gaps, strict=True):
        previous = joined[-1]
        has_room = len(find_times(previous.text)) + len(find_times(heading.text)) <= 2
        is_same_cell = previous.cell.contains_center(heading.box)
        is_connected = _OPEN_RANGE_PATTERN.search(previous.text) or _RANGE_END_PATTERN.match(heading.text)
        is_close = gap < 0.4 * text_height and gap < median(sorted(gaps)[len(gaps) // 2 :]) - 0.4 * text_height
        is_own_cell = cell_sizes[heading] <= 4 and len(headings) > 4 and gap < 2 * text_height
        if has_room and is_same_cell and (is_close or is_own_cell or (is_connected and gap < text_height)):
            joined[-1] = _merge_lines([previous, heading])
        else:
            joined.append(heading)
    return joined
