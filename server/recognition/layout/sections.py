"""Divides a grid's days into sections, each under its own time headings."""

from dataclasses import replace

from recognition.geometry import Axis, Span, enclose_spans, group_aligned
from recognition.layout.day_axis import DayAxis
from recognition.layout.time_headings import find_numbered_headings, find_time_headings
from recognition.page import Page, TextLine, enclose_lines, group_by_cell, join_text
from recognition.syntax.times import extract_time_range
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
    center = first_band.heading_span.center
    start = max(first_band.span.start, min(2 * center - first_band.span.end, first_band.heading_span.start))
    shrunk_days = replace(days, bands=(replace(first_band, span=Span(start, first_band.span.end)), *days.bands[1:]))
    headings = _find_headings(page, shrunk_days)
    if len(headings) <= 1.5 * len(_find_headings(page, days)) + 1:
        return days
    start = min(start, enclose_lines(headings).get_span(days.axis).end)
    return replace(days, bands=(replace(first_band, span=Span(start, first_band.span.end)), *days.bands[1:]))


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
