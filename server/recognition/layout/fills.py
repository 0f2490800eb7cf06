"""Measures a calendar's block by its fill colour, which grid lines and rounded corners do not disturb."""

from collections.abc import Sequence

import numpy as np

from recognition.geometry import Axis, Span
from recognition.page import Page, TextLine, enclose_lines
from recognition.vision.arrays import FloatArray, find_runs

MIN_FILL_CONTRAST = 18
MAX_GRID_LINE_THICKNESS = 4


def measure_background(page: Page, axis: Axis, span: Span, perpendicular_span: Span) -> FloatArray:
    """Return the usual colour of the area that `span` on `axis` and `perpendicular_span` delimit."""
    pixels = page.pixels if axis is Axis.Y else page.pixels.swapaxes(0, 1)
    sample = pixels[span.to_slice(), perpendicular_span.to_slice()][::4, ::4].reshape(-1, 3)
    return np.median(sample, axis=0) if sample.size else np.zeros(3)


def find_fill_span(
    page: Page, lines: Sequence[TextLine], axis: Axis, day_span: Span, background: FloatArray
) -> Span | None:
    """Return the extent on `axis` of the colour behind `lines`, or None if that is the `background`."""
    pixels = page.pixels if axis is Axis.Y else page.pixels.swapaxes(0, 1)
    strip = pixels[:, day_span.expand(-0.1 * day_span.length).to_slice()][:, ::3]
    text_span = enclose_lines(lines).get_span(axis)
    if strip[text_span.to_slice()].size == 0:
        return None
    fill = np.median(strip[text_span.to_slice()].reshape(-1, 3), axis=0)
    contrast = np.abs(fill - background).max()
    if contrast < MIN_FILL_CONTRAST:
        return None
    is_fill = (np.abs(strip - fill).max(axis=2) < min(contrast / 2, 30)).mean(axis=1) > 0.3
    is_fill[text_span.expand(-0.3 * page.text_height).to_slice()] = True
    runs = find_runs(is_fill)
    index = next((index for index, run in enumerate(runs) if run.contains(text_span.center)), None)
    if index is None:
        return None
    span = runs[index]
    # A grid line may show through the block, and the piece beyond it then holds no text.
    for run in [*runs[index + 1 :], *reversed(runs[:index])]:
        is_adjacent = run.measure_overlap(span) >= -MAX_GRID_LINE_THICKNESS
        if is_adjacent and run.length > MAX_GRID_LINE_THICKNESS and not _holds_text(page, axis, run, day_span):
            span = Span(min(span.start, run.start), max(span.end, run.end))
    return span


def _holds_text(page: Page, axis: Axis, span: Span, day_span: Span) -> bool:
    return any(
        span.contains(line.box.get_span(axis).center)
        and day_span.contains(line.box.get_span(axis.perpendicular).center)
        for line in page.lines
    )
