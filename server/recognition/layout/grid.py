"""Interprets a page as a grid with weekdays along one axis and times along the other."""

import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from recognition.geometry import Box, Span, enclose_boxes
from recognition.layout.blocks import Block, find_blocks
from recognition.layout.cells import PARAGRAPH_BREAK, Cell, Layout
from recognition.layout.day_axis import DayAxis
from recognition.layout.placement import place_block
from recognition.layout.time_axis import TimeAxis, parse_time_axis
from recognition.page import Page, TextLine, merge_rows

MIN_CHARACTER_CONFIDENCE = 0.95
LARGE_PRINT_RATIO = 1.6
_ROW_GROUP_PATTERN = re.compile(r"(?:(?:group|gr|batch|sec(?:tion)?)[ .-]*)?([A-H]\d?|G ?-?\d)", re.IGNORECASE)


def detect_grid_layout(page: Page, days: DayAxis) -> Layout:
    times = parse_time_axis(page, days)
    time_axis = days.axis.perpendicular
    heading_end = days.heading_box.get_span(time_axis).end
    day_lines = [
        line
        for line in page.lines
        if days.span.contains(line.box.get_span(days.axis).center) and line.box.get_span(time_axis).center > heading_end
    ]
    time_span = times.span if times else Span(heading_end, float("inf"))
    if times and times.is_continuous:
        time_span = Span(time_span.start - times.periods[0].span.length * (time_axis.value == "y"), time_span.end)
    body_lines = [line for line in day_lines if time_span.contains(line.box.get_span(time_axis).center)]
    stub_lines = [line for line in day_lines if line.box.get_span(time_axis).center < time_span.start]
    blocks = find_blocks(page, [line for line in body_lines if not _is_stray_mark(line)], days, times)
    cells = [cell for block in blocks if (cell := _create_cell(block, days, times, stub_lines, page.text_height))]
    outside_lines = tuple(line for line in page.lines if line not in body_lines)
    return Layout(tuple(_merge_subcells(cells)), outside_lines)


def _is_stray_mark(line: TextLine) -> bool:
    """Return whether `line` is a break's vertical label, or an arrowhead or speck read as one character."""
    is_speck = len(line.text) == 1 and (line.confidence < MIN_CHARACTER_CONFIDENCE or line.text in ".-:*<>")
    return line.is_vertical or is_speck


def _create_cell(
    block: Block, days: DayAxis, times: TimeAxis | None, stub_lines: Sequence[TextLine], text_height: float
) -> Cell | None:
    subrow_label = _find_subrow_label(block, days, stub_lines)
    placement = place_block(block, _join_rows(block.lines, text_height), times, subrow_label, text_height)
    if placement is None:
        return None
    group_match = _ROW_GROUP_PATTERN.fullmatch(subrow_label)
    return Cell(
        weekday=block.weekday,
        time=placement.time,
        period=placement.period,
        text=placement.text,
        box=Box.from_spans(days.axis, block.day_span, block.time_span),
        group=group_match[1] if group_match else None,
        confidence=min(line.confidence for line in block.lines),
        is_placement_uncertain=placement.is_uncertain or days.is_uncertain,
    )


def _join_rows(lines: Sequence[TextLine], text_height: float) -> str:
    """Return the text in reading order, except that print much larger than the rest leads, as the subject."""
    *smaller_lines, largest_line = sorted(lines, key=lambda line: line.box.y.length)
    if smaller_lines and largest_line.box.y.length > LARGE_PRINT_RATIO * smaller_lines[-1].box.y.length:
        return largest_line.text + PARAGRAPH_BREAK + _join_rows(smaller_lines, text_height)
    rows = merge_rows(lines)
    text = rows[0].text
    for previous, row in pairwise(rows):
        text += (PARAGRAPH_BREAK if row.box.y.start - previous.box.y.end > 0.8 * text_height else "\n") + row.text
    return text


def _find_subrow_label(block: Block, days: DayAxis, stub_lines: Sequence[TextLine]) -> str:
    """Return the label of the part of a day's row that `block` occupies, or "" if it spans all parts."""
    day_labels = [
        line
        for band in days.bands
        if band.span.contains(block.day_span.center)
        for line in stub_lines
        if band.span.contains(line.box.get_span(days.axis).center)
        and line.cell.get_span(days.axis).length < 0.75 * band.span.length
    ]
    labels = [line.text for line in day_labels if block.day_span.contains(line.box.get_span(days.axis).center)]
    return labels[0] if len(labels) == 1 else ""


def _merge_subcells(cells: Sequence[Cell]) -> list[Cell]:
    """Merge the cells of one weekday and time, because a room or a teacher may have a ruled cell of its own."""
    cells_by_key: dict[object, list[Cell]] = defaultdict(list)
    for cell in sorted(cells, key=lambda cell: cell.box.x.start + cell.box.y.start):
        cells_by_key[cell.weekday, cell.time, cell.period, cell.group].append(cell)
    return [
        replace(
            subcells[0],
            text=PARAGRAPH_BREAK.join(cell.text for cell in subcells),
            box=enclose_boxes(cell.box for cell in subcells),
            confidence=min(cell.confidence for cell in subcells),
        )
        for subcells in cells_by_key.values()
    ]
