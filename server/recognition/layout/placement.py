"""Gives a block its time, from its own text or from its position on the time axis."""

from dataclasses import dataclass, replace
from itertools import pairwise

from recognition.layout.blocks import Block
from recognition.layout.periods import Period
from recognition.layout.time_axis import TimeAxis
from recognition.syntax.times import NOON, TimeRange, extract_start_time, extract_time_range

ROUNDING_MINUTES = 5
MAX_SNAP_MINUTES = 7
MAX_START_DIFFERENCE_MINUTES = 180


@dataclass(frozen=True)
class Placement:
    """`text` is the block's text without the time."""

    time: TimeRange | None
    period: int | None
    text: str
    is_uncertain: bool = False


def place_block(
    block: Block, text: str, times: TimeAxis | None, subrow_label: str, text_height: float
) -> Placement | None:
    """Return the placement of `block`, or None if it has no time. A time in `text` wins over the axis."""
    position = _place_by_position(block, text, times, subrow_label, text_height) if times else None
    axis_time = position.time if position else None
    written_time, remaining_text = extract_time_range(text)
    if written_time:
        offset = _find_meridiem_offset(written_time.start, axis_time)
        return Placement(TimeRange(written_time.start + offset, written_time.end + offset), None, remaining_text)
    written_start, remaining_text = extract_start_time(text)
    if position and axis_time and written_start is not None:
        start = written_start + _find_meridiem_offset(written_start, axis_time)
        if abs(start - axis_time.start) <= 60:
            is_on_scale = times is not None and times.is_continuous and abs(start - axis_time.start) > ROUNDING_MINUTES
            end = axis_time.end + (start - axis_time.start if is_on_scale else 0)
            return replace(position, time=TimeRange(start, end), text=remaining_text)
    return position


def _find_meridiem_offset(start: int, axis_time: TimeRange | None) -> int:
    """Return the shift by half a day, if any, that puts `start` beside the time on the axis."""
    offsets = (
        offset
        for offset in (-NOON, NOON)
        if axis_time and abs(start + offset - axis_time.start) < MAX_START_DIFFERENCE_MINUTES
    )
    return next(offsets, 0)


def _place_by_position(
    block: Block, text: str, times: TimeAxis, subrow_label: str, text_height: float
) -> Placement | None:
    if times.is_continuous and block.is_bounded:
        start, end = (_read_scale(times, edge, text_height) for edge in (block.time_span.start, block.time_span.end))
        return Placement(
            TimeRange(start, end), None, text, is_uncertain=start < times.interpolate_time(times.span.start)
        )
    straddled_periods = [] if block.is_bounded or times.is_continuous else _find_straddled_periods(block, times)
    periods = straddled_periods or times.select_periods(block.time_span)
    if not periods:
        return None
    first, last = periods[0], periods[-1]
    if not first.time or not last.time:
        return Placement(None, first.number, text, is_uncertain=True)
    if subrow_label.lower().startswith(("lab", "prac")) and first.alternate_time and last.alternate_time:
        return Placement(TimeRange(first.alternate_time.start, last.alternate_time.end), None, text)
    is_uncertain = first.is_inferred or last.is_inferred or times.is_continuous or bool(straddled_periods)
    return Placement(TimeRange(first.time.start, last.time.end), None, text, is_uncertain)


def _find_straddled_periods(block: Block, times: TimeAxis) -> list[Period]:
    """Return the two periods on whose boundary the text is centred, as it is in a merged cell without rules."""
    for earlier, later in pairwise(times.periods):
        if abs(block.time_span.center - earlier.span.end) < 0.15 * min(earlier.span.length, later.span.length):
            return [earlier, later]
    return []


def _read_scale(times: TimeAxis, position: float, text_height: float) -> int:
    """Return the time at `position`, preferring a heading, then a half hour, since blocks are drawn with margins."""
    minutes = times.interpolate_time(position)
    tolerance = min(MAX_SNAP_MINUTES, times.interpolate_time(position + 0.25 * text_height) - minutes)
    heading_times = [period.time.start for period in times.periods if period.time]
    nearby_times = [time for time in [*heading_times, round(minutes / 30) * 30] if abs(time - minutes) <= tolerance]
    return nearby_times[0] if nearby_times else round(minutes / ROUNDING_MINUTES) * ROUNDING_MINUTES
