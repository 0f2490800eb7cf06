"""Finds rules: drawn lines, and the straight edges between fill colours."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from recognition.geometry import Axis, Box, Span
from recognition.vision.arrays import FloatArray, Pixels, find_runs

MIN_COVERAGE = 0.8
# Thickening joins the two edges of a drawn line, and absorbs the slope that deskewing leaves.
RULE_THICKNESS = 7
MIN_EDGE_CONTRAST = 6
NOISE_FACTOR = 3
# JPEG ringing beside a strong edge stays below this fraction of the edge's contrast.
MAX_RINGING_RATIO = 0.08


@dataclass(frozen=True)
class Rules:
    """`mask` marks every rule. Each integral image is indexed [position along its rules, position across them]."""

    mask: Pixels
    vertical_integral: Pixels
    horizontal_integral: Pixels

    @staticmethod
    def from_masks(vertical_mask: Pixels, horizontal_mask: Pixels) -> "Rules":
        return Rules(vertical_mask | horizontal_mask, cv2.integral(vertical_mask), cv2.integral(horizontal_mask).T)

    def measure_coverage(self, axis: Axis, perpendicular_span: Span) -> FloatArray:
        """For each position on `axis`, return the fraction of `perpendicular_span` that a rule covers there."""
        integral = self.vertical_integral if axis is Axis.X else self.horizontal_integral
        start = min(max(round(perpendicular_span.start), 0), len(integral) - 2)
        end = min(max(round(perpendicular_span.end), start + 1), len(integral) - 1)
        return np.diff(integral[end] - integral[start]).astype(np.float64) / (end - start)

    def find_positions(self, axis: Axis, perpendicular_span: Span, min_coverage: float = MIN_COVERAGE) -> list[float]:
        """Return the positions on `axis` of the rules that cross `perpendicular_span`, in order."""
        return [span.center for span in self._find_spans(axis, perpendicular_span, min_coverage)]

    def _find_spans(self, axis: Axis, perpendicular_span: Span, min_coverage: float) -> list[Span]:
        return find_runs(self.measure_coverage(axis, perpendicular_span) >= min_coverage)

    def find_cell(self, text_box: Box) -> Box:
        """Return the smallest ruled rectangle around `text_box`."""
        x_span = self._find_interval(Axis.X, text_box, text_box.y.expand(-0.2 * text_box.y.length))
        y_span = self._find_interval(Axis.Y, text_box, x_span)
        # A stray mark beside the text does not continue above and below it, as a side of the cell does.
        x_span = self._find_interval(Axis.X, text_box, y_span.intersect(text_box.y.expand(text_box.y.length)))
        return Box(
            x_span, self._find_interval(Axis.Y, text_box, x_span.intersect(text_box.x.expand(6 * text_box.y.length)))
        )

    def _find_interval(self, axis: Axis, text_box: Box, perpendicular_span: Span) -> Span:
        center = text_box.get_span(axis).center
        spans = self._find_spans(axis, perpendicular_span, MIN_COVERAGE)
        page_end = (self.vertical_integral if axis is Axis.X else self.horizontal_integral).shape[1] - 1
        # Two rules close together form one span, of which only the near side bounds the cell.
        reach = RULE_THICKNESS / 2 + 2
        return Span(
            max((max(span.center, span.end - reach) for span in spans if span.center < center), default=0),
            min((min(span.center, span.start + reach) for span in spans if span.center > center), default=page_end),
        )


def detect_rules(pixels: Pixels, text_boxes: Sequence[Box], text_height: float) -> Rules:
    transposed_boxes = [Box(box.y, box.x) for box in text_boxes]
    vertical_mask = cv2.transpose(_detect_horizontal_edges(cv2.transpose(pixels), transposed_boxes, 0.8 * text_height))
    horizontal_mask = _detect_horizontal_edges(pixels, text_boxes, 1.2 * text_height)
    vertical_mask = cv2.dilate(vertical_mask, np.ones((3, RULE_THICKNESS), np.uint8))
    horizontal_mask = cv2.dilate(horizontal_mask, np.ones((RULE_THICKNESS, 3), np.uint8))
    _erase_highlights(vertical_mask, horizontal_mask, text_height)
    return Rules.from_masks(vertical_mask, horizontal_mask)


def _detect_horizontal_edges(pixels: Pixels, text_boxes: Sequence[Box], min_length: float) -> Pixels:
    blue, green, red = cv2.split(cv2.absdiff(pixels[3:], pixels[:-3]))
    contrast = cv2.copyMakeBorder(cv2.max(cv2.max(blue, green), red), 1, 2, 0, 0, cv2.BORDER_CONSTANT)
    is_edge = (contrast >= _calculate_thresholds(contrast, text_boxes)).astype(np.uint8)
    mask = cv2.morphologyEx(is_edge, cv2.MORPH_OPEN, np.ones((1, round(min_length) | 1), np.uint8))
    mask = cv2.morphologyEx(mask, cv2.MORPH_CLOSE, np.ones((1, 9), np.uint8))
    for box in text_boxes:
        _erase_text_strokes(mask, box)
    return mask


def _calculate_thresholds(contrast: Pixels, text_boxes: Sequence[Box]) -> Pixels:
    """Return the contrast that an edge needs at each pixel, to stand out from noise, moire and ringing."""
    thresholds = cv2.convertScaleAbs(cv2.dilate(contrast, np.ones((17, 1), np.uint8)), alpha=MAX_RINGING_RATIO)
    nearby_contrast = cv2.dilate(contrast, np.ones((3, 13), np.uint8))
    background_contrast = contrast.copy()
    for box in text_boxes:
        region = box.y.to_slice(), box.x.to_slice()
        background_contrast[region] = 0
        # The blur at the ends of a letter's stroke would otherwise extend it to the rules on either side.
        thresholds[region] = np.maximum(thresholds[region], nearby_contrast[region] // 2)
    noise = cv2.resize(cv2.medianBlur(np.ascontiguousarray(background_contrast[::5, ::5]), 15), contrast.shape[::-1])
    return np.maximum(np.maximum(thresholds, cv2.convertScaleAbs(noise, alpha=NOISE_FACTOR)), MIN_EDGE_CONTRAST)


def _erase_text_strokes(mask: Pixels, box: Box) -> None:
    """Erase the edges that end inside `box`. A rule continues beyond it."""
    region = mask[box.y.to_slice(), box.x.expand(4).to_slice()]
    if region.size:
        region[(region[:, 0] == 0) & (region[:, -1] == 0)] = 0


def _erase_highlights(vertical_mask: Pixels, horizontal_mask: Pixels, text_height: float) -> None:
    """Erase the sides of shapes that are one text line high and touch no other rule."""
    contours, _ = cv2.findContours(vertical_mask | horizontal_mask, cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE)
    for contour in contours:
        left, top, width, height = cv2.boundingRect(contour)
        is_outer_contour = cv2.contourArea(contour, oriented=True) < 0
        if is_outer_contour and height < 1.7 * text_height:
            vertical_mask[top : top + height, left : left + width] = 0
