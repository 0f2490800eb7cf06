"""Queries on the rules of a page: its drawn lines, and the straight edges between its fill colours."""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from recognition.geometry import Axis, Box, Span
from recognition.vision.arrays import FloatArray, Pixels, find_runs

MIN_COVERAGE = 0.8
# Thickening joins the two edges of a drawn line, and absorbs the slope that deskewing leaves.
RULE_THICKNESS = 7


@dataclass(frozen=True)
class Rules:
    """`mask` marks every rule. Each integral image is indexed [position along its rules, position across them]."""

    mask: Pixels
    vertical_integral: Pixels
    horizontal_integral: Pixels

    @staticmethod
    def from_masks(vertical_mask: Pixels, horizontal_mask: Pixels) -> "Rules":
        return Rules(
            cv2.bitwise_or(vertical_mask, horizontal_mask),
            cv2.integral(vertical_mask),
            cv2.integral(cv2.transpose(horizontal_mask)),
        )

    def measure_coverage(self, axis: Axis, perpendicular_span: Span) -> FloatArray:
        """For each position on `axis`, return the fraction of `perpendicular_span` that a rule covers there."""
        integral = self.vertical_integral if axis is Axis.X else self.horizontal_integral
        start = min(max(round(perpendicular_span.start), 0), len(integral) - 2)
        end = min(max(round(perpendicular_span.end), start + 1), len(integral) - 1)
        return np.asarray(np.diff(integral[end] - integral[start]) / (end - start), np.float64)

    def find_positions(self, axis: Axis, perpendicular_span: Span, min_coverage: float = MIN_COVERAGE) -> list[float]:
        """Return the positions on `axis` of the rules that cross `perpendicular_span`, in order."""
        return [span.center for span in find_runs(self.measure_coverage(axis, perpendicular_span) >= min_coverage)]

    def find_cell(self, text_box: Box) -> Box:
        """Return the smallest ruled rectangle around `text_box`."""
        line_height = text_box.y.length
        core_span = text_box.y.expand(-0.2 * line_height)
        x_span = self._find_interval(Axis.X, text_box, [core_span])
        y_span = self._find_interval(Axis.Y, text_box, [x_span])
        # A stray mark beside the text does not continue above and below it, as a side of the cell does.
        x_span = self._find_interval(Axis.X, text_box, [core_span, y_span.intersect(text_box.y.expand(line_height))])
        y_span = self._find_interval(Axis.Y, text_box, [x_span.intersect(text_box.x.expand(6 * line_height))])
        return Box(x_span, y_span)

    def _find_interval(self, axis: Axis, text_box: Box, crossed_spans: Sequence[Span]) -> Span:
        center = text_box.get_span(axis).center
        coverage = np.min([self.measure_coverage(axis, span) for span in crossed_spans], axis=0)
        spans = find_runs(coverage >= MIN_COVERAGE)
        # Two rules close together form one span, of which only the near side bounds the cell.
        reach = RULE_THICKNESS / 2 + 2
        return Span(
            max((max(span.center, span.end - reach) for span in spans if span.center < center), default=0),
            min(
                (min(span.center, span.start + reach) for span in spans if span.center > center), default=len(coverage)
            ),
        )
