"""Groups the text inside a grid into blocks: the lines of one cell, with the area that the cell covers."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import pairwise

from recognition.geometry import Axis, Box, Span, group_aligned
from recognition.layout.day_axis import DayAxis, DayBand
from recognition.layout.time_axis import TimeAxis
from recognition.page import Page, TextLine, enclose_lines, group_by_cell, join_text
from recognition.syntax.times import extract_time_range
from recognition.syntax.words import has_academic_word

MIN_RULED_BOUNDARY_RATIO = 0.5


@dataclass(frozen=True)
class Block:
    """`is_bounded` is False when no rule marks the extent along the time axis, so that only the text does."""

    lines: tuple[TextLine, ...]
    weekday: int
    day_span: Span
    time_span: Span
    is_bounded: bool


def find_blocks(page: Page, lines: Sequence[TextLine], days: DayAxis, times: TimeAxis | None) -> list[Block]:
    axis = days.axis.perpendicular
    is_ruled = times is None or times.is_continuous or _is_ruled(page, axis, times, days.span)
    blocks = []
    for band, cell_lines in (pair for group in group_by_cell(lines) for pair in _assign_days(group, days)):
        cell = _get_smallest_cell(cell_lines)
        cell_span, day_span = cell.get_span(axis), cell.get_span(days.axis).intersect(band.span)
        is_inside = times is None or times.span.expand(times.margin).measure_overlap(cell_span) > 0.8 * cell_span.length
        clusters = _split_clusters(cell_lines, axis, times, page.text_height)
        if is_ruled and is_inside and not _lacks_rules(clusters, cell_span, axis, times, page.text_height):
            blocks.append(Block(tuple(cell_lines), band.weekday, day_span, cell_span, is_bounded=True))
        else:
            blocks += [
                Block(tuple(cluster), band.weekday, day_span, enclose_lines(cluster).get_span(axis), is_bounded=False)
                for cluster in clusters
            ]
    return blocks


def _get_smallest_cell(lines: Sequence[TextLine]) -> Box:
    return min((line.cell for line in lines), key=lambda cell: cell.x.length * cell.y.length)


def _is_ruled(page: Page, axis: Axis, times: TimeAxis, perpendicular_span: Span) -> bool:
    """Return whether rules mark most boundaries between periods, so that a missing rule means a merged cell."""
    coverage = page.rules.measure_coverage(axis, perpendicular_span)
    boundaries = [Span(period.span.end, period.span.end).expand(page.text_height / 3) for period in times.periods[:-1]]
    ruled_count = sum(coverage[boundary.to_slice()].max(initial=0) > 0.25 for boundary in boundaries)
    return bool(ruled_count >= MIN_RULED_BOUNDARY_RATIO * len(boundaries))


def _assign_days(lines: list[TextLine], days: DayAxis) -> list[tuple[DayBand, list[TextLine]]]:
    """Return the lines of each day. A subject in the middle of a cell that spans several days is on all of them."""
    cell_span, text_span = _get_smallest_cell(lines).get_span(days.axis), enclose_lines(lines).get_span(days.axis)
    covered_bands = [band for band in days.bands if cell_span.measure_overlap(band.span) > 0.8 * band.span.length]
    is_centered = abs(text_span.center - cell_span.center) < 0.08 * cell_span.length
    is_one_phrase = len(group_aligned(lines, lambda line: line.box.get_span(days.axis))) == 1 and has_academic_word(
        join_text(lines)
    )
    if 1 < len(covered_bands) < len(days.bands) and is_centered and is_one_phrase:
        return [(band, lines) for band in covered_bands]
    return [
        (band, band_lines)
        for band in days.bands
        if (band_lines := [line for line in lines if band.span.contains(line.box.get_span(days.axis).center)])
    ]


def _split_clusters(
    lines: list[TextLine], axis: Axis, times: TimeAxis | None, text_height: float
) -> list[list[TextLine]]:
    """Split `lines` at the gaps in their text that fall between periods."""
    first_line, *other_lines = sorted(lines, key=lambda line: line.box.get_span(axis).start)
    clusters = [[first_line]]
    for line in other_lines:
        span, previous_span = line.box.get_span(axis), enclose_lines(clusters[-1]).get_span(axis)
        gap = span.start - previous_span.end
        if times is None or (times.is_continuous and axis is Axis.Y):
            is_new_cluster = gap > 0.7 * text_height
        else:
            is_same_period = set(times.select_periods(span)) & set(times.select_periods(previous_span))
            is_new_cluster = gap > (0.3 if axis is Axis.Y else -0.3) * text_height and not is_same_period
        if is_new_cluster:
            clusters.append([])
        clusters[-1].append(line)
    return clusters


def _lacks_rules(
    clusters: list[list[TextLine]], cell_span: Span, axis: Axis, times: TimeAxis | None, text_height: float
) -> bool:
    """Return whether a cell is several cells whose rules are too faint, as opposed to one merged cell."""
    if len(clusters) == 1:
        return False
    if sum(extract_time_range(join_text(cluster))[0] is not None for cluster in clusters) > 1:
        return True
    if times is None or (times.is_continuous and axis is Axis.Y):
        return False
    spans = [enclose_lines(cluster).get_span(axis) for cluster in clusters]
    periods = [period.span for span in spans for period in times.select_periods(span)]
    is_spread = axis is Axis.X or all(later.start - earlier.end > text_height for earlier, later in pairwise(spans))
    if not is_spread or len(periods) != len(spans) or 2 * len(periods) <= len(times.select_periods(cell_span)):
        return False
    # A merged cell may also hold separate notes, but they sit in its corners or across a boundary.
    return all(
        period.expand(0.3 * text_height).measure_overlap(span) >= 0.95 * span.length
        and span.center < period.start + 0.7 * period.length
        for span, period in zip(spans, periods, strict=True)
    )
