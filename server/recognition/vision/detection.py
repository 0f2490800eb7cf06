"""Text detection, and the quarter turns that make the text upright."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from recognition.vision.arrays import Pixels, Quads, measure_quads, measure_text_height
from recognition.vision.ocr import OcrEngine

DETECTION_PIXEL_COUNT = 750_000
MAX_DETECTION_PIXEL_COUNT = 2_000_000
MAX_DETECTION_SCALE = 2.0
# Text heights in detector pixels: below the minimum, the detector joins neighbouring lines and misses short ones.
MIN_DETECTED_TEXT_HEIGHT = 14
TARGET_DETECTED_TEXT_HEIGHT = 20
ORIENTATION_SAMPLE_COUNT = 4
UPRIGHT_CONFIDENCE = 0.97


@dataclass(frozen=True)
class UprightImage:
    """`pixels` is the input turned counterclockwise `quarter_turn_count` times."""

    pixels: Pixels
    quads: Quads
    quarter_turn_count: int


def detect_upright_text(pixels: Pixels, engine: OcrEngine) -> UprightImage:
    scale = min(MAX_DETECTION_SCALE, math.sqrt(DETECTION_PIXEL_COUNT / (pixels.shape[0] * pixels.shape[1])))
    quads = engine.detect_text(pixels, scale)
    if len(quads) == 0:
        return UprightImage(pixels, quads, 0)
    quarter_turn_count = _count_quarter_turns(pixels, quads, engine)
    if quarter_turn_count:
        pixels = np.ascontiguousarray(np.rot90(pixels, quarter_turn_count))
        quads = engine.detect_text(pixels, scale)
    if len(quads) and measure_text_height(quads) * scale < MIN_DETECTED_TEXT_HEIGHT:
        quads = _detect_small_text(pixels, quads, engine)
    return UprightImage(pixels, quads, quarter_turn_count)


def _detect_small_text(pixels: Pixels, quads: Quads, engine: OcrEngine) -> Quads:
    """Detect again at a larger scale, in the part of `pixels` that `quads` occupy."""
    text_height = measure_text_height(quads)
    left, top = np.maximum(quads.min(axis=(0, 1)) - 4 * text_height, 0).astype(int)
    right, bottom = (quads.max(axis=(0, 1)) + 4 * text_height).astype(int)
    crop = pixels[top:bottom, left:right]
    max_scale = math.sqrt(MAX_DETECTION_PIXEL_COUNT / (crop.shape[0] * crop.shape[1]))
    return engine.detect_text(crop, min(TARGET_DETECTED_TEXT_HEIGHT / text_height, max_scale)) + np.array([left, top])


def _count_quarter_turns(pixels: Pixels, quads: Quads, engine: OcrEngine) -> int:
    """Take the text direction from the regions' shapes, then read a sample both ways up."""
    widths, heights = measure_quads(quads)
    is_sideways = np.sum(heights > 1.5 * widths) > np.sum(widths > 1.5 * heights)
    aspect_ratios = heights / widths if is_sideways else widths / heights
    word_quads = quads[np.argsort(np.abs(aspect_ratios - 4))[:ORIENTATION_SAMPLE_COUNT]]
    crops = [_crop_quad(pixels, quad) for quad in word_quads]

    def measure_confidence(quarter_turn_count: int) -> float:
        readings = engine.read_crops([np.ascontiguousarray(np.rot90(crop, quarter_turn_count)) for crop in crops])
        return float(np.mean([reading.confidence for reading in readings]))

    turn_count = int(is_sideways)
    confidence = measure_confidence(turn_count)
    if confidence >= UPRIGHT_CONFIDENCE or confidence >= measure_confidence(turn_count + 2):
        return turn_count
    return turn_count + 2


def _crop_quad(pixels: Pixels, quad: Quads) -> Pixels:
    width, height = (max(1, round(sides[0])) for sides in measure_quads(quad[np.newaxis]))
    corners = np.array([(0, 0), (width, 0), (0, height)], np.float32)
    transform = cv2.getAffineTransform(quad[[0, 1, 3]].astype(np.float32), corners)
    return cv2.warpAffine(pixels, transform, (width, height), borderMode=cv2.BORDER_REPLICATE)
