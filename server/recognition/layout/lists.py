"""Interprets a page as a list in which every class states its own time range."""

from collections.abc import Sequence
from dataclasses import replace

from recognition.geometry import group_aligned
from recognition.layout.cells import PARAGRAPH_BREAK, Cell, Layout
from recognition.layout.list_columns import find_list_columns
from recognition.layout.list_records import Anchor, exclude_titles, find_anchors, find_record_spans, split_meetings
from recognition.page import Page, TextLine, enclose_lines
from recognition.syntax.patterns import COURSE_TITLE_PATTERN
from recognition.syntax.weekdays import extract_day_code, parse_day_code_label, parse_weekday_label

MIN_RECORD_COUNT = 2
MAX_COURSE_ROW_TEXT_HEIGHTS = 6


def detect_list_layout(page: Page) -> Layout:
    rows = _find_anchor_rows(page)
    if len(rows) < MIN_RECORD_COUNT:
        return Layout((), page.lines)
    anchors = [row[0] for row in rows]
    anchor_lines = {line for row in rows for anchor in row for line in anchor.source_lines}
    columns = find_list_columns(page, anchors[0].line)
    other_lines = [line for line in page.lines if line not in anchor_lines and line not in columns.heading_lines]
    day_headings = _find_day_headings(page, anchors)
    has_day_headings = sum(bool(parse_weekday_label(line.text)) for line in day_headings) >= 2
    spans = find_record_spans(page, anchors)
    if columns.lacks_course:
        spans = exclude_titles(page, anchors, spans)
    meetings = [
        (meeting, span)
        for row, span in zip(rows, spans, strict=True)
        for anchor in row
        for meeting in split_meetings(anchor)
    ]
    cells: list[Cell] = []
    for anchor, span in meetings:
        lines = [anchor.line, *(line for line in other_lines if span.contains(line.box.y.center))]
        box, confidence = enclose_lines(lines), min(line.confidence for line in lines)
        weekdays, lines = _extract_weekdays(anchor, lines, has_day_headings=has_day_headings)
        if weekdays and not columns.lacks_course:
            lines += [
                line
                for line in other_lines
                if not span.contains(line.box.y.center) and _spans_meetings(line, anchor, page.text_height)
            ]
        text = columns.format_record(lines)
        cells += [
            Cell(weekday, anchor.time, None, text, box, confidence=confidence, is_single_class=True)
            for weekday in weekdays or _find_heading_weekday(anchor, day_headings, page.text_height)
        ]
    outside_lines = [line for line in other_lines if not any(cell.box.contains_center(line.box) for cell in cells)]
    return Layout(tuple(_inherit_course(cell, page) for cell in cells), tuple(outside_lines))


def _find_anchor_rows(page: Page) -> list[list[Anchor]]:
    """Return the meetings in each row. Several ranges in a row belong to a grid, unless each names its days."""
    rows = group_aligned(find_anchors(page), lambda anchor: anchor.line.box.y)
    meeting_rows = [
        [first, *(other for other in others if parse_day_code_label(other.line.text))] for first, *others in rows
    ]
    surplus_count = sum(map(len, rows)) - sum(map(len, meeting_rows))
    return meeting_rows if 2 * surplus_count <= len(rows) else []


def _spans_meetings(line: TextLine, anchor: Anchor, text_height: float) -> bool:
    """Return whether `line` is in a cell of another column that covers all the meetings of one course."""
    is_other_column = not line.cell.x.contains(anchor.line.box.x.center) and not parse_day_code_label(line.text)
    return (
        is_other_column
        and line.cell.y.contains(anchor.line.box.y.center)
        and line.cell.y.length < MAX_COURSE_ROW_TEXT_HEIGHTS * text_height
    )


def _find_day_headings(page: Page, anchors: Sequence[Anchor]) -> list[TextLine]:
    """Return the weekdays that can head records. Those side by side head a grid's columns, or are tabs."""
    rows = group_aligned((line for line in page.lines if _parse_heading(line.text)), lambda line: line.box.y)
    return [line for line, *others in rows if not others and not _heads_grid_row(line, page, anchors)]


def _heads_grid_row(heading: TextLine, page: Page, anchors: Sequence[Anchor]) -> bool:
    """Return whether `heading` is in a ruled row that has further cells but no time range."""
    has_neighbour = any(
        heading.cell.y.contains(line.box.y.center) and line.box.x.center > heading.cell.x.end for line in page.lines
    )
    return has_neighbour and not any(heading.cell.y.contains(anchor.line.box.y.center) for anchor in anchors)


def _inherit_course(cell: Cell, page: Page) -> Cell:
    """Give a meeting that names no course the course above it, as portals list several meetings under one title."""
    if not cell.text.startswith(PARAGRAPH_BREAK):
        return cell
    titles = [
        line for line in page.lines if COURSE_TITLE_PATTERN.match(line.text) and line.box.y.center < cell.box.y.start
    ]
    return replace(cell, text=max(titles, key=lambda title: title.box.y.center).text + cell.text) if titles else cell


def _extract_weekdays(
    anchor: Anchor, lines: list[TextLine], *, has_day_headings: bool
) -> tuple[tuple[int, ...], list[TextLine]]:
    """Return the weekdays that the record itself names, and its other lines."""
    weekdays, text = extract_day_code(anchor.line.text)
    # Under day headings, a lone "T" or "S" is more likely a tutorial or a teacher's initial.
    if len(weekdays) > 1 or (weekdays and not has_day_headings):
        return weekdays, [replace(anchor.line, text=text), *lines[1:]]
    code_lines = [line for line in lines[1:] if parse_day_code_label(line.text)]
    # A weekday on a row of its own is the heading of the records below it.
    own_lines = [
        line
        for line in code_lines
        if not parse_weekday_label(line.text)
        or len(line.text) <= 2
        or any(line.box.y.is_aligned_with(other.box.y) for other in lines if other is not line)
    ]
    weekdays = tuple(sorted({weekday for line in own_lines for weekday in extract_day_code(line.text)[0]}))
    return weekdays, [line for line in lines if line not in code_lines and not parse_weekday_label(line.text)]


def _find_heading_weekday(anchor: Anchor, day_headings: Sequence[TextLine], text_height: float) -> tuple[int, ...]:
    """Return the weekday of the merged cell beside the anchor, or else of the nearest heading above it."""
    box = anchor.line.box
    beside = [
        line for line in day_headings if line.cell.y.contains(box.y.center) and not line.cell.x.contains(box.x.center)
    ]
    above = [line for line in day_headings if line.box.y.center < box.y.center + text_height / 2]
    headings = beside if len(beside) == 1 else above[-1:]
    return tuple(weekday for line in headings for weekday in _parse_heading(line.text))


def _parse_heading(text: str) -> tuple[int, ...]:
    """Return the weekdays of "Monday", "Mon / Wed" or "MWF". Two letters alone are more often someone's initials."""
    weekday = parse_weekday_label(text)
    return (weekday,) if weekday else parse_day_code_label(text) if len(text) > 2 else ()
