"""Divides an axis into bands, one row or column for each heading."""

from collections.abc import Sequence
from itertools import pairwise
from statistics import median

from recognition.geometry import Axis, Span, enclose_spans
from recognition.page import Page, TextLine

MIN_BOUNDARY_COVERAGE = 0.4


def calculate_bands(page: Page, headings: Sequence[TextLine], axis: Axis, body_span: Span) -> list[Span]:
    """Return a span on `axis` for each of two or more ordered `headings`. `body_span` is the grid's other extent."""
    inner_edges = [_find_edges_between(page, earlier, later, axis, body_span) for earlier, later in pairwise(headings)]
    centers = [heading.box.get_span(axis).center for heading in headings]
    pitch = median(later - earlier for earlier, later in pairwise(centers))
    start, end = headings[0].cell.get_span(axis).start, headings[-1].cell.get_span(axis).end
    ruled_count = sum(
        earlier.cell.get_span(axis).end < later.box.get_span(axis).center for earlier, later in pairwise(headings)
    )
    # A cell edge further out than this is the page's edge or belongs to something else.
    max_reach = pitch * (2.5 if 2 * ruled_count >= len(inner_edges) else 1)
    if centers[0] - start > max_reach:
        start = centers[0] - min(pitch, 2 * (inner_edges[0][0] - centers[0])) / 2
    if end - centers[-1] > max_reach:
        end = max(inner_edges[-1][1] + pitch, 2 * centers[-1] - inner_edges[-1][1])
    starts = [start, *(later_start for _, later_start in inner_edges)]
    ends = [*(earlier_end for earlier_end, _ in inner_edges), end]
    return [Span(*edges) for edges in zip(starts, ends, strict=True)]


def _find_edges_between(
    page: Page, earlier: TextLine, later: TextLine, axis: Axis, body_span: Span
) -> tuple[float, float]:
    """Return where the band of `earlier` ends and where that of `later` starts."""
    gap = Span(earlier.box.get_span(axis).center, later.box.get_span(axis).center)
    earlier_end, later_start = earlier.cell.get_span(axis).end, later.cell.get_span(axis).start
    if gap.contains(earlier_end) and gap.contains(later_start):
        return earlier_end, max(earlier_end, later_start)
    body_rules = list(filter(gap.contains, page.rules.find_positions(axis, body_span, MIN_BOUNDARY_COVERAGE)))
    if body_rules:
        boundary = min(body_rules, key=lambda position: abs(position - gap.center))
    else:
        boundary = find_gutter(page, gap, axis, body_span)
    return boundary, boundary


def find_gutter(page: Page, gap: Span, axis: Axis, body_span: Span) -> float:
    """Return the position nearest the middle of `gap` in its widest strip without text."""
    spans = [
        line.box.get_span(axis)
        for line in page.lines
        if body_span.contains(line.box.get_span(axis.perpendicular).center)
    ]
    occupied = [Span(gap.start, gap.start)]
    for span in sorted((span for span in spans if span.measure_overlap(gap) > 0), key=lambda span: span.start):
        if span.start <= occupied[-1].end:
            occupied[-1] = enclose_spans([occupied[-1], span])
        else:
            occupied.append(span)
    gutters = [Span(earlier.end, later.start) for earlier, later in pairwise([*occupied, Span(gap.end, gap.end)])]
    widest = max(gutters, key=lambda gutter: gutter.length)
    return min(max(gap.center, widest.start), widest.end) if widest.length > 0 else gap.center
