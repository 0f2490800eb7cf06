"""Finds the row or column of weekday headings."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from itertools import pairwise
from statistics import median

from recognition.geometry import Axis, Box, Span, enclose_boxes, enclose_spans, group_aligned
from recognition.layout.bands import calculate_bands
from recognition.page import Page, TextLine, enclose_lines, group_by_cell, join_text
from recognition.syntax.weekdays import parse_day_order, parse_weekday_initial, parse_weekday_label

MIN_INITIAL_COUNT = 4


@dataclass(frozen=True)
class DayBand:
    weekday: int
    span: Span


@dataclass(frozen=True)
class DayAxis:
    """Days follow one another along `axis`. `is_uncertain` is True when headings number the days without naming them."""

    axis: Axis
    bands: tuple[DayBand, ...]
    heading_box: Box
    is_uncertain: bool

    @property
    def span(self) -> Span:
        return enclose_spans(band.span for band in self.bands)


@dataclass(frozen=True)
class _Heading:
    weekday: int
    line: TextLine


def find_day_axes(page: Page) -> list[DayAxis]:
    """Return every aligned run of weekday headings."""
    lines = [*page.lines, *_join_stacked_letters(page)]
    named_headings = [_Heading(weekday, line) for line in lines if (weekday := parse_weekday_label(line.text))]
    numbered_headings = [_Heading(number, line) for line in lines if (number := parse_day_order(line.text))]
    day_axes = []
    for axis in Axis:
        named_runs = _find_runs(named_headings + _find_initials(lines, axis), axis)
        day_axes += [_create_day_axis(page, run, axis, is_uncertain=False) for run in named_runs]
        day_axes += [
            _create_day_axis(page, run, axis, is_uncertain=True) for run in _find_runs(numbered_headings, axis)
        ]
    return day_axes


def _join_stacked_letters(page: Page) -> list[TextLine]:
    """Return the words that are spelt downwards, one letter to a line."""
    stacks = group_by_cell(line for line in page.lines if len(line.text) == 1)
    return [replace(stack[0], text=join_text(stack), box=enclose_lines(stack)) for stack in stacks if len(stack) >= 3]


def _find_initials(lines: Sequence[TextLine], axis: Axis) -> list[_Heading]:
    """Return one-letter headings, which count only inside a sequence such as M, T, W, Th, F."""
    candidates = [line for line in lines if parse_weekday_initial(line.text) or parse_weekday_label(line.text)]
    headings = []
    for group in group_aligned(candidates, lambda line: line.box.get_span(axis.perpendicular)):
        group.sort(key=lambda line: line.box.get_span(axis).center)
        for first_weekday in range(7):
            sequence = [_Heading((first_weekday + index) % 7 + 1, line) for index, line in enumerate(group)]
            initials = [heading for heading in sequence if heading.weekday in parse_weekday_initial(heading.line.text)]
            name_count = sum(heading.weekday == parse_weekday_label(heading.line.text) for heading in sequence)
            if len(initials) + name_count == len(group) >= MIN_INITIAL_COUNT:
                headings += initials
    return headings


def _find_runs(headings: Sequence[_Heading], axis: Axis) -> list[list[_Heading]]:
    runs: list[list[_Heading]] = []
    for group in group_aligned(headings, lambda heading: heading.line.box.get_span(axis.perpendicular)):
        runs.append([])
        for heading in sorted(group, key=lambda heading: heading.line.box.get_span(axis).center):
            # A weekday that returns after others starts a second table.
            if heading.weekday in {earlier.weekday for earlier in runs[-1]} - {
                earlier.weekday for earlier in runs[-1][-1:]
            }:
                runs.append([])
            runs[-1].append(heading)
    runs = [_drop_stray_initial(run, axis) for run in runs]
    return [run for run in runs if len({heading.weekday for heading in run}) >= 2]


def _drop_stray_initial(run: list[_Heading], axis: Axis) -> list[_Heading]:
    """Drop a last heading such as the "S." of "S. No." that follows weekdays written as words."""
    is_stray = len(run) > 2 and len(run[-1].line.text.strip(".")) < 3 <= min(
        len(heading.line.text) for heading in run[:-1]
    )
    return run[:-1] if is_stray else run


def _create_day_axis(page: Page, run: list[_Heading], axis: Axis, *, is_uncertain: bool) -> DayAxis:
    heading_box = enclose_boxes(heading.line.box for heading in run)
    headings = _restore_unread_headings(page, run, axis, heading_box)
    heading_span = heading_box.get_span(axis.perpendicular)
    body_span = Span(heading_span.start, heading_span.end + 15 * page.text_height)
    spans = calculate_bands(page, [heading.line for heading in headings], axis, body_span)
    # A heading may fill only the first of its day's rows or columns.
    spans = [*(Span(span.start, following.start) for span, following in pairwise(spans)), spans[-1]]
    bands = tuple(DayBand(heading.weekday, span) for heading, span in zip(headings, spans, strict=True))
    return DayAxis(axis, bands, heading_box, is_uncertain)


def _restore_unread_headings(page: Page, run: list[_Heading], axis: Axis, heading_box: Box) -> list[_Heading]:
    """Insert a heading wherever the sequence skips a weekday and leaves room for it."""
    centers = [heading.line.box.get_span(axis).center for heading in run]
    steps = [(later.weekday - earlier.weekday) % 7 for earlier, later in pairwise(run)]
    pitch = median((end - start) / step for (start, end), step in zip(pairwise(centers), steps, strict=True) if step)
    headings = [run[0]]
    for (earlier, later), step, (start, end) in zip(pairwise(run), steps, pairwise(centers), strict=True):
        ruled_gap = later.line.cell.get_span(axis).start - earlier.line.cell.get_span(axis).end
        has_room = ruled_gap > page.text_height or (
            ruled_gap < -page.text_height and 1 in steps and end - start > (step - 0.4) * pitch
        )
        for offset in range(1, step if has_room and step <= 3 else 0):
            center = start + (end - start) * offset / step
            span = Span(center, center).expand(page.text_height / 2)
            box = Box.from_spans(axis, span, heading_box.get_span(axis.perpendicular))
            headings.append(
                _Heading((earlier.weekday + offset - 1) % 7 + 1, TextLine("", box, page.rules.find_cell(box)))
            )
        headings.append(later)
    return headings
