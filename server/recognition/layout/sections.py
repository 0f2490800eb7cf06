"""Divides a grid's days into sections, each under its own time headings."""

from dataclasses import replace

from recognition.geometry import Axis, Span, enclose_spans, group_aligned
from recognition.layout.day_axis import DayAxis
from recognition.layout.time_headings import find_numbered_headings, find_time_headings
from recognition.page import Page, TextLine, enclose_lines, group_by_cell, join_text
from recognition.syntax.times import extract_time_range, find_times
from recognition.syntax.words import normalize_key

MIN_HEADER_CELL_COUNT = 3


def split_sections(page: Page, days: DayAxis) -> list[DayAxis]:
    """Start a section at each further row of time headings, as a Friday with other timings has."""
    sections = [_exclude_header(page, days)]
    for header in _find_inner_headers(page, days) if days.axis is Axis.Y else []:
        current = sections.pop()
        earlier_bands = tuple(
            replace(band, span=band.span.intersect(Span(0, header.start)))
            for band in current.bands
            if band.heading_span.center < header.start
        )
        later_bands = current.bands[len(earlier_bands) :]
        if not later_bands:
            return [*sections, replace(current, bands=earlier_bands)]
        first_band = replace(later_bands[0], span=Span(header.end, later_bands[0].span.end))
        sections += [replace(current, bands=earlier_bands)] if earlier_bands else []
        sections.append(replace(current, bands=(first_band, *later_bands[1:]), header_start=header.start))
    return sections


def _exclude_header(page: Page, days: DayAxis) -> DayAxis:
    """Shrink a first day that reaches over the time headings because no rule separates them."""
    first_band = days.bands[0]
    heading_count = len(_find_headings(page, days))
    symmetric_start = 2 * first_band.heading_span.center - first_band.span.end
    for start in sorted([symmetric_start, first_band.heading_span.start]):
        headings = _find_headings(page, _move_start(days, start)) if start > first_band.span.start else []
        # Times inside the first day's cells reach its heading, and the other days have them too.
        if len(headings) > 1.5 * heading_count + 1 and not _are_class_times(page, headings, days):
            return _move_start(days, min(start, enclose_lines(headings).get_span(days.axis).end))
    return days


def _are_class_times(page: Page, headings: list[TextLine], days: DayAxis) -> bool:
    later_days = Span(days.bands[0].span.end, days.span.end)
    later_time_count = sum(
        later_days.contains(line.box.get_span(days.axis).center) and bool(find_times(line.text)) for line in page.lines
    )
    span = enclose_lines(headings).get_span(days.axis)
    return (
        later_time_count >= len(headings) and span.measure_overlap(days.bands[0].heading_span) > -page.text_height / 2
    )


def _move_start(days: DayAxis, start: float) -> DayAxis:
    first_band, *other_bands = days.bands
    return replace(days, bands=(replace(first_band, span=Span(start, first_band.span.end)), *other_bands))


def _find_headings(page: Page, days: DayAxis) -> list[TextLine]:
    return max(find_time_headings(page, days), find_numbered_headings(page, days), key=len)


def _find_inner_headers(page: Page, days: DayAxis) -> list[Span]:
    """Return the ruled rows among the days whose cells hold a time range and nothing else."""
    cells = group_by_cell(line for line in page.lines if days.span.contains(line.box.y.center))
    time_cells = [lines[0].cell for lines in cells if _is_bare_range(join_text(lines))]
    rows = group_aligned(time_cells, lambda cell: cell.y)
    return [enclose_spans(cell.y for cell in row) for row in rows if len(row) >= MIN_HEADER_CELL_COUNT]


def _is_bare_range(text: str) -> bool:
    time_range, remaining_text = extract_time_range(text)
    return time_range is not None and len(normalize_key(remaining_text)) <= 1
