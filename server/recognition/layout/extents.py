"""Corrects the extent of blocks that are drawn otherwise than as one ruled cell."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from itertools import takewhile

from recognition.geometry import Axis, Span, enclose_spans
from recognition.layout.blocks import Block
from recognition.layout.day_axis import DayAxis
from recognition.layout.fills import find_fill_span, measure_background
from recognition.layout.time_axis import TimeAxis
from recognition.page import Page, merge_rows
from recognition.syntax.fields import split_chunks
from recognition.syntax.times import extract_start_time, extract_time_range
from recognition.syntax.words import is_person_name
from recognition.vision.arrays import FloatArray

MIN_ARROW_COVERAGE = 0.3
FULL_COVERAGE = 0.95


def correct_extents(page: Page, blocks: Sequence[Block], days: DayAxis, times: TimeAxis) -> list[Block]:
    axis = days.axis.perpendicular
    if times.is_scale:
        background = measure_background(page, axis, times.span, days.span)
        return _join_pieces([_fit_to_fill(page, block, axis, background) for block in blocks], page.text_height)
    return [_follow_arrows(page, block, blocks, times) for block in blocks] if axis is Axis.X else list(blocks)


def _fit_to_fill(page: Page, block: Block, axis: Axis, background: FloatArray) -> Block:
    fill_span = find_fill_span(page, block, axis, background)
    if fill_span is None:
        return block
    other_boxes = [
        line.box
        for line in page.lines
        if line not in block.lines and block.day_span.contains(line.box.get_span(axis.perpendicular).center)
    ]

    def choose_edge(ruled_edge: float, fill_edge: float) -> float:
        """Keep a ruled edge if the fill runs on into other text, as it does between two blocks of one colour."""
        extension = Span(*sorted([ruled_edge, fill_edge]))
        reaches_text = any(extension.measure_overlap(box.get_span(axis)) > 0 for box in other_boxes)
        return ruled_edge if reaches_text else fill_edge

    time_span = Span(
        choose_edge(block.time_span.start, fill_span.start), choose_edge(block.time_span.end, fill_span.end)
    )
    return replace(block, time_span=time_span, is_bounded=block.is_bounded or time_span == fill_span)


def _join_pieces(blocks: Sequence[Block], text_height: float) -> list[Block]:
    """Join the pieces of a block that a title bar or a grid line divides. Only one of them names a subject."""
    joined: list[Block] = []
    for block in sorted(blocks, key=lambda block: (block.weekday, block.time_span.start)):
        previous = joined[-1] if joined else None
        if (
            previous
            and previous.day_span.is_aligned_with(block.day_span)
            and previous.time_span.measure_overlap(block.time_span) > -text_height / 3
            and not (_names_subject(previous) and _names_subject(block))
            and (_names_subject(previous) or _has_time(previous))
            and not _has_time(block)
        ):
            time_span = enclose_spans([previous.time_span, block.time_span])
            joined[-1] = replace(previous, lines=previous.lines + block.lines, time_span=time_span)
        else:
            joined.append(block)
    return joined


def _get_text(block: Block) -> str:
    return "\n".join(row.text for row in merge_rows(block.lines))


def _has_time(block: Block) -> bool:
    return extract_start_time(_get_text(block))[0] is not None


def _names_subject(block: Block) -> bool:
    text = extract_start_time(extract_time_range(_get_text(block))[1])[1]
    return any(chunk.head and not is_person_name(chunk.head.text) for chunk in split_chunks(text))


def _follow_arrows(page: Page, block: Block, blocks: Sequence[Block], times: TimeAxis) -> Block:
    """Extend `block` along arrows drawn through the empty cells beside it."""
    if not block.is_bounded:
        return block
    occupied_spans = [other.time_span for other in blocks if other.weekday == block.weekday]
    spans = [period.span for period in times.periods]
    later_spans = [span for span in spans if span.center > block.time_span.end]
    earlier_spans = [span for span in reversed(spans) if span.center < block.time_span.start]
    tips = [
        _find_arrow_tip(page, block, takewhile(lambda span: not any(map(span.is_aligned_with, occupied_spans)), side))
        for side in (earlier_spans, later_spans)
    ]
    return replace(block, time_span=enclose_spans([block.time_span, *filter(None, tips)]))


def _find_arrow_tip(page: Page, block: Block, empty_spans: Iterable[Span]) -> Span | None:
    """Return the cell in which a line from `block` ends. A rule between two batches runs from side to side instead."""
    for span in empty_spans:
        near_edge = span.start if span.center > block.time_span.center else span.end
        crossing = Span(near_edge, near_edge).expand(page.text_height / 2)
        if _measure_inner_line(page, crossing, block.day_span) < FULL_COVERAGE:
            return None
        if MIN_ARROW_COVERAGE < _measure_inner_line(page, span, block.day_span) < FULL_COVERAGE:
            return span
    return None


def _measure_inner_line(page: Page, x_span: Span, row_span: Span) -> float:
    inner_span = row_span.expand(-max(0.25 * row_span.length, page.text_height / 3))
    return float(page.rules.measure_coverage(Axis.Y, x_span)[inner_span.to_slice()].max(initial=0))
