"""Measures a calendar's block by its fill colour, which grid lines and rounded corners do not disturb."""

import numpy as np

from recognition.geometry import Axis, Span
from recognition.layout.blocks import Block
from recognition.page import Page, enclose_lines
from recognition.vision.arrays import FloatArray, find_runs

MIN_FILL_CONTRAST = 18
MAX_TINT_CONTRAST = 40
MAX_GRID_LINE_THICKNESS = 4


def measure_background(page: Page, axis: Axis, span: Span, perpendicular_span: Span) -> FloatArray:
    """Return the usual colour of the area that `span` on `axis` and `perpendicular_span` delimit."""
    pixels = page.pixels if axis is Axis.Y else page.pixels.swapaxes(0, 1)
    sample = pixels[span.to_slice(), perpendicular_span.to_slice()][::4, ::4].reshape(-1, 3)
    return np.median(sample, axis=0) if sample.size else np.zeros(3)


def find_fill_span(page: Page, block: Block, axis: Axis, background: FloatArray) -> Span | None:
    """Return the extent on `axis` of the colour behind the text of `block`, or None if that is the `background`."""
    pixels = page.pixels if axis is Axis.Y else page.pixels.swapaxes(0, 1)
    strip = pixels[:, block.day_span.expand(-0.1 * block.day_span.length).to_slice()][:, ::3]
    text_span = enclose_lines(block.lines).get_span(axis)
    if strip[text_span.to_slice()].size == 0:
        return None
    fill = np.median(strip[text_span.to_slice()].reshape(-1, 3), axis=0)
    contrast = np.abs(fill - background).max()
    if contrast < MIN_FILL_CONTRAST:
        return None
    is_fill = (np.abs(strip - fill).max(axis=2) < min(contrast / 2, 30)).mean(axis=1) > 0.3
    # A pale colour along most of the day is a banded row or today's column.
    if contrast < MAX_TINT_CONTRAST and is_fill.mean() > 0.4:
        return None
    is_fill[text_span.expand(-0.3 * page.text_height).to_slice()] = True
    if block.is_bounded:
        # A gradient changes colour within the block's outline, but never to the background.
        inner_slice = block.time_span.expand(-MAX_GRID_LINE_THICKNESS).to_slice()
        is_fill[inner_slice] |= (np.abs(strip[inner_slice] - background).max(axis=2) >= MIN_FILL_CONTRAST).mean(
            axis=1
        ) > 0.7
    runs = find_runs(is_fill)
    index = next((index for index, run in enumerate(runs) if run.contains(text_span.center)), None)
    if index is None:
        return None
    span = runs[index]
    # A grid line may show through the block, and the piece beyond it then holds no text.
    for run in runs[index + 1 :]:
        is_adjacent = run.measure_overlap(span) >= -MAX_GRID_LINE_THICKNESS
        if is_adjacent and run.length > MAX_GRID_LINE_THICKNESS and not _holds_other_text(page, block, axis, run):
            span = Span(span.start, run.end)
    return span


def _holds_other_text(page: Page, block: Block, axis: Axis, span: Span) -> bool:
    return any(
        span.measure_overlap(line.box.get_span(axis)) > MAX_GRID_LINE_THICKNESS
        and block.day_span.contains(line.box.get_span(axis.perpendicular).center)
        for line in page.lines
        if line not in block.lines
    )
