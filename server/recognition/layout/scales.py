"""Periods whose headings give only a start time, as on a calendar's scale."""

from collections.abc import Sequence
from itertools import pairwise
from statistics import median, median_high

import numpy as np

from recognition.geometry import Axis, Span
from recognition.layout.bands import calculate_bands
from recognition.layout.day_axis import DayAxis
from recognition.layout.periods import Period
from recognition.page import Page, TextLine
from recognition.syntax.times import TimeRange, find_times, resolve_times


def has_drawn_blocks(page: Page, days: DayAxis, headings: Sequence[TextLine]) -> bool:
    """Return whether any rule or fill marks a time. Without one, the headings label plain rows or columns."""
    axis = days.axis.perpendicular
    scale_span = Span(headings[0].box.get_span(axis).center, headings[-1].box.get_span(axis).center)
    return any(
        scale_span.contains(position)
        for band in days.bands
        for position in page.rules.find_positions(axis, band.span, 0.5)
    )


def read_scale_periods(page: Page, days: DayAxis, headings: Sequence[TextLine], *, is_drawn: bool) -> list[Period]:
    """Return a period from each of two or more `headings` to the next, or none if their times do not ascend."""
    times = resolve_times([find_times(heading.text)[0] for heading in headings])
    spans = calculate_bands(page, headings, days.axis.perpendicular, days.span)
    positions = _find_tick_positions(page, days, headings) if is_drawn else [span.start for span in spans]
    ticks = _smooth_ticks(_select_ascending_ticks(list(zip(positions, times, strict=True))), page.text_height)
    if len(ticks) < 2:
        return []
    position, time = ticks[-1]
    usual_length = median(later - earlier for (earlier, _), (later, _) in pairwise(ticks))
    usual_duration = median_high(later - earlier for (_, earlier), (_, later) in pairwise(ticks))
    last_cell = headings[-1].cell.get_span(days.axis.perpendicular)
    is_last_ruled = (
        abs(last_cell.start - position) < page.text_height / 2 and 0.4 < last_cell.length / usual_length < 2.5
    )
    ticks.append((last_cell.end if is_last_ruled else position + usual_length, time + usual_duration))
    return [Period(Span(start, end), TimeRange(first, last)) for (start, first), (end, last) in pairwise(ticks)]


def _find_tick_positions(page: Page, days: DayAxis, headings: Sequence[TextLine]) -> list[float]:
    """Return where each heading's time begins: at the start of its cell, or at the grid line beside it."""
    axis = days.axis.perpendicular
    spans = [heading.box.get_span(axis) for heading in headings]
    if len(spans) < 2:
        return [span.center for span in spans]
    pitch = median(later.center - earlier.center for earlier, later in pairwise(spans))
    cells = [heading.cell.get_span(axis) for heading in headings]
    if median(cell.length for cell in cells) < 1.2 * pitch:
        offsets = [
            cell.start - span.center if cell.length < 2.2 * pitch else None
            for cell, span in zip(cells, spans, strict=True)
        ]
    else:
        rules = page.rules.find_positions(axis, days.span, min_coverage=0.45)
        offsets = [_find_rule_offset(rules, span, pitch) for span in spans]
    known_offsets = [offset for offset in offsets if offset is not None]
    if 3 * len(known_offsets) < len(offsets):
        return [span.center for span in spans]
    usual_offset = median(known_offsets)
    tolerance = 0.25 * page.text_height if axis is Axis.Y else pitch
    return [
        span.center + (offset if offset is not None and abs(offset - usual_offset) < tolerance else usual_offset)
        for span, offset in zip(spans, offsets, strict=True)
    ]


def _find_rule_offset(rules: Sequence[float], heading_span: Span, pitch: float) -> float | None:
    offsets = [rule - heading_span.center for rule in rules]
    return min((offset for offset in offsets if -0.7 * pitch < offset < 0.3 * pitch), key=abs, default=None)


def _select_ascending_ticks(ticks: list[tuple[float, int]]) -> list[tuple[float, int]]:
    """Return the longest subsequence whose positions and times both ascend, which leaves out misread headings."""
    chains: list[list[tuple[float, int]]] = []
    for position, time in ticks:
        earlier_chains = [chain for chain in chains if chain[-1][0] < position and chain[-1][1] < time]
        chains.append([*max(earlier_chains, key=len, default=[]), (position, time)])
    return max(chains, key=len, default=[])


def _smooth_ticks(ticks: list[tuple[float, int]], text_height: float) -> list[tuple[float, int]]:
    """Move the ticks of an even scale onto their regression line. Those of an uneven scale stay."""
    if len(ticks) < 4:
        return ticks
    positions, times = np.array(ticks).T
    fitted_positions = np.polyval(np.polyfit(times, positions, 1), times)
    is_even = np.abs(fitted_positions - positions).max() < 0.3 * text_height
    return (
        [(float(position), time) for position, (_, time) in zip(fitted_positions, ticks, strict=True)]
        if is_even
        else ticks
    )
