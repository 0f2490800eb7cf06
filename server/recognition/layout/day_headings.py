"""Finds the rows and columns of weekday headings."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import median

from rapidfuzz import fuzz

from recognition.geometry import Axis, Box, Span, group_aligned
from recognition.page import Page, TextLine, enclose_lines, group_by_cell, join_text
from recognition.syntax.times import parse_period_number
from recognition.syntax.weekdays import (
    WEEKDAY_NAMES,
    parse_day_code_label,
    parse_day_order,
    parse_weekday_initial,
    parse_weekday_label,
)

MIN_INITIAL_COUNT = 4
MIN_MISREAD_SIMILARITY = 60
# OCR has no context to tell a lone "O" or "I" from a digit.
_LETTERS_BY_DIGIT = str.maketrans("01", "OI")


@dataclass(frozen=True)
class DayHeading:
    """`is_day_order` is True for "Day 1", which is taken as Monday."""

    weekday: int
    line: TextLine
    is_day_order: bool = False
    further_weekdays: tuple[int, ...] = ()


def find_day_heading_runs(page: Page, axis: Axis) -> list[list[DayHeading]]:
    """Return the runs of two or more weekdays that follow one another along `axis`."""
    lines = [*page.lines, *_join_stacked_letters(page)]
    named_headings = [DayHeading(weekday, line) for line in lines if (weekday := parse_weekday_label(line.text))]
    numbered_headings = [DayHeading(number, line, True) for line in lines if (number := parse_day_order(line.text))]
    runs = _split_runs(named_headings + _find_initials(lines, axis), axis) or _split_runs(
        numbered_headings or _find_day_order_column(lines), axis
    )
    runs = [_restore_skipped_days(page, _add_misread_ends(page, run, axis), axis) for run in runs]
    return runs + _find_day_code_runs(page.lines, axis)


def _find_day_code_runs(lines: Sequence[TextLine], axis: Axis) -> list[list[DayHeading]]:
    """Return runs such as MW, TTh, F. They name each weekday once, from Monday, unlike a course list's day column."""
    headings = [
        DayHeading(days[0], line, further_weekdays=days[1:])
        for line in lines
        if (days := parse_day_code_label(line.text))
    ]
    runs = []
    for group in group_aligned(headings, lambda heading: heading.line.box.get_span(axis.perpendicular)):
        group.sort(key=lambda heading: _get_center(heading, axis))
        weekdays = [weekday for heading in group for weekday in (heading.weekday, *heading.further_weekdays)]
        code_count = sum(bool(heading.further_weekdays) for heading in group)
        if code_count >= 2 and len(set(weekdays)) == len(weekdays) and weekdays[0] == 1:
            runs.append(group)
    return runs


def _join_stacked_letters(page: Page) -> list[TextLine]:
    """Return the words that are spelt downwards, one letter to a line."""
    stacks = group_by_cell(line for line in page.lines if len(line.text) == 1)
    return [
        replace(stack[0], text=join_text(stack).translate(_LETTERS_BY_DIGIT), box=enclose_lines(stack))
        for stack in stacks
        if len(stack) >= 3
    ]


def _find_initials(lines: Sequence[TextLine], axis: Axis) -> list[DayHeading]:
    """Return one-letter headings, which count only inside a sequence such as M, T, W, Th, F."""
    candidates = [line for line in lines if parse_weekday_initial(line.text) or parse_weekday_label(line.text)]
    headings = []
    for group in group_aligned(candidates, lambda line: line.box.get_span(axis.perpendicular)):
        group.sort(key=lambda line: line.box.get_span(axis).center)
        for first_weekday in range(7):
            sequence = [DayHeading((first_weekday + index) % 7 + 1, line) for index, line in enumerate(group)]
            initials = [heading for heading in sequence if heading.weekday in parse_weekday_initial(heading.line.text)]
            name_count = sum(heading.weekday == parse_weekday_label(heading.line.text) for heading in sequence)
            if len(initials) >= 2 and len(initials) + name_count == len(group) >= MIN_INITIAL_COUNT:
                headings += initials
    return headings


def _find_day_order_column(lines: Sequence[TextLine]) -> list[DayHeading]:
    """Return the bare numbers that stand in a column headed "Day" or "Day order"."""
    corners = [line for line in lines if re.match(r"(?i)day(?! ?[/&])\b", line.text)]
    return [
        DayHeading(number, line, is_day_order=True)
        for line in lines
        if (number := parse_period_number(line.text))
        and number <= 7
        and any(corner.box.x.is_aligned_with(line.box.x) and corner.box.y.end < line.box.y.center for corner in corners)
    ]


def _split_runs(headings: Sequence[DayHeading], axis: Axis) -> list[list[DayHeading]]:
    runs: list[list[DayHeading]] = []
    for group in group_aligned(headings, lambda heading: heading.line.box.get_span(axis.perpendicular)):
        runs.append([])
        for heading in sorted(group, key=lambda heading: _get_center(heading, axis)):
            weekdays = [earlier.weekday for earlier in runs[-1]]
            # A weekday that returns after others starts a second table.
            if heading.weekday in weekdays and heading.weekday != weekdays[-1]:
                runs.append([])
            runs[-1].append(heading)
    return [_drop_distant_ends(run, axis) for run in runs if len({heading.weekday for heading in run}) >= 2]


def _drop_distant_ends(run: list[DayHeading], axis: Axis) -> list[DayHeading]:
    """Drop a weekday in a title or a note that happens to line up with the headings."""
    if len(run) < 4:
        return run
    pitch = _measure_pitch(run, axis)

    def is_distant(earlier: DayHeading, later: DayHeading) -> bool:
        distance = _get_center(later, axis) - _get_center(earlier, axis)
        is_in_sequence = 1 <= (later.weekday - earlier.weekday) % 7 <= 3
        return distance > (4 if is_in_sequence else 2.5) * pitch

    return run[is_distant(*run[:2]) : len(run) - is_distant(*run[-2:])]


def _get_center(heading: DayHeading, axis: Axis) -> float:
    return heading.line.box.get_span(axis).center


def _measure_pitch(run: Sequence[DayHeading], axis: Axis) -> float:
    return median(
        (_get_center(later, axis) - _get_center(earlier, axis)) / max(1, (later.weekday - earlier.weekday) % 7)
        for earlier, later in pairwise(run)
    )


def _add_misread_ends(page: Page, run: list[DayHeading], axis: Axis) -> list[DayHeading]:
    """Add a first or last day whose heading was not read as a weekday."""
    before, after = _find_outer_heading(page, run, axis, -1), _find_outer_heading(page, run, axis, 1)
    return [heading for heading in (before, *run, after) if heading]


def _find_outer_heading(page: Page, run: list[DayHeading], axis: Axis, direction: int) -> DayHeading | None:
    """Return the day one step beyond `run`, if its label resembles that weekday or its cells repeat the others'."""
    end = run[-1] if direction > 0 else run[0]
    weekday, pitch = (end.weekday + direction - 1) % 7 + 1, _measure_pitch(run, axis)
    if weekday in {heading.weekday for heading in run}:
        return None
    center = _get_center(end, axis) + direction * pitch
    heading_span = end.line.box.get_span(axis.perpendicular)
    band_lines = [line for line in page.lines if abs(line.box.get_span(axis).center - center) < pitch / 2]
    labels = [line for line in band_lines if line.box.get_span(axis.perpendicular).is_aligned_with(heading_span)]
    for label in labels:
        similarity = fuzz.ratio(label.text.lower(), WEEKDAY_NAMES[weekday - 1][: len(label.text)])
        if len(label.text) >= 3 and not label.text.lower().startswith("day") and similarity >= MIN_MISREAD_SIMILARITY:
            return replace(end, weekday=weekday, line=label)
    run_span = Span(_get_center(run[0], axis), _get_center(run[-1], axis)).expand(pitch / 2)
    body_texts = {line.text for line in page.lines if run_span.contains(line.box.get_span(axis).center)}
    repeated_texts = [
        line.text for line in band_lines if line.text in body_texts and re.search(r"[A-Za-z]{2}", line.text)
    ]
    is_day = len(set(repeated_texts)) >= 2 and len(repeated_texts) >= 0.7 * len(band_lines)
    return _create_unread_heading(page, end, weekday, axis, center) if is_day else None


def _create_unread_heading(page: Page, neighbour: DayHeading, weekday: int, axis: Axis, center: float) -> DayHeading:
    span = Span(center, center).expand(page.text_height / 2)
    box = Box.from_spans(axis, span, neighbour.line.box.get_span(axis.perpendicular))
    return replace(neighbour, weekday=weekday, line=TextLine("", box, page.rules.find_cell(box)))


def _restore_skipped_days(page: Page, run: list[DayHeading], axis: Axis) -> list[DayHeading]:
    """Insert a heading wherever the sequence skips a weekday and leaves room for it."""
    pitch = _measure_pitch(run, axis)
    headings = [run[0]]
    for earlier, later in pairwise(run):
        step = (later.weekday - earlier.weekday) % 7
        distance = _get_center(later, axis) - _get_center(earlier, axis)
        ruled_gap = later.line.cell.get_span(axis).start - earlier.line.cell.get_span(axis).end
        is_unruled = ruled_gap < -page.text_height
        has_room = len(run) > 2 and distance > (step - 0.4) * pitch if is_unruled else ruled_gap > page.text_height / 2
        for offset in range(1, step if has_room and step <= 3 else 0):
            center = _get_center(earlier, axis) + distance * offset / step
            weekday = (earlier.weekday + offset - 1) % 7 + 1
            headings.append(_create_unread_heading(page, earlier, weekday, axis, center))
        headings.append(later)
    return headings
