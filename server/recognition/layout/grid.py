"""Interprets a page as a grid with weekdays along one axis and times along the other."""

import math
import re
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace

from recognition.geometry import Axis, Box, Span, enclose_boxes
from recognition.layout.blocks import Block, find_blocks
from recognition.layout.cell_text import format_cell_text, split_timed_classes
from recognition.layout.cells import PARAGRAPH_BREAK, Cell, Layout
from recognition.layout.day_axis import DayAxis
from recognition.layout.extents import correct_extents
from recognition.layout.placement import place_block
from recognition.layout.sections import split_sections
from recognition.layout.time_axis import TimeAxis, parse_time_axis
from recognition.page import Page, TextLine, join_text
from recognition.syntax.patterns import CODE
from recognition.syntax.words import has_academic_word

MIN_CHARACTER_CONFIDENCE = 0.95
_ARROW_PATTERN = re.compile(r"\W*[<>\u2190\u2192]\W*")
_ROW_GROUP_PATTERN = re.compile(r"(?:(?:group|gr|batch|sec(?:tion)?)[ .-]*)?([A-H]\d?|G ?-?\d)", re.IGNORECASE)


def detect_grid_layout(page: Page, days: DayAxis) -> Layout:
    cells = [cell for section in split_sections(page, days) for cell in _read_section(page, section)]
    outside_lines = [line for line in page.lines if not any(cell.box.contains_center(line.box) for cell in cells)]
    return Layout(tuple(cells), tuple(outside_lines))


def _read_section(page: Page, days: DayAxis) -> list[Cell]:
    times = parse_time_axis(page, days)
    # Without time headings, day codes are a column of a course list.
    if times is None and any(band.further_weekdays for band in days.bands):
        return []
    time_axis = days.axis.perpendicular
    heading_end = days.heading_box.get_span(time_axis).end
    time_span = _find_body_span(times, time_axis, heading_end)
    day_lines = [line for line in page.lines if days.span.contains(line.box.get_span(days.axis).center)]
    body_lines = [line for line in day_lines if time_span.contains(line.box.get_span(time_axis).center)]
    stub_lines = [line for line in day_lines if heading_end < line.box.get_span(time_axis).center < time_span.start]
    blocks = find_blocks(page, [line for line in body_lines if not _is_stray_mark(line, body_lines)], days, times)
    if times:
        blocks = correct_extents(page, blocks, days, times)
    cells = _merge_subcells(
        [
            cell
            for block in blocks
            for text in split_timed_classes(format_cell_text(block.lines, page.text_height))
            if (cell := _create_cell(block, text, days, times, stub_lines, page.text_height))
        ]
    )
    if times is None and days.axis is Axis.X:
        cells = [_add_row_course(page, cell, days) for cell in cells]
    further_weekdays = {band.weekday: band.further_weekdays for band in days.bands}
    return [replace(cell, weekday=day) for cell in cells for day in (cell.weekday, *further_weekdays[cell.weekday])]


def _find_body_span(times: TimeAxis | None, time_axis: Axis, heading_end: float) -> Span:
    """Return the extent of the cells along `time_axis`, which excludes the day headings even where no rule does."""
    if times is None:
        return Span(heading_end, math.inf)
    # A scrolled calendar shows blocks above its first visible heading.
    margin = times.periods[0].span.length if times.is_continuous and time_axis is Axis.Y else 0
    return Span(max(heading_end, times.span.start - margin), times.span.end)


def _add_row_course(page: Page, cell: Cell, days: DayAxis) -> Cell:
    """Take the subject from the start of the row, in a table with a row for each course and times in its cells."""
    row_lines = [
        line
        for line in page.lines
        if line.box.x.center < days.span.start
        and line.cell.y.contains(cell.box.y.center)
        and line.cell.y.length < 2 * cell.box.y.length
    ]
    text = join_text(row_lines)
    is_course = bool(re.search(CODE, text)) or has_academic_word(text)
    return replace(cell, text=text + PARAGRAPH_BREAK + cell.text, is_single_class=True) if is_course else cell


def _is_stray_mark(line: TextLine, body_lines: Sequence[TextLine]) -> bool:
    """Return whether `line` is a break's vertical label, or an arrowhead or speck read as one character."""
    if line.is_vertical or _ARROW_PATTERN.fullmatch(line.text):
        return True
    if len(line.text) > 1:
        return False
    # A digit ends a name such as "Maths 2", and means nothing on its own.
    surroundings = Box(line.box.x.expand(line.box.y.length / 2), line.box.y.expand(line.box.y.length / 2))
    follows_text = any(
        other.box.x.start < line.box.x.start and surroundings.overlaps(other.box) for other in body_lines
    )
    return (
        line.confidence < MIN_CHARACTER_CONFIDENCE or line.text in ".-:*" or (line.text.isdigit() and not follows_text)
    )


def _create_cell(
    block: Block, text: str, days: DayAxis, times: TimeAxis | None, stub_lines: Sequence[TextLine], text_height: float
) -> Cell | None:
    subrow_label = _find_subrow_label(block, days, stub_lines)
    placement = place_block(block, text, times, subrow_label, text_height)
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
    for cell in sorted(cells, key=lambda cell: cell.box.x.center + cell.box.y.center):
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
