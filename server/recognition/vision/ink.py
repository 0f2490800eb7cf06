"""Measures ink directly, to correct what the text detector gets wrong on small or faint print."""

from collections.abc import Sequence

import cv2
import numpy as np

from recognition.geometry import Box, Span
from recognition.vision.arrays import Pixels, find_runs
from recognition.vision.rules import Rules

MIN_INK_CONTRAST = 30
# The margin above and below the ink, as a fraction of its height, that holds ascenders and suits the recognizer.
INK_MARGIN = 0.4


def find_ink_rows(gray_crop: Pixels) -> list[Span]:
    """Return the vertical extent of each line of text in `gray_crop`."""
    contrast = np.abs(gray_crop[:, 2:].astype(np.int16) - gray_crop[:, :-2])
    if contrast.size == 0:
        return []
    high_index = contrast.size * 98 // 100
    stroke_counts = (contrast > 0.35 * np.partition(contrast, high_index, axis=None)[high_index]).sum(axis=1)
    # A rule through the crop adds the same count to every row.
    stroke_counts -= stroke_counts.min()
    return find_runs(stroke_counts > 0.2 * stroke_counts.max())


def fit_box_to_ink(gray_pixels: Pixels, box: Box, text_height: float) -> list[Box]:
    """Return `box` without its excess height, or two boxes if it holds two lines."""
    rows = find_ink_rows(gray_pixels[box.y.to_slice(), box.x.to_slice()])
    max_height = max((row.length for row in rows), default=0)
    # A row that touches the edge of the box belongs to the line above or below.
    inner_rows = [row for row in rows if row.start > 0 and row.end < box.y.length - 1 and row.length > 0.6 * max_height]
    if not 1 <= len(inner_rows) <= 2 or max_height < 0.2 * text_height:
        return [box]
    spans = [Span(box.y.start + row.start, box.y.start + row.end) for row in inner_rows]
    margin = INK_MARGIN * max_height / 2 if len(spans) == 2 else INK_MARGIN * max(max_height, 0.6 * text_height)
    return [Box(box.x, span.expand(margin + 1).intersect(box.y)) for span in spans]


def find_missed_text(gray_pixels: Pixels, text_boxes: Sequence[Box], rules: Rules, text_height: float) -> list[Box]:
    """Return the word-sized patches of ink that lie outside `text_boxes` and the rules."""
    contrast = cv2.morphologyEx(gray_pixels, cv2.MORPH_GRADIENT, np.ones((3, 3), np.uint8))
    text_contrasts = [contrast[box.y.to_slice(), box.x.to_slice()].max(initial=0) for box in text_boxes]
    ink = ((contrast > max(MIN_INK_CONTRAST, 0.35 * float(np.median(text_contrasts)))) & (rules.mask == 0)).astype(
        np.uint8
    )
    for box in text_boxes:
        ink[box.y.expand(2).to_slice(), box.x.expand(2).to_slice()] = 0
    words = cv2.morphologyEx(ink, cv2.MORPH_CLOSE, np.ones((1, round(text_height / 2) | 1), np.uint8))
    contours, _ = cv2.findContours(words, cv2.RETR_EXTERNAL, cv2.CHAIN_APPROX_SIMPLE)
    return [
        Box(Span(left, left + width).expand(0.3 * height), Span(top, top + height).expand(0.25 * height))
        for left, top, width, height in map(cv2.boundingRect, contours)
        if 0.35 * text_height < height < 1.1 * text_height
        and width > 0.3 * height
        and ink[top : top + height, left : left + width].mean() > 0.45
    ]
