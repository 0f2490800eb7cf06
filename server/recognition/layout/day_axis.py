"""Divides a grid into its weekdays."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise
from statistics import median_low

from recognition.geometry import Axis, Box, Span, enclose_spans
from recognition.layout.bands import calculate_bands
from recognition.layout.day_headings import DayHeading, find_day_heading_runs
from recognition.page import Page, enclose_lines


@dataclass(frozen=True)
class DayBand:
    """`further_weekdays` have the same classes as `weekday`, as under the heading "MWF"."""

    weekday: int
    span: Span
    heading_span: Span
    further_weekdays: tuple[int, ...] = ()


@dataclass(frozen=True)
class DayAxis:
    """Days follow one another along `axis`. `is_uncertain` is True when the headings only number the days."""

    axis: Axis
    bands: tuple[DayBand, ...]
    heading_box: Box
    is_uncertain: bool
    # The time headings of these days lie on `axis` between this position and the first day.
    header_start: float = 0

    @property
    def span(self) -> Span:
        return enclose_spans(band.span for band in self.bands)


def find_day_axes(page: Page) -> list[DayAxis]:
    """Return an axis for every aligned run of weekday headings."""
    return [_create_day_axis(page, run, axis) for axis in Axis for run in find_day_heading_runs(page, axis)]


def _create_day_axis(page: Page, headings: Sequence[DayHeading], axis: Axis) -> DayAxis:
    heading_box = enclose_lines(heading.line for heading in headings)
    heading_span = heading_box.get_span(axis.perpendicular)
    body_span = Span(heading_span.start, heading_span.end + 15 * page.text_height)
    spans = calculate_bands(page, [heading.line for heading in headings], axis, body_span)
    bands = tuple(
        DayBand(heading.weekday, span, heading.line.box.get_span(axis), heading.further_weekdays)
        for heading, span in zip(headings, _close_gaps(spans, page.text_height), strict=True)
    )
    return DayAxis(axis, bands, heading_box, is_uncertain=any(heading.is_day_order for heading in headings))


def _close_gaps(spans: Sequence[Span], text_height: float) -> list[Span]:
    """Extend each span to the next, because a heading may fill only the first of its day's rows or columns."""
    usual_gap = median_low(later.start - earlier.end for earlier, later in pairwise(spans))
    last_span = Span(spans[-1].start, spans[-1].end + (usual_gap if usual_gap > text_height / 2 else 0))
    return [*(Span(span.start, following.start) for span, following in pairwise(spans)), last_span]
