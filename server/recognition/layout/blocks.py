"""Groups the text inside a grid into blocks: the lines of one cell, with the area that the cell covers."""

from collections.abc import Sequence
from dataclasses import dataclass

from recognition.geometry import Axis, Box, Span, enclose_spans
from recognition.layout.day_axis import DayAxis, DayBand
from recognition.layout.time_axis import TimeAxis
from recognition.page import Page, TextLine, enclose_lines, group_by_cell
from recognition.syntax.times import extract_time_range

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
    time_axis = days.axis.perpendicular
    is_time_ruled = (
        times is None
        or times.is_continuous
        or _is_ruled(page, time_axis, [period.span for period in times.periods], days.span)
    )
    blocks = []
    for cell_lines in group_by_cell(lines):
        cell = min((line.cell for line in cell_lines), key=lambda box: box.x.length * box.y.length)
        cell_span = cell.get_span(time_axis)
        is_bounded = is_time_ruled and (times is None or cell_span.length < times.span.length + 2 * page.text_height)
        for band, band_lines in _assign_days(cell_lines, cell, days):
            day_span = cell.get_span(days.axis).intersect(band.span)
            clusters = _split_clusters(band_lines, time_axis, times, page.text_height, is_bounded=is_bounded)
            if is_bounded and len(clusters) == 1:
                blocks.append(Block(tuple(band_lines), band.weekday, day_span, cell_span, is_bounded=True))
                continue
            for cluster in clusters:
                text_span = enclose_lines(cluster).get_span(time_axis)
                blocks.append(Block(tuple(cluster), band.weekday, day_span, text_span, is_bounded=False))
    return blocks


def _is_ruled(page: Page, axis: Axis, spans: Sequence[Span], perpendicular_span: Span) -> bool:
    """Return whether rules mark most boundaries between `spans`, so that a missing rule means a merged cell."""
    coverage = page.rules.measure_coverage(axis, perpendicular_span)
    boundaries = [Span(span.end, span.end).expand(page.text_height / 3) for span in spans[:-1]]
    ruled_count = sum(coverage[boundary.to_slice()].max(initial=0) > 0.25 for boundary in boundaries)
    return bool(ruled_count >= MIN_RULED_BOUNDARY_RATIO * len(boundaries))


def _assign_days(lines: list[TextLine], cell: Box, days: DayAxis) -> list[tuple[DayBand, list[TextLine]]]:
    return [
        (band, band_lines)
        for band in days.bands
        if (band_lines := [line for line in lines if band.span.contains(line.box.get_span(days.axis).center)])
    ]


def _split_clusters(
    lines: list[TextLine], axis: Axis, times: TimeAxis | None, text_height: float, *, is_bounded: bool
) -> list[list[TextLine]]:
    """Split `lines` where a gap in the text falls on a boundary between periods that has no rule."""
    min_gap = text_height * ((1.5 if is_bounded else 0) if axis is Axis.Y else (0.8 if is_bounded else -0.3))
    clusters: list[list[TextLine]] = []
    for line in sorted(lines, key=lambda line: line.box.get_span(axis).start):
        span = line.box.get_span(axis)
        previous_span = enclose_spans(member.box.get_span(axis) for member in clusters[-1]) if clusters else None
        if previous_span is None:
            clusters.append([line])
            continue
        gap = span.start - previous_span.end
        if times is None or (times.is_continuous and axis is Axis.Y):
            is_new_cluster = gap > max(min_gap, 0.6 * text_height) and (not is_bounded or _count_ranges(lines) > 1)
        else:
            is_new_cluster = gap > min_gap and not set(times.select_periods(span)) & set(
                times.select_periods(previous_span)
            )
        if is_new_cluster:
            clusters.append([line])
        else:
            clusters[-1].append(line)
    return clusters


def _count_ranges(lines: Sequence[TextLine]) -> int:
    return sum(extract_time_range(line.text)[0] is not None for line in lines)
