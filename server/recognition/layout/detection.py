"""Proposes the interpretations of a page."""

import math
from collections.abc import Sequence
from dataclasses import replace
from itertools import pairwise

from recognition.geometry import Axis, Span, group_aligned
from recognition.layout.bands import find_gutter
from recognition.layout.cells import Layout
from recognition.layout.day_axis import DayAxis, find_day_axes
from recognition.layout.grid import detect_grid_layout
from recognition.layout.lists import detect_list_layout
from recognition.layout.time_headings import find_time_headings
from recognition.page import Page, enclose_lines
from recognition.syntax.weekdays import parse_weekday_label


def detect_layouts(page: Page) -> list[Layout]:
    """Return a grid for each run of weekday headings, the page as one list, and the page as lists side by side."""
    axes = find_day_axes(page)
    grids = [detect_grid_layout(page, _exclude_earlier_grids(page, days, axes)) for days in axes]
    panel_cells = tuple(cell for panel in _split_panels(page) for cell in detect_list_layout(panel).cells)
    return [*grids, detect_list_layout(page), Layout(panel_cells, ())]


def _exclude_earlier_grids(page: Page, days: DayAxis, axes: Sequence[DayAxis]) -> DayAxis:
    """Give a second grid its own time headings, if it has some, as an afternoon table under a morning one does."""
    earlier_ends = [other.span.end for other in axes if other.axis is days.axis and other.span.end < days.span.start]
    if not earlier_ends:
        return days
    separate_days = replace(days, header_start=max(earlier_ends))
    return separate_days if len(find_time_headings(page, separate_days)) >= 2 else days


def _split_panels(page: Page) -> list[Page]:
    """Split a page whose weekdays head panels in several rows and columns into those columns."""
    day_lines = [line for line in page.lines if len(line.text) > 2 and parse_weekday_label(line.text)]
    columns = group_aligned(day_lines, lambda line: line.box.x)
    if len(columns) < 2 or len(columns[0]) < 2:
        return []
    body_span = Span(enclose_lines(day_lines).y.start, math.inf)
    gaps = [Span(earlier[0].box.x.center, later[0].box.x.center) for earlier, later in pairwise(columns)]
    edges = [0, *(find_gutter(page, gap, Axis.X, body_span) for gap in gaps), math.inf]
    return [
        replace(page, lines=tuple(line for line in page.lines if start <= line.box.x.center < end))
        for start, end in pairwise(edges)
    ]
