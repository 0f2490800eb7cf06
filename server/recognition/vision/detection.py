"""Text detection, and the quarter turns that make the text upright."""

import math
from dataclasses import dataclass, replace

import cv2
import numpy as np

from recognition.vision.arrays import Pixels, Quads, measure_quads, measure_text_height
from recognition.vision.ink import find_ink_rows
from recognition.vision.ocr import OcrEngine

DETECTION_PIXEL_COUNT = 750_000
MAX_DETECTION_PIXEL_COUNT = 1_800_000
MAX_DETECTION_SCALE = 2.0
MIN_SCALE_GAIN = 1.2
# Ink heights in detector pixels: below the minimum, the detector joins neighbouring lines and misses short ones.
MIN_INK_HEIGHT = 6.5
TARGET_INK_HEIGHT = 10
INK_SAMPLE_COUNT = 60
ORIENTATION_SAMPLE_COUNT = 4
UPRIGHT_CONFIDENCE = 0.95


@dataclass(frozen=True)
class UprightImage:
    """`pixels` is the input turned counterclockwise `quarter_turn_count` times."""

    pixels: Pixels
    quads: Quads
    quarter_turn_count: int
    detection_scale: float


def detect_upright_text(pixels: Pixels, engine: OcrEngine) -> UprightImage:
    scale = min(MAX_DETECTION_SCALE, math.sqrt(DETECTION_PIXEL_COUNT / (pixels.shape[0] * pixels.shape[1])))
    quads = engine.detect_text(pixels, scale)
    if len(quads) == 0:
        return UprightImage(pixels, quads, 0, scale)
    quarter_turn_count = _count_quarter_turns(pixels, quads, engine)
    if quarter_turn_count:
        pixels = np.ascontiguousarray(np.rot90(pixels, quarter_turn_count))
        quads = engine.detect_text(pixels, scale)
    image = UprightImage(pixels, quads, quarter_turn_count, scale)
    ink_height = _measure_ink_height(pixels, quads)
    if ink_height and ink_height * scale < MIN_INK_HEIGHT:
        return detect_text_again(image, TARGET_INK_HEIGHT / ink_height, engine)
    return image


def detect_text_again(image: UprightImage, scale: float, engine: OcrEngine) -> UprightImage:
    """Detect at up to `scale` in the part of `image` that holds text."""
    margin = 4 * measure_text_height(image.quads)
    left, top = np.maximum(image.quads.min(axis=(0, 1)) - margin, 0).astype(int)
    right, bottom = (image.quads.max(axis=(0, 1)) + margin).astype(int)
    crop = image.pixels[top:bottom, left:right]
    scale = min(scale, math.sqrt(MAX_DETECTION_PIXEL_COUNT / (crop.shape[0] * crop.shape[1])))
    if scale < MIN_SCALE_GAIN * image.detection_scale:
        return image
    quads = engine.detect_text(crop, scale) + np.array([left, top])
    return replace(image, quads=quads, detection_scale=scale) if len(quads) else image


def _measure_ink_height(pixels: Pixels, quads: Quads) -> float | None:
    """Return the height of the smaller print. The regions overstate it, most of all when it is too small to detect."""
    gray_pixels = cv2.cvtColor(pixels, cv2.COLOR_BGR2GRAY)
    rows_by_quad = [
        find_ink_rows(_crop_quad(gray_pixels, quad)) for quad in quads[:: len(quads) // INK_SAMPLE_COUNT + 1]
    ]
    heights = [max(row.length for row in rows) for rows in rows_by_quad if rows]
    return float(np.percentile(heights, 35)) if heights else None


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
