"""Finds rules: drawn lines, and the straight edges between fill colours."""

from collections.abc import Sequence

import cv2
import numpy as np

from recognition.geometry import Box, Span
from recognition.vision.arrays import Pixels
from recognition.vision.rules import RULE_THICKNESS, Rules

MIN_EDGE_CONTRAST = 6
NOISE_FACTOR = 3
# JPEG ringing beside a strong edge stays below this fraction of the edge's contrast.
MAX_RINGING_RATIO = 0.08
MIN_DASH_CONTRAST = 40
MAX_GAP_LENGTH = 9
_BOX_MARGIN = 4


def detect_rules(pixels: Pixels, text_boxes: Sequence[Box], text_height: float) -> Rules:
    transposed_boxes = [Box(box.y, box.x) for box in text_boxes]
    transposed_mask = _detect_horizontal_edges(cv2.transpose(pixels), transposed_boxes, 0.8 * text_height)
    horizontal_mask = _detect_horizontal_edges(pixels, text_boxes, 1.2 * text_height)
    for box, transposed_box in zip(text_boxes, transposed_boxes, strict=True):
        _erase_text_strokes(horizontal_mask, box, min_rule_length=box.x.length + 2 * _BOX_MARGIN)
        # In a tight table, a row and the rules across it are no higher than the box of its text.
        _erase_text_strokes(transposed_mask, transposed_box, min_rule_length=0.92 * box.y.length)
    vertical_mask = cv2.dilate(cv2.transpose(transposed_mask), np.ones((3, RULE_THICKNESS), np.uint8))
    horizontal_mask = cv2.dilate(horizontal_mask, np.ones((RULE_THICKNESS, 3), np.uint8))
    _erase_highlights(vertical_mask, horizontal_mask, text_boxes, text_height)
    return Rules.from_masks(vertical_mask, horizontal_mask)


def _detect_horizontal_edges(pixels: Pixels, text_boxes: Sequence[Box], min_length: float) -> Pixels:
    blue, green, red = cv2.split(cv2.absdiff(pixels[3:], pixels[:-3]))
    contrast = cv2.copyMakeBorder(cv2.max(cv2.max(blue, green), red), 1, 2, 0, 0, cv2.BORDER_CONSTANT)
    background_contrast = contrast.copy()
    for box in text_boxes:
        background_contrast[box.y.to_slice(), box.x.to_slice()] = 0
    is_edge = contrast >= _calculate_thresholds(contrast, background_contrast, text_boxes)
    is_dash = is_edge & (background_contrast >= MIN_DASH_CONTRAST)
    solid_mask = _keep_long_runs(is_edge.astype(np.uint8), min_length)
    dashed_mask = _keep_long_runs(_close_gaps(is_dash.astype(np.uint8)), 3 * min_length)
    return _close_gaps(cv2.bitwise_or(solid_mask, dashed_mask))


def _keep_long_runs(mask: Pixels, min_length: float) -> Pixels:
    return cv2.morphologyEx(mask, cv2.MORPH_OPEN, np.ones((1, round(min_length) | 1), np.uint8))


def _close_gaps(mask: Pixels) -> Pixels:
    return cv2.morphologyEx(mask, cv2.MORPH_CLOSE, np.ones((1, MAX_GAP_LENGTH), np.uint8))


def _calculate_thresholds(contrast: Pixels, background_contrast: Pixels, text_boxes: Sequence[Box]) -> Pixels:
    """Return the contrast that an edge needs at each pixel, to stand out from noise, moire and ringing."""
    thresholds = cv2.convertScaleAbs(cv2.dilate(contrast, np.ones((17, 1), np.uint8)), alpha=MAX_RINGING_RATIO)
    nearby_contrast = cv2.dilate(contrast, np.ones((3, 13), np.uint8))
    for box in text_boxes:
        region = box.y.to_slice(), box.x.to_slice()
        # The blur at the ends of a letter's stroke would otherwise extend it to the rules on either side.
        thresholds[region] = np.maximum(thresholds[region], nearby_contrast[region] // 2)
    noise = cv2.resize(cv2.medianBlur(np.ascontiguousarray(background_contrast[::5, ::5]), 15), contrast.shape[::-1])
    return np.maximum(np.maximum(thresholds, cv2.convertScaleAbs(noise, alpha=NOISE_FACTOR)), MIN_EDGE_CONTRAST)


def _erase_text_strokes(mask: Pixels, box: Box, min_rule_length: float) -> None:
    """Erase the short edges that end inside `box`. A rule continues beyond it."""
    region = mask[box.y.to_slice(), box.x.expand(_BOX_MARGIN).to_slice()]
    if region.size:
        region[(region[:, 0] == 0) & (region[:, -1] == 0) & (region.sum(axis=1) < min_rule_length)] = 0


def _erase_highlights(
    vertical_mask: Pixels, horizontal_mask: Pixels, text_boxes: Sequence[Box], text_height: float
) -> None:
    """Erase highlights, badges and underlines: shapes up to one text line high that touch no other rule."""
    contours, _ = cv2.findContours(
        cv2.bitwise_or(vertical_mask, horizontal_mask), cv2.RETR_CCOMP, cv2.CHAIN_APPROX_SIMPLE
    )
    for contour in contours:
        left, top, width, height = cv2.boundingRect(contour)
        is_hole = cv2.contourArea(contour, oriented=True) > 0
        if is_hole or height >= 2 * text_height:
            continue
        shape = Box(Span(left, left + width), Span(top, top + height))
        vertical_mask[shape.y.to_slice(), shape.x.to_slice()] = 0
        if any(_is_decoration(shape, box) for box in text_boxes):
            horizontal_mask[shape.y.to_slice(), shape.x.to_slice()] = 0


def _is_decoration(shape: Box, text_box: Box) -> bool:
    is_within_text = text_box.x.expand(0.8 * text_box.y.length).measure_overlap(shape.x) >= shape.x.length
    return is_within_text and text_box.y.measure_overlap(shape.y) > -0.2 * text_box.y.length
